package test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestAcknowledgedWritesSurviveAKilledServer(t *testing.T) {
	t.Parallel()
	fixture := startRecoveryFixture(t)

	acknowledged := uploadSegmentsDuring(t, fixture.client, fixture.process.Kill)

	assert.Subset(t, collectSegments(fixture.startOtherInstance().PullAllPages("")), acknowledged)
}

func TestRetryGetsTheDraftOfAKilledServer(t *testing.T) {
	t.Parallel()
	fixture := startRecoveryFixture(t)
	fixture.startBlockedDraft()

	fixture.process.Kill()
	fixture.unblockModel()

	RequireStatus(t, fixture.startOtherInstance().postDraft(buildDraftRequest("r1")), http.StatusOK)
}

func TestDraftOfAKilledServerArrivesWithoutARetry(t *testing.T) {
	t.Parallel()
	fixture := startRecoveryFixture(t)
	fixture.startBlockedDraft()
	otherClient := fixture.startOtherInstance()
	socket := otherClient.OpenSocket()

	fixture.process.Kill()
	fixture.unblockModel()

	assertSocketAnnouncesDraft(t, socket, otherClient)
}
