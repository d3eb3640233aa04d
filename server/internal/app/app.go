// Package app wires the services, the background jobs and the HTTP server. Both entry points call it.
package app

import (
	"context"
	"log/slog"
	"net/http"
	"time"

	"arribo/server/internal/alert"
	"arribo/server/internal/booking"
	"arribo/server/internal/config"
	"arribo/server/internal/httpapi"
	"arribo/server/internal/live"
	"arribo/server/internal/ratelimit"
	"arribo/server/internal/schedule"
)

// Store is what the services need of a database.
type Store interface {
	booking.Store
	alert.Store
	schedule.Store
	CheckReadiness(ctx context.Context) error
}

// Options holds what differs between the entry points.
type Options struct {
	Config config.Config
	Store  Store
	// Sender is nil when no push relay is configured. Subscribing is then refused.
	Sender alert.Sender
	Clock  func() time.Time
	Logger *slog.Logger
	// CheckOrigin decides which web origins may open a WebSocket. If it is nil, only the server's own may.
	CheckOrigin func(*http.Request) bool
}

// App is one instance of the slot service.
type App struct {
	API       *httpapi.Handler
	Bookings  *booking.Service
	Schedules *schedule.Service
	liveSlots *live.Hub
	options   Options
}

// New builds an instance. Nothing runs until Serve is called.
func New(options Options) (*App, error) {
	bookings := booking.NewService(options.Store, options.Clock)
	schedules := schedule.NewService(options.Store, options.Clock, options.Logger)
	liveSlots := live.NewHub(live.Config{
		ListSlots: func(ctx context.Context, terminalID string) ([]booking.Slot, time.Time, error) {
			slots, err := bookings.ListSlots(ctx, terminalID, "")
			return slots, bookings.Now(), err
		},
		Encode:      httpapi.EncodeLiveSlots,
		CheckOrigin: options.CheckOrigin,
		Logger:      options.Logger,
	})
	api, err := httpapi.NewHandler(httpapi.Dependencies{
		Bookings:       bookings,
		Alerts:         alert.NewService(options.Store, options.Clock, options.Sender != nil),
		Schedules:      schedules,
		LiveSlots:      liveSlots,
		CheckDatabase:  options.Store.CheckReadiness,
		Limiter:        ratelimit.NewLimiter(options.Config.RateLimitPerMinute, options.Clock),
		TrustedProxies: options.Config.TrustedProxies,
		Logger:         options.Logger,
	})
	if err != nil {
		return nil, err
	}
	return &App{API: api, Bookings: bookings, Schedules: schedules, liveSlots: liveSlots, options: options}, nil
}
