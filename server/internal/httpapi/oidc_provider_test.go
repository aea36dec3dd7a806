package httpapi_test

import (
	"bufio"
	"io"
	"net/http"
	"net/http/cookiejar"
	"net/url"
	"os/exec"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"countersign/internal/app"
	"countersign/internal/auth"
	"countersign/internal/config"
	"countersign/internal/httpapi/api"
	"countersign/internal/httpapi/apitest"
)

// startOIDCProvider runs the oidc-provider npm package until the test ends and returns its issuer.
func startOIDCProvider(t *testing.T, callbackURL string) string {
	t.Helper()
	command := exec.CommandContext(t.Context(), "node", "testdata/oidc-provider.mjs", callbackURL)
	output, err := command.StdoutPipe()
	require.NoError(t, err)
	require.NoError(t, command.Start())
	t.Cleanup(func() { _ = command.Wait() })

	for lines := bufio.NewScanner(output); lines.Scan(); {
		if strings.HasPrefix(lines.Text(), "http://") {
			return lines.Text()
		}
	}
	require.FailNow(t, `oidc-provider did not start; run "npm ci" in the repository root`)
	return ""
}

// browser keeps cookies and follows redirects until one leads to the app.
type browser struct {
	t      *testing.T
	client *http.Client
}

type browserPage struct {
	url      string
	status   int
	text     string
	location string
}

func newBrowser(t *testing.T) browser {
	t.Helper()
	cookies, err := cookiejar.New(nil)
	require.NoError(t, err)
	return browser{t, &http.Client{Jar: cookies, CheckRedirect: func(request *http.Request, _ []*http.Request) error {
		if request.URL.Scheme != "http" {
			return http.ErrUseLastResponse
		}
		return nil
	}}}
}

func (b browser) load(method, pageURL string, form url.Values) browserPage {
	b.t.Helper()
	request, err := http.NewRequestWithContext(b.t.Context(), method, pageURL, strings.NewReader(form.Encode()))
	require.NoError(b.t, err)
	request.Header.Set("Content-Type", "application/x-www-form-urlencoded")
	response, err := b.client.Do(request)
	require.NoError(b.t, err)
	defer func() { _ = response.Body.Close() }()
	text, err := io.ReadAll(response.Body)
	require.NoError(b.t, err)
	return browserPage{response.Request.URL.String(), response.StatusCode, string(text), response.Header.Get("Location")}
}

func (b browser) openSignIn(server *apitest.Server) browserPage {
	b.t.Helper()
	return b.load(http.MethodGet, server.URL+"/auth/authorize?"+apitest.NewAuthorizationParameters().Encode(), nil)
}

func (b browser) signIn(server *apitest.Server, login string) browserPage {
	b.t.Helper()
	page := b.load(http.MethodPost, b.openSignIn(server).url, url.Values{"prompt": {"login"}, "login": {login}, "password": {"any"}})
	if strings.Contains(page.text, `value="consent"`) {
		page = b.load(http.MethodPost, page.url, url.Values{"prompt": {"consent"}})
	}
	return page
}

func TestSignInThroughARealOIDCProvider(t *testing.T) {
	server := apitest.NewServer(t, func(options *app.Options) {
		issuer := startOIDCProvider(t, options.Config.BaseURL()+auth.OIDCCallbackPath)
		options.Config.OIDC = config.OIDC{Issuer: issuer, ClientID: "countersign", ClientSecret: "client secret"}
		options.Now = time.Now
	})
	mira := server.AddUser(apitest.User{Name: "Mira Okafor"})
	unverified := server.AddUser(apitest.User{Name: "Unverified Colleague"})

	t.Run("an existing user gets a session", func(t *testing.T) {
		location, err := url.Parse(newBrowser(t).signIn(server, mira.Email).location)
		require.NoError(t, err)
		require.Equal(t, "app state", location.Query().Get("state"))

		response := server.Anonymous.Post("/auth/token", apitest.NewCodeGrant(location.Query().Get("code")))

		session := mira.WithAccessToken(apitest.Decode[api.TokenGrant](t, response, http.StatusOK).AccessToken)
		profile := apitest.Decode[api.UserProfile](t, session.Get("/me"), http.StatusOK)
		assert.Equal(t, mira.UserID, profile.ID)
		assert.False(t, profile.HasPassword)
	})

	t.Run("the provider asks for credentials despite its cookie", func(t *testing.T) {
		signedInBrowser := newBrowser(t)
		require.Equal(t, http.StatusFound, signedInBrowser.signIn(server, mira.Email).status)

		assert.Contains(t, signedInBrowser.openSignIn(server).text, `name="password"`)
	})

	t.Run("a callback works once", func(t *testing.T) {
		callback := newBrowser(t).signIn(server, mira.Email)
		require.Equal(t, http.StatusFound, callback.status)

		assert.Equal(t, http.StatusForbidden, newBrowser(t).load(http.MethodGet, callback.url, nil).status)
	})

	t.Run("an unverified email is refused", func(t *testing.T) {
		assert.Contains(t, newBrowser(t).signIn(server, unverified.Email).text, "has no access")
	})
}
