package test

import (
	"encoding/json"
	"net/http"
	"os/exec"
	"strconv"
	"strings"
	"testing"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func requireFailedExit(t *testing.T, command *exec.Cmd) (output string) {
	t.Helper()
	outputBytes, err := command.CombinedOutput()
	var exitError *exec.ExitError
	require.ErrorAs(t, err, &exitError)
	return string(outputBytes)
}

func startDefaultProcess(t *testing.T) *Process {
	t.Helper()
	deployment := NewDeployment(t)
	return deployment.StartProcess(deployment.BuildEnvironment())
}

func TestCommandRefusesToStartAndNamesEachMissingVariable(t *testing.T) {
	t.Parallel()

	output := requireFailedExit(t, NewServerCommand(t, nil))

	for _, variableName := range []string{
		"DATABASE_URL", "REDIS_URL", "JWT_SECRET", "SMTP_HOST", "MAIL_FROM", "LLM_BASE_URL", "LLM_MODEL", "SPEECH_MODEL_STORE",
	} {
		assert.Contains(t, output, variableName)
	}
}

func TestCommandNamesDatabaseURLButNotItsPasswordWhenPostgreSQLIsDown(t *testing.T) {
	t.Parallel()
	environment := NewDeployment(t).BuildEnvironment()
	environment["DATABASE_URL"] = "postgres://windrow:database-password@" + findFreeAddress(t).String() + "/windrow"
	environment["PORT"] = strconv.Itoa(findFreeAddress(t).Port)

	output := requireFailedExit(t, NewServerCommand(t, environment))

	assert.Contains(t, output, "PostgreSQL at DATABASE_URL")
	assert.NotContains(t, output, "database-password")
}

func TestCommandRejectsAnUnknownArgument(t *testing.T) {
	t.Parallel()

	output := requireFailedExit(t, NewServerCommand(t, nil, "serve"))

	assert.Contains(t, output, `unknown command "serve"`)
}

func TestCommandSignsInByMailWithOnlyTheDocumentedVariables(t *testing.T) {
	t.Parallel()

	client := startDefaultProcess(t).SignIn(leeEmail)

	RequireStatus(t, client.Get("/me"), http.StatusOK)
}

func TestCommandClosesSocketsAndExitsWithZeroOnSIGTERM(t *testing.T) {
	t.Parallel()
	process := startDefaultProcess(t)
	socket := process.SignIn(leeEmail).OpenSocket()

	process.Stop()

	assert.Equal(t, websocket.CloseGoingAway, socket.WaitForCloseCode())
	assert.Zero(t, process.GetExitCode())
}

func TestCommandLogsOnlyJSONWhileRedisIsDown(t *testing.T) {
	t.Parallel()
	deployment, _ := startDeploymentWithoutRedis(t)
	process := deployment.StartProcess(deployment.BuildEnvironment())

	process.SignIn(leeEmail).UploadEncounter(BuildEncounter("e1"))
	process.Stop()

	for line := range strings.Lines(process.Logs.String()) {
		assert.True(t, json.Valid([]byte(line)), line)
	}
}
