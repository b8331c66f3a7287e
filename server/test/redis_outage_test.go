package test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
)

// startDeploymentWithoutRedis returns a deployment whose instances reach Redis only after its next Start.
func startDeploymentWithoutRedis(t *testing.T) (*Deployment, *ServiceProcess) {
	t.Helper()
	deployment, redis := NewDeployment(t), StartRedis(t)
	redis.Crash()
	deployment.RedisURL = redis.URL
	return deployment, redis
}

func startServerWithoutRedis(t *testing.T) *Server {
	t.Helper()
	deployment, _ := startDeploymentWithoutRedis(t)
	return deployment.StartServer()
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
	deployment, redis := startDeploymentWithoutRedis(t)
	client := deployment.StartServer().SignIn(leeEmail)
	socket := client.OpenSocket()
	otherInstance := deployment.StartServer()
	client.WithServer(otherInstance).UploadEncounter(BuildEncounter("e1"))
	otherInstance.Stop()

	redis.Start()

	assert.Equal(t, client.GetCursor(), socket.WaitForCursorAfter(socket.InitialCursor))
}
