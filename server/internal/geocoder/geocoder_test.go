package geocoder_test

import (
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"amberline/server/internal/geocoder"
)

func newClient(t *testing.T, statusCode int, body string) (*geocoder.Client, <-chan string) {
	requestURIs := make(chan string, 1)
	server := httptest.NewServer(http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		requestURIs <- r.URL.RequestURI()
		w.WriteHeader(statusCode)
		_, _ = w.Write([]byte(body))
	}))
	t.Cleanup(server.Close)
	client, err := geocoder.NewClient(server.URL)
	require.NoError(t, err)
	return client, requestURIs
}

func TestReverseSendsPosition(t *testing.T) {
	client, requestURIs := newClient(t, http.StatusOK, `{"display_name":"Pier 1"}`)

	_, err := client.Reverse(t.Context(), 37.78, -122.41)

	require.NoError(t, err)
	assert.Equal(t, "/reverse?addressdetails=1&format=jsonv2&lat=37.78&lon=-122.41", <-requestURIs)
}

func TestReverseFormatsAvailableAddressParts(t *testing.T) {
	for expected, body := range map[string]string{
		"12 Oak Street, Northgate": `{"address":{"house_number":"12","road":"Oak Street","suburb":"Hill","city":"Northgate"}}`,
		"Oak Street, Elm":          `{"address":{"road":"Oak Street","village":"Elm"}}`,
		"Oak Street":               `{"address":{"road":"Oak Street"}}`,
		"Lake County, California":  `{"display_name":"Lake County, California","address":{}}`,
	} {
		client, _ := newClient(t, http.StatusOK, body)

		address, err := client.Reverse(t.Context(), 1, 2)

		require.NoError(t, err)
		assert.Equal(t, expected, address)
	}
}

func TestReverseReportsPositionWithoutAddress(t *testing.T) {
	client, _ := newClient(t, http.StatusOK, `{"error":"Unable to geocode"}`)

	_, err := client.Reverse(t.Context(), 0, 0)

	assert.ErrorIs(t, err, geocoder.ErrNoAddress)
}

func TestReverseReportsErrorStatus(t *testing.T) {
	client, _ := newClient(t, http.StatusServiceUnavailable, "Query took too long to process.")

	_, err := client.Reverse(t.Context(), 0, 0)

	assert.ErrorContains(t, err, "503")
}

func TestSearchLabelsLandmarksButNotStreets(t *testing.T) {
	client, _ := newClient(t, http.StatusOK, `[
		{"lat":"37.78","lon":"-122.41","name":"Central Station","address":{"road":"Oak Street","town":"Elm"}},
		{"lat":"37.79","lon":"-122.4","name":"Station Road","address":{"road":"Station Road"}}]`)

	matches, err := client.Search(t.Context(), "station")

	require.NoError(t, err)
	assert.Equal(t, []geocoder.Match{
		{Lat: 37.78, Lng: -122.41, Address: "Oak Street, Elm", Label: "Central Station"},
		{Lat: 37.79, Lng: -122.4, Address: "Station Road"},
	}, matches)
}
