package realtime

import (
	"context"
	"encoding/json"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"

	"amberline/server/internal/event"
)

const (
	reconnectDelay = 500 * time.Millisecond
	// A connection that is silent for probeInterval is pinged, since a dead one is silent too.
	probeInterval = 5 * time.Second
)

// Listen receives events on its own connection, and reconnects when that fails. It calls onListening after
// each connect. When ctx ends, it closes the sockets and returns.
func (h *Hub) Listen(ctx context.Context, connConfig *pgx.ConnConfig, onListening func()) {
	defer h.writers.Wait()
	for {
		err := h.receiveEvents(ctx, connConfig, onListening)
		wasListening := h.IsListening()
		h.closeSockets()
		if wasListening && ctx.Err() == nil {
			h.logger.Error("event listener disconnected; sockets are refused until it reconnects", "error", err)
		}
		select {
		case <-ctx.Done():
			return
		case <-time.After(reconnectDelay):
		}
	}
}

func (h *Hub) receiveEvents(ctx context.Context, connConfig *pgx.ConnConfig, onListening func()) error {
	conn, err := pgx.ConnectConfig(ctx, connConfig)
	if err != nil {
		return fmt.Errorf("connect: %w", err)
	}
	defer func() { _ = conn.Close(ctx) }()
	if _, err := conn.Exec(ctx, "LISTEN "+event.Channel); err != nil {
		return fmt.Errorf("listen on %s: %w", event.Channel, err)
	}
	h.startAccepting()
	h.logger.Info("event listener connected")
	onListening()

	for {
		if err := h.receiveOrProbe(ctx, conn); err != nil {
			return err
		}
	}
}

func (h *Hub) receiveOrProbe(ctx context.Context, conn *pgx.Conn) error {
	waitCtx, cancelWait := context.WithTimeout(ctx, probeInterval)
	defer cancelWait()
	notification, err := conn.WaitForNotification(waitCtx)
	if pgconn.Timeout(err) {
		pingCtx, cancelPing := context.WithTimeout(ctx, probeInterval)
		defer cancelPing()
		return conn.Ping(pingCtx)
	}
	if err != nil {
		return fmt.Errorf("wait for notification: %w", err)
	}

	var change event.Event
	if err := json.Unmarshal([]byte(notification.Payload), &change); err != nil {
		return fmt.Errorf("decode notification: %w", err)
	}
	h.deliver(change)
	return nil
}
