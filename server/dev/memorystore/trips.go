package memorystore

import (
	"cmp"
	"context"
	"slices"

	"arribo/server/internal/booking"
)

func (q *queries) GetTrip(_ context.Context, id string) (booking.Trip, error) {
	q.mutex.Lock()
	defer q.mutex.Unlock()
	return getRow(q.trips, id, booking.ErrTripNotFound)
}

func (q *queries) ListTripsByCTG(_ context.Context, ctgs []string) ([]booking.Trip, error) {
	q.mutex.Lock()
	defer q.mutex.Unlock()
	ctgSet := newSet(ctgs)
	return filterRows(q.trips, func(trip booking.Trip) bool { return ctgSet[trip.CTG] }), nil
}

func (q *queries) ListOpenTripsByPlate(_ context.Context, plate string) ([]booking.Trip, error) {
	q.mutex.Lock()
	defer q.mutex.Unlock()
	trips := filterRows(q.trips, func(trip booking.Trip) bool { return trip.IsOpen && trip.Plate == plate })
	slices.SortFunc(trips, func(a, b booking.Trip) int {
		return cmp.Or(b.CreatedAt.Compare(a.CreatedAt), cmp.Compare(b.ID, a.ID))
	})
	return trips, nil
}

func (t *transaction) LockTrip(ctx context.Context, id string) (booking.Trip, error) {
	return t.GetTrip(ctx, id)
}

func (t *transaction) UpsertTrips(_ context.Context, trips []booking.Trip) error {
	idsByCTG := make(map[string]string, len(t.trips))
	for _, stored := range t.trips {
		idsByCTG[stored.CTG] = stored.ID
	}
	for _, trip := range trips {
		if stored, exists := t.trips[idsByCTG[trip.CTG]]; exists {
			stored.TripInput = trip.TripInput
			trip = stored
		}
		t.trips[trip.ID] = trip
	}
	return nil
}

func (t *transaction) UpdateTripState(_ context.Context, trip booking.Trip) error {
	stored := t.trips[trip.ID]
	stored.CurrentBookingID, stored.IsOpen = trip.CurrentBookingID, trip.IsOpen
	t.trips[trip.ID] = stored
	return nil
}
