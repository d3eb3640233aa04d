// Package httpapi serves the routes of openapi.yaml.
package httpapi

import (
	"context"
	"fmt"
	"log/slog"
	"net/http"
	"net/netip"
	"slices"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"

	"arribo/server"
	"arribo/server/internal/alert"
	"arribo/server/internal/booking"
	"arribo/server/internal/live"
	"arribo/server/internal/openapi"
	"arribo/server/internal/ratelimit"
	"arribo/server/internal/schedule"
)

const unknownRoutePattern = "/"

// Dependencies holds what the routes call. Every field but TrustedProxies is required.
type Dependencies struct {
	Bookings       *booking.Service
	Alerts         *alert.Service
	Schedules      *schedule.Service
	LiveSlots      *live.Hub
	CheckDatabase  func(context.Context) error
	Limiter        *ratelimit.Limiter
	TrustedProxies []netip.Prefix
	Logger         *slog.Logger
}

// operations implements openapi.StrictServerInterface.
type operations struct {
	Dependencies
}

// Handler is the API's http.Handler.
type Handler struct {
	operations operations
	contract   *openapi3.T
	mux        *http.ServeMux
	patterns   []string
}

// NewHandler mounts every route of the contract.
func NewHandler(dependencies Dependencies) (*Handler, error) {
	contract, err := openapi3.NewLoader().LoadFromData(server.Contract)
	if err != nil {
		return nil, fmt.Errorf("load openapi.yaml: %w", err)
	}
	h := &Handler{operations: operations{dependencies}, contract: contract, mux: http.NewServeMux()}
	strictHandler := openapi.NewStrictHandlerWithOptions(h.operations, nil, openapi.StrictHTTPServerOptions{
		RequestErrorHandlerFunc:  h.respondWithDecodingError,
		ResponseErrorHandlerFunc: h.respondWithError,
	})
	openapi.HandlerWithOptions(strictHandler, openapi.StdHTTPServerOptions{
		BaseRouter:       h,
		ErrorHandlerFunc: h.respondWithDecodingError,
	})
	h.HandleFunc(liveSlotsPattern, h.watchSlots)
	h.mux.HandleFunc(unknownRoutePattern, h.refuseUnknownRoute)
	return h, nil
}

// MatchRoute returns the request's route, such as "GET /trips/{id}", or "" if it has none.
func (h *Handler) MatchRoute(r *http.Request) string {
	if _, pattern := h.mux.Handler(r); h.HasRoute(pattern) {
		return pattern
	}
	return ""
}

// HasRoute reports whether pattern is a route of the API.
func (h *Handler) HasRoute(pattern string) bool { return slices.Contains(h.patterns, pattern) }

// refuseUnknownRoute replaces the plain-text 404 and 405 responses of http.ServeMux.
func (h *Handler) refuseUnknownRoute(w http.ResponseWriter, r *http.Request) {
	allowedMethods := slices.DeleteFunc(
		[]string{http.MethodGet, http.MethodPost, http.MethodPut, http.MethodDelete},
		func(method string) bool { return h.MatchRoute(&http.Request{Method: method, URL: r.URL}) == "" })
	if len(allowedMethods) == 0 {
		WriteError(w, booking.Errorf(booking.CodeRouteNotFound, "no route has this path"))
		return
	}
	methodList := strings.Join(allowedMethods, ", ")
	w.Header().Set("Allow", methodList)
	WriteError(w, booking.Errorf(booking.CodeMethodNotAllowed, "the methods of this path are %s", methodList))
}
