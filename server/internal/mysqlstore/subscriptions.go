package mysqlstore

import (
	"context"

	"arribo/server/internal/alert"
)

var (
	subscriptionsTable = table{"push_subscriptions", []string{
		"id", "taxpayer_id", "token", "platform", "language", "created_at",
	}}
	selectSubscriptions = subscriptionsTable.buildSelect()
)

func (q queries) GetSubscription(ctx context.Context, id string) (alert.Subscription, error) {
	return selectRow[alert.Subscription](ctx, q, alert.ErrSubscriptionNotFound, selectSubscriptions+" WHERE id = ?", id)
}

func (q queries) ListSubscriptions(ctx context.Context, taxpayerID, token string) ([]alert.Subscription, error) {
	return selectRows[alert.Subscription](ctx, q,
		selectSubscriptions+" WHERE taxpayer_id = ? OR token = ?", taxpayerID, token)
}

// UpsertSubscription implements alert.SubscriptionStore.
func (s *Store) UpsertSubscription(ctx context.Context, subscription alert.Subscription) (string, error) {
	var storedID string
	err := s.runTransaction(ctx, func(tx *transaction) error {
		err := tx.upsertSubscription(ctx, subscription, "platform", "language")
		if err != nil {
			return err
		}
		storedID, err = selectRow[string](ctx, tx.queries, alert.ErrSubscriptionNotFound,
			"SELECT id FROM push_subscriptions WHERE taxpayer_id = ? AND token = ?",
			subscription.TaxpayerID, subscription.Token)
		return err
	})
	return storedID, err
}

// ReplaceSubscription implements alert.SubscriptionStore. It avoids REPLACE, which fails when run concurrently.
func (s *Store) ReplaceSubscription(ctx context.Context, subscription alert.Subscription) error {
	return s.runTransaction(ctx, func(tx *transaction) error {
		_, err := tx.execStatement(ctx, "DELETE FROM push_subscriptions WHERE id = ? AND (taxpayer_id, token) <> (?, ?)",
			subscription.ID, subscription.TaxpayerID, subscription.Token)
		if err != nil {
			return err
		}
		return tx.upsertSubscription(ctx, subscription, "id", "platform", "language", "created_at")
	})
}

func (t *transaction) upsertSubscription(
	ctx context.Context, subscription alert.Subscription, updatedColumns ...string,
) error {
	return insertRows(ctx, t.queries, subscriptionsTable.buildUpsert(updatedColumns...), []alert.Subscription{subscription})
}

func (q queries) DeleteSubscription(ctx context.Context, id string) error {
	_, err := q.execStatement(ctx, "DELETE FROM push_subscriptions WHERE id = ?", id)
	return err
}

func (q queries) DeleteSubscriptionsByToken(ctx context.Context, token string) error {
	_, err := q.execStatement(ctx, "DELETE FROM push_subscriptions WHERE token = ?", token)
	return err
}
