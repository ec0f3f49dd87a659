package httpapi

import (
	"context"
	"net/http"

	"github.com/gin-gonic/gin"

	"amberline/server/api"
	"amberline/server/internal/database"
	"amberline/server/internal/location"
	"amberline/server/internal/trip"
)

// SyncTrips handles GET /trips.
func (h *Handlers) SyncTrips(c *gin.Context, params api.SyncTripsParams) {
	changes, err := h.Trips.Sync(c.Request.Context(), getDriver(c).ID, params.UpdatedSince)
	if err != nil {
		respondError(c, err)
		return
	}
	respond(c, http.StatusOK, api.TripSync{
		Trips:              mapSlice(changes.Trips, toAPITrip),
		NonTerminalTripIds: changes.NonTerminalIDs,
		NextUpdatedSince:   changes.NextUpdatedSince,
	})
}

// GetTrip handles GET /trips/{id}.
func (h *Handlers) GetTrip(c *gin.Context, id api.ID) {
	own, err := h.Trips.GetOwn(c.Request.Context(), getDriver(c).ID, id)
	respondTrip(c, own, err)
}

// AcceptTrip handles POST /trips/{id}/accept.
func (h *Handlers) AcceptTrip(c *gin.Context, id api.ID) {
	handleTransition(c, id, h.Trips.Accept)
}

// StartTrip handles POST /trips/{id}/start.
func (h *Handlers) StartTrip(c *gin.Context, id api.ID) {
	handleTransition(c, id, h.Trips.Start)
}

// CompleteTrip handles POST /trips/{id}/complete.
func (h *Handlers) CompleteTrip(c *gin.Context, id api.ID) {
	handleTransition(c, id, h.Trips.Complete)
}

func handleTransition(c *gin.Context, id api.ID, apply func(context.Context, trip.Transition) (trip.Trip, error)) {
	var body api.TransitionRequest
	if !bindJSON(c, &body) {
		return
	}
	now := database.Now()
	request := trip.Transition{DriverID: getDriver(c).ID, TripID: id, OccurredAt: now}
	if body.OccurredAt != nil {
		request.OccurredAt = location.PhoneClock{SentAt: body.SentAt, ReceivedAt: now}.Correct(*body.OccurredAt)
	}
	changed, err := apply(c.Request.Context(), request)
	respondTrip(c, changed, err)
}

func respondTrip(c *gin.Context, result trip.Trip, err error) {
	if err != nil {
		respondError(c, err)
		return
	}
	respond(c, http.StatusOK, toAPITrip(result))
}
