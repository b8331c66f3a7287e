package config

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

// buildEnvironment returns the required variables. A later assignment replaces an earlier one.
func buildEnvironment(assignments ...string) []string {
	return append([]string{
		"DATABASE_URL=postgres://localhost/windrow",
		"REDIS_URL=redis://localhost",
		"JWT_SECRET=0123456789abcdef0123456789abcdef",
		"SMTP_HOST=localhost",
		"MAIL_FROM=Windrow <windrow@example.org>",
		"LLM_BASE_URL=http://localhost:8000/v1",
		"LLM_MODEL=clinic-model",
		"SPEECH_MODEL_STORE=/var/lib/windrow/speech-models",
	}, assignments...)
}

func requireConfig(t *testing.T, assignments ...string) Config {
	t.Helper()
	config, err := Load(buildEnvironment(assignments...))
	require.NoError(t, err)
	return config
}

func TestOptionalVariablesHaveDefaultsWhenUnsetOrEmpty(t *testing.T) {
	for _, config := range []Config{requireConfig(t), requireConfig(t, "PORT=", "SMTP_TLS=", "LLM_CONTEXT_TOKENS=")} {
		assert.Equal(t, 8080, config.HTTPPort)
		assert.Equal(t, SMTPStartTLS, config.TLS)
		assert.Equal(t, 8192, config.ContextTokens)
	}
}

func TestSMTPPortDefaultsToThatOfTheTLSMode(t *testing.T) {
	for mode, expectedPort := range map[string]int{"starttls": 587, "implicit": 465, "none": 25} {
		assert.Equal(t, expectedPort, requireConfig(t, "SMTP_TLS="+mode).Port, mode)
	}
}

func TestAllowedEmailDomainsAreNormalized(t *testing.T) {
	config := requireConfig(t, "ALLOWED_EMAIL_DOMAINS=Example.ORG, @clinic.example,")

	assert.Equal(t, []string{"example.org", "clinic.example"}, config.AllowedEmailDomains)
}

func TestTrustedProxiesAcceptAddressesAndRanges(t *testing.T) {
	config := requireConfig(t, "TRUSTED_PROXIES=10.0.0.0/8, ::1")

	assert.Equal(t, []string{"10.0.0.0/8", "::1"}, config.TrustedProxies)
}

func TestInvalidValueNamesItsVariable(t *testing.T) {
	cases := []struct{ variableName, value string }{
		{"PORT", "http"},
		{"PORT", "65536"},
		{"DATABASE_URL", ""},
		{"REDIS_URL", "localhost:6379"},
		{"JWT_SECRET", "0123456789abcdef0123456789abcde"},
		{"SMTP_PORT", "submission"},
		{"SMTP_PORT", "-1"},
		{"SMTP_TLS", "ssl"},
		{"SMTP_USERNAME", "without-a-password"},
		{"SMTP_PASSWORD", "without-a-username"},
		{"MAIL_FROM", "Windrow"},
		{"LLM_BASE_URL", "localhost:8000"},
		{"LLM_CONTEXT_TOKENS", "8k"},
		{"LLM_CONTEXT_TOKENS", "4095"},
		{"ALLOWED_EMAIL_DOMAINS", "*.example.org"},
		{"ALLOWED_EMAIL_DOMAINS", "example.org clinic.example"},
		{"TRUSTED_PROXIES", "proxy.example.org"},
	}
	for _, c := range cases {
		t.Run(c.variableName+"="+c.value, func(t *testing.T) {
			_, err := Load(buildEnvironment(c.variableName + "=" + c.value))

			require.Error(t, err)
			assert.Regexp(t, `\b`+c.variableName+`\b`, err.Error())
		})
	}
}

func TestErrorsQuoteNoSecret(t *testing.T) {
	_, err := Load(buildEnvironment(
		"JWT_SECRET=s3cret", "SMTP_PASSWORD=s3cret", "REDIS_URL=redis://:s3cret@host:port", "LLM_BASE_URL=ftp://user:s3cret@host",
	))

	require.Error(t, err)
	assert.NotContains(t, err.Error(), "s3cret")
}

func TestLoadLLMNeedsNoOtherVariable(t *testing.T) {
	llm, err := LoadLLM([]string{"LLM_BASE_URL=http://localhost:8000/v1", "LLM_MODEL=clinic-model", "LLM_API_KEY=key"})

	require.NoError(t, err)
	assert.Equal(t, LLM{BaseURL: "http://localhost:8000/v1", Model: "clinic-model", APIKey: "key", ContextTokens: 8192}, llm)
}
