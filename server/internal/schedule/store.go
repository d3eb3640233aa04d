package schedule

import (
	"context"

	"arribo/server/internal/booking"
)

// Store persists schedules.
type Store interface {
	// ListScheduledTerminalIDs returns the terminals that have set a schedule, even an empty one. It may include
	// others, whose schedule is empty.
	ListScheduledTerminalIDs(ctx context.Context) ([]string, error)
	// ListScheduleEntries returns the entries in the order in which they were saved.
	ListScheduleEntries(ctx context.Context, terminalID string) ([]Entry, error)
	// WithScheduleTx behaves as booking.Store.WithTx does.
	WithScheduleTx(ctx context.Context, run func(Tx) error) error
}

// Tx is a transaction that changes a schedule together with its slots.
type Tx interface {
	booking.Tx

	ListScheduleEntries(ctx context.Context, terminalID string) ([]Entry, error)
	ReplaceScheduleEntries(ctx context.Context, terminalID string, entries []Entry) error
}
