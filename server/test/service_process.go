package test

import (
	"os"
	"os/exec"
	"testing"

	"github.com/stretchr/testify/require"
)

// ServiceProcess is a PostgreSQL or Redis server that one test owns. It listens on a Unix
// socket, since another test could take a TCP port while the service is down.
type ServiceProcess struct {
	URL string

	t           testing.TB
	newCommand  func() *exec.Cmd
	isReady     func() bool
	crashSignal os.Signal
	command     *exec.Cmd
}

// Start returns once the service answers. The service stops when the test ends.
func (p *ServiceProcess) Start() {
	p.t.Helper()
	logs := &LogBuffer{}
	command := p.newCommand()
	command.Stdout, command.Stderr = logs, logs
	require.NoError(p.t, command.Start())
	if p.command == nil {
		p.t.Cleanup(p.Crash)
	}
	p.command = command
	require.Eventually(p.t, p.isReady, WaitTimeout, PollInterval, "log of %s:\n%s", command.Path, logs)
}

// Crash ends the service without letting it save anything.
func (p *ServiceProcess) Crash() {
	// Both fail when the service has already ended.
	_ = p.command.Process.Signal(p.crashSignal)
	_ = p.command.Wait()
}

// Restart is Crash followed by Start.
func (p *ServiceProcess) Restart() {
	p.t.Helper()
	p.Crash()
	p.Start()
}

// createServiceDirectory replaces t.TempDir, whose path is too long for a Unix socket
// and is closed to other users.
func createServiceDirectory(t testing.TB) string {
	t.Helper()
	directory, err := os.MkdirTemp("/tmp", "windrow-service-")
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, os.RemoveAll(directory)) })
	return directory
}
