package test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"windrow/server/internal/domain"
)

func TestSignInFailsOnlyWhileSMTPIsStopped(t *testing.T) {
	t.Parallel()
	process := startDefaultProcess(t)
	process.Inbox.Stop()
	RequireError(t, process.RequestCode(leeEmail), http.StatusServiceUnavailable, domain.CodeMailUnavailable)

	process.Inbox.Start()

	assert.Equal(t, leeEmail, process.SignIn(leeEmail).User.Email)
}

func TestSignedInDeviceSyncsWhileSMTPIsStopped(t *testing.T) {
	t.Parallel()
	process := startDefaultProcess(t)
	client := process.SignIn(leeEmail)

	process.Inbox.Stop()

	assertSocketAnnouncesUpload(t, client.OpenSocket(), client)
}
