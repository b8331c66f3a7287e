package httpapi

import (
	"cmp"
	"net/http"

	"github.com/gin-gonic/gin"

	"windrow/server/internal/domain"
	"windrow/server/internal/openapi"
)

// UpsertSegments handles PUT /encounters/:id/segments.
func (h *SyncHandler) UpsertSegments(c *gin.Context, encounterID string) {
	var body openapi.SegmentBatch
	if !bindJSON(c, &body) {
		return
	}
	segments := mapSlice(body.Segments, toDomainSegment)
	if err := domain.NormalizeSegmentBatch(encounterID, segments); err != nil {
		abortWithError(c, err)
		return
	}
	result, err := h.store.UpsertSegments(c.Request.Context(), getUserID(c), encounterID, segments)
	reply := openapi.SegmentBatchResult{Segments: mapSlice(result.Winners, toAPISegment), DeletedIds: result.DeletedIDs}
	replyWithJSON(c, reply, err)
}

// UpsertSegment handles PUT /segments/:id as a batch of one.
func (h *SyncHandler) UpsertSegment(c *gin.Context, id string) {
	var body openapi.TranscriptSegment
	if !bindJSON(c, &body) {
		return
	}
	segment := toDomainSegment(body)
	if err := cmp.Or(requireMatchingID(id, body.ID), segment.Normalize()); err != nil {
		abortWithError(c, err)
		return
	}
	batch := []domain.TranscriptSegment{segment}
	result, err := h.store.UpsertSegments(c.Request.Context(), getUserID(c), segment.EncounterID, batch)
	switch {
	case err != nil:
		abortWithError(c, err)
	case len(result.DeletedIDs) > 0:
		abortWithError(c, domain.NewDeletedError(domain.EntitySegment, id))
	case len(result.Winners) > 0:
		c.JSON(http.StatusOK, toAPISegment(result.Winners[0]))
	default:
		c.JSON(http.StatusOK, toAPISegment(segment))
	}
}

// DeleteSegment handles DELETE /segments/:id.
func (h *SyncHandler) DeleteSegment(c *gin.Context, id string) {
	h.deleteRow(c, domain.EntitySegment, id)
}

func toDomainSegment(segment openapi.TranscriptSegment) domain.TranscriptSegment {
	return domain.TranscriptSegment{
		ID:          segment.ID,
		EncounterID: segment.EncounterID,
		Index:       segment.Index,
		StartMs:     segment.StartMs,
		EndMs:       segment.EndMs,
		Speaker:     string(segment.Speaker),
		Language:    segment.Language,
		Text:        segment.Text,
		Source:      string(segment.Source),
		UpdatedAt:   segment.UpdatedAt,
	}
}

func toAPISegment(segment domain.TranscriptSegment) openapi.TranscriptSegment {
	return openapi.TranscriptSegment{
		ID:          segment.ID,
		EncounterID: segment.EncounterID,
		Index:       segment.Index,
		StartMs:     segment.StartMs,
		EndMs:       segment.EndMs,
		Speaker:     openapi.Speaker(segment.Speaker),
		Language:    segment.Language,
		Text:        segment.Text,
		Source:      openapi.SegmentSource(segment.Source),
		UpdatedAt:   segment.UpdatedAt,
	}
}
