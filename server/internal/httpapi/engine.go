package httpapi

import (
	"fmt"
	"log/slog"
	"net/http"

	"github.com/gin-gonic/gin"
	"github.com/prometheus/client_golang/prometheus"

	"amberline/server/api"
	"amberline/server/internal/apperror"
)

// Options configures NewEngine.
type Options struct {
	Logger  *slog.Logger
	Metrics prometheus.Registerer
	// TrustedOrigins may call the dispatcher's routes from another origin.
	TrustedOrigins []string
	// Middleware runs before the API's own checks, for every request.
	Middleware []gin.HandlerFunc
}

func init() {
	gin.SetMode(gin.ReleaseMode)
}

// NewEngine returns the HTTP handler of the API and of the back office's files.
func NewEngine(handlers *Handlers, options Options) (*gin.Engine, error) {
	contract, err := api.LoadContract()
	if err != nil {
		return nil, err
	}
	originCheck, err := newOriginCheck(options.TrustedOrigins)
	if err != nil {
		return nil, err
	}

	engine := gin.New()
	if err := engine.SetTrustedProxies(handlers.Config.TrustedProxies); err != nil {
		return nil, fmt.Errorf("TRUSTED_PROXIES: %w", err)
	}
	engine.RemoteIPHeaders = []string{"X-Forwarded-For"}
	engine.Use(observeRequests(options.Logger, options.Metrics), recoverPanics, setDefaultHeaders)
	engine.Use(options.Middleware...)
	engine.NoRoute(func(c *gin.Context) {
		respondError(c, apperror.New(apperror.NotFound, "This route does not exist."))
	})

	routes := engine.Group("", originCheck, enforceContract(indexOperations(contract), handlers))
	api.RegisterHandlersWithOptions(routes, handlers, api.GinServerOptions{
		// enforceContract has validated the parameters, so this is only a fallback.
		ErrorHandler: func(c *gin.Context, _ error, _ int) {
			respondError(c, apperror.New(apperror.InvalidRequest, "A parameter is invalid."))
		},
	})
	if directory := handlers.Config.BackofficeDir; directory != "" {
		methods := []string{http.MethodGet, http.MethodHead}
		engine.Match(methods, "/backoffice/*path", serveBackoffice(directory, handlers.Config.MapTileURL))
		engine.Match(methods, "/", func(c *gin.Context) { c.Redirect(http.StatusFound, "/backoffice/") })
	}
	return engine, nil
}

func setDefaultHeaders(c *gin.Context) {
	// Android caches responses that do not forbid it.
	c.Header("Cache-Control", "no-store")
	c.Header("X-Content-Type-Options", "nosniff")
}
