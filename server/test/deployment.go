// Package test holds the API tests and their harness. They run on the PostgreSQL at
// DATABASE_URL and the Redis at REDIS_URL, with one temporary database per test. A test
// that crashes or restores a service starts its own.
package test

import (
	"sync/atomic"
	"testing"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/stretchr/testify/require"

	"windrow/server/dev/localservices"
	"windrow/server/internal/mailer/smtptest"
	"windrow/server/internal/postgres"
)

const (
	// WaitTimeout only keeps a failing test from hanging. No passing test waits for it.
	WaitTimeout = 60 * time.Second
	// PollInterval is how often a test checks a condition for which there is no event.
	PollInterval = 10 * time.Millisecond

	jwtSecret = "test-secret-of-thirty-two-bytes-or-more"
)

// Deployment is what the server instances of one test share: a temporary database, an
// SMTP server and a clock.
type Deployment struct {
	DatabaseURL string
	RedisURL    string
	// Pool is the test's own access to the database, which the first instance migrates.
	Pool  *pgxpool.Pool
	Inbox *smtptest.Inbox
	Clock *Clock

	t testing.TB
}

// NewDeployment fails, naming the service and its variable, when PostgreSQL or Redis is down.
func NewDeployment(t testing.TB) *Deployment {
	t.Helper()
	require.NoError(t, localservices.CheckRedis(t.Context()))
	database, err := localservices.CreateTemporaryDatabase(t.Context())
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, database.Drop()) })
	return NewDeploymentOn(t, database.URL, localservices.GetRedisURL())
}

// NewDeploymentOn is NewDeployment for a test that starts its own PostgreSQL and Redis.
func NewDeploymentOn(t testing.TB, databaseURL, redisURL string) *Deployment {
	t.Helper()
	pool, err := postgres.Connect(t.Context(), databaseURL)
	require.NoError(t, err)
	t.Cleanup(pool.Close)

	return &Deployment{
		DatabaseURL: databaseURL,
		RedisURL:    redisURL,
		Pool:        pool,
		Inbox:       smtptest.StartInbox(t),
		Clock:       &Clock{},
		t:           t,
	}
}

// ExecuteSQL runs sql on the deployment's database.
func (d *Deployment) ExecuteSQL(sql string, args ...any) {
	d.t.Helper()
	_, err := d.Pool.Exec(d.t.Context(), sql, args...)
	require.NoError(d.t, err)
}

// DumpTables returns the rows, as text, of each table that has any.
func (d *Deployment) DumpTables() map[string][]string {
	d.t.Helper()
	rowsByTable := map[string][]string{}
	for _, table := range d.listTables() {
		if rows := d.queryStrings(`SELECT t::text FROM ` + pgx.Identifier{table}.Sanitize() + ` t`); len(rows) > 0 {
			rowsByTable[table] = rows
		}
	}
	return rowsByTable
}

func (d *Deployment) listTables() []string {
	d.t.Helper()
	return d.queryStrings(`SELECT tablename FROM pg_tables WHERE schemaname = 'public'`)
}

func (d *Deployment) queryStrings(sql string) []string {
	d.t.Helper()
	rows, err := d.Pool.Query(d.t.Context(), sql)
	require.NoError(d.t, err)
	values, err := pgx.CollectRows(rows, pgx.RowTo[string])
	require.NoError(d.t, err)
	return values
}

// Clock follows real time, plus an offset that a test controls.
type Clock struct {
	offsetNs atomic.Int64
}

// GetNow returns the deployment's current time.
func (c *Clock) GetNow() time.Time {
	return time.Now().Add(time.Duration(c.offsetNs.Load()))
}

// Advance moves the clock forward by duration.
func (c *Clock) Advance(duration time.Duration) {
	c.offsetNs.Add(int64(duration))
}
