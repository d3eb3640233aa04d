package booking_test

import (
	"cmp"
	"context"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"arribo/server/internal/booking"
)

func TestReceiptNumberHasThreeGroupsOfFourDigits(t *testing.T) {
	for range 1000 {
		require.Regexp(t, `^\d{4}-\d{4}-\d{4}$`, booking.GenerateReceiptNumber())
	}
}

// collidingStore gives the first booking of each transaction a receipt number that is in use.
type collidingStore struct {
	booking.Store
	usedNumber string
}

type collidingTx struct {
	booking.Tx
	usedNumber string
}

func (s collidingStore) WithTx(ctx context.Context, run func(booking.Tx) error) error {
	return s.Store.WithTx(ctx, func(tx booking.Tx) error { return run(&collidingTx{tx, s.usedNumber}) })
}

func (tx *collidingTx) InsertBookings(ctx context.Context, bookings []booking.Booking) error {
	bookings[0].ReceiptNumber = cmp.Or(tx.usedNumber, bookings[0].ReceiptNumber)
	tx.usedNumber = ""
	return tx.Tx.InsertBookings(ctx, bookings)
}

func TestReceiptNumberIsDrawnAgainAfterACollision(t *testing.T) {
	fixture := newFixture(t)
	_, existing := createBooking(fixture)
	fixture.Service = booking.NewService(collidingStore{fixture.Store, existing.ReceiptNumber}, fixture.Clock.Now)

	_, created := createBooking(fixture)

	assert.NotEqual(t, existing.ReceiptNumber, created.ReceiptNumber)
	assert.Equal(t, created, fixture.GetBooking(created.ID).Details)
}
