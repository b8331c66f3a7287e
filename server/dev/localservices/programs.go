package localservices

import (
	"fmt"
	"os/exec"
	"path/filepath"
	"strings"
)

// FindPostgresProgram returns the path of a program such as initdb, which Debian keeps out of PATH.
func FindPostgresProgram(name string) (string, error) {
	// Without pg_config the directory is empty, so LookPath searches PATH.
	directory, _ := exec.Command("pg_config", "--bindir").Output()
	path, err := exec.LookPath(filepath.Join(strings.TrimSpace(string(directory)), name))
	if err != nil {
		return "", fmt.Errorf("PostgreSQL's %s is not installed: %w", name, err)
	}
	return path, nil
}
