package receipt

import (
	"cmp"

	"github.com/signintech/gopdf"
)

const (
	cornerPointCount = 8
	fontSizeStep     = 0.5
)

type rectangle struct {
	left, top, width, height float64
	cornerRadius             float64
}

// canvas draws on one PDF page, with the origin at the top left. It keeps the first error for encodePDF to return.
//
// gopdf's text and fill colours overwrite each other, so each method sets all the state that it uses.
type canvas struct {
	pdf gopdf.GoPdf
	err error
}

// newCanvas returns a canvas that can measure text. Drawing requires addPage.
func newCanvas(title string) (*canvas, error) {
	c := &canvas{}
	c.pdf.Start(gopdf.Config{Unit: gopdf.UnitPT, PageSize: *gopdf.PageSizeA4})
	c.pdf.SetInfo(gopdf.PdfInfo{Title: title, Creator: productName})
	// By default a character that the font lacks is invisible.
	option := gopdf.TtfOption{OnGlyphNotFoundSubstitute: func(rune) rune { return '?' }}
	for _, font := range fontFiles {
		if err := c.pdf.AddTTFFontDataWithOption(font.name, font.content, option); err != nil {
			return nil, err
		}
	}
	return c, nil
}

func (c *canvas) addPage(width, height float64) {
	c.pdf.AddPageWithOption(gopdf.PageOption{PageSize: &gopdf.Rect{W: width, H: height}})
}

func (c *canvas) encodePDF() ([]byte, error) {
	if c.err != nil {
		return nil, c.err
	}
	return c.pdf.GetBytesPdfReturnErr()
}

func (c *canvas) recordError(err error) {
	c.err = cmp.Or(c.err, err)
}

func (c *canvas) selectFont(style textStyle) {
	c.recordError(c.pdf.SetFont(style.font, "", style.size))
	c.recordError(c.pdf.SetCharSpacing(style.letterSpacing))
}

func (c *canvas) measureText(text string, style textStyle) float64 {
	c.selectFont(style)
	width, err := c.pdf.MeasureTextWidth(text)
	c.recordError(err)
	// gopdf includes the spacing after the last letter.
	return width - style.letterSpacing
}

// shrinkStyle returns style with the largest size, up to its own, at which text fits in maxWidth.
func (c *canvas) shrinkStyle(text string, style textStyle, maxWidth float64) textStyle {
	for style.size > fontSizeStep && c.measureText(text, style) > maxWidth {
		style.size -= fontSizeStep
	}
	return style
}

// wrapText breaks a text that is not empty at spaces, and inside a word that is wider than maxWidth.
func (c *canvas) wrapText(text string, style textStyle, maxWidth float64) []string {
	c.selectFont(style)
	lines, err := c.pdf.SplitTextWithWordWrap(text, maxWidth)
	c.recordError(err)
	return lines
}

// drawText draws one line whose capital letters are vertically centred on centerY.
func (c *canvas) drawText(text string, style textStyle, anchorX, centerY float64) {
	left := anchorX - c.measureText(text, style)*float64(style.alignment)
	c.pdf.SetTextColor(style.color.red, style.color.green, style.color.blue)
	c.pdf.SetXY(left, centerY+style.size*capHeightRatio/2)
	c.recordError(c.pdf.Text(text))
}

func (c *canvas) fillRectangle(bounds rectangle, fill color) {
	c.pdf.SetFillColor(fill.red, fill.green, fill.blue)
	c.paintRectangle(bounds, "F")
}

func (c *canvas) strokeRectangle(bounds rectangle, stroke color, lineWidth float64) {
	c.selectStroke(stroke, lineWidth, nil)
	c.paintRectangle(bounds, "D")
}

func (c *canvas) paintRectangle(bounds rectangle, paintStyle string) {
	right, bottom := bounds.left+bounds.width, bounds.top+bounds.height
	err := c.pdf.Rectangle(bounds.left, bounds.top, right, bottom, paintStyle, bounds.cornerRadius, cornerPointCount)
	c.recordError(err)
}

func (c *canvas) drawDashedLine(left, right, y float64, stroke color) {
	c.selectStroke(stroke, 0.75, []float64{3, 2.5})
	c.pdf.Line(left, y, right, y)
}

// drawRoundedLine adds a circle at each end, since gopdf has no line caps.
func (c *canvas) drawRoundedLine(start, end gopdf.Point, stroke color, lineWidth float64) {
	c.selectStroke(stroke, lineWidth, nil)
	c.pdf.Line(start.X, start.Y, end.X, end.Y)
	radius := lineWidth / 2
	for _, center := range []gopdf.Point{start, end} {
		c.fillRectangle(rectangle{center.X - radius, center.Y - radius, lineWidth, lineWidth, radius}, stroke)
	}
}

// drawRotated turns what draw paints counterclockwise around a point.
func (c *canvas) drawRotated(degrees, centerX, centerY float64, draw func()) {
	c.pdf.Rotate(degrees, centerX, centerY)
	draw()
	c.pdf.RotateReset()
}

func (c *canvas) selectStroke(stroke color, lineWidth float64, dashPattern []float64) {
	c.pdf.SetStrokeColor(stroke.red, stroke.green, stroke.blue)
	c.pdf.SetLineWidth(lineWidth)
	c.pdf.SetCustomLineType(dashPattern, 0)
}
