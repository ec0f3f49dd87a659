package tripcsv

import (
	"fmt"
	"slices"
	"strings"
	"unicode"
)

const (
	columnDate       = "date"
	columnTime       = "time"
	columnPickup     = "pickup"
	columnDropoff    = "dropoff"
	columnPassengers = "passengers"
	columnReference  = "reference"
	columnDriver     = "driver"
	columnNotes      = "notes"

	// A stop's coordinate columns are its own name and one of these suffixes.
	latSuffix = "_lat"
	lngSuffix = "_lng"
)

var requiredColumns = []string{columnDate, columnTime, columnPickup, columnDropoff, columnPassengers}

// columnsByKey maps the match key of each accepted heading to its column.
var columnsByKey = map[string]string{
	"date":       columnDate,
	"time":       columnTime,
	"pickup":     columnPickup,
	"dropoff":    columnDropoff,
	"passengers": columnPassengers,
	"reference":  columnReference,
	"driver":     columnDriver,
	"notes":      columnNotes,
	"note":       columnNotes,

	"pickuplat":        columnPickup + latSuffix,
	"pickuplatitude":   columnPickup + latSuffix,
	"pickuplng":        columnPickup + lngSuffix,
	"pickuplon":        columnPickup + lngSuffix,
	"pickuplongitude":  columnPickup + lngSuffix,
	"dropofflat":       columnDropoff + latSuffix,
	"dropofflatitude":  columnDropoff + latSuffix,
	"dropofflng":       columnDropoff + lngSuffix,
	"dropofflon":       columnDropoff + lngSuffix,
	"dropofflongitude": columnDropoff + lngSuffix,
}

// header holds the column of each cell in a row. An ignored cell has an empty column.
type header []string

func parseHeader(cells []string) header {
	columns := make(header, len(cells))
	for index, cell := range cells {
		columns[index] = columnsByKey[toMatchKey(cell)]
	}
	return columns
}

func (h header) listMissingColumns() []string {
	return slices.DeleteFunc(slices.Clone(requiredColumns), func(column string) bool {
		return slices.Contains(h, column)
	})
}

// validateHeader refuses a header with which data would be dropped unnoticed: one that repeats a
// column, or has a heading such as "Driver phone" in place of an optional column.
func validateHeader(headerRecord record) error {
	columns := parseHeader(headerRecord.cells)
	for index, column := range columns {
		if column != "" && slices.Index(columns, column) != index {
			return newFileError(headerRecord.row, column,
				fmt.Sprintf("The column “%s” appears twice. Remove or rename one of them.", column))
		}
	}
	for _, column := range []string{columnReference, columnDriver, columnNotes} {
		if slices.Contains(columns, column) {
			continue
		}
		for _, heading := range headerRecord.cells {
			// "Seat preferences" contains "reference", and is not one.
			if strings.Contains(strings.ReplaceAll(toMatchKey(heading), "preference", ""), column) {
				return newFileError(headerRecord.row, column,
					fmt.Sprintf("Rename the column “%s” to “%s” to import it, or remove it.", heading, column))
			}
		}
	}
	return nil
}

// toMatchKey keeps only letters and digits, in lower case, so that "Drop-off" matches "dropoff" and
// "8KXT 214" matches "8kxt214".
func toMatchKey(text string) string {
	return strings.Map(func(character rune) rune {
		if unicode.IsLetter(character) || unicode.IsDigit(character) {
			return unicode.ToLower(character)
		}
		return -1
	}, text)
}
