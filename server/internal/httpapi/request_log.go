package httpapi

import (
	"bufio"
	"crypto/rand"
	"fmt"
	"net"
	"net/http"
	"runtime"
	"runtime/debug"
	"time"

	"github.com/felixge/httpsnoop"
)

const requestIDHeader = "X-Request-Id"

// ServeHTTP logs each request by its route. The path, the query and the client address are personal data.
func (h *Handler) ServeHTTP(w http.ResponseWriter, r *http.Request) {
	startedAt, requestID := time.Now(), rand.Text()
	w.Header().Set(requestIDHeader, requestID)
	w.Header().Set("Cache-Control", "no-store")
	w.Header().Set("X-Content-Type-Options", "nosniff")

	var status int
	h.serveWithRecovery(ObserveStatus(w, func(sentStatus int) { status = sentStatus }), r)

	h.operations.Logger.InfoContext(r.Context(), "request", "request_id", requestID, "route", h.MatchRoute(r),
		"status", status, "duration_ms", float64(time.Since(startedAt).Microseconds())/1000)
}

func (h *Handler) serveWithRecovery(w http.ResponseWriter, r *http.Request) {
	defer func() {
		switch value := recover().(type) {
		case nil:
		case runtime.Error:
			h.respondWithError(w, r, fmt.Errorf("panic: %w\n%s", value, debug.Stack()))
		default:
			// Any other value can quote the request.
			h.respondWithError(w, r, fmt.Errorf("panic with a value of type %T\n%s", value, debug.Stack()))
		}
	}()
	h.mux.ServeHTTP(w, r)
}

// ObserveStatus returns a writer that calls onStatus just before the status is sent, a WebSocket's 101 included.
func ObserveStatus(w http.ResponseWriter, onStatus func(status int)) http.ResponseWriter {
	return httpsnoop.Wrap(w, httpsnoop.Hooks{
		WriteHeader: func(writeHeader httpsnoop.WriteHeaderFunc) httpsnoop.WriteHeaderFunc {
			return func(status int) {
				onStatus(status)
				writeHeader(status)
			}
		},
		Hijack: func(hijack httpsnoop.HijackFunc) httpsnoop.HijackFunc {
			return func() (net.Conn, *bufio.ReadWriter, error) {
				onStatus(http.StatusSwitchingProtocols)
				return hijack()
			}
		},
	})
}
