package postgres

import (
	"context"
	"crypto/sha256"

	"github.com/jackc/pgx/v5"
)

// DeleteUser removes every row of the user and of emailHash, and records the deletion
// under a hash of userID.
func (s *AccountStore) DeleteUser(ctx context.Context, userID string, emailHash []byte) error {
	// A batch is one transaction. The user's other rows are deleted through their foreign keys.
	batch := &pgx.Batch{}
	batch.Queue(`DELETE FROM users WHERE id = $1`, userID)
	batch.Queue(`DELETE FROM sign_in_codes WHERE email_hash = $1`, emailHash)
	batch.Queue(`DELETE FROM rate_limit_windows WHERE subject_hash = $1`, emailHash)
	batch.Queue(`INSERT INTO account_deletions (user_id_hash) VALUES ($1) ON CONFLICT DO NOTHING`, hashUserID(userID))
	return translateError(s.pool.SendBatch(ctx, batch).Close())
}

// HasAccountDeletion reports whether DeleteUser ran for userID. A user who is merely
// absent, as after a restore from backup, has no such record.
func (s *AccountStore) HasAccountDeletion(ctx context.Context, userID string) (bool, error) {
	var hasDeletion bool
	err := s.pool.QueryRow(ctx, `SELECT EXISTS (SELECT FROM account_deletions WHERE user_id_hash = $1)`,
		hashUserID(userID)).Scan(&hasDeletion)
	return hasDeletion, translateError(err)
}

// hashUserID needs no key, because user ids are random.
func hashUserID(userID string) []byte {
	hash := sha256.Sum256([]byte(userID))
	return hash[:]
}
