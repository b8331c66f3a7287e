package auth

import (
	"context"
	"errors"
	"slices"
	"strings"
	"time"

	"windrow/server/internal/domain"
)

// sendOutcomeTimeout bounds the write that follows a send.
const sendOutcomeTimeout = 5 * time.Second

// RequestCode mails a new code. An address that may not sign up gets the same result
// but no mail, so that the reply does not tell which accounts exist.
func (s *Service) RequestCode(ctx context.Context, typedEmail, clientIP string) error {
	email, err := NormalizeEmail(typedEmail)
	if err != nil {
		return err
	}
	if err := s.countRequest(ctx, s.hashClientIP(clientIP), s.options.RateLimits.CodesPerIP); err != nil {
		return err
	}
	if err := s.countRequest(ctx, s.hashEmail(email), s.options.RateLimits.CodesPerEmail); err != nil {
		return err
	}
	if isAllowed, err := s.isSignInAllowed(ctx, email); err != nil || !isAllowed {
		return err
	}
	return s.deliverCode(ctx, email)
}

func (s *Service) isSignInAllowed(ctx context.Context, email string) (bool, error) {
	domains := s.options.AllowedEmailDomains
	if len(domains) == 0 || slices.Contains(domains, getEmailDomain(email)) {
		return true, nil
	}
	return s.store.HasUser(ctx, email)
}

// deliverCode stores the code only after it is sent. A failed send therefore keeps the
// previous code valid, and gives no uncounted guesses.
func (s *Service) deliverCode(ctx context.Context, email string) error {
	code := s.options.GenerateCode(email)
	sendError := s.options.Mailer.SendSignInCode(ctx, email, code)

	// A mailed code must work even when the phone's link dropped during the send.
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), sendOutcomeTimeout)
	defer cancel()
	if sendError != nil {
		return errors.Join(
			domain.Errorf(domain.CodeMailUnavailable, "the sign-in code could not be mailed"),
			sendError,
			s.uncountRequest(ctx, s.hashEmail(email), s.options.RateLimits.CodesPerEmail),
		)
	}
	return s.store.SaveSignInCode(ctx, s.hashEmail(email), s.hashCode(email, code), s.getNow().Add(CodeLifetime))
}

// Verification is an attempt to exchange a code for a session. Email and Code are as typed.
type Verification struct {
	Email      string
	Code       string
	DeviceName string
	ClientIP   string
}

// VerifyCode consumes a valid code, creates the account if it is new, and starts a session.
func (s *Service) VerifyCode(ctx context.Context, attempt Verification) (token string, user domain.User, err error) {
	email, err := NormalizeEmail(attempt.Email)
	if err != nil {
		return "", user, err
	}
	if err := domain.ValidateText("deviceName", attempt.DeviceName); err != nil {
		return "", user, err
	}
	if err := s.countRequest(ctx, s.hashClientIP(attempt.ClientIP), s.options.RateLimits.VerificationsPerIP); err != nil {
		return "", user, err
	}
	if err := s.consumeCode(ctx, email, normalizeCode(attempt.Code)); err != nil {
		return "", user, err
	}
	if user, err = s.store.GetOrCreateUser(ctx, email, s.getNow()); err != nil {
		return "", user, err
	}
	token, err = s.startSession(ctx, user.ID, strings.TrimSpace(attempt.DeviceName))
	return token, user, err
}

func (s *Service) consumeCode(ctx context.Context, email, code string) error {
	isValid, err := s.store.ConsumeSignInCode(ctx, s.hashEmail(email), s.hashCode(email, code), maxCodeAttemptCount, s.getNow())
	if err == nil && !isValid {
		return domain.Errorf(domain.CodeInvalidCode, "code is wrong, expired or already used")
	}
	return err
}
