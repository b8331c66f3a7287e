package drafting

import (
	"regexp"
	"strings"

	"windrow/server/internal/lexicon"
)

// An abbreviation is an entry of the Joint Commission's "Do Not Use" list, with
// the regexp templates that spell it out.
type abbreviation struct {
	pattern          *regexp.Regexp
	english, spanish string
}

const (
	// amount is a whole number token, so the 3 of "V3 U waves" is not one.
	amount = `(?P<amount>\b\d+) ?`
	// unitEnd excludes U/L, U/A, U.S. and U-100, which are not doses.
	unitEnd = `(?P<end>$|[\s,;:)]|\.(?:$|\s)|/(?:kg|hr?|hour|hora|day|día|min)\b)`
	// frequencyEnd drops the abbreviation's last period, unless that also ends the sentence.
	frequencyEnd = `(?:\.(?P<end>[,;)]|\s[\p{Ll}\d(])|\b)`
	unchanged    = "$0"
)

// "MS" is absent because it has several meanings, between which only the clinician can choose.
var abbreviations = []abbreviation{
	{regexp.MustCompile(`(?P<amount>(?:^|[\s(])1) ?U` + unitEnd), "${amount} unit${end}", "${amount} unidad${end}"},
	{regexp.MustCompile(amount + `U` + unitEnd), "${amount} units${end}", "${amount} unidades${end}"},
	// In Spanish a lower-case u between numbers means "or".
	{regexp.MustCompile(amount + `u` + unitEnd), "${amount} units${end}", unchanged},
	{
		regexp.MustCompile(amount + `(?i:IU|UI)` + unitEnd),
		"${amount} international units${end}", "${amount} unidades internacionales${end}",
	},
	{regexp.MustCompile(`\b(?i:q\.?d)` + frequencyEnd), "daily${end}", "cada día${end}"},
	{regexp.MustCompile(`\b(?i:q\.?o\.?d)` + frequencyEnd), "every other day${end}", "en días alternos${end}"},
	{regexp.MustCompile(`\bMSO4\b`), "morphine sulfate", "sulfato de morfina"},
	{regexp.MustCompile(`\bMgSO4\b`), "magnesium sulfate", "sulfato de magnesio"},
}

var (
	bareFractionPattern = regexp.MustCompile(`(^|[\s(-])\.(\d)`)
	// decimalDosePattern captures a decimal, its unit, and the denominator that makes it a
	// concentration. A fraction of three digits is excluded: in Spanish 1.000 is one thousand.
	decimalDosePattern = regexp.MustCompile(`(?i)(\d[.,]\d\d?)( ?(?:mg|mcg|[µμ]g|g|ml|meq|u|iu|ui|` +
		`(?:mill?i|micro)?gram\w*|mill?ilit\w+|(?:international )?units?|unidad\w*|tab\w*)\b)` +
		`( ?(?:/|per |por ) ?(?:[dm]?l|g|mmol|24|(?:deci|mill?i)?lit\w+)\b)?`)
)

// correctNotation rewrites the dose notations that are known to be misread.
// Abbreviations are spelled out only in English and Spanish.
func correctNotation(text, languageTag string) string {
	text = bareFractionPattern.ReplaceAllString(text, "${1}0.$2")
	text = decimalDosePattern.ReplaceAllStringFunc(text, removeTrailingZeros)
	for _, abbreviation := range abbreviations {
		switch lexicon.GetBaseLanguage(languageTag) {
		case "en":
			text = abbreviation.pattern.ReplaceAllString(text, abbreviation.english)
		case "es":
			text = abbreviation.pattern.ReplaceAllString(text, abbreviation.spanish)
		}
	}
	return text
}

// removeTrailingZeros leaves a concentration unchanged, since a lab value's zero states its precision.
func removeTrailingZeros(decimalDose string) string {
	groups := decimalDosePattern.FindStringSubmatch(decimalDose)
	number, unit, denominator := groups[1], groups[2], groups[3]
	if denominator != "" {
		return decimalDose
	}
	return strings.TrimRight(strings.TrimRight(number, "0"), ".,") + unit
}
