package test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"windrow/server/internal/domain"
	"windrow/server/internal/llm/llmtest"
	"windrow/server/internal/openapi"
)

var lisinoprilStatement = llmtest.Statement{
	SectionKey: "recommendation", Citations: []int{1}, Text: "Continued: lisinopril 10 mg daily.",
}

func startProcessWithModel(deployment *Deployment, endpoint *llmtest.Endpoint) *Process {
	environment := deployment.BuildEnvironment()
	environment["LLM_BASE_URL"] = endpoint.BaseURL
	return deployment.StartProcess(environment)
}

func TestCommandDraftsThroughAChatCompletionsEndpoint(t *testing.T) {
	t.Parallel()
	process := startProcessWithModel(NewDeployment(t), llmtest.StartEndpoint(t, llmtest.DraftStatements(lisinoprilStatement)))

	note := signInWithTranscript(process.Server).draftNote(buildDraftRequest("r1"))

	assert.Equal(t, openapi.Section{
		Heading:               "Recommendation",
		Body:                  lisinoprilStatement.Text,
		Statements:            &[]openapi.Statement{{Text: lisinoprilStatement.Text, SegmentIds: []string{"e1-segment-0"}}},
		UnsupportedStatements: &[]openapi.Statement{},
	}, note.Sections[3])
}

func TestModelDoesNotReceiveThePatientLabel(t *testing.T) {
	t.Parallel()
	endpoint := llmtest.StartEndpoint(t, llmtest.DraftStatements(lisinoprilStatement))

	startDraftFixture(t, useModel(endpoint)).client.draftNote(buildDraftRequest("r1"))

	require.Len(t, endpoint.ListCalls(), 2)
	assert.NotContains(t, string(encodeJSON(t, endpoint.ListCalls())), BuildEncounter("e1").PatientLabel)
}

func TestCutOffReplyStoresNoPartialNote(t *testing.T) {
	t.Parallel()
	endpoint := llmtest.StartEndpoint(t, llmtest.ReplyAlways(llmtest.Reply{
		Content: `{"sections": {"situation": [{"citations": [1], "text": "On lisinopril."}], "back`, FinishReason: "length",
	}))
	client := startDraftFixture(t, useModel(endpoint)).client

	RequireError(t, client.postDraft(buildDraftRequest("r1")), http.StatusBadGateway, domain.CodeModelFailed)

	assert.Empty(t, client.PullPage("").Notes)
}

func TestModelErrorBodyReachesNeitherTheLogNorTheReply(t *testing.T) {
	t.Parallel()
	endpoint := llmtest.StartEndpoint(t, llmtest.ReplyAlways(llmtest.Reply{
		Status: http.StatusInternalServerError, Body: `{"error": {"message": "Failed to parse: lisinopril 10 mg"}}`,
	}))
	fixture := startDraftFixture(t, useModel(endpoint))

	message := RequireError(t, fixture.client.postDraft(buildDraftRequest("r1")), http.StatusBadGateway, domain.CodeModelFailed)

	logs := stopAndReadLogs(fixture.server)
	assert.Contains(t, logs, "status 500")
	assert.NotContains(t, logs+message, "lisinopril")
}
