package drafting

import (
	"context"
	"time"
)

// maxRecoveredJobCount bounds the duplicate tasks that one pass adds for jobs that only wait for a worker.
const maxRecoveredJobCount = 100

// RunRecovery periodically enqueues the unfinished jobs that no worker holds, until ctx
// is cancelled. A job therefore outlives its worker, its task and its request.
func (s *Service) RunRecovery(ctx context.Context) {
	ticks := time.Tick(s.timeouts.RecoveryInterval)
	for {
		select {
		case <-ctx.Done():
			return
		case <-ticks:
			if err := s.enqueueUnleasedJobs(ctx); err != nil && ctx.Err() == nil {
				s.logger.Warn("recovering draft jobs failed", "error", err)
			}
		}
	}
}

func (s *Service) enqueueUnleasedJobs(ctx context.Context) error {
	keys, err := s.store.ListUnleasedDraftJobs(ctx, maxRecoveredJobCount)
	if err != nil {
		return err
	}
	for _, key := range keys {
		if err := s.queue.EnqueueJob(ctx, key); err != nil {
			return err
		}
	}
	return nil
}
