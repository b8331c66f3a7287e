package domain

import "time"

// Values of TranscriptSegment.Speaker.
const (
	SpeakerClinician = "clinician"
	SpeakerPatient   = "patient"
	SpeakerOther     = "other"
)

// SegmentSourceTyped marks a segment that the clinician typed instead of speaking.
const SegmentSourceTyped = "typed"

// TranscriptSegment is one utterance, or one typed detail, of an encounter.
type TranscriptSegment struct {
	ID          string
	EncounterID string
	Index       int
	StartMs     int
	EndMs       int
	Speaker     string
	Language    string
	Text        string
	Source      string
	UpdatedAt   time.Time
}
