package test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"windrow/server/internal/domain"
)

func TestAcknowledgedWritesSurviveAPostgreSQLCrash(t *testing.T) {
	t.Parallel()
	fixture := startRecoveryFixture(t)

	acknowledged := uploadSegmentsDuring(t, fixture.client, fixture.postgres.Restart)

	assert.Subset(t, collectSegments(fixture.client.WithRetries().PullAllPages("")), acknowledged)
}

func TestOpenSocketAnnouncesTheFirstWriteAfterAPostgreSQLRestart(t *testing.T) {
	t.Parallel()
	fixture := startRecoveryFixture(t)
	socket := fixture.client.OpenSocket()

	fixture.postgres.Restart()

	assertSocketAnnouncesUpload(t, socket, fixture.client.WithRetries())
}

func TestDraftThatEndsWhilePostgreSQLIsDownArrivesWithoutARetry(t *testing.T) {
	t.Parallel()
	fixture := startRecoveryFixture(t)
	socket := fixture.client.OpenSocket()
	waitForReply := fixture.startBlockedDraft()
	fixture.postgres.Crash()
	fixture.unblockModel()
	RequireError(t, waitForReply(), http.StatusServiceUnavailable, domain.CodeDatabaseUnavailable)

	fixture.postgres.Start()

	assertSocketAnnouncesDraft(t, socket, fixture.client.WithRetries())
}

func TestCallsGet503AndNot401WhilePostgreSQLIsDown(t *testing.T) {
	t.Parallel()
	fixture := startRecoveryFixture(t)

	fixture.postgres.Crash()

	for _, response := range []Response{
		fixture.client.PutSegments(BuildSegment("e1", 0)),
		fixture.client.Get("/sync"),
		fixture.client.Post("/auth/code", jsonObject{"email": leeEmail}),
		fixture.client.Post("/auth/verify", jsonObject{"email": leeEmail, "code": wrongCode}),
		fixture.client.Get("/readyz"),
	} {
		RequireError(t, response, http.StatusServiceUnavailable, domain.CodeDatabaseUnavailable)
	}
}

func TestServerIsLiveWhilePostgreSQLIsDown(t *testing.T) {
	t.Parallel()
	fixture := startRecoveryFixture(t)

	fixture.postgres.Crash()

	RequireStatus(t, fixture.client.Get("/healthz"), http.StatusOK)
}
