package booking_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"arribo/server/internal/booking"
	"arribo/server/internal/bookingtest"
)

func TestCreateTerminalNamesTheInvalidSetting(t *testing.T) {
	fixture := newFixture(t)
	testCases := []struct {
		expectedField string
		invalidate    func(*booking.TerminalInput)
	}{
		{"name", func(input *booking.TerminalInput) { input.Name = strings.Repeat("a", 61) }},
		{"lat", func(input *booking.TerminalInput) { input.Lat = -90.5 }},
		{"lon", func(input *booking.TerminalInput) { input.Lon = 181 }},
		{"avgSpeedKmh", func(input *booking.TerminalInput) { input.AvgSpeedKmh = 0 }},
		{"timeZone", func(input *booking.TerminalInput) { input.TimeZone = "Argentina" }},
		{"timeZone", func(input *booking.TerminalInput) { input.TimeZone = "Local" }},
	}
	for _, testCase := range testCases {
		input := booking.TerminalInput{Name: "Puerto Las Barrancas", AvgSpeedKmh: 60, TimeZone: "UTC"}
		testCase.invalidate(&input)

		_, err := fixture.Service.CreateTerminal(t.Context(), input, booking.GenerateAPIKey())

		require.ErrorContains(t, err, testCase.expectedField+" must")
	}
}

func TestRotatedAPIKeyReplacesThePreviousOne(t *testing.T) {
	fixture := newFixture(t)

	apiKey, err := fixture.Service.RotateAPIKey(t.Context(), fixture.Terminal.ID)
	require.NoError(t, err)

	terminal, err := fixture.Service.AuthenticateOperator(t.Context(), apiKey)
	require.NoError(t, err)
	assert.Equal(t, fixture.Terminal, terminal)
	_, err = fixture.Service.AuthenticateOperator(t.Context(), fixture.APIKey)
	bookingtest.RequireErrorCode(t, booking.CodeUnauthorized, err)
}
