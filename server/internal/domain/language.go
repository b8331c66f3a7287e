package domain

import (
	"slices"
	"strings"
)

// CanonicalizeLanguageTag returns tag with BCP 47's separator and case: "ZH_hant_tw" becomes
// "zh-Hant-TW". It replaces no subtag, whereas x/text/language would turn "tl" into "fil".
func CanonicalizeLanguageTag(tag string) string {
	const singletonLength, regionLength, scriptLength = 1, 2, 4

	subtags := strings.Split(strings.ReplaceAll(strings.ToLower(tag), "_", "-"), "-")
	// The subtags after a singleton are extensions, which stay in lower case.
	for i := 1; i < len(subtags) && len(subtags[i]) != singletonLength; i++ {
		switch len(subtags[i]) {
		case regionLength:
			subtags[i] = strings.ToUpper(subtags[i])
		case scriptLength:
			subtags[i] = strings.ToUpper(subtags[i][:1]) + subtags[i][1:]
		}
	}
	return strings.Join(subtags, "-")
}

// canonicalizeLanguageTags removes duplicates and keeps the order, since the first tag is the default.
func canonicalizeLanguageTags(tags []string) []string {
	canonicalTags := make([]string, 0, len(tags))
	for _, tag := range tags {
		if tag = CanonicalizeLanguageTag(tag); !slices.Contains(canonicalTags, tag) {
			canonicalTags = append(canonicalTags, tag)
		}
	}
	return canonicalTags
}
