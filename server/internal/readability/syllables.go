package readability

import "regexp"

var (
	englishVowelGroupPattern = regexp.MustCompile(`[aeiouy]+`)
	// A final "e", "es" or "ed" after a consonant, or "e" before a suffix: take, times, helped, safely.
	englishSilentEPattern = regexp.MustCompile(`[^aeiouy]e[sd]?$|[aeiouy][^aeiouy]e(?:ly|ful|less|ment|thing)s?$`)
	// The endings in which that "e" is pronounced: table, doses, needed.
	englishPronouncedEPattern = regexp.MustCompile(`[^aeiouyl]le[sd]?$|(?:[cgsxz]|[cs]h)es$|[dt]ed$`)
	// Adjacent vowels in separate syllables: diet, radiate, usual, going.
	englishHiatusPattern = regexp.MustCompile(`[^cgst]i[ao]|iet|[^gq]ua|[aeiouy]ing`)

	// A strong vowel with the weak vowels around it, or weak vowels alone. An accent makes "i" and "u" strong.
	spanishNucleusPattern = regexp.MustCompile(`[iuü]*[aeoáéíóú][iu]*|[iuü]+`)
)

func countEnglishSyllables(word string) int {
	syllableCount := countMatches(englishVowelGroupPattern, word) + countMatches(englishHiatusPattern, word)
	if englishSilentEPattern.MatchString(word) && !englishPronouncedEPattern.MatchString(word) {
		syllableCount--
	}
	return syllableCount
}

func countSpanishSyllables(word string) int {
	return countMatches(spanishNucleusPattern, word)
}

func countMatches(pattern *regexp.Regexp, word string) int {
	return len(pattern.FindAllStringIndex(word, -1))
}
