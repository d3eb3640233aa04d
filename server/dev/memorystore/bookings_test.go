package memorystore_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"arribo/server/internal/booking"
	"arribo/server/internal/bookingtest"
)

func createBookingAt(fixture *bookingtest.Fixture, start, end string) booking.Details {
	return fixture.AssignSlot(fixture.CreateTrip(), fixture.CreateSlot(bookingtest.Tomorrow, start, end, 10))
}

func TestBookingIsReadBackWithItsSlotTerminalAndTrip(t *testing.T) {
	runOnBothStores(t, func(t *testing.T, store booking.Store, fixture *bookingtest.Fixture) {
		cancelled := fixture.CancelBooking(createBookingAt(fixture, "14:00", "16:00").ID)
		trip, err := store.GetTrip(t.Context(), cancelled.TripID)
		require.NoError(t, err)

		actual, err := store.GetBookingByReceiptNumber(t.Context(), cancelled.ReceiptNumber)

		require.NoError(t, err)
		assert.Equal(t, booking.DetailsWithTrip{Details: cancelled, Trip: trip}, actual)
	})
}

func TestDuplicateReceiptNumberLeavesTheTransactionUsable(t *testing.T) {
	runOnBothStores(t, func(t *testing.T, store booking.Store, fixture *bookingtest.Fixture) {
		duplicate := fixture.CancelBooking(createBookingAt(fixture, "14:00", "16:00").ID).Booking
		duplicate.ID = booking.NewID()

		require.NoError(t, store.WithTx(t.Context(), func(tx booking.Tx) error {
			err := tx.InsertBookings(t.Context(), []booking.Booking{duplicate})
			require.ErrorIs(t, err, booking.ErrDuplicateReceiptNumber)
			duplicate.ReceiptNumber = booking.GenerateReceiptNumber()
			return tx.InsertBookings(t.Context(), []booking.Booking{duplicate})
		}))

		assert.Equal(t, duplicate, fixture.GetBooking(duplicate.ID).Booking)
	})
}

func TestOnlyAssignedBookingsOfTheGivenTripsAreListed(t *testing.T) {
	runOnBothStores(t, func(t *testing.T, store booking.Store, fixture *bookingtest.Fixture) {
		assigned := createBookingAt(fixture, "14:00", "16:00")
		cancelled := fixture.CancelBooking(createBookingAt(fixture, "14:00", "16:00").ID)
		createBookingAt(fixture, "14:00", "16:00")

		actual, err := store.ListAssignedBookings(t.Context(), []string{assigned.TripID, cancelled.TripID})

		require.NoError(t, err)
		assert.Equal(t, []booking.Booking{assigned.Booking}, actual)
	})
}

func TestShipmentUpdateLeavesOtherColumnsAlone(t *testing.T) {
	runOnBothStores(t, func(t *testing.T, store booking.Store, fixture *bookingtest.Fixture) {
		expected := createBookingAt(fixture, "14:00", "16:00").Booking
		expected.Plate, expected.UpdatedAt = "KLM482", expected.UpdatedAt.Add(time.Millisecond)
		updated := expected
		updated.Status = booking.StatusCancelled

		require.NoError(t, store.WithTx(t.Context(), func(tx booking.Tx) error {
			return tx.UpdateBookingShipments(t.Context(), []booking.Booking{updated})
		}))

		assert.Equal(t, expected, fixture.GetBooking(expected.ID).Booking)
	})
}

func TestHistoryQuerySelectsItsRowsNewestFirst(t *testing.T) {
	runOnBothStores(t, func(t *testing.T, store booking.Store, fixture *bookingtest.Fixture) {
		first, second := createBookingAt(fixture, "12:00", "14:00"), createBookingAt(fixture, "14:00", "16:00")
		fixture.Clock.Advance(24 * time.Hour)
		third := createBookingAt(fixture, "16:00", "18:00")
		afterSecond := &booking.HistoryCursor{CreatedAt: second.CreatedAt, ID: second.ID}
		testCases := map[string]struct {
			narrowQuery func(*booking.HistoryQuery)
			expected    []booking.Details
		}{
			"limit":  {func(query *booking.HistoryQuery) { query.Limit = 2 }, []booking.Details{third, second}},
			"from":   {func(query *booking.HistoryQuery) { query.From = query.To }, []booking.Details{third}},
			"to":     {func(query *booking.HistoryQuery) { query.To = query.From }, []booking.Details{second, first}},
			"cursor": {func(query *booking.HistoryQuery) { query.After = afterSecond }, []booking.Details{first}},
			"number": {func(query *booking.HistoryQuery) { query.TaxpayerID = bookingtest.CarrierTaxID }, nil},
		}
		for name, testCase := range testCases {
			query := booking.HistoryQuery{
				TaxpayerID: bookingtest.TaxpayerID, From: bookingtest.Today, To: bookingtest.Tomorrow, Limit: 10,
			}
			testCase.narrowQuery(&query)

			actual, err := store.ListHistory(t.Context(), query)

			require.NoError(t, err)
			assert.Equal(t, testCase.expected, actual, name)
		}
	})
}

func TestTerminalBookingsAreTheAssignedAndCompletedBySlotStart(t *testing.T) {
	runOnBothStores(t, func(t *testing.T, store booking.Store, fixture *bookingtest.Fixture) {
		assigned := createBookingAt(fixture, "16:00", "18:00")
		completed := fixture.CompleteBooking(createBookingAt(fixture, "14:00", "16:00").ID)
		fixture.CancelBooking(createBookingAt(fixture, "14:00", "16:00").ID)
		fixture.AssignSlot(fixture.CreateTrip(), fixture.CreateSlot(bookingtest.Today, "14:00", "16:00", 1))
		createBookingAt(fixture.AddTerminal("Puerto Las Barrancas", "UTC"), "14:00", "16:00")

		actual, err := store.ListTerminalBookings(t.Context(), fixture.Terminal.ID, bookingtest.Tomorrow)

		require.NoError(t, err)
		assert.Equal(t, []booking.DetailsWithTrip{fixture.GetBooking(completed.ID), fixture.GetBooking(assigned.ID)}, actual)
	})
}
