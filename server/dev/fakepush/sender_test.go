package fakepush_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"arribo/server/dev/fakepush"
	"arribo/server/internal/alert"
)

var payload = alert.Payload{Title: "Arribo", Body: "New slot", BookingID: "booking-1", SubscriptionID: "subscription-1"}

func TestSendRecordsTheNotification(t *testing.T) {
	sender := fakepush.NewSender()

	require.NoError(t, sender.Send(t.Context(), "token-1", payload))

	expected := fakepush.Send{
		ID: 1, Token: "token-1", Title: "Arribo", Body: "New slot", BookingID: "booking-1", SubscriptionID: "subscription-1",
	}
	assert.Equal(t, []fakepush.Send{expected}, sender.ListSends())
}

func TestSendRefusesATokenMarkedInvalid(t *testing.T) {
	sender := fakepush.NewSender()
	sender.MarkInvalid("token-1")

	require.ErrorIs(t, sender.Send(t.Context(), "token-1", payload), alert.ErrInvalidToken)

	assert.Empty(t, sender.ListSends())
}

func TestSendDiscardsTheOldestRecordAtTheLimit(t *testing.T) {
	sender := fakepush.NewSender()

	for range fakepush.MaxSendCount + 1 {
		require.NoError(t, sender.Send(t.Context(), "token-1", payload))
	}

	sends := sender.ListSends()
	require.Len(t, sends, fakepush.MaxSendCount)
	assert.Equal(t, 2, sends[0].ID)
}

func TestResetDiscardsSendsWithoutReusingIDs(t *testing.T) {
	sender := fakepush.NewSender()
	require.NoError(t, sender.Send(t.Context(), "token-1", payload))

	sender.Reset()
	require.NoError(t, sender.Send(t.Context(), "token-1", payload))

	sends := sender.ListSends()
	require.Len(t, sends, 1)
	assert.Equal(t, 2, sends[0].ID)
}

func TestResetMakesEveryTokenValid(t *testing.T) {
	sender := fakepush.NewSender()
	sender.MarkInvalid("token-1")

	sender.Reset()

	assert.NoError(t, sender.Send(t.Context(), "token-1", payload))
}
