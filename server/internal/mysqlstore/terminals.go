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

func (t *transaction) LockTerminal(ctx context.Context, id string) (booking.Terminal, error) {
	return t.selectTerminal(ctx, "id = ? FOR UPDATE", id)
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
