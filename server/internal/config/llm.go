package config

import (
	"errors"
	"fmt"
	"net/url"
)

const minContextTokenCount = 4096

// LLM is the chat completions endpoint that drafts notes.
type LLM struct {
	BaseURL       string `env:"LLM_BASE_URL,notEmpty"`
	Model         string `env:"LLM_MODEL,notEmpty"`
	APIKey        string `env:"LLM_API_KEY"`
	ContextTokens int    `env:"LLM_CONTEXT_TOKENS" envDefault:"8192"`
}

// LoadLLM is Load for the LLM_ variables alone.
func LoadLLM(environment []string) (LLM, error) {
	llm, err := parseEnvironment[LLM](environment)
	if err != nil {
		return LLM{}, err
	}
	return llm, llm.validate()
}

func (l *LLM) validate() error {
	var errs []error
	baseURL, err := url.Parse(l.BaseURL)
	if err != nil || baseURL.Host == "" || (baseURL.Scheme != "http" && baseURL.Scheme != "https") {
		errs = append(errs, errors.New("LLM_BASE_URL must be an http:// or https:// URL"))
	}
	if l.ContextTokens < minContextTokenCount {
		errs = append(errs, fmt.Errorf("LLM_CONTEXT_TOKENS %d is below the minimum %d", l.ContextTokens, minContextTokenCount))
	}
	return errors.Join(errs...)
}
