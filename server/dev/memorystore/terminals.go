package memorystore

import (
	"cmp"
	"context"
	"slices"

	"arribo/server/internal/booking"
)

type terminalRow struct {
	booking.Terminal
	apiKeyHash string
}

func (q *queries) GetTerminal(_ context.Context, id string) (booking.Terminal, error) {
	q.mutex.Lock()
	defer q.mutex.Unlock()
	row, err := getRow(q.terminals, id, booking.ErrTerminalNotFound)
	return row.Terminal, err
}

func (q *queries) GetTerminalByAPIKeyHash(_ context.Context, apiKeyHash string) (booking.Terminal, error) {
	q.mutex.Lock()
	defer q.mutex.Unlock()
	for _, row := range q.terminals {
		if row.apiKeyHash == apiKeyHash {
			return row.Terminal, nil
		}
	}
	return booking.Terminal{}, booking.ErrTerminalNotFound
}

func (q *queries) ListTerminals(context.Context) ([]booking.Terminal, error) {
	q.mutex.Lock()
	defer q.mutex.Unlock()
	var terminals []booking.Terminal
	for _, row := range q.terminals {
		terminals = append(terminals, row.Terminal)
	}
	slices.SortFunc(terminals, func(a, b booking.Terminal) int {
		return cmp.Or(cmp.Compare(a.Name, b.Name), cmp.Compare(a.ID, b.ID))
	})
	return terminals, nil
}

func (t *transaction) LockTerminal(ctx context.Context, id string) (booking.Terminal, error) {
	return t.GetTerminal(ctx, id)
}

func (t *transaction) InsertTerminal(_ context.Context, terminal booking.Terminal, apiKeyHash string) error {
	t.terminals[terminal.ID] = terminalRow{Terminal: terminal, apiKeyHash: apiKeyHash}
	return nil
}

func (t *transaction) UpdateAPIKeyHash(_ context.Context, terminalID, apiKeyHash string) error {
	t.terminals[terminalID] = terminalRow{Terminal: t.terminals[terminalID].Terminal, apiKeyHash: apiKeyHash}
	return nil
}
