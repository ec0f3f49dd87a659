package main

import (
	"fmt"
	"math"
	"net/http"
	"strings"

	"github.com/gin-gonic/gin"
)

const (
	tileURLTemplate = "/dev/tiles/{z}/{x}/{y}.svg"
	tileSizePx      = 256
	maxZoom         = 22

	// Below these zoom levels the lines would merge into one color.
	minStreetZoom = 14
	minAvenueZoom = 11

	groundColor = "#101017"
	streetColor = "#1F1F29"
	avenueColor = "#2B2B38"
	parkColor   = "#15221C"
)

// tile is a square of the Web Mercator projection.
type tile struct {
	zoom, x, y int
}

func serveTile(c *gin.Context) {
	var requested tile
	_, err := fmt.Sscanf(c.Param("tile"), "/%d/%d/%d.svg", &requested.zoom, &requested.x, &requested.y)
	if err != nil || !requested.isValid() {
		c.Status(http.StatusNotFound)
		return
	}
	c.Header("Cache-Control", "max-age=3600")
	c.Data(http.StatusOK, "image/svg+xml", []byte(requested.renderSVG()))
}

func (t tile) isValid() bool {
	return t.zoom >= 0 && t.zoom <= maxZoom && min(t.x, t.y) >= 0 && max(t.x, t.y) < 1<<t.zoom
}

func (t tile) renderSVG() string {
	var svg strings.Builder
	fmt.Fprintf(&svg, `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 %[1]d %[1]d" width="%[1]d" height="%[1]d">`, tileSizePx)
	fmt.Fprintf(&svg, `<rect width="100%%" height="100%%" fill="%s"/>`, groundColor)

	streetWidthPx := math.Pow(1.5, float64(t.zoom-minStreetZoom)) * 1.4
	if t.zoom >= minStreetZoom {
		fmt.Fprintf(&svg, `<path d="%s" stroke="%s" stroke-width="%.1f"/>`, t.buildGridPath(1), streetColor, streetWidthPx)
	}
	if t.zoom >= minAvenueZoom {
		fmt.Fprintf(&svg, `<path d="%s" fill="%s"/>`, t.buildParksPath(), parkColor)
		fmt.Fprintf(&svg, `<path d="%s" stroke="%s" stroke-width="%.1f"/>`, t.buildGridPath(blocksPerAvenue), avenueColor, 2.4*streetWidthPx)
	}
	return svg.String() + "</svg>"
}

// buildGridPath returns SVG path data with a line along every street whose index is a multiple of step.
func (t tile) buildGridPath(step int) string {
	var path strings.Builder
	west, south, east, north := t.getStreetBounds()
	for column := west; column <= east; column += step {
		fmt.Fprintf(&path, "M%.1f 0V%d", t.projectColumn(column), tileSizePx)
	}
	for row := south; row <= north; row += step {
		fmt.Fprintf(&path, "M0 %.1fH%d", t.projectRow(row), tileSizePx)
	}
	return path.String()
}

// buildParksPath returns SVG path data with a park in a scattered few of the squares between avenues.
func (t tile) buildParksPath() string {
	var path strings.Builder
	west, south, east, north := t.getStreetBounds()
	for column := west; column < east; column += blocksPerAvenue {
		for row := south; row < north; row += blocksPerAvenue {
			if (3*column+7*row)%11 == 0 {
				fmt.Fprintf(&path, "M%.1f %.1fH%.1fV%.1fH%.1[1]fZ",
					t.projectColumn(column), t.projectRow(row), t.projectColumn(column+4), t.projectRow(row+3))
			}
		}
	}
	return path.String()
}

// getStreetBounds returns the street indexes of the avenues that enclose the tile.
func (t tile) getStreetBounds() (west, south, east, north int) {
	tileCount := math.Exp2(float64(t.zoom))
	getLng := func(x int) float64 { return float64(x)/tileCount*360 - 180 }
	getLat := func(y int) float64 { return math.Atan(math.Sinh(math.Pi*(1-2*float64(y)/tileCount))) * 180 / math.Pi }
	findAvenueBelow := func(degrees float64) int {
		return int(math.Floor(degrees/blockSizeDeg/blocksPerAvenue)) * blocksPerAvenue
	}
	return findAvenueBelow(getLng(t.x)), findAvenueBelow(getLat(t.y + 1)),
		findAvenueBelow(getLng(t.x+1)) + blocksPerAvenue, findAvenueBelow(getLat(t.y)) + blocksPerAvenue
}

func (t tile) projectColumn(streetIndex int) float64 {
	worldFraction := (float64(streetIndex)*blockSizeDeg + 180) / 360
	return (worldFraction*math.Exp2(float64(t.zoom)) - float64(t.x)) * tileSizePx
}

func (t tile) projectRow(streetIndex int) float64 {
	latRad := float64(streetIndex) * blockSizeDeg * math.Pi / 180
	worldFraction := (1 - math.Asinh(math.Tan(latRad))/math.Pi) / 2
	return (worldFraction*math.Exp2(float64(t.zoom)) - float64(t.y)) * tileSizePx
}
