package locale

import (
	"fmt"
	"time"
)

var (
	spanishWeekdays = [...]string{"domingo", "lunes", "martes", "miércoles", "jueves", "viernes", "sábado"}
	spanishMonths   = [...]string{
		"enero", "febrero", "marzo", "abril", "mayo", "junio",
		"julio", "agosto", "septiembre", "octubre", "noviembre", "diciembre",
	}
)

// FormatDate returns "9 Mar 2027" or "9 mar 2027", in the location of date.
func FormatDate(date time.Time, language Language) string {
	if language == Spanish {
		return fmt.Sprintf("%d %.3s %d", date.Day(), spanishMonths[date.Month()-1], date.Year())
	}
	return date.Format("2 Jan 2006")
}

// FormatLongDate returns "Tuesday 9 March 2027" or "martes 9 de marzo de 2027", in the location of date.
func FormatLongDate(date time.Time, language Language) string {
	if language == Spanish {
		weekday, month := spanishWeekdays[date.Weekday()], spanishMonths[date.Month()-1]
		return fmt.Sprintf("%s %d de %s de %d", weekday, date.Day(), month, date.Year())
	}
	return date.Format("Monday 2 January 2006")
}
