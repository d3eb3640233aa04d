package booking_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"arribo/server/internal/booking"
	"arribo/server/internal/bookingtest"
)

func TestPutSlotsResizesTheSlotWithTheSameDateAndStart(t *testing.T) {
	fixture := newFixture(t)
	_, created := createBooking(fixture)
	expected := created.Slot
	expected.Capacity = 1

	resized := fixture.CreateSlot(today, "14:00", "16:00", 1)

	assert.Equal(t, expected, resized)
	assert.Equal(t, expected, fixture.GetSlot(expected.ID))
}

func TestRefusedSlotChangesNoneOfTheRequest(t *testing.T) {
	fixture := newFixture(t)
	createBooking(fixture)
	fixture.CreateSlot(today, "22:00", "02:00", 5)
	expectedSlots := listSlots(t, fixture, "")
	valid := booking.SlotInput{Date: tomorrow, Start: "10:00", End: "12:00", Capacity: 5}
	testCases := []struct {
		name         string
		date         booking.Date
		start, end   string
		capacity     int
		expectedCode booking.ErrorCode
	}{
		{"overlaps a stored slot", today, "15:00", "17:00", 5, booking.CodeSlotOverlap},
		{"overlaps the previous night", tomorrow, "01:00", "03:00", 5, booking.CodeSlotOverlap},
		{"overlaps within the request", tomorrow, "08:00", "14:00", 5, booking.CodeSlotOverlap},
		{"repeats a start", tomorrow, "10:00", "12:00", 9, booking.CodeSlotOverlap},
		{"is smaller than its bookings", today, "14:00", "16:00", 0, booking.CodeCapacityBelowBooked},
		{"moves the end of a booked slot", today, "14:00", "15:00", 5, booking.CodeInvalidRequest},
	}
	for _, testCase := range testCases {
		t.Run(testCase.name, func(t *testing.T) {
			_, err := fixture.Service.PutSlots(t.Context(), fixture.Terminal.ID, []booking.SlotInput{
				valid, {Date: testCase.date, Start: testCase.start, End: testCase.end, Capacity: testCase.capacity},
			})

			bookingtest.RequireErrorCode(t, testCase.expectedCode, err)
			assert.Equal(t, expectedSlots, listSlots(t, fixture, ""))
		})
	}
}

func TestClosedSlotCanBeOverlapped(t *testing.T) {
	fixture := newFixture(t)
	fixture.CloseSlot(fixture.CreateSlot(today, "14:00", "16:00", 5))

	replacement := fixture.CreateSlot(today, "15:00", "17:00", 5)

	assert.Equal(t, []booking.Slot{replacement}, listSlots(t, fixture, ""))
}

func TestClosedSlotRefusesNewBookings(t *testing.T) {
	fixture := newFixture(t)
	slot := fixture.CloseSlot(fixture.CreateSlot(today, "14:00", "16:00", 5))

	_, err := fixture.Service.AssignSlot(t.Context(), bookingtest.NewAssignRequest(fixture.CreateTrip(), slot))

	require.ErrorIs(t, err, booking.ErrSlotUnavailable)
}

func TestClosedSlotKeepsItsBookings(t *testing.T) {
	fixture := newFixture(t)
	_, existing := createBooking(fixture)

	fixture.CloseSlot(existing.Slot)

	assert.Equal(t, existing.Booking, fixture.GetBooking(existing.ID).Booking)
}

func TestBookingDoesNotWaitForTheTerminalLock(t *testing.T) {
	fixture := newConcurrentFixture(t)
	request := bookingtest.NewAssignRequest(fixture.CreateTrip(), fixture.CreateSlot(today, "14:00", "16:00", 5))

	err := fixture.Store.WithTx(t.Context(), func(tx booking.Tx) error {
		_, err := tx.LockTerminal(t.Context(), fixture.Terminal.ID)
		require.NoError(t, err)
		_, err = fixture.Service.AssignSlot(t.Context(), request)
		return err
	})

	require.NoError(t, err)
}

func TestPutSlotsDoesNotWaitForAnImport(t *testing.T) {
	fixture := newConcurrentFixture(t)
	imported := booking.Trip{
		ID: booking.NewID(), TerminalID: fixture.Terminal.ID, TripInput: bookingtest.NewTripInput(),
		CreatedAt: fixture.Clock.Now(),
	}

	err := fixture.Store.WithTx(t.Context(), func(tx booking.Tx) error {
		require.NoError(t, tx.UpsertTrips(t.Context(), []booking.Trip{imported}))
		return putNightSlot(t, fixture, today)
	})

	require.NoError(t, err)
}

func TestOnlyOneOfConcurrentOverlappingSlotsIsStored(t *testing.T) {
	fixture := newConcurrentFixture(t)

	var requests errgroup.Group
	for _, start := range []string{"14:00", "14:15", "14:30", "14:45"} {
		requests.Go(func() error {
			input := booking.SlotInput{Date: today, Start: start, End: "16:00", Capacity: 5}
			_, err := fixture.Service.PutSlots(t.Context(), fixture.Terminal.ID, []booking.SlotInput{input})
			return err
		})
	}

	bookingtest.RequireErrorCode(t, booking.CodeSlotOverlap, requests.Wait())
	assert.Len(t, listSlots(t, fixture, ""), 1)
}

func putNightSlot(t *testing.T, fixture *bookingtest.Fixture, date booking.Date) error {
	t.Helper()
	input := booking.SlotInput{Date: date, Start: "22:00", End: "02:00", Capacity: 5}
	_, err := fixture.Service.PutSlots(t.Context(), fixture.Terminal.ID, []booking.SlotInput{input})
	return err
}

func TestSlotOfTheTerminalsYesterdayIsAccepted(t *testing.T) {
	fixture := newFixture(t)
	fixture.Clock.Set(parseInstant(t, "2027-03-09T22:30:00-03:00")) // It is already 10 March in UTC.

	require.NoError(t, putNightSlot(t, fixture, "2027-03-08"))
}

func TestSlotBeforeYesterdayIsRefused(t *testing.T) {
	err := putNightSlot(t, newFixture(t), "2027-03-07")

	require.EqualError(t, err, "slots.0.date must not be before the terminal's yesterday, 2027-03-08, got 2027-03-07")
}
