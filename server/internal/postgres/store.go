package postgres

import (
	"context"
	"errors"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"windrow/server/internal/domain"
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

// UserTx is a transaction that holds one user's row lock. Its methods reach only that user's rows.
type UserTx struct {
	conn   *pgxpool.Conn
	userID string
	// initialRevision is the user's revision when the lock was taken.
	initialRevision int64
	revision        int64
}

// WithUserLock runs write in a transaction that excludes every other write of userID,
// and commits unless write returns an error.
func (s *Store) WithUserLock(ctx context.Context, userID string, write func(tx *UserTx) error) error {
	conn, err := s.pool.Acquire(ctx)
	if err != nil {
		return translateError(err)
	}
	defer conn.Release()

	tx := &UserTx{conn: conn, userID: userID}
	if err := tx.run(ctx, write); err != nil {
		// If this fails, Release finds the transaction open and closes the connection.
		_, _ = conn.Exec(ctx, `ROLLBACK`)
		return translateError(err)
	}
	if tx.hasChanges() {
		s.publisher.PublishRevision(userID, tx.revision)
	}
	return nil
}

// run batches BEGIN with the lock and COMMIT with the revision, which takes two round
// trips fewer than pgx.Tx.
func (tx *UserTx) run(ctx context.Context, write func(tx *UserTx) error) error {
	begin := &pgx.Batch{}
	begin.Queue(`BEGIN`)
	begin.Queue(`SELECT revision FROM users WHERE id = $1 FOR NO KEY UPDATE`, tx.userID).
		QueryRow(scanInto(&tx.initialRevision))
	err := tx.conn.SendBatch(ctx, begin).Close()
	if errors.Is(err, pgx.ErrNoRows) {
		return domain.ErrAccountDeleted
	}
	if err != nil {
		return err
	}
	tx.revision = tx.initialRevision

	if err := write(tx); err != nil {
		return err
	}

	commit := &pgx.Batch{}
	if tx.hasChanges() {
		commit.Queue(`UPDATE users SET revision = $2 WHERE id = $1`, tx.userID, tx.revision)
	}
	commit.Queue(`COMMIT`)
	return tx.conn.SendBatch(ctx, commit).Close()
}

// allocateRevision gives each row its own revision, so that a page can end at any row.
func (tx *UserTx) allocateRevision() int64 {
	tx.revision++
	return tx.revision
}

func (tx *UserTx) hasChanges() bool {
	return tx.revision != tx.initialRevision
}
