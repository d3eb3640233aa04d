package booking_test

import (
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"arribo/server/internal/booking"
	"arribo/server/internal/bookingtest"
)

func TestCancelledBookingReleasesItsSlot(t *testing.T) {
	fixture := newFixture(t)
	_, created := createBooking(fixture)

	fixture.CancelBooking(created.ID)

	stored := fixture.GetBooking(created.ID)
	assert.Equal(t, booking.StatusCancelled, stored.Status)
	assert.Zero(t, stored.Slot.Booked)
}

func TestCancelledBookingStaysTheCurrentOne(t *testing.T) {
	fixture := newFixture(t)
	_, created := createBooking(fixture)

	fixture.CancelBooking(created.ID)

	assert.Equal(t, created.ID, fixture.GetBooking(created.ID).Trip.CurrentBookingID)
}

func TestRepeatedCancelChangesNothing(t *testing.T) {
	fixture := newFixture(t)
	createBooking(fixture)
	_, created := createBooking(fixture)
	expected := fixture.CancelBooking(created.ID)
	fixture.Clock.Set(created.Slot.StartsAt)

	assert.Equal(t, expected, fixture.CancelBooking(created.ID))
	assert.Equal(t, expected, fixture.GetBooking(created.ID).Details)
}

func TestCancelIsAllowedExactlySixtyMinutesBeforeTheStart(t *testing.T) {
	fixture := newFixture(t)
	_, created := createBooking(fixture)
	fixture.Clock.Set(created.Slot.StartsAt.Add(-time.Hour))

	assert.Equal(t, booking.StatusCancelled, fixture.CancelBooking(created.ID).Status)
}

func TestCancelIsRefusedInsideTheCutoff(t *testing.T) {
	fixture := newFixture(t)
	_, created := createBooking(fixture)
	fixture.Clock.Set(created.Slot.StartsAt.Add(-time.Hour + time.Millisecond))

	_, err := fixture.Service.CancelBooking(t.Context(), bookingtest.NewCancelRequest(created.ID))

	bookingtest.RequireErrorCode(t, booking.CodeCancellationCutoff, err)
	assert.Equal(t, created, fixture.GetBooking(created.ID).Details)
}

func TestReplacedOrCompletedBookingCannotBeCancelled(t *testing.T) {
	fixture := newFixture(t)
	trip, replaced := createBooking(fixture)
	completed := fixture.CompleteBooking(fixture.AssignSlot(trip, fixture.CreateSlot(today, "16:00", "18:00", 5)).ID)

	for _, bookingID := range []string{replaced.ID, completed.ID} {
		_, err := fixture.Service.CancelBooking(t.Context(), bookingtest.NewCancelRequest(bookingID))

		bookingtest.RequireErrorCode(t, booking.CodeBookingChanged, err)
	}
}

func TestOnlyANumberOfTheTripMayCancel(t *testing.T) {
	fixture := newFixture(t)
	_, created := createBooking(fixture)
	request := bookingtest.NewCancelRequest(created.ID)

	request.TaxpayerID = bookingtest.UnlistedTaxpayerID
	_, err := fixture.Service.CancelBooking(t.Context(), request)
	require.ErrorIs(t, err, booking.ErrTaxpayerMismatch)

	request.TaxpayerID = bookingtest.CarrierTaxID
	_, err = fixture.Service.CancelBooking(t.Context(), request)
	require.NoError(t, err)
}

func TestReasonOtherRequiresANoteOfFiveToTwoHundredCharacters(t *testing.T) {
	fixture := newFixture(t)
	validityByNote := map[string]bool{
		"": false, "  ill   ": false, "ñañá": false, "ñandú": true,
		strings.Repeat("ñ", 200): true, strings.Repeat("ñ", 201): false,
	}
	for note, isValid := range validityByNote {
		_, created := createBooking(fixture)
		request := bookingtest.NewCancelRequest(created.ID)
		request.Reason, request.Note = booking.CancelReasonOther, note

		_, err := fixture.Service.CancelBooking(t.Context(), request)

		if isValid {
			require.NoError(t, err)
		} else {
			bookingtest.RequireErrorCode(t, booking.CodeInvalidRequest, err)
			fixture.CancelBooking(created.ID)
		}
	}
}

func TestEveryChangeAdvancesUpdatedAtUnderAFrozenClock(t *testing.T) {
	fixture := newFixture(t)
	otherSlot := fixture.CreateSlot(today, "16:00", "18:00", 5)
	changes := map[string]func(trip booking.Trip, bookingID string){
		"cancel":   func(_ booking.Trip, bookingID string) { fixture.CancelBooking(bookingID) },
		"complete": func(_ booking.Trip, bookingID string) { fixture.CompleteBooking(bookingID) },
		"replace":  func(trip booking.Trip, _ string) { fixture.AssignSlot(trip, otherSlot) },
		"close":    func(trip booking.Trip, _ string) { fixture.CloseTrip(trip) },
		"swap truck": func(trip booking.Trip, _ string) {
			trip.Plate = "KLM482"
			fixture.PutTrip(trip.TripInput)
		},
	}
	for name, applyChange := range changes {
		trip, created := createBooking(fixture)

		applyChange(trip, created.ID)

		assert.Equal(t, created.UpdatedAt.Add(time.Millisecond), fixture.GetBooking(created.ID).UpdatedAt, name)
	}
}
