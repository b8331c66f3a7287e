package main

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"windrow/server/internal/llm/llmtest"
)

func evaluateScript(t *testing.T, script llmtest.Script) (draftsReport, error) {
	t.Setenv("LLM_BASE_URL", llmtest.StartEndpoint(t, script).BaseURL)
	t.Setenv("LLM_MODEL", "test-model")
	report, err := evaluateDrafts(t.Context(), []string{"-data", createDataDirectory(t, "empty.jsonl")})
	return report.(draftsReport), err
}

// draftOnlyAfterVisit writes one right and one wrong dose, and fails for every other note type.
func draftOnlyAfterVisit(call llmtest.Call) llmtest.Reply {
	if !call.IsEntailmentCheck() && !strings.Contains(call.GetPrompt(), "after-visit summary") {
		return llmtest.Reply{}
	}
	return llmtest.DraftStatements(
		llmtest.Statement{SectionKey: "medications", Citations: []int{2}, Text: "Take meloxicam 15 mg."},
		llmtest.Statement{SectionKey: "medications", Citations: []int{2}, Text: "Take meloxicam 50 mg."},
	)(call)
}

func TestDraftsReportsUnsupportedStatementsByReason(t *testing.T) {
	report, err := evaluateScript(t, draftOnlyAfterVisit)

	require.NoError(t, err)
	assert.Equal(t, 0.5, report.UnsupportedRate)
	assert.Equal(t, map[string]int{"dose": 1}, report.UnsupportedCountByReason)
}

func TestDraftsReportsTheReadingGradeOfPatientNotes(t *testing.T) {
	report, err := evaluateScript(t, draftOnlyAfterVisit)

	require.NoError(t, err)
	assert.Less(t, report.ByNoteType["afterVisit"].ReadingGrade.P50, 6.0)
}

func TestDraftsCountsAFailureWithoutItsLatency(t *testing.T) {
	report, err := evaluateScript(t, draftOnlyAfterVisit)

	require.NoError(t, err)
	assert.Equal(t, 1, report.ByNoteType["discharge"].FailureCount)
	assert.Nil(t, report.ByNoteType["discharge"].LatencyMs)
}

func TestDraftsFailsWhenEveryDraftFails(t *testing.T) {
	_, err := evaluateScript(t, llmtest.ReplyAlways(llmtest.Reply{}))

	assert.ErrorContains(t, err, "drafts failed")
}

func TestSampleEncountersSpacesTheSampleEvenly(t *testing.T) {
	encounters := []datasetEncounter{{ID: "a"}, {ID: "b"}, {ID: "c"}, {ID: "d"}}

	assert.Equal(t, []datasetEncounter{{ID: "a"}, {ID: "c"}}, sampleEncounters(encounters, 2))
}

func TestComputePercentilesUsesTheNearestRank(t *testing.T) {
	assert.Equal(t, &percentiles{P50: 20, P95: 40}, computePercentiles([]float64{40, 10, 30, 20}))
}
