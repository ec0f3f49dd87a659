// Package sms sends text messages through Kannel's sendsms interface.
package sms

import (
	"context"
	"fmt"
	"math"
	"net/http"
	"net/url"
	"strconv"
	"strings"
	"time"
	"unicode/utf16"

	"amberline/server/internal/httpclient"
)

const (
	requestTimeout = 5 * time.Second
	maxGSMLength   = 160
	maxUCS2Length  = 70

	// gsmAlphabet is the basic character set of GSM 03.38.
	gsmAlphabet = "@£$¥èéùìòÇ\nØø\rÅåΔ_ΦΓΛΩΠΨΣΘΞÆæßÉ !\"#¤%&'()*+,-./0123456789:;<=>?" +
		"¡ABCDEFGHIJKLMNOPQRSTUVWXYZÄÖÑÜ§¿abcdefghijklmnopqrstuvwxyzäöñüà"
)

// Message is one SMS.
type Message struct {
	// To is a phone number in E.164 format.
	To   string
	Text string
	// Validity is how long the network tries to deliver. Zero leaves that to the gateway.
	Validity time.Duration
}

// Sender sends text messages.
type Sender interface {
	Send(ctx context.Context, message Message) error
}

// Client is a Sender for a Kannel gateway.
type Client struct {
	httpClient *httpclient.Client
}

// NewClient takes a sendsms URL with username, password and from in its query.
func NewClient(gatewayURL string) (*Client, error) {
	httpClient, err := httpclient.New(gatewayURL, requestTimeout)
	if err != nil {
		return nil, err
	}
	return &Client{httpClient: httpClient}, nil
}

// Send returns nil once the gateway has accepted or queued message. It refuses a text that does not
// fit in one SMS, which Kannel would truncate silently.
func (c *Client) Send(ctx context.Context, message Message) error {
	query := url.Values{"to": {message.To}, "text": {message.Text}, "charset": {"UTF-8"}}
	maxLength := maxGSMLength
	if strings.ContainsFunc(message.Text, isOutsideGSMAlphabet) {
		query.Set("coding", "2")
		maxLength = maxUCS2Length
	}
	if length := len(utf16.Encode([]rune(message.Text))); length > maxLength {
		return fmt.Errorf("send SMS: text length %d exceeds %d", length, maxLength)
	}
	if message.Validity > 0 {
		query.Set("validity", strconv.Itoa(int(math.Ceil(message.Validity.Minutes()))))
	}

	response, err := c.httpClient.Get(ctx, "", query)
	if err != nil {
		return fmt.Errorf("send SMS: %w", err)
	}
	// The body stays out of the error, because Kannel quotes the recipient in it.
	if response.StatusCode != http.StatusAccepted {
		return fmt.Errorf("send SMS: gateway returned status %d", response.StatusCode)
	}
	return nil
}

func isOutsideGSMAlphabet(character rune) bool {
	return !strings.ContainsRune(gsmAlphabet, character)
}
