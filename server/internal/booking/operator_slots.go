package booking

import (
	"context"
	"maps"
	"slices"
	"time"
)

// SlotInput is a slot as its operator sets it. Start and End are local times in the form HH:MM.
type SlotInput struct {
	Date     Date
	Start    string
	End      string
	Capacity int
	IsClosed bool
}

// PutSlots upserts all of the slots by date and start, or none, and returns them in the order of inputs.
func (s *Service) PutSlots(ctx context.Context, terminalID string, inputs []SlotInput) ([]Slot, error) {
	var slots []Slot
	err := s.store.WithTx(ctx, func(tx Tx) error {
		terminal, err := tx.LockTerminal(ctx, terminalID)
		if err != nil {
			return err
		}
		if slots, err = buildSlots(terminal, inputs, s.Now()); err != nil {
			return err
		}
		slotsByStart, err := loadSurroundingSlots(ctx, tx, terminalID, slots)
		if err != nil {
			return err
		}
		for index, slot := range slots {
			if stored, exists := slotsByStart[slot.formatStart()]; exists {
				slots[index].ID = stored.ID
			}
			slotsByStart[slot.formatStart()] = slots[index]
		}
		if err := checkOverlaps(slices.Collect(maps.Values(slotsByStart))); err != nil {
			return err
		}
		if err := lockBookedCounts(ctx, tx, slots); err != nil {
			return err
		}
		return tx.UpsertSlots(ctx, slots)
	})
	return slots, err
}

// formatStart returns the local date and start, which identify a slot within its terminal.
func (p Period) formatStart() string { return string(p.Date) + " " + p.Start }

func buildSlots(terminal Terminal, inputs []SlotInput, now time.Time) ([]Slot, error) {
	yesterday := terminal.DateOf(now).AddDays(-1) // Its last slot can still be running.
	slots := make([]Slot, len(inputs))
	seenStarts := map[string]bool{}
	for index, input := range inputs {
		if input.Date < yesterday {
			return nil, Errorf(CodeInvalidRequest,
				"slots.%d.date must not be before the terminal's yesterday, %s, got %s", index, yesterday, input.Date)
		}
		period, err := NewPeriod(input.Date, input.Start, input.End, terminal.TimeZone.Location)
		if err != nil {
			return nil, err
		}
		if seenStarts[period.formatStart()] {
			return nil, Errorf(CodeSlotOverlap, "slots lists %s more than once", period.formatStart())
		}
		seenStarts[period.formatStart()] = true
		slots[index] = Slot{
			ID:         NewID(),
			TerminalID: terminal.ID,
			Period:     period,
			Capacity:   input.Capacity,
			IsClosed:   input.IsClosed,
			IsManual:   true,
		}
	}
	return slots, nil
}

// loadSurroundingSlots returns, by formatStart, the stored slots that could match or overlap any of slots.
func loadSurroundingSlots(ctx context.Context, tx Tx, terminalID string, slots []Slot) (map[string]Slot, error) {
	firstDate, lastDate := maxDate, minDate
	for _, slot := range slots {
		firstDate, lastDate = min(firstDate, slot.Date), max(lastDate, slot.Date)
	}
	storedSlots, err := tx.ListSlots(ctx, terminalID, firstDate.AddDays(-1), lastDate.AddDays(1))
	if err != nil {
		return nil, err
	}
	slotsByStart := make(map[string]Slot, len(storedSlots))
	for _, slot := range storedSlots {
		slotsByStart[slot.formatStart()] = slot
	}
	return slotsByStart, nil
}

// checkOverlaps ignores closed slots, so that an operator can close a slot and publish other times in its place.
func checkOverlaps(slots []Slot) error {
	openSlots := slices.DeleteFunc(slots, func(slot Slot) bool { return slot.IsClosed })
	slices.SortFunc(openSlots, func(a, b Slot) int { return a.StartsAt.Compare(b.StartsAt) })
	for index := 1; index < len(openSlots); index++ {
		if earlier, later := openSlots[index-1], openSlots[index]; earlier.Overlaps(later.Period) {
			return Errorf(CodeSlotOverlap, "the slot %s–%s overlaps the slot %s–%s",
				earlier.formatStart(), earlier.End, later.formatStart(), later.End)
		}
	}
	return nil
}

// lockBookedCounts locks the stored versions of slots, copies their Booked, and refuses a change that would
// invalidate their bookings.
func lockBookedCounts(ctx context.Context, tx Tx, slots []Slot) error {
	slotsByID := make(map[string]*Slot, len(slots))
	for index := range slots {
		slotsByID[slots[index].ID] = &slots[index]
	}
	storedSlots, err := tx.LockSlots(ctx, slices.Collect(maps.Keys(slotsByID)))
	if err != nil {
		return err
	}
	for _, stored := range storedSlots {
		slot := slotsByID[stored.ID]
		slot.Booked = stored.Booked
		if slot.Capacity < slot.Booked {
			return Errorf(CodeCapacityBelowBooked, "capacity of the slot %s must be at least its %d bookings, got %d",
				slot.formatStart(), slot.Booked, slot.Capacity)
		}
		if slot.Booked > 0 && slot.End != stored.End {
			return Errorf(CodeInvalidRequest, "end of the slot %s must stay %s while it has bookings, got %s",
				slot.formatStart(), stored.End, slot.End)
		}
	}
	return nil
}
