package httpapi

import (
	"bytes"
	"encoding/csv"
	"io"
	"regexp"
	"strings"

	"arribo/server/internal/booking"
)

// Excel reads a CSV file as UTF-8 only if it starts with a byte order mark.
const byteOrderMark = "\ufeff"

// formulaStartPattern also matches after a semicolon, where a spreadsheet with Argentine settings starts a new cell.
var formulaStartPattern = regexp.MustCompile(`(^|;)([\s"]*[-+=@－＋＝＠])`)

func encodeTerminalBookingsCSV(terminalBookings []booking.DetailsWithTrip) (io.Reader, error) {
	records := [][]string{{
		"date", "start", "end", "status", "receiptNumber", "ctg", "plate", "taxpayerIds", "product", "carrierName",
		"carrierTaxId", "driverName", "bookingId",
	}}
	for _, details := range terminalBookings {
		record := []string{
			string(details.Slot.Date), details.Slot.Start, details.Slot.End, string(details.Status), details.ReceiptNumber,
			details.Trip.CTG, details.Plate, strings.Join(details.Trip.TaxpayerIDs, "|"), details.Product,
			details.CarrierName, details.Trip.CarrierTaxID, details.DriverName, details.ID,
		}
		records = append(records, convertAll(record, escapeFormulas))
	}
	encoded := bytes.NewBufferString(byteOrderMark)
	writer := csv.NewWriter(encoded)
	writer.UseCRLF = true
	return encoded, writer.WriteAll(records)
}

func escapeFormulas(cell string) string {
	return formulaStartPattern.ReplaceAllString(cell, "${1}'${2}")
}
