package httpapi_test

import (
	"net/http"
	"net/url"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"countersign/internal/httpapi/api"
	"countersign/internal/httpapi/apitest"
	"countersign/internal/user"
)

const newPassword = "a new long password"

func changePassword(client *apitest.Client, currentPassword, replacement string) apitest.Response {
	return client.Post("/me/password", api.PasswordChange{CurrentPassword: currentPassword, NewPassword: replacement})
}

func disableUser(t *testing.T, server *apitest.Server, email string) {
	t.Helper()
	_, err := server.Users.Disable(t.Context(), email)
	require.NoError(t, err)
}

func listPeopleNames(t *testing.T, client *apitest.Client, query string) (names []string, nextCursor *string) {
	t.Helper()
	page := apitest.Decode[api.PersonPage](t, client.Get("/people?"+query), http.StatusOK)
	for _, person := range page.Items {
		names = append(names, person.DisplayName)
	}
	return names, page.NextCursor
}

func TestChangedPasswordReplacesTheOldOne(t *testing.T) {
	server, mira := newSignedInUser(t)

	apitest.RequireStatus(t, changePassword(mira, apitest.Password, newPassword), http.StatusNoContent)

	apitest.RequireStatus(t, server.SubmitSignIn(mira.Email, apitest.Password), http.StatusUnauthorized)
	apitest.RequireStatus(t, server.SubmitSignIn(mira.Email, newPassword), http.StatusSeeOther)
}

func TestChangedPasswordEndsOnlyOtherSessions(t *testing.T) {
	server, phone := newSignedInUser(t)
	tablet := phone.NewSession()
	pendingGrant := apitest.NewCodeGrant(server.GetAuthorizationCode(phone.Email))

	apitest.RequireStatus(t, changePassword(phone, apitest.Password, newPassword), http.StatusNoContent)

	requireSignedOut(t, tablet)
	requireOAuthError(t, server.Anonymous.Post("/auth/token", pendingGrant), "invalid_grant")
	apitest.RequireStatus(t, phone.Get("/me"), http.StatusOK)
}

func TestSignInThatOverlapsAPasswordChangeLeavesNoValidCode(t *testing.T) {
	server, mira := newSignedInUser(t)
	responses := make([]apitest.Response, 9)

	var requests sync.WaitGroup
	requests.Go(func() {
		assert.Equal(t, http.StatusNoContent, changePassword(mira, apitest.Password, newPassword).Status)
	})
	for index := range responses {
		requests.Go(func() {
			time.Sleep(time.Duration(index) * 500 * time.Microsecond)
			responses[index] = server.SubmitSignIn(mira.Email, apitest.Password)
		})
	}
	requests.Wait()

	for _, response := range responses {
		if code := server.ParseRedirect(response).Query().Get("code"); code != "" {
			requireOAuthError(t, server.Anonymous.Post("/auth/token", apitest.NewCodeGrant(code)), "invalid_grant")
		}
	}
}

func TestInvalidPasswordChangeNamesItsField(t *testing.T) {
	_, mira := newSignedInUser(t)

	for name, testCase := range map[string]struct{ current, replacement, expectedField string }{
		"wrong current password": {"wrong password", newPassword, "currentPassword"},
		"7 characters":           {apitest.Password, "żółwie1", "newPassword"},
		"73 bytes":               {apitest.Password, strings.Repeat("p", 73), "newPassword"},
	} {
		t.Run(name, func(t *testing.T) {
			response := changePassword(mira, testCase.current, testCase.replacement)

			document := apitest.RequireProblem(t, response, http.StatusUnprocessableEntity, "validation_failed")
			assert.Contains(t, *document.FieldErrors, testCase.expectedField)
		})
	}
}

func TestWrongCurrentPasswordsAreRateLimited(t *testing.T) {
	_, mira := newSignedInUser(t)
	for range 10 {
		changePassword(mira, "wrong password", newPassword)
	}

	apitest.RequireProblem(t, changePassword(mira, apitest.Password, newPassword), http.StatusTooManyRequests, "rate_limited")
}

func TestSessionsAreListedNewestFirstInPages(t *testing.T) {
	server, phone := newSignedInUser(t)
	server.AddUser(apitest.User{Name: "Tomas Lind"})
	grant := apitest.NewCodeGrant(server.GetAuthorizationCode(phone.Email))
	grant.Set("device_name", " Mira’s\niPad ")
	apitest.RequireStatus(t, server.Anonymous.Post("/auth/token", grant), http.StatusOK)

	first := apitest.Decode[api.DeviceSessionPage](t, phone.Get("/me/sessions?limit=1"), http.StatusOK)
	second := apitest.Decode[api.DeviceSessionPage](t, phone.Get("/me/sessions?limit=1&cursor="+*first.NextCursor), http.StatusOK)

	assert.Equal(t, "Mira’s iPad", first.Items[0].DeviceName)
	assert.False(t, first.Items[0].IsCurrent)
	assert.True(t, second.Items[0].IsCurrent)
	assert.Nil(t, second.NextCursor)
}

func TestUserSignsOutAnotherDevice(t *testing.T) {
	server, phone := newSignedInUser(t)
	tablet := phone.NewSession()

	response := phone.Send(http.MethodDelete, "/me/sessions/"+getSessionID(t, server, tablet), nil)

	apitest.RequireStatus(t, response, http.StatusNoContent)
	requireSignedOut(t, tablet)
}

func TestDisablingAUserRefusesEveryCredential(t *testing.T) {
	server, mira := newSignedInUser(t)
	pendingGrant := apitest.NewCodeGrant(server.GetAuthorizationCode(mira.Email))

	disableUser(t, server, mira.Email)

	requireSignedOut(t, mira)
	requireOAuthError(t, postRefresh(server, mira.RefreshToken), "invalid_grant")
	requireOAuthError(t, server.Anonymous.Post("/auth/token", pendingGrant), "invalid_grant")
	apitest.RequireStatus(t, server.SubmitSignIn(mira.Email, apitest.Password), http.StatusUnauthorized)
}

func TestEnablingAUserRestoresSignInButNoSession(t *testing.T) {
	server, mira := newSignedInUser(t)
	disableUser(t, server, mira.Email)

	_, err := server.Users.Enable(t.Context(), mira.Email)

	require.NoError(t, err)
	requireSignedOut(t, mira)
	apitest.RequireStatus(t, server.SubmitSignIn(mira.Email, apitest.Password), http.StatusSeeOther)
}

func TestGroupChangeAppliesToALiveToken(t *testing.T) {
	server, mira := newSignedInUser(t)

	_, err := server.Users.Update(t.Context(), mira.Email, user.Changes{Groups: &[]string{"finance"}})

	require.NoError(t, err)
	caller, err := server.Auth.Authenticate(t.Context(), mira.AccessToken)
	require.NoError(t, err)
	assert.Equal(t, []string{"finance"}, caller.Groups)
}

func TestPeopleAreEnabledUsersByNameInPages(t *testing.T) {
	server, mira := newSignedInUser(t)
	server.AddUser(apitest.User{Name: "Zoe Adams"})
	server.AddUser(apitest.User{Name: "Émile Roux", Email: "emile@example.com"})
	disableUser(t, server, server.AddUser(apitest.User{Name: "Ben Left"}).Email)

	firstNames, cursor := listPeopleNames(t, mira, "limit=2")
	secondNames, lastCursor := listPeopleNames(t, mira, "limit=2&cursor="+*cursor)

	assert.Equal(t, []string{"Émile Roux", "Mira Okafor"}, firstNames)
	assert.Equal(t, []string{"Zoe Adams"}, secondNames)
	assert.Nil(t, lastCursor)
}

func TestPeopleSearchIgnoresCaseAndAccentsAndHasNoWildcards(t *testing.T) {
	server, mira := newSignedInUser(t)
	server.AddUser(apitest.User{Name: "Zoë Łukasik", Email: "accountant@example.com"})

	for query, expectedNames := range map[string][]string{"ZOE luk": {"Zoë Łukasik"}, "accountant@": {"Zoë Łukasik"}, "%": nil, "m_ra": nil} {
		names, _ := listPeopleNames(t, mira, "query="+url.QueryEscape(query))

		assert.Equal(t, expectedNames, names, query)
	}
}
