package lexicon

import (
	"slices"
	"strings"
	"unicode"
)

// The space keeps "1½" from folding to "11/2".
var fractionReplacer = strings.NewReplacer("½", " 1/2", "¼", " 1/4", "¾", " 3/4")

// namePrefixes holds clinical abbreviations as far as their digit.
var namePrefixes = strings.Fields("a1 hba1 hgba1 o2 spo2 sao2 fio2 co2 pco2 po2 hco3 fev1 s1 s2 t1 t2 dm1 dm2 sglt2 h2")

// SplitWords folds text and splits it into words, numerals, line breaks and
// single symbols. "5mg" gives "5" and "mg"; "b.i.d." gives "bid" and ".".
func SplitWords(text string) []string {
	characters := []rune(FoldText(fractionReplacer.Replace(text)))
	words := make([]string, 0, len(characters)/3)
	for start := 0; start < len(characters); {
		end := start + 1
		switch {
		case isNumeralStart(characters, start):
			end = findNumeralEnd(characters, start)
			words = append(words, string(characters[start:end]))
		case unicode.IsLetter(characters[start]):
			end = findWordEnd(characters, start)
			words = append(words, strings.ReplaceAll(string(characters[start:end]), ".", ""))
		case isJoiningHyphen(characters, start):
		case characters[start] == '\n' || !unicode.IsSpace(characters[start]):
			words = append(words, string(characters[start]))
		}
		start = end
	}
	return words
}

func getCharacter(characters []rune, index int) rune {
	if index < 0 || index >= len(characters) {
		return ' '
	}
	return characters[index]
}

func isDigit(character rune) bool {
	return character >= '0' && character <= '9'
}

// isJoiningHyphen matches the hyphens of "twenty-five" and "10-day", which read as spaces.
func isJoiningHyphen(characters []rune, index int) bool {
	return characters[index] == '-' &&
		(unicode.IsLetter(getCharacter(characters, index-1)) || unicode.IsLetter(getCharacter(characters, index+1)))
}

func isNumeralStart(characters []rune, index int) bool {
	if characters[index] == '.' {
		return unicode.IsSpace(getCharacter(characters, index-1)) && isDigit(getCharacter(characters, index+1))
	}
	return isDigit(characters[index])
}

func findNumeralEnd(characters []rune, start int) int {
	for end := start + 1; ; end++ {
		character := getCharacter(characters, end)
		isSeparator := (character == '.' || character == ',') && isDigit(getCharacter(characters, end+1))
		if !isDigit(character) && !isSeparator {
			return end
		}
	}
}

// findWordEnd also ends a word where Latin letters meet another script, because
// Chinese and Korean put no space around a medication name.
func findWordEnd(characters []rune, start int) int {
	isLetter := func(index int) bool {
		character := getCharacter(characters, index)
		return unicode.IsLetter(character) && isLatinLetter(character) == isLatinLetter(characters[start])
	}
	for end := start + 1; ; end++ {
		character := getCharacter(characters, end)
		isContraction := character == '\'' && isLetter(end+1)
		isBetweenInitials := character == '.' && !isLetter(end-2) && isLetter(end+1) && !isLetter(end+2)
		if !isLetter(end) && !isContraction && !isBetweenInitials && !isNameDigit(characters, start, end) {
			return end
		}
	}
}

// isNameDigit matches the digit of "SpO2" or "HbA1c", which is no number.
func isNameDigit(characters []rune, wordStart, index int) bool {
	return isDigit(getCharacter(characters, index)) && findNumeralEnd(characters, index) == index+1 &&
		slices.Contains(namePrefixes, string(characters[wordStart:index+1]))
}

func isLatinLetter(letter rune) bool {
	return letter <= unicode.MaxASCII || unicode.Is(unicode.Latin, letter)
}
