package postgres

import (
	"context"

	"windrow/server/internal/domain"
)

// An encounter's segments and notes are deleted through their foreign keys.
var deleteSQLByEntity = map[domain.Entity]string{
	domain.EntityEncounter: `DELETE FROM encounters WHERE user_id = $1 AND id = $2`,
	domain.EntitySegment:   `DELETE FROM segments WHERE user_id = $1 AND id = $2`,
	domain.EntityNote:      `DELETE FROM notes WHERE user_id = $1 AND id = $2`,
}

// DeleteRow replaces a row with a tombstone. An unknown id gets one too, since a delete
// can overtake the row's first upload. Repeating it changes nothing.
func (s *Store) DeleteRow(ctx context.Context, userID string, entity domain.Entity, id string) error {
	return s.runWithUserLock(ctx, userID, func(tx *userTx) error {
		if hasTombstone, err := tx.hasTombstone(ctx, entity, id); err != nil || hasTombstone {
			return err
		}
		tx.pendingWrites.Queue(deleteSQLByEntity[entity], userID, id)
		tx.pendingWrites.Queue(`INSERT INTO tombstones (user_id, entity, id, revision) VALUES ($1, $2, $3, $4)`,
			userID, entity, id, tx.allocateRevision())
		return nil
	})
}

// hasTombstone reports whether the row itself was deleted, whatever happened to its encounter.
func (tx *userTx) hasTombstone(ctx context.Context, entity domain.Entity, id string) (bool, error) {
	var hasTombstone bool
	err := tx.conn.QueryRow(ctx,
		`SELECT EXISTS (SELECT FROM tombstones WHERE user_id = $1 AND entity = $2 AND id = $3)`,
		tx.userID, entity, id).Scan(&hasTombstone)
	return hasTombstone, err
}

func (tx *userTx) requireNoTombstone(ctx context.Context, entity domain.Entity, id string) error {
	hasTombstone, err := tx.hasTombstone(ctx, entity, id)
	if hasTombstone {
		return domain.NewDeletedError(entity, id)
	}
	return err
}
