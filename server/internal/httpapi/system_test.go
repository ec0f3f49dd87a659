package httpapi_test

import (
	"context"
	"errors"
	"io"
	"net/http"
	"testing"

	"github.com/gin-gonic/gin"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"amberline/server/api"
	"amberline/server/internal/app"
	"amberline/server/internal/apptest"
	"amberline/server/internal/config"
	"amberline/server/internal/database/databasetest"
)

func TestAppConfigShowsTheSettings(t *testing.T) {
	t.Parallel()
	server := apptest.Start(t, func(cfg *config.Config, _ *app.Dependencies) { cfg.TermsURL = "https://example.com/terms" })

	appConfig := apptest.Decode[api.AppConfig](server.NewUnregistered().Get("/config").Expect(http.StatusOK))

	assert.Equal(t, api.AppConfig{
		SupportPhone: "+14155550100", SupportEmail: "support@example.com", LocationIntervalS: 15, TermsURL: new("https://example.com/terms"),
	}, appConfig)
}

func TestResponsesForbidCaching(t *testing.T) {
	t.Parallel()
	driver := apptest.Start(t).NewActiveDriver()

	assert.Equal(t, "no-store", driver.Get("/trips").Header.Get("Cache-Control"))
}

func TestUnknownRouteIsAJSONError(t *testing.T) {
	t.Parallel()
	client := apptest.Start(t).NewAnonymous()

	for _, path := range []string{"/nothing", "/metrics", "/backoffice/"} {
		client.Get(path).ExpectError(http.StatusNotFound, api.ErrorCodeNotFound)
	}
}

func TestRequestIDIsKeptOnlyWhenWellFormed(t *testing.T) {
	t.Parallel()
	server := apptest.Start(t)
	getEchoedID := func(requestID string) string {
		return server.NewAnonymous().WithHeader("X-Request-Id", requestID).Get("/healthz").Header.Get("X-Request-Id")
	}

	assert.Equal(t, "from-the-proxy", getEchoedID("from-the-proxy"))
	assert.Len(t, getEchoedID("not an id"), 36)
}

func TestLogNamesTheRequestID(t *testing.T) {
	t.Parallel()
	server := apptest.Start(t)

	server.NewAnonymous().WithHeader("X-Request-Id", "from-the-proxy").Get("/healthz")

	server.Stop()
	assert.Contains(t, server.Log.String(), `"requestId":"from-the-proxy"`)
}

func TestLogHoldsNoCodeTokenCoordinateOrPhoneNumber(t *testing.T) {
	t.Parallel()
	f := startFleet(t)
	code := f.server.RequestCode(testPhone)
	verifyCode(f.server, code).Expect(http.StatusOK)
	id := f.dispatch.StartNewTrip(f.driver).ID
	f.driver.Get("/geocode/reverse?lat=37.78125&lng=-122.41")
	f.dispatch.Get("/dispatch/drivers?q=4155550123")
	f.server.Exec(`ALTER TABLE location_points ADD CHECK (false)`)
	f.driver.Post("/locations", api.LocationBatch{TripID: id, Points: newRecentPoints(1)}).Expect(http.StatusInternalServerError)
	f.server.SMS.SetError(errors.New("gateway is down"))
	requestCode(f.server.NewAnonymous(), f.server.NewPhone())

	f.server.Stop()

	log := f.server.Log.String()
	require.Contains(t, log, "gateway is down")
	// Timestamps and request ids can hold any six digits, but never as a word of a text.
	assert.NotRegexp(t, `[" =]`+code+`[" &]`, log)
	token, cookie := f.driver.Header.Get("Authorization"), f.dispatch.Header.Get("Cookie")
	for _, secret := range []string{testPhone[2:], f.driver.Phone[2:], "-122.41", token[len(token)-20:], cookie[len(cookie)-20:]} {
		assert.NotContains(t, log, secret)
	}
}

func TestPanicIsAnInternalErrorWithoutItsText(t *testing.T) {
	t.Parallel()
	server := apptest.Start(t, func(_ *config.Config, dependencies *app.Dependencies) {
		dependencies.Middleware = []gin.HandlerFunc{func(*gin.Context) { panic("internal detail") }}
	})

	refusal := server.NewAnonymous().Get("/healthz").ExpectError(http.StatusInternalServerError, api.ErrorCodeInternal)

	assert.NotContains(t, refusal.Error.Message, "internal detail")
}

func TestMetricsCountRequestsAndSockets(t *testing.T) {
	t.Parallel()
	server := apptest.Start(t)
	server.NewActiveDriver().OpenSocket()
	listener := apptest.Listen(t)
	ctx, stopMetrics := context.WithCancel(t.Context())
	serveErrors := make(chan error, 1)
	go func() { serveErrors <- server.App.ServeMetrics(ctx, listener) }()

	response, err := http.Get("http://" + listener.Addr().String() + "/metrics")

	require.NoError(t, err)
	defer response.Body.Close()
	metrics, err := io.ReadAll(response.Body)
	require.NoError(t, err)
	assert.Contains(t, string(metrics), `amberline_http_request_duration_seconds_count{method="POST",route="/drivers",status="201"} 1`)
	assert.Contains(t, string(metrics), "amberline_open_sockets 1")
	stopMetrics()
	assert.NoError(t, <-serveErrors)
}

func TestLockTimeoutIsUnavailable(t *testing.T) {
	t.Parallel()
	f := startFleet(t)
	id := f.dispatch.StartNewTrip(f.driver).ID

	require.NoError(t, f.server.DB.Transaction(func(tx *gorm.DB) error {
		require.NoError(t, tx.Exec(`SELECT FROM trips FOR NO KEY UPDATE`).Error)

		f.driver.Post("/locations", api.LocationBatch{TripID: id, Points: newRecentPoints(1)}).
			ExpectError(http.StatusServiceUnavailable, api.ErrorCodeUnavailable)
		return nil
	}))
}

func TestDatabaseOutageIsUnavailableUntilItEnds(t *testing.T) {
	t.Parallel()
	f := startFleet(t)
	name := f.server.DB.Migrator().CurrentDatabase()
	administrator := databasetest.OpenServer(t)
	require.NoError(t, administrator.Exec(`ALTER DATABASE `+name+` ALLOW_CONNECTIONS false`).Error)
	require.NoError(t, administrator.Exec(`SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity WHERE datname = ?`, name).Error)

	f.driver.Get("/trips").ExpectError(http.StatusServiceUnavailable, api.ErrorCodeUnavailable)
	f.dispatch.Get("/dispatch/trips").Expect(http.StatusServiceUnavailable)
	f.driver.Get("/readyz").Expect(http.StatusServiceUnavailable)
	f.driver.Get("/healthz").Expect(http.StatusNoContent)

	require.NoError(t, administrator.Exec(`ALTER DATABASE `+name+` ALLOW_CONNECTIONS true`).Error)
	waitUntilReady(t, f.server)
	f.driver.Get("/trips").Expect(http.StatusOK)
}
