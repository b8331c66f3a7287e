package postgres

import (
	"context"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
)

// GetDeploymentID returns the id that is in this database's cursors and Redis keys.
func GetDeploymentID(ctx context.Context, pool *pgxpool.Pool) (string, error) {
	var deploymentID string
	err := pool.QueryRow(ctx, `SELECT id FROM deployment`).Scan(&deploymentID)
	return deploymentID, translateError(err)
}

// FinishRestore invalidates every cursor, session and sign-in code of a database that was
// restored from a backup. The backup can hold a session that was revoked since.
func FinishRestore(ctx context.Context, pool *pgxpool.Pool) error {
	// A batch is one transaction.
	batch := &pgx.Batch{}
	batch.Queue(`UPDATE deployment SET id = DEFAULT`)
	batch.Queue(`DELETE FROM sessions`)
	batch.Queue(`DELETE FROM sign_in_codes`)
	// Such a job may have finished since. Its second draft would replace the clinician's edits of the first.
	batch.Queue(`DELETE FROM draft_requests WHERE NOT is_finished`)
	return translateError(pool.SendBatch(ctx, batch).Close())
}
