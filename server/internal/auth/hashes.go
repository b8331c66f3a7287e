package auth

import (
	"crypto/hmac"
	"crypto/sha256"
	"strings"
)

// computeHash is keyed, because an unkeyed hash of a code or an address is reversed by trying them all.
func (s *Service) computeHash(parts ...string) []byte {
	mac := hmac.New(sha256.New, s.options.Secret)
	mac.Write([]byte(strings.Join(parts, "\x00")))
	return mac.Sum(nil)
}

func (s *Service) hashEmail(email string) []byte {
	return s.computeHash("email", email)
}

func (s *Service) hashCode(email, code string) []byte {
	return s.computeHash("code", email, code)
}
