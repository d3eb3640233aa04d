package receipt

const (
	lineHeightRatio = 1.25
	columnGap       = 12.0
)

// section is a horizontal band of the page. The page is as tall as its content, so all sections are measured before
// the first is drawn.
type section struct {
	height float64
	draw   func(top float64)
}

// layOutPage returns the sections from top to bottom.
func layOutPage(page *canvas, text content) []section {
	sections := []section{
		layOutHeader(page, text.title),
		layOutSpace(16),
		layOutLine(page, text.date, dateStyle),
		layOutLine(page, text.timeRange, timeRangeStyle),
	}
	if text.endDate != "" {
		sections = append(sections, layOutLine(page, text.endDate, labelStyle), layOutSpace(8))
	}
	sections = append(sections,
		layOutTerminalAndPlate(page, text),
		layOutDivider(page),
		layOutValidity(page, text),
		layOutLine(page, text.receiptNumber, receiptNumberStyle),
		layOutDivider(page),
		layOutSpace(14),
	)
	for _, row := range text.details {
		sections = append(sections, layOutDetail(page, row)...)
		sections = append(sections, layOutSpace(7))
	}
	return append(sections, layOutSpace(10))
}

func layOutSpace(height float64) section {
	return section{height, func(float64) {}}
}

// layOutDivider returns a dashed line with space above it.
func layOutDivider(page *canvas) section {
	const height = 14.0
	return section{height, func(top float64) {
		page.drawDashedLine(contentLeft, contentRight, top+height, dividerColor)
	}}
}

// layOutLine returns one line of text, shrunk to the content width if necessary.
func layOutLine(page *canvas, text string, style textStyle) section {
	return layOutLines(page, []string{text}, page.shrinkStyle(text, style, contentWidth))
}

func layOutLines(page *canvas, lines []string, style textStyle) section {
	lineHeight := style.size * lineHeightRatio
	anchorX := contentLeft + contentWidth*float64(style.alignment)
	return section{lineHeight * float64(len(lines)), func(top float64) {
		for index, line := range lines {
			page.drawText(line, style, anchorX, top+lineHeight*(float64(index)+0.5))
		}
	}}
}

// layOutRow places two sections side by side, vertically centred.
func layOutRow(left, right section) section {
	height := max(left.height, right.height)
	return section{height, func(top float64) {
		left.draw(top + (height-left.height)/2)
		right.draw(top + (height-right.height)/2)
	}}
}

func layOutHeader(page *canvas, title string) section {
	const height = 48.0
	return section{height, func(top float64) {
		centerY := top + height/2
		page.fillRectangle(rectangle{top: top, width: pageWidth, height: height}, primaryColor)
		drawLogo(page, contentLeft, centerY-logoSize/2)
		page.drawText(productName, productNameStyle, contentLeft+logoSize+8, centerY)
		page.drawText(title, titleStyle, contentRight, centerY)
	}}
}

func layOutTerminalAndPlate(page *canvas, text content) section {
	nameLines := page.wrapText(text.terminalName, terminalNameStyle, contentWidth-plateBadgeWidth-columnGap)
	return layOutRow(layOutLines(page, nameLines, terminalNameStyle), section{plateBadgeHeight, func(top float64) {
		drawPlateBadge(page, text.plate, contentRight-plateBadgeWidth, top)
	}})
}

// layOutValidity returns the QR code of an assigned booking, or else the status watermark at the same height.
func layOutValidity(page *canvas, text content) section {
	const height = qrCodeSize + 2*qrCodeMargin
	return section{height, func(top float64) {
		if text.status == StatusAssigned {
			drawQRCode(page, text.receiptNumber, pageCenter-qrCodeSize/2, top+qrCodeMargin)
			return
		}
		notValid := layOutLine(page, text.notValid, notValidStyle)
		notValidTop := top + height - notValid.height - 10
		drawStatusWatermark(page, text.watermark, watermarkColors[text.status], (top+notValidTop)/2)
		notValid.draw(notValidTop)
	}}
}

// layOutDetail puts a value beside its label, or wraps it under the label when both do not fit on one line.
func layOutDetail(page *canvas, row detail) []section {
	label := layOutLine(page, row.label, labelStyle)
	if page.measureText(row.label, labelStyle)+columnGap+page.measureText(row.value, valueStyle) <= contentWidth {
		return []section{layOutRow(label, layOutLine(page, row.value, valueStyle))}
	}
	wrappedStyle := valueStyle
	wrappedStyle.alignment = alignLeft
	return []section{label, layOutLines(page, page.wrapText(row.value, wrappedStyle, contentWidth), wrappedStyle)}
}
