package httpapi

import (
	"cmp"
	"errors"
	"fmt"
	"log/slog"
	"net/http"
	"regexp"
	"runtime/debug"
	"strconv"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"
	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/promauto"
)

const requestIDHeader = "X-Request-Id"

var requestIDPattern = regexp.MustCompile(`^[\w-]{8,64}$`)

// observeRequests gives each request an id, a log line and a metric. They name the route and never the
// URL, whose query can hold coordinates or a phone number.
func observeRequests(logger *slog.Logger, registerer prometheus.Registerer) gin.HandlerFunc {
	durations := promauto.With(registerer).NewHistogramVec(prometheus.HistogramOpts{
		Name: "amberline_http_request_duration_seconds",
		Help: "Duration of HTTP requests.",
	}, []string{"method", "route", "status"})

	return func(c *gin.Context) {
		startedAt := time.Now()
		requestID := c.GetHeader(requestIDHeader)
		if !requestIDPattern.MatchString(requestID) {
			requestID = uuid.NewString()
		}
		c.Header(requestIDHeader, requestID)

		// Deferred, so that a response that is aborted by a panic is recorded too.
		defer func() {
			duration, status := time.Since(startedAt), c.Writer.Status()
			method, route := c.Request.Method, cmp.Or(c.FullPath(), "unmatched")
			if c.FullPath() == "" {
				// A client chooses the method freely, and each value would be a new time series.
				method = "other"
			}
			durations.WithLabelValues(method, route, strconv.Itoa(status)).Observe(duration.Seconds())

			level := slog.LevelInfo
			attributes := []slog.Attr{
				slog.String("requestId", requestID),
				slog.String("method", method),
				slog.String("route", route),
				slog.Int("status", status),
				slog.Float64("durationMs", float64(duration.Microseconds())/1000),
			}
			if lastError := c.Errors.Last(); lastError != nil {
				level = slog.LevelError
				attributes = append(attributes, slog.String("error", lastError.Error()))
			}
			logger.LogAttrs(c.Request.Context(), level, "request", attributes...)
		}()
		c.Next()
	}
}

// recoverPanics replaces Gin's recovery, which logs the request's URL and cookies.
func recoverPanics(c *gin.Context) {
	defer func() {
		recovered := recover()
		if err, ok := recovered.(error); ok && errors.Is(err, http.ErrAbortHandler) {
			panic(recovered)
		}
		if recovered != nil {
			respondError(c, fmt.Errorf("panic: %v\n%s", recovered, debug.Stack()))
		}
	}()
	c.Next()
}
