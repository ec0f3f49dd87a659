// Package apperror defines the errors that a client may see. Any other error is reported as internal.
package apperror

import (
	"errors"
	"time"
)

// Code is a value of ErrorCode in openapi.yaml.
type Code string

// The error codes of the API.
const (
	InvalidRequest       Code = "invalid_request"
	InvalidPhone         Code = "invalid_phone"
	InvalidCode          Code = "invalid_code"
	InvalidCredentials   Code = "invalid_credentials" //nolint:gosec // An error code, not a credential.
	InvalidImport        Code = "invalid_import"
	Unauthorized         Code = "unauthorized"
	RegistrationRequired Code = "registration_required"
	DriverSuspended      Code = "driver_suspended"
	DriverNotActive      Code = "driver_not_active"
	CrossOriginRequest   Code = "cross_origin_request"
	NotFound             Code = "not_found"
	InvalidTransition    Code = "invalid_transition"
	TripInProgress       Code = "trip_in_progress"
	VersionConflict      Code = "version_conflict"
	Duplicate            Code = "duplicate"
	BodyTooLarge         Code = "body_too_large"
	UnsupportedMediaType Code = "unsupported_media_type"
	RateLimited          Code = "rate_limited"
	Unavailable          Code = "unavailable"
	Internal             Code = "internal"
)

// Error is a refusal with a message for the client.
type Error struct {
	Code    Code
	Message string
	// Fields maps the path of each invalid field, such as "pickup.lat", to what is wrong with it.
	Fields     map[string]string
	RetryAfter time.Duration
	// Cause is logged and never sent to the client.
	Cause error
}

// New returns an error with a code and a message.
func New(code Code, message string) *Error {
	return &Error{Code: code, Message: message}
}

// Wrap returns an error that also records its cause.
func Wrap(code Code, message string, cause error) *Error {
	return &Error{Code: code, Message: message, Cause: cause}
}

// NewFieldError returns an InvalidRequest error for one field, as in ("name", "must not be blank").
func NewFieldError(field, problem string) *Error {
	return &Error{Code: InvalidRequest, Message: field + ": " + problem, Fields: map[string]string{field: problem}}
}

// HasCode reports whether err is or wraps an Error with the code.
func HasCode(err error, code Code) bool {
	appError, ok := errors.AsType[*Error](err)
	return ok && appError.Code == code
}

func (e *Error) Error() string {
	if e.Cause == nil {
		return e.Message
	}
	return e.Message + ": " + e.Cause.Error()
}

func (e *Error) Unwrap() error {
	return e.Cause
}
