package apptest

import (
	"context"
	"slices"
	"strings"
	"sync"

	"amberline/server/internal/sms"
)

// Outbox is an sms.Sender that records its messages.
type Outbox struct {
	mutex    sync.Mutex
	messages []sms.Message
	err      error
}

// Send implements sms.Sender.
func (o *Outbox) Send(_ context.Context, message sms.Message) error {
	o.mutex.Lock()
	defer o.mutex.Unlock()
	if o.err == nil {
		o.messages = append(o.messages, message)
	}
	return o.err
}

// SetError makes Send fail with err, or succeed again when err is nil.
func (o *Outbox) SetError(err error) {
	o.mutex.Lock()
	defer o.mutex.Unlock()
	o.err = err
}

// Messages returns the sent messages, oldest first.
func (o *Outbox) Messages() []sms.Message {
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
