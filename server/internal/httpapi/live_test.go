package httpapi_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"arribo/server/internal/openapi"
)

func (s *testServer) watchSlots(t *testing.T) *websocket.Conn {
	t.Helper()
	connection, response, err := websocket.DefaultDialer.Dial(s.buildLiveURL(), http.Header{"Accept-Encoding": {"gzip"}})
	require.NoError(t, err)
	response.Body.Close()
	t.Cleanup(func() { connection.Close() })
	require.NoError(t, connection.SetReadDeadline(time.Now().Add(time.Minute)))
	return connection
}

func (s *testServer) buildLiveURL() string {
	return strings.Replace(s.BaseURL, "http", "ws", 1) + "/terminals/" + s.Terminal.ID + "/slots/live"
}

func readLiveSlots(t *testing.T, connection *websocket.Conn) openapi.LiveSlotsMessage {
	t.Helper()
	var message openapi.LiveSlotsMessage
	require.NoError(t, connection.ReadJSON(&message))
	return message
}

func TestLiveSlotsNegotiateCompression(t *testing.T) {
	dialer := websocket.Dialer{EnableCompression: true}

	connection, response, err := dialer.Dial(startServer(t).buildLiveURL(), nil)

	require.NoError(t, err)
	defer connection.Close()
	defer response.Body.Close()
	assert.Contains(t, response.Header.Get("Sec-WebSocket-Extensions"), "permessage-deflate")
}

func TestLiveSlotsStartWithTheWholeWindow(t *testing.T) {
	server := startServer(t)
	server.CreateSlot(today, "14:00", "16:00", 5)

	message := readLiveSlots(t, server.watchSlots(t))

	assert.Equal(t, openapi.LiveSlotsMessage{Slots: server.listSlots(t, ""), ServerTime: server.Clock.Now()}, message)
}

func TestLiveSlotsReflectABookingThroughAnotherInstance(t *testing.T) {
	server := startServer(t)
	server.CreateSlot(today, "16:00", "18:00", 5)
	body := newBookingBody(server.CreateTrip(), server.CreateSlot(today, "14:00", "16:00", 5))
	connection := server.watchSlots(t)
	readLiveSlots(t, connection)

	created := server.startInstance(t).postBooking(t, body)

	expected := openapi.LiveSlotsMessage{Slots: []openapi.Slot{created.Slot}, ServerTime: server.Clock.Now(), IsPartial: true}
	assert.Equal(t, expected, readLiveSlots(t, connection))
}

func TestLiveSlotsRefuseAPlainRequest(t *testing.T) {
	server := startServer(t)

	response := server.Get("/terminals/" + server.Terminal.ID + "/slots/live")

	response.RequireError(t, http.StatusBadRequest, "invalid_request")
}

func TestShutdownClosesLiveConnections(t *testing.T) {
	server := startServer(t)
	connection := server.watchSlots(t)
	readLiveSlots(t, connection)

	server.stop()

	_, _, err := connection.ReadMessage()
	assert.True(t, websocket.IsCloseError(err, websocket.CloseGoingAway), "%v", err)
}
