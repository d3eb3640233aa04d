// Command dev runs the slot service with sample data, a fake push sender, and controls for the clock and for faults.
package main

import (
	"context"
	"errors"
	"fmt"
	"io"
	"io/fs"
	"log/slog"
	"net"
	"net/http"
	"os"
	"os/signal"
	"syscall"
	"time"

	"github.com/alecthomas/kong"
	"github.com/joho/godotenv"

	"arribo/server/dev/control"
	"arribo/server/dev/fakepush"
	"arribo/server/dev/seed"
	"arribo/server/internal/app"
	"arribo/server/internal/config"
)

const (
	// dotEnvPath is relative to server/, the working directory of `go -C server run ./dev`.
	dotEnvPath = "../.env"
	// rateLimitPerMinute is out of reach even under a frozen clock, which never renews a limit.
	rateLimitPerMinute = 1_000_000_000
)

type flags struct {
	Now               time.Time `placeholder:"RFC3339" help:"Start with the clock frozen at this time."`
	NoSeed            bool      `help:"Add no sample data."`
	TemporaryDatabase bool      `help:"Use a new database on TEST_DATABASE_URL, and drop it on exit."`
}

func main() {
	var parsedFlags flags
	parser := kong.Parse(&parsedFlags, kong.Description("Runs the slot service for development."))
	if err := godotenv.Load(dotEnvPath); !errors.Is(err, fs.ErrNotExist) {
		parser.FatalIfErrorf(err, "read .env")
	}
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := runServer(ctx, parsedFlags, os.Environ(), os.Stdout)
	stop()
	parser.FatalIfErrorf(err)
}

func runServer(ctx context.Context, flags flags, environ []string, stdout io.Writer) (err error) {
	settings, err := config.LoadWithOptionalDatabase(environ)
	if err != nil {
		return err
	}
	listener, err := net.Listen("tcp", settings.HTTPAddr)
	if err != nil {
		return fmt.Errorf("%w (set HTTP_ADDR to use another port)", err)
	}
	defer listener.Close()
	database, err := openDatabase(ctx, settings.DatabaseURL, flags.TemporaryDatabase)
	if err != nil {
		return err
	}
	defer func() { err = errors.Join(err, database.close()) }()

	clock, sender := &control.Clock{}, fakepush.NewSender()
	if !flags.Now.IsZero() {
		clock.Freeze(flags.Now)
	}
	instance, err := app.New(app.Options{
		Config:      config.Config{RateLimitPerMinute: rateLimitPerMinute},
		Store:       database.store,
		Sender:      sender,
		Clock:       clock.Now,
		Logger:      slog.New(slog.NewTextHandler(os.Stderr, &slog.HandlerOptions{Level: slog.LevelWarn})),
		CheckOrigin: func(*http.Request) bool { return true },
	})
	if err != nil {
		return err
	}
	fmt.Fprintln(stdout, database.description)
	if !flags.NoSeed {
		if err := seed.InsertSampleData(ctx, database.store, instance.Bookings); err != nil {
			return fmt.Errorf("insert sample data: %w", err)
		}
		seed.PrintSummary(stdout)
	}
	fmt.Fprintf(stdout, "Slot service: http://127.0.0.1:%d\n", listener.Addr().(*net.TCPAddr).Port)
	return instance.Serve(ctx, listener, control.NewHandler(ctx, instance, database.store, clock, sender))
}
