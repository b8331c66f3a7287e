// Package lexicon normalizes words and identifies medication names, for the
// verifier and the reading grade.
package lexicon

import (
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"
)

// FoldText returns text in lower case, without accents, and with ASCII digits and punctuation.
func FoldText(text string) string {
	return strings.Map(foldRune, norm.NFKD.String(text))
}

func foldRune(character rune) rune {
	switch {
	case character <= unicode.MaxASCII:
		return unicode.ToLower(character)
	case unicode.In(character, unicode.Mn, unicode.Cf):
		return -1
	case character >= '\u0660' && character <= '\u0669': // Arabic-Indic digits
		return '0' + character - '\u0660'
	case character >= '\u06F0' && character <= '\u06F9': // Persian digits
		return '0' + character - '\u06F0'
	case character == '\u066B' || character == '。':
		return '.'
	case character == '\u066C' || character == '\u060C' || character == '、':
		return ','
	case character == '’':
		return '\''
	case character == '⁄':
		return '/'
	case unicode.Is(unicode.Pd, character):
		return '-'
	}
	return unicode.ToLower(character)
}

// GetBaseLanguage returns the lower-case primary subtag of a BCP 47 languageTag.
func GetBaseLanguage(languageTag string) string {
	if index := strings.IndexAny(languageTag, "-_"); index >= 0 {
		languageTag = languageTag[:index]
	}
	return strings.ToLower(languageTag)
}
