package receipt_test

import (
	"testing"

	"github.com/ledongthuc/pdf"
	"github.com/stretchr/testify/assert"

	"arribo/server/internal/locale"
	"arribo/server/internal/receipt"
)

// A QR code takes over 200 filled shapes, and the rest of a receipt under 20.
const minQRCodeShapeCount = 100

func countFilledShapes(page pdf.Page) (shapeCount int) {
	pdf.Interpret(page.V.Key("Contents"), func(_ *pdf.Stack, operator string) {
		if operator == "f" {
			shapeCount++
		}
	})
	return shapeCount
}

func TestOnlyAnAssignedBookingHasAQRCode(t *testing.T) {
	expectedByStatus := map[receipt.Status]bool{
		receipt.StatusAssigned:  true,
		receipt.StatusCancelled: false,
		receipt.StatusReplaced:  false,
		receipt.StatusCompleted: false,
	}
	for status, expected := range expectedByStatus {
		t.Run(string(status), func(t *testing.T) {
			data := createData()
			data.Status = status
			hasQRCode := countFilledShapes(renderPage(t, data, locale.English)) >= minQRCodeShapeCount
			assert.Equal(t, expected, hasQRCode)
		})
	}
}
