package live_test

import (
	"errors"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"arribo/server/internal/booking"
)

func requireCloseCode(t *testing.T, expectedCode int, from client) {
	t.Helper()
	_, _, err := from.ReadMessage()
	var closeErr *websocket.CloseError
	require.ErrorAs(t, err, &closeErr)
	require.Equal(t, expectedCode, closeErr.Code)
}

func TestFirstMessageIsTheWholeWindow(t *testing.T) {
	runWithHub(t, func(t *testing.T, f *fixture) {
		actual := f.readMessage(f.dialHub(terminalID, nil))

		assert.Equal(t, message{Slots: []booking.Slot{morningSlot, eveningSlot}, ServerTime: frozenServerTime}, actual)
	})
}

func TestFirstMessageIsSentForAnEmptyWindow(t *testing.T) {
	runWithHub(t, func(t *testing.T, f *fixture) {
		f.setSlots()

		assert.Equal(t, message{ServerTime: frozenServerTime}, f.readMessage(f.dialHub(terminalID, nil)))
	})
}

func TestOnlyTheChangedSlotIsSent(t *testing.T) {
	testCases := map[string]booking.Slot{
		"booked":   {ID: eveningSlot.ID, Capacity: 5, Booked: 1},
		"capacity": {ID: eveningSlot.ID, Capacity: 6},
		"end":      {ID: eveningSlot.ID, Capacity: 5, Period: booking.Period{End: "23:00"}},
	}
	for changedField, changedSlot := range testCases {
		t.Run(changedField, func(t *testing.T) {
			runWithHub(t, func(t *testing.T, f *fixture) {
				connected := f.connectClient()

				f.setSlots(morningSlot, changedSlot)

				expected := message{Slots: []booking.Slot{changedSlot}, ServerTime: frozenServerTime, IsPartial: true}
				assert.Equal(t, expected, f.readMessage(connected))
			})
		})
	}
}

func TestWholeWindowIsSentWhenItsSlotIDsChange(t *testing.T) {
	runWithHub(t, func(t *testing.T, f *fixture) {
		connected := f.connectClient()

		f.setSlots(eveningSlot)

		assert.Equal(t, message{Slots: []booking.Slot{eveningSlot}, ServerTime: frozenServerTime}, f.readMessage(connected))
	})
}

func TestIdleConnectionReceivesNothingUntilTheNextChange(t *testing.T) {
	runWithHub(t, func(t *testing.T, f *fixture) {
		connected := f.connectClient()

		time.AfterFunc(10*time.Minute, func() { f.setSlots(eveningSlot) })

		assert.Equal(t, []booking.Slot{eveningSlot}, f.readMessage(connected).Slots)
	})
}

func TestClientThatStopsReadingIsDropped(t *testing.T) {
	runWithHub(t, func(t *testing.T, f *fixture) {
		slow := f.connectClient()

		f.setSlots(eveningSlot)

		require.NoError(t, <-slow.serveResult)
		requireCloseCode(t, websocket.CloseAbnormalClosure, slow)
	})
}

func TestClientThatStopsReadingDoesNotDelayOthers(t *testing.T) {
	runWithHub(t, func(t *testing.T, f *fixture) {
		slow, healthy := f.connectClient(), f.connectClient()

		for _, slot := range []booking.Slot{morningSlot, eveningSlot} {
			f.setSlots(slot)
			assert.Equal(t, []booking.Slot{slot}, f.readMessage(healthy).Slots)
		}

		assert.Empty(t, slow.serveResult, "both messages must arrive before the slow client's write times out")
	})
}

func TestClientThatAnswersNoPingIsDropped(t *testing.T) {
	runWithHub(t, func(t *testing.T, f *fixture) {
		dead := f.connectClient()

		dead.SetPingHandler(func(string) error { return nil })

		requireCloseCode(t, websocket.CloseAbnormalClosure, dead)
	})
}

func TestClientThatSendsAMessageIsDropped(t *testing.T) {
	runWithHub(t, func(t *testing.T, f *fixture) {
		connected := f.connectClient()

		require.NoError(t, connected.WriteMessage(websocket.TextMessage, []byte("unexpected")))

		requireCloseCode(t, websocket.CloseAbnormalClosure, connected)
	})
}

func TestFailedPollTellsClientsToTryAgainLater(t *testing.T) {
	runWithHub(t, func(t *testing.T, f *fixture) {
		connected := f.connectClient()

		f.setPollError(errors.New("database is down"))

		requireCloseCode(t, websocket.CloseTryAgainLater, connected)
	})
}
