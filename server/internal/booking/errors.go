package booking

import "fmt"

// ErrorCode identifies a failure to API clients. The values are those of ErrorCode in openapi.yaml.
type ErrorCode string

// The error codes of the API.
const (
	CodeInvalidRequest      ErrorCode = "invalid_request"
	CodeUnauthorized        ErrorCode = "unauthorized"
	CodeTaxpayerMismatch    ErrorCode = "taxpayer_mismatch"
	CodeRouteNotFound       ErrorCode = "route_not_found"
	CodeTerminalNotFound    ErrorCode = "terminal_not_found"
	CodeTripNotFound        ErrorCode = "trip_not_found"
	CodeSlotNotFound        ErrorCode = "slot_not_found"
	CodeBookingNotFound     ErrorCode = "booking_not_found"
	CodeMethodNotAllowed    ErrorCode = "method_not_allowed"
	CodeSlotUnavailable     ErrorCode = "slot_unavailable"
	CodeBookingChanged      ErrorCode = "booking_changed"
	CodeCTGConflict         ErrorCode = "ctg_conflict"
	CodeSlotOverlap         ErrorCode = "slot_overlap"
	CodeCapacityBelowBooked ErrorCode = "capacity_below_booked"
	CodePayloadTooLarge     ErrorCode = "payload_too_large"
	CodeSlotUnreachable     ErrorCode = "slot_unreachable"
	CodeSlotOutsideWindow   ErrorCode = "slot_outside_window"
	CodeTerminalMismatch    ErrorCode = "terminal_mismatch"
	CodeTripClosed          ErrorCode = "trip_closed"
	CodeCancellationCutoff  ErrorCode = "cancellation_cutoff"
	CodeSubscriptionLimit   ErrorCode = "subscription_limit"
	CodeRateLimited         ErrorCode = "rate_limited"
	CodeInternalError       ErrorCode = "internal_error"
	CodeServiceUnavailable  ErrorCode = "service_unavailable"
	CodeAlertsUnavailable   ErrorCode = "alerts_unavailable"
)

// Error is a failure that is reported to the API client.
type Error struct {
	Code ErrorCode
	// Message is sent to the client. It can quote the request, so it is never logged.
	Message string
	// Cause is logged and never sent. It must hold no personal data.
	Cause error
}

// Errorf returns an *Error with a formatted message.
func Errorf(code ErrorCode, format string, args ...any) error {
	return &Error{Code: code, Message: fmt.Sprintf(format, args...)}
}

func (e *Error) Error() string {
	if e.Cause != nil {
		return e.Message + ": " + e.Cause.Error()
	}
	return e.Message
}

func (e *Error) Unwrap() error { return e.Cause }

// The errors that a store returns for a missing row.
var (
	ErrTerminalNotFound = Errorf(CodeTerminalNotFound, "Terminal not found")
	ErrTripNotFound     = Errorf(CodeTripNotFound, "Trip not found")
	ErrSlotNotFound     = Errorf(CodeSlotNotFound, "Slot not found")
	ErrBookingNotFound  = Errorf(CodeBookingNotFound, "Booking not found")
)

// ErrSlotUnavailable reports a slot that is full or closed.
var ErrSlotUnavailable = Errorf(CodeSlotUnavailable, "Slot no longer available")

// ErrTaxpayerMismatch reports a taxpayer number that has no access to a trip.
var ErrTaxpayerMismatch = Errorf(CodeTaxpayerMismatch, "The taxpayer number does not match this trip")
