package httpapi

import (
	"context"
	"errors"

	"arribo/server/internal/booking"
	"arribo/server/internal/identifier"
	"arribo/server/internal/openapi"
)

func (o operations) FindTrip(
	ctx context.Context, request openapi.FindTripRequestObject,
) (openapi.FindTripResponseObject, error) {
	client := getCaller(ctx).client
	if err := checkRateLimit(o.Limiter.AdmitLookup(client)); err != nil {
		return nil, err
	}
	details, err := o.findTripByIdentifier(ctx, request.Params)
	if errors.Is(err, booking.ErrTripNotFound) || errors.Is(err, booking.ErrTaxpayerMismatch) {
		o.Limiter.RecordFailedLookup(client)
	}
	if err != nil {
		return nil, err
	}
	return openapi.FindTrip200JSONResponse(o.convertTripDetails(details)), nil
}

func (o operations) findTripByIdentifier(
	ctx context.Context, params openapi.FindTripParams,
) (booking.TripDetails, error) {
	taxpayerID, err := o.admitTaxpayerID(ctx, params.TaxpayerID)
	if err != nil {
		return booking.TripDetails{}, err
	}
	if (params.CTG == nil) == (params.Plate == nil) {
		return booking.TripDetails{}, booking.Errorf(booking.CodeInvalidRequest, "exactly one of ctg and plate is required")
	}
	if params.CTG != nil {
		ctg, err := parseField("ctg", *params.CTG, identifier.ParseCTG)
		if err != nil {
			return booking.TripDetails{}, err
		}
		return o.Bookings.FindTripByCTG(ctx, taxpayerID, ctg)
	}
	plate, err := parseField("plate", *params.Plate, identifier.ParsePlate)
	if err != nil {
		return booking.TripDetails{}, err
	}
	return o.Bookings.FindTripByPlate(ctx, taxpayerID, plate)
}

func (o operations) GetTrip(
	ctx context.Context, request openapi.GetTripRequestObject,
) (openapi.GetTripResponseObject, error) {
	taxpayerID, err := o.admitTaxpayerID(ctx, request.Params.TaxpayerID)
	if err != nil {
		return nil, err
	}
	details, err := o.Bookings.GetTrip(ctx, taxpayerID, request.ID)
	if err != nil {
		return nil, err
	}
	return openapi.GetTrip200JSONResponse(o.convertTripDetails(details)), nil
}

func (o operations) convertTripDetails(details booking.TripDetails) openapi.TripDetails {
	converted := openapi.TripDetails{
		Trip:       convertTrip(details.Trip, details.Terminal),
		Terminal:   convertTerminal(details.Terminal),
		ServerTime: o.Bookings.Now(),
	}
	if details.CurrentBooking != nil {
		converted.CurrentBooking = new(convertBooking(*details.CurrentBooking))
	}
	return converted
}
