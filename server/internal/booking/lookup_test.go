package booking_test

import (
	"context"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"arribo/server/internal/booking"
	"arribo/server/internal/bookingtest"
)

func TestPlateLookupFindsTheMostRecentOpenTripOfTheNumber(t *testing.T) {
	fixture := newFixture(t)
	fixture.CreateTrip()
	expected := fixture.CreateTrip()
	fixture.CloseTrip(fixture.CreateTrip())
	otherShipperTrip := bookingtest.NewTripInput()
	otherShipperTrip.TaxpayerIDs = booking.TaxpayerIDs{bookingtest.CarrierTaxID}
	fixture.PutTrip(otherShipperTrip)

	details, err := fixture.Service.FindTripByPlate(t.Context(), bookingtest.TaxpayerID, expected.Plate)

	require.NoError(t, err)
	assert.Equal(t, booking.TripDetails{Trip: expected, Terminal: fixture.Terminal}, details)
}

func TestPlateLookupDoesNotFindAClosedTrip(t *testing.T) {
	fixture := newFixture(t)
	trip := fixture.CloseTrip(fixture.CreateTrip())

	_, err := fixture.Service.FindTripByPlate(t.Context(), bookingtest.TaxpayerID, trip.Plate)

	require.ErrorIs(t, err, booking.ErrTripNotFound)
}

func TestCTGLookupFindsACompletedTripWithItsBooking(t *testing.T) {
	fixture := newFixture(t)
	trip, created := createBooking(fixture)
	completed := fixture.CompleteBooking(created.ID)

	details, err := fixture.Service.FindTripByCTG(t.Context(), bookingtest.CarrierTaxID, trip.CTG)

	require.NoError(t, err)
	assert.False(t, details.Trip.IsOpen)
	assert.Equal(t, &completed, details.CurrentBooking)
}

// staleTripStore returns a trip as it was before a concurrent change.
type staleTripStore struct {
	booking.Store
	trip booking.Trip
}

func (s staleTripStore) GetTrip(context.Context, string) (booking.Trip, error) { return s.trip, nil }

func TestTripReadDuringAChangeNeverShowsTheReplacedBooking(t *testing.T) {
	fixture := newFixture(t)
	trip, previous := createBooking(fixture)
	service := booking.NewService(staleTripStore{fixture.Store, fixture.GetBooking(previous.ID).Trip}, fixture.Clock.Now)
	expected := fixture.AssignSlot(trip, fixture.CreateSlot(today, "16:00", "18:00", 5))

	details, err := service.GetTrip(t.Context(), bookingtest.TaxpayerID, trip.ID)

	require.NoError(t, err)
	assert.Equal(t, expected.ID, details.Trip.CurrentBookingID)
	assert.Equal(t, &expected, details.CurrentBooking)
}

func TestNumberRemovedFromATripKeepsAccessToItsOwnBooking(t *testing.T) {
	fixture := newFixture(t)
	trip, created := createBooking(fixture)
	trip.TaxpayerIDs = booking.TaxpayerIDs{bookingtest.CarrierTaxID}
	fixture.PutTrip(trip.TripInput)

	details, err := fixture.Service.GetBooking(t.Context(), bookingtest.TaxpayerID, created.ID)

	require.NoError(t, err)
	assert.Equal(t, created, details.Details)
}
