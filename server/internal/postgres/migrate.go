package postgres

import (
	"errors"
	"fmt"

	"github.com/golang-migrate/migrate/v4"
	migratepgx "github.com/golang-migrate/migrate/v4/database/pgx/v5"
	"github.com/golang-migrate/migrate/v4/source/iofs"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/jackc/pgx/v5/stdlib"

	"windrow/server/migrations"
)

// Migrate applies the pending migrations. Instances that start together are serialized
// by an advisory lock.
func Migrate(pool *pgxpool.Pool) error {
	migrator, err := NewMigrator(pool)
	if err != nil {
		return err
	}
	defer migrator.Close()
	if err := migrator.Up(); err != nil && !errors.Is(err, migrate.ErrNoChange) {
		return fmt.Errorf("apply migrations: %w", err)
	}
	return nil
}

// NewMigrator returns a migrator with its own connection to pool's database. The caller closes it.
func NewMigrator(pool *pgxpool.Pool) (*migrate.Migrate, error) {
	source, err := iofs.New(migrations.Files, ".")
	if err != nil {
		return nil, fmt.Errorf("read migrations: %w", err)
	}
	database := stdlib.OpenDB(*pool.Config().ConnConfig)
	driver, err := migratepgx.WithInstance(database, &migratepgx.Config{})
	if err != nil {
		return nil, errors.Join(fmt.Errorf("open migration connection: %w", err), database.Close())
	}
	return migrate.NewWithInstance("iofs", source, "pgx5", driver)
}
