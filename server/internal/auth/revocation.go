package auth

import (
	"context"

	"countersign/internal/store"
)

// RevokeSession ends the session that revocationToken names. An invalid token or an ended session
// is not an error, because the device has nothing to do about either (RFC 7009, section 2.2).
func (s *Service) RevokeSession(ctx context.Context, revocationToken string) error {
	var claims sessionClaims
	if !s.parseJWT(revocationToken, audienceRevocation, &claims) {
		return nil
	}
	return s.store.Write(ctx, func(queries *store.Queries) error {
		_, err := queries.DeleteSession(claims.Subject, claims.SessionID)
		return err
	})
}

// signRevocationToken returns a token that can end session and do nothing else, so a device that
// signs out offline can delete its credentials and keep only this.
func (s *Service) signRevocationToken(session store.Session) (string, error) {
	return s.signJWT(sessionClaims{s.newClaims(audienceRevocation, session.UserID, sessionMaxLifetime), session.ID})
}
