package test

import (
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/assert"

	"windrow/server/internal/openapi"
)

func backUpDatabase(t *testing.T, server *Server) (backupPath string) {
	t.Helper()
	backupPath = filepath.Join(t.TempDir(), "windrow.dump")
	RunCommand(t, NewPostgresCommand(t, "pg_dump", "--format=custom", "--file="+backupPath, server.DatabaseURL))
	return backupPath
}

func stopAndRestoreDatabase(t *testing.T, server *Server, backupPath string) {
	t.Helper()
	server.Stop()
	RunCommand(t, NewPostgresCommand(t, "pg_restore", "--clean", "--single-transaction", "--dbname="+server.DatabaseURL, backupPath))
}

// restoreServer follows docs/deployment.md, and returns the new instance.
func restoreServer(t *testing.T, server *Server, backupPath string) *Server {
	t.Helper()
	stopAndRestoreDatabase(t, server, backupPath)
	RunCommand(t, NewServerCommand(t, map[string]string{"DATABASE_URL": server.DatabaseURL}, "finish-restore"))
	return server.StartServer()
}

func TestCursorFromBeforeARestoreHidesNoRowThatReusesItsRevision(t *testing.T) {
	t.Parallel()
	server := startIsolatedDeployment(t).StartServer()
	client := server.SignIn(leeEmail)
	backupPath := backUpDatabase(t, server)
	client.UploadEncounter(BuildEncounter("before-restore"))
	cursor := client.GetCursor()
	client = restoreServer(t, server, backupPath).SignIn(leeEmail)
	stored := client.UploadEncounter(BuildEncounter("after-restore"))

	page := client.PullPage(cursor)

	assert.Equal(t, []openapi.Encounter{stored}, page.Encounters)
	assert.Equal(t, new(true), page.IsReset)
}

func TestCursorAheadOfTheDatabaseResetsThePullWithoutFinishRestore(t *testing.T) {
	t.Parallel()
	server := startIsolatedDeployment(t).StartServer()
	client := server.SignIn(leeEmail)
	restored := client.UploadEncounter(BuildEncounter("in-backup"))
	backupPath := backUpDatabase(t, server)
	client.UploadEncounter(BuildEncounter("after-backup"))
	cursor := client.GetCursor()
	stopAndRestoreDatabase(t, server, backupPath)

	page := client.WithServer(server.StartServer()).PullPage(cursor)

	assert.Equal(t, []openapi.Encounter{restored}, page.Encounters)
	assert.Equal(t, new(true), page.IsReset)
}

func TestSessionRevokedAfterTheBackupStaysEndedAfterARestore(t *testing.T) {
	t.Parallel()
	server := startIsolatedDeployment(t).StartServer()
	lostPhone := server.SignIn(leeEmail)
	backupPath := backUpDatabase(t, server)
	lostPhone.Delete("/sessions/current")

	restoredServer := restoreServer(t, server, backupPath)

	requireUnauthorized(t, lostPhone.WithServer(restoredServer).Get("/sync"))
}

func TestJobThatWasRunningDuringTheBackupIsDiscardedByARestore(t *testing.T) {
	t.Parallel()
	fixture := startRecoveryFixture(t)
	waitForReply := fixture.startBlockedDraft()
	backupPath := backUpDatabase(t, fixture.process.Server)
	fixture.unblockModel()
	waitForReply()

	restoredServer := restoreServer(t, fixture.process.Server, backupPath)

	assert.Empty(t, restoredServer.DumpTables()["draft_requests"])
}
