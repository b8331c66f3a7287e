package postgres

import (
	"context"
	"time"
)

// SaveSignInCode replaces any earlier code of emailHash.
func (s *AccountStore) SaveSignInCode(ctx context.Context, emailHash, codeHash []byte, expiresAt time.Time) error {
	_, err := s.pool.Exec(ctx, `
		INSERT INTO sign_in_codes (email_hash, code_hash, expires_at) VALUES ($1, $2, $3)
		ON CONFLICT (email_hash) DO UPDATE SET code_hash = $2, expires_at = $3, attempt_count = 0`,
		emailHash, codeHash, expiresAt)
	return translateError(err)
}

// ConsumeSignInCode deletes the code of emailHash and returns true if it matches codeHash,
// has not expired, and has had fewer than maxAttemptCount attempts.
func (s *AccountStore) ConsumeSignInCode(
	ctx context.Context, emailHash, codeHash []byte, maxAttemptCount int, now time.Time,
) (bool, error) {
	// The attempt is counted before the comparison, so concurrent guesses cannot exceed the limit.
	counted, err := s.pool.Exec(ctx, `
		UPDATE sign_in_codes SET attempt_count = attempt_count + 1
		WHERE email_hash = $1 AND attempt_count < $2 AND expires_at > $3`, emailHash, maxAttemptCount, now)
	if err != nil || counted.RowsAffected() == 0 {
		return false, translateError(err)
	}
	deleted, err := s.pool.Exec(ctx,
		`DELETE FROM sign_in_codes WHERE email_hash = $1 AND code_hash = $2`, emailHash, codeHash)
	return deleted.RowsAffected() == 1, translateError(err)
}
