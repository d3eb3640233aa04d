package httpapi

import (
	"bytes"
	"context"
	"fmt"

	"arribo/server/internal/booking"
	"arribo/server/internal/locale"
	"arribo/server/internal/openapi"
	"arribo/server/internal/receipt"
)

func (o operations) CreateBooking(
	ctx context.Context, request openapi.CreateBookingRequestObject,
) (openapi.CreateBookingResponseObject, error) {
	taxpayerID, err := o.admitTaxpayerID(ctx, request.Body.TaxpayerID)
	if err != nil {
		return nil, err
	}
	position, err := booking.NewPosition(booking.PositionMode(request.Body.PositionMode), request.Body.KmRemaining)
	if err != nil {
		return nil, err
	}
	result, err := o.Bookings.AssignSlot(ctx, booking.AssignRequest{
		TaxpayerID:        taxpayerID,
		TripID:            request.Body.TripID,
		SlotID:            request.Body.SlotID,
		Position:          position,
		ExpectedBookingID: request.Body.ExpectedBookingID,
	})
	if err != nil {
		return nil, err
	}
	if result.IsRetry {
		return openapi.CreateBooking200JSONResponse(convertBooking(result.Details)), nil
	}
	return openapi.CreateBooking201JSONResponse(convertBooking(result.Details)), nil
}

func (o operations) CancelBooking(
	ctx context.Context, request openapi.CancelBookingRequestObject,
) (openapi.CancelBookingResponseObject, error) {
	taxpayerID, err := o.admitTaxpayerID(ctx, request.Body.TaxpayerID)
	if err != nil {
		return nil, err
	}
	if err := checkRateLimit(o.Limiter.AdmitCancellation(getCaller(ctx).client)); err != nil {
		return nil, err
	}
	details, err := o.Bookings.CancelBooking(ctx, booking.CancelRequest{
		TaxpayerID: taxpayerID,
		BookingID:  request.ID,
		Reason:     booking.CancelReason(request.Body.Reason),
		Note:       getOrZero(request.Body.Note),
	})
	if err != nil {
		return nil, err
	}
	return openapi.CancelBooking200JSONResponse(convertBooking(details)), nil
}

func (o operations) GetBooking(
	ctx context.Context, request openapi.GetBookingRequestObject,
) (openapi.GetBookingResponseObject, error) {
	details, err := o.loadBooking(ctx, request.Params.TaxpayerID, request.ID)
	if err != nil {
		return nil, err
	}
	return openapi.GetBooking200JSONResponse(convertBooking(details.Details)), nil
}

func (o operations) GetReceipt(
	ctx context.Context, request openapi.GetReceiptRequestObject,
) (openapi.GetReceiptResponseObject, error) {
	details, err := o.loadBooking(ctx, request.Params.TaxpayerID, request.ID)
	if err != nil {
		return nil, err
	}
	pdf, err := receipt.Render(convertReceiptData(details), locale.MatchLanguage(getOrZero(request.Params.AcceptLanguage)))
	if err != nil {
		return nil, err
	}
	return openapi.GetReceipt200ApplicationPDFResponse{
		Body:          bytes.NewReader(pdf),
		ContentLength: int64(len(pdf)),
		Headers: openapi.GetReceipt200ResponseHeaders{
			ContentDisposition: fmt.Sprintf("attachment; filename=%q", receipt.FormatFileName(details.ReceiptNumber)),
		},
	}, nil
}

func (o operations) loadBooking(ctx context.Context, rawTaxpayerID, bookingID string) (booking.DetailsWithTrip, error) {
	taxpayerID, err := o.admitTaxpayerID(ctx, rawTaxpayerID)
	if err != nil {
		return booking.DetailsWithTrip{}, err
	}
	return o.Bookings.GetBooking(ctx, taxpayerID, bookingID)
}

func convertReceiptData(details booking.DetailsWithTrip) receipt.Data {
	return receipt.Data{
		ReceiptNumber: details.ReceiptNumber,
		Status:        receipt.Status(details.Status),
		TerminalName:  details.Terminal.Name,
		Location:      details.Terminal.TimeZone.Location,
		StartsAt:      details.Slot.StartsAt,
		EndsAt:        details.Slot.EndsAt,
		Plate:         details.Plate,
		CTG:           details.Trip.CTG,
		Product:       details.Product,
		CarrierName:   details.CarrierName,
		DriverName:    details.DriverName,
		CreatedAt:     details.CreatedAt,
		UpdatedAt:     details.UpdatedAt,
	}
}
