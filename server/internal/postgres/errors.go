package postgres

import (
	"context"
	"errors"
	"fmt"
	"io"
	"net"
	"strings"

	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5/pgconn"

	"windrow/server/internal/domain"
)

// translateError reports an outage as CodeDatabaseUnavailable, and removes from any other
// driver error the query arguments that it may quote, since those are clinical text.
func translateError(err error) error {
	if _, isDomainError := errors.AsType[*domain.Error](err); err == nil || isDomainError {
		return err
	}
	if errors.Is(err, context.Canceled) {
		return context.Canceled
	}
	if isOutage(err) {
		return fmt.Errorf("%w: %w", domain.Errorf(domain.CodeDatabaseUnavailable, "PostgreSQL is unavailable"), err)
	}
	if serverError, ok := errors.AsType[*pgconn.PgError](err); ok {
		if pgerrcode.IsDataException(serverError.Code) {
			return fmt.Errorf("PostgreSQL rejected a value (SQLSTATE %s)", serverError.Code)
		}
		return serverError
	}
	// pgx writes the failed step first, and then the value: "failed to encode args[2]: ...".
	failedStep, _, _ := strings.Cut(err.Error(), ":")
	return errors.New(failedStep)
}

func isOutage(err error) bool {
	if _, ok := errors.AsType[*pgconn.ConnectError](err); ok {
		return true
	}
	if serverError, ok := errors.AsType[*pgconn.PgError](err); ok {
		return pgerrcode.IsConnectionException(serverError.Code) ||
			pgerrcode.IsInsufficientResources(serverError.Code) ||
			pgerrcode.IsOperatorIntervention(serverError.Code) ||
			serverError.Code == pgerrcode.ReadOnlySQLTransaction
	}
	// context.DeadlineExceeded is a net.Error too.
	_, isNetworkError := errors.AsType[net.Error](err)
	return isNetworkError ||
		errors.Is(err, io.EOF) ||
		errors.Is(err, io.ErrUnexpectedEOF) ||
		errors.Is(err, pgconn.ErrConnClosed)
}
