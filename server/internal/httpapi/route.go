package httpapi

import (
	"context"
	"net/http"
	"slices"
	"strings"
	"time"

	"github.com/getkin/kin-openapi/routers"
	"github.com/klauspost/compress/gzhttp"

	"arribo/server/internal/booking"
	"arribo/server/internal/ratelimit"
	"arribo/server/internal/tripimport"
)

const (
	liveSlotsPattern = "GET /terminals/{id}/slots/live"
	importPattern    = "POST /operator/trips/import"

	// requestTimeout lies between the lock wait timeout and the network timeout of mysqlstore.
	requestTimeout = 4 * time.Second
	importTimeout  = 2 * time.Minute

	maxAppBodySize      = 16 << 10
	maxOperatorBodySize = 1 << 20
	maxImportBodySize   = tripimport.MaxFileSize + maxOperatorBodySize
)

// route is an operation of the contract with the limits that apply to it.
type route struct {
	*routers.Route
	isOperator    bool
	isRateLimited bool
	isUpload      bool
	maxBodySize   int64
	timeout       time.Duration
}

func (h *Handler) describeRoute(pattern string) route {
	method, path, _ := strings.Cut(pattern, " ")
	pathItem := h.contract.Paths.Value(path)
	operation := pathItem.GetOperation(method)
	described := route{
		Route:         &routers.Route{Spec: h.contract, Path: path, PathItem: pathItem, Method: method, Operation: operation},
		isOperator:    operation.Security != nil,
		isRateLimited: !slices.Contains(operation.Tags, "health"),
		isUpload:      pattern == importPattern,
		maxBodySize:   maxAppBodySize,
		timeout:       requestTimeout,
	}
	switch {
	case described.isUpload:
		described.maxBodySize, described.timeout = maxImportBodySize, importTimeout
	case described.isOperator:
		described.maxBodySize = maxOperatorBodySize
	}
	return described
}

// HandleFunc mounts a route of the contract behind admitRequest. The generated code calls it for each operation.
func (h *Handler) HandleFunc(pattern string, serveOperation func(http.ResponseWriter, *http.Request)) {
	route := h.describeRoute(pattern)
	if pattern != liveSlotsPattern {
		serveOperation = gzhttp.GzipHandler(http.HandlerFunc(serveOperation))
	}
	h.patterns = append(h.patterns, pattern)
	h.mux.HandleFunc(pattern, func(w http.ResponseWriter, r *http.Request) {
		r.Body = http.MaxBytesReader(w, r.Body, route.maxBodySize)
		admitted, err := h.admitRequest(r, route)
		if err != nil {
			h.respondWithError(w, r, err)
			return
		}
		if route.isUpload {
			extendConnectionDeadlines(w, route.timeout)
		}
		// The timeout starts after validation has read a JSON body, so that a slow network does not use it up.
		ctx, cancel := context.WithTimeout(context.WithValue(r.Context(), callerKey{}, admitted), route.timeout)
		defer cancel()
		serveOperation(w, r.WithContext(ctx))
	})
}

// caller identifies the sender of a request. terminal is set on operator routes only.
type caller struct {
	client   ratelimit.Client
	terminal booking.Terminal
}

type callerKey struct{}

func getCaller(ctx context.Context) caller { return ctx.Value(callerKey{}).(caller) }

// admitRequest applies the rate limit, authentication and validation, in that order, so that the body of a refused
// caller is never read.
func (h *Handler) admitRequest(r *http.Request, route route) (caller, error) {
	admitted := caller{client: ratelimit.IdentifyClient(r, h.operations.TrustedProxies)}
	if route.isRateLimited {
		if err := checkRateLimit(h.operations.Limiter.AdmitRequest(admitted.client)); err != nil {
			return caller{}, err
		}
	}
	if route.isOperator {
		terminal, err := h.authenticateOperator(r)
		if err != nil {
			return caller{}, err
		}
		admitted.terminal = terminal
	}
	return admitted, validateRequest(r, route)
}

func (h *Handler) authenticateOperator(r *http.Request) (booking.Terminal, error) {
	scheme, apiKey, _ := strings.Cut(r.Header.Get("Authorization"), " ")
	if !strings.EqualFold(scheme, "Bearer") {
		return booking.Terminal{}, booking.Errorf(booking.CodeUnauthorized, "Authorization must be Bearer and an API key")
	}
	ctx, cancel := context.WithTimeout(r.Context(), requestTimeout)
	defer cancel()
	return h.operations.Bookings.AuthenticateOperator(ctx, strings.TrimSpace(apiKey))
}

// extendConnectionDeadlines overrides the server's read and write timeouts for one request.
func extendConnectionDeadlines(w http.ResponseWriter, timeout time.Duration) {
	// These calls fail only on a closed connection, which the first read of the body then reports.
	controller := http.NewResponseController(w)
	_ = controller.SetReadDeadline(time.Now().Add(timeout))
	_ = controller.SetWriteDeadline(time.Now().Add(timeout + requestTimeout))
}
