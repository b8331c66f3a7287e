package postgres

import (
	"context"
	"time"

	"github.com/jackc/pgx/v5"

	"windrow/server/internal/domain"
)

const sessionColumns = `id, user_id, device_name, created_at, last_seen_at, expires_at`

var scanSession = pgx.RowToStructByName[domain.Session]

// CreateSession stores session under a new id, and returns it with that id.
func (s *AccountStore) CreateSession(ctx context.Context, session domain.Session) (domain.Session, error) {
	err := s.pool.QueryRow(ctx, `
		INSERT INTO sessions (user_id, device_name, created_at, last_seen_at, expires_at)
		VALUES ($1, $2, $3, $4, $5) RETURNING id`,
		session.UserID, session.DeviceName, session.CreatedAt, session.LastSeenAt, session.ExpiresAt,
	).Scan(&session.ID)
	return session, translateError(err)
}

// FindSession returns nil when the session was revoked or has expired.
func (s *AccountStore) FindSession(ctx context.Context, userID, sessionID string, now time.Time) (*domain.Session, error) {
	session, err := queryOptionalRow(ctx, s.pool, scanSession,
		`SELECT `+sessionColumns+` FROM sessions WHERE user_id = $1 AND id = $2 AND expires_at > $3`,
		userID, sessionID, now)
	return session, translateError(err)
}

// ListSessions returns the user's unexpired sessions, the most recently used first.
func (s *AccountStore) ListSessions(ctx context.Context, userID string, now time.Time) ([]domain.Session, error) {
	sessions, err := queryRows(ctx, s.pool, scanSession, `
		SELECT `+sessionColumns+` FROM sessions WHERE user_id = $1 AND expires_at > $2
		ORDER BY last_seen_at DESC, id`, userID, now)
	return sessions, translateError(err)
}

// UpdateSessionTimes moves LastSeenAt and ExpiresAt forward only, so that concurrent
// requests cannot undo a refresh.
func (s *AccountStore) UpdateSessionTimes(ctx context.Context, session domain.Session) error {
	_, err := s.pool.Exec(ctx, `
		UPDATE sessions SET last_seen_at = greatest(last_seen_at, $2), expires_at = greatest(expires_at, $3)
		WHERE id = $1`, session.ID, session.LastSeenAt, session.ExpiresAt)
	return translateError(err)
}

// DeleteSession does nothing when userID has no session with sessionID.
func (s *AccountStore) DeleteSession(ctx context.Context, userID, sessionID string) error {
	_, err := s.pool.Exec(ctx, `DELETE FROM sessions WHERE user_id = $1 AND id = $2`, userID, sessionID)
	return translateError(err)
}

// GetSessionRevisions maps each of sessionIDs that is still valid to its user's revision.
func (s *AccountStore) GetSessionRevisions(ctx context.Context, sessionIDs []string, now time.Time) (map[string]int64, error) {
	rows, err := s.pool.Query(ctx, `
		SELECT id, (SELECT revision FROM users WHERE users.id = sessions.user_id)
		FROM sessions WHERE id = ANY($1) AND expires_at > $2`, sessionIDs, now)
	if err != nil {
		return nil, translateError(err)
	}
	revisions := make(map[string]int64, len(sessionIDs))
	var sessionID string
	var revision int64
	_, err = pgx.ForEachRow(rows, []any{&sessionID, &revision}, func() error {
		revisions[sessionID] = revision
		return nil
	})
	return revisions, translateError(err)
}
