package test

import (
	"fmt"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"windrow/server/internal/domain"
	"windrow/server/internal/llm/llmtest"
	"windrow/server/internal/openapi"
)

// buildAdmissionVisit returns encounter <admissionID>-day<dayNumber>. All have the same patient label.
func buildAdmissionVisit(admissionID string, dayNumber int) openapi.Encounter {
	encounter := BuildEncounter(fmt.Sprintf("%s-day%d", admissionID, dayNumber))
	encounter.Setting = openapi.SettingHospital
	encounter.AdmissionID = &admissionID
	encounter.StartedAt = BaseTime.AddDate(0, 0, dayNumber-1)
	return encounter
}

func uploadVisit(client Client, encounter openapi.Encounter, texts ...string) {
	client.UploadEncounter(encounter)
	segments := BuildSegments(encounter.ID, len(texts))
	for index, text := range texts {
		segments[index].Text = text
	}
	client.UploadSegments(segments...)
}

// uploadThreeDayAdmission uploads out of date order. No day has 20 words by itself.
func uploadThreeDayAdmission(client Client) Client {
	uploadVisit(client, buildAdmissionVisit("a", 3), "Your breathing is better, so you can go home today.")
	uploadVisit(client, buildAdmissionVisit("a", 1), "We are starting furosemide twenty milligrams once a day.")
	uploadVisit(client, buildAdmissionVisit("a", 2), "We are increasing the furosemide to forty milligrams once a day.")
	return client
}

func buildDischargeRequest(encounterID string) openapi.DraftRequest {
	return openapi.DraftRequest{EncounterID: encounterID, Type: openapi.NoteTypeDischarge, Language: "en"}
}

func TestAdmissionReachesTheModelInOrderAndDatedInTheRequestsTimeZone(t *testing.T) {
	t.Parallel()
	endpoint := llmtest.StartEndpoint(t, llmtest.DraftStatements())
	client := uploadThreeDayAdmission(StartServer(t, useModel(endpoint)).SignIn(leeEmail))
	request := buildDischargeRequest("a-day3")
	request.TimeZone = new("Pacific/Pago_Pago")

	client.draftNote(request)

	assert.Contains(t, endpoint.ListCalls()[0].GetPrompt(), `<transcript>
Visit 1 of 3, Sunday 2026-03-01 23:00
[1] clinician: We are starting furosemide twenty milligrams once a day.
Visit 2 of 3, Monday 2026-03-02 23:00
[2] clinician: We are increasing the furosemide to forty milligrams once a day.
Visit 3 of 3, Tuesday 2026-03-03 23:00
[3] clinician: Your breathing is better, so you can go home today.
</transcript>`)
}

func TestSupersededDoseIsUnsupportedInMedicationsButNotInHospitalCourse(t *testing.T) {
	t.Parallel()
	const earlierDose, latestDose = "Furosemide 20 mg daily.", "Furosemide 40 mg daily."
	endpoint := llmtest.StartEndpoint(t, llmtest.DraftStatements(
		llmtest.Statement{SectionKey: "hospitalCourse", Citations: []int{1}, Text: earlierDose},
		llmtest.Statement{SectionKey: "medications", Citations: []int{1}, Text: earlierDose},
		llmtest.Statement{SectionKey: "medications", Citations: []int{2}, Text: latestDose},
	))
	client := uploadThreeDayAdmission(StartServer(t, useModel(endpoint)).SignIn(leeEmail))

	note := client.draftNote(buildDischargeRequest("a-day3"))

	hospitalCourse, medications := note.Sections[1], note.Sections[3]
	assert.Equal(t, earlierDose, hospitalCourse.Body)
	assert.Equal(t, latestDose, medications.Body)
	assert.Equal(t, &[]openapi.Statement{{Text: earlierDose, SegmentIds: []string{"a-day1-segment-0"}, Reason: new("superseded")}},
		medications.UnsupportedStatements)
}

func TestOnlyDischargeAndHandoffUseTheAdmissionsEarlierEncounters(t *testing.T) {
	t.Parallel()
	client := signInToNewServer(t)
	for dayNumber := 1; dayNumber <= 3; dayNumber++ {
		uploadVisit(client, buildAdmissionVisit("a", dayNumber), strings.Repeat("word ", 20))
	}

	for noteType, expectedIDs := range map[openapi.NoteType][]string{
		openapi.NoteTypeDischarge:  {"a-day1", "a-day2"},
		openapi.NoteTypeHandoff:    {"a-day1", "a-day2"},
		openapi.NoteTypeAfterVisit: {"a-day2"},
		openapi.NoteTypeProgress:   {"a-day2"},
	} {
		note := client.draftNote(openapi.DraftRequest{EncounterID: "a-day2", Type: noteType, Language: "en"})

		assert.Equal(t, &expectedIDs, note.SourceEncounterIds, noteType)
	}
}

func TestDraftExcludesAnotherAdmissionWithTheSameLabel(t *testing.T) {
	t.Parallel()
	client := uploadThreeDayAdmission(signInToNewServer(t))
	uploadVisit(client, buildAdmissionVisit("b", 4), strings.Repeat("word ", 20))

	assert.Equal(t, &[]string{"b-day4"}, client.draftNote(buildDischargeRequest("b-day4")).SourceEncounterIds)
}

func TestDraftExcludesAnotherUsersAdmissionWithTheSameID(t *testing.T) {
	t.Parallel()
	endpoint := llmtest.StartEndpoint(t, llmtest.DraftStatements())
	server := StartServer(t, useModel(endpoint))
	uploadThreeDayAdmission(server.SignIn(leeEmail))
	otherClient := server.SignIn(ortizEmail)
	uploadVisit(otherClient, buildAdmissionVisit("a", 2), strings.Repeat("word ", 20))

	otherClient.draftNote(buildDischargeRequest("a-day2"))

	assert.NotContains(t, endpoint.ListCalls()[0].GetPrompt(), "furosemide")
}

func TestDraftExcludesADeletedEncounterOfTheAdmission(t *testing.T) {
	t.Parallel()
	client := uploadThreeDayAdmission(signInToNewServer(t))
	client.Delete("/encounters/a-day1")

	assert.Equal(t, &[]string{"a-day2", "a-day3"}, client.draftNote(buildDischargeRequest("a-day3")).SourceEncounterIds)
}

func TestDraftReturns409WhileAnEarlierEncounterIsNotReady(t *testing.T) {
	t.Parallel()
	client := uploadThreeDayAdmission(signInToNewServer(t))
	unfinishedVisit := buildAdmissionVisit("a", 0)
	unfinishedVisit.Status = openapi.EncounterStatusTranscribing
	client.UploadEncounter(unfinishedVisit)

	RequireError(t, client.postDraft(buildDischargeRequest("a-day3")), http.StatusConflict, domain.CodeEncounterNotReady)
}

func TestFourteenDayAdmissionReachesTheModelWholeInWindows(t *testing.T) {
	t.Parallel()
	endpoint := llmtest.StartEndpoint(t, llmtest.DraftStatements())
	client := StartServer(t, useModel(endpoint)).SignIn(leeEmail)
	var spokenTexts []string
	for dayNumber := 1; dayNumber <= 14; dayNumber++ {
		texts := make([]string, 60)
		for index := range texts {
			texts[index] = fmt.Sprintf("This is sentence %d of the bedside conversation on day %d.", index, dayNumber)
		}
		uploadVisit(client, buildAdmissionVisit("a", dayNumber), texts...)
		spokenTexts = append(spokenTexts, texts...)
	}

	client.draftNote(buildDischargeRequest("a-day14"))

	var prompts strings.Builder
	for _, call := range endpoint.ListDraftCalls() {
		prompts.WriteString(call.GetPrompt())
	}
	assert.Greater(t, len(endpoint.ListDraftCalls()), 1)
	for _, text := range spokenTexts {
		require.True(t, strings.Contains(prompts.String(), text), text)
	}
}
