package location_test

import (
	"encoding/binary"
	"encoding/json"
	"math"
	"os"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"amberline/server/internal/location"
)

func TestDistanceVectors(t *testing.T) {
	vectorsJSON, err := os.ReadFile("testdata/distance_vectors.json")
	require.NoError(t, err)
	var vectors []struct {
		Name              string
		Points            []location.Fix
		ExpectedDistanceM int
	}
	require.NoError(t, json.Unmarshal(vectorsJSON, &vectors))
	require.NotEmpty(t, vectors)

	for _, vector := range vectors {
		t.Run(vector.Name, func(t *testing.T) {
			assert.Equal(t, vector.ExpectedDistanceM, location.BuildPath(vector.Points).MeasureDistanceM())
		})
	}
}

func TestAntipodesAreHalfTheCircumferenceApart(t *testing.T) {
	path := location.Path{{Lat: 12, Lng: 10}, {Lat: -12, Lng: -170}}

	assert.InDelta(t, math.Pi*6_371_008.8, path.MeasureDistanceM(), 1)
}

func TestPolylineValidation(t *testing.T) {
	assert.True(t, location.IsValidPolyline(location.Path{{Lat: 90, Lng: -180}, {Lat: 1, Lng: 2}}.EncodePolyline()))
	assert.False(t, location.IsValidPolyline(location.Path{{Lat: 377.8, Lng: 0}}.EncodePolyline()), "precision 6")
	assert.False(t, location.IsValidPolyline("_p~iF"), "a latitude without its longitude")
}

// decodeFixes reads each 6 bytes as a latitude and a longitude in steps of stepDegrees, and a time in seconds.
func decodeFixes(data []byte, stepDegrees float64) []location.Fix {
	var fixes []location.Fix
	for ; len(data) >= 6; data = data[6:] {
		fixes = append(fixes, location.Fix{
			Lat:        math.Remainder(float64(binary.BigEndian.Uint16(data))*stepDegrees, 180),
			Lng:        math.Remainder(float64(binary.BigEndian.Uint16(data[2:]))*stepDegrees, 360),
			RecordedAt: time.Unix(int64(binary.BigEndian.Uint16(data[4:])), 0),
		})
	}
	return fixes
}

func FuzzDistance(f *testing.F) {
	f.Add([]byte{0, 0, 0, 0, 0, 0, 0, 9, 0, 0, 0, 10, 0, 18, 0, 0, 0, 20, 99, 0, 0, 0, 0, 30}, uint16(1))
	f.Add([]byte{0, 1, 0, 1, 0, 5, 0, 2, 0, 2, 0, 5, 0, 3, 0, 3, 0, 1}, uint16(60_000))

	f.Fuzz(func(t *testing.T, data []byte, step uint16) {
		fixes := decodeFixes(data, float64(step)*1e-4)

		path := location.BuildPath(fixes)

		require.Equal(t, len(fixes) == 0, len(path) == 0)
		require.True(t, location.IsValidPolyline(path.EncodePolyline()))
		require.Equal(t, path, location.BuildPath(path), "a path must need no further filtering")
		require.Equal(t, path, location.BuildPath(slices.Concat(fixes, fixes)), "repeated points must change nothing")
		if len(path) > 0 {
			durationS := path[len(path)-1].RecordedAt.Sub(path[0].RecordedAt).Seconds()
			require.GreaterOrEqual(t, path.MeasureDistanceM(), 0)
			require.LessOrEqual(t, float64(path.MeasureDistanceM()), 55*durationS)
		}
	})
}
