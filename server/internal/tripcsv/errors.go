// Package tripcsv imports trips from CSV files as spreadsheets save them, and exports trips as CSV.
package tripcsv

import (
	"fmt"

	"amberline/server/internal/apperror"
)

// MaxRowCount is the largest number of trips in one imported file.
const MaxRowCount = 5000

// ErrTooManyRows means that a file has more than MaxRowCount trips.
var ErrTooManyRows = apperror.New(apperror.BodyTooLarge,
	fmt.Sprintf("This file has more than %d trips. Split it into smaller files.", MaxRowCount))

// ErrorCode classifies a RowError.
type ErrorCode string

// The error codes of an import.
const (
	CodeInvalidFile   ErrorCode = "invalid_file"
	CodeInvalidValue  ErrorCode = "invalid_value"
	CodeUnknownStop   ErrorCode = "unknown_stop"
	CodeUnknownDriver ErrorCode = "unknown_driver"
	CodeDuplicate     ErrorCode = "duplicate"
)

// RowError says why a row cannot be imported.
type RowError struct {
	// Row is the number that a spreadsheet shows, or 0 for the file as a whole.
	Row int
	// Column is empty when the error concerns no single column.
	Column string
	Code   ErrorCode
	// Message names the cause and the remedy for the dispatcher.
	Message string
	// Value is the text of the cell.
	Value string
}

// InvalidFileError lists everything that must be corrected before a file can be imported.
type InvalidFileError struct {
	Rows []RowError
}

func (e *InvalidFileError) Error() string {
	return fmt.Sprintf("import file has %d errors", len(e.Rows))
}

func newFileError(row int, column, message string) *InvalidFileError {
	return &InvalidFileError{Rows: []RowError{{Row: row, Column: column, Code: CodeInvalidFile, Message: message}}}
}
