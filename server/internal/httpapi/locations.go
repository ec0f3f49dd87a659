package httpapi

import (
	"net/http"
	"time"

	"github.com/gin-gonic/gin"

	"amberline/server/api"
	"amberline/server/internal/database"
	"amberline/server/internal/location"
	"amberline/server/internal/trip"
)

// UploadLocations handles POST /locations.
func (h *Handlers) UploadLocations(c *gin.Context) {
	var body api.LocationBatch
	if !bindJSON(c, &body) {
		return
	}
	upload, err := h.Trips.RecordPoints(c.Request.Context(), location.Batch{
		TripID:   body.TripID,
		DriverID: getDriver(c).ID,
		Points:   mapSlice(body.Points, toLocationPoint),
		Clock:    location.PhoneClock{SentAt: body.SentAt, ReceivedAt: database.Now()},
	})
	if err != nil {
		respondError(c, err)
		return
	}
	respond(c, http.StatusOK, api.LocationBatchResult{
		StoredCount:      upload.StoredCount,
		RejectedCount:    upload.RejectedCount,
		IsTripInProgress: upload.IsTripInProgress,
	})
}

// GetTripPath handles GET /trips/{id}/path.
func (h *Handlers) GetTripPath(c *gin.Context, id api.ID) {
	path, err := h.Trips.GetOwnPath(c.Request.Context(), getDriver(c).ID, id)
	respondPath(c, path, err)
}

// GetDispatchTripPath handles GET /dispatch/trips/{id}/path.
func (h *Handlers) GetDispatchTripPath(c *gin.Context, id api.ID, params api.GetDispatchTripPathParams) {
	path, err := h.Trips.GetPath(c.Request.Context(), id, params.DriverID)
	respondPath(c, path, err)
}

// ListLatestLocations handles GET /dispatch/locations/latest.
func (h *Handlers) ListLatestLocations(c *gin.Context) {
	locations, err := h.Trips.ListLatestLocations(c.Request.Context())
	if err != nil {
		respondError(c, err)
		return
	}
	respond(c, http.StatusOK, api.LatestLocationList{Locations: mapSlice(locations, toAPILatestLocation)})
}

func respondPath(c *gin.Context, path trip.DrivenPath, err error) {
	if err != nil {
		respondError(c, err)
		return
	}
	respond(c, http.StatusOK, api.TripPath{Polyline: path.Polyline, PointCount: path.PointCount})
}

func toLocationPoint(source api.LocationPoint) location.Point {
	return location.Point{
		Fix:       location.Fix{Lat: source.Lat, Lng: source.Lng, RecordedAt: source.RecordedAt},
		AccuracyM: source.AccuracyM,
		SpeedMps:  source.SpeedMps,
		Heading:   source.Heading,
	}
}

func toAPILatestLocation(source location.Latest) api.LatestLocation {
	return api.LatestLocation{
		TripID:     source.TripID,
		DriverID:   source.DriverID,
		DriverName: source.DriverName,
		Plate:      source.Plate,
		Lat:        source.Lat,
		Lng:        source.Lng,
		Heading:    source.Heading,
		SpeedMps:   source.SpeedMps,
		AgeS:       max(0, int(time.Since(source.CorrectedAt).Seconds())),
	}
}
