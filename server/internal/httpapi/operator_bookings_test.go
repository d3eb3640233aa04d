package httpapi_test

import (
	"bytes"
	"encoding/csv"
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"arribo/server/internal/openapi"
)

func TestArrivalsListEachBookingWithItsTrip(t *testing.T) {
	server := startServer(t)
	created := server.createBooking()
	completed := server.operator.Send(http.MethodPost, "/operator/bookings/"+created.ID+"/complete", nil)

	arrivals := decodeOK[openapi.TerminalBookingList](t, server.operator.Get("/operator/bookings?date=2027-03-09")).Bookings

	require.Len(t, arrivals, 1)
	assert.Equal(t, decodeOK[openapi.Booking](t, completed), arrivals[0].Booking)
	assert.Equal(t, created.Trip.CTG, arrivals[0].Trip.CTG)
}

func TestGateLookupIgnoresSeparatorsAndGivesThePresentStatus(t *testing.T) {
	server := startServer(t)
	cancelled := server.CancelBooking(server.createBooking().ID)

	for _, separator := range []string{"-", "", "%20"} {
		typedNumber := strings.ReplaceAll(cancelled.ReceiptNumber, "-", separator)

		found := decodeOK[openapi.TerminalBookingList](t, server.operator.Get("/operator/bookings?receiptNumber="+typedNumber))

		require.Len(t, found.Bookings, 1)
		assert.Equal(t, openapi.BookingStatusCancelled, found.Bookings[0].Booking.Status)
	}
}

func TestArrivalsAreExportedAsCSV(t *testing.T) {
	server := startServer(t)
	created := server.createBooking()

	response := server.operator.Get("/operator/bookings?date=2027-03-09&format=csv")

	expected := "\ufeffdate,start,end,status,receiptNumber,ctg,plate,taxpayerIds,product,carrierName,carrierTaxId," +
		"driverName,bookingId\r\n" +
		"2027-03-09,14:00,16:00,assigned," + created.ReceiptNumber + "," + created.Trip.CTG + ",AB123CD," +
		"20287654325|30712345671,Soja,Transportes El Ombú,30712345671,Martín Acuña," + created.ID + "\r\n"
	assert.Equal(t, expected, string(response.Body))
}

func TestNoCSVCellCanActAsAFormula(t *testing.T) {
	server := startServer(t)
	created := server.createBooking()
	expectedCellsByName := map[string]string{
		"=1+1": "'=1+1", "+1": "'+1", "-1": "'-1", "@SUM(A1)": "'@SUM(A1)", "\t=1+1": "'=1+1", `"=1+1`: `'"=1+1`,
		"Soja;=1+1": "Soja;'=1+1", "Pérez-Gómez, S.A.": "Pérez-Gómez, S.A.",
	}
	for driverName, expectedCell := range expectedCellsByName {
		body := mergeFields(newTripBody(), object{"driverName": driverName})
		server.operator.Send(http.MethodPut, "/operator/trips/"+created.Trip.CTG, body).RequireStatus(t, http.StatusOK)

		response := server.operator.Get("/operator/bookings?date=2027-03-09&format=csv")

		records, err := csv.NewReader(bytes.NewReader(response.Body)).ReadAll()
		require.NoError(t, err)
		assert.Equal(t, expectedCell, records[1][slices.Index(records[0], "driverName")])
	}
}
