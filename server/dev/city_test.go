package main

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"github.com/twpayne/go-polyline"

	"amberline/server/internal/router"
)

func TestRouteConnectsStopsAlongStreets(t *testing.T) {
	from, to := router.Position{Lat: 37.780, Lng: -122.410}, router.Position{Lat: 37.791, Lng: -122.402}

	encoded, err := gridCity{}.FindRoute(t.Context(), from, to)

	require.NoError(t, err)
	coordinates, _, err := polyline.DecodeCoords([]byte(encoded))
	require.NoError(t, err)
	assert.InDeltaSlice(t, []float64{from.Lat, from.Lng}, coordinates[0], 1e-6)
	assert.InDeltaSlice(t, []float64{to.Lat, to.Lng}, coordinates[len(coordinates)-1], 1e-6)
	for index, current := range coordinates[1:] {
		previous := coordinates[index]
		assert.True(t, previous[0] == current[0] || previous[1] == current[1], "segment %d is diagonal", index)
	}
}

func TestStreetKeepsItsNameAlongItsLength(t *testing.T) {
	assert.Regexp(t, `^\d+ Market Street$`, formatAddress(37.781, -122.4102))
	assert.Regexp(t, `^\d+ Market Street$`, formatAddress(37.781, -122.4156))
}

func TestSearchFindsLandmarksIgnoringCase(t *testing.T) {
	matches, err := gridCity{}.Search(t.Context(), "central STATION")

	require.NoError(t, err)
	require.Len(t, matches, 1)
	assert.Equal(t, "Central Station", matches[0].Label)
}
