package domain

import (
	"strings"
	"unicode"
	"unicode/utf8"

	"golang.org/x/text/unicode/norm"
)

// ValidateText refuses NUL, which PostgreSQL cannot store.
func ValidateText(fieldName, text string) error {
	if strings.ContainsRune(text, 0) {
		return Errorf(CodeInvalidRequest, "%s contains a NUL character", fieldName)
	}
	return nil
}

func validateOptionalText(fieldName string, text *string) error {
	if text == nil {
		return nil
	}
	return ValidateText(fieldName, *text)
}

// normalizeName trims name, converts it to NFC, and requires 1 to maxLength code points.
func normalizeName(fieldName string, name *string, maxLength int) error {
	*name = norm.NFC.String(strings.TrimFunc(*name, isJavaScriptSpace))
	if length := utf8.RuneCountInString(*name); length < 1 || length > maxLength {
		return Errorf(CodeInvalidRequest, "%s length %d is not between 1 and %d", fieldName, length, maxLength)
	}
	return ValidateText(fieldName, *name)
}

// isJavaScriptSpace matches what String.prototype.trim removes, so that the
// server accepts every name that the app does.
func isJavaScriptSpace(character rune) bool {
	const nextLine, byteOrderMark = '\u0085', '\uFEFF'
	return character == byteOrderMark || (unicode.IsSpace(character) && character != nextLine)
}
