package memorystore

import (
	"cmp"
	"context"
	"slices"

	"arribo/server/internal/booking"
)

func (s *state) joinBooking(row booking.Booking) booking.DetailsWithTrip {
	slot := s.slots[row.SlotID]
	return booking.DetailsWithTrip{
		Details: booking.Details{Booking: row, Slot: slot, Terminal: s.terminals[slot.TerminalID].Terminal},
		Trip:    s.trips[row.TripID],
	}
}

func (q *queries) GetBooking(_ context.Context, id string) (booking.DetailsWithTrip, error) {
	q.mutex.Lock()
	defer q.mutex.Unlock()
	row, err := getRow(q.bookings, id, booking.ErrBookingNotFound)
	return q.joinBooking(row), err
}

func (q *queries) GetBookingByReceiptNumber(_ context.Context, receiptNumber string) (booking.DetailsWithTrip, error) {
	q.mutex.Lock()
	defer q.mutex.Unlock()
	for _, row := range q.bookings {
		if row.ReceiptNumber == receiptNumber {
			return q.joinBooking(row), nil
		}
	}
	return booking.DetailsWithTrip{}, booking.ErrBookingNotFound
}

func (q *queries) ListAssignedBookings(_ context.Context, tripIDs []string) ([]booking.Booking, error) {
	q.mutex.Lock()
	defer q.mutex.Unlock()
	tripIDSet := newSet(tripIDs)
	return filterRows(q.bookings, func(row booking.Booking) bool {
		return row.Status == booking.StatusAssigned && tripIDSet[row.TripID]
	}), nil
}

func (q *queries) ListHistory(_ context.Context, query booking.HistoryQuery) ([]booking.Details, error) {
	q.mutex.Lock()
	defer q.mutex.Unlock()
	rows := filterRows(q.bookings, func(row booking.Booking) bool {
		isAfterCursor := query.After == nil ||
			compareNewestFirst(row, booking.Booking{CreatedAt: query.After.CreatedAt, ID: query.After.ID}) > 0
		isInRange := query.From <= row.CreatedDate && row.CreatedDate <= query.To
		return row.TaxpayerID == query.TaxpayerID && isInRange && isAfterCursor
	})
	slices.SortFunc(rows, compareNewestFirst)
	var page []booking.Details
	for _, row := range rows[:min(len(rows), query.Limit)] {
		page = append(page, q.joinBooking(row).Details)
	}
	return page, nil
}

func compareNewestFirst(a, b booking.Booking) int {
	return cmp.Or(b.CreatedAt.Compare(a.CreatedAt), cmp.Compare(b.ID, a.ID))
}

func (q *queries) ListTerminalBookings(
	_ context.Context, terminalID string, date booking.Date,
) ([]booking.DetailsWithTrip, error) {
	q.mutex.Lock()
	defer q.mutex.Unlock()
	var terminalBookings []booking.DetailsWithTrip
	for _, row := range q.bookings {
		slot := q.slots[row.SlotID]
		isArrival := row.Status == booking.StatusAssigned || row.Status == booking.StatusCompleted
		if isArrival && slot.TerminalID == terminalID && slot.Date == date {
			terminalBookings = append(terminalBookings, q.joinBooking(row))
		}
	}
	slices.SortFunc(terminalBookings, func(a, b booking.DetailsWithTrip) int {
		return cmp.Or(a.Slot.StartsAt.Compare(b.Slot.StartsAt), cmp.Compare(a.ID, b.ID))
	})
	return terminalBookings, nil
}

func (t *transaction) InsertBookings(_ context.Context, bookings []booking.Booking) error {
	receiptNumbers := make(map[string]bool, len(t.bookings))
	for _, stored := range t.bookings {
		receiptNumbers[stored.ReceiptNumber] = true
	}
	for _, row := range bookings {
		if receiptNumbers[row.ReceiptNumber] {
			return booking.ErrDuplicateReceiptNumber
		}
		receiptNumbers[row.ReceiptNumber] = true
		t.bookings[row.ID] = row
	}
	return nil
}

func (t *transaction) UpdateBookingStatus(_ context.Context, updated booking.Booking) error {
	stored := t.bookings[updated.ID]
	stored.Status, stored.UpdatedAt = updated.Status, updated.UpdatedAt
	stored.CancelReason, stored.CancelNote = updated.CancelReason, updated.CancelNote
	t.bookings[updated.ID] = stored
	return nil
}

func (t *transaction) UpdateBookingShipments(_ context.Context, bookings []booking.Booking) error {
	for _, updated := range bookings {
		stored := t.bookings[updated.ID]
		stored.Shipment, stored.UpdatedAt = updated.Shipment, updated.UpdatedAt
		t.bookings[updated.ID] = stored
	}
	return nil
}
