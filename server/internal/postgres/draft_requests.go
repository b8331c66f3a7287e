package postgres

import (
	"context"
	"time"

	"github.com/jackc/pgx/v5"

	"windrow/server/internal/domain"
)

// Leases use PostgreSQL's clock, which is the only one that all instances share.
const (
	draftJobColumns = `user_id, id, encounter_id, note_type, language, time_zone, base_updated_at,
		attempt_count, lease_expires_at > now(), is_finished, error_code, error_message`
	// isLatestAttempt excludes a worker whose job another worker has claimed since.
	isLatestAttempt = `user_id = $1 AND id = $2 AND attempt_count = $3`
)

func scanDraftJob(row pgx.CollectableRow) (domain.DraftJob, error) {
	var job domain.DraftJob
	var failure domain.Error
	err := row.Scan(&job.UserID, &job.RequestID, &job.EncounterID, &job.NoteType, &job.Language, &job.TimeZone,
		&job.BaseUpdatedAt, &job.AttemptCount, &job.IsLeased, &job.IsFinished, &failure.Code, &failure.Message)
	if failure.Code != "" {
		job.Failure = &failure
	}
	return job, err
}

// CreateDraftJob stores request, unless its key exists.
func (s *Store) CreateDraftJob(ctx context.Context, request domain.DraftRequest) error {
	return s.runWithUserLock(ctx, request.UserID, func(tx *userTx) error {
		if _, err := tx.getEncounter(ctx, request.EncounterID); err != nil {
			return err
		}
		_, err := tx.conn.Exec(ctx, `
			INSERT INTO draft_requests
				(user_id, id, encounter_id, note_type, language, time_zone, base_updated_at, requested_at_revision)
			VALUES ($1, $2, $3, $4, $5, $6, $7, $8)
			ON CONFLICT DO NOTHING`,
			request.UserID, request.RequestID, request.EncounterID, request.NoteType, request.Language,
			request.TimeZone, request.BaseUpdatedAt, tx.revision)
		return err
	})
}

// FindDraftJob returns nil when key does not exist.
func (s *Store) FindDraftJob(ctx context.Context, key domain.DraftRequestKey) (*domain.DraftJob, error) {
	job, err := queryOptionalRow(ctx, s.pool, scanDraftJob,
		`SELECT `+draftJobColumns+` FROM draft_requests WHERE user_id = $1 AND id = $2`, key.UserID, key.RequestID)
	return job, translateError(err)
}

// ListUnleasedDraftJobs returns up to maxCount unfinished jobs, of any user, that no worker holds.
func (s *Store) ListUnleasedDraftJobs(ctx context.Context, maxCount int) ([]domain.DraftRequestKey, error) {
	keys, err := queryRows(ctx, s.pool, pgx.RowToStructByPos[domain.DraftRequestKey],
		`SELECT user_id, id FROM draft_requests WHERE NOT is_finished AND lease_expires_at <= now() LIMIT $1`, maxCount)
	return keys, translateError(err)
}

// ClaimDraftJob leases the job to the caller. It returns nil when the job is absent, finished or leased.
func (s *Store) ClaimDraftJob(ctx context.Context, key domain.DraftRequestKey, lease time.Duration) (*domain.DraftJob, error) {
	job, err := queryOptionalRow(ctx, s.pool, scanDraftJob, `
		UPDATE draft_requests SET attempt_count = attempt_count + 1, lease_expires_at = now() + $3
		WHERE user_id = $1 AND id = $2 AND NOT is_finished AND lease_expires_at <= now()
		RETURNING `+draftJobColumns,
		key.UserID, key.RequestID, lease)
	return job, translateError(err)
}

// RenewDraftLease extends the lease, and reports whether the caller still holds it.
func (s *Store) RenewDraftLease(ctx context.Context, job domain.DraftJob, lease time.Duration) (isHeld bool, err error) {
	result, err := s.pool.Exec(ctx, `UPDATE draft_requests SET lease_expires_at = now() + $4 WHERE `+isLatestAttempt,
		job.UserID, job.RequestID, job.AttemptCount, lease)
	return result.RowsAffected() > 0, translateError(err)
}

// FinishDraftJob finishes job without a new note. failure may be nil.
func (s *Store) FinishDraftJob(ctx context.Context, job domain.DraftJob, failure *domain.Error) error {
	if failure == nil {
		failure = &domain.Error{}
	}
	_, err := s.pool.Exec(ctx,
		`UPDATE draft_requests SET is_finished = true, error_code = $4, error_message = $5 WHERE `+isLatestAttempt,
		job.UserID, job.RequestID, job.AttemptCount, failure.Code, failure.Message)
	return translateError(err)
}

// DeleteDraftJob makes the job's requestId new again.
func (s *Store) DeleteDraftJob(ctx context.Context, job domain.DraftJob) error {
	_, err := s.pool.Exec(ctx, `DELETE FROM draft_requests WHERE `+isLatestAttempt, job.UserID, job.RequestID, job.AttemptCount)
	return translateError(err)
}

// CommitDraft finishes job and saves note in one transaction. It discards note when the
// stored one was edited, finalized or deleted after the request.
func (s *Store) CommitDraft(ctx context.Context, job domain.DraftJob, note domain.Note) error {
	return s.runWithUserLock(ctx, job.UserID, func(tx *userTx) error {
		// Deleting the encounter deletes this row, so a missing row also covers the encounter's tombstone.
		requestedAtRevision, err := queryOptionalRow(ctx, tx.conn, pgx.RowTo[int64],
			`UPDATE draft_requests SET is_finished = true WHERE `+isLatestAttempt+` RETURNING requested_at_revision`,
			job.UserID, job.RequestID, job.AttemptCount)
		if err != nil || requestedAtRevision == nil {
			return err
		}
		_, err = tx.conn.Exec(ctx,
			`DELETE FROM tombstones WHERE user_id = $1 AND entity = $2 AND id = $3 AND revision <= $4`,
			job.UserID, domain.EntityNote, note.ID, *requestedAtRevision)
		if err != nil {
			return err
		}
		if hasTombstone, err := tx.hasTombstone(ctx, domain.EntityNote, note.ID); err != nil || hasTombstone {
			return err
		}
		storedNote, err := tx.findNote(ctx, note.ID)
		if err != nil || !job.CanReplace(storedNote) {
			return err
		}
		tx.saveNote(note)
		return nil
	})
}
