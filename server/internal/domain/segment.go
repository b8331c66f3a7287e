package domain

import (
	"cmp"
	"time"
)

// Values of TranscriptSegment.Speaker.
const (
	SpeakerClinician = "clinician"
	SpeakerPatient   = "patient"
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

// Normalize puts s in its stored form, or returns an error that names an invalid field.
func (s *TranscriptSegment) Normalize() error {
	s.Language = CanonicalizeLanguageTag(s.Language)
	return cmp.Or(ValidateText("text", s.Text), normalizeTimeField("updatedAt", &s.UpdatedAt))
}

// Equal reports whether every field of s matches that of other.
func (s TranscriptSegment) Equal(other TranscriptSegment) bool {
	s.UpdatedAt, other.UpdatedAt = s.UpdatedAt.UTC(), other.UpdatedAt.UTC()
	return s == other
}
