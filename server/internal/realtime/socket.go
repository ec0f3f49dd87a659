package realtime

import (
	"context"
	"encoding/json"
	"errors"
	"log/slog"
	"time"

	"github.com/gorilla/websocket"

	"amberline/server/internal/event"
)

const (
	heartbeatInterval = 10 * time.Second
	pongTimeout       = 35 * time.Second
	writeTimeout      = 5 * time.Second
	renderTimeout     = 5 * time.Second
	maxQueuedEvents   = 256
	maxIncomingBytes  = 1024
	closeCodeRevoked  = 4401
)

// The app's JavaScript sees no protocol pings, so it needs a message to tell that the socket is alive.
var heartbeatMessage = json.RawMessage(`{"type":"heartbeat"}`)

// socket has one reader goroutine and one writer goroutine.
type socket struct {
	conn         *websocket.Conn
	render       Renderer
	logger       *slog.Logger
	events       chan *event.Event
	closing      <-chan struct{}
	requestClose func()
}

func newSocket(conn *websocket.Conn, render Renderer, logger *slog.Logger) *socket {
	lifetime, cancel := context.WithCancel(context.Background())
	return &socket{
		conn:         conn,
		render:       render,
		logger:       logger,
		events:       make(chan *event.Event, maxQueuedEvents),
		closing:      lifetime.Done(),
		requestClose: cancel,
	}
}

// enqueue closes a socket that has fallen behind, instead of blocking the others.
func (s *socket) enqueue(change *event.Event) {
	select {
	case s.events <- change:
	default:
		s.abort()
	}
}

// abort closes the connection without a close frame, which also interrupts a blocked write.
func (s *socket) abort() {
	s.requestClose()
	_ = s.conn.Close()
}

// readUntilClosed discards messages. Reading is what processes pongs and the client's close frame.
func (s *socket) readUntilClosed() {
	defer s.requestClose()
	extendDeadline := func(string) error { return s.conn.SetReadDeadline(time.Now().Add(pongTimeout)) }
	s.conn.SetReadLimit(maxIncomingBytes)
	s.conn.SetPongHandler(extendDeadline)
	err := extendDeadline("")
	for err == nil {
		_, _, err = s.conn.NextReader()
	}
}

func (s *socket) writeUntilClosed() {
	defer s.abort()
	closeCode := websocket.CloseServiceRestart
	if err := s.writeMessages(); errors.Is(err, ErrRevoked) {
		closeCode = closeCodeRevoked
	}
	// This fails only when the connection is already broken.
	_ = s.conn.WriteControl(websocket.CloseMessage, websocket.FormatCloseMessage(closeCode, ""), time.Now().Add(time.Second))
}

func (s *socket) writeMessages() error {
	heartbeats := time.NewTicker(heartbeatInterval)
	defer heartbeats.Stop()

	err := s.writeJSON(heartbeatMessage)
	for err == nil {
		select {
		case <-s.closing:
			return nil
		case change := <-s.events:
			err = s.writeEvent(*change)
		case <-heartbeats.C:
			err = errors.Join(
				s.writeJSON(heartbeatMessage),
				s.conn.WriteControl(websocket.PingMessage, nil, time.Now().Add(writeTimeout)))
		}
	}
	return err
}

func (s *socket) writeEvent(change event.Event) error {
	ctx, cancel := context.WithTimeout(context.Background(), renderTimeout)
	defer cancel()
	message, err := s.render(ctx, change)
	if err != nil && !errors.Is(err, ErrRevoked) {
		s.logger.Warn("closing a socket whose event could not be loaded", "driverId", change.DriverID, "error", err)
	}
	if err != nil || message == nil {
		return err
	}
	return s.writeJSON(message)
}

func (s *socket) writeJSON(message any) error {
	if err := s.conn.SetWriteDeadline(time.Now().Add(writeTimeout)); err != nil {
		return err
	}
	return s.conn.WriteJSON(message)
}
