package postgres

import (
	"context"

	"windrow/server/internal/domain"
)

// ReadDraftSources reads under the user's lock, so an encounter's status and its segments agree.
// With spansAdmission, the visits include the admission's earlier encounters.
func (s *Store) ReadDraftSources(
	ctx context.Context, request domain.DraftRequest, spansAdmission bool,
) (domain.DraftSources, error) {
	var sources domain.DraftSources
	err := s.runWithUserLock(ctx, request.UserID, func(tx *userTx) error {
		user, err := getUser(ctx, tx.conn, tx.userID)
		if err != nil {
			return err
		}
		sources.ClinicianLanguage = user.OutputLanguage
		encounters, err := tx.listSourceEncounters(ctx, request.EncounterID, spansAdmission)
		if err != nil {
			return err
		}
		for _, encounter := range encounters {
			segments, err := tx.listSegmentsInSpokenOrder(ctx, encounter.ID)
			if err != nil {
				return err
			}
			sources.Visits = append(sources.Visits, domain.Visit{Encounter: encounter, Segments: segments})
		}
		sources.StoredNote, err = tx.findNote(ctx, request.GetNoteID())
		return err
	})
	return sources, err
}

// GetRequestedNote returns the stored note of request, or CodeDeleted when there is none.
func (s *Store) GetRequestedNote(ctx context.Context, request domain.DraftRequest) (domain.Note, error) {
	note, err := queryOptionalRow(ctx, s.pool, scanNote, selectNoteSQL, request.UserID, request.GetNoteID())
	if err != nil {
		return domain.Note{}, translateError(err)
	}
	if note == nil {
		return domain.Note{}, domain.NewDeletedError(domain.EntityNote, request.GetNoteID())
	}
	return *note, nil
}

func (tx *userTx) listSourceEncounters(ctx context.Context, encounterID string, spansAdmission bool) ([]domain.Encounter, error) {
	encounter, err := tx.getEncounter(ctx, encounterID)
	if err != nil {
		return nil, err
	}
	if !spansAdmission || encounter.AdmissionID == nil {
		return []domain.Encounter{encounter}, nil
	}
	return queryRows(ctx, tx.conn, scanEncounter, `
		SELECT `+encounterColumns+` FROM encounters
		WHERE user_id = $1 AND admission_id = $2 AND (started_at, id) <= ($3, $4)
		ORDER BY started_at, id`,
		tx.userID, encounter.AdmissionID, encounter.StartedAt, encounter.ID)
}

func (tx *userTx) listSegmentsInSpokenOrder(ctx context.Context, encounterID string) ([]domain.TranscriptSegment, error) {
	return queryRows(ctx, tx.conn, scanSegment, `
		SELECT `+segmentColumns+` FROM segments
		WHERE user_id = $1 AND encounter_id = $2
		ORDER BY start_ms, segment_index, id`,
		tx.userID, encounterID)
}
