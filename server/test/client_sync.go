package test

import "windrow/server/internal/openapi"

// UploadEncounter returns the row that won.
func (c Client) UploadEncounter(encounter openapi.Encounter) openapi.Encounter {
	c.t.Helper()
	return Decode[openapi.Encounter](c.t, c.Put("/encounters/"+encounter.ID, encounter))
}

// UploadSegment returns the row that won.
func (c Client) UploadSegment(segment openapi.TranscriptSegment) openapi.TranscriptSegment {
	c.t.Helper()
	return Decode[openapi.TranscriptSegment](c.t, c.Put("/segments/"+segment.ID, segment))
}

// PutSegments sends one batch to the first segment's encounter.
func (c Client) PutSegments(segments ...openapi.TranscriptSegment) Response {
	c.t.Helper()
	return c.Put("/encounters/"+segments[0].EncounterID+"/segments", openapi.SegmentBatch{Segments: segments})
}

// UploadSegments is PutSegments that requires success.
func (c Client) UploadSegments(segments ...openapi.TranscriptSegment) openapi.SegmentBatchResult {
	c.t.Helper()
	return Decode[openapi.SegmentBatchResult](c.t, c.PutSegments(segments...))
}

// UploadNote returns the row that won.
func (c Client) UploadNote(note openapi.Note) openapi.Note {
	c.t.Helper()
	return Decode[openapi.Note](c.t, c.Put("/notes/"+note.ID, note))
}

// UploadEncounterWithChildren stores BuildEncounter, its first BuildSegment and its BuildNote.
func (c Client) UploadEncounterWithChildren(encounterID string) {
	c.t.Helper()
	c.UploadEncounter(BuildEncounter(encounterID))
	c.UploadSegment(BuildSegment(encounterID, 0))
	c.UploadNote(BuildNote(encounterID))
}

// PullPage returns one page. An empty cursor reads from the beginning.
func (c Client) PullPage(cursor string) openapi.SyncPage {
	c.t.Helper()
	return Decode[openapi.SyncPage](c.t, c.Get("/sync?since="+cursor))
}

// PullAllPages returns the pages from cursor to the first without hasMore.
func (c Client) PullAllPages(cursor string) []openapi.SyncPage {
	c.t.Helper()
	page := c.PullPage(cursor)
	pages := []openapi.SyncPage{page}
	for page.HasMore {
		page = c.PullPage(page.Cursor)
		pages = append(pages, page)
	}
	return pages
}

// GetCursor returns the cursor of a device that has pulled everything.
func (c Client) GetCursor() string {
	c.t.Helper()
	pages := c.PullAllPages("")
	return pages[len(pages)-1].Cursor
}
