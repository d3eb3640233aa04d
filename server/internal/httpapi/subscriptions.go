package httpapi

import (
	"context"

	"arribo/server/internal/alert"
	"arribo/server/internal/locale"
	"arribo/server/internal/openapi"
)

func (o operations) CreatePushSubscription(
	ctx context.Context, request openapi.CreatePushSubscriptionRequestObject,
) (openapi.CreatePushSubscriptionResponseObject, error) {
	taxpayerID, err := o.admitTaxpayerID(ctx, request.Body.TaxpayerID)
	if err != nil {
		return nil, err
	}
	id, err := o.Alerts.Subscribe(ctx, alert.Subscription{
		ID:         getOrZero(request.Body.ID),
		TaxpayerID: taxpayerID,
		Token:      request.Body.ExpoToken,
		Platform:   alert.Platform(request.Body.Platform),
		Language:   locale.MatchLanguage(string(getOrZero(request.Body.Locale))),
	})
	if err != nil {
		return nil, err
	}
	return openapi.CreatePushSubscription200JSONResponse{ID: id}, nil
}

func (o operations) DeletePushSubscription(
	ctx context.Context, request openapi.DeletePushSubscriptionRequestObject,
) (openapi.DeletePushSubscriptionResponseObject, error) {
	return openapi.DeletePushSubscription204Response{}, o.Alerts.Unsubscribe(ctx, request.ID)
}
