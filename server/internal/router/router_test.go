package router_test

import (
	"net/http"
	"net/http/httptest"
	"net/url"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"amberline/server/internal/router"
)

const routeResponse = `{"code":"Ok","routes":[{"geometry":"_p~iF~ps|U_ulLnnqC"}]}`

var (
	pickup  = router.Position{Lat: 37.78, Lng: -122.41}
	dropoff = router.Position{Lat: 37.79, Lng: -122.4}
)

func newClient(t *testing.T, statusCode int, body string) (*router.Client, <-chan *url.URL) {
	requestURLs := make(chan *url.URL, 1)
	server := httptest.NewServer(http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		requestURLs <- r.URL
		w.WriteHeader(statusCode)
		_, _ = w.Write([]byte(body))
	}))
	t.Cleanup(server.Close)
	client, err := router.NewClient(server.URL)
	require.NoError(t, err)
	return client, requestURLs
}

func TestFindRouteReturnsGeometry(t *testing.T) {
	client, _ := newClient(t, http.StatusOK, routeResponse)

	polyline, err := client.FindRoute(t.Context(), pickup, dropoff)

	require.NoError(t, err)
	assert.Equal(t, "_p~iF~ps|U_ulLnnqC", polyline)
}

func TestFindRouteSendsLongitudeFirstAndLimitsSnapping(t *testing.T) {
	client, requestURLs := newClient(t, http.StatusOK, routeResponse)

	_, err := client.FindRoute(t.Context(), pickup, dropoff)

	require.NoError(t, err)
	requestURL := <-requestURLs
	assert.Equal(t, "/route/v1/driving/-122.410000,37.780000;-122.400000,37.790000", requestURL.EscapedPath())
	assert.Equal(t, "500;500", requestURL.Query().Get("radiuses"))
}

func TestFindRouteReportsUnconnectedPositions(t *testing.T) {
	for _, body := range []string{`{"code":"NoRoute"}`, `{"code":"NoSegment"}`} {
		client, _ := newClient(t, http.StatusBadRequest, body)

		_, err := client.FindRoute(t.Context(), pickup, dropoff)

		assert.ErrorIs(t, err, router.ErrNoRoute, body)
	}
}

func TestFindRouteDistinguishesFailureFromNoRoute(t *testing.T) {
	for _, body := range []string{"Bad Gateway", `{"code":"TooBig"}`} {
		client, _ := newClient(t, http.StatusBadGateway, body)

		_, err := client.FindRoute(t.Context(), pickup, dropoff)

		require.ErrorContains(t, err, "502")
		assert.NotErrorIs(t, err, router.ErrNoRoute)
	}
}
