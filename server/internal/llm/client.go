package llm

import (
	"bytes"
	"context"
	"encoding/json"
	"fmt"
	"io"
	"net/http"
	"net/url"
	"time"

	"windrow/server/internal/domain"
)

const (
	// callTimeout ends a call to a model that hangs.
	callTimeout      = 3 * time.Minute
	maxResponseBytes = 4 << 20
)

type chatRequest struct {
	Model          string         `json:"model"`
	Messages       []chatMessage  `json:"messages"`
	Temperature    float64        `json:"temperature"`
	MaxTokens      int            `json:"max_tokens"`
	ResponseFormat responseFormat `json:"response_format"`
}

// chatMessage omits `reasoning` and `reasoning_content`, which are not part of the result.
type chatMessage struct {
	Role    string `json:"role"`
	Content string `json:"content"`
}

type responseFormat struct {
	Type       string      `json:"type"`
	JSONSchema namedSchema `json:"json_schema"`
}

type chatResponse struct {
	Choices []struct {
		Message      chatMessage `json:"message"`
		FinishReason string      `json:"finish_reason"`
	} `json:"choices"`
	Usage struct {
		PromptTokens int `json:"prompt_tokens"`
	} `json:"usage"`
}

// httpClient follows no redirect, so a transcript goes only to the configured address.
var httpClient = &http.Client{
	CheckRedirect: func(*http.Request, []*http.Request) error { return http.ErrUseLastResponse },
}

// completeChat makes one call, with no retry, and returns the content of a complete reply.
func (d *Drafter) completeChat(ctx context.Context, prompt string, replySchema namedSchema) (string, error) {
	statusCode, body, err := d.postChatRequest(ctx, chatRequest{
		Model:          d.config.Model,
		Messages:       []chatMessage{{Role: "system", Content: systemPrompt}, {Role: "user", Content: prompt}},
		MaxTokens:      d.getReplyTokenLimit(),
		ResponseFormat: responseFormat{Type: "json_schema", JSONSchema: replySchema},
	})
	if err != nil {
		return "", fmt.Errorf("%w: %w", newModelError("the call to LLM_BASE_URL failed"), err)
	}
	if statusCode != http.StatusOK {
		return "", describeErrorResponse(statusCode, body)
	}
	return parseChatResponse(body, estimateMinTokens(systemPrompt+prompt))
}

func (d *Drafter) postChatRequest(ctx context.Context, chat chatRequest) (statusCode int, body []byte, err error) {
	ctx, cancel := context.WithTimeout(ctx, callTimeout)
	defer cancel()
	endpoint, err := url.JoinPath(d.config.BaseURL, "chat/completions")
	if err != nil {
		return 0, nil, err
	}
	encodedChat, err := json.Marshal(chat)
	if err != nil {
		return 0, nil, err
	}
	request, err := http.NewRequestWithContext(ctx, http.MethodPost, endpoint, bytes.NewReader(encodedChat))
	if err != nil {
		return 0, nil, err
	}
	request.Header.Set("Content-Type", "application/json")
	if d.config.APIKey != "" {
		request.Header.Set("Authorization", "Bearer "+d.config.APIKey)
	}
	response, err := httpClient.Do(request)
	if err != nil {
		return 0, nil, err
	}
	defer response.Body.Close()
	body, err = io.ReadAll(io.LimitReader(response.Body, maxResponseBytes))
	return response.StatusCode, body, err
}

// describeErrorResponse reads only numbers from body, because its text can quote the note.
func describeErrorResponse(statusCode int, body []byte) error {
	var response struct {
		Error struct {
			PromptTokens  int `json:"n_prompt_tokens"`
			ContextTokens int `json:"n_ctx"`
		} `json:"error"`
	}
	if json.Unmarshal(body, &response) == nil && response.Error.ContextTokens > 0 {
		return newModelError("the prompt has %d tokens and the model's context holds %d; lower LLM_CONTEXT_TOKENS",
			response.Error.PromptTokens, response.Error.ContextTokens)
	}
	return newModelError("the model replied with status %d", statusCode)
}

func parseChatResponse(body []byte, minPromptTokens int) (string, error) {
	var response chatResponse
	if json.Unmarshal(body, &response) != nil || len(response.Choices) == 0 {
		return "", newModelError("the response is not a chat completion")
	}
	// Ollama drops the beginning of an overlong prompt without an error. Zero means that usage is not reported.
	if promptTokens := response.Usage.PromptTokens; promptTokens > 0 && promptTokens < minPromptTokens {
		return "", newModelError("the model read %d of at least %d prompt tokens; its context is below LLM_CONTEXT_TOKENS",
			promptTokens, minPromptTokens)
	}
	switch choice := response.Choices[0]; choice.FinishReason {
	case "stop":
		return choice.Message.Content, nil
	case "length":
		return "", newModelError("the reply was cut off at max_tokens, which follows LLM_CONTEXT_TOKENS")
	default:
		return "", newModelError("finish_reason is not stop")
	}
}

func newModelError(format string, arguments ...any) error {
	return domain.Errorf(domain.CodeModelFailed, format, arguments...)
}
