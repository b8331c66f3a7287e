package domain

import (
	"cmp"
	"time"
)

// The values of Note.Status that the server stores.
const (
	NoteStatusDraft = "draft"
	NoteStatusFinal = "final"
)

// Statement is one line of a note with its citations.
type Statement struct {
	Text       string   `json:"text"`
	SegmentIDs []string `json:"segmentIds"`
	// ReviewText is Text in the clinician's language, when the note's language differs.
	ReviewText string `json:"reviewText,omitempty"`
	// Reason names the check that an unsupported statement failed.
	Reason string `json:"reason,omitempty"`
}

// Section is one heading of a note.
type Section struct {
	Heading               string      `json:"heading"`
	Body                  string      `json:"body"`
	Statements            []Statement `json:"statements"`
	UnsupportedStatements []Statement `json:"unsupportedStatements"`
}

// Note is a drafted or finalized document. An encounter has one of each type.
type Note struct {
	ID                 string
	EncounterID        string
	Type               string
	Language           string
	Sections           []Section
	Status             string
	Version            int
	ModelRequestID     *string
	DraftedAt          *time.Time
	SourceEncounterIDs []string
	TranscriptVersion  *string
	ReadingGrade       *float64
	OmittedMedications []Statement
	UpdatedAt          time.Time
}

// BuildNoteID returns the id on which all devices agree for an encounter's note of noteType.
func BuildNoteID(encounterID, noteType string) string {
	return encounterID + "-" + noteType
}

// Normalize puts n in its stored form, or returns an error that names an invalid field.
func (n *Note) Normalize() error {
	if n.ID != BuildNoteID(n.EncounterID, n.Type) {
		return Errorf(CodeInvalidRequest, "id must be <encounterId>-<type>")
	}
	if n.Status != NoteStatusDraft && n.Status != NoteStatusFinal {
		return Errorf(CodeInvalidRequest, "status %q cannot be stored; use %q or %q",
			n.Status, NoteStatusDraft, NoteStatusFinal)
	}
	for i, section := range n.Sections {
		if err := validateSection(section); err != nil {
			return prefixFieldName("sections", i, err)
		}
	}
	n.Language = CanonicalizeLanguageTag(n.Language)
	return cmp.Or(
		validateOptionalText("modelRequestId", n.ModelRequestID),
		validateOptionalText("transcriptVersion", n.TranscriptVersion),
		validateStatements("omittedMedications", n.OmittedMedications),
		normalizeTimeField("draftedAt", n.DraftedAt),
		normalizeTimeField("updatedAt", &n.UpdatedAt),
	)
}

func validateSection(section Section) error {
	return cmp.Or(
		ValidateText("heading", section.Heading),
		ValidateText("body", section.Body),
		validateStatements("statements", section.Statements),
		validateStatements("unsupportedStatements", section.UnsupportedStatements),
	)
}

func validateStatements(arrayName string, statements []Statement) error {
	for i, statement := range statements {
		err := cmp.Or(
			ValidateText("text", statement.Text),
			ValidateText("reviewText", statement.ReviewText),
			ValidateText("reason", statement.Reason),
		)
		if err != nil {
			return prefixFieldName(arrayName, i, err)
		}
	}
	return nil
}
