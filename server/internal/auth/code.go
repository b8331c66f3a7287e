package auth

import (
	"crypto/rand"
	"fmt"
	"math/big"
	"strings"
	"time"
	"unicode"

	"golang.org/x/text/unicode/norm"
)

// CodeLifetime is how long a mailed code is valid.
const CodeLifetime = 10 * time.Minute

const maxCodeAttemptCount = 5

// GenerateRandomCode returns six uniformly random digits, whatever the address.
func GenerateRandomCode(_ string) string {
	// rand.Reader never returns an error.
	number, _ := rand.Int(rand.Reader, big.NewInt(1_000_000))
	return fmt.Sprintf("%06d", number)
}

// normalizeCode converts full-width digits, and removes the spaces, dashes and
// invisible characters that come with a pasted code.
func normalizeCode(code string) string {
	return strings.Map(func(character rune) rune {
		if unicode.In(character, unicode.White_Space, unicode.Dash, unicode.Cf) {
			return -1
		}
		return character
	}, norm.NFKC.String(code))
}
