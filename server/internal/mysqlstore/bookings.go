package mysqlstore

import (
	"context"

	"arribo/server/internal/booking"
)

const joinSlotAndTerminal = `
	JOIN slots ON slots.id = bookings.slot_id
	JOIN terminals ON terminals.id = slots.terminal_id`

var (
	bookingsTable = table{"bookings", []string{
		"id", "trip_id", "slot_id", "taxpayer_id", "status", "position_mode", "km_remaining", "plate", "product",
		"carrier_name", "driver_name", "cancel_reason", "cancel_note", "receipt_number", "created_date", "created_at",
		"updated_at",
	}}
	bookingDetailsColumns = bookingsTable.listColumns() + ", " + slotsTable.listNestedColumns("slot") + ", " +
		terminalsTable.listNestedColumns("terminal")
	selectBookingsWithTrip = "SELECT " + bookingDetailsColumns + ", " + tripsTable.listNestedColumns("trip") +
		" FROM bookings JOIN trips ON trips.id = bookings.trip_id" + joinSlotAndTerminal
	// The hints make a page read only its own rows, in index order, however many bookings the number has.
	selectHistory = "SELECT STRAIGHT_JOIN " + bookingDetailsColumns +
		" FROM bookings FORCE INDEX (bookings_history)" + joinSlotAndTerminal
)

func (q queries) GetBooking(ctx context.Context, id string) (booking.DetailsWithTrip, error) {
	return selectRow[booking.DetailsWithTrip](ctx, q, booking.ErrBookingNotFound,
		selectBookingsWithTrip+" WHERE bookings.id = ?", id)
}

func (q queries) GetBookingByReceiptNumber(ctx context.Context, receiptNumber string) (booking.DetailsWithTrip, error) {
	return selectRow[booking.DetailsWithTrip](ctx, q, booking.ErrBookingNotFound,
		selectBookingsWithTrip+" WHERE bookings.receipt_number = ?", receiptNumber)
}

func (q queries) ListAssignedBookings(ctx context.Context, tripIDs []string) ([]booking.Booking, error) {
	return selectRowsIn[booking.Booking](ctx, q,
		bookingsTable.buildSelect()+" WHERE trip_id IN (?) AND is_assigned = 1", tripIDs)
}

func (q queries) ListHistory(ctx context.Context, query booking.HistoryQuery) ([]booking.Details, error) {
	// created_date is the filter. The bounds on created_at, wide enough for any time zone, limit the index scan.
	conditions := " WHERE taxpayer_id = ? AND created_date BETWEEN ? AND ? AND created_at BETWEEN ? AND ?"
	args := []any{
		query.TaxpayerID, query.From, query.To, query.From.AddDays(-1).MidnightUTC(), query.To.AddDays(2).MidnightUTC(),
	}
	if query.After != nil {
		// MySQL uses no index range for the equivalent (created_at, id) < (?, ?).
		conditions += " AND (created_at < ? OR (created_at = ? AND bookings.id < ?))"
		args = append(args, query.After.CreatedAt, query.After.CreatedAt, query.After.ID)
	}
	return selectRows[booking.Details](ctx, q,
		selectHistory+conditions+" ORDER BY created_at DESC, bookings.id DESC LIMIT ?", append(args, query.Limit)...)
}

func (q queries) ListTerminalBookings(
	ctx context.Context, terminalID string, date booking.Date,
) ([]booking.DetailsWithTrip, error) {
	return selectRows[booking.DetailsWithTrip](ctx, q, selectBookingsWithTrip+`
		WHERE slots.terminal_id = ? AND slots.date = ? AND bookings.status IN ('assigned', 'completed')
		ORDER BY slots.start_time, bookings.id`, terminalID, date)
}

func (t *transaction) InsertBookings(ctx context.Context, bookings []booking.Booking) error {
	return insertRows(ctx, t.queries, bookingsTable.buildInsert(), bookings)
}

func (t *transaction) UpdateBookingStatus(ctx context.Context, updated booking.Booking) error {
	_, err := t.execStatement(ctx,
		"UPDATE bookings SET status = ?, cancel_reason = ?, cancel_note = ?, updated_at = ? WHERE id = ?",
		updated.Status, updated.CancelReason, updated.CancelNote, updated.UpdatedAt, updated.ID)
	return err
}

// UpdateBookingShipments uses an upsert, which sets different values in many rows with one statement.
func (t *transaction) UpdateBookingShipments(ctx context.Context, bookings []booking.Booking) error {
	return insertRows(ctx, t.queries,
		bookingsTable.buildUpsert("plate", "product", "carrier_name", "driver_name", "updated_at"), bookings)
}
