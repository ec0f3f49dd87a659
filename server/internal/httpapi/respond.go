package httpapi

import (
	"context"
	"errors"
	"math"
	"net/http"
	"strconv"

	"github.com/gin-gonic/gin"

	"amberline/server/api"
	"amberline/server/internal/apperror"
	"amberline/server/internal/database"
	"amberline/server/internal/trip"
)

var statusByCode = map[apperror.Code]int{
	apperror.InvalidRequest:       http.StatusBadRequest,
	apperror.InvalidPhone:         http.StatusBadRequest,
	apperror.InvalidCode:          http.StatusBadRequest,
	apperror.InvalidImport:        http.StatusBadRequest,
	apperror.InvalidCredentials:   http.StatusUnauthorized,
	apperror.Unauthorized:         http.StatusUnauthorized,
	apperror.RegistrationRequired: http.StatusForbidden,
	apperror.DriverSuspended:      http.StatusForbidden,
	apperror.CrossOriginRequest:   http.StatusForbidden,
	apperror.NotFound:             http.StatusNotFound,
	apperror.DriverNotActive:      http.StatusConflict,
	apperror.InvalidTransition:    http.StatusConflict,
	apperror.TripInProgress:       http.StatusConflict,
	apperror.VersionConflict:      http.StatusConflict,
	apperror.Duplicate:            http.StatusConflict,
	apperror.BodyTooLarge:         http.StatusRequestEntityTooLarge,
	apperror.UnsupportedMediaType: http.StatusUnsupportedMediaType,
	apperror.RateLimited:          http.StatusTooManyRequests,
	apperror.Internal:             http.StatusInternalServerError,
	apperror.Unavailable:          http.StatusServiceUnavailable,
}

func respond(c *gin.Context, status int, body any) {
	c.JSON(status, body)
}

// respondNoContent ends a request whose only result is err.
func respondNoContent(c *gin.Context, err error) {
	if err != nil {
		respondError(c, err)
		return
	}
	c.Status(http.StatusNoContent)
}

// respondError ends a request. The text of an unexpected error goes only to the log.
func respondError(c *gin.Context, err error) {
	refusal := toAppError(err)
	hasClientLeft := errors.Is(c.Request.Context().Err(), context.Canceled)
	if refusal.Cause != nil && !hasClientLeft {
		_ = c.Error(refusal.Cause)
	}
	if refusal.RetryAfter > 0 {
		c.Header("Retry-After", strconv.Itoa(int(math.Ceil(refusal.RetryAfter.Seconds()))))
	}

	body := api.ErrorResponse{Error: api.ErrorDetail{Code: api.ErrorCode(refusal.Code), Message: refusal.Message}}
	if len(refusal.Fields) > 0 {
		body.Error.Fields = &refusal.Fields
	}
	if conflict, ok := errors.AsType[*trip.ConflictError](err); ok {
		body.Trip = new(toAPITrip(conflict.Trip))
	}
	c.AbortWithStatusJSON(statusByCode[refusal.Code], body)
}

func toAppError(err error) *apperror.Error {
	if refusal, ok := errors.AsType[*apperror.Error](err); ok {
		return refusal
	}
	switch {
	case database.IsUnavailable(err):
		return apperror.Wrap(apperror.Unavailable, "The service is unavailable. Try again shortly.", err)
	case database.IsInvalidText(err):
		// Validation cannot see a NUL inside a cursor, or under a repeated JSON key.
		return apperror.New(apperror.InvalidRequest, "The request must not contain a NUL character.")
	default:
		return apperror.Wrap(apperror.Internal, "Something went wrong on the server.", err)
	}
}
