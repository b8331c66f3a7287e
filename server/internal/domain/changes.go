package domain

// Entity is a kind of synced row.
type Entity string

// The synced entities.
const (
	EntityEncounter Entity = "encounter"
	EntitySegment   Entity = "segment"
	EntityNote      Entity = "note"
)

// Tombstone records a deletion. An encounter's also covers its segments and notes.
type Tombstone struct {
	Entity Entity
	ID     string
}

// ChangePage holds the rows and tombstones of one range of a user's revisions.
type ChangePage struct {
	Encounters []Encounter
	Segments   []TranscriptSegment
	Notes      []Note
	Tombstones []Tombstone
	// Cursor is the end of the range, inclusive.
	Cursor  Cursor
	HasMore bool
	// IsReset means that the requested cursor predates a restore, so the range starts at the beginning.
	IsReset bool
}

// NewDeletedError returns the error for a write to a row that has a tombstone.
func NewDeletedError(entity Entity, id string) error {
	return Errorf(CodeDeleted, "%s %s was deleted", entity, id)
}
