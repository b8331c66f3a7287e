package drafting

import (
	"context"
	"slices"
	"strconv"
	"testing"

	"github.com/stretchr/testify/require"

	"windrow/server/internal/domain"
)

var (
	english           = Languages{Note: "en"}
	spanishWithReview = Languages{Note: "es", Review: "en"}
	afterVisit, _     = FindNoteType("afterVisit")
)

// stubDrafter puts its statements in the medications section, citing every segment.
type stubDrafter struct {
	statements    []domain.Statement
	rejectedTexts []string
	entailmentErr error
}

func createStubDrafter(texts ...string) stubDrafter {
	var drafter stubDrafter
	for _, text := range texts {
		drafter.statements = append(drafter.statements, domain.Statement{Text: text})
	}
	return drafter
}

func (d stubDrafter) Draft(_ context.Context, transcript Transcript, _ NoteType, _ Languages) ([]SectionStatement, error) {
	var statements []SectionStatement
	for _, statement := range d.statements {
		for _, segment := range transcript.ListSegments() {
			statement.SegmentIDs = append(statement.SegmentIDs, segment.ID)
		}
		statements = append(statements, SectionStatement{SectionKey: "medications", Statement: statement})
	}
	return statements, nil
}

func (d stubDrafter) CheckEntailment(_ context.Context, _ Transcript, statements []SectionStatement) ([]bool, error) {
	var verdicts []bool
	for _, statement := range statements {
		verdicts = append(verdicts, !slices.Contains(d.rejectedTexts, statement.Text))
	}
	return verdicts, d.entailmentErr
}

// buildDialogue returns a visit in which the clinician and the patient speak texts in turn.
func buildDialogue(texts ...string) Transcript {
	speakers := []string{domain.SpeakerClinician, domain.SpeakerPatient}
	var visit TranscriptVisit
	for index, text := range texts {
		visit.Segments = append(visit.Segments, domain.TranscriptSegment{
			ID: "segment-" + strconv.Itoa(index+1), Speaker: speakers[index%2], Language: "en", Text: text,
		})
	}
	return Transcript{Visits: []TranscriptVisit{visit}}
}

func composeAfterVisit(t *testing.T, drafter stubDrafter, transcript Transcript, languages Languages) domain.Note {
	note, err := ComposeNote(t.Context(), drafter, transcript, afterVisit, languages)
	require.NoError(t, err)
	return note
}

func composeMedications(t *testing.T, drafter stubDrafter, transcript Transcript, languages Languages) domain.Section {
	return composeAfterVisit(t, drafter, transcript, languages).Sections[1]
}
