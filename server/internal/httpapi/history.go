package httpapi

import (
	"net/http"
	"strings"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/oapi-codegen/runtime/types"

	"amberline/server/api"
	"amberline/server/internal/apperror"
	"amberline/server/internal/trip"
)

// GetHistory handles GET /history.
func (h *Handlers) GetHistory(c *gin.Context, params api.GetHistoryParams) {
	timeZone, err := parseTimeZone(getOrZero(params.TimeZone))
	if err != nil {
		respondError(c, err)
		return
	}
	history, err := h.Trips.GetHistory(c.Request.Context(), trip.HistoryQuery{
		DriverID: getDriver(c).ID,
		From:     params.From,
		To:       params.To,
		TimeZone: timeZone,
		Cursor:   params.Cursor,
	})
	if err != nil {
		respondError(c, err)
		return
	}
	respond(c, http.StatusOK, api.HistoryPage{
		Trips:      mapSlice(history.Trips, toAPITrip),
		NextCursor: history.NextCursor,
		Totals: api.HistoryTotals{
			TripCount: history.Totals.TripCount,
			DistanceM: history.Totals.DistanceM,
			DurationS: history.Totals.DurationS,
		},
		DailyTotals: mapSlice(history.DailyTotals, toAPIDailyTotal),
	})
}

// parseTimeZone takes an IANA name, or an offset such as GMT+05:30, which is how a phone names a custom zone.
// An empty name is UTC.
func parseTimeZone(name string) (*time.Location, error) {
	if midnight, err := time.Parse("-07:00", strings.TrimPrefix(name, "GMT")); err == nil {
		_, offsetS := midnight.Zone()
		return time.FixedZone(name, offsetS), nil
	}
	timeZone, err := time.LoadLocation(name)
	if err != nil || timeZone == time.Local {
		return nil, apperror.NewFieldError("timeZone", "must be an IANA time zone or a UTC offset")
	}
	return timeZone, nil
}

func toAPIDailyTotal(source trip.DailyTotal) api.DailyTotal {
	return api.DailyTotal{
		Date:      types.Date{Time: source.Date},
		TripCount: source.TripCount,
		DistanceM: source.DistanceM,
		DurationS: source.DurationS,
	}
}
