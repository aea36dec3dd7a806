package httpapi

import (
	"context"
	"errors"
	"slices"

	"countersign/internal/auth"
	"countersign/internal/httpapi/api"
)

func (h *handlers) ExchangeCode(ctx context.Context, request api.ExchangeCodeRequestObject) (api.ExchangeCodeResponseObject, error) {
	ctx, _ = unwrapContext(ctx)
	body := request.Body
	if failure, isInvalid := checkGrant("authorization_code", body.GrantType, body.ClientID, body.Code, body.CodeVerifier, body.RedirectURI); isInvalid {
		return api.ExchangeCode400JSONResponse{OAuthFailureJSONResponse: failure}, nil
	}
	tokens, err := h.Auth.ExchangeCode(ctx, auth.CodeGrant{
		Code:         body.Code,
		CodeVerifier: body.CodeVerifier,
		RedirectURI:  body.RedirectURI,
		DeviceName:   getValue(body.DeviceName),
	})
	if errors.Is(err, auth.ErrInvalidGrant) {
		failure := newOAuthFailure(api.OAuthErrorErrorInvalidGrant, "The code is expired or used, or code_verifier or redirect_uri does not match it.")
		return api.ExchangeCode400JSONResponse{OAuthFailureJSONResponse: failure}, nil
	}
	return api.ExchangeCode200JSONResponse(renderTokenGrant(tokens)), err
}

func (h *handlers) RefreshTokens(ctx context.Context, request api.RefreshTokensRequestObject) (api.RefreshTokensResponseObject, error) {
	ctx, _ = unwrapContext(ctx)
	body := request.Body
	clientID := auth.ClientID
	if body.ClientID != nil {
		clientID = *body.ClientID
	}
	if failure, isInvalid := checkGrant("refresh_token", body.GrantType, clientID, body.RefreshToken); isInvalid {
		return api.RefreshTokens400JSONResponse{OAuthFailureJSONResponse: failure}, nil
	}
	tokens, err := h.Auth.Refresh(ctx, body.RefreshToken)
	if errors.Is(err, auth.ErrInvalidGrant) {
		failure := newOAuthFailure(api.OAuthErrorErrorInvalidGrant, "The session has ended. Sign in again.")
		return api.RefreshTokens400JSONResponse{OAuthFailureJSONResponse: failure}, nil
	}
	return api.RefreshTokens200JSONResponse(renderTokenGrant(tokens)), err
}

func (h *handlers) Reauthenticate(ctx context.Context, request api.ReauthenticateRequestObject) (api.ReauthenticateResponseObject, error) {
	ctx, caller := unwrapContext(ctx)
	grant, err := h.Auth.Reauthenticate(ctx, caller, auth.ReauthRequest{
		SubmissionIDs:      request.Body.SubmissionIds,
		BiometricKey:       getValue(request.Body.BiometricKey),
		Code:               getValue(request.Body.Code),
		CodeVerifier:       getValue(request.Body.CodeVerifier),
		RotateBiometricKey: getValue(request.Body.RotateBiometricKey),
	})
	return api.Reauthenticate200JSONResponse{ReauthToken: grant.Token, BiometricKey: omitZero(grant.BiometricKey)}, err
}

func (h *handlers) RevokeSession(ctx context.Context, _ api.RevokeSessionRequestObject) (api.RevokeSessionResponseObject, error) {
	ctx, caller := unwrapContext(ctx)
	return api.RevokeSession204Response{}, h.Auth.EndSession(ctx, caller, caller.SessionID)
}

func (h *handlers) RevokeSessionByToken(ctx context.Context, request api.RevokeSessionByTokenRequestObject) (api.RevokeSessionByTokenResponseObject, error) {
	ctx, _ = unwrapContext(ctx)
	return api.RevokeSessionByToken204Response{}, h.Auth.RevokeSession(ctx, request.Body.RevocationToken)
}

func checkGrant(expectedGrantType, grantType, clientID string, requiredValues ...string) (failure api.OAuthFailureJSONResponse, isInvalid bool) {
	switch {
	case grantType != "" && grantType != expectedGrantType:
		return newOAuthFailure(api.OAuthErrorErrorUnsupportedGrantType, "grant_type must be "+expectedGrantType+"."), true
	case grantType == "" || slices.Contains(requiredValues, ""):
		return newOAuthFailure(api.OAuthErrorErrorInvalidRequest, "A required parameter is missing from the form-encoded body."), true
	case clientID != auth.ClientID:
		return newOAuthFailure(api.OAuthErrorErrorInvalidClient, "client_id must be "+auth.ClientID+"."), true
	default:
		return failure, false
	}
}

func newOAuthFailure(code api.OAuthErrorError, description string) api.OAuthFailureJSONResponse {
	return api.OAuthFailureJSONResponse{Error: code, ErrorDescription: description}
}

func renderTokenGrant(tokens auth.Tokens) api.TokenGrant {
	return api.TokenGrant{
		AccessToken:     tokens.AccessToken,
		TokenType:       "Bearer",
		ExpiresIn:       int(auth.AccessTokenLifetime.Seconds()),
		RefreshToken:    tokens.RefreshToken,
		BiometricKey:    omitZero(tokens.BiometricKey),
		RevocationToken: &tokens.RevocationToken,
	}
}
