package booking

import (
	"context"
	"errors"
	"time"
)

// AssignRequest asks for a slot for a trip.
type AssignRequest struct {
	TaxpayerID string
	TripID     string
	SlotID     string
	Position   Position
	// ExpectedBookingID is the trip's CurrentBookingID as the user saw it. If it is nil, it is not checked.
	ExpectedBookingID *string
}

// AssignResult is the trip's booking of the requested slot.
type AssignResult struct {
	Details
	// IsRetry is true if the trip already held the slot, in which case nothing was changed.
	IsRetry bool
}

// AssignSlot books a slot, replacing the trip's assigned booking if it has one. A refusal changes nothing.
func (s *Service) AssignSlot(ctx context.Context, request AssignRequest) (AssignResult, error) {
	// The slot is read before the trip. In the other order, a retry whose original commits between the two reads
	// would see a full slot and no booking.
	slot, err := s.store.GetSlotDetails(ctx, request.SlotID)
	if err != nil {
		return AssignResult{}, err
	}
	attempt := assignment{AssignRequest: request, slot: slot.Slot, terminal: slot.Terminal, now: s.Now()}

	// The losers of a race for a full slot are refused without a transaction. Only a retry passes this check.
	if !slot.IsAvailable() {
		trip, err := s.store.GetTrip(ctx, request.TripID)
		if err != nil {
			return AssignResult{}, err
		}
		if _, err := attempt.checkTrip(ctx, s.store, trip); err != nil {
			return AssignResult{}, err
		}
	}
	var result AssignResult
	err = s.store.WithTx(ctx, func(tx Tx) (err error) {
		result, err = attempt.applyInTx(ctx, tx)
		return err
	})
	return result, err
}

// assignment is a request with the slot and the time against which it is checked.
type assignment struct {
	AssignRequest
	slot     Slot
	terminal Terminal
	now      time.Time
}

// checkTrip applies the rules to trip, and returns its assigned booking, or nil if it has none.
func (a assignment) checkTrip(ctx context.Context, reader Reader, trip Trip) (*Booking, error) {
	assigned, err := findAssignedBooking(ctx, reader, trip)
	if err != nil {
		return nil, err
	}
	return assigned, a.checkRules(trip, assigned)
}

// checkRules lists the refusals in the order that the API documents.
func (a assignment) checkRules(trip Trip, assigned *Booking) error {
	earliestReachableTime := a.Position.CalculateEarliestReachableTime(a.now, a.terminal.AvgSpeedKmh)
	switch {
	case !trip.TaxpayerIDs.Contains(a.TaxpayerID):
		return ErrTaxpayerMismatch
	case !trip.IsOpen:
		return Errorf(CodeTripClosed, "the trip is completed or was closed by the terminal")
	case a.isRetry(assigned):
		return nil
	case trip.TerminalID != a.terminal.ID:
		return Errorf(CodeTerminalMismatch, "slotId is not a slot of the trip's terminal")
	case !a.slot.IsAvailable():
		return ErrSlotUnavailable
	case a.ExpectedBookingID != nil && *a.ExpectedBookingID != trip.CurrentBookingID:
		return Errorf(CodeBookingChanged, "expectedBookingId is not the trip's currentBookingId")
	case !a.slot.isInWindow(a.terminal.DateOf(a.now), a.now):
		return Errorf(CodeSlotOutsideWindow, "the slot's date %s is outside the %d-day window", a.slot.Date, windowDayCount)
	case !a.slot.EndsAt.After(earliestReachableTime):
		return Errorf(CodeSlotUnreachable,
			"the slot must end after the earliest reachable time, %s", earliestReachableTime.Format(time.RFC3339))
	}
	return nil
}

func (a assignment) isRetry(assigned *Booking) bool {
	return assigned != nil && assigned.SlotID == a.SlotID
}

func (a assignment) applyInTx(ctx context.Context, tx Tx) (AssignResult, error) {
	trip, err := tx.LockTrip(ctx, a.TripID)
	if err != nil {
		return AssignResult{}, err
	}
	previous, err := a.checkTrip(ctx, tx, trip)
	if err != nil {
		return AssignResult{}, err
	}
	if a.isRetry(previous) {
		existing, err := tx.GetBooking(ctx, previous.ID)
		return AssignResult{Details: existing.Details, IsRetry: true}, err
	}

	created := Details{Booking: a.buildBooking(trip), Slot: a.slot, Terminal: a.terminal}
	created.Slot.Booked++
	trip.CurrentBookingID = created.ID
	if err := tx.UpdateTripState(ctx, trip); err != nil {
		return AssignResult{}, err
	}
	// Alerts are queued before the slot is locked, because other bookings wait for that lock.
	if err := tx.EnqueueAlerts(ctx, created.ID, a.listAlertedTaxpayerIDs(previous), a.now); err != nil {
		return AssignResult{}, err
	}
	// The slot is updated before the booking is inserted. The insert takes a shared lock on the slot for its foreign
	// key, and two transactions that then upgrade that lock deadlock.
	if err := a.updateBookedCounts(ctx, tx, previous); err != nil {
		return AssignResult{}, err
	}
	if previous != nil {
		previous.setStatus(StatusReplaced, a.now)
		if err := tx.UpdateBookingStatus(ctx, *previous); err != nil {
			return AssignResult{}, err
		}
	}
	if err := insertWithUniqueReceiptNumber(ctx, tx, &created.Booking); err != nil {
		return AssignResult{}, err
	}
	return AssignResult{Details: created}, nil
}

func (a assignment) listAlertedTaxpayerIDs(previous *Booking) []string {
	if previous == nil {
		return []string{a.TaxpayerID}
	}
	return []string{a.TaxpayerID, previous.TaxpayerID}
}

func (a assignment) buildBooking(trip Trip) Booking {
	return Booking{
		ID:          NewID(),
		TripID:      a.TripID,
		SlotID:      a.SlotID,
		TaxpayerID:  a.TaxpayerID,
		Status:      StatusAssigned,
		Position:    a.Position,
		Shipment:    trip.Shipment,
		CreatedDate: a.terminal.DateOf(a.now),
		CreatedAt:   a.now,
		UpdatedAt:   a.now,
	}
}

// updateBookedCounts updates the slots in ascending ID order, so that opposite changes cannot deadlock.
func (a assignment) updateBookedCounts(ctx context.Context, tx Tx, previous *Booking) error {
	if previous != nil && previous.SlotID < a.SlotID {
		if err := tx.DecrementBooked(ctx, previous.SlotID); err != nil {
			return err
		}
	}
	if err := tx.IncrementBooked(ctx, a.SlotID); err != nil {
		return err
	}
	if previous != nil && previous.SlotID > a.SlotID {
		return tx.DecrementBooked(ctx, previous.SlotID)
	}
	return nil
}

func insertWithUniqueReceiptNumber(ctx context.Context, tx Tx, booking *Booking) error {
	for {
		booking.ReceiptNumber = GenerateReceiptNumber()
		if err := tx.InsertBookings(ctx, []Booking{*booking}); !errors.Is(err, ErrDuplicateReceiptNumber) {
			return err
		}
	}
}

// findAssignedBooking returns nil if the trip has no assigned booking.
func findAssignedBooking(ctx context.Context, reader Reader, trip Trip) (*Booking, error) {
	if trip.CurrentBookingID == "" {
		return nil, nil
	}
	assigned, err := reader.ListAssignedBookings(ctx, []string{trip.ID})
	if err != nil || len(assigned) == 0 {
		return nil, err
	}
	return &assigned[0], nil
}
