package test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"windrow/server/internal/domain"
	"windrow/server/internal/wiring"
)

// startDeploymentWithoutRedis returns a deployment whose instances reach Redis only after EndOutage.
func startDeploymentWithoutRedis(t *testing.T) (*Deployment, *Proxy) {
	t.Helper()
	deployment := NewDeployment(t)
	redisProxy := deployment.StartRedisProxy()
	redisProxy.StartOutage()
	deployment.RedisURL = redisProxy.URL
	return deployment, redisProxy
}

func startServerWithoutRedis(t *testing.T) *Server {
	t.Helper()
	deployment, _ := startDeploymentWithoutRedis(t)
	return deployment.StartServer()
}

// signInAndDisconnectDatabase stores encounter e1, and then starts a PostgreSQL outage.
func signInAndDisconnectDatabase(t *testing.T) (Client, *Proxy) {
	t.Helper()
	deployment := NewDeployment(t)
	databaseProxy := deployment.StartDatabaseProxy()
	client := deployment.StartServer(func(options *wiring.Options) { options.DatabaseURL = databaseProxy.URL }).SignIn(leeEmail)
	client.UploadEncounter(BuildEncounter("e1"))
	databaseProxy.StartOutage()
	return client, databaseProxy
}

func TestServerIsReadyWhileRedisIsDown(t *testing.T) {
	t.Parallel()

	RequireStatus(t, startServerWithoutRedis(t).NewClient().Get("/readyz"), http.StatusOK)
}

func TestSignInAndSyncWorkWhileRedisIsDown(t *testing.T) {
	t.Parallel()
	client := startServerWithoutRedis(t).SignIn(leeEmail)

	client.UploadEncounterWithChildren("e1")

	assert.Equal(t, 3, countChanges(client.PullPage("")))
}

func TestRateLimitsHoldWhileRedisIsDown(t *testing.T) {
	t.Parallel()
	server := startServerWithoutRedis(t)

	exhaustCodeLimit(server)

	requireRateLimited(t, server.RequestCode(leeEmail))
}

func TestLocalSocketIsNotifiedWhileRedisIsDown(t *testing.T) {
	t.Parallel()
	client := startServerWithoutRedis(t).SignIn(leeEmail)

	assertSocketAnnouncesUpload(t, client.OpenSocket(), client)
}

func TestPollAnnouncesAWriteOnAnotherInstanceWhileRedisIsDown(t *testing.T) {
	t.Parallel()
	deployment, _ := startDeploymentWithoutRedis(t)

	socket := deployment.StartServer(enableEventPolling).SignIn(leeEmail).OpenSocket()

	assertSocketAnnouncesUpload(t, socket, deployment.StartServer().SignIn(leeEmail))
}

func TestPollClosesASocketRevokedOnAnotherInstanceWhileRedisIsDown(t *testing.T) {
	t.Parallel()
	deployment, _ := startDeploymentWithoutRedis(t)
	client := deployment.StartServer(enableEventPolling).SignIn(leeEmail)
	socket := client.OpenSocket()

	client.WithServer(deployment.StartServer()).Delete("/sessions/current")

	assert.Equal(t, closeCodeSessionEnded, socket.WaitForCloseCode())
}

func TestSocketGetsTheMissedCursorWhenRedisRecovers(t *testing.T) {
	t.Parallel()
	deployment, redisProxy := startDeploymentWithoutRedis(t)
	client := deployment.StartServer().SignIn(leeEmail)
	socket := client.OpenSocket()
	otherInstance := deployment.StartServer()
	client.WithServer(otherInstance).UploadEncounter(BuildEncounter("e1"))
	otherInstance.Stop()

	redisProxy.EndOutage()

	assert.Equal(t, client.GetCursor(), socket.WaitForCursorAfter(socket.InitialCursor))
}

func TestCallsGet503AndNot401WhilePostgreSQLIsDown(t *testing.T) {
	t.Parallel()
	client, _ := signInAndDisconnectDatabase(t)

	for _, response := range []Response{
		client.PutSegments(BuildSegment("e1", 0)),
		client.Get("/sync"),
		client.Post("/auth/code", jsonObject{"email": leeEmail}),
		client.Post("/auth/verify", jsonObject{"email": leeEmail, "code": wrongCode}),
		client.Get("/readyz"),
	} {
		RequireError(t, response, http.StatusServiceUnavailable, domain.CodeDatabaseUnavailable)
	}
}

func TestServerIsLiveWhilePostgreSQLIsDown(t *testing.T) {
	t.Parallel()
	client, _ := signInAndDisconnectDatabase(t)

	RequireStatus(t, client.Get("/healthz"), http.StatusOK)
}

func TestSyncRecoversByItselfAfterAPostgreSQLOutage(t *testing.T) {
	t.Parallel()
	client, databaseProxy := signInAndDisconnectDatabase(t)
	segment := BuildSegment("e1", 0)

	databaseProxy.EndOutage()

	// Each pooled connection that the outage broke can fail one request.
	require.Eventually(t, func() bool {
		response, err := client.TrySend(t.Context(), http.MethodPut, "/segments/"+segment.ID, segment)
		return err == nil && response.Status == http.StatusOK
	}, WaitTimeout, PollInterval)
	assert.Equal(t, 2, countChanges(client.PullPage("")))
}
