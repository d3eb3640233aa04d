package httpapi_test

import (
	"context"
	"log/slog"
	"maps"
	"net"
	"net/http"
	"testing"

	"github.com/jmoiron/sqlx"
	"github.com/stretchr/testify/require"

	"arribo/server/internal/apitest"
	"arribo/server/internal/app"
	"arribo/server/internal/booking"
	"arribo/server/internal/bookingtest"
	"arribo/server/internal/config"
	"arribo/server/internal/mysqlstore"
	"arribo/server/internal/mysqltest"
)

const (
	today         = bookingtest.Today
	tomorrow      = bookingtest.Tomorrow
	taxpayerQuery = "?taxpayerId=" + bookingtest.TaxpayerID
	unknownID     = "019c9a52-7c1e-7b44-8a3f-52d1e0c6b7a9"
)

type object = apitest.Object

// testServer is an instance on a loopback port and a new MySQL database, with a fixture on the same data and clock.
type testServer struct {
	*bookingtest.Fixture
	instance
	operator    apitest.Client
	databaseURL string
	db          *sqlx.DB
}

type instance struct {
	apitest.Client
	logs *apitest.Output
	stop func()
}

func startServer(t *testing.T, overrides ...func(*app.Options)) *testServer {
	t.Helper()
	server := &testServer{databaseURL: mysqltest.NewDatabase(t)}
	server.db = mysqltest.OpenPool(t, server.databaseURL, 1)
	server.Fixture = bookingtest.NewFixture(t, mysqlstore.New(server.db))
	server.instance = server.startInstance(t, overrides...)
	server.operator = server.WithAPIKey(server.APIKey)
	return server
}

// startInstance starts another instance on the server's database.
func (s *testServer) startInstance(t *testing.T, overrides ...func(*app.Options)) instance {
	t.Helper()
	logs := &apitest.Output{}
	options := app.Options{
		Config: config.Config{RateLimitPerMinute: 1_000_000},
		Store:  mysqlstore.New(s.db),
		Clock:  s.Clock.Now,
		Logger: slog.New(slog.NewJSONHandler(logs, &slog.HandlerOptions{Level: slog.LevelDebug})),
	}
	for _, override := range overrides {
		override(&options)
	}
	application, err := app.New(options)
	require.NoError(t, err)
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	stop := apitest.RunInBackground(t, func(ctx context.Context) error {
		return application.Serve(ctx, listener, application.API)
	})
	return instance{Client: apitest.NewClient(t, "http://"+listener.Addr().String()), logs: logs, stop: stop}
}

func useStore(store app.Store) func(*app.Options) {
	return func(options *app.Options) { options.Store = store }
}

// createBooking books a new trip into today's slot from 14:00 to 16:00.
func (s *testServer) createBooking() booking.DetailsWithTrip {
	return s.GetBooking(s.AssignSlot(s.CreateTrip(), s.CreateSlot(today, "14:00", "16:00", 100)).ID)
}

func newBookingBody(trip booking.Trip, slot booking.Slot) object {
	return object{"taxpayerId": bookingtest.TaxpayerID, "tripId": trip.ID, "slotId": slot.ID, "positionMode": "origin"}
}

func newCancelBody() object {
	return object{"taxpayerId": bookingtest.TaxpayerID, "reason": "other", "note": "Driver ill"}
}

func newTripBody() object {
	return object{
		"plate":        "AB123CD",
		"taxpayerIds":  []string{bookingtest.TaxpayerID},
		"product":      "Soja",
		"carrierName":  "Transportes El Ombú",
		"carrierTaxId": bookingtest.CarrierTaxID,
		"driverName":   "Martín Acuña",
	}
}

func newSlotsBody(changedFields object) object {
	slot := object{"date": today, "start": "14:00", "end": "16:00", "capacity": 5}
	return object{"slots": []object{mergeFields(slot, changedFields)}}
}

func mergeFields(body, changedFields object) object {
	merged := maps.Clone(body)
	maps.Copy(merged, changedFields)
	return merged
}

func decodeOK[Body any](t *testing.T, response apitest.Response) Body {
	t.Helper()
	return apitest.DecodeBody[Body](t, response, http.StatusOK)
}
