package alert

import (
	"context"
	"errors"
	"log/slog"
	"time"

	"golang.org/x/sync/errgroup"

	"arribo/server/internal/booking"
)

const (
	pollInterval   = 250 * time.Millisecond
	pollRetryDelay = 2 * time.Second
	pollBatchSize  = 500

	sendTimeout = 10 * time.Second
	// leaseDuration exceeds sendTimeout, so another dispatcher takes an alert over only if its owner has stopped.
	leaseDuration = 30 * time.Second

	// The delay after a failed send doubles from 1 s to 256 s.
	firstRetryDelay    = time.Second
	maxBackoffExponent = 8
)

// Dispatcher sends queued alerts at least once. Any number of dispatchers can share one outbox.
type Dispatcher struct {
	store   OutboxStore
	sender  Sender
	clock   func() time.Time
	logger  *slog.Logger
	workers errgroup.Group
}

// NewDispatcher returns a Dispatcher that reads the present time from clock.
func NewDispatcher(store OutboxStore, sender Sender, clock func() time.Time, logger *slog.Logger) *Dispatcher {
	dispatcher := &Dispatcher{store: store, sender: sender, clock: clock, logger: logger}
	dispatcher.workers.SetLimit(MaxConcurrentSends)
	return dispatcher
}

// Run polls the outbox until ctx ends, and then waits for the sends in progress.
func (d *Dispatcher) Run(ctx context.Context) {
	for ctx.Err() == nil {
		nextPoll := time.After(pollInterval)
		if err := d.dispatchAlerts(ctx); err != nil && ctx.Err() == nil {
			d.logger.Error("listing due alerts failed", "error", err)
			nextPoll = time.After(pollRetryDelay)
		}
		select {
		case <-ctx.Done():
		case <-nextPoll:
		}
	}
	_ = d.workers.Wait() // Workers log their errors and return nil.
}

// dispatchAlerts starts a worker for each due alert. It does not wait for them, so that a slow send delays no other.
func (d *Dispatcher) dispatchAlerts(ctx context.Context) error {
	dueAlerts, err := d.store.ListDueAlerts(ctx, d.clock(), pollBatchSize)
	if err != nil {
		return err
	}
	for _, queued := range dueAlerts {
		if ctx.Err() != nil {
			break
		}
		d.workers.Go(func() error {
			// A shutdown between a send and its deletion would repeat the alert, so it does not cancel the worker.
			workerCtx, cancel := context.WithTimeout(context.WithoutCancel(ctx), leaseDuration)
			defer cancel()
			if err := d.processAlert(workerCtx, queued); err != nil {
				d.logger.Warn("alert attempt failed", "alert_id", queued.ID, "attempt", queued.AttemptCount+1, "error", err)
			}
			return nil
		})
	}
	return nil
}

func (d *Dispatcher) processAlert(ctx context.Context, queued QueuedAlert) error {
	isClaimed, err := d.store.ClaimAlert(ctx, queued, d.clock().Add(leaseDuration))
	if err != nil || !isClaimed {
		return err
	}
	if err := d.sendAlert(ctx, queued); err != nil {
		retryDelay := firstRetryDelay << min(queued.AttemptCount, maxBackoffExponent)
		return errors.Join(err, d.store.RescheduleAlert(ctx, queued.ID, d.clock().Add(retryDelay)))
	}
	return d.store.DeleteAlert(ctx, queued.ID)
}

// sendAlert returns nil if the alert needs no further attempt: it was sent, is obsolete, or has an invalid token.
func (d *Dispatcher) sendAlert(ctx context.Context, queued QueuedAlert) error {
	subscription, err := d.store.GetSubscription(ctx, queued.SubscriptionID)
	if errors.Is(err, ErrSubscriptionNotFound) {
		return nil
	}
	if err != nil {
		return err
	}
	details, err := d.store.GetBooking(ctx, queued.BookingID)
	if err != nil {
		return err
	}
	if details.Status != booking.StatusAssigned || !details.Slot.EndsAt.After(d.clock()) {
		return nil
	}

	sendCtx, cancel := context.WithTimeout(ctx, sendTimeout)
	defer cancel()
	err = d.sender.Send(sendCtx, subscription.Token, buildPayload(details.Details, subscription))
	if errors.Is(err, ErrInvalidToken) {
		return d.store.DeleteSubscriptionsByToken(ctx, subscription.Token)
	}
	return err
}
