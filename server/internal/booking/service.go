package booking

import (
	"time"

	"github.com/google/uuid"
)

// timestampPrecision is that of the DATETIME(3) columns and of JavaScript's Date.
const timestampPrecision = time.Millisecond

// Service applies the booking rules. It keeps no state, so any number of instances can share one Store.
type Service struct {
	store Store
	clock func() time.Time
}

// NewService returns a Service that reads the present time from clock.
func NewService(store Store, clock func() time.Time) *Service {
	return &Service{store: store, clock: clock}
}

// Now returns the present time in UTC, at the precision with which it is stored.
func (s *Service) Now() time.Time { return s.clock().UTC().Truncate(timestampPrecision) }

// NewID returns a version 7 UUID. The IDs of one process ascend.
func NewID() string { return uuid.Must(uuid.NewV7()).String() }
