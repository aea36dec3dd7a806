package auth

import (
	"cmp"
	"context"
	"errors"
	"net/url"
	"regexp"
	"time"

	"golang.org/x/oauth2"

	"countersign/internal/problem"
	"countersign/internal/store"
)

// The only OAuth client is the app.
const (
	ClientID       = "countersign-app"
	AppRedirectURI = "app.countersign://auth/callback"
)

const (
	codeLifetime   = 60 * time.Second
	maxStateLength = 512
)

// ErrInvalidGrant is returned for a code or refresh token that is unknown, expired, used or mismatched.
var ErrInvalidGrant = errors.New("invalid grant")

var codeChallengePattern = regexp.MustCompile(`^[A-Za-z0-9_-]{43}$`)

// Authorization is a validated OAuth authorization request.
type Authorization struct {
	RedirectURI   string `json:"redirectUri"`
	CodeChallenge string `json:"codeChallenge"`
	State         string `json:"state,omitempty"`
}

// ParseAuthorization validates the parameters of an authorization request.
func (s *Service) ParseAuthorization(parameters url.Values) (Authorization, error) {
	request := Authorization{
		RedirectURI:   parameters.Get("redirect_uri"),
		CodeChallenge: parameters.Get("code_challenge"),
		State:         parameters.Get("state"),
	}
	var cause string
	switch {
	case parameters.Get("client_id") != ClientID:
		cause = "client_id is not registered"
	case !s.isRedirectURIAllowed(request.RedirectURI):
		cause = "redirect_uri is not registered"
	case parameters.Get("response_type") != "code":
		cause = "response_type must be code"
	case parameters.Get("code_challenge_method") != "S256" || !codeChallengePattern.MatchString(request.CodeChallenge):
		cause = "an S256 code_challenge is required"
	case len(request.State) > maxStateLength:
		cause = "state is longer than 512 bytes"
	default:
		return request, nil
	}
	return Authorization{}, problem.Newf(problem.CodeMalformedRequest,
		"This sign-in request is not valid (%s). Start again from the Countersign app.", cause)
}

// ToParameters is the inverse of ParseAuthorization.
func (a Authorization) ToParameters() url.Values {
	return url.Values{
		"response_type":         {"code"},
		"client_id":             {ClientID},
		"redirect_uri":          {a.RedirectURI},
		"code_challenge":        {a.CodeChallenge},
		"code_challenge_method": {"S256"},
		"state":                 {a.State},
	}
}

func (s *Service) isRedirectURIAllowed(uri string) bool {
	return uri == AppRedirectURI || (s.allowRedirectURI != nil && s.allowRedirectURI(uri))
}

// issueCode stores an authorization code for userID and returns the URL that hands it to the app.
func (s *Service) issueCode(queries *store.Queries, request Authorization, userID string) (string, error) {
	redirectURL, err := url.Parse(request.RedirectURI)
	if err != nil {
		return "", err
	}
	code := generateSecret()
	query := redirectURL.Query()
	query.Set("code", code)
	if request.State != "" {
		query.Set("state", request.State)
	}
	redirectURL.RawQuery = query.Encode()
	return redirectURL.String(), queries.CreateAuthorizationCode(&store.AuthorizationCode{
		Hash:          hashSecret(code),
		UserID:        userID,
		CodeChallenge: request.CodeChallenge,
		RedirectURI:   request.RedirectURI,
		ExpiresAt:     s.getNow().Add(codeLifetime),
	})
}

// redeemCode consumes code and, if verifier matches it, calls use in the same transaction, so that
// a password change cannot come between the two. An attempt that ends in ErrInvalidGrant consumes
// the code too.
func (s *Service) redeemCode(ctx context.Context, code, verifier string, use func(*store.Queries, store.AuthorizationCode) error) error {
	var refusal error
	err := s.store.Write(ctx, func(queries *store.Queries) error {
		record, err := queries.TakeAuthorizationCode(hashSecret(code), s.getNow())
		if err != nil {
			return store.ReplaceNotFound(err, ErrInvalidGrant)
		}
		err = ErrInvalidGrant
		if isSameSecret(oauth2.S256ChallengeFromVerifier(verifier), record.CodeChallenge) {
			err = use(queries, record)
		}
		if errors.Is(err, ErrInvalidGrant) {
			refusal = err
			return nil
		}
		return err
	})
	return cmp.Or(err, refusal)
}
