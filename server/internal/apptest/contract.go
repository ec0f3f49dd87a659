package apptest

import (
	"bytes"
	"io"
	"net/http"
	"strings"
	"sync"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/getkin/kin-openapi/routers/gorillamux"

	"amberline/server/api"
)

var loadContract = sync.OnceValues(api.LoadContract)

var loadRouter = sync.OnceValues(func() (routers.Router, error) {
	contract, err := loadContract()
	if err != nil {
		return nil, err
	}
	return gorillamux.NewRouter(contract)
})

// validateResponse accepts any response of a path outside the contract, such as the back office's files.
func validateResponse(request *http.Request, response *Response) error {
	router, err := loadRouter()
	if err != nil {
		return err
	}
	route, pathParams, _ := router.FindRoute(request)
	if route == nil {
		return nil
	}
	isJSON := strings.HasPrefix(response.Header.Get("Content-Type"), "application/json")
	return openapi3filter.ValidateResponse(request.Context(), &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{Request: request, PathParams: pathParams, Route: route},
		Status:                 response.Status,
		Header:                 response.Header,
		Body:                   io.NopCloser(bytes.NewReader(response.Body)),
		Options:                &openapi3filter.Options{IncludeResponseStatus: true, ExcludeResponseBody: !isJSON},
	})
}

func validateEvent(message any) error {
	contract, err := loadContract()
	if err != nil {
		return err
	}
	return contract.Components.Schemas["DriverEvent"].Value.VisitJSON(message, openapi3.VisitAsResponse())
}
