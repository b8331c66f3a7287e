package test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"windrow/server/internal/domain"
	"windrow/server/internal/openapi"
	"windrow/server/internal/wiring"
)

func allowOnlyDomain(domainName string) func(*wiring.Options) {
	return func(options *wiring.Options) { options.AllowedEmailDomains = []string{domainName} }
}

func TestFirstSignInCreatesAnAccountWithoutAProfile(t *testing.T) {
	t.Parallel()

	user := signInToNewServer(t).User

	assert.Equal(t, leeEmail, user.Email)
	assert.Empty(t, user.DisplayName)
	assert.True(t, user.AutoDeleteAudio)
}

func TestSignInWithPaddedAddressAndSpacedCodeReachesTheSameAccount(t *testing.T) {
	t.Parallel()
	server := StartServer(t)
	expectedUser := server.SignIn("dr.lee@example.org").User
	server.RequestCode(" Dr.Lee@Example.ORG ")
	code := server.Inbox.GetLastCode("dr.lee@example.org")

	response := server.VerifyCode(" DR.LEE@example.org", code[:3]+" "+code[3:])

	assert.Equal(t, expectedUser, Decode[openapi.SignInResult](t, response).User)
}

func TestCodeRequestRejectsAMalformedAddress(t *testing.T) {
	t.Parallel()

	response := StartServer(t).RequestCode("lee at example.org")

	requireInvalidField(t, response, "email")
}

func TestCodeRequestCreatesNoAccount(t *testing.T) {
	t.Parallel()
	server := StartServer(t)

	server.ReceiveCode(leeEmail)

	assert.NotContains(t, server.DumpTables(), "users")
}

func TestAddressInAnAllowedDomainCanSignUp(t *testing.T) {
	t.Parallel()

	client := StartServer(t, allowOnlyDomain("example.org")).SignIn(leeEmail)

	assert.Equal(t, leeEmail, client.User.Email)
}

func TestAddressOutsideTheAllowedDomainsGets204AndNoMail(t *testing.T) {
	t.Parallel()
	server := StartServer(t, allowOnlyDomain("clinic.example"))

	for _, email := range []string{leeEmail, "lee@notclinic.example", "lee@clinic.example.test"} {
		RequireStatus(t, server.RequestCode(email), http.StatusNoContent)
		assert.Empty(t, server.Inbox.ListMessages(email))
	}
}

func TestExistingAccountOutsideTheAllowedDomainsCanSignIn(t *testing.T) {
	t.Parallel()
	deployment := NewDeployment(t)
	expectedUser := deployment.StartServer().SignIn(leeEmail).User

	client := deployment.StartServer(allowOnlyDomain("clinic.example")).SignIn(leeEmail)

	assert.Equal(t, expectedUser, client.User)
}

func TestCodeRequestGets503WhenTheSendFails(t *testing.T) {
	t.Parallel()
	server := StartServer(t)
	server.Inbox.SetFailing(true)

	response := server.RequestCode(leeEmail)

	RequireError(t, response, http.StatusServiceUnavailable, domain.CodeMailUnavailable)
}
