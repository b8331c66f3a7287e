package postgres

import (
	"context"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"

	"windrow/server/internal/domain"
)

// IncrementRequestCount counts one request of subjectHash. When limit is reached it
// counts nothing and fails with CodeRateLimited.
func (s *AccountStore) IncrementRequestCount(ctx context.Context, subjectHash []byte, limit domain.RateLimit, now time.Time) error {
	var isCounted bool
	var expiresAt time.Time
	batch := &pgx.Batch{}
	batch.Queue(`DELETE FROM rate_limit_windows WHERE subject_hash = $1 AND limit_name = $2 AND expires_at <= $3`,
		subjectHash, limit.Name, now)
	batch.Queue(`
		INSERT INTO rate_limit_windows AS stored (subject_hash, limit_name, request_count, expires_at)
		VALUES ($1, $2, 1, $3)
		ON CONFLICT (subject_hash, limit_name) DO UPDATE SET request_count = stored.request_count + 1
		WHERE stored.request_count < $4`,
		subjectHash, limit.Name, now.Add(limit.Window), limit.MaxCount,
	).Exec(func(result pgconn.CommandTag) error {
		isCounted = result.RowsAffected() == 1
		return nil
	})
	batch.Queue(`SELECT expires_at FROM rate_limit_windows WHERE subject_hash = $1 AND limit_name = $2`,
		subjectHash, limit.Name).QueryRow(scanInto(&expiresAt))
	if err := s.pool.SendBatch(ctx, batch).Close(); err != nil || isCounted {
		return translateError(err)
	}

	limitError := domain.Errorf(domain.CodeRateLimited,
		"%s: request count exceeds limit %d in %s", limit.Name, limit.MaxCount, limit.Window)
	limitError.RetryAfter = expiresAt.Sub(now)
	return limitError
}

// DecrementRequestCount reverses one IncrementRequestCount.
func (s *AccountStore) DecrementRequestCount(ctx context.Context, subjectHash []byte, limit domain.RateLimit) error {
	_, err := s.pool.Exec(ctx, `
		UPDATE rate_limit_windows SET request_count = request_count - 1
		WHERE subject_hash = $1 AND limit_name = $2 AND request_count > 0`, subjectHash, limit.Name)
	return translateError(err)
}
