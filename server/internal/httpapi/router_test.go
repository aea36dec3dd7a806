package httpapi_test

import (
	"bytes"
	"fmt"
	"html"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"countersign/internal/app"
	"countersign/internal/httpapi/api"
	"countersign/internal/httpapi/apitest"
	"countersign/internal/page"
)

func usePublicURLWithBasePath(options *app.Options) {
	options.Config.PublicURL = "https://portal.example/apps/flow"
}

func TestVersionNamesTheOrganization(t *testing.T) {
	server := apitest.NewServer(t)

	version := apitest.Decode[api.ServerVersion](t, server.Anonymous.Get("/version"), http.StatusOK)

	assert.Equal(t, api.ServerVersion{Version: "1.0.0", Name: "Harbor Logistics"}, version)
}

func TestUnknownPathIsAProblemAndNeverARedirect(t *testing.T) {
	server := apitest.NewServer(t)

	for _, path := range []string{"/unknown", "/version/", "/assets/unknown.css", "/dev/faults"} {
		apitest.RequireProblem(t, server.Anonymous.Get(path), http.StatusNotFound, "not_found")
	}
}

func TestWrongMethodNamesTheAllowedOne(t *testing.T) {
	server := apitest.NewServer(t)

	response := server.Anonymous.Post("/version", nil)

	apitest.RequireProblem(t, response, http.StatusMethodNotAllowed, "method_not_allowed")
	assert.Equal(t, "GET", response.Header.Get("Allow"))
}

func TestInternalErrorIsLoggedAndNotSent(t *testing.T) {
	server, mira := newSignedInUser(t)
	assert.NoError(t, server.Store.Close())

	response := mira.Get("/me")

	document := apitest.RequireProblem(t, response, http.StatusInternalServerError, "internal_error")
	assert.NotContains(t, document.Detail, "closed")
	assert.Regexp(t, `"level":"ERROR".*`+response.Header.Get("X-Request-Id")+`.*database is closed`, server.GetLog())
}

func TestLogNamesTheRouteAndOmitsTheQuery(t *testing.T) {
	server, mira := newSignedInUser(t)

	mira.Get("/people?query=confidential")

	assert.Contains(t, server.GetLog(), `"route":"/people","status":200`)
	assert.NotContains(t, server.GetLog(), "confidential")
}

func TestEveryResponseHasSecurityHeaders(t *testing.T) {
	server := apitest.NewServer(t, usePublicURLWithBasePath)

	for _, path := range []string{"/", "/open", "/auth/authorize", "/auth/set-password", "/version", "/me", "/unknown"} {
		header := server.Anonymous.Get(path).Header

		assert.Equal(t, "no-store", header.Get("Cache-Control"), path)
		assert.Equal(t, "nosniff", header.Get("X-Content-Type-Options"), path)
		assert.Equal(t, "no-referrer", header.Get("Referrer-Policy"), path)
		assert.Contains(t, header.Get("Content-Security-Policy"), "frame-ancestors 'none'", path)
		assert.NotEmpty(t, header.Get("Strict-Transport-Security"), path)
	}
}

func TestOnlyLargeResponsesAreCompressed(t *testing.T) {
	server, mira := newSignedInUser(t)
	for index := range 20 {
		server.AddUser(apitest.User{Name: fmt.Sprintf("Colleague%d", index)})
	}

	// The HTTP client removes Content-Length from a response that it decompresses.
	large, small := mira.Get("/people"), mira.Get("/me")

	assert.Len(t, apitest.Decode[api.PersonPage](t, large, http.StatusOK).Items, 21)
	assert.Empty(t, large.Header.Get("Content-Length"))
	assert.Equal(t, "Accept-Encoding", large.Header.Get("Vary"))
	assert.NotEmpty(t, small.Header.Get("Content-Length"))
}

func TestShortAndLongAssetsArriveIntact(t *testing.T) {
	server := apitest.NewServer(t)

	for _, path := range []string{"assets/logo.svg", "assets/page.css", "assets/PlusJakartaSans-Bold.ttf"} {
		expected, err := page.Assets.ReadFile(path)

		assert.NoError(t, err)
		assert.True(t, bytes.Equal(expected, server.Anonymous.Get("/"+path).Body), path)
	}
}

func TestProxyMayKeepOrRemoveTheBasePath(t *testing.T) {
	server := apitest.NewServer(t, usePublicURLWithBasePath)

	for _, path := range []string{"/apps/flow", "/apps/flow/", "/apps/flow/version", "/version", "/apps/flow/assets/page.css"} {
		assert.Equal(t, http.StatusOK, server.Anonymous.Get(path).Status, path)
	}
}

func TestPagesLinkThroughTheBasePath(t *testing.T) {
	server := apitest.NewServer(t, usePublicURLWithBasePath)

	document := string(server.Anonymous.Get("/apps/flow/auth/authorize?" + apitest.NewAuthorizationParameters().Encode()).Body)

	assert.Contains(t, document, `action="/apps/flow/auth/authorize"`)
	assert.Contains(t, document, `href="/apps/flow/assets/page.css"`)
	assert.Contains(t, document, `href="/apps/flow/auth/forgot-password?`)
}

func TestPagesLinkToTheApp(t *testing.T) {
	server := apitest.NewServer(t, usePublicURLWithBasePath)
	const serverParameter = "server=https%3A%2F%2Fportal.example%2Fapps%2Fflow"

	for path, expectedURL := range map[string]string{
		"/":                           "app.countersign://connect?" + serverParameter,
		"/open?taskId=42":             "app.countersign://open?" + serverParameter + "&taskId=42",
		"/open?instanceId=7":          "app.countersign://open?instanceId=7&" + serverParameter,
		"/open?taskId=1%26server%3Dx": "app.countersign://open?" + serverParameter + "&taskId=1%26server%3Dx",
	} {
		assert.Contains(t, html.UnescapeString(string(server.Anonymous.Get(path).Body)), `href="`+expectedURL+`"`, path)
	}
}
