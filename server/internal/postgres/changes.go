package postgres

import (
	"context"
	"errors"

	"github.com/jackc/pgx/v5"

	"windrow/server/internal/domain"
)

// A full page gzips to about 50 KB, which takes 4 s at 100 kbit/s.
const (
	maxPageRowCount  = 1000
	maxPageSizeBytes = 256 << 10
)

// The constants approximate the JSON size of each row's field names and short fields.
const selectChangeSizesSQL = `
	(SELECT revision, 450 + coalesce(octet_length(reason), 0) FROM encounters
		WHERE user_id = $1 AND revision > $2 ORDER BY revision LIMIT $3)
	UNION ALL
	(SELECT revision, 220 + octet_length(text) FROM segments
		WHERE user_id = $1 AND revision > $2 ORDER BY revision LIMIT $3)
	UNION ALL
	(SELECT revision, 450 + json_size_bytes FROM notes
		WHERE user_id = $1 AND revision > $2 ORDER BY revision LIMIT $3)
	UNION ALL
	(SELECT revision, 50 FROM tombstones
		WHERE user_id = $1 AND revision > $2 ORDER BY revision LIMIT $3)
	ORDER BY revision LIMIT $3`

type changeSize struct {
	Revision  int64
	SizeBytes int
}

// ListChanges returns the first page of userID's changes after since.
func (s *Store) ListChanges(ctx context.Context, userID string, since domain.Cursor) (domain.ChangePage, error) {
	userRevision, sizes, err := s.readChangeSizes(ctx, userID, since.Revision)
	switch {
	case err != nil:
		return domain.ChangePage{}, err
	case s.predatesRestore(since, userRevision):
		page, err := s.ListChanges(ctx, userID, domain.Cursor{})
		page.IsReset = true
		return page, err
	case len(sizes) == 0:
		return domain.ChangePage{Cursor: s.BuildCursor(userRevision)}, nil
	default:
		return s.readPage(ctx, userID, since.Revision, findPageEnd(sizes, userRevision))
	}
}

// readChangeSizes reads userRevision first, so sizes omits no row at or below it.
func (s *Store) readChangeSizes(
	ctx context.Context, userID string, sinceRevision int64,
) (userRevision int64, sizes []changeSize, err error) {
	batch := &pgx.Batch{}
	batch.Queue(`SELECT revision FROM users WHERE id = $1`, userID).QueryRow(scanInto(&userRevision))
	batch.Queue(selectChangeSizesSQL, userID, sinceRevision, maxPageRowCount+1).
		Query(collectInto(&sizes, pgx.RowToStructByPos[changeSize]))
	err = s.pool.SendBatch(ctx, batch).Close()
	if errors.Is(err, pgx.ErrNoRows) {
		err = domain.ErrAccountDeleted
	}
	return userRevision, sizes, translateError(err)
}

// BuildCursor returns the cursor of a device that has every change up to revision.
func (s *Store) BuildCursor(revision int64) domain.Cursor {
	return domain.Cursor{Revision: revision, DeploymentID: s.deploymentID}
}

// predatesRestore also detects a restore without FinishRestore, until userRevision reaches the cursor's again.
func (s *Store) predatesRestore(cursor domain.Cursor, userRevision int64) bool {
	return cursor != domain.Cursor{} && (cursor.DeploymentID != s.deploymentID || cursor.Revision > userRevision)
}

// findPageEnd returns the page's last revision. The first row is included whatever its size.
func findPageEnd(sizes []changeSize, userRevision int64) int64 {
	pageSizeBytes := 0
	for i, size := range sizes {
		pageSizeBytes += size.SizeBytes
		if i == maxPageRowCount || (i > 0 && pageSizeBytes > maxPageSizeBytes) {
			return sizes[i-1].Revision
		}
	}
	return userRevision
}

// readPage needs no snapshot: a row that changes meanwhile moves past lastRevision, and
// the user's revision is read last, so HasMore covers that row.
func (s *Store) readPage(ctx context.Context, userID string, sinceRevision, lastRevision int64) (domain.ChangePage, error) {
	page := domain.ChangePage{Cursor: s.BuildCursor(lastRevision)}
	batch := &pgx.Batch{}
	queueSelect := func(columns, table string) *pgx.QueuedQuery {
		return batch.Queue(`SELECT `+columns+` FROM `+table+`
			WHERE user_id = $1 AND revision > $2 AND revision <= $3 ORDER BY revision`,
			userID, sinceRevision, lastRevision)
	}
	queueSelect(encounterColumns, "encounters").Query(collectInto(&page.Encounters, scanEncounter))
	queueSelect(segmentColumns, "segments").Query(collectInto(&page.Segments, scanSegment))
	queueSelect(noteColumns, "notes").Query(collectInto(&page.Notes, scanNote))
	queueSelect("entity, id", "tombstones").Query(collectInto(&page.Tombstones, pgx.RowToStructByPos[domain.Tombstone]))
	batch.Queue(`SELECT EXISTS (SELECT FROM users WHERE id = $1 AND revision > $2)`, userID, lastRevision).
		QueryRow(scanInto(&page.HasMore))
	err := s.pool.SendBatch(ctx, batch).Close()
	return page, translateError(err)
}
