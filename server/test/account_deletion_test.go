package test

import (
	"maps"
	"net/http"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"

	"windrow/server/internal/domain"
	"windrow/server/internal/openapi"
	"windrow/server/internal/wiring"
)

func TestAccountDeletionLeavesOnlyTheDeletionRecord(t *testing.T) {
	t.Parallel()
	// The windows of an IP address belong to no account.
	server := StartServer(t, func(options *wiring.Options) {
		options.RateLimits.CodesPerIP, options.RateLimits.VerificationsPerIP = nil, nil
	})
	client := server.SignIn(leeEmail)
	client.UploadEncounter(BuildEncounter("e1"))
	client.UploadSegments(BuildSegments("e1", 3)...)
	draftRequest := openapi.DraftRequest{EncounterID: "e1", Type: openapi.NoteTypeHandoff, Language: "en"}
	RequireStatus(t, client.Post("/notes/draft", draftRequest), http.StatusOK)
	client.Delete("/encounters/e2")
	server.ReceiveCode(leeEmail)

	RequireStatus(t, client.Delete("/me"), http.StatusNoContent)

	tablesWithRows := slices.Sorted(maps.Keys(server.DumpTables()))
	assert.Equal(t, []string{"account_deletions", "deployment", "schema_migrations"}, tablesWithRows)
}

func TestOtherDeviceOfADeletedAccountGetsAccountDeleted(t *testing.T) {
	t.Parallel()
	server := StartServer(t)
	phone, tablet := server.SignIn(leeEmail), server.SignIn(leeEmail)

	phone.Delete("/me")

	RequireError(t, tablet.Get("/sync"), http.StatusUnauthorized, domain.CodeAccountDeleted)
}

func TestExpiredTokenOfADeletedAccountGetsAccountDeleted(t *testing.T) {
	t.Parallel()
	server := StartServer(t)
	client := server.SignIn(leeEmail)
	client.Delete("/me")

	server.Clock.Advance(90 * day)

	RequireError(t, client.Get("/sync"), http.StatusUnauthorized, domain.CodeAccountDeleted)
}

func TestUserMissingWithoutARecordedDeletionDoesNotGetAccountDeleted(t *testing.T) {
	t.Parallel()
	server := StartServer(t)
	client := server.SignIn(leeEmail)

	server.ExecuteSQL(`DELETE FROM users`)

	requireUnauthorized(t, client.Get("/sync"))
}

func TestSignInAfterDeletionCreatesAnEmptyAccount(t *testing.T) {
	t.Parallel()
	server := StartServer(t)
	deleted := server.SignIn(leeEmail)
	deleted.UploadEncounterWithChildren("e1")
	deleted.Delete("/me")

	recreated := server.SignIn(leeEmail)

	assert.NotEqual(t, deleted.User.ID, recreated.User.ID)
	assert.Zero(t, countChanges(recreated.PullPage("")))
}
