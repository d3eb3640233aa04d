package receipt

import "github.com/signintech/gopdf"

const (
	logoSize         = 19.0
	plateBadgeWidth  = 100.0
	plateBadgeHeight = 30.0
)

// logoLines are the strokes of the app's logo.svg, in a square of logoSize.
var logoLines = []struct{ startX, startY, endX, endY, width float64 }{
	{1.5, 17.5, 8, 1.5, 3},
	{8, 1.5, 11, 1.5, 3},
	{11, 1.5, 17.5, 17.5, 3},
	{9.5, 9.3, 9.5, 10.9, 2},
	{9.5, 14.7, 9.5, 17.9, 2},
}

func drawLogo(page *canvas, left, top float64) {
	for _, line := range logoLines {
		start := gopdf.Point{X: left + line.startX, Y: top + line.startY}
		end := gopdf.Point{X: left + line.endX, Y: top + line.endY}
		page.drawRoundedLine(start, end, white, line.width)
	}
}

// drawPlateBadge imitates a Mercosur plate: black characters under a blue band.
func drawPlateBadge(page *canvas, plate string, left, top float64) {
	const bandHeight, cornerRadius, padding = 7.0, 4.5, 6.0
	bounds := rectangle{left, top, plateBadgeWidth, plateBadgeHeight, cornerRadius}
	// The white rectangle hides the band's lower rounded corners.
	page.fillRectangle(rectangle{left, top, plateBadgeWidth, bandHeight + cornerRadius, cornerRadius}, infoColor)
	page.fillRectangle(rectangle{left, top + bandHeight, plateBadgeWidth, 2 * cornerRadius, 0}, white)
	page.strokeRectangle(bounds, primaryTextColor, 1)
	style := page.shrinkStyle(plate, plateStyle, plateBadgeWidth-2*padding)
	page.drawText(plate, style, left+plateBadgeWidth/2, top+(bandHeight+plateBadgeHeight)/2)
}

func drawStatusWatermark(page *canvas, text string, watermarkColor color, centerY float64) {
	const width, height, cornerRadius, padding, borderWidth, degrees = 272.0, 60.0, 9.0, 15.0, 4.0, 11.0
	style := page.shrinkStyle(text, watermarkStyle, width-2*padding)
	style.color = watermarkColor
	bounds := rectangle{pageCenter - width/2, centerY - height/2, width, height, cornerRadius}
	page.drawRotated(degrees, pageCenter, centerY, func() {
		page.strokeRectangle(bounds, watermarkColor, borderWidth)
		page.drawText(text, style, pageCenter, centerY)
	})
}
