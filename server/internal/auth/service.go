// Package auth signs users in with mailed codes, and manages their sessions and accounts.
package auth

import (
	"context"
	"log/slog"
	"time"

	"windrow/server/internal/postgres"
)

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

func (s *Service) getNow() time.Time {
	return s.options.GetNow().Truncate(time.Millisecond)
}
