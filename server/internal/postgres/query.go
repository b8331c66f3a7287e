package postgres

import (
	"context"

	"github.com/jackc/pgx/v5"
)

// querier is a pool or one connection.
type querier interface {
	Query(ctx context.Context, sql string, args ...any) (pgx.Rows, error)
}

func queryRows[T any](ctx context.Context, db querier, scan pgx.RowToFunc[T], sql string, args ...any) ([]T, error) {
	rows, err := db.Query(ctx, sql, args...)
	if err != nil {
		return nil, err
	}
	return pgx.CollectRows(rows, scan)
}

// queryOptionalRow returns nil when sql selects no row.
func queryOptionalRow[T any](ctx context.Context, db querier, scan pgx.RowToFunc[T], sql string, args ...any) (*T, error) {
	values, err := queryRows(ctx, db, scan, sql, args...)
	if err != nil || len(values) == 0 {
		return nil, err
	}
	return &values[0], nil
}

// collectInto returns a callback that stores the rows of a batched query in destination.
func collectInto[T any](destination *[]T, scan pgx.RowToFunc[T]) func(pgx.Rows) error {
	return func(rows pgx.Rows) (err error) {
		*destination, err = pgx.CollectRows(rows, scan)
		return err
	}
}

// scanInto returns a callback that stores the one row of a batched query in destinations.
func scanInto(destinations ...any) func(pgx.Row) error {
	return func(row pgx.Row) error { return row.Scan(destinations...) }
}
