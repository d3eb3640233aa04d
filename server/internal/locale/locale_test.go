package locale_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"arribo/server/internal/locale"
)

// lateEvening is already 10 March in UTC.
var lateEvening = time.Date(2027, time.March, 9, 22, 30, 0, 0, time.FixedZone("", -3*60*60))

func TestMatchLanguage(t *testing.T) {
	expectedLanguages := map[string]locale.Language{
		"":                        locale.English,
		"en-GB":                   locale.English,
		"es":                      locale.Spanish,
		"es-AR":                   locale.Spanish,
		"es-419,es;q=0.9":         locale.Spanish,
		"es-AR,en;q=0.8":          locale.Spanish,
		"en;q=0.5, es-AR;q=0.9":   locale.Spanish,
		"en-US,es;q=0.9":          locale.English,
		"pt-BR,es;q=0.8,en;q=0.5": locale.Spanish,
		"de":                      locale.English,
		"*":                       locale.English,
		";;q=x":                   locale.English,
	}
	for header, expected := range expectedLanguages {
		t.Run(header, func(t *testing.T) {
			assert.Equal(t, expected, locale.MatchLanguage(header))
		})
	}
}

func TestFormatDate(t *testing.T) {
	assert.Equal(t, "9 Mar 2027", locale.FormatDate(lateEvening, locale.English))
	assert.Equal(t, "9 mar 2027", locale.FormatDate(lateEvening, locale.Spanish))
}

func TestFormatLongDate(t *testing.T) {
	assert.Equal(t, "Tuesday 9 March 2027", locale.FormatLongDate(lateEvening, locale.English))
	assert.Equal(t, "martes 9 de marzo de 2027", locale.FormatLongDate(lateEvening, locale.Spanish))
}
