package mysqlstore

import (
	"context"
	"encoding/json"

	"arribo/server/internal/schedule"
)

// WithScheduleTx implements schedule.Store.
func (s *Store) WithScheduleTx(ctx context.Context, run func(schedule.Tx) error) error {
	return s.runTransaction(ctx, func(tx *transaction) error { return run(tx) })
}

func (q queries) ListScheduledTerminalIDs(ctx context.Context) ([]string, error) {
	return selectRows[string](ctx, q, "SELECT terminal_id FROM schedules ORDER BY terminal_id")
}

func (q queries) ListScheduleEntries(ctx context.Context, terminalID string) ([]schedule.Entry, error) {
	rows, err := selectRows[string](ctx, q, "SELECT entries FROM schedules WHERE terminal_id = ?", terminalID)
	if err != nil || len(rows) == 0 {
		return nil, err
	}
	var entries []schedule.Entry
	err = json.Unmarshal([]byte(rows[0]), &entries)
	return entries, err
}

func (t *transaction) ReplaceScheduleEntries(ctx context.Context, terminalID string, entries []schedule.Entry) error {
	encoded, err := json.Marshal(entries)
	if err != nil {
		return err
	}
	_, err = t.execStatement(ctx,
		"INSERT INTO schedules (terminal_id, entries) VALUES (?, ?) ON DUPLICATE KEY UPDATE entries = VALUES(entries)",
		terminalID, string(encoded))
	return err
}
