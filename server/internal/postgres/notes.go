package postgres

import (
	"context"

	"github.com/jackc/pgx/v5"

	"windrow/server/internal/domain"
)

const noteColumns = `id, encounter_id, type, language, sections, status, version, model_request_id,
	drafted_at, source_encounter_ids, transcript_version, reading_grade, omitted_medications, updated_at`

const selectNoteSQL = `SELECT ` + noteColumns + ` FROM notes WHERE user_id = $1 AND id = $2`

func scanNote(row pgx.CollectableRow) (domain.Note, error) {
	var n domain.Note
	err := row.Scan(&n.ID, &n.EncounterID, &n.Type, &n.Language, &n.Sections, &n.Status, &n.Version, &n.ModelRequestID,
		&n.DraftedAt, &n.SourceEncounterIDs, &n.TranscriptVersion, &n.ReadingGrade, &n.OmittedMedications, &n.UpdatedAt)
	return n, err
}

// UpsertNote stores uploaded if its UpdatedAt is the newest, and returns the row that won.
func (s *Store) UpsertNote(ctx context.Context, userID string, uploaded domain.Note) (domain.Note, error) {
	winner := uploaded
	err := s.runWithUserLock(ctx, userID, func(tx *userTx) error {
		if _, err := tx.getEncounter(ctx, uploaded.EncounterID); err != nil {
			return err
		}
		if err := tx.requireNoTombstone(ctx, domain.EntityNote, uploaded.ID); err != nil {
			return err
		}
		stored, err := tx.findNote(ctx, uploaded.ID)
		if err != nil {
			return err
		}
		if stored != nil && !uploaded.UpdatedAt.After(stored.UpdatedAt) {
			winner = *stored
			return nil
		}
		tx.saveNote(uploaded)
		return nil
	})
	return winner, err
}

// findNote returns nil when the user has no note with id.
func (tx *userTx) findNote(ctx context.Context, id string) (*domain.Note, error) {
	return queryOptionalRow(ctx, tx.conn, scanNote, selectNoteSQL, tx.userID, id)
}

// saveNote writes n with a new revision, whatever is stored.
func (tx *userTx) saveNote(n domain.Note) {
	tx.pendingWrites.Queue(`
		INSERT INTO notes (user_id, `+noteColumns+`, revision)
		VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15, $16)
		ON CONFLICT (user_id, id) DO UPDATE SET
			language = $5, sections = $6, status = $7, version = $8, model_request_id = $9,
			drafted_at = $10, source_encounter_ids = $11, transcript_version = $12, reading_grade = $13,
			omitted_medications = $14, updated_at = $15, revision = $16`,
		tx.userID, n.ID, n.EncounterID, n.Type, n.Language, n.Sections, n.Status, n.Version, n.ModelRequestID,
		n.DraftedAt, n.SourceEncounterIDs, n.TranscriptVersion, n.ReadingGrade,
		n.OmittedMedications, n.UpdatedAt, tx.allocateRevision())
}
