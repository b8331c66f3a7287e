package httpapi

import (
	"context"
	"time"

	"github.com/gin-gonic/gin"

	"windrow/server/internal/auth"
	"windrow/server/internal/domain"
	"windrow/server/internal/openapi"
)

const (
	currentSessionAlias = "current"
	// Deleting years of rows can outlast handlerTimeout, and the phone's own timeout.
	accountDeletionTimeout = 4 * time.Minute
)

// AuthHandler serves sign-in, sessions and account deletion.
type AuthHandler struct {
	service *auth.Service
}

// NewAuthHandler returns an AuthHandler on service.
func NewAuthHandler(service *auth.Service) *AuthHandler {
	return &AuthHandler{service: service}
}

// RequestSignInCode handles POST /auth/code.
func (h *AuthHandler) RequestSignInCode(c *gin.Context) {
	var body openapi.SignInCodeRequest
	if !bindJSON(c, &body) {
		return
	}
	replyWithNoContent(c, h.service.RequestCode(c.Request.Context(), body.Email, c.ClientIP()))
}

// VerifySignInCode handles POST /auth/verify.
func (h *AuthHandler) VerifySignInCode(c *gin.Context) {
	var body openapi.SignInVerification
	if !bindJSON(c, &body) {
		return
	}
	token, user, err := h.service.VerifyCode(c.Request.Context(), auth.Verification{
		Email:      body.Email,
		Code:       body.Code,
		DeviceName: getValueOrZero(body.DeviceName),
		ClientIP:   c.ClientIP(),
	})
	replyWithJSON(c, openapi.SignInResult{Token: token, User: toAPIUser(user)}, err)
}

// RefreshToken handles POST /auth/refresh.
func (h *AuthHandler) RefreshToken(c *gin.Context) {
	token, err := h.service.RefreshToken(c.Request.Context(), getSession(c))
	replyWithJSON(c, openapi.RefreshedToken{Token: token}, err)
}

// ListSessions handles GET /sessions.
func (h *AuthHandler) ListSessions(c *gin.Context) {
	sessions, err := h.service.ListSessions(c.Request.Context(), getUserID(c))
	toAPISession := func(session domain.Session) openapi.Session {
		return openapi.Session{
			ID:         session.ID,
			DeviceName: session.DeviceName,
			CreatedAt:  session.CreatedAt,
			LastSeenAt: session.LastSeenAt,
			Current:    session.ID == getSession(c).ID,
		}
	}
	replyWithJSON(c, openapi.SessionList{Sessions: mapSlice(sessions, toAPISession)}, err)
}

// RevokeSession handles DELETE /sessions/:id.
func (h *AuthHandler) RevokeSession(c *gin.Context, id string) {
	if id == currentSessionAlias {
		id = getSession(c).ID
	}
	replyWithNoContent(c, h.service.RevokeSession(c.Request.Context(), getUserID(c), id))
}

// DeleteAccount handles DELETE /me.
func (h *AuthHandler) DeleteAccount(c *gin.Context) {
	ctx, cancel := context.WithTimeout(context.WithoutCancel(c.Request.Context()), accountDeletionTimeout)
	defer cancel()
	replyWithNoContent(c, h.service.DeleteAccount(ctx, getUserID(c)))
}
