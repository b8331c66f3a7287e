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
	callTimeout = 3 * time.Minute
	// idleConnectionTimeout is short because a call fails if the model's server closes a connection as it is reused.
	idleConnectionTimeout = 4 * time.Second
	maxResponseBytes      = 4 << 20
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

// httpClient follows no redirect and ignores HTTP_PROXY, so a transcript goes only to the configured address.
var httpClient = &http.Client{
	Transport:     &http.Transport{Proxy: nil, IdleConnTimeout: idleConnectionTimeout},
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

func newModelError(format string, arguments ...any) error {
	return domain.Errorf(domain.CodeModelFailed, format, arguments...)
}
