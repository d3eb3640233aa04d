package booking_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"arribo/server/internal/booking"
	"arribo/server/internal/bookingtest"
)

func newHistoryQuery(from, to booking.Date) booking.HistoryQuery {
	return booking.HistoryQuery{TaxpayerID: bookingtest.TaxpayerID, From: from, To: to, Limit: 2}
}

func TestHistoryDefaultsToThirtyDaysEndingAtTheLatestToday(t *testing.T) {
	fixture := newFixture(t)
	fixture.AddTerminal("Kiritimati", "Pacific/Kiritimati")

	page, err := fixture.Service.ListBookings(t.Context(), newHistoryQuery("", ""))

	require.NoError(t, err)
	assert.Equal(t, booking.HistoryPage{From: "2027-02-09", To: tomorrow}, page)
}

func TestHistoryRangeHoldsAtMost365Days(t *testing.T) {
	fixture := newFixture(t)

	_, err := fixture.Service.ListBookings(t.Context(), newHistoryQuery("2026-01-01", "2026-12-31"))
	require.NoError(t, err)

	_, err = fixture.Service.ListBookings(t.Context(), newHistoryQuery("2026-01-01", "2027-01-01"))
	bookingtest.RequireErrorCode(t, booking.CodeInvalidRequest, err)
}

func TestHistoryFiltersByTheDayOfBookingAtTheTerminal(t *testing.T) {
	fixture := newFixture(t)
	slot := fixture.CreateSlot(today.AddDays(3), "14:00", "16:00", 5)
	fixture.Clock.Set(parseInstant(t, "2027-03-09T23:59:59-03:00"))
	expected := fixture.AssignSlot(fixture.CreateTrip(), slot)
	fixture.Clock.Advance(time.Second)
	fixture.AssignSlot(fixture.CreateTrip(), slot)

	page, err := fixture.Service.ListBookings(t.Context(), newHistoryQuery(today, today))

	require.NoError(t, err)
	require.Len(t, page.Bookings, 1)
	assert.Equal(t, expected.ID, page.Bookings[0].ID)
}

func TestFullLastHistoryPageHasNoCursor(t *testing.T) {
	fixture := newFixture(t)
	createBooking(fixture)
	createBooking(fixture)

	page, err := fixture.Service.ListBookings(t.Context(), newHistoryQuery("", ""))

	require.NoError(t, err)
	assert.Len(t, page.Bookings, 2)
	assert.Nil(t, page.Next)
}
