package booking_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"arribo/server/internal/booking"
	"arribo/server/internal/bookingtest"
)

func TestTruckSwapUpdatesOnlyTheAssignedBooking(t *testing.T) {
	fixture := newFixture(t)
	trip, replaced := createBooking(fixture)
	assigned := fixture.AssignSlot(trip, fixture.CreateSlot(today, "16:00", "18:00", 5))
	trip.Plate, trip.DriverName = "KLM482", "Lucía Núñez"

	updated := fixture.PutTrip(trip.TripInput)

	assert.Equal(t, assigned.ID, updated.CurrentBookingID)
	assert.Equal(t, trip.Shipment, fixture.GetBooking(assigned.ID).Shipment)
	assert.Equal(t, replaced.Shipment, fixture.GetBooking(replaced.ID).Shipment)
}

func TestUpdatedTripStaysClosed(t *testing.T) {
	fixture := newFixture(t)
	trip := fixture.CloseTrip(fixture.CreateTrip())
	trip.Plate = "KLM482"

	assert.Equal(t, trip, fixture.PutTrip(trip.TripInput))
}

func TestCTGCreatedByAnotherTerminalDuringAnImportIsNotTakenOver(t *testing.T) {
	fixture := newFixture(t)
	other, input := fixture.AddTerminal("Puerto Las Barrancas", "UTC"), bookingtest.NewTripInput()
	var expected booking.Trip
	service := newInterleavedService(fixture, func() { expected = other.PutTrip(input) })
	competingInput := input
	competingInput.Plate = "KLM482"

	err := service.ImportTrips(t.Context(), fixture.Terminal.ID, []booking.TripInput{competingInput})

	bookingtest.RequireErrorCode(t, booking.CodeCTGConflict, err)
	actual, err := fixture.Store.GetTrip(t.Context(), expected.ID)
	require.NoError(t, err)
	assert.Equal(t, expected, actual)
}

func TestImportDoesNotLockUnchangedTrips(t *testing.T) {
	fixture := newConcurrentFixture(t)
	unchanged := fixture.CreateTrip()
	inputs := []booking.TripInput{unchanged.TripInput, bookingtest.NewTripInput()}

	err := fixture.Store.WithTx(t.Context(), func(tx booking.Tx) error {
		_, err := tx.LockTrip(t.Context(), unchanged.ID)
		require.NoError(t, err)
		return fixture.Service.ImportTrips(t.Context(), fixture.Terminal.ID, inputs)
	})

	require.NoError(t, err)
}

func TestImportStoresMoreTripsThanOneStatementHolds(t *testing.T) {
	fixture := newFixture(t)

	assert.Len(t, fixture.CreateTrips(2500), 2500)
}

func TestCloseTripCancelsItsBookingInsideTheCutoff(t *testing.T) {
	fixture := newFixture(t)
	trip, created := createBooking(fixture)
	fixture.Clock.Set(created.Slot.StartsAt)

	closed := fixture.CloseTrip(trip)

	assert.False(t, closed.IsOpen)
	assert.Equal(t, booking.StatusCancelled, fixture.GetBooking(created.ID).Status)
	assert.Zero(t, fixture.GetSlot(created.SlotID).Booked)
}

func TestCloseTripLeavesACompletedBookingAlone(t *testing.T) {
	fixture := newFixture(t)
	trip, created := createBooking(fixture)
	expected := fixture.CompleteBooking(created.ID)

	fixture.CloseTrip(trip)

	assert.Equal(t, expected, fixture.GetBooking(created.ID).Details)
}
