// Package identifier parses taxpayer numbers, traceability codes, plates, receipt numbers and names as people type or
// paste them.
//
// An error is a predicate that follows a field name, as in "ctg must have 11 digits, got 10". It never quotes the
// input, so it is safe to log.
package identifier

import (
	"errors"
	"fmt"
	"regexp"
	"strings"
	"unicode"
)

// MaxTaxpayerIDsPerTrip is the largest number of taxpayer numbers that one trip can list.
const MaxTaxpayerIDsPerTrip = 20

const (
	taxpayerIDLength    = 11
	ctgLength           = 11
	receiptNumberLength = 12
)

// ErrScientificNotation reports a number that a spreadsheet has rounded, such as 1,01E+10.
var ErrScientificNotation = errors.New(
	"is in a spreadsheet's scientific notation, which drops digits; format the column as text and enter it again")

var (
	errEmpty       = errors.New("must not be empty")
	errCheckDigit  = errors.New("has a wrong check digit")
	errPlateFormat = errors.New("must have the form AAA999 or AA999AA")
)

// These patterns apply to the result of removeSeparators.
var (
	labelPattern              = regexp.MustCompile(`^(CUIT|CUIL|CTG)+(N[°º]|NRO|NO)?[:#]?`)
	plateLabelPattern         = regexp.MustCompile(`^(PATENTE|DOMINIO|PLATE):?`)
	scientificNotationPattern = regexp.MustCompile(`^[\d,]+E\+?\d{1,3}$`)
	platePattern              = regexp.MustCompile(`^([A-Z]{3}\d{3}|[A-Z]{2}\d{3}[A-Z]{2})$`)
)

var checkDigitWeights = [taxpayerIDLength - 1]int{5, 4, 3, 2, 7, 6, 5, 4, 3, 2}

// ParseTaxpayerID returns the 11 digits of a taxpayer number (CUIT) whose check digit is valid.
func ParseTaxpayerID(input string) (string, error) {
	digits, err := parseDigits(normalizeNumber(input), taxpayerIDLength)
	if err != nil {
		return "", err
	}
	if !hasValidCheckDigit(digits) {
		return "", errCheckDigit
	}
	return digits, nil
}

// ParseCTG returns the 11 digits of a traceability code. It accepts a code that is zero-padded to 12 digits.
func ParseCTG(input string) (string, error) {
	number := normalizeNumber(input)
	if len(number) == ctgLength+1 {
		number = strings.TrimPrefix(number, "0")
	}
	return parseDigits(number, ctgLength)
}

// ParseReceiptNumber returns the 12 digits of a receipt number.
func ParseReceiptNumber(input string) (string, error) {
	return parseDigits(removeSeparators(input), receiptNumberLength)
}

// ParsePlate returns a plate in the form AAA999 or AA999AA.
func ParsePlate(input string) (string, error) {
	plate := plateLabelPattern.ReplaceAllString(removeSeparators(input), "")
	if plate == "" {
		return "", errEmpty
	}
	if !platePattern.MatchString(plate) {
		return "", errPlateFormat
	}
	return plate, nil
}

func normalizeNumber(input string) string {
	return labelPattern.ReplaceAllString(removeSeparators(input), "")
}

// removeSeparators returns input in upper case, without dashes, dots, slashes, whitespace and invisible characters.
func removeSeparators(input string) string {
	return strings.Map(func(character rune) rune {
		if character == '.' || character == '/' || unicode.In(character, unicode.White_Space, unicode.Dash, unicode.Cf) {
			return -1
		}
		return unicode.ToUpper(character)
	}, input)
}

func parseDigits(number string, length int) (string, error) {
	switch {
	case number == "":
		return "", errEmpty
	case scientificNotationPattern.MatchString(number):
		return "", ErrScientificNotation
	case strings.Trim(number, "0123456789") != "":
		return "", fmt.Errorf("must have %d digits, got a character that is neither a digit nor a separator", length)
	case len(number) != length:
		return "", fmt.Errorf("must have %d digits, got %d", length, len(number))
	}
	return number, nil
}

func hasValidCheckDigit(digits string) bool {
	sum := 0
	for index, weight := range checkDigitWeights {
		sum += int(digits[index]-'0') * weight
	}
	// A result of 10 equals no digit, which makes the number invalid.
	expected := (11 - sum%11) % 11
	return int(digits[taxpayerIDLength-1]-'0') == expected
}
