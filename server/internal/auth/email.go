package auth

import (
	"net/mail"
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"

	"windrow/server/internal/domain"
)

// maxEmailSizeBytes is SMTP's limit for a recipient.
const maxEmailSizeBytes = 254

// NormalizeEmail trims and lower-cases a typed address, and refuses anything but one bare address.
func NormalizeEmail(typedEmail string) (string, error) {
	email := strings.TrimFunc(typedEmail, func(character rune) bool {
		return unicode.In(character, unicode.White_Space, unicode.Cf)
	})
	email = norm.NFC.String(strings.ToLower(email))
	parsed, err := mail.ParseAddress(email)
	if err != nil || parsed.Address != email || len(email) > maxEmailSizeBytes {
		return "", domain.Errorf(domain.CodeInvalidRequest, "email is not a valid address")
	}
	return email, nil
}

func getEmailDomain(email string) string {
	return email[strings.LastIndex(email, "@")+1:]
}
