package config

import (
	"errors"
	"fmt"
	"net/mail"
)

// The values of SMTP_TLS.
const (
	SMTPStartTLS    = "starttls"
	SMTPImplicitTLS = "implicit"
	SMTPNoTLS       = "none"
)

var defaultPortByTLSMode = map[string]int{SMTPStartTLS: 587, SMTPImplicitTLS: 465, SMTPNoTLS: 25}

// SMTP is the mail server that delivers sign-in codes.
type SMTP struct {
	Host     string `env:"SMTP_HOST,notEmpty"`
	Port     int    `env:"SMTP_PORT"`
	Username string `env:"SMTP_USERNAME"`
	Password string `env:"SMTP_PASSWORD"`
	TLS      string `env:"SMTP_TLS" envDefault:"starttls"`
	From     string `env:"MAIL_FROM,notEmpty"`
}

func (s *SMTP) applyDefaultPort() {
	if s.Port == 0 {
		s.Port = defaultPortByTLSMode[s.TLS]
	}
}

func (s *SMTP) validate() error {
	if _, isKnownMode := defaultPortByTLSMode[s.TLS]; !isKnownMode {
		return fmt.Errorf("SMTP_TLS %q is not %s, %s or %s", s.TLS, SMTPStartTLS, SMTPImplicitTLS, SMTPNoTLS)
	}
	errs := []error{validatePort("SMTP_PORT", s.Port)}
	if (s.Username == "") != (s.Password == "") {
		errs = append(errs, errors.New("SMTP_USERNAME and SMTP_PASSWORD must be set together"))
	}
	if _, err := mail.ParseAddress(s.From); err != nil {
		errs = append(errs, fmt.Errorf("MAIL_FROM %q is not an e-mail address", s.From))
	}
	return errors.Join(errs...)
}
