package httpapi

import (
	"cmp"
	"context"
	"encoding/base64"
	"strings"
	"time"

	"github.com/google/uuid"

	"arribo/server/internal/booking"
	"arribo/server/internal/openapi"
)

func (o operations) ListBookings(
	ctx context.Context, request openapi.ListBookingsRequestObject,
) (openapi.ListBookingsResponseObject, error) {
	taxpayerID, taxpayerErr := o.admitTaxpayerID(ctx, request.Params.TaxpayerID)
	from, fromErr := parseOptionalDate("from", request.Params.From)
	to, toErr := parseOptionalDate("to", request.Params.To)
	after, cursorErr := decodeCursor(request.Params.Cursor)
	if err := cmp.Or(taxpayerErr, fromErr, toErr, cursorErr); err != nil {
		return nil, err
	}
	page, err := o.Bookings.ListBookings(ctx, booking.HistoryQuery{
		TaxpayerID: taxpayerID,
		From:       from,
		To:         to,
		After:      after,
		Limit:      *request.Params.Limit, // Validation has set the contract's default.
	})
	if err != nil {
		return nil, err
	}
	return openapi.ListBookings200JSONResponse{
		Bookings:   convertAll(page.Bookings, convertHistoryRow),
		NextCursor: encodeCursor(page.Next),
		From:       string(page.From),
		To:         string(page.To),
		ServerTime: o.Bookings.Now(),
	}, nil
}

// convertHistoryRow omits the free-text note, because a taxpayer number alone is enough to list history.
func convertHistoryRow(details booking.Details) openapi.Booking {
	details.CancelNote = nil
	return convertBooking(details)
}

func encodeCursor(cursor *booking.HistoryCursor) *string {
	if cursor == nil {
		return nil
	}
	return new(base64.RawURLEncoding.EncodeToString([]byte(cursor.CreatedAt.Format(time.RFC3339Nano) + " " + cursor.ID)))
}

// decodeCursor returns nil for the first page.
func decodeCursor(encoded *string) (*booking.HistoryCursor, error) {
	if encoded == nil {
		return nil, nil
	}
	decoded, encodingErr := base64.RawURLEncoding.DecodeString(*encoded)
	rawCreatedAt, rawID, _ := strings.Cut(string(decoded), " ")
	createdAt, timeErr := time.Parse(time.RFC3339Nano, rawCreatedAt)
	id, idErr := uuid.Parse(rawID)
	_, rangeErr := booking.ParseDate("cursor", string(booking.DateOf(createdAt, time.UTC)))
	if cmp.Or(encodingErr, timeErr, idErr, rangeErr) != nil {
		return nil, booking.Errorf(booking.CodeInvalidRequest, "cursor must be the nextCursor of a previous page")
	}
	return &booking.HistoryCursor{CreatedAt: createdAt, ID: id.String()}, nil
}
