package test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"windrow/server/internal/queue"
)

// occupyEveryWorker blocks the fixture's instance with another user's drafts until the test ends.
func (f draftFixture) occupyEveryWorker(t *testing.T) {
	t.Helper()
	t.Cleanup(f.drafter.Block())
	otherUser := uploadTranscript(f.server.SignIn(ortizEmail))
	for index := range queue.WorkerCount {
		otherUser.startDraft(buildDraftRequest(fmt.Sprint("blocked-", index)))
	}
	require.Eventually(t, func() bool { return f.drafter.CountDrafts() == queue.WorkerCount }, WaitTimeout, PollInterval)
}

func TestDraftRequestedOnOneInstanceAndRunOnAnotherReachesTheSocketsOfBoth(t *testing.T) {
	t.Parallel()
	fixture := startDraftFixtureIn(startIsolatedDeployment(t), disableDraftPolling)
	fixture.occupyEveryWorker(t)
	otherClient := fixture.client.WithServer(fixture.server.StartServer())
	sockets := []*Socket{fixture.client.OpenSocket(), otherClient.OpenSocket()}

	RequireStatus(t, fixture.client.postDraft(buildDraftRequest("r1")), http.StatusOK)

	for _, socket := range sockets {
		assertSocketAnnouncesDraft(t, socket, fixture.client)
	}
}
