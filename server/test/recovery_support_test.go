package test

import (
	"context"
	"net/http"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"windrow/server/internal/llm/llmtest"
	"windrow/server/internal/openapi"
)

// recoveryFixture is cmd/server on services that the test may crash, with a clinician
// whose encounter e1 can be drafted. The model hangs until unblockModel is called.
type recoveryFixture struct {
	postgres     *ServiceProcess
	redis        *ServiceProcess
	model        *llmtest.Endpoint
	unblockModel func()
	process      *Process
	client       Client
}

func startRecoveryFixture(t *testing.T) recoveryFixture {
	t.Helper()
	fixture := recoveryFixture{postgres: StartPostgres(t), redis: StartRedis(t)}
	fixture.model, fixture.unblockModel = startBlockedModel(t)
	fixture.process = startProcessWithModel(NewDeploymentOn(t, fixture.postgres.URL, fixture.redis.URL), fixture.model)
	fixture.client = signInWithTranscript(fixture.process.Server)
	return fixture
}

// startIsolatedDeployment is for a test that restores its database, or that takes many connections.
func startIsolatedDeployment(t *testing.T) *Deployment {
	t.Helper()
	return NewDeploymentOn(t, StartPostgres(t).URL, StartRedis(t).URL)
}

// startOtherInstance returns the fixture's client, calling a new process.
func (f recoveryFixture) startOtherInstance() Client {
	return f.client.WithServer(startProcessWithModel(f.process.Deployment, f.model).Server)
}

// startBlockedDraft returns once the model is running request r1.
func (f recoveryFixture) startBlockedDraft() (waitForReply func() Response) {
	waitForReply = f.client.startDraft(buildDraftRequest("r1"))
	waitForEndpointCall(f.client.t, f.model)
	return waitForReply
}

func startBlockedModel(t *testing.T) (model *llmtest.Endpoint, unblock func()) {
	t.Helper()
	unblocked := make(chan struct{})
	model = llmtest.StartEndpoint(t, func(call llmtest.Call) llmtest.Reply {
		// A cancelled call's reply is discarded.
		_ = receiveUnlessCancelled(call.Context, unblocked)
		return llmtest.DraftStatements(lisinoprilStatement)(call)
	})
	return model, func() { close(unblocked) }
}

func waitForEndpointCall(t testing.TB, model *llmtest.Endpoint) {
	t.Helper()
	require.Eventually(t, func() bool { return len(model.ListCalls()) > 0 }, WaitTimeout, PollInterval)
}

// uploadSegmentsDuring calls runAction while client uploads one segment after another,
// and returns the segments that the server acknowledged.
func uploadSegmentsDuring(t *testing.T, client Client, runAction func()) (acknowledged []openapi.TranscriptSegment) {
	t.Helper()
	const minAcknowledgedCount = 20
	var acknowledgedCount atomic.Int64
	ctx, cancel := context.WithCancel(t.Context())
	defer cancel()
	var uploads sync.WaitGroup
	uploads.Go(func() {
		for index := 0; ctx.Err() == nil; index++ {
			segment := BuildSegment("e1", index)
			response, err := client.TrySend(ctx, http.MethodPut, "/segments/"+segment.ID, segment)
			if err == nil && response.Status == http.StatusOK {
				acknowledged = append(acknowledged, segment)
				acknowledgedCount.Add(1)
			} else {
				time.Sleep(PollInterval)
			}
		}
	})
	assert.Eventually(t, func() bool { return acknowledgedCount.Load() >= minAcknowledgedCount }, WaitTimeout, PollInterval)
	runAction()
	cancel()
	uploads.Wait()
	return acknowledged
}

// assertSocketAnnouncesDraft expects the note of request r1 as the only change since socket opened.
func assertSocketAnnouncesDraft(t *testing.T, socket *Socket, client Client) {
	t.Helper()
	socket.WaitForCursorAfter(socket.InitialCursor)
	notes := client.PullPage(socket.InitialCursor).Notes
	require.Len(t, notes, 1)
	assert.Equal(t, new("r1"), notes[0].ModelRequestID)
}
