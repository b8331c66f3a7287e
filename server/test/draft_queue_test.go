package test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/hibiken/asynq"
	"github.com/redis/go-redis/v9"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"windrow/server/internal/domain"
	"windrow/server/internal/postgres"
	"windrow/server/internal/queue"
)

// pausedQueue holds a deployment's tasks in Redis, where no worker takes them.
type pausedQueue struct {
	t           *testing.T
	name        string
	redisClient *redis.Client
	inspector   *asynq.Inspector
}

func pauseDraftQueue(t *testing.T, deployment *Deployment) pausedQueue {
	t.Helper()
	deploymentID, err := postgres.GetDeploymentID(t.Context(), deployment.Pool)
	require.NoError(t, err)
	redisOptions, err := redis.ParseURL(deployment.RedisURL)
	require.NoError(t, err)
	redisClient := redis.NewClient(redisOptions)
	t.Cleanup(func() { _ = redisClient.Close() })

	paused := pausedQueue{t, queue.BuildName(deploymentID), redisClient, asynq.NewInspectorFromRedisClient(redisClient)}
	require.NoError(t, paused.inspector.PauseQueue(paused.name))
	return paused
}

func (q pausedQueue) waitForTask() *asynq.TaskInfo {
	var tasks []*asynq.TaskInfo
	require.Eventually(q.t, func() bool {
		// The queue does not exist until its first task.
		tasks, _ = q.inspector.ListPendingTasks(q.name)
		return len(tasks) > 0
	}, WaitTimeout, PollInterval)
	return tasks[0]
}

func (q pausedQueue) resume() {
	require.NoError(q.t, q.inspector.UnpauseQueue(q.name))
}

// deleteAllKeys has the effect of an empty restart on this queue alone, which ends the pause too.
func (q pausedQueue) deleteAllKeys() {
	keys, err := q.redisClient.Keys(q.t.Context(), "*"+q.name+"*").Result()
	require.NoError(q.t, err)
	require.NoError(q.t, q.redisClient.Del(q.t.Context(), keys...).Err())
}

// startQueuedDraft returns once the task of request r1 is in the paused queue.
func (f draftFixture) startQueuedDraft(t *testing.T) (paused pausedQueue, waitForReply func() Response) {
	t.Helper()
	paused = pauseDraftQueue(t, f.server.Deployment)
	waitForReply = f.client.startDraft(buildDraftRequest("r1"))
	paused.waitForTask()
	return paused, waitForReply
}

func TestDraftTaskHoldsOnlyIDs(t *testing.T) {
	t.Parallel()
	fixture := startDraftFixture(t)

	paused, _ := fixture.startQueuedDraft(t)
	defer paused.deleteAllKeys()

	assert.JSONEq(t, fmt.Sprintf(`{"userId": %q, "requestId": "r1"}`, fixture.client.User.ID), string(paused.waitForTask().Payload))
}

func TestWaitingRequestRecoversAfterRedisLosesItsTask(t *testing.T) {
	t.Parallel()
	paused, waitForReply := startDraftFixture(t).startQueuedDraft(t)

	paused.deleteAllKeys()

	RequireStatus(t, waitForReply(), http.StatusOK)
}

func TestRequestIDStaysUsableWhenTheTranscriptBecomesTooShortInTheQueue(t *testing.T) {
	t.Parallel()
	fixture := startDraftFixture(t)
	paused, waitForReply := fixture.startQueuedDraft(t)
	fixture.client.Delete("/segments/" + BuildSegment("e1", 1).ID)
	paused.resume()
	RequireError(t, waitForReply(), http.StatusUnprocessableEntity, domain.CodeTranscriptTooShort)

	fixture.client.UploadSegment(BuildSegment("e1", 2))

	RequireStatus(t, fixture.client.postDraft(buildDraftRequest("r1")), http.StatusOK)
}
