package main

import (
	"context"
	"encoding/json"
	"time"

	"github.com/google/uuid"

	"arribo/server/internal/booking"
	"arribo/server/internal/httpapi"
	"arribo/server/internal/mysqlstore"
)

type terminalCommands struct {
	Create    createTerminalCommand `cmd:"" help:"Create a terminal, and print its id and API key. The key is shown once."`
	List      listTerminalsCommand  `cmd:"" help:"Print every terminal."`
	RotateKey rotateKeyCommand      `cmd:"" help:"Replace a terminal's API key, and print the new one."`
}

type terminalCredentials struct {
	ID     string `json:"id"`
	APIKey string `json:"apiKey"`
}

type createTerminalCommand struct {
	Name        string  `required:"" help:"The name that drivers see, at most 60 characters."`
	Lat         float64 `required:"" help:"The latitude of the gate."`
	Lon         float64 `required:"" help:"The longitude of the gate."`
	AvgSpeedKmh int     `default:"${avgSpeedKmh}" help:"The speed from which a truck's earliest arrival is calculated."`
	TimeZone    string  `default:"${timeZone}" help:"The IANA time zone of the terminal's slots."`
}

func (c createTerminalCommand) Run(ctx context.Context, env environment) error {
	return env.printServiceResult(ctx, func(service *booking.Service) (any, error) {
		apiKey := booking.GenerateAPIKey()
		terminal, err := service.CreateTerminal(ctx, booking.TerminalInput(c), apiKey)
		return terminalCredentials{ID: terminal.ID, APIKey: apiKey}, err
	})
}

type listTerminalsCommand struct{}

func (listTerminalsCommand) Run(ctx context.Context, env environment) error {
	return env.printServiceResult(ctx, func(service *booking.Service) (any, error) {
		terminals, err := service.ListTerminals(ctx)
		return httpapi.ConvertTerminals(terminals), err
	})
}

type rotateKeyCommand struct {
	ID uuid.UUID `arg:"" help:"The terminal's id."`
}

func (c rotateKeyCommand) Run(ctx context.Context, env environment) error {
	return env.printServiceResult(ctx, func(service *booking.Service) (any, error) {
		apiKey, err := service.RotateAPIKey(ctx, c.ID.String())
		return terminalCredentials{ID: c.ID.String(), APIKey: apiKey}, err
	})
}

// printServiceResult prints what call returns, as JSON.
func (e environment) printServiceResult(ctx context.Context, call func(*booking.Service) (any, error)) error {
	return e.runWithStore(ctx, func(store *mysqlstore.Store) error {
		result, err := call(booking.NewService(store, time.Now))
		if err != nil {
			return err
		}
		return json.NewEncoder(e.stdout).Encode(result)
	})
}
