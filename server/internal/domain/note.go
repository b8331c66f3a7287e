package domain

import "time"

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
