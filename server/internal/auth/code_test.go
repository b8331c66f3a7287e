package auth

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestRandomCodesHaveSixDigitsAndAnyLeadingDigit(t *testing.T) {
	leadingDigits := map[byte]bool{}
	for range 1000 {
		code := GenerateRandomCode("lee@example.org")
		require.Regexp(t, `^\d{6}$`, code)
		leadingDigits[code[0]] = true
	}

	assert.Len(t, leadingDigits, 10)
}

func TestNormalizeCodeAcceptsACodeAsPeoplePasteIt(t *testing.T) {
	for _, pastedCode := range []string{"123 456", " 123-456\n", "123\u00A0456", "123\u2013456", "\u200B123456", "１２３４５６"} {
		assert.Equal(t, "123456", normalizeCode(pastedCode), "%q", pastedCode)
	}
}
