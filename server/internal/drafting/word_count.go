package drafting

import "unicode"

// unspacedScripts are written without spaces between words.
var unspacedScripts = []*unicode.RangeTable{
	unicode.Han, unicode.Hiragana, unicode.Katakana, unicode.Thai, unicode.Lao, unicode.Khmer, unicode.Myanmar,
}

// countWords counts each letter of an unspaced script, and each other run between
// white space that holds a letter or digit. The app applies the same rule, and
// testdata/word-count-cases.json tests both.
func countWords(text string) int {
	wordCount := 0
	isRunCounted := false
	for _, character := range text {
		switch {
		case unicode.IsSpace(character):
			isRunCounted = false
		case unicode.IsLetter(character) && unicode.IsOneOf(unspacedScripts, character):
			wordCount++
			isRunCounted = false
		case !isRunCounted && (unicode.IsLetter(character) || unicode.IsNumber(character)):
			wordCount++
			isRunCounted = true
		}
	}
	return wordCount
}
