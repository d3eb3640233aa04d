package booking_test

import (
	"context"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"arribo/server/internal/booking"
	"arribo/server/internal/bookingtest"
)

func TestAssignStoresTheBookingAndCountsIt(t *testing.T) {
	fixture := newFixture(t)

	_, created := createBooking(fixture)

	stored := fixture.GetBooking(created.ID)
	assert.Equal(t, created, stored.Details)
	assert.Equal(t, booking.StatusAssigned, stored.Status)
	assert.Equal(t, 1, stored.Slot.Booked)
	assert.Equal(t, created.ID, stored.Trip.CurrentBookingID)
}

func TestChangeReplacesThePreviousBookingAndReleasesItsSlot(t *testing.T) {
	fixture := newFixture(t)
	trip, previous := createBooking(fixture)

	fixture.AssignSlot(trip, fixture.CreateSlot(today, "16:00", "18:00", 5))

	replaced := fixture.GetBooking(previous.ID)
	assert.Equal(t, booking.StatusReplaced, replaced.Status)
	assert.Zero(t, replaced.Slot.Booked)
}

func TestChangeIsAllowedInsideTheCancellationCutoff(t *testing.T) {
	fixture := newFixture(t)
	trip, previous := createBooking(fixture)
	fixture.Clock.Set(previous.Slot.StartsAt.Add(-time.Minute))

	changed := fixture.AssignSlot(trip, fixture.CreateSlot(tomorrow, "06:00", "08:00", 5))

	assert.Equal(t, booking.StatusAssigned, changed.Status)
}

func TestSlotStillRunningAfterMidnightCanBeBooked(t *testing.T) {
	fixture := newFixture(t)
	fixture.Clock.Set(parseInstant(t, "2027-03-10T01:00:00-03:00"))

	created := fixture.AssignSlot(fixture.CreateTrip(), fixture.CreateSlot(today, "22:00", "02:00", 5))

	assert.Equal(t, today, created.Slot.Date)
}

func TestSlotMustEndAfterTheEarliestReachableTime(t *testing.T) {
	fixture := newFixture(t)
	request := bookingtest.NewAssignRequest(fixture.CreateTrip(), fixture.CreateSlot(today, "10:00", "12:00", 5))

	request.Position = booking.Position{PositionMode: booking.PositionModeEnRoute, KmRemaining: new(240)}
	_, err := fixture.Service.AssignSlot(t.Context(), request)
	bookingtest.RequireErrorCode(t, booking.CodeSlotUnreachable, err)

	request.Position.KmRemaining = new(239)
	_, err = fixture.Service.AssignSlot(t.Context(), request)
	require.NoError(t, err)
}

func TestRetryReturnsTheSameBookingEvenIfItsSlotIsFullAndUnreachable(t *testing.T) {
	fixture := newFixture(t)
	trip, slot := fixture.CreateTrip(), fixture.CreateSlot(today, "14:00", "16:00", 1)
	original := fixture.AssignSlot(trip, slot)
	fixture.Clock.Set(slot.EndsAt)
	request := bookingtest.NewAssignRequest(trip, slot)
	request.ExpectedBookingID = new("")

	result, err := fixture.Service.AssignSlot(t.Context(), request)

	require.NoError(t, err)
	assert.Equal(t, booking.AssignResult{Details: original, IsRetry: true}, result)
}

func TestCancelledBookingIsTheExpectedOneForTheNextBooking(t *testing.T) {
	fixture := newFixture(t)
	trip, previous := createBooking(fixture)
	fixture.CancelBooking(previous.ID)
	request := bookingtest.NewAssignRequest(trip, previous.Slot)
	request.ExpectedBookingID = &previous.ID

	result, err := fixture.Service.AssignSlot(t.Context(), request)

	require.NoError(t, err)
	assert.NotEqual(t, previous.ID, result.ID)
	assert.Equal(t, booking.StatusCancelled, fixture.GetBooking(previous.ID).Status)
}

// The request starts with every fault. Each step removes the one that was reported, which reveals the next.
func TestAssignRefusalsComeInTheDocumentedOrder(t *testing.T) {
	fixture := newFixture(t)
	pastDate := today.AddDays(-1)
	foreignSlot := fixture.AddTerminal("Puerto Las Barrancas", "UTC").CreateSlot(pastDate, "04:00", "06:00", 0)
	request := bookingtest.NewAssignRequest(fixture.CloseTrip(fixture.CreateTrip()), booking.Slot{ID: booking.NewID()})
	request.TaxpayerID, request.ExpectedBookingID = bookingtest.UnlistedTaxpayerID, new(booking.NewID())
	steps := []struct {
		expectedCode booking.ErrorCode
		removeFault  func()
	}{
		{booking.CodeSlotNotFound, func() { request.SlotID = foreignSlot.ID }},
		{booking.CodeTaxpayerMismatch, func() { request.TaxpayerID = bookingtest.CarrierTaxID }},
		{booking.CodeTripClosed, func() { request.TripID = fixture.CreateTrip().ID }},
		{booking.CodeTerminalMismatch, func() { request.SlotID = fixture.CreateSlot(pastDate, "04:00", "06:00", 0).ID }},
		{booking.CodeSlotUnavailable, func() { fixture.CreateSlot(pastDate, "04:00", "06:00", 5) }},
		{booking.CodeBookingChanged, func() { request.ExpectedBookingID = new("") }},
		{booking.CodeSlotOutsideWindow, func() { request.SlotID = fixture.CreateSlot(today, "04:00", "06:00", 5).ID }},
		{booking.CodeSlotUnreachable, func() { request.SlotID = fixture.CreateSlot(today, "14:00", "16:00", 5).ID }},
	}
	for _, step := range steps {
		_, err := fixture.Service.AssignSlot(t.Context(), request)
		bookingtest.RequireErrorCode(t, step.expectedCode, err)
		step.removeFault()
	}

	_, err := fixture.Service.AssignSlot(t.Context(), request)
	require.NoError(t, err)
}

// interleavingStore runs another request just before each transaction, after the service's unlocked reads.
type interleavingStore struct {
	booking.Store
	runOtherRequest func()
}

func (s interleavingStore) WithTx(ctx context.Context, run func(booking.Tx) error) error {
	s.runOtherRequest()
	return s.Store.WithTx(ctx, run)
}

func newInterleavedService(fixture *bookingtest.Fixture, runOtherRequest func()) *booking.Service {
	return booking.NewService(interleavingStore{fixture.Store, runOtherRequest}, fixture.Clock.Now)
}

func TestChangeThatLosesItsSlotLeavesThePreviousBookingUntouched(t *testing.T) {
	fixture := newFixture(t)
	trip, previous := createBooking(fixture)
	expected := fixture.GetBooking(previous.ID)
	slot := fixture.CreateSlot(today, "16:00", "18:00", 1)
	service := newInterleavedService(fixture, func() { fixture.AssignSlot(fixture.CreateTrip(), slot) })

	_, err := service.AssignSlot(t.Context(), bookingtest.NewAssignRequest(trip, slot))

	require.ErrorIs(t, err, booking.ErrSlotUnavailable)
	assert.Equal(t, expected, fixture.GetBooking(previous.ID))
}

func TestExpectedBookingIDIsCheckedAgainUnderTheLock(t *testing.T) {
	fixture := newFixture(t)
	trip := fixture.CreateTrip()
	request := bookingtest.NewAssignRequest(trip, fixture.CreateSlot(today, "14:00", "16:00", 5))
	request.ExpectedBookingID = new("")
	service := newInterleavedService(fixture, func() {
		fixture.AssignSlot(trip, fixture.CreateSlot(today, "16:00", "18:00", 5))
	})

	_, err := service.AssignSlot(t.Context(), request)

	bookingtest.RequireErrorCode(t, booking.CodeBookingChanged, err)
}
