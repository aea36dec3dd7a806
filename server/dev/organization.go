package main

import (
	"context"
	"errors"
	"io/fs"
	"log/slog"
	"net/http"
	"os"
	"path/filepath"
	"time"

	"golang.org/x/crypto/bcrypt"

	"countersign/dev/demo"
	"countersign/internal/app"
	"countersign/internal/config"
	"countersign/internal/store"
)

func openOrganization(ctx context.Context, settings options, redisURL string, organization demo.Organization) (*app.App, error) {
	dataDirectory := filepath.Join(settings.dataDirectory, organization.Slug)
	if _, err := os.Stat(dataDirectory); errors.Is(err, fs.ErrNotExist) {
		if err := seedDirectory(ctx, dataDirectory, organization, settings.seed == "full"); err != nil {
			return nil, err
		}
	}
	return app.Open(ctx, app.Options{
		Config: config.Config{
			DataDirectory:    dataDirectory,
			PublicURL:        settings.publicOrigin + "/" + organization.Slug,
			OrganizationName: organization.Name,
			RedisURL:         redisURL,
		},
		Logger:           slog.New(slog.NewTextHandler(os.Stderr, &slog.HandlerOptions{Level: slog.LevelWarn})),
		Now:              time.Now,
		PasswordCost:     bcrypt.MinCost,
		AllowRedirectURI: isLoopbackURL,
		MailSender:       &mailbox{organizationName: organization.Name},
	})
}

// seedDirectory builds the data under another name first, so that an interrupted seed is not
// taken for a complete one at the next start.
func seedDirectory(ctx context.Context, dataDirectory string, organization demo.Organization, includeWork bool) error {
	temporaryDirectory := dataDirectory + ".seeding"
	if err := os.RemoveAll(temporaryDirectory); err != nil {
		return err
	}
	database, err := store.Open(ctx, store.Options{DataDir: temporaryDirectory})
	if err != nil {
		return err
	}
	err = demo.Seed(ctx, demo.Options{Store: database, DataDir: temporaryDirectory, Organization: organization, IncludeWork: includeWork})
	if err := errors.Join(err, database.Close()); err != nil {
		return err
	}
	return os.Rename(temporaryDirectory, dataDirectory)
}

func mountOrganization(routes *http.ServeMux, application *app.App) error {
	handler, err := application.NewHandler()
	if err != nil {
		return err
	}
	basePath := application.Config.BasePath()
	injector := &faultInjector{next: handler, basePath: basePath, organizationName: application.Config.OrganizationName}
	routes.Handle(basePath+"/", injector)
	routes.HandleFunc("GET "+basePath+"/dev/faults", injector.showFaults)
	routes.HandleFunc("PUT "+basePath+"/dev/faults", injector.replaceFaults)
	routes.Handle("GET "+basePath+"/dev/mail", application.MailSender.(*mailbox))
	routes.Handle("POST "+basePath+"/dev/invitations", newInvitationHandler(application))
	return nil
}

// newInvitationHandler invites the user in the form field email, as "countersign user invite" does.
func newInvitationHandler(application *app.App) http.HandlerFunc {
	return func(writer http.ResponseWriter, request *http.Request) {
		if _, err := application.Users.Invite(request.Context(), []string{request.FormValue("email")}); err != nil {
			http.Error(writer, err.Error(), http.StatusBadRequest)
			return
		}
		writer.WriteHeader(http.StatusNoContent)
	}
}
