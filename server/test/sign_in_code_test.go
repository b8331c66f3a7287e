package test

import (
	"encoding/hex"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"windrow/server/internal/domain"
	"windrow/server/internal/openapi"
	"windrow/server/internal/wiring"
)

const (
	firstCode  = "481516"
	secondCode = "234200"
	wrongCode  = "000000"
)

// startServerAndMailFirstCode mails firstCode to leeEmail. The server's next code is secondCode.
func startServerAndMailFirstCode(t *testing.T) *Server {
	t.Helper()
	codes := make(chan string, 2)
	codes <- firstCode
	codes <- secondCode
	server := StartServer(t, func(options *wiring.Options) {
		options.GenerateCode = func(string) string { return <-codes }
	})
	server.ReceiveCode(leeEmail)
	return server
}

func requireInvalidCode(t *testing.T, response Response) {
	t.Helper()
	RequireError(t, response, http.StatusUnauthorized, domain.CodeInvalidCode)
}

func TestWrongCodeGets401(t *testing.T) {
	t.Parallel()
	server := startServerAndMailFirstCode(t)

	requireInvalidCode(t, server.VerifyCode(leeEmail, wrongCode))
}

func TestCodeIsValidOnlyForItsAddress(t *testing.T) {
	t.Parallel()
	server := startServerAndMailFirstCode(t)
	server.ReceiveCode(ortizEmail)

	requireInvalidCode(t, server.VerifyCode(ortizEmail, firstCode))
}

func TestCodeIsSingleUseEvenWhenSentConcurrently(t *testing.T) {
	t.Parallel()
	client := startServerAndMailFirstCode(t).NewClient()
	body := openapi.SignInVerification{Email: leeEmail, Code: firstCode}

	countByStatus := sendConcurrently(t, 4, func(int) (Response, error) {
		return client.TrySend(t.Context(), http.MethodPost, "/auth/verify", body)
	})

	assert.Equal(t, map[int]int{http.StatusOK: 1, http.StatusUnauthorized: 3}, countByStatus)
}

func TestCodeIsValidAfterNineMinutes(t *testing.T) {
	t.Parallel()
	server := startServerAndMailFirstCode(t)

	server.Clock.Advance(9 * time.Minute)

	RequireStatus(t, server.VerifyCode(leeEmail, firstCode), http.StatusOK)
}

func TestCodeExpiresAfterTenMinutes(t *testing.T) {
	t.Parallel()
	server := startServerAndMailFirstCode(t)

	server.Clock.Advance(10 * time.Minute)

	requireInvalidCode(t, server.VerifyCode(leeEmail, firstCode))
}

func TestCodeIsValidAfterFourWrongAttempts(t *testing.T) {
	t.Parallel()
	server := startServerAndMailFirstCode(t)

	for range 4 {
		server.VerifyCode(leeEmail, wrongCode)
	}

	RequireStatus(t, server.VerifyCode(leeEmail, firstCode), http.StatusOK)
}

func TestCodeIsInvalidAfterFiveWrongAttempts(t *testing.T) {
	t.Parallel()
	server := startServerAndMailFirstCode(t)

	for range 5 {
		server.VerifyCode(leeEmail, wrongCode)
	}

	requireInvalidCode(t, server.VerifyCode(leeEmail, firstCode))
}

func TestResentCodeHasItsOwnAttempts(t *testing.T) {
	t.Parallel()
	server := startServerAndMailFirstCode(t)
	for range 5 {
		server.VerifyCode(leeEmail, wrongCode)
	}

	server.ReceiveCode(leeEmail)

	RequireStatus(t, server.VerifyCode(leeEmail, secondCode), http.StatusOK)
}

func TestResendInvalidatesThePreviousCode(t *testing.T) {
	t.Parallel()
	server := startServerAndMailFirstCode(t)

	server.ReceiveCode(leeEmail)

	requireInvalidCode(t, server.VerifyCode(leeEmail, firstCode))
}

func TestFailedResendKeepsThePreviousCode(t *testing.T) {
	t.Parallel()
	server := startServerAndMailFirstCode(t)
	server.Inbox.SetFailing(true)

	server.RequestCode(leeEmail)

	requireInvalidCode(t, server.VerifyCode(leeEmail, secondCode))
	RequireStatus(t, server.VerifyCode(leeEmail, firstCode), http.StatusOK)
}

func TestCodeAndAddressAreNotStoredInClear(t *testing.T) {
	t.Parallel()

	rows := startServerAndMailFirstCode(t).DumpTables()["sign_in_codes"]

	require.Len(t, rows, 1)
	for _, secret := range []string{firstCode, leeEmail} {
		assert.NotContains(t, rows[0], secret)
		assert.NotContains(t, rows[0], hex.EncodeToString([]byte(secret)))
	}
}
