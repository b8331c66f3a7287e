package postgres

import (
	"context"
	"fmt"
	"io"
	"testing"

	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/jackc/pgx/v5/pgtype"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"windrow/server/internal/domain"
)

func TestTranslateErrorReportsAnOutage(t *testing.T) {
	for name, cause := range map[string]error{
		"timeout":            context.DeadlineExceeded,
		"dropped connection": io.ErrUnexpectedEOF,
		"restart":            &pgconn.PgError{Code: pgerrcode.AdminShutdown},
		"full disk":          &pgconn.PgError{Code: pgerrcode.DiskFull},
		"failover":           &pgconn.PgError{Code: pgerrcode.ReadOnlySQLTransaction},
	} {
		err := translateError(fmt.Errorf("query: %w", cause))

		assert.Equal(t, domain.CodeDatabaseUnavailable, domain.GetErrorCode(err), name)
	}
}

func TestTranslateErrorRemovesAnArgumentThatTheDriverQuotes(t *testing.T) {
	statement := &pgconn.StatementDescription{ParamOIDs: []uint32{pgtype.Int4OID}}
	encodingError := new(pgx.ExtendedQueryBuilder).Build(pgtype.NewMap(), statement, []any{[]string{"lisinopril"}})
	require.ErrorContains(t, encodingError, "lisinopril")

	assert.NotContains(t, translateError(encodingError).Error(), "lisinopril")
}
