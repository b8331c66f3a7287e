package domain

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestCanonicalizeLanguageTagChangesOnlyCaseAndSeparators(t *testing.T) {
	for tag, expected := range map[string]string{
		"ES":              "es",
		"es_mx":           "es-MX",
		"es-419":          "es-419",
		"ZH-hant-tw":      "zh-Hant-TW",
		"tl":              "tl",
		"ar-eg-U-NU-LATN": "ar-EG-u-nu-latn",
	} {
		assert.Equal(t, expected, CanonicalizeLanguageTag(tag))
	}
}

func TestCanonicalizeLanguageTagsRemovesDuplicatesAndKeepsTheOrder(t *testing.T) {
	assert.Equal(t, []string{"es", "en"}, canonicalizeLanguageTags([]string{"ES", "en", "es"}))
}
