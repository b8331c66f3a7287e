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
	// NFKC converts full-width letters.
	email := strings.ToLower(strings.TrimSpace(norm.NFKC.String(strings.Map(normalizeTypedCharacter, typedEmail))))
	parsed, err := mail.ParseAddress(email)
	if err != nil || parsed.Address != email || len(email) > maxEmailSizeBytes {
		return "", domain.Errorf(domain.CodeInvalidRequest, "email is not a valid address")
	}
	return email, nil
}

// normalizeTypedCharacter removes the invisible characters that come with pasted text, and
// undoes a keyboard's smart punctuation.
func normalizeTypedCharacter(character rune) rune {
	switch {
	case unicode.Is(unicode.Cf, character):
		return -1
	case character == '’':
		return '\''
	default:
		return character
	}
}

func getEmailDomain(email string) string {
	return email[strings.LastIndex(email, "@")+1:]
}
