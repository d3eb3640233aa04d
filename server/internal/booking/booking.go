// Package booking holds the slot service's domain model and its rules for trips, slots and bookings.
//
// Callers pass taxpayer numbers, traceability codes and plates as the identifier package normalises them.
package booking

import "time"

// Status is the state of a booking. Only an assigned booking changes.
type Status string

// The statuses of a booking.
const (
	StatusAssigned  Status = "assigned"
	StatusCancelled Status = "cancelled"
	StatusReplaced  Status = "replaced"
	StatusCompleted Status = "completed"
)

// CancelReason is the user's reason for a cancellation.
type CancelReason string

// The reasons for a cancellation.
const (
	CancelReasonMechanicalFailure CancelReason = "mechanical_failure"
	CancelReasonWeather           CancelReason = "weather"
	CancelReasonLoadNotReady      CancelReason = "load_not_ready"
	CancelReasonWrongBooking      CancelReason = "wrong_booking"
	CancelReasonOther             CancelReason = "other"
)

// Booking is a trip's claim on a slot.
type Booking struct {
	ID     string `db:"id"`
	TripID string `db:"trip_id"`
	SlotID string `db:"slot_id"`
	// TaxpayerID is the number that made the booking. History and alerts follow it.
	TaxpayerID string `db:"taxpayer_id"`
	Status     Status `db:"status"`
	Position
	Shipment
	CancelReason *CancelReason `db:"cancel_reason"`
	CancelNote   *string       `db:"cancel_note"`
	// ReceiptNumber has the form 4827-1936-5056.
	ReceiptNumber string `db:"receipt_number"`
	// CreatedDate is the day of CreatedAt in the terminal's time zone.
	CreatedDate Date      `db:"created_date"`
	CreatedAt   time.Time `db:"created_at"`
	UpdatedAt   time.Time `db:"updated_at"`
}

// Details is a booking with its slot and its terminal.
type Details struct {
	Booking
	Slot     Slot     `db:"slot"`
	Terminal Terminal `db:"terminal"`
}

// DetailsWithTrip adds the trip, which receipts and the terminal's arrivals show.
type DetailsWithTrip struct {
	Details
	Trip Trip `db:"trip"`
}

// markUpdated advances UpdatedAt even if the clock has not, because the app detects an outdated receipt by it.
func (b *Booking) markUpdated(now time.Time) {
	b.UpdatedAt = b.UpdatedAt.Add(timestampPrecision)
	if now.After(b.UpdatedAt) {
		b.UpdatedAt = now
	}
}

func (b *Booking) setStatus(status Status, now time.Time) {
	b.Status = status
	b.markUpdated(now)
}
