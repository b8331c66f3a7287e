package drafting

import (
	"context"
	"sync"
	"unicode/utf8"

	"windrow/server/internal/domain"
	"windrow/server/internal/verifier"
)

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
