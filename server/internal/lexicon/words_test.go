package lexicon

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestSplitWords(t *testing.T) {
	for text, expectedWords := range map[string][]string{
		" Días,\u00a0DON’T ": {"dias", ",", "don't"},
		"SpO2 HbA1c":         {"spo2", "hba1c"},
		"0.5mg q6h":          {"0.5", "mg", "q", "6", "h"},
		"take .5 b.i.d.":     {"take", ".5", "bid", "."},
		"twenty-five 6–8":    {"twenty", "five", "6", "-", "8"},
		"1½ ٨٥٠":             {"1", "1", "/", "2", "850"},
		"服用metformin\n":      {"服用", "metformin", "\n"},
	} {
		assert.Equal(t, expectedWords, SplitWords(text), text)
	}
}
