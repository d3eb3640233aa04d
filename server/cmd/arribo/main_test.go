package main

import (
	"bytes"
	"context"
	"encoding/json"
	"net/http"
	"net/url"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"arribo/server/internal/apitest"
	"arribo/server/internal/booking"
	"arribo/server/internal/mysqltest"
)

// runArribo runs a command on a database, and returns what it printed.
func runArribo(t *testing.T, databaseURL string, args ...string) ([]byte, error) {
	t.Helper()
	var stdout bytes.Buffer
	err := runCommand(t.Context(), args, []string{"DATABASE_URL=" + databaseURL, "HTTP_ADDR=127.0.0.1:0"}, &stdout)
	return stdout.Bytes(), err
}

func runTerminalCommand(t *testing.T, databaseURL string, args ...string) terminalCredentials {
	t.Helper()
	stdout, err := runArribo(t, databaseURL, append([]string{"terminal"}, args...)...)
	require.NoError(t, err)
	var credentials terminalCredentials
	require.NoError(t, json.Unmarshal(stdout, &credentials))
	return credentials
}

func createTerminal(t *testing.T, databaseURL string) terminalCredentials {
	t.Helper()
	return runTerminalCommand(t, databaseURL, "create", "--name", "Terminal Río Claro", "--lat", "-32.6", "--lon", "-60.7")
}

// startServer returns the address on which `arribo serve` listens.
func startServer(t *testing.T, environ ...string) string {
	t.Helper()
	logs := &apitest.Output{}
	apitest.RunInBackground(t, func(ctx context.Context) error {
		return runCommand(ctx, []string{"serve"}, append(environ, "HTTP_ADDR=127.0.0.1:0"), logs)
	})
	return logs.WaitForSubmatch(t, `"msg":"listening","address":"(.+?)"`)
}

func TestEmptyDatabaseIsServedAfterMigrateAndTerminalCreate(t *testing.T) {
	databaseURL := mysqltest.NewEmptyDatabase(t)
	_, err := runArribo(t, databaseURL, "migrate")
	require.NoError(t, err)
	credentials := createTerminal(t, databaseURL)

	client := apitest.NewClient(t, "http://"+startServer(t, "DATABASE_URL="+databaseURL))

	client.WithAPIKey(credentials.APIKey).Get("/operator/schedule").RequireStatus(t, http.StatusOK)
}

func TestServeRefusesAnUnmigratedDatabase(t *testing.T) {
	_, err := runArribo(t, mysqltest.NewEmptyDatabase(t), "serve")

	require.EqualError(t, err, "the database is not migrated; run `arribo migrate`")
}

func TestCommandsNameAnIncompleteDatabaseURL(t *testing.T) {
	serverURL, err := url.Parse(mysqltest.NewEmptyDatabase(t))
	require.NoError(t, err)
	serverURL.Path = ""

	for _, databaseURL := range []string{"", serverURL.String()} {
		for _, command := range []string{"serve", "migrate"} {
			_, err := runArribo(t, databaseURL, command)

			require.ErrorContains(t, err, "DATABASE_URL must")
		}
	}
}

func TestServeUsesTheConfiguredCertificate(t *testing.T) {
	certFile, keyFile, httpClient := apitest.WriteKeyPair(t)

	address := startServer(t, "DATABASE_URL="+mysqltest.NewDatabase(t), "TLS_CERT_FILE="+certFile, "TLS_KEY_FILE="+keyFile)

	client := apitest.NewClient(t, "https://"+address)
	client.HTTPClient = httpClient
	client.Get("/readyz").RequireStatus(t, http.StatusOK)
}

func TestMigrateForceRecoversFromAFailedMigration(t *testing.T) {
	databaseURL := mysqltest.NewEmptyDatabase(t)
	db := mysqltest.OpenPool(t, databaseURL, 1)
	db.MustExec("CREATE TABLE trips (id INT PRIMARY KEY)")
	_, err := runArribo(t, databaseURL, "migrate")
	require.ErrorContains(t, err, "already exists")
	db.MustExec("DROP TABLE trips")

	_, err = runArribo(t, databaseURL, "migrate", "--force", "1")

	require.NoError(t, err)
	_, err = runArribo(t, databaseURL, "migrate")
	require.NoError(t, err)
}

func TestTerminalListShowsTheDefaultsAndNoKey(t *testing.T) {
	databaseURL := mysqltest.NewDatabase(t)
	credentials := createTerminal(t, databaseURL)

	stdout, err := runArribo(t, databaseURL, "terminal", "list")

	require.NoError(t, err)
	assert.JSONEq(t, `[{
		"id": "`+credentials.ID+`", "name": "Terminal Río Claro", "lat": -32.6, "lon": -60.7, "avgSpeedKmh": 60,
		"timeZone": "America/Argentina/Buenos_Aires"
	}]`, string(stdout))
}

func TestRotateKeyTakesEffectOnARunningServer(t *testing.T) {
	databaseURL := mysqltest.NewDatabase(t)
	original := createTerminal(t, databaseURL)
	client := apitest.NewClient(t, "http://"+startServer(t, "DATABASE_URL="+databaseURL))

	rotated := runTerminalCommand(t, databaseURL, "rotate-key", original.ID)

	client.WithAPIKey(rotated.APIKey).Get("/operator/schedule").RequireStatus(t, http.StatusOK)
	client.WithAPIKey(original.APIKey).Get("/operator/schedule").RequireStatus(t, http.StatusUnauthorized)
}

func TestRotateKeyOfAnUnknownTerminalPrintsNoKey(t *testing.T) {
	stdout, err := runArribo(t, mysqltest.NewDatabase(t), "terminal", "rotate-key", booking.NewID())

	require.ErrorIs(t, err, booking.ErrTerminalNotFound)
	assert.Empty(t, stdout)
}
