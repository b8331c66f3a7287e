package test

import (
	"fmt"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"windrow/server/internal/domain"
	"windrow/server/internal/drafting"
	"windrow/server/internal/openapi"
)

func TestDraftReturnsTheSectionsOfEachNoteType(t *testing.T) {
	t.Parallel()
	client := startDraftFixture(t, disableDraftPolling).client

	for _, noteType := range drafting.ListNoteTypes() {
		note := client.draftNote(openapi.DraftRequest{EncounterID: "e1", Type: openapi.NoteType(noteType.Type), Language: "en"})

		require.Len(t, note.Sections, len(noteType.Sections))
		for index, section := range note.Sections {
			assert.Equal(t, noteType.Sections[index].Headings["en"], section.Heading)
			assert.Equal(t, FakeStatementText, section.Body)
		}
	}
}

func TestDraftRecordsWhatItWasMadeFrom(t *testing.T) {
	t.Parallel()

	note := startDraftFixture(t).client.draftNote(buildDraftRequest("r1"))

	assert.Equal(t, new("r1"), note.ModelRequestID)
	assert.Equal(t, &[]string{"e1"}, note.SourceEncounterIds)
	assert.Equal(t, new(fmt.Sprintf("2:%d", 2*BaseTime.UnixMilli())), note.TranscriptVersion)
	assert.NotNil(t, note.DraftedAt)
}

func TestDraftIsStoredAsVersionOneOfTheEncountersNote(t *testing.T) {
	t.Parallel()
	client := startDraftFixture(t).client

	note := client.draftNote(buildDraftRequest("r1"))

	assert.Equal(t, "e1-handoff", note.ID)
	assert.Equal(t, openapi.NoteStatusDraft, note.Status)
	assert.Equal(t, 1, note.Version)
	assert.Equal(t, []openapi.Note{note}, client.PullPage("").Notes)
}

func TestDraftCanBeUploadedAgain(t *testing.T) {
	t.Parallel()
	client := startDraftFixture(t).client
	finalNote := finalizeNote(client.draftNote(buildDraftRequest("r1")))

	assert.Equal(t, finalNote, client.UploadNote(finalNote))
}

func TestDraftAcceptsALanguageTagInAnyCase(t *testing.T) {
	t.Parallel()
	request := buildDraftRequest("r1")
	request.Language = "ES_mx"

	note := startDraftFixture(t).client.draftNote(request)

	assert.Equal(t, "es-MX", note.Language)
	assert.Equal(t, "Situación", note.Sections[0].Heading)
}

func TestDraftHasReviewTextOnlyOutsideTheCliniciansLanguage(t *testing.T) {
	t.Parallel()
	for language, expectedReviewText := range map[string]*string{"es": new(FakeStatementText), "en-GB": nil} {
		request := buildDraftRequest("r1")
		request.Language = language

		note := startDraftFixture(t).client.draftNote(request)

		assert.Equal(t, expectedReviewText, (*note.Sections[0].Statements)[0].ReviewText)
	}
}

func TestDraftReturns422WhenTheTranscriptHas19Words(t *testing.T) {
	t.Parallel()
	fixture := startDraftFixture(t)
	fixture.client.Delete("/segments/" + BuildSegment("e1", 1).ID)
	segment := BuildSegment("e1", 2)
	segment.Text = strings.Repeat("word ", 9)
	fixture.client.UploadSegment(segment)

	response := fixture.client.postDraft(buildDraftRequest("r1"))

	assert.Contains(t, RequireError(t, response, http.StatusUnprocessableEntity, domain.CodeTranscriptTooShort), "19")
	assert.Zero(t, fixture.drafter.CountDrafts())
}

func TestDraftReturns409UntilTheEncounterIsReady(t *testing.T) {
	t.Parallel()
	client := signInToNewServer(t)
	encounter := BuildEncounter("e1")
	encounter.Status, encounter.UpdatedAt = openapi.EncounterStatusTranscribing, BaseTime.AddDate(0, 0, -1)
	client.UploadEncounter(encounter)
	client.UploadSegments(BuildSegments("e1", 5)...)

	RequireError(t, client.postDraft(buildDraftRequest("r1")), http.StatusConflict, domain.CodeEncounterNotReady)

	client.UploadEncounter(BuildEncounter("e1"))
	RequireStatus(t, client.postDraft(buildDraftRequest("r1")), http.StatusOK)
}

func TestDraftReturns404ForAnotherUsersEncounterAndRequestID(t *testing.T) {
	t.Parallel()
	fixture := startDraftFixture(t)
	fixture.client.draftNote(buildDraftRequest("r1"))

	response := fixture.server.SignIn(ortizEmail).postDraft(buildDraftRequest("r1"))

	RequireError(t, response, http.StatusNotFound, domain.CodeNotFound)
}

func TestDraftNamesAnInvalidField(t *testing.T) {
	t.Parallel()
	client := startDraftFixture(t).client

	for fieldName, value := range map[string]string{
		"type":          "referral",
		"language":      "English, please",
		"timeZone":      "Mars/Olympus",
		"baseUpdatedAt": "9999-12-31T23:59:59.999Z",
		"encounterId":   strings.Repeat("e", 128),
	} {
		request := overrideProperties(t, buildDraftRequest("r1"), jsonObject{fieldName: value})

		requireInvalidField(t, client.postDraft(request), fieldName)
	}
}

func TestSimultaneousRequestsWithOneRequestIDRunTheModelOnce(t *testing.T) {
	t.Parallel()
	fixture := startDraftFixture(t)

	countByStatus := sendConcurrently(t, 10, func(int) (Response, error) {
		return fixture.client.TrySend(t.Context(), http.MethodPost, "/notes/draft", buildDraftRequest("r1"))
	})

	assert.Equal(t, map[int]int{http.StatusOK: 10}, countByStatus)
	assert.Equal(t, 1, fixture.drafter.CountDrafts())
}

func TestDraftRejectsARequestIDThatWasUsedForAnotherNote(t *testing.T) {
	t.Parallel()
	client := startDraftFixture(t).client
	request := buildDraftRequest("r1")
	client.draftNote(request)
	request.Type = openapi.NoteTypeDischarge

	requireInvalidField(t, client.postDraft(request), "requestId")
}
