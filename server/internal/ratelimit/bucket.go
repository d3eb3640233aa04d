package ratelimit

import (
	"math"
	"time"

	"golang.org/x/time/rate"
)

// bucket is a token bucket that reports how long a refused caller has to wait.
type bucket struct {
	tokens *rate.Limiter
}

// newBucket returns a full bucket of at least one token, which refills completely in refillPeriod.
func newBucket(capacity int, refillPeriod time.Duration) bucket {
	capacity = max(capacity, 1)
	return bucket{tokens: rate.NewLimiter(rate.Limit(float64(capacity)/refillPeriod.Seconds()), capacity)}
}

// calculateDelay returns the time until a token is available, rounded up to whole seconds.
func (b bucket) calculateDelay(now time.Time) time.Duration {
	missingTokens := max(1-b.tokens.TokensAt(now), 0)
	return time.Duration(math.Ceil(missingTokens/float64(b.tokens.Limit()))) * time.Second
}

// consumeToken removes a token even from an empty bucket, which lengthens the delay.
func (b bucket) consumeToken(now time.Time) {
	b.tokens.ReserveN(now, 1)
}

// tryConsumeToken removes a token and returns 0, or returns the delay and removes nothing.
func (b bucket) tryConsumeToken(now time.Time) time.Duration {
	delay := b.calculateDelay(now)
	if delay == 0 {
		b.consumeToken(now)
	}
	return delay
}
