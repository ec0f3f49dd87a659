package sms_test

import (
	"net/http"
	"net/http/httptest"
	"net/url"
	"strconv"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"amberline/server/internal/sms"
)

const phone = "+14155550142"

func newClient(t *testing.T, statusCode int) (*sms.Client, <-chan url.Values) {
	queries := make(chan url.Values, 1)
	gateway := httptest.NewServer(http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		assert.Equal(t, "/cgi-bin/sendsms", r.URL.Path)
		queries <- r.URL.Query()
		w.WriteHeader(statusCode)
	}))
	t.Cleanup(gateway.Close)
	client, err := sms.NewClient(gateway.URL + "/cgi-bin/sendsms?username=amberline&password=secret&from=100")
	require.NoError(t, err)
	return client, queries
}

func TestSendAddsMessageToGatewayURL(t *testing.T) {
	client, queries := newClient(t, http.StatusAccepted)

	err := client.Send(t.Context(), sms.Message{To: phone, Text: "A&B", Validity: 5 * time.Minute})

	require.NoError(t, err)
	assert.Equal(t, url.Values{
		"username": {"amberline"}, "password": {"secret"}, "from": {"100"},
		"to": {phone}, "text": {"A&B"}, "charset": {"UTF-8"}, "validity": {"5"},
	}, <-queries)
}

func TestSendUsesUCS2OutsideGSMAlphabet(t *testing.T) {
	client, queries := newClient(t, http.StatusAccepted)

	require.NoError(t, client.Send(t.Context(), sms.Message{To: phone, Text: "Łódź"}))

	assert.Equal(t, "2", (<-queries).Get("coding"))
}

func TestSendRefusesTextThatWouldBeTruncated(t *testing.T) {
	client, queries := newClient(t, http.StatusAccepted)

	for _, text := range []string{strings.Repeat("a", 161), strings.Repeat("Ł", 71)} {
		assert.ErrorContains(t, client.Send(t.Context(), sms.Message{To: phone, Text: text}), "exceeds")
	}
	assert.Empty(t, queries)
}

func TestSendFailsUnlessGatewayAccepts(t *testing.T) {
	for _, statusCode := range []int{http.StatusOK, http.StatusBadRequest, http.StatusForbidden, http.StatusServiceUnavailable} {
		client, _ := newClient(t, statusCode)

		err := client.Send(t.Context(), sms.Message{To: phone, Text: "Hello"})

		assert.ErrorContains(t, err, strconv.Itoa(statusCode))
	}
}
