package auth

import (
	"context"
	"time"

	"windrow/server/internal/domain"
)

const (
	sessionLifetime = 30 * 24 * time.Hour
	// lastSeenResolution keeps most requests from writing to their session row.
	lastSeenResolution = 5 * time.Minute
)

// Authenticate returns the session that token names. It reads the row on every call,
// so a revocation takes effect at once on all instances.
func (s *Service) Authenticate(ctx context.Context, token string) (domain.Session, error) {
	claims, err := s.parseToken(token)
	if err != nil {
		return domain.Session{}, err
	}
	now := s.getNow()
	session, err := s.store.FindSession(ctx, claims.Subject, claims.SessionID, now)
	if err != nil {
		return domain.Session{}, err
	}
	if session == nil || claims.isExpired(now) {
		return domain.Session{}, s.buildEndedSessionError(ctx, claims.Subject)
	}
	if now.Sub(session.LastSeenAt) >= lastSeenResolution {
		session.LastSeenAt = now
		err = s.store.UpdateSessionTimes(ctx, *session)
	}
	return *session, err
}

func (s *Service) buildEndedSessionError(ctx context.Context, userID string) error {
	isDeleted, err := s.store.HasAccountDeletion(ctx, userID)
	if err != nil {
		return err
	}
	if isDeleted {
		return domain.ErrAccountDeleted
	}
	return domain.Errorf(domain.CodeUnauthorized, "the session expired or was revoked")
}

func (s *Service) startSession(ctx context.Context, userID, deviceName string) (token string, err error) {
	now := s.getNow()
	session, err := s.store.CreateSession(ctx, domain.Session{
		UserID:     userID,
		DeviceName: deviceName,
		CreatedAt:  now,
		LastSeenAt: now,
		ExpiresAt:  now.Add(sessionLifetime),
	})
	if err != nil {
		return "", err
	}
	return s.signToken(session)
}

// RefreshToken extends session and returns a new token. The old token keeps its own
// expiry, so a lost reply does not sign the device out.
func (s *Service) RefreshToken(ctx context.Context, session domain.Session) (string, error) {
	session.ExpiresAt = s.getNow().Add(sessionLifetime)
	if err := s.store.UpdateSessionTimes(ctx, session); err != nil {
		return "", err
	}
	return s.signToken(session)
}

// ListSessions returns the user's unexpired sessions.
func (s *Service) ListSessions(ctx context.Context, userID string) ([]domain.Session, error) {
	return s.store.ListSessions(ctx, userID, s.getNow())
}

// RevokeSession ends one of the user's sessions and closes its sockets. It is repeatable.
func (s *Service) RevokeSession(ctx context.Context, userID, sessionID string) error {
	if err := s.store.DeleteSession(ctx, userID, sessionID); err != nil {
		return err
	}
	s.options.Publisher.PublishRevocation(userID, sessionID)
	return nil
}
