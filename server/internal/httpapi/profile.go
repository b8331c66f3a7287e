package httpapi

import (
	"context"

	"github.com/gin-gonic/gin"

	"windrow/server/internal/domain"
	"windrow/server/internal/openapi"
)

// ProfileStore reads and updates users.
type ProfileStore interface {
	GetUser(ctx context.Context, userID string) (domain.User, error)
	UpdateProfile(ctx context.Context, userID string, profile domain.Profile, autoDeleteAudio *bool) (domain.User, error)
}

// ProfileHandler serves the signed-in user's profile.
type ProfileHandler struct {
	store ProfileStore
}

// NewProfileHandler returns a ProfileHandler on store.
func NewProfileHandler(store ProfileStore) *ProfileHandler {
	return &ProfileHandler{store: store}
}

// GetProfile handles GET /me.
func (h *ProfileHandler) GetProfile(c *gin.Context) {
	user, err := h.store.GetUser(c.Request.Context(), getUserID(c))
	replyWithJSON(c, toAPIUser(user), err)
}

// UpdateProfile handles PUT /me.
func (h *ProfileHandler) UpdateProfile(c *gin.Context) {
	var body openapi.Profile
	if !bindJSON(c, &body) {
		return
	}
	profile := domain.Profile{
		DisplayName:     body.DisplayName,
		Credential:      string(body.Credential),
		DefaultSetting:  string(body.DefaultSetting),
		SpokenLanguages: body.SpokenLanguages,
		OutputLanguage:  body.OutputLanguage,
	}
	if err := profile.Normalize(); err != nil {
		abortWithError(c, err)
		return
	}
	user, err := h.store.UpdateProfile(c.Request.Context(), getUserID(c), profile, body.AutoDeleteAudio)
	replyWithJSON(c, toAPIUser(user), err)
}

func toAPIUser(user domain.User) openapi.User {
	return openapi.User{
		ID:              user.ID,
		Email:           user.Email,
		DisplayName:     user.DisplayName,
		Credential:      openapi.Credential(user.Credential),
		DefaultSetting:  openapi.Setting(user.DefaultSetting),
		SpokenLanguages: user.SpokenLanguages,
		OutputLanguage:  user.OutputLanguage,
		AutoDeleteAudio: user.AutoDeleteAudio,
		CreatedAt:       user.CreatedAt,
	}
}
