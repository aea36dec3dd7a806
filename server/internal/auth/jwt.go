package auth

import (
	"time"

	"github.com/golang-jwt/jwt/v5"

	"countersign/internal/store"
)

// Each kind of JWT has its own audience, so that one kind is never accepted as another.
const (
	audienceAccess     = "access"
	audienceReauth     = "reauth"
	audienceRevocation = "revocation"
	audienceOIDCState  = "oidc-state"
)

func (s *Service) newClaims(audience, subject string, lifetime time.Duration) jwt.RegisteredClaims {
	now := s.clock()
	return jwt.RegisteredClaims{
		ID:        store.NewID(),
		Audience:  jwt.ClaimStrings{audience},
		Subject:   subject,
		IssuedAt:  jwt.NewNumericDate(now),
		ExpiresAt: jwt.NewNumericDate(now.Add(lifetime)),
	}
}

func (s *Service) signJWT(claims jwt.Claims) (string, error) {
	return jwt.NewWithClaims(jwt.SigningMethodHS256, claims).SignedString(s.signingKey)
}

// parseJWT fills claims and reports whether token is authentic, unexpired and issued for audience.
func (s *Service) parseJWT(token, audience string, claims jwt.Claims) bool {
	_, err := jwt.ParseWithClaims(token, claims,
		func(*jwt.Token) (any, error) { return s.signingKey, nil },
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Alg()}),
		jwt.WithAudience(audience),
		jwt.WithExpirationRequired(),
		jwt.WithStrictDecoding(),
		jwt.WithTimeFunc(s.clock),
	)
	return err == nil
}
