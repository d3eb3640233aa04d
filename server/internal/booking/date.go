package booking

import (
	"database/sql/driver"
	"fmt"
	"sync"
	"time"
	_ "time/tzdata" // The host may have no zone database.
)

// The range of dates that the service accepts. It keeps date arithmetic within MySQL's DATE type.
const (
	minDate Date = "1970-01-01"
	maxDate Date = "2999-12-31"
)

// Date is a calendar day in the form 2027-03-09. Dates compare in chronological order.
type Date string

// ParseDate validates value. Its error names field.
func ParseDate(field, value string) (Date, error) {
	date := Date(value)
	if _, err := time.Parse(time.DateOnly, value); err != nil || date < minDate || date > maxDate {
		return "", Errorf(CodeInvalidRequest, "%s must be a date from %s to %s, got %q", field, minDate, maxDate, value)
	}
	return date, nil
}

// DateOf returns the day on which instant falls in location.
func DateOf(instant time.Time, location *time.Location) Date {
	return Date(instant.In(location).Format(time.DateOnly))
}

// MidnightUTC returns the instant at which the date begins in UTC.
func (d Date) MidnightUTC() time.Time {
	midnight, _ := time.Parse(time.DateOnly, string(d)) // ParseDate and DateOf guarantee the layout.
	return midnight
}

// AddDays returns the date that is dayCount days later.
func (d Date) AddDays(dayCount int) Date {
	return DateOf(d.MidnightUTC().AddDate(0, 0, dayCount), time.UTC)
}

// Weekday returns the date's day of the week.
func (d Date) Weekday() time.Weekday { return d.MidnightUTC().Weekday() }

// Scan implements sql.Scanner for a DATE column.
func (d *Date) Scan(source any) error {
	midnight, ok := source.(time.Time)
	if !ok {
		return fmt.Errorf("cannot scan %T into Date", source)
	}
	*d = DateOf(midnight, time.UTC)
	return nil
}

// TimeZone is an IANA time zone, stored by its name.
type TimeZone struct{ *time.Location }

// timeZonesByName caches time.LoadLocation, which parses a zone file on each call.
var timeZonesByName sync.Map

// LoadTimeZone returns the IANA time zone called name.
func LoadTimeZone(name string) (TimeZone, error) {
	cached, ok := timeZonesByName.Load(name)
	if !ok {
		location, err := time.LoadLocation(name)
		if err != nil || name == "" || name == "Local" {
			return TimeZone{}, Errorf(CodeInvalidRequest, "timeZone must be an IANA time zone name, got %q", name)
		}
		cached, _ = timeZonesByName.LoadOrStore(name, TimeZone{location})
	}
	return cached.(TimeZone), nil
}

// Value implements driver.Valuer.
func (z TimeZone) Value() (driver.Value, error) { return z.String(), nil }

// Scan implements sql.Scanner.
func (z *TimeZone) Scan(source any) (err error) {
	name, ok := source.([]byte)
	if !ok {
		return fmt.Errorf("cannot scan %T into TimeZone", source)
	}
	*z, err = LoadTimeZone(string(name))
	return err
}
