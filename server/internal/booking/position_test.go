package booking_test

import (
	"encoding/json"
	"os"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"arribo/server/internal/booking"
	"arribo/server/internal/bookingtest"
)

func TestEarliestReachableTime(t *testing.T) {
	encoded, err := os.ReadFile("../../testdata/reachability.json")
	require.NoError(t, err)
	var testCases []struct {
		booking.Position
		Name            string
		AvgSpeedKmh     int
		ExpectedMinutes int
	}
	require.NoError(t, json.Unmarshal(encoded, &testCases))
	require.NotEmpty(t, testCases)
	now := bookingtest.NewClock().Now()

	for _, testCase := range testCases {
		t.Run(testCase.Name, func(t *testing.T) {
			actual := testCase.CalculateEarliestReachableTime(now, testCase.AvgSpeedKmh)

			assert.Equal(t, time.Duration(testCase.ExpectedMinutes)*time.Minute, actual.Sub(now))
		})
	}
}

func TestPositionEnRouteRequiresDistanceInRange(t *testing.T) {
	for _, kmRemaining := range []*int{nil, new(0), new(3001)} {
		_, err := booking.NewPosition(booking.PositionModeEnRoute, kmRemaining)

		bookingtest.RequireErrorCode(t, booking.CodeInvalidRequest, err)
	}
}

func TestPositionAtOriginDropsDistance(t *testing.T) {
	position, err := booking.NewPosition(booking.PositionModeOrigin, new(240))

	require.NoError(t, err)
	assert.Nil(t, position.KmRemaining)
}
