package apitest

import (
	"bytes"
	"context"
	"encoding/json"
	"io"
	"net/http"
	"net/url"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"countersign/internal/auth"
	"countersign/internal/httpapi/api"
)

var httpClient = &http.Client{
	CheckRedirect: func(*http.Request, []*http.Request) error { return http.ErrUseLastResponse },
}

// Client sends requests in one session of one user.
type Client struct {
	auth.Tokens
	UserID string
	Email  string

	server *Server
}

// Response is a response that has been read and checked against openapi.yaml.
type Response struct {
	Status int
	Header http.Header
	Body   []byte
}

// NewSession returns a client for another session of the same user.
func (c *Client) NewSession() *Client {
	c.server.t.Helper()
	tokens, err := c.server.Auth.StartSession(context.Background(), c.UserID, "Test phone")
	require.NoError(c.server.t, err)
	return &Client{Tokens: tokens, UserID: c.UserID, Email: c.Email, server: c.server}
}

// WithAccessToken returns a copy of the client that sends accessToken.
func (c *Client) WithAccessToken(accessToken string) *Client {
	client := *c
	client.AccessToken = accessToken
	return &client
}

// GetReauthToken confirms the user's identity for submissionIDs with the session's biometric key.
func (c *Client) GetReauthToken(submissionIDs ...string) string {
	c.server.t.Helper()
	response := c.Post("/auth/reauth", api.ReauthRequest{SubmissionIds: submissionIDs, BiometricKey: &c.BiometricKey})
	return Decode[api.ReauthGrant](c.server.t, response, http.StatusOK).ReauthToken
}

// Get sends a GET request. path may have a query string.
func (c *Client) Get(path string) Response {
	c.server.t.Helper()
	return c.Send(http.MethodGet, path, nil)
}

// Post sends a POST request; see NewRequest for body.
func (c *Client) Post(path string, body any) Response {
	c.server.t.Helper()
	return c.Send(http.MethodPost, path, body)
}

// Send sends a request; see NewRequest for body.
func (c *Client) Send(method, path string, body any) Response {
	c.server.t.Helper()
	return c.Do(c.NewRequest(method, path, body))
}

// NewRequest builds an authorized request. body is nil, a url.Values form, a string of JSON text,
// an io.Reader whose Content-Type the caller sets, or a value to encode as JSON.
func (c *Client) NewRequest(method, path string, body any) *http.Request {
	c.server.t.Helper()
	reader, contentType := encodeBody(c.server.t, body)
	request, err := http.NewRequestWithContext(context.Background(), method, c.server.URL+path, reader)
	require.NoError(c.server.t, err)
	if contentType != "" {
		request.Header.Set("Content-Type", contentType)
	}
	if c.AccessToken != "" {
		request.Header.Set("Authorization", "Bearer "+c.AccessToken)
	}
	return request
}

// Do sends request without following redirects.
func (c *Client) Do(request *http.Request) Response {
	t := c.server.t
	t.Helper()
	httpResponse, err := httpClient.Do(request)
	require.NoError(t, err)
	defer func() { _ = httpResponse.Body.Close() }()
	body, err := io.ReadAll(httpResponse.Body)
	require.NoError(t, err)

	response := Response{Status: httpResponse.StatusCode, Header: httpResponse.Header, Body: body}
	assert.NoError(t, validateResponse(request, response), "%s %s does not match openapi.yaml", request.Method, request.URL.Path)
	return response
}

// Decode requires the status expectedStatus and returns the JSON body.
func Decode[Body any](t testing.TB, response Response, expectedStatus int) Body {
	t.Helper()
	RequireStatus(t, response, expectedStatus)
	var body Body
	require.NoError(t, json.Unmarshal(response.Body, &body))
	return body
}

// RequireStatus requires the status expectedStatus, and shows the body if it differs.
func RequireStatus(t testing.TB, response Response, expectedStatus int) {
	t.Helper()
	require.Equal(t, expectedStatus, response.Status, "body: %.2000s", response.Body)
}

// RequireProblem requires a problem document with the given status and code, and returns it.
func RequireProblem(t testing.TB, response Response, expectedStatus int, expectedCode string) api.Problem {
	t.Helper()
	document := Decode[api.Problem](t, response, expectedStatus)
	require.Equal(t, expectedCode, string(document.Code), "detail: %s", document.Detail)
	return document
}

func encodeBody(t testing.TB, body any) (reader io.Reader, contentType string) {
	t.Helper()
	switch value := body.(type) {
	case nil:
		return nil, ""
	case url.Values:
		return strings.NewReader(value.Encode()), "application/x-www-form-urlencoded"
	case string:
		return strings.NewReader(value), "application/json"
	case io.Reader:
		return value, ""
	default:
		encoded, err := json.Marshal(value)
		require.NoError(t, err)
		return bytes.NewReader(encoded), "application/json"
	}
}
