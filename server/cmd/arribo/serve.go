package main

import (
	"context"
	"log/slog"
	"net"
	"time"

	"arribo/server/internal/app"
	"arribo/server/internal/mysqlstore"
	"arribo/server/internal/pushrelay"
)

type serveCommand struct{}

func (serveCommand) Run(ctx context.Context, env environment) error {
	return env.runWithStore(ctx, func(store *mysqlstore.Store) error {
		logger := slog.New(slog.NewJSONHandler(env.stdout, nil))
		options := app.Options{Config: env.config, Store: store, Clock: time.Now, Logger: logger}
		if env.config.PushRelayURL != "" {
			options.Sender = pushrelay.NewSender(pushrelay.Config{
				URL: env.config.PushRelayURL, Token: env.config.PushRelayToken, IOSTopic: env.config.PushIOSTopic,
			})
		}
		instance, err := app.New(options)
		if err != nil {
			return err
		}
		listener, err := net.Listen("tcp", env.config.HTTPAddr)
		if err != nil {
			return err
		}
		logger.Info("listening", "address", listener.Addr().String(),
			"is_tls", env.config.TLSCertFile != "", "has_push_relay", options.Sender != nil)
		defer logger.Info("stopped")
		return instance.Serve(ctx, listener, instance.API)
	})
}
