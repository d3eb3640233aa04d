package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"arribo/server/internal/openapi"
)

func TestPutTripNormalizesItsFields(t *testing.T) {
	server := startServer(t)

	response := server.operator.Send(http.MethodPut, "/operator/trips/010100020003", mergeFields(newTripBody(), object{
		"plate":        "ab 123 cd",
		"taxpayerIds":  []string{"20-28765432-5", "CUIT: 20287654325"},
		"carrierTaxId": "30-71234567-1",
		"driverName":   " Marti\u0301n \t Acun\u0303a ",
	}))

	trip := decodeOK[openapi.OperatorTrip](t, response)
	assert.Equal(t,
		[]any{"10100020003", "AB123CD", []string{"20287654325"}, "30712345671", "Martín Acuña"},
		[]any{trip.CTG, trip.Plate, trip.TaxpayerIDs, trip.CarrierTaxID, trip.DriverName})
}

func TestClosedTripIsShownWithItsCancelledBooking(t *testing.T) {
	server := startServer(t)
	trip := server.createBooking().Trip

	response := server.operator.Send(http.MethodPost, "/operator/trips/"+trip.CTG+"/close", nil)

	assert.False(t, decodeOK[openapi.OperatorTrip](t, response).IsOpen)
	details := decodeOK[openapi.TripDetails](t, server.Get("/trips/"+trip.ID+taxpayerQuery))
	assert.Equal(t, openapi.BookingStatusCancelled, details.CurrentBooking.Status)
}
