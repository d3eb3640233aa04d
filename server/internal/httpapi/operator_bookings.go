package httpapi

import (
	"context"

	"arribo/server/internal/booking"
	"arribo/server/internal/identifier"
	"arribo/server/internal/openapi"
)

func (o operations) ListTerminalBookings(
	ctx context.Context, request openapi.ListTerminalBookingsRequestObject,
) (openapi.ListTerminalBookingsResponseObject, error) {
	terminalBookings, err := o.findTerminalBookings(ctx, request.Params)
	if err != nil {
		return nil, err
	}
	if getOrZero(request.Params.Format) == openapi.ListTerminalBookingsParamsFormatCSV {
		body, err := encodeTerminalBookingsCSV(terminalBookings)
		return openapi.ListTerminalBookings200TextCSVResponse{Body: body}, err
	}
	return openapi.ListTerminalBookings200JSONResponse{Bookings: convertAll(terminalBookings, convertTerminalBooking)}, nil
}

func (o operations) findTerminalBookings(
	ctx context.Context, params openapi.ListTerminalBookingsParams,
) ([]booking.DetailsWithTrip, error) {
	if (params.Date == nil) == (params.ReceiptNumber == nil) {
		return nil, booking.Errorf(booking.CodeInvalidRequest, "exactly one of date and receiptNumber is required")
	}
	terminalID := getCaller(ctx).terminal.ID
	if params.Date != nil {
		date, err := booking.ParseDate("date", *params.Date)
		if err != nil {
			return nil, err
		}
		return o.Bookings.ListTerminalBookings(ctx, terminalID, date)
	}
	digits, err := parseField("receiptNumber", *params.ReceiptNumber, identifier.ParseReceiptNumber)
	if err != nil {
		return nil, err
	}
	details, err := o.Bookings.FindBookingByReceiptNumber(ctx, terminalID, digits)
	return []booking.DetailsWithTrip{details}, err
}

func convertTerminalBooking(details booking.DetailsWithTrip) openapi.TerminalBooking {
	return openapi.TerminalBooking{
		Booking: convertBooking(details.Details),
		Trip:    convertOperatorTrip(details.Trip, details.Terminal),
	}
}

func (o operations) CompleteBooking(
	ctx context.Context, request openapi.CompleteBookingRequestObject,
) (openapi.CompleteBookingResponseObject, error) {
	details, err := o.Bookings.CompleteBooking(ctx, getCaller(ctx).terminal.ID, request.ID)
	if err != nil {
		return nil, err
	}
	return openapi.CompleteBooking200JSONResponse(convertBooking(details)), nil
}
