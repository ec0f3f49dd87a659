// Package mailer sends plain-text email over SMTP.
package mailer

import (
	"context"
	"errors"
	"fmt"
	"net/url"
	"strconv"
	"time"

	"github.com/wneessen/go-mail"
)

// connectionTimeout applies to each of dialing, the handshake and sending.
const connectionTimeout = 10 * time.Second

var errInvalidURL = errors.New("must have the form smtp://[user:password@]host[:port], or smtps:// for implicit TLS")

// Message is one plain-text email.
type Message struct {
	To      string
	Subject string
	Text    string
}

// Sender sends email.
type Sender interface {
	Send(ctx context.Context, message Message) error
}

// Client is a Sender for an SMTP server.
type Client struct {
	smtpClient  *mail.Client
	fromAddress string
}

// NewClient takes an smtp:// URL, which uses STARTTLS, or an smtps:// URL, which uses implicit TLS.
// STARTTLS is mandatory when the URL has credentials.
func NewClient(smtpURL, fromAddress string) (*Client, error) {
	parsedURL, err := url.Parse(smtpURL)
	if err != nil || parsedURL.Hostname() == "" {
		return nil, errInvalidURL
	}

	options := []mail.Option{mail.WithTimeout(connectionTimeout)}
	switch {
	case parsedURL.Scheme == "smtps":
		options = append(options, mail.WithSSLPort(false))
	case parsedURL.Scheme != "smtp":
		return nil, errInvalidURL
	case parsedURL.User != nil:
		options = append(options, mail.WithTLSPortPolicy(mail.TLSMandatory))
	default:
		options = append(options, mail.WithTLSPolicy(mail.TLSOpportunistic))
	}
	if parsedURL.Port() != "" {
		port, err := strconv.Atoi(parsedURL.Port())
		if err != nil {
			return nil, errInvalidURL
		}
		options = append(options, mail.WithPort(port))
	}
	if parsedURL.User != nil {
		password, _ := parsedURL.User.Password()
		options = append(options,
			mail.WithSMTPAuth(mail.SMTPAuthAutoDiscover),
			mail.WithUsername(parsedURL.User.Username()),
			mail.WithPassword(password),
		)
	}

	smtpClient, err := mail.NewClient(parsedURL.Hostname(), options...)
	if err != nil {
		return nil, err
	}
	return &Client{smtpClient: smtpClient, fromAddress: fromAddress}, nil
}

// Send returns nil once the server has accepted message.
func (c *Client) Send(ctx context.Context, message Message) error {
	email := mail.NewMsg()
	if err := email.FromFormat("Amberline", c.fromAddress); err != nil {
		return fmt.Errorf("set sender: %w", err)
	}
	if err := email.To(message.To); err != nil {
		return fmt.Errorf("set recipient: %w", err)
	}
	email.Subject(message.Subject)
	email.SetBodyString(mail.TypeTextPlain, message.Text)

	// An error after the server's acceptance, such as a failed QUIT, must not cause a second email.
	if err := c.smtpClient.DialAndSendWithContext(ctx, email); err != nil && !email.IsDelivered() {
		return fmt.Errorf("send email: %w", err)
	}
	return nil
}
