package booking

import (
	"context"
	"errors"
	"time"
)

// ErrDuplicateReceiptNumber is returned by Tx.InsertBookings. The transaction remains usable.
var ErrDuplicateReceiptNumber = errors.New("receipt number is already in use")

// Store persists terminals, trips, slots and bookings. It holds no business rules.
type Store interface {
	Reader
	// WithTx commits if run returns nil, and otherwise rolls back. After a deadlock it calls run again.
	// run must use only its Tx: a query on the Store needs a second connection, and can exhaust the pool.
	WithTx(ctx context.Context, run func(Tx) error) error
}

// Reader reads committed rows without locking them. For a missing row, a Get method returns that resource's
// not-found error, such as ErrTripNotFound.
type Reader interface {
	GetTerminal(ctx context.Context, id string) (Terminal, error)
	GetTerminalByAPIKeyHash(ctx context.Context, apiKeyHash string) (Terminal, error)
	// ListTerminals orders by name.
	ListTerminals(ctx context.Context) ([]Terminal, error)

	GetTrip(ctx context.Context, id string) (Trip, error)
	ListTripsByCTG(ctx context.Context, ctgs []string) ([]Trip, error)
	// ListOpenTripsByPlate orders the newest first.
	ListOpenTripsByPlate(ctx context.Context, plate string) ([]Trip, error)

	GetSlotDetails(ctx context.Context, id string) (SlotDetails, error)
	// ListSlots returns the slots of both dates and those between them, closed ones included, ordered by start.
	ListSlots(ctx context.Context, terminalID string, from, to Date) ([]Slot, error)

	GetBooking(ctx context.Context, id string) (DetailsWithTrip, error)
	GetBookingByReceiptNumber(ctx context.Context, receiptNumber string) (DetailsWithTrip, error)
	ListAssignedBookings(ctx context.Context, tripIDs []string) ([]Booking, error)
	// ListHistory orders by CreatedAt and then ID, both descending. It needs both dates of the query.
	ListHistory(ctx context.Context, query HistoryQuery) ([]Details, error)
	// ListTerminalBookings returns the assigned and completed bookings of a date's slots, by slot start and then ID.
	ListTerminalBookings(ctx context.Context, terminalID string, date Date) ([]DetailsWithTrip, error)
}

// Tx is a transaction. To avoid deadlocks, lock a trip before its slots, and slots in ascending ID order.
// A trip's lock also guards its bookings.
type Tx interface {
	Reader

	InsertTerminal(ctx context.Context, terminal Terminal, apiKeyHash string) error
	UpdateAPIKeyHash(ctx context.Context, terminalID, apiKeyHash string) error
	// LockTerminal serialises changes to the terminal's set of slots. It conflicts with no booking or import.
	LockTerminal(ctx context.Context, id string) (Terminal, error)

	LockTrip(ctx context.Context, id string) (Trip, error)
	// UpsertTrips inserts and locks trips. Where the CTG exists, it updates only the TripInput.
	UpsertTrips(ctx context.Context, trips []Trip) error
	// UpdateTripState saves CurrentBookingID and IsOpen.
	UpdateTripState(ctx context.Context, trip Trip) error

	// LockSlots locks the existing slots among ids, in ascending ID order.
	LockSlots(ctx context.Context, ids []string) ([]Slot, error)
	// UpsertSlots inserts slots. Where the ID exists, it updates the end, Capacity, IsClosed and IsManual.
	UpsertSlots(ctx context.Context, slots []Slot) error
	// IncrementBooked returns ErrSlotUnavailable if the slot is full, closed or deleted.
	IncrementBooked(ctx context.Context, slotID string) error
	DecrementBooked(ctx context.Context, slotID string) error

	InsertBookings(ctx context.Context, bookings []Booking) error
	// UpdateBookingStatus saves Status, CancelReason, CancelNote and UpdatedAt.
	UpdateBookingStatus(ctx context.Context, booking Booking) error
	// UpdateBookingShipments saves the Shipment and UpdatedAt of existing bookings.
	UpdateBookingShipments(ctx context.Context, bookings []Booking) error

	// EnqueueAlerts queues one alert for each device that follows any of taxpayerIDs. The booking may be inserted later
	// in the transaction.
	EnqueueAlerts(ctx context.Context, bookingID string, taxpayerIDs []string, now time.Time) error
}
