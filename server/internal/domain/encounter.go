// Package domain holds the types and errors that every other package shares.
package domain

import "time"

// EncounterStatusReady means that every audio chunk is transcribed or out of attempts.
const EncounterStatusReady = "ready"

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
