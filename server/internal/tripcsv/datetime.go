package tripcsv

import (
	"fmt"
	"regexp"
	"slices"
	"strings"
	"time"
)

const (
	minYear = 2000
	maxYear = 2099

	spelledDateLayout = "2 January 2006"
)

var (
	// Layouts of a date whose separators have been replaced by single spaces. None has a two-digit
	// year, because any part of 04/03/27 can be the year.
	dateLayouts = []string{
		"2006 1 2", "20060102", "2 1 2006", "1 2 2006",
		"2 Jan 2006", "2 January 2006", "Jan 2 2006", "January 2 2006",
	}
	// Layouts of a time in upper case, without spaces and with AM and PM undotted.
	timeLayouts = []string{"15:04", "15:04:05", "3:04PM", "3:04:05PM", "3PM"}

	dateSeparatorPattern = regexp.MustCompile(`[-/.,\s\p{Zs}]+`)
	dateSerialPattern    = regexp.MustCompile(`^\d{5}$`)
	// A spreadsheet appends midnight to a date in a cell that is formatted as date and time.
	midnightSuffixPattern = regexp.MustCompile(`[ T]0?0:00(:00)?$`)
	meridiemNormalizer    = strings.NewReplacer("A.M.", "AM", "P.M.", "PM")
)

// parseDate returns midnight UTC of the date that text names, or a message for the dispatcher.
func parseDate(text string) (date time.Time, message string) {
	normalized := dateSeparatorPattern.ReplaceAllString(midnightSuffixPattern.ReplaceAllString(text, ""), " ")
	var readings []time.Time
	for _, layout := range dateLayouts {
		reading, err := time.Parse(layout, strings.TrimSpace(normalized))
		if err == nil && !slices.ContainsFunc(readings, reading.Equal) {
			readings = append(readings, reading)
		}
	}

	switch {
	case dateSerialPattern.MatchString(text):
		return time.Time{}, "The spreadsheet has saved this date as a number. Format the column as year-month-day, and save again."
	case len(readings) == 0:
		return time.Time{}, "This is not a date. Write it as year-month-day with a four-digit year, such as 2027-04-23."
	case len(readings) > 1:
		return time.Time{}, fmt.Sprintf("This date could be %s or %s. Write it as year-month-day: %s or %s.",
			readings[0].Format(spelledDateLayout), readings[1].Format(spelledDateLayout),
			readings[0].Format(time.DateOnly), readings[1].Format(time.DateOnly))
	case readings[0].Year() < minYear || readings[0].Year() > maxYear:
		return time.Time{}, fmt.Sprintf("The year must be between %d and %d.", minYear, maxYear)
	}
	return readings[0], ""
}

// parseTimeOfDay returns the wall-clock time since midnight, or a message for the dispatcher.
func parseTimeOfDay(text string) (timeOfDay time.Duration, message string) {
	normalized := meridiemNormalizer.Replace(strings.ToUpper(strings.Join(strings.Fields(text), "")))
	for _, layout := range timeLayouts {
		if reading, err := time.Parse(layout, normalized); err == nil {
			hour, minute, second := reading.Clock()
			return time.Duration(hour*3600+minute*60+second) * time.Second, ""
		}
	}
	return 0, "This is not a time. Write it as 14:30 or 2:30 PM, without a time zone."
}

// resolveWallClock returns the instant at which clocks in timeZone show the UTC fields of wallClock,
// or a message when a clock change skips or repeats that time. time.Date would pick one silently.
func resolveWallClock(wallClock time.Time, timeZone *time.Location) (instant time.Time, message string) {
	var instants []time.Time
	for _, dayOffset := range []int{-1, 1} {
		_, offsetS := wallClock.AddDate(0, 0, dayOffset).In(timeZone).Zone()
		candidate := wallClock.Add(-time.Duration(offsetS) * time.Second)
		_, actualOffsetS := candidate.In(timeZone).Zone()
		if actualOffsetS == offsetS && !slices.ContainsFunc(instants, candidate.Equal) {
			instants = append(instants, candidate)
		}
	}

	description := wallClock.Format("15:04 on " + spelledDateLayout)
	switch len(instants) {
	case 0:
		return time.Time{}, fmt.Sprintf(
			"%s does not exist in %s, because the clocks go forward. Use a time before or after the change.",
			description, timeZone)
	case 1:
		return instants[0], ""
	default:
		return time.Time{}, fmt.Sprintf(
			"%s happens twice in %s, because the clocks go back. Use a time before or after the repeated hour.",
			description, timeZone)
	}
}
