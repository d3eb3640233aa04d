package mysqlstore

import (
	"context"
	"slices"

	"arribo/server/internal/booking"
)

var (
	slotsTable = table{"slots", []string{
		"id", "terminal_id", "date", "start_time", "end_time", "starts_at", "ends_at", "capacity", "booked", "is_closed",
		"is_manual",
	}}
	selectSlots       = slotsTable.buildSelect()
	selectSlotDetails = "SELECT " + slotsTable.listColumns() + ", " + terminalsTable.listNestedColumns("terminal") +
		" FROM slots JOIN terminals ON terminals.id = slots.terminal_id"
)

func (q queries) GetSlotDetails(ctx context.Context, id string) (booking.SlotDetails, error) {
	return selectRow[booking.SlotDetails](ctx, q, booking.ErrSlotNotFound, selectSlotDetails+" WHERE slots.id = ?", id)
}

func (q queries) ListSlots(ctx context.Context, terminalID string, from, to booking.Date) ([]booking.Slot, error) {
	return selectRows[booking.Slot](ctx, q,
		selectSlots+" WHERE terminal_id = ? AND date BETWEEN ? AND ? ORDER BY date, start_time", terminalID, from, to)
}

func (t *transaction) LockSlots(ctx context.Context, ids []string) ([]booking.Slot, error) {
	return selectRowsIn[booking.Slot](ctx, t.queries,
		selectSlots+" FORCE INDEX (PRIMARY) WHERE id IN (?) ORDER BY id FOR UPDATE", slices.Sorted(slices.Values(ids)))
}

func (t *transaction) UpsertSlots(ctx context.Context, slots []booking.Slot) error {
	return insertRows(ctx, t.queries,
		slotsTable.buildUpsert("end_time", "ends_at", "capacity", "is_closed", "is_manual"), slots)
}

func (t *transaction) IncrementBooked(ctx context.Context, slotID string) error {
	rowCount, err := t.execStatement(ctx,
		"UPDATE slots SET booked = booked + 1 WHERE id = ? AND booked < capacity AND NOT is_closed", slotID)
	if err == nil && rowCount == 0 {
		return booking.ErrSlotUnavailable
	}
	return err
}

func (t *transaction) DecrementBooked(ctx context.Context, slotID string) error {
	_, err := t.execStatement(ctx, "UPDATE slots SET booked = booked - 1 WHERE id = ?", slotID)
	return err
}
