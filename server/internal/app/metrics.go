package app

import (
	"fmt"

	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/collectors"
	"gorm.io/gorm"

	"amberline/server/internal/realtime"
)

func newMetrics(db *gorm.DB, hub *realtime.Hub) (*prometheus.Registry, error) {
	pool, err := db.DB()
	if err != nil {
		return nil, fmt.Errorf("get connection pool: %w", err)
	}
	registry := prometheus.NewRegistry()
	registry.MustRegister(
		collectors.NewGoCollector(),
		collectors.NewProcessCollector(collectors.ProcessCollectorOpts{}),
		collectors.NewDBStatsCollector(pool, "amberline"),
		prometheus.NewGaugeFunc(
			prometheus.GaugeOpts{Name: "amberline_open_sockets", Help: "Drivers' open WebSockets."},
			func() float64 { return float64(hub.CountSockets()) },
		),
	)
	return registry, nil
}
