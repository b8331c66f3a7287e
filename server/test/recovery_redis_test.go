package test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"windrow/server/internal/domain"
)

func TestDraftReturns503OnlyWhileRedisIsDown(t *testing.T) {
	t.Parallel()
	fixture := startRecoveryFixture(t)
	fixture.unblockModel()
	fixture.redis.Crash()
	RequireError(t, fixture.client.postDraft(buildDraftRequest("r1")), http.StatusServiceUnavailable, domain.CodeQueueUnavailable)

	fixture.redis.Start()

	RequireStatus(t, fixture.client.WithRetries().postDraft(buildDraftRequest("r1")), http.StatusOK)
}

func TestDraftRequestedWhileRedisIsDownArrivesWithoutARetry(t *testing.T) {
	t.Parallel()
	fixture := startRecoveryFixture(t)
	fixture.unblockModel()
	socket := fixture.client.OpenSocket()
	fixture.redis.Crash()
	RequireError(t, fixture.client.postDraft(buildDraftRequest("r1")), http.StatusServiceUnavailable, domain.CodeQueueUnavailable)

	fixture.redis.Start()

	assertSocketAnnouncesDraft(t, socket, fixture.client)
}

func TestRunningDraftFinishesWhileRedisIsDown(t *testing.T) {
	t.Parallel()
	fixture := startRecoveryFixture(t)
	waitForReply := fixture.startBlockedDraft()

	fixture.redis.Crash()
	fixture.unblockModel()

	RequireStatus(t, waitForReply(), http.StatusOK)
}

func TestRunningDraftSurvivesAnEmptyRedisRestartWithOneModelRun(t *testing.T) {
	t.Parallel()
	fixture := startRecoveryFixture(t)
	waitForReply := fixture.startBlockedDraft()

	fixture.redis.Restart()
	fixture.unblockModel()

	RequireStatus(t, waitForReply(), http.StatusOK)
	assert.Len(t, fixture.model.ListDraftCalls(), 1)
}

// These instances run in the test's process, where no poll can stand in for Redis.
func TestEventsCrossInstancesAgainAfterARedisRestart(t *testing.T) {
	t.Parallel()
	deployment, redis := NewDeployment(t), StartRedis(t)
	deployment.RedisURL = redis.URL
	reader, writer := deployment.StartServer().SignIn(leeEmail), signInWithTranscript(deployment.StartServer())
	socket := reader.OpenSocket()

	redis.Restart()

	uploadSegmentsDuring(t, writer, func() {
		// The first cursor can come from the query that follows a new subscription. The second cannot.
		firstCursor := socket.WaitForCursorAfter(socket.InitialCursor)
		assert.NotEqual(t, socket.InitialCursor, socket.WaitForCursorAfter(firstCursor))
	})
}
