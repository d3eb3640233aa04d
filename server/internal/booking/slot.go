package booking

import "time"

const (
	windowDayCount  = 7
	localTimeLayout = "2006-01-02 15:04"
	startOfDay      = "00:00"
	endOfDay        = "24:00"
)

// Slot is a terminal's delivery window.
type Slot struct {
	ID         string `db:"id"`
	TerminalID string `db:"terminal_id"`
	Period
	Capacity int `db:"capacity"`
	// Booked counts the slot's assigned and completed bookings.
	Booked   int  `db:"booked"`
	IsClosed bool `db:"is_closed"`
	// IsManual is true for a slot that the operator set directly. The weekly schedule leaves it alone.
	IsManual bool `db:"is_manual"`
}

// IsAvailable reports whether the slot can take another booking.
func (s Slot) IsAvailable() bool { return !s.IsClosed && s.Booked < s.Capacity }

// SlotDetails is a slot with its terminal.
type SlotDetails struct {
	Slot
	Terminal Terminal `db:"terminal"`
}

// Period is the time of a slot, both as the terminal's clock shows it and as instants in UTC.
type Period struct {
	Date     Date      `db:"date"`
	Start    string    `db:"start_time"`
	End      string    `db:"end_time"`
	StartsAt time.Time `db:"starts_at"`
	EndsAt   time.Time `db:"ends_at"`
}

// NewPeriod resolves the local times start and end (HH:MM) of date in location. An end before the start is on the next
// day, and an end at midnight becomes 24:00. A local time that a daylight-saving change skips is an error.
func NewPeriod(date Date, start, end string, location *time.Location) (Period, error) {
	if end == startOfDay {
		end = endOfDay
	}
	endDate, endTime := date, end
	switch {
	case end == start:
		return Period{}, Errorf(CodeInvalidRequest, "end must differ from start, got %s on %s", end, date)
	case end == endOfDay:
		endDate, endTime = date.AddDays(1), startOfDay
	case end < start:
		endDate = date.AddDays(1)
	}
	startsAt, err := resolveLocalTime("start", date, start, location)
	if err != nil {
		return Period{}, err
	}
	endsAt, err := resolveLocalTime("end", endDate, endTime, location)
	if err != nil {
		return Period{}, err
	}
	return Period{Date: date, Start: start, End: end, StartsAt: startsAt, EndsAt: endsAt}, nil
}

func resolveLocalTime(field string, date Date, timeOfDay string, location *time.Location) (time.Time, error) {
	localTime := string(date) + " " + timeOfDay
	instant, err := time.ParseInLocation(localTimeLayout, localTime, location)
	// The time package shifts a skipped local time instead of refusing it.
	if err != nil || instant.Format(localTimeLayout) != localTime {
		return time.Time{}, Errorf(CodeInvalidRequest, "%s %s does not exist in %s", field, localTime, location)
	}
	return instant.UTC(), nil
}

// Overlaps reports whether the two periods share any time. Adjacent periods do not.
func (p Period) Overlaps(other Period) bool {
	return p.StartsAt.Before(other.EndsAt) && other.StartsAt.Before(p.EndsAt)
}

// calculateListingDate returns the day under which the period is offered: today for one that started yesterday and is
// still running, and otherwise its own date.
func (p Period) calculateListingDate(today Date, now time.Time) Date {
	if p.Date < today && p.EndsAt.After(now) {
		return today
	}
	return p.Date
}

func (p Period) isInWindow(today Date, now time.Time) bool {
	listingDate := p.calculateListingDate(today, now)
	return today <= listingDate && listingDate < today.AddDays(windowDayCount)
}
