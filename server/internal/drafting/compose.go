package drafting

import (
	"context"
	"encoding/json"

	"windrow/server/internal/domain"
	"windrow/server/internal/readability"
)

// The API's limits. A note beyond them could not be uploaded again after an edit.
const (
	maxStatementLength = 4000
	maxBodyLength      = 20000
	// maxNoteBytes is half of the request limit, which leaves the rest for the clinician's edits.
	maxNoteBytes = 1 << 20
)

// The values of Statement.Reason that do not come from the verifier.
const (
	reasonEntailment = "entailment"
	reasonLength     = "length"
)

// ComposeNote drafts and checks a note's content. It sets the Type, Language,
// Sections, OmittedMedications and ReadingGrade of the result.
func ComposeNote(
	ctx context.Context, drafter NoteDrafter, transcript Transcript, noteType NoteType, languages Languages,
) (domain.Note, error) {
	waitForVerifier := startVerifier(transcript)
	statements, err := drafter.Draft(ctx, transcript, noteType, languages)
	if err != nil {
		return domain.Note{}, err
	}
	statements = normalizeStatements(statements, languages)
	transcriptVerifier := waitForVerifier()
	if err := applyVerifier(transcriptVerifier, statements, noteType, languages); err != nil {
		return domain.Note{}, err
	}
	if err := applyEntailment(ctx, drafter, transcript, statements); err != nil {
		return domain.Note{}, err
	}

	note := domain.Note{Type: noteType.Type, Language: languages.Note}
	var supportedStatements []domain.Statement
	for _, definition := range noteType.Sections {
		section := buildSection(definition, statements, languages.Note)
		note.Sections = append(note.Sections, section)
		supportedStatements = append(supportedStatements, section.Statements...)
	}
	// A drug named only by an unsupported statement is omitted too, so dismissing that statement cannot hide it.
	note.OmittedMedications = transcriptVerifier.FindOmittedMedications(supportedStatements)
	if noteType.IsForPatient {
		if grade, isSupported := readability.MeasureGrade(joinTexts(supportedStatements), languages.Note); isSupported {
			note.ReadingGrade = &grade
		}
	}
	return note, checkNoteSize(note)
}

func checkNoteSize(note domain.Note) error {
	encodedNote, err := json.Marshal(note)
	if err != nil {
		return err
	}
	if len(encodedNote) > maxNoteBytes {
		return domain.Errorf(domain.CodeModelFailed, "note size %d bytes exceeds limit %d", len(encodedNote), maxNoteBytes)
	}
	return nil
}
