package httpapi_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"arribo/server/internal/openapi"
)

func (s *testServer) listSlots(t *testing.T, query string) []openapi.Slot {
	t.Helper()
	return decodeOK[openapi.SlotList](t, s.Get("/terminals/"+s.Terminal.ID+"/slots"+query)).Slots
}

func TestSlotSetByTheOperatorIsListedUnderItsDate(t *testing.T) {
	server := startServer(t)
	server.CreateSlot(tomorrow, "14:00", "16:00", 5)

	response := server.operator.Send(http.MethodPut, "/operator/slots", newSlotsBody(object{"start": "22:00", "end": "00:00"}))

	assert.Equal(t, []openapi.Slot{{
		ID:         decodeOK[openapi.OperatorSlotList](t, response).Slots[0].ID,
		TerminalID: server.Terminal.ID,
		Date:       "2027-03-09",
		Start:      "22:00",
		End:        "24:00",
		StartsAt:   time.Date(2027, time.March, 10, 1, 0, 0, 0, time.UTC),
		EndsAt:     time.Date(2027, time.March, 10, 3, 0, 0, 0, time.UTC),
		Capacity:   5,
	}}, server.listSlots(t, "?date=2027-03-09"))
}

func TestSlotClosedByTheOperatorIsNotListed(t *testing.T) {
	server := startServer(t)
	server.createBooking()

	response := server.operator.Send(http.MethodPut, "/operator/slots", newSlotsBody(object{"isClosed": true}))

	assert.True(t, decodeOK[openapi.OperatorSlotList](t, response).Slots[0].IsClosed)
	assert.Empty(t, server.listSlots(t, ""))
}

func TestConflictingSlotIsRefused(t *testing.T) {
	server := startServer(t)
	server.createBooking()
	fieldsByCode := map[openapi.ErrorCode]object{"slot_overlap": {"start": "15:00"}, "capacity_below_booked": {"capacity": 0}}

	for expectedCode, fields := range fieldsByCode {
		response := server.operator.Send(http.MethodPut, "/operator/slots", newSlotsBody(fields))

		response.RequireError(t, http.StatusConflict, expectedCode)
	}
}

// At 22:30 in Buenos Aires it is already the next day in UTC.
func startServerLateInTheEvening(t *testing.T) *testServer {
	t.Helper()
	server := startServer(t)
	server.Clock.Set(time.Date(2027, time.March, 10, 1, 30, 0, 0, time.UTC))
	return server
}

func TestWindowStartsAtTheTerminalsToday(t *testing.T) {
	server := startServerLateInTheEvening(t)
	expected := server.CreateSlot(today, "06:00", "08:00", 5)
	server.CreateSlot(today.AddDays(7), "06:00", "08:00", 5)

	slots := server.listSlots(t, "")

	require.Len(t, slots, 1)
	assert.Equal(t, expected.ID, slots[0].ID)
}

func TestBookingIsDatedInTheTerminalsTimeZone(t *testing.T) {
	server := startServerLateInTheEvening(t)
	body := newBookingBody(server.CreateTrip(), server.CreateSlot(today, "22:00", "24:00", 5))

	created := server.postBooking(t, body)

	assert.Equal(t,
		[]string{"2027-03-09", "2027-03-09", "22:00", "24:00"},
		[]string{created.CreatedDate, created.Slot.Date, created.Slot.Start, created.Slot.End})
}

func newScheduleBody() object {
	return object{"slots": []object{{"weekday": "sunday", "start": "06:00", "end": "08:00", "capacity": 12}}}
}

func TestScheduleIsPublishedAtOnce(t *testing.T) {
	server := startServer(t)

	server.operator.Send(http.MethodPut, "/operator/schedule", newScheduleBody()).RequireStatus(t, http.StatusOK)

	slots := server.listSlots(t, "")
	require.Len(t, slots, 1)
	assert.Equal(t, []any{"2027-03-14", "06:00", 12}, []any{slots[0].Date, slots[0].Start, slots[0].Capacity})
}

func TestScheduleIsReadBackAsItWasSet(t *testing.T) {
	server := startServer(t)
	server.operator.Send(http.MethodPut, "/operator/schedule", newScheduleBody())

	response := server.operator.Get("/operator/schedule")

	assert.JSONEq(t, `{"slots":[{"weekday":"sunday","start":"06:00","end":"08:00","capacity":12}]}`, string(response.Body))
}

func TestOverlappingScheduleIsRefused(t *testing.T) {
	server := startServer(t)

	response := server.operator.Send(http.MethodPut, "/operator/schedule", object{"slots": []object{
		{"weekday": "sunday", "start": "22:00", "end": "02:00", "capacity": 5},
		{"weekday": "monday", "start": "01:00", "end": "03:00", "capacity": 5},
	}})

	response.RequireError(t, http.StatusConflict, "slot_overlap")
}
