package schedule

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"github.com/robfig/cron/v3"
)

// publishInterval is an hour because each time zone starts its day at another instant.
const publishInterval = time.Hour

// Service stores schedules and publishes their slots. Publishing is idempotent and holds the terminal's lock, so any
// number of instances can run it.
type Service struct {
	store  Store
	clock  func() time.Time
	logger *slog.Logger
}

// NewService returns a Service that reads the present time from clock.
func NewService(store Store, clock func() time.Time, logger *slog.Logger) *Service {
	return &Service{store: store, clock: clock, logger: logger}
}

// GetSchedule returns the terminal's entries, or none if it has no schedule.
func (s *Service) GetSchedule(ctx context.Context, terminalID string) ([]Entry, error) {
	return s.store.ListScheduleEntries(ctx, terminalID)
}

// PutSchedule replaces the terminal's entries and publishes their slots in one transaction. It returns the entries as
// they are stored.
func (s *Service) PutSchedule(ctx context.Context, terminalID string, entries []Entry) ([]Entry, error) {
	entries, err := normalizeEntries(entries)
	if err != nil {
		return nil, err
	}
	return entries, s.store.WithScheduleTx(ctx, func(tx Tx) error {
		terminal, err := tx.LockTerminal(ctx, terminalID)
		if err != nil {
			return err
		}
		if err := tx.ReplaceScheduleEntries(ctx, terminalID, entries); err != nil {
			return err
		}
		return publishSlots(ctx, tx, terminal, entries, s.clock())
	})
}

// PublishAll publishes the slots of every schedule. A failure at one terminal does not stop the others.
func (s *Service) PublishAll(ctx context.Context) error {
	terminalIDs, err := s.store.ListScheduledTerminalIDs(ctx)
	if err != nil {
		return err
	}
	var failures []error
	for _, terminalID := range terminalIDs {
		if err := s.publishTerminal(ctx, terminalID); err != nil {
			failures = append(failures, fmt.Errorf("terminal %s: %w", terminalID, err))
		}
	}
	return errors.Join(failures...)
}

func (s *Service) publishTerminal(ctx context.Context, terminalID string) error {
	return s.store.WithScheduleTx(ctx, func(tx Tx) error {
		terminal, err := tx.LockTerminal(ctx, terminalID)
		if err != nil {
			return err
		}
		entries, err := tx.ListScheduleEntries(ctx, terminalID)
		if err != nil {
			return err
		}
		return publishSlots(ctx, tx, terminal, entries, s.clock())
	})
}

// Run calls PublishAll at once and then every publishInterval, until ctx ends.
func (s *Service) Run(ctx context.Context) {
	job := cron.FuncJob(func() {
		if err := s.PublishAll(ctx); err != nil && ctx.Err() == nil {
			s.logger.Error("publishing schedules failed", "error", err)
		}
	})
	job.Run()
	scheduler := cron.New()
	scheduler.Schedule(cron.Every(publishInterval), job)
	scheduler.Start()
	<-ctx.Done()
	<-scheduler.Stop().Done()
}
