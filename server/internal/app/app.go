// Package app connects the services of one organization. The production binary, the dev server
// and the API tests all start from it.
package app

import (
	"context"
	"errors"
	"log/slog"
	"net/http"
	"time"

	"countersign/internal/attachment"
	"countersign/internal/auth"
	"countersign/internal/config"
	"countersign/internal/delivery"
	"countersign/internal/engine"
	"countersign/internal/httpapi"
	"countersign/internal/mail"
	"countersign/internal/notification"
	"countersign/internal/report"
	"countersign/internal/store"
	"countersign/internal/user"
)

// Options holds the settings and the dependencies that an entry point provides.
type Options struct {
	Config config.Config
	Logger *slog.Logger
	Now    func() time.Time
	// PasswordCost is the bcrypt cost. Zero selects the default.
	PasswordCost int
	// AllowRedirectURI, if set, admits OAuth redirect URIs besides the app's.
	AllowRedirectURI func(uri string) bool
	// MailSender, if set, sends the mail when Config has no SMTP URL.
	MailSender mail.Sender
	// JobPollInterval and HeartbeatInterval select their defaults when zero.
	JobPollInterval   time.Duration
	HeartbeatInterval time.Duration
}

// App holds the open database and the services on it.
type App struct {
	Options
	Store       *store.Store
	Auth        *auth.Service
	Engine      *engine.Engine
	Users       *user.Service
	Feed        *notification.Feed
	Hub         *notification.Hub
	Outbox      *delivery.Outbox
	Reports     *report.Service
	Attachments *attachment.Service

	background
}

// Open migrates the database and builds the services. It starts no background work and opens no
// connection to Redis, so the administrative commands use it too.
func Open(ctx context.Context, options Options) (*App, error) {
	settings := options.Config
	database, err := store.Open(ctx, store.Options{DataDir: settings.DataDirectory, DatabaseURL: settings.DatabaseURL})
	if err != nil {
		return nil, err
	}
	application := &App{Options: options, Store: database}
	if err := application.buildServices(); err != nil {
		return nil, errors.Join(err, database.Close())
	}
	return application, nil
}

func (a *App) buildServices() error {
	signingKey, err := auth.LoadSigningKey(a.Config.DataDirectory)
	if err != nil {
		return err
	}
	a.Auth = auth.NewService(auth.Options{
		Store:            a.Store,
		SigningKey:       signingKey,
		BaseURL:          a.Config.BaseURL(),
		OIDC:             a.Config.OIDC,
		Now:              a.Now,
		PasswordCost:     a.PasswordCost,
		AllowRedirectURI: a.AllowRedirectURI,
	})
	a.Hub = notification.NewHub()
	a.Engine = engine.New(engine.Options{
		Store:       a.Store,
		Now:         a.Now,
		Reauth:      a.Auth,
		Listener:    a.publishChange,
		EmitsEvents: len(a.Config.WebhookURLs) > 0,
	})
	a.Feed = notification.NewFeed(a.Store, a.Now)
	a.Reports = report.NewService(a.Store, a.Engine)
	directory, err := attachment.OpenDirectory(a.Config.DataDirectory)
	if err != nil {
		return err
	}
	a.Attachments = attachment.NewService(a.Store, directory, a.Engine, a.Now)
	a.Users = &user.Service{Store: a.Store, Auth: a.Auth, Tasks: a.Engine, Now: a.Now}
	return a.buildBackground()
}

// NewHandler returns the HTTP handler of the API and the pages.
func (a *App) NewHandler() (http.Handler, error) {
	return httpapi.NewHandler(httpapi.Dependencies{
		Config:      a.Config,
		Logger:      a.Logger,
		Auth:        a.Auth,
		Engine:      a.Engine,
		Users:       a.Users,
		Feed:        a.Feed,
		Hub:         a.Hub,
		Reports:     a.Reports,
		Attachments: a.Attachments,

		CanSendMail:       a.Config.SMTPURL != "" || a.MailSender != nil,
		PingDatabase:      a.Store.Ping,
		ObserveRequest:    a.observeRequest,
		HeartbeatInterval: a.HeartbeatInterval,
	})
}

// Close releases the database.
func (a *App) Close() error {
	return a.Store.Close()
}
