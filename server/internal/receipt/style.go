package receipt

import (
	"eliasnaur.com/font/roboto/robotobold"
	"eliasnaur.com/font/roboto/robotoregular"
)

// All lengths are in points. At this page width, one point is one pixel of the narrowest supported phone.
const (
	pageWidth    = 320.0
	pageCenter   = pageWidth / 2
	contentLeft  = 18.0
	contentRight = pageWidth - contentLeft
	contentWidth = contentRight - contentLeft
)

type color struct {
	red, green, blue uint8
}

// The colours of the app's light theme.
var (
	white              = color{0xFF, 0xFF, 0xFF}
	black              = color{0x00, 0x00, 0x00}
	primaryColor       = color{0xD6, 0x28, 0x28}
	primaryTextColor   = color{0x11, 0x11, 0x11}
	secondaryTextColor = color{0x5F, 0x66, 0x73}
	infoColor          = color{0x1E, 0x40, 0xAF}
	dividerColor       = color{0xC4, 0xC8, 0xCF}

	watermarkColors = map[Status]color{
		StatusCancelled: primaryColor, StatusReplaced: secondaryTextColor, StatusCompleted: infoColor,
	}
)

const (
	regularFont = "Roboto-Regular"
	boldFont    = "Roboto-Bold"
	// capHeightRatio is the height of a capital letter relative to the font size.
	capHeightRatio = 0.711
)

var fontFiles = []struct {
	name    string
	content []byte
}{
	{regularFont, robotoregular.TTF},
	{boldFont, robotobold.TTF},
}

// alignment is the fraction of a text's width that lies left of its anchor.
type alignment float64

const (
	alignLeft   alignment = 0
	alignCenter alignment = 0.5
	alignRight  alignment = 1
)

type textStyle struct {
	font          string
	size          float64
	letterSpacing float64
	color         color
	alignment     alignment
}

var (
	productNameStyle   = textStyle{font: boldFont, size: 18, color: white}
	titleStyle         = textStyle{font: regularFont, size: 13, color: white, alignment: alignRight}
	dateStyle          = textStyle{font: boldFont, size: 12, letterSpacing: 1, color: secondaryTextColor}
	timeRangeStyle     = textStyle{font: boldFont, size: 42, letterSpacing: -0.8, color: primaryTextColor}
	terminalNameStyle  = textStyle{font: boldFont, size: 16, color: primaryTextColor}
	plateStyle         = textStyle{font: boldFont, size: 15, letterSpacing: 0.7, color: black, alignment: alignCenter}
	watermarkStyle     = textStyle{font: boldFont, size: 40, letterSpacing: 1, alignment: alignCenter}
	notValidStyle      = textStyle{font: boldFont, size: 16, color: primaryTextColor, alignment: alignCenter}
	receiptNumberStyle = textStyle{font: boldFont, size: 16, letterSpacing: 1.2, color: black, alignment: alignCenter}
	labelStyle         = textStyle{font: regularFont, size: 14, color: secondaryTextColor}
	valueStyle         = textStyle{font: boldFont, size: 14, color: primaryTextColor, alignment: alignRight}
)
