package test

import (
	"fmt"
	"net"
	"os"
	"os/exec"
	"path/filepath"
	"strconv"
	"strings"
	"sync"
	"syscall"
	"testing"

	"github.com/stretchr/testify/require"
)

// binaryDirectory is set by the first build, and removed by TestMain.
var binaryDirectory string

var buildServerBinary = sync.OnceValues(func() (binaryPath string, err error) {
	if binaryDirectory, err = os.MkdirTemp("", "windrow-server-"); err != nil {
		return "", err
	}
	binaryPath = filepath.Join(binaryDirectory, "server")
	if output, err := exec.Command("go", "build", "-o", binaryPath, "windrow/server/cmd/server").CombinedOutput(); err != nil {
		return "", fmt.Errorf("build cmd/server: %w\n%s", err, output)
	}
	return binaryPath, nil
})

// NewServerCommand returns the built cmd/server with no variable but those of environment.
func NewServerCommand(t testing.TB, environment map[string]string, args ...string) *exec.Cmd {
	t.Helper()
	binaryPath, err := buildServerBinary()
	require.NoError(t, err)
	command := exec.Command(binaryPath, args...)
	command.Env = []string{}
	for name, value := range environment {
		command.Env = append(command.Env, name+"="+value)
	}
	return command
}

// RunCommand fails the test, showing the output, unless command exits with 0.
func RunCommand(t testing.TB, command *exec.Cmd) {
	t.Helper()
	output, err := command.CombinedOutput()
	require.NoError(t, err, "output of %s:\n%s", command.Path, output)
}

// BuildEnvironment returns the variables that cmd/server requires. Nothing listens at its LLM_BASE_URL.
func (d *Deployment) BuildEnvironment() map[string]string {
	return map[string]string{
		"DATABASE_URL":       d.DatabaseURL,
		"REDIS_URL":          d.RedisURL,
		"JWT_SECRET":         jwtSecret,
		"SMTP_HOST":          d.Inbox.Config.Host,
		"SMTP_PORT":          strconv.Itoa(d.Inbox.Config.Port),
		"SMTP_TLS":           d.Inbox.Config.TLS,
		"MAIL_FROM":          d.Inbox.Config.From,
		"LLM_BASE_URL":       "http://" + findFreeAddress(d.t).String() + "/v1",
		"LLM_MODEL":          "test-model",
		"SPEECH_MODEL_STORE": d.t.TempDir(),
	}
}

// Process is an instance that runs as the built cmd/server.
type Process struct {
	*Server
	command *exec.Cmd
}

// StartProcess starts cmd/server with environment on a free port, and waits until it listens.
func (d *Deployment) StartProcess(environment map[string]string) *Process {
	d.t.Helper()
	logs := &LogBuffer{}
	command := NewServerCommand(d.t, environment)
	address := findFreeAddress(d.t)
	command.Env = append(command.Env, "PORT="+strconv.Itoa(address.Port))
	command.Stdout, command.Stderr = logs, logs
	require.NoError(d.t, command.Start())

	server := d.registerServer(address, logs, func() {
		// Both fail after Kill. GetExitCode reports the outcome.
		_ = command.Process.Signal(syscall.SIGTERM)
		_ = command.Wait()
	})
	isListening := func() bool { return strings.Contains(logs.String(), `"msg":"listening"`) }
	require.Eventually(d.t, isListening, WaitTimeout, PollInterval)
	return &Process{Server: server, command: command}
}

// Kill ends the process with no graceful shutdown.
func (p *Process) Kill() {
	p.t.Helper()
	require.NoError(p.t, p.command.Process.Kill())
	p.Stop()
}

// GetExitCode is valid after Stop.
func (p *Process) GetExitCode() int {
	return p.command.ProcessState.ExitCode()
}

func findFreeAddress(t testing.TB) *net.TCPAddr {
	t.Helper()
	listener := listenOnLoopback(t)
	defer listener.Close()
	return listener.Addr().(*net.TCPAddr)
}
