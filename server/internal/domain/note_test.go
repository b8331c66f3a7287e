package domain

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestNULInAnyNoteTextIsRefusedWithTheFieldsPath(t *testing.T) {
	const text = "a\x00b"
	for expectedPath, note := range map[string]Note{
		"modelRequestId":                            {ModelRequestID: new(text)},
		"transcriptVersion":                         {TranscriptVersion: new(text)},
		"omittedMedications.0.text":                 {OmittedMedications: []Statement{{Text: text}}},
		"sections.0.heading":                        {Sections: []Section{{Heading: text}}},
		"sections.1.body":                           {Sections: []Section{{}, {Body: text}}},
		"sections.0.statements.0.reviewText":        {Sections: []Section{{Statements: []Statement{{ReviewText: text}}}}},
		"sections.0.unsupportedStatements.0.reason": {Sections: []Section{{UnsupportedStatements: []Statement{{Reason: text}}}}},
	} {
		note.ID, note.EncounterID, note.Type, note.Status = "e1-handoff", "e1", "handoff", NoteStatusDraft

		assert.Equal(t, Errorf(CodeInvalidRequest, "%s contains a NUL character", expectedPath), note.Normalize())
	}
}
