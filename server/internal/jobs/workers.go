package jobs

import (
	"context"
	"fmt"
	"log/slog"

	"github.com/hibiken/asynq"
)

// startWorkers has no effect if the workers are running.
func (r *Runner) startWorkers() error {
	if r.workers != nil {
		return nil
	}
	// Each kind has its own queue, so a backlog for one slow receiver does not precede all other work.
	queueWeights := map[string]int{r.qualifyQueueName(periodicQueueName): 1}
	for _, kind := range r.options.Outbox.ListKinds() {
		queueWeights[r.qualifyQueueName(string(kind))] = 1
	}
	workers := asynq.NewServerFromRedisClient(r.redis, asynq.Config{
		Concurrency:       workerCount,
		Queues:            queueWeights,
		TaskCheckInterval: r.options.PollInterval / 2,
		ShutdownTimeout:   shutdownTimeout,
		Logger:            asynqLogger{r.options.Logger},
		LogLevel:          asynq.WarnLevel,
	})
	if err := workers.Start(asynq.HandlerFunc(r.processTask)); err != nil {
		return fmt.Errorf("start workers: %w", err)
	}
	r.workers = workers
	return nil
}

func (r *Runner) stopWorkers() {
	if r.workers != nil {
		r.workers.Shutdown()
		r.workers = nil
	}
}

// processTask reports success to asynq after a failure too. asynq would otherwise archive the task
// and keep its uniqueness lock, which delays the next attempt.
func (r *Runner) processTask(ctx context.Context, task *asynq.Task) error {
	if err := r.runTask(ctx, task); err != nil {
		r.options.Logger.ErrorContext(ctx, "job failed", "job", task.Type(), "error", err)
	}
	return nil
}

func (r *Runner) runTask(ctx context.Context, task *asynq.Task) error {
	if task.Type() == deliveryTaskType {
		return r.options.Outbox.AttemptDelivery(ctx, string(task.Payload()))
	}
	for _, job := range r.options.PeriodicJobs {
		if job.Name == task.Type() {
			return job.Run(ctx)
		}
	}
	return fmt.Errorf("no job is named %q", task.Type())
}

// asynqLogger adapts slog to asynq.Logger.
type asynqLogger struct {
	logger *slog.Logger
}

func (l asynqLogger) Debug(arguments ...any) { l.logMessage(slog.LevelDebug, arguments) }
func (l asynqLogger) Info(arguments ...any)  { l.logMessage(slog.LevelInfo, arguments) }
func (l asynqLogger) Warn(arguments ...any)  { l.logMessage(slog.LevelWarn, arguments) }
func (l asynqLogger) Error(arguments ...any) { l.logMessage(slog.LevelError, arguments) }
func (l asynqLogger) Fatal(arguments ...any) { l.logMessage(slog.LevelError, arguments) }

func (l asynqLogger) logMessage(level slog.Level, arguments []any) {
	l.logger.Log(context.Background(), level, "asynq", "detail", fmt.Sprint(arguments...))
}
