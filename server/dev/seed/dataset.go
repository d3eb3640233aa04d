package seed

import (
	"context"
	"slices"
	"time"

	"arribo/server/internal/booking"
)

const defaultRemainingCapacity = 10

// dataset collects rows for a few bulk inserts, which take a small fraction of the time of booking them one by one.
type dataset struct {
	now       time.Time
	terminals map[*sampleTerminal]booking.Terminal
	trips     []*booking.Trip
	slots     []*booking.Slot
	bookings  []booking.Booking
}

func newDataset(now time.Time) *dataset {
	return &dataset{now: now, terminals: map[*sampleTerminal]booking.Terminal{}}
}

func (d *dataset) addSlot(sample *sampleTerminal, period booking.Period, remainingCapacity int) *booking.Slot {
	slot := &booking.Slot{
		ID: booking.NewID(), TerminalID: d.terminals[sample].ID, Period: period, Capacity: remainingCapacity, IsManual: true,
	}
	d.slots = append(d.slots, slot)
	return slot
}

// ensureSlotAt returns the slot that is running at instant, at a terminal that works around the clock.
func (d *dataset) ensureSlotAt(sample *sampleTerminal, instant time.Time) *booking.Slot {
	terminal := d.terminals[sample]
	periods := sample.listPeriods(terminal, terminal.DateOf(instant))
	period := periods[slices.IndexFunc(periods, func(period booking.Period) bool { return period.EndsAt.After(instant) })]
	for _, slot := range d.slots {
		if slot.TerminalID == terminal.ID && slot.StartsAt.Equal(period.StartsAt) {
			return slot
		}
	}
	return d.addSlot(sample, period, defaultRemainingCapacity)
}

func (d *dataset) addTrip(sample *sampleTerminal, ctg, taxpayerID string, shipment booking.Shipment) *booking.Trip {
	trip := &booking.Trip{
		ID:         booking.NewID(),
		TerminalID: d.terminals[sample].ID,
		TripInput: booking.TripInput{
			CTG: ctg, TaxpayerIDs: booking.TaxpayerIDs{taxpayerID, carrierTaxID}, CarrierTaxID: carrierTaxID, Shipment: shipment,
		},
		IsOpen:    true,
		CreatedAt: d.now,
	}
	d.trips = append(d.trips, trip)
	return trip
}

// sampleBooking describes a booking by its distance in time from now.
type sampleBooking struct {
	status booking.Status
	age    time.Duration
	// arrivalOffset selects the slot that is running at now plus this duration.
	arrivalOffset time.Duration
	// kmRemaining is 0 at origin.
	kmRemaining int
}

// addBooking makes a booking the trip's current one. One that occupies the slot raises its capacity too, so that the
// remaining capacity stays as it was designed.
func (d *dataset) addBooking(terminal booking.Terminal, trip *booking.Trip, slot *booking.Slot, sample sampleBooking) {
	createdAt := d.now.Add(-sample.age)
	added := booking.Booking{
		ID:            booking.NewID(),
		TripID:        trip.ID,
		SlotID:        slot.ID,
		TaxpayerID:    trip.TaxpayerIDs[0],
		Status:        sample.status,
		Position:      booking.Position{PositionMode: booking.PositionModeOrigin},
		Shipment:      trip.Shipment,
		ReceiptNumber: booking.GenerateReceiptNumber(),
		CreatedDate:   terminal.DateOf(createdAt),
		CreatedAt:     createdAt,
		UpdatedAt:     createdAt,
	}
	if sample.kmRemaining > 0 {
		added.Position = booking.Position{PositionMode: booking.PositionModeEnRoute, KmRemaining: &sample.kmRemaining}
	}
	switch sample.status {
	case booking.StatusCompleted:
		added.UpdatedAt, trip.IsOpen = d.now.Add(sample.arrivalOffset), false
	case booking.StatusCancelled:
		added.UpdatedAt, added.CancelReason = createdAt.Add(timeUntilChange), new(booking.CancelReasonMechanicalFailure)
	case booking.StatusReplaced:
		added.UpdatedAt = createdAt.Add(timeUntilChange)
	}
	if sample.status == booking.StatusAssigned || sample.status == booking.StatusCompleted {
		slot.Capacity++
		slot.Booked++
	}
	trip.CurrentBookingID = added.ID
	d.bookings = append(d.bookings, added)
}

func (d *dataset) insertRows(ctx context.Context, tx booking.Tx) error {
	if err := tx.UpsertSlots(ctx, dereferenceAll(d.slots)); err != nil {
		return err
	}
	if err := tx.UpsertTrips(ctx, dereferenceAll(d.trips)); err != nil {
		return err
	}
	return tx.InsertBookings(ctx, d.bookings)
}

func dereferenceAll[Row any](pointers []*Row) []Row {
	rows := make([]Row, len(pointers))
	for index, pointer := range pointers {
		rows[index] = *pointer
	}
	return rows
}
