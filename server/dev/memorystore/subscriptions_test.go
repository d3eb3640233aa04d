package memorystore_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"arribo/server/internal/alert"
	"arribo/server/internal/booking"
	"arribo/server/internal/bookingtest"
	"arribo/server/internal/locale"
)

func createSubscription(t *testing.T, store alert.Store, taxpayerID, token string) alert.Subscription {
	t.Helper()
	subscription := alert.Subscription{
		ID:         booking.NewID(),
		TaxpayerID: taxpayerID,
		Token:      token,
		Platform:   alert.PlatformIOS,
		Language:   locale.English,
		CreatedAt:  bookingtest.NewClock().Now(),
	}
	storedID, err := store.UpsertSubscription(t.Context(), subscription)
	require.NoError(t, err)
	require.Equal(t, subscription.ID, storedID)
	return subscription
}

// listSubscriptions returns those of bookingtest.TaxpayerID and those of "token".
func listSubscriptions(t *testing.T, store alert.Store) []alert.Subscription {
	t.Helper()
	subscriptions, err := store.ListSubscriptions(t.Context(), bookingtest.TaxpayerID, "token")
	require.NoError(t, err)
	return subscriptions
}

func TestListSubscriptionsMatchesTheNumberOrTheExactToken(t *testing.T) {
	runOnBothStores(t, func(t *testing.T, store alert.Store, _ *bookingtest.Fixture) {
		expected := []alert.Subscription{
			createSubscription(t, store, bookingtest.TaxpayerID, "other-token"),
			createSubscription(t, store, bookingtest.CarrierTaxID, "token"),
		}
		createSubscription(t, store, bookingtest.CarrierTaxID, "TOKEN")

		assert.ElementsMatch(t, expected, listSubscriptions(t, store))
	})
}

func TestUpsertSubscriptionKeepsTheStoredID(t *testing.T) {
	runOnBothStores(t, func(t *testing.T, store alert.Store, _ *bookingtest.Fixture) {
		expected := createSubscription(t, store, bookingtest.TaxpayerID, "token")
		expected.Language = locale.Spanish
		repeated := expected
		repeated.ID = booking.NewID()

		storedID, err := store.UpsertSubscription(t.Context(), repeated)

		require.NoError(t, err)
		assert.Equal(t, expected.ID, storedID)
		assert.Equal(t, []alert.Subscription{expected}, listSubscriptions(t, store))
	})
}

func TestReplaceSubscriptionRemovesBothConflictingRows(t *testing.T) {
	runOnBothStores(t, func(t *testing.T, store alert.Store, _ *bookingtest.Fixture) {
		expected := createSubscription(t, store, bookingtest.TaxpayerID, "old-token")
		createSubscription(t, store, bookingtest.TaxpayerID, "token")
		expected.Token = "token"

		require.NoError(t, store.ReplaceSubscription(t.Context(), expected))

		assert.Equal(t, []alert.Subscription{expected}, listSubscriptions(t, store))
	})
}

func TestDeleteSubscriptionIsRepeatable(t *testing.T) {
	runOnBothStores(t, func(t *testing.T, store alert.Store, _ *bookingtest.Fixture) {
		id := createSubscription(t, store, bookingtest.TaxpayerID, "token").ID

		require.NoError(t, store.DeleteSubscription(t.Context(), id))
		require.NoError(t, store.DeleteSubscription(t.Context(), id))

		_, err := store.GetSubscription(t.Context(), id)
		assert.ErrorIs(t, err, alert.ErrSubscriptionNotFound)
	})
}

func TestDeleteSubscriptionsByTokenKeepsOtherTokens(t *testing.T) {
	runOnBothStores(t, func(t *testing.T, store alert.Store, _ *bookingtest.Fixture) {
		expected := createSubscription(t, store, bookingtest.TaxpayerID, "other-token")
		createSubscription(t, store, bookingtest.TaxpayerID, "token")
		createSubscription(t, store, bookingtest.CarrierTaxID, "token")

		require.NoError(t, store.DeleteSubscriptionsByToken(t.Context(), "token"))

		assert.Equal(t, []alert.Subscription{expected}, listSubscriptions(t, store))
	})
}
