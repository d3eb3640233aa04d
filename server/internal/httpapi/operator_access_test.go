package httpapi_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	arribo "arribo/server"
	"arribo/server/internal/apitest"
	"arribo/server/internal/booking"
	"arribo/server/internal/openapi"
)

// listOperatorRoutes reads the contract, so that a new operator route cannot be left out of these tests.
func listOperatorRoutes(t *testing.T) []string {
	t.Helper()
	contract, err := openapi3.NewLoader().LoadFromData(arribo.Contract)
	require.NoError(t, err)
	var routes []string
	for path, pathItem := range contract.Paths.Map() {
		for method := range pathItem.Operations() {
			if strings.HasPrefix(path, "/operator/") {
				routes = append(routes, method+" "+path)
			}
		}
	}
	require.NotEmpty(t, routes)
	return routes
}

func TestOperatorRoutesRefuseAMissingOrWrongKey(t *testing.T) {
	server := startServer(t)
	clients := map[string]apitest.Client{"no key": server.Client, "wrong key": server.WithAPIKey(booking.GenerateAPIKey())}
	pathValues := strings.NewReplacer("{ctg}", "10100020003", "{id}", unknownID)

	for _, route := range listOperatorRoutes(t) {
		for name, client := range clients {
			t.Run(route+" with "+name, func(t *testing.T) {
				method, path, _ := strings.Cut(pathValues.Replace(route), " ")

				client.Send(method, path, nil).RequireError(t, http.StatusUnauthorized, "unauthorized")
			})
		}
	}
}

func TestAnotherTerminalsKeyNeitherReadsNorChangesData(t *testing.T) {
	server := startServer(t)
	expected := server.createBooking()
	expectedSchedule := server.operator.Send(http.MethodPut, "/operator/schedule", newScheduleBody()).Body
	other := server.WithAPIKey(server.AddTerminal("Puerto Las Barrancas", booking.DefaultTimeZone).APIKey)
	uploader, upload := buildUpload(t, other, "file", "text/csv", buildTripsCSV(expected.Trip.CTG))
	tripPath := "/operator/trips/" + expected.Trip.CTG
	testCases := map[string]struct {
		client         apitest.Client
		path           string
		body           any
		expectedStatus int
	}{
		"PUT /operator/trips/{ctg}":             {other, tripPath, newTripBody(), 409},
		"POST /operator/trips/import":           {uploader, "/operator/trips/import", upload, 409},
		"POST /operator/trips/{ctg}/close":      {other, tripPath + "/close", nil, 404},
		"PUT /operator/slots":                   {other, "/operator/slots", newSlotsBody(object{"isClosed": true}), 200},
		"PUT /operator/schedule":                {other, "/operator/schedule", object{"slots": []object{}}, 200},
		"GET /operator/schedule":                {other, "/operator/schedule", nil, 200},
		"GET /operator/bookings":                {other, "/operator/bookings?receiptNumber=" + expected.ReceiptNumber, nil, 404},
		"POST /operator/bookings/{id}/complete": {other, "/operator/bookings/" + expected.ID + "/complete", nil, 404},
	}
	for _, route := range listOperatorRoutes(t) {
		t.Run(route, func(t *testing.T) {
			require.Contains(t, testCases, route)
			testCase := testCases[route]
			method, _, _ := strings.Cut(route, " ")

			response := testCase.client.Send(method, testCase.path, testCase.body)

			response.RequireStatus(t, testCase.expectedStatus)
			assert.NotRegexp(t, expected.Terminal.ID+"|"+expected.TripID+"|sunday", string(response.Body))
			assert.Equal(t, expected, server.GetBooking(expected.ID))
			assert.Equal(t, expectedSchedule, server.operator.Get("/operator/schedule").Body)
		})
	}
}

func TestArrivalsOmitAnotherTerminalsBookings(t *testing.T) {
	server := startServer(t)
	server.createBooking()
	other := server.WithAPIKey(server.AddTerminal("Puerto Las Barrancas", booking.DefaultTimeZone).APIKey)

	response := other.Get("/operator/bookings?date=2027-03-09")

	assert.Empty(t, decodeOK[openapi.TerminalBookingList](t, response).Bookings)
}
