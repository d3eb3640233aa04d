package alert_test

import (
	"context"
	"errors"
	"fmt"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"arribo/server/internal/alert"
	"arribo/server/internal/bookingtest"
)

var errRelayDown = errors.New("relay is down")

func (s *stubSender) failToken(failingToken string, err error) {
	s.respond = func(token string) error {
		if token == failingToken {
			return err
		}
		return nil
	}
}

// blockSends makes every send wait until ctx ends.
func (s *stubSender) blockSends(ctx context.Context) {
	s.respond = func(string) error {
		<-ctx.Done()
		return nil
	}
}

func TestSentAlertLeavesTheOutbox(t *testing.T) {
	f := newFixture(t)
	f.subscribeToken("token")
	f.createBooking()
	require.Equal(t, 1, f.countQueuedAlerts())

	f.dispatchAlerts()

	assert.Zero(t, f.countQueuedAlerts())
}

func TestAlertQueuedBeforeARestartIsSentAfterIt(t *testing.T) {
	f := newFixture(t)
	f.subscribeToken("token")
	ctx, stopDispatcher := context.WithCancel(t.Context())
	waitForExit := f.startDispatcher(ctx)
	stopDispatcher()
	waitForExit()
	created := f.createBooking()

	f.startDispatcher(t.Context())

	assert.Equal(t, created.ID, (<-f.sender.sends).payload.BookingID)
}

func TestFirstAttemptIsSentByAnInstanceWhoseClockIsBehind(t *testing.T) {
	f := newFixture(t)
	f.subscribeToken("token")
	f.createBooking()
	f.Clock.Advance(-time.Hour)

	f.dispatchAlerts()

	assert.Equal(t, []string{"token"}, f.sender.takeTokens())
}

func TestAlertOfACrashedDispatcherIsSentWhenItsLeaseEnds(t *testing.T) {
	f := newFixture(t)
	f.subscribeToken("token")
	f.createBooking()
	f.sender.blockSends(t.Context())
	ctx, stopPolling := context.WithCancel(t.Context())
	f.startDispatcher(ctx)
	<-f.sender.sends
	stopPolling()
	f.sender = newStubSender()

	f.Clock.Advance(alert.LeaseDuration - time.Second)
	f.dispatchAlerts()
	require.Empty(t, f.sender.takeTokens())

	f.Clock.Advance(time.Second)
	f.dispatchAlerts()
	assert.Equal(t, []string{"token"}, f.sender.takeTokens())
}

func TestTwoDispatchersSendEachAlertOnce(t *testing.T) {
	f := newFixture(t)
	expectedTokens := make([]string, 100)
	for index := range expectedTokens {
		expectedTokens[index] = fmt.Sprint("token-", index)
		f.subscribeToken(expectedTokens[index])
	}
	f.createBooking()

	var dispatchers errgroup.Group
	for range 2 {
		dispatchers.Go(func() error { return f.newDispatcher().DispatchAndWait(t.Context()) })
	}

	require.NoError(t, dispatchers.Wait())
	assert.ElementsMatch(t, expectedTokens, f.sender.takeTokens())
}

func TestFailingTokenDoesNotRepeatOtherAlerts(t *testing.T) {
	f := newFixture(t)
	f.subscribeToken("failing")
	f.subscribeToken("healthy")
	f.sender.failToken("failing", errRelayDown)
	f.createBooking()

	f.dispatchAlerts()
	f.Clock.Advance(time.Minute)
	f.dispatchAlerts()

	assert.ElementsMatch(t, []string{"failing", "healthy", "failing"}, f.sender.takeTokens())
}

func TestUnresponsiveSendDoesNotBlockLaterAlerts(t *testing.T) {
	f := newFixture(t)
	f.subscribeToken("token")
	f.sender.blockSends(t.Context())
	f.createBooking()
	f.startDispatcher(t.Context())
	<-f.sender.sends

	later := f.createBooking()

	assert.Equal(t, later.ID, (<-f.sender.sends).payload.BookingID)
}

func TestRetryDelayDoublesUpToALimit(t *testing.T) {
	f := newFixture(t)
	f.subscribeToken("token")
	f.sender.failToken("token", errRelayDown)
	f.createBooking()
	f.dispatchAlerts()
	require.Len(t, f.sender.takeTokens(), 1)

	for _, expectedSeconds := range []int{1, 2, 4, 8, 16, 32, 64, 128, 256, 256} {
		f.Clock.Advance(time.Duration(expectedSeconds)*time.Second - time.Millisecond)
		f.dispatchAlerts()
		require.Empty(t, f.sender.takeTokens(), "before the %d s delay", expectedSeconds)

		f.Clock.Advance(time.Millisecond)
		f.dispatchAlerts()
		require.Len(t, f.sender.takeTokens(), 1, "after the %d s delay", expectedSeconds)
	}
}

func TestInvalidTokenIsDeletedForEveryNumber(t *testing.T) {
	f := newFixture(t)
	healthyID := f.subscribeToken("healthy")
	f.subscribeToken("invalid")
	f.saveSubscription(newSubscription(bookingtest.CarrierTaxID, "invalid"))
	f.sender.failToken("invalid", alert.ErrInvalidToken)
	f.createBooking()

	f.dispatchAlerts()

	assert.Empty(t, f.listSubscriptions(bookingtest.CarrierTaxID))
	remaining := f.listSubscriptions(bookingtest.TaxpayerID)
	require.Len(t, remaining, 1)
	assert.Equal(t, healthyID, remaining[0].ID)
}

func TestAlertWithAnInvalidTokenIsNotRetried(t *testing.T) {
	f := newFixture(t)
	f.subscribeToken("invalid")
	f.sender.failToken("invalid", alert.ErrInvalidToken)
	f.createBooking()

	f.dispatchAlerts()

	assert.Zero(t, f.countQueuedAlerts())
}

func TestShutdownFinishesTheSendInProgress(t *testing.T) {
	f := newFixture(t)
	f.subscribeToken("token")
	f.createBooking()
	ctx, stopDispatcher := context.WithCancel(t.Context())
	f.sender.respond = func(string) error {
		stopDispatcher()
		return nil
	}

	f.newDispatcher().Run(ctx)

	assert.Zero(t, f.countQueuedAlerts())
}
