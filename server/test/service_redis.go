package test

import (
	"net"
	"os"
	"os/exec"
	"path/filepath"
	"testing"
)

// StartRedis starts a new server, which is empty after each Start.
func StartRedis(t testing.TB) *ServiceProcess {
	t.Helper()
	directory := createServiceDirectory(t)
	socketPath := filepath.Join(directory, "redis.sock")
	service := &ServiceProcess{
		URL: "unix://" + socketPath,
		t:   t,
		newCommand: func() *exec.Cmd {
			return exec.Command("redis-server", "--port", "0", "--unixsocket", socketPath, "--dir", directory, "--save", "")
		},
		isReady: func() bool {
			conn, err := net.Dial("unix", socketPath)
			return err == nil && conn.Close() == nil
		},
		crashSignal: os.Kill,
	}
	service.Start()
	return service
}
