package booking_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"arribo/server/internal/booking"
	"arribo/server/internal/bookingtest"
)

func loadLocation(t *testing.T, name string) *time.Location {
	t.Helper()
	timeZone, err := booking.LoadTimeZone(name)
	require.NoError(t, err)
	return timeZone.Location
}

func TestPeriodResolvesItsEnd(t *testing.T) {
	testCases := []struct{ name, end, expectedEnd, expectedEndsAt string }{
		{"same day", "23:30", "23:30", "2027-03-09T23:30:00-03:00"},
		{"midnight as 24:00", "24:00", "24:00", "2027-03-10T00:00:00-03:00"},
		{"midnight as 00:00", "00:00", "24:00", "2027-03-10T00:00:00-03:00"},
		{"across midnight", "02:00", "02:00", "2027-03-10T02:00:00-03:00"},
	}
	for _, testCase := range testCases {
		t.Run(testCase.name, func(t *testing.T) {
			period, err := booking.NewPeriod(today, "22:00", testCase.end, loadLocation(t, booking.DefaultTimeZone))

			require.NoError(t, err)
			assert.Equal(t, booking.Period{
				Date:     today,
				Start:    "22:00",
				End:      testCase.expectedEnd,
				StartsAt: parseInstant(t, "2027-03-09T22:00:00-03:00"),
				EndsAt:   parseInstant(t, testCase.expectedEndsAt),
			}, period)
		})
	}
}

func TestPeriodRefusesInvalidTimes(t *testing.T) {
	// On this date, New York's clocks go from 02:00 to 03:00.
	const date = "2027-03-14"
	testCases := []struct{ name, start, end, expectedMessage string }{
		{"skipped start", "02:30", "04:00", "start 2027-03-14 02:30 does not exist in America/New_York"},
		{"skipped end", "01:00", "02:30", "end 2027-03-14 02:30 does not exist in America/New_York"},
		{"no duration", "08:00", "08:00", "end must differ from start, got 08:00 on 2027-03-14"},
	}
	for _, testCase := range testCases {
		t.Run(testCase.name, func(t *testing.T) {
			_, err := booking.NewPeriod(date, testCase.start, testCase.end, loadLocation(t, "America/New_York"))

			require.EqualError(t, err, testCase.expectedMessage)
		})
	}
}

func listSlots(t *testing.T, fixture *bookingtest.Fixture, date booking.Date) []booking.Slot {
	t.Helper()
	slots, err := fixture.Service.ListSlots(t.Context(), fixture.Terminal.ID, date)
	require.NoError(t, err)
	return slots
}

func TestSlotListCoversTodayAndSixMoreDays(t *testing.T) {
	fixture := newFixture(t)
	fixture.CreateSlot(today.AddDays(-1), "14:00", "16:00", 5)
	endedToday := fixture.CreateSlot(today, "04:00", "06:00", 5)
	lastDay := fixture.CreateSlot(today.AddDays(6), "22:00", "02:00", 5)
	fixture.CreateSlot(today.AddDays(7), "04:00", "06:00", 5)

	assert.Equal(t, []booking.Slot{endedToday, lastDay}, listSlots(t, fixture, ""))
}

func TestSlotListIncludesFullSlotsButNotClosedOnes(t *testing.T) {
	fixture := newFixture(t)
	full := fixture.AssignSlot(fixture.CreateTrip(), fixture.CreateSlot(today, "14:00", "16:00", 1)).Slot
	fixture.CloseSlot(fixture.CreateSlot(today, "16:00", "18:00", 5))

	assert.Equal(t, []booking.Slot{full}, listSlots(t, fixture, ""))
}

func TestSlotStillRunningAfterMidnightIsListedFirstUnderToday(t *testing.T) {
	fixture := newFixture(t)
	morning := fixture.CreateSlot(tomorrow, "06:00", "08:00", 5)
	overnight := fixture.CreateSlot(today, "22:00", "02:00", 5)
	fixture.CreateSlot(tomorrow.AddDays(1), "06:00", "08:00", 5)
	fixture.Clock.Set(parseInstant(t, "2027-03-10T01:00:00-03:00"))

	assert.Equal(t, []booking.Slot{overnight, morning}, listSlots(t, fixture, tomorrow))
}

func TestYesterdaysSlotLeavesTheListWhenItEnds(t *testing.T) {
	fixture := newFixture(t)
	fixture.CreateSlot(today, "22:00", "02:00", 5)
	fixture.Clock.Set(parseInstant(t, "2027-03-10T02:00:00-03:00"))

	assert.Empty(t, listSlots(t, fixture, ""))
}
