package identifier

import (
	"regexp"
	"strings"
)

var (
	plateGroupPattern         = regexp.MustCompile(`[A-Z]+|\d+`)
	receiptNumberGroupPattern = regexp.MustCompile(`\d{1,4}`)
)

// FormatPlate groups a parsed plate as it is printed on a vehicle: "AB 123 CD" or "KLM 482".
func FormatPlate(plate string) string {
	return strings.Join(plateGroupPattern.FindAllString(plate, -1), " ")
}

// FormatReceiptNumber groups a parsed receipt number for reading aloud: "4827-1936-5056".
func FormatReceiptNumber(receiptNumber string) string {
	return strings.Join(receiptNumberGroupPattern.FindAllString(receiptNumber, -1), "-")
}
