package tripcsv

import (
	"encoding/csv"
	"errors"
	"strings"
)

// record is one CSV record, with its cells trimmed and the empty ones at its end removed.
type record struct {
	row   int
	cells []string
}

// recordReader numbers records as a spreadsheet does: an empty line is a row, and a line break
// inside a cell is not.
type recordReader struct {
	csvReader          *csv.Reader
	cellLineBreakCount int
}

func newRecordReader(text string, delimiter rune) *recordReader {
	csvReader := csv.NewReader(strings.NewReader(text))
	csvReader.Comma = delimiter
	csvReader.FieldsPerRecord = -1
	// LazyQuotes stays off: with it, an unclosed quote swallows the following rows without an error.
	// TrimLeadingSpace would remove tab delimiters too.
	csvReader.TrimLeadingSpace = delimiter != '\t'
	return &recordReader{csvReader: csvReader}
}

// readRecord returns io.EOF, or a *csv.ParseError together with the row of the malformed record.
func (r *recordReader) readRecord() (record, error) {
	cells, err := r.csvReader.Read()
	if parseErr, ok := errors.AsType[*csv.ParseError](err); ok {
		return record{row: parseErr.StartLine - r.cellLineBreakCount}, err
	}
	if err != nil {
		return record{}, err
	}

	line, _ := r.csvReader.FieldPos(0)
	row := line - r.cellLineBreakCount
	cellCount := 0
	for index, cell := range cells {
		r.cellLineBreakCount += strings.Count(cell, "\n")
		cells[index] = strings.TrimSpace(cell)
		if cells[index] != "" {
			cellCount = index + 1
		}
	}
	return record{row: row, cells: cells[:cellCount]}, nil
}
