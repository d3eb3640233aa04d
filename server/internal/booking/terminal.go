package booking

import (
	"context"
	"crypto/rand"
	"crypto/sha256"
	"encoding/hex"
	"errors"
	"math"
	"time"

	"arribo/server/internal/identifier"
)

// The settings of a terminal that states none.
const (
	DefaultTimeZone    = "America/Argentina/Buenos_Aires"
	DefaultAvgSpeedKmh = 60
)

const maxAvgSpeedKmh = 200

// Terminal is a destination that publishes slots.
type Terminal struct {
	ID          string   `db:"id"`
	Name        string   `db:"name"`
	Lat         float64  `db:"lat"`
	Lon         float64  `db:"lon"`
	AvgSpeedKmh int      `db:"avg_speed_kmh"`
	TimeZone    TimeZone `db:"time_zone"`
}

// DateOf returns the day on which instant falls at the terminal.
func (t Terminal) DateOf(instant time.Time) Date { return DateOf(instant, t.TimeZone.Location) }

// TerminalInput holds the unvalidated settings of a new terminal.
type TerminalInput struct {
	Name        string
	Lat         float64
	Lon         float64
	AvgSpeedKmh int
	TimeZone    string
}

func newTerminal(input TerminalInput) (Terminal, error) {
	name, err := identifier.ParseName(input.Name, identifier.MaxTerminalNameLength)
	if err != nil {
		return Terminal{}, Errorf(CodeInvalidRequest, "name %v", err)
	}
	timeZone, err := LoadTimeZone(input.TimeZone)
	if err != nil {
		return Terminal{}, err
	}
	switch {
	case math.IsNaN(input.Lat) || math.Abs(input.Lat) > 90:
		return Terminal{}, Errorf(CodeInvalidRequest, "lat must be between -90 and 90, got %v", input.Lat)
	case math.IsNaN(input.Lon) || math.Abs(input.Lon) > 180:
		return Terminal{}, Errorf(CodeInvalidRequest, "lon must be between -180 and 180, got %v", input.Lon)
	case input.AvgSpeedKmh < 1 || input.AvgSpeedKmh > maxAvgSpeedKmh:
		return Terminal{}, Errorf(CodeInvalidRequest,
			"avgSpeedKmh must be between 1 and %d, got %d", maxAvgSpeedKmh, input.AvgSpeedKmh)
	}
	return Terminal{
		ID: NewID(), Name: name, Lat: input.Lat, Lon: input.Lon, AvgSpeedKmh: input.AvgSpeedKmh, TimeZone: timeZone,
	}, nil
}

// GenerateAPIKey returns an operator key with at least 128 random bits.
func GenerateAPIKey() string { return "arribo_" + rand.Text() }

// hashAPIKey needs neither a salt nor a slow hash, because a generated key is too long to guess.
func hashAPIKey(apiKey string) string {
	digest := sha256.Sum256([]byte(apiKey))
	return hex.EncodeToString(digest[:])
}

// CreateTerminal stores a terminal whose operator authenticates with apiKey.
func (s *Service) CreateTerminal(ctx context.Context, input TerminalInput, apiKey string) (Terminal, error) {
	terminal, err := newTerminal(input)
	if err != nil {
		return Terminal{}, err
	}
	return terminal, s.store.WithTx(ctx, func(tx Tx) error {
		return tx.InsertTerminal(ctx, terminal, hashAPIKey(apiKey))
	})
}

// ListTerminals returns every terminal, ordered by name.
func (s *Service) ListTerminals(ctx context.Context) ([]Terminal, error) {
	return s.store.ListTerminals(ctx)
}

// RotateAPIKey returns the terminal's new key. The previous key stops working at once.
func (s *Service) RotateAPIKey(ctx context.Context, terminalID string) (string, error) {
	apiKey := GenerateAPIKey()
	return apiKey, s.store.WithTx(ctx, func(tx Tx) error {
		if _, err := tx.GetTerminal(ctx, terminalID); err != nil {
			return err
		}
		return tx.UpdateAPIKeyHash(ctx, terminalID, hashAPIKey(apiKey))
	})
}

// AuthenticateOperator returns the terminal that apiKey belongs to.
func (s *Service) AuthenticateOperator(ctx context.Context, apiKey string) (Terminal, error) {
	terminal, err := s.store.GetTerminalByAPIKeyHash(ctx, hashAPIKey(apiKey))
	if errors.Is(err, ErrTerminalNotFound) {
		return Terminal{}, Errorf(CodeUnauthorized, "the API key belongs to no terminal")
	}
	return terminal, err
}
