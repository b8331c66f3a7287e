package verifier

import (
	"strings"

	"windrow/server/internal/lexicon"
)

const (
	anyLanguage   = "*"
	minStemLength = 3
)

var (
	unitsByName            = loadEnglishUnits()
	vocabulariesByLanguage = map[string]*vocabulary{"en": loadVocabulary("en"), "es": loadVocabulary("es")}
	// fallbackVocabulary has only punctuation and unit symbols.
	fallbackVocabulary = loadVocabulary(anyLanguage)
)

// term is what the word lists say about a phrase.
type term struct {
	roles role
	// cardinal is the value of a number word or numeral.
	cardinal   float64
	isCardinal bool
	unit       unit
	// fixedQuantity is the quantity that the phrase states by itself, such as "twice" or "BID".
	fixedQuantity *quantity
	side          string
	// concept is shared by a content word's inflections, synonyms and translations.
	concept       string
	isBodyPart    bool
	isFinding     bool
	isMeasurement bool
}

// vocabulary holds the word lists of one language.
type vocabulary struct {
	terms          lexicon.PhraseTrie[term]
	conceptsByStem map[string]term
	suffixes       []string
}

func getVocabulary(languageTag string) *vocabulary {
	if vocabulary, exists := vocabulariesByLanguage[lexicon.GetBaseLanguage(languageTag)]; exists {
		return vocabulary
	}
	return fallbackVocabulary
}

func hasVocabulary(languageTag string) bool {
	return getVocabulary(languageTag) != fallbackVocabulary
}

// loadVocabulary panics on a malformed list, which is embedded and so fails every test.
func loadVocabulary(language string) *vocabulary {
	v := &vocabulary{conceptsByStem: map[string]term{}}
	readList("suffixes", language, func(suffix string, _ []string) {
		v.suffixes = append(v.suffixes, suffix)
	})
	readList("roles", language, func(phrase string, fields []string) {
		v.addTerm(phrase).roles |= mustParseRole(fields[0])
	})
	readList("numbers", language, func(phrase string, fields []string) {
		term := v.addTerm(phrase)
		term.cardinal, term.isCardinal = mustParseFloat(fields[0]), true
	})
	readList("units", language, func(phrase string, fields []string) {
		v.addTerm(phrase).unit = buildUnit(fields)
	})
	readList("implied_quantities", language, func(phrase string, fields []string) {
		implied := &quantity{number: mustParseFloat(fields[0]), isImplied: true}
		if len(fields) > 1 {
			implied.unit = mustParseUnit(fields[1])
		}
		v.addTerm(phrase).fixedQuantity = implied
	})
	readList("frequencies", language, func(phrase string, fields []string) {
		v.addTerm(phrase).fixedQuantity = newFrequency(mustParseFloat(fields[0]), mustParseUnit(fields[1]).scale)
	})
	readList("times_of_day", language, func(phrase string, fields []string) {
		v.addTerm(phrase).fixedQuantity = &quantity{number: mustParseFloat(fields[0]), unit: unit{dimensionTimeOfDay, 1}}
	})
	readList("sides", language, func(phrase string, fields []string) {
		v.addTerm(phrase).side = fields[0]
	})
	v.addConcepts("findings", language, func(t *term) { t.isFinding = true })
	v.addConcepts("measurements", language, func(t *term) { t.isMeasurement = true })
	v.addConcepts("body_parts", language, func(t *term) { t.isBodyPart = true })
	return v
}

func (v *vocabulary) addTerm(phrase string) *term {
	return v.terms.Insert(lexicon.SplitWords(phrase))
}

// addConcepts adds each phrase of a list, and its stem, which has none of the phrase's roles.
func (v *vocabulary) addConcepts(listName, language string, setKind func(*term)) {
	readList(listName, language, func(phrase string, fields []string) {
		var stemTerm term
		for _, added := range []*term{v.addTerm(phrase), &stemTerm} {
			added.concept = fields[0]
			setKind(added)
		}
		v.conceptsByStem[v.removeSuffix(phrase)] = stemTerm
	})
}

// buildContentTerm returns the term of a word that no list has in this exact form.
func (v *vocabulary) buildContentTerm(word string) term {
	stem := v.removeSuffix(word)
	if listed, exists := v.conceptsByStem[stem]; exists {
		return listed
	}
	return term{concept: stem}
}

func (v *vocabulary) removeSuffix(word string) string {
	for _, suffix := range v.suffixes {
		stem, hasSuffix := strings.CutSuffix(word, suffix)
		// "Mass" is no plural.
		isDoubleS := suffix == "s" && strings.HasSuffix(stem, "s")
		if hasSuffix && !isDoubleS && len(stem) >= minStemLength {
			return stem
		}
	}
	return word
}
