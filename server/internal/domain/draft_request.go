package domain

import "time"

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

// GetNoteID returns the id of the requested note.
func (r DraftRequest) GetNoteID() string {
	return BuildNoteID(r.EncounterID, r.NoteType)
}

// CanReplace reports whether a new draft may overwrite storedNote, which is nil when there is none.
func (r DraftRequest) CanReplace(storedNote *Note) bool {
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
	// Failure is set when the job finished without a note.
	Failure *Error
}

// Visit is an encounter with its segments in spoken order.
type Visit struct {
	Encounter Encounter
	Segments  []TranscriptSegment
}
