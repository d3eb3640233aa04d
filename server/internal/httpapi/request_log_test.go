package httpapi_test

import (
	"encoding/json"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"arribo/server/internal/booking"
	"arribo/server/internal/bookingtest"
	"arribo/server/internal/openapi"
)

func TestRequestIsLoggedByItsRoute(t *testing.T) {
	server := startServer(t)

	response := server.Get("/trips/" + unknownID + taxpayerQuery)

	var entry object
	require.NoError(t, json.Unmarshal([]byte(server.logs.WaitForSubmatch(t, `(.*"msg":"request".*)`)), &entry))
	assert.Equal(t, object{
		"time":        entry["time"],
		"level":       "INFO",
		"msg":         "request",
		"request_id":  response.Header.Get("X-Request-Id"),
		"route":       "GET /trips/{id}",
		"status":      404.0,
		"duration_ms": entry["duration_ms"],
	}, entry)
}

func TestWholeFlowLogsNoPersonalData(t *testing.T) {
	const relayFailure = `{"counts":1,"logs":[{"type":"failed-push","error":"cannot reach ` + deviceToken + `"}]}`
	server, relayRequests := startServerWithRelay(t, relayFailure)
	server.subscribeDevice(t, nil)
	server.importFile(t, buildTripsCSV("10100020117"))
	server.importFile(t, buildTripsCSV(bookingtest.TaxpayerID+"00"))
	trip := decodeOK[openapi.Trip](t, server.operator.Send(http.MethodPut, "/operator/trips/10100020003", newTripBody()))
	body := newBookingBody(booking.Trip{ID: trip.ID}, server.CreateSlot(today, "14:00", "16:00", 5))
	readLiveSlots(t, server.watchSlots(t))
	server.Send(http.MethodPost, "/bookings", mergeFields(body, object{"positionMode": "AB123CD"}))
	created := server.GetBooking(server.postBooking(t, body).ID)
	relayRequests.WaitForSubmatch(t, "(New slot)")
	paths := append(listPathsOfBooking(created, bookingtest.TaxpayerID),
		"/bookings"+taxpayerQuery, "/operator/bookings?date=2027-03-09&format=csv", "/unknown/AB123CD")
	for _, path := range paths {
		server.operator.Get(path)
	}
	// MySQL's message for this failure quotes the note.
	server.db.MustExec("ALTER TABLE bookings MODIFY cancel_note INT")
	server.Send(http.MethodPost, "/bookings/"+created.ID+"/cancel", newCancelBody()).
		RequireError(t, http.StatusInternalServerError, "internal_error")
	server.operator.Send(http.MethodPost, "/operator/bookings/"+created.ID+"/complete", nil)
	server.operator.Send(http.MethodPost, "/operator/trips/10100020003/close", nil)

	server.stop()

	require.Contains(t, server.logs.String(), "MySQL error")
	for _, privateValue := range []string{
		bookingtest.TaxpayerID, "20-28765432-5", bookingtest.CarrierTaxID, "10100020003", "AB123CD", "KLM482", "Acuña",
		"Núñez", "Ombú", "Driver ill", deviceToken, server.APIKey, "127.0.0.1",
	} {
		assert.NotContains(t, server.logs.String(), privateValue)
	}
}
