package main

import (
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

// faultFixture counts the requests that reach the real handler.
type faultFixture struct {
	injector     *faultInjector
	handledCount int
}

func newFaultFixture(t *testing.T, switches string) *faultFixture {
	t.Helper()
	fixture := &faultFixture{}
	fixture.injector = &faultInjector{
		basePath: "/harbor",
		next:     http.HandlerFunc(func(http.ResponseWriter, *http.Request) { fixture.handledCount++ }),
	}
	require.Equal(t, http.StatusOK, fixture.putFaults(t, switches))
	return fixture
}

func (f *faultFixture) putFaults(t *testing.T, switches string) int {
	response := httptest.NewRecorder()
	f.injector.replaceFaults(response, httptest.NewRequestWithContext(t.Context(), http.MethodPut, "/", strings.NewReader(switches)))
	return response.Code
}

func (f *faultFixture) send(t *testing.T, path string) *httptest.ResponseRecorder {
	request := httptest.NewRequestWithContext(t.Context(), http.MethodPost, "/harbor"+path, nil)
	request.Header.Set("Authorization", "Bearer token")
	response := httptest.NewRecorder()
	f.injector.ServeHTTP(response, request)
	return response
}

func TestFaultReplacesTheResponse(t *testing.T) {
	for _, testCase := range []struct{ switches, path, expectedText string }{
		{`{"serverError":true}`, "/tasks", "internal_error"},
		{`{"unauthorized":true}`, "/tasks", "invalid_token"},
		{`{"unauthorized":true}`, "/auth/refresh", "invalid_grant"},
		{`{"oldVersion":true}`, "/version", "0.9.0"},
	} {
		fixture := newFaultFixture(t, testCase.switches)

		assert.Contains(t, fixture.send(t, testCase.path).Body.String(), testCase.expectedText)
		assert.Zero(t, fixture.handledCount)
	}
}

func TestUnreachableAbortsBeforeTheHandler(t *testing.T) {
	fixture := newFaultFixture(t, `{"unreachable":true}`)

	assert.PanicsWithValue(t, http.ErrAbortHandler, func() { fixture.send(t, "/submissions") })
	assert.Zero(t, fixture.handledCount)
}

func TestDropResponseAbortsAfterTheHandler(t *testing.T) {
	fixture := newFaultFixture(t, `{"dropResponse":true}`)

	assert.PanicsWithValue(t, http.ErrAbortHandler, func() { fixture.send(t, "/submissions") })
	assert.Equal(t, 1, fixture.handledCount)
}

func TestDelayPostponesTheResponse(t *testing.T) {
	fixture := newFaultFixture(t, `{"delayMs":30}`)
	startedAt := time.Now()

	fixture.send(t, "/tasks")

	assert.GreaterOrEqual(t, time.Since(startedAt), 30*time.Millisecond)
}

func TestPutTurnsUnnamedFaultsOff(t *testing.T) {
	fixture := newFaultFixture(t, `{"serverError":true}`)

	fixture.putFaults(t, `{"oldVersion":true}`)

	assert.Equal(t, faults{OldVersion: true}, fixture.injector.getFaults())
}

func TestMisspelledFaultIsRefused(t *testing.T) {
	assert.Equal(t, http.StatusBadRequest, newFaultFixture(t, `{}`).putFaults(t, `{"offline":true}`))
}

func TestOnlyLoopbackURLsBelongToThePreview(t *testing.T) {
	for rawURL, expected := range map[string]bool{
		"http://localhost:8082/callback": true,
		"http://127.0.0.1:8082":          true,
		"http://[::1]:8082":              true,
		"http://localhost.example":       false,
		"http://localhost@other.example": false,
		"":                               false,
	} {
		assert.Equal(t, expected, isLoopbackURL(rawURL), rawURL)
	}
}
