// Package tripimport reads trips from a CSV file as an office saves it: delimited by comma, semicolon or tab, with
// English or Spanish headers in any order, and with titles, empty rows and further columns, which it ignores.
package tripimport

import (
	"fmt"
	"io"
	"slices"
)

// The limits of one file. MaxFileSize is in bytes. MaxRowCount excludes titles, headers and empty rows.
const (
	MaxFileSize = 10 << 20
	MaxRowCount = 50_000
)

// maxBadCellCountAboveHeader separates a mistyped trip from a title, which fills few of the identifier columns.
const maxBadCellCountAboveHeader = 2

const (
	badQuoteMessage = "row has an unclosed or misplaced quotation mark; " +
		"enclose the whole cell in quotation marks and double those inside it"
	extraCellMessage = "row has text beyond the header's last column; " +
		"name that column, or enclose a cell that contains the delimiter in quotation marks"
)

// Row is one trip of a file. Every field is valid and normalized.
type Row struct {
	// Number is the row number that a spreadsheet shows, from 1.
	Number       int
	CTG          string
	Plate        string
	TaxpayerIDs  []string
	Product      string
	CarrierName  string
	CarrierTaxID string
	DriverName   string
}

// Parse returns every trip of file, or none. An empty charset means UTF-8.
//
// A refused file gives an *Error. Any other error wraps the one that reading file returned.
func Parse(file io.Reader, charset string) ([]Row, error) {
	text, err := readText(file, charset)
	if err != nil {
		return nil, err
	}
	if err := validateLineSizes(text); err != nil {
		return nil, err
	}
	fileHeader, err := findHeader(text)
	if err != nil {
		return nil, err
	}
	return parseRows(text, fileHeader)
}

func parseRows(text string, fileHeader header) ([]Row, error) {
	var rows []Row
	var rowErrors []RowError
	rowNumbersByCTG := map[string]int{}
	for current := range readRecords(text, fileHeader.delimiter) {
		if !isTripRow(current, fileHeader) {
			continue
		}
		if len(rows) == MaxRowCount {
			return nil, &Error{Message: fmt.Sprintf("file exceeds %d rows; split it", MaxRowCount), IsTooLarge: true}
		}
		row, cellErrors := parseRow(current, fileHeader)
		if firstRowNumber, isDuplicate := rowNumbersByCTG[row.CTG]; isDuplicate {
			predicate := fmt.Sprintf("is already in row %d; keep one row for each trip", firstRowNumber)
			rowErrors = append(rowErrors, newCellError(row.Number, ctgColumnName, predicate))
		} else if row.CTG != "" {
			rowNumbersByCTG[row.CTG] = row.Number
		}
		rows = append(rows, row)
		rowErrors = append(rowErrors, cellErrors...)
	}
	if len(rowErrors) > 0 {
		return nil, newRowsError(rowErrors)
	}
	return rows, nil
}

// isTripRow reports whether source is meant as a trip, valid or not.
func isTripRow(source record, fileHeader header) bool {
	if source.rowNumber < fileHeader.rowNumber {
		// Sorting a sheet together with its header moves trips above it.
		return len(parseCells(source, fileHeader, &Row{})) <= maxBadCellCountAboveHeader
	}
	hasTripCell := slices.ContainsFunc(columns, func(tripColumn column) bool {
		return hasText(fileHeader.readCell(source, tripColumn.name))
	})
	return source.hasBadQuote || (hasTripCell && !fileHeader.isRepeatedBy(source))
}

func parseRow(source record, fileHeader header) (Row, []RowError) {
	row := Row{Number: source.rowNumber}
	if source.hasBadQuote {
		return row, []RowError{{Row: row.Number, Message: badQuoteMessage}}
	}
	if len(source.cells) > fileHeader.cellCount && slices.ContainsFunc(source.cells[fileHeader.cellCount:], hasText) {
		return row, []RowError{{Row: row.Number, Message: extraCellMessage}}
	}
	cellErrors := parseCells(source, fileHeader, &row)
	return row, cellErrors
}

// parseCells sets the fields of row whose cells are valid, and returns the errors of the others.
func parseCells(source record, fileHeader header, row *Row) []RowError {
	var cellErrors []RowError
	for _, column := range columns {
		if err := column.parseCell(fileHeader.readCell(source, column.name), row); err != nil {
			cellErrors = append(cellErrors, newCellError(source.rowNumber, column.name, err.Error()))
		}
	}
	return cellErrors
}
