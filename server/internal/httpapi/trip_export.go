package httpapi

import (
	"net/http"

	"github.com/gin-gonic/gin"

	"amberline/server/api"
)

// ExportTrips handles GET /dispatch/trips/export.
func (h *Handlers) ExportTrips(c *gin.Context, params api.ExportTripsParams) {
	c.Header("Content-Type", "text/csv; charset=utf-8")
	c.Header("Content-Disposition", `attachment; filename="amberline-trips.csv"`)
	filter := toTripFilter(params.Status, params.DriverID, params.From, params.To, params.Q)
	err := h.TripCSV.Export(c.Request.Context(), filter, c.Writer)
	if err == nil {
		return
	}
	if c.Writer.Written() {
		// Only a broken connection tells the client that its file is incomplete.
		_ = c.Error(err)
		panic(http.ErrAbortHandler)
	}
	c.Writer.Header().Del("Content-Type")
	c.Writer.Header().Del("Content-Disposition")
	respondError(c, err)
}
