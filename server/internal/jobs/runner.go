// Package jobs runs background work on asynq. Redis only hands work to workers: the runner derives
// every task from the database on each poll, so nothing is lost when Redis is down or emptied.
package jobs

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"sync/atomic"
	"time"

	"github.com/hibiken/asynq"
	"github.com/redis/go-redis/v9"

	"countersign/internal/store"
)

const (
	defaultPollInterval = time.Second
	workerCount         = 8
	shutdownTimeout     = 5 * time.Second
	// uniqueTaskLifetime bounds how long a task that a crashed worker held blocks its replacement.
	uniqueTaskLifetime = 2 * time.Minute

	deliveryTaskType  = "delivery"
	periodicQueueName = "periodic"
)

// Outbox holds the mail and webhooks that wait to be sent.
type Outbox interface {
	ListKinds() []store.DeliveryKind
	CollectDeliveries(ctx context.Context) error
	ListDueIDs(ctx context.Context, kind store.DeliveryKind) ([]string, error)
	AttemptDelivery(ctx context.Context, id string) error
}

// PeriodicJob runs at start-up and then once per Interval on every replica, so Run must be idempotent.
type PeriodicJob struct {
	Name     string
	Interval time.Duration
	Run      func(ctx context.Context) error
}

// Options configures a Runner.
type Options struct {
	// Namespace separates organizations that share a Redis server.
	Namespace    string
	Outbox       Outbox
	PeriodicJobs []PeriodicJob
	Logger       *slog.Logger
	// PollInterval defaults to one second.
	PollInterval time.Duration
}

// Runner enqueues due work and processes it.
type Runner struct {
	options Options
	redis   *redis.Client
	client  *asynq.Client
	// workers is nil while Redis is unavailable.
	workers          *asynq.Server
	nextRunTimes     map[string]time.Time
	isRedisAvailable atomic.Bool
	isOutageLogged   bool
}

// NewRunner returns a runner that does nothing until Run.
func NewRunner(options Options) *Runner {
	if options.PollInterval == 0 {
		options.PollInterval = defaultPollInterval
	}
	return &Runner{options: options, nextRunTimes: map[string]time.Time{}}
}

// IsRedisAvailable reports whether Redis answered the last poll.
func (r *Runner) IsRedisAvailable() bool {
	return r.isRedisAvailable.Load()
}

// Run polls until ctx is cancelled, then waits for running tasks.
func (r *Runner) Run(ctx context.Context, redisClient *redis.Client) {
	r.redis = redisClient
	r.client = asynq.NewClientFromRedisClient(redisClient)
	defer r.stopWorkers()
	ticker := time.NewTicker(r.options.PollInterval)
	defer ticker.Stop()
	for {
		if err := r.pollOnce(ctx); err != nil && ctx.Err() == nil {
			r.options.Logger.ErrorContext(ctx, "job poll failed", "error", err)
		}
		select {
		case <-ctx.Done():
			return
		case <-ticker.C:
		}
	}
}

func (r *Runner) pollOnce(ctx context.Context) error {
	collectErr := r.options.Outbox.CollectDeliveries(ctx)
	if !r.checkRedis(ctx) {
		// asynq retries a failed dequeue without a delay, which would occupy a core during an outage.
		r.stopWorkers()
		return collectErr
	}
	return errors.Join(collectErr, r.startWorkers(), r.enqueueDeliveries(ctx), r.enqueuePeriodicJobs(ctx))
}

// checkRedis logs the start and the end of an outage once each.
func (r *Runner) checkRedis(ctx context.Context) bool {
	err := r.redis.Ping(ctx).Err()
	switch {
	case err != nil && !r.isOutageLogged && ctx.Err() == nil:
		r.options.Logger.WarnContext(ctx, "Redis is unavailable; mail, webhooks and reminders wait for it", "error", err)
	case err == nil && r.isOutageLogged:
		r.options.Logger.InfoContext(ctx, "Redis is available again")
	}
	r.isOutageLogged = err != nil
	r.isRedisAvailable.Store(err == nil)
	return err == nil
}

func (r *Runner) enqueueDeliveries(ctx context.Context) error {
	for _, kind := range r.options.Outbox.ListKinds() {
		ids, err := r.options.Outbox.ListDueIDs(ctx, kind)
		if err != nil {
			return fmt.Errorf("list due %s deliveries: %w", kind, err)
		}
		for _, id := range ids {
			if err := r.enqueueTask(ctx, string(kind), asynq.NewTask(deliveryTaskType, []byte(id))); err != nil {
				return err
			}
		}
	}
	return nil
}

func (r *Runner) enqueuePeriodicJobs(ctx context.Context) error {
	for _, job := range r.options.PeriodicJobs {
		if time.Now().Before(r.nextRunTimes[job.Name]) {
			continue
		}
		if err := r.enqueueTask(ctx, periodicQueueName, asynq.NewTask(job.Name, nil)); err != nil {
			return err
		}
		r.nextRunTimes[job.Name] = time.Now().Add(job.Interval)
	}
	return nil
}

// enqueueTask disables asynq's retries, because a later poll enqueues whatever is still due.
func (r *Runner) enqueueTask(ctx context.Context, queueName string, task *asynq.Task) error {
	_, err := r.client.EnqueueContext(ctx, task,
		asynq.Queue(r.qualifyQueueName(queueName)), asynq.Unique(uniqueTaskLifetime), asynq.MaxRetry(0))
	if err != nil && !errors.Is(err, asynq.ErrDuplicateTask) {
		return fmt.Errorf("enqueue %s task: %w", task.Type(), err)
	}
	return nil
}

func (r *Runner) qualifyQueueName(queueName string) string {
	return r.options.Namespace + ":" + queueName
}
