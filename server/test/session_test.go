package test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"windrow/server/internal/openapi"
	"windrow/server/internal/postgres"
	"windrow/server/internal/wiring"
)

func listSessions(t *testing.T, client Client) []openapi.Session {
	t.Helper()
	return Decode[openapi.SessionList](t, client.Get("/sessions")).Sessions
}

func getCurrentSession(t *testing.T, client Client) openapi.Session {
	t.Helper()
	var currentSessions []openapi.Session
	for _, session := range listSessions(t, client) {
		if session.Current {
			currentSessions = append(currentSessions, session)
		}
	}
	require.Len(t, currentSessions, 1)
	return currentSessions[0]
}

func refreshToken(t *testing.T, client Client) Client {
	t.Helper()
	client.Token = Decode[openapi.RefreshedToken](t, client.Post("/auth/refresh", nil)).Token
	return client
}

func TestSessionListMarksOnlyTheCallerAsCurrent(t *testing.T) {
	t.Parallel()
	server := StartServer(t)
	phone, tablet := server.SignIn(leeEmail), server.SignIn(leeEmail)

	assert.Len(t, listSessions(t, phone), 2)
	assert.NotEqual(t, getCurrentSession(t, phone).ID, getCurrentSession(t, tablet).ID)
}

func TestSessionKeepsItsDeviceName(t *testing.T) {
	t.Parallel()
	server := StartServer(t)
	client := server.NewClient()
	body := openapi.SignInVerification{Email: leeEmail, Code: server.ReceiveCode(leeEmail), DeviceName: new("Ward iPad")}

	client.Token = Decode[openapi.SignInResult](t, client.Post("/auth/verify", body)).Token

	assert.Equal(t, "Ward iPad", getCurrentSession(t, client).DeviceName)
}

func TestRequestUpdatesLastSeenAt(t *testing.T) {
	t.Parallel()
	server := StartServer(t)
	client := server.SignIn(leeEmail)

	server.Clock.Advance(day)

	session := getCurrentSession(t, client)
	assert.GreaterOrEqual(t, session.LastSeenAt.Sub(session.CreatedAt), day)
}

func TestRevocationEndsOnlyTheNamedSession(t *testing.T) {
	t.Parallel()
	server := StartServer(t)
	lostPhone, tablet := server.SignIn(leeEmail), server.SignIn(leeEmail)

	tablet.Delete("/sessions/" + getCurrentSession(t, lostPhone).ID)

	requireUnauthorized(t, lostPhone.Get("/sync"))
	RequireStatus(t, tablet.Get("/sync"), http.StatusOK)
}

func TestRevokingTheCurrentSessionSignsTheCallerOut(t *testing.T) {
	t.Parallel()
	client := signInToNewServer(t)

	RequireStatus(t, client.Delete("/sessions/current"), http.StatusNoContent)

	requireUnauthorized(t, client.Post("/auth/refresh", nil))
}

func TestTokenExpiresAfterThirtyDays(t *testing.T) {
	t.Parallel()
	server := StartServer(t)
	client := server.SignIn(leeEmail)

	server.Clock.Advance(30 * day)

	requireUnauthorized(t, client.Get("/me"))
}

func TestOnlyTheRefreshedTokenOutlivesTheOriginalExpiry(t *testing.T) {
	t.Parallel()
	server := StartServer(t)
	original := server.SignIn(leeEmail)
	server.Clock.Advance(29 * day)
	refreshed := refreshToken(t, original)

	server.Clock.Advance(29 * day)

	RequireStatus(t, refreshed.Get("/me"), http.StatusOK)
	requireUnauthorized(t, original.Get("/me"))
}

func TestTokenStaysValidWhenTheRefreshReplyIsLost(t *testing.T) {
	t.Parallel()
	client := signInToNewServer(t)

	refreshToken(t, client)

	RequireStatus(t, client.Get("/me"), http.StatusOK)
}

func TestSessionListOmitsExpiredSessions(t *testing.T) {
	t.Parallel()
	server := StartServer(t)
	server.SignIn(leeEmail)

	server.Clock.Advance(30 * day)

	assert.Len(t, listSessions(t, server.SignIn(leeEmail)), 1)
}

func TestTokenSignedWithAnotherSecretIsRefused(t *testing.T) {
	t.Parallel()
	deployment := NewDeployment(t)
	client := deployment.StartServer().SignIn(leeEmail)

	rotated := deployment.StartServer(func(options *wiring.Options) { options.JWTSecret += "-rotated" })

	requireUnauthorized(t, client.WithServer(rotated).Get("/me"))
}

func TestCleanupDeletesOnlyExpiredRows(t *testing.T) {
	t.Parallel()
	server := StartServer(t)
	server.SignIn(leeEmail)
	server.Clock.Advance(20 * day)
	activeClient := server.SignIn(leeEmail)
	server.ReceiveCode(ortizEmail)
	server.Clock.Advance(20 * day)

	require.NoError(t, postgres.NewAccountStore(server.Pool).DeleteExpiredRows(t.Context(), server.Clock.GetNow()))

	tables := server.DumpTables()
	assert.Empty(t, tables["sign_in_codes"])
	assert.Empty(t, tables["rate_limit_windows"])
	assert.Len(t, tables["sessions"], 1)
	RequireStatus(t, activeClient.Get("/me"), http.StatusOK)
}
