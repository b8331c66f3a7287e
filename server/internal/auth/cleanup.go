package auth

import (
	"context"
	"time"
)

const cleanupInterval = 15 * time.Minute

// RunCleanup deletes expired rows periodically, until ctx is cancelled.
func (s *Service) RunCleanup(ctx context.Context) {
	ticks := time.Tick(cleanupInterval)
	for {
		select {
		case <-ctx.Done():
			return
		case <-ticks:
			if err := s.store.DeleteExpiredRows(ctx, s.getNow()); err != nil {
				s.options.Logger.Warn("deleting expired rows failed", "error", err)
			}
		}
	}
}
