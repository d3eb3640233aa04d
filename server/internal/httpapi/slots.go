package httpapi

import (
	"context"
	"encoding/json"
	"fmt"
	"net/http"
	"time"

	"arribo/server/internal/booking"
	"arribo/server/internal/openapi"
)

func (o operations) ListSlots(
	ctx context.Context, request openapi.ListSlotsRequestObject,
) (openapi.ListSlotsResponseObject, error) {
	date, err := parseOptionalDate("date", request.Params.Date)
	if err != nil {
		return nil, err
	}
	slots, err := o.Bookings.ListSlots(ctx, request.ID, date)
	if err != nil {
		return nil, err
	}
	return openapi.ListSlots200JSONResponse{Slots: convertAll(slots, convertSlot), ServerTime: o.Bookings.Now()}, nil
}

func (h *Handler) watchSlots(w http.ResponseWriter, r *http.Request) {
	if err := h.operations.LiveSlots.Serve(w, r, r.PathValue("id")); err != nil {
		h.respondWithError(w, r, err)
	}
}

// EncodeLiveSlots returns the JSON of a LiveSlotsMessage.
func EncodeLiveSlots(slots []booking.Slot, serverTime time.Time, isPartial bool) ([]byte, error) {
	return json.Marshal(openapi.LiveSlotsMessage{
		Slots: convertAll(slots, convertSlot), ServerTime: serverTime, IsPartial: isPartial,
	})
}

func (o operations) PutSlots(
	ctx context.Context, request openapi.PutSlotsRequestObject,
) (openapi.PutSlotsResponseObject, error) {
	inputs := make([]booking.SlotInput, len(request.Body.Slots))
	for index, slot := range request.Body.Slots {
		date, err := booking.ParseDate(fmt.Sprintf("slots.%d.date", index), slot.Date)
		if err != nil {
			return nil, err
		}
		inputs[index] = booking.SlotInput{
			Date: date, Start: slot.Start, End: slot.End, Capacity: slot.Capacity, IsClosed: getOrZero(slot.IsClosed),
		}
	}
	slots, err := o.Bookings.PutSlots(ctx, getCaller(ctx).terminal.ID, inputs)
	if err != nil {
		return nil, err
	}
	return openapi.PutSlots200JSONResponse{Slots: convertAll(slots, convertOperatorSlot)}, nil
}
