package verifier

import (
	"strings"
	"unicode"
	"unicode/utf8"

	"windrow/server/internal/lexicon"
)

// token is a word, a listed phrase, a medication name or a whole quantity.
type token struct {
	term
	polarity
	text string
	// segmentIndex is the index, in the transcript, of the segment in which the token starts.
	segmentIndex int
	// encounterIndex is the index of that segment's encounter in the admission.
	encounterIndex int
	// hasVocabulary is true when the token's language has word lists.
	hasVocabulary bool
	isNumeral     bool
	medication    *lexicon.Medication
	quantity      *quantity
	// bodyPart is the concept that a side describes, if it is known.
	bodyPart string
	// replacement is the token with which the speaker corrected this one.
	replacement *token
}

func (t *token) hasRole(roles role) bool { return t.roles&roles != 0 }
func (t *token) isContentWord() bool     { return t.concept != "" }
func (t *token) isMedication() bool      { return t.medication != nil }
func (t *token) isQuantity() bool        { return t.quantity != nil }
func (t *token) isSide() bool            { return t.side != "" }
func (t *token) isSentenceEnd() bool     { return t.hasRole(roleSentenceEnd) }

func (t *token) hasSameConcept(other *token) bool { return t.concept == other.concept }

func (t *token) hasDimension(dimension string) bool {
	return t.isQuantity() && t.quantity.dimension == dimension
}

func tokenizeText(text string, vocabulary *vocabulary, segmentIndex int) passage {
	words := lexicon.SplitWords(text)
	tokens := make(passage, 0, len(words))
	for len(words) > 0 {
		if values := parseNumeral(words[0], vocabulary == vocabulariesByLanguage["en"]); values != nil {
			for _, value := range values {
				numeral := term{cardinal: value, isCardinal: true}
				tokens = append(tokens, &token{term: numeral, text: words[0], isNumeral: true})
			}
			words = words[1:]
			continue
		}
		next, wordCount := matchToken(words, vocabulary)
		next.text = strings.Join(words[:wordCount], " ")
		if !next.hasRole(roleFiller) {
			tokens = append(tokens, next)
		}
		words = words[wordCount:]
	}
	for _, token := range tokens {
		token.segmentIndex, token.hasVocabulary = segmentIndex, vocabulary != fallbackVocabulary
	}
	return tokens
}

func matchToken(words []string, vocabulary *vocabulary) (match *token, wordCount int) {
	listed, listedWordCount := vocabulary.terms.MatchLongest(words)
	medication, medicationWordCount := lexicon.MatchMedication(words)
	firstCharacter, _ := utf8.DecodeRuneInString(words[0])
	switch {
	case medicationWordCount > listedWordCount:
		return &token{term: term{concept: medication.Name, isMeasurement: medication.IsSupplement}, medication: medication}, medicationWordCount
	case listed != nil && listed.fixedQuantity != nil:
		return &token{term: *listed, quantity: new(*listed.fixedQuantity)}, listedWordCount
	case listed != nil:
		return &token{term: *listed}, listedWordCount
	case unicode.IsLetter(firstCharacter):
		return &token{term: vocabulary.buildContentTerm(words[0])}, 1
	case firstCharacter == ',':
		return &token{term: term{roles: roleComma}}, 1
	case firstCharacter == '\n':
		return &token{term: term{roles: roleSentenceEnd}}, 1
	}
	return &token{term: term{roles: roleFunction}}, 1
}
