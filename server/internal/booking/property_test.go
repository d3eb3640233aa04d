package booking_test

import (
	"flag"
	"testing"

	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"arribo/server/internal/booking"
	"arribo/server/internal/bookingtest"
	"arribo/server/internal/mysqlstore"
	"arribo/server/internal/mysqltest"
)

// bookingModel predicts each answer of the service from which trip occupies which slot.
type bookingModel struct {
	fixture         *bookingtest.Fixture
	trips           []booking.Trip
	slots           []booking.Slot
	bookings        []*booking.Booking
	isClosedByTrip  map[string]bool
	occupyingByTrip map[string]*booking.Booking
}

func (m *bookingModel) countBooked(slot booking.Slot) int {
	bookedCount := 0
	for _, occupying := range m.occupyingByTrip {
		if occupying.SlotID == slot.ID {
			bookedCount++
		}
	}
	return bookedCount
}

func (m *bookingModel) releaseAssignedBooking(tripID string, status booking.Status) {
	if occupying := m.occupyingByTrip[tripID]; occupying != nil && occupying.Status == booking.StatusAssigned {
		occupying.Status = status
		delete(m.occupyingByTrip, tripID)
	}
}

func (m *bookingModel) assignSlot(t *rapid.T) {
	trip, slot := rapid.SampledFrom(m.trips).Draw(t, "trip"), rapid.SampledFrom(m.slots).Draw(t, "slot")
	result, err := m.fixture.Service.AssignSlot(t.Context(), bookingtest.NewAssignRequest(trip, slot))
	switch occupying := m.occupyingByTrip[trip.ID]; {
	case m.isClosedByTrip[trip.ID]:
		bookingtest.RequireErrorCode(t, booking.CodeTripClosed, err)
	case occupying != nil && occupying.SlotID == slot.ID:
		require.NoError(t, err)
		require.Equal(t, occupying.ID, result.ID)
	case m.countBooked(slot) == slot.Capacity:
		require.ErrorIs(t, err, booking.ErrSlotUnavailable)
	default:
		require.NoError(t, err)
		m.releaseAssignedBooking(trip.ID, booking.StatusReplaced)
		m.occupyingByTrip[trip.ID] = &result.Booking
		m.bookings = append(m.bookings, &result.Booking)
	}
}

func (m *bookingModel) cancelBooking(t *rapid.T) {
	target := rapid.SampledFrom(m.bookings).Draw(t, "booking")
	_, err := m.fixture.Service.CancelBooking(t.Context(), bookingtest.NewCancelRequest(target.ID))
	if requireTransition(t, target.Status, booking.StatusCancelled, err) {
		m.releaseAssignedBooking(target.TripID, booking.StatusCancelled)
	}
}

func (m *bookingModel) completeBooking(t *rapid.T) {
	target := rapid.SampledFrom(m.bookings).Draw(t, "booking")
	_, err := m.fixture.Service.CompleteBooking(t.Context(), m.fixture.Terminal.ID, target.ID)
	if requireTransition(t, target.Status, booking.StatusCompleted, err) {
		target.Status, m.isClosedByTrip[target.TripID] = booking.StatusCompleted, true
	}
}

// requireTransition checks the answer to a change of status, and reports whether the booking changed.
func requireTransition(t *rapid.T, from, to booking.Status, err error) bool {
	if from == booking.StatusAssigned || from == to {
		require.NoError(t, err)
	} else {
		bookingtest.RequireErrorCode(t, booking.CodeBookingChanged, err)
	}
	return from == booking.StatusAssigned
}

func (m *bookingModel) closeTrip(t *rapid.T) {
	trip := m.fixture.CloseTrip(rapid.SampledFrom(m.trips).Draw(t, "trip"))
	m.isClosedByTrip[trip.ID] = true
	m.releaseAssignedBooking(trip.ID, booking.StatusCancelled)
}

func TestAnySequenceOfRequestsMatchesTheModel(t *testing.T) {
	require.NoError(t, flag.Set("rapid.seed", "20270309"))
	require.NoError(t, flag.Set("rapid.checks", "30"))
	db := mysqltest.OpenPool(t, mysqltest.NewDatabase(t), 1)
	sharedFixture := bookingtest.NewFixture(t, mysqlstore.New(db))

	rapid.Check(t, func(t *rapid.T) {
		fixture := sharedFixture.AddTerminal("Puerto Las Barrancas", booking.DefaultTimeZone)
		model := bookingModel{
			fixture: fixture,
			trips:   fixture.CreateTrips(8),
			slots: []booking.Slot{
				fixture.CreateSlot(tomorrow, "06:00", "08:00", 1),
				fixture.CreateSlot(tomorrow, "08:00", "10:00", 2),
				fixture.CreateSlot(tomorrow, "10:00", "12:00", 3),
			},
			isClosedByTrip:  map[string]bool{},
			occupyingByTrip: map[string]*booking.Booking{},
		}
		model.assignSlot(t)

		// Assigning is listed more than once so that trips are booked and changed before they are all closed.
		t.Repeat(map[string]func(*rapid.T){
			"assign 1": model.assignSlot, "assign 2": model.assignSlot, "assign 3": model.assignSlot,
			"cancel": model.cancelBooking, "complete": model.completeBooking, "close": model.closeTrip,
		})

		for _, expected := range model.bookings {
			require.Equal(t, expected.Status, fixture.GetBooking(expected.ID).Status)
		}
		require.NoError(t, mysqltest.CheckInvariants(t.Context(), db))
	})
}
