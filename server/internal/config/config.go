// Package config reads and validates the server's environment variables.
package config

import (
	"errors"
	"fmt"
	"log/slog"
	"reflect"
	"strings"
	"time"
	_ "time/tzdata" // The binary must not depend on the host's time zone database.

	"github.com/caarlos0/env/v11"

	"amberline/server/internal/phone"
)

// Config holds the settings that docs/deployment.md describes.
type Config struct {
	DatabaseURL            string `env:"DATABASE_URL,notEmpty"`
	DatabaseMaxConnections int    `env:"DATABASE_MAX_CONNECTIONS" envDefault:"20"`
	RedisURL               string `env:"REDIS_URL,notEmpty"`
	JWTSecret              string `env:"JWT_SECRET,notEmpty"`

	HTTPAddr       string     `env:"HTTP_ADDR" envDefault:":8080"`
	MetricsAddr    string     `env:"METRICS_ADDR"`
	TrustedProxies []string   `env:"TRUSTED_PROXIES"`
	BackofficeDir  string     `env:"BACKOFFICE_DIR"`
	LogLevel       slog.Level `env:"LOG_LEVEL" envDefault:"info"`

	SupportPhone      string         `env:"SUPPORT_PHONE,notEmpty"`
	SupportEmail      string         `env:"SUPPORT_EMAIL,notEmpty"`
	TermsURL          string         `env:"TERMS_URL"`
	PrivacyURL        string         `env:"PRIVACY_URL"`
	TimeZone          *time.Location `env:"TIME_ZONE" envDefault:"UTC"`
	LocationIntervalS int            `env:"LOCATION_INTERVAL_S" envDefault:"15"`
	TripReminderDelay time.Duration  `env:"TRIP_REMINDER_DELAY" envDefault:"60s"`

	SMSGatewayURL     string   `env:"SMS_GATEWAY_URL,notEmpty"`
	SMSAllowedRegions []string `env:"SMS_ALLOWED_REGIONS"`
	GeocoderURL       string   `env:"GEOCODER_URL"`
	RouterURL         string   `env:"ROUTER_URL"`
	MapTileURL        string   `env:"MAP_TILE_URL"`
	SMTPURL           string   `env:"SMTP_URL"`
	S3                S3
}

// S3 locates the storage of ticket photos. Photos are enabled when Bucket is set.
type S3 struct {
	Endpoint        string `env:"S3_ENDPOINT"`
	Region          string `env:"S3_REGION" envDefault:"us-east-1"`
	Bucket          string `env:"S3_BUCKET"`
	AccessKeyID     string `env:"S3_ACCESS_KEY_ID"`
	SecretAccessKey string `env:"S3_SECRET_ACCESS_KEY"`
}

// Load returns the configuration in environment, or an error that names each invalid variable.
func Load(environment map[string]string) (Config, error) {
	cfg, err := env.ParseAsWithOptions[Config](env.Options{Environment: environment})
	if err != nil {
		return Config{}, nameVariables(err)
	}
	for index, proxy := range cfg.TrustedProxies {
		cfg.TrustedProxies[index] = strings.TrimSpace(proxy)
	}
	for index, region := range cfg.SMSAllowedRegions {
		cfg.SMSAllowedRegions[index] = strings.ToUpper(strings.TrimSpace(region))
	}
	if err := cfg.validate(); err != nil {
		return Config{}, err
	}

	if cfg.SupportPhone, err = phone.Normalize(cfg.SupportPhone); err != nil {
		return Config{}, fmt.Errorf("SUPPORT_PHONE is %w", err)
	}
	if len(cfg.SMSAllowedRegions) == 0 {
		cfg.SMSAllowedRegions = []string{phone.GetRegion(cfg.SupportPhone)}
	}
	return cfg, nil
}

// nameVariables rewrites the env package's parse errors, which name the Go field and not its variable.
func nameVariables(err error) error {
	aggregate, ok := errors.AsType[env.AggregateError](err)
	if !ok {
		return err
	}
	var problems []error
	for _, problem := range aggregate.Errors {
		if parseError, ok := errors.AsType[env.ParseError](problem); ok {
			field, _ := reflect.TypeFor[Config]().FieldByName(parseError.Name)
			problem = fmt.Errorf("%s is invalid: %w", field.Tag.Get("env"), parseError.Err)
		}
		problems = append(problems, problem)
	}
	return errors.Join(problems...)
}
