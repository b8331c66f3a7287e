package auth

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"windrow/server/internal/domain"
)

func TestNormalizeEmailAcceptsAnAddressAsPeopleTypeIt(t *testing.T) {
	for typedEmail, expected := range map[string]string{
		" Dr.Lee@Example.ORG ":        "dr.lee@example.org",
		"\u202Alee@example.org\u00A0": "lee@example.org",
		"O'Brien+ward@example.org\n":  "o'brien+ward@example.org",
		"o’brien@example.org":         "o'brien@example.org",
		"dr.\u200Blee@example.org":    "dr.lee@example.org",
		"ＬＥＥ＠example.org":             "lee@example.org",
		"Jose\u0301@example.org":      "jos\u00E9@example.org",
	} {
		actual, err := NormalizeEmail(typedEmail)

		require.NoError(t, err, typedEmail)
		assert.Equal(t, expected, actual)
	}
}

func TestNormalizeEmailRefusesAnythingButOneBareAddress(t *testing.T) {
	for _, typedEmail := range []string{
		"",
		"lee",
		"lee@",
		"lee\u00A0@example.org",
		"Lee <lee@example.org>",
		"lee@example.org, ortiz@example.org",
		"lee@example.org\r\nBcc: ortiz@example.org",
		"lee\x00@example.org",
		strings.Repeat("a", 250) + "@example.org",
	} {
		_, err := NormalizeEmail(typedEmail)

		assert.Equal(t, domain.CodeInvalidRequest, domain.GetErrorCode(err), "%q", typedEmail)
	}
}
