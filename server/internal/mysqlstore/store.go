// Package mysqlstore implements the service's stores on MySQL 8.4 and MariaDB 10.11.
package mysqlstore

import (
	"context"
	"errors"

	"github.com/jmoiron/sqlx"

	"arribo/server/internal/booking"
)

const maxTransactionAttempts = 3

// Store runs each statement on a pooled connection.
type Store struct {
	queries
	db *sqlx.DB
}

// transaction runs every statement in one database transaction.
type transaction struct {
	queries
}

// New returns a Store on a pool that OpenPool returned.
func New(db *sqlx.DB) *Store {
	return &Store{queries: queries{executor: db}, db: db}
}

// WithTx implements booking.Store.
func (s *Store) WithTx(ctx context.Context, run func(booking.Tx) error) error {
	return s.runTransaction(ctx, func(tx *transaction) error { return run(tx) })
}

// runTransaction calls run again, a bounded number of times, when MySQL rolls it back to resolve a deadlock.
func (s *Store) runTransaction(ctx context.Context, run func(*transaction) error) error {
	var err error
	for range maxTransactionAttempts {
		if err = s.attemptTransaction(ctx, run); !errors.Is(err, errDeadlock) {
			break
		}
	}
	return err
}

func (s *Store) attemptTransaction(ctx context.Context, run func(*transaction) error) error {
	tx, err := s.db.BeginTxx(ctx, nil)
	if err != nil {
		return translateError(err)
	}
	defer tx.Rollback()
	if err := run(&transaction{queries{executor: tx}}); err != nil {
		return err
	}
	return translateError(tx.Commit())
}
