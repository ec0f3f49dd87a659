// Package httpclient calls the operator's HTTP services, whose URLs hold passwords, codes and
// coordinates. None of its errors contains a URL, so they are safe to log.
package httpclient

import (
	"context"
	"errors"
	"fmt"
	"io"
	"maps"
	"net/http"
	"net/url"
	"time"
)

const maxResponseBytes = 4 << 20

// Client sends GET requests below one base URL.
type Client struct {
	baseURL *url.URL
	timeout time.Duration
}

// Response is a response whose body has been read.
type Response struct {
	StatusCode int
	Body       []byte
}

// New returns a Client whose requests, body included, end within timeout.
func New(baseURL string, timeout time.Duration) (*Client, error) {
	parsedURL, err := url.Parse(baseURL)
	if err != nil || parsedURL.Host == "" || (parsedURL.Scheme != "http" && parsedURL.Scheme != "https") {
		return nil, errors.New("must be an absolute http or https URL")
	}
	return &Client{baseURL: parsedURL, timeout: timeout}, nil
}

// Get requests the base URL, with path and query added to its own.
func (c *Client) Get(ctx context.Context, path string, query url.Values) (Response, error) {
	ctx, cancel := context.WithTimeout(ctx, c.timeout)
	defer cancel()

	requestURL := c.baseURL.JoinPath(path)
	mergedQuery := requestURL.Query()
	maps.Copy(mergedQuery, query)
	requestURL.RawQuery = mergedQuery.Encode()

	request, err := http.NewRequestWithContext(ctx, http.MethodGet, requestURL.String(), nil)
	if err != nil {
		return Response{}, removeURL(err)
	}
	request.Header.Set("User-Agent", "Amberline")

	response, err := http.DefaultClient.Do(request)
	if err != nil {
		return Response{}, removeURL(err)
	}
	defer func() { _ = response.Body.Close() }()

	body, err := io.ReadAll(io.LimitReader(response.Body, maxResponseBytes))
	if err != nil {
		return Response{}, fmt.Errorf("read response body: %w", err)
	}
	return Response{StatusCode: response.StatusCode, Body: body}, nil
}

func removeURL(err error) error {
	if urlErr, ok := errors.AsType[*url.Error](err); ok {
		return urlErr.Err
	}
	return err
}
