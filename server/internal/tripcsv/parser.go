package tripcsv

import (
	"fmt"
	"math"
	"regexp"
	"strconv"
	"strings"
	"time"
	"unicode/utf8"

	"amberline/server/internal/driver"
	"amberline/server/internal/plaintext"
	"amberline/server/internal/trip"
)

// The limits of TripCreateRequest in openapi.yaml.
const (
	maxPassengerCount  = 60
	maxReferenceLength = 60
	maxAddressLength   = 300
	maxNotesLength     = 1000
)

var (
	// A number format may add decimals. Three would be a thousands group, as in 1,000.
	wholeNumberPattern = regexp.MustCompile(`^(\d{1,9})(?:[.,]00?)?$`)
	decimalPattern     = regexp.MustCompile(`^[-+]?\d*\.?\d+$`)
	decimalNormalizer  = strings.NewReplacer(",", ".", "−", "-", "°", "")
	// A spreadsheet saves a long number as 1.41556E+10, and the other digits are lost.
	scientificPattern = regexp.MustCompile(`^-?\d([.,]\d+)?[Ee]\+\d+$`)
)

// parsedRow is a valid row.
type parsedRow struct {
	number int
	draft  trip.Draft
	// driver is the zero value for an unassigned trip.
	driver driver.Driver
}

// parseFile returns every row of content, or ErrTooManyRows, or an *InvalidFileError with all errors.
func parseFile(content []byte, timeZone *time.Location, catalog catalog) ([]parsedRow, error) {
	tableRows, err := readTable(content)
	if err != nil {
		return nil, err
	}
	var rows []parsedRow
	var rowErrors []RowError
	for _, tableRow := range tableRows {
		parser := rowParser{row: tableRow, timeZone: timeZone, catalog: catalog}
		rows = append(rows, parser.parseRow())
		rowErrors = append(rowErrors, parser.rowErrors...)
	}
	if len(rowErrors) > 0 {
		return nil, &InvalidFileError{Rows: rowErrors}
	}
	return rows, nil
}

// rowParser collects the errors of one row. Its methods return a zero value after adding one.
type rowParser struct {
	row       tableRow
	timeZone  *time.Location
	catalog   catalog
	rowErrors []RowError
}

func (p *rowParser) parseRow() parsedRow {
	if p.row.hasExtraCells {
		p.addError("", CodeInvalidValue,
			"This row has more cells than the header. Name every column, and put quotation marks around text that has a comma.")
		return parsedRow{}
	}
	parsed := parsedRow{number: p.row.number, draft: trip.Draft{
		ScheduledAt:    p.parseScheduledAt(),
		Pickup:         p.parseStop(columnPickup),
		Dropoff:        p.parseStop(columnDropoff),
		PassengerCount: p.parsePassengerCount(),
	}}
	if p.getCell(columnReference) != "" && p.checkDigitsIntact(columnReference) {
		parsed.draft.Reference = new(p.parseText(columnReference, maxReferenceLength))
	}
	if p.getCell(columnDriver) != "" && p.checkDigitsIntact(columnDriver) {
		parsed.driver = p.parseDriver()
		parsed.draft.DriverID = new(parsed.driver.ID)
	}
	if p.getCell(columnNotes) != "" {
		parsed.draft.Notes = new(p.parseText(columnNotes, maxNotesLength))
	}
	return parsed
}

func (p *rowParser) parseScheduledAt() time.Time {
	date, dateMessage := parseDate(p.getCell(columnDate))
	if dateMessage != "" {
		p.addError(columnDate, CodeInvalidValue, dateMessage)
	}
	timeOfDay, timeMessage := parseTimeOfDay(p.getCell(columnTime))
	if timeMessage != "" {
		p.addError(columnTime, CodeInvalidValue, timeMessage)
	}
	if dateMessage != "" || timeMessage != "" {
		return time.Time{}
	}
	scheduledAt, message := resolveWallClock(date.Add(timeOfDay), p.timeZone)
	if message != "" {
		p.addError(columnTime, CodeInvalidValue, message)
	}
	return scheduledAt
}

func (p *rowParser) parseStop(column string) trip.Stop {
	name := plaintext.CollapseSpaces(p.parseText(column, maxAddressLength))
	if plaintext.IsBlank(name) {
		p.addError(column, CodeInvalidValue, "Enter the name of a saved stop, or an address.")
		return trip.Stop{}
	}
	if p.getCell(column+latSuffix) != "" || p.getCell(column+lngSuffix) != "" {
		return trip.Stop{Address: name, Lat: p.parseCoordinate(column+latSuffix, 90), Lng: p.parseCoordinate(column+lngSuffix, 180)}
	}
	savedStop, isFound := p.catalog.findStop(name)
	if !isFound {
		p.addError(column, CodeUnknownStop, fmt.Sprintf(
			"No saved stop has this name. Save the stop, or fill in %s and %s.", column+latSuffix, column+lngSuffix))
	}
	return savedStop
}

func (p *rowParser) parseCoordinate(column string, maxDegrees float64) float64 {
	if p.getCell(column) == "" {
		p.addError(column, CodeInvalidValue, "Fill in both coordinates of this stop, or neither.")
		return 0
	}
	if !p.checkDigitsIntact(column) {
		return 0
	}
	text := decimalNormalizer.Replace(p.getCell(column))
	degrees, err := strconv.ParseFloat(text, 64)
	// The pattern excludes the other forms that ParseFloat reads, such as NaN and exponents.
	if err != nil || !decimalPattern.MatchString(text) || math.Abs(degrees) > maxDegrees {
		p.addError(column, CodeInvalidValue, fmt.Sprintf("Enter decimal degrees from -%[1]g to %[1]g, such as 37.7812.", maxDegrees))
		return 0
	}
	return degrees
}

func (p *rowParser) parsePassengerCount() int {
	if match := wholeNumberPattern.FindStringSubmatch(p.getCell(columnPassengers)); match != nil {
		if count, err := strconv.Atoi(match[1]); err == nil && count >= 1 && count <= maxPassengerCount {
			return count
		}
	}
	p.addError(columnPassengers, CodeInvalidValue, fmt.Sprintf("Enter a whole number from 1 to %d.", maxPassengerCount))
	return 0
}

func (p *rowParser) parseDriver() driver.Driver {
	assignee, message := p.catalog.findActiveDriver(p.getCell(columnDriver))
	if message != "" {
		p.addError(columnDriver, CodeUnknownDriver, message)
	}
	return assignee
}

func (p *rowParser) parseText(column string, maxLength int) string {
	text := p.getCell(column)
	if length := utf8.RuneCountInString(text); length > maxLength {
		p.addError(column, CodeInvalidValue, fmt.Sprintf("This text has %d characters. Shorten it to %d.", length, maxLength))
	}
	return text
}

func (p *rowParser) checkDigitsIntact(column string) bool {
	if scientificPattern.MatchString(p.getCell(column)) {
		p.addError(column, CodeInvalidValue,
			"This number is in scientific notation, in which a spreadsheet drops digits. Format the column as Text, and enter the number again.")
		return false
	}
	return true
}

func (p *rowParser) getCell(column string) string {
	return p.row.cellsByColumn[column]
}

func (p *rowParser) addError(column string, code ErrorCode, message string) {
	p.rowErrors = append(p.rowErrors, RowError{
		Row: p.row.number, Column: column, Code: code, Message: message, Value: p.getCell(column),
	})
}
