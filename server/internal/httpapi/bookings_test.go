package httpapi_test

import (
	"io"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"arribo/server/internal/apitest"
	"arribo/server/internal/bookingtest"
	"arribo/server/internal/openapi"
)

func (i instance) postBooking(t *testing.T, body object) openapi.Booking {
	t.Helper()
	return apitest.DecodeBody[openapi.Booking](t, i.Send(http.MethodPost, "/bookings", body), http.StatusCreated)
}

func TestBookingBecomesTheTripsCurrentOne(t *testing.T) {
	server := startServer(t)
	trip, slot := server.CreateTrip(), server.CreateSlot(today, "14:00", "16:00", 5)
	fields := object{"positionMode": "en_route", "kmRemaining": 240, "expectedBookingId": ""}

	created := server.postBooking(t, mergeFields(newBookingBody(trip, slot), fields))

	expected := openapi.Booking{
		ID:            created.ID,
		TripID:        trip.ID,
		SlotID:        slot.ID,
		Status:        "assigned",
		PositionMode:  "en_route",
		KmRemaining:   new(240),
		CreatedAt:     server.Clock.Now(),
		UpdatedAt:     server.Clock.Now(),
		ReceiptNumber: created.ReceiptNumber,
		Slot:          server.listSlots(t, "")[0],
		Plate:         "AB123CD",
		TerminalName:  "Terminal Río Claro",
		TimeZone:      "America/Argentina/Buenos_Aires",
		CreatedDate:   "2027-03-09",
	}
	assert.Equal(t, expected, created)
	assert.Equal(t, &expected, decodeOK[openapi.TripDetails](t, server.Get("/trips/"+trip.ID+taxpayerQuery)).CurrentBooking)
}

// lossyTransport delivers a request and loses its response.
type lossyTransport struct{}

func (lossyTransport) RoundTrip(request *http.Request) (*http.Response, error) {
	response, err := http.DefaultTransport.RoundTrip(request)
	if err != nil {
		return nil, err
	}
	response.Body.Close()
	return nil, io.ErrUnexpectedEOF
}

func TestRetryAfterALostResponseReturnsTheSameBooking(t *testing.T) {
	server := startServer(t)
	body := newBookingBody(server.CreateTrip(), server.CreateSlot(today, "14:00", "16:00", 1))
	body["expectedBookingId"] = ""
	lossyClient := server.Client
	lossyClient.HTTPClient = &http.Client{Transport: lossyTransport{}}
	_, err := lossyClient.TrySend(http.MethodPost, "/bookings", body)
	require.ErrorIs(t, err, io.ErrUnexpectedEOF)

	retried := decodeOK[openapi.Booking](t, server.Send(http.MethodPost, "/bookings", body))

	assert.Equal(t, []openapi.Booking{retried}, server.listHistory(t, "").Bookings)
}

func TestSlotLeftByAChangeCanBeBookedByAnotherTrip(t *testing.T) {
	server := startServer(t)
	trip, slot := server.CreateTrip(), server.CreateSlot(today, "14:00", "16:00", 1)
	server.postBooking(t, newBookingBody(trip, slot))
	server.postBooking(t, newBookingBody(trip, server.CreateSlot(today, "16:00", "18:00", 1)))

	created := server.postBooking(t, newBookingBody(server.CreateTrip(), slot))

	assert.Equal(t, 1, created.Slot.Booked)
}

func TestBookingThatTheAppWouldNotOfferIsRefused(t *testing.T) {
	server := startServer(t)
	validBody := newBookingBody(server.CreateTrip(), server.CreateSlot(today, "10:00", "12:00", 5))
	foreignSlot := server.AddTerminal("Puerto Las Barrancas", "UTC").CreateSlot(tomorrow, "14:00", "16:00", 5)
	testCases := []struct {
		name           string
		fields         object
		expectedStatus int
		expectedCode   openapi.ErrorCode
	}{
		{"unknown trip", object{"tripId": unknownID}, 404, "trip_not_found"},
		{"unknown slot", object{"slotId": unknownID}, 404, "slot_not_found"},
		{"unlisted number", object{"taxpayerId": bookingtest.UnlistedTaxpayerID}, 403, "taxpayer_mismatch"},
		{"closed trip", object{"tripId": server.CloseTrip(server.CreateTrip()).ID}, 422, "trip_closed"},
		{"other terminal", object{"slotId": foreignSlot.ID}, 422, "terminal_mismatch"},
		{"full slot", object{"slotId": server.CreateSlot(today, "14:00", "16:00", 0).ID}, 409, "slot_unavailable"},
		{"stale booking", object{"expectedBookingId": unknownID}, 409, "booking_changed"},
		{"past day", object{"slotId": server.CreateSlot("2027-03-08", "14:00", "16:00", 5).ID}, 422, "slot_outside_window"},
		{"eighth day", object{"slotId": server.CreateSlot("2027-03-16", "00:00", "02:00", 5).ID}, 422, "slot_outside_window"},
		{"ended today", object{"slotId": server.CreateSlot(today, "04:00", "06:00", 5).ID}, 422, "slot_unreachable"},
		{"too far", object{"positionMode": "en_route", "kmRemaining": 240}, 422, "slot_unreachable"},
	}
	for _, testCase := range testCases {
		t.Run(testCase.name, func(t *testing.T) {
			response := server.Send(http.MethodPost, "/bookings", mergeFields(validBody, testCase.fields))

			response.RequireError(t, testCase.expectedStatus, testCase.expectedCode)
			assert.Empty(t, server.listHistory(t, "").Bookings)
		})
	}
}

func TestCancelRecordsItsReasonAndNote(t *testing.T) {
	server := startServer(t)
	path := "/bookings/" + server.createBooking().ID

	cancelled := decodeOK[openapi.Booking](t, server.Send(http.MethodPost, path+"/cancel", newCancelBody()))

	assert.Equal(t, openapi.BookingStatusCancelled, cancelled.Status)
	assert.Equal(t, new(openapi.CancelReasonOther), cancelled.CancelReason)
	assert.Equal(t, new("Driver ill"), cancelled.CancelNote)
	assert.Equal(t, cancelled, decodeOK[openapi.Booking](t, server.Get(path+taxpayerQuery)))
}

func TestCancelFortyMinutesBeforeTheStartIsTooClose(t *testing.T) {
	server := startServer(t)
	created := server.createBooking()
	server.Clock.Set(created.Slot.StartsAt.Add(-40 * time.Minute))

	response := server.Send(http.MethodPost, "/bookings/"+created.ID+"/cancel", newCancelBody())

	refusal := response.RequireError(t, http.StatusUnprocessableEntity, "cancellation_cutoff")
	assert.Equal(t, "Too close to slot start", refusal.Message)
}
