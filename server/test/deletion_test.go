package test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"windrow/server/internal/domain"
	"windrow/server/internal/openapi"
)

func requireDeleted(t *testing.T, response Response) {
	t.Helper()
	RequireError(t, response, http.StatusGone, domain.CodeDeleted)
}

func TestDeletionRemovesTheRow(t *testing.T) {
	t.Parallel()
	runForEachEntity(t, func(t *testing.T, client Client, row syncedRow) {
		RequireStatus(t, client.Delete(row.path), http.StatusNoContent)

		assert.Equal(t, []any{}, Decode[jsonObject](t, client.Get("/sync"))[string(row.entity)+"s"])
	})
}

func TestPullReportsADeletion(t *testing.T) {
	t.Parallel()
	runForEachEntity(t, func(t *testing.T, client Client, row syncedRow) {
		cursor := client.GetCursor()

		client.Delete(row.path)

		assert.Equal(t, []openapi.Deletion{{Entity: row.entity, ID: row.id}}, client.PullPage(cursor).Deletions)
	})
}

func TestRepeatedDeletionMovesNoCursor(t *testing.T) {
	t.Parallel()
	runForEachEntity(t, func(t *testing.T, client Client, row syncedRow) {
		client.Delete(row.path)
		cursor := client.GetCursor()

		RequireStatus(t, client.Delete(row.path), http.StatusNoContent)

		assert.Equal(t, cursor, client.GetCursor())
	})
}

func TestLaterOfflineEditOfADeletedRowGets410(t *testing.T) {
	t.Parallel()
	runForEachEntity(t, func(t *testing.T, client Client, row syncedRow) {
		client.Delete(row.path)

		requireDeleted(t, row.putVersion(t, client, editedCounter, 3650*day))
	})
}

func TestDeletionThatOvertakesTheFirstUploadWins(t *testing.T) {
	t.Parallel()
	client := signInWithEncounter(t)

	for _, row := range append(listChildRows("e1"), listSyncedRows("e2")[0]) {
		client.Delete(row.path)

		requireDeleted(t, client.Put(row.path, row.body))
	}
}

func TestEncounterDeletionRemovesOnlyItsOwnSegmentsAndNotes(t *testing.T) {
	t.Parallel()
	client := signInToNewServer(t)
	client.UploadEncounterWithChildren("e1")
	client.UploadEncounterWithChildren("e2")

	client.Delete("/encounters/e1")

	page := client.PullPage("")
	assert.Equal(t, BuildSegments("e2", 1), page.Segments)
	assert.Equal(t, []openapi.Note{BuildNote("e2")}, page.Notes)
}

func TestChildOfADeletedEncounterGets410(t *testing.T) {
	t.Parallel()
	client := signInWithEncounter(t)

	client.Delete("/encounters/e1")

	requireDeleted(t, client.PutSegments(BuildSegment("e1", 1)))
	for _, row := range listChildRows("e1") {
		requireDeleted(t, client.Put(row.path, row.body))
	}
}

func TestChildOfAnUnknownEncounterGets404(t *testing.T) {
	t.Parallel()
	client := signInToNewServer(t)

	for _, row := range listChildRows("unknown") {
		RequireError(t, client.Put(row.path, row.body), http.StatusNotFound, domain.CodeNotFound)
	}
}
