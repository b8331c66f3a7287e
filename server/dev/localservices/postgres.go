// Package localservices prepares a developer's PostgreSQL and Redis for the
// development server and the tests.
package localservices

import (
	"cmp"
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"net/url"
	"os"
	"strings"
	"time"

	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
)

const connectTimeout = 10 * time.Second

// GetDatabaseURL returns DATABASE_URL, or a database on the usual local port.
func GetDatabaseURL() string {
	return cmp.Or(os.Getenv("DATABASE_URL"), "postgres://localhost:5432/windrow_dev")
}

// CreateDatabaseIfAbsent creates the database that GetDatabaseURL names.
func CreateDatabaseIfAbsent(ctx context.Context) error {
	conn, err := connectToDatabase(ctx, GetDatabaseURL())
	if err == nil {
		return conn.Close(ctx)
	}
	connectError, ok := errors.AsType[*pgconn.ConnectError](err)
	if !ok || !hasSQLState(err, pgerrcode.InvalidCatalogName) {
		return err
	}
	err = createDatabase(ctx, connectError.Config.Database)
	// Another instance that started at the same time may have created it.
	if hasSQLState(err, pgerrcode.DuplicateDatabase) || hasSQLState(err, pgerrcode.UniqueViolation) {
		return nil
	}
	return err
}

// TemporaryDatabase is an empty database with a unique name, beside the one that GetDatabaseURL names.
type TemporaryDatabase struct {
	URL  string
	name string
}

// CreateTemporaryDatabase returns a database that the caller drops.
func CreateTemporaryDatabase(ctx context.Context) (TemporaryDatabase, error) {
	name := "windrow_temporary_" + strings.ToLower(rand.Text())
	databaseURL, err := buildDatabaseURL(name)
	if err != nil {
		return TemporaryDatabase{}, err
	}
	return TemporaryDatabase{URL: databaseURL, name: name}, createDatabase(ctx, name)
}

// Drop removes the database and its deployment's Redis keys.
func (d TemporaryDatabase) Drop() error {
	ctx := context.Background()
	return errors.Join(
		deleteRedisKeys(ctx, d.URL),
		executeOnMaintenanceDatabase(ctx, "DROP DATABASE "+pgx.Identifier{d.name}.Sanitize()+" WITH (FORCE)"),
	)
}

func createDatabase(ctx context.Context, name string) error {
	return executeOnMaintenanceDatabase(ctx, "CREATE DATABASE "+pgx.Identifier{name}.Sanitize())
}

func executeOnMaintenanceDatabase(ctx context.Context, sql string) error {
	maintenanceURL, err := buildDatabaseURL("postgres")
	if err != nil {
		return err
	}
	conn, err := connectToDatabase(ctx, maintenanceURL)
	if err != nil {
		return err
	}
	defer conn.Close(ctx)
	if _, err := conn.Exec(ctx, sql); err != nil {
		return fmt.Errorf("PostgreSQL at DATABASE_URL refused %s: %w", sql, err)
	}
	return nil
}

func connectToDatabase(ctx context.Context, databaseURL string) (*pgx.Conn, error) {
	ctx, cancel := context.WithTimeout(ctx, connectTimeout)
	defer cancel()
	conn, err := pgx.Connect(ctx, databaseURL)
	if err != nil {
		return nil, fmt.Errorf("cannot connect to PostgreSQL; start it or set DATABASE_URL: %w", err)
	}
	return conn, nil
}

func buildDatabaseURL(name string) (string, error) {
	databaseURL, err := url.Parse(GetDatabaseURL())
	if err != nil || !strings.HasPrefix(databaseURL.Scheme, "postgres") {
		return "", errors.New("DATABASE_URL must be a postgres:// URL")
	}
	databaseURL.Path = "/" + name
	return databaseURL.String(), nil
}

func hasSQLState(err error, sqlState string) bool {
	serverError, ok := errors.AsType[*pgconn.PgError](err)
	return ok && serverError.Code == sqlState
}
