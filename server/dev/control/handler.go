// Package control wraps the API with the /dev routes, which set the clock, inject faults and reset the data.
package control

import (
	"context"
	"encoding/json"
	"errors"
	"io"
	"net/http"
	"net/netip"
	"sync"

	"github.com/rs/cors"

	"arribo/server/dev/fakepush"
	"arribo/server/internal/app"
	"arribo/server/internal/booking"
	"arribo/server/internal/httpapi"
)

const maxControlBodySize = 16 << 10

// Store is a store that can be emptied.
type Store interface {
	app.Store
	DeleteAllRows(ctx context.Context) error
}

type controls struct {
	instance *app.App
	store    Store
	clock    *Clock
	sender   *fakepush.Sender
	faults   faultList
	requests requestLog
	// resetMutex is held shared by each API request that can write, and exclusively by a reset.
	resetMutex sync.RWMutex
}

// NewHandler returns the API with the controls and with CORS. Delayed requests are dropped when ctx ends.
func NewHandler(
	ctx context.Context, instance *app.App, store Store, clock *Clock, sender *fakepush.Sender,
) http.Handler {
	c := &controls{instance: instance, store: store, clock: clock, sender: sender}
	context.AfterFunc(ctx, c.faults.abortAll)

	mux := http.NewServeMux()
	mux.Handle("PUT /dev/clock", requireLoopback(serveJSON(c.freezeClock)))
	mux.Handle("DELETE /dev/clock", requireLoopback(serveJSON(c.resumeClock)))
	mux.Handle("POST /dev/faults", requireLoopback(serveJSON(c.addFault)))
	mux.Handle("DELETE /dev/faults", requireLoopback(serveJSON(c.clearFaults)))
	mux.Handle("POST /dev/reset", requireLoopback(serveJSON(c.resetState)))
	mux.Handle("POST /dev/terminals", requireLoopback(serveJSON(c.createTerminal)))
	mux.Handle("GET /dev/requests", requireLoopback(serveJSON(c.listRequests)))
	mux.Handle("POST /dev/push/invalid-tokens", requireLoopback(serveJSON(c.invalidateToken)))
	mux.Handle("GET /dev/push/sends", serveJSON(c.listSends)) // The fake push gateway polls this from a phone.
	mux.Handle("/dev/", instance.API)                         // Answers route_not_found, without a fault or a record.
	mux.Handle("/operator/", requireLoopback(c.serveAPI))
	mux.HandleFunc("/", c.serveAPI)

	return cors.New(cors.Options{
		AllowedMethods: []string{http.MethodGet, http.MethodPost, http.MethodPut, http.MethodDelete},
		AllowedHeaders: []string{"*"},
		ExposedHeaders: []string{"Content-Disposition", "Retry-After"},
	}).Handler(mux)
}

func (c *controls) serveAPI(w http.ResponseWriter, r *http.Request) {
	if r.Method == http.MethodOptions {
		c.instance.API.ServeHTTP(w, r)
		return
	}
	if r.Method != http.MethodGet {
		c.resetMutex.RLock()
		defer c.resetMutex.RUnlock()
	}
	route := c.instance.API.MatchRoute(r)
	// The fault is taken first, so that a request that is listed has already consumed its fault.
	injected := c.faults.take(route)
	w = httpapi.ObserveStatus(w, c.requests.record(route, r.URL.Path))
	if injected != nil {
		injected.serve(w, r, c.instance.API)
		return
	}
	c.instance.API.ServeHTTP(w, r)
}

// requireLoopback keeps the controls and the well-known API keys from the rest of the network.
func requireLoopback(next http.HandlerFunc) http.HandlerFunc {
	return func(w http.ResponseWriter, r *http.Request) {
		if address, err := netip.ParseAddrPort(r.RemoteAddr); err != nil || !address.Addr().IsLoopback() {
			httpapi.WriteError(w, booking.Errorf(booking.CodeUnauthorized, "this route is served to loopback only"))
			return
		}
		next(w, r)
	}
}

// serveJSON adapts a control. An empty body is the zero Request, and a nil result is a 204.
func serveJSON[Request any](control func(context.Context, Request) (any, error)) http.HandlerFunc {
	return func(w http.ResponseWriter, r *http.Request) {
		var request Request
		decoder := json.NewDecoder(http.MaxBytesReader(w, r.Body, maxControlBodySize))
		decoder.DisallowUnknownFields()
		if err := decoder.Decode(&request); err != nil && !errors.Is(err, io.EOF) {
			httpapi.WriteError(w, booking.Errorf(booking.CodeInvalidRequest, "body: %v", err))
			return
		}
		result, err := control(r.Context(), request)
		_, hasCode := errors.AsType[*booking.Error](err)
		switch {
		case hasCode:
			httpapi.WriteError(w, err)
		case err != nil:
			httpapi.WriteError(w, booking.Errorf(booking.CodeInternalError, "%v", err))
		case result == nil:
			w.WriteHeader(http.StatusNoContent)
		default:
			w.Header().Set("Content-Type", "application/json")
			w.Header().Set("Cache-Control", "no-store")
			_ = json.NewEncoder(w).Encode(result) // A write fails only when the client has disconnected.
		}
	}
}
