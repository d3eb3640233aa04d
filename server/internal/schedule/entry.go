// Package schedule keeps each terminal's slots published from its weekly pattern.
package schedule

import (
	"slices"
	"time"

	"arribo/server/internal/booking"
)

// referenceDate starts the week on which entries are validated. Any date gives the same result in UTC.
const referenceDate booking.Date = "2001-01-01"

// Entry is a slot that recurs every week. Start and End are local times, as booking.NewPeriod takes them.
type Entry struct {
	Weekday  time.Weekday `json:"weekday"`
	Start    string       `json:"start"`
	End      string       `json:"end"`
	Capacity int          `json:"capacity"`
}

// normalizeEntries validates entries and returns them in the same order, with an end at midnight written as 24:00.
func normalizeEntries(entries []Entry) ([]Entry, error) {
	normalized := make([]Entry, len(entries))
	for index, entry := range entries {
		period, err := booking.NewPeriod(referenceDate, entry.Start, entry.End, time.UTC)
		if err != nil {
			return nil, booking.Errorf(booking.CodeInvalidRequest,
				"start and end must be different times of day, got %s–%s on %s", entry.Start, entry.End, entry.Weekday)
		}
		entry.End = period.End
		normalized[index] = entry
	}
	return normalized, checkOverlaps(normalized)
}

func checkOverlaps(entries []Entry) error {
	// The eighth day reveals an entry that runs past the end of the week into the next week's first entry.
	slots := expandEntries(entries, referenceDate, referenceDate.AddDays(7), time.UTC)
	for index := 1; index < len(slots); index++ {
		if earlier, later := slots[index-1], slots[index]; earlier.Overlaps(later.Period) {
			return booking.Errorf(booking.CodeSlotOverlap, "the slot %s %s–%s overlaps the slot %s %s–%s",
				earlier.Date.Weekday(), earlier.Start, earlier.End, later.Date.Weekday(), later.Start, later.End)
		}
	}
	return nil
}

// expandEntries returns the Period and Capacity of each occurrence from firstDate to lastDate, ordered by start. It
// leaves out an occurrence whose start or end is skipped by a daylight-saving change.
func expandEntries(entries []Entry, firstDate, lastDate booking.Date, location *time.Location) []booking.Slot {
	var slots []booking.Slot
	for date := firstDate; date <= lastDate; date = date.AddDays(1) {
		weekday := date.Weekday()
		for _, entry := range entries {
			if entry.Weekday != weekday {
				continue
			}
			if period, err := booking.NewPeriod(date, entry.Start, entry.End, location); err == nil {
				slots = append(slots, booking.Slot{Period: period, Capacity: entry.Capacity})
			}
		}
	}
	slices.SortFunc(slots, func(a, b booking.Slot) int { return a.StartsAt.Compare(b.StartsAt) })
	return slots
}
