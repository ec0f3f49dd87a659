package httpapi

import (
	"context"
	"errors"
	"net/http"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"
	"github.com/gorilla/websocket"

	"amberline/server/api"
	"amberline/server/internal/apperror"
	"amberline/server/internal/event"
	"amberline/server/internal/realtime"
	"amberline/server/internal/trip"
)

// OpenEventSocket handles GET /ws.
func (h *Handlers) OpenEventSocket(c *gin.Context) {
	if !h.Hub.IsListening() {
		respondError(c, errNotListening)
		return
	}
	// The upgrader writes the response itself, so this status is only for the log and the metrics.
	c.Status(http.StatusSwitchingProtocols)
	err := h.Hub.Accept(c.Writer, c.Request, getDriver(c).ID, h.newEventRenderer(getSession(c).ID))
	// After any other error the connection is already closed.
	if _, ok := errors.AsType[websocket.HandshakeError](err); ok {
		respondError(c, apperror.New(apperror.InvalidRequest, "This route needs a WebSocket handshake."))
	}
}

// newEventRenderer checks the session for each event, so an ended session never receives data.
func (h *Handlers) newEventRenderer(sessionID uuid.UUID) realtime.Renderer {
	return func(ctx context.Context, change event.Event) (any, error) {
		session, err := h.Auth.GetSession(ctx, sessionID)
		if apperror.HasCode(err, apperror.Unauthorized) || apperror.HasCode(err, apperror.DriverSuspended) {
			return nil, realtime.ErrRevoked
		}
		if err != nil {
			return nil, err
		}

		message := api.DriverEvent{Type: api.DriverEventType(change.Type)}
		switch change.Type {
		case event.DriverUpdated:
			message.Driver = new(toAPIDriver(*session.Driver))
		case event.TripRemoved:
			message.TripID = &change.TripID
		case event.TripAssigned, event.TripUpdated, event.TripCancelled:
			own, err := h.Trips.GetOwn(ctx, change.DriverID, change.TripID)
			if errors.Is(err, trip.ErrNotFound) {
				// The trip has been reassigned since, and its trip.removed follows.
				return nil, nil
			}
			if err != nil {
				return nil, err
			}
			message.Trip = new(toAPITrip(own))
		default:
			return nil, nil
		}
		return message, nil
	}
}
