package main

import (
	"net"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"arribo/server/internal/apitest"
	"arribo/server/internal/mysqltest"
	"arribo/server/internal/openapi"
)

func TestServerWithoutADatabaseSaysThatItRunsInMemory(t *testing.T) {
	server := startServer(t, flags{})

	assert.Contains(t, server.stdout.String(), "using the in-memory store")
}

func TestNoSeedLeavesTheStoreEmpty(t *testing.T) {
	server := startServer(t, flags{NoSeed: true})

	server.Get("/trips"+taxpayerQuery+"&ctg="+unbookedCTG).RequireStatus(t, http.StatusNotFound)
}

func TestDatabaseIsCreatedAndKeepsBookingsAcrossRestarts(t *testing.T) {
	databaseURL := mysqltest.NewEmptyDatabase(t)
	require.NoError(t, mysqltest.DropDatabase(t.Context(), databaseURL))
	server := startServer(t, flags{Now: startTime}, "DATABASE_URL="+databaseURL)
	response := server.Send(http.MethodPost, "/bookings", server.buildBookingBody(t))
	expected := apitest.DecodeBody[openapi.Booking](t, response, http.StatusCreated)
	server.stop()

	restarted := startServer(t, flags{Now: startTime.AddDate(0, 0, 1)}, "DATABASE_URL="+databaseURL)

	assert.Equal(t, &expected, restarted.findTrip(t).CurrentBooking)
}

func TestUnreachableDatabaseIsNamed(t *testing.T) {
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	require.NoError(t, listener.Close())

	_, err = openDatabase(t.Context(), "mysql://root@"+listener.Addr().String()+"/arribo", false)

	require.ErrorContains(t, err, "cannot connect to MySQL at "+listener.Addr().String())
}

func TestTemporaryDatabaseIsDroppedWhenClosed(t *testing.T) {
	temporary, err := openDatabase(t.Context(), "", true)
	require.NoError(t, err)
	var name string
	require.NoError(t, temporary.store.(resettableStore).db.Get(&name, "SELECT DATABASE()"))

	require.NoError(t, temporary.close())

	var names []string
	require.NoError(t, mysqltest.OpenPool(t, mysqltest.NewEmptyDatabase(t), 1).Select(&names, "SHOW DATABASES"))
	assert.NotContains(t, names, name)
}

func TestResetCoversEveryTable(t *testing.T) {
	var expectedNames []string
	require.NoError(t, mysqltest.OpenPool(t, mysqltest.NewDatabase(t), 1).Select(&expectedNames, "SHOW TABLES"))

	assert.ElementsMatch(t, expectedNames, append([]string{"schema_migrations"}, tableNames...))
}
