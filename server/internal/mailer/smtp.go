// Package mailer sends sign-in codes by SMTP.
package mailer

import (
	"context"
	"errors"
	"fmt"
	"strings"
	"time"

	"github.com/wneessen/go-mail"

	"windrow/server/internal/auth"
	"windrow/server/internal/config"
)

// stepTimeout bounds connecting, the handshake and sending, each on its own.
const stepTimeout = 8 * time.Second

// The subject has no code, because a locked phone shows it in a notification. The
// server does not know a new user's language, so the body is in both of the app's.
const (
	subject    = "Your Windrow sign-in code"
	bodyFormat = `Enter this code in Windrow to sign in. It expires in %[2]d minutes.
If you did not ask for it, you can ignore this message.

Escriba este código en Windrow para iniciar sesión. Vence en %[2]d minutos.
Si no lo solicitó, puede ignorar este mensaje.

%[1]s
`
)

// SMTPMailer opens one connection per message, so it recovers from an outage by itself.
type SMTPMailer struct {
	config config.SMTP
}

// NewSMTPMailer returns a mailer for a validated configuration.
func NewSMTPMailer(smtpConfig config.SMTP) *SMTPMailer {
	return &SMTPMailer{config: smtpConfig}
}

// SendSignInCode returns nil once the SMTP server has accepted the message.
func (m *SMTPMailer) SendSignInCode(ctx context.Context, email, code string) error {
	if err := m.sendMessage(ctx, email, fmt.Sprintf(bodyFormat, code, int(auth.CodeLifetime.Minutes()))); err != nil {
		// The error is logged, and an SMTP reply can quote the recipient or the body.
		return errors.New(strings.NewReplacer(email, "[email]", code, "[code]").Replace(err.Error()))
	}
	return nil
}

func (m *SMTPMailer) sendMessage(ctx context.Context, email, body string) error {
	message := mail.NewMsg(mail.WithNoDefaultUserAgent())
	if err := errors.Join(message.From(m.config.From), message.To(email)); err != nil {
		return err
	}
	message.Subject(subject)
	message.SetBodyString(mail.TypeTextPlain, body)

	client, err := mail.NewClient(m.config.Host, m.buildClientOptions()...)
	if err != nil {
		return err
	}
	if err := client.DialWithContext(ctx); err != nil {
		return err
	}
	// A failed QUIT does not undo a message that was accepted.
	defer client.Close()
	return client.Send(message)
}

func (m *SMTPMailer) buildClientOptions() []mail.Option {
	options := []mail.Option{mail.WithPort(m.config.Port), mail.WithTimeout(stepTimeout)}
	authType := mail.SMTPAuthAutoDiscover
	switch m.config.TLS {
	case config.SMTPStartTLS:
		options = append(options, mail.WithTLSPolicy(mail.TLSMandatory))
	case config.SMTPImplicitTLS:
		options = append(options, mail.WithSSL())
	case config.SMTPNoTLS:
		options = append(options, mail.WithTLSPolicy(mail.NoTLS))
		// Discovery never picks PLAIN without TLS, and most relays offer nothing else.
		authType = mail.SMTPAuthPlainNoEnc
	}
	if m.config.Username != "" {
		options = append(options,
			mail.WithSMTPAuth(authType), mail.WithUsername(m.config.Username), mail.WithPassword(m.config.Password))
	}
	return options
}
