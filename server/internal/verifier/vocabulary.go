package verifier

import (
	"embed"
	"fmt"
	"strconv"
	"strings"

	"windrow/server/internal/lexicon"
)

const (
	anyLanguage   = "*"
	minStemLength = 3
)

//go:embed data/*.txt
var wordLists embed.FS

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
	concept    string
	isBodyPart bool
	isFinding  bool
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
	readList("findings", language, func(phrase string, fields []string) { v.addConcept(phrase, fields[0], false) })
	readList("body_parts", language, func(phrase string, fields []string) { v.addConcept(phrase, fields[0], true) })
	return v
}

func loadEnglishUnits() map[string]unit {
	units := map[string]unit{}
	readList("units", "en", func(phrase string, fields []string) { units[phrase] = buildUnit(fields) })
	return units
}

func buildUnit(fields []string) unit {
	return unit{dimension: fields[0], scale: mustParseFloat(fields[1])}
}

// readList calls add for each phrase of language, with the fields between the language and the colon.
func readList(name, language string, add func(phrase string, fields []string)) {
	content, err := wordLists.ReadFile("data/" + name + ".txt")
	if err != nil {
		panic(err)
	}
	for _, entry := range lexicon.ParseList(string(content)) {
		fields := strings.Fields(entry.Key)
		if fields[0] != language && fields[0] != anyLanguage {
			continue
		}
		for _, phrase := range entry.Phrases {
			add(phrase, fields[1:])
		}
	}
}

func (v *vocabulary) addTerm(phrase string) *term {
	return v.terms.Insert(lexicon.SplitWords(phrase))
}

func (v *vocabulary) addConcept(phrase, concept string, isBodyPart bool) {
	added := v.addTerm(phrase)
	added.concept, added.isBodyPart, added.isFinding = concept, isBodyPart, !isBodyPart
	v.conceptsByStem[v.removeSuffix(phrase)] = term{concept: concept, isBodyPart: isBodyPart, isFinding: !isBodyPart}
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
		if stem, hasSuffix := strings.CutSuffix(word, suffix); hasSuffix && len(stem) >= minStemLength {
			return stem
		}
	}
	return word
}

func mustParseRole(name string) role {
	if rolesByName[name] == 0 {
		panic(fmt.Sprintf("word list has unknown role %q", name))
	}
	return rolesByName[name]
}

func mustParseUnit(name string) unit {
	if unitsByName[name] == (unit{}) {
		panic(fmt.Sprintf("word list has unknown unit %q", name))
	}
	return unitsByName[name]
}

func mustParseFloat(text string) float64 {
	value, err := strconv.ParseFloat(text, 64)
	if err != nil {
		panic(err)
	}
	return value
}
