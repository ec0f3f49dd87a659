package tripcsv

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
)

func formatPickupTime(t *testing.T, overrides cells) string {
	t.Helper()
	return parseDraft(t, overrides).ScheduledAt.In(loadTimeZone(t)).Format(time.DateTime)
}

func TestParseReadsUnambiguousDates(t *testing.T) {
	for _, date := range []string{
		"2027-04-23", "2027/4/23", "20270423", "23/04/2027", "4/23/2027", "23.04.2027",
		"23-Apr-2027", "April 23, 2027", "23 april 2027", "2027-04-23 00:00:00",
	} {
		assert.Equal(t, "2027-04-23 08:05:00", formatPickupTime(t, cells{"date": date}), date)
	}
}

func TestParseReadsDateWhoseDayEqualsItsMonth(t *testing.T) {
	assert.Equal(t, "2027-04-04 08:05:00", formatPickupTime(t, cells{"date": "04/04/2027"}))
}

func TestParseRejectsAmbiguousDate(t *testing.T) {
	for _, date := range []string{"03/04/2027", "3.4.2027", "03-04-2027"} {
		assertCellError(t, cells{"date": date}, "date", "3 April 2027 or 4 March 2027")
	}
}

func TestParseRejectsInvalidDate(t *testing.T) {
	for _, date := range []string{"2027-02-30", "23/04/27", "23 April", "2027-04-23 09:00", "1927-04-23"} {
		assertCellError(t, cells{"date": date}, "date", "year")
	}
}

func TestParseRejectsDateSerialNumber(t *testing.T) {
	assertCellError(t, cells{"date": "46500"}, "date", "saved this date as a number")
}

func TestParseReadsTimesOfDay(t *testing.T) {
	for text, expected := range map[string]string{
		"14:30": "14:30:00", "14:30:15": "14:30:15", "8:05": "08:05:00", "2:30 PM": "14:30:00", "02:30:00 pm": "14:30:00",
		"2:30\u202fp.m.": "14:30:00", "2pm": "14:00:00", "12:10 AM": "00:10:00", "12:10 PM": "12:10:00",
	} {
		assert.Equal(t, "2027-04-23 "+expected, formatPickupTime(t, cells{"time": text}), text)
	}
}

func TestParseRejectsInvalidTime(t *testing.T) {
	for _, text := range []string{"24:00", "14:30 PM", "8", "8.30", "0.604", "8:5", "14:30Z"} {
		assertCellError(t, cells{"time": text}, "time", "14:30 or 2:30 PM")
	}
}

func TestParseRejectsTimeThatClockChangeSkips(t *testing.T) {
	assertCellError(t, cells{"date": "2027-03-14", "time": "02:30"}, "time", "clocks go forward")
}

func TestParseRejectsTimeThatClockChangeRepeats(t *testing.T) {
	assertCellError(t, cells{"date": "2027-11-07", "time": "01:30"}, "time", "clocks go back")
}

func TestParseUsesOffsetOfEachSideOfClockChange(t *testing.T) {
	before := parseDraft(t, cells{"date": "2027-03-14", "time": "01:59"}).ScheduledAt
	after := parseDraft(t, cells{"date": "2027-03-14", "time": "03:00"}).ScheduledAt

	assert.Equal(t, time.Minute, after.Sub(before))
}
