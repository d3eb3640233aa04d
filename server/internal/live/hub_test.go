package live_test

import (
	"net/http"
	"net/http/httptest"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"arribo/server/internal/booking"
	"arribo/server/internal/bookingtest"
)

func TestClientsOfOneTerminalShareItsPolls(t *testing.T) {
	runWithHub(t, func(t *testing.T, f *fixture) {
		clients := []client{f.connectClient(), f.connectClient(), f.connectClient()}

		f.setSlots(eveningSlot)
		for _, connected := range clients {
			f.readMessage(connected)
		}

		assert.Equal(t, 2, f.countPolls(terminalID))
	})
}

func TestTerminalIsNotPolledAfterItsLastClientLeaves(t *testing.T) {
	runWithHub(t, func(t *testing.T, f *fixture) {
		remaining, leaving := f.connectClient(), f.dialHub("terminal-2", nil)
		require.NoError(t, leaving.Close())

		time.AfterFunc(time.Minute, func() { f.setSlots(eveningSlot) })
		f.readMessage(remaining)

		assert.Equal(t, 1, f.countPolls("terminal-2"))
	})
}

func TestServeReturnsTheErrorOfTheFirstPoll(t *testing.T) {
	runWithHub(t, func(t *testing.T, f *fixture) {
		f.setPollError(booking.ErrTerminalNotFound)

		assert.ErrorIs(t, <-f.dialHub(terminalID, nil).serveResult, booking.ErrTerminalNotFound)
	})
}

func TestServeRefusesAPlainRequestWithoutWritingAResponse(t *testing.T) {
	runWithHub(t, func(t *testing.T, f *fixture) {
		recorder := httptest.NewRecorder()

		err := f.hub.Serve(recorder, httptest.NewRequestWithContext(t.Context(), http.MethodGet, "/live", nil), terminalID)

		bookingtest.RequireErrorCode(t, booking.CodeInvalidRequest, err)
		assert.Empty(t, recorder.Body.String())
	})
}

func TestServeRefusesAnotherOrigin(t *testing.T) {
	runWithHub(t, func(t *testing.T, f *fixture) {
		refused := f.dialHub(terminalID, http.Header{"Origin": {"https://other.example"}})

		bookingtest.RequireErrorCode(t, booking.CodeInvalidRequest, <-refused.serveResult)
	})
}

func TestConnectionOverTheLimitIsRefusedUntilAnotherEnds(t *testing.T) {
	runWithHub(t, func(t *testing.T, f *fixture) {
		f.hub.SetMaxConnectionCount(1)
		first := f.connectClient()

		bookingtest.RequireErrorCode(t, booking.CodeServiceUnavailable, <-f.dialHub(terminalID, nil).serveResult)

		require.NoError(t, first.Close())
		require.NoError(t, <-first.serveResult)
		assert.NotNil(t, f.dialHub(terminalID, nil).Conn)
	})
}

func TestCloseTellsClientsThatTheServerIsGoingAway(t *testing.T) {
	runWithHub(t, func(t *testing.T, f *fixture) {
		connected := f.connectClient()

		go f.hub.Close()

		requireCloseCode(t, websocket.CloseGoingAway, connected)
	})
}

func TestClosedHubRefusesConnections(t *testing.T) {
	runWithHub(t, func(t *testing.T, f *fixture) {
		f.hub.Close()

		bookingtest.RequireErrorCode(t, booking.CodeServiceUnavailable, <-f.dialHub(terminalID, nil).serveResult)
	})
}
