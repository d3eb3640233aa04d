package booking_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"arribo/server/internal/booking"
	"arribo/server/internal/bookingtest"
)

func TestCompletedBookingClosesItsTrip(t *testing.T) {
	fixture := newFixture(t)
	_, created := createBooking(fixture)

	fixture.CompleteBooking(created.ID)

	stored := fixture.GetBooking(created.ID)
	assert.Equal(t, booking.StatusCompleted, stored.Status)
	assert.False(t, stored.Trip.IsOpen)
}

func TestCompletedBookingStaysInTheBookedCount(t *testing.T) {
	fixture := newFixture(t)
	_, created := createBooking(fixture)

	fixture.CompleteBooking(created.ID)

	assert.Equal(t, 1, fixture.GetSlot(created.SlotID).Booked)
}

func TestRepeatedCompleteChangesNothing(t *testing.T) {
	fixture := newFixture(t)
	_, created := createBooking(fixture)
	expected := fixture.CompleteBooking(created.ID)

	assert.Equal(t, expected, fixture.CompleteBooking(created.ID))
}

func TestReplacedOrCancelledBookingCannotBeCompleted(t *testing.T) {
	fixture := newFixture(t)
	trip, replaced := createBooking(fixture)
	cancelled := fixture.CancelBooking(fixture.AssignSlot(trip, fixture.CreateSlot(today, "16:00", "18:00", 5)).ID)

	for _, bookingID := range []string{replaced.ID, cancelled.ID} {
		_, err := fixture.Service.CompleteBooking(t.Context(), fixture.Terminal.ID, bookingID)

		bookingtest.RequireErrorCode(t, booking.CodeBookingChanged, err)
	}
}
