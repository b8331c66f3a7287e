package llm

import (
	"fmt"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"windrow/server/internal/domain"
	"windrow/server/internal/drafting"
	"windrow/server/internal/llm/llmtest"
)

// smallestContextTokens is the minimum of LLM_CONTEXT_TOKENS.
const smallestContextTokens = 4096

var (
	english       = drafting.Languages{Note: "en"}
	discharge, _  = drafting.FindNoteType("discharge")
	afterVisit, _ = drafting.FindNoteType("afterVisit")
)

func startDrafter(t *testing.T, script llmtest.Script) (*Drafter, *llmtest.Endpoint) {
	endpoint := llmtest.StartEndpoint(t, script)
	return NewDrafter(Config{BaseURL: endpoint.BaseURL, Model: "test-model", ContextTokens: smallestContextTokens}), endpoint
}

// buildTranscript returns one visit whose segment ids are segment-1, segment-2 and so on.
func buildTranscript(texts ...string) drafting.Transcript {
	visit := drafting.TranscriptVisit{StartedAt: time.Date(2027, time.January, 4, 8, 30, 0, 0, time.UTC)}
	for index, text := range texts {
		visit.Segments = append(visit.Segments, domain.TranscriptSegment{
			ID: fmt.Sprintf("segment-%d", index+1), Speaker: domain.SpeakerPatient, Text: text,
		})
	}
	return drafting.Transcript{Visits: []drafting.TranscriptVisit{visit}}
}

func buildNumberedTexts(format string, count int) []string {
	texts := make([]string, count)
	for index := range texts {
		texts[index] = fmt.Sprintf(format, index+1)
	}
	return texts
}

func buildLongTranscript(segmentCount int) drafting.Transcript {
	return buildTranscript(buildNumberedTexts("On night %d the cough kept me awake for a long time.", segmentCount)...)
}

// recordDraftCalls returns the calls that drafting transcript makes to a model that writes nothing.
func recordDraftCalls(
	t *testing.T, transcript drafting.Transcript, noteType drafting.NoteType, languages drafting.Languages,
) []llmtest.Call {
	drafter, endpoint := startDrafter(t, llmtest.DraftStatements())
	_, err := drafter.Draft(t.Context(), transcript, noteType, languages)
	require.NoError(t, err)
	return endpoint.ListCalls()
}

func recordPrompt(t *testing.T, transcript drafting.Transcript) string {
	return recordDraftCalls(t, transcript, discharge, english)[0].GetPrompt()
}

func requireCallsFitContext(t *testing.T, calls []llmtest.Call) {
	require.Greater(t, len(calls), 1)
	for _, call := range calls {
		require.LessOrEqual(t, estimateMaxTokens(systemPrompt+call.GetPrompt())+call.MaxTokens, smallestContextTokens)
	}
}

func listTexts(statements []drafting.SectionStatement) []string {
	var texts []string
	for _, statement := range statements {
		texts = append(texts, statement.Text)
	}
	return texts
}
