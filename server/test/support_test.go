package test

import (
	"encoding/json"
	"maps"
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"windrow/server/internal/domain"
	"windrow/server/internal/openapi"
)

const (
	leeEmail   = "lee@example.org"
	ortizEmail = "ortiz@example.org"

	day          = 24 * time.Hour
	maxBatchSize = 500
)

// signInToNewServer is for a test that needs one device and nothing else.
func signInToNewServer(t *testing.T) Client {
	t.Helper()
	return StartServer(t).SignIn(leeEmail)
}

// signInWithEncounter also stores BuildEncounter("e1").
func signInWithEncounter(t *testing.T) Client {
	t.Helper()
	client := signInToNewServer(t)
	client.UploadEncounter(BuildEncounter("e1"))
	return client
}

type jsonObject = map[string]any

// overrideProperties builds a request body that the generated models cannot express.
func overrideProperties(t *testing.T, row any, overrides jsonObject) jsonObject {
	t.Helper()
	var properties jsonObject
	require.NoError(t, json.Unmarshal(encodeJSON(t, row), &properties))
	maps.Copy(properties, overrides)
	return properties
}

func encodeJSON(t *testing.T, value any) []byte {
	t.Helper()
	encoded, err := json.Marshal(value)
	require.NoError(t, err)
	return encoded
}

func requireInvalidField(t *testing.T, response Response, expectedFieldName string) {
	t.Helper()
	message := RequireError(t, response, http.StatusBadRequest, domain.CodeInvalidRequest)
	require.Contains(t, message, expectedFieldName)
}

// sendConcurrently returns how many of requestCount simultaneous requests got each status.
func sendConcurrently(t *testing.T, requestCount int, send func(index int) (Response, error)) map[int]int {
	t.Helper()
	statuses := make([]int, requestCount)
	var requests errgroup.Group
	for index := range requestCount {
		requests.Go(func() error {
			response, err := send(index)
			statuses[index] = response.Status
			return err
		})
	}
	require.NoError(t, requests.Wait())

	countByStatus := map[int]int{}
	for _, status := range statuses {
		countByStatus[status]++
	}
	return countByStatus
}

func requireUnauthorized(t *testing.T, response Response) {
	t.Helper()
	RequireError(t, response, http.StatusUnauthorized, domain.CodeUnauthorized)
}

func uploadInBatches(client Client, segments []openapi.TranscriptSegment) {
	for batch := range slices.Chunk(segments, maxBatchSize) {
		client.UploadSegments(batch...)
	}
}

func collectSegments(pages []openapi.SyncPage) []openapi.TranscriptSegment {
	var segments []openapi.TranscriptSegment
	for _, page := range pages {
		segments = append(segments, page.Segments...)
	}
	return segments
}

func countChanges(page openapi.SyncPage) int {
	return len(page.Encounters) + len(page.Segments) + len(page.Notes) + len(page.Deletions)
}
