package booking_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"arribo/server/internal/booking"
	"arribo/server/internal/bookingtest"
	"arribo/server/internal/mysqlstore"
	"arribo/server/internal/mysqltest"
)

const (
	today    = bookingtest.Today
	tomorrow = bookingtest.Tomorrow
)

// newFixture returns a service on MySQL, at 08:00 in Buenos Aires.
func newFixture(t *testing.T) *bookingtest.Fixture {
	t.Helper()
	return bookingtest.NewFixture(t, mysqltest.NewStore(t))
}

// newConcurrentFixture is newFixture with a pool on which transactions can overlap.
func newConcurrentFixture(t *testing.T) *bookingtest.Fixture {
	t.Helper()
	return bookingtest.NewFixture(t, mysqlstore.New(mysqltest.OpenPool(t, mysqltest.NewDatabase(t), 4)))
}

// createBooking books a new trip into today's slot from 14:00 to 16:00.
func createBooking(fixture *bookingtest.Fixture) (booking.Trip, booking.Details) {
	trip := fixture.CreateTrip()
	return trip, fixture.AssignSlot(trip, fixture.CreateSlot(today, "14:00", "16:00", 5))
}

func parseInstant(t *testing.T, value string) time.Time {
	t.Helper()
	instant, err := time.Parse(time.RFC3339, value)
	require.NoError(t, err)
	return instant.UTC()
}
