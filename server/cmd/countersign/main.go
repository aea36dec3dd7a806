// Command countersign serves and administers one organization's workflows.
package main

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"os"
	"os/signal"
	"syscall"
	"time"

	"github.com/spf13/cobra"

	"countersign/internal/app"
	"countersign/internal/config"
	"countersign/internal/httpapi"
)

const rootHelp = `Countersign runs an organization's workflows and serves them to the Countersign app.

Settings come from environment variables:
  COUNTERSIGN_DATA_DIR            SQLite file, attachments and signing key (./data)
  COUNTERSIGN_LISTEN_ADDR         HOST:PORT to serve on (127.0.0.1:8080)
  COUNTERSIGN_PUBLIC_URL          Address that phones use (http:// and the listen address)
  COUNTERSIGN_ORGANIZATION_NAME   Name in the app and on the sign-in page (Countersign)
  COUNTERSIGN_DATABASE_URL        postgres://... (unset: SQLite)
  COUNTERSIGN_REDIS_URL           Jobs and live updates (redis://127.0.0.1:6379)
  COUNTERSIGN_SMTP_URL            With COUNTERSIGN_MAIL_FROM (unset: no mail)
  COUNTERSIGN_OIDC_ISSUER         With _CLIENT_ID and _CLIENT_SECRET (unset: password sign-in)

docs/administration.md lists every variable and limit.`

func main() {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	// A second signal ends the process without waiting for the shutdown.
	context.AfterFunc(ctx, stop)
	if err := newRootCommand().ExecuteContext(ctx); err != nil {
		os.Exit(1)
	}
}

func newRootCommand() *cobra.Command {
	root := &cobra.Command{
		Use:          "countersign",
		Short:        "Serve and administer an organization's workflows",
		Long:         rootHelp,
		Version:      httpapi.Version,
		SilenceUsage: true,
	}
	root.AddCommand(newServeCommand(), newUserCommand(), newWorkflowCommand(), newBackupCommand(), newRestoreCommand())
	return root
}

// newGroupCommand returns a command that only holds subcommands. Cobra's default would exit with
// status 0 for a misspelled subcommand.
func newGroupCommand(name, description string, subcommands ...*cobra.Command) *cobra.Command {
	group := &cobra.Command{
		Use:   name,
		Short: description,
		Args:  cobra.NoArgs,
		RunE:  func(command *cobra.Command, _ []string) error { return command.Help() },
	}
	group.AddCommand(subcommands...)
	return group
}

// addUsageToError appends the command's usage line to an error of validate, which only counts arguments.
func addUsageToError(validate cobra.PositionalArgs) cobra.PositionalArgs {
	return func(command *cobra.Command, arguments []string) error {
		if err := validate(command, arguments); err != nil {
			return fmt.Errorf("%w\nUsage: %s", err, command.UseLine())
		}
		return nil
	}
}

type appCommandFunc func(command *cobra.Command, application *app.App, arguments []string) error

// withApp opens and migrates the database around run.
func withApp(run appCommandFunc) func(*cobra.Command, []string) error {
	return func(command *cobra.Command, arguments []string) error {
		settings, err := config.Load(os.Environ())
		if err != nil {
			return err
		}
		application, err := openApp(command, settings)
		if err != nil {
			return err
		}
		return errors.Join(run(command, application, arguments), application.Close())
	}
}

func openApp(command *cobra.Command, settings config.Config) (*app.App, error) {
	logger := slog.New(slog.NewJSONHandler(command.ErrOrStderr(), &slog.HandlerOptions{Level: settings.LogLevel}))
	return app.Open(command.Context(), app.Options{Config: settings, Logger: logger, Now: time.Now})
}

// printLine writes to standard output. Cobra's own Printf writes to standard error.
func printLine(command *cobra.Command, format string, arguments ...any) {
	_, _ = fmt.Fprintf(command.OutOrStdout(), format+"\n", arguments...)
}
