package domain

import (
	"errors"
	"fmt"
	"time"
)

// ErrorCode is a value of the API's ErrorCode enum.
type ErrorCode string

// The API's error codes.
const (
	CodeInvalidRequest      ErrorCode = "invalid_request"
	CodeUnauthorized        ErrorCode = "unauthorized"
	CodeInvalidCode         ErrorCode = "invalid_code"
	CodeAccountDeleted      ErrorCode = "account_deleted"
	CodeNotFound            ErrorCode = "not_found"
	CodeEncounterNotReady   ErrorCode = "encounter_not_ready"
	CodeDeleted             ErrorCode = "deleted"
	CodePayloadTooLarge     ErrorCode = "payload_too_large"
	CodeTranscriptTooShort  ErrorCode = "transcript_too_short"
	CodeRateLimited         ErrorCode = "rate_limited"
	CodeInternal            ErrorCode = "internal"
	CodeModelFailed         ErrorCode = "model_failed"
	CodeQueueUnavailable    ErrorCode = "queue_unavailable"
	CodeMailUnavailable     ErrorCode = "mail_unavailable"
	CodeDatabaseUnavailable ErrorCode = "database_unavailable"
	CodeModelTimeout        ErrorCode = "model_timeout"
	CodeDraftPending        ErrorCode = "draft_pending"
)

// ErrAccountDeleted makes the app wipe the device, so it is only for a recorded deletion.
var ErrAccountDeleted = Errorf(CodeAccountDeleted, "the account was deleted")

// Error is a failure whose Message is safe to log and to send: it holds no clinical text.
type Error struct {
	Code    ErrorCode
	Message string
	// RetryAfter is set with CodeRateLimited.
	RetryAfter time.Duration
}

func (e *Error) Error() string {
	return string(e.Code) + ": " + e.Message
}

// Errorf returns an Error with a formatted Message.
func Errorf(code ErrorCode, format string, args ...any) *Error {
	return &Error{Code: code, Message: fmt.Sprintf(format, args...)}
}

// GetErrorCode returns the code of the Error in err's chain, or CodeInternal when there is none.
func GetErrorCode(err error) ErrorCode {
	if domainError, ok := errors.AsType[*Error](err); ok {
		return domainError.Code
	}
	return CodeInternal
}

// prefixFieldName turns an error about "text" into one about "segments.3.text".
func prefixFieldName(arrayName string, index int, err error) error {
	if fieldError, ok := errors.AsType[*Error](err); ok {
		return Errorf(fieldError.Code, "%s.%d.%s", arrayName, index, fieldError.Message)
	}
	return err
}
