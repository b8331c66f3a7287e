package test

import (
	"context"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"windrow/server/internal/domain"
	"windrow/server/internal/wiring"
)

// startFixtureAfterModelFailure has a failed request r1 and a model that works again.
func startFixtureAfterModelFailure(t *testing.T) draftFixture {
	t.Helper()
	fixture := startDraftFixture(t, disableDraftPolling)
	fixture.drafter.SetFailing(true)
	RequireError(t, fixture.client.postDraft(buildDraftRequest("r1")), http.StatusBadGateway, domain.CodeModelFailed)
	fixture.drafter.SetFailing(false)
	return fixture
}

func TestRetryWithANewRequestIDSucceedsAfterTheModelRecovers(t *testing.T) {
	t.Parallel()

	RequireStatus(t, startFixtureAfterModelFailure(t).client.postDraft(buildDraftRequest("r2")), http.StatusOK)
}

func TestFailedRequestIDDoesNotRunAgain(t *testing.T) {
	t.Parallel()
	fixture := startFixtureAfterModelFailure(t)

	RequireError(t, fixture.client.postDraft(buildDraftRequest("r1")), http.StatusBadGateway, domain.CodeModelFailed)

	assert.Equal(t, 1, fixture.drafter.CountDrafts())
}

func TestHungModelReturnsModelTimeout(t *testing.T) {
	t.Parallel()
	fixture := startDraftFixture(t, func(options *wiring.Options) { options.DraftTimeouts.Job = time.Millisecond })
	fixture.drafter.SetDelay(time.Hour)

	RequireError(t, fixture.client.postDraft(buildDraftRequest("r1")), http.StatusGatewayTimeout, domain.CodeModelTimeout)
}

func TestRetryAfterDraftPendingJoinsTheRunningJob(t *testing.T) {
	t.Parallel()
	fixture := startDraftFixture(t)
	shortTimeoutServer := fixture.server.StartServer(useDrafter(fixture.drafter), func(options *wiring.Options) {
		options.DraftTimeouts.Reply = time.Millisecond
	})
	unblock := fixture.drafter.Block()
	response := fixture.client.WithServer(shortTimeoutServer).postDraft(buildDraftRequest("r1"))
	RequireError(t, response, http.StatusGatewayTimeout, domain.CodeDraftPending)

	waitForRetry := fixture.client.startDraft(buildDraftRequest("r1"))
	fixture.waitForModelCall()
	unblock()

	RequireStatus(t, waitForRetry(), http.StatusOK)
	assert.Equal(t, 1, fixture.drafter.CountDrafts())
}

func TestDraftArrivesByPullAfterThePhoneDisconnects(t *testing.T) {
	t.Parallel()
	fixture := startDraftFixture(t)
	socket := fixture.client.OpenSocket()
	unblock := fixture.drafter.Block()
	ctx, disconnect := context.WithCancel(t.Context())
	go func() {
		_, _ = fixture.client.TrySend(ctx, http.MethodPost, "/notes/draft", buildDraftRequest("r1"))
		unblock()
	}()
	fixture.waitForModelCall()

	disconnect()

	assertSocketAnnouncesDraft(t, socket, fixture.client)
}
