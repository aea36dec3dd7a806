package httpapi_test

import (
	"compress/gzip"
	"io"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestInboxWithFormsIsCompressed(t *testing.T) {
	o := newOrganization(t)
	for range 5 {
		o.startPurchase()
	}
	request := o.mira.NewRequest(http.MethodGet, "/tasks?include=form", nil)
	// With this header set by the caller, the HTTP client leaves the body compressed.
	request.Header.Set("Accept-Encoding", "gzip")

	response, err := http.DefaultClient.Do(request)
	require.NoError(t, err)
	defer func() { _ = response.Body.Close() }()

	require.Equal(t, "gzip", response.Header.Get("Content-Encoding"))
	reader, err := gzip.NewReader(response.Body)
	require.NoError(t, err)
	body, err := io.ReadAll(reader)
	require.NoError(t, err)
	assert.JSONEq(t, string(o.mira.Get("/tasks?include=form").Body), string(body))
}
