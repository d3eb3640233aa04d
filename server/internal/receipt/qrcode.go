package receipt

import "github.com/boombuler/barcode/qr"

// A receipt number takes 21 modules a side, and scanners need a margin of 4 more.
const (
	qrCodeSize   = 21 * 6.0
	qrCodeMargin = 4 * 6.0
)

// run is a sequence of dark modules in one row or column.
type run struct {
	start, length float64
}

// drawQRCode paints every dark module twice, in a horizontal and in a vertical run. Rectangles that only touch get
// anti-aliased seams in pdf.js, which make the code undecodable.
func drawQRCode(page *canvas, text string, left, top float64) {
	code, err := qr.Encode(text, qr.Q, qr.AlphaNumeric)
	if err != nil {
		page.recordError(err)
		return
	}
	moduleCount := code.Bounds().Dx()
	moduleSize := qrCodeSize / float64(moduleCount)
	isDark := func(x, y int) bool {
		red, _, _, _ := code.At(x, y).RGBA()
		return red == 0
	}
	fillModules := func(x, y, width, height float64) {
		page.fillRectangle(rectangle{
			left: left + x*moduleSize, top: top + y*moduleSize, width: width * moduleSize, height: height * moduleSize,
		}, black)
	}
	for index := range moduleCount {
		for _, rowRun := range findRuns(moduleCount, func(x int) bool { return isDark(x, index) }) {
			fillModules(rowRun.start, float64(index), rowRun.length, 1)
		}
		for _, columnRun := range findRuns(moduleCount, func(y int) bool { return isDark(index, y) }) {
			fillModules(float64(index), columnRun.start, 1, columnRun.length)
		}
	}
}

func findRuns(moduleCount int, isDark func(index int) bool) []run {
	var runs []run
	for index := range moduleCount {
		if !isDark(index) {
			continue
		}
		if index == 0 || !isDark(index-1) {
			runs = append(runs, run{start: float64(index)})
		}
		runs[len(runs)-1].length++
	}
	return runs
}
