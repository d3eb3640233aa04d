package identifier_test

import (
	"regexp"
	"strings"
	"testing"
	"unicode"
	"unicode/utf8"

	"github.com/stretchr/testify/require"

	"arribo/server/internal/identifier"
)

func FuzzParseTaxpayerID(f *testing.F) {
	addSharedCases(f, "taxpayerId")
	fuzzParser(f, identifier.ParseTaxpayerID, regexp.MustCompile(`^\d{11}$`).MatchString)
}

func FuzzParseCTG(f *testing.F) {
	addSharedCases(f, "ctg")
	fuzzParser(f, identifier.ParseCTG, regexp.MustCompile(`^\d{11}$`).MatchString)
}

func FuzzParsePlate(f *testing.F) {
	addSharedCases(f, "plate")
	fuzzParser(f, identifier.ParsePlate, regexp.MustCompile(`^[A-Z\d]{6,7}$`).MatchString)
}

func FuzzParseReceiptNumber(f *testing.F) {
	f.Add("4827-1936-5056")
	fuzzParser(f, identifier.ParseReceiptNumber, regexp.MustCompile(`^\d{12}$`).MatchString)
}

func FuzzParseName(f *testing.F) {
	f.Add(" Marti\u0301n\t\u200bAcuña ")
	parse := func(input string) (string, error) {
		return identifier.ParseName(input, identifier.MaxDriverNameLength)
	}
	fuzzParser(f, parse, func(name string) bool {
		return utf8.ValidString(name) && !strings.ContainsFunc(name, unicode.IsControl)
	})
}

func addSharedCases(f *testing.F, kind string) {
	f.Helper()
	for _, testCase := range loadSharedCases(f, kind) {
		f.Add(testCase.Input)
	}
}

// fuzzParser checks that every accepted input gives a well-formed value that parses to itself.
func fuzzParser(f *testing.F, parse parseFunc, isWellFormed func(string) bool) {
	f.Helper()
	f.Fuzz(func(t *testing.T, input string) {
		parsed, err := parse(input)
		if err != nil {
			require.Empty(t, parsed)
			return
		}
		require.True(t, isWellFormed(parsed), "parsed value %q", parsed)
		reparsed, err := parse(parsed)
		require.NoError(t, err)
		require.Equal(t, parsed, reparsed)
	})
}
