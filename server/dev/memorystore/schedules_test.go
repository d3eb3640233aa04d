package memorystore_test

import (
	"errors"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"arribo/server/internal/booking"
	"arribo/server/internal/bookingtest"
	"arribo/server/internal/schedule"
)

var (
	mondayEntry = schedule.Entry{Weekday: time.Monday, Start: "08:00", End: "10:00", Capacity: 5}
	fridayEntry = schedule.Entry{Weekday: time.Friday, Start: "22:00", End: "02:00", Capacity: 7}
)

func saveSchedule(t *testing.T, store schedule.Store, terminalID string, entries ...schedule.Entry) {
	t.Helper()
	require.NoError(t, store.WithScheduleTx(t.Context(), func(tx schedule.Tx) error {
		return tx.ReplaceScheduleEntries(t.Context(), terminalID, entries)
	}))
}

func listScheduleEntries(t *testing.T, store schedule.Store, terminalID string) []schedule.Entry {
	t.Helper()
	entries, err := store.ListScheduleEntries(t.Context(), terminalID)
	require.NoError(t, err)
	return entries
}

func TestReplaceScheduleEntriesStoresTheLatestListInOrder(t *testing.T) {
	runOnBothStores(t, func(t *testing.T, store schedule.Store, fixture *bookingtest.Fixture) {
		saveSchedule(t, store, fixture.Terminal.ID, mondayEntry)

		saveSchedule(t, store, fixture.Terminal.ID, fridayEntry, mondayEntry)

		assert.Equal(t, []schedule.Entry{fridayEntry, mondayEntry}, listScheduleEntries(t, store, fixture.Terminal.ID))
	})
}

func TestReplaceScheduleEntriesIsRolledBackWithItsTransaction(t *testing.T) {
	runOnBothStores(t, func(t *testing.T, store schedule.Store, fixture *bookingtest.Fixture) {
		require.Error(t, store.WithScheduleTx(t.Context(), func(tx schedule.Tx) error {
			require.NoError(t, tx.ReplaceScheduleEntries(t.Context(), fixture.Terminal.ID, []schedule.Entry{mondayEntry}))
			return errors.New("refused")
		}))

		assert.Empty(t, listScheduleEntries(t, store, fixture.Terminal.ID))
	})
}

func TestListScheduledTerminalIDsDistinguishesAnEmptyScheduleFromNone(t *testing.T) {
	runOnBothStores(t, func(t *testing.T, store schedule.Store, fixture *bookingtest.Fixture) {
		fixture.AddTerminal("Terminal Sur", booking.DefaultTimeZone)
		saveSchedule(t, store, fixture.Terminal.ID)

		actualIDs, err := store.ListScheduledTerminalIDs(t.Context())

		require.NoError(t, err)
		assert.Equal(t, []string{fixture.Terminal.ID}, actualIDs)
	})
}
