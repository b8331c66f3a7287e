package drafting

import (
	"context"
	"time"

	"windrow/server/internal/domain"
)

// DraftNote starts the job of request unless it exists, and waits for its note.
// When request may not replace the stored note, that note is the result.
func (s *Service) DraftNote(ctx context.Context, request domain.DraftRequest) (domain.Note, error) {
	ctx, unsubscribe := context.WithCancel(ctx)
	defer unsubscribe()
	replyTimeout := time.After(s.timeouts.Reply)
	// Subscribing first means that a fast job cannot end unnoticed.
	jobEnded := s.queue.SubscribeToJobEnd(ctx, request.DraftRequestKey)
	for {
		isNoteReady, err := s.advanceRequest(ctx, request)
		if err != nil {
			return domain.Note{}, err
		}
		if isNoteReady {
			return s.store.GetRequestedNote(ctx, request)
		}
		select {
		case <-jobEnded:
		case <-time.After(s.timeouts.PollInterval):
		case <-replyTimeout:
			return domain.Note{}, domain.Errorf(domain.CodeDraftPending,
				"the job of requestId %s is still running after %s", request.RequestID, s.timeouts.Reply)
		case <-ctx.Done():
			return domain.Note{}, ctx.Err()
		}
	}
}

// advanceRequest takes the next step that the state of the request's job calls for.
func (s *Service) advanceRequest(ctx context.Context, request domain.DraftRequest) (isNoteReady bool, err error) {
	job, err := s.store.FindDraftJob(ctx, request.DraftRequestKey)
	switch {
	case err != nil:
		return false, err
	case job == nil:
		return s.startJob(ctx, request)
	case job.GetNoteID() != request.GetNoteID() || job.Language != request.Language:
		return false, domain.Errorf(domain.CodeInvalidRequest, "requestId was used with another encounterId, type or language")
	case job.Failure != nil:
		return false, job.Failure
	case job.IsFinished:
		return true, nil
	case job.IsLeased:
		return false, nil
	default:
		// The job is waiting for a worker, or it was lost with a worker or with the contents of Redis.
		return false, s.queue.EnqueueJob(ctx, request.DraftRequestKey)
	}
}

func (s *Service) startJob(ctx context.Context, request domain.DraftRequest) (isNoteReady bool, err error) {
	_, sources, err := s.readSources(ctx, request)
	if err != nil {
		return false, err
	}
	if !request.CanReplace(sources.StoredNote) {
		return true, nil
	}
	if _, err := buildTranscript(sources.Visits, request.TimeZone); err != nil {
		return false, err
	}
	if err := s.store.CreateDraftJob(ctx, request); err != nil {
		return false, err
	}
	return false, s.queue.EnqueueJob(ctx, request.DraftRequestKey)
}
