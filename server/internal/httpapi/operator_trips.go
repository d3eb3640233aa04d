package httpapi

import (
	"cmp"
	"context"
	"fmt"

	"arribo/server/internal/booking"
	"arribo/server/internal/identifier"
	"arribo/server/internal/openapi"
)

func (o operations) PutTrip(
	ctx context.Context, request openapi.PutTripRequestObject,
) (openapi.PutTripResponseObject, error) {
	input, err := parseTripInput(request.CTG, request.Body)
	if err != nil {
		return nil, err
	}
	terminal := getCaller(ctx).terminal
	trip, err := o.Bookings.PutTrip(ctx, terminal.ID, input)
	if err != nil {
		return nil, err
	}
	return openapi.PutTrip200JSONResponse(convertOperatorTrip(trip, terminal)), nil
}

func parseTripInput(rawCTG string, body *openapi.PutTripRequest) (booking.TripInput, error) {
	ctg, ctgErr := parseField("ctg", rawCTG, identifier.ParseCTG)
	plate, plateErr := parseField("plate", body.Plate, identifier.ParsePlate)
	taxpayerIDs, taxpayerIDsErr := parseTaxpayerIDs(body.TaxpayerIds)
	product, productErr := parseNameField("product", body.Product, identifier.MaxProductLength)
	carrierName, carrierNameErr := parseNameField("carrierName", body.CarrierName, identifier.MaxCarrierNameLength)
	carrierTaxID, carrierTaxIDErr := parseField("carrierTaxId", body.CarrierTaxID, identifier.ParseTaxpayerID)
	driverName, driverNameErr := parseNameField("driverName", body.DriverName, identifier.MaxDriverNameLength)
	input := booking.TripInput{
		CTG:          ctg,
		TaxpayerIDs:  taxpayerIDs,
		CarrierTaxID: carrierTaxID,
		Shipment:     booking.Shipment{Plate: plate, Product: product, CarrierName: carrierName, DriverName: driverName},
	}
	return input, cmp.Or(ctgErr, plateErr, taxpayerIDsErr, productErr, carrierNameErr, carrierTaxIDErr, driverNameErr)
}

// parseTaxpayerIDs drops repeated numbers.
func parseTaxpayerIDs(values []string) (booking.TaxpayerIDs, error) {
	var taxpayerIDs booking.TaxpayerIDs
	for index, value := range values {
		taxpayerID, err := parseField(fmt.Sprintf("taxpayerIds.%d", index), value, identifier.ParseTaxpayerID)
		if err != nil {
			return nil, err
		}
		if !taxpayerIDs.Contains(taxpayerID) {
			taxpayerIDs = append(taxpayerIDs, taxpayerID)
		}
	}
	return taxpayerIDs, nil
}

func (o operations) CloseTrip(
	ctx context.Context, request openapi.CloseTripRequestObject,
) (openapi.CloseTripResponseObject, error) {
	ctg, err := parseField("ctg", request.CTG, identifier.ParseCTG)
	if err != nil {
		return nil, err
	}
	terminal := getCaller(ctx).terminal
	trip, err := o.Bookings.CloseTrip(ctx, terminal.ID, ctg)
	if err != nil {
		return nil, err
	}
	return openapi.CloseTrip200JSONResponse(convertOperatorTrip(trip, terminal)), nil
}
