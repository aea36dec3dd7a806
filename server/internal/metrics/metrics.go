// Package metrics exposes the state of a server process in the Prometheus format.
package metrics

import (
	"context"
	"net/http"
	"strconv"
	"time"

	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/collectors"
	"github.com/prometheus/client_golang/prometheus/promauto"
	"github.com/prometheus/client_golang/prometheus/promhttp"

	"countersign/internal/store"
)

// Sources provides the values that are read at each scrape.
type Sources struct {
	Store            *store.Store
	DeliveryKinds    []store.DeliveryKind
	CountSockets     func() int
	IsRedisAvailable func() bool
}

// Metrics holds the collectors of one process.
type Metrics struct {
	registry        *prometheus.Registry
	requestDuration *prometheus.HistogramVec
}

// New registers all collectors in a new registry.
func New(sources Sources) *Metrics {
	registry := prometheus.NewRegistry()
	registry.MustRegister(
		collectors.NewGoCollector(),
		collectors.NewProcessCollector(collectors.ProcessCollectorOpts{}),
		deliveryCollector{sources},
	)
	factory := promauto.With(registry)
	factory.NewGaugeFunc(
		prometheus.GaugeOpts{Name: "countersign_open_sockets", Help: "Authenticated WebSocket connections."},
		func() float64 { return float64(sources.CountSockets()) })
	factory.NewGaugeFunc(
		prometheus.GaugeOpts{Name: "countersign_redis_up", Help: "1 if Redis answered the last poll, otherwise 0."},
		func() float64 {
			if sources.IsRedisAvailable() {
				return 1
			}
			return 0
		})
	factory.NewCounterFunc(
		prometheus.CounterOpts{Name: "countersign_database_statements_total", Help: "SQL statements run."},
		func() float64 { return float64(sources.Store.GetQueryCount()) })
	requestDuration := factory.NewHistogramVec(prometheus.HistogramOpts{
		Name:    "countersign_http_request_duration_seconds",
		Help:    "Duration of HTTP requests by route template.",
		Buckets: []float64{0.001, 0.0025, 0.005, 0.01, 0.025, 0.05, 0.1, 0.25, 1, 5, 30},
	}, []string{"method", "route", "status"})
	return &Metrics{registry: registry, requestDuration: requestDuration}
}

// ObserveRequest records a request. route is the route template, or empty if no route matched.
func (m *Metrics) ObserveRequest(method, route string, status int, duration time.Duration) {
	if route == "" {
		// A client chooses the method freely, and each value would add a time series.
		method, route = "other", "unmatched"
	}
	m.requestDuration.WithLabelValues(method, route, strconv.Itoa(status)).Observe(duration.Seconds())
}

// NewHandler serves GET /metrics.
func (m *Metrics) NewHandler() http.Handler {
	router := http.NewServeMux()
	// The process metrics stay available while the database is not.
	router.Handle("GET /metrics", promhttp.HandlerFor(m.registry, promhttp.HandlerOpts{ErrorHandling: promhttp.ContinueOnError}))
	return router
}

const queryTimeout = 5 * time.Second

var pendingDeliveries = prometheus.NewDesc(
	"countersign_pending_deliveries", "Mail and webhooks that wait for an attempt, across all replicas.", []string{"kind"}, nil)

type deliveryCollector struct {
	sources Sources
}

func (deliveryCollector) Describe(descriptions chan<- *prometheus.Desc) {
	descriptions <- pendingDeliveries
}

func (c deliveryCollector) Collect(samples chan<- prometheus.Metric) {
	ctx, cancel := context.WithTimeout(context.Background(), queryTimeout)
	defer cancel()
	for _, kind := range c.sources.DeliveryKinds {
		deliveryCount, err := c.sources.Store.ReadCancelable(ctx).CountDeliveries(kind)
		if err != nil {
			samples <- prometheus.NewInvalidMetric(pendingDeliveries, err)
			return
		}
		samples <- prometheus.MustNewConstMetric(pendingDeliveries, prometheus.GaugeValue, float64(deliveryCount), string(kind))
	}
}
