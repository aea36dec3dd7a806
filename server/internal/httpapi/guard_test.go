package httpapi_test

import (
	"io"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"countersign/internal/httpapi/api"
	"countersign/internal/httpapi/apitest"
)

// newSignedInUser starts a server with one user.
func newSignedInUser(t *testing.T) (*apitest.Server, *apitest.Client) {
	t.Helper()
	server := apitest.NewServer(t)
	return server, server.AddUser(apitest.User{Name: "Mira Okafor", Groups: []string{"staff"}})
}

func TestAccessTokenIdentifiesTheUser(t *testing.T) {
	_, mira := newSignedInUser(t)

	profile := apitest.Decode[api.UserProfile](t, mira.Get("/me"), http.StatusOK)

	assert.Equal(t, api.UserProfile{ID: mira.UserID, Email: "mira@example.com", DisplayName: "Mira Okafor", HasPassword: true}, profile)
}

func TestAccessTokenExpiresAfter15Minutes(t *testing.T) {
	server, mira := newSignedInUser(t)

	server.AdvanceClock(15 * time.Minute)

	apitest.RequireProblem(t, mira.Get("/me"), http.StatusUnauthorized, "invalid_token")
}

func TestOtherCredentialsAreNotAccessTokens(t *testing.T) {
	_, mira := newSignedInUser(t)
	_, userOfOtherServer := newSignedInUser(t)
	payload := strings.Split(mira.AccessToken, ".")[1]

	for name, token := range map[string]string{
		"refresh token":          mira.RefreshToken,
		"reauth token":           mira.GetReauthToken("submission-1"),
		"another server's token": userOfOtherServer.AccessToken,
		"unsigned token":         "eyJhbGciOiJub25lIn0." + payload + ".",
	} {
		t.Run(name, func(t *testing.T) {
			apitest.RequireProblem(t, mira.WithAccessToken(token).Get("/me"), http.StatusUnauthorized, "invalid_token")
		})
	}
}

func TestInvalidQueryIsRefusedWithItsCause(t *testing.T) {
	_, mira := newSignedInUser(t)

	for query, expectedDetail := range map[string]string{
		"limit=201":       "at most 200",
		"limit=0":         "at least 1",
		"limit=many":      "limit",
		"limit=1&limit=2": "limit",
		"cursor=abc":      "cursor",
		"query=a%00b":     "NUL",
		"query=%FF":       "UTF-8",
		"query=%zz":       "escape",
	} {
		t.Run(query, func(t *testing.T) {
			document := apitest.RequireProblem(t, mira.Get("/people?"+query), http.StatusBadRequest, "malformed_request")

			assert.Contains(t, document.Detail, expectedDetail)
		})
	}
}

func TestEmptyQueryParameterCountsAsAbsent(t *testing.T) {
	_, mira := newSignedInUser(t)

	page := apitest.Decode[api.PersonPage](t, mira.Get("/people?query=&cursor=&limit="), http.StatusOK)

	assert.Len(t, page.Items, 1)
}

func TestNULInPathIsRefused(t *testing.T) {
	_, mira := newSignedInUser(t)

	apitest.RequireProblem(t, mira.Send(http.MethodDelete, "/me/sessions/a%00b", nil), http.StatusBadRequest, "malformed_request")
}

func TestInvalidJSONBodyIsRefusedWithItsCause(t *testing.T) {
	_, mira := newSignedInUser(t)

	for name, testCase := range map[string]struct{ body, expectedDetail string }{
		"empty":         {``, "not valid JSON"},
		"truncated":     {`{"submissionIds":`, "not valid JSON"},
		"trailing text": {`{"submissionIds":["a"]} x`, "not valid JSON"},
		"deep nesting":  {strings.Repeat("[", 100_000), "not valid JSON"},
		"null":          {`null`, "body"},
		"missing key":   {`{}`, "submissionIds"},
		"required null": {`{"submissionIds":null}`, "submissionIds"},
		"unknown key":   {`{"submissionIds":["a"],"admin":true}`, "admin"},
		"wrong type":    {`{"submissionIds":[1]}`, "submissionIds.0"},
		"huge exponent": {`{"submissionIds":[1e999999999]}`, "submissionIds.0"},
		"too many ids":  {`{"submissionIds":[` + strings.Repeat(`"a",`, 50) + `"a"]}`, "50"},
		"escaped NUL":   {`{"submissionIds":["a"],"biometricKey":"\\\u0000"}`, "NUL"},
		"invalid UTF-8": {"{\"submissionIds\":[\"a\"],\"biometricKey\":\"\xff\"}", "UTF-8"},
	} {
		t.Run(name, func(t *testing.T) {
			document := apitest.RequireProblem(t, mira.Post("/auth/reauth", testCase.body), http.StatusBadRequest, "malformed_request")

			assert.Contains(t, document.Detail, testCase.expectedDetail)
		})
	}
}

func TestTextThatResemblesANULEscapeIsAccepted(t *testing.T) {
	_, mira := newSignedInUser(t)

	response := mira.Post("/me/password", api.PasswordChange{CurrentPassword: apitest.Password, NewPassword: `path\u0000\to`})

	apitest.RequireStatus(t, response, http.StatusNoContent)
}

func TestBodyOverOneMegabyteIsRefused(t *testing.T) {
	_, mira := newSignedInUser(t)
	body := `{"submissionIds":["a"],"biometricKey":"` + strings.Repeat("k", 1<<20) + `"}`

	for name, reader := range map[string]io.Reader{
		"declared length": strings.NewReader(body),
		"chunked":         io.MultiReader(strings.NewReader(body)),
	} {
		t.Run(name, func(t *testing.T) {
			request := mira.NewRequest(http.MethodPost, "/auth/reauth", reader)
			request.Header.Set("Content-Type", "application/json")

			document := apitest.RequireProblem(t, mira.Do(request), http.StatusRequestEntityTooLarge, "too_large")

			assert.Contains(t, document.Detail, "1 MB")
		})
	}
}
