package seed_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"arribo/server/dev/memorystore"
	"arribo/server/dev/seed"
	"arribo/server/internal/booking"
	"arribo/server/internal/bookingtest"
	"arribo/server/internal/mysqlstore"
	"arribo/server/internal/mysqltest"
)

func seedStore(t *testing.T, store booking.Store, clock *bookingtest.Clock) *booking.Service {
	t.Helper()
	service := booking.NewService(store, clock.Now)
	require.NoError(t, seed.InsertSampleData(t.Context(), store, service))
	return service
}

func findTrip(t *testing.T, service *booking.Service, ctg string) booking.TripDetails {
	t.Helper()
	details, err := service.FindTripByCTG(t.Context(), bookingtest.TaxpayerID, ctg)
	require.NoError(t, err)
	return details
}

func TestSampleTripsAreInTheirDescribedStates(t *testing.T) {
	service := seedStore(t, memorystore.New(), bookingtest.NewClock())
	type tripState struct {
		isOpen bool
		status booking.Status
	}
	expectedStatesByCTG := map[string]tripState{
		"10100020003": {true, ""},
		"10100020117": {true, booking.StatusAssigned},
		"10100020224": {true, booking.StatusAssigned},
		"10100020331": {true, booking.StatusCancelled},
		"10100020448": {false, booking.StatusCompleted},
		"10100020555": {false, ""},
	}
	for ctg, expected := range expectedStatesByCTG {
		details := findTrip(t, service, ctg)

		actual := tripState{isOpen: details.Trip.IsOpen}
		if details.CurrentBooking != nil {
			actual.status = details.CurrentBooking.Status
		}
		assert.Equal(t, expected, actual, ctg)
	}
}

func TestCutoffSampleStartsWithinTheHourAtAnyTimeOfDay(t *testing.T) {
	for _, offset := range []time.Duration{0, 29 * time.Minute, 15*time.Hour + 59*time.Minute, 16 * time.Hour} {
		clock := bookingtest.NewClock()
		clock.Advance(offset)

		slot := findTrip(t, seedStore(t, memorystore.New(), clock), "10100020224").CurrentBooking.Slot

		assert.WithinRange(t, slot.StartsAt, clock.Now().Add(29*time.Minute), clock.Now().Add(59*time.Minute))
	}
}

func TestDefaultHistoryHasEveryStatusAndASecondPage(t *testing.T) {
	service := seedStore(t, memorystore.New(), bookingtest.NewClock())

	page, err := service.ListBookings(t.Context(), booking.HistoryQuery{TaxpayerID: bookingtest.TaxpayerID, Limit: 50})

	require.NoError(t, err)
	statuses := map[booking.Status]bool{}
	for _, row := range page.Bookings {
		statuses[row.Status] = true
	}
	assert.Len(t, statuses, 4)
	assert.NotNil(t, page.Next)
}

func TestSeedingAgainDaysLaterRefillsTheWeek(t *testing.T) {
	db, clock := mysqltest.OpenPool(t, mysqltest.NewDatabase(t), 1), bookingtest.NewClock()
	// After four days, the day that the first run left without slots is tomorrow.
	for _, dayCount := range []int{0, 0, 4, 30} {
		clock.Set(clock.Now().AddDate(0, 0, dayCount))

		service := seedStore(t, mysqlstore.New(db), clock)

		terminal := findTrip(t, service, "10100020003").Terminal
		for _, dayOffset := range []int{0, 1, 2, 3, 4, 6} {
			slots, err := service.ListSlots(t.Context(), terminal.ID, terminal.DateOf(clock.Now()).AddDays(dayOffset))
			require.NoError(t, err)
			assert.Len(t, slots, 12)
		}
		require.NoError(t, mysqltest.CheckInvariants(t.Context(), db))
	}
}
