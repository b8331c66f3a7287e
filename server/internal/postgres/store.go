package postgres

import (
	"context"

	"github.com/jackc/pgx/v5/pgxpool"
)

// RevisionPublisher is told of each commit that raised a user's revision. It must not block.
type RevisionPublisher interface {
	PublishRevision(userID string, revision int64)
}

// Store reads and writes the synced rows: encounters, segments, notes and their tombstones.
type Store struct {
	pool         *pgxpool.Pool
	deploymentID string
	publisher    RevisionPublisher
}

// NewStore returns a Store on a migrated database.
func NewStore(pool *pgxpool.Pool, deploymentID string, publisher RevisionPublisher) *Store {
	return &Store{pool: pool, deploymentID: deploymentID, publisher: publisher}
}

// Ping fails with CodeDatabaseUnavailable while PostgreSQL does not answer.
func (s *Store) Ping(ctx context.Context) error {
	return translateError(s.pool.Ping(ctx))
}

// AccountStore reads and writes users, sessions, sign-in codes and rate limit windows.
type AccountStore struct {
	pool *pgxpool.Pool
}

// NewAccountStore returns an AccountStore on a migrated database.
func NewAccountStore(pool *pgxpool.Pool) *AccountStore {
	return &AccountStore{pool: pool}
}
