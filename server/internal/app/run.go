package app

import (
	"context"
	"errors"
	"net"
	"net/http"

	"golang.org/x/sync/errgroup"
)

// Serve runs handler and the background work of applications, of which there is at least one,
// until ctx is cancelled or a part fails. Requests finish before the background work stops.
func Serve(ctx context.Context, listener net.Listener, handler http.Handler, applications ...*App) error {
	ctx, stopServing := context.WithCancel(ctx)
	defer stopServing()
	backgroundCtx, stopBackground := context.WithCancel(context.WithoutCancel(ctx))
	var background errgroup.Group
	for _, application := range applications {
		background.Go(func() error {
			defer stopServing()
			return application.RunBackground(backgroundCtx)
		})
	}
	serveErr := ServeHTTP(ctx, listener, handler, applications[0].Logger)
	stopBackground()
	return errors.Join(serveErr, background.Wait())
}
