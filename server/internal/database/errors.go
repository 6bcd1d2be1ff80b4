package database

import (
	"database/sql"
	"database/sql/driver"
	"errors"
	"fmt"
	"net"
	"slices"

	"github.com/go-sql-driver/mysql"
)

var (
	// ErrNotFound means that no row matches.
	ErrNotFound = errors.New("not found")
	// ErrUnavailable marks a failure that a later retry may not have.
	ErrUnavailable = errors.New("database unavailable")
	// ErrAmbiguousCommit means that the transaction may or may not have been committed.
	ErrAmbiguousCommit = errors.New("commit outcome unknown")
)

var transientErrorNumbers = []uint16{
	1040, // ER_CON_COUNT_ERROR
	1053, // ER_SERVER_SHUTDOWN
	1205, // ER_LOCK_WAIT_TIMEOUT
	1213, // ER_LOCK_DEADLOCK
}

// wrapError adds the operation and the matching sentinel error. It returns nil if err is nil.
func wrapError(operation string, err error) error {
	switch {
	case err == nil:
		return nil
	case errors.Is(err, sql.ErrNoRows):
		return ErrNotFound
	case isTransient(err):
		return fmt.Errorf("%s: %w: %w", operation, ErrUnavailable, err)
	default:
		return fmt.Errorf("%s: %w", operation, err)
	}
}

func isTransient(err error) bool {
	if serverErr, ok := errors.AsType[*mysql.MySQLError](err); ok {
		return slices.Contains(transientErrorNumbers, serverErr.Number)
	}
	return errors.As(err, new(net.Error)) || // Includes context.DeadlineExceeded.
		errors.Is(err, driver.ErrBadConn) ||
		errors.Is(err, mysql.ErrInvalidConn) ||
		errors.Is(err, sql.ErrTxDone) // The timeout has rolled the transaction back.
}
