package httpapi

import (
	"context"
	"strconv"

	"github.com/gin-gonic/gin"

	"windrow/server/internal/domain"
	"windrow/server/internal/openapi"
)

// SyncStore reads and writes one user's synced rows.
type SyncStore interface {
	UpsertEncounter(ctx context.Context, userID string, encounter domain.Encounter) (domain.Encounter, error)
	UpsertSegments(
		ctx context.Context, userID, encounterID string, segments []domain.TranscriptSegment,
	) (domain.SegmentBatchResult, error)
	UpsertNote(ctx context.Context, userID string, note domain.Note) (domain.Note, error)
	DeleteRow(ctx context.Context, userID string, entity domain.Entity, id string) error
	ListChanges(ctx context.Context, userID string, sinceRevision int64) (domain.ChangePage, error)
}

// SyncHandler serves the uploads and deletions of encounters, segments and notes, and the pull.
type SyncHandler struct {
	store SyncStore
}

// NewSyncHandler returns a SyncHandler on store.
func NewSyncHandler(store SyncStore) *SyncHandler {
	return &SyncHandler{store: store}
}

// PullChanges handles GET /sync.
func (h *SyncHandler) PullChanges(c *gin.Context, params openapi.PullChangesParams) {
	sinceRevision, err := parseCursor(getValueOrZero(params.Since))
	if err != nil {
		abortWithError(c, err)
		return
	}
	page, err := h.store.ListChanges(c.Request.Context(), getUserID(c), sinceRevision)
	replyWithJSON(c, toAPISyncPage(page), err)
}

func (h *SyncHandler) deleteRow(c *gin.Context, entity domain.Entity, id string) {
	replyWithNoContent(c, h.store.DeleteRow(c.Request.Context(), getUserID(c), entity, id))
}

func formatCursor(revision int64) string {
	return strconv.FormatInt(revision, 10)
}

func parseCursor(cursor string) (revision int64, err error) {
	if cursor == "" {
		return 0, nil
	}
	revision, err = strconv.ParseInt(cursor, 10, 64)
	if err != nil || revision < 0 {
		return 0, domain.Errorf(domain.CodeInvalidRequest, "since is not a cursor from this server")
	}
	return revision, nil
}

func toAPISyncPage(page domain.ChangePage) openapi.SyncPage {
	return openapi.SyncPage{
		Encounters: mapSlice(page.Encounters, toAPIEncounter),
		Segments:   mapSlice(page.Segments, toAPISegment),
		Notes:      mapSlice(page.Notes, toAPINote),
		Deletions:  mapSlice(page.Tombstones, toAPIDeletion),
		Cursor:     formatCursor(page.LastRevision),
		HasMore:    page.HasMore,
	}
}

func toAPIDeletion(tombstone domain.Tombstone) openapi.Deletion {
	return openapi.Deletion{Entity: openapi.Entity(tombstone.Entity), ID: tombstone.ID}
}
