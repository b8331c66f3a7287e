package domain

import "slices"

// MaxSegmentCount is the most segments that one encounter can hold.
const MaxSegmentCount = 10_000

// StoredSegments is what the server holds for the ids of an uploaded batch.
type StoredSegments struct {
	Segments   []TranscriptSegment
	DeletedIDs []string
	// EncounterSegmentCount counts all segments of the batch's encounter.
	EncounterSegmentCount int
}

// SegmentBatchResult is the outcome of an upload. A segment that is already stored
// exactly as uploaded is in none of the lists.
type SegmentBatchResult struct {
	// Accepted are the uploaded segments that are new, or newer than the stored ones.
	Accepted []TranscriptSegment
	// Winners are the stored segments that beat the uploaded ones.
	Winners []TranscriptSegment
	// DeletedIDs are the uploaded ids that have a tombstone.
	DeletedIDs []string
}

// NormalizeSegmentBatch normalizes segments in place, and requires distinct ids that
// all belong to encounterID.
func NormalizeSegmentBatch(encounterID string, segments []TranscriptSegment) error {
	seenIDs := make(map[string]bool, len(segments))
	for i := range segments {
		segment := &segments[i]
		if segment.EncounterID != encounterID {
			return Errorf(CodeInvalidRequest, "segments.%d.encounterId differs from the path's id", i)
		}
		if seenIDs[segment.ID] {
			return Errorf(CodeInvalidRequest, "segments.%d.id is already in the batch", i)
		}
		seenIDs[segment.ID] = true
		if err := segment.Normalize(); err != nil {
			return prefixFieldName("segments", i, err)
		}
	}
	return nil
}

// MergeSegments applies the sync rule to a batch: the newest UpdatedAt wins, and on a
// tie the stored row stays.
func MergeSegments(stored StoredSegments, uploaded []TranscriptSegment) (SegmentBatchResult, error) {
	storedByID := make(map[string]TranscriptSegment, len(stored.Segments))
	for _, segment := range stored.Segments {
		storedByID[segment.ID] = segment
	}

	result := SegmentBatchResult{DeletedIDs: []string{}}
	segmentCount := stored.EncounterSegmentCount
	for _, segment := range uploaded {
		storedSegment, isStored := storedByID[segment.ID]
		switch {
		case slices.Contains(stored.DeletedIDs, segment.ID):
			result.DeletedIDs = append(result.DeletedIDs, segment.ID)
		case !isStored:
			segmentCount++
			result.Accepted = append(result.Accepted, segment)
		case segment.EncounterID != storedSegment.EncounterID:
			return SegmentBatchResult{}, Errorf(CodeInvalidRequest, "encounterId of segment %s cannot change", segment.ID)
		case segment.UpdatedAt.After(storedSegment.UpdatedAt):
			result.Accepted = append(result.Accepted, segment)
		case !segment.Equal(storedSegment):
			result.Winners = append(result.Winners, storedSegment)
		}
	}
	if segmentCount > MaxSegmentCount {
		return SegmentBatchResult{}, Errorf(CodeInvalidRequest,
			"segments: segment count %d exceeds limit %d", segmentCount, MaxSegmentCount)
	}
	return result, nil
}
