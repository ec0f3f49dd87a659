// Command dev runs the server for development and end-to-end tests, with stand-ins for every external
// service but PostgreSQL. It reads the server's own environment variables, and these:
//
//	PREVIEW_ORIGINS   comma-separated browser origins that may call the API
//	TEST_LOGINS_FILE  JSON file with the driver and the dispatcher to create
package main

import (
	"context"
	"fmt"
	"log/slog"
	"maps"
	"net/http"
	"os"
	"os/signal"
	"strings"
	"syscall"
	"time"

	"github.com/alicebob/miniredis/v2"
	"github.com/caarlos0/env/v11"
	"github.com/gin-gonic/gin"
	"golang.org/x/crypto/bcrypt"
	"gorm.io/gorm"

	"amberline/server/internal/app"
	"amberline/server/internal/config"
	"amberline/server/internal/ratelimit"
)

//nolint:gosec // This JWT secret signs only development tokens.
var defaultEnvironment = map[string]string{
	"HTTP_ADDR":     "127.0.0.1:8080",
	"JWT_SECRET":    "amberline-development-secret-not-for-production",
	"SUPPORT_PHONE": "+14155550100",
	"SUPPORT_EMAIL": "support@example.com",
	"TERMS_URL":     "https://example.com/terms",
	"PRIVACY_URL":   "https://example.com/privacy",
	"MAP_TILE_URL":  tileURLTemplate,
	// The configuration requires this, but the outbox takes the gateway's place.
	"SMS_GATEWAY_URL": "http://sms.invalid",
}

func main() {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := runServer(ctx)
	stop()
	if err != nil {
		fmt.Fprintln(os.Stderr, "dev server:", err)
		os.Exit(1)
	}
}

func runServer(ctx context.Context) error {
	environment := maps.Clone(defaultEnvironment)
	maps.Copy(environment, env.ToMap(os.Environ()))
	if environment["REDIS_URL"] == "" {
		redis, err := startRedis(ctx)
		if err != nil {
			return fmt.Errorf("start in-process Redis: %w", err)
		}
		defer redis.Close()
		environment["REDIS_URL"] = "redis://" + redis.Addr()
	}
	cfg, err := config.Load(environment)
	if err != nil {
		return err
	}
	if err := app.Migrate(ctx, cfg.DatabaseURL); err != nil {
		return err
	}

	server, err := newServer(ctx, cfg, strings.Fields(strings.ReplaceAll(environment["PREVIEW_ORIGINS"], ",", " ")))
	if err != nil {
		return err
	}
	defer func() { _ = server.Close() }()
	if path := environment["TEST_LOGINS_FILE"]; path != "" {
		if err := seedTestLogins(ctx, server.DB, path); err != nil {
			return fmt.Errorf("seed TEST_LOGINS_FILE: %w", err)
		}
	}
	return server.Serve(ctx)
}

// startRedis also advances miniredis's clock, without which no key would expire.
func startRedis(ctx context.Context) (*miniredis.Miniredis, error) {
	redis, err := miniredis.Run()
	if err != nil {
		return nil, err
	}
	go func() {
		for ctx.Err() == nil {
			time.Sleep(time.Second)
			redis.FastForward(time.Second)
		}
	}()
	return redis, nil
}

func newServer(ctx context.Context, cfg config.Config, previewOrigins []string) (*app.App, error) {
	objectStore, err := newDirectoryStore()
	if err != nil {
		return nil, fmt.Errorf("create object directory: %w", err)
	}
	middleware := []gin.HandlerFunc{moveSocketToken}
	if len(previewOrigins) > 0 {
		middleware = append(middleware, allowPreviewOrigins(previewOrigins))
	}
	sentSMS, sentMail := &smsOutbox{}, &mailOutbox{}

	server, err := app.New(ctx, cfg, app.Dependencies{
		// The control panel and the back office poll, so a line for each request would bury the rest.
		Logger:         slog.New(slog.NewTextHandler(os.Stderr, &slog.HandlerOptions{Level: slog.LevelWarn})),
		SMS:            sentSMS,
		Mailer:         sentMail,
		Geocoder:       gridCity{},
		Router:         gridCity{},
		ObjectStore:    objectStore,
		TrustedOrigins: previewOrigins,
		Middleware:     middleware,
		BcryptCost:     bcrypt.MinCost,
	})
	if err != nil {
		return nil, err
	}
	server.Engine.GET("/dev/sms", sentSMS.serveMessages)
	server.Engine.GET("/dev/mail", sentMail.serveMessages)
	server.Engine.GET("/dev/tiles/*tile", serveTile)
	server.Engine.POST("/dev/rate-limits/reset", resetRateLimits(server.DB))
	return server, nil
}

func resetRateLimits(db *gorm.DB) gin.HandlerFunc {
	return func(c *gin.Context) {
		if err := ratelimit.Reset(c.Request.Context(), db); err != nil {
			c.String(http.StatusInternalServerError, "%v", err)
			return
		}
		c.Status(http.StatusNoContent)
	}
}
