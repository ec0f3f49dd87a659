package tripcsv

import (
	"bytes"
	"errors"
	"fmt"
	"io"
	"slices"
	"strings"
	"unicode/utf8"
)

// maxHeaderRow bounds the search for the header below a title.
const maxHeaderRow = 50

var (
	delimiters = []rune{',', ';', '\t', '|'}
	// textNormalizer handles line endings, no-break spaces, byte order marks and zero-width spaces.
	textNormalizer = strings.NewReplacer("\r\n", "\n", "\r", "\n", "\u00a0", " ", "\ufeff", "", "\u200b", "")
)

// tableRow is a row below the header.
type tableRow struct {
	// number is the row number that a spreadsheet shows.
	number        int
	cellsByColumn map[string]string
	// hasExtraCells reports text beyond the header's last column.
	hasExtraCells bool
}

// readTable returns the rows below the header that are not empty.
func readTable(content []byte) ([]tableRow, error) {
	// UTF-16 without a byte order mark is valid UTF-8, with a NUL after each ASCII character.
	if !utf8.Valid(content) || bytes.IndexByte(content, 0) >= 0 {
		return nil, newFileError(0, "",
			"This file is not plain UTF-8 text. In your spreadsheet, choose Save As and the format “CSV UTF-8”.")
	}
	text := textNormalizer.Replace(string(content))

	reader, headerRecord, err := findHeader(text)
	if err != nil {
		return nil, err
	}
	if err := validateHeader(headerRecord); err != nil {
		return nil, err
	}
	return readRows(reader, headerRecord)
}

// findHeader returns the first record that has every required column under one of the delimiters,
// and the reader that is positioned after it.
func findHeader(text string) (*recordReader, record, error) {
	closestRow, missingColumns := 0, requiredColumns
	for _, delimiter := range delimiters {
		reader := newRecordReader(text, delimiter)
		for {
			// A title need not be valid CSV, so only the end of the file stops the search.
			candidate, err := reader.readRecord()
			if errors.Is(err, io.EOF) || candidate.row > maxHeaderRow {
				break
			}
			missing := parseHeader(candidate.cells).listMissingColumns()
			if len(missing) == 0 {
				return reader, candidate, nil
			}
			if len(missing) < len(missingColumns) {
				closestRow, missingColumns = candidate.row, missing
			}
		}
	}

	if closestRow == 0 {
		return nil, record{}, newFileError(0, "", fmt.Sprintf(
			"This file has no header. Add a row with the columns %s, as in the template.", strings.Join(requiredColumns, ", ")))
	}
	fileErr := &InvalidFileError{}
	for _, column := range missingColumns {
		fileErr.Rows = append(fileErr.Rows, RowError{
			Row: closestRow, Column: column, Code: CodeInvalidFile,
			Message: fmt.Sprintf("The column “%s” is missing. Add it, or rename a column, as in the template.", column),
		})
	}
	return nil, record{}, fileErr
}

func readRows(reader *recordReader, headerRecord record) ([]tableRow, error) {
	columns := parseHeader(headerRecord.cells)
	var rows []tableRow
	for {
		current, err := reader.readRecord()
		if errors.Is(err, io.EOF) {
			break
		}
		if err != nil {
			return nil, newFileError(current.row, "",
				`A quotation mark (") in this row is not paired. Remove it, or save the file again from your spreadsheet.`)
		}
		// Files that were joined repeat their header.
		if len(current.cells) == 0 || slices.Equal(current.cells, headerRecord.cells) {
			continue
		}
		if len(rows) == MaxRowCount {
			return nil, ErrTooManyRows
		}

		row := tableRow{number: current.row, cellsByColumn: map[string]string{}, hasExtraCells: len(current.cells) > len(columns)}
		for index, cell := range current.cells {
			if index < len(columns) && columns[index] != "" {
				row.cellsByColumn[columns[index]] = cell
			}
		}
		rows = append(rows, row)
	}
	if len(rows) == 0 {
		return nil, newFileError(0, "", "This file has no trips. Add one row for each trip below the header.")
	}
	return rows, nil
}
