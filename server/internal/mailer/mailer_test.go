package mailer_test

import (
	"bytes"
	"io"
	"net"
	"net/mail"
	"net/textproto"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"amberline/server/internal/mailer"
)

var message = mailer.Message{To: "support@example.com", Subject: "Flat tire", Text: "On Oak Street"}

// startSMTPServer serves one session without TLS. It answers failingCommand with an error.
func startSMTPServer(t *testing.T, failingCommand string) (address string, emails <-chan []byte) {
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	t.Cleanup(func() { _ = listener.Close() })

	receivedEmails := make(chan []byte, 1)
	go func() {
		connection, err := listener.Accept()
		if err != nil {
			return
		}
		defer func() { _ = connection.Close() }()
		serveSMTPSession(textproto.NewConn(connection), failingCommand, receivedEmails)
	}()
	return listener.Addr().String(), receivedEmails
}

func serveSMTPSession(session *textproto.Conn, failingCommand string, emails chan<- []byte) {
	reply := "220 ready"
	for session.PrintfLine("%s", reply) == nil {
		line, err := session.ReadLine()
		if err != nil {
			return
		}
		reply = "250 ok"
		switch command, _, _ := strings.Cut(line, " "); command {
		case failingCommand:
			reply = "451 failed"
		case "DATA":
			_ = session.PrintfLine("354 continue")
			email, _ := session.ReadDotBytes()
			emails <- email
		case "QUIT":
			reply = "221 closing"
		}
	}
}

func sendMessage(t *testing.T, smtpURL string, message mailer.Message) error {
	client, err := mailer.NewClient(smtpURL, "amberline@example.com")
	require.NoError(t, err)
	return client.Send(t.Context(), message)
}

func TestNewClientRejectsInvalidURL(t *testing.T) {
	for _, smtpURL := range []string{"localhost:25", "http://localhost", "smtp://", "smtp://localhost:99999"} {
		_, err := mailer.NewClient(smtpURL, "amberline@example.com")
		assert.Error(t, err, smtpURL)
	}
}

func TestSendDeliversMessage(t *testing.T) {
	address, emails := startSMTPServer(t, "")

	require.NoError(t, sendMessage(t, "smtp://"+address, message))

	email, err := mail.ReadMessage(bytes.NewReader(<-emails))
	require.NoError(t, err)
	body, err := io.ReadAll(email.Body)
	require.NoError(t, err)
	assert.Equal(t, "<support@example.com>", email.Header.Get("To"))
	assert.Equal(t, "Flat tire", email.Header.Get("Subject"))
	assert.Equal(t, "On Oak Street\n", string(body))
}

func TestSendKeepsLineBreakInSubjectFromAddingHeader(t *testing.T) {
	address, emails := startSMTPServer(t, "")

	err := sendMessage(t, "smtp://"+address, mailer.Message{To: message.To, Subject: "Hello\r\nBcc: other@example.com"})

	require.NoError(t, err)
	email, err := mail.ReadMessage(bytes.NewReader(<-emails))
	require.NoError(t, err)
	assert.Empty(t, email.Header.Get("Bcc"))
}

func TestSendReportsRejectedRecipient(t *testing.T) {
	address, _ := startSMTPServer(t, "RCPT")

	assert.ErrorContains(t, sendMessage(t, "smtp://"+address, message), "451")
}

func TestSendSucceedsWhenOnlyQuitFails(t *testing.T) {
	address, _ := startSMTPServer(t, "QUIT")

	assert.NoError(t, sendMessage(t, "smtp://"+address, message))
}

func TestSendWithCredentialsRequiresTLS(t *testing.T) {
	address, _ := startSMTPServer(t, "")

	assert.ErrorContains(t, sendMessage(t, "smtp://user:secret@"+address, message), "STARTTLS")
}
