package httpapi

import (
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"maps"
	"net/http"
	"slices"
	"strings"
	"unicode/utf8"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/gin-gonic/gin"

	"amberline/server/internal/apperror"
)

const bodyKey = "httpapi.body"

var maxBodyBytesByMediaType = map[string]int64{
	jsonMediaType: 256 << 10,
	"text/csv":    5 << 20,
	"image/jpeg":  10 << 20,
	"image/png":   10 << 20,
}

// readBody reads and validates a request's body, and keeps it for bindJSON and getBody.
func readBody(c *gin.Context, matched *operation) error {
	if matched.route.Operation.RequestBody == nil {
		return nil
	}
	definition := matched.route.Operation.RequestBody.Value
	if c.Request.ContentLength == 0 {
		return checkEmptyBody(definition)
	}

	mediaType := strings.ToLower(c.ContentType())
	content := definition.Content[mediaType]
	if content == nil {
		supported := strings.Join(slices.Sorted(maps.Keys(definition.Content)), " or ")
		return apperror.New(apperror.UnsupportedMediaType, "Content-Type must be "+supported+".")
	}
	body, err := readLimited(c, maxBodyBytesByMediaType[mediaType])
	if err != nil {
		return err
	}
	if len(body) == 0 {
		return checkEmptyBody(definition)
	}
	c.Set(bodyKey, body)
	if mediaType != jsonMediaType {
		return nil
	}

	var value any
	if !utf8.Valid(body) || json.Unmarshal(body, &value) != nil {
		return apperror.NewFieldError("body", "must be valid JSON in UTF-8")
	}
	return validateJSON(content.Schema.Value, value)
}

func checkEmptyBody(definition *openapi3.RequestBody) error {
	if definition.Required {
		return apperror.NewFieldError("body", "must not be empty")
	}
	return nil
}

func readLimited(c *gin.Context, maxBytes int64) ([]byte, error) {
	if c.Request.ContentLength > maxBytes {
		return nil, newBodyTooLargeError(maxBytes)
	}
	body, err := io.ReadAll(http.MaxBytesReader(c.Writer, c.Request.Body, maxBytes))
	if _, isTooLarge := errors.AsType[*http.MaxBytesError](err); isTooLarge {
		return nil, newBodyTooLargeError(maxBytes)
	}
	if err != nil {
		// Not a 400: the app drops a queued item on a 400, and this request may succeed when repeated.
		return nil, apperror.New(apperror.Unavailable, "The request did not arrive completely. Try again.")
	}
	return body, nil
}

func newBodyTooLargeError(maxBytes int64) error {
	limit := fmt.Sprintf("%d KB", maxBytes>>10)
	if maxBytes >= 1<<20 {
		limit = fmt.Sprintf("%d MB", maxBytes>>20)
	}
	return &apperror.Error{
		Code:    apperror.BodyTooLarge,
		Message: "The upload is larger than the limit of " + limit + ".",
		Fields:  map[string]string{"body": "must not exceed " + limit},
	}
}

// getBody returns nil for an optional body that is absent.
func getBody(c *gin.Context) []byte {
	stored, _ := c.Get(bodyKey)
	body, _ := stored.([]byte)
	return body
}

// bindJSON decodes the validated body into target, or responds with an error and returns false.
func bindJSON(c *gin.Context, target any) bool {
	body := getBody(c)
	if body == nil {
		return true
	}
	err := json.Unmarshal(body, target)
	if err == nil {
		return true
	}
	// The schema takes 4.0 and 1e30 for integers, which Go does not.
	field := "body"
	if typeError, ok := errors.AsType[*json.UnmarshalTypeError](err); ok {
		field = typeError.Field
	}
	respondError(c, apperror.NewFieldError(field, "has a value of the wrong type or size"))
	return false
}
