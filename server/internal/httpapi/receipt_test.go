package httpapi_test

import (
	"bytes"
	"net/http"
	"testing"

	"github.com/ledongthuc/pdf"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"arribo/server/internal/apitest"
)

func fetchReceiptText(t *testing.T, client apitest.Client, bookingID string) string {
	t.Helper()
	response := client.Get("/bookings/" + bookingID + "/receipt" + taxpayerQuery)
	response.RequireStatus(t, http.StatusOK)
	document, err := pdf.NewReader(bytes.NewReader(response.Body), int64(len(response.Body)))
	require.NoError(t, err)
	text, err := document.Page(1).GetPlainText(nil)
	require.NoError(t, err)
	return text
}

func TestReceiptFileIsNamedAfterItsNumber(t *testing.T) {
	server := startServer(t)
	created := server.createBooking()

	response := server.Get("/bookings/" + created.ID + "/receipt" + taxpayerQuery)

	assert.Equal(t, `attachment; filename="receipt-`+created.ReceiptNumber+`.pdf"`, response.Header.Get("Content-Disposition"))
}

func TestReceiptShowsTheBookingInTheTerminalsTime(t *testing.T) {
	server := startServer(t)
	created := server.createBooking()

	text := fetchReceiptText(t, server.Client, created.ID)

	for _, expected := range []string{
		"14:00–16:00", "Terminal Río Claro", "AB 123 CD", created.ReceiptNumber, created.Trip.CTG, "Soja",
		"Transportes El Ombú", "Martín Acuña", "9 Mar 2027, 08:00",
	} {
		assert.Contains(t, text, expected)
	}
}

func TestReceiptFollowsAcceptLanguage(t *testing.T) {
	server := startServer(t)

	text := fetchReceiptText(t, server.WithHeader("Accept-Language", "es-AR,en;q=0.5"), server.createBooking().ID)

	assert.Contains(t, text, "Comprobante")
}

func TestReceiptOfACancelledBookingIsStamped(t *testing.T) {
	server := startServer(t)
	cancelled := server.CancelBooking(server.createBooking().ID)

	assert.Contains(t, fetchReceiptText(t, server.Client, cancelled.ID), "CANCELLED")
}
