package test

import (
	"testing"
	"time"

	"windrow/server/internal/openapi"
)

// syncedRow lets one test of a sync rule cover encounters, segments and notes.
type syncedRow struct {
	entity openapi.Entity
	id     string
	path   string
	body   any
	// counterName is an integer property that a test can use to tell versions apart.
	counterName string
}

// listSyncedRows describes the rows of UploadEncounterWithChildren, the encounter first.
func listSyncedRows(encounterID string) []syncedRow {
	segment, note := BuildSegment(encounterID, 0), BuildNote(encounterID)
	return []syncedRow{
		{openapi.EntityEncounter, encounterID, "/encounters/" + encounterID, BuildEncounter(encounterID), "durationSec"},
		{openapi.EntitySegment, segment.ID, "/segments/" + segment.ID, segment, "endMs"},
		{openapi.EntityNote, note.ID, "/notes/" + note.ID, note, "version"},
	}
}

func listChildRows(encounterID string) []syncedRow {
	return listSyncedRows(encounterID)[1:]
}

// runForEachEntity runs a subtest per entity, with a client that has stored all three rows at BaseTime.
func runForEachEntity(t *testing.T, runTest func(t *testing.T, client Client, row syncedRow)) {
	t.Helper()
	server := StartServer(t)
	for _, row := range listSyncedRows("e1") {
		client := server.SignIn(string(row.entity) + "@example.org")
		client.UploadEncounterWithChildren("e1")
		t.Run(string(row.entity), func(t *testing.T) {
			client.t = t
			runTest(t, client, row)
		})
	}
}

// putVersion uploads the row with counter and with updatedAt at BaseTime plus offset.
func (r syncedRow) putVersion(t *testing.T, client Client, counter int, offset time.Duration) Response {
	t.Helper()
	return client.Put(r.path, r.buildVersion(t, counter, BaseTime.Add(offset)))
}

func (r syncedRow) buildVersion(t *testing.T, counter int, updatedAt time.Time) jsonObject {
	t.Helper()
	return overrideProperties(t, r.body, jsonObject{r.counterName: counter, "updatedAt": updatedAt})
}

func (r syncedRow) decodeCounter(t *testing.T, response Response) int {
	t.Helper()
	return int(Decode[jsonObject](t, response)[r.counterName].(float64))
}
