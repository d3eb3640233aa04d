package main

import (
	"context"
	"errors"
	"fmt"

	"github.com/jmoiron/sqlx"

	"arribo/server/dev/control"
	"arribo/server/dev/memorystore"
	"arribo/server/internal/mysqlstore"
	"arribo/server/internal/mysqltest"
)

type database struct {
	store       control.Store
	description string
	close       func() error
}

func openDatabase(ctx context.Context, databaseURL string, isTemporary bool) (database, error) {
	if isTemporary {
		return openTemporaryDatabase(ctx)
	}
	if databaseURL == "" {
		return database{
			store:       memorystore.New(),
			description: "DATABASE_URL is not set: using the in-memory store, which is emptied on exit.",
			close:       func() error { return nil },
		}, nil
	}
	if err := mysqltest.CreateDatabase(ctx, databaseURL); err != nil {
		return database{}, fmt.Errorf("%w (correct DATABASE_URL, or unset it to use the in-memory store)", err)
	}
	store, err := openMigratedStore(databaseURL)
	if err != nil {
		return database{}, err
	}
	return database{store: store, description: "Using the MySQL database at DATABASE_URL.", close: store.db.Close}, nil
}

func openTemporaryDatabase(ctx context.Context) (database, error) {
	databaseURL, err := mysqltest.GenerateDatabaseURL()
	if err != nil {
		return database{}, err
	}
	if err := mysqltest.CreateDatabase(ctx, databaseURL); err != nil {
		return database{}, fmt.Errorf("%w (start MySQL there, or set TEST_DATABASE_URL)", err)
	}
	dropDatabase := func() error { return mysqltest.DropDatabase(context.WithoutCancel(ctx), databaseURL) }
	store, err := openMigratedStore(databaseURL)
	if err != nil {
		return database{}, errors.Join(err, dropDatabase())
	}
	return database{
		store:       store,
		description: "Using a temporary MySQL database, which is dropped on exit.",
		close:       func() error { return errors.Join(store.db.Close(), dropDatabase()) },
	}, nil
}

// resettableStore adds to the MySQL store an operation that production code must not have.
type resettableStore struct {
	*mysqlstore.Store
	db *sqlx.DB
}

func openMigratedStore(databaseURL string) (resettableStore, error) {
	if err := mysqlstore.Migrate(databaseURL); err != nil {
		return resettableStore{}, err
	}
	db, err := mysqlstore.OpenPool(databaseURL, mysqlstore.DefaultPoolSize)
	return resettableStore{Store: mysqlstore.New(db), db: db}, err
}

// tableNames lists each table before the tables that it references.
var tableNames = []string{
	"alert_outbox", "push_subscriptions", "schedules", "bookings", "slots", "trips", "terminals",
}

// DeleteAllRows empties every table. A single transaction could deadlock with that of a disconnected client.
func (s resettableStore) DeleteAllRows(ctx context.Context) error {
	for _, tableName := range tableNames {
		if _, err := s.db.ExecContext(ctx, "DELETE FROM "+tableName); err != nil {
			return err
		}
	}
	return nil
}
