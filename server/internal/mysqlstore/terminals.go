package mysqlstore

import (
	"context"

	"arribo/server/internal/booking"
)

var (
	terminalsTable  = table{"terminals", []string{"id", "name", "lat", "lon", "avg_speed_kmh", "time_zone"}}
	selectTerminals = terminalsTable.buildSelect()
)

func (q queries) GetTerminal(ctx context.Context, id string) (booking.Terminal, error) {
	return q.selectTerminal(ctx, "id = ?", id)
}

func (q queries) GetTerminalByAPIKeyHash(ctx context.Context, apiKeyHash string) (booking.Terminal, error) {
	return q.selectTerminal(ctx, "api_key_hash = ?", apiKeyHash)
}

// LockTerminal locks the terminal's row in schedules, and creates it with no entries if it is missing. The row in
// terminals cannot be the lock, because the foreign key of trips holds a shared lock on it throughout an import.
func (t *transaction) LockTerminal(ctx context.Context, id string) (booking.Terminal, error) {
	terminal, err := t.GetTerminal(ctx, id)
	if err != nil {
		return booking.Terminal{}, err
	}
	_, err = t.execStatement(ctx,
		"INSERT INTO schedules (terminal_id, entries) VALUES (?, '[]') ON DUPLICATE KEY UPDATE entries = entries", id)
	return terminal, err
}

func (q queries) selectTerminal(ctx context.Context, condition, key string) (booking.Terminal, error) {
	return selectRow[booking.Terminal](ctx, q, booking.ErrTerminalNotFound, selectTerminals+" WHERE "+condition, key)
}

func (q queries) ListTerminals(ctx context.Context) ([]booking.Terminal, error) {
	return selectRows[booking.Terminal](ctx, q, selectTerminals+" ORDER BY name, id")
}

func (t *transaction) InsertTerminal(ctx context.Context, terminal booking.Terminal, apiKeyHash string) error {
	_, err := t.execStatement(ctx, `
		INSERT INTO terminals (id, name, lat, lon, avg_speed_kmh, time_zone, api_key_hash) VALUES (?, ?, ?, ?, ?, ?, ?)`,
		terminal.ID, terminal.Name, terminal.Lat, terminal.Lon, terminal.AvgSpeedKmh, terminal.TimeZone, apiKeyHash)
	return err
}

func (t *transaction) UpdateAPIKeyHash(ctx context.Context, terminalID, apiKeyHash string) error {
	_, err := t.execStatement(ctx, "UPDATE terminals SET api_key_hash = ? WHERE id = ?", apiKeyHash, terminalID)
	return err
}
