package tripcsv

import (
	"errors"
	"strings"
	"testing"
	"time"
	_ "time/tzdata"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"amberline/server/internal/driver"
	"amberline/server/internal/stop"
	"amberline/server/internal/trip"
)

var (
	marcus = driver.Driver{ID: uuid.New(), Name: "Marcus", Phone: "+14155550142", Plate: "8KXT214", Status: driver.StatusActive}
	lena   = driver.Driver{ID: uuid.New(), Name: "Lena", Phone: "+442079460958", Plate: "LB 12", Status: driver.StatusActive}

	testCatalog = newCatalog(
		[]stop.SavedStop{
			{Label: "Central Station", Address: "1 Oak Street", Lat: 37.78, Lng: -122.41},
			{Label: "King's Café", Address: "2 Elm Street", Lat: 37.79, Lng: -122.4},
		},
		[]driver.Driver{
			marcus,
			lena,
			{Name: "Priya", Phone: "+14155550143", Plate: "NEW 1", Status: driver.StatusPending},
			{Name: "Tom", Phone: "+14155550144", Plate: "LB 12", Status: driver.StatusSuspended},
			{Name: "Ana", Phone: "+14155550145", Plate: "SHARED", Status: driver.StatusActive},
			{Name: "Ben", Phone: "+14155550146", Plate: "SHARED", Status: driver.StatusActive},
		},
	)
)

// cells are the values of one row, by column.
type cells map[string]string

// buildFile returns a file with one valid row, changed by overrides.
func buildFile(overrides cells) string {
	columns := []string{"date", "time", "pickup", "dropoff", "passengers", "reference", "driver", "notes", "pickup_lat", "pickup_lng"}
	values := []string{"2027-04-23", "08:05", "Central Station", "King's Café", "6", "", "", "", "", ""}
	for index, column := range columns {
		if value, isOverridden := overrides[column]; isOverridden {
			values[index] = `"` + value + `"`
		}
	}
	return strings.Join(columns, ",") + "\n" + strings.Join(values, ",") + "\n"
}

func loadTimeZone(t testing.TB) *time.Location {
	timeZone, err := time.LoadLocation("America/Los_Angeles")
	require.NoError(t, err)
	return timeZone
}

func parseValidFile(t *testing.T, content string) []parsedRow {
	t.Helper()
	rows, err := parseFile([]byte(content), loadTimeZone(t), testCatalog)
	if fileErr, ok := errors.AsType[*InvalidFileError](err); ok {
		require.Empty(t, fileErr.Rows, content)
	}
	require.NoError(t, err)
	return rows
}

func parseInvalidFile(t *testing.T, content string) []RowError {
	t.Helper()
	_, err := parseFile([]byte(content), loadTimeZone(t), testCatalog)
	var fileErr *InvalidFileError
	require.ErrorAs(t, err, &fileErr, content)
	return fileErr.Rows
}

func parseDraft(t *testing.T, overrides cells) trip.Draft {
	t.Helper()
	return parseValidFile(t, buildFile(overrides))[0].draft
}

func assertCellError(t *testing.T, overrides cells, column, expectedText string) {
	t.Helper()
	rowErrors := parseInvalidFile(t, buildFile(overrides))
	require.Len(t, rowErrors, 1, overrides)
	assert.Equal(t, column, rowErrors[0].Column, overrides)
	assert.Contains(t, rowErrors[0].Message, expectedText, overrides)
}

func TestParseReadsEveryColumn(t *testing.T) {
	draft := parseDraft(t, cells{"reference": "B-17", "driver": "8KXT214", "notes": "Two bags"})

	assert.Equal(t, trip.Draft{
		DriverID:       &marcus.ID,
		Reference:      new("B-17"),
		ScheduledAt:    time.Date(2027, time.April, 23, 15, 5, 0, 0, time.UTC),
		Pickup:         trip.Stop{Lat: 37.78, Lng: -122.41, Address: "1 Oak Street", Label: new("Central Station")},
		Dropoff:        trip.Stop{Lat: 37.79, Lng: -122.4, Address: "2 Elm Street", Label: new("King's Café")},
		PassengerCount: 6,
		Notes:          new("Two bags"),
	}, draft)
}

func TestParseReportsEveryErrorOfRow(t *testing.T) {
	rowErrors := parseInvalidFile(t, buildFile(cells{"time": "soon", "pickup": "Pier 9", "driver": "X1"}))

	for index := range rowErrors {
		rowErrors[index].Message = ""
	}
	assert.Equal(t, []RowError{
		{Row: 2, Column: "time", Code: CodeInvalidValue, Value: "soon"},
		{Row: 2, Column: "pickup", Code: CodeUnknownStop, Value: "Pier 9"},
		{Row: 2, Column: "driver", Code: CodeUnknownDriver, Value: "X1"},
	}, rowErrors)
}

func TestParseRequiresCells(t *testing.T) {
	for _, column := range requiredColumns {
		assertCellError(t, cells{column: " "}, column, "")
	}
}

func TestParseMatchesSavedStopAsPeopleTypeIt(t *testing.T) {
	for _, name := range []string{"KING'S CAFÉ", " king's  café ", "King’s Café", "King's\u00a0Cafe\u0301"} {
		assert.Equal(t, new("King's Café"), parseDraft(t, cells{"pickup": name}).Pickup.Label, name)
	}
}

func TestParseReadsAddressWithCoordinates(t *testing.T) {
	for _, lng := range []string{"-122.5", "-122,5", "−122.5", "-122.500°"} {
		draft := parseDraft(t, cells{"pickup": "9 Pier Road, Northgate", "pickup_lat": "37.7", "pickup_lng": lng})

		assert.Equal(t, trip.Stop{Lat: 37.7, Lng: -122.5, Address: "9 Pier Road, Northgate"}, draft.Pickup, lng)
	}
}

func TestParseRejectsInvalidCoordinate(t *testing.T) {
	for _, lat := range []string{"90.1", "NaN", "1e1", "37.780.000", "37 N"} {
		assertCellError(t, cells{"pickup_lat": lat, "pickup_lng": "0"}, "pickup_lat", "from -90 to 90")
	}
}

func TestParseRequiresBothCoordinates(t *testing.T) {
	assertCellError(t, cells{"pickup_lat": "37.7"}, "pickup_lng", "both coordinates")
}

func TestParseRejectsCoordinateThatSpreadsheetRounded(t *testing.T) {
	assertCellError(t, cells{"pickup_lat": "37.7", "pickup_lng": "-1.22E+02"}, "pickup_lng", "scientific notation")
}

func TestParseReadsFormattedPassengerCount(t *testing.T) {
	for _, count := range []string{"6", "06", "6.0", "6,00"} {
		assert.Equal(t, 6, parseDraft(t, cells{"passengers": count}).PassengerCount, count)
	}
}

func TestParseRejectsInvalidPassengerCount(t *testing.T) {
	for _, count := range []string{"0", "61", "-1", "2.5", "1,000", "six"} {
		assertCellError(t, cells{"passengers": count}, "passengers", "from 1 to 60")
	}
}

func TestParseFindsDriverByPhoneOrPlate(t *testing.T) {
	for _, text := range []string{"+442079460958", "442079460958", "0044 20 7946 0958", "+44 (0)20 7946 0958", "020 7946 0958", "lb-12"} {
		assert.Equal(t, &lena.ID, parseDraft(t, cells{"driver": text}).DriverID, text)
	}
}

func TestParseRejectsDriverWhoIsNotActive(t *testing.T) {
	assertCellError(t, cells{"driver": "NEW 1"}, "driver", "Priya is pending")
}

func TestParseRejectsPlateOfTwoActiveDrivers(t *testing.T) {
	assertCellError(t, cells{"driver": "SHARED"}, "driver", "both Ana and Ben")
}

func TestParseRejectsNumberThatSpreadsheetRounded(t *testing.T) {
	for _, column := range []string{"driver", "reference"} {
		assertCellError(t, cells{column: "1.41556E+10"}, column, "Format the column as Text")
	}
}

func TestParseLimitsTextByCharacters(t *testing.T) {
	assert.NotNil(t, parseDraft(t, cells{"notes": strings.Repeat("é", 1000)}).Notes)
	assertCellError(t, cells{"notes": strings.Repeat("é", 1001)}, "notes", "Shorten it to 1000")
}
