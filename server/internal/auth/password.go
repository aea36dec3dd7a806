package auth

import (
	"context"
	"errors"
	"fmt"
	"unicode/utf8"

	"golang.org/x/crypto/bcrypt"

	"countersign/internal/problem"
	"countersign/internal/store"
)

// MinPasswordLength is the minimum number of characters in a password.
const MinPasswordLength = 8

// bcrypt ignores everything after this many bytes when it compares.
const maxPasswordBytes = 72

// ErrInvalidCredentials is returned alike for an unknown email, a disabled user and a wrong password.
var ErrInvalidCredentials = problem.New(problem.CodeInvalidToken, "That email and password do not match. Check them and try again.")

var errPasswordsUnused = problem.New(problem.CodeForbidden, "Your organization uses single sign-on, so there is no Countersign password.")

// Credentials is a submitted sign-in form.
type Credentials struct {
	Email         string
	Password      string
	ClientAddress string
}

// SignInWithPassword verifies credentials and returns the URL that hands an authorization code to the app.
func (s *Service) SignInWithPassword(ctx context.Context, request Authorization, credentials Credentials) (redirectURL string, err error) {
	err = s.runWithPassword(ctx, credentials, func(queries *store.Queries, userID string) (err error) {
		redirectURL, err = s.issueCode(queries, request, userID)
		return err
	})
	return redirectURL, err
}

// ChangePassword replaces the caller's password and ends the caller's other sessions.
func (s *Service) ChangePassword(ctx context.Context, caller Caller, currentPassword, newPassword, clientAddress string) error {
	hash, err := s.HashPassword(newPassword)
	if err != nil {
		return err
	}
	credentials := Credentials{Email: caller.Email, Password: currentPassword, ClientAddress: clientAddress}
	err = s.runWithPassword(ctx, credentials, func(queries *store.Queries, userID string) error {
		return replacePassword(queries, userID, hash, caller.SessionID)
	})
	if errors.Is(err, ErrInvalidCredentials) {
		return newFieldError("currentPassword", "That is not your current password.")
	}
	return err
}

// HasPassword reports whether the caller signs in with a password.
func (s *Service) HasPassword(ctx context.Context, caller Caller) (bool, error) {
	user, err := s.store.Read(ctx).GetUser(caller.UserID)
	return !s.UsesOIDC() && user.PasswordHash != "", err
}

// HashPassword checks a new password against the length rules and returns its bcrypt hash.
func (s *Service) HashPassword(password string) (string, error) {
	switch {
	case !store.IsStorableText(password):
		return "", newFieldError("newPassword", "The password contains characters that cannot be typed.")
	case utf8.RuneCountInString(password) < MinPasswordLength:
		return "", newFieldError("newPassword", fmt.Sprintf("Use a password of at least %d characters.", MinPasswordLength))
	case len(password) > maxPasswordBytes:
		return "", newFieldError("newPassword", fmt.Sprintf("Use a shorter password: the limit is %d bytes.", maxPasswordBytes))
	}
	hash, err := bcrypt.GenerateFromPassword([]byte(password), s.passwordCost)
	return string(hash), err
}

// runWithPassword runs operation in a write transaction if credentials are valid, and counts a
// failure otherwise. The limit is checked again after the slow comparison, so that parallel
// guesses do not all pass the first check and then learn their result.
func (s *Service) runWithPassword(ctx context.Context, credentials Credentials, operation func(queries *store.Queries, userID string) error) error {
	if s.UsesOIDC() {
		return errPasswordsUnused
	}
	email := NormalizeEmail(credentials.Email)
	key := s.newRateLimitKey(email, credentials.ClientAddress)
	if err := s.checkRateLimit(s.store.Read(ctx), key); err != nil {
		return err
	}
	user, err := s.store.Read(ctx).GetUserByEmail(email)
	if err != nil && !errors.Is(err, store.ErrNotFound) {
		return err
	}
	isMatch, err := s.comparePassword(user, credentials.Password)
	if err != nil {
		return err
	}
	err = s.writeWithinRateLimit(ctx, key, func(queries *store.Queries) error {
		if !isMatch {
			return s.recordAttempt(queries, key)
		}
		// The password can have been replaced during the comparison.
		current, err := queries.LockUser(user.ID)
		if err != nil {
			return err
		}
		if current.PasswordHash != user.PasswordHash {
			return ErrInvalidCredentials
		}
		return operation(queries, user.ID)
	})
	if err == nil && !isMatch {
		return ErrInvalidCredentials
	}
	return err
}

func (s *Service) comparePassword(user store.User, password string) (bool, error) {
	dummyHash, err := s.getDummyHash()
	if err != nil {
		return false, err
	}
	hash := []byte(user.PasswordHash)
	if len(hash) == 0 {
		hash = dummyHash
	}
	isMatch := bcrypt.CompareHashAndPassword(hash, []byte(password)) == nil
	return isMatch && len(password) <= maxPasswordBytes && !user.Disabled, nil
}

func replacePassword(queries *store.Queries, userID, hash, keptSessionID string) error {
	if err := queries.SetPasswordHash(userID, hash); err != nil {
		return err
	}
	return queries.RevokeUserAccess(userID, keptSessionID)
}

func newFieldError(field, message string) error {
	return problem.NewValidation(message, map[string]string{field: message})
}
