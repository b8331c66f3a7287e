package postgres

import (
	"context"
	"time"

	"github.com/jackc/pgx/v5"

	"windrow/server/internal/domain"
)

const userColumns = `id, email, display_name, credential, default_setting, spoken_languages,
	output_language, auto_delete_audio, created_at`

func scanUser(row pgx.CollectableRow) (domain.User, error) {
	var u domain.User
	err := row.Scan(&u.ID, &u.Email, &u.DisplayName, &u.Credential, &u.DefaultSetting, &u.SpokenLanguages,
		&u.OutputLanguage, &u.AutoDeleteAudio, &u.CreatedAt)
	return u, err
}

// queryUser is for a user that was authenticated, so a missing row means a concurrent deletion.
func queryUser(ctx context.Context, db querier, sql string, args ...any) (domain.User, error) {
	user, err := queryOptionalRow(ctx, db, scanUser, sql, args...)
	if err != nil {
		return domain.User{}, translateError(err)
	}
	if user == nil {
		return domain.User{}, domain.ErrAccountDeleted
	}
	return *user, nil
}

func getUser(ctx context.Context, db querier, userID string) (domain.User, error) {
	return queryUser(ctx, db, `SELECT `+userColumns+` FROM users WHERE id = $1`, userID)
}

// GetUser returns the authenticated user with userID.
func (s *AccountStore) GetUser(ctx context.Context, userID string) (domain.User, error) {
	return getUser(ctx, s.pool, userID)
}

// HasUser reports whether email has an account.
func (s *AccountStore) HasUser(ctx context.Context, email string) (bool, error) {
	var hasUser bool
	err := s.pool.QueryRow(ctx, `SELECT EXISTS (SELECT FROM users WHERE email = $1)`, email).Scan(&hasUser)
	return hasUser, translateError(err)
}

// GetOrCreateUser returns email's user, with an empty DisplayName if it is new.
func (s *AccountStore) GetOrCreateUser(ctx context.Context, email string, now time.Time) (domain.User, error) {
	// The update changes nothing, but makes RETURNING give an existing row.
	return queryUser(ctx, s.pool, `
		INSERT INTO users (email, created_at) VALUES ($1, $2)
		ON CONFLICT (email) DO UPDATE SET created_at = users.created_at
		RETURNING `+userColumns, email, now)
}

// UpdateProfile replaces the profile. A nil autoDeleteAudio keeps the stored value.
func (s *AccountStore) UpdateProfile(
	ctx context.Context, userID string, p domain.Profile, autoDeleteAudio *bool,
) (domain.User, error) {
	return queryUser(ctx, s.pool, `
		UPDATE users SET display_name = $2, credential = $3, default_setting = $4, spoken_languages = $5,
			output_language = $6, auto_delete_audio = coalesce($7, auto_delete_audio)
		WHERE id = $1
		RETURNING `+userColumns,
		userID, p.DisplayName, p.Credential, p.DefaultSetting, p.SpokenLanguages, p.OutputLanguage, autoDeleteAudio)
}
