package mysqltest

import (
	"github.com/jmoiron/sqlx"
	"github.com/stretchr/testify/require"
)

var violationQueries = map[string]string{
	"slots whose booked count differs from their bookings": `
		SELECT id FROM slots WHERE booked <> (
			SELECT COUNT(*) FROM bookings WHERE slot_id = slots.id AND status IN ('assigned', 'completed'))`,
	"overbooked slots": "SELECT id FROM slots WHERE booked > capacity",
	"assigned bookings that are not the current booking of an open trip": `
		SELECT bookings.id FROM bookings JOIN trips ON trips.id = bookings.trip_id
		WHERE status = 'assigned' AND (current_booking_id <> bookings.id OR NOT is_open)`,
}

// RequireConsistentBookings fails the test if the slots, trips and bookings in db contradict each other.
func RequireConsistentBookings(t require.TestingT, db *sqlx.DB) {
	for description, query := range violationQueries {
		var ids []string
		require.NoError(t, db.Select(&ids, query))
		require.Empty(t, ids, description)
	}
}
