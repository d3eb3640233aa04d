package mysqlstore_test

import (
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"arribo/server/internal/booking"
	"arribo/server/internal/bookingtest"
)

func TestDeadlockedTransactionIsRetried(t *testing.T) {
	fixture, _ := newFixture(t, 2)
	first := fixture.CreateSlot(bookingtest.Today, "14:00", "16:00", 5)
	second := fixture.CreateSlot(bookingtest.Today, "16:00", "18:00", 5)
	var firstLocks sync.WaitGroup
	firstLocks.Add(2)
	incrementBoth := func(slotID, otherSlotID string) error {
		waitForBothLocks := sync.OnceFunc(func() {
			firstLocks.Done()
			firstLocks.Wait()
		})
		return fixture.Store.WithTx(t.Context(), func(tx booking.Tx) error {
			err := tx.IncrementBooked(t.Context(), slotID)
			waitForBothLocks()
			if err != nil {
				return err
			}
			return tx.IncrementBooked(t.Context(), otherSlotID)
		})
	}

	var group errgroup.Group
	group.Go(func() error { return incrementBoth(first.ID, second.ID) })
	group.Go(func() error { return incrementBoth(second.ID, first.ID) })

	require.NoError(t, group.Wait())
	assert.Equal(t, 2, fixture.GetSlot(first.ID).Booked)
	assert.Equal(t, 2, fixture.GetSlot(second.ID).Booked)
}

func TestTransactionSeesRowsCommittedAfterItsFirstRead(t *testing.T) {
	fixture, _ := newFixture(t, 2)

	err := fixture.Store.WithTx(t.Context(), func(tx booking.Tx) error {
		_, err := tx.ListTerminals(t.Context())
		require.NoError(t, err)
		_, err = tx.GetTrip(t.Context(), fixture.CreateTrip().ID)
		return err
	})

	require.NoError(t, err)
}

func TestLockThatIsNeverReleasedIsReportedAsUnavailable(t *testing.T) {
	fixture, _ := newFixture(t, 2)
	trip := fixture.CreateTrip()

	err := fixture.Store.WithTx(t.Context(), func(tx booking.Tx) error {
		_, err := tx.LockTrip(t.Context(), trip.ID)
		require.NoError(t, err)
		_, err = fixture.Service.CloseTrip(t.Context(), fixture.Terminal.ID, trip.CTG)
		return err
	})

	bookingtest.RequireErrorCode(t, booking.CodeServiceUnavailable, err)
}

func TestServerErrorOmitsTheRowValues(t *testing.T) {
	fixture, _ := newFixture(t, 1)

	err := fixture.Store.WithTx(t.Context(), func(tx booking.Tx) error {
		return tx.InsertTerminal(t.Context(), fixture.Terminal, "hash")
	})

	require.EqualError(t, err, "MySQL error 1062")
}

func TestScanErrorOmitsTheValue(t *testing.T) {
	fixture, db := newFixture(t, 1)
	db.MustExec("UPDATE terminals SET time_zone = 'private'")

	_, err := fixture.Store.ListTerminals(t.Context())

	require.EqualError(t, err, `sql: Scan error on column index 5, name "time_zone"`)
}
