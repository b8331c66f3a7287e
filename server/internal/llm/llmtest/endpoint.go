// Package llmtest provides a scripted chat-completions endpoint on loopback.
package llmtest

import (
	"cmp"
	"context"
	"encoding/json"
	"io"
	"maps"
	"net/http"
	"net/http/httptest"
	"slices"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
)

// Call is a request that the Endpoint received.
type Call struct {
	Header    http.Header `json:"-"`
	Model     string      `json:"model"`
	MaxTokens int         `json:"max_tokens"`
	Messages  []struct {
		Content string `json:"content"`
	} `json:"messages"`
	ResponseFormat struct {
		Type       string `json:"type"`
		JSONSchema struct {
			Name   string          `json:"name"`
			Schema json.RawMessage `json:"schema"`
		} `json:"json_schema"`
	} `json:"response_format"`
	// Context is cancelled when the caller disconnects.
	Context context.Context `json:"-"`
}

// GetPrompt returns the user message.
func (c Call) GetPrompt() string {
	return c.Messages[len(c.Messages)-1].Content
}

// Reply is a Script's answer. By default it is a complete chat completion with Content.
type Reply struct {
	Content      string
	FinishReason string
	PromptTokens int
	// Status, when set, is sent with Header and Body instead of a chat completion.
	Status int
	Header http.Header
	Body   string
}

// Script decides the Reply to each Call.
type Script func(Call) Reply

// Endpoint records its calls.
type Endpoint struct {
	// BaseURL is a value for LLM_BASE_URL.
	BaseURL string

	mutex sync.Mutex
	calls []Call
}

// StartEndpoint serves script until the test ends.
func StartEndpoint(t testing.TB, script Script) *Endpoint {
	endpoint := &Endpoint{}
	router := http.NewServeMux()
	router.HandleFunc("POST /v1/chat/completions", func(writer http.ResponseWriter, request *http.Request) {
		call := Call{Header: request.Header, Context: request.Context()}
		body, err := io.ReadAll(request.Body)
		if !assert.NoError(t, err) || !assert.NoError(t, json.Unmarshal(body, &call)) {
			return
		}
		endpoint.mutex.Lock()
		endpoint.calls = append(endpoint.calls, call)
		endpoint.mutex.Unlock()
		writeReply(writer, script(call))
	})
	server := httptest.NewServer(router)
	t.Cleanup(func() {
		server.CloseClientConnections()
		server.Close()
	})
	endpoint.BaseURL = server.URL + "/v1"
	return endpoint
}

// ListCalls returns the calls so far, oldest first.
func (e *Endpoint) ListCalls() []Call {
	e.mutex.Lock()
	defer e.mutex.Unlock()
	return slices.Clone(e.calls)
}

// ListDraftCalls returns the calls so far that are not entailment checks.
func (e *Endpoint) ListDraftCalls() []Call {
	return slices.DeleteFunc(e.ListCalls(), Call.IsEntailmentCheck)
}

func writeReply(writer http.ResponseWriter, reply Reply) {
	if reply.Status != 0 {
		maps.Copy(writer.Header(), reply.Header)
		writer.WriteHeader(reply.Status)
		_, _ = io.WriteString(writer, reply.Body)
		return
	}
	writer.Header().Set("Content-Type", "application/json")
	_, _ = io.WriteString(writer, mustEncodeJSON(object{
		"choices": []object{{
			"message":       object{"role": "assistant", "content": reply.Content, "reasoning_content": "Reading the transcript."},
			"finish_reason": cmp.Or(reply.FinishReason, "stop"),
		}},
		"usage": object{"prompt_tokens": reply.PromptTokens},
	}))
}

type object = map[string]any

func mustEncodeJSON(value any) string {
	encoded, err := json.Marshal(value)
	if err != nil {
		panic(err)
	}
	return string(encoded)
}
