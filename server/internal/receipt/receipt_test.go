package receipt_test

import (
	"bytes"
	"strings"
	"testing"
	"time"

	"github.com/ledongthuc/pdf"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"arribo/server/internal/identifier"
	"arribo/server/internal/locale"
	"arribo/server/internal/receipt"
)

func createData() receipt.Data {
	return receipt.Data{
		ReceiptNumber: "482719365056",
		Status:        receipt.StatusAssigned,
		TerminalName:  "Terminal Río Claro",
		Location:      time.FixedZone("", -3*60*60),
		StartsAt:      time.Date(2027, time.March, 9, 17, 0, 0, 0, time.UTC),
		EndsAt:        time.Date(2027, time.March, 9, 19, 0, 0, 0, time.UTC),
		Plate:         "AB123CD",
		CTG:           "10100020003",
		Product:       "Soja",
		CarrierName:   "Transportes El Ombú",
		DriverName:    "Martín Acuña",
		CreatedAt:     time.Date(2027, time.March, 9, 1, 30, 0, 0, time.UTC),
		UpdatedAt:     time.Date(2027, time.March, 9, 10, 58, 0, 0, time.UTC),
	}
}

// createNightData returns a slot that starts at 22:00 on 9 March in the terminal's zone.
func createNightData(duration time.Duration) receipt.Data {
	data := createData()
	data.StartsAt = time.Date(2027, time.March, 10, 1, 0, 0, 0, time.UTC)
	data.EndsAt = data.StartsAt.Add(duration)
	return data
}

func createLongestData() receipt.Data {
	repeatText := func(text string, length int) string { return string([]rune(strings.Repeat(text, length))[:length]) }
	data := createNightData(4 * time.Hour)
	data.TerminalName = repeatText("PUERTO GENERAL SAN MARTÍN ", identifier.MaxTerminalNameLength)
	data.Product = repeatText("Maíz flint de exportación ", identifier.MaxProductLength)
	data.CarrierName = repeatText("COOPERATIVA AGROPECUARIA GÜEMES ", identifier.MaxCarrierNameLength)
	data.DriverName = repeatText("Núñez", identifier.MaxDriverNameLength)
	return data
}

func renderPage(t *testing.T, data receipt.Data, language locale.Language) pdf.Page {
	t.Helper()
	document, err := receipt.Render(data, language)
	require.NoError(t, err)
	reader, err := pdf.NewReader(bytes.NewReader(document), int64(len(document)))
	require.NoError(t, err)
	require.Equal(t, 1, reader.NumPage())
	return reader.Page(1)
}

func renderLines(t *testing.T, data receipt.Data, language locale.Language) []string {
	t.Helper()
	text, err := renderPage(t, data, language).GetPlainText(nil)
	require.NoError(t, err)
	return strings.Split(strings.TrimSpace(text), "\n")
}

func TestRenderPrintsTheBookingInTheTerminalsTimeZone(t *testing.T) {
	assert.Equal(t, []string{
		"Arribo", "Booking receipt",
		"TUESDAY 9 MARCH 2027", "14:00–16:00", "Terminal Río Claro", "AB 123 CD", "4827-1936-5056",
		"Traceability code", "10100020003", "Product", "Soja", "Carrier", "Transportes El Ombú", "Driver", "Martín Acuña",
		"Booked", "8 Mar 2027, 22:30", "Status as of", "9 Mar 2027, 07:58 (UTC−3)",
	}, renderLines(t, createData(), locale.English))
}

func TestRenderTranslatesToSpanish(t *testing.T) {
	assert.Equal(t, []string{
		"Arribo", "Comprobante de turno",
		"MARTES 9 DE MARZO DE 2027", "14:00–16:00", "Terminal Río Claro", "AB 123 CD", "4827-1936-5056",
		"CTG", "10100020003", "Producto", "Soja", "Transportista", "Transportes El Ombú", "Chofer", "Martín Acuña",
		"Reservado", "8 mar 2027, 22:30", "Estado al", "9 mar 2027, 07:58 (UTC−3)",
	}, renderLines(t, createData(), locale.Spanish))
}

func TestRenderMarksAnInvalidReceipt(t *testing.T) {
	testCases := []struct {
		status        receipt.Status
		language      locale.Language
		expectedLines []string
	}{
		{receipt.StatusCancelled, locale.English, []string{"CANCELLED", "Not valid for entry"}},
		{receipt.StatusReplaced, locale.English, []string{"REPLACED", "Not valid for entry"}},
		{receipt.StatusCompleted, locale.English, []string{"COMPLETED", "Not valid for entry"}},
		{receipt.StatusCancelled, locale.Spanish, []string{"CANCELLED", "No válido para ingresar"}},
		{receipt.StatusReplaced, locale.Spanish, []string{"REEMPLAZADO", "No válido para ingresar"}},
		{receipt.StatusCompleted, locale.Spanish, []string{"COMPLETADO", "No válido para ingresar"}},
	}
	for _, testCase := range testCases {
		t.Run(string(testCase.status)+" "+string(testCase.language), func(t *testing.T) {
			t.Parallel()
			data := createData()
			data.Status = testCase.status
			assert.Subset(t, renderLines(t, data, testCase.language), testCase.expectedLines)
		})
	}
}

func TestRenderPrintsMidnightAsTheEndOfTheSameDay(t *testing.T) {
	lines := renderLines(t, createNightData(2*time.Hour), locale.English)
	assert.Equal(t, []string{"TUESDAY 9 MARCH 2027", "22:00–24:00", "Terminal Río Claro"}, lines[2:5])
}

func TestRenderPrintsTheEndDayOfASlotThatCrossesMidnight(t *testing.T) {
	lines := renderLines(t, createNightData(4*time.Hour), locale.English)
	assert.Equal(t, []string{"TUESDAY 9 MARCH 2027", "22:00–02:00", "Ends on Wednesday 10 March 2027"}, lines[2:5])
}

func TestRenderPrintsTheUTCOffset(t *testing.T) {
	expectedOffsets := map[int]string{-600: "(UTC−10)", 0: "(UTC)", 330: "(UTC+5:30)", 600: "(UTC+10)"}
	for offsetMinutes, expected := range expectedOffsets {
		data := createData()
		data.Location = time.FixedZone("", offsetMinutes*60)
		assert.Contains(t, strings.Join(renderLines(t, data, locale.English), " "), expected)
	}
}

func TestRenderWrapsTheLongestNamesWithoutLoss(t *testing.T) {
	data := createLongestData()
	removeSpaces := strings.NewReplacer(" ", "").Replace

	lines := renderLines(t, data, locale.Spanish)

	for _, name := range []string{data.TerminalName, data.Product, data.CarrierName, data.DriverName} {
		assert.NotContains(t, lines, name)
		assert.Contains(t, removeSpaces(strings.Join(lines, "")), removeSpaces(name))
	}
}

func TestLongestReceiptFitsOnA4(t *testing.T) {
	const a4Height = 842.0
	mediaBox := renderPage(t, createLongestData(), locale.Spanish).V.Key("MediaBox")
	require.Equal(t, 4, mediaBox.Len())
	assert.LessOrEqual(t, mediaBox.Index(3).Float64(), a4Height)
}

func TestLongestReceiptIsAtMost60KB(t *testing.T) {
	document, err := receipt.Render(createLongestData(), locale.Spanish)
	require.NoError(t, err)
	assert.LessOrEqual(t, len(document), 60_000)
}

func TestRenderShowsWhereTheFontLacksACharacter(t *testing.T) {
	data := createData()
	data.CarrierName = "中粮 Argentina 中"
	assert.Contains(t, renderLines(t, data, locale.English), "?? Argentina ?")
}

func TestFormatFileName(t *testing.T) {
	assert.Equal(t, "receipt-4827-1936-5056.pdf", receipt.FormatFileName("482719365056"))
}
