package apptest

import (
	"encoding/json"
	"strings"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"

	"amberline/server/api"
)

// Socket is a driver's WebSocket.
type Socket struct {
	t    testing.TB
	conn *websocket.Conn
}

// OpenSocket connects and reads the first heartbeat, after which the socket receives every event.
func (c *Client) OpenSocket() *Socket {
	c.t.Helper()
	conn, response, err := websocket.DefaultDialer.Dial("ws"+strings.TrimPrefix(c.baseURL, "http")+"/ws", c.Header)
	require.NoError(c.t, err)
	require.NoError(c.t, response.Body.Close())
	c.t.Cleanup(func() { _ = conn.Close() })

	socket := &Socket{t: c.t, conn: conn}
	require.NoError(c.t, conn.SetReadDeadline(time.Now().Add(Timeout)))
	first, err := socket.readMessage()
	require.NoError(c.t, err)
	require.Equal(c.t, api.DriverEventTypeHeartbeat, first.Type)
	return socket
}

// ExpectEvent requires the type of the next event that is not a heartbeat.
func (s *Socket) ExpectEvent(eventType api.DriverEventType) api.DriverEvent {
	s.t.Helper()
	received, err := s.readEvent()
	require.NoError(s.t, err)
	require.Equal(s.t, eventType, received.Type)
	return received
}

// ExpectClose requires that the server closes the socket with a code, before any other event.
func (s *Socket) ExpectClose(code int) {
	s.t.Helper()
	received, err := s.readEvent()
	require.True(s.t, websocket.IsCloseError(err, code), "event: %+v, error: %v", received, err)
}

func (s *Socket) readEvent() (api.DriverEvent, error) {
	require.NoError(s.t, s.conn.SetReadDeadline(time.Now().Add(Timeout)))
	for {
		received, err := s.readMessage()
		if err != nil || received.Type != api.DriverEventTypeHeartbeat {
			return received, err
		}
	}
}

func (s *Socket) readMessage() (api.DriverEvent, error) {
	_, message, err := s.conn.ReadMessage()
	if err != nil {
		return api.DriverEvent{}, err
	}
	var untyped any
	require.NoError(s.t, json.Unmarshal(message, &untyped))
	require.NoError(s.t, validateEvent(untyped))
	var received api.DriverEvent
	require.NoError(s.t, json.Unmarshal(message, &received))
	return received, nil
}
