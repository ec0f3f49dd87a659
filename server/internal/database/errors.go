package database

import (
	"context"
	"database/sql"
	"database/sql/driver"
	"errors"
	"io"
	"net"
	"slices"
	"strings"

	"github.com/jackc/pgx/v5/pgconn"
)

// SQLSTATE codes and two-character classes; see "PostgreSQL Error Codes" in its manual.
var (
	unavailableStates = []string{
		"08",    // connection_exception
		"25006", // read_only_sql_transaction, after a failover
		"25P03", // idle_in_transaction_session_timeout
		"40",    // transaction_rollback, including deadlocks
		"53",    // insufficient_resources
		"55P03", // lock_not_available
		"57",    // operator_intervention, including shutdown
	}
	uniqueViolationStates = []string{"23505"}
	invalidTextStates     = []string{"22021"} // character_not_in_repertoire, as for NUL
)

var connectionErrors = []error{
	context.Canceled, context.DeadlineExceeded, driver.ErrBadConn, sql.ErrConnDone, sql.ErrTxDone,
	pgconn.ErrConnClosed, io.EOF, io.ErrUnexpectedEOF,
}

// IsUnavailable reports whether err is temporary: PostgreSQL is unreachable or overloaded, or a lock or
// the request timed out.
func IsUnavailable(err error) bool {
	_, isConnectError := errors.AsType[*pgconn.ConnectError](err)
	_, isNetworkError := errors.AsType[net.Error](err)
	return isConnectError || isNetworkError || hasState(err, unavailableStates) ||
		slices.ContainsFunc(connectionErrors, func(target error) bool { return errors.Is(err, target) })
}

// IsUniqueViolation reports whether a unique constraint refused the statement.
func IsUniqueViolation(err error) bool {
	return hasState(err, uniqueViolationStates)
}

// IsInvalidText reports whether a parameter held a character that PostgreSQL cannot store.
func IsInvalidText(err error) bool {
	return hasState(err, invalidTextStates)
}

func hasState(err error, statePrefixes []string) bool {
	pgError, ok := errors.AsType[*pgconn.PgError](err)
	return ok && slices.ContainsFunc(statePrefixes, func(prefix string) bool {
		return strings.HasPrefix(pgError.Code, prefix)
	})
}
