package domain

import "time"

const maxIDLength = 128

// DraftRequestKey identifies a DraftRequest. It is all that a job holds, so
// Redis never stores clinical text.
type DraftRequestKey struct {
	UserID    string `json:"userId"`
	RequestID string `json:"requestId"`
}

// DraftRequest asks for one note of an encounter.
type DraftRequest struct {
	DraftRequestKey
	EncounterID string
	NoteType    string
	Language    string
	// TimeZone is the zone in which the visits are dated. Empty means UTC.
	TimeZone string
	// BaseUpdatedAt is the UpdatedAt of the note that the clinician agreed to replace.
	BaseUpdatedAt *time.Time
}

// Normalize puts r in its stored form, or returns an error that names an invalid field.
func (r *DraftRequest) Normalize() error {
	// A note with a longer id would fail the app's validation of every later pull.
	if length := len(r.GetNoteID()); length > maxIDLength {
		return Errorf(CodeInvalidRequest, "encounterId gives a note id of length %d, which exceeds limit %d", length, maxIDLength)
	}
	r.Language = CanonicalizeLanguageTag(r.Language)
	return normalizeTimeField("baseUpdatedAt", r.BaseUpdatedAt)
}

// GetNoteID returns the id of the requested note.
func (r *DraftRequest) GetNoteID() string {
	return BuildNoteID(r.EncounterID, r.NoteType)
}

// CanReplace reports whether a new draft may overwrite storedNote, which is nil when there is none.
func (r *DraftRequest) CanReplace(storedNote *Note) bool {
	if storedNote == nil {
		return true
	}
	return storedNote.Status != NoteStatusFinal && r.BaseUpdatedAt != nil && r.BaseUpdatedAt.Equal(storedNote.UpdatedAt)
}

// DraftJob is a stored DraftRequest with its progress.
type DraftJob struct {
	DraftRequest
	// AttemptCount counts the workers that have claimed the job. Only the latest may finish it.
	AttemptCount int
	// IsLeased is true while a live worker runs the job.
	IsLeased   bool
	IsFinished bool
	// Failure is set when the model failed or timed out.
	Failure *Error
}

// Visit is an encounter with its segments in spoken order.
type Visit struct {
	Encounter Encounter
	Segments  []TranscriptSegment
}

// DraftSources is one consistent read of everything that a draft depends on.
type DraftSources struct {
	// Visits is in date order, and ends with the requested encounter.
	Visits []Visit
	// StoredNote is nil when the encounter has no note of the requested type.
	StoredNote        *Note
	ClinicianLanguage string
}
