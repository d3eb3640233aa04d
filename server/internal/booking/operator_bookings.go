package booking

import (
	"context"

	"arribo/server/internal/identifier"
)

// ListTerminalBookings returns the assigned and completed bookings of the terminal's slots on date.
func (s *Service) ListTerminalBookings(ctx context.Context, terminalID string, date Date) ([]DetailsWithTrip, error) {
	return s.store.ListTerminalBookings(ctx, terminalID, date)
}

// FindBookingByReceiptNumber returns the terminal's booking of any status.
func (s *Service) FindBookingByReceiptNumber(
	ctx context.Context, terminalID, digits string,
) (DetailsWithTrip, error) {
	details, err := s.store.GetBookingByReceiptNumber(ctx, identifier.FormatReceiptNumber(digits))
	if err != nil {
		return DetailsWithTrip{}, err
	}
	if details.Terminal.ID != terminalID {
		return DetailsWithTrip{}, ErrBookingNotFound
	}
	return details, nil
}

// CompleteBooking records an arrival and closes its trip. A completed booking is returned unchanged.
func (s *Service) CompleteBooking(ctx context.Context, terminalID, bookingID string) (Details, error) {
	now := s.Now()
	return s.updateBooking(ctx, bookingID, func(tx Tx, details *DetailsWithTrip) error {
		switch {
		case details.Terminal.ID != terminalID:
			return ErrBookingNotFound
		case details.Status == StatusCompleted:
			return nil
		case details.Status != StatusAssigned:
			return Errorf(CodeBookingChanged, "a %s booking cannot be completed", details.Status)
		}
		details.Trip.IsOpen = false
		if err := tx.UpdateTripState(ctx, details.Trip); err != nil {
			return err
		}
		details.setStatus(StatusCompleted, now)
		return tx.UpdateBookingStatus(ctx, details.Booking)
	})
}
