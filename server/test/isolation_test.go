package test

import (
	"crypto/rand"
	"maps"
	"net/http"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"windrow/server/internal/openapi"
)

// The list is fixed here, so that an operation cannot become public by an edit to openapi.yaml alone.
var publicOperations = []string{"POST /auth/code", "POST /auth/verify", "GET /healthz", "GET /readyz"}

// listProtectedOperations returns names such as "PUT /notes/{id}".
func listProtectedOperations(t *testing.T) []string {
	t.Helper()
	spec, err := openapi.GetSpec()
	require.NoError(t, err)
	var operations []string
	for path, pathItem := range spec.Paths.Map() {
		for method := range pathItem.Operations() {
			if operation := method + " " + path; !slices.Contains(publicOperations, operation) {
				operations = append(operations, operation)
			}
		}
	}
	require.NotEmpty(t, operations)
	return operations
}

func sendOperation(client Client, operation, id string, body any) Response {
	method, path, _ := strings.Cut(operation, " ")
	return client.Send(method, strings.NewReplacer("{id}", id, "{name}", "tokens.txt").Replace(path), body)
}

func TestEveryProtectedOperationRefusesAMissingOrMalformedToken(t *testing.T) {
	t.Parallel()
	client := StartServer(t).NewClient()

	for _, operation := range listProtectedOperations(t) {
		for _, client.Token = range []string{"", "not-a-token"} {
			response := sendOperation(client, operation, "e1", nil)

			assert.Equal(t, http.StatusUnauthorized, response.Status, "%s with token %q", operation, client.Token)
		}
	}
}

type crossUserCall struct {
	id             string
	body           any
	expectedStatus int
}

// buildCrossUserCalls uses the owner's ids, with rows that are newer than the owner's.
func buildCrossUserCalls(ownerSessionID string) map[string]crossUserCall {
	encounter, segment, note := BuildEncounter("e1"), BuildSegment("e1", 0), BuildNote("e1")
	later := BaseTime.Add(time.Hour)
	encounter.PatientLabel, encounter.UpdatedAt = "overwritten", later
	segment.Text, segment.UpdatedAt = "overwritten", later
	note.Sections[0].Body, note.UpdatedAt = "overwritten", later
	batch := openapi.SegmentBatch{Segments: []openapi.TranscriptSegment{segment}}
	draftRequest := openapi.DraftRequest{EncounterID: "e1", Type: note.Type, Language: "en"}

	return map[string]crossUserCall{
		"POST /auth/refresh":                   {"", nil, http.StatusOK},
		"GET /sessions":                        {"", nil, http.StatusOK},
		"DELETE /sessions/{id}":                {ownerSessionID, nil, http.StatusNoContent},
		"GET /me":                              {"", nil, http.StatusOK},
		"PUT /me":                              {"", BuildProfile(), http.StatusOK},
		"DELETE /me":                           {"", nil, http.StatusNoContent},
		"PUT /encounters/{id}":                 {"e1", encounter, http.StatusOK},
		"DELETE /encounters/{id}":              {"e1", nil, http.StatusNoContent},
		"PUT /encounters/{id}/segments":        {"e1", batch, http.StatusNotFound},
		"PUT /segments/{id}":                   {segment.ID, segment, http.StatusNotFound},
		"DELETE /segments/{id}":                {segment.ID, nil, http.StatusNoContent},
		"PUT /notes/{id}":                      {note.ID, note, http.StatusNotFound},
		"DELETE /notes/{id}":                   {note.ID, nil, http.StatusNoContent},
		"POST /notes/draft":                    {"", draftRequest, http.StatusNotFound},
		"GET /sync":                            {"", nil, http.StatusOK},
		"GET /events":                          {"", nil, http.StatusBadRequest},
		"GET /speech-models":                   {"", nil, http.StatusOK},
		"GET /speech-models/{id}/files/{name}": {"e1", nil, http.StatusNotFound},
	}
}

func TestNoOperationReadsOrChangesAnotherUsersRows(t *testing.T) {
	t.Parallel()
	server := StartServer(t)
	owner := server.SignIn(leeEmail)
	owner.UploadEncounterWithChildren("e1")
	ownerSessionID, expectedPage := getCurrentSession(t, owner).ID, owner.PullPage("")
	calls := buildCrossUserCalls(ownerSessionID)
	require.ElementsMatch(t, listProtectedOperations(t), slices.Collect(maps.Keys(calls)))

	for operation, call := range calls {
		otherUser := server.SignIn(strings.ToLower(rand.Text()) + "@example.org")

		response := sendOperation(otherUser, operation, call.id, call.body)

		assert.Equal(t, call.expectedStatus, response.Status, operation)
		for _, ownerValue := range []string{owner.User.ID, ownerSessionID, "J.D.", "lisinopril"} {
			assert.NotContains(t, string(response.Body), ownerValue, operation)
		}
		assert.Equal(t, expectedPage, owner.PullPage(""), operation)
		assert.Equal(t, owner.User, Decode[openapi.User](t, owner.Get("/me")), operation)
	}
}

func TestAnotherUsersTombstonesDoNotBlockTheSameIDs(t *testing.T) {
	t.Parallel()
	server := StartServer(t)
	lee, ortiz := server.SignIn(leeEmail), server.SignIn(ortizEmail)
	for _, row := range listSyncedRows("e1") {
		ortiz.Delete(row.path)
	}

	lee.UploadEncounterWithChildren("e1")

	page := lee.PullPage("")
	assert.Empty(t, page.Deletions)
	assert.Equal(t, 3, countChanges(page))
}

func TestEncounterUserIDComesFromTheToken(t *testing.T) {
	t.Parallel()
	server := StartServer(t)
	lee, ortiz := server.SignIn(leeEmail), server.SignIn(ortizEmail)
	encounter := BuildEncounter("e1")
	encounter.UserID = &ortiz.User.ID

	stored := lee.UploadEncounter(encounter)

	assert.Equal(t, &lee.User.ID, stored.UserID)
	assert.Empty(t, ortiz.PullPage("").Encounters)
}
