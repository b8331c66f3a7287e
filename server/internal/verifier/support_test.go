package verifier

import (
	"regexp"
	"strconv"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"windrow/server/internal/domain"
)

const supported = ""

var languagePrefixPattern = regexp.MustCompile(`^\[(\S+)\] `)

// statementCase is a transcript and a statement that cites all of it. Either may start with
// a language tag such as "[es] ". " | " starts a new segment by the other speaker.
type statementCase struct{ transcript, statement string }

func cutLanguage(text string) (language, remainingText string) {
	if match := languagePrefixPattern.FindStringSubmatch(text); match != nil {
		return match[1], text[len(match[0]):]
	}
	return "en", text
}

// buildSegments returns the segments of transcript, whose ids are their indexes.
func buildSegments(transcript string) []domain.TranscriptSegment {
	language, transcript := cutLanguage(transcript)
	speakers := []string{domain.SpeakerClinician, domain.SpeakerPatient}
	var segments []domain.TranscriptSegment
	for index, text := range strings.Split(transcript, " | ") {
		segments = append(segments, domain.TranscriptSegment{
			ID: strconv.Itoa(index), Speaker: speakers[index%2], Language: language, Text: text,
		})
	}
	return segments
}

func verifyWithAllCitations(segments []domain.TranscriptSegment, statement domain.Statement, options Options) string {
	for _, segment := range segments {
		statement.SegmentIDs = append(statement.SegmentIDs, segment.ID)
	}
	return New(segments).VerifyStatement(statement, options)
}

func assertReason(t *testing.T, expectedReason string, cases []statementCase) {
	t.Helper()
	assertReasonWithOptions(t, expectedReason, Options{}, cases)
}

func assertReasonWithOptions(t *testing.T, expectedReason string, options Options, cases []statementCase) {
	t.Helper()
	for _, testCase := range cases {
		var text string
		options.Language, text = cutLanguage(testCase.statement)

		actualReason := verifyWithAllCitations(buildSegments(testCase.transcript), domain.Statement{Text: text}, options)

		assert.Equal(t, expectedReason, actualReason, "transcript %q, statement %q", testCase.transcript, testCase.statement)
	}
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
