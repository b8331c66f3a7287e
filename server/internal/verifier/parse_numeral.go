package verifier

import (
	"regexp"
	"strconv"
	"strings"
)

var (
	commaGroupedPattern  = regexp.MustCompile(`^[1-9]\d{0,2}(,\d{3})+(\.\d+)?$`)
	periodGroupedPattern = regexp.MustCompile(`^[1-9]\d{0,2}(\.\d{3})+(,\d+)?$`)
	// Outside English either separator has either use. Thousands in a dose are round, so 3.125 has decimals and 1.500 has not.
	threeDecimalsPattern = regexp.MustCompile(`^\d+[.,]\d\d[1-9]$`)
)

// parseNumeral returns the value of a word of digits and separators, or nil for
// any other word. A list or date such as "1,2,3" gives one value for each part.
func parseNumeral(word string, isEnglish bool) []float64 {
	if lastByte := word[len(word)-1]; lastByte < '0' || lastByte > '9' {
		return nil
	}
	switch {
	case !isEnglish && threeDecimalsPattern.MatchString(word):
	case commaGroupedPattern.MatchString(word):
		word = strings.ReplaceAll(word, ",", "")
	case !isEnglish && periodGroupedPattern.MatchString(word):
		word = strings.ReplaceAll(word, ".", "")
	}
	word = strings.ReplaceAll(word, ",", ".")

	parts := []string{word}
	if strings.Count(word, ".") > 1 {
		parts = strings.Split(word, ".")
	}
	var values []float64
	for _, part := range parts {
		if value, err := strconv.ParseFloat(part, 64); err == nil {
			values = append(values, value)
		}
	}
	return values
}
