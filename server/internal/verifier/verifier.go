// Package verifier checks, by deterministic rules, that a statement's citations support it.
//
// The parse_*.go files turn a statement and a transcript into the same annotated
// tokens, using the word lists in data/. Each check_*.go file compares one kind of token.
package verifier

import (
	"slices"

	"windrow/server/internal/domain"
)

// The values of Statement.Reason that the verifier gives.
const (
	ReasonCitation    = "citation"
	ReasonMedication  = "medication"
	ReasonDose        = "dose"
	ReasonUnit        = "unit"
	ReasonNumber      = "number"
	ReasonFrequency   = "frequency"
	ReasonLaterality  = "laterality"
	ReasonNegation    = "negation"
	ReasonSuperseded  = "superseded"
	ReasonTranslation = "translation"
)

// A check returns the reason why evidence does not support statement, or "".
type check func(statement, evidence passage) (reason string)

var (
	// basicChecks need only digits and medication names, so they apply to every language.
	basicChecks = []check{checkMedications, checkDoses, checkNumbers}
	// fullChecks need the word lists of both the statement's and the evidence's language.
	fullChecks = slices.Concat(basicChecks, []check{checkFrequencies, checkLaterality, checkNegation, checkStoppedMedications})
)

// Options describes the statement to verify.
type Options struct {
	// Language is the BCP 47 tag of the statement's Text.
	Language string
	// ReviewLanguage is the BCP 47 tag of the statement's ReviewText.
	ReviewLanguage string
	// RequireLatestDose rejects a dose, frequency or medication that the transcript later changed or stopped.
	RequireLatestDose bool
}

// Verifier checks statements against one transcript. It is safe for concurrent use.
type Verifier struct {
	segments           []domain.TranscriptSegment
	segmentIndexesByID map[string]int
	transcript         passage
	tokensBySegment    []passage
	orders             orderHistory
}

// New parses segments, which are those of all source encounters in spoken order.
func New(segments []domain.TranscriptSegment) *Verifier {
	transcript := parseSegments(segments)
	verifier := &Verifier{
		segments:           segments,
		segmentIndexesByID: make(map[string]int, len(segments)),
		transcript:         transcript,
		tokensBySegment:    make([]passage, len(segments)),
		orders:             buildOrderHistory(transcript),
	}
	for index, segment := range segments {
		verifier.segmentIndexesByID[segment.ID] = index
	}
	for _, token := range transcript {
		verifier.tokensBySegment[token.segmentIndex] = append(verifier.tokensBySegment[token.segmentIndex], token)
	}
	return verifier
}

// VerifyStatement returns the reason why statement is unsupported, or "" when no rule objects to it.
func (v *Verifier) VerifyStatement(statement domain.Statement, options Options) (reason string) {
	evidence, areCitationsValid := v.collectEvidence(statement.SegmentIDs)
	if !areCitationsValid {
		return ReasonCitation
	}
	text := parseText(statement.Text, options.Language)
	if reason := v.verifyText(text, evidence, options); reason != "" || statement.ReviewText == "" {
		return reason
	}
	review := parseText(statement.ReviewText, options.ReviewLanguage)
	if !isFaithfulTranslation(text, review) {
		return ReasonTranslation
	}
	return v.verifyText(review, evidence, options)
}

func (v *Verifier) verifyText(text, evidence parsedText, options Options) (reason string) {
	if reason = compareTexts(text, evidence); reason == "" && options.RequireLatestDose {
		return checkSuperseded(text, evidence, v.orders)
	}
	return reason
}

// compareTexts returns the reason of the first check that fails, or "".
func compareTexts(statement, evidence parsedText) string {
	checks := basicChecks
	if statement.hasVocabulary && evidence.hasVocabulary {
		checks = fullChecks
	}
	evidenceTokens := removeCorrectedValues(statement.tokens, evidence.tokens)
	for _, check := range checks {
		if reason := check(statement.tokens, evidenceTokens); reason != "" {
			return reason
		}
	}
	return ""
}
