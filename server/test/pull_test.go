package test

import (
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"windrow/server/internal/openapi"
)

func TestPullWithNothingNewKeepsTheCursor(t *testing.T) {
	t.Parallel()
	client := signInWithEncounter(t)
	cursor := client.GetCursor()

	page := client.PullPage(cursor)

	assert.Zero(t, countChanges(page))
	assert.Equal(t, cursor, page.Cursor)
	assert.False(t, page.HasMore)
}

func TestPullReturnsALateUploadWithAnOldUpdatedAt(t *testing.T) {
	t.Parallel()
	client := signInWithEncounter(t)
	cursor := client.GetCursor()
	lateEncounter := BuildEncounter("e2")
	lateEncounter.UpdatedAt = BaseTime.Add(-7 * day)

	stored := client.UploadEncounter(lateEncounter)

	assert.Equal(t, []openapi.Encounter{stored}, client.PullPage(cursor).Encounters)
}

func TestPagesHoldEachRowOnceAndAtMost1000Rows(t *testing.T) {
	t.Parallel()
	client := signInWithEncounter(t)
	segments := BuildSegments("e1", 2100)
	for i := range segments {
		segments[i].Text = "Yes."
	}
	uploadInBatches(client, segments)

	pages := client.PullAllPages("")

	require.Len(t, pages, 3)
	assert.Equal(t, 1000, countChanges(pages[0]))
	assert.Equal(t, segments, collectSegments(pages))
}

func TestPagesOfLongSegmentsAreBoundedBySize(t *testing.T) {
	t.Parallel()
	client := signInWithEncounter(t)
	segments := BuildSegments("e1", 100)
	for i := range segments {
		segments[i].Text = strings.Repeat("é", 4000)
	}
	client.UploadSegments(segments...)

	pages := client.PullAllPages("")

	assert.Len(t, collectSegments(pages), len(segments))
	for _, page := range pages {
		assert.LessOrEqual(t, len(encodeJSON(t, page)), 256<<10)
	}
}

func TestNoteLargerThanAPageGetsAPageOfItsOwn(t *testing.T) {
	t.Parallel()
	client := signInWithEncounter(t)
	note := BuildNote("e1")
	note.Sections[0].Body = strings.Repeat("a", 20_000)
	note.Sections = slices.Repeat(note.Sections, 20)
	client.UploadNote(note)
	client.UploadSegment(BuildSegment("e1", 0))

	pages := client.PullAllPages("")

	require.Len(t, pages, 3)
	assert.Equal(t, []openapi.Note{note}, pages[1].Notes)
}

func TestPullsDuringConcurrentUploadsMissNoRow(t *testing.T) {
	t.Parallel()
	client := signInWithEncounter(t)
	segments := BuildSegments("e1", 120)
	var uploads errgroup.Group
	for deviceSegments := range slices.Chunk(segments, 30) {
		uploads.Go(func() (err error) {
			for i := 0; i < len(deviceSegments) && err == nil; i++ {
				_, err = client.TrySend(t.Context(), http.MethodPut, "/segments/"+deviceSegments[i].ID, deviceSegments[i])
			}
			return err
		})
	}

	pages := []openapi.SyncPage{client.PullPage("")}
	for range 60 {
		pages = append(pages, client.PullPage(pages[len(pages)-1].Cursor))
	}
	require.NoError(t, uploads.Wait())
	pages = append(pages, client.PullPage(pages[len(pages)-1].Cursor))

	assert.ElementsMatch(t, segments, collectSegments(pages))
}

func TestPullIsNotResetWithoutARestore(t *testing.T) {
	t.Parallel()
	client := signInToNewServer(t)
	cursor := client.GetCursor()
	client.UploadEncounter(BuildEncounter("e1"))

	assert.Nil(t, client.PullPage("").IsReset)
	assert.Nil(t, client.PullPage(cursor).IsReset)
}

func TestPullRejectsAMalformedCursor(t *testing.T) {
	t.Parallel()
	client := signInToNewServer(t)

	for _, cursor := range []string{"2026-03-02T10:00:00Z", "-1", strings.Repeat("9", 30), strings.Repeat("9", 65)} {
		requireInvalidField(t, client.Get("/sync?since="+cursor), "since")
	}
}
