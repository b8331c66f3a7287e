package test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"windrow/server/internal/domain"
	"windrow/server/internal/openapi"
	"windrow/server/internal/wiring"
)

func exhaustCodeLimit(server *Server) {
	for range 5 {
		server.ReceiveCode(leeEmail)
	}
}

func allowOneRequestPerIP(options *wiring.Options) {
	options.RateLimits.CodesPerIP = []domain.RateLimit{{Name: "codes", MaxCount: 1, Window: time.Hour}}
	options.RateLimits.VerificationsPerIP = []domain.RateLimit{{Name: "verifications", MaxCount: 1, Window: time.Hour}}
}

func requestCodeForwardedFor(server *Server, clientIP string) Response {
	client := server.NewClient().WithHeader("X-Forwarded-For", clientIP)
	return client.Post("/auth/code", openapi.SignInCodeRequest{Email: leeEmail})
}

func requireRateLimited(t *testing.T, response Response) {
	t.Helper()
	RequireError(t, response, http.StatusTooManyRequests, domain.CodeRateLimited)
}

func TestSixthCodeForAnAddressIsRateLimitedInAnySpelling(t *testing.T) {
	t.Parallel()
	server := StartServer(t)
	exhaustCodeLimit(server)

	requireRateLimited(t, server.RequestCode(" LEE@example.org"))
}

func TestRetryAfterIsTheTimeUntilTheWindowEnds(t *testing.T) {
	t.Parallel()
	deployment := NewDeployment(t)
	startServerAt := func(now time.Time) *Server {
		return deployment.StartServer(func(options *wiring.Options) { options.GetNow = func() time.Time { return now } })
	}
	exhaustCodeLimit(startServerAt(BaseTime))

	response := startServerAt(BaseTime.Add(14 * time.Minute)).RequestCode(leeEmail)

	assert.Equal(t, "60", response.Header.Get("Retry-After"))
}

func TestCodeLimitOfOneAddressDoesNotAffectAnother(t *testing.T) {
	t.Parallel()
	server := StartServer(t)
	exhaustCodeLimit(server)

	RequireStatus(t, server.RequestCode(ortizEmail), http.StatusNoContent)
}

func TestCodeLimitResetsAfterItsWindow(t *testing.T) {
	t.Parallel()
	server := StartServer(t)
	exhaustCodeLimit(server)

	server.Clock.Advance(15 * time.Minute)

	RequireStatus(t, server.RequestCode(leeEmail), http.StatusNoContent)
}

func TestTwentyFirstCodeInADayIsRateLimited(t *testing.T) {
	t.Parallel()
	server := StartServer(t)
	for range 4 {
		exhaustCodeLimit(server)
		server.Clock.Advance(time.Hour)
	}

	requireRateLimited(t, server.RequestCode(leeEmail))
}

func TestFailedSendsDoNotCountAgainstTheAddress(t *testing.T) {
	t.Parallel()
	server := StartServer(t)
	server.Inbox.SetFailing(true)
	for range 5 {
		server.RequestCode(leeEmail)
	}

	server.Inbox.SetFailing(false)

	RequireStatus(t, server.RequestCode(leeEmail), http.StatusNoContent)
}

func TestConcurrentCodeRequestsCannotExceedTheLimit(t *testing.T) {
	t.Parallel()
	client := StartServer(t).NewClient()

	countByStatus := sendConcurrently(t, 8, func(int) (Response, error) {
		return client.TrySend(t.Context(), http.MethodPost, "/auth/code", openapi.SignInCodeRequest{Email: leeEmail})
	})

	assert.Equal(t, map[int]int{http.StatusNoContent: 5, http.StatusTooManyRequests: 3}, countByStatus)
}

func TestCodeRequestsAreLimitedPerIPAddress(t *testing.T) {
	t.Parallel()
	server := StartServer(t, allowOneRequestPerIP)
	server.ReceiveCode(leeEmail)

	requireRateLimited(t, server.RequestCode(ortizEmail))
}

func TestVerificationsAreLimitedPerIPAddress(t *testing.T) {
	t.Parallel()
	server := StartServer(t, allowOneRequestPerIP)
	server.VerifyCode(leeEmail, wrongCode)

	requireRateLimited(t, server.VerifyCode(ortizEmail, wrongCode))
}

func TestForwardedAddressFromAnUntrustedPeerIsIgnored(t *testing.T) {
	t.Parallel()
	server := StartServer(t, allowOneRequestPerIP)
	requestCodeForwardedFor(server, "192.0.2.1")

	requireRateLimited(t, requestCodeForwardedFor(server, "192.0.2.2"))
}

func TestForwardedAddressFromATrustedProxyHasItsOwnLimit(t *testing.T) {
	t.Parallel()
	server := StartServer(t, allowOneRequestPerIP, func(options *wiring.Options) {
		options.TrustedProxies = []string{"127.0.0.1"}
	})
	requestCodeForwardedFor(server, "192.0.2.1")

	RequireStatus(t, requestCodeForwardedFor(server, "192.0.2.2"), http.StatusNoContent)
}
