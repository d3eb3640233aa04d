package mysqlstore

import (
	"context"
	"database/sql"
	"errors"
	"fmt"

	"github.com/go-sql-driver/mysql"
	"github.com/golang-migrate/migrate/v4"
	"github.com/golang-migrate/migrate/v4/database"
	migratemysql "github.com/golang-migrate/migrate/v4/database/mysql"
	"github.com/golang-migrate/migrate/v4/source"
	"github.com/golang-migrate/migrate/v4/source/iofs"

	"arribo/server/migrations"
)

var errNotMigrated = errors.New("the database is not migrated; run `arribo migrate`")

// Migrate applies the pending migrations. A schema that is newer than this binary has none.
func Migrate(databaseURL string) error {
	err := runMigrator(databaseURL, applyPendingMigrations)
	if dirtyErr, ok := errors.AsType[migrate.ErrDirty](err); ok {
		return newFailedMigrationError(dirtyErr.Version)
	}
	if errors.Is(err, migrate.ErrNoChange) {
		return nil
	}
	return err
}

func applyPendingMigrations(migrator *migrate.Migrate) error {
	latestVersion, err := findLatestVersion()
	if err != nil {
		return err
	}
	version, isDirty, err := migrator.Version()
	if err != nil && !errors.Is(err, migrate.ErrNilVersion) {
		return err
	}
	// Up fails on a version for which it has no file.
	if int(version) > latestVersion && !isDirty {
		return nil
	}
	return migrator.Up()
}

// ForceVersion records version as the last applied migration, without running any. Version 0 means none.
func ForceVersion(databaseURL string, version int) error {
	latestVersion, err := findLatestVersion()
	if err != nil {
		return err
	}
	if version < 0 || version > latestVersion {
		return fmt.Errorf("version must be between 0 and %d, got %d", latestVersion, version)
	}
	if version == 0 {
		version = database.NilVersion
	}
	return runMigrator(databaseURL, func(migrator *migrate.Migrate) error { return migrator.Force(version) })
}

// runMigrator uses a pool of its own, which has no read timeout to interrupt a long ALTER TABLE.
func runMigrator(databaseURL string, run func(*migrate.Migrate) error) error {
	config, err := ParseURL(databaseURL)
	if err != nil {
		return err
	}
	if config.DBName == "" {
		return errMalformedURL
	}
	connector, err := mysql.NewConnector(config)
	if err != nil {
		return err
	}
	db := sql.OpenDB(connector)
	defer db.Close()
	databaseDriver, err := migratemysql.WithInstance(db, &migratemysql.Config{})
	if err != nil {
		return fmt.Errorf("connect to MySQL at %s: %w", config.Addr, err)
	}
	defer databaseDriver.Close()
	sourceDriver, err := iofs.New(migrations.Files, ".")
	if err != nil {
		return err
	}
	migrator, err := migrate.NewWithInstance("iofs", sourceDriver, "mysql", databaseDriver)
	if err != nil {
		return err
	}
	return run(migrator)
}

// CheckReadiness returns an error unless the database is reachable and has every migration of this binary. A newer
// schema is accepted, so that running instances keep serving while their successors are rolled out.
func (s *Store) CheckReadiness(ctx context.Context) error {
	type migrationState struct {
		Version int  `db:"version"`
		IsDirty bool `db:"dirty"`
	}
	requiredVersion, err := findLatestVersion()
	if err != nil {
		return err
	}
	state, err := selectRow[migrationState](ctx, s.queries, errNotMigrated, "SELECT version, dirty FROM schema_migrations")
	switch {
	case errors.Is(err, errUnknownTable):
		return errNotMigrated
	case errors.Is(err, errNoDatabaseSelected):
		return errMalformedURL
	case errors.Is(err, errUnknownDatabase):
		return fmt.Errorf("the database that DATABASE_URL names does not exist: %w", err)
	case errors.Is(err, errAccessDenied), errors.Is(err, errDatabaseAccessDenied):
		return fmt.Errorf("the user and password of DATABASE_URL have no access to the database: %w", err)
	// The driver sends a parameter that it does not know, such as ssl-mode, to MySQL in a SET statement.
	case errors.Is(err, errUnknownVariable), errors.Is(err, errSyntax):
		return fmt.Errorf("DATABASE_URL has an unknown parameter (TLS is enabled with tls=true): %w", err)
	case err != nil:
		return err
	// A migration that is still running is also marked dirty.
	case state.IsDirty && state.Version <= requiredVersion:
		return newFailedMigrationError(state.Version)
	case state.Version < requiredVersion:
		return errNotMigrated
	}
	return nil
}

func newFailedMigrationError(version int) error {
	return fmt.Errorf("migration %d did not finish; check the schema, then run `arribo migrate --force VERSION` "+
		"with the last version that is fully applied", version)
}

func findLatestVersion() (int, error) {
	files, err := migrations.Files.ReadDir(".")
	if err != nil {
		return 0, err
	}
	latest, err := source.Parse(files[len(files)-1].Name())
	if err != nil {
		return 0, err
	}
	return int(latest.Version), nil
}
