// Package geocoder converts between positions and addresses with Nominatim.
package geocoder

import (
	"cmp"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"net/http"
	"net/url"
	"strconv"
	"strings"
	"time"

	"amberline/server/internal/httpclient"
)

const (
	requestTimeout = 3 * time.Second
	maxMatchCount  = 8

	// A match becomes a trip's stop, so it has the limits of one.
	maxAddressLength = 300
	maxLabelLength   = 100
)

// ErrNoAddress means that the geocoder knows no address at a position.
var ErrNoAddress = errors.New("no address at the position")

// Match is a result of an address search.
type Match struct {
	Lat     float64
	Lng     float64
	Address string
	// Label is the name of a landmark or business, and empty for a plain address.
	Label string
}

// Geocoder converts between positions and addresses.
type Geocoder interface {
	Reverse(ctx context.Context, lat, lng float64) (string, error)
	Search(ctx context.Context, query string) ([]Match, error)
}

// Client is a Geocoder for a Nominatim server.
type Client struct {
	httpClient *httpclient.Client
}

// NewClient takes the URL below which Nominatim serves /reverse and /search.
func NewClient(baseURL string) (*Client, error) {
	httpClient, err := httpclient.New(baseURL, requestTimeout)
	if err != nil {
		return nil, err
	}
	return &Client{httpClient: httpClient}, nil
}

// Reverse returns the street address at a position, or ErrNoAddress.
func (c *Client) Reverse(ctx context.Context, lat, lng float64) (string, error) {
	query := url.Values{
		"lat": {strconv.FormatFloat(lat, 'f', -1, 64)},
		"lon": {strconv.FormatFloat(lng, 'f', -1, 64)},
	}
	var result searchResult
	if err := c.getJSON(ctx, "reverse", query, &result); err != nil {
		return "", fmt.Errorf("reverse geocode: %w", err)
	}
	// Nominatim reports a position without an address as status 200 with only an error key.
	address := result.formatAddress()
	if address == "" {
		return "", ErrNoAddress
	}
	return address, nil
}

// Search returns the best matches for query, best first.
func (c *Client) Search(ctx context.Context, query string) ([]Match, error) {
	var results []searchResult
	parameters := url.Values{"q": {query}, "limit": {strconv.Itoa(maxMatchCount)}}
	if err := c.getJSON(ctx, "search", parameters, &results); err != nil {
		return nil, fmt.Errorf("search addresses: %w", err)
	}

	matches := make([]Match, len(results))
	for index, result := range results {
		matches[index] = Match{Lat: result.Lat, Lng: result.Lng, Address: result.formatAddress()}
		if result.Name != result.Address.Road {
			matches[index].Label = truncateText(result.Name, maxLabelLength)
		}
	}
	return matches, nil
}

func (c *Client) getJSON(ctx context.Context, path string, query url.Values, result any) error {
	query.Set("format", "jsonv2")
	query.Set("addressdetails", "1")
	response, err := c.httpClient.Get(ctx, path, query)
	if err != nil {
		return err
	}
	if response.StatusCode != http.StatusOK {
		return fmt.Errorf("geocoder returned status %d", response.StatusCode)
	}
	return json.Unmarshal(response.Body, result)
}

type searchResult struct {
	Lat         float64 `json:"lat,string"`
	Lng         float64 `json:"lon,string"`
	Name        string  `json:"name"`
	DisplayName string  `json:"display_name"`
	Address     struct {
		HouseNumber string `json:"house_number"`
		Road        string `json:"road"`
		Suburb      string `json:"suburb"`
		City        string `json:"city"`
		Town        string `json:"town"`
		Village     string `json:"village"`
	} `json:"address"`
}

// formatAddress prefers street and locality to display_name, which is too long for a phone's screen.
func (r searchResult) formatAddress() string {
	if r.Address.Road == "" {
		return truncateText(r.DisplayName, maxAddressLength)
	}
	street := strings.TrimSpace(r.Address.HouseNumber + " " + r.Address.Road)
	locality := cmp.Or(r.Address.City, r.Address.Town, r.Address.Village, r.Address.Suburb)
	if locality == "" {
		return truncateText(street, maxAddressLength)
	}
	return truncateText(street+", "+locality, maxAddressLength)
}

func truncateText(text string, maxLength int) string {
	characters := []rune(text)
	return string(characters[:min(len(characters), maxLength)])
}
