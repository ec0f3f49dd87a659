package realtime

import (
	"context"
	"log/slog"
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"amberline/server/internal/event"
)

const testTimeout = 20 * time.Second

func startHub(t *testing.T) *Hub {
	t.Helper()
	hub := NewHub(slog.New(slog.DiscardHandler))
	hub.startAccepting()
	t.Cleanup(func() {
		hub.closeSockets()
		hub.writers.Wait()
	})
	return hub
}

// openSocket returns a client that has read its first heartbeat.
func openSocket(t *testing.T, hub *Hub, driverID uuid.UUID, render Renderer) *websocket.Conn {
	t.Helper()
	server := httptest.NewServer(http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		assert.NoError(t, hub.Accept(writer, request, driverID, render))
	}))
	t.Cleanup(server.Close)
	conn, response, err := websocket.DefaultDialer.Dial("ws"+strings.TrimPrefix(server.URL, "http"), nil)
	require.NoError(t, err)
	require.NoError(t, response.Body.Close())
	t.Cleanup(func() { _ = conn.Close() })
	require.NoError(t, conn.SetReadDeadline(time.Now().Add(testTimeout)))
	_, _, err = conn.ReadMessage()
	require.NoError(t, err)
	return conn
}

func renderAssignments(_ context.Context, change event.Event) (any, error) {
	if change.Type != event.TripAssigned {
		return nil, nil
	}
	return change, nil
}

func TestSlowSocketIsClosedAndBlocksNoOther(t *testing.T) {
	hub := startHub(t)
	slowDriverID, otherDriverID := uuid.New(), uuid.New()
	slow := openSocket(t, hub, slowDriverID, func(context.Context, event.Event) (any, error) {
		<-t.Context().Done()
		return nil, nil
	})
	other := openSocket(t, hub, otherDriverID, renderAssignments)

	for range maxQueuedEvents + 1 {
		hub.deliver(event.Event{Type: event.TripAssigned, DriverID: slowDriverID})
	}
	hub.deliver(event.Event{Type: event.TripAssigned, DriverID: otherDriverID})

	var received event.Event
	require.NoError(t, other.ReadJSON(&received))
	assert.Equal(t, otherDriverID, received.DriverID)
	_, _, err := slow.ReadMessage()
	assert.True(t, websocket.IsCloseError(err, websocket.CloseAbnormalClosure), "error: %v", err)
}

func TestSocketThatItsClientClosedIsForgotten(t *testing.T) {
	hub := startHub(t)
	conn := openSocket(t, hub, uuid.New(), renderAssignments)

	require.NoError(t, conn.Close())

	require.Eventually(t, func() bool { return hub.CountSockets() == 0 }, testTimeout, 10*time.Millisecond)
	assert.Empty(t, hub.sockets)
}
