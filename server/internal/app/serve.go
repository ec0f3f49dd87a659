package app

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"sync"
	"time"

	"github.com/prometheus/client_golang/prometheus/promhttp"
	"golang.org/x/sync/errgroup"

	"amberline/server/internal/database"
	"amberline/server/internal/httpapi"
)

const (
	readHeaderTimeout = 10 * time.Second
	idleTimeout       = 2 * time.Minute
	shutdownTimeout   = 10 * time.Second
	maxHeaderBytes    = 32 << 10
)

// Serve runs the API, the metrics and the jobs until ctx ends or one of them fails.
func (a *App) Serve(ctx context.Context) error {
	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error {
		listener, err := new(net.ListenConfig).Listen(ctx, "tcp", a.config.HTTPAddr)
		if err != nil {
			return fmt.Errorf("listen on HTTP_ADDR: %w", err)
		}
		return a.ServeAPI(ctx, listener)
	})
	group.Go(func() error { return a.RunJobs(ctx) })
	if a.config.MetricsAddr != "" {
		group.Go(func() error {
			listener, err := new(net.ListenConfig).Listen(ctx, "tcp", a.config.MetricsAddr)
			if err != nil {
				return fmt.Errorf("listen on METRICS_ADDR: %w", err)
			}
			return a.ServeMetrics(ctx, listener)
		})
	}
	return group.Wait()
}

// ServeAPI serves requests and sockets on listener until ctx ends. Then it closes the sockets, and lets the
// requests in flight finish.
func (a *App) ServeAPI(ctx context.Context, listener net.Listener) error {
	connConfig, err := database.ParseURL(a.config.DatabaseURL)
	if err != nil {
		return err
	}
	group, ctx := errgroup.WithContext(ctx)
	listening := make(chan struct{})
	group.Go(func() error {
		a.hub.Listen(ctx, connConfig, sync.OnceFunc(func() { close(listening) }))
		return nil
	})
	group.Go(func() error {
		// Until the hub listens, the first clients wait in the listener's backlog instead of being refused.
		select {
		case <-listening:
		case <-time.After(connConfig.ConnectTimeout):
		}
		a.dependencies.Logger.Info("serving the API", "address", listener.Addr().String())
		return a.serveHTTP(ctx, listener, a.Engine)
	})
	return group.Wait()
}

// ServeMetrics serves /metrics on listener until ctx ends.
func (a *App) ServeMetrics(ctx context.Context, listener net.Listener) error {
	mux := http.NewServeMux()
	mux.Handle("GET /metrics", promhttp.HandlerFor(a.metrics, promhttp.HandlerOpts{}))
	return a.serveHTTP(ctx, listener, mux)
}

func (a *App) serveHTTP(ctx context.Context, listener net.Listener, handler http.Handler) error {
	server := &http.Server{
		Handler:           handler,
		ReadHeaderTimeout: readHeaderTimeout,
		ReadTimeout:       httpapi.RequestTimeout,
		WriteTimeout:      httpapi.RequestTimeout + httpapi.WriteGrace,
		IdleTimeout:       idleTimeout,
		MaxHeaderBytes:    maxHeaderBytes,
		ErrorLog:          slog.NewLogLogger(a.dependencies.Logger.Handler(), slog.LevelWarn),
	}
	serveErrors := make(chan error, 1)
	go func() { serveErrors <- server.Serve(listener) }()
	select {
	case err := <-serveErrors:
		return fmt.Errorf("serve on %s: %w", listener.Addr(), err)
	case <-ctx.Done():
	}

	shutdownCtx, cancel := context.WithTimeout(context.WithoutCancel(ctx), shutdownTimeout)
	defer cancel()
	err := server.Shutdown(shutdownCtx)
	if errors.Is(err, context.DeadlineExceeded) {
		a.dependencies.Logger.Warn("closing requests that outlasted the shutdown timeout")
		return server.Close()
	}
	return err
}
