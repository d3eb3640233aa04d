package schedule_test

import (
	"context"
	"errors"
	"log/slog"
	"testing"
	"testing/synctest"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"arribo/server/internal/schedule"
)

var errLockTimeout = errors.New("lock wait timeout")

// failingStore records the time of each transaction, and fails it.
type failingStore struct {
	schedule.Store
	terminalIDs      []string
	transactionTimes chan time.Time
}

func newFailingService(terminalIDs ...string) (*schedule.Service, <-chan time.Time) {
	store := failingStore{terminalIDs: terminalIDs, transactionTimes: make(chan time.Time, len(terminalIDs))}
	return schedule.NewService(store, time.Now, slog.New(slog.DiscardHandler)), store.transactionTimes
}

func (s failingStore) ListScheduledTerminalIDs(context.Context) ([]string, error) {
	return s.terminalIDs, nil
}

func (s failingStore) WithScheduleTx(context.Context, func(schedule.Tx) error) error {
	s.transactionTimes <- time.Now()
	return errLockTimeout
}

func TestPublishAllContinuesAfterATerminalFails(t *testing.T) {
	service, transactionTimes := newFailingService("terminal-1", "terminal-2")

	require.ErrorIs(t, service.PublishAll(t.Context()), errLockTimeout)

	assert.Len(t, transactionTimes, 2)
}

func TestRunPublishesAtStartAndThenHourly(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		service, transactionTimes := newFailingService("terminal-1")
		startTime := time.Now()

		go service.Run(t.Context())

		for _, expectedDelay := range []time.Duration{0, time.Hour, 2 * time.Hour} {
			assert.Equal(t, expectedDelay, (<-transactionTimes).Sub(startTime))
		}
	})
}
