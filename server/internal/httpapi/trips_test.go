package httpapi_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"arribo/server/internal/booking"
	"arribo/server/internal/bookingtest"
	"arribo/server/internal/openapi"
)

func TestTripIsFoundByIdentifiersAsPeopleTypeThem(t *testing.T) {
	server := startServer(t)
	trip := server.CreateTrip()
	expectedBody := fmt.Sprintf(`{
		"trip": {
			"id": %q, "ctg": %q, "plate": "AB123CD", "terminalId": %[3]q, "terminalName": "Terminal Río Claro",
			"product": "Soja", "carrierName": "Transportes El Ombú", "driverName": "Martín Acuña",
			"currentBookingId": null, "isOpen": true
		},
		"terminal": {
			"id": %[3]q, "name": "Terminal Río Claro", "lat": -32.72, "lon": -60.73, "avgSpeedKmh": 60,
			"timeZone": "America/Argentina/Buenos_Aires"
		},
		"currentBooking": null,
		"serverTime": "2027-03-09T11:00:00Z"
	}`, trip.ID, trip.CTG, trip.TerminalID)

	for _, path := range []string{
		"/trips?taxpayerId=20-28765432-5&ctg=0" + trip.CTG,
		"/trips?taxpayerId=20-28765432-5&plate=ab+123+cd",
		"/trips/" + trip.ID + taxpayerQuery,
	} {
		assert.JSONEq(t, expectedBody, string(server.Get(path).Body), path)
	}
}

func TestUnknownResourceIsNotFound(t *testing.T) {
	server := startServer(t)
	codesByPath := map[string]openapi.ErrorCode{
		"/trips" + taxpayerQuery + "&ctg=10100029999":         "trip_not_found",
		"/trips" + taxpayerQuery + "&plate=ZZ999ZZ":           "trip_not_found",
		"/trips/" + unknownID + taxpayerQuery:                 "trip_not_found",
		"/terminals/" + unknownID + "/slots":                  "terminal_not_found",
		"/bookings/" + unknownID + taxpayerQuery:              "booking_not_found",
		"/bookings/" + unknownID + "/receipt" + taxpayerQuery: "booking_not_found",
		"/dev/requests": "route_not_found",
	}
	for path, expectedCode := range codesByPath {
		server.Get(path).RequireError(t, http.StatusNotFound, expectedCode)
	}
}

func listPathsOfBooking(created booking.DetailsWithTrip, taxpayerID string) []string {
	query := "?taxpayerId=" + taxpayerID
	return []string{
		"/trips" + query + "&ctg=" + created.Trip.CTG,
		"/trips" + query + "&plate=" + created.Plate,
		"/trips/" + created.TripID + query,
		"/bookings/" + created.ID + query,
		"/bookings/" + created.ID + "/receipt" + query,
	}
}

func TestUnlistedTaxpayerNumberIsForbidden(t *testing.T) {
	server := startServer(t)

	for _, path := range listPathsOfBooking(server.createBooking(), bookingtest.UnlistedTaxpayerID) {
		server.Get(path).RequireError(t, http.StatusForbidden, "taxpayer_mismatch")
	}
}

func TestAppResponsesHoldNoTaxpayerNumber(t *testing.T) {
	server := startServer(t)

	for _, path := range append(listPathsOfBooking(server.createBooking(), bookingtest.CarrierTaxID), "/bookings"+taxpayerQuery) {
		response := server.Get(path)

		response.RequireStatus(t, http.StatusOK)
		assert.NotRegexp(t, bookingtest.TaxpayerID+"|"+bookingtest.CarrierTaxID, string(response.Body), path)
	}
}

func TestPersonalDataIsNotCached(t *testing.T) {
	server := startServer(t)

	for _, path := range listPathsOfBooking(server.createBooking(), bookingtest.TaxpayerID) {
		assert.Equal(t, "no-store", server.Get(path).Header.Get("Cache-Control"), path)
	}
}
