package drafting

import (
	"context"

	"windrow/server/internal/domain"
	"windrow/server/internal/lexicon"
)

// NoteDrafter is the language model behind a draft. An error that it returns is
// logged, so it must hold no clinical text.
type NoteDrafter interface {
	// Draft returns the statements of a note, in reading order within each section.
	Draft(ctx context.Context, transcript Transcript, noteType NoteType, languages Languages) ([]SectionStatement, error)
	// CheckEntailment reports, for each of statements, whether its cited segments entail it.
	CheckEntailment(ctx context.Context, transcript Transcript, statements []SectionStatement) ([]bool, error)
}

// SectionStatement is a statement with the key of its section.
type SectionStatement struct {
	SectionKey string
	domain.Statement
}

// Languages holds the BCP 47 tags in which a note is drafted.
type Languages struct {
	Note string
	// Review is the language of each statement's ReviewText. Empty means that none is needed.
	Review string
}

// ChooseLanguages asks for review text when the clinician's language is not the note's.
func ChooseLanguages(noteLanguage, clinicianLanguage string) Languages {
	if lexicon.GetBaseLanguage(noteLanguage) == lexicon.GetBaseLanguage(clinicianLanguage) {
		return Languages{Note: noteLanguage}
	}
	return Languages{Note: noteLanguage, Review: clinicianLanguage}
}
