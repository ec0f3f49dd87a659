package tripcsv

import (
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

const (
	cleanHeader = "date,time,pickup,dropoff,passengers,notes\n"
	cleanRow    = "2027-04-23,08:05,Central Station,King's Café,6,Two bags\n"
	cleanFile   = cleanHeader + cleanRow
)

var equivalentFiles = map[string]string{
	"byte order mark":        "\ufeff" + cleanFile,
	"CRLF":                   strings.ReplaceAll(cleanFile, "\n", "\r\n"),
	"CR":                     strings.ReplaceAll(cleanFile, "\n", "\r"),
	"no final line break":    strings.TrimSpace(cleanFile),
	"semicolons":             strings.ReplaceAll(cleanFile, ",", ";"),
	"tabs":                   strings.ReplaceAll(cleanFile, ",", "\t"),
	"separator line":         "sep=;\n" + strings.ReplaceAll(cleanFile, ",", ";"),
	"no-break spaces":        strings.ReplaceAll(cleanFile, " ", "\u00a0"),
	"spaces around cells":    strings.ReplaceAll(cleanFile, ",", " , "),
	"header case and spaces": " Date,TIME,Pick up,Drop-off,Passengers ,Notes\n" + cleanRow,
	"title":                  "Week 17; \"Airport\" runs,,,\n\n" + cleanFile,
	"empty rows":             cleanHeader + "\n,,,,,\n" + cleanRow + " , ,\n\n",
	"empty columns":          "," + strings.TrimSpace(cleanHeader) + ",,\n," + strings.TrimSpace(cleanRow) + ",,\n",
	"other column":           "customer," + cleanHeader + "Acme," + cleanRow,
	"preferences column":     "Seat preferences," + cleanHeader + "Window," + cleanRow,
	"repeated header":        cleanFile + cleanHeader,
	"other column order":     "notes,passengers,dropoff,pickup,time,date\nTwo bags,6,King's Café,Central Station,08:05,2027-04-23\n",
}

func TestParseReadsFilesAsSpreadsheetsSaveThem(t *testing.T) {
	expected := parseValidFile(t, cleanFile)[0].draft
	for name, content := range equivalentFiles {
		t.Run(name, func(t *testing.T) {
			rows := parseValidFile(t, content)

			require.Len(t, rows, 1)
			assert.Equal(t, expected, rows[0].draft)
		})
	}
}

func TestParseReadsSemicolonsWithDecimalCommas(t *testing.T) {
	rows := parseValidFile(t, "date;time;pickup;pickup_lat;pickup_lng;dropoff;passengers\n"+
		"23.04.2027;08:05;Pier Road 9, Northgate;37,7;-122,5;Central Station;6\n")

	assert.InDelta(t, -122.5, rows[0].draft.Pickup.Lng, 0)
}

func TestParseNumbersRowsAsSpreadsheetShowsThem(t *testing.T) {
	multilineRow := strings.Replace(cleanRow, "Two bags", "\"Two\nbags\"", 1)

	rows := parseValidFile(t, "Title\n\n"+cleanHeader+multilineRow+"\n"+cleanRow)

	assert.Equal(t, []int{4, 6}, []int{rows[0].number, rows[1].number})
}

func TestParseNamesCauseOfUnreadableFile(t *testing.T) {
	for name, testCase := range map[string]struct {
		content      string
		expectedRow  int
		expectedText string
	}{
		"Windows-1252":      {strings.ReplaceAll(cleanFile, "é", "\xe9"), 0, "CSV UTF-8"},
		"UTF-16":            {"d\x00a\x00t\x00e\x00", 0, "CSV UTF-8"},
		"empty":             {"", 0, "no header"},
		"no header":         {cleanRow, 0, "no header"},
		"no trips":          {cleanHeader, 0, "no trips"},
		"missing column":    {"Title\n" + strings.Replace(cleanFile, "passengers", "people", 1), 2, "“passengers” is missing"},
		"repeated column":   {strings.Replace(cleanFile, "notes", "Time", 1), 1, "“time” appears twice"},
		"misnamed column":   {strings.Replace(cleanFile, "notes", "Driver phone", 1), 1, "Rename the column “Driver phone”"},
		"unclosed quote":    {strings.Replace(cleanFile, "Two", `"Two`, 1) + cleanRow, 2, "quotation mark"},
		"unquoted comma":    {strings.Replace(cleanFile, "Two bags", "Bags, skis", 1), 2, "more cells than the header"},
		"error in last row": {cleanFile + cleanRow + `"`, 4, "quotation mark"},
	} {
		t.Run(name, func(t *testing.T) {
			rowErrors := parseInvalidFile(t, testCase.content)

			require.Len(t, rowErrors, 1)
			assert.Equal(t, testCase.expectedRow, rowErrors[0].Row)
			assert.Contains(t, rowErrors[0].Message, testCase.expectedText)
		})
	}
}

func TestParseAcceptsMaxRowCount(t *testing.T) {
	assert.Len(t, parseValidFile(t, cleanHeader+strings.Repeat(cleanRow+"\n", MaxRowCount)), MaxRowCount)
}

func TestParseRefusesMoreThanMaxRowCount(t *testing.T) {
	_, err := parseFile([]byte(cleanHeader+strings.Repeat(cleanRow, MaxRowCount+1)), time.UTC, testCatalog)

	assert.ErrorIs(t, err, ErrTooManyRows)
}
