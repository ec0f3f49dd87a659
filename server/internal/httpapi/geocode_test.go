package httpapi_test

import (
	"context"
	"fmt"
	"net/http"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"

	"amberline/server/api"
	"amberline/server/internal/app"
	"amberline/server/internal/apptest"
	"amberline/server/internal/config"
	"amberline/server/internal/geocoder"
)

const (
	reverseGeocodeURL = "/geocode/reverse?lat=37.78&lng=-122.41"
	addressSearchURL  = "/dispatch/geocode/search?q=Station"
)

// echoGeocoder builds its results from its arguments.
type echoGeocoder struct {
	err error
}

func (g echoGeocoder) Reverse(_ context.Context, lat, lng float64) (string, error) {
	return fmt.Sprintf("Street at %g, %g", lat, lng), g.err
}

func (g echoGeocoder) Search(_ context.Context, query string) ([]geocoder.Match, error) {
	return []geocoder.Match{{Lat: 1, Lng: 2, Address: "1 Oak Street", Label: query}, {Lat: 3, Lng: 4, Address: query + " Road"}}, g.err
}

func withGeocoder(addressGeocoder geocoder.Geocoder) apptest.Option {
	return func(_ *config.Config, dependencies *app.Dependencies) { dependencies.Geocoder = addressGeocoder }
}

func TestReverseGeocodeReturnsAddress(t *testing.T) {
	t.Parallel()
	f := startFleet(t, withGeocoder(echoGeocoder{}))

	result := apptest.Decode[api.ReverseGeocodeResult](f.driver.Get(reverseGeocodeURL).Expect(http.StatusOK))

	assert.Equal(t, "Street at 37.78, -122.41", result.Address)
}

func TestReverseGeocodeAllowsOneOfConcurrentRequests(t *testing.T) {
	t.Parallel()
	f := startFleet(t, withGeocoder(echoGeocoder{}))
	send := func() *apptest.Response { return f.driver.Get(reverseGeocodeURL) }

	responses := sendConcurrently(slices.Repeat([]func() *apptest.Response{send}, 5)...)

	assert.Equal(t, map[int]int{http.StatusOK: 1, http.StatusTooManyRequests: 4}, countStatuses(responses))
}

func TestReverseGeocodeLimitIsPerDriver(t *testing.T) {
	t.Parallel()
	f := startFleet(t, withGeocoder(echoGeocoder{}))
	f.driver.Get(reverseGeocodeURL).Expect(http.StatusOK)

	f.server.NewActiveDriver().Get(reverseGeocodeURL).Expect(http.StatusOK)
}

func TestReverseGeocodeLimitToleratesEarlyRequest(t *testing.T) {
	t.Parallel()
	f := startFleet(t, withGeocoder(echoGeocoder{}))
	f.driver.Get(reverseGeocodeURL).Expect(http.StatusOK)

	f.server.Exec(`UPDATE rate_limits SET expires_at = expires_at - interval '28 seconds'`)

	f.driver.Get(reverseGeocodeURL).Expect(http.StatusOK)
}

func TestPositionWithoutAddressIsNotFound(t *testing.T) {
	t.Parallel()
	f := startFleet(t, withGeocoder(echoGeocoder{err: geocoder.ErrNoAddress}))

	f.driver.Get(reverseGeocodeURL).ExpectError(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestAddressSearchReturnsMatchesAsStops(t *testing.T) {
	t.Parallel()
	f := startFleet(t, withGeocoder(echoGeocoder{}))

	result := apptest.Decode[api.AddressMatchList](f.dispatch.Get(addressSearchURL).Expect(http.StatusOK))

	assert.Equal(t, []api.Stop{
		{Lat: 1, Lng: 2, Address: "1 Oak Street", Label: new("Station")},
		{Lat: 3, Lng: 4, Address: "Station Road"},
	}, result.Matches)
}

func TestFailingOrAbsentGeocoderIsUnavailable(t *testing.T) {
	t.Parallel()
	for _, addressGeocoder := range []geocoder.Geocoder{echoGeocoder{err: context.DeadlineExceeded}, nil} {
		f := startFleet(t, withGeocoder(addressGeocoder))

		f.driver.Get(reverseGeocodeURL).ExpectError(http.StatusServiceUnavailable, api.ErrorCodeUnavailable)
		f.dispatch.Get(addressSearchURL).ExpectError(http.StatusServiceUnavailable, api.ErrorCodeUnavailable)
	}
}
