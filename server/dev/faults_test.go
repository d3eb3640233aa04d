package main

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"
)

func (s devServer) addFault(t *testing.T, fault object) {
	t.Helper()
	s.sendControl(t, http.MethodPost, "/dev/faults", fault)
}

func TestErrorFaultAffectsItsRouteCountTimes(t *testing.T) {
	server := startServer(t, flags{Now: startTime})
	server.addFault(t, object{"route": "POST /bookings", "kind": "error", "code": "slot_unavailable", "count": 2})
	body := server.buildBookingBody(t)

	for _, expectedStatus := range []int{http.StatusConflict, http.StatusConflict, http.StatusCreated} {
		server.Send(http.MethodPost, "/bookings", body).RequireStatus(t, expectedStatus)
	}
}

func TestFaultWithoutRouteOrCountLastsUntilItIsCleared(t *testing.T) {
	server := startServer(t, flags{NoSeed: true})
	server.addFault(t, object{"kind": "error", "code": "rate_limited"})
	server.Get("/trips").RequireError(t, http.StatusTooManyRequests, "rate_limited")
	server.Get("/bookings").RequireError(t, http.StatusTooManyRequests, "rate_limited")

	server.sendControl(t, http.MethodDelete, "/dev/faults", nil)

	server.Get("/bookings"+taxpayerQuery).RequireStatus(t, http.StatusOK)
}

func TestDroppedConnectionLeavesABookingOnlyIfTheResponseWasLost(t *testing.T) {
	for kind, isBookingExpected := range map[string]bool{"disconnect": false, "lost_response": true} {
		t.Run(kind, func(t *testing.T) {
			server := startServer(t, flags{Now: startTime})
			server.addFault(t, object{"route": "POST /bookings", "kind": kind})

			_, err := server.TrySend(http.MethodPost, "/bookings", server.buildBookingBody(t))

			require.Error(t, err)
			assert.Equal(t, isBookingExpected, server.findTrip(t).CurrentBooking != nil)
		})
	}
}

// startDelayedBooking returns once the server holds the request.
func (s devServer) startDelayedBooking(t *testing.T) *errgroup.Group {
	t.Helper()
	s.addFault(t, object{"route": "POST /bookings", "kind": "delay", "delayMs": time.Hour.Milliseconds(), "count": 1})
	body, request := s.buildBookingBody(t), &errgroup.Group{}
	request.Go(func() error {
		_, err := s.TrySend(http.MethodPost, "/bookings", body)
		return err
	})
	s.waitUntilBodyContains(t, "/dev/requests", `{"route":"POST /bookings","path":"/bookings","status":0}`)
	return request
}

func TestClearingFaultsReleasesADelayedRequest(t *testing.T) {
	server := startServer(t, flags{Now: startTime})
	request := server.startDelayedBooking(t)

	server.sendControl(t, http.MethodDelete, "/dev/faults", nil)

	require.NoError(t, request.Wait())
	assert.NotNil(t, server.findTrip(t).CurrentBooking)
}

func TestResetDropsADelayedRequest(t *testing.T) {
	server := startServer(t, flags{Now: startTime})
	request := server.startDelayedBooking(t)

	server.sendControl(t, http.MethodPost, "/dev/reset", object{"seed": false})

	require.Error(t, request.Wait())
}

func TestInvalidFaultIsRefused(t *testing.T) {
	server := startServer(t, flags{NoSeed: true})
	faultsByInvalidField := map[string]object{
		"route":   {"route": "POST /booking", "kind": "disconnect"},
		"kind":    {"kind": "timeout"},
		"code":    {"kind": "error", "code": "conflict"},
		"delayMs": {"kind": "delay"},
		"count":   {"kind": "disconnect", "count": 0},
	}
	for field, fault := range faultsByInvalidField {
		response := server.Send(http.MethodPost, "/dev/faults", fault)

		assert.Contains(t, response.RequireError(t, http.StatusBadRequest, "invalid_request").Message, field+" must")
	}
}
