package mysqlstore

import (
	"cmp"
	"context"
	"database/sql"
	"database/sql/driver"
	"errors"
	"fmt"
	"maps"
	"net"
	"net/url"
	"strings"
	"time"

	"github.com/go-sql-driver/mysql"
	"github.com/jmoiron/sqlx"
)

// DefaultPoolSize is the number of connections that a server instance keeps.
const DefaultPoolSize = 32

// The lock wait is shorter than an HTTP request's deadline, or cancelled queries would keep waiting inside MySQL until
// it ran out of connections. The network timeout is longer, and is the only limit on a COMMIT in flight.
const (
	lockWaitTimeoutSeconds = "2"
	networkTimeout         = 5 * time.Second
	maxConnectionLifetime  = 5 * time.Minute
)

var errMalformedURL = errors.New(
	"DATABASE_URL must have the form mysql://user:password@host:port/name, with special characters percent-encoded")

// ParseURL converts mysql://user:password@host:port/name?parameters to the driver's configuration.
func ParseURL(databaseURL string) (*mysql.Config, error) {
	parsed, err := url.Parse(databaseURL)
	// The error of url.Parse quotes the password. An "@" after the host means that a password's "/", "?" or "#" was
	// taken for the end of the host.
	if err != nil || parsed.Scheme != "mysql" || parsed.Hostname() == "" ||
		strings.Contains(parsed.Path+parsed.RawQuery+parsed.Fragment, "@") {
		return nil, errMalformedURL
	}
	address := net.JoinHostPort(parsed.Hostname(), cmp.Or(parsed.Port(), "3306"))
	config, err := mysql.ParseDSN("tcp(" + address + ")/?" + parsed.Query().Encode())
	if err != nil {
		return nil, fmt.Errorf("DATABASE_URL has an invalid parameter: %w", err)
	}
	config.User = parsed.User.Username()
	config.Passwd, _ = parsed.User.Password()
	config.DBName = strings.TrimPrefix(parsed.Path, "/")
	config.Timeout = cmp.Or(config.Timeout, networkTimeout)
	config.Logger = &mysql.NopLogger{} // Failures are logged by the caller that receives them.
	return config, nil
}

// OpenPool returns a pool of at most poolSize connections. It connects on first use.
func OpenPool(databaseURL string, poolSize int) (*sqlx.DB, error) {
	config, err := ParseURL(databaseURL)
	if err != nil {
		return nil, err
	}
	config.ParseTime = true
	config.Loc = time.UTC
	config.InterpolateParams = true // One round trip for each statement, instead of prepare, execute and close.
	config.ReadTimeout = cmp.Or(config.ReadTimeout, networkTimeout)
	config.WriteTimeout = cmp.Or(config.WriteTimeout, networkTimeout)
	variables := map[string]string{"innodb_lock_wait_timeout": lockWaitTimeoutSeconds}
	maps.Copy(variables, config.Params)
	config.Params = variables

	connector, err := mysql.NewConnector(config)
	if err != nil {
		return nil, err
	}
	db := sqlx.NewDb(sql.OpenDB(readCommittedConnector{connector}), "mysql")
	db.SetMaxOpenConns(poolSize)
	db.SetMaxIdleConns(poolSize)
	db.SetConnMaxLifetime(maxConnectionLifetime)
	return db, nil
}

// readCommittedConnector makes READ COMMITTED each connection's isolation level, so that a read after a lock sees the
// previous holder's writes. sql.TxOptions would cost a statement in each transaction, and MySQL and MariaDB have no
// common variable to set in the DSN.
type readCommittedConnector struct {
	driver.Connector
}

func (c readCommittedConnector) Connect(ctx context.Context) (driver.Conn, error) {
	connection, err := c.Connector.Connect(ctx)
	if err != nil {
		return nil, err
	}
	const statement = "SET SESSION TRANSACTION ISOLATION LEVEL READ COMMITTED"
	if _, err := connection.(driver.ExecerContext).ExecContext(ctx, statement, nil); err != nil {
		connection.Close()
		return nil, err
	}
	return connection, nil
}
