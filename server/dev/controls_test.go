package main

import (
	"log/slog"
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"arribo/server/dev/control"
	"arribo/server/dev/fakepush"
	"arribo/server/dev/memorystore"
	"arribo/server/dev/seed"
	"arribo/server/internal/apitest"
	"arribo/server/internal/app"
	"arribo/server/internal/bookingtest"
	"arribo/server/internal/config"
)

func TestClockIsFrozenUntilItIsResumed(t *testing.T) {
	server := startServer(t, flags{})

	server.sendControl(t, http.MethodPut, "/dev/clock", object{"now": "2027-03-09T08:00:00-03:00"})
	assert.Equal(t, startTime, server.findTrip(t).ServerTime)

	server.sendControl(t, http.MethodDelete, "/dev/clock", nil)
	assert.NotEqual(t, startTime, server.findTrip(t).ServerTime)
}

func (s devServer) createTerminal(t *testing.T) (apiKey string) {
	t.Helper()
	response := s.Send(http.MethodPost, "/dev/terminals", object{"name": "Puerto Norte", "avgSpeedKmh": 80})
	return apitest.DecodeBody[map[string]string](t, response, http.StatusOK)["apiKey"]
}

func TestCreatedTerminalHasAWorkingKey(t *testing.T) {
	server := startServer(t, flags{NoSeed: true})

	apiKey := server.createTerminal(t)

	server.WithAPIKey(apiKey).Get("/operator/schedule").RequireStatus(t, http.StatusOK)
}

func TestOnlyAPIRequestsAreRecorded(t *testing.T) {
	server := startServer(t, flags{NoSeed: true})
	server.Get("/healthz")
	server.Get("/dev/push/sends")
	server.Send(http.MethodOptions, "/bookings", nil)
	server.Get("/trips/1" + taxpayerQuery)

	assert.JSONEq(t, `{"requests": [
		{"route": "GET /healthz", "path": "/healthz", "status": 200},
		{"route": "GET /trips/{id}", "path": "/trips/1", "status": 400}
	]}`, string(server.Get("/dev/requests").Body))
}

func TestAlertIsRecordedWhileTheClockIsFrozen(t *testing.T) {
	server := startServer(t, flags{Now: startTime})
	subscription := object{"taxpayerId": bookingtest.TaxpayerID, "expoToken": "token", "platform": "ios"}
	server.Send(http.MethodPost, "/push-subscriptions", subscription).RequireStatus(t, http.StatusOK)

	server.Send(http.MethodPost, "/bookings", server.buildBookingBody(t))

	server.waitUntilBodyContains(t, "/dev/push/sends", "New slot: Terminal Río Claro, 10 Mar 2027 22:00–24:00, plate AB123CD")
}

func (s devServer) waitUntilBodyContains(t *testing.T, path, expectedText string) {
	t.Helper()
	apitest.WaitUntil(t, func() bool {
		response, err := s.TrySend(http.MethodGet, path, nil)
		return err == nil && strings.Contains(string(response.Body), expectedText)
	})
}

func TestBrowserPreviewMayReadAnInjectedError(t *testing.T) {
	server := startServer(t, flags{NoSeed: true})
	server.addFault(t, object{"kind": "error", "code": "internal_error"})

	response := server.WithHeader("Origin", "http://localhost:8081").Get("/bookings" + taxpayerQuery)

	assert.Equal(t, "*", response.Header.Get("Access-Control-Allow-Origin"))
}

func TestAnotherHostReachesOnlyTheRoutesOfTheApp(t *testing.T) {
	store, clock := memorystore.New(), &control.Clock{}
	instance, err := app.New(app.Options{
		Config: config.Config{RateLimitPerMinute: 100}, Store: store, Clock: clock.Now, Logger: slog.New(slog.DiscardHandler),
	})
	require.NoError(t, err)
	require.NoError(t, seed.InsertSampleData(t.Context(), store, instance.Bookings))
	handler := control.NewHandler(t.Context(), instance, store, clock, fakepush.NewSender())
	expectedStatusByPath := map[string]int{
		"/bookings" + taxpayerQuery: http.StatusOK,
		"/dev/push/sends":           http.StatusOK,
		"/dev/requests":             http.StatusUnauthorized,
		"/operator/schedule":        http.StatusUnauthorized,
	}
	for path, expectedStatus := range expectedStatusByPath {
		request, recorder := httptest.NewRequest(http.MethodGet, path, nil), httptest.NewRecorder()
		request.RemoteAddr = "192.0.2.1:50000"
		request.Header.Set("Authorization", "Bearer dev-key-rio-claro")

		handler.ServeHTTP(recorder, request)

		assert.Equal(t, expectedStatus, recorder.Code, path)
	}
}
