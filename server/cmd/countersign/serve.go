package main

import (
	"errors"
	"net"
	"os"
	"runtime/debug"

	"github.com/spf13/cobra"

	"countersign/internal/app"
	"countersign/internal/config"
	"countersign/internal/httpapi"
)

// defaultGCPercent applies unless GOGC is set. The live heap is a few megabytes, so Go's default
// of 100 would collect about every 50 requests.
const defaultGCPercent = 200

func newServeCommand() *cobra.Command {
	return &cobra.Command{
		Use:   "serve",
		Short: "Serve HTTP and run background jobs",
		Long: `Serve HTTP and run background jobs. Logs go to standard error as JSON lines.
On SIGINT or SIGTERM the server finishes running requests and exits.`,
		Args: cobra.NoArgs,
		RunE: runServe,
	}
}

func runServe(command *cobra.Command, _ []string) (err error) {
	if os.Getenv("GOGC") == "" {
		debug.SetGCPercent(defaultGCPercent)
	}
	settings, err := config.Load(os.Environ())
	if err != nil {
		return err
	}
	listener, err := new(net.ListenConfig).Listen(command.Context(), "tcp", settings.ListenAddress)
	if err != nil {
		return err
	}
	defer func() { _ = listener.Close() }()
	// The default public URL needs the actual port if the configured one is 0.
	settings.ListenAddress = listener.Addr().String()

	application, err := openApp(command, settings)
	if err != nil {
		return err
	}
	defer func() { err = errors.Join(err, application.Close()) }()
	handler, err := application.NewHandler()
	if err != nil {
		return err
	}
	application.Logger.Info("listening", "address", settings.ListenAddress, "publicUrl", settings.BaseURL(), "version", httpapi.Version)
	return app.Serve(command.Context(), listener, handler, application)
}
