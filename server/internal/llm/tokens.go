package llm

import (
	"strings"
	"unicode"
	"unicode/utf8"
)

// The protocol offers no tokenizer, so token counts are bounded from both sides.
const (
	quartersPerToken = 4
	maxBytesPerToken = 12
)

// estimateMaxTokens overstates the token count of prose in common tokenizers.
// It decides what fits in a prompt.
func estimateMaxTokens(text string) int {
	quarterCount := 0
	for _, character := range text {
		quarterCount += estimateQuarterTokens(character)
	}
	return (quarterCount + quartersPerToken - 1) / quartersPerToken
}

func estimateQuarterTokens(character rune) int {
	switch {
	case character >= 'a' && character <= 'z':
		return 1
	case character == ' ' || character >= 'A' && character <= 'Z':
		return 2
	case character <= unicode.MaxASCII:
		return quartersPerToken
	default:
		return 2 * utf8.RuneLen(character)
	}
}

// estimateMinTokens understates the token count: no token spans two words, and few are
// longer than maxBytesPerToken. It detects a prompt that the model's server truncated.
func estimateMinTokens(text string) int {
	isSeparator := func(character rune) bool { return !unicode.In(character, unicode.L, unicode.M, unicode.N) }
	tokenCount := 0
	for word := range strings.FieldsFuncSeq(text, isSeparator) {
		tokenCount += max(1, len(word)/maxBytesPerToken)
	}
	return tokenCount
}

// splitText cuts text into parts of at most tokenLimit tokens, after a space where the part has one.
func splitText(text string, tokenLimit int) []string {
	var parts []string
	for text != "" {
		end := findCutOffset(text, tokenLimit)
		parts = append(parts, text[:end])
		text = text[end:]
	}
	return parts
}

func findCutOffset(text string, tokenLimit int) int {
	quarterCount := 0
	for offset, character := range text {
		quarterCount += estimateQuarterTokens(character)
		if offset == 0 || quarterCount <= tokenLimit*quartersPerToken {
			continue
		}
		if spaceOffset := strings.LastIndexByte(text[:offset], ' '); spaceOffset >= 0 {
			return spaceOffset + 1
		}
		return offset
	}
	return len(text)
}
