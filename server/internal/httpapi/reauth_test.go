package httpapi_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"countersign/internal/httpapi/api"
	"countersign/internal/httpapi/apitest"
)

func newCodeReauth(code string) api.ReauthRequest {
	return api.ReauthRequest{SubmissionIds: []string{"first"}, Code: &code, CodeVerifier: new(apitest.CodeVerifier)}
}

func newKeyReauth(biometricKey string) api.ReauthRequest {
	return api.ReauthRequest{SubmissionIds: []string{"first"}, BiometricKey: &biometricKey}
}

func getSessionID(t *testing.T, server *apitest.Server, client *apitest.Client) string {
	t.Helper()
	caller, err := server.Auth.Authenticate(t.Context(), client.AccessToken)
	require.NoError(t, err)
	return caller.SessionID
}

func TestReauthTokenRecordsItsMethod(t *testing.T) {
	server, mira := newSignedInUser(t)

	for expectedMethod, request := range map[string]api.ReauthRequest{
		"biometric": newKeyReauth(mira.BiometricKey),
		"signIn":    newCodeReauth(server.GetAuthorizationCode(mira.Email)),
	} {
		grant := apitest.Decode[api.ReauthGrant](t, mira.Post("/auth/reauth", request), http.StatusOK)

		method, _ := server.Auth.VerifyReauthToken(grant.ReauthToken, getSessionID(t, server, mira), "first")
		assert.Equal(t, expectedMethod, method)
		assert.Nil(t, grant.BiometricKey)
	}
}

func TestReauthTokenConfirmsOnlyItsSubmissionsInItsSession(t *testing.T) {
	server, mira := newSignedInUser(t)
	sessionID := getSessionID(t, server, mira)
	token := mira.GetReauthToken("first", "second")

	for name, testCase := range map[string]struct {
		token, sessionID, submissionID string
		expectedOK                     bool
	}{
		"named submission":   {token, sessionID, "second", true},
		"another submission": {token, sessionID, "third", false},
		"another session":    {token, getSessionID(t, server, mira.NewSession()), "first", false},
		"access token":       {mira.AccessToken, sessionID, "first", false},
	} {
		_, ok := server.Auth.VerifyReauthToken(testCase.token, testCase.sessionID, testCase.submissionID)

		assert.Equal(t, testCase.expectedOK, ok, name)
	}
}

func TestReauthTokenLasts60Minutes(t *testing.T) {
	server, mira := newSignedInUser(t)
	sessionID, token := getSessionID(t, server, mira), mira.GetReauthToken("first")

	server.AdvanceClock(59 * time.Minute)
	_, okBefore := server.Auth.VerifyReauthToken(token, sessionID, "first")
	server.AdvanceClock(time.Minute)
	_, okAfter := server.Auth.VerifyReauthToken(token, sessionID, "first")

	assert.True(t, okBefore)
	assert.False(t, okAfter)
}

func TestReauthRefusesWrongProof(t *testing.T) {
	server, mira := newSignedInUser(t)
	tomas := server.AddUser(apitest.User{Name: "Tomas Lind"})
	usedCode := newCodeReauth(server.GetAuthorizationCode(mira.Email))
	apitest.RequireStatus(t, mira.Post("/auth/reauth", usedCode), http.StatusOK)
	wrongVerifier := newCodeReauth(server.GetAuthorizationCode(mira.Email))
	wrongVerifier.CodeVerifier = new("another-verifier")

	for name, request := range map[string]api.ReauthRequest{
		"another session's key": newKeyReauth(mira.NewSession().BiometricKey),
		"another user's code":   newCodeReauth(server.GetAuthorizationCode(tomas.Email)),
		"used code":             usedCode,
		"wrong verifier":        wrongVerifier,
	} {
		t.Run(name, func(t *testing.T) {
			apitest.RequireProblem(t, mira.Post("/auth/reauth", request), http.StatusForbidden, "reauth_required")
		})
	}
}

func TestReauthRequiresExactlyOneMethod(t *testing.T) {
	server, mira := newSignedInUser(t)
	bothMethods := newCodeReauth(server.GetAuthorizationCode(mira.Email))
	bothMethods.BiometricKey = &mira.BiometricKey

	for _, request := range []api.ReauthRequest{{SubmissionIds: []string{"first"}}, bothMethods} {
		apitest.RequireProblem(t, mira.Post("/auth/reauth", request), http.StatusBadRequest, "malformed_request")
	}
}

func TestFreshSignInRotatesTheBiometricKey(t *testing.T) {
	server, mira := newSignedInUser(t)
	request := newCodeReauth(server.GetAuthorizationCode(mira.Email))
	request.RotateBiometricKey = new(true)

	grant := apitest.Decode[api.ReauthGrant](t, mira.Post("/auth/reauth", request), http.StatusOK)

	require.NotNil(t, grant.BiometricKey)
	apitest.RequireStatus(t, mira.Post("/auth/reauth", newKeyReauth(*grant.BiometricKey)), http.StatusOK)
	apitest.RequireStatus(t, mira.Post("/auth/reauth", newKeyReauth(mira.BiometricKey)), http.StatusForbidden)
}

func TestBiometricKeyCannotRotateItself(t *testing.T) {
	_, mira := newSignedInUser(t)
	request := newKeyReauth(mira.BiometricKey)
	request.RotateBiometricKey = new(true)

	apitest.RequireProblem(t, mira.Post("/auth/reauth", request), http.StatusBadRequest, "malformed_request")
}
