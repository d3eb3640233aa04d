package alert

import (
	"context"
	"errors"
)

const LeaseDuration = leaseDuration

// DispatchAndWait polls once and waits for the sends, so that a test can assert that nothing else was sent.
func (d *Dispatcher) DispatchAndWait(ctx context.Context) error {
	return errors.Join(d.dispatchAlerts(ctx), d.workers.Wait())
}
