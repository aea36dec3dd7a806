package auth

import (
	"context"
	"errors"
	"strings"
	"time"

	"countersign/internal/problem"
	"countersign/internal/store"
)

// SetPasswordPath is the path of the page that invitation and password reset links open.
const SetPasswordPath = "/auth/set-password"

const (
	invitationLifetime = 7 * 24 * time.Hour
	resetLinkLifetime  = time.Hour
	// minResetInterval bounds the mail that an anonymous client can cause to be sent to one user.
	minResetInterval = 2 * time.Minute
	// resetSubject makes the rate limit count all reset requests of one client address together.
	resetSubject = "Password reset"
)

// ErrInvalidLink is returned for a password link that is forged, used or expired.
var ErrInvalidLink = problem.New(problem.CodeNotFound,
	"This link has expired or was already used. Request a new one, or ask your administrator.")

// PasswordLink is a single-use link with which a user chooses a password.
type PasswordLink struct {
	ID           string
	URL          string
	UserID       string
	Email        string
	DisplayName  string
	IsInvitation bool
	ExpiresAt    time.Time
}

// CreateInvitation replaces the links of user with a new invitation, inside the caller's transaction.
func (s *Service) CreateInvitation(queries *store.Queries, user store.User) (PasswordLink, error) {
	if err := queries.DeletePasswordLinks(user.ID); err != nil {
		return PasswordLink{}, err
	}
	now := s.getNow()
	link := store.PasswordLink{
		ID: store.NewID(), UserID: user.ID, IsInvitation: true, MailPending: true, CreatedAt: now, ExpiresAt: now.Add(invitationLifetime),
	}
	return s.describeLink(link, user), queries.CreatePasswordLink(&link)
}

// RequestPasswordReset queues a reset link for the enabled user with the given email. The result
// is the same, and takes one commit, whether or not that user exists.
func (s *Service) RequestPasswordReset(ctx context.Context, email, clientAddress string) error {
	if s.UsesOIDC() {
		return errPasswordsUnused
	}
	key := s.newRateLimitKey(resetSubject, clientAddress)
	return s.writeWithinRateLimit(ctx, key, func(queries *store.Queries) error {
		if err := s.recordAttempt(queries, key); err != nil {
			return err
		}
		return s.createResetLink(queries, NormalizeEmail(email))
	})
}

// ResolvePasswordLink returns the link that token belongs to, without consuming it.
func (s *Service) ResolvePasswordLink(ctx context.Context, token string) (PasswordLink, error) {
	if s.UsesOIDC() {
		return PasswordLink{}, errPasswordsUnused
	}
	id, _, _ := strings.Cut(token, ".")
	if !isSameSecret(token, s.deriveLinkToken(id)) {
		return PasswordLink{}, ErrInvalidLink
	}
	link, err := s.GetPasswordLink(ctx, id)
	return link, store.ReplaceNotFound(err, ErrInvalidLink)
}

// SetPassword consumes a link from ResolvePasswordLink, stores password, ends all sessions of
// the user and clears the user's failed sign-ins.
func (s *Service) SetPassword(ctx context.Context, link PasswordLink, password string) error {
	hash, err := s.HashPassword(password)
	if err != nil {
		return err
	}
	return s.store.Write(ctx, func(queries *store.Queries) error {
		if err := queries.DeletePasswordLink(link.ID); err != nil {
			return store.ReplaceNotFound(err, ErrInvalidLink)
		}
		if err := queries.DeleteAttempts(s.newRateLimitKey(link.Email, "").SubjectHash); err != nil {
			return err
		}
		return replacePassword(queries, link.UserID, hash, "")
	})
}

// GetPasswordLink returns the link with the given id, or store.ErrNotFound if it is no longer valid.
func (s *Service) GetPasswordLink(ctx context.Context, id string) (PasswordLink, error) {
	queries := s.store.Read(ctx)
	link, err := queries.GetPasswordLink(id, s.getNow())
	if err != nil {
		return PasswordLink{}, err
	}
	user, err := queries.GetUser(link.UserID)
	return s.describeLink(link, user), err
}

func (s *Service) createResetLink(queries *store.Queries, email string) error {
	user, err := queries.GetUserByEmail(email)
	if errors.Is(err, store.ErrNotFound) || user.Disabled {
		return nil
	}
	if err != nil {
		return err
	}
	now := s.getNow()
	if hasRecentLink, err := queries.HasResetLinkSince(user.ID, now.Add(-minResetInterval)); err != nil || hasRecentLink {
		return err
	}
	return queries.CreatePasswordLink(&store.PasswordLink{
		ID: store.NewID(), UserID: user.ID, MailPending: true, CreatedAt: now, ExpiresAt: now.Add(resetLinkLifetime),
	})
}

// deriveLinkToken lets a mail job rebuild a link later, although no secret is in the database or the job queue.
func (s *Service) deriveLinkToken(id string) string {
	return id + "." + s.deriveSecret("password-link", id)
}

func (s *Service) describeLink(link store.PasswordLink, user store.User) PasswordLink {
	return PasswordLink{
		ID:           link.ID,
		URL:          s.baseURL + SetPasswordPath + "?token=" + s.deriveLinkToken(link.ID),
		UserID:       user.ID,
		Email:        user.Email,
		DisplayName:  user.DisplayName,
		IsInvitation: link.IsInvitation,
		ExpiresAt:    link.ExpiresAt,
	}
}
