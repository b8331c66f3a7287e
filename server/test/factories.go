package test

import (
	"fmt"
	"time"

	"windrow/server/internal/domain"
	"windrow/server/internal/openapi"
)

// BaseTime is the updatedAt of every built row.
var BaseTime = time.Date(2026, time.March, 2, 10, 0, 0, 0, time.UTC)

// BuildProfile returns a completed profile.
func BuildProfile() openapi.Profile {
	return openapi.Profile{
		DisplayName:     "Dr. Lee",
		Credential:      openapi.CredentialMD,
		DefaultSetting:  openapi.SettingHospital,
		SpokenLanguages: []string{"en", "es"},
		OutputLanguage:  "en",
	}
}

// BuildEncounter returns a clinic encounter with status ready.
func BuildEncounter(id string) openapi.Encounter {
	return openapi.Encounter{
		ID:              id,
		PatientLabel:    "J.D. room 4",
		Setting:         openapi.SettingClinic,
		SpokenLanguages: []string{"en"},
		Status:          openapi.EncounterStatusReady,
		StartedAt:       BaseTime,
		DurationSec:     120,
		UpdatedAt:       BaseTime,
	}
}

// BuildSegment returns ten words from the clinician, with an id made of encounterID and index.
func BuildSegment(encounterID string, index int) openapi.TranscriptSegment {
	const durationMs = 4000
	return openapi.TranscriptSegment{
		ID:          fmt.Sprintf("%s-segment-%d", encounterID, index),
		EncounterID: encounterID,
		Index:       index,
		StartMs:     index * durationMs,
		EndMs:       (index + 1) * durationMs,
		Speaker:     openapi.SpeakerClinician,
		Language:    "en",
		Text:        "Keep taking lisinopril ten milligrams once a day with water.",
		Source:      openapi.SegmentSourceOnDevice,
		UpdatedAt:   BaseTime,
	}
}

// BuildSegments returns an encounter's first segmentCount segments.
func BuildSegments(encounterID string, segmentCount int) []openapi.TranscriptSegment {
	segments := make([]openapi.TranscriptSegment, segmentCount)
	for index := range segments {
		segments[index] = BuildSegment(encounterID, index)
	}
	return segments
}

// BuildNote returns a draft handoff note with one section, in the form that the server replies with.
func BuildNote(encounterID string) openapi.Note {
	return openapi.Note{
		ID:          domain.BuildNoteID(encounterID, string(openapi.NoteTypeHandoff)),
		EncounterID: encounterID,
		Type:        openapi.NoteTypeHandoff,
		Language:    "en",
		Sections: []openapi.Section{{
			Heading:               "Situation",
			Body:                  "Hypertension, stable on lisinopril.",
			Statements:            &[]openapi.Statement{},
			UnsupportedStatements: &[]openapi.Statement{},
		}},
		Status:             openapi.NoteStatusDraft,
		Version:            1,
		SourceEncounterIds: &[]string{encounterID},
		OmittedMedications: &[]openapi.Statement{},
		UpdatedAt:          BaseTime,
	}
}
