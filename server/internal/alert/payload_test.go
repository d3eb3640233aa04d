package alert_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"arribo/server/internal/alert"
	"arribo/server/internal/bookingtest"
	"arribo/server/internal/locale"
)

func (f *fixture) dispatchOnlyAlert() alert.Payload {
	f.t.Helper()
	f.dispatchAlerts()
	require.Len(f.t, f.sender.sends, 1)
	return (<-f.sender.sends).payload
}

func TestPayloadDescribesTheBookingInEnglishByDefault(t *testing.T) {
	f := newFixture(t)
	subscriptionID := f.subscribeToken("token")
	created := f.createBooking()

	expected := alert.Payload{
		Platform:       alert.PlatformAndroid,
		Title:          "Arribo",
		Body:           "New slot: Terminal Río Claro, 9 Mar 2027 14:00–16:00, plate AB123CD",
		BookingID:      created.ID,
		SubscriptionID: subscriptionID,
	}
	assert.Equal(t, expected, f.dispatchOnlyAlert())
}

func TestPayloadFollowsTheSubscriptionLanguage(t *testing.T) {
	f := newFixture(t)
	subscription := newSubscription(bookingtest.TaxpayerID, "token")
	subscription.Language = locale.Spanish
	f.saveSubscription(subscription)
	f.createBooking()

	assert.Equal(t, "Nuevo turno: Terminal Río Claro, 9 mar 2027 14:00–16:00, patente AB123CD", f.dispatchOnlyAlert().Body)
}

func TestPayloadUsesTheTerminalDateForASlotThatStartsTomorrowInUTC(t *testing.T) {
	f := newFixture(t)
	f.subscribeToken("token")
	f.AssignSlot(f.CreateTrip(), f.CreateSlot(bookingtest.Today, "22:00", "24:00", 1))

	assert.Contains(t, f.dispatchOnlyAlert().Body, " 9 Mar 2027 22:00–24:00")
}
