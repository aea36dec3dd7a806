package auth

import (
	"context"
	"errors"
	"slices"
	"time"

	"github.com/golang-jwt/jwt/v5"

	"countersign/internal/problem"
	"countersign/internal/store"
)

// The methods by which an identity is confirmed, as history records them.
const (
	MethodBiometric = "biometric"
	MethodSignIn    = "signIn"
)

const reauthTokenLifetime = 60 * time.Minute

var errNotConfirmed = problem.New(problem.CodeReauthRequired, "We could not confirm that it is you. Sign in again to confirm.")

// ReauthRequest holds either BiometricKey, or Code and CodeVerifier.
type ReauthRequest struct {
	SubmissionIDs      []string
	BiometricKey       string
	Code               string
	CodeVerifier       string
	RotateBiometricKey bool
}

// ReauthGrant is a confirmation. BiometricKey is set if the request asked to rotate it.
type ReauthGrant struct {
	Token        string
	BiometricKey string
}

type reauthClaims struct {
	jwt.RegisteredClaims
	SessionID     string   `json:"sid"`
	SubmissionIDs []string `json:"submissionIds"`
	Method        string   `json:"method"`
}

// Reauthenticate confirms the caller's identity for the named submissions in the caller's session.
func (s *Service) Reauthenticate(ctx context.Context, caller Caller, request ReauthRequest) (ReauthGrant, error) {
	method, err := s.confirmIdentity(ctx, caller, request)
	if err != nil {
		return ReauthGrant{}, err
	}
	token, err := s.signJWT(reauthClaims{
		RegisteredClaims: s.newClaims(audienceReauth, caller.UserID, reauthTokenLifetime),
		SessionID:        caller.SessionID,
		SubmissionIDs:    request.SubmissionIDs,
		Method:           method,
	})
	if err != nil || !request.RotateBiometricKey {
		return ReauthGrant{Token: token}, err
	}
	biometricKey := generateSecret()
	err = s.store.Write(ctx, func(queries *store.Queries) error {
		return queries.SetBiometricKeyHash(caller.SessionID, hashSecret(biometricKey))
	})
	return ReauthGrant{Token: token, BiometricKey: biometricKey}, err
}

// VerifyReauthToken reports whether token confirms submissionID in sessionID, and by which method.
// It does not use the database.
func (s *Service) VerifyReauthToken(token, sessionID, submissionID string) (method string, ok bool) {
	var claims reauthClaims
	if !s.parseJWT(token, audienceReauth, &claims) || claims.SessionID != sessionID || !slices.Contains(claims.SubmissionIDs, submissionID) {
		return "", false
	}
	return claims.Method, true
}

func (s *Service) confirmIdentity(ctx context.Context, caller Caller, request ReauthRequest) (method string, err error) {
	hasKey, hasCode := request.BiometricKey != "", request.Code != "" && request.CodeVerifier != ""
	switch {
	case hasKey == hasCode:
		return "", problem.New(problem.CodeMalformedRequest, "Send either biometricKey, or code and codeVerifier.")
	case hasCode:
		return MethodSignIn, s.checkFreshSignIn(ctx, caller, request.Code, request.CodeVerifier)
	case request.RotateBiometricKey:
		return "", problem.New(problem.CodeMalformedRequest, "rotateBiometricKey requires code and codeVerifier.")
	default:
		return MethodBiometric, s.checkBiometricKey(ctx, caller, request.BiometricKey)
	}
}

func (s *Service) checkBiometricKey(ctx context.Context, caller Caller, key string) error {
	session, err := s.store.Read(ctx).GetSession(caller.SessionID, s.getNow())
	if err == nil && !isSameSecret(hashSecret(key), session.BiometricKeyHash) {
		return errNotConfirmed
	}
	return store.ReplaceNotFound(err, ErrInvalidToken)
}

func (s *Service) checkFreshSignIn(ctx context.Context, caller Caller, code, verifier string) error {
	var codeUserID string
	err := s.redeemCode(ctx, code, verifier, func(_ *store.Queries, record store.AuthorizationCode) error {
		codeUserID = record.UserID
		return nil
	})
	switch {
	case errors.Is(err, ErrInvalidGrant):
		return errNotConfirmed
	case err == nil && codeUserID != caller.UserID:
		return problem.Newf(problem.CodeReauthRequired, "You signed in to a different account. Sign in as %s to confirm.", caller.Email)
	default:
		return err
	}
}
