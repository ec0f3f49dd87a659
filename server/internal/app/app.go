// Package app wires the server together. Its entry points hand in the external services.
package app

import (
	"context"
	"errors"
	"fmt"
	"log/slog"

	"github.com/gin-gonic/gin"
	"github.com/prometheus/client_golang/prometheus"
	"gorm.io/gorm"

	"amberline/server/internal/account"
	"amberline/server/internal/address"
	"amberline/server/internal/auth"
	"amberline/server/internal/board"
	"amberline/server/internal/config"
	"amberline/server/internal/database"
	"amberline/server/internal/dispatcher"
	"amberline/server/internal/driver"
	"amberline/server/internal/geocoder"
	"amberline/server/internal/httpapi"
	"amberline/server/internal/location"
	"amberline/server/internal/mailer"
	"amberline/server/internal/objectstore"
	"amberline/server/internal/realtime"
	"amberline/server/internal/router"
	"amberline/server/internal/sms"
	"amberline/server/internal/stop"
	"amberline/server/internal/ticket"
	"amberline/server/internal/trip"
	"amberline/server/internal/tripcsv"
	"amberline/server/migrations"
)

// Dependencies are what an entry point provides. Logger and SMS are required; another service is nil when
// it is not configured.
type Dependencies struct {
	Logger      *slog.Logger
	SMS         sms.Sender
	Geocoder    geocoder.Geocoder
	Router      router.Finder
	Mailer      mailer.Sender
	ObjectStore objectstore.Store

	// TrustedOrigins and Middleware are those of httpapi.Options.
	TrustedOrigins []string
	Middleware     []gin.HandlerFunc
	// BcryptCost is the cost of code and password hashes; 0 selects bcrypt's default.
	BcryptCost int
}

// App is one instance of the server.
type App struct {
	DB     *gorm.DB
	Engine *gin.Engine

	config       config.Config
	dependencies Dependencies
	hub          *realtime.Hub
	metrics      *prometheus.Registry
}

// New connects to PostgreSQL, checks its schema and builds the server. Close the result.
func New(ctx context.Context, cfg config.Config, dependencies Dependencies) (*App, error) {
	db, err := OpenDatabase(ctx, cfg.DatabaseURL, cfg.DatabaseMaxConnections)
	if err != nil {
		return nil, err
	}
	app := &App{DB: db, config: cfg, dependencies: dependencies, hub: realtime.NewHub(dependencies.Logger)}
	if app.metrics, err = newMetrics(db, app.hub); err != nil {
		return nil, errors.Join(err, app.Close())
	}
	app.Engine, err = httpapi.NewEngine(app.newHandlers(), httpapi.Options{
		Logger:         dependencies.Logger,
		Metrics:        app.metrics,
		TrustedOrigins: dependencies.TrustedOrigins,
		Middleware:     dependencies.Middleware,
	})
	if err != nil {
		return nil, errors.Join(err, app.Close())
	}
	return app, nil
}

// Close releases the database connections.
func (a *App) Close() error {
	return database.Close(a.DB)
}

func (a *App) newHandlers() *httpapi.Handlers {
	trips := trip.NewService(a.DB, a.dependencies.Router, a.dependencies.Logger)
	return &httpapi.Handlers{
		Config:               a.config,
		AttachmentsEnabled:   a.dependencies.ObjectStore != nil,
		AddressSearchEnabled: a.dependencies.Geocoder != nil,

		DB:  a.DB,
		Hub: a.hub,
		Auth: auth.NewService(a.DB, a.dependencies.SMS, auth.Options{
			JWTSecret:      []byte(a.config.JWTSecret),
			AllowedRegions: a.config.SMSAllowedRegions,
			BcryptCost:     a.dependencies.BcryptCost,
		}),
		Dispatchers: dispatcher.NewService(a.DB, a.dependencies.BcryptCost),
		Drivers:     driver.NewService(a.DB),
		Accounts:    account.NewService(a.DB, location.EraseForDriver, ticket.EraseForDriver),
		Trips:       trips,
		TripCSV:     tripcsv.NewService(a.DB, trips, a.config.TimeZone),
		Board:       board.NewService(a.DB, a.config.TimeZone),
		Stops:       stop.NewService(a.DB),
		Tickets:     ticket.NewService(a.DB, a.dependencies.ObjectStore),
		Addresses:   address.NewService(a.DB, a.dependencies.Geocoder),
	}
}

// OpenDatabase connects to a database whose schema is current.
func OpenDatabase(ctx context.Context, databaseURL string, maxConnections int) (*gorm.DB, error) {
	db, err := database.Open(ctx, databaseURL, maxConnections)
	if err != nil {
		return nil, err
	}
	pool, err := db.DB()
	if err == nil {
		err = migrations.CheckSchema(ctx, pool)
	}
	if err != nil {
		return nil, errors.Join(err, database.Close(db))
	}
	return db, nil
}

// Migrate brings a database's schema up to date.
func Migrate(ctx context.Context, databaseURL string) error {
	const maxConnections = 2
	db, err := database.Open(ctx, databaseURL, maxConnections)
	if err != nil {
		return err
	}
	pool, err := db.DB()
	if err != nil {
		return fmt.Errorf("get connection pool: %w", err)
	}
	return errors.Join(migrations.Apply(ctx, pool), pool.Close())
}
