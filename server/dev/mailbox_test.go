package main

import (
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"countersign/internal/mail"
)

func getMailboxPage(t *testing.T, box *mailbox, query string) string {
	t.Helper()
	recorder := httptest.NewRecorder()
	box.ServeHTTP(recorder, httptest.NewRequestWithContext(t.Context(), http.MethodGet, "/dev/mail"+query, nil))
	return recorder.Body.String()
}

func TestMailboxShowsTheSelectedMessage(t *testing.T) {
	box := &mailbox{}
	require.NoError(t, box.Send(t.Context(), mail.Message{Text: "first text"}))
	require.NoError(t, box.Send(t.Context(), mail.Message{Text: "second text"}))

	assert.Contains(t, getMailboxPage(t, box, ""), "second text")
	assert.Contains(t, getMailboxPage(t, box, "?number=1"), "first text")
}

func TestEmptyMailboxSaysHowToGetMail(t *testing.T) {
	assert.Contains(t, getMailboxPage(t, &mailbox{}, ""), "No mail yet")
}
