package smtptest

import (
	"io"
	"mime/quotedprintable"
	"net/mail"

	"github.com/emersion/go-sasl"
	"github.com/emersion/go-smtp"
)

// Password is the only password that an Inbox accepts, for any username.
const Password = "smtp-test-password"

// session implements smtp.AuthSession for one connection.
type session struct {
	inbox   *Inbox
	message Message
}

func (s *session) AuthMechanisms() []string {
	return []string{sasl.Plain}
}

func (s *session) Auth(string) (sasl.Server, error) {
	return sasl.NewPlainServer(func(_, username, password string) error {
		if password != Password {
			return smtp.ErrAuthFailed
		}
		s.message.Username = username
		return nil
	}), nil
}

func (s *session) Mail(string, *smtp.MailOptions) error {
	return nil
}

func (s *session) Rcpt(recipient string, _ *smtp.RcptOptions) error {
	s.message.Recipient = recipient
	return nil
}

func (s *session) Data(reader io.Reader) error {
	parsed, err := mail.ReadMessage(reader)
	if err != nil {
		return err
	}
	body, err := io.ReadAll(quotedprintable.NewReader(parsed.Body))
	if err != nil {
		return err
	}
	s.message.Header, s.message.Body = parsed.Header, string(body)
	return s.inbox.addMessage(s.message)
}

func (s *session) Reset() {}

func (s *session) Logout() error {
	return nil
}
