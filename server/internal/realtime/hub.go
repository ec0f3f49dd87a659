// Package realtime delivers the events of package event to the WebSockets of this instance.
package realtime

import (
	"context"
	"errors"
	"log/slog"
	"net/http"
	"slices"
	"sync"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"

	"amberline/server/internal/event"
)

// ErrRevoked is what a Renderer returns to close its socket with code 4401.
var ErrRevoked = errors.New("the socket's session has ended")

// Renderer returns the JSON value that one socket sends for an event, or nil to send nothing.
type Renderer func(ctx context.Context, change event.Event) (any, error)

// Hub tracks the open sockets by driver. It keeps sockets only while it receives events: a client fetches
// on every connect, so closing a socket is how it learns of events that it may have missed.
type Hub struct {
	logger   *slog.Logger
	upgrader websocket.Upgrader
	writers  sync.WaitGroup

	mutex       sync.RWMutex
	isListening bool
	sockets     map[uuid.UUID][]*socket
	socketCount int
}

// NewHub returns a Hub that accepts sockets once Listen runs.
func NewHub(logger *slog.Logger) *Hub {
	return &Hub{
		logger:  logger,
		sockets: map[uuid.UUID][]*socket{},
		upgrader: websocket.Upgrader{
			// Clients send only control frames, and an idle socket holds no write buffer.
			ReadBufferSize:   256,
			WriteBufferPool:  &sync.Pool{},
			HandshakeTimeout: writeTimeout,
			// The socket takes a bearer token and no cookie, so its origin does not matter.
			CheckOrigin: func(*http.Request) bool { return true },
			// The caller of Accept writes the error response.
			Error: func(http.ResponseWriter, *http.Request, int, error) {},
		},
	}
}

// IsListening reports whether the hub receives events.
func (h *Hub) IsListening() bool {
	h.mutex.RLock()
	defer h.mutex.RUnlock()
	return h.isListening
}

// CountSockets returns the number of open sockets.
func (h *Hub) CountSockets() int {
	h.mutex.RLock()
	defer h.mutex.RUnlock()
	return h.socketCount
}

// Accept upgrades a request to a driver's socket. It returns at once, which frees the request's goroutine
// and buffers. After an error, it has written no response.
func (h *Hub) Accept(writer http.ResponseWriter, request *http.Request, driverID uuid.UUID, render Renderer) error {
	conn, err := h.upgrader.Upgrade(writer, request, writer.Header())
	if err != nil {
		return err
	}
	accepted := newSocket(conn, render, h.logger)
	// The session may have ended between its check and the registration below.
	accepted.enqueue(&event.Event{Type: event.SessionChanged, DriverID: driverID})

	h.mutex.Lock()
	defer h.mutex.Unlock()
	if !h.isListening {
		accepted.abort()
		return nil
	}
	h.sockets[driverID] = append(h.sockets[driverID], accepted)
	h.socketCount++
	go accepted.readUntilClosed()
	h.writers.Go(func() {
		defer h.remove(driverID, accepted)
		accepted.writeUntilClosed()
	})
	return nil
}

func (h *Hub) remove(driverID uuid.UUID, closed *socket) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	h.socketCount--
	h.sockets[driverID] = slices.DeleteFunc(h.sockets[driverID], func(open *socket) bool { return open == closed })
	if len(h.sockets[driverID]) == 0 {
		delete(h.sockets, driverID)
	}
}

// deliver never blocks.
func (h *Hub) deliver(change event.Event) {
	h.mutex.RLock()
	defer h.mutex.RUnlock()
	for _, open := range h.sockets[change.DriverID] {
		open.enqueue(&change)
	}
}

func (h *Hub) startAccepting() {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	h.isListening = true
}

func (h *Hub) closeSockets() {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	h.isListening = false
	for _, driverSockets := range h.sockets {
		for _, open := range driverSockets {
			open.requestClose()
		}
	}
}
