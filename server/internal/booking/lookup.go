package booking

import (
	"context"
	"slices"
)

// GetTrip returns a trip that lists taxpayerID.
func (s *Service) GetTrip(ctx context.Context, taxpayerID, tripID string) (TripDetails, error) {
	trip, err := s.store.GetTrip(ctx, tripID)
	if err != nil {
		return TripDetails{}, err
	}
	return s.loadFirstAccessibleTrip(ctx, taxpayerID, []Trip{trip})
}

// FindTripByCTG returns the open or closed trip with that traceability code.
func (s *Service) FindTripByCTG(ctx context.Context, taxpayerID, ctg string) (TripDetails, error) {
	trips, err := s.store.ListTripsByCTG(ctx, []string{ctg})
	if err != nil {
		return TripDetails{}, err
	}
	return s.loadFirstAccessibleTrip(ctx, taxpayerID, trips)
}

// FindTripByPlate returns the plate's most recent open trip that lists taxpayerID.
func (s *Service) FindTripByPlate(ctx context.Context, taxpayerID, plate string) (TripDetails, error) {
	trips, err := s.store.ListOpenTripsByPlate(ctx, plate)
	if err != nil {
		return TripDetails{}, err
	}
	return s.loadFirstAccessibleTrip(ctx, taxpayerID, trips)
}

func (s *Service) loadFirstAccessibleTrip(ctx context.Context, taxpayerID string, trips []Trip) (TripDetails, error) {
	if len(trips) == 0 {
		return TripDetails{}, ErrTripNotFound
	}
	index := slices.IndexFunc(trips, func(trip Trip) bool { return trip.TaxpayerIDs.Contains(taxpayerID) })
	if index < 0 {
		return TripDetails{}, ErrTaxpayerMismatch
	}
	trip := trips[index]
	if trip.CurrentBookingID == "" {
		terminal, err := s.store.GetTerminal(ctx, trip.TerminalID)
		return TripDetails{Trip: trip, Terminal: terminal}, err
	}
	current, err := s.store.GetBooking(ctx, trip.CurrentBookingID)
	// A change that commits between the two reads leaves a replaced booking here, which is never a trip's current one.
	for err == nil && current.Trip.CurrentBookingID != current.ID {
		current, err = s.store.GetBooking(ctx, current.Trip.CurrentBookingID)
	}
	return TripDetails{Trip: current.Trip, Terminal: current.Terminal, CurrentBooking: &current.Details}, err
}

// GetBooking returns a booking to the number that made it, or to any number of its trip.
func (s *Service) GetBooking(ctx context.Context, taxpayerID, bookingID string) (DetailsWithTrip, error) {
	details, err := s.store.GetBooking(ctx, bookingID)
	if err != nil {
		return DetailsWithTrip{}, err
	}
	if details.TaxpayerID != taxpayerID && !details.Trip.TaxpayerIDs.Contains(taxpayerID) {
		return DetailsWithTrip{}, ErrTaxpayerMismatch
	}
	return details, nil
}

// ListSlots returns the open slots, full ones included, of one day of the booking window, or of all if date is "".
func (s *Service) ListSlots(ctx context.Context, terminalID string, date Date) ([]Slot, error) {
	terminal, err := s.store.GetTerminal(ctx, terminalID)
	if err != nil {
		return nil, err
	}
	now := s.Now()
	today := terminal.DateOf(now)
	slots, err := s.store.ListSlots(ctx, terminalID, today.AddDays(-1), today.AddDays(windowDayCount-1))
	if err != nil {
		return nil, err
	}
	return slices.DeleteFunc(slots, func(slot Slot) bool {
		isOtherDate := date != "" && slot.calculateListingDate(today, now) != date
		return slot.IsClosed || isOtherDate || !slot.isInWindow(today, now)
	}), nil
}
