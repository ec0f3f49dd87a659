// Package location stores the points that drivers upload, and derives paths and distances from them.
package location

import (
	"math"
	"slices"
	"time"

	"github.com/twpayne/go-polyline"
)

const (
	earthRadiusM = 6_371_008.8
	maxSpeedMps  = 55
	// minStablePathLength is the number of accepted points from which a path outweighs a jump.
	minStablePathLength = 3
)

// Fix is a position at a time on the phone's clock.
type Fix struct {
	Lat        float64
	Lng        float64
	RecordedAt time.Time
}

// Path is a plausible sequence of fixes, in time order.
type Path []Fix

// BuildPath orders fixes by time, keeps the first of each timestamp, and drops those that imply more than
// maxSpeedMps. A jump near the start restarts the path instead, so a bad first fix cannot cost the trip.
// The phone applies the same rules; both are tested on testdata/distance_vectors.json.
func BuildPath(fixes []Fix) Path {
	ordered := slices.Clone(fixes)
	slices.SortStableFunc(ordered, func(a, b Fix) int { return a.RecordedAt.Compare(b.RecordedAt) })
	ordered = slices.CompactFunc(ordered, func(a, b Fix) bool { return a.RecordedAt.Equal(b.RecordedAt) })

	path := make(Path, 0, len(ordered))
	for _, fix := range ordered {
		switch {
		case len(path) == 0 || !isJump(path[len(path)-1], fix):
			path = append(path, fix)
		case len(path) < minStablePathLength:
			path = append(path[:0], fix)
		}
	}
	return path
}

// MeasureDistanceM returns the length of the path, rounded to metres.
func (p Path) MeasureDistanceM() int {
	distanceM := 0.0
	for index := 1; index < len(p); index++ {
		distanceM += measureHaversineM(p[index-1], p[index])
	}
	return int(math.Round(distanceM))
}

// EncodePolyline returns the path as a polyline of precision 5.
func (p Path) EncodePolyline() string {
	coordinates := make([][]float64, len(p))
	for index, fix := range p {
		coordinates[index] = []float64{fix.Lat, fix.Lng}
	}
	return string(polyline.EncodeCoords(coordinates))
}

// IsValidPolyline reports whether text is a polyline of precision 5 with every position in range.
func IsValidPolyline(text string) bool {
	coordinates, _, err := polyline.DecodeCoords([]byte(text))
	return err == nil && !slices.ContainsFunc(coordinates, func(position []float64) bool {
		return !isInRange(position[0], position[1])
	})
}

func isInRange(lat, lng float64) bool {
	return math.Abs(lat) <= 90 && math.Abs(lng) <= 180
}

func isJump(from, to Fix) bool {
	return measureHaversineM(from, to) > maxSpeedMps*to.RecordedAt.Sub(from.RecordedAt).Seconds()
}

func measureHaversineM(from, to Fix) float64 {
	const radiansPerDegree = math.Pi / 180
	latSine := math.Sin((to.Lat - from.Lat) * radiansPerDegree / 2)
	lngSine := math.Sin((to.Lng - from.Lng) * radiansPerDegree / 2)
	haversine := latSine*latSine + math.Cos(from.Lat*radiansPerDegree)*math.Cos(to.Lat*radiansPerDegree)*lngSine*lngSine
	// Rounding can exceed 1 for antipodal points, where Asin would return NaN.
	return 2 * earthRadiusM * math.Asin(math.Sqrt(min(haversine, 1)))
}
