package llm

import "encoding/json"

type chatResponse struct {
	Choices []struct {
		Message      chatMessage `json:"message"`
		FinishReason string      `json:"finish_reason"`
	} `json:"choices"`
	Usage struct {
		PromptTokens int `json:"prompt_tokens"`
	} `json:"usage"`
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
