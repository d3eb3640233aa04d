package mysqlstore_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"arribo/server/internal/mysqlstore"
	"arribo/server/internal/mysqltest"
)

func checkReadiness(t *testing.T, databaseURL string) error {
	t.Helper()
	return mysqlstore.New(mysqltest.OpenPool(t, databaseURL, 1)).CheckReadiness(t.Context())
}

func newDatabaseWithMigrationState(t *testing.T, assignments string) string {
	t.Helper()
	databaseURL := mysqltest.NewDatabase(t)
	mysqltest.OpenPool(t, databaseURL, 1).MustExec("UPDATE schema_migrations SET " + assignments)
	return databaseURL
}

func TestMigrateCanBeRepeated(t *testing.T) {
	databaseURL := mysqltest.NewDatabase(t)

	require.NoError(t, mysqlstore.Migrate(databaseURL))
	require.NoError(t, checkReadiness(t, databaseURL))
}

func TestOlderSchemaIsNotReady(t *testing.T) {
	databaseURL := newDatabaseWithMigrationState(t, "version = 1")

	require.ErrorContains(t, checkReadiness(t, databaseURL), "not migrated")
}

func TestSchemaStaysReadyWhileANewerMigrationRuns(t *testing.T) {
	databaseURL := newDatabaseWithMigrationState(t, "version = version + 1, dirty = TRUE")

	require.NoError(t, checkReadiness(t, databaseURL))
}

func TestFailedMigrationIsReportedWithItsRemedy(t *testing.T) {
	databaseURL := newDatabaseWithMigrationState(t, "dirty = TRUE")

	require.ErrorContains(t, checkReadiness(t, databaseURL), "arribo migrate --force")
	require.ErrorContains(t, mysqlstore.Migrate(databaseURL), "arribo migrate --force")
}

func TestMissingDatabaseIsNamedAsTheCause(t *testing.T) {
	databaseURL, err := mysqltest.GenerateDatabaseURL()
	require.NoError(t, err)

	require.ErrorContains(t, checkReadiness(t, databaseURL), "does not exist")
}

func TestUnknownURLParameterIsNamedAsTheCause(t *testing.T) {
	databaseURL := mysqltest.NewEmptyDatabase(t)

	for _, query := range []string{"?ssl-mode=REQUIRED", "?sslmode=require_tls"} {
		require.ErrorContains(t, checkReadiness(t, databaseURL+query), "unknown parameter")
	}
}

func TestMigrateAcceptsANewerSchema(t *testing.T) {
	require.NoError(t, mysqlstore.Migrate(newDatabaseWithMigrationState(t, "version = version + 1")))
}

func TestForcedVersionZeroLetsEveryMigrationRun(t *testing.T) {
	databaseURL := mysqltest.NewEmptyDatabase(t)

	require.NoError(t, mysqlstore.ForceVersion(databaseURL, 0))

	require.NoError(t, mysqlstore.Migrate(databaseURL))
	require.NoError(t, checkReadiness(t, databaseURL))
}

func TestUnknownVersionCannotBeForced(t *testing.T) {
	databaseURL := mysqltest.NewEmptyDatabase(t)

	for _, version := range []int{-1, 9999} {
		require.ErrorContains(t, mysqlstore.ForceVersion(databaseURL, version), "version must be between 0 and")
	}
}
