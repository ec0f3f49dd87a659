package httpapi

import (
	"cmp"
	"errors"
	"maps"
	"net/url"
	"slices"
	"strconv"
	"strings"
	"time"
	"unicode/utf8"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"amberline/server/internal/apperror"
)

const maxReportedFields = 20

var formatProblems = map[string]string{
	"uuid":      "must be a UUID",
	"date-time": "must be an RFC 3339 time",
}

// The formats are checked by the parsers that later decode the values, so the two cannot disagree.
func init() {
	openapi3.DefineStringFormatValidator("uuid", openapi3.NewCallbackValidator(uuid.Validate))
	openapi3.DefineStringFormatValidator("date-time", openapi3.NewCallbackValidator(func(text string) error {
		return new(time.Time).UnmarshalText([]byte(text))
	}))
}

// fieldProblems maps a field's path, such as "points.0.lat", to what is wrong with it.
type fieldProblems map[string]string

func (p fieldProblems) add(path []string, problem string) {
	if len(p) < maxReportedFields {
		p[cmp.Or(strings.Join(path, "."), "body")] = problem
	}
}

func (p fieldProblems) toError() error {
	if len(p) == 0 {
		return nil
	}
	firstField := slices.Min(slices.Collect(maps.Keys(p)))
	refusal := apperror.NewFieldError(firstField, p[firstField])
	refusal.Fields = p
	return refusal
}

func validateParameters(c *gin.Context, matched *operation) error {
	parameters := matched.route.Operation.Parameters
	if len(parameters) == 0 {
		return nil
	}
	query, err := url.ParseQuery(c.Request.URL.RawQuery)
	if err != nil {
		return apperror.NewFieldError("query", "must be URL-encoded")
	}
	input := &openapi3filter.RequestValidationInput{
		Request:     c.Request,
		PathParams:  map[string]string{},
		QueryParams: query,
		Route:       matched.route,
	}
	for _, parameter := range c.Params {
		input.PathParams[parameter.Key] = parameter.Value
	}

	problems := fieldProblems{}
	for _, parameter := range parameters {
		if problem := findParameterProblem(c, input, parameter.Value); problem != "" {
			problems[parameter.Value.Name] = problem
		}
	}
	return problems.toError()
}

func findParameterProblem(c *gin.Context, input *openapi3filter.RequestValidationInput, parameter *openapi3.Parameter) string {
	values := input.QueryParams[parameter.Name]
	if slices.ContainsFunc(values, func(value string) bool { return !isStorableText(value) }) {
		return "must be UTF-8 text without a NUL character"
	}
	if len(values) > 1 && !parameter.Schema.Value.Type.Is(openapi3.TypeArray) {
		return "must not be repeated"
	}
	err := openapi3filter.ValidateParameter(c.Request.Context(), input, parameter)
	if schemaError, ok := errors.AsType[*openapi3.SchemaError](err); ok {
		return describeSchemaError(schemaError)
	}
	switch {
	case errors.Is(err, openapi3filter.ErrInvalidRequired):
		return "is required"
	case err != nil:
		return "has an invalid value"
	}
	return ""
}

func validateJSON(schema *openapi3.Schema, value any) error {
	problems := fieldProblems{}
	if err := schema.VisitJSON(value, openapi3.MultiErrors()); err != nil {
		problems.addSchemaErrors(err)
	} else {
		problems.addUncheckedValues(nil, schema, value)
	}
	return problems.toError()
}

func (p fieldProblems) addSchemaErrors(err error) {
	// MultiError.As would match the first of its members, so the type is inspected directly.
	switch typed := err.(type) { //nolint:errorlint
	case openapi3.MultiError:
		for _, member := range typed {
			p.addSchemaErrors(member)
		}
	case *openapi3.SchemaError:
		p.add(typed.JSONPointer(), describeSchemaError(typed))
	default:
		p.add(nil, "has an invalid value")
	}
}

func describeSchemaError(schemaError *openapi3.SchemaError) string {
	switch schemaError.SchemaField {
	case "required":
		return "is required"
	case "format":
		return cmp.Or(formatProblems[schemaError.Schema.Format], schemaError.Reason)
	default:
		return schemaError.Reason
	}
}

// addUncheckedValues finds what a schema lets through: a NUL, which PostgreSQL cannot store, and a key
// that differs from a property only in case, which encoding/json would decode without validation.
func (p fieldProblems) addUncheckedValues(path []string, schema *openapi3.Schema, value any) {
	switch typed := value.(type) {
	case string:
		if !isStorableText(typed) {
			p.add(path, "must not contain a NUL character")
		}
	case []any:
		for index, item := range typed {
			p.addUncheckedValues(append(path, strconv.Itoa(index)), schema.Items.Value, item)
		}
	case map[string]any:
		for key, member := range typed {
			if property := schema.Properties[key]; property != nil {
				p.addUncheckedValues(append(path, key), property.Value, member)
				continue
			}
			for name := range schema.Properties {
				if strings.EqualFold(key, name) {
					p.add(append(path, key), "must be spelled "+name)
				}
			}
		}
	}
}

func isStorableText(text string) bool {
	return utf8.ValidString(text) && !strings.ContainsRune(text, 0)
}
