package httpapi

import (
	"context"
	"encoding/json"
	"errors"
	"net"
	"net/http"
	"strconv"
	"time"

	"arribo/server/internal/booking"
	"arribo/server/internal/openapi"
)

var statusByErrorCode = map[booking.ErrorCode]int{
	booking.CodeInvalidRequest:      http.StatusBadRequest,
	booking.CodeUnauthorized:        http.StatusUnauthorized,
	booking.CodeTaxpayerMismatch:    http.StatusForbidden,
	booking.CodeRouteNotFound:       http.StatusNotFound,
	booking.CodeTerminalNotFound:    http.StatusNotFound,
	booking.CodeTripNotFound:        http.StatusNotFound,
	booking.CodeSlotNotFound:        http.StatusNotFound,
	booking.CodeBookingNotFound:     http.StatusNotFound,
	booking.CodeMethodNotAllowed:    http.StatusMethodNotAllowed,
	booking.CodeSlotUnavailable:     http.StatusConflict,
	booking.CodeBookingChanged:      http.StatusConflict,
	booking.CodeCTGConflict:         http.StatusConflict,
	booking.CodeSlotOverlap:         http.StatusConflict,
	booking.CodeCapacityBelowBooked: http.StatusConflict,
	booking.CodePayloadTooLarge:     http.StatusRequestEntityTooLarge,
	booking.CodeSlotUnreachable:     http.StatusUnprocessableEntity,
	booking.CodeSlotOutsideWindow:   http.StatusUnprocessableEntity,
	booking.CodeTerminalMismatch:    http.StatusUnprocessableEntity,
	booking.CodeTripClosed:          http.StatusUnprocessableEntity,
	booking.CodeCancellationCutoff:  http.StatusUnprocessableEntity,
	booking.CodeSubscriptionLimit:   http.StatusUnprocessableEntity,
	booking.CodeRateLimited:         http.StatusTooManyRequests,
	booking.CodeInternalError:       http.StatusInternalServerError,
	booking.CodeServiceUnavailable:  http.StatusServiceUnavailable,
	booking.CodeAlertsUnavailable:   http.StatusServiceUnavailable,
}

// RateLimitError is a rate_limited error with the value of its Retry-After header.
type RateLimitError struct {
	RetryAfter time.Duration
}

func (e RateLimitError) Error() string { return e.Unwrap().Error() }

func (e RateLimitError) Unwrap() error {
	return booking.Errorf(booking.CodeRateLimited, "too many requests; retry after %s", e.RetryAfter)
}

// checkRateLimit converts the result of a ratelimit.Limiter method.
func checkRateLimit(retryAfter time.Duration) error {
	if retryAfter > 0 {
		return RateLimitError{RetryAfter: retryAfter}
	}
	return nil
}

// importError adds the bad cells of a refused import to a coded error.
type importError struct {
	error
	rows []openapi.RowError
}

func (e importError) Unwrap() error { return e.error }

// classifyError treats an error that has no code as an internal error, whose text the client does not see.
func classifyError(err error) *booking.Error {
	if codedErr, ok := errors.AsType[*booking.Error](err); ok {
		return codedErr
	}
	return &booking.Error{Code: booking.CodeInternalError, Message: "internal error", Cause: err}
}

// WriteError sends err as the API's Error object, with the status of its code.
func WriteError(w http.ResponseWriter, err error) {
	codedErr := classifyError(err)
	body := openapi.Error{Code: openapi.ErrorCode(codedErr.Code), Message: codedErr.Message}
	if importErr, ok := errors.AsType[importError](err); ok && len(importErr.rows) > 0 {
		body.Rows = &importErr.rows
	}
	if rateLimitErr, ok := errors.AsType[RateLimitError](err); ok {
		w.Header().Set("Retry-After", strconv.Itoa(int(rateLimitErr.RetryAfter.Seconds())))
	}
	if codedErr.Code == booking.CodeUnauthorized {
		w.Header().Set("WWW-Authenticate", "Bearer")
	}
	w.Header().Set("Content-Type", "application/json")
	w.WriteHeader(statusByErrorCode[codedErr.Code])
	_ = json.NewEncoder(w).Encode(body) // A write fails only when the client has disconnected.
}

// respondWithError sends err, and logs its cause if it is the server's failure.
func (h *Handler) respondWithError(w http.ResponseWriter, r *http.Request, err error) {
	codedErr := classifyError(err)
	// The stores give their network errors a code. One without is a failed write, and its text holds the client address.
	_, isNetworkError := errors.AsType[*net.OpError](err)
	isClientDisconnected := errors.Is(r.Context().Err(), context.Canceled) ||
		isNetworkError && codedErr.Code == booking.CodeInternalError
	if codedErr.Cause != nil && !isClientDisconnected {
		h.operations.Logger.ErrorContext(r.Context(), "request failed",
			"request_id", w.Header().Get(requestIDHeader), "route", h.MatchRoute(r), "error", codedErr.Cause.Error())
	}
	WriteError(w, err)
}
