package tripimport_test

import (
	"io"
	"strconv"
	"strings"
	"testing"
	"testing/iotest"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/text/encoding/charmap"

	"arribo/server/internal/identifier"
	"arribo/server/internal/tripimport"
)

func requireRefusal(t *testing.T, content, charset string) *tripimport.Error {
	t.Helper()
	rows, err := tripimport.Parse(strings.NewReader(content), charset)
	var refusal *tripimport.Error
	require.ErrorAs(t, err, &refusal)
	require.Empty(t, rows)
	return refusal
}

func generateTaxpayerIDs(count int) string {
	var taxpayerIDs []string
	for number := int64(20_100_000_000); len(taxpayerIDs) < count; number++ {
		if taxpayerID, err := identifier.ParseTaxpayerID(strconv.FormatInt(number, 10)); err == nil {
			taxpayerIDs = append(taxpayerIDs, taxpayerID)
		}
	}
	return strings.Join(taxpayerIDs, "|")
}

func TestUnreadableFileIsRefusedWithTheRemedy(t *testing.T) {
	const workbook = "PK\x03\x04\x14\x00\x06\x00[Content_Types].xml"
	testCases := []struct{ name, content, charset, expectedMessage string }{
		{"unstated charset", encodeFile(t, charmap.Windows1252), "", "charset=windows-1252"},
		{"unknown charset", oneTripFile, "ansi", "charset must name an encoding"},
		{"workbook", workbook, "", `save a workbook as "CSV UTF-8"`},
		{"workbook with a charset", workbook, "windows-1252", `save a workbook as "CSV UTF-8"`},
		{"oversized line", headerLine + strings.Repeat(",", 70_000), "", "line 2 exceeds 64 KB"},
		{"empty file", "", "", "add one with the columns ctg, plate, taxpayerIds"},
		{"no header", firstLine, "", "add one with the columns ctg, plate, taxpayerIds"},
		{"unsupported delimiter", editFile(",", ":"), "", "delimited by comma, semicolon or tab"},
	}
	for _, testCase := range testCases {
		t.Run(testCase.name, func(t *testing.T) {
			assert.Contains(t, requireRefusal(t, testCase.content, testCase.charset).Message, testCase.expectedMessage)
		})
	}
}

func TestRefusalNamesTheRowColumnAndCause(t *testing.T) {
	const taxpayerIDs = "20287654325|30712345671"
	testCases := []struct {
		name, content   string
		expectedRow     int
		expectedColumn  string
		expectedMessage string
	}{
		{"missing column", editFile("plate", "Camión"), 1, "plate", `name its column "plate" or "Patente"`},
		{"duplicate column", editFile("driverName", "driverName,Patente"), 1, "plate", "column 2 and column 8"},
		{"rounded CTG", editFile("10100020003", `"1,01E+10"`), 2, "ctg", "scientific notation"},
		{"rounded taxpayer number", editFile(taxpayerIDs, `"2,03E+10"`), 2, "taxpayerIds", "scientific notation"},
		{"short CTG with a decimal", editFile("10100020003", "1010002000.0"), 2, "ctg", "must have 11 digits, got 10"},
		{"wrong check digit", editFile("|307", "|308"), 2, "taxpayerIds", "entry 2 has a wrong check digit"},
		{"no taxpayer number", editFile(taxpayerIDs, " | "), 2, "taxpayerIds", "at least one entry"},
		{"21 taxpayer numbers", editFile(taxpayerIDs, generateTaxpayerIDs(21)), 2, "taxpayerIds", "at most 20 entries"},
		{"long product", editFile("Soja", strings.Repeat("a", 61)), 2, "product", "at most 60 characters, got 61"},
		{"short row", editFile(",Martín Acuña", ""), 2, "driverName", "must not be empty"},
		{"duplicate CTG", oneTripFile + "0" + firstLine, 3, "ctg", "already in row 2"},
		{"mistyped trip above the header", "9" + firstLine + headerLine, 1, "ctg", "must have 11 digits, got 12"},
		{"unquoted delimiter", editFile("Martín Acuña", "Acuña, Martín"), 2, "", "beyond the header's last column"},
		{"unclosed quotation mark", editFile("Martín", `"Martín`) + firstLine, 2, "", "unclosed or misplaced quotation"},
	}
	for _, testCase := range testCases {
		t.Run(testCase.name, func(t *testing.T) {
			rowErrors := requireRefusal(t, testCase.content, "").Rows

			require.Len(t, rowErrors, 1)
			assert.Equal(t, testCase.expectedRow, rowErrors[0].Row)
			assert.Equal(t, testCase.expectedColumn, rowErrors[0].Column)
			assert.Contains(t, rowErrors[0].Message, testCase.expectedMessage)
		})
	}
}

func TestRefusalListsEveryBadCell(t *testing.T) {
	content := editFile("10100020003", "", "AB123CD", "AB12") + strings.TrimPrefix(secondLine, "10100020117")

	assert.Equal(t, &tripimport.Error{
		Message: "no trip was imported; error 1 of 3 is in row 2: ctg must not be empty",
		Rows: []tripimport.RowError{
			{Row: 2, Column: "ctg", Message: "ctg must not be empty"},
			{Row: 2, Column: "plate", Message: "plate must have the form AAA999 or AA999AA"},
			{Row: 3, Column: "ctg", Message: "ctg must not be empty"},
		},
	}, requireRefusal(t, content, ""))
}

func TestFileAboveTheRowLimitIsTooLarge(t *testing.T) {
	expected := &tripimport.Error{Message: "file exceeds 50000 rows; split it", IsTooLarge: true}
	assert.Equal(t, expected, requireRefusal(t, generateFile(tripimport.MaxRowCount+1), ""))
}

func TestFileAboveTheSizeLimitIsTooLarge(t *testing.T) {
	expected := &tripimport.Error{Message: "file exceeds 10 MB; split it", IsTooLarge: true}
	assert.Equal(t, expected, requireRefusal(t, strings.Repeat("\n", tripimport.MaxFileSize+1), ""))
}

func TestInterruptedUploadGivesTheReadError(t *testing.T) {
	file := io.MultiReader(strings.NewReader(oneTripFile), iotest.ErrReader(io.ErrUnexpectedEOF))
	_, err := tripimport.Parse(file, "")
	assert.ErrorIs(t, err, io.ErrUnexpectedEOF)
}
