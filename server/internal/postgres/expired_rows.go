package postgres

import (
	"context"
	"time"
)

// DeleteExpiredRows removes the sessions, sign-in codes and rate limit windows that expired by now.
func (s *AccountStore) DeleteExpiredRows(ctx context.Context, now time.Time) error {
	for _, table := range []string{"sessions", "sign_in_codes", "rate_limit_windows"} {
		if _, err := s.pool.Exec(ctx, `DELETE FROM `+table+` WHERE expires_at <= $1`, now); err != nil {
			return translateError(err)
		}
	}
	return nil
}
