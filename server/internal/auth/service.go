// Package auth signs users in with mailed codes, and manages their sessions and accounts.
package auth

import (
	"context"
	"crypto/hmac"
	"crypto/sha256"
	"log/slog"
	"strings"
	"time"

	"windrow/server/internal/postgres"
)

const cleanupInterval = 15 * time.Minute

// Mailer delivers sign-in codes.
type Mailer interface {
	SendSignInCode(ctx context.Context, email, code string) error
}

// RevocationPublisher is told when a user loses a session, so that its sockets close.
type RevocationPublisher interface {
	PublishRevocation(userID, sessionID string)
	PublishAccountDeletion(userID string)
}

// Options are the dependencies and settings of a Service.
type Options struct {
	Store     *postgres.AccountStore
	Mailer    Mailer
	Publisher RevocationPublisher
	// GenerateCode returns the six digits to mail to email.
	GenerateCode func(email string) string
	// Secret signs tokens and keys the stored hashes.
	Secret []byte
	// AllowedEmailDomains are the lower-case domains that may sign up. Empty allows all.
	AllowedEmailDomains []string
	RateLimits          RateLimits
	GetNow              func() time.Time
	Logger              *slog.Logger
}

// Service implements sign-in, sessions and account deletion.
type Service struct {
	options Options
	store   *postgres.AccountStore
}

// NewService returns a Service that holds no state of its own.
func NewService(options Options) *Service {
	return &Service{options: options, store: options.Store}
}

// DeleteAccount removes every row of the user and closes the user's sockets.
func (s *Service) DeleteAccount(ctx context.Context, userID string) error {
	user, err := s.store.GetUser(ctx, userID)
	if err != nil {
		return err
	}
	if err := s.store.DeleteUser(ctx, userID, s.hashEmail(user.Email)); err != nil {
		return err
	}
	s.options.Publisher.PublishAccountDeletion(userID)
	return nil
}

// RunCleanup deletes expired rows periodically, until ctx is cancelled.
func (s *Service) RunCleanup(ctx context.Context) {
	ticks := time.Tick(cleanupInterval)
	for {
		select {
		case <-ctx.Done():
			return
		case <-ticks:
			if err := s.store.DeleteExpiredRows(ctx, s.getNow()); err != nil {
				s.options.Logger.Warn("deleting expired rows failed", "error", err)
			}
		}
	}
}

func (s *Service) getNow() time.Time {
	return s.options.GetNow().Truncate(time.Millisecond)
}

// computeHash is keyed, because an unkeyed hash of a code or an address is reversed by trying them all.
func (s *Service) computeHash(parts ...string) []byte {
	mac := hmac.New(sha256.New, s.options.Secret)
	mac.Write([]byte(strings.Join(parts, "\x00")))
	return mac.Sum(nil)
}

func (s *Service) hashEmail(email string) []byte {
	return s.computeHash("email", email)
}

func (s *Service) hashCode(email, code string) []byte {
	return s.computeHash("code", email, code)
}
