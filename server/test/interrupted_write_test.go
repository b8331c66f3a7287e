package test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"windrow/server/internal/domain"
)

const fromBlockedBackendsSQL = ` FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`

// startBlockedUpload returns once an upload waits for the user's row lock. finishUpload
// releases the lock and returns the upload's reply.
func startBlockedUpload(t *testing.T, server *Server, client Client) (finishUpload func() Response) {
	t.Helper()
	lockHolder, err := server.Pool.Begin(t.Context())
	require.NoError(t, err)
	t.Cleanup(func() { _ = lockHolder.Rollback(t.Context()) })
	_, err = lockHolder.Exec(t.Context(), `SELECT FROM users FOR UPDATE`)
	require.NoError(t, err)

	responses := make(chan Response, 1)
	go func() {
		response, _ := client.TrySend(t.Context(), http.MethodPut, "/encounters/e1", BuildEncounter("e1"))
		responses <- response
	}()
	require.Eventually(t, func() (isBlocked bool) {
		err := server.Pool.QueryRow(t.Context(), `SELECT count(*) > 0`+fromBlockedBackendsSQL).Scan(&isBlocked)
		return err == nil && isBlocked
	}, WaitTimeout, PollInterval)

	return func() Response {
		require.NoError(t, lockHolder.Rollback(t.Context()))
		return <-responses
	}
}

func TestShutdownLetsARequestInProgressFinish(t *testing.T) {
	t.Parallel()
	server := StartServer(t)
	client := server.SignIn(leeEmail)
	finishUpload := startBlockedUpload(t, server, client)

	go server.Stop()
	require.Eventually(t, func() bool {
		return strings.Contains(server.Logs.String(), "shutting down")
	}, WaitTimeout, PollInterval)

	RequireStatus(t, finishUpload(), http.StatusOK)
}

func TestWriteThatPostgreSQLTerminatesGets503AndStoresNothing(t *testing.T) {
	t.Parallel()
	server := StartServer(t)
	client := server.SignIn(leeEmail)
	finishUpload := startBlockedUpload(t, server, client)

	server.ExecuteSQL(`SELECT pg_terminate_backend(pid, $1)`+fromBlockedBackendsSQL, WaitTimeout.Milliseconds())

	RequireError(t, finishUpload(), http.StatusServiceUnavailable, domain.CodeDatabaseUnavailable)
	assert.Zero(t, countChanges(client.PullPage("")))
}
