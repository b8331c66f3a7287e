package llm

import (
	"context"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"windrow/server/internal/domain"
	"windrow/server/internal/llm/llmtest"
)

func draftShortVisit(ctx context.Context, drafter *Drafter) error {
	_, err := drafter.Draft(ctx, buildTranscript("My knee hurts."), discharge, english)
	return err
}

func TestDraftSendsTheConfiguredModelAndKey(t *testing.T) {
	endpoint := llmtest.StartEndpoint(t, llmtest.DraftStatements())
	drafter := NewDrafter(Config{BaseURL: endpoint.BaseURL + "/", Model: "scribe", APIKey: "key", ContextTokens: 8192})

	require.NoError(t, draftShortVisit(t.Context(), drafter))

	call := endpoint.ListCalls()[0]
	assert.Equal(t, "scribe", call.Model)
	assert.Equal(t, "Bearer key", call.Header.Get("Authorization"))
}

func TestDraftIgnoresOpenAIVariables(t *testing.T) {
	ambientEndpoint := llmtest.StartEndpoint(t, llmtest.DraftStatements())
	t.Setenv("OPENAI_BASE_URL", ambientEndpoint.BaseURL)
	t.Setenv("OPENAI_API_KEY", "ambient-key")
	drafter, endpoint := startDrafter(t, llmtest.DraftStatements())

	require.NoError(t, draftShortVisit(t.Context(), drafter))

	assert.Empty(t, ambientEndpoint.ListCalls())
	assert.Empty(t, endpoint.ListCalls()[0].Header.Get("Authorization"))
}

func TestDraftFollowsNoRedirect(t *testing.T) {
	otherEndpoint := llmtest.StartEndpoint(t, llmtest.DraftStatements())
	drafter, _ := startDrafter(t, llmtest.ReplyAlways(llmtest.Reply{
		Status: http.StatusTemporaryRedirect,
		Header: http.Header{"Location": {otherEndpoint.BaseURL + "/chat/completions"}},
	}))

	assert.ErrorContains(t, draftShortVisit(t.Context(), drafter), "status 307")
	assert.Empty(t, otherEndpoint.ListCalls())
}

func TestDraftDoesNotRetry(t *testing.T) {
	drafter, endpoint := startDrafter(t, llmtest.ReplyAlways(llmtest.Reply{Status: http.StatusServiceUnavailable}))

	assert.ErrorContains(t, draftShortVisit(t.Context(), drafter), "status 503")
	assert.Len(t, endpoint.ListCalls(), 1)
}

func TestDraftFailsWithoutQuotingAnUnusableReply(t *testing.T) {
	for name, reply := range map[string]llmtest.Reply{
		"empty":         {},
		"prose":         {Content: "The patient takes warfarin."},
		"cut-off JSON":  {Content: `{"sections": {"medications": [{"text": "warfarin`},
		"wrong type":    {Content: `{"sections": {"warfarin": "warfarin"}}`},
		"unknown stop":  {Content: "{}", FinishReason: "warfarin"},
		"error body":    {Status: http.StatusInternalServerError, Body: `{"error": {"message": "at warfarin"}}`},
		"HTML with 200": {Status: http.StatusOK, Body: "<html>warfarin</html>"},
		"no choices":    {Status: http.StatusOK, Body: `{"choices": []}`},
	} {
		t.Run(name, func(t *testing.T) {
			drafter, _ := startDrafter(t, llmtest.ReplyAlways(reply))

			err := draftShortVisit(t.Context(), drafter)

			require.Equal(t, domain.CodeModelFailed, domain.GetErrorCode(err))
			assert.NotContains(t, err.Error(), "warfarin")
		})
	}
}

func TestDraftRejectsValidJSONThatEndedAtTheTokenLimit(t *testing.T) {
	drafter, _ := startDrafter(t, func(call llmtest.Call) llmtest.Reply {
		return llmtest.Reply{Content: call.BuildDraftReply(nil).Content, FinishReason: "length"}
	})

	assert.ErrorContains(t, draftShortVisit(t.Context(), drafter), "cut off")
}

func TestDraftFailsWhenTheServerTruncatedThePrompt(t *testing.T) {
	drafter, _ := startDrafter(t, func(call llmtest.Call) llmtest.Reply {
		return llmtest.Reply{Content: call.BuildDraftReply(nil).Content, PromptTokens: len(call.GetPrompt()) / 8}
	})

	assert.ErrorContains(t, draftShortVisit(t.Context(), drafter), "its context is below LLM_CONTEXT_TOKENS")
}

func TestDraftAcceptsTheTokenCountOfAnEfficientTokenizer(t *testing.T) {
	drafter, _ := startDrafter(t, func(call llmtest.Call) llmtest.Reply {
		return llmtest.Reply{Content: call.BuildDraftReply(nil).Content, PromptTokens: len(systemPrompt+call.GetPrompt()) / 5}
	})

	assert.NoError(t, draftShortVisit(t.Context(), drafter))
}

func TestDraftReportsTheContextSizeOfARejectedPrompt(t *testing.T) {
	drafter, _ := startDrafter(t, llmtest.ReplyAlways(llmtest.Reply{
		Status: http.StatusBadRequest,
		Body:   `{"error": {"code": 400, "n_prompt_tokens": 3000, "n_ctx": 2048}}`,
	}))

	assert.ErrorContains(t, draftShortVisit(t.Context(), drafter), "3000 tokens and the model's context holds 2048")
}

func TestDraftReportsADeadlineWhenTheModelHangs(t *testing.T) {
	drafter, _ := startDrafter(t, llmtest.HangUntilCancelled)
	ctx, cancel := context.WithTimeout(t.Context(), 50*time.Millisecond)
	defer cancel()

	assert.ErrorIs(t, draftShortVisit(ctx, drafter), context.DeadlineExceeded)
}
