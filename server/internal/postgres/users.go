package postgres

import (
	"context"
	"crypto/sha256"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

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

// AccountStore reads and writes users, sessions, sign-in codes and rate limit windows.
type AccountStore struct {
	pool *pgxpool.Pool
}

// NewAccountStore returns an AccountStore on a migrated database.
func NewAccountStore(pool *pgxpool.Pool) *AccountStore {
	return &AccountStore{pool: pool}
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

// DeleteUser removes every row of the user and of emailHash, and records the deletion
// under a hash of userID.
func (s *AccountStore) DeleteUser(ctx context.Context, userID string, emailHash []byte) error {
	// A batch is one transaction. The user's other rows are deleted through their foreign keys.
	batch := &pgx.Batch{}
	batch.Queue(`DELETE FROM users WHERE id = $1`, userID)
	batch.Queue(`DELETE FROM sign_in_codes WHERE email_hash = $1`, emailHash)
	batch.Queue(`DELETE FROM rate_limit_windows WHERE subject_hash = $1`, emailHash)
	batch.Queue(`INSERT INTO account_deletions (user_id_hash) VALUES ($1) ON CONFLICT DO NOTHING`, hashUserID(userID))
	return translateError(s.pool.SendBatch(ctx, batch).Close())
}

// HasAccountDeletion reports whether DeleteUser ran for userID. A user who is merely
// absent, as after a restore from backup, has no such record.
func (s *AccountStore) HasAccountDeletion(ctx context.Context, userID string) (bool, error) {
	var hasDeletion bool
	err := s.pool.QueryRow(ctx, `SELECT EXISTS (SELECT FROM account_deletions WHERE user_id_hash = $1)`,
		hashUserID(userID)).Scan(&hasDeletion)
	return hasDeletion, translateError(err)
}

// hashUserID needs no key, because user ids are random.
func hashUserID(userID string) []byte {
	hash := sha256.Sum256([]byte(userID))
	return hash[:]
}
