package httpapi

import (
	"net/http"

	"github.com/gin-gonic/gin"

	"amberline/server/api"
	"amberline/server/internal/stop"
)

// ListSavedStops handles GET /dispatch/stops.
func (h *Handlers) ListSavedStops(c *gin.Context) {
	stops, err := h.Stops.List(c.Request.Context())
	if err != nil {
		respondError(c, err)
		return
	}
	respond(c, http.StatusOK, api.SavedStopList{Stops: mapSlice(stops, toAPISavedStop)})
}

// CreateSavedStop handles POST /dispatch/stops.
func (h *Handlers) CreateSavedStop(c *gin.Context) {
	var body api.SavedStopRequest
	if !bindJSON(c, &body) {
		return
	}
	created, err := h.Stops.Create(c.Request.Context(), stop.SavedStop{
		Label: body.Label, Address: body.Address, Lat: body.Lat, Lng: body.Lng,
	})
	if err != nil {
		respondError(c, err)
		return
	}
	respond(c, http.StatusCreated, toAPISavedStop(created))
}

// UpdateSavedStop handles PUT /dispatch/stops/{id}.
func (h *Handlers) UpdateSavedStop(c *gin.Context, id api.ID) {
	var body api.SavedStopRequest
	if !bindJSON(c, &body) {
		return
	}
	replaced, err := h.Stops.Replace(c.Request.Context(), stop.SavedStop{
		ID: id, Label: body.Label, Address: body.Address, Lat: body.Lat, Lng: body.Lng,
	})
	if err != nil {
		respondError(c, err)
		return
	}
	respond(c, http.StatusOK, toAPISavedStop(replaced))
}

// DeleteSavedStop handles DELETE /dispatch/stops/{id}.
func (h *Handlers) DeleteSavedStop(c *gin.Context, id api.ID) {
	if err := h.Stops.Delete(c.Request.Context(), id); err != nil {
		respondError(c, err)
		return
	}
	c.Status(http.StatusNoContent)
}

func toAPISavedStop(saved stop.SavedStop) api.SavedStop {
	return api.SavedStop{ID: saved.ID, Label: saved.Label, Address: saved.Address, Lat: saved.Lat, Lng: saved.Lng}
}
