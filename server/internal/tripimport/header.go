package tripimport

import (
	"fmt"
	"regexp"
	"strings"

	"golang.org/x/text/unicode/norm"
)

const (
	delimiters         = ",;\t"
	maxHeaderRowNumber = 100
)

// ignoredHeaderTextPattern matches the Spanish "de" and "del", and everything but unaccented letters.
var ignoredHeaderTextPattern = regexp.MustCompile(`[ _]del?[ _]|[^a-z]`)

var columnNamesByHeader = indexColumnNames()

type header struct {
	rowNumber int
	delimiter rune
	// cellCount includes the cells up to the last one that has text.
	cellCount           int
	cellIndexesByColumn map[string][]int
}

// findHeader returns the row and delimiter that name the most columns, and refuses them unless each is named once.
func findHeader(text string) (header, error) {
	var best header
	for _, delimiter := range delimiters {
		for current := range readRecords(text, delimiter) {
			if current.rowNumber > maxHeaderRowNumber {
				break
			}
			candidate := parseHeader(current, delimiter)
			if len(candidate.cellIndexesByColumn) > len(best.cellIndexesByColumn) {
				best = candidate
			}
		}
	}
	if len(best.cellIndexesByColumn) == 0 {
		return header{}, &Error{Message: fmt.Sprintf(
			"file has no header in its first %d rows; add one with the columns %s, delimited by comma, semicolon or tab",
			maxHeaderRowNumber, strings.Join(listColumnNames(), ", "))}
	}
	if rowErrors := best.validateColumns(); len(rowErrors) > 0 {
		return header{}, newRowsError(rowErrors)
	}
	return best, nil
}

func parseHeader(source record, delimiter rune) header {
	parsed := header{rowNumber: source.rowNumber, delimiter: delimiter, cellIndexesByColumn: map[string][]int{}}
	for index, cell := range source.cells {
		if !hasText(cell) {
			continue
		}
		parsed.cellCount = index + 1
		if name, isKnown := columnNamesByHeader[normalizeHeader(cell)]; isKnown {
			parsed.cellIndexesByColumn[name] = append(parsed.cellIndexesByColumn[name], index)
		}
	}
	return parsed
}

func (h header) validateColumns() []RowError {
	var rowErrors []RowError
	for _, column := range columns {
		var predicate string
		switch indexes := h.cellIndexesByColumn[column.name]; len(indexes) {
		case 1:
			continue
		case 0:
			predicate = fmt.Sprintf("is missing from the header; name its column %q or %q", column.name, column.aliases[0])
		default:
			predicate = fmt.Sprintf("is the header of both column %d and column %d; remove one", indexes[0]+1, indexes[1]+1)
		}
		rowErrors = append(rowErrors, newCellError(h.rowNumber, column.name, predicate))
	}
	return rowErrors
}

// readCell returns "" for a cell that a short row lacks.
func (h header) readCell(source record, columnName string) string {
	if index := h.cellIndexesByColumn[columnName][0]; index < len(source.cells) {
		return source.cells[index]
	}
	return ""
}

// isRepeatedBy reports whether source is a copy of the header, as in concatenated files or a paginated report.
func (h header) isRepeatedBy(source record) bool {
	for _, column := range columns {
		if columnNamesByHeader[normalizeHeader(h.readCell(source, column.name))] != column.name {
			return false
		}
	}
	return true
}

// normalizeHeader makes case, accents, spacing and punctuation irrelevant.
func normalizeHeader(cell string) string {
	return ignoredHeaderTextPattern.ReplaceAllString(norm.NFD.String(strings.ToLower(cell)), "")
}

func indexColumnNames() map[string]string {
	names := map[string]string{}
	for _, column := range columns {
		names[normalizeHeader(column.name)] = column.name
		for _, alias := range column.aliases {
			names[normalizeHeader(alias)] = column.name
		}
	}
	return names
}

func listColumnNames() []string {
	names := make([]string, len(columns))
	for index, column := range columns {
		names[index] = column.name
	}
	return names
}
