package main

import (
	"context"
	"net/http"
	"sync"
	"time"

	"github.com/gin-gonic/gin"

	"amberline/server/internal/mailer"
	"amberline/server/internal/sms"
)

const maxOutboxLength = 1000

type sentMessage struct {
	To      string    `json:"to"`
	Subject string    `json:"subject,omitempty"`
	Text    string    `json:"text"`
	SentAt  time.Time `json:"sentAt"`
}

// outbox keeps the latest messages in memory, newest first.
type outbox struct {
	mutex    sync.Mutex
	messages []sentMessage
}

func (o *outbox) addMessage(message sentMessage) {
	o.mutex.Lock()
	defer o.mutex.Unlock()
	o.messages = append([]sentMessage{message}, o.messages[:min(len(o.messages), maxOutboxLength-1)]...)
}

func (o *outbox) serveMessages(c *gin.Context) {
	o.mutex.Lock()
	messages := append([]sentMessage{}, o.messages...)
	o.mutex.Unlock()
	c.JSON(http.StatusOK, gin.H{"messages": messages})
}

// smsOutbox stands in for the SMS gateway.
type smsOutbox struct {
	outbox
}

func (o *smsOutbox) Send(_ context.Context, message sms.Message) error {
	o.addMessage(sentMessage{To: message.To, Text: message.Text, SentAt: time.Now()})
	return nil
}

// mailOutbox stands in for the SMTP server.
type mailOutbox struct {
	outbox
}

func (o *mailOutbox) Send(_ context.Context, message mailer.Message) error {
	o.addMessage(sentMessage{To: message.To, Subject: message.Subject, Text: message.Text, SentAt: time.Now()})
	return nil
}
