package alert

import (
	"context"
	"errors"
	"time"

	"arribo/server/internal/booking"
)

// ErrSubscriptionNotFound is returned by OutboxStore.GetSubscription.
var ErrSubscriptionNotFound = errors.New("push subscription not found")

// QueuedAlert is an outbox row: one alert about one booking for one device.
type QueuedAlert struct {
	ID             int64  `db:"id"`
	BookingID      string `db:"booking_id"`
	SubscriptionID string `db:"subscription_id"`
	AttemptCount   int    `db:"attempt_count"`
}

// Store is the storage that a Service and a Dispatcher need together.
type Store interface {
	SubscriptionStore
	OutboxStore
}

// SubscriptionStore persists subscriptions. Both the ID and the pair of TaxpayerID and Token are unique.
type SubscriptionStore interface {
	// ListSubscriptions returns the subscriptions that have taxpayerID, token or both.
	ListSubscriptions(ctx context.Context, taxpayerID, token string) ([]Subscription, error)
	// UpsertSubscription returns the stored ID. Where the pair exists, it updates only Platform and Language.
	UpsertSubscription(ctx context.Context, subscription Subscription) (string, error)
	// ReplaceSubscription atomically stores subscription instead of any that has its ID or its pair.
	ReplaceSubscription(ctx context.Context, subscription Subscription) error
	// DeleteSubscription succeeds also if id does not exist.
	DeleteSubscription(ctx context.Context, id string) error
}

// OutboxStore gives a Dispatcher the alerts that booking.Tx.EnqueueAlerts queued.
type OutboxStore interface {
	// ListDueAlerts returns the alerts that have had no attempt, and then those whose next attempt is not after now.
	ListDueAlerts(ctx context.Context, now time.Time, limit int) ([]QueuedAlert, error)
	// ClaimAlert increments AttemptCount and postpones the next attempt to leaseEnd. It returns false if the alert was
	// claimed or deleted after it was listed.
	ClaimAlert(ctx context.Context, queued QueuedAlert, leaseEnd time.Time) (bool, error)
	RescheduleAlert(ctx context.Context, id int64, nextAttemptAt time.Time) error
	DeleteAlert(ctx context.Context, id int64) error

	GetBooking(ctx context.Context, id string) (booking.DetailsWithTrip, error)
	GetSubscription(ctx context.Context, id string) (Subscription, error)
	DeleteSubscriptionsByToken(ctx context.Context, token string) error
}
