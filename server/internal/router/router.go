// Package router plans driving routes with OSRM.
package router

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"net/url"
	"time"

	"amberline/server/internal/httpclient"
)

// A dispatcher waits for this timeout when the router hangs, so it is short.
const requestTimeout = 2 * time.Second

// ErrNoRoute means that no road connects the positions. A retry gives the same result.
var ErrNoRoute = errors.New("no route between the positions")

// Position is a WGS 84 coordinate in degrees.
type Position struct {
	Lat float64
	Lng float64
}

// Finder plans routes, as encoded polylines of precision 5.
type Finder interface {
	FindRoute(ctx context.Context, from, to Position) (string, error)
}

// Client is a Finder for an OSRM server.
type Client struct {
	httpClient *httpclient.Client
}

// NewClient takes the URL below which OSRM serves /route.
func NewClient(baseURL string) (*Client, error) {
	httpClient, err := httpclient.New(baseURL, requestTimeout)
	if err != nil {
		return nil, err
	}
	return &Client{httpClient: httpClient}, nil
}

// FindRoute returns the fastest route, or ErrNoRoute.
func (c *Client) FindRoute(ctx context.Context, from, to Position) (string, error) {
	path := fmt.Sprintf("route/v1/driving/%f,%f;%f,%f", from.Lng, from.Lat, to.Lng, to.Lat)
	response, err := c.httpClient.Get(ctx, path, url.Values{
		"overview":   {"full"},
		"geometries": {"polyline"},
		// Without radiuses, a position outside the map snaps to some road at any distance.
		"radiuses": {"500;500"},
	})
	if err != nil {
		return "", fmt.Errorf("find route: %w", err)
	}

	var result struct {
		Code   string `json:"code"`
		Routes []struct {
			Geometry string `json:"geometry"`
		} `json:"routes"`
	}
	if err := json.Unmarshal(response.Body, &result); err != nil {
		return "", fmt.Errorf("find route: decode response with status %d: %w", response.StatusCode, err)
	}
	if result.Code == "NoRoute" || result.Code == "NoSegment" {
		return "", ErrNoRoute
	}
	if len(result.Routes) == 0 {
		return "", fmt.Errorf("find route: router returned status %d with code %q", response.StatusCode, result.Code)
	}
	return result.Routes[0].Geometry, nil
}
