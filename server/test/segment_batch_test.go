package test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"windrow/server/internal/domain"
	"windrow/server/internal/openapi"
)

var emptyBatchResult = openapi.SegmentBatchResult{Segments: []openapi.TranscriptSegment{}, DeletedIds: []string{}}

func editSegment(segment openapi.TranscriptSegment) openapi.TranscriptSegment {
	segment.Text = "Make that five milligrams."
	segment.UpdatedAt = segment.UpdatedAt.Add(time.Millisecond)
	return segment
}

func TestBatchStoresEverySegment(t *testing.T) {
	t.Parallel()
	client := signInWithEncounter(t)
	segments := BuildSegments("e1", maxBatchSize)

	result := client.UploadSegments(segments...)

	assert.Equal(t, emptyBatchResult, result)
	assert.Equal(t, segments, client.PullPage("").Segments)
}

func TestEmptyBatchIsAccepted(t *testing.T) {
	t.Parallel()

	response := signInWithEncounter(t).Put("/encounters/e1/segments", jsonObject{"segments": []any{}})

	assert.Equal(t, emptyBatchResult, Decode[openapi.SegmentBatchResult](t, response))
}

func TestRetriedBatchReportsNoWinnersAndMovesNoCursor(t *testing.T) {
	t.Parallel()
	client := signInWithEncounter(t)
	client.UploadSegments(BuildSegments("e1", 3)...)
	cursor := client.GetCursor()

	result := client.UploadSegments(BuildSegments("e1", 3)...)

	assert.Equal(t, emptyBatchResult, result)
	assert.Equal(t, cursor, client.GetCursor())
}

func TestEditThatOvertakesItsBatchIsKeptAndReported(t *testing.T) {
	t.Parallel()
	client := signInWithEncounter(t)
	batch := BuildSegments("e1", 2)
	edited := client.UploadSegment(editSegment(batch[0]))

	result := client.UploadSegments(batch...)

	assert.Equal(t, []openapi.TranscriptSegment{edited}, result.Segments)
	assert.Equal(t, []openapi.TranscriptSegment{edited, batch[1]}, client.PullPage("").Segments)
}

func TestBatchSkipsAndReportsADeletedSegment(t *testing.T) {
	t.Parallel()
	client := signInWithEncounter(t)
	batch := BuildSegments("e1", 2)
	client.Delete("/segments/" + batch[0].ID)

	result := client.UploadSegments(batch...)

	assert.Equal(t, []string{batch[0].ID}, result.DeletedIds)
	assert.Equal(t, batch[1:], client.PullPage("").Segments)
}

func TestSegmentCannotMoveToAnotherEncounter(t *testing.T) {
	t.Parallel()
	client := signInWithEncounter(t)
	client.UploadEncounter(BuildEncounter("e2"))
	moved := editSegment(client.UploadSegment(BuildSegment("e1", 0)))
	moved.EncounterID = "e2"

	response := client.PutSegments(BuildSegment("e2", 1), moved)

	requireInvalidField(t, response, "encounterId")
	assert.Equal(t, BuildSegments("e1", 1), client.PullPage("").Segments)
}

func TestEncounterRefusesSegment10001(t *testing.T) {
	t.Parallel()
	client := signInWithEncounter(t)
	uploadInBatches(client, BuildSegments("e1", domain.MaxSegmentCount))

	response := client.PutSegments(BuildSegment("e1", domain.MaxSegmentCount))

	requireInvalidField(t, response, "segments: segment count 10001 exceeds limit 10000")
}
