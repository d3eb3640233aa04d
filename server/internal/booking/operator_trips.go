package booking

import (
	"context"
	"slices"
	"strings"
	"time"
)

// CTGConflictError lists the traceability codes of a request that belong to another terminal.
type CTGConflictError struct {
	CTGs []string
}

func (e *CTGConflictError) Error() string { return e.Unwrap().Error() }

func (e *CTGConflictError) Unwrap() error {
	return Errorf(CodeCTGConflict, "ctg %s belongs to another terminal", e.CTGs[0])
}

// PutTrip creates or updates one trip, as ImportTrips does.
func (s *Service) PutTrip(ctx context.Context, terminalID string, input TripInput) (Trip, error) {
	if err := s.ImportTrips(ctx, terminalID, []TripInput{input}); err != nil {
		return Trip{}, err
	}
	return s.getTerminalTrip(ctx, terminalID, input.CTG)
}

// ImportTrips creates or updates all of the trips or none. Each CTG must occur once. A change to a trip is copied to
// its assigned booking, and a closed trip stays closed.
func (s *Service) ImportTrips(ctx context.Context, terminalID string, inputs []TripInput) error {
	now := s.Now()
	// Unchanged trips are left out of the transaction, so that they are not locked and stay bookable.
	changedTrips, err := s.findChangedTrips(ctx, terminalID, inputs, now)
	if err != nil || len(changedTrips) == 0 {
		return err
	}
	// Concurrent imports lock their trips in the same order.
	slices.SortFunc(changedTrips, func(a, b Trip) int { return strings.Compare(a.CTG, b.CTG) })
	changedCTGs := make([]string, len(changedTrips))
	for index, trip := range changedTrips {
		changedCTGs[index] = trip.CTG
	}
	return s.store.WithTx(ctx, func(tx Tx) error {
		if err := tx.UpsertTrips(ctx, changedTrips); err != nil {
			return err
		}
		// Since the first read, another terminal may have created one of the CTGs, or a trip may have been booked.
		lockedTrips, err := loadOwnTripsByCTG(ctx, tx, terminalID, changedCTGs)
		if err != nil {
			return err
		}
		return copyShipmentsToAssignedBookings(ctx, tx, lockedTrips, now)
	})
}

func (s *Service) findChangedTrips(
	ctx context.Context, terminalID string, inputs []TripInput, now time.Time,
) ([]Trip, error) {
	ctgs := make([]string, len(inputs))
	for index, input := range inputs {
		ctgs[index] = input.CTG
	}
	tripsByCTG, err := loadOwnTripsByCTG(ctx, s.store, terminalID, ctgs)
	if err != nil {
		return nil, err
	}
	var changedTrips []Trip
	for _, input := range inputs {
		trip, exists := tripsByCTG[input.CTG]
		if !exists {
			trip = Trip{ID: NewID(), TerminalID: terminalID, IsOpen: true, CreatedAt: now}
		}
		if !trip.isEqual(input) {
			trip.TripInput = input
			changedTrips = append(changedTrips, trip)
		}
	}
	return changedTrips, nil
}

// loadOwnTripsByCTG returns a *CTGConflictError if any of the trips is another terminal's.
func loadOwnTripsByCTG(ctx context.Context, reader Reader, terminalID string, ctgs []string) (map[string]Trip, error) {
	trips, err := reader.ListTripsByCTG(ctx, ctgs)
	if err != nil {
		return nil, err
	}
	tripsByCTG := make(map[string]Trip, len(trips))
	var conflictingCTGs []string
	for _, trip := range trips {
		tripsByCTG[trip.CTG] = trip
		if trip.TerminalID != terminalID {
			conflictingCTGs = append(conflictingCTGs, trip.CTG)
		}
	}
	if len(conflictingCTGs) > 0 {
		return nil, &CTGConflictError{CTGs: conflictingCTGs}
	}
	return tripsByCTG, nil
}

func copyShipmentsToAssignedBookings(ctx context.Context, tx Tx, tripsByCTG map[string]Trip, now time.Time) error {
	var bookedTripIDs []string
	shipmentsByTripID := map[string]Shipment{}
	for _, trip := range tripsByCTG {
		if trip.CurrentBookingID != "" {
			bookedTripIDs = append(bookedTripIDs, trip.ID)
			shipmentsByTripID[trip.ID] = trip.Shipment
		}
	}
	assignedBookings, err := tx.ListAssignedBookings(ctx, bookedTripIDs)
	if err != nil {
		return err
	}
	var changedBookings []Booking
	for _, booking := range assignedBookings {
		if shipment := shipmentsByTripID[booking.TripID]; booking.Shipment != shipment {
			booking.Shipment = shipment
			booking.markUpdated(now)
			changedBookings = append(changedBookings, booking)
		}
	}
	return tx.UpdateBookingShipments(ctx, changedBookings)
}

// CloseTrip closes an annulled trip and cancels its assigned booking, regardless of the cancellation cut-off.
func (s *Service) CloseTrip(ctx context.Context, terminalID, ctg string) (Trip, error) {
	trip, err := s.getTerminalTrip(ctx, terminalID, ctg)
	if err != nil {
		return Trip{}, err
	}
	tripID, now := trip.ID, s.Now()
	err = s.store.WithTx(ctx, func(tx Tx) (err error) {
		if trip, err = tx.LockTrip(ctx, tripID); err != nil {
			return err
		}
		trip.IsOpen = false
		if err := tx.UpdateTripState(ctx, trip); err != nil {
			return err
		}
		assigned, err := findAssignedBooking(ctx, tx, trip)
		if err != nil || assigned == nil {
			return err
		}
		return cancelAssignedBooking(ctx, tx, assigned, now)
	})
	return trip, err
}

func (s *Service) getTerminalTrip(ctx context.Context, terminalID, ctg string) (Trip, error) {
	trips, err := s.store.ListTripsByCTG(ctx, []string{ctg})
	if err != nil {
		return Trip{}, err
	}
	if len(trips) == 0 || trips[0].TerminalID != terminalID {
		return Trip{}, ErrTripNotFound
	}
	return trips[0], nil
}
