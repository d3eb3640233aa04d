package httpapi_test

import (
	"context"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"arribo/server/internal/apitest"
	"arribo/server/internal/app"
	"arribo/server/internal/booking"
)

// hookedStore calls a function of the test while GET /readyz is being served.
type hookedStore struct {
	app.Store
	onCheckReadiness func()
}

func (s hookedStore) CheckReadiness(context.Context) error {
	s.onCheckReadiness()
	return nil
}

func startHookedServer(t *testing.T, onCheckReadiness func()) *testServer {
	t.Helper()
	return startServer(t, func(options *app.Options) { options.Store = hookedStore{options.Store, onCheckReadiness} })
}

type panickingStore struct{ app.Store }

func (panickingStore) ListOpenTripsByPlate(_ context.Context, plate string) ([]booking.Trip, error) {
	panic("unexpected plate " + plate)
}

func usePanickingStore(options *app.Options) { options.Store = panickingStore{options.Store} }

func TestPanicIsAnsweredAsAnInternalError(t *testing.T) {
	response := startServer(t, usePanickingStore).Get("/trips" + taxpayerQuery + "&plate=AB123CD")

	response.RequireError(t, http.StatusInternalServerError, "internal_error")
}

func TestPanicIsLoggedWithoutItsValue(t *testing.T) {
	server := startServer(t, usePanickingStore)

	server.Get("/trips" + taxpayerQuery + "&plate=AB123CD")

	assert.Contains(t, server.logs.String(), "ListOpenTripsByPlate")
	assert.NotContains(t, server.logs.String(), "AB123CD")
}

func TestShutdownFinishesTheRequestInFlight(t *testing.T) {
	requestStarted, requestReleased := make(chan struct{}), make(chan struct{})
	server := startHookedServer(t, func() {
		close(requestStarted)
		<-requestReleased
	})
	var request errgroup.Group
	var response apitest.Response
	request.Go(func() (err error) {
		response, err = server.TrySend(http.MethodGet, "/readyz", nil)
		return err
	})
	<-requestStarted

	go server.stop()
	apitest.WaitUntil(t, func() bool {
		_, err := server.TrySend(http.MethodGet, "/healthz", nil)
		return err != nil
	})
	close(requestReleased)

	require.NoError(t, request.Wait())
	response.RequireStatus(t, http.StatusOK)
}

func TestLargeResponseIsCompressed(t *testing.T) {
	server := startServer(t)
	for range 5 {
		server.createBooking()
	}

	assert.True(t, server.Get("/bookings"+taxpayerQuery).WasCompressed)
}
