package memorystore_test

import (
	"errors"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"arribo/server/dev/memorystore"
	"arribo/server/internal/booking"
	"arribo/server/internal/bookingtest"
	"arribo/server/internal/mysqltest"
)

// runOnBothStores runs a contract test in memory and on MySQL. Store is the interface under test.
func runOnBothStores[Store any](t *testing.T, test func(t *testing.T, store Store, fixture *bookingtest.Fixture)) {
	t.Helper()
	runOnStore := func(t *testing.T, store booking.Store) {
		test(t, store.(Store), bookingtest.NewFixture(t, store))
	}
	t.Run("memory", func(t *testing.T) { runOnStore(t, memorystore.New()) })
	t.Run("mysql", func(t *testing.T) { runOnStore(t, mysqltest.NewStore(t)) })
}

func TestFailedTransactionIsRolledBack(t *testing.T) {
	runOnBothStores(t, func(t *testing.T, store booking.Store, fixture *bookingtest.Fixture) {
		slot := fixture.CreateSlot(bookingtest.Today, "14:00", "16:00", 5)
		expectedErr := errors.New("refused")

		err := store.WithTx(t.Context(), func(tx booking.Tx) error {
			require.NoError(t, tx.IncrementBooked(t.Context(), slot.ID))
			return expectedErr
		})

		require.ErrorIs(t, err, expectedErr)
		assert.Equal(t, slot, fixture.GetSlot(slot.ID))
	})
}

func TestMissingRowIsItsNotFoundError(t *testing.T) {
	runOnBothStores(t, func(t *testing.T, store booking.Store, _ *bookingtest.Fixture) {
		ctx, unknownID := t.Context(), booking.NewID()

		_, err := store.GetTerminal(ctx, unknownID)
		require.ErrorIs(t, err, booking.ErrTerminalNotFound)
		_, err = store.GetTerminalByAPIKeyHash(ctx, "unknown")
		require.ErrorIs(t, err, booking.ErrTerminalNotFound)
		_, err = store.GetTrip(ctx, unknownID)
		require.ErrorIs(t, err, booking.ErrTripNotFound)
		_, err = store.GetSlotDetails(ctx, unknownID)
		require.ErrorIs(t, err, booking.ErrSlotNotFound)
		_, err = store.GetBooking(ctx, unknownID)
		require.ErrorIs(t, err, booking.ErrBookingNotFound)
		_, err = store.GetBookingByReceiptNumber(ctx, "0000-0000-0000")
		require.ErrorIs(t, err, booking.ErrBookingNotFound)
	})
}

func TestTerminalsAreListedByName(t *testing.T) {
	runOnBothStores(t, func(t *testing.T, store booking.Store, fixture *bookingtest.Fixture) {
		other := fixture.AddTerminal("Puerto Las Barrancas", "America/Santiago")

		terminals, err := store.ListTerminals(t.Context())

		require.NoError(t, err)
		assert.Equal(t, []booking.Terminal{other.Terminal, fixture.Terminal}, terminals)
	})
}

func TestTerminalIsFoundByItsUpdatedKeyHash(t *testing.T) {
	runOnBothStores(t, func(t *testing.T, store booking.Store, fixture *bookingtest.Fixture) {
		require.NoError(t, store.WithTx(t.Context(), func(tx booking.Tx) error {
			return tx.UpdateAPIKeyHash(t.Context(), fixture.Terminal.ID, "hash")
		}))

		terminal, err := store.GetTerminalByAPIKeyHash(t.Context(), "hash")

		require.NoError(t, err)
		assert.Equal(t, fixture.Terminal, terminal)
	})
}

func TestUpsertOfExistingCTGUpdatesOnlyTheTripInput(t *testing.T) {
	runOnBothStores(t, func(t *testing.T, store booking.Store, fixture *bookingtest.Fixture) {
		expected := fixture.CloseTrip(fixture.CreateTrip())
		expected.Plate = "KLM482"
		upserted := expected
		upserted.ID, upserted.IsOpen = booking.NewID(), true
		upserted.TerminalID = fixture.AddTerminal("Puerto Las Barrancas", "UTC").Terminal.ID

		require.NoError(t, store.WithTx(t.Context(), func(tx booking.Tx) error {
			return tx.UpsertTrips(t.Context(), []booking.Trip{upserted})
		}))

		trips, err := store.ListTripsByCTG(t.Context(), []string{expected.CTG})
		require.NoError(t, err)
		assert.Equal(t, []booking.Trip{expected}, trips)
	})
}

func TestOpenTripsOfPlateAreListedNewestFirst(t *testing.T) {
	runOnBothStores(t, func(t *testing.T, store booking.Store, fixture *bookingtest.Fixture) {
		older, newer := fixture.CreateTrip(), fixture.CreateTrip()
		fixture.CloseTrip(fixture.CreateTrip())

		trips, err := store.ListOpenTripsByPlate(t.Context(), older.Plate)

		require.NoError(t, err)
		assert.Equal(t, []booking.Trip{newer, older}, trips)
	})
}

func TestSlotsOfDateRangeAreListedByStart(t *testing.T) {
	runOnBothStores(t, func(t *testing.T, store booking.Store, fixture *bookingtest.Fixture) {
		later := fixture.CloseSlot(fixture.CreateSlot(bookingtest.Tomorrow, "06:00", "08:00", 5))
		earlier := fixture.CreateSlot(bookingtest.Today, "22:00", "24:00", 5)
		fixture.CreateSlot(bookingtest.Tomorrow.AddDays(1), "06:00", "08:00", 5)
		fixture.AddTerminal("Puerto Las Barrancas", "UTC").CreateSlot(bookingtest.Today, "06:00", "08:00", 5)

		slots, err := store.ListSlots(t.Context(), fixture.Terminal.ID, bookingtest.Today, bookingtest.Tomorrow)

		require.NoError(t, err)
		assert.Equal(t, []booking.Slot{earlier, later}, slots)
	})
}

func TestUpsertOfExistingSlotKeepsItsBookedCount(t *testing.T) {
	runOnBothStores(t, func(t *testing.T, store booking.Store, fixture *bookingtest.Fixture) {
		slot := fixture.CreateSlot(bookingtest.Today, "14:00", "16:00", 5)
		fixture.AssignSlot(fixture.CreateTrip(), slot)

		require.NoError(t, store.WithTx(t.Context(), func(tx booking.Tx) error {
			return tx.UpsertSlots(t.Context(), []booking.Slot{slot})
		}))

		assert.Equal(t, 1, fixture.GetSlot(slot.ID).Booked)
	})
}

func TestIncrementBookedRefusesUnavailableSlot(t *testing.T) {
	runOnBothStores(t, func(t *testing.T, store booking.Store, fixture *bookingtest.Fixture) {
		slotIDs := map[string]string{
			"full":    fixture.CreateSlot(bookingtest.Today, "14:00", "16:00", 0).ID,
			"closed":  fixture.CloseSlot(fixture.CreateSlot(bookingtest.Today, "16:00", "18:00", 5)).ID,
			"deleted": booking.NewID(),
		}
		for name, slotID := range slotIDs {
			err := store.WithTx(t.Context(), func(tx booking.Tx) error { return tx.IncrementBooked(t.Context(), slotID) })

			require.ErrorIs(t, err, booking.ErrSlotUnavailable, name)
		}
	})
}
