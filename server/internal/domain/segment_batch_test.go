package domain

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func buildBatch(text string, updatedAtMs int64) []TranscriptSegment {
	return []TranscriptSegment{{ID: "s1", EncounterID: "e1", Text: text, UpdatedAt: time.UnixMilli(updatedAtMs)}}
}

func TestMergeReportsTheStoredSegmentOnATieWithDifferentText(t *testing.T) {
	stored := buildBatch("ten milligrams", 1000)

	result, err := MergeSegments(StoredSegments{Segments: stored}, buildBatch("five milligrams", 1000))

	require.NoError(t, err)
	assert.Equal(t, stored, result.Winners)
	assert.Empty(t, result.Accepted)
}

func TestMergeAcceptsAnEditInAFullEncounter(t *testing.T) {
	stored := StoredSegments{Segments: buildBatch("ten milligrams", 1000), EncounterSegmentCount: MaxSegmentCount}
	edited := buildBatch("five milligrams", 1001)

	result, err := MergeSegments(stored, edited)

	require.NoError(t, err)
	assert.Equal(t, edited, result.Accepted)
}

func TestInvalidSegmentOfABatchIsNamedByItsIndex(t *testing.T) {
	err := NormalizeSegmentBatch("e1", buildBatch("a\x00b", 1000))

	assert.ErrorContains(t, err, "segments.0.text contains a NUL character")
}
