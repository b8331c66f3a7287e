package llm

import (
	"regexp"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"windrow/server/internal/domain"
	"windrow/server/internal/drafting"
	"windrow/server/internal/llm/llmtest"
)

const threeHourSegmentCount = 2000

func TestDraftSendsEveryLineOfAThreeHourVisit(t *testing.T) {
	calls := recordDraftCalls(t, buildLongTranscript(threeHourSegmentCount), discharge, english)

	for lineNumber := 1; lineNumber <= threeHourSegmentCount; lineNumber++ {
		require.True(t, slices.ContainsFunc(calls, func(call llmtest.Call) bool { return call.HasLine(lineNumber) }), lineNumber)
	}
}

func TestDraftFitsEveryNoteTypeInTheSmallestContext(t *testing.T) {
	for _, noteType := range drafting.ListNoteTypes() {
		requireCallsFitContext(t, recordDraftCalls(t, buildLongTranscript(200), noteType, drafting.Languages{Note: "es-MX", Review: "en"}))
	}
}

func TestDraftKeepsADrugFromTheFirstMinuteOfThreeHours(t *testing.T) {
	drafter, _ := startDrafter(t, llmtest.DraftStatements(
		llmtest.Statement{SectionKey: "medications", Citations: []int{1}, Text: "Warfarin 5 mg daily."},
	))

	statements, err := drafter.Draft(t.Context(), buildLongTranscript(threeHourSegmentCount), discharge, english)

	require.NoError(t, err)
	assert.Equal(t, []string{"Warfarin 5 mg daily."}, listTexts(statements))
}

func TestDraftBeginsAWindowWithTheVisitHeaderAndThePreviousLine(t *testing.T) {
	calls := recordDraftCalls(t, buildLongTranscript(200), discharge, english)

	lastLine := regexp.MustCompile(`(.*\n)</transcript>`).FindStringSubmatch(calls[0].GetPrompt())[1]
	assert.Contains(t, calls[1].GetPrompt(), "<transcript>\nVisit 1 of 1, Monday 2027-01-04 08:30\n"+lastLine)
}

func TestDraftSplitsASegmentThatExceedsAWindow(t *testing.T) {
	var characters []rune
	for offset := range 4000 {
		characters = append(characters, '一'+rune(offset))
	}

	calls := recordDraftCalls(t, buildTranscript(string(characters)), discharge, english)

	requireCallsFitContext(t, calls)
	for _, character := range characters {
		require.True(t, slices.ContainsFunc(calls, func(call llmtest.Call) bool { return strings.ContainsRune(call.GetPrompt(), character) }))
	}
}

// draftEveryLine writes a statement for each line, so that the statements so far soon
// exceed one prompt. The last line makes obsoleteTexts obsolete.
func draftEveryLine(sectionKey string, lineCount int, obsoleteTexts ...string) llmtest.Script {
	return func(call llmtest.Call) llmtest.Reply {
		var statements []llmtest.Statement
		for index, text := range buildNumberedTexts("Cough on night %d.", lineCount) {
			if call.HasLine(index + 1) {
				statements = append(statements, llmtest.Statement{SectionKey: sectionKey, Citations: []int{index + 1}, Text: text})
			}
		}
		if call.HasLine(lineCount) {
			return call.BuildDraftReply(statements, obsoleteTexts...)
		}
		return call.BuildDraftReply(statements)
	}
}

func TestDraftFitsTheContextWhenTheStatementsSoFarDoNot(t *testing.T) {
	drafter, endpoint := startDrafter(t, draftEveryLine("pendingResults", 150))

	_, err := drafter.Draft(t.Context(), buildLongTranscript(150), discharge, english)

	require.NoError(t, err)
	requireCallsFitContext(t, endpoint.ListCalls())
}

func TestDraftRemovesOnlyTheStatementThatALaterWindowMadeObsolete(t *testing.T) {
	drafter, _ := startDrafter(t, draftEveryLine("pendingResults", 150, "Cough on night 1."))

	statements, err := drafter.Draft(t.Context(), buildLongTranscript(150), discharge, english)

	require.NoError(t, err)
	assert.Equal(t, buildNumberedTexts("Cough on night %d.", 150)[1:], slices.Compact(listTexts(statements)))
}

func TestDraftSendsEachWindowOnceHoweverLongTheHistoryIs(t *testing.T) {
	drafter, endpoint := startDrafter(t, draftEveryLine("hospitalCourse", 150))

	_, err := drafter.Draft(t.Context(), buildLongTranscript(150), discharge, english)

	require.NoError(t, err)
	assert.Len(t, slices.DeleteFunc(endpoint.ListCalls(), func(call llmtest.Call) bool { return !call.HasLine(150) }), 1)
}

func TestDraftKeepsALongHistoryInOrder(t *testing.T) {
	drafter, _ := startDrafter(t, draftEveryLine("hospitalCourse", 150))

	statements, err := drafter.Draft(t.Context(), buildLongTranscript(150), discharge, english)

	require.NoError(t, err)
	assert.Equal(t, buildNumberedTexts("Cough on night %d.", 150), slices.Compact(listTexts(statements)))
}

func TestDraftReturnsNothingWhenALaterWindowFails(t *testing.T) {
	drafter, _ := startDrafter(t, func(call llmtest.Call) llmtest.Reply {
		if call.HasLine(1) {
			return draftEveryLine("hospitalCourse", 1)(call)
		}
		return llmtest.Reply{}
	})

	statements, err := drafter.Draft(t.Context(), buildLongTranscript(200), discharge, english)

	assert.Equal(t, domain.CodeModelFailed, domain.GetErrorCode(err))
	assert.Empty(t, statements)
}
