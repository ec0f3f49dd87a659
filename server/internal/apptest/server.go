// Package apptest runs the server on its own database for tests, and validates each of its responses
// against openapi.yaml. It runs no jobs.
package apptest

import (
	"context"
	"log/slog"
	"net"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/crypto/bcrypt"
	"gorm.io/gorm"

	"amberline/server/internal/app"
	"amberline/server/internal/config"
	"amberline/server/internal/database/databasetest"
	"amberline/server/internal/sms"
)

// Timeout is the longest that a test waits for something that it expects.
const Timeout = 20 * time.Second

// JWTSecret signs the tokens of every test server.
const JWTSecret = "a-signing-key-that-only-tests-use" //nolint:gosec // Not a production credential.

// Option changes a server's settings or services before it starts.
type Option func(cfg *config.Config, dependencies *app.Dependencies)

// Server is a running instance.
type Server struct {
	URL         string
	DatabaseURL string
	App         *app.App
	DB          *gorm.DB
	SMS         *Outbox[sms.Message]
	Log         *LogBuffer
	// Stop shuts the instance down. It also runs when the test ends.
	Stop func()

	t            testing.TB
	accountCount *atomic.Int32
}

// Start runs a server on a new database until the test ends.
func Start(t testing.TB, options ...Option) *Server {
	t.Helper()
	server := &Server{t: t, DatabaseURL: databasetest.Create(t), SMS: &Outbox[sms.Message]{}, accountCount: &atomic.Int32{}}
	server.start(options)
	return server
}

// StartSecondInstance runs another server on the same database and SMS outbox.
func (s *Server) StartSecondInstance(options ...Option) *Server {
	s.t.Helper()
	second := &Server{t: s.t, DatabaseURL: s.DatabaseURL, SMS: s.SMS, accountCount: s.accountCount}
	second.start(options)
	return second
}

// NewEnvironment returns the smallest valid set of variables. Nothing listens at its service URLs.
func NewEnvironment(databaseURL string) map[string]string {
	return map[string]string{
		"DATABASE_URL":    databaseURL,
		"REDIS_URL":       "redis://redis.invalid",
		"JWT_SECRET":      JWTSecret,
		"SMS_GATEWAY_URL": "http://kannel.invalid/cgi-bin/sendsms",
		"SUPPORT_PHONE":   "+14155550100",
		"SUPPORT_EMAIL":   "support@example.com",
	}
}

// Exec runs a statement, for a state that the API cannot reach in a test's time.
func (s *Server) Exec(sql string, arguments ...any) {
	s.t.Helper()
	require.NoError(s.t, s.DB.Exec(sql, arguments...).Error)
}

// CountRows returns the number of rows in a table.
func (s *Server) CountRows(table string) int {
	s.t.Helper()
	var rowCount int64
	require.NoError(s.t, s.DB.Table(table).Count(&rowCount).Error)
	return int(rowCount)
}

// Listen returns a listener on a free loopback port.
func Listen(t testing.TB) net.Listener {
	t.Helper()
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	return listener
}

func (s *Server) start(options []Option) {
	s.t.Helper()
	cfg, err := config.Load(NewEnvironment(s.DatabaseURL))
	require.NoError(s.t, err)
	cfg.DatabaseMaxConnections = databasetest.MaxConnections
	s.Log = &LogBuffer{}
	dependencies := app.Dependencies{Logger: slog.New(slog.NewJSONHandler(s.Log, nil)), SMS: s.SMS, BcryptCost: bcrypt.MinCost}
	for _, apply := range options {
		apply(&cfg, &dependencies)
	}

	s.App, err = app.New(s.t.Context(), cfg, dependencies)
	require.NoError(s.t, err)
	s.DB = s.App.DB
	listener := Listen(s.t)
	s.URL = "http://" + listener.Addr().String()

	ctx, cancel := context.WithCancel(context.Background())
	serveErrors := make(chan error, 1)
	go func() { serveErrors <- s.App.ServeAPI(ctx, listener) }()
	s.Stop = sync.OnceFunc(func() {
		cancel()
		assert.NoError(s.t, <-serveErrors)
		assert.NoError(s.t, s.App.Close())
	})
	s.t.Cleanup(func() {
		s.Stop()
		if s.t.Failed() {
			s.t.Log("server errors:\n" + s.Log.getErrorLines())
		}
	})
}
