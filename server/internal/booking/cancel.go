package booking

import (
	"context"
	"time"
	"unicode/utf8"

	"arribo/server/internal/identifier"
)

const (
	cancellationCutoff  = 60 * time.Minute
	minCancelNoteLength = 5
	maxCancelNoteLength = 200
)

// CancelRequest asks to cancel a booking. Note is optional unless Reason is CancelReasonOther.
type CancelRequest struct {
	TaxpayerID string
	BookingID  string
	Reason     CancelReason
	Note       string
}

// CancelBooking cancels an assigned booking and releases its slot. A cancelled booking is returned unchanged.
func (s *Service) CancelBooking(ctx context.Context, request CancelRequest) (Details, error) {
	note := identifier.NormalizeName(request.Note)
	if err := checkCancelNote(request.Reason, note); err != nil {
		return Details{}, err
	}
	now := s.Now()
	return s.updateBooking(ctx, request.BookingID, func(tx Tx, details *DetailsWithTrip) error {
		switch {
		case !details.Trip.TaxpayerIDs.Contains(request.TaxpayerID):
			return ErrTaxpayerMismatch
		case details.Status == StatusCancelled:
			return nil
		case details.Status != StatusAssigned:
			return Errorf(CodeBookingChanged, "a %s booking cannot be cancelled", details.Status)
		case details.Slot.StartsAt.Sub(now) < cancellationCutoff:
			return Errorf(CodeCancellationCutoff, "Too close to slot start")
		}
		details.CancelReason = &request.Reason
		if note != "" {
			details.CancelNote = &note
		}
		details.Slot.Booked--
		return cancelAssignedBooking(ctx, tx, &details.Booking, now)
	})
}

func checkCancelNote(reason CancelReason, note string) error {
	length := utf8.RuneCountInString(note)
	if length > maxCancelNoteLength {
		return Errorf(CodeInvalidRequest, "note must have at most %d characters, got %d", maxCancelNoteLength, length)
	}
	if reason == CancelReasonOther && length < minCancelNoteLength {
		return Errorf(CodeInvalidRequest,
			"note must have at least %d characters when reason is %s, got %d", minCancelNoteLength, reason, length)
	}
	return nil
}

func cancelAssignedBooking(ctx context.Context, tx Tx, booking *Booking, now time.Time) error {
	booking.setStatus(StatusCancelled, now)
	if err := tx.DecrementBooked(ctx, booking.SlotID); err != nil {
		return err
	}
	return tx.UpdateBookingStatus(ctx, *booking)
}

// updateBooking locks the booking's trip, reads the booking again under that lock, and returns it as update left it.
func (s *Service) updateBooking(
	ctx context.Context, bookingID string, update func(Tx, *DetailsWithTrip) error,
) (Details, error) {
	details, err := s.store.GetBooking(ctx, bookingID)
	if err != nil {
		return Details{}, err
	}
	tripID := details.TripID
	err = s.store.WithTx(ctx, func(tx Tx) (err error) {
		if _, err = tx.LockTrip(ctx, tripID); err != nil {
			return err
		}
		if details, err = tx.GetBooking(ctx, bookingID); err != nil {
			return err
		}
		return update(tx, &details)
	})
	return details.Details, err
}
