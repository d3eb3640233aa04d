// Package live streams a terminal's slots to WebSocket clients. One poller reads each watched terminal, so database
// load is independent of the number of clients, and bookings made through other instances are included.
package live

import (
	"context"
	"errors"
	"log/slog"
	"net/http"
	"sync"
	"time"

	"github.com/gorilla/websocket"

	"arribo/server/internal/booking"
)

// maxConnectionCount bounds the memory and file descriptors that one instance spends on live connections.
const maxConnectionCount = 5000

// Config holds a Hub's dependencies.
type Config struct {
	// ListSlots returns the slots of the terminal's booking window, in a stable order, and the server time.
	ListSlots func(ctx context.Context, terminalID string) ([]booking.Slot, time.Time, error)
	// Encode returns the text of one message.
	Encode func(slots []booking.Slot, serverTime time.Time, isPartial bool) ([]byte, error)
	// CheckOrigin accepts a handshake. If it is nil, the Origin header must be absent or match the Host header.
	CheckOrigin func(*http.Request) bool
	Logger      *slog.Logger
}

// Hub owns an instance's live connections and their pollers.
type Hub struct {
	config     Config
	upgrader   websocket.Upgrader
	closed     chan struct{}
	goroutines sync.WaitGroup

	mutex               sync.Mutex
	isClosed            bool
	freeConnectionCount int
	pollersByTerminalID map[string]*poller
}

// NewHub returns a Hub with no connections.
func NewHub(config Config) *Hub {
	return &Hub{
		config: config,
		upgrader: websocket.Upgrader{
			EnableCompression: true,
			HandshakeTimeout:  writeTimeout,
			CheckOrigin:       config.CheckOrigin,
			Error:             func(http.ResponseWriter, *http.Request, int, error) {}, // Serve returns the error.
		},
		closed:              make(chan struct{}),
		freeConnectionCount: maxConnectionCount,
		pollersByTerminalID: map[string]*poller{},
	}
}

// Serve upgrades the request and blocks until the connection ends. If it returns an error, it has written no response.
func (h *Hub) Serve(w http.ResponseWriter, r *http.Request, terminalID string) error {
	source, err := h.acquirePoller(terminalID)
	if err != nil {
		return err
	}
	defer h.releasePoller(terminalID)
	if err := source.getSnapshot().err; err != nil {
		return err
	}

	socket, err := h.upgrader.Upgrade(w, r, nil)
	if handshakeErr, ok := errors.AsType[websocket.HandshakeError](err); ok {
		return booking.Errorf(booking.CodeInvalidRequest, "%s", handshakeErr)
	}
	// After any other error, Upgrade has already closed the network connection.
	if err == nil {
		client := connection{socket: socket, config: h.config}
		client.streamSlots(source, h.closed)
	}
	return nil
}

// Close ends every connection and poller, and waits for them. http.Server.Shutdown ignores upgraded connections.
func (h *Hub) Close() {
	h.mutex.Lock()
	if !h.isClosed {
		h.isClosed = true
		close(h.closed)
	}
	h.mutex.Unlock()
	h.goroutines.Wait()
}

// acquirePoller registers a connection, and starts the terminal's poller if it is the first.
func (h *Hub) acquirePoller(terminalID string) (*poller, error) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	if h.isClosed || h.freeConnectionCount == 0 {
		return nil, booking.Errorf(booking.CodeServiceUnavailable, "the server accepts no more live connections")
	}
	source, exists := h.pollersByTerminalID[terminalID]
	if !exists {
		source = newPoller(terminalID, h.config)
		h.pollersByTerminalID[terminalID] = source
		h.goroutines.Go(source.pollUntilStopped)
	}
	source.connectionCount++
	h.freeConnectionCount--
	h.goroutines.Add(1)
	return source, nil
}

// releasePoller unregisters a connection, and stops the terminal's poller if it was the last.
func (h *Hub) releasePoller(terminalID string) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	source := h.pollersByTerminalID[terminalID]
	source.connectionCount--
	if source.connectionCount == 0 {
		close(source.stopped)
		delete(h.pollersByTerminalID, terminalID)
	}
	h.freeConnectionCount++
	h.goroutines.Done()
}
