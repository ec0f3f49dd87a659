package apptest

import (
	"context"
	"slices"
	"strings"
	"sync"
)

// Outbox is an sms.Sender or mailer.Sender that records its messages.
type Outbox[Message any] struct {
	mutex    sync.Mutex
	messages []Message
	err      error
}

// Send records message, unless an error is set.
func (o *Outbox[Message]) Send(_ context.Context, message Message) error {
	o.mutex.Lock()
	defer o.mutex.Unlock()
	if o.err == nil {
		o.messages = append(o.messages, message)
	}
	return o.err
}

// SetError makes Send fail with err, or succeed again when err is nil.
func (o *Outbox[Message]) SetError(err error) {
	o.mutex.Lock()
	defer o.mutex.Unlock()
	o.err = err
}

// Messages returns the sent messages, oldest first.
func (o *Outbox[Message]) Messages() []Message {
	o.mutex.Lock()
	defer o.mutex.Unlock()
	return slices.Clone(o.messages)
}

// LogBuffer records a server's log.
type LogBuffer struct {
	mutex sync.Mutex
	text  strings.Builder
}

func (b *LogBuffer) Write(line []byte) (int, error) {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	return b.text.Write(line)
}

func (b *LogBuffer) String() string {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	return b.text.String()
}

func (b *LogBuffer) getErrorLines() string {
	lines := slices.DeleteFunc(strings.Split(b.String(), "\n"), func(line string) bool {
		return !strings.Contains(line, `"error":`)
	})
	return strings.Join(lines, "\n")
}
