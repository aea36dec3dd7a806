package httpapi_test

import (
	"net/http"
	"net/url"
	"os"
	"path/filepath"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"countersign/internal/app"
	"countersign/internal/auth"
	"countersign/internal/httpapi/apitest"
	"countersign/internal/user"
)

// newServerWithMail never connects to its SMTP address, because an apitest.Server runs no jobs.
func newServerWithMail(t *testing.T) (*apitest.Server, *apitest.Client) {
	t.Helper()
	server := apitest.NewServer(t, func(options *app.Options) {
		options.Config.SMTPURL, options.Config.MailFrom = "smtp://mail.invalid", "countersign@example.com"
	})
	return server, server.AddUser(apitest.User{Name: "Mira Okafor"})
}

func postResetRequest(server *apitest.Server, email string) apitest.Response {
	return server.Anonymous.Post("/auth/forgot-password", url.Values{"email": {email}})
}

func listResetLinks(t *testing.T, server *apitest.Server) (links []auth.PasswordLink) {
	t.Helper()
	ids, err := server.Store.Read(t.Context()).ListPendingPasswordLinkIDs(false, server.Now(), 100)
	require.NoError(t, err)
	for _, id := range ids {
		link, err := server.Auth.GetPasswordLink(t.Context(), id)
		require.NoError(t, err)
		links = append(links, link)
	}
	return links
}

func requestResetLink(t *testing.T, server *apitest.Server, email string) auth.PasswordLink {
	t.Helper()
	apitest.RequireStatus(t, postResetRequest(server, email), http.StatusOK)
	links := listResetLinks(t, server)
	require.Len(t, links, 1)
	return links[0]
}

func inviteUser(t *testing.T, server *apitest.Server, email string) auth.PasswordLink {
	t.Helper()
	links, err := server.Users.Invite(t.Context(), []string{email})
	require.NoError(t, err)
	return links[0]
}

func getLinkToken(link auth.PasswordLink) string {
	_, token, _ := strings.Cut(link.URL, "?token=")
	return token
}

func openLink(server *apitest.Server, link auth.PasswordLink) apitest.Response {
	return server.Anonymous.Get(strings.TrimPrefix(link.URL, server.URL))
}

func submitNewPassword(server *apitest.Server, link auth.PasswordLink, password string) apitest.Response {
	return server.Anonymous.Post("/auth/set-password", url.Values{"token": {getLinkToken(link)}, "password": {password}})
}

func TestInvitedUserChoosesAPasswordAndSignsIn(t *testing.T) {
	server := apitest.NewServer(t)
	added, err := server.Users.Add(t.Context(), user.Profile{Email: "zoe@example.com", DisplayName: "Zoe <b>Adams</b>"}, "")
	require.NoError(t, err)
	apitest.RequireStatus(t, server.SubmitSignIn(added.Email, ""), http.StatusUnauthorized)
	link := inviteUser(t, server, added.Email)

	assert.Contains(t, string(openLink(server, link).Body), "Welcome, Zoe &lt;b&gt;Adams")
	assert.Contains(t, string(submitNewPassword(server, link, newPassword).Body), "Your account is ready")

	apitest.RequireStatus(t, server.SubmitSignIn(added.Email, newPassword), http.StatusSeeOther)
}

func TestPasswordLinkWorksOnce(t *testing.T) {
	server, mira := newServerWithMail(t)
	link := requestResetLink(t, server, mira.Email)

	apitest.RequireStatus(t, submitNewPassword(server, link, newPassword), http.StatusOK)

	apitest.RequireStatus(t, submitNewPassword(server, link, "a third password"), http.StatusNotFound)
}

func TestRefusedPasswordKeepsTheLink(t *testing.T) {
	server, mira := newServerWithMail(t)
	link := requestResetLink(t, server, mira.Email)

	apitest.RequireStatus(t, submitNewPassword(server, link, "short"), http.StatusUnprocessableEntity)

	apitest.RequireStatus(t, submitNewPassword(server, link, newPassword), http.StatusOK)
}

func TestPasswordLinksExpire(t *testing.T) {
	for lifetime, issueLink := range map[time.Duration]func(*testing.T, *apitest.Server, string) auth.PasswordLink{
		time.Hour:  requestResetLink,
		7 * oneDay: inviteUser,
	} {
		server, mira := newServerWithMail(t)
		link := issueLink(t, server, mira.Email)

		server.AdvanceClock(lifetime - time.Second)
		apitest.RequireStatus(t, openLink(server, link), http.StatusOK)
		server.AdvanceClock(time.Second)
		apitest.RequireStatus(t, submitNewPassword(server, link, newPassword), http.StatusNotFound)
	}
}

func TestLinkIDAloneIsNotAToken(t *testing.T) {
	server, mira := newServerWithMail(t)
	link := inviteUser(t, server, mira.Email)

	apitest.RequireStatus(t, server.Anonymous.Get("/auth/set-password?token="+link.ID), http.StatusNotFound)
}

func TestNewInvitationReplacesTheEarlierOne(t *testing.T) {
	server, mira := newServerWithMail(t)
	earlier := inviteUser(t, server, mira.Email)

	inviteUser(t, server, mira.Email)

	apitest.RequireStatus(t, openLink(server, earlier), http.StatusNotFound)
}

func TestDisablingAUserInvalidatesTheirLink(t *testing.T) {
	server, mira := newServerWithMail(t)
	link := inviteUser(t, server, mira.Email)

	disableUser(t, server, mira.Email)

	apitest.RequireStatus(t, submitNewPassword(server, link, newPassword), http.StatusNotFound)
}

func TestPasswordResetEndsEverySession(t *testing.T) {
	server, mira := newServerWithMail(t)

	submitNewPassword(server, requestResetLink(t, server, mira.Email), newPassword)

	requireSignedOut(t, mira)
}

func TestPasswordResetLiftsTheRateLimit(t *testing.T) {
	server, mira := newServerWithMail(t)
	failSignIns(t, server, mira.Email, 10)

	submitNewPassword(server, requestResetLink(t, server, mira.Email), newPassword)

	apitest.RequireStatus(t, server.SubmitSignIn(mira.Email, newPassword), http.StatusSeeOther)
}

func TestResetRequestDoesNotRevealWhetherTheAccountExists(t *testing.T) {
	server, mira := newServerWithMail(t)

	known, unknown := postResetRequest(server, mira.Email), postResetRequest(server, "nobody@example.com")

	assert.Equal(t, known.Status, unknown.Status)
	assert.Equal(t, string(known.Body), string(unknown.Body))
}

func TestDisabledUserGetsNoResetLink(t *testing.T) {
	server, mira := newServerWithMail(t)
	disableUser(t, server, mira.Email)

	apitest.RequireStatus(t, postResetRequest(server, mira.Email), http.StatusOK)

	assert.Empty(t, listResetLinks(t, server))
}

func TestRepeatedResetRequestsQueueOneMailAndAreRateLimited(t *testing.T) {
	server, mira := newServerWithMail(t)
	for range 10 {
		apitest.RequireStatus(t, postResetRequest(server, mira.Email), http.StatusOK)
	}

	apitest.RequireStatus(t, postResetRequest(server, "nobody@example.com"), http.StatusTooManyRequests)
	assert.Len(t, listResetLinks(t, server), 1)
}

func TestServerWithoutMailRefersToTheAdministrator(t *testing.T) {
	server, mira := newSignedInUser(t)

	response := postResetRequest(server, mira.Email)

	assert.Contains(t, string(response.Body), "Ask your administrator")
	assert.Empty(t, listResetLinks(t, server))
}

func TestSecretsAreNeitherStoredNorLogged(t *testing.T) {
	server := apitest.NewServer(t, func(options *app.Options) { options.Config.DatabaseURL = "" })
	mira := server.AddUser(apitest.User{Name: "Mira Okafor"})
	link := inviteUser(t, server, mira.Email)
	openLink(server, link)
	server.SubmitSignIn("password typed as email", "wrong password")
	secrets := []string{
		apitest.Password, "password typed as email", "wrong password", strings.TrimPrefix(getLinkToken(link), link.ID),
		mira.AccessToken, mira.RefreshToken, mira.BiometricKey, mira.GetReauthToken("first"),
		server.GetAuthorizationCode(mira.Email), refreshTokens(t, server, mira.RefreshToken).RefreshToken,
	}

	written := server.GetLog()
	paths, err := filepath.Glob(filepath.Join(server.Config.DataDirectory, "*.db*"))
	require.NoError(t, err)
	for _, path := range paths {
		content, err := os.ReadFile(path)
		require.NoError(t, err)
		written += string(content)
	}

	require.True(t, strings.Contains(written, mira.Email), "the database files were not read")
	for index, secret := range secrets {
		assert.False(t, strings.Contains(written, secret), "secret %d was written in clear", index)
	}
}
