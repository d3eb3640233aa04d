// Package locale selects one of the product's languages and formats dates in it.
package locale

import "golang.org/x/text/language"

// Language is the code of a supported language.
type Language string

// The supported languages.
const (
	English Language = "en"
	Spanish Language = "es"
)

// Both lists have the same order. The first entry is the default.
var (
	supportedLanguages = []Language{English, Spanish}
	matcher            = language.NewMatcher([]language.Tag{language.English, language.Spanish})
)

// MatchLanguage returns the best language for an Accept-Language header or a single tag such as "es-AR". It returns
// English for an empty, malformed or unsupported value.
func MatchLanguage(acceptLanguage string) Language {
	_, index := language.MatchStrings(matcher, acceptLanguage)
	return supportedLanguages[index]
}
