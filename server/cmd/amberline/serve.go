package main

import (
	"context"
	"errors"
	"fmt"
	"log/slog"

	"amberline/server/internal/app"
	"amberline/server/internal/config"
	"amberline/server/internal/geocoder"
	"amberline/server/internal/mailer"
	"amberline/server/internal/objectstore"
	"amberline/server/internal/router"
	"amberline/server/internal/sms"
)

func (i invocation) serve(ctx context.Context) error {
	if _, err := i.parseFlags(); err != nil {
		return err
	}
	cfg, err := config.Load(i.environment)
	if err != nil {
		return err
	}
	dependencies, err := newClients(cfg)
	if err != nil {
		return err
	}
	dependencies.Logger = slog.New(slog.NewJSONHandler(i.output, &slog.HandlerOptions{Level: cfg.LogLevel}))

	server, err := app.New(ctx, cfg, dependencies)
	if err != nil {
		return err
	}
	return errors.Join(server.Serve(ctx), server.Close())
}

// newClients returns the clients of the configured external services.
func newClients(cfg config.Config) (app.Dependencies, error) {
	var clients app.Dependencies
	var err error
	if clients.SMS, err = sms.NewClient(cfg.SMSGatewayURL); err != nil {
		return app.Dependencies{}, fmt.Errorf("SMS_GATEWAY_URL: %w", err)
	}
	if cfg.GeocoderURL != "" {
		if clients.Geocoder, err = geocoder.NewClient(cfg.GeocoderURL); err != nil {
			return app.Dependencies{}, fmt.Errorf("GEOCODER_URL: %w", err)
		}
	}
	if cfg.RouterURL != "" {
		if clients.Router, err = router.NewClient(cfg.RouterURL); err != nil {
			return app.Dependencies{}, fmt.Errorf("ROUTER_URL: %w", err)
		}
	}
	if cfg.SMTPURL != "" {
		if clients.Mailer, err = mailer.NewClient(cfg.SMTPURL, cfg.SupportEmail); err != nil {
			return app.Dependencies{}, fmt.Errorf("SMTP_URL: %w", err)
		}
	}
	if cfg.S3.Bucket != "" {
		clients.ObjectStore = objectstore.NewClient(objectstore.Config(cfg.S3))
	}
	return clients, nil
}
