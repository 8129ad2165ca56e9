package database

import (
	"database/sql/driver"
	"errors"
	"io"
	"net"
	"strings"

	"github.com/jackc/pgx/v5/pgconn"
)

const (
	// connectionExceptionClass is the SQLSTATE class of a broken connection.
	connectionExceptionClass = "08"
	// readOnlyTransactionCode comes from a former primary after a failover.
	readOnlyTransactionCode = "25006"
)

// IsOutage reports whether err means that a connection failed or was lost, so that a retry can succeed.
// When the failed statement was COMMIT, the transaction may have committed.
func IsOutage(err error) bool {
	if _, isConnectError := errors.AsType[*pgconn.ConnectError](err); isConnectError {
		return true
	}
	if pgError, ok := errors.AsType[*pgconn.PgError](err); ok {
		// PostgreSQL closes the connection after a FATAL or a PANIC.
		return pgError.SeverityUnlocalized == "FATAL" || pgError.SeverityUnlocalized == "PANIC" ||
			strings.HasPrefix(pgError.Code, connectionExceptionClass) || pgError.Code == readOnlyTransactionCode
	}
	_, isNetworkError := errors.AsType[*net.OpError](err)
	return isNetworkError || errors.Is(err, driver.ErrBadConn) || errors.Is(err, pgconn.ErrConnClosed) || errors.Is(err, io.ErrUnexpectedEOF)
}
