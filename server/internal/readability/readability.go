// Package readability estimates the school grade that a text is written for.
package readability

import (
	"math"
	"regexp"
	"strings"

	"golang.org/x/text/unicode/norm"

	"windrow/server/internal/lexicon"
)

type formula struct {
	countSyllables func(word string) int
	computeGrade   func(wordsPerSentence, syllablesPerWord float64) float64
}

var (
	formulasByLanguage = map[string]formula{
		"en": {countEnglishSyllables, computeFleschKincaidGrade},
		"es": {countSpanishSyllables, computeCrawfordGrade},
	}

	titlePattern       = regexp.MustCompile(`\b(dr|dra|mr|mrs|ms|sr|sra)\.`)
	sentenceEndPattern = regexp.MustCompile(`[.!?]+\s|\n`)
	wordPattern        = regexp.MustCompile(`[\pL\pN]+(?:['’.,/][\pL\pN]+)*`)
)

// MeasureGrade returns the reading grade of text to one decimal place, leaving
// medication names out because a writer cannot simplify them. isSupported is
// false when language is neither English nor Spanish, or text has no other words.
func MeasureGrade(text, language string) (grade float64, isSupported bool) {
	formula, hasFormula := formulasByLanguage[lexicon.GetBaseLanguage(language)]
	if !hasFormula {
		return 0, false
	}
	text = titlePattern.ReplaceAllString(strings.ToLower(norm.NFC.String(text)), "$1")

	var sentenceCount, wordCount, syllableCount float64
	for _, sentence := range sentenceEndPattern.Split(text, -1) {
		words := removeMedications(wordPattern.FindAllString(sentence, -1))
		if len(words) > 0 {
			sentenceCount++
		}
		for _, word := range words {
			wordCount++
			syllableCount += float64(max(1, formula.countSyllables(word)))
		}
	}
	if wordCount == 0 {
		return 0, false
	}
	grade = formula.computeGrade(wordCount/sentenceCount, syllableCount/wordCount)
	return math.Round(max(0, grade)*10) / 10, true
}

func removeMedications(words []string) []string {
	foldedWords := make([]string, len(words))
	for index, word := range words {
		foldedWords[index] = lexicon.FoldText(word)
	}
	var remainingWords []string
	for index := 0; index < len(words); {
		medication, wordCount := lexicon.MatchMedication(foldedWords[index:])
		if medication == nil {
			remainingWords = append(remainingWords, words[index])
		}
		index += max(1, wordCount)
	}
	return remainingWords
}

func computeFleschKincaidGrade(wordsPerSentence, syllablesPerWord float64) float64 {
	return 0.39*wordsPerSentence + 11.8*syllablesPerWord - 15.59
}

// computeCrawfordGrade applies Crawford's formula for Spanish, which is defined per 100 words.
func computeCrawfordGrade(wordsPerSentence, syllablesPerWord float64) float64 {
	return -0.205*(100/wordsPerSentence) + 0.049*(100*syllablesPerWord) - 3.407
}
