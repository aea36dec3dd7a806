package auth

import (
	"cmp"
	"context"
	"strings"
	"time"

	"github.com/golang-jwt/jwt/v5"

	"countersign/internal/problem"
	"countersign/internal/store"
)

// AccessTokenLifetime is how long an access token is accepted.
const AccessTokenLifetime = 15 * time.Minute

const (
	sessionIdleTimeout  = 30 * 24 * time.Hour
	sessionMaxLifetime  = 180 * 24 * time.Hour
	maxDeviceNameLength = 100
	defaultDeviceName   = "Unknown device"
)

// ErrInvalidToken is returned for an access token that is missing, forged, expired or revoked.
var ErrInvalidToken = problem.New(problem.CodeInvalidToken, "Your session has ended. Sign in again.")

// Tokens is the result of a sign-in or a refresh. BiometricKey is set by a sign-in only.
type Tokens struct {
	AccessToken     string
	RefreshToken    string
	RevocationToken string
	BiometricKey    string
}

// CodeGrant holds the parameters of an authorization code exchange.
type CodeGrant struct {
	Code         string
	CodeVerifier string
	RedirectURI  string
	DeviceName   string
}

type sessionClaims struct {
	jwt.RegisteredClaims
	SessionID string `json:"sid"`
}

// Authenticate returns the caller that accessToken identifies. It reads the session, the user and
// the groups on every call, so a sign-out or an administrator's change applies at once.
func (s *Service) Authenticate(ctx context.Context, accessToken string) (Caller, error) {
	var claims sessionClaims
	if !s.parseJWT(accessToken, audienceAccess, &claims) {
		return Caller{}, ErrInvalidToken
	}
	user, err := s.store.Read(ctx).GetSessionUser(claims.SessionID, s.getNow())
	if err != nil {
		return Caller{}, store.ReplaceNotFound(err, ErrInvalidToken)
	}
	return Caller{
		UserID:         user.ID,
		Email:          user.Email,
		DisplayName:    user.DisplayName,
		Groups:         user.Groups,
		SessionID:      claims.SessionID,
		TokenExpiresAt: claims.ExpiresAt.Time,
	}, nil
}

// ExchangeCode starts a session for the user to whom the authorization code was issued.
func (s *Service) ExchangeCode(ctx context.Context, grant CodeGrant) (tokens Tokens, err error) {
	err = s.redeemCode(ctx, grant.Code, grant.CodeVerifier, func(queries *store.Queries, code store.AuthorizationCode) (err error) {
		if code.RedirectURI != grant.RedirectURI {
			return ErrInvalidGrant
		}
		tokens, err = s.createSession(queries, code.UserID, grant.DeviceName)
		return err
	})
	return tokens, err
}

// StartSession signs in userID, whose credentials the caller has already verified.
func (s *Service) StartSession(ctx context.Context, userID, deviceName string) (tokens Tokens, err error) {
	err = s.store.Write(ctx, func(queries *store.Queries) (err error) {
		tokens, err = s.createSession(queries, userID, deviceName)
		return err
	})
	return tokens, err
}

// Refresh issues a successor of refreshToken. Because a response can be lost, a token may be
// repeated until one of its successors is used. From then on that token and its other successors
// are retired, and presenting one revokes the session.
func (s *Service) Refresh(ctx context.Context, refreshToken string) (Tokens, error) {
	var tokens Tokens
	var isAccepted bool
	err := s.store.Write(ctx, func(queries *store.Queries) error {
		now := s.getNow()
		token, err := queries.GetRefreshToken(hashSecret(refreshToken))
		if err != nil {
			return err
		}
		session, err := queries.GetSession(token.SessionID, now)
		if err != nil {
			return err
		}
		if err := requireEnabledUser(queries, session.UserID); err != nil {
			return err
		}
		remaining := min(sessionIdleTimeout, sessionMaxLifetime-now.Sub(session.CreatedAt))
		if isAccepted, err = queries.RecordRefresh(token, now, now.Add(remaining)); err != nil {
			return err
		}
		if !isAccepted {
			_, err = queries.DeleteSession(session.UserID, session.ID)
			return err
		}
		tokens, err = s.issueTokens(queries, session, token.Hash)
		return err
	})
	if err == nil && !isAccepted {
		err = ErrInvalidGrant
	}
	return tokens, store.ReplaceNotFound(err, ErrInvalidGrant)
}

// ListSessions returns up to limit sessions of the caller, newest first, that precede beforeID if it is set.
func (s *Service) ListSessions(ctx context.Context, caller Caller, beforeID string, limit int) ([]store.Session, error) {
	return s.store.Read(ctx).ListSessions(caller.UserID, beforeID, limit, s.getNow())
}

// EndSession signs one of the caller's devices out.
func (s *Service) EndSession(ctx context.Context, caller Caller, sessionID string) error {
	return s.store.Write(ctx, func(queries *store.Queries) error {
		existed, err := queries.DeleteSession(caller.UserID, sessionID)
		if err == nil && !existed {
			return problem.New(problem.CodeNotFound, "This device is no longer signed in.")
		}
		return err
	})
}

func (s *Service) createSession(queries *store.Queries, userID, deviceName string) (Tokens, error) {
	if err := requireEnabledUser(queries, userID); err != nil {
		return Tokens{}, err
	}
	now := s.getNow()
	biometricKey := generateSecret()
	session := store.Session{
		ID:               store.NewID(),
		UserID:           userID,
		DeviceName:       normalizeDeviceName(deviceName),
		BiometricKeyHash: hashSecret(biometricKey),
		CreatedAt:        now,
		LastUsedAt:       now,
		ExpiresAt:        now.Add(sessionIdleTimeout),
	}
	if err := queries.CreateSession(&session); err != nil {
		return Tokens{}, err
	}
	tokens, err := s.issueTokens(queries, session, "")
	tokens.BiometricKey = biometricKey
	return tokens, err
}

func requireEnabledUser(queries *store.Queries, userID string) error {
	user, err := queries.GetUser(userID)
	if user.Disabled {
		return ErrInvalidGrant
	}
	return err
}

func (s *Service) issueTokens(queries *store.Queries, session store.Session, parentHash string) (Tokens, error) {
	accessToken, err := s.signJWT(sessionClaims{s.newClaims(audienceAccess, session.UserID, AccessTokenLifetime), session.ID})
	if err != nil {
		return Tokens{}, err
	}
	revocationToken, err := s.signRevocationToken(session)
	if err != nil {
		return Tokens{}, err
	}
	refreshToken := generateSecret()
	err = queries.CreateRefreshToken(&store.RefreshToken{Hash: hashSecret(refreshToken), ParentHash: parentHash, SessionID: session.ID})
	return Tokens{AccessToken: accessToken, RefreshToken: refreshToken, RevocationToken: revocationToken}, err
}

func normalizeDeviceName(name string) string {
	characters := []rune(strings.Join(strings.Fields(name), " "))
	return cmp.Or(string(characters[:min(len(characters), maxDeviceNameLength)]), defaultDeviceName)
}
