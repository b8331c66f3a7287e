package auth

import (
	"testing"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"windrow/server/internal/domain"
)

func TestParseTokenRefusesEveryOtherSigningMethod(t *testing.T) {
	secret := []byte("0123456789abcdef0123456789abcdef")
	service := NewService(Options{Secret: secret})

	for method, key := range map[jwt.SigningMethod]any{
		jwt.SigningMethodNone:  jwt.UnsafeAllowNoneSignatureType,
		jwt.SigningMethodHS512: secret,
	} {
		token, err := jwt.NewWithClaims(method, tokenClaims{SessionID: "session-1"}).SignedString(key)
		require.NoError(t, err)

		_, err = service.parseToken(token)

		assert.Equal(t, domain.CodeUnauthorized, domain.GetErrorCode(err), method.Alg())
	}
}
