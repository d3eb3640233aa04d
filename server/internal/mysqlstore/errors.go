package mysqlstore

import (
	"context"
	"database/sql"
	"database/sql/driver"
	"errors"
	"fmt"
	"net"
	"slices"
	"strings"

	"github.com/go-sql-driver/mysql"

	"arribo/server/internal/booking"
)

// serverError is a MySQL error reduced to its number, because its message can quote a row's values.
type serverError uint16

func (e serverError) Error() string { return fmt.Sprintf("MySQL error %d", uint16(e)) }

const (
	errTooManyConnections   serverError = 1040
	errDatabaseAccessDenied serverError = 1044
	errAccessDenied         serverError = 1045
	errNoDatabaseSelected   serverError = 1046
	errUnknownDatabase      serverError = 1049
	errServerShutdown       serverError = 1053
	errDuplicateKey         serverError = 1062
	errSyntax               serverError = 1064
	errUnknownTable         serverError = 1146
	errUnknownVariable      serverError = 1193
	errLockWaitTimeout      serverError = 1205
	errDeadlock             serverError = 1213
	errReadOnly             serverError = 1290
	errQueryInterrupted     serverError = 1317
	errConnectionKilled     serverError = 1927
)

// transientErrors mean that the database is down or stalled, so that the same request can succeed later.
var transientErrors = []error{
	errTooManyConnections, errServerShutdown, errLockWaitTimeout, errDeadlock, errReadOnly, errQueryInterrupted,
	errConnectionKilled, mysql.ErrInvalidConn, driver.ErrBadConn, context.DeadlineExceeded, context.Canceled,
	sql.ErrTxDone, // database/sql has rolled the transaction back, because its context ended.
}

// translateError removes row values from a driver error, and reports a transient one as service_unavailable.
func translateError(err error) error {
	if err == nil {
		return nil
	}
	if mysqlErr, ok := errors.AsType[*mysql.MySQLError](err); ok {
		err = serverError(mysqlErr.Number)
		// MySQL names the violated key in the message only.
		if errors.Is(err, errDuplicateKey) && strings.HasSuffix(mysqlErr.Message, "bookings_receipt_number'") {
			return booking.ErrDuplicateReceiptNumber
		}
	}
	_, isNetworkError := errors.AsType[*net.OpError](err)
	if isNetworkError || slices.ContainsFunc(transientErrors, func(target error) bool { return errors.Is(err, target) }) {
		return &booking.Error{Code: booking.CodeServiceUnavailable, Message: "the database is unavailable", Cause: err}
	}
	// A scan error has no type of its own. It names the column, and wraps an error that quotes the value.
	if cause := errors.Unwrap(err); cause != nil && strings.HasPrefix(err.Error(), "sql: Scan error") {
		return errors.New(strings.TrimSuffix(err.Error(), ": "+cause.Error()))
	}
	return err
}
