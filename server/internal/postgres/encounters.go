package postgres

import (
	"context"

	"github.com/jackc/pgx/v5"

	"windrow/server/internal/domain"
)

const encounterColumns = `user_id, id, patient_label, setting, reason, spoken_languages, status,
	started_at, ended_at, duration_sec, admission_id, failed_chunk_count, updated_at`

func scanEncounter(row pgx.CollectableRow) (domain.Encounter, error) {
	var e domain.Encounter
	err := row.Scan(&e.UserID, &e.ID, &e.PatientLabel, &e.Setting, &e.Reason, &e.SpokenLanguages, &e.Status,
		&e.StartedAt, &e.EndedAt, &e.DurationSec, &e.AdmissionID, &e.FailedChunkCount, &e.UpdatedAt)
	return e, err
}

// UpsertEncounter stores uploaded if its UpdatedAt is the newest, and returns the row that won.
func (s *Store) UpsertEncounter(ctx context.Context, userID string, uploaded domain.Encounter) (domain.Encounter, error) {
	uploaded.UserID = userID
	winner := uploaded
	err := s.runWithUserLock(ctx, userID, func(tx *userTx) error {
		stored, err := tx.findEncounter(ctx, uploaded.ID)
		if err != nil {
			return err
		}
		if stored != nil && !uploaded.UpdatedAt.After(stored.UpdatedAt) {
			winner = *stored
			return nil
		}
		tx.saveEncounter(uploaded)
		return nil
	})
	return winner, err
}

// getEncounter fails with CodeDeleted when id has a tombstone, and with CodeNotFound when it is unknown.
func (tx *userTx) getEncounter(ctx context.Context, id string) (domain.Encounter, error) {
	encounter, err := tx.findEncounter(ctx, id)
	if err != nil {
		return domain.Encounter{}, err
	}
	if encounter == nil {
		return domain.Encounter{}, domain.Errorf(domain.CodeNotFound, "encounter %s does not exist", id)
	}
	return *encounter, nil
}

// findEncounter returns nil when id is unknown, and fails with CodeDeleted when it has a tombstone.
func (tx *userTx) findEncounter(ctx context.Context, id string) (*domain.Encounter, error) {
	encounter, err := queryOptionalRow(ctx, tx.conn, scanEncounter,
		`SELECT `+encounterColumns+` FROM encounters WHERE user_id = $1 AND id = $2`, tx.userID, id)
	if err != nil || encounter != nil {
		return encounter, err
	}
	return nil, tx.requireNoTombstone(ctx, domain.EntityEncounter, id)
}

func (tx *userTx) saveEncounter(e domain.Encounter) {
	tx.pendingWrites.Queue(`
		INSERT INTO encounters (`+encounterColumns+`, revision)
		VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14)
		ON CONFLICT (user_id, id) DO UPDATE SET
			patient_label = $3, setting = $4, reason = $5, spoken_languages = $6, status = $7,
			started_at = $8, ended_at = $9, duration_sec = $10, admission_id = $11,
			failed_chunk_count = $12, updated_at = $13, revision = $14`,
		tx.userID, e.ID, e.PatientLabel, e.Setting, e.Reason, e.SpokenLanguages, e.Status,
		e.StartedAt, e.EndedAt, e.DurationSec, e.AdmissionID,
		e.FailedChunkCount, e.UpdatedAt, tx.allocateRevision())
}
