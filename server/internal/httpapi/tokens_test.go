package httpapi_test

import (
	"net/http"
	"net/url"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"countersign/internal/httpapi/api"
	"countersign/internal/httpapi/apitest"
)

const oneDay = 24 * time.Hour

func postRefresh(server *apitest.Server, refreshToken string) apitest.Response {
	return server.Anonymous.Post("/auth/refresh", url.Values{"grant_type": {"refresh_token"}, "refresh_token": {refreshToken}})
}

func refreshTokens(t *testing.T, server *apitest.Server, refreshToken string) api.TokenGrant {
	t.Helper()
	return apitest.Decode[api.TokenGrant](t, postRefresh(server, refreshToken), http.StatusOK)
}

func requireOAuthError(t *testing.T, response apitest.Response, expectedError string) {
	t.Helper()
	require.Equal(t, expectedError, string(apitest.Decode[api.OAuthError](t, response, http.StatusBadRequest).Error))
}

func requireSignedOut(t *testing.T, client *apitest.Client) {
	t.Helper()
	apitest.RequireProblem(t, client.Get("/me"), http.StatusUnauthorized, "invalid_token")
}

func TestCodeIsExchangedForASession(t *testing.T) {
	server, mira := newSignedInUser(t)

	response := server.Anonymous.Post("/auth/token", apitest.NewCodeGrant(server.GetAuthorizationCode(mira.Email)))

	grant := apitest.Decode[api.TokenGrant](t, response, http.StatusOK)
	assert.Equal(t, "Bearer", grant.TokenType)
	assert.Equal(t, 900, grant.ExpiresIn)
	assert.NotEmpty(t, grant.BiometricKey)
	assert.Equal(t, mira.UserID, apitest.Decode[api.UserProfile](t, mira.WithAccessToken(grant.AccessToken).Get("/me"), http.StatusOK).ID)
}

func TestCodeWorksOnce(t *testing.T) {
	server, mira := newSignedInUser(t)
	grant := apitest.NewCodeGrant(server.GetAuthorizationCode(mira.Email))
	apitest.RequireStatus(t, server.Anonymous.Post("/auth/token", grant), http.StatusOK)

	requireOAuthError(t, server.Anonymous.Post("/auth/token", grant), "invalid_grant")
}

func TestWrongVerifierConsumesTheCode(t *testing.T) {
	server, mira := newSignedInUser(t)
	code := server.GetAuthorizationCode(mira.Email)
	wrongGrant := apitest.NewCodeGrant(code)
	wrongGrant.Set("code_verifier", "another-verifier")
	server.Anonymous.Post("/auth/token", wrongGrant)

	requireOAuthError(t, server.Anonymous.Post("/auth/token", apitest.NewCodeGrant(code)), "invalid_grant")
}

func TestCodeExpiresAfter60Seconds(t *testing.T) {
	server, mira := newSignedInUser(t)
	grant := apitest.NewCodeGrant(server.GetAuthorizationCode(mira.Email))

	server.AdvanceClock(60 * time.Second)

	requireOAuthError(t, server.Anonymous.Post("/auth/token", grant), "invalid_grant")
}

func TestInvalidCodeGrantIsRefused(t *testing.T) {
	server, mira := newSignedInUser(t)

	for _, testCase := range []struct{ name, value, expectedError string }{
		{"code", "unknown", "invalid_grant"},
		{"code_verifier", apitest.CodeVerifier + "x", "invalid_grant"},
		{"code_verifier", "", "invalid_request"},
		{"redirect_uri", "app.other://callback", "invalid_grant"},
		{"client_id", "other-app", "invalid_client"},
		{"grant_type", "password", "unsupported_grant_type"},
	} {
		t.Run(testCase.name+"="+testCase.value, func(t *testing.T) {
			grant := apitest.NewCodeGrant(server.GetAuthorizationCode(mira.Email))
			grant.Set(testCase.name, testCase.value)

			requireOAuthError(t, server.Anonymous.Post("/auth/token", grant), testCase.expectedError)
		})
	}
}

func TestGrantIsNotReadFromTheQueryString(t *testing.T) {
	server, mira := newSignedInUser(t)
	grant := apitest.NewCodeGrant(server.GetAuthorizationCode(mira.Email))

	requireOAuthError(t, server.Anonymous.Post("/auth/token?"+grant.Encode(), url.Values{}), "invalid_request")
}

func TestRefreshRotatesTheTokenAndOmitsTheBiometricKey(t *testing.T) {
	server, mira := newSignedInUser(t)
	server.AdvanceClock(time.Hour)

	grant := refreshTokens(t, server, mira.RefreshToken)

	assert.NotEqual(t, mira.RefreshToken, grant.RefreshToken)
	assert.Nil(t, grant.BiometricKey)
	apitest.RequireStatus(t, mira.WithAccessToken(grant.AccessToken).Get("/me"), http.StatusOK)
}

func TestRepeatedRefreshYieldsSuccessorsOfWhichAnyWorks(t *testing.T) {
	server, mira := newSignedInUser(t)

	for usedIndex := range 2 {
		session := mira.NewSession()
		successors := []api.TokenGrant{refreshTokens(t, server, session.RefreshToken), refreshTokens(t, server, session.RefreshToken)}

		apitest.RequireStatus(t, postRefresh(server, successors[usedIndex].RefreshToken), http.StatusOK)
	}
}

func TestReuseOfARetiredTokenRevokesTheSession(t *testing.T) {
	server, mira := newSignedInUser(t)

	for _, name := range []string{"predecessor", "sibling"} {
		t.Run(name, func(t *testing.T) {
			session := mira.NewSession()
			retired := map[string]string{"predecessor": session.RefreshToken, "sibling": refreshTokens(t, server, session.RefreshToken).RefreshToken}
			latest := refreshTokens(t, server, refreshTokens(t, server, session.RefreshToken).RefreshToken)

			requireOAuthError(t, postRefresh(server, retired[name]), "invalid_grant")

			requireOAuthError(t, postRefresh(server, latest.RefreshToken), "invalid_grant")
			requireSignedOut(t, mira.WithAccessToken(latest.AccessToken))
		})
	}
}

func TestSessionEndsAfter30IdleDays(t *testing.T) {
	server, mira := newSignedInUser(t)

	server.AdvanceClock(30 * oneDay)

	requireOAuthError(t, postRefresh(server, mira.RefreshToken), "invalid_grant")
}

func TestSessionEndsAfter180DaysOfUse(t *testing.T) {
	server, mira := newSignedInUser(t)
	refreshToken := mira.RefreshToken
	for range 8 {
		server.AdvanceClock(20 * oneDay)
		refreshToken = refreshTokens(t, server, refreshToken).RefreshToken
	}

	server.AdvanceClock(20 * oneDay)

	requireOAuthError(t, postRefresh(server, refreshToken), "invalid_grant")
}

func TestRevokeEndsOnlyTheCallingSession(t *testing.T) {
	server, phone := newSignedInUser(t)
	tablet := phone.NewSession()

	apitest.RequireStatus(t, phone.Post("/auth/revoke", nil), http.StatusNoContent)

	requireSignedOut(t, phone)
	requireOAuthError(t, postRefresh(server, phone.RefreshToken), "invalid_grant")
	apitest.RequireStatus(t, tablet.Get("/me"), http.StatusOK)
}

func postRevocation(t *testing.T, server *apitest.Server, token string) {
	t.Helper()
	apitest.RequireStatus(t, server.Anonymous.Post("/auth/revocations", api.Revocation{RevocationToken: token}), http.StatusNoContent)
}

func TestRevocationTokenEndsOnlyItsSessionDaysLater(t *testing.T) {
	server, phone := newSignedInUser(t)
	tablet := phone.NewSession()
	grant := refreshTokens(t, server, phone.RefreshToken)
	server.AdvanceClock(29 * oneDay)

	postRevocation(t, server, *grant.RevocationToken)

	requireOAuthError(t, postRefresh(server, grant.RefreshToken), "invalid_grant")
	apitest.RequireStatus(t, postRefresh(server, tablet.RefreshToken), http.StatusOK)
}

func TestRevocationTokenIsNotAnAccessToken(t *testing.T) {
	server, mira := newSignedInUser(t)

	grant := refreshTokens(t, server, mira.RefreshToken)

	requireSignedOut(t, mira.WithAccessToken(*grant.RevocationToken))
}

func TestOtherTokenRevokesNothing(t *testing.T) {
	server, mira := newSignedInUser(t)

	postRevocation(t, server, mira.GetReauthToken("submission-1"))

	apitest.RequireStatus(t, mira.Get("/me"), http.StatusOK)
}

func TestDeleteExpiredKeepsLiveSessions(t *testing.T) {
	server, expired := newSignedInUser(t)
	server.AdvanceClock(30 * oneDay)
	live := expired.NewSession()

	require.NoError(t, server.Auth.DeleteExpired(t.Context()))

	stored, err := server.Store.Read(t.Context()).ListSessions(live.UserID, "", 10, apitest.StartTime)
	require.NoError(t, err)
	assert.Len(t, stored, 1)
	apitest.RequireStatus(t, live.Get("/me"), http.StatusOK)
}
