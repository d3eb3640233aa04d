package httpapi_test

import (
	"encoding/json"
	"net/http"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"arribo/server/internal/booking"
	"arribo/server/internal/mysqlstore"
	"arribo/server/internal/mysqltest"
)

// racePoolSize leaves room under MySQL's default max_connections for the packages that are tested at the same time.
const racePoolSize = 12

// race sends concurrent requests through two instances, and counts the statuses of their responses.
type race struct {
	t         *testing.T
	instances [2]instance

	mutex         sync.Mutex
	countByStatus map[int]int
}

func (s *testServer) runRace(t *testing.T, clientCount int, runClient func(r *race, clientIndex int)) map[int]int {
	t.Helper()
	r := &race{t: t, countByStatus: map[int]int{}}
	for index := range r.instances {
		r.instances[index] = s.startInstance(t, useStore(mysqlstore.New(mysqltest.OpenPool(t, s.databaseURL, racePoolSize))))
	}
	var clients sync.WaitGroup
	start := make(chan struct{})
	for clientIndex := range clientCount {
		clients.Go(func() {
			<-start
			runClient(r, clientIndex)
		})
	}
	close(start)
	clients.Wait()
	require.NoError(t, mysqltest.CheckInvariants(t.Context(), s.db))
	return r.countByStatus
}

// postJSON returns the id in the response, or "" for a refusal.
func (r *race) postJSON(clientIndex int, path string, body object) string {
	response, err := r.instances[clientIndex%len(r.instances)].TrySend(http.MethodPost, path, body)
	assert.NoError(r.t, err)
	var resource struct{ ID string }
	assert.NoError(r.t, json.Unmarshal(response.Body, &resource))
	r.mutex.Lock()
	defer r.mutex.Unlock()
	r.countByStatus[response.Status]++
	return resource.ID
}

func TestTwoHundredTripsRacingForACapacityOfFiveMakeFiveBookings(t *testing.T) {
	server := startServer(t)
	trips, slot := server.CreateTrips(200), server.CreateSlot(today, "14:00", "16:00", 5)

	countByStatus := server.runRace(t, len(trips), func(r *race, index int) {
		r.postJSON(index, "/bookings", newBookingBody(trips[index], slot))
	})

	assert.Equal(t, map[int]int{http.StatusCreated: 5, http.StatusConflict: 195}, countByStatus)
	assert.Equal(t, 5, server.GetSlot(slot.ID).Booked)
}

func TestOppositeChangesMixedWithCancelsKeepEveryBookedCount(t *testing.T) {
	const tripCount, roundCount = 24, 6
	server := startServer(t)
	trips := server.CreateTrips(tripCount)
	slots := []booking.Slot{
		server.CreateSlot(today, "14:00", "16:00", tripCount), server.CreateSlot(today, "16:00", "18:00", tripCount),
	}

	countByStatus := server.runRace(t, tripCount, func(r *race, index int) {
		for round := range roundCount {
			bookingID := r.postJSON(index, "/bookings", newBookingBody(trips[index], slots[(index+round)%2]))
			if (index+round)%3 == 0 {
				r.postJSON(index, "/bookings/"+bookingID+"/cancel", newCancelBody())
			}
		}
	})

	expected := map[int]int{http.StatusCreated: tripCount * roundCount, http.StatusOK: tripCount * roundCount / 3}
	assert.Equal(t, expected, countByStatus)
}

func TestConcurrentRetriesMakeOneBooking(t *testing.T) {
	server := startServer(t)
	body := newBookingBody(server.CreateTrip(), server.CreateSlot(today, "14:00", "16:00", 1))
	body["expectedBookingId"] = ""

	countByStatus := server.runRace(t, 20, func(r *race, index int) { r.postJSON(index, "/bookings", body) })

	assert.Equal(t, map[int]int{http.StatusCreated: 1, http.StatusOK: 19}, countByStatus)
}

func TestConcurrentCancelsReleaseTheSlotOnce(t *testing.T) {
	server := startServer(t)
	kept, path := server.createBooking(), "/bookings/"+server.createBooking().ID+"/cancel"

	countByStatus := server.runRace(t, 20, func(r *race, index int) { r.postJSON(index, path, newCancelBody()) })

	assert.Equal(t, map[int]int{http.StatusOK: 20}, countByStatus)
	assert.Equal(t, 1, server.GetSlot(kept.SlotID).Booked)
}
