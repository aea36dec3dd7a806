package httpapi_test

import (
	"crypto/rand"
	"crypto/rsa"
	"encoding/json"
	"maps"
	"net/http"
	"net/http/httptest"
	"net/url"
	"sync"
	"testing"
	"time"

	"github.com/coreos/go-oidc/v3/oidc"
	"github.com/coreos/go-oidc/v3/oidc/oidctest"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"countersign/internal/app"
	"countersign/internal/config"
	"countersign/internal/httpapi/apitest"
	"countersign/internal/user"
)

type idTokenClaims = map[string]any

var generateProviderKey = sync.OnceValues(func() (*rsa.PrivateKey, error) { return rsa.GenerateKey(rand.Reader, 2048) })

// oidcFixture has a provider that issues whatever ID token a test asks for, which a real one never does.
type oidcFixture struct {
	t        *testing.T
	server   *apitest.Server
	provider *httptest.Server
	mira     *apitest.Client
}

func newOIDCFixture(t *testing.T) oidcFixture {
	t.Helper()
	key, err := generateProviderKey()
	require.NoError(t, err)
	discovery := &oidctest.Server{PublicKeys: []oidctest.PublicKey{{PublicKey: key.Public(), KeyID: "key", Algorithm: oidc.RS256}}}
	routes := http.NewServeMux()
	routes.Handle("/", discovery)
	// The authorization code is the JSON of the claims to sign.
	routes.HandleFunc("/token", func(writer http.ResponseWriter, request *http.Request) {
		idToken := oidctest.SignIDToken(key, "key", oidc.RS256, request.PostFormValue("code"))
		writer.Header().Set("Content-Type", "application/json")
		assert.NoError(t, json.NewEncoder(writer).Encode(map[string]string{"access_token": "unused", "id_token": idToken}))
	})
	provider := httptest.NewServer(routes)
	t.Cleanup(provider.Close)
	discovery.SetIssuer(provider.URL)

	server := apitest.NewServer(t, func(options *app.Options) {
		options.Config.OIDC = config.OIDC{Issuer: provider.URL, ClientID: "countersign"}
	})
	return oidcFixture{t, server, provider, server.AddUser(apitest.User{Name: "Mira Okafor"})}
}

func (f oidcFixture) openSignIn() apitest.Response {
	return f.server.Anonymous.Get("/auth/authorize?" + apitest.NewAuthorizationParameters().Encode())
}

// buildCallback returns the callback query of a sign-in by Mira, with overrides applied to her claims.
func (f oidcFixture) buildCallback(overrides idTokenClaims) url.Values {
	request := f.server.ParseRedirect(f.openSignIn()).Query()
	claims := idTokenClaims{
		"iss": f.provider.URL, "aud": "countersign", "sub": "subject-1", "nonce": request.Get("nonce"),
		"exp": apitest.StartTime.Add(time.Hour).Unix(), "auth_time": apitest.StartTime.Unix(),
		"email": "Mira@example.com", "email_verified": true,
	}
	maps.Copy(claims, overrides)
	code, err := json.Marshal(claims)
	require.NoError(f.t, err)
	return url.Values{"state": {request.Get("state")}, "code": {string(code)}}
}

func (f oidcFixture) sendCallback(query url.Values) int {
	return f.server.Anonymous.Get("/auth/oidc/callback?" + query.Encode()).Status
}

func (f oidcFixture) signIn(overrides idTokenClaims) int {
	return f.sendCallback(f.buildCallback(overrides))
}

func TestOIDCRequestForcesAFreshSignIn(t *testing.T) {
	fixture := newOIDCFixture(t)

	request := fixture.server.ParseRedirect(fixture.openSignIn()).Query()

	assert.Equal(t, "login", request.Get("prompt"))
	assert.Equal(t, "0", request.Get("max_age"))
	assert.Equal(t, "S256", request.Get("code_challenge_method"))
}

func TestOIDCRefusesAnUnacceptableIDToken(t *testing.T) {
	fixture := newOIDCFixture(t)

	for name, overrides := range map[string]idTokenClaims{
		"stale auth_time":   {"auth_time": apitest.StartTime.Add(-time.Minute).Unix()},
		"no auth_time":      {"auth_time": nil},
		"another nonce":     {"nonce": "other"},
		"another audience":  {"aud": "other-client"},
		"another issuer":    {"iss": "https://other.invalid"},
		"expired":           {"exp": apitest.StartTime.Add(-time.Second).Unix()},
		"no subject":        {"sub": ""},
		"unverified email":  {"email_verified": false},
		"no email_verified": {"email_verified": nil},
		"unknown email":     {"email": "nobody@example.com"},
	} {
		assert.Equal(t, http.StatusForbidden, fixture.signIn(overrides), name)
	}
	assert.Equal(t, http.StatusFound, fixture.signIn(nil))
}

func TestOIDCRefusesADisabledUser(t *testing.T) {
	fixture := newOIDCFixture(t)
	require.Equal(t, http.StatusFound, fixture.signIn(nil))

	disableUser(t, fixture.server, fixture.mira.Email)

	assert.Equal(t, http.StatusForbidden, fixture.signIn(nil))
}

func TestOIDCIdentifiesABoundUserBySubject(t *testing.T) {
	fixture := newOIDCFixture(t)
	require.Equal(t, http.StatusFound, fixture.signIn(nil))

	assert.Equal(t, http.StatusFound, fixture.signIn(idTokenClaims{"email": "renamed@example.com"}))
	assert.Equal(t, http.StatusForbidden, fixture.signIn(idTokenClaims{"sub": "subject-2"}))
}

func TestUnboundUserBindsANewSubject(t *testing.T) {
	fixture := newOIDCFixture(t)
	require.Equal(t, http.StatusFound, fixture.signIn(nil))

	_, err := fixture.server.Users.Update(t.Context(), fixture.mira.Email, user.Changes{UnbindOIDC: true})

	require.NoError(t, err)
	assert.Equal(t, http.StatusFound, fixture.signIn(idTokenClaims{"sub": "subject-2"}))
}

func TestOIDCRefusesAnAlteredState(t *testing.T) {
	fixture := newOIDCFixture(t)
	callback := fixture.buildCallback(nil)

	callback.Set("state", callback.Get("state")+"x")

	assert.Equal(t, http.StatusBadRequest, fixture.sendCallback(callback))
}

func TestOIDCStateExpiresAfter10Minutes(t *testing.T) {
	fixture := newOIDCFixture(t)
	callback := fixture.buildCallback(nil)

	fixture.server.AdvanceClock(10 * time.Minute)

	assert.Equal(t, http.StatusBadRequest, fixture.sendCallback(callback))
}

func TestOIDCTurnsPasswordSignInOff(t *testing.T) {
	fixture := newOIDCFixture(t)

	apitest.RequireStatus(t, fixture.server.SubmitSignIn(fixture.mira.Email, apitest.Password), http.StatusForbidden)
}

func TestSessionsWorkWhileTheProviderIsDown(t *testing.T) {
	fixture := newOIDCFixture(t)

	fixture.provider.Close()

	apitest.RequireStatus(t, fixture.openSignIn(), http.StatusServiceUnavailable)
	apitest.RequireStatus(t, postRefresh(fixture.server, fixture.mira.RefreshToken), http.StatusOK)
}
