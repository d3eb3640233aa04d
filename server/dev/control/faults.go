package control

import (
	"bytes"
	"io"
	"net/http"
	"net/http/httptest"
	"slices"
	"sync"
	"time"

	"arribo/server/internal/booking"
	"arribo/server/internal/httpapi"
	"arribo/server/internal/openapi"
)

const (
	injectedRetryAfter = 30 * time.Second
	maxDelayedBodySize = 16 << 20
)

type faultKind string

const (
	faultError        faultKind = "error"
	faultDelay        faultKind = "delay"
	faultDisconnect   faultKind = "disconnect"
	faultLostResponse faultKind = "lost_response"
)

var faultKinds = []faultKind{faultError, faultDelay, faultDisconnect, faultLostResponse}

type fault struct {
	// Route is a pattern such as "POST /bookings". If it is empty, the fault applies to every route.
	Route   string            `json:"route"`
	Kind    faultKind         `json:"kind"`
	Code    booking.ErrorCode `json:"code"`
	DelayMs int               `json:"delayMs"`
	// Count is the number of requests still to be affected. If it is nil, the fault lasts until it is cleared.
	Count *int `json:"count"`

	// Closing released lets the delayed requests proceed. Closing aborted drops their connections.
	released, aborted chan struct{}
}

func (f *fault) validate(api *httpapi.Handler) error {
	switch {
	case f.Route != "" && !api.HasRoute(f.Route):
		return booking.Errorf(booking.CodeInvalidRequest, "route must be a method and a path of the API, got %q", f.Route)
	case !slices.Contains(faultKinds, f.Kind):
		return booking.Errorf(booking.CodeInvalidRequest, "kind must be one of %v, got %q", faultKinds, f.Kind)
	case f.Kind == faultError && !openapi.ErrorCode(f.Code).Valid():
		return booking.Errorf(booking.CodeInvalidRequest, "code must be an ErrorCode, got %q", f.Code)
	case f.Kind == faultDelay && f.DelayMs < 1:
		return booking.Errorf(booking.CodeInvalidRequest, "delayMs must be positive, got %d", f.DelayMs)
	case f.Count != nil && *f.Count < 1:
		return booking.Errorf(booking.CodeInvalidRequest, "count must be positive, got %d", *f.Count)
	}
	return nil
}

// serve applies the fault to a request. net/http drops the connection of a handler that panics with ErrAbortHandler.
func (f *fault) serve(w http.ResponseWriter, r *http.Request, api http.Handler) {
	switch f.Kind {
	case faultError:
		httpapi.WriteError(w, f.buildError())
	case faultDelay:
		f.waitForDelay(w, r)
		api.ServeHTTP(w, r)
	case faultDisconnect:
		panic(http.ErrAbortHandler)
	case faultLostResponse:
		api.ServeHTTP(httptest.NewRecorder(), r)
		panic(http.ErrAbortHandler)
	}
}

func (f *fault) buildError() error {
	if f.Code == booking.CodeRateLimited {
		return httpapi.RateLimitError{RetryAfter: injectedRetryAfter}
	}
	return booking.Errorf(f.Code, "injected fault")
}

// waitForDelay aborts the request, so that it has no effect, if the client disconnects first.
func (f *fault) waitForDelay(w http.ResponseWriter, r *http.Request) {
	// net/http notices a disconnection only once the body has been read.
	body, readErr := io.ReadAll(io.LimitReader(r.Body, maxDelayedBodySize))
	r.Body = io.NopCloser(bytes.NewReader(body))
	// The delay can be longer than the server's write timeout.
	if readErr != nil || http.NewResponseController(w).SetWriteDeadline(time.Time{}) != nil {
		panic(http.ErrAbortHandler)
	}
	select {
	case <-time.After(time.Duration(f.DelayMs) * time.Millisecond):
	case <-f.released:
	case <-f.aborted:
		panic(http.ErrAbortHandler)
	case <-r.Context().Done():
		panic(http.ErrAbortHandler)
	}
}

// faultList holds the faults in the order in which they were added.
type faultList struct {
	mutex  sync.Mutex
	faults []*fault
}

func (l *faultList) add(added fault) {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	added.released, added.aborted = make(chan struct{}), make(chan struct{})
	l.faults = append(l.faults, &added)
}

// take consumes one use of the first fault that applies to route. It returns nil if none does.
func (l *faultList) take(route string) *fault {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	for _, candidate := range l.faults {
		switch {
		case candidate.Route != "" && candidate.Route != route:
		case candidate.Count == nil:
			return candidate
		case *candidate.Count > 0:
			*candidate.Count--
			return candidate
		}
	}
	return nil
}

// releaseAll removes every fault, and lets the requests that are being delayed proceed.
func (l *faultList) releaseAll() {
	for _, removed := range l.removeAll() {
		close(removed.released)
	}
}

// abortAll removes every fault, and drops the requests that are being delayed.
func (l *faultList) abortAll() {
	for _, removed := range l.removeAll() {
		close(removed.aborted)
	}
}

func (l *faultList) removeAll() []*fault {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	removed := l.faults
	l.faults = nil
	return removed
}
