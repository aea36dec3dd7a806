package httpapi_test

import (
	"net/http"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"countersign/internal/app"
	"countersign/internal/httpapi/api"
	"countersign/internal/httpapi/apitest"
)

func failSignIns(t *testing.T, server *apitest.Server, email string, count int) {
	t.Helper()
	for range count {
		apitest.RequireStatus(t, server.SubmitSignIn(email, "wrong password"), http.StatusUnauthorized)
	}
}

func submitSignInFrom(server *apitest.Server, forwardedAddress, email, password string) apitest.Response {
	request := server.Anonymous.NewRequest(http.MethodPost, "/auth/authorize", apitest.NewSignInForm(email, password))
	request.Header.Set("X-Forwarded-For", forwardedAddress)
	return server.Anonymous.Do(request)
}

func trustLoopbackProxy(options *app.Options) {
	options.Config.TrustedProxies = []string{"127.0.0.1"}
}

func TestSignInPageHasOneFormWithEmailAndPassword(t *testing.T) {
	server := apitest.NewServer(t)

	response := server.Anonymous.Get("/auth/authorize?" + apitest.NewAuthorizationParameters().Encode())

	apitest.RequireStatus(t, response, http.StatusOK)
	assert.Equal(t, 1, strings.Count(string(response.Body), "<form"))
	for _, expected := range []string{"Harbor Logistics", `name="email"`, `name="password"`, `name="state" value="app state"`} {
		assert.Contains(t, string(response.Body), expected)
	}
}

func TestSignInPageKeepsParametersAsText(t *testing.T) {
	server := apitest.NewServer(t)
	parameters := apitest.NewAuthorizationParameters()
	parameters.Set("state", `"><b>x</b>`)
	parameters.Set("login_hint", `"><b>x</b>`)

	response := server.Anonymous.Get("/auth/authorize?" + parameters.Encode())

	apitest.RequireStatus(t, response, http.StatusOK)
	assert.NotContains(t, string(response.Body), "<b>")
}

func TestSignInRedirectsToTheAppWithCodeAndState(t *testing.T) {
	server, _ := newSignedInUser(t)

	location := server.ParseRedirect(server.SubmitSignIn(" Mira@Example.com ", apitest.Password))

	assert.True(t, strings.HasPrefix(location.String(), "app.countersign://auth/callback?code="), location)
	assert.Equal(t, "app state", location.Query().Get("state"))
}

func TestSignInSetsNoCookie(t *testing.T) {
	server, mira := newSignedInUser(t)

	response := server.SubmitSignIn(mira.Email, apitest.Password)

	apitest.RequireStatus(t, response, http.StatusSeeOther)
	assert.Empty(t, response.Header.Values("Set-Cookie"))
}

func TestInvalidAuthorizationRequestIsNeverRedirected(t *testing.T) {
	server, mira := newSignedInUser(t)

	for _, testCase := range []struct{ name, value string }{
		{"client_id", "other-app"},
		{"redirect_uri", "https://other.example/callback"},
		{"redirect_uri", "http://127.0.0.1:8082/callback"},
		{"redirect_uri", "app.countersign://auth/callback/other"},
		{"response_type", "token"},
		{"code_challenge_method", "plain"},
		{"code_challenge", ""},
		{"state", strings.Repeat("s", 513)},
	} {
		t.Run(testCase.name, func(t *testing.T) {
			form := apitest.NewSignInForm(mira.Email, apitest.Password)
			form.Set(testCase.name, testCase.value)

			apitest.RequireStatus(t, server.Anonymous.Get("/auth/authorize?"+form.Encode()), http.StatusBadRequest)
			apitest.RequireStatus(t, server.Anonymous.Post("/auth/authorize", form), http.StatusBadRequest)
		})
	}
}

func TestFailedSignInDoesNotRevealWhetherTheAccountExists(t *testing.T) {
	server, mira := newSignedInUser(t)

	wrongPassword := server.SubmitSignIn(mira.Email, "wrong password")
	unknownEmail := server.SubmitSignIn("nobody@example.com", "wrong password")

	assert.Equal(t, wrongPassword.Status, unknownEmail.Status)
	assert.Equal(t, string(wrongPassword.Body), strings.ReplaceAll(string(unknownEmail.Body), "nobody@", "mira@"))
}

func TestSignInRefusesASuffixAfterA72BytePassword(t *testing.T) {
	server, mira := newSignedInUser(t)
	password := strings.Repeat("p", 72)
	apitest.RequireStatus(t, mira.Post("/me/password", api.PasswordChange{CurrentPassword: apitest.Password, NewPassword: password}), http.StatusNoContent)

	apitest.RequireStatus(t, server.SubmitSignIn(mira.Email, password+"x"), http.StatusUnauthorized)
	apitest.RequireStatus(t, server.SubmitSignIn(mira.Email, password), http.StatusSeeOther)
}

func TestTenFailuresBlockTheRightPasswordToo(t *testing.T) {
	server, mira := newSignedInUser(t)
	failSignIns(t, server, mira.Email, 10)

	response := server.SubmitSignIn(mira.Email, apitest.Password)

	apitest.RequireStatus(t, response, http.StatusTooManyRequests)
	assert.Equal(t, "900", response.Header.Get("Retry-After"))
	assert.Contains(t, string(response.Body), "10 in 15 minutes")
}

func TestRateLimitWindowSlides(t *testing.T) {
	server, mira := newSignedInUser(t)
	failSignIns(t, server, mira.Email, 1)
	server.AdvanceClock(14 * time.Minute)
	failSignIns(t, server, mira.Email, 9)
	server.AdvanceClock(time.Minute)

	failSignIns(t, server, mira.Email, 1)

	apitest.RequireStatus(t, server.SubmitSignIn(mira.Email, "wrong password"), http.StatusTooManyRequests)
}

func TestRateLimitOfOneAccountLeavesOthersAlone(t *testing.T) {
	server, mira := newSignedInUser(t)

	failSignIns(t, server, "nobody@example.com", 10)

	apitest.RequireStatus(t, server.SubmitSignIn(mira.Email, apitest.Password), http.StatusSeeOther)
}

func TestRateLimitHoldsForParallelSignIns(t *testing.T) {
	server, mira := newSignedInUser(t)
	statuses := make([]int, 30)

	var requests sync.WaitGroup
	for index := range statuses {
		requests.Go(func() { statuses[index] = server.SubmitSignIn(mira.Email, "wrong password").Status })
	}
	requests.Wait()

	countByStatus := map[int]int{}
	for _, status := range statuses {
		countByStatus[status]++
	}
	assert.Equal(t, map[int]int{http.StatusUnauthorized: 10, http.StatusTooManyRequests: 20}, countByStatus)
}

func TestReplicasShareTheRateLimit(t *testing.T) {
	server, mira := newSignedInUser(t)
	replica := apitest.NewServer(t, func(options *app.Options) { options.Config = server.Config })

	failSignIns(t, server, mira.Email, 10)

	apitest.RequireStatus(t, replica.SubmitSignIn(mira.Email, apitest.Password), http.StatusTooManyRequests)
}

func TestForwardedAddressIsIgnoredWithoutATrustedProxy(t *testing.T) {
	server, mira := newSignedInUser(t)
	failSignIns(t, server, mira.Email, 10)

	apitest.RequireStatus(t, submitSignInFrom(server, "192.0.2.1", mira.Email, apitest.Password), http.StatusTooManyRequests)
}

func TestRateLimitCountsEachAddressBehindATrustedProxy(t *testing.T) {
	server := apitest.NewServer(t, trustLoopbackProxy)
	mira := server.AddUser(apitest.User{Name: "Mira Okafor"})
	for range 10 {
		submitSignInFrom(server, "2001:db8:0:1::1", mira.Email, "wrong password")
	}

	sameSubscriber := submitSignInFrom(server, "2001:db8:0:1::2", mira.Email, apitest.Password)
	otherSubscriber := submitSignInFrom(server, "2001:db8:0:2::1", mira.Email, apitest.Password)

	require.Equal(t, http.StatusTooManyRequests, sameSubscriber.Status)
	require.Equal(t, http.StatusSeeOther, otherSubscriber.Status)
}
