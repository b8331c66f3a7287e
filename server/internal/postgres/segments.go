package postgres

import (
	"context"
	"time"

	"github.com/jackc/pgx/v5"

	"windrow/server/internal/domain"
)

const segmentColumns = `id, encounter_id, segment_index, start_ms, end_ms, speaker, language, text,
	source, updated_at`

func scanSegment(row pgx.CollectableRow) (domain.TranscriptSegment, error) {
	var s domain.TranscriptSegment
	err := row.Scan(&s.ID, &s.EncounterID, &s.Index, &s.StartMs, &s.EndMs, &s.Speaker, &s.Language, &s.Text,
		&s.Source, &s.UpdatedAt)
	return s, err
}

// UpsertSegments stores each uploaded segment whose UpdatedAt is the newest, or stores
// nothing and fails. The segments have distinct ids and all belong to encounterID.
func (s *Store) UpsertSegments(
	ctx context.Context, userID, encounterID string, uploaded []domain.TranscriptSegment,
) (domain.SegmentBatchResult, error) {
	var result domain.SegmentBatchResult
	err := s.runWithUserLock(ctx, userID, func(tx *userTx) error {
		stored, err := tx.getStoredSegments(ctx, encounterID, uploaded)
		if err != nil {
			return err
		}
		if result, err = domain.MergeSegments(stored, uploaded); err != nil {
			return err
		}
		tx.saveSegments(result.Accepted)
		return nil
	})
	return result, err
}

func (tx *userTx) getStoredSegments(
	ctx context.Context, encounterID string, uploaded []domain.TranscriptSegment,
) (domain.StoredSegments, error) {
	ids := make([]string, len(uploaded))
	for i, segment := range uploaded {
		ids[i] = segment.ID
	}

	var stored domain.StoredSegments
	var hasEncounter bool
	batch := &pgx.Batch{}
	batch.Queue(`
		SELECT EXISTS (SELECT FROM encounters WHERE user_id = $1 AND id = $2),
			(SELECT count(*) FROM segments WHERE user_id = $1 AND encounter_id = $2)`,
		tx.userID, encounterID).QueryRow(scanInto(&hasEncounter, &stored.EncounterSegmentCount))
	// These subqueries force one index lookup per id. With id = ANY, a plan cached while the
	// table was small reads all of it.
	batch.Queue(`
		SELECT stored.* FROM unnest($2::text[]) AS uploaded (id),
		LATERAL (SELECT `+segmentColumns+` FROM segments WHERE user_id = $1 AND id = uploaded.id LIMIT 1) AS stored`,
		tx.userID, ids).Query(collectInto(&stored.Segments, scanSegment))
	batch.Queue(`
		SELECT id FROM unnest($3::text[]) AS uploaded (id)
		WHERE (SELECT true FROM tombstones WHERE user_id = $1 AND entity = $2 AND id = uploaded.id)`,
		tx.userID, domain.EntitySegment, ids).Query(collectInto(&stored.DeletedIDs, pgx.RowTo[string]))
	err := tx.conn.SendBatch(ctx, batch).Close()
	if err == nil && !hasEncounter {
		// getEncounter's error tells a deleted encounter from an unknown one.
		_, err = tx.getEncounter(ctx, encounterID)
	}
	return stored, err
}

// saveSegments sends one array per column, so a batch of any size is one statement.
func (tx *userTx) saveSegments(segments []domain.TranscriptSegment) {
	if len(segments) == 0 {
		return
	}
	var (
		ids, encounterIDs, speakers, languages, texts, sources []string
		indexes, startTimesMs, endTimesMs                      []int
		updateTimes                                            []time.Time
		revisions                                              []int64
	)
	for _, segment := range segments {
		ids = append(ids, segment.ID)
		encounterIDs = append(encounterIDs, segment.EncounterID)
		indexes = append(indexes, segment.Index)
		startTimesMs = append(startTimesMs, segment.StartMs)
		endTimesMs = append(endTimesMs, segment.EndMs)
		speakers = append(speakers, segment.Speaker)
		languages = append(languages, segment.Language)
		texts = append(texts, segment.Text)
		sources = append(sources, segment.Source)
		updateTimes = append(updateTimes, segment.UpdatedAt)
		revisions = append(revisions, tx.allocateRevision())
	}
	tx.pendingWrites.Queue(`
		INSERT INTO segments (user_id, `+segmentColumns+`, revision)
		SELECT $1, * FROM unnest($2::text[], $3::text[], $4::integer[], $5::integer[], $6::integer[],
			$7::text[], $8::text[], $9::text[], $10::text[], $11::timestamptz[], $12::bigint[])
		ON CONFLICT (user_id, id) DO UPDATE SET
			segment_index = excluded.segment_index, start_ms = excluded.start_ms, end_ms = excluded.end_ms,
			speaker = excluded.speaker, language = excluded.language, text = excluded.text,
			source = excluded.source, updated_at = excluded.updated_at, revision = excluded.revision`,
		tx.userID, ids, encounterIDs, indexes, startTimesMs, endTimesMs,
		speakers, languages, texts, sources, updateTimes, revisions)
}
