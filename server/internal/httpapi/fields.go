package httpapi

import (
	"context"

	"arribo/server/internal/booking"
	"arribo/server/internal/identifier"
)

// parseField applies a parser of the identifier package, and names field in its error.
func parseField(field, value string, parse func(string) (string, error)) (string, error) {
	parsed, err := parse(value)
	if err != nil {
		return "", booking.Errorf(booking.CodeInvalidRequest, "%s %v", field, err)
	}
	return parsed, nil
}

func parseNameField(field, value string, maxLength int) (string, error) {
	return parseField(field, value, func(input string) (string, error) { return identifier.ParseName(input, maxLength) })
}

// parseOptionalDate returns "" for a parameter that was not sent.
func parseOptionalDate(field string, value *string) (booking.Date, error) {
	if value == nil {
		return "", nil
	}
	return booking.ParseDate(field, *value)
}

// admitTaxpayerID parses the request's taxpayer number and counts it against the client's limit of distinct numbers.
func (o operations) admitTaxpayerID(ctx context.Context, value string) (string, error) {
	taxpayerID, err := parseField("taxpayerId", value, identifier.ParseTaxpayerID)
	if err != nil {
		return "", err
	}
	return taxpayerID, checkRateLimit(o.Limiter.AdmitTaxpayerID(getCaller(ctx).client, taxpayerID))
}

// getOrZero returns the zero value for an optional field that was not sent.
func getOrZero[Value any](optional *Value) Value {
	if optional == nil {
		var zero Value
		return zero
	}
	return *optional
}
