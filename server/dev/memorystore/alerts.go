package memorystore

import (
	"context"
	"slices"
	"time"

	"arribo/server/internal/alert"
)

type alertTables struct {
	subscriptions []alert.Subscription
	outbox        []outboxRow
	lastAlertID   int64
}

type outboxRow struct {
	alert.QueuedAlert
	// nextAttemptAt is zero until the first attempt.
	nextAttemptAt time.Time
}

func (t alertTables) clone() alertTables {
	t.subscriptions = slices.Clone(t.subscriptions)
	t.outbox = slices.Clone(t.outbox)
	return t
}

func (t *transaction) EnqueueAlerts(_ context.Context, bookingID string, taxpayerIDs []string, _ time.Time) error {
	alertedTokens := map[string]bool{}
	for _, subscription := range t.subscriptions {
		if slices.Contains(taxpayerIDs, subscription.TaxpayerID) && !alertedTokens[subscription.Token] {
			alertedTokens[subscription.Token] = true
			t.lastAlertID++
			queued := alert.QueuedAlert{ID: t.lastAlertID, BookingID: bookingID, SubscriptionID: subscription.ID}
			t.outbox = append(t.outbox, outboxRow{QueuedAlert: queued})
		}
	}
	return nil
}

func (q *queries) ListDueAlerts(_ context.Context, now time.Time, limit int) ([]alert.QueuedAlert, error) {
	q.mutex.Lock()
	defer q.mutex.Unlock()
	slices.SortStableFunc(q.outbox, func(a, b outboxRow) int { return a.nextAttemptAt.Compare(b.nextAttemptAt) })
	var dueAlerts []alert.QueuedAlert
	for _, row := range q.outbox {
		if !row.nextAttemptAt.After(now) && len(dueAlerts) < limit {
			dueAlerts = append(dueAlerts, row.QueuedAlert)
		}
	}
	return dueAlerts, nil
}

func (q *queries) ClaimAlert(_ context.Context, queued alert.QueuedAlert, leaseEnd time.Time) (bool, error) {
	q.mutex.Lock()
	defer q.mutex.Unlock()
	index := slices.IndexFunc(q.outbox, func(row outboxRow) bool { return row.QueuedAlert == queued })
	if index < 0 {
		return false, nil
	}
	queued.AttemptCount++
	q.outbox[index] = outboxRow{QueuedAlert: queued, nextAttemptAt: leaseEnd}
	return true, nil
}

func (q *queries) RescheduleAlert(_ context.Context, id int64, nextAttemptAt time.Time) error {
	q.mutex.Lock()
	defer q.mutex.Unlock()
	if index := slices.IndexFunc(q.outbox, func(row outboxRow) bool { return row.ID == id }); index >= 0 {
		q.outbox[index].nextAttemptAt = nextAttemptAt
	}
	return nil
}

func (q *queries) DeleteAlert(_ context.Context, id int64) error {
	q.mutex.Lock()
	defer q.mutex.Unlock()
	q.outbox = slices.DeleteFunc(q.outbox, func(row outboxRow) bool { return row.ID == id })
	return nil
}
