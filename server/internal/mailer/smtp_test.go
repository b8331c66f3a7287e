//go:debug x509usefallbackroots=1

package mailer

import (
	"crypto/tls"
	"crypto/x509"
	"net/http/httptest"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"windrow/server/internal/config"
	"windrow/server/internal/mailer/smtptest"
)

const (
	recipient = "lee@example.org"
	code      = "481516"
)

// trustedTLSConfig holds a certificate for 127.0.0.1 that is this process's only root.
var trustedTLSConfig *tls.Config

func TestMain(m *testing.M) {
	certificateSource := httptest.NewTLSServer(nil)
	certificateSource.Close()
	roots := x509.NewCertPool()
	roots.AddCert(certificateSource.Certificate())
	x509.SetFallbackRoots(roots)
	trustedTLSConfig = &tls.Config{Certificates: certificateSource.TLS.Certificates}
	m.Run()
}

func sendCode(t *testing.T, smtpConfig config.SMTP) error {
	t.Helper()
	return NewSMTPMailer(smtpConfig).SendSignInCode(t.Context(), recipient, code)
}

func TestCodeIsInTheBodyAndNotInTheSubject(t *testing.T) {
	inbox := smtptest.StartInbox(t)

	require.NoError(t, sendCode(t, inbox.Config))

	assert.Equal(t, code, inbox.GetLastCode(recipient))
	assert.Equal(t, "Your Windrow sign-in code", inbox.GetLastMessage(recipient).Header.Get("Subject"))
}

func TestEachTLSModeAuthenticatesAndDelivers(t *testing.T) {
	for _, mode := range []string{config.SMTPStartTLS, config.SMTPImplicitTLS, config.SMTPNoTLS} {
		t.Run(mode, func(t *testing.T) {
			inbox := smtptest.StartTLSInbox(t, mode, trustedTLSConfig)
			inbox.Config.Username, inbox.Config.Password = "windrow", smtptest.Password

			require.NoError(t, sendCode(t, inbox.Config))

			message := inbox.GetLastMessage(recipient)
			assert.Equal(t, "windrow", message.Username)
			assert.Equal(t, mode != config.SMTPNoTLS, message.IsEncrypted)
		})
	}
}

func TestStartTLSModeRefusesAServerWithoutTLS(t *testing.T) {
	inbox := smtptest.StartTLSInbox(t, config.SMTPStartTLS, nil)

	assert.ErrorContains(t, sendCode(t, inbox.Config), "STARTTLS")
}

func TestCertificateForAnotherHostIsRefused(t *testing.T) {
	inbox := smtptest.StartTLSInbox(t, config.SMTPStartTLS, trustedTLSConfig)
	inbox.Config.Host = "localhost"

	assert.ErrorContains(t, sendCode(t, inbox.Config), "certificate")
}

func TestErrorKeepsTheServersReplyButNotTheRecipientOrCode(t *testing.T) {
	inbox := smtptest.StartInbox(t)
	inbox.SetFailing(true)

	assert.ErrorContains(t, sendCode(t, inbox.Config), "refused [code] for [email]")
}
