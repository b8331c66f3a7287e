package readability

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestCountEnglishSyllables(t *testing.T) {
	for word, expectedCount := range map[string]int{
		"take": 1, "times": 1, "helped": 1, "table": 2, "doses": 2, "needed": 2,
		"safely": 2, "diet": 2, "going": 2, "patient": 2, "infection": 3, "medicine": 3,
	} {
		assert.Equal(t, expectedCount, countEnglishSyllables(word), word)
	}
}

func TestCountSpanishSyllables(t *testing.T) {
	for word, expectedCount := range map[string]int{
		"que": 1, "día": 2, "aire": 2, "fiebre": 2, "presión": 2, "oído": 3, "mareo": 3, "cuidado": 3,
	} {
		assert.Equal(t, expectedCount, countSpanishSyllables(word), word)
	}
}
