package mysqltest

import (
	"context"
	"testing"

	"github.com/jmoiron/sqlx"
	"github.com/stretchr/testify/require"

	"arribo/server/internal/mysqlstore"
)

// NewEmptyDatabase returns the URL of a database with no tables, which is dropped when the test ends.
func NewEmptyDatabase(t testing.TB) string {
	t.Helper()
	databaseURL, err := GenerateDatabaseURL()
	require.NoError(t, err)
	require.NoError(t, CreateDatabase(t.Context(), databaseURL),
		"the tests need a MySQL server at TEST_DATABASE_URL (default %s)", defaultServerURL)
	t.Cleanup(func() { require.NoError(t, DropDatabase(context.Background(), databaseURL)) })
	return databaseURL
}

// NewDatabase returns the URL of a migrated database, which is dropped when the test ends.
func NewDatabase(t testing.TB) string {
	t.Helper()
	databaseURL := NewEmptyDatabase(t)
	require.NoError(t, mysqlstore.Migrate(databaseURL))
	return databaseURL
}

// OpenPool returns a connection pool that is closed when the test ends.
func OpenPool(t testing.TB, databaseURL string, poolSize int) *sqlx.DB {
	t.Helper()
	db, err := mysqlstore.OpenPool(databaseURL, poolSize)
	require.NoError(t, err)
	t.Cleanup(func() { db.Close() })
	return db
}

// NewStore returns a store on a new database. Its pool has one connection, so that a pool query inside a transaction,
// which stalls a server under load, blocks the test.
func NewStore(t testing.TB) *mysqlstore.Store {
	t.Helper()
	return mysqlstore.New(OpenPool(t, NewDatabase(t), 1))
}
