package verifier

import (
	"strconv"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"windrow/server/internal/domain"
)

func verifyWithCitations(segments []domain.TranscriptSegment, text string, segmentIDs ...string) string {
	return New(segments).VerifyStatement(domain.Statement{Text: text, SegmentIDs: segmentIDs}, Options{Language: "en"})
}

// buildAdmission makes each segment of transcript the clinician's, in an encounter of its own.
func buildAdmission(transcript string) []domain.TranscriptSegment {
	segments := buildMonologue(transcript)
	for index := range segments {
		segments[index].EncounterID = "day-" + strconv.Itoa(index+1)
	}
	return segments
}

func buildMonologue(transcript string) []domain.TranscriptSegment {
	segments := buildSegments(transcript)
	for index := range segments {
		segments[index].Speaker = domain.SpeakerClinician
	}
	return segments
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

func TestDoseChangedOnDayTwoIsSupersededOnlyWithRequireLatestDose(t *testing.T) {
	verifier := New(buildAdmission("Start Lasix twenty milligrams. | Lasix forty milligrams today. | Keep the Lasix going."))
	statement := domain.Statement{Text: "Furosemide 20 mg.", SegmentIDs: []string{"0"}}

	assert.Equal(t, ReasonSuperseded, verifier.VerifyStatement(statement, Options{Language: "en", RequireLatestDose: true}))
	assert.Equal(t, supported, verifier.VerifyStatement(statement, Options{Language: "en"}))
}

// A panic would fail a draft, and both texts are outside the server's control.
func FuzzVerifyStatementIsRepeatable(f *testing.F) {
	f.Add(benchmarkVisit, "Stop ibuprofen 400 mg every 6 hours for the left knee.")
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

const benchmarkVisit = "Have you had any chest pain or shortness of breath since the last visit? | " +
	"No, but my right knee has been swollen for about three weeks now. | " +
	"Your pressure is one forty over ninety, which is higher than I would like. | " +
	"I have been taking ibuprofen four hundred milligrams every six hours for the knee. | " +
	"Let's increase the lisinopril from ten to twenty milligrams once a day."

// The transcript has 3,000 segments and 40,000 words, which is over three hours of fast speech.
func BenchmarkVerifyNoteAgainstThreeHourTranscript(b *testing.B) {
	segments := buildSegments(strings.Repeat(benchmarkVisit+" | ", 599) + benchmarkVisit)
	texts := []string{
		"Denies chest pain.", "Right knee swelling for 3 weeks.", "BP 140/90.",
		"Takes ibuprofen 400 mg every 6 hours.", "Changed: lisinopril 20 mg daily.",
	}
	var statements []domain.Statement
	for index := 0; index < len(segments); index += 31 {
		statements = append(statements, domain.Statement{Text: texts[index%len(texts)], SegmentIDs: []string{segments[index].ID}})
	}

	for b.Loop() {
		verifier := New(segments)
		for _, statement := range statements {
			assert.Empty(b, verifier.VerifyStatement(statement, Options{Language: "en", RequireLatestDose: true}))
		}
		assert.Empty(b, verifier.FindOmittedMedications(statements))
	}
}
