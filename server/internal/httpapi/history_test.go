package httpapi_test

import (
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"arribo/server/internal/booking"
	"arribo/server/internal/openapi"
)

func (s *testServer) listHistory(t *testing.T, extraQuery string) openapi.BookingPage {
	t.Helper()
	return decodeOK[openapi.BookingPage](t, s.Get("/bookings"+taxpayerQuery+extraQuery))
}

func TestHistoryShowsAChangeAsAssignedAboveReplaced(t *testing.T) {
	server := startServer(t)
	previous := server.createBooking()
	changed := server.postBooking(t, newBookingBody(previous.Trip, server.CreateSlot(tomorrow, "06:00", "08:00", 5)))

	rows := server.listHistory(t, "").Bookings

	require.Len(t, rows, 2)
	assert.Equal(t, []any{changed.ID, openapi.BookingStatusAssigned}, []any{rows[0].ID, rows[0].Status})
	assert.Equal(t, []any{previous.ID, openapi.BookingStatusReplaced}, []any{rows[1].ID, rows[1].Status})
}

func TestHistoryIsFilteredByDateRange(t *testing.T) {
	server := startServer(t)
	for _, date := range []booking.Date{"2027-03-01", "2027-03-20"} {
		server.Clock.Set(date.MidnightUTC().Add(12 * time.Hour))
		server.AssignSlot(server.CreateTrip(), server.CreateSlot(date, "14:00", "16:00", 5))
	}

	page := server.listHistory(t, "&from=2027-03-10&to=2027-03-31")

	require.Len(t, page.Bookings, 1)
	assert.Equal(t, "2027-03-20", page.Bookings[0].CreatedDate)
}

func TestHistoryPagesHoldEachBookingOnceWhileNewOnesArrive(t *testing.T) {
	server := startServer(t)
	var expectedIDs, actualIDs []string
	for range 52 {
		expectedIDs = slices.Insert(expectedIDs, 0, server.createBooking().ID)
	}

	firstPage := server.listHistory(t, "")
	server.createBooking()
	lastPage := server.listHistory(t, "&cursor="+*firstPage.NextCursor)

	for _, row := range slices.Concat(firstPage.Bookings, lastPage.Bookings) {
		actualIDs = append(actualIDs, row.ID)
	}
	assert.Equal(t, expectedIDs, actualIDs)
	assert.Len(t, firstPage.Bookings, 50)
	assert.Nil(t, lastPage.NextCursor)
}

func TestHistoryOmitsTheCancelNote(t *testing.T) {
	server := startServer(t)
	server.Send(http.MethodPost, "/bookings/"+server.createBooking().ID+"/cancel", newCancelBody())

	row := server.listHistory(t, "").Bookings[0]

	assert.Equal(t, new(openapi.CancelReasonOther), row.CancelReason)
	assert.Nil(t, row.CancelNote)
}
