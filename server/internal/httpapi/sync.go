package httpapi

import (
	"context"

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
	ListChanges(ctx context.Context, userID string, since domain.Cursor) (domain.ChangePage, error)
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
	since, err := domain.ParseCursor(getValueOrZero(params.Since))
	if err != nil {
		abortWithError(c, err)
		return
	}
	page, err := h.store.ListChanges(c.Request.Context(), getUserID(c), since)
	replyWithJSON(c, toAPISyncPage(page), err)
}

func (h *SyncHandler) deleteRow(c *gin.Context, entity domain.Entity, id string) {
	replyWithNoContent(c, h.store.DeleteRow(c.Request.Context(), getUserID(c), entity, id))
}

func toAPISyncPage(page domain.ChangePage) openapi.SyncPage {
	return openapi.SyncPage{
		Encounters: mapSlice(page.Encounters, toAPIEncounter),
		Segments:   mapSlice(page.Segments, toAPISegment),
		Notes:      mapSlice(page.Notes, toAPINote),
		Deletions:  mapSlice(page.Tombstones, toAPIDeletion),
		Cursor:     page.Cursor.String(),
		HasMore:    page.HasMore,
		IsReset:    omitZeroValue(page.IsReset),
	}
}

func toAPIDeletion(tombstone domain.Tombstone) openapi.Deletion {
	return openapi.Deletion{Entity: openapi.Entity(tombstone.Entity), ID: tombstone.ID}
}
