// Package llm is the NoteDrafter that speaks the OpenAI-compatible chat
// completions protocol to a model that the operator hosts.
package llm

// maxReplyTokens leaves room for a reasoning model's thinking as well as the note.
const maxReplyTokens = 8192

// Config holds the LLM_* variables. Nothing else decides where a transcript is sent.
type Config struct {
	// BaseURL is the address to which "/chat/completions" is appended.
	BaseURL string
	Model   string
	// APIKey is optional.
	APIKey string
	// ContextTokens is the model's limit on a prompt and its reply together.
	ContextTokens int
}

// Drafter implements drafting.NoteDrafter.
type Drafter struct {
	config Config
}

// NewDrafter returns a Drafter. It does not connect to the model.
func NewDrafter(config Config) *Drafter {
	return &Drafter{config: config}
}

func (d *Drafter) getReplyTokenLimit() int {
	return min(d.config.ContextTokens/3, maxReplyTokens)
}

// getPromptTokenLimit returns the part of the context that is left for the user message.
func (d *Drafter) getPromptTokenLimit() int {
	const chatTemplateTokens = 64
	return d.config.ContextTokens - d.getReplyTokenLimit() - estimateMaxTokens(systemPrompt) - chatTemplateTokens
}
