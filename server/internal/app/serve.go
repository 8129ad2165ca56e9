package app

import (
	"context"
	"errors"
	"net"
	"net/http"
	"time"

	"golang.org/x/sync/errgroup"

	"trocarta/server/internal/events"
	"trocarta/server/internal/httpapi"
)

const (
	readHeaderTimeout = 10 * time.Second
	// A socket is exempt from readTimeout and writeTimeout, which net/http clears on an upgrade.
	readTimeout     = 2 * time.Minute
	writeTimeout    = httpapi.MaxHandlerTimeout + time.Minute
	idleTimeout     = 2 * time.Minute
	shutdownTimeout = 15 * time.Second
)

// Serve answers requests and runs the scheduled jobs until ctx ends, then lets open requests finish.
func (a *App) Serve(ctx context.Context, listener net.Listener) error {
	server := &http.Server{
		Handler:           a.Router,
		ReadHeaderTimeout: readHeaderTimeout,
		ReadTimeout:       readTimeout,
		WriteTimeout:      writeTimeout,
		IdleTimeout:       idleTimeout,
	}
	group, ctx := errgroup.WithContext(ctx)

	group.Go(func() error { return a.runScheduler(ctx) })
	group.Go(func() error {
		a.Pushes.RunWorker(ctx)
		return nil
	})
	group.Go(func() error {
		a.WatchAlerts.RunWorker(ctx)
		return nil
	})
	group.Go(func() error {
		events.Listen(ctx, a.Database.URL, a.Realtime, a.Logger)
		return nil
	})
	group.Go(func() error {
		a.Logger.InfoContext(ctx, "listening", "address", listener.Addr().String())
		if err := server.Serve(listener); !errors.Is(err, http.ErrServerClosed) {
			return err
		}
		return nil
	})
	group.Go(func() error {
		<-ctx.Done()
		shutdownCtx, cancel := context.WithTimeout(context.WithoutCancel(ctx), shutdownTimeout)
		defer cancel()
		defer a.Realtime.Close()
		return server.Shutdown(shutdownCtx)
	})
	return group.Wait()
}

func (a *App) ListenAndServe(ctx context.Context, address string) error {
	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", address)
	if err != nil {
		return err
	}
	return a.Serve(ctx, listener)
}
