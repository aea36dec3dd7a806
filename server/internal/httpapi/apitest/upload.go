package apitest

import (
	"bytes"
	"maps"
	"mime/multipart"
	"net/http"
	"slices"
	"testing"

	"github.com/stretchr/testify/require"
)

// Upload is the form of POST /attachments.
type Upload struct {
	// Fields holds id, kind and durationSec.
	Fields   map[string]string
	FileName string
	Content  []byte
}

// NewDocumentUpload returns the upload of a document.
func NewDocumentUpload(id string, content []byte) Upload {
	return Upload{Fields: map[string]string{"id": id, "kind": "document"}, FileName: "note.txt", Content: content}
}

// Encode returns the multipart body and its content type. The file precedes the fields, which is
// the harder order for a streaming server.
func (u Upload) Encode(t testing.TB) (body []byte, contentType string) {
	t.Helper()
	var buffer bytes.Buffer
	form := multipart.NewWriter(&buffer)
	part, err := form.CreateFormFile("file", u.FileName)
	require.NoError(t, err)
	_, err = part.Write(u.Content)
	require.NoError(t, err)
	for _, name := range slices.Sorted(maps.Keys(u.Fields)) {
		require.NoError(t, form.WriteField(name, u.Fields[name]))
	}
	require.NoError(t, form.Close())
	return buffer.Bytes(), form.FormDataContentType()
}

// Upload sends POST /attachments.
func (c *Client) Upload(upload Upload) Response {
	c.server.t.Helper()
	body, contentType := upload.Encode(c.server.t)
	request := c.NewRequest(http.MethodPost, "/attachments", bytes.NewReader(body))
	request.Header.Set("Content-Type", contentType)
	return c.Do(request)
}
