// Package receipt renders a booking's receipt as a one-page PDF that is legible on a phone and fits on A4 paper.
package receipt

import (
	"fmt"
	"time"

	"arribo/server/internal/identifier"
	"arribo/server/internal/locale"
)

const productName = "Arribo"

// Status is a booking's status.
type Status string

// An assigned booking's receipt has a QR code. Every other status has a watermark in its place.
const (
	StatusAssigned  Status = "assigned"
	StatusCancelled Status = "cancelled"
	StatusReplaced  Status = "replaced"
	StatusCompleted Status = "completed"
)

// Data is the content of a receipt. Identifiers and names are in the form that package identifier returns.
type Data struct {
	ReceiptNumber string
	Status        Status
	TerminalName  string
	// Location is the terminal's time zone, in which every time is printed.
	Location    *time.Location
	StartsAt    time.Time
	EndsAt      time.Time
	Plate       string
	CTG         string
	Product     string
	CarrierName string
	DriverName  string
	CreatedAt   time.Time
	UpdatedAt   time.Time
}

// FormatFileName returns a name such as "receipt-4827-1936-5056.pdf".
func FormatFileName(receiptNumber string) string {
	return "receipt-" + identifier.FormatReceiptNumber(receiptNumber) + ".pdf"
}

// Render returns the PDF. It is safe for concurrent use.
func Render(data Data, language locale.Language) ([]byte, error) {
	text := buildContent(data, language)
	page, err := newCanvas(text.title + " " + text.receiptNumber)
	if err != nil {
		return nil, fmt.Errorf("load receipt fonts: %w", err)
	}

	sections := layOutPage(page, text)
	pageHeight := 0.0
	for _, section := range sections {
		pageHeight += section.height
	}
	page.addPage(pageWidth, pageHeight)
	top := 0.0
	for _, section := range sections {
		section.draw(top)
		top += section.height
	}

	document, err := page.encodePDF()
	if err != nil {
		return nil, fmt.Errorf("render receipt: %w", err)
	}
	return document, nil
}
