package httpapi

import (
	"net/http"

	"github.com/gin-gonic/gin"

	"amberline/server/api"
	"amberline/server/internal/trip"
)

// ListTrips handles GET /dispatch/trips.
func (h *Handlers) ListTrips(c *gin.Context, params api.ListTripsParams) {
	filter := toTripFilter(params.Status, params.DriverID, params.From, params.To, params.Q)
	isAscending := getOrZero(params.Order) == api.ListTripsParamsOrderAsc
	trips, nextCursor, err := h.Trips.List(c.Request.Context(), filter, isAscending, params.Cursor)
	if err != nil {
		respondError(c, err)
		return
	}
	respond(c, http.StatusOK, api.DispatchTripPage{Trips: mapSlice(trips, toAPIDispatchTrip), NextCursor: nextCursor})
}

// CreateTrip handles POST /dispatch/trips.
func (h *Handlers) CreateTrip(c *gin.Context) {
	var body api.TripCreateRequest
	if !bindJSON(c, &body) {
		return
	}
	details, err := h.Trips.Create(c.Request.Context(), getDispatcherActor(c), trip.Draft{
		ID:              body.ID,
		DriverID:        body.DriverID,
		Reference:       body.Reference,
		ScheduledAt:     body.ScheduledAt,
		Pickup:          toTripStop(body.Pickup),
		Dropoff:         toTripStop(body.Dropoff),
		PassengerCount:  body.PassengerCount,
		Notes:           body.Notes,
		PlannedPolyline: body.PlannedPolyline,
	})
	if err != nil {
		respondError(c, err)
		return
	}
	respond(c, http.StatusCreated, toAPIDispatchTrip(details))
}

// GetDispatchTrip handles GET /dispatch/trips/{id}.
func (h *Handlers) GetDispatchTrip(c *gin.Context, id api.ID) {
	details, err := h.Trips.GetDetails(c.Request.Context(), id)
	respondDispatchTrip(c, details, err)
}

// UpdateTrip handles PATCH /dispatch/trips/{id}.
func (h *Handlers) UpdateTrip(c *gin.Context, id api.ID) {
	var body api.TripPatch
	if !bindJSON(c, &body) {
		return
	}
	patch := trip.Patch{
		Version:         body.Version,
		Reference:       body.Reference,
		ScheduledAt:     body.ScheduledAt,
		PassengerCount:  body.PassengerCount,
		Notes:           body.Notes,
		PlannedPolyline: body.PlannedPolyline,
	}
	if body.Pickup != nil {
		patch.Pickup = new(toTripStop(*body.Pickup))
	}
	if body.Dropoff != nil {
		patch.Dropoff = new(toTripStop(*body.Dropoff))
	}
	details, err := h.Trips.Edit(c.Request.Context(), getDispatcherActor(c), id, patch)
	respondDispatchTrip(c, details, err)
}

// AssignTrip handles POST /dispatch/trips/{id}/assign.
func (h *Handlers) AssignTrip(c *gin.Context, id api.ID) {
	var body api.AssignRequest
	if !bindJSON(c, &body) {
		return
	}
	details, err := h.Trips.Assign(c.Request.Context(), getDispatcherActor(c), id, body.DriverID, body.Version)
	respondDispatchTrip(c, details, err)
}

// CancelTrip handles POST /dispatch/trips/{id}/cancel.
func (h *Handlers) CancelTrip(c *gin.Context, id api.ID) {
	var body api.CancelRequest
	if !bindJSON(c, &body) {
		return
	}
	details, err := h.Trips.Cancel(c.Request.Context(), getDispatcherActor(c), id, body.Reason)
	respondDispatchTrip(c, details, err)
}

// CompleteTripByDispatch handles POST /dispatch/trips/{id}/complete.
func (h *Handlers) CompleteTripByDispatch(c *gin.Context, id api.ID) {
	var body api.DispatchCompleteRequest
	if !bindJSON(c, &body) {
		return
	}
	details, err := h.Trips.CompleteAsDispatch(c.Request.Context(), getDispatcherActor(c), id, body.CompletedAt)
	respondDispatchTrip(c, details, err)
}

// GetTripAuditLog handles GET /dispatch/trips/{id}/audit-log.
func (h *Handlers) GetTripAuditLog(c *gin.Context, id api.ID) {
	entries, err := h.Trips.GetAuditLog(c.Request.Context(), id)
	if err != nil {
		respondError(c, err)
		return
	}
	respond(c, http.StatusOK, api.AuditLog{Entries: mapSlice(entries, toAPIAuditEntry)})
}

func respondDispatchTrip(c *gin.Context, details trip.Details, err error) {
	if err != nil {
		respondError(c, err)
		return
	}
	respond(c, http.StatusOK, toAPIDispatchTrip(details))
}
