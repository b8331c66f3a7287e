package test

import (
	"context"
	"encoding/json"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"windrow/server/internal/domain"
	"windrow/server/internal/wiring"
)

// stopAndReadLogs waits for the handlers, since a request is logged after its reply is sent.
func stopAndReadLogs(server *Server) string {
	server.Stop()
	return server.Logs.String()
}

func findLogRecord(t *testing.T, server *Server, text string) jsonObject {
	t.Helper()
	var record jsonObject
	for line := range strings.Lines(stopAndReadLogs(server)) {
		if strings.Contains(line, text) {
			require.NoError(t, json.Unmarshal([]byte(line), &record))
		}
	}
	require.NotNil(t, record, "no log record contains %q", text)
	return record
}

func TestRequestIsLoggedWithItsUserRouteAndStatus(t *testing.T) {
	t.Parallel()
	server := StartServer(t)
	client := server.SignIn(leeEmail)

	client.Delete("/encounters/e1")

	expected := jsonObject{"userId": client.User.ID, "route": "/encounters/:id", "status": float64(http.StatusNoContent)}
	assert.Subset(t, findLogRecord(t, server, `"method":"DELETE"`), expected)
}

func TestErrorReplyCarriesTheRequestIDOfItsLogRecord(t *testing.T) {
	t.Parallel()
	server := StartServer(t)

	requestID := server.NewClient().Get("/me").Header.Get("X-Request-Id")

	require.NotEmpty(t, requestID)
	assert.Equal(t, requestID, findLogRecord(t, server, `"route":"/me"`)["requestId"])
}

func TestLogsHoldNoCodeTokenOrAddress(t *testing.T) {
	t.Parallel()
	server := startServerAndMailFirstCode(t)
	server.Inbox.SetFailing(true)
	server.RequestCode(leeEmail)
	client := server.NewClient()
	client.Token = Decode[jsonObject](t, server.VerifyCode(leeEmail, firstCode))["token"].(string)

	client.OpenSocket()
	client.Get("/sync?since=" + client.Token)
	client.Delete("/sessions/current")
	client.Get("/me")

	logs := stopAndReadLogs(server)
	require.Contains(t, logs, domain.CodeMailUnavailable)
	assert.NotRegexp(t, `\b(`+firstCode+`|`+secondCode+`)\b`, logs)
	assert.NotContains(t, logs, client.Token)
	assert.NotContains(t, logs, leeEmail)
}

func TestLogsHoldNoClinicalText(t *testing.T) {
	t.Parallel()
	server := StartServer(t)
	client := server.SignIn(leeEmail)

	client.UploadEncounterWithChildren("e1")
	client.PullPage("")
	client.Get("/" + clinicalWord + "?text=" + clinicalWord)
	for _, request := range listInvalidRequests(t) {
		client.Put(request.path, request.body)
	}

	logs := stopAndReadLogs(server)
	require.Contains(t, logs, domain.CodeInvalidRequest)
	for _, clinicalText := range []string{clinicalWord, "lisinopril", "J.D."} {
		assert.NotContains(t, logs, clinicalText)
	}
}

func TestDatabaseErrorThatQuotesTheRowReachesNeitherLogNorReply(t *testing.T) {
	t.Parallel()
	server := StartServer(t)
	client := server.SignIn(leeEmail)
	client.UploadEncounter(BuildEncounter("e1"))
	server.ExecuteSQL(`ALTER TABLE segments ADD CHECK (text::integer > 0)`)

	response := client.PutSegments(BuildSegment("e1", 0))

	assert.Equal(t, "internal error", RequireError(t, response, http.StatusInternalServerError, domain.CodeInternal))
	assert.NotContains(t, stopAndReadLogs(server), "lisinopril")
}

type panickingMailer struct{}

func (panickingMailer) SendSignInCode(_ context.Context, email, _ string) error {
	panic(email)
}

func TestPanicGets500AndIsLoggedWithoutItsValue(t *testing.T) {
	t.Parallel()
	server := StartServer(t, func(options *wiring.Options) { options.Mailer = panickingMailer{} })

	RequireError(t, server.RequestCode(leeEmail), http.StatusInternalServerError, domain.CodeInternal)

	logs := stopAndReadLogs(server)
	assert.Contains(t, logs, "panickingMailer.SendSignInCode")
	assert.NotContains(t, logs, leeEmail)
}
