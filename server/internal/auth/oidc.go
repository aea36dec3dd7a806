package auth

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/golang-jwt/jwt/v5"

	"countersign/internal/problem"
	"countersign/internal/store"
)

// OIDCCallbackPath is the path to which the OpenID Connect provider returns.
const OIDCCallbackPath = "/auth/oidc/callback"

const (
	oidcStateLifetime = 10 * time.Minute
	maxClockSkew      = 30 * time.Second
)

var (
	errInvalidState = problem.New(problem.CodeMalformedRequest,
		"This sign-in took too long or is not valid. Start again from the Countersign app.")
	errProviderUnavailable = problem.New(problem.CodeUnavailable,
		"Your organization’s sign-in service is not answering. Try again in a moment.")
	errProviderRefusal = problem.New(problem.CodeForbidden,
		"Your organization’s sign-in service did not confirm who you are. Start again from the Countersign app.")
	errStaleSignIn = problem.New(problem.CodeForbidden,
		"Your organization’s sign-in service did not ask you to sign in again. Try again, or ask your administrator.")
	errNoAccount = problem.New(problem.CodeForbidden,
		"This account has no access to Countersign, or its email is not verified. Ask your administrator.")
)

// oidcStateClaims is the state parameter. It carries the app's request through the provider, and
// the nonce and the PKCE verifier derive from its id, so nothing is stored before the callback.
type oidcStateClaims struct {
	jwt.RegisteredClaims
	Request Authorization `json:"request"`
}

// StartOIDCSignIn returns the provider's sign-in URL for request. It requires UsesOIDC.
func (s *Service) StartOIDCSignIn(ctx context.Context, request Authorization, loginHint string) (string, error) {
	claims := oidcStateClaims{s.newClaims(audienceOIDCState, "", oidcStateLifetime), request}
	state, err := s.signJWT(claims)
	if err != nil {
		return "", err
	}
	nonce, verifier := s.deriveOIDCSecrets(claims)
	signInURL, err := s.provider.buildSignInURL(ctx, state, nonce, verifier, loginHint)
	if err != nil {
		return "", fmt.Errorf("%w: %w", errProviderUnavailable, err)
	}
	return signInURL, nil
}

// FinishOIDCSignIn handles the provider's callback and returns the URL that hands an
// authorization code to the app. code is empty if the provider reported an error.
func (s *Service) FinishOIDCSignIn(ctx context.Context, state, code string) (redirectURL string, err error) {
	var claims oidcStateClaims
	if !s.UsesOIDC() || !s.parseJWT(state, audienceOIDCState, &claims) {
		return "", errInvalidState
	}
	if code == "" {
		return "", errProviderRefusal
	}
	nonce, verifier := s.deriveOIDCSecrets(claims)
	identity, err := s.provider.fetchIdentity(ctx, code, nonce, verifier, s.clock)
	if err != nil {
		return "", fmt.Errorf("%w: %w", errProviderRefusal, err)
	}
	if identity.AuthTime.Before(claims.IssuedAt.Add(-maxClockSkew)) {
		return "", fmt.Errorf("%w: auth_time is missing or precedes the request", errStaleSignIn)
	}
	err = s.store.Write(ctx, func(queries *store.Queries) error {
		user, err := findOrBindUser(queries, identity)
		if err != nil {
			return store.ReplaceNotFound(err, errNoAccount)
		}
		if user.Disabled {
			return errNoAccount
		}
		redirectURL, err = s.issueCode(queries, claims.Request, user.ID)
		return err
	})
	return redirectURL, err
}

func (s *Service) deriveOIDCSecrets(state oidcStateClaims) (nonce, verifier string) {
	return s.deriveSecret("oidc-nonce", state.ID), s.deriveSecret("oidc-verifier", state.ID)
}

// findOrBindUser trusts a verified email once. From then on issuer and subject identify the user,
// so an address that the provider later gives to someone else grants nothing.
func findOrBindUser(queries *store.Queries, identity oidcIdentity) (store.User, error) {
	user, err := queries.GetUserByOIDCIdentity(identity.Issuer, identity.Subject)
	if !errors.Is(err, store.ErrNotFound) || !identity.IsEmailVerified {
		return user, err
	}
	if user, err = queries.GetUserByEmail(NormalizeEmail(identity.Email)); err != nil {
		return user, err
	}
	return user, queries.BindOIDCIdentity(user.ID, identity.Issuer, identity.Subject)
}
