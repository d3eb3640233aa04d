package memorystore_test

import (
	"errors"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"arribo/server/internal/alert"
	"arribo/server/internal/booking"
	"arribo/server/internal/bookingtest"
)

func listDueAlerts(t *testing.T, store alert.Store, now time.Time) []alert.QueuedAlert {
	t.Helper()
	dueAlerts, err := store.ListDueAlerts(t.Context(), now, 10)
	require.NoError(t, err)
	return dueAlerts
}

// enqueueAlerts subscribes each token to both numbers of a trip, queues an alert for them, and returns the outbox.
func enqueueAlerts(t *testing.T, store alert.Store, fixture *bookingtest.Fixture, tokens ...string) []alert.QueuedAlert {
	t.Helper()
	taxpayerIDs := []string{bookingtest.TaxpayerID, bookingtest.CarrierTaxID}
	for _, token := range tokens {
		for _, taxpayerID := range taxpayerIDs {
			createSubscription(t, store, taxpayerID, token)
		}
	}
	require.NoError(t, fixture.Store.WithTx(t.Context(), func(tx booking.Tx) error {
		return tx.EnqueueAlerts(t.Context(), booking.NewID(), taxpayerIDs, fixture.Clock.Now())
	}))
	return listDueAlerts(t, store, fixture.Clock.Now())
}

func TestEnqueueAlertsQueuesOneAlertPerToken(t *testing.T) {
	runOnBothStores(t, func(t *testing.T, store alert.Store, fixture *bookingtest.Fixture) {
		createSubscription(t, store, bookingtest.UnlistedTaxpayerID, "unrelated")

		var actualTokens []string
		for _, queued := range enqueueAlerts(t, store, fixture, "phone", "tablet") {
			subscription, err := store.GetSubscription(t.Context(), queued.SubscriptionID)
			require.NoError(t, err)
			actualTokens = append(actualTokens, subscription.Token)
		}

		assert.ElementsMatch(t, []string{"phone", "tablet"}, actualTokens)
	})
}

func TestEnqueueAlertsIsRolledBackWithItsTransaction(t *testing.T) {
	runOnBothStores(t, func(t *testing.T, store alert.Store, fixture *bookingtest.Fixture) {
		createSubscription(t, store, bookingtest.TaxpayerID, "token")
		now := fixture.Clock.Now()

		require.Error(t, fixture.Store.WithTx(t.Context(), func(tx booking.Tx) error {
			require.NoError(t, tx.EnqueueAlerts(t.Context(), booking.NewID(), []string{bookingtest.TaxpayerID}, now))
			return errors.New("refused")
		}))

		assert.Empty(t, listDueAlerts(t, store, now))
	})
}

func TestListedAlertCanBeClaimedOnce(t *testing.T) {
	runOnBothStores(t, func(t *testing.T, store alert.Store, fixture *bookingtest.Fixture) {
		queued := enqueueAlerts(t, store, fixture, "token")[0]

		for _, expected := range []bool{true, false} {
			isClaimed, err := store.ClaimAlert(t.Context(), queued, fixture.Clock.Now())
			require.NoError(t, err)
			assert.Equal(t, expected, isClaimed)
		}
	})
}

func TestClaimedAlertIsDueAgainWhenItsLeaseEnds(t *testing.T) {
	runOnBothStores(t, func(t *testing.T, store alert.Store, fixture *bookingtest.Fixture) {
		queued := enqueueAlerts(t, store, fixture, "token")[0]
		leaseEnd := fixture.Clock.Now().Add(time.Minute)

		_, err := store.ClaimAlert(t.Context(), queued, leaseEnd)

		require.NoError(t, err)
		assert.Empty(t, listDueAlerts(t, store, leaseEnd.Add(-time.Millisecond)))
		queued.AttemptCount = 1
		assert.Equal(t, []alert.QueuedAlert{queued}, listDueAlerts(t, store, leaseEnd))
	})
}

func TestListDueAlertsPrefersFirstAttemptsToRetries(t *testing.T) {
	runOnBothStores(t, func(t *testing.T, store alert.Store, fixture *bookingtest.Fixture) {
		queued := enqueueAlerts(t, store, fixture, "phone", "tablet")
		require.NoError(t, store.RescheduleAlert(t.Context(), queued[0].ID, fixture.Clock.Now().Add(-time.Hour)))

		actual, err := store.ListDueAlerts(t.Context(), fixture.Clock.Now(), 1)

		require.NoError(t, err)
		assert.Equal(t, queued[1:], actual)
	})
}

func TestDeleteAlertKeepsOtherAlerts(t *testing.T) {
	runOnBothStores(t, func(t *testing.T, store alert.Store, fixture *bookingtest.Fixture) {
		queued := enqueueAlerts(t, store, fixture, "phone", "tablet")

		require.NoError(t, store.DeleteAlert(t.Context(), queued[0].ID))

		assert.Equal(t, queued[1:], listDueAlerts(t, store, fixture.Clock.Now()))
	})
}
