package app

import (
	"context"
	"errors"
	"fmt"
	"net"
	"time"

	"golang.org/x/sync/errgroup"

	"countersign/internal/delivery"
	"countersign/internal/engine"
	"countersign/internal/jobs"
	"countersign/internal/mail"
	"countersign/internal/metrics"
	"countersign/internal/notification"
	"countersign/internal/webhook"
)

const (
	dueTaskInterval = 15 * time.Second
	cleanupInterval = time.Hour
)

// background holds the parts that only a serving process runs.
type background struct {
	// relay is nil on SQLite, which has no other replica.
	relay  *notification.Relay
	runner *jobs.Runner
	// metrics is nil unless COUNTERSIGN_METRICS_ADDR is set.
	metrics *metrics.Metrics
}

// buildBackground validates the settings of mail and webhooks without connecting.
func (a *App) buildBackground() (err error) {
	if a.Outbox, err = a.buildOutbox(); err != nil {
		return err
	}
	namespace := "countersign:" + a.Config.BaseURL()
	if a.Config.DatabaseURL != "" {
		a.relay = notification.NewRelay(a.Hub, namespace+":changes", a.Logger)
	}
	a.runner = jobs.NewRunner(jobs.Options{
		Namespace:    namespace,
		Outbox:       a.Outbox,
		Logger:       a.Logger,
		PollInterval: a.JobPollInterval,
		PeriodicJobs: []jobs.PeriodicJob{
			{Name: "process_due_tasks", Interval: dueTaskInterval, Run: a.Engine.ProcessDueTasks},
			{Name: "delete_expired", Interval: cleanupInterval, Run: a.deleteExpired},
		},
	})
	if a.Config.MetricsAddress != "" {
		a.metrics = metrics.New(metrics.Sources{
			Store:            a.Store,
			DeliveryKinds:    a.Outbox.ListKinds(),
			CountSockets:     a.Hub.CountSubscribers,
			IsRedisAvailable: a.runner.IsRedisAvailable,
		})
	}
	return nil
}

func (a *App) buildOutbox() (*delivery.Outbox, error) {
	sender := a.MailSender
	if a.Config.SMTPURL != "" {
		smtpSender, err := mail.NewSMTPSender(a.Config.SMTPURL, a.Config.MailFrom)
		if err != nil {
			return nil, fmt.Errorf("COUNTERSIGN_SMTP_URL or COUNTERSIGN_MAIL_FROM: %w", err)
		}
		sender = smtpSender
	}
	webhookClient, err := webhook.NewClient(a.Config.WebhookURLs, a.Config.WebhookSecret)
	if err != nil {
		return nil, fmt.Errorf("COUNTERSIGN_WEBHOOK_URLS or COUNTERSIGN_WEBHOOK_SECRET: %w", err)
	}
	composer := mail.Composer{OrganizationName: a.Config.OrganizationName, BaseURL: a.Config.BaseURL()}
	return delivery.NewOutbox(a.Store, a.Now, a.Logger,
		delivery.NotificationMail{Store: a.Store, Engine: a.Engine, Composer: composer, Sender: sender},
		delivery.Webhooks{Store: a.Store, Engine: a.Engine, Client: webhookClient},
		delivery.PasswordMail{IsInvitation: true, Store: a.Store, Auth: a.Auth, Composer: composer, Sender: sender},
		delivery.PasswordMail{IsInvitation: false, Store: a.Store, Auth: a.Auth, Composer: composer, Sender: sender},
	), nil
}

// RunBackground runs the jobs, the relay and the metrics listener of a serving process. It returns
// when ctx is cancelled, that work has stopped and the WebSockets are told to close.
func (a *App) RunBackground(ctx context.Context) error {
	defer a.Hub.Close()
	redisClient, err := jobs.NewRedisClient(a.Config.RedisURL)
	if err != nil {
		return fmt.Errorf("COUNTERSIGN_REDIS_URL: %w", err)
	}
	defer func() { _ = redisClient.Close() }()

	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error {
		a.runner.Run(ctx, redisClient)
		return nil
	})
	group.Go(func() error {
		a.Reports.RunUpdates(ctx, a.Logger)
		return nil
	})
	if a.relay != nil {
		group.Go(func() error {
			a.relay.Run(ctx, redisClient)
			return nil
		})
	}
	if a.metrics != nil {
		group.Go(func() error { return a.serveMetrics(ctx) })
	}
	return group.Wait()
}

func (a *App) serveMetrics(ctx context.Context) error {
	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", a.Config.MetricsAddress)
	if err != nil {
		return fmt.Errorf("COUNTERSIGN_METRICS_ADDR: %w", err)
	}
	return ServeHTTP(ctx, listener, a.metrics.NewHandler(), a.Logger)
}

func (a *App) publishChange(change engine.Change) {
	if a.relay != nil {
		a.relay.Publish(notification.Change(change))
	} else {
		a.Hub.Publish(notification.Change(change))
	}
}

func (a *App) observeRequest(method, route string, status int, duration time.Duration) {
	if a.metrics != nil {
		a.metrics.ObserveRequest(method, route, status, duration)
	}
}

func (a *App) deleteExpired(ctx context.Context) error {
	return errors.Join(a.Auth.DeleteExpired(ctx), a.Feed.DeleteExpired(ctx), a.Attachments.DeleteExpired(ctx))
}
