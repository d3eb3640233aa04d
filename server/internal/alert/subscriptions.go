package alert

import (
	"cmp"
	"context"
	"time"

	"arribo/server/internal/booking"
	"arribo/server/internal/locale"
)

// The limits bound the outbox rows of one booking, and the numbers that one device can follow. They are checked
// without a lock, so concurrent requests can exceed them slightly.
const (
	MaxSubscriptionsPerTaxpayer = 500
	MaxSubscriptionsPerToken    = 100
)

// Subscription is one device following one taxpayer number.
type Subscription struct {
	ID         string          `db:"id"`
	TaxpayerID string          `db:"taxpayer_id"`
	Token      string          `db:"token"`
	Platform   Platform        `db:"platform"`
	Language   locale.Language `db:"language"`
	CreatedAt  time.Time       `db:"created_at"`
}

// Service applies the rules for subscriptions. The formats of their fields are declared in openapi.yaml.
type Service struct {
	store     SubscriptionStore
	clock     func() time.Time
	isEnabled bool
}

// NewService returns a Service. isEnabled is false when the server has no Sender.
func NewService(store SubscriptionStore, clock func() time.Time, isEnabled bool) *Service {
	return &Service{store: store, clock: clock, isEnabled: isEnabled}
}

// Subscribe stores one subscription per number and token, and returns its ID. An ID that the client supplies is always
// the one returned, so it survives a token change. An empty Language means English.
func (s *Service) Subscribe(ctx context.Context, subscription Subscription) (string, error) {
	if !s.isEnabled {
		return "", booking.Errorf(booking.CodeAlertsUnavailable, "the server has no push relay")
	}
	related, err := s.store.ListSubscriptions(ctx, subscription.TaxpayerID, subscription.Token)
	if err != nil {
		return "", err
	}
	if err := checkLimits(subscription, related); err != nil {
		return "", err
	}
	subscription.Language = cmp.Or(subscription.Language, locale.English)
	subscription.CreatedAt = s.clock()
	if subscription.ID == "" {
		subscription.ID = booking.NewID()
		return s.store.UpsertSubscription(ctx, subscription)
	}
	return subscription.ID, s.store.ReplaceSubscription(ctx, subscription)
}

// Unsubscribe deletes a subscription if it exists. Its queued alerts are not sent.
func (s *Service) Unsubscribe(ctx context.Context, id string) error {
	return s.store.DeleteSubscription(ctx, id)
}

func checkLimits(subscription Subscription, related []Subscription) error {
	var sameTaxpayerCount, sameTokenCount int
	for _, stored := range related {
		switch {
		case stored.TaxpayerID == subscription.TaxpayerID && stored.Token == subscription.Token:
			return nil // A repeated request adds no subscription.
		case stored.ID == subscription.ID:
			continue // It is about to be replaced.
		case stored.TaxpayerID == subscription.TaxpayerID:
			sameTaxpayerCount++
		default:
			sameTokenCount++
		}
	}
	if sameTaxpayerCount >= MaxSubscriptionsPerTaxpayer {
		return booking.Errorf(booking.CodeSubscriptionLimit,
			"taxpayerId already has the maximum of %d subscriptions", MaxSubscriptionsPerTaxpayer)
	}
	if sameTokenCount >= MaxSubscriptionsPerToken {
		return booking.Errorf(booking.CodeSubscriptionLimit,
			"expoToken already has the maximum of %d subscriptions", MaxSubscriptionsPerToken)
	}
	return nil
}
