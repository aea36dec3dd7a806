package apitest

import (
	"net/http"
	"net/url"

	"github.com/stretchr/testify/require"
	"golang.org/x/oauth2"

	"countersign/internal/auth"
)

// CodeVerifier is the PKCE verifier of NewAuthorizationParameters.
const CodeVerifier = "a-code-verifier-of-at-least-forty-three-characters"

// NewAuthorizationParameters returns the parameters with which the app opens the sign-in page.
func NewAuthorizationParameters() url.Values {
	return auth.Authorization{
		RedirectURI:   auth.AppRedirectURI,
		CodeChallenge: oauth2.S256ChallengeFromVerifier(CodeVerifier),
		State:         "app state",
	}.ToParameters()
}

// NewSignInForm returns the body that the sign-in page posts.
func NewSignInForm(email, password string) url.Values {
	form := NewAuthorizationParameters()
	form.Set("email", email)
	form.Set("password", password)
	return form
}

// NewCodeGrant returns the body that exchanges code for tokens.
func NewCodeGrant(code string) url.Values {
	return url.Values{
		"grant_type":    {"authorization_code"},
		"client_id":     {auth.ClientID},
		"redirect_uri":  {auth.AppRedirectURI},
		"code":          {code},
		"code_verifier": {CodeVerifier},
	}
}

// SubmitSignIn posts the sign-in form.
func (s *Server) SubmitSignIn(email, password string) Response {
	s.t.Helper()
	return s.Anonymous.Post("/auth/authorize", NewSignInForm(email, password))
}

// GetAuthorizationCode signs in with Password and returns the code of the redirect.
func (s *Server) GetAuthorizationCode(email string) string {
	s.t.Helper()
	response := s.SubmitSignIn(email, Password)
	RequireStatus(s.t, response, http.StatusSeeOther)
	return s.ParseRedirect(response).Query().Get("code")
}

// ParseRedirect returns the Location of response.
func (s *Server) ParseRedirect(response Response) *url.URL {
	s.t.Helper()
	location, err := url.Parse(response.Header.Get("Location"))
	require.NoError(s.t, err)
	return location
}
