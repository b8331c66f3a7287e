package test

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"windrow/server/internal/queue"
	"windrow/server/internal/wiring"
)

func TestSyncWorksWhileTheModelHangs(t *testing.T) {
	t.Parallel()
	fixture := startRecoveryFixture(t)
	defer fixture.unblockModel()

	fixture.startBlockedDraft()

	assertSocketAnnouncesUpload(t, fixture.client.OpenSocket(), fixture.client)
}

// This instance runs in the test's process, because cmd/server waits three minutes for the model.
func TestDraftingRecoversAfterTheModelHangsEveryWorker(t *testing.T) {
	t.Parallel()
	model, unblockModel := startBlockedModel(t)
	client := startDraftFixtureIn(startIsolatedDeployment(t), useModel(model), func(options *wiring.Options) {
		options.DraftTimeouts.Job = 3 * time.Second
	}).client
	countByStatus := sendConcurrently(t, queue.WorkerCount, func(index int) (Response, error) {
		return client.TrySend(t.Context(), http.MethodPost, "/notes/draft", buildDraftRequest(fmt.Sprint("hung-", index)))
	})
	require.Equal(t, map[int]int{http.StatusGatewayTimeout: queue.WorkerCount}, countByStatus)

	unblockModel()

	RequireStatus(t, client.postDraft(buildDraftRequest("r1")), http.StatusOK)
}
