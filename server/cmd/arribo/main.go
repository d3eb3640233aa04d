// Command arribo runs and administers the slot service.
package main

import (
	"context"
	"fmt"
	"io"
	"os"
	"os/signal"
	"strconv"
	"syscall"

	"github.com/alecthomas/kong"

	"arribo/server/internal/booking"
	"arribo/server/internal/config"
	"arribo/server/internal/mysqlstore"
)

type commands struct {
	Serve    serveCommand     `cmd:"" help:"Serve the HTTP API until SIGINT or SIGTERM."`
	Migrate  migrateCommand   `cmd:"" help:"Bring the database schema up to date."`
	Terminal terminalCommands `cmd:"" help:"Manage terminals and their API keys."`
}

// environment is passed to each command's Run method.
type environment struct {
	config config.Config
	stdout io.Writer
}

func main() {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	context.AfterFunc(ctx, stop) // A second signal ends the process at once.
	err := runCommand(ctx, os.Args[1:], os.Environ(), os.Stdout)
	stop()
	if err != nil {
		fmt.Fprintln(os.Stderr, "arribo:", err)
		os.Exit(1)
	}
}

func runCommand(ctx context.Context, args, environ []string, stdout io.Writer) error {
	parser := kong.Must(&commands{},
		kong.Name("arribo"),
		kong.Description("The Arribo slot service. Settings, such as DATABASE_URL, are read from the environment."),
		kong.WithHyphenPrefixedParameters(true), // Allows --lat -32.6.
		kong.Vars{"timeZone": booking.DefaultTimeZone, "avgSpeedKmh": strconv.Itoa(booking.DefaultAvgSpeedKmh)},
		kong.BindTo(ctx, (*context.Context)(nil)),
	)
	command, err := parser.Parse(args)
	if err != nil {
		return fmt.Errorf("%w (see arribo --help)", err)
	}
	settings, err := config.Load(environ)
	if err != nil {
		return err
	}
	return command.Run(environment{config: settings, stdout: stdout})
}

// runWithStore calls run with a store on a reachable, migrated database.
func (e environment) runWithStore(ctx context.Context, run func(*mysqlstore.Store) error) error {
	db, err := mysqlstore.OpenPool(e.config.DatabaseURL, mysqlstore.DefaultPoolSize)
	if err != nil {
		return err
	}
	defer db.Close()
	store := mysqlstore.New(db)
	if err := store.CheckReadiness(ctx); err != nil {
		return err
	}
	return run(store)
}
