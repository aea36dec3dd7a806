// Package auth implements sign-in, sessions, re-authentication and password management.
package auth

import (
	"context"
	"crypto/hmac"
	"crypto/rand"
	"crypto/sha256"
	"encoding/base64"
	"strings"
	"sync"
	"time"

	"golang.org/x/crypto/bcrypt"

	"countersign/internal/config"
	"countersign/internal/store"
)

// Options configures a Service.
type Options struct {
	Store      *store.Store
	SigningKey []byte
	// BaseURL is the public address of the server, for links and the OpenID Connect callback.
	BaseURL string
	OIDC    config.OIDC
	Now     func() time.Time
	// PasswordCost is the bcrypt cost. Zero selects bcrypt.DefaultCost.
	PasswordCost int
	// AllowRedirectURI, if set, admits redirect URIs besides AppRedirectURI.
	AllowRedirectURI func(uri string) bool
}

// Service is safe for concurrent use. It keeps all state in the database, so replicas agree.
type Service struct {
	store            *store.Store
	signingKey       []byte
	baseURL          string
	clock            func() time.Time
	passwordCost     int
	allowRedirectURI func(uri string) bool
	// provider is nil with password sign-in.
	provider *oidcProvider
	// getDummyHash returns a hash to compare against when an account has none, so that the
	// response time does not reveal whether the account exists.
	getDummyHash func() ([]byte, error)
}

// Caller is the authenticated user of a request.
type Caller struct {
	UserID      string
	Email       string
	DisplayName string
	// Groups are the user's groups at the time of the request.
	Groups         []string
	SessionID      string
	TokenExpiresAt time.Time
}

// NewService returns a Service. It makes no network request.
func NewService(options Options) *Service {
	service := &Service{
		store:            options.Store,
		signingKey:       options.SigningKey,
		baseURL:          options.BaseURL,
		clock:            options.Now,
		passwordCost:     options.PasswordCost,
		allowRedirectURI: options.AllowRedirectURI,
		getDummyHash: sync.OnceValues(func() ([]byte, error) {
			return bcrypt.GenerateFromPassword([]byte(generateSecret()), options.PasswordCost)
		}),
	}
	if options.OIDC.Issuer != "" {
		service.provider = newOIDCProvider(options.OIDC, options.BaseURL+OIDCCallbackPath)
	}
	return service
}

// UsesOIDC reports whether users sign in through an OpenID Connect provider instead of with a password.
func (s *Service) UsesOIDC() bool {
	return s.provider != nil
}

// DeleteExpired removes expired sessions, codes, links and rate limit attempts. They are refused
// whether or not this has run.
func (s *Service) DeleteExpired(ctx context.Context) error {
	return s.store.Write(ctx, func(queries *store.Queries) error { return queries.DeleteExpiredCredentials(s.getNow()) })
}

// NormalizeEmail returns email in the form in which it is stored.
func NormalizeEmail(email string) string {
	return strings.ToLower(strings.TrimSpace(email))
}

func (s *Service) getNow() time.Time {
	return store.NormalizeTime(s.clock())
}

// deriveSecret returns a 256-bit secret that only a holder of the signing key can compute.
func (s *Service) deriveSecret(purpose, value string) string {
	mac := hmac.New(sha256.New, s.signingKey)
	mac.Write([]byte(purpose + ":" + value))
	return base64.RawURLEncoding.EncodeToString(mac.Sum(nil))
}

func generateSecret() string {
	return rand.Text() + rand.Text()
}

// hashSecret needs no salt or work factor, because generated secrets are too long to guess.
func hashSecret(secret string) string {
	digest := sha256.Sum256([]byte(secret))
	return base64.RawURLEncoding.EncodeToString(digest[:])
}

func isSameSecret(actual, expected string) bool {
	return hmac.Equal([]byte(actual), []byte(expected))
}
