// Package smtptest provides an in-process SMTP server for tests.
package smtptest

import (
	"crypto/tls"
	"net"
	"net/mail"
	"regexp"
	"strconv"
	"sync"
	"sync/atomic"
	"testing"

	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/require"

	"windrow/server/internal/config"
)

var codePattern = regexp.MustCompile(`\b\d{6}\b`)

// Message is a delivered message with its body decoded.
type Message struct {
	Recipient string
	Header    mail.Header
	Body      string
	// Username is empty when the client did not authenticate.
	Username    string
	IsEncrypted bool
}

// Inbox is an SMTP server on loopback that keeps what it receives.
type Inbox struct {
	// Config points a mailer at this server.
	Config config.SMTP

	t         testing.TB
	tlsConfig *tls.Config
	server    *smtp.Server
	listener  net.Listener
	isFailing atomic.Bool
	mutex     sync.Mutex
	messages  []Message
}

// StartInbox starts a server without TLS, which stops when t ends.
func StartInbox(t testing.TB) *Inbox {
	return StartTLSInbox(t, config.SMTPNoTLS, nil)
}

// StartTLSInbox is StartInbox for any value of SMTP_TLS.
func StartTLSInbox(t testing.TB, tlsMode string, tlsConfig *tls.Config) *Inbox {
	t.Helper()
	inbox := &Inbox{
		Config:    config.SMTP{Host: "127.0.0.1", TLS: tlsMode, From: "Windrow <windrow@example.org>"},
		t:         t,
		tlsConfig: tlsConfig,
	}
	inbox.Start()
	t.Cleanup(inbox.Stop)
	return inbox
}

// Start listens on a free port the first time, and on the same port after Stop.
func (i *Inbox) Start() {
	i.t.Helper()
	listener, err := net.Listen("tcp", net.JoinHostPort(i.Config.Host, strconv.Itoa(i.Config.Port)))
	require.NoError(i.t, err)
	i.Config.Port = listener.Addr().(*net.TCPAddr).Port
	if i.Config.TLS == config.SMTPImplicitTLS {
		listener = tls.NewListener(listener, i.tlsConfig)
	}

	server := smtp.NewServer(smtp.BackendFunc(func(conn *smtp.Conn) (smtp.Session, error) {
		_, isEncrypted := conn.TLSConnectionState()
		return &session{inbox: i, message: Message{IsEncrypted: isEncrypted}}, nil
	}))
	server.TLSConfig = i.tlsConfig
	server.AllowInsecureAuth = true
	go func() { _ = server.Serve(listener) }()
	i.server, i.listener = server, listener
}

// Stop closes the port and keeps the delivered messages.
func (i *Inbox) Stop() {
	_ = i.server.Close()
	// server.Close misses a listener that Serve has not registered yet.
	_ = i.listener.Close()
}

// SetFailing makes the server refuse each message with a reply that quotes its recipient and code.
func (i *Inbox) SetFailing(isFailing bool) {
	i.isFailing.Store(isFailing)
}

// ListMessages returns the messages delivered to recipient, oldest first.
func (i *Inbox) ListMessages(recipient string) []Message {
	i.mutex.Lock()
	defer i.mutex.Unlock()
	var messages []Message
	for _, message := range i.messages {
		if message.Recipient == recipient {
			messages = append(messages, message)
		}
	}
	return messages
}

// GetLastMessage fails the test when recipient has no message.
func (i *Inbox) GetLastMessage(recipient string) Message {
	i.t.Helper()
	messages := i.ListMessages(recipient)
	require.NotEmpty(i.t, messages, "no message was delivered to %s", recipient)
	return messages[len(messages)-1]
}

// GetLastCode returns the sign-in code in recipient's last message.
func (i *Inbox) GetLastCode(recipient string) string {
	i.t.Helper()
	return codePattern.FindString(i.GetLastMessage(recipient).Body)
}

func (i *Inbox) addMessage(message Message) error {
	if i.isFailing.Load() {
		reply := "refused " + codePattern.FindString(message.Body) + " for " + message.Recipient
		return &smtp.SMTPError{Code: 451, Message: reply}
	}
	i.mutex.Lock()
	defer i.mutex.Unlock()
	i.messages = append(i.messages, message)
	return nil
}
