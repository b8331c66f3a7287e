package verifier

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"windrow/server/internal/domain"
)

func verifyWithCitations(segments []domain.TranscriptSegment, text string, segmentIDs ...string) string {
	return New(segments).VerifyStatement(domain.Statement{Text: text, SegmentIDs: segmentIDs}, Options{Language: "en"})
}

func TestStatementWithoutCitationsIsUnsupported(t *testing.T) {
	assert.Equal(t, ReasonCitation, verifyWithCitations(buildSegments("Rest today."), "Rest today."))
}

func TestStatementWithAnUnknownCitationIsUnsupported(t *testing.T) {
	assert.Equal(t, ReasonCitation, verifyWithCitations(buildSegments("Rest today."), "Rest today.", "0", "7"))
}

func TestUncitedSegmentSupportsNothing(t *testing.T) {
	segments := buildSegments("Take aspirin. | Okay.")

	assert.Equal(t, ReasonMedication, verifyWithCitations(segments, "Take aspirin.", "1"))
}

func TestUncitedAnswerStillNegatesTheQuestion(t *testing.T) {
	segments := buildSegments("Any chest pain? | No.")

	assert.Equal(t, ReasonNegation, verifyWithCitations(segments, "Reports chest pain.", "0"))
}

func TestAnswerWithTheWrongSpeakerStillNegatesTheQuestion(t *testing.T) {
	segments := buildMonologue("any chest pain | no")

	assert.Equal(t, ReasonNegation, verifyWithCitations(segments, "Reports chest pain.", "0", "1"))
}

func TestAnswerWithTheWrongSpeakerDoesNotNegateTheNextSegment(t *testing.T) {
	segments := buildMonologue("any fever | no | just some tylenol")

	assert.Equal(t, supported, verifyWithCitations(segments, "Takes Tylenol.", "2"))
}

func TestUncitedCorrectionStillWins(t *testing.T) {
	segments := buildMonologue("Lisinopril twenty milligrams. | No, make that ten.")

	assert.Equal(t, ReasonDose, verifyWithCitations(segments, "Lisinopril 20 mg.", "0"))
}

func TestDoseSplitAcrossSegmentsIsReadWhole(t *testing.T) {
	segments := buildMonologue("metoprolol twenty | five milligrams")

	assert.Equal(t, supported, verifyWithCitations(segments, "Metoprolol 25 mg.", "1", "0"))
}

func TestEachSegmentIsParsedInItsOwnLanguage(t *testing.T) {
	segments := buildSegments("You take the Lantus once a day? | Sí, once unidades.")
	segments[1].Language = "es-MX"

	assert.Equal(t, supported, verifyWithCitations(segments, "Lantus 11 units daily.", "0", "1"))
}

// A panic would fail a draft, and both texts are outside the server's control.
func FuzzVerifyStatementIsRepeatable(f *testing.F) {
	f.Add(benchmarkExchange, "Stop ibuprofen 400 mg every 6 hours for the left knee.")
	f.Add("[es] ¿Tiene tos? | No, perdón, sí. | ", "")
	f.Fuzz(func(t *testing.T, transcript, text string) {
		verifier := New(buildSegments(transcript))
		statement := domain.Statement{Text: text, ReviewText: transcript, SegmentIDs: []string{"0"}}
		options := Options{Language: "en", ReviewLanguage: "es", RequireLatestDose: true}

		firstReason := verifier.VerifyStatement(statement, options)
		verifier.FindOmittedMedications(nil)

		assert.Equal(t, firstReason, verifier.VerifyStatement(statement, options))
	})
}
