package tripimport

import (
	"encoding/csv"
	"errors"
	"fmt"
	"iter"
	"slices"
	"strings"

	"arribo/server/internal/identifier"
)

// maxLineSize is in bytes. encoding/csv allocates about 40 bytes for each cell of a row, empty cells included.
const maxLineSize = 64 << 10

// record is one row of the file.
type record struct {
	rowNumber int
	cells     []string
	// hasBadQuote reports a row that cannot be split into cells.
	hasBadQuote bool
}

func validateLineSizes(text string) error {
	lineNumber := 0
	for line := range strings.Lines(text) {
		lineNumber++
		if len(line) > maxLineSize {
			return &Error{Message: fmt.Sprintf(
				"line %d exceeds %d KB; file must be CSV with one trip on each line", lineNumber, maxLineSize>>10)}
		}
	}
	return nil
}

// readRecords yields the rows of text that are not empty.
func readRecords(text string, delimiter rune) iter.Seq[record] {
	return func(yield func(record) bool) {
		// LazyQuotes stays off: with it, an unclosed quotation mark silently swallows the rows that follow.
		reader := csv.NewReader(strings.NewReader(text))
		reader.Comma = delimiter
		reader.FieldsPerRecord = -1
		// Trimming would also remove a tab delimiter that follows an empty cell.
		reader.TrimLeadingSpace = delimiter != '\t'

		// A line break inside a quoted cell starts a line but not a row.
		quotedLineBreakCount := 0
		for {
			var current record
			cells, err := reader.Read()
			if parseErr, isParseErr := errors.AsType[*csv.ParseError](err); isParseErr {
				current = record{rowNumber: parseErr.StartLine - quotedLineBreakCount, hasBadQuote: true}
			} else if err != nil {
				return // A strings.Reader fails only with io.EOF.
			} else {
				line, _ := reader.FieldPos(0)
				current = record{rowNumber: line - quotedLineBreakCount, cells: cells}
				quotedLineBreakCount += strings.Count(strings.Join(cells, ""), "\n")
			}
			if (current.hasBadQuote || slices.ContainsFunc(cells, hasText)) && !yield(current) {
				return
			}
		}
	}
}

func hasText(cell string) bool {
	return cell != "" && identifier.NormalizeName(cell) != ""
}
