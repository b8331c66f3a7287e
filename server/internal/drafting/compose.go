package drafting

import (
	"context"
	"encoding/json"
	"strings"
	"sync"
	"unicode/utf8"

	"windrow/server/internal/domain"
	"windrow/server/internal/readability"
	"windrow/server/internal/verifier"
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

// startVerifier parses the transcript in the background, so that it adds nothing to the model's time.
func startVerifier(transcript Transcript) (waitForVerifier func() *verifier.Verifier) {
	waitForVerifier = sync.OnceValue(func() *verifier.Verifier { return verifier.New(transcript.ListSegments()) })
	go func() {
		// OnceValue repeats a panic in the job's goroutine, where it ends the job and not the process.
		defer func() { _ = recover() }()
		waitForVerifier()
	}()
	return waitForVerifier
}

// applyVerifier sets the Reason of each of statements.
func applyVerifier(
	transcriptVerifier *verifier.Verifier, statements []SectionStatement, noteType NoteType, languages Languages,
) error {
	for index, statement := range statements {
		definition, isDefined := noteType.FindSection(statement.SectionKey)
		if !isDefined {
			return domain.Errorf(domain.CodeModelFailed, "statement %d names no section of note type %s", index, noteType.Type)
		}
		length := max(utf8.RuneCountInString(statement.Text), utf8.RuneCountInString(statement.ReviewText))
		if length > maxStatementLength {
			return domain.Errorf(domain.CodeModelFailed, "statement length %d exceeds limit %d", length, maxStatementLength)
		}
		reason := transcriptVerifier.VerifyStatement(statement.Statement, verifier.Options{
			Language:          languages.Note,
			ReviewLanguage:    languages.Review,
			RequireLatestDose: definition.ListsCurrentMedications,
		})
		if reason == "" && languages.Review != "" && statement.ReviewText == "" {
			reason = verifier.ReasonTranslation
		}
		statements[index].Reason = reason
	}
	return nil
}

// applyEntailment asks drafter about the statements that passed the verifier, and
// sets the Reason of those that it rejects.
func applyEntailment(ctx context.Context, drafter NoteDrafter, transcript Transcript, statements []SectionStatement) error {
	var candidates []SectionStatement
	var candidateIndexes []int
	for index, statement := range statements {
		if statement.Reason == "" {
			candidates = append(candidates, statement)
			candidateIndexes = append(candidateIndexes, index)
		}
	}
	verdicts, err := drafter.CheckEntailment(ctx, transcript, candidates)
	if err != nil {
		return err
	}
	if len(verdicts) != len(candidates) {
		return domain.Errorf(domain.CodeModelFailed, "verdict count is %d, expected %d", len(verdicts), len(candidates))
	}
	for index, isEntailed := range verdicts {
		if !isEntailed {
			statements[candidateIndexes[index]].Reason = reasonEntailment
		}
	}
	return nil
}

func buildSection(definition SectionDefinition, statements []SectionStatement, languageTag string) domain.Section {
	section := domain.Section{
		Heading:               definition.Headings.GetText(languageTag),
		Statements:            []domain.Statement{},
		UnsupportedStatements: []domain.Statement{},
	}
	remainingLength := maxBodyLength
	for _, statement := range statements {
		if statement.SectionKey != definition.Key {
			continue
		}
		length := utf8.RuneCountInString(statement.Text)
		if statement.Reason == "" && length > remainingLength {
			statement.Reason = reasonLength
		}
		if statement.Reason == "" {
			section.Statements = append(section.Statements, statement.Statement)
			remainingLength -= length + len("\n")
		} else {
			section.UnsupportedStatements = append(section.UnsupportedStatements, statement.Statement)
		}
	}
	section.Body = joinTexts(section.Statements)
	if len(section.Statements) == 0 && len(section.UnsupportedStatements) == 0 {
		section.Body = notDiscussedText.GetText(languageTag)
	}
	return section
}

func joinTexts(statements []domain.Statement) string {
	texts := make([]string, len(statements))
	for index, statement := range statements {
		texts[index] = statement.Text
	}
	return strings.Join(texts, "\n")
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
