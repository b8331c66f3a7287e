package drafting

import (
	"context"
	"errors"
	"sync"
	"time"

	"windrow/server/internal/domain"
)

const (
	// maxAttemptCount stops a job that kills its worker from being claimed forever.
	maxAttemptCount  = 3
	renewalsPerLease = 3
)

// RunJob runs the job of key, unless it is finished or another worker holds it.
// A job that is interrupted stays unfinished, so it is enqueued again when its lease expires.
func (s *Service) RunJob(ctx context.Context, key domain.DraftRequestKey) error {
	job, err := s.store.ClaimDraftJob(ctx, key, s.timeouts.Lease)
	if err != nil || job == nil {
		return err
	}
	leaseCtx, cancel := context.WithCancel(ctx)
	var renewal sync.WaitGroup
	defer renewal.Wait()
	defer cancel()
	renewal.Go(func() {
		s.renewLeaseUntilLost(leaseCtx, *job)
		cancel()
	})

	if err := s.runClaimedJob(leaseCtx, *job); err != nil {
		return err
	}
	s.queue.PublishJobEnd(ctx, key)
	return nil
}

// renewLeaseUntilLost returns when ctx ends, another worker has claimed job, or its encounter is deleted.
func (s *Service) renewLeaseUntilLost(ctx context.Context, job domain.DraftJob) {
	for {
		select {
		case <-ctx.Done():
			return
		case <-time.After(s.timeouts.Lease / renewalsPerLease):
		}
		// An error is not a loss: while PostgreSQL is down, no other worker can claim the job either.
		if isHeld, err := s.store.RenewDraftLease(ctx, job, s.timeouts.Lease); err == nil && !isHeld {
			return
		}
	}
}

func (s *Service) runClaimedJob(ctx context.Context, job domain.DraftJob) error {
	if job.AttemptCount > maxAttemptCount {
		return s.failJob(ctx, job, domain.Errorf(domain.CodeModelFailed, "the job was interrupted %d times", maxAttemptCount))
	}
	noteType, sources, err := s.readSources(ctx, job.DraftRequest)
	if err != nil {
		return err
	}
	if !job.CanReplace(sources.StoredNote) {
		return s.store.FinishDraftJob(ctx, job, nil)
	}
	transcript, err := buildTranscript(sources.Visits, job.TimeZone)
	if err != nil {
		// The visits changed while the job was queued. Without a job, the waiting
		// request validates them again and its requestId stays usable.
		return s.store.DeleteDraftJob(ctx, job)
	}

	modelCtx, cancel := context.WithTimeout(ctx, s.timeouts.Job)
	defer cancel()
	note, err := ComposeNote(modelCtx, s.drafter, transcript, noteType, ChooseLanguages(job.Language, sources.ClinicianLanguage))
	if ctx.Err() != nil {
		return ctx.Err()
	}
	if err != nil {
		return s.failJob(ctx, job, err)
	}
	note.TranscriptVersion = new(transcript.computeVersion())
	return s.store.CommitDraft(ctx, job, s.addNoteMetadata(note, job.DraftRequest, sources))
}

func (s *Service) addNoteMetadata(note domain.Note, request domain.DraftRequest, sources domain.DraftSources) domain.Note {
	now := s.getNow().UTC().Truncate(time.Millisecond)
	note.ID = request.GetNoteID()
	note.EncounterID = request.EncounterID
	note.Status = domain.NoteStatusDraft
	note.ModelRequestID = &request.RequestID
	note.DraftedAt = &now
	for _, visit := range sources.Visits {
		note.SourceEncounterIDs = append(note.SourceEncounterIDs, visit.Encounter.ID)
	}
	note.Version = 1
	if sources.StoredNote != nil {
		note.Version = sources.StoredNote.Version
	}
	note.UpdatedAt = now
	if request.BaseUpdatedAt != nil {
		// The smallest step, so that an edit made offline during the job still wins.
		note.UpdatedAt = request.BaseUpdatedAt.Add(time.Millisecond)
	}
	return note
}

func (s *Service) failJob(ctx context.Context, job domain.DraftJob, cause error) error {
	s.logger.ErrorContext(ctx, "draft failed", "userId", job.UserID, "draftRequestId", job.RequestID, "error", cause)
	failure, isDomainError := errors.AsType[*domain.Error](cause)
	if errors.Is(cause, context.DeadlineExceeded) {
		failure = domain.Errorf(domain.CodeModelTimeout, "the model did not reply before the timeout")
	} else if !isDomainError {
		failure = domain.Errorf(domain.CodeModelFailed, "the model call failed")
	}
	return s.store.FinishDraftJob(ctx, job, failure)
}
