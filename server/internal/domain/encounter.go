// Package domain holds the types and errors that every other package shares.
package domain

import (
	"cmp"
	"time"
)

// EncounterStatusReady means that every audio chunk is transcribed or out of attempts.
const EncounterStatusReady = "ready"

const (
	encounterStatusDeleted = "deleted"
	maxPatientLabelLength  = 60
	// A note's id extends its encounter's, and must fit the API's 128 characters too.
	maxEncounterIDLength = 100
)

// Encounter is one recorded visit.
type Encounter struct {
	ID               string
	UserID           string
	PatientLabel     string
	Setting          string
	Reason           *string
	SpokenLanguages  []string
	Status           string
	StartedAt        time.Time
	EndedAt          *time.Time
	DurationSec      int
	AdmissionID      *string
	FailedChunkCount int
	UpdatedAt        time.Time
}

// Normalize puts e in its stored form, or returns an error that names an invalid field.
func (e *Encounter) Normalize() error {
	if len(e.ID) > maxEncounterIDLength {
		return Errorf(CodeInvalidRequest, "id length %d exceeds limit %d", len(e.ID), maxEncounterIDLength)
	}
	if e.Status == encounterStatusDeleted {
		return Errorf(CodeInvalidRequest, "status %q cannot be stored; use DELETE", e.Status)
	}
	e.SpokenLanguages = canonicalizeLanguageTags(e.SpokenLanguages)
	return cmp.Or(
		normalizeName("patientLabel", &e.PatientLabel, maxPatientLabelLength),
		validateOptionalText("reason", e.Reason),
		normalizeTimeField("startedAt", &e.StartedAt),
		normalizeTimeField("endedAt", e.EndedAt),
		normalizeTimeField("updatedAt", &e.UpdatedAt),
	)
}
