package httpapi

import (
	"context"
	"net/http"
	"strings"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/routers"
	"github.com/gin-gonic/gin"
)

const (
	// RequestTimeout limits reading and handling a request.
	RequestTimeout = 15 * time.Second
	// WriteGrace is the time after a timeout in which its error response can still be written.
	WriteGrace = 5 * time.Second

	fileTransferTimeout = 2 * time.Minute
	jsonMediaType       = "application/json"
)

// operation is what the contract says about one route.
type operation struct {
	route *routers.Route
	// securityScheme is empty for a public route.
	securityScheme     string
	allowsUnregistered bool
	transfersFile      bool
}

// indexOperations keys the operations by method and Gin path, as in "GET /trips/:id".
func indexOperations(contract *openapi3.T) map[string]*operation {
	toGinPath := strings.NewReplacer("{", ":", "}", "")
	operations := map[string]*operation{}
	for path, pathItem := range contract.Paths.Map() {
		for method, definition := range pathItem.Operations() {
			operations[method+" "+toGinPath.Replace(path)] = &operation{
				route:              &routers.Route{Spec: contract, Path: path, PathItem: pathItem, Method: method, Operation: definition},
				securityScheme:     getSecurityScheme(definition),
				allowsUnregistered: definition.Extensions["x-allows-unregistered"] == true,
				transfersFile:      transfersFile(definition),
			}
		}
	}
	return operations
}

// getSecurityScheme panics at start-up for an operation without `security`, so none is public by omission.
func getSecurityScheme(definition *openapi3.Operation) string {
	if definition.Security == nil {
		panic("openapi.yaml: operation " + definition.OperationID + " has no security field")
	}
	for _, requirement := range *definition.Security {
		for scheme := range requirement {
			return scheme
		}
	}
	return ""
}

func transfersFile(definition *openapi3.Operation) bool {
	var content openapi3.Content
	if definition.RequestBody != nil {
		content = definition.RequestBody.Value.Content
	} else if response := definition.Responses.Status(http.StatusOK); response != nil {
		content = response.Value.Content
	}
	return len(content) > 0 && content[jsonMediaType] == nil
}

// enforceContract applies an operation's timeout, security scheme and schemas. It authenticates first, so
// that only a signed-in caller can make the server read a file.
func enforceContract(operations map[string]*operation, handlers *Handlers) gin.HandlerFunc {
	return func(c *gin.Context) {
		matched := operations[c.Request.Method+" "+c.FullPath()]
		timeout := RequestTimeout
		if matched.transfersFile {
			timeout = fileTransferTimeout
		}
		ctx, cancel := context.WithTimeout(c.Request.Context(), timeout)
		defer cancel()
		c.Request = c.Request.WithContext(ctx)

		if err := handlers.admitRequest(c, matched); err != nil {
			respondError(c, err)
			return
		}
		c.Next()
	}
}

func (h *Handlers) admitRequest(c *gin.Context, matched *operation) error {
	if err := h.authenticate(c, matched); err != nil {
		return err
	}
	if matched.transfersFile {
		if err := extendConnectionDeadlines(c); err != nil {
			return err
		}
	}
	if err := validateParameters(c, matched); err != nil {
		return err
	}
	return readBody(c, matched)
}

// extendConnectionDeadlines overrides the http.Server's timeouts for one request.
func extendConnectionDeadlines(c *gin.Context) error {
	controller := http.NewResponseController(c.Writer)
	deadline := time.Now().Add(fileTransferTimeout)
	if err := controller.SetReadDeadline(deadline); err != nil {
		return err
	}
	return controller.SetWriteDeadline(deadline.Add(WriteGrace))
}
