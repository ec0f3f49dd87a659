package main

import (
	"context"
	"fmt"
	"math"
	"slices"
	"strings"

	"github.com/twpayne/go-polyline"

	"amberline/server/internal/geocoder"
	"amberline/server/internal/router"
)

const (
	// A street runs along every multiple of blockSizeDeg of latitude and of longitude.
	blockSizeDeg    = 0.001
	blocksPerAvenue = 5
	routeStepCount  = 3
)

var (
	streetNames = []string{
		"Alder", "Harbour", "Juniper", "Market", "Linden", "Mission", "Cedar",
		"Foundry", "Orchard", "Union", "Willow", "Beacon", "Laurel",
	}
	landmarks = []geocoder.Match{
		{Label: "Airport Terminal 1", Lat: 37.765, Lng: -122.390},
		{Label: "Airport Terminal 2", Lat: 37.765, Lng: -122.387},
		{Label: "Central Station", Lat: 37.780, Lng: -122.410},
		{Label: "Convention Center", Lat: 37.784, Lng: -122.402},
		{Label: "Ferry Terminal", Lat: 37.795, Lng: -122.394},
		{Label: "General Hospital", Lat: 37.772, Lng: -122.425},
		{Label: "Harbour View Hotel", Lat: 37.790, Lng: -122.415},
		{Label: "Northgate Campus", Lat: 37.800, Lng: -122.430},
	}
)

// gridCity stands in for the geocoder and the router.
type gridCity struct{}

// Reverse names the nearest street.
func (gridCity) Reverse(_ context.Context, lat, lng float64) (string, error) {
	return formatAddress(lat, lng), nil
}

// Search returns the landmarks whose name or address contains query.
func (gridCity) Search(_ context.Context, query string) ([]geocoder.Match, error) {
	var matches []geocoder.Match
	for _, landmark := range landmarks {
		landmark.Address = formatAddress(landmark.Lat, landmark.Lng)
		if strings.Contains(strings.ToLower(landmark.Label+", "+landmark.Address), strings.ToLower(query)) {
			matches = append(matches, landmark)
		}
	}
	return matches, nil
}

// FindRoute follows the streets in a few stair steps.
func (gridCity) FindRoute(_ context.Context, from, to router.Position) (string, error) {
	lat, lng := snapToStreet(from.Lat), snapToStreet(from.Lng)
	coordinates := [][]float64{{from.Lat, from.Lng}, {lat, lng}}
	for step := 1; step <= routeStepCount; step++ {
		fraction := float64(step) / routeStepCount
		lng = snapToStreet(from.Lng + (to.Lng-from.Lng)*fraction)
		coordinates = append(coordinates, []float64{lat, lng})
		lat = snapToStreet(from.Lat + (to.Lat-from.Lat)*fraction)
		coordinates = append(coordinates, []float64{lat, lng})
	}
	coordinates = append(coordinates, []float64{to.Lat, to.Lng})
	return string(polyline.EncodeCoords(slices.CompactFunc(coordinates, slices.Equal))), nil
}

func formatAddress(lat, lng float64) string {
	// Along is the coordinate that changes along the street, and gives the house number.
	across, along, nameOffset := lat, lng, 0
	if math.Abs(lng-snapToStreet(lng)) < math.Abs(lat-snapToStreet(lat)) {
		across, along, nameOffset = lng, lat, len(streetNames)/2
	}
	streetIndex := getStreetIndex(math.Abs(across))
	streetType := "Street"
	if streetIndex%blocksPerAvenue == 0 {
		streetType = "Avenue"
	}
	houseNumber := int(math.Round(math.Abs(along)/blockSizeDeg*20))%900 + 10
	return fmt.Sprintf("%d %s %s", houseNumber, streetNames[(streetIndex+nameOffset)%len(streetNames)], streetType)
}

func getStreetIndex(degrees float64) int {
	return int(math.Round(degrees / blockSizeDeg))
}

func snapToStreet(degrees float64) float64 {
	return float64(getStreetIndex(degrees)) / (1 / blockSizeDeg)
}
