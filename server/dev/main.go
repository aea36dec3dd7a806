// Command dev serves two demo organizations with the real handlers, wrapped in fault switches.
// The production binary contains nothing from this directory.
package main

import (
	"context"
	"errors"
	"flag"
	"fmt"
	"log"
	"net"
	"net/http"
	"os"
	"os/signal"
	"syscall"

	"github.com/alicebob/miniredis/v2"

	"countersign/dev/demo"
	"countersign/internal/app"
)

type options struct {
	dataDirectory string
	listenAddress string
	publicOrigin  string
	seed          string
}

func main() {
	var settings options
	flag.StringVar(&settings.dataDirectory, "data-dir", ".dev-data", "directory of the databases and attachments; seeded when empty")
	flag.StringVar(&settings.listenAddress, "listen", "127.0.0.1:8080", "HOST:PORT to serve on; port 0 selects a free port")
	flag.StringVar(&settings.publicOrigin, "public-origin", "", "origin in setup codes and mail links (default http:// and the listen address)")
	flag.StringVar(&settings.seed, "seed", "full", "minimal: users and workflows; full: also open and finished work")
	flag.Parse()

	if err := run(settings); err != nil {
		log.Fatal(err)
	}
}

func run(settings options) (err error) {
	if settings.seed != "full" && settings.seed != "minimal" {
		return fmt.Errorf("-seed is %q, expected full or minimal", settings.seed)
	}
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()
	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", settings.listenAddress)
	if err != nil {
		return err
	}
	if settings.publicOrigin == "" {
		settings.publicOrigin = "http://" + listener.Addr().String()
	}

	routes := http.NewServeMux()
	var applications []*app.App
	for _, organization := range demo.Organizations {
		redis := miniredis.NewMiniRedis()
		if err := redis.Start(); err != nil {
			return fmt.Errorf("start miniredis: %w", err)
		}
		defer redis.Close()
		application, openErr := openOrganization(ctx, settings, "redis://"+redis.Addr(), organization)
		if openErr != nil {
			return fmt.Errorf("open %s: %w", organization.Name, openErr)
		}
		defer func() { err = errors.Join(err, application.Close()) }()
		if err := mountOrganization(routes, application); err != nil {
			return err
		}
		applications = append(applications, application)
	}

	fmt.Printf("Listening on http://%s\n", listener.Addr())
	printLogins(settings.publicOrigin)
	return app.Serve(ctx, listener, allowPreviewOrigins(routes), applications...)
}

func printLogins(origin string) {
	for _, organization := range demo.Organizations {
		fmt.Printf("\n%s: %s/%s\n", organization.Name, origin, organization.Slug)
		fmt.Printf("  Captured mail: %s/%s/dev/mail\n", origin, organization.Slug)
		for _, user := range organization.Users {
			fmt.Printf("  %-28s %-18s %s\n", user.Email, user.DisplayName, user.Role)
		}
	}
	fmt.Printf("\nPassword of every login: %s\n", demo.Password)
}
