package tripimport

import "fmt"

// Error is the refusal of a whole file. Its messages quote no cell of a trip.
type Error struct {
	Message string
	// Rows lists the bad cells in file order. It is empty when the cause is the file as a whole.
	Rows []RowError
	// IsTooLarge reports that the file exceeds MaxFileSize or MaxRowCount.
	IsTooLarge bool
}

func (e *Error) Error() string {
	return e.Message
}

// RowError is one bad cell.
type RowError struct {
	// Row is the row number that a spreadsheet shows, from 1.
	Row int
	// Column is the field name in the API, such as "carrierTaxId". It is empty when the row as a whole is malformed.
	Column  string
	Message string
}

func newCellError(row int, column, predicate string) RowError {
	return RowError{Row: row, Column: column, Message: column + " " + predicate}
}

func newRowsError(rowErrors []RowError) *Error {
	first := rowErrors[0]
	return &Error{
		Message: fmt.Sprintf("no trip was imported; error 1 of %d is in row %d: %s",
			len(rowErrors), first.Row, first.Message),
		Rows: rowErrors,
	}
}
