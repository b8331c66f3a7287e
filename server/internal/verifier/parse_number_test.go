package verifier

import (
	"fmt"
	"strconv"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
)

func parseNumbers(text string) []float64 {
	language, text := cutLanguage(text)
	var numbers []float64
	for _, quantity := range mergeNumbers(tokenizeText(text, getVocabulary(language), 0)).listQuantities() {
		numbers = append(numbers, quantity.number)
	}
	return numbers
}

func TestPhraseParsesAsOneNumber(t *testing.T) {
	for text, expectedNumber := range map[string]float64{
		"a hundred and five":      105,
		"fifteen hundred":         1500,
		"two twenty-five":         225,
		"twenty nineteen":         2019,
		"one oh one point three":  101.3,
		"zero point zero five":    0.05,
		"point twenty five":       0.25,
		"twelve and a half":       12.5,
		"twenty, um":              20,
		"twenty uh five":          25,
		"50 thousand":             50000,
		"1,250.5":                 1250.5,
		"1.250":                   1.25,
		"[es] 1.250,5":            1250.5,
		"[es] 0,125":              0.125,
		"[es] once":               11,
		"[es] dos mil quinientos": 2500,
		"[es] siete coma dos":     7.2,
	} {
		if actualNumbers := parseNumbers(text); assert.Len(t, actualNumbers, 1, text) {
			assert.InDelta(t, expectedNumber, actualNumbers[0], 1e-9, text)
		}
	}
}

func TestAdjacentNumbersStaySeparate(t *testing.T) {
	for text, expectedNumbers := range map[string][]float64{
		"two five hundred milligram tablets":   {2, 500},
		"one forty milligram tablet":           {1, 40},
		"take one thirty minutes before":       {1, 30},
		"type two fifteen":                     {2, 15},
		"two point five three times":           {2.5, 3},
		"between one hundred and two hundred":  {100, 200},
		"amoxicillin five hundred three times": {500, 3},
		"1,2,3":                                {1, 2, 3},
		"[es] entre treinta y cuarenta":        {30, 40},
	} {
		assert.Equal(t, expectedNumbers, parseNumbers(text), text)
	}
}

// spellNumber spells a value below one million from the words of numbers.txt.
func spellNumber(value int, language string, words map[int]string) string {
	var head string
	var remainder int
	switch {
	case value >= 1000:
		head, remainder = spellNumber(value/1000, language, words)+" "+words[1000], value%1000
	case value >= 100 && language == "en":
		head, remainder = words[value/100]+" hundred", value%100
	case value >= 100:
		head, remainder = words[value-value%100], value%100
	case words[value] != "":
		head = words[value]
	case language == "es":
		head, remainder = words[value-value%10]+" y", value%10
	default:
		head, remainder = words[value-value%10], value%10
	}
	if remainder == 0 {
		return head
	}
	return head + " " + spellNumber(remainder, language, words)
}

func FuzzSpelledNumberParsesToItsValue(f *testing.F) {
	wordsByLanguage := map[string]map[int]string{"en": {}, "es": {}}
	for language, words := range wordsByLanguage {
		readList("numbers", language, func(word string, fields []string) {
			if value, err := strconv.Atoi(fields[0]); err == nil && words[value] == "" {
				words[value] = word
			}
		})
	}
	for _, seed := range []uint32{0, 15, 47, 101, 875, 1100, 50000, 999999} {
		f.Add(seed)
	}
	f.Fuzz(func(t *testing.T, input uint32) {
		value := int(input % 1_000_000)
		for language, words := range wordsByLanguage {
			text := fmt.Sprintf("[%s] %s", language, spellNumber(value, language, words))

			assert.Equal(t, []float64{float64(value)}, parseNumbers(text), text)
		}
	})
}

func FuzzAnyTextSupportsItsOwnNumbers(f *testing.F) {
	for _, seed := range []string{
		"one forty over ninety", "1 1/2 tablets q6-8h x 0 days", "twenty, no, make that point five mg",
		"¿treinta y cinco? 1.000,5", "8:30 1/0 ..,,9", strings.Repeat("9", 400), "hundred thousand million point",
	} {
		f.Add(seed)
	}
	f.Fuzz(func(t *testing.T, text string) {
		for _, language := range []string{"en", "es", "fr"} {
			tokens := parseText(text, language).tokens

			assert.Empty(t, checkDoses(tokens, tokens)+checkNumbers(tokens, tokens), language)
		}
	})
}
