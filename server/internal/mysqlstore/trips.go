package mysqlstore

import (
	"context"

	"arribo/server/internal/booking"
)

var (
	tripsTable = table{"trips", []string{
		"id", "terminal_id", "ctg", "taxpayer_ids", "carrier_tax_id", "plate", "product", "carrier_name", "driver_name",
		"current_booking_id", "is_open", "created_at",
	}}
	selectTrips = tripsTable.buildSelect()
)

func (q queries) GetTrip(ctx context.Context, id string) (booking.Trip, error) {
	return selectRow[booking.Trip](ctx, q, booking.ErrTripNotFound, selectTrips+" WHERE id = ?", id)
}

func (q queries) ListTripsByCTG(ctx context.Context, ctgs []string) ([]booking.Trip, error) {
	return selectRowsIn[booking.Trip](ctx, q, selectTrips+" FORCE INDEX (trips_ctg) WHERE ctg IN (?)", ctgs)
}

func (q queries) ListOpenTripsByPlate(ctx context.Context, plate string) ([]booking.Trip, error) {
	return selectRows[booking.Trip](ctx, q,
		selectTrips+" WHERE plate = ? AND is_open = TRUE ORDER BY created_at DESC, id DESC", plate)
}

func (t *transaction) LockTrip(ctx context.Context, id string) (booking.Trip, error) {
	return selectRow[booking.Trip](ctx, t.queries, booking.ErrTripNotFound, selectTrips+" WHERE id = ? FOR UPDATE", id)
}

func (t *transaction) UpsertTrips(ctx context.Context, trips []booking.Trip) error {
	return insertRows(ctx, t.queries,
		tripsTable.buildUpsert("taxpayer_ids", "carrier_tax_id", "plate", "product", "carrier_name", "driver_name"), trips)
}

func (t *transaction) UpdateTripState(ctx context.Context, trip booking.Trip) error {
	_, err := t.execStatement(ctx,
		"UPDATE trips SET current_booking_id = ?, is_open = ? WHERE id = ?", trip.CurrentBookingID, trip.IsOpen, trip.ID)
	return err
}
