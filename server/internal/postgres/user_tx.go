package postgres

import (
	"context"
	"errors"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"windrow/server/internal/domain"
)

// userTx is a transaction that holds one user's row lock. Its methods reach only that user's rows.
type userTx struct {
	conn   *pgxpool.Conn
	userID string
	// initialRevision is the user's revision when the lock was taken.
	initialRevision int64
	revision        int64
	// pendingWrites are sent with COMMIT, so the transaction's own reads do not see them.
	pendingWrites pgx.Batch
}

// runWithUserLock runs write in a transaction that excludes every other write of userID,
// and commits unless write returns an error.
func (s *Store) runWithUserLock(ctx context.Context, userID string, write func(tx *userTx) error) error {
	conn, err := s.pool.Acquire(ctx)
	if err != nil {
		return translateError(err)
	}
	defer conn.Release()

	tx := &userTx{conn: conn, userID: userID}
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

// run batches BEGIN with the lock and COMMIT with the writes, which takes three round
// trips fewer than pgx.Tx.
func (tx *userTx) run(ctx context.Context, write func(tx *userTx) error) error {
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

	if tx.hasChanges() {
		tx.pendingWrites.Queue(`UPDATE users SET revision = $2 WHERE id = $1`, tx.userID, tx.revision)
	}
	tx.pendingWrites.Queue(`COMMIT`)
	return tx.conn.SendBatch(ctx, &tx.pendingWrites).Close()
}

// allocateRevision gives each row its own revision, so that a page can end at any row.
func (tx *userTx) allocateRevision() int64 {
	tx.revision++
	return tx.revision
}

func (tx *userTx) hasChanges() bool {
	return tx.revision != tx.initialRevision
}
