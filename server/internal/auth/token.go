package auth

import (
	"time"

	"github.com/golang-jwt/jwt/v5"

	"windrow/server/internal/domain"
)

// tokenClaims name a session row. Their subject is the user's id.
type tokenClaims struct {
	jwt.RegisteredClaims
	SessionID string `json:"sid"`
}

func (c tokenClaims) isExpired(now time.Time) bool {
	return c.ExpiresAt == nil || !now.Before(c.ExpiresAt.Time)
}

func (s *Service) signToken(session domain.Session) (string, error) {
	claims := tokenClaims{
		RegisteredClaims: jwt.RegisteredClaims{
			Subject:   session.UserID,
			IssuedAt:  jwt.NewNumericDate(s.getNow()),
			ExpiresAt: jwt.NewNumericDate(session.ExpiresAt),
		},
		SessionID: session.ID,
	}
	return jwt.NewWithClaims(jwt.SigningMethodHS256, claims).SignedString(s.options.Secret)
}

// parseToken checks the signature but not the expiry, because a device with an expired
// token must still learn that its account was deleted.
func (s *Service) parseToken(token string) (tokenClaims, error) {
	var claims tokenClaims
	_, err := jwt.ParseWithClaims(token, &claims,
		func(*jwt.Token) (any, error) { return s.options.Secret, nil },
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Alg()}),
		jwt.WithStrictDecoding(),
		jwt.WithoutClaimsValidation(),
	)
	if err != nil {
		return tokenClaims{}, domain.Errorf(domain.CodeUnauthorized, "the token is not valid")
	}
	return claims, nil
}
