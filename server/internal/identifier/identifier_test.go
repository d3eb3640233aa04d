package identifier_test

import (
	"encoding/json"
	"os"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"arribo/server/internal/identifier"
)

type parseFunc func(string) (string, error)

// sharedCase is an entry of identifiers.json, which the app's tests read too. A nil Expected means a refusal.
type sharedCase struct {
	Name     string
	Input    string
	Expected *string
}

func loadSharedCases(t testing.TB, kind string) []sharedCase {
	t.Helper()
	content, err := os.ReadFile("../../testdata/identifiers.json")
	require.NoError(t, err)
	var casesByKind map[string][]sharedCase
	require.NoError(t, json.Unmarshal(content, &casesByKind))
	require.NotEmpty(t, casesByKind[kind])
	return casesByKind[kind]
}

func runSharedCases(t *testing.T, kind string, parse parseFunc) {
	t.Helper()
	for _, testCase := range loadSharedCases(t, kind) {
		t.Run(testCase.Name, func(t *testing.T) {
			actual, err := parse(testCase.Input)
			if testCase.Expected == nil {
				assert.Error(t, err)
				return
			}
			require.NoError(t, err)
			assert.Equal(t, *testCase.Expected, actual)
		})
	}
}

func TestParseTaxpayerID(t *testing.T) {
	runSharedCases(t, "taxpayerId", identifier.ParseTaxpayerID)
}

func TestParseCTG(t *testing.T) {
	runSharedCases(t, "ctg", identifier.ParseCTG)
}

func TestParsePlate(t *testing.T) {
	runSharedCases(t, "plate", identifier.ParsePlate)
}

func TestParseReceiptNumberIgnoresSeparators(t *testing.T) {
	for _, input := range []string{"482719365056", "4827-1936-5056", " 4827 1936 5056\n"} {
		actual, err := identifier.ParseReceiptNumber(input)
		require.NoError(t, err)
		assert.Equal(t, "482719365056", actual)
	}
}

func TestParsersDropALeadingLabel(t *testing.T) {
	testCases := []struct {
		parse           parseFunc
		input, expected string
	}{
		{identifier.ParseTaxpayerID, "CUIT/CUIL Nº 20-28765432-5", "20287654325"},
		{identifier.ParseCTG, "ctg nro. 010100020003", "10100020003"},
		{identifier.ParsePlate, "Patente: ab 123 cd", "AB123CD"},
	}
	for _, testCase := range testCases {
		t.Run(testCase.input, func(t *testing.T) {
			actual, err := testCase.parse(testCase.input)
			require.NoError(t, err)
			assert.Equal(t, testCase.expected, actual)
		})
	}
}

func TestParsePlateKeepsLettersThatSpellANumberLabel(t *testing.T) {
	actual, err := identifier.ParsePlate("CTG 123")
	require.NoError(t, err)
	assert.Equal(t, "CTG123", actual)
}

func TestErrorsNameTheCause(t *testing.T) {
	testCases := []struct {
		parse                parseFunc
		input, expectedError string
	}{
		{identifier.ParseTaxpayerID, " ", "must not be empty"},
		{identifier.ParseTaxpayerID, "20-28765432-6", "wrong check digit"},
		{identifier.ParseTaxpayerID, "2028765432", "must have 11 digits, got 10"},
		{identifier.ParseTaxpayerID, "20-2876x432-5", "neither a digit nor a separator"},
		{identifier.ParseTaxpayerID, "2.02877e+10", "scientific notation"},
		{identifier.ParseCTG, "1,01E+10", "scientific notation"},
		{identifier.ParseReceiptNumber, "4827-1936", "must have 12 digits, got 8"},
		{identifier.ParsePlate, "AB1O3CD", "AAA999 or AA999AA"},
	}
	for _, testCase := range testCases {
		t.Run(testCase.input, func(t *testing.T) {
			_, err := testCase.parse(testCase.input)
			assert.ErrorContains(t, err, testCase.expectedError)
		})
	}
}
