package auth

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"sync/atomic"
	"time"

	"github.com/coreos/go-oidc/v3/oidc"
	"golang.org/x/oauth2"

	"countersign/internal/config"
)

const providerTimeout = 10 * time.Second

// oidcProvider is the client side of the OpenID Connect protocol.
type oidcProvider struct {
	settings    config.OIDC
	callbackURL string
	httpClient  *http.Client
	discovered  atomic.Pointer[oidc.Provider]
}

// oidcIdentity holds the verified claims of a sign-in at the provider.
type oidcIdentity struct {
	Issuer          string
	Subject         string
	Email           string
	IsEmailVerified bool
	AuthTime        time.Time
}

func newOIDCProvider(settings config.OIDC, callbackURL string) *oidcProvider {
	return &oidcProvider{settings: settings, callbackURL: callbackURL, httpClient: &http.Client{Timeout: providerTimeout}}
}

// discover runs on first use, so that the server starts, and sessions work, while the provider is down.
func (p *oidcProvider) discover(ctx context.Context) (*oidc.Provider, error) {
	if provider := p.discovered.Load(); provider != nil {
		return provider, nil
	}
	provider, err := oidc.NewProvider(oidc.ClientContext(ctx, p.httpClient), p.settings.Issuer)
	if err != nil {
		return nil, fmt.Errorf("discover OpenID Connect provider: %w", err)
	}
	p.discovered.Store(provider)
	return provider, nil
}

func (p *oidcProvider) buildClient(provider *oidc.Provider) *oauth2.Config {
	return &oauth2.Config{
		ClientID:     p.settings.ClientID,
		ClientSecret: p.settings.ClientSecret,
		Endpoint:     provider.Endpoint(),
		RedirectURL:  p.callbackURL,
		Scopes:       []string{oidc.ScopeOpenID, "email"},
	}
}

// buildSignInURL asks for credentials even if the browser has a session at the provider.
func (p *oidcProvider) buildSignInURL(ctx context.Context, state, nonce, verifier, loginHint string) (string, error) {
	provider, err := p.discover(ctx)
	if err != nil {
		return "", err
	}
	options := []oauth2.AuthCodeOption{
		oidc.Nonce(nonce),
		oauth2.S256ChallengeOption(verifier),
		oauth2.SetAuthURLParam("prompt", "login"),
		oauth2.SetAuthURLParam("max_age", "0"),
	}
	if loginHint != "" {
		options = append(options, oauth2.SetAuthURLParam("login_hint", loginHint))
	}
	return p.buildClient(provider).AuthCodeURL(state, options...), nil
}

func (p *oidcProvider) fetchIdentity(ctx context.Context, code, nonce, verifier string, now func() time.Time) (oidcIdentity, error) {
	provider, err := p.discover(ctx)
	if err != nil {
		return oidcIdentity{}, err
	}
	ctx = oidc.ClientContext(ctx, p.httpClient)
	token, err := p.buildClient(provider).Exchange(ctx, code, oauth2.VerifierOption(verifier))
	if err != nil {
		return oidcIdentity{}, describeExchangeError(err)
	}
	rawIDToken, _ := token.Extra("id_token").(string)
	idToken, err := provider.Verifier(&oidc.Config{ClientID: p.settings.ClientID, Now: now}).Verify(ctx, rawIDToken)
	if err != nil {
		return oidcIdentity{}, fmt.Errorf("verify ID token: %w", err)
	}
	if !isSameSecret(idToken.Nonce, nonce) || idToken.Subject == "" {
		return oidcIdentity{}, errors.New("verify ID token: nonce differs from the request or sub is empty")
	}
	return readIdentity(ctx, provider, token, idToken)
}

func readIdentity(ctx context.Context, provider *oidc.Provider, token *oauth2.Token, idToken *oidc.IDToken) (oidcIdentity, error) {
	var claims struct {
		Email string `json:"email"`
		// Some providers send the string "true".
		EmailVerified any     `json:"email_verified"`
		AuthTime      float64 `json:"auth_time"`
	}
	if err := idToken.Claims(&claims); err != nil {
		return oidcIdentity{}, fmt.Errorf("read ID token claims: %w", err)
	}
	identity := oidcIdentity{
		Issuer:          idToken.Issuer,
		Subject:         idToken.Subject,
		Email:           claims.Email,
		IsEmailVerified: claims.EmailVerified == true || claims.EmailVerified == "true",
		AuthTime:        time.Unix(int64(claims.AuthTime), 0),
	}
	// In the code flow a provider may release the email claims through UserInfo only.
	if claims.EmailVerified != nil || provider.UserInfoEndpoint() == "" {
		return identity, nil
	}
	userInfo, err := provider.UserInfo(ctx, oauth2.StaticTokenSource(token))
	if err != nil {
		return oidcIdentity{}, fmt.Errorf("fetch UserInfo: %w", err)
	}
	if userInfo.Subject != idToken.Subject {
		return oidcIdentity{}, errors.New("fetch UserInfo: sub differs from the ID token")
	}
	identity.Email, identity.IsEmailVerified = userInfo.Email, userInfo.EmailVerified
	return identity, nil
}

// describeExchangeError drops the provider's response body, which can repeat the code.
func describeExchangeError(err error) error {
	if refusal, ok := errors.AsType[*oauth2.RetrieveError](err); ok {
		return fmt.Errorf("exchange code: provider answered %s with error %q", refusal.Response.Status, refusal.ErrorCode)
	}
	return fmt.Errorf("exchange code: %w", err)
}
