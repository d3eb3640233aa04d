package main

import (
	"context"
	"net/http"
	"testing"

	"arribo/server/internal/apitest"
	"arribo/server/internal/bookingtest"
	"arribo/server/internal/openapi"
)

const (
	taxpayerQuery = "?taxpayerId=" + bookingtest.TaxpayerID
	unbookedCTG   = "10100020003"
)

type object = apitest.Object

var startTime = bookingtest.NewClock().Now()

type devServer struct {
	apitest.Client
	stdout *apitest.Output
	stop   func()
}

func startServer(t *testing.T, flags flags, environ ...string) devServer {
	t.Helper()
	stdout := &apitest.Output{}
	stop := apitest.RunInBackground(t, func(ctx context.Context) error {
		return runServer(ctx, flags, append(environ, "HTTP_ADDR=127.0.0.1:0"), stdout)
	})
	baseURL := stdout.WaitForSubmatch(t, `Slot service: (http://127\.0\.0\.1:\d+)\n`)
	return devServer{Client: apitest.NewClient(t, baseURL), stdout: stdout, stop: stop}
}

func (s devServer) sendControl(t *testing.T, method, path string, body any) {
	t.Helper()
	s.Send(method, path, body).RequireStatus(t, http.StatusNoContent)
}

func (s devServer) findTrip(t *testing.T) openapi.TripDetails {
	t.Helper()
	return apitest.DecodeBody[openapi.TripDetails](t, s.Get("/trips"+taxpayerQuery+"&ctg="+unbookedCTG), http.StatusOK)
}

// buildBookingBody asks for the last slot of tomorrow for the sample trip that has none.
func (s devServer) buildBookingBody(t *testing.T) object {
	t.Helper()
	trip := s.findTrip(t).Trip
	response := s.Get("/terminals/" + trip.TerminalID + "/slots?date=" + string(bookingtest.Tomorrow))
	slots := apitest.DecodeBody[openapi.SlotList](t, response, http.StatusOK).Slots
	return object{
		"taxpayerId": bookingtest.TaxpayerID, "tripId": trip.ID, "slotId": slots[len(slots)-1].ID, "positionMode": "origin",
	}
}
