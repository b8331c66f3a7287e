package test

import (
	"os"
	"os/exec"
	"os/user"
	"strconv"
	"syscall"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"

	"windrow/server/dev/localservices"
)

// StartPostgres starts a new cluster, whose data survives Crash.
func StartPostgres(t testing.TB) *ServiceProcess {
	t.Helper()
	directory := createServiceDirectory(t)
	attributes := &syscall.SysProcAttr{}
	// PostgreSQL refuses to run as root.
	if os.Geteuid() == 0 {
		attributes.Credential = getUnprivilegedCredential(t)
		require.NoError(t, os.Chown(directory, int(attributes.Credential.Uid), int(attributes.Credential.Gid)))
	}
	newClusterCommand := func(programName string, args ...string) *exec.Cmd {
		command := NewPostgresCommand(t, programName, append(args, "-D", directory)...)
		command.Dir, command.SysProcAttr = directory, attributes
		return command
	}
	RunCommand(t, newClusterCommand("initdb", "--username=windrow", "--auth=trust", "--encoding=UTF8", "--no-locale", "--no-sync"))

	databaseURL := "postgres:///postgres?user=windrow&port=5432&host=" + directory
	service := &ServiceProcess{
		URL: databaseURL,
		t:   t,
		newCommand: func() *exec.Cmd {
			return newClusterCommand("postgres", "--listen_addresses=", "--port=5432", "--unix_socket_directories="+directory)
		},
		isReady: func() bool {
			conn, err := pgx.Connect(t.Context(), databaseURL)
			return err == nil && conn.Close(t.Context()) == nil
		},
		// An immediate shutdown writes no checkpoint. SIGKILL would leave the child processes running.
		crashSignal: syscall.SIGQUIT,
	}
	service.Start()
	return service
}

// NewPostgresCommand fails the test, naming the program, when it is not installed.
func NewPostgresCommand(t testing.TB, programName string, args ...string) *exec.Cmd {
	t.Helper()
	path, err := localservices.FindPostgresProgram(programName)
	require.NoError(t, err)
	return exec.Command(path, args...)
}

func getUnprivilegedCredential(t testing.TB) *syscall.Credential {
	t.Helper()
	account, err := user.Lookup("nobody")
	require.NoError(t, err)
	userID, err := strconv.Atoi(account.Uid)
	require.NoError(t, err)
	groupID, err := strconv.Atoi(account.Gid)
	require.NoError(t, err)
	return &syscall.Credential{Uid: uint32(userID), Gid: uint32(groupID)}
}
