package memorystore

import (
	"context"
	"maps"
	"slices"

	"arribo/server/internal/schedule"
)

type scheduleTables struct {
	entriesByTerminalID map[string][]schedule.Entry
}

// clone returns a writable map also for the zero value.
func (t scheduleTables) clone() scheduleTables {
	entriesByTerminalID := map[string][]schedule.Entry{}
	maps.Copy(entriesByTerminalID, t.entriesByTerminalID)
	return scheduleTables{entriesByTerminalID: entriesByTerminalID}
}

// WithScheduleTx implements schedule.Store.
func (s *InMemoryStore) WithScheduleTx(_ context.Context, run func(schedule.Tx) error) error {
	return s.runTransaction(func(tx *transaction) error { return run(tx) })
}

func (q *queries) ListScheduledTerminalIDs(context.Context) ([]string, error) {
	q.mutex.Lock()
	defer q.mutex.Unlock()
	return slices.Sorted(maps.Keys(q.entriesByTerminalID)), nil
}

func (q *queries) ListScheduleEntries(_ context.Context, terminalID string) ([]schedule.Entry, error) {
	q.mutex.Lock()
	defer q.mutex.Unlock()
	return slices.Clone(q.entriesByTerminalID[terminalID]), nil
}

func (t *transaction) ReplaceScheduleEntries(_ context.Context, terminalID string, entries []schedule.Entry) error {
	t.entriesByTerminalID[terminalID] = slices.Clone(entries)
	return nil
}
