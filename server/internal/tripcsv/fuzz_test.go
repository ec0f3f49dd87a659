package tripcsv

import (
	"errors"
	"math"
	"strings"
	"testing"
	"unicode/utf8"

	"github.com/stretchr/testify/require"

	"amberline/server/internal/trip"
)

// FuzzParseFile checks that any input gives either errors for the dispatcher, or trips that can be stored.
func FuzzParseFile(f *testing.F) {
	for _, content := range equivalentFiles {
		f.Add([]byte(content))
	}
	f.Add([]byte(buildFile(cells{"date": "4/23/2027", "time": "2:30 PM", "reference": "B-17", "driver": "+1 415 555 0142"})))
	f.Add([]byte(buildFile(cells{"date": "2027-11-07", "time": "2:00", "pickup_lat": "37,7", "pickup_lng": "-122.5"})))
	timeZone := loadTimeZone(f)

	f.Fuzz(func(t *testing.T, content []byte) {
		rows, err := parseFile(content, timeZone, testCatalog)
		if fileErr, ok := errors.AsType[*InvalidFileError](err); ok {
			require.NotEmpty(t, fileErr.Rows)
			for _, rowError := range fileErr.Rows {
				require.NotEmpty(t, rowError.Message)
				require.GreaterOrEqual(t, rowError.Row, 0)
			}
			return
		}
		if errors.Is(err, ErrTooManyRows) {
			return
		}

		require.NoError(t, err)
		require.NotEmpty(t, rows)
		previousNumber := 1
		for _, row := range rows {
			require.Greater(t, row.number, previousNumber)
			previousNumber = row.number
			requireStorable(t, row.draft)
		}
	})
}

func requireStorable(t *testing.T, draft trip.Draft) {
	built, err := trip.Build(draft)
	require.NoError(t, err)
	require.True(t, built.PassengerCount >= 1 && built.PassengerCount <= maxPassengerCount)
	for _, stop := range []trip.Stop{built.Pickup, built.Dropoff} {
		require.True(t, math.Abs(stop.Lat) <= 90 && math.Abs(stop.Lng) <= 180)
	}
	for _, text := range []*string{built.Reference, built.Notes, &built.Pickup.Address, &built.Dropoff.Address} {
		// PostgreSQL stores neither invalid UTF-8 nor NUL.
		require.True(t, text == nil || (utf8.ValidString(*text) && !strings.ContainsRune(*text, 0)))
	}
}
