package httpapi

import (
	"arribo/server/internal/booking"
	"arribo/server/internal/openapi"
)

// convertAll never returns nil, so that an empty list is encoded as [] and not as null.
func convertAll[From, To any](values []From, convert func(From) To) []To {
	converted := make([]To, len(values))
	for index, value := range values {
		converted[index] = convert(value)
	}
	return converted
}

// ConvertTerminals returns terminals in the form in which the API presents them.
func ConvertTerminals(terminals []booking.Terminal) []openapi.Terminal {
	return convertAll(terminals, convertTerminal)
}

func convertTerminal(terminal booking.Terminal) openapi.Terminal {
	return openapi.Terminal{
		ID:          terminal.ID,
		Name:        terminal.Name,
		Lat:         terminal.Lat,
		Lon:         terminal.Lon,
		AvgSpeedKmh: terminal.AvgSpeedKmh,
		TimeZone:    terminal.TimeZone.String(),
	}
}

func convertTrip(trip booking.Trip, terminal booking.Terminal) openapi.Trip {
	converted := openapi.Trip{
		ID:           trip.ID,
		CTG:          trip.CTG,
		Plate:        trip.Plate,
		TerminalID:   terminal.ID,
		TerminalName: terminal.Name,
		Product:      trip.Product,
		CarrierName:  trip.CarrierName,
		DriverName:   trip.DriverName,
		IsOpen:       trip.IsOpen,
	}
	if trip.CurrentBookingID != "" {
		converted.CurrentBookingID = &trip.CurrentBookingID
	}
	return converted
}

func convertOperatorTrip(trip booking.Trip, terminal booking.Terminal) openapi.OperatorTrip {
	return openapi.OperatorTrip{
		Trip:         convertTrip(trip, terminal),
		TaxpayerIDs:  trip.TaxpayerIDs,
		CarrierTaxID: trip.CarrierTaxID,
	}
}

func convertSlot(slot booking.Slot) openapi.Slot {
	return openapi.Slot{
		ID:         slot.ID,
		TerminalID: slot.TerminalID,
		Date:       string(slot.Date),
		Start:      slot.Start,
		End:        slot.End,
		StartsAt:   slot.StartsAt,
		EndsAt:     slot.EndsAt,
		Capacity:   slot.Capacity,
		Booked:     slot.Booked,
	}
}

func convertOperatorSlot(slot booking.Slot) openapi.OperatorSlot {
	return openapi.OperatorSlot{Slot: convertSlot(slot), IsClosed: slot.IsClosed}
}

func convertBooking(details booking.Details) openapi.Booking {
	return openapi.Booking{
		ID:            details.ID,
		TripID:        details.TripID,
		SlotID:        details.SlotID,
		Status:        openapi.BookingStatus(details.Status),
		PositionMode:  openapi.PositionMode(details.PositionMode),
		KmRemaining:   details.KmRemaining,
		CancelReason:  (*openapi.CancelReason)(details.CancelReason),
		CancelNote:    details.CancelNote,
		CreatedAt:     details.CreatedAt,
		UpdatedAt:     details.UpdatedAt,
		ReceiptNumber: details.ReceiptNumber,
		Slot:          convertSlot(details.Slot),
		Plate:         details.Plate,
		TerminalName:  details.Terminal.Name,
		TimeZone:      details.Terminal.TimeZone.String(),
		CreatedDate:   string(details.CreatedDate),
	}
}
