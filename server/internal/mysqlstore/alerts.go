package mysqlstore

import (
	"context"
	"time"

	"github.com/jmoiron/sqlx"

	"arribo/server/internal/alert"
)

func (t *transaction) EnqueueAlerts(ctx context.Context, bookingID string, taxpayerIDs []string, now time.Time) error {
	statement, args, err := sqlx.In(`
		INSERT INTO alert_outbox (booking_id, subscription_id, created_at)
		SELECT ?, MIN(id), ? FROM push_subscriptions WHERE taxpayer_id IN (?) GROUP BY token`,
		bookingID, now, taxpayerIDs)
	if err != nil {
		return err
	}
	_, err = t.execStatement(ctx, statement, args...)
	return err
}

func (q queries) ListDueAlerts(ctx context.Context, now time.Time, limit int) ([]alert.QueuedAlert, error) {
	return selectRows[alert.QueuedAlert](ctx, q, `
		SELECT id, booking_id, subscription_id, attempt_count FROM alert_outbox
		WHERE next_attempt_at IS NULL OR next_attempt_at <= ? ORDER BY next_attempt_at, id LIMIT ?`, now, limit)
}

func (q queries) ClaimAlert(ctx context.Context, queued alert.QueuedAlert, leaseEnd time.Time) (bool, error) {
	rowCount, err := q.execStatement(ctx,
		"UPDATE alert_outbox SET attempt_count = attempt_count + 1, next_attempt_at = ? WHERE id = ? AND attempt_count = ?",
		leaseEnd, queued.ID, queued.AttemptCount)
	return rowCount == 1, err
}

func (q queries) RescheduleAlert(ctx context.Context, id int64, nextAttemptAt time.Time) error {
	_, err := q.execStatement(ctx, "UPDATE alert_outbox SET next_attempt_at = ? WHERE id = ?", nextAttemptAt, id)
	return err
}

func (q queries) DeleteAlert(ctx context.Context, id int64) error {
	_, err := q.execStatement(ctx, "DELETE FROM alert_outbox WHERE id = ?", id)
	return err
}
