package realtime

import (
	"bufio"
	"net"
	"net/http"
	"net/http/httptest"
	"testing"
	"testing/synctest"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

// pipeResponse is a response whose hijacked connection is one end of a net.Pipe.
type pipeResponse struct {
	http.ResponseWriter
	conn net.Conn
}

func (r pipeResponse) Hijack() (net.Conn, *bufio.ReadWriter, error) {
	return r.conn, bufio.NewReadWriter(bufio.NewReader(r.conn), bufio.NewWriter(r.conn)), nil
}

// openPipeSocket connects in memory, because synctest's clock does not advance during network I/O.
func openPipeSocket(t *testing.T) *websocket.Conn {
	t.Helper()
	hub := startHub(t)
	clientEnd, serverEnd := net.Pipe()
	go func() {
		request, err := http.ReadRequest(bufio.NewReader(serverEnd))
		if assert.NoError(t, err) {
			assert.NoError(t, hub.Accept(pipeResponse{httptest.NewRecorder(), serverEnd}, request, uuid.New(), renderAssignments))
		}
	}()
	dialer := websocket.Dialer{NetDial: func(string, string) (net.Conn, error) { return clientEnd, nil }}
	conn, response, err := dialer.Dial("ws://amberline.invalid/ws", nil)
	require.NoError(t, err)
	require.NoError(t, response.Body.Close())
	t.Cleanup(func() { _ = conn.Close() })
	return conn
}

func TestHeartbeatComesOnConnectAndEveryTenSeconds(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		conn := openPipeSocket(t)
		connectedAt := time.Now()

		for elapsed := time.Duration(0); elapsed <= 3*time.Minute; elapsed += 10 * time.Second {
			_, message, err := conn.ReadMessage()

			require.NoError(t, err)
			require.JSONEq(t, `{"type":"heartbeat"}`, string(message))
			require.Equal(t, elapsed, time.Since(connectedAt))
		}
	})
}

func TestSocketThatAnswersNoPingIsClosed(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		conn := openPipeSocket(t)
		connectedAt := time.Now()
		conn.SetPingHandler(func(string) error { return nil })
		require.NoError(t, conn.SetReadDeadline(connectedAt.Add(time.Minute)))

		var err error
		for err == nil {
			_, _, err = conn.ReadMessage()
		}

		assert.True(t, websocket.IsCloseError(err, websocket.CloseServiceRestart), "error: %v", err)
		assert.Equal(t, pongTimeout, time.Since(connectedAt))
	})
}
