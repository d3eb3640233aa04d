// Package alert manages push subscriptions and delivers the alerts that booking transactions write
// to the outbox.
package alert

import (
	"context"
	"errors"
)

// Platform selects the push service that issued a device token.
type Platform string

// The supported platforms.
const (
	PlatformIOS     Platform = "ios"
	PlatformAndroid Platform = "android"
)

// MaxConcurrentSends is the number of Send calls that one Dispatcher runs at the same time.
const MaxConcurrentSends = 32

// ErrInvalidToken reports that the push service will never again accept a device token.
var ErrInvalidToken = errors.New("device token is invalid")

// Payload is the content of one notification. It never holds a taxpayer ID.
type Payload struct {
	Platform       Platform
	Title          string
	Body           string
	BookingID      string
	SubscriptionID string
}

// Sender delivers notifications. Implementations are safe for concurrent use.
type Sender interface {
	// Send returns ErrInvalidToken if the token must be deleted. Any other error is retried and
	// logged, so its text must not contain the token.
	Send(ctx context.Context, token string, payload Payload) error
}
