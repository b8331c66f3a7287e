package httpapi

import (
	"context"
	"strings"

	"github.com/gin-gonic/gin"

	"windrow/server/internal/domain"
)

const sessionKey = "session"

// Authenticator resolves a bearer token to its session.
type Authenticator interface {
	Authenticate(ctx context.Context, token string) (domain.Session, error)
}

func requireSession(routes routeTable, authenticator Authenticator) gin.HandlerFunc {
	return func(c *gin.Context) {
		if routes.isPublic(c) {
			return
		}
		scheme, token, _ := strings.Cut(c.GetHeader("Authorization"), " ")
		if !strings.EqualFold(scheme, "Bearer") {
			abortWithError(c, domain.Errorf(domain.CodeUnauthorized, "the Authorization header has no bearer token"))
			return
		}
		ctx, cancel := context.WithTimeout(c.Request.Context(), handlerTimeout)
		defer cancel()
		session, err := authenticator.Authenticate(ctx, strings.TrimSpace(token))
		if err != nil {
			abortWithError(c, err)
			return
		}
		c.Set(sessionKey, session)
	}
}

// getSession returns the zero Session on a public route.
func getSession(c *gin.Context) domain.Session {
	value, _ := c.Get(sessionKey)
	session, _ := value.(domain.Session)
	return session
}

func getUserID(c *gin.Context) string {
	return getSession(c).UserID
}
