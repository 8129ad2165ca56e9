package database_test

import (
	"database/sql/driver"
	"errors"
	"fmt"
	"io"
	"net"
	"syscall"
	"testing"

	"github.com/jackc/pgx/v5/pgconn"
	"github.com/stretchr/testify/assert"

	"trocarta/server/internal/database"
)

func TestIsOutageSeparatesLostConnectionsFromFailedStatements(t *testing.T) {
	t.Parallel()
	testCases := map[string]struct {
		err      error
		expected bool
	}{
		"terminated backend": {&pgconn.PgError{SeverityUnlocalized: "FATAL", Code: "57P01"}, true},
		"former primary":     {&pgconn.PgError{SeverityUnlocalized: "ERROR", Code: "25006"}, true},
		"connection reset":   {&net.OpError{Op: "read", Err: syscall.ECONNRESET}, true},
		"truncated reply":    {io.ErrUnexpectedEOF, true},
		"discarded by pool":  {driver.ErrBadConn, true},
		"check violation":    {&pgconn.PgError{SeverityUnlocalized: "ERROR", Code: "23514"}, false},
		"deadlock":           {&pgconn.PgError{SeverityUnlocalized: "ERROR", Code: "40P01"}, false},
		"other error":        {errors.New("owned card does not exist"), false},
	}
	for name, testCase := range testCases {
		assert.Equal(t, testCase.expected, database.IsOutage(fmt.Errorf("save trade: %w", testCase.err)), name)
	}
}
