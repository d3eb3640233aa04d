// Package mysqltest creates databases for tests and for the development server.
package mysqltest

import (
	"cmp"
	"context"
	"crypto/rand"
	"database/sql"
	"fmt"
	"net/url"
	"os"
	"strings"

	"github.com/go-sql-driver/mysql"

	"arribo/server/internal/mysqlstore"
)

const defaultServerURL = "mysql://root@127.0.0.1:3306"

// GenerateDatabaseURL returns the URL of an unused database name on the server at TEST_DATABASE_URL.
func GenerateDatabaseURL() (string, error) {
	databaseURL, err := url.Parse(cmp.Or(os.Getenv("TEST_DATABASE_URL"), defaultServerURL))
	if err != nil {
		return "", fmt.Errorf("TEST_DATABASE_URL must be a URL such as %s", defaultServerURL)
	}
	databaseURL.Path = "/arribo_test_" + strings.ToLower(rand.Text())
	return databaseURL.String(), nil
}

// CreateDatabase creates the database that databaseURL names, unless it exists.
func CreateDatabase(ctx context.Context, databaseURL string) error {
	return execDatabaseStatement(ctx, databaseURL, "CREATE DATABASE IF NOT EXISTS")
}

// DropDatabase drops the database that databaseURL names.
func DropDatabase(ctx context.Context, databaseURL string) error {
	return execDatabaseStatement(ctx, databaseURL, "DROP DATABASE IF EXISTS")
}

func execDatabaseStatement(ctx context.Context, databaseURL, keywords string) error {
	config, err := mysqlstore.ParseURL(databaseURL)
	if err != nil {
		return err
	}
	statement := keywords + " `" + strings.ReplaceAll(config.DBName, "`", "``") + "`"
	config.DBName = ""
	connector, err := mysql.NewConnector(config)
	if err != nil {
		return err
	}
	db := sql.OpenDB(connector)
	defer db.Close()
	if err := db.PingContext(ctx); err != nil {
		return fmt.Errorf("cannot connect to MySQL at %s: %w", config.Addr, err)
	}
	if _, err := db.ExecContext(ctx, statement); err != nil {
		return fmt.Errorf("%s: %w", statement, err)
	}
	return nil
}
