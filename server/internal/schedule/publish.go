package schedule

import (
	"context"
	"slices"
	"time"

	"arribo/server/internal/booking"
)

// publishedDayCount is the number of days after today that have slots.
const publishedDayCount = 14

// publishSlots makes the terminal's slots match entries. The caller holds the terminal's lock.
func publishSlots(ctx context.Context, tx Tx, terminal booking.Terminal, entries []Entry, now time.Time) error {
	// A slot of yesterday can still be running, and one of lastDate can reach into the day after it.
	today := terminal.DateOf(now)
	firstDate, lastDate := today.AddDays(-1), today.AddDays(publishedDayCount)
	storedSlots, err := lockSlots(ctx, tx, terminal.ID, firstDate, lastDate.AddDays(1))
	if err != nil {
		return err
	}
	expectedSlots := expandEntries(entries, firstDate, lastDate, terminal.TimeZone.Location)

	hasEnded := func(slot booking.Slot) bool { return !slot.EndsAt.After(now) }
	isProtected := func(slot booking.Slot) bool {
		// A slot that the schedule closed stays unprotected after its end, or it would displace its own replacement.
		// An instance whose clock is ahead may already have published the day after lastDate.
		return slot.IsManual || slot.Booked > 0 || (hasEnded(slot) && !slot.IsClosed) || slot.Date > lastDate
	}
	var protectedSlots, replaceableSlots []booking.Slot
	for _, slot := range storedSlots {
		if isProtected(slot) {
			protectedSlots = append(protectedSlots, slot)
		} else {
			replaceableSlots = append(replaceableSlots, slot)
		}
	}
	expectedSlots = slices.DeleteFunc(expectedSlots, func(slot booking.Slot) bool {
		return hasEnded(slot) || overlapsAny(slot, protectedSlots)
	})
	return tx.UpsertSlots(ctx, diffSlots(terminal.ID, replaceableSlots, expectedSlots))
}

// lockSlots returns the slots of a date range with a Booked that cannot change until the transaction ends.
func lockSlots(ctx context.Context, tx Tx, terminalID string, from, to booking.Date) ([]booking.Slot, error) {
	slots, err := tx.ListSlots(ctx, terminalID, from, to)
	if err != nil {
		return nil, err
	}
	ids := make([]string, len(slots))
	for index, slot := range slots {
		ids[index] = slot.ID
	}
	return tx.LockSlots(ctx, ids)
}

func overlapsAny(slot booking.Slot, others []booking.Slot) bool {
	return slices.ContainsFunc(others, func(other booking.Slot) bool { return slot.Overlaps(other.Period) })
}

// diffSlots returns the rows to upsert so that the open slots among storedSlots become expectedSlots. A slot that is
// not expected is closed and not deleted, because cancelled and replaced bookings can refer to it.
func diffSlots(terminalID string, storedSlots, expectedSlots []booking.Slot) []booking.Slot {
	type localStart struct {
		date      booking.Date
		timeOfDay string
	}
	unmatchedByStart := make(map[localStart]booking.Slot, len(storedSlots))
	for _, slot := range storedSlots {
		unmatchedByStart[localStart{slot.Date, slot.Start}] = slot
	}

	var changedSlots []booking.Slot
	for _, expected := range expectedSlots {
		start := localStart{expected.Date, expected.Start}
		slot, exists := unmatchedByStart[start]
		delete(unmatchedByStart, start)
		if !exists {
			slot = booking.Slot{ID: booking.NewID(), TerminalID: terminalID}
		}
		if !exists || slot.IsClosed || slot.End != expected.End || slot.Capacity != expected.Capacity {
			slot.Period, slot.Capacity, slot.IsClosed = expected.Period, expected.Capacity, false
			changedSlots = append(changedSlots, slot)
		}
	}
	for _, slot := range unmatchedByStart {
		if !slot.IsClosed {
			slot.IsClosed = true
			changedSlots = append(changedSlots, slot)
		}
	}
	return changedSlots
}
