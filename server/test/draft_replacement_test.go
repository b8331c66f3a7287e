package test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"windrow/server/internal/domain"
	"windrow/server/internal/openapi"
)

func editNote(note openapi.Note) openapi.Note {
	note.Sections = BuildNote(note.EncounterID).Sections
	note.Sections[0].Body = "Typed by the clinician."
	note.UpdatedAt = note.UpdatedAt.Add(time.Second)
	return note
}

func finalizeNote(note openapi.Note) openapi.Note {
	note.Status = openapi.NoteStatusFinal
	note.UpdatedAt = note.UpdatedAt.Add(time.Second)
	return note
}

func TestRegenerationReplacesTheConfirmedNoteAndKeepsItsVersion(t *testing.T) {
	t.Parallel()
	client := startDraftFixture(t).client
	reopenedNote := BuildNote("e1")
	reopenedNote.Version = 2

	note := client.draftNote(buildRegenerationRequest(client.UploadNote(reopenedNote)))

	assert.Equal(t, FakeStatementText, note.Sections[0].Body)
	assert.Equal(t, 2, note.Version)
}

func TestRegenerationIsStampedOneMillisecondAfterItsBase(t *testing.T) {
	t.Parallel()
	client := startDraftFixture(t).client

	note := client.draftNote(buildRegenerationRequest(client.UploadNote(BuildNote("e1"))))

	assert.Equal(t, BaseTime.Add(time.Millisecond), note.UpdatedAt)
}

func TestDraftReturnsAStoredNoteThatItMayNotReplace(t *testing.T) {
	t.Parallel()
	original := BuildNote("e1")
	for name, testCase := range map[string]struct {
		storedNote openapi.Note
		request    openapi.DraftRequest
	}{
		"draft and no baseUpdatedAt":      {original, buildDraftRequest("r1")},
		"finalized on another device":     {finalizeNote(original), buildDraftRequest("r1")},
		"edited after the confirmation":   {editNote(original), buildRegenerationRequest(original)},
		"final with a matching updatedAt": {finalizeNote(original), buildRegenerationRequest(finalizeNote(original))},
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			fixture := startDraftFixture(t)
			fixture.client.UploadNote(testCase.storedNote)

			assert.Equal(t, testCase.storedNote, fixture.client.draftNote(testCase.request))
			assert.Zero(t, fixture.drafter.CountDrafts())
		})
	}
}

func TestSlowJobKeepsAChangeThatTheClinicianMadeMeanwhile(t *testing.T) {
	t.Parallel()
	for name, changeNote := range map[string]func(openapi.Note) openapi.Note{"edit": editNote, "finalize": finalizeNote} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			fixture := startDraftFixture(t)
			original := fixture.client.UploadNote(BuildNote("e1"))
			finishDraft := fixture.startBlockedDraft(buildRegenerationRequest(original))

			changedNote := fixture.client.UploadNote(changeNote(original))

			assert.Equal(t, changedNote, Decode[openapi.Note](t, finishDraft()))
		})
	}
}

func TestSlowJobDoesNotRestoreWhatWasDeletedMeanwhile(t *testing.T) {
	t.Parallel()
	for name, path := range map[string]string{"note": "/notes/e1-handoff", "encounter": "/encounters/e1"} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			fixture := startDraftFixture(t)
			finishDraft := fixture.startBlockedDraft(buildDraftRequest("r1"))

			fixture.client.Delete(path)

			RequireError(t, finishDraft(), http.StatusGone, domain.CodeDeleted)
			assert.Empty(t, fixture.client.PullPage("").Notes)
		})
	}
}

func TestNewDraftRequestClearsTheNotesTombstone(t *testing.T) {
	t.Parallel()
	client := startDraftFixture(t).client
	client.Delete("/notes/" + client.draftNote(buildDraftRequest("r1")).ID)

	note := client.draftNote(buildDraftRequest("r2"))

	page := client.PullPage("")
	assert.Equal(t, []openapi.Note{note}, page.Notes)
	assert.Empty(t, page.Deletions)
}

func TestRepeatedDraftRequestKeepsTheNotesTombstone(t *testing.T) {
	t.Parallel()
	client := startDraftFixture(t).client
	client.Delete("/notes/" + client.draftNote(buildDraftRequest("r1")).ID)

	RequireError(t, client.postDraft(buildDraftRequest("r1")), http.StatusGone, domain.CodeDeleted)
}

func TestFailedRegenerationKeepsThePreviousNote(t *testing.T) {
	t.Parallel()
	fixture := startDraftFixture(t)
	original := fixture.client.UploadNote(BuildNote("e1"))
	fixture.drafter.SetFailing(true)

	RequireStatus(t, fixture.client.postDraft(buildRegenerationRequest(original)), http.StatusBadGateway)

	assert.Equal(t, []openapi.Note{original}, fixture.client.PullPage("").Notes)
}
