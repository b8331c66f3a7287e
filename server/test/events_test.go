package test

import (
	"runtime/pprof"
	"strings"
	"testing"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"windrow/server/internal/wiring"
)

const closeCodeSessionEnded = 4401

func enableEventPolling(options *wiring.Options) {
	options.EventPollInterval = PollInterval
}

// assertSocketAnnouncesUpload stores an encounter through writer, and expects its cursor on socket.
func assertSocketAnnouncesUpload(t *testing.T, socket *Socket, writer Client) {
	t.Helper()
	writer.UploadEncounter(BuildEncounter("announced"))
	assert.Equal(t, writer.GetCursor(), socket.WaitForCursorAfter(socket.InitialCursor))
}

func TestSocketSendsTheCurrentCursorOnConnect(t *testing.T) {
	t.Parallel()
	client := signInWithEncounter(t)

	assert.Equal(t, client.GetCursor(), client.OpenSocket().InitialCursor)
}

func TestSocketAnnouncesAnotherDevicesWrite(t *testing.T) {
	t.Parallel()
	server := StartServer(t)

	socket := server.SignIn(leeEmail).OpenSocket()

	assertSocketAnnouncesUpload(t, socket, server.SignIn(leeEmail))
}

func TestSocketAnnouncesAWriteOnAnotherInstance(t *testing.T) {
	t.Parallel()
	deployment := NewDeployment(t)

	socket := deployment.StartServer().SignIn(leeEmail).OpenSocket()

	assertSocketAnnouncesUpload(t, socket, deployment.StartServer().SignIn(leeEmail))
}

func TestAnotherUserCannotCloseASocket(t *testing.T) {
	t.Parallel()
	server := StartServer(t)
	lee, ortiz := server.SignIn(leeEmail), server.SignIn(ortizEmail)
	socket := lee.OpenSocket()

	ortiz.Delete("/sessions/" + getCurrentSession(t, lee).ID)
	ortiz.Delete("/me")

	assertSocketAnnouncesUpload(t, socket, lee)
}

func TestSocketAcceptsTheOriginHeaderThatAndroidSends(t *testing.T) {
	t.Parallel()

	socket := signInToNewServer(t).WithHeader("Origin", "https://windrow.example.org").OpenSocket()

	assert.NotEmpty(t, socket.InitialCursor)
}

func TestRevocationClosesTheSessionsSocketsOnEveryInstance(t *testing.T) {
	t.Parallel()
	deployment := NewDeployment(t)
	first, second := deployment.StartServer(), deployment.StartServer()
	lostPhone := first.SignIn(leeEmail)
	sockets := []*Socket{lostPhone.OpenSocket(), lostPhone.WithServer(second).OpenSocket()}

	first.SignIn(leeEmail).Delete("/sessions/" + getCurrentSession(t, lostPhone).ID)

	for _, socket := range sockets {
		assert.Equal(t, closeCodeSessionEnded, socket.WaitForCloseCode())
	}
}

func TestSignOutKeepsTheSocketsOfOtherSessions(t *testing.T) {
	t.Parallel()
	server := StartServer(t)
	tablet := server.SignIn(leeEmail)
	socket := tablet.OpenSocket()

	server.SignIn(leeEmail).Delete("/sessions/current")

	assertSocketAnnouncesUpload(t, socket, tablet)
}

func TestAccountDeletionClosesASocketOnAnotherInstance(t *testing.T) {
	t.Parallel()
	deployment := NewDeployment(t)
	socket := deployment.StartServer().SignIn(leeEmail).OpenSocket()

	deployment.StartServer().SignIn(leeEmail).Delete("/me")

	assert.Equal(t, closeCodeSessionEnded, socket.WaitForCloseCode())
}

func TestSessionExpiryClosesItsSocket(t *testing.T) {
	t.Parallel()
	server := StartServer(t, enableEventPolling)
	socket := server.SignIn(leeEmail).OpenSocket()

	server.Clock.Advance(30 * day)

	assert.Equal(t, closeCodeSessionEnded, socket.WaitForCloseCode())
}

func TestOversizeClientMessageClosesTheSocket(t *testing.T) {
	t.Parallel()
	socket := signInToNewServer(t).OpenSocket()

	require.NoError(t, socket.WriteMessage(websocket.TextMessage, make([]byte, 1024)))

	assert.Equal(t, websocket.CloseMessageTooBig, socket.WaitForCloseCode())
}

// hasSocketGoroutine finds a socket's writer, and the reader that the writer created.
func hasSocketGoroutine() bool {
	var stacks strings.Builder
	_ = pprof.Lookup("goroutine").WriteTo(&stacks, 2)
	return strings.Contains(stacks.String(), "serveSocket")
}

// This test is not parallel, because it would see the sockets of other tests.
func TestDroppedAndRevokedSocketsLeaveNoGoroutine(t *testing.T) {
	server := StartServer(t)
	droppedClient, revokedClient := server.SignIn(leeEmail), server.SignIn(leeEmail)
	droppedSocket := droppedClient.OpenSocket()
	revokedClient.OpenSocket()
	require.True(t, hasSocketGoroutine())

	require.NoError(t, droppedSocket.Close())
	revokedClient.Delete("/sessions/current")

	assert.Eventually(t, func() bool { return !hasSocketGoroutine() }, WaitTimeout, PollInterval)
}
