package identifier

import (
	"errors"
	"fmt"
	"strings"
	"unicode"
	"unicode/utf8"

	"golang.org/x/text/unicode/norm"
)

// The longest names, in characters of the normalized form.
const (
	MaxTerminalNameLength = 60
	MaxProductLength      = 60
	MaxDriverNameLength   = 80
	MaxCarrierNameLength  = 120
)

// NormalizeName returns input in NFC, trimmed, without invisible format characters, and with each run of whitespace
// and control characters replaced by one space.
func NormalizeName(input string) string {
	visibleText := strings.Map(func(character rune) rune {
		switch {
		case unicode.IsControl(character):
			return ' '
		case unicode.Is(unicode.Cf, character):
			return -1
		}
		return character
	}, input)
	return norm.NFC.String(strings.Join(strings.Fields(visibleText), " "))
}

// ParseName returns the normalized name, which must have between 1 and maxLength characters.
func ParseName(input string, maxLength int) (string, error) {
	name := NormalizeName(input)
	if name == "" {
		return "", errEmpty
	}
	// A JSON decoder writes U+FFFD for each byte that is not UTF-8.
	if strings.ContainsRune(name, utf8.RuneError) {
		return "", errors.New("must be UTF-8 text, got a character in another encoding")
	}
	if length := utf8.RuneCountInString(name); length > maxLength {
		return "", fmt.Errorf("must have at most %d characters, got %d", maxLength, length)
	}
	return name, nil
}
