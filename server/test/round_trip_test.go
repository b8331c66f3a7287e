package test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"windrow/server/internal/openapi"
)

const markupText = `<img src=x> BP <140 & >90 '; -- "\ {a,b}`

func TestEditReplacesEveryEncounterField(t *testing.T) {
	t.Parallel()
	client := signInWithEncounter(t)
	edited := openapi.Encounter{
		ID:               "e1",
		UserID:           &client.User.ID,
		PatientLabel:     markupText,
		Setting:          openapi.SettingHospital,
		Reason:           new("Dolor torácico"),
		SpokenLanguages:  []string{"es-MX", "en"},
		Status:           openapi.EncounterStatusTranscribing,
		StartedAt:        BaseTime.Add(time.Second),
		EndedAt:          new(BaseTime.Add(time.Hour)),
		DurationSec:      3599,
		AdmissionID:      new("admission-1"),
		FailedChunkCount: new(2),
		UpdatedAt:        BaseTime.Add(100 * time.Millisecond),
	}

	client.UploadEncounter(edited)

	assert.Equal(t, []openapi.Encounter{edited}, client.PullPage("").Encounters)
}

func TestEditReplacesEverySegmentField(t *testing.T) {
	t.Parallel()
	client := signInWithEncounter(t)
	edited := openapi.TranscriptSegment{
		ID:          client.UploadSegment(BuildSegment("e1", 0)).ID,
		EncounterID: "e1",
		Index:       3,
		StartMs:     1200,
		EndMs:       2400,
		Speaker:     openapi.SpeakerPatient,
		Language:    "es",
		Text:        " " + markupText + "\n",
		Source:      openapi.SegmentSourceTyped,
		UpdatedAt:   BaseTime.Add(time.Millisecond),
	}

	client.UploadSegment(edited)

	assert.Equal(t, []openapi.TranscriptSegment{edited}, client.PullPage("").Segments)
}

func TestEditReplacesEveryNoteField(t *testing.T) {
	t.Parallel()
	client := signInWithEncounter(t)
	edited := client.UploadNote(BuildNote("e1"))
	edited.Language = "es"
	edited.Sections = []openapi.Section{{
		Heading:               "Situación",
		Body:                  markupText,
		Statements:            &[]openapi.Statement{{Text: "Estable.", SegmentIds: []string{"s1"}, ReviewText: new("Stable.")}},
		UnsupportedStatements: &[]openapi.Statement{{Text: "Toma 50 mg.", SegmentIds: []string{}, Reason: new("dose")}},
	}}
	edited.Status = openapi.NoteStatusFinal
	edited.Version = 2
	edited.ModelRequestID = new("request-1")
	edited.DraftedAt = new(BaseTime)
	edited.SourceEncounterIds = &[]string{"e0", "e1"}
	edited.TranscriptVersion = new("1:1772445600000")
	edited.ReadingGrade = new(5.8)
	edited.OmittedMedications = &[]openapi.Statement{{Text: "metformina", SegmentIds: []string{"s2"}}}
	edited.UpdatedAt = BaseTime.Add(time.Millisecond)

	client.UploadNote(edited)

	assert.Equal(t, []openapi.Note{edited}, client.PullPage("").Notes)
}

func TestNoteNeedsOnlyItsRequiredFields(t *testing.T) {
	t.Parallel()
	client := signInWithEncounter(t)

	response := client.Put("/notes/e1-discharge", jsonObject{
		"id": "e1-discharge", "encounterId": "e1", "type": "discharge", "language": "en", "status": "draft", "version": 1,
		"sections": []jsonObject{{"heading": "Follow-up", "body": "In two weeks."}}, "updatedAt": BaseTime,
	})

	assert.Equal(t, []openapi.Note{Decode[openapi.Note](t, response)}, client.PullPage("").Notes)
}

func TestTimestampsAreRepliedInUTCToTheMillisecond(t *testing.T) {
	t.Parallel()
	client := signInToNewServer(t)
	body := overrideProperties(t, BuildEncounter("e1"), jsonObject{"startedAt": "2026-03-02T11:00:00.123999+01:00"})

	for _, response := range []Response{client.Put("/encounters/e1", body), client.Get("/sync")} {
		assert.Contains(t, string(response.Body), `"startedAt":"2026-03-02T10:00:00.123Z"`)
	}
}

func TestLengthLimitsCountCodePoints(t *testing.T) {
	t.Parallel()
	client := signInToNewServer(t)
	encounter, segment, note := BuildEncounter("e1"), BuildSegment("e1", 0), BuildNote("e1")
	encounter.PatientLabel = strings.Repeat("😷", 60)
	segment.Text = strings.Repeat("😷", 4000)
	note.Sections[0].Body = strings.Repeat("😷", 20_000)

	assert.Equal(t, encounter.PatientLabel, client.UploadEncounter(encounter).PatientLabel)
	assert.Equal(t, segment, client.UploadSegment(segment))
	assert.Equal(t, note, client.UploadNote(note))
}

func TestLanguageTagsAreRepliedInCanonicalCase(t *testing.T) {
	t.Parallel()
	client := signInToNewServer(t)
	languages := jsonObject{"language": "ES_mx", "spokenLanguages": []string{"ES_mx"}}

	for _, row := range listSyncedRows("e1") {
		response := client.Put(row.path, overrideProperties(t, row.body, languages))

		assert.Contains(t, string(response.Body), `"es-MX"`, row.entity)
	}
}

func TestUnknownPropertiesAreIgnored(t *testing.T) {
	t.Parallel()
	body := overrideProperties(t, BuildEncounter("e1"), jsonObject{"syncState": "pending"})

	response := signInToNewServer(t).Put("/encounters/e1", body)

	RequireStatus(t, response, http.StatusOK)
	assert.NotContains(t, string(response.Body), "syncState")
}

func TestPropertyThatDiffersOnlyInCaseIsUnknown(t *testing.T) {
	t.Parallel()
	body := overrideProperties(t, BuildEncounter("e1"), jsonObject{"durationsec": -5})

	stored := Decode[openapi.Encounter](t, signInToNewServer(t).Put("/encounters/e1", body))

	assert.Equal(t, BuildEncounter("e1").DurationSec, stored.DurationSec)
}
