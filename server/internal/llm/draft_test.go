package llm

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"windrow/server/internal/domain"
	"windrow/server/internal/drafting"
	"windrow/server/internal/llm/llmtest"
)

func TestDraftMapsCitationNumbersToSegmentIDs(t *testing.T) {
	drafter, _ := startDrafter(t, llmtest.DraftStatements(
		llmtest.Statement{SectionKey: "medications", Citations: []int{3, 1, 3}, Text: "Sin fiebre.", ReviewText: "No fever."},
	))

	statements, err := drafter.Draft(t.Context(), buildTranscript("Any fever?", "Sorry?", "No."), discharge, english)

	require.NoError(t, err)
	assert.Equal(t, []drafting.SectionStatement{{SectionKey: "medications", Statement: domain.Statement{
		Text: "Sin fiebre.", ReviewText: "No fever.", SegmentIDs: []string{"segment-1", "segment-3"},
	}}}, statements)
}

func TestDraftDropsCitationNumbersThatNameNoSegment(t *testing.T) {
	drafter, _ := startDrafter(t, func(call llmtest.Call) llmtest.Reply {
		return call.BuildDraftReply([]llmtest.Statement{{SectionKey: "followUp", Citations: []int{-1, 0, 2}, Text: "Return soon."}})
	})

	statements, err := drafter.Draft(t.Context(), buildTranscript("My knee hurts."), discharge, english)

	require.NoError(t, err)
	assert.Equal(t, []string{}, statements[0].SegmentIDs)
}

func TestDraftRestoresMarkupThatTheModelCopiedFromThePrompt(t *testing.T) {
	const typedText = "<img src=x>, BP <140 & >90, '; --"
	drafter, _ := startDrafter(t, llmtest.DraftStatements(
		llmtest.Statement{SectionKey: "hospitalCourse", Citations: []int{1}, Text: escapeData(typedText)},
	))

	statements, err := drafter.Draft(t.Context(), buildTranscript(typedText), discharge, english)

	require.NoError(t, err)
	assert.Equal(t, []string{typedText}, listTexts(statements))
}
