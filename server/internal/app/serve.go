package app

import (
	"context"
	"errors"
	"io"
	"log"
	"net"
	"net/http"
	"time"

	"golang.org/x/sync/errgroup"

	"arribo/server/internal/alert"
)

const (
	readHeaderTimeout = 10 * time.Second
	readTimeout       = 20 * time.Second
	writeTimeout      = 30 * time.Second
	idleTimeout       = 2 * time.Minute
	shutdownTimeout   = 25 * time.Second
	maxHeaderSize     = 16 << 10
)

// Serve runs the background jobs and serves handler, which is API or a wrapper of it, until ctx ends. It then stops
// accepting connections and waits for the requests and alerts in flight.
func (a *App) Serve(ctx context.Context, listener net.Listener, handler http.Handler) error {
	server := &http.Server{
		Handler:           handler,
		ReadHeaderTimeout: readHeaderTimeout,
		ReadTimeout:       readTimeout,
		WriteTimeout:      writeTimeout,
		IdleTimeout:       idleTimeout,
		MaxHeaderBytes:    maxHeaderSize,
		// The messages of net/http, such as failed TLS handshakes, hold client addresses.
		ErrorLog: log.New(io.Discard, "", 0),
	}
	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error {
		if err := a.acceptConnections(server, listener); !errors.Is(err, http.ErrServerClosed) {
			return err
		}
		return nil
	})
	group.Go(func() error {
		a.Schedules.Run(ctx)
		return nil
	})
	if a.options.Sender != nil {
		group.Go(func() error {
			alert.NewDispatcher(a.options.Store, a.options.Sender, a.options.Clock, a.options.Logger).Run(ctx)
			return nil
		})
	}
	group.Go(func() error {
		<-ctx.Done()
		defer a.liveSlots.Close() // Shutdown does not close WebSockets.
		shutdownCtx, cancel := context.WithTimeout(context.WithoutCancel(ctx), shutdownTimeout)
		defer cancel()
		return server.Shutdown(shutdownCtx)
	})
	return group.Wait()
}

func (a *App) acceptConnections(server *http.Server, listener net.Listener) error {
	if settings := a.options.Config; settings.TLSCertFile != "" {
		return server.ServeTLS(listener, settings.TLSCertFile, settings.TLSKeyFile)
	}
	return server.Serve(listener)
}
