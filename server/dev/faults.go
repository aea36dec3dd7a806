package main

import (
	"encoding/json"
	"net/http"
	"net/http/httptest"
	"strings"
	"sync/atomic"
	"time"

	"countersign/internal/httpapi/api"
)

const oldVersion = "0.9.0"

// faults are the switches of one organization. Each stays on until it is turned off.
type faults struct {
	// Unauthorized refuses every access token and refresh token, as after a remote sign-out.
	Unauthorized bool `json:"unauthorized"`
	// ServerError answers every request with 500.
	ServerError bool `json:"serverError"`
	DelayMs     int  `json:"delayMs"`
	// Unreachable closes the connection without handling the request.
	Unreachable bool `json:"unreachable"`
	// DropResponse commits a submission, then closes the connection without a response.
	DropResponse bool `json:"dropResponse"`
	// OldVersion makes /version report a version below the app's minimum.
	OldVersion bool `json:"oldVersion"`
}

// faultInjector wraps the real handler of one organization.
type faultInjector struct {
	next             http.Handler
	basePath         string
	organizationName string
	current          atomic.Value
}

func (f *faultInjector) getFaults() faults {
	current, _ := f.current.Load().(faults)
	return current
}

func (f *faultInjector) showFaults(writer http.ResponseWriter, _ *http.Request) {
	writeJSON(writer, http.StatusOK, "application/json", f.getFaults())
}

// replaceFaults turns off every switch that the body does not name.
func (f *faultInjector) replaceFaults(writer http.ResponseWriter, request *http.Request) {
	decoder := json.NewDecoder(request.Body)
	decoder.DisallowUnknownFields()
	var replacement faults
	if err := decoder.Decode(&replacement); err != nil {
		http.Error(writer, err.Error(), http.StatusBadRequest)
		return
	}
	f.current.Store(replacement)
	f.showFaults(writer, request)
}

func (f *faultInjector) ServeHTTP(writer http.ResponseWriter, request *http.Request) {
	current := f.getFaults()
	path := strings.TrimPrefix(request.URL.Path, f.basePath)
	select {
	case <-time.After(time.Duration(current.DelayMs) * time.Millisecond):
	case <-request.Context().Done():
		return
	}

	switch {
	case current.Unreachable:
		panic(http.ErrAbortHandler)
	case current.ServerError:
		writeProblem(writer, http.StatusInternalServerError, api.ProblemCodeInternalError, "The server ran into a problem. Try again in a moment.")
	case current.Unauthorized && path == "/auth/refresh":
		writeJSON(writer, http.StatusBadRequest, "application/json",
			api.OAuthError{Error: api.OAuthErrorErrorInvalidGrant, ErrorDescription: "The session has ended. Sign in again."})
	case current.Unauthorized && request.Header.Get("Authorization") != "":
		writeProblem(writer, http.StatusUnauthorized, api.ProblemCodeInvalidToken, "Your session has ended. Sign in again.")
	case current.OldVersion && path == "/version":
		writeJSON(writer, http.StatusOK, "application/json", api.ServerVersion{Version: oldVersion, Name: f.organizationName})
	case current.DropResponse && path == "/submissions":
		f.next.ServeHTTP(httptest.NewRecorder(), request)
		panic(http.ErrAbortHandler)
	default:
		f.next.ServeHTTP(writer, request)
	}
}

func writeProblem(writer http.ResponseWriter, status int, code api.ProblemCode, detail string) {
	writeJSON(writer, status, "application/problem+json", api.Problem{Title: http.StatusText(status), Status: status, Code: code, Detail: detail})
}

func writeJSON(writer http.ResponseWriter, status int, contentType string, body any) {
	writer.Header().Set("Content-Type", contentType)
	writer.Header().Set("Cache-Control", "no-store")
	writer.WriteHeader(status)
	_ = json.NewEncoder(writer).Encode(body)
}
