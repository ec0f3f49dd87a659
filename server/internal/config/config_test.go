package config_test

import (
	"maps"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"amberline/server/internal/config"
)

func loadWith(overrides map[string]string) (config.Config, error) {
	environment := map[string]string{
		"DATABASE_URL":    "postgres:///amberline",
		"REDIS_URL":       "redis://redis.invalid",
		"JWT_SECRET":      "0123456789abcdef0123456789abcdef",
		"SMS_GATEWAY_URL": "http://kannel.invalid/cgi-bin/sendsms",
		"SUPPORT_PHONE":   "+44 20 7946 0958",
		"SUPPORT_EMAIL":   "support@example.com",
	}
	maps.Copy(environment, overrides)
	return config.Load(environment)
}

func TestDefaults(t *testing.T) {
	cfg, err := loadWith(map[string]string{"TIME_ZONE": ""})

	require.NoError(t, err)
	assert.Equal(t, ":8080", cfg.HTTPAddr)
	assert.Equal(t, "UTC", cfg.TimeZone.String())
	assert.Equal(t, time.Minute, cfg.TripReminderDelay)
	assert.Equal(t, []string{"GB"}, cfg.SMSAllowedRegions)
	assert.Empty(t, cfg.TrustedProxies)
}

func TestListsMayHaveSpaces(t *testing.T) {
	cfg, err := loadWith(map[string]string{"SMS_ALLOWED_REGIONS": "us, ca", "TRUSTED_PROXIES": "::1, 10.0.0.0/8"})

	require.NoError(t, err)
	assert.Equal(t, []string{"US", "CA"}, cfg.SMSAllowedRegions)
	assert.Equal(t, []string{"::1", "10.0.0.0/8"}, cfg.TrustedProxies)
}

func TestErrorNamesTheInvalidVariable(t *testing.T) {
	for variable, value := range map[string]string{
		"DATABASE_URL":        "",
		"REDIS_URL":           "localhost:6379",
		"JWT_SECRET":          "short",
		"SMS_GATEWAY_URL":     "kannel",
		"SUPPORT_PHONE":       "555",
		"SUPPORT_EMAIL":       "support",
		"HTTP_ADDR":           "8080",
		"TRUSTED_PROXIES":     "proxy.example",
		"SMS_ALLOWED_REGIONS": "UK",
		"TIME_ZONE":           "Mars/Olympus",
		"LOCATION_INTERVAL_S": "0",
		"TRIP_REMINDER_DELAY": "60",
		"LOG_LEVEL":           "loud",
		"BACKOFFICE_DIR":      t.TempDir(),
		"S3_BUCKET":           "without-the-other-settings",
	} {
		_, err := loadWith(map[string]string{variable: value})
		assert.ErrorContains(t, err, variable)
	}
}

func TestErrorDoesNotQuoteAURL(t *testing.T) {
	_, err := loadWith(map[string]string{"SMS_GATEWAY_URL": "kannel/sendsms?password=hunter2"})

	require.Error(t, err)
	assert.NotContains(t, err.Error(), "hunter2")
}
