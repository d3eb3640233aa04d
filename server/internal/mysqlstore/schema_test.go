package mysqlstore_test

import (
	"testing"

	"github.com/jmoiron/sqlx"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"arribo/server/internal/bookingtest"
	"arribo/server/internal/mysqlstore"
	"arribo/server/internal/mysqltest"
)

func newFixture(t *testing.T, poolSize int) (*bookingtest.Fixture, *sqlx.DB) {
	t.Helper()
	db := mysqltest.OpenPool(t, mysqltest.NewDatabase(t), poolSize)
	return bookingtest.NewFixture(t, mysqlstore.New(db)), db
}

func TestSchemaForbidsABookedCountOutsideTheCapacity(t *testing.T) {
	fixture, db := newFixture(t, 1)
	fixture.CreateSlot(bookingtest.Today, "14:00", "16:00", 5)

	for _, bookedCount := range []int{-1, 6} {
		_, err := db.Exec("UPDATE slots SET booked = ?", bookedCount)

		require.ErrorContains(t, err, "slots_not_overbooked")
	}
}

func TestSchemaForbidsTwoAssignedBookingsOfOneTrip(t *testing.T) {
	fixture, db := newFixture(t, 1)
	trip := fixture.CreateTrip()
	fixture.AssignSlot(trip, fixture.CreateSlot(bookingtest.Today, "14:00", "16:00", 5))
	fixture.AssignSlot(trip, fixture.CreateSlot(bookingtest.Today, "16:00", "18:00", 5))

	_, err := db.Exec("UPDATE bookings SET status = 'assigned'")

	require.ErrorContains(t, err, "bookings_one_assigned")
}

func TestTextIsStoredAsItWasGiven(t *testing.T) {
	fixture, _ := newFixture(t, 1)
	input := bookingtest.NewTripInput()
	input.CarrierName = `O'Higgins \ "Ñ" 🚚 :id ? %'; -- `

	assert.Equal(t, input, fixture.PutTrip(input).TripInput)
}
