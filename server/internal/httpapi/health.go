package httpapi

import (
	"context"

	"arribo/server/internal/booking"
	"arribo/server/internal/openapi"
)

func (operations) CheckLiveness(
	context.Context, openapi.CheckLivenessRequestObject,
) (openapi.CheckLivenessResponseObject, error) {
	return openapi.CheckLiveness200JSONResponse{Status: openapi.HealthStatusOk}, nil
}

func (o operations) CheckReadiness(
	ctx context.Context, _ openapi.CheckReadinessRequestObject,
) (openapi.CheckReadinessResponseObject, error) {
	if err := o.CheckDatabase(ctx); err != nil {
		return nil, &booking.Error{
			Code: booking.CodeServiceUnavailable, Message: "the database is unavailable or not migrated", Cause: err,
		}
	}
	return openapi.CheckReadiness200JSONResponse{Status: openapi.HealthStatusOk}, nil
}
