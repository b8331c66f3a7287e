package test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"windrow/server/internal/domain"
	"windrow/server/internal/llm/llmtest"
	"windrow/server/internal/wiring"
)

func useShortLease(options *wiring.Options) {
	options.DraftTimeouts.Lease = 30 * time.Millisecond
}

func TestRunningJobRenewsItsLease(t *testing.T) {
	t.Parallel()
	fixture := startDraftFixture(t, useShortLease, disableDraftPolling)
	getLeaseExpiry := func() string {
		return fixture.server.queryStrings(`SELECT lease_expires_at::text FROM draft_requests`)[0]
	}

	fixture.startBlockedDraft(buildDraftRequest("r1"))

	initialExpiry := getLeaseExpiry()
	assert.Eventually(t, func() bool { return getLeaseExpiry() != initialExpiry }, WaitTimeout, PollInterval)
}

func TestDeletingTheEncounterCancelsTheModelCall(t *testing.T) {
	t.Parallel()
	hungModel := llmtest.StartEndpoint(t, llmtest.HangUntilCancelled)
	client := startDraftFixture(t, useModel(hungModel), useShortLease, disableDraftPolling).client
	client.startDraft(buildDraftRequest("r1"))
	waitForEndpointCall(t, hungModel)

	client.Delete("/encounters/e1")

	assert.Eventually(t, func() bool { return hungModel.ListCalls()[0].Context.Err() != nil }, WaitTimeout, PollInterval)
}

func TestJobFailsAfterThreeInterruptedAttempts(t *testing.T) {
	t.Parallel()
	fixture := startDraftFixture(t)
	paused, waitForReply := fixture.startQueuedDraft(t)
	fixture.server.ExecuteSQL(`UPDATE draft_requests SET attempt_count = 3`)

	paused.resume()

	assert.Contains(t, RequireError(t, waitForReply(), http.StatusBadGateway, domain.CodeModelFailed), "interrupted 3 times")
}
