package httpclient_test

import (
	"context"
	"net/http"
	"net/http/httptest"
	"net/url"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"amberline/server/internal/httpclient"
)

func newHangingServer(t *testing.T) *httptest.Server {
	server := httptest.NewServer(http.HandlerFunc(func(_ http.ResponseWriter, r *http.Request) {
		<-r.Context().Done()
	}))
	t.Cleanup(server.Close)
	return server
}

func TestNewRejectsInvalidBaseURL(t *testing.T) {
	for _, baseURL := range []string{"", "localhost:8080", "ftp://localhost", "http://", "http://a b"} {
		_, err := httpclient.New(baseURL, time.Second)
		assert.Error(t, err, baseURL)
	}
}

func TestGetKeepsPathAndQueryOfBaseURL(t *testing.T) {
	requestURIs := make(chan string, 1)
	server := httptest.NewServer(http.HandlerFunc(func(_ http.ResponseWriter, r *http.Request) {
		requestURIs <- r.URL.RequestURI()
	}))
	defer server.Close()
	client, err := httpclient.New(server.URL+"/prefix?key=1", time.Minute)
	require.NoError(t, err)

	_, err = client.Get(t.Context(), "search", url.Values{"q": {"a&b"}})

	require.NoError(t, err)
	assert.Equal(t, "/prefix/search?key=1&q=a%26b", <-requestURIs)
}

func TestGetTimesOut(t *testing.T) {
	client, err := httpclient.New(newHangingServer(t).URL, 10*time.Millisecond)
	require.NoError(t, err)

	_, err = client.Get(t.Context(), "", nil)

	assert.ErrorIs(t, err, context.DeadlineExceeded)
}

func TestGetErrorOmitsURL(t *testing.T) {
	client, err := httpclient.New(newHangingServer(t).URL+"?password=secret", 10*time.Millisecond)
	require.NoError(t, err)

	_, err = client.Get(t.Context(), "", nil)

	require.Error(t, err)
	assert.NotContains(t, err.Error(), "secret")
}
