package apptest

import (
	"bytes"
	"encoding/json"
	"io"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"amberline/server/api"
)

// Client calls the API as one user. Its requests are safe for concurrent use.
type Client struct {
	// Header goes with every request, and holds the user's credential.
	Header   http.Header
	DriverID uuid.UUID
	Phone    string
	Email    string

	t       testing.TB
	baseURL string
}

// Response is a response that has been validated against openapi.yaml.
type Response struct {
	Status int
	Header http.Header
	Body   []byte

	t testing.TB
}

// Without keep-alive, no idle connection delays a server's shutdown.
var httpClient = &http.Client{
	Timeout:       Timeout,
	Transport:     &http.Transport{DisableKeepAlives: true},
	CheckRedirect: func(*http.Request, []*http.Request) error { return http.ErrUseLastResponse },
}

// WithHeader returns a copy of the client that also sends a header.
func (c *Client) WithHeader(name, value string) *Client {
	copied := *c
	copied.Header = c.Header.Clone()
	copied.Header.Set(name, value)
	return &copied
}

// WithServer returns a copy of the client that calls another instance.
func (c *Client) WithServer(server *Server) *Client {
	copied := *c
	copied.baseURL = server.URL
	return &copied
}

// WithTest returns a copy of the client that reports its failures to a subtest.
func (c *Client) WithTest(t testing.TB) *Client {
	copied := *c
	copied.t = t
	return &copied
}

// Get sends a GET request.
func (c *Client) Get(path string) *Response {
	c.t.Helper()
	return c.SendJSON(http.MethodGet, path, nil)
}

// Post sends a POST request.
func (c *Client) Post(path string, body any) *Response {
	c.t.Helper()
	return c.SendJSON(http.MethodPost, path, body)
}

// Patch sends a PATCH request.
func (c *Client) Patch(path string, body any) *Response {
	c.t.Helper()
	return c.SendJSON(http.MethodPatch, path, body)
}

// Put sends a PUT request.
func (c *Client) Put(path string, body any) *Response {
	c.t.Helper()
	return c.SendJSON(http.MethodPut, path, body)
}

// Delete sends a DELETE request.
func (c *Client) Delete(path string) *Response {
	c.t.Helper()
	return c.SendJSON(http.MethodDelete, path, nil)
}

// SendJSON sends body as JSON, or no body when it is nil.
func (c *Client) SendJSON(method, path string, body any) *Response {
	c.t.Helper()
	if body == nil {
		return c.Send(method, path, "", nil)
	}
	bodyJSON, err := json.Marshal(body)
	require.NoError(c.t, err)
	return c.Send(method, path, "application/json", bodyJSON)
}

// Send sends a request with a raw body.
func (c *Client) Send(method, path, contentType string, body []byte) *Response {
	c.t.Helper()
	request, err := http.NewRequestWithContext(c.t.Context(), method, c.baseURL+path, bytes.NewReader(body))
	require.NoError(c.t, err)
	request.Header = c.Header.Clone()
	if contentType != "" {
		request.Header.Set("Content-Type", contentType)
	}
	received, err := httpClient.Do(request)
	require.NoError(c.t, err)
	defer received.Body.Close()

	response := &Response{Status: received.StatusCode, Header: received.Header, t: c.t}
	response.Body, err = io.ReadAll(received.Body)
	require.NoError(c.t, err)
	assert.NoError(c.t, validateResponse(request, response), "%s %s breaks openapi.yaml", method, path)
	return response
}

// Expect requires a status.
func (r *Response) Expect(status int) *Response {
	r.t.Helper()
	require.Equal(r.t, status, r.Status, "body: %s", r.Body)
	return r
}

// ExpectError requires a status and an error code.
func (r *Response) ExpectError(status int, code api.ErrorCode) api.ErrorResponse {
	r.t.Helper()
	body := Decode[api.ErrorResponse](r.Expect(status))
	require.Equal(r.t, code, body.Error.Code, "body: %s", r.Body)
	return body
}

// ExpectFieldError requires a 400 that names a field.
func (r *Response) ExpectFieldError(field string) {
	r.t.Helper()
	body := r.ExpectError(http.StatusBadRequest, api.ErrorCodeInvalidRequest)
	require.NotNil(r.t, body.Error.Fields, "body: %s", r.Body)
	require.Contains(r.t, *body.Error.Fields, field)
}

// Decode returns the JSON body of a response.
func Decode[Body any](response *Response) Body {
	response.t.Helper()
	var body Body
	require.NoError(response.t, json.Unmarshal(response.Body, &body), "body: %s", response.Body)
	return body
}
