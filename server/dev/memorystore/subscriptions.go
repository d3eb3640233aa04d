package memorystore

import (
	"context"
	"slices"

	"arribo/server/internal/alert"
)

func (q *queries) GetSubscription(_ context.Context, id string) (alert.Subscription, error) {
	q.mutex.Lock()
	defer q.mutex.Unlock()
	for _, stored := range q.subscriptions {
		if stored.ID == id {
			return stored, nil
		}
	}
	return alert.Subscription{}, alert.ErrSubscriptionNotFound
}

func (q *queries) ListSubscriptions(_ context.Context, taxpayerID, token string) ([]alert.Subscription, error) {
	q.mutex.Lock()
	defer q.mutex.Unlock()
	var matches []alert.Subscription
	for _, stored := range q.subscriptions {
		if stored.TaxpayerID == taxpayerID || stored.Token == token {
			matches = append(matches, stored)
		}
	}
	return matches, nil
}

func (q *queries) UpsertSubscription(_ context.Context, subscription alert.Subscription) (string, error) {
	q.mutex.Lock()
	defer q.mutex.Unlock()
	for index, stored := range q.subscriptions {
		if hasSameTaxpayerAndToken(stored, subscription) {
			stored.Platform, stored.Language = subscription.Platform, subscription.Language
			q.subscriptions[index] = stored
			return stored.ID, nil
		}
	}
	q.subscriptions = append(q.subscriptions, subscription)
	return subscription.ID, nil
}

func (q *queries) ReplaceSubscription(_ context.Context, subscription alert.Subscription) error {
	q.mutex.Lock()
	defer q.mutex.Unlock()
	q.subscriptions = slices.DeleteFunc(q.subscriptions, func(stored alert.Subscription) bool {
		return stored.ID == subscription.ID || hasSameTaxpayerAndToken(stored, subscription)
	})
	q.subscriptions = append(q.subscriptions, subscription)
	return nil
}

func (q *queries) DeleteSubscription(_ context.Context, id string) error {
	q.deleteSubscriptions(func(stored alert.Subscription) bool { return stored.ID == id })
	return nil
}

func (q *queries) DeleteSubscriptionsByToken(_ context.Context, token string) error {
	q.deleteSubscriptions(func(stored alert.Subscription) bool { return stored.Token == token })
	return nil
}

func (q *queries) deleteSubscriptions(isMatch func(alert.Subscription) bool) {
	q.mutex.Lock()
	defer q.mutex.Unlock()
	q.subscriptions = slices.DeleteFunc(q.subscriptions, isMatch)
}

func hasSameTaxpayerAndToken(a, b alert.Subscription) bool {
	return a.TaxpayerID == b.TaxpayerID && a.Token == b.Token
}
