// Package bookingtest creates terminals, trips, slots and bookings for tests.
package bookingtest

import (
	"strconv"
	"sync/atomic"
	"testing"

	"github.com/stretchr/testify/require"

	"arribo/server/internal/booking"
)

// Today, a Tuesday, is the terminal's date on a new Clock.
const (
	Today    booking.Date = "2027-03-09"
	Tomorrow booking.Date = "2027-03-10"
)

// Each trip lists TaxpayerID and CarrierTaxID. No trip lists UnlistedTaxpayerID.
const (
	TaxpayerID         = "20287654325"
	CarrierTaxID       = "30712345671"
	UnlistedTaxpayerID = "20123456786"
)

var tripCount atomic.Int64

// Fixture is a booking service with a frozen clock and one terminal. Its methods fail the test on an error.
type Fixture struct {
	Service  *booking.Service
	Store    booking.Store
	Clock    *Clock
	Terminal booking.Terminal
	APIKey   string
	t        testing.TB
}

// NewFixture creates "Terminal Río Claro", in Buenos Aires and at 60 km/h, in store.
func NewFixture(t testing.TB, store booking.Store) *Fixture {
	t.Helper()
	clock := NewClock()
	fixture := &Fixture{Service: booking.NewService(store, clock.Now), Store: store, Clock: clock, t: t}
	return fixture.AddTerminal("Terminal Río Claro", booking.DefaultTimeZone)
}

// AddTerminal returns a fixture for another terminal, with the same store and clock.
func (f *Fixture) AddTerminal(name, timeZone string) *Fixture {
	f.t.Helper()
	input := booking.TerminalInput{Name: name, Lat: -32.72, Lon: -60.73, AvgSpeedKmh: 60, TimeZone: timeZone}
	apiKey := booking.GenerateAPIKey()
	terminal, err := f.Service.CreateTerminal(f.t.Context(), input, apiKey)
	require.NoError(f.t, err)
	added := *f
	added.Terminal, added.APIKey = terminal, apiKey
	return &added
}

// NewTripInput returns a trip of the plate AB123CD with an unused CTG.
func NewTripInput() booking.TripInput {
	return booking.TripInput{
		CTG:          strconv.FormatInt(10200000000+tripCount.Add(1), 10),
		TaxpayerIDs:  booking.TaxpayerIDs{TaxpayerID, CarrierTaxID},
		CarrierTaxID: CarrierTaxID,
		Shipment: booking.Shipment{
			Plate: "AB123CD", Product: "Soja", CarrierName: "Transportes El Ombú", DriverName: "Martín Acuña",
		},
	}
}

// CreateTrip stores a trip from NewTripInput.
func (f *Fixture) CreateTrip() booking.Trip {
	f.t.Helper()
	return f.PutTrip(NewTripInput())
}

// CreateTrips imports tripCount trips from NewTripInput.
func (f *Fixture) CreateTrips(tripCount int) []booking.Trip {
	f.t.Helper()
	inputs, ctgs := make([]booking.TripInput, tripCount), make([]string, tripCount)
	for index := range tripCount {
		inputs[index] = NewTripInput()
		ctgs[index] = inputs[index].CTG
	}
	require.NoError(f.t, f.Service.ImportTrips(f.t.Context(), f.Terminal.ID, inputs))
	trips, err := f.Store.ListTripsByCTG(f.t.Context(), ctgs)
	require.NoError(f.t, err)
	return trips
}

// PutTrip creates or updates a trip.
func (f *Fixture) PutTrip(input booking.TripInput) booking.Trip {
	f.t.Helper()
	trip, err := f.Service.PutTrip(f.t.Context(), f.Terminal.ID, input)
	require.NoError(f.t, err)
	return trip
}

// CloseTrip closes a trip as its operator.
func (f *Fixture) CloseTrip(trip booking.Trip) booking.Trip {
	f.t.Helper()
	closed, err := f.Service.CloseTrip(f.t.Context(), f.Terminal.ID, trip.CTG)
	require.NoError(f.t, err)
	return closed
}

// CreateSlot stores an open slot, as PUT /operator/slots does.
func (f *Fixture) CreateSlot(date booking.Date, start, end string, capacity int) booking.Slot {
	f.t.Helper()
	return f.putSlot(booking.SlotInput{Date: date, Start: start, End: end, Capacity: capacity})
}

// CloseSlot stops new bookings of a slot.
func (f *Fixture) CloseSlot(slot booking.Slot) booking.Slot {
	f.t.Helper()
	return f.putSlot(booking.SlotInput{
		Date: slot.Date, Start: slot.Start, End: slot.End, Capacity: slot.Capacity, IsClosed: true,
	})
}

func (f *Fixture) putSlot(input booking.SlotInput) booking.Slot {
	f.t.Helper()
	slots, err := f.Service.PutSlots(f.t.Context(), f.Terminal.ID, []booking.SlotInput{input})
	require.NoError(f.t, err)
	return slots[0]
}

// NewAssignRequest returns TaxpayerID's request for a truck at origin.
func NewAssignRequest(trip booking.Trip, slot booking.Slot) booking.AssignRequest {
	return booking.AssignRequest{
		TaxpayerID: TaxpayerID,
		TripID:     trip.ID,
		SlotID:     slot.ID,
		Position:   booking.Position{PositionMode: booking.PositionModeOrigin},
	}
}

// AssignSlot books or changes the trip's slot with NewAssignRequest.
func (f *Fixture) AssignSlot(trip booking.Trip, slot booking.Slot) booking.Details {
	f.t.Helper()
	result, err := f.Service.AssignSlot(f.t.Context(), NewAssignRequest(trip, slot))
	require.NoError(f.t, err)
	return result.Details
}

// NewCancelRequest returns TaxpayerID's request to cancel because of the weather.
func NewCancelRequest(bookingID string) booking.CancelRequest {
	return booking.CancelRequest{TaxpayerID: TaxpayerID, BookingID: bookingID, Reason: booking.CancelReasonWeather}
}

// CancelBooking cancels a booking with NewCancelRequest.
func (f *Fixture) CancelBooking(bookingID string) booking.Details {
	f.t.Helper()
	details, err := f.Service.CancelBooking(f.t.Context(), NewCancelRequest(bookingID))
	require.NoError(f.t, err)
	return details
}

// CompleteBooking records a booking's arrival.
func (f *Fixture) CompleteBooking(bookingID string) booking.Details {
	f.t.Helper()
	details, err := f.Service.CompleteBooking(f.t.Context(), f.Terminal.ID, bookingID)
	require.NoError(f.t, err)
	return details
}

// GetBooking reads a booking from the store.
func (f *Fixture) GetBooking(bookingID string) booking.DetailsWithTrip {
	f.t.Helper()
	details, err := f.Store.GetBooking(f.t.Context(), bookingID)
	require.NoError(f.t, err)
	return details
}

// GetSlot reads a slot from the store.
func (f *Fixture) GetSlot(slotID string) booking.Slot {
	f.t.Helper()
	details, err := f.Store.GetSlotDetails(f.t.Context(), slotID)
	require.NoError(f.t, err)
	return details.Slot
}

// RequireErrorCode fails the test unless err is a *booking.Error with expectedCode.
func RequireErrorCode(t require.TestingT, expectedCode booking.ErrorCode, err error) {
	var codedErr *booking.Error
	require.ErrorAs(t, err, &codedErr)
	require.Equal(t, expectedCode, codedErr.Code, codedErr.Message)
}
