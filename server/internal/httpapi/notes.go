package httpapi

import (
	"cmp"

	"github.com/gin-gonic/gin"

	"windrow/server/internal/domain"
	"windrow/server/internal/openapi"
)

// UpsertNote handles PUT /notes/:id.
func (h *SyncHandler) UpsertNote(c *gin.Context, id string) {
	var body openapi.Note
	if !bindJSON(c, &body) {
		return
	}
	note := toDomainNote(body)
	if err := cmp.Or(requireMatchingID(id, body.ID), note.Normalize()); err != nil {
		abortWithError(c, err)
		return
	}
	winner, err := h.store.UpsertNote(c.Request.Context(), getUserID(c), note)
	replyWithJSON(c, toAPINote(winner), err)
}

// DeleteNote handles DELETE /notes/:id.
func (h *SyncHandler) DeleteNote(c *gin.Context, id string) {
	h.deleteRow(c, domain.EntityNote, id)
}

func toDomainNote(note openapi.Note) domain.Note {
	return domain.Note{
		ID:                 note.ID,
		EncounterID:        note.EncounterID,
		Type:               string(note.Type),
		Language:           note.Language,
		Sections:           mapSlice(note.Sections, toDomainSection),
		Status:             string(note.Status),
		Version:            note.Version,
		ModelRequestID:     note.ModelRequestID,
		DraftedAt:          note.DraftedAt,
		SourceEncounterIDs: getValueOrZero(note.SourceEncounterIds),
		TranscriptVersion:  note.TranscriptVersion,
		ReadingGrade:       note.ReadingGrade,
		OmittedMedications: toDomainStatements(note.OmittedMedications),
		UpdatedAt:          note.UpdatedAt,
	}
}

func toDomainSection(section openapi.Section) domain.Section {
	return domain.Section{
		Heading:               section.Heading,
		Body:                  section.Body,
		Statements:            toDomainStatements(section.Statements),
		UnsupportedStatements: toDomainStatements(section.UnsupportedStatements),
	}
}

func toDomainStatements(statements *[]openapi.Statement) []domain.Statement {
	return mapSlice(getValueOrZero(statements), func(statement openapi.Statement) domain.Statement {
		return domain.Statement{
			Text:       statement.Text,
			SegmentIDs: statement.SegmentIds,
			ReviewText: getValueOrZero(statement.ReviewText),
			Reason:     getValueOrZero(statement.Reason),
		}
	})
}

func toAPINote(note domain.Note) openapi.Note {
	return openapi.Note{
		ID:                 note.ID,
		EncounterID:        note.EncounterID,
		Type:               openapi.NoteType(note.Type),
		Language:           note.Language,
		Sections:           mapSlice(note.Sections, toAPISection),
		Status:             openapi.NoteStatus(note.Status),
		Version:            note.Version,
		ModelRequestID:     note.ModelRequestID,
		DraftedAt:          note.DraftedAt,
		SourceEncounterIds: new(toAPIIDs(note.SourceEncounterIDs)),
		TranscriptVersion:  note.TranscriptVersion,
		ReadingGrade:       note.ReadingGrade,
		OmittedMedications: toAPIStatements(note.OmittedMedications),
		UpdatedAt:          note.UpdatedAt,
	}
}

func toAPISection(section domain.Section) openapi.Section {
	return openapi.Section{
		Heading:               section.Heading,
		Body:                  section.Body,
		Statements:            toAPIStatements(section.Statements),
		UnsupportedStatements: toAPIStatements(section.UnsupportedStatements),
	}
}

func toAPIStatements(statements []domain.Statement) *[]openapi.Statement {
	return new(mapSlice(statements, func(statement domain.Statement) openapi.Statement {
		return openapi.Statement{
			Text:       statement.Text,
			SegmentIds: toAPIIDs(statement.SegmentIDs),
			ReviewText: omitZeroValue(statement.ReviewText),
			Reason:     omitZeroValue(statement.Reason),
		}
	}))
}

// toAPIIDs replaces nil, which would be encoded as null.
func toAPIIDs(ids []string) []openapi.ID {
	return append([]openapi.ID{}, ids...)
}
