package httpapi_test

import (
	"bytes"
	"io/fs"
	"net/http"
	"path/filepath"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"countersign/internal/attachment"
	"countersign/internal/httpapi/api"
	"countersign/internal/httpapi/apitest"
)

var (
	jpegContent = []byte("\xff\xd8\xff\xe0\x00\x10JFIF\x00 photo")
	aacContent  = []byte("\x00\x00\x00\x18ftypmp42\x00\x00\x00\x00isommp42 voice")
)

func (o *organization) uploadFile(user *apitest.Client, upload apitest.Upload) api.Attachment {
	o.t.Helper()
	return apitest.Decode[api.Attachment](o.t, user.Upload(upload), http.StatusCreated)
}

func (o *organization) uploadText(user *apitest.Client, id, text string) api.Attachment {
	o.t.Helper()
	return o.uploadFile(user, apitest.NewDocumentUpload(id, []byte(text)))
}

func (o *organization) downloadFile(user *apitest.Client, id string) apitest.Response {
	o.t.Helper()
	response := user.Get("/attachments/" + id)
	apitest.RequireStatus(o.t, response, http.StatusOK)
	return response
}

// countStoredFiles includes temporary files.
func (o *organization) countStoredFiles() int {
	o.t.Helper()
	fileCount := 0
	root := filepath.Join(o.Config.DataDirectory, attachment.DirectoryName)
	require.NoError(o.t, filepath.WalkDir(root, func(_ string, entry fs.DirEntry, err error) error {
		if err == nil && !entry.IsDir() {
			fileCount++
		}
		return err
	}))
	return fileCount
}

func TestSubmittedPhotoAndVoiceNoteReturnWithTheirTypesAndBytes(t *testing.T) {
	o := newOrganization(t)
	o.uploadFile(o.tomas, apitest.Upload{Fields: map[string]string{"id": "a-photo", "kind": "photo"}, FileName: "dent.png", Content: jpegContent})
	o.uploadFile(o.tomas, apitest.Upload{Fields: map[string]string{"id": "b-voice", "kind": "voice", "durationSec": "10"}, Content: aacContent})

	result := o.submit(o.tomas, mergeObjects(newPurchaseSubmission(), object{"attachmentIds": []string{"a-photo", "b-voice"}}))

	assert.Equal(t, []api.Attachment{
		{ID: "a-photo", Kind: "photo", FileName: "dent.png", MimeType: "image/jpeg", SizeBytes: int64(len(jpegContent))},
		{ID: "b-voice", Kind: "voice", FileName: "voice.mp4", MimeType: "audio/mp4", SizeBytes: int64(len(aacContent)), DurationSec: new(10)},
	}, o.getInstance(o.mira, result.InstanceID).Attachments)
	assert.Equal(t, jpegContent, o.downloadFile(o.mira, "a-photo").Body)
	assert.Equal(t, aacContent, o.downloadFile(o.mira, "b-voice").Body)
}

func TestConcurrentRepeatsOfAnUploadStoreOneFile(t *testing.T) {
	o := newOrganization(t)
	var group sync.WaitGroup

	for range 8 {
		group.Go(func() {
			assert.Equal(t, http.StatusCreated, o.tomas.Upload(apitest.NewDocumentUpload("note", []byte("text"))).Status)
		})
	}
	group.Wait()

	assert.Equal(t, 1, o.countStoredFiles())
	assert.Equal(t, "text", string(o.downloadFile(o.tomas, "note").Body))
}

func TestRepeatAfterSubmissionReturnsTheFirstResponse(t *testing.T) {
	o := newOrganization(t)
	first := o.uploadText(o.tomas, "note", "text")
	o.startPurchase(object{"quote": []string{"note"}})

	assert.Equal(t, first, o.uploadText(o.tomas, "note", "text"))
}

func TestUploadIDCannotBeReusedForOtherContentOrByAnotherUser(t *testing.T) {
	o := newOrganization(t)
	o.uploadText(o.tomas, "note", "text")

	apitest.RequireProblem(t, o.tomas.Upload(apitest.NewDocumentUpload("note", []byte("other"))), http.StatusConflict, "idempotency_conflict")
	apitest.RequireProblem(t, o.mira.Upload(apitest.NewDocumentUpload("note", []byte("text"))), http.StatusConflict, "idempotency_conflict")

	assert.Equal(t, "text", string(o.downloadFile(o.tomas, "note").Body))
	assert.Equal(t, 1, o.countStoredFiles())
}

func TestUploadAtTheSizeLimitIsAccepted(t *testing.T) {
	o := newOrganization(t)

	uploaded := o.uploadFile(o.tomas, apitest.NewDocumentUpload("large", make([]byte, attachment.MaxSizeBytes)))

	assert.EqualValues(t, 20*1024*1024, uploaded.SizeBytes)
}

func TestUploadOverTheSizeLimitIsRefused(t *testing.T) {
	o := newOrganization(t)

	response := o.tomas.Upload(apitest.NewDocumentUpload("large", make([]byte, attachment.MaxSizeBytes+1)))

	assert.Contains(t, apitest.RequireProblem(t, response, http.StatusRequestEntityTooLarge, "too_large").Detail, "20 MB")
	assert.Zero(t, o.countStoredFiles())
}

func TestUploadWithInvalidFieldsLeavesNoFile(t *testing.T) {
	o := newOrganization(t)

	for _, fields := range []map[string]string{
		{"kind": "photo"},
		{"id": "../note", "kind": "photo"},
		{"id": strings.Repeat("a", 65), "kind": "photo"},
		{"id": "note", "kind": "video"},
		{"id": "note", "kind": "voice", "durationSec": "-1"},
		{"id": "note", "kind": "photo", "caption": "text"},
		{"id": "note", "kind": "photo", "file": "second file"},
	} {
		response := o.tomas.Upload(apitest.Upload{Fields: fields, Content: jpegContent})

		apitest.RequireProblem(t, response, http.StatusBadRequest, "malformed_request")
		assert.Zero(t, o.countStoredFiles(), fields)
	}
}

func TestEmptyFileIsRefused(t *testing.T) {
	o := newOrganization(t)

	apitest.RequireProblem(t, o.tomas.Upload(apitest.NewDocumentUpload("note", nil)), http.StatusUnprocessableEntity, "validation_failed")
}

func TestTruncatedUploadLeavesNoFile(t *testing.T) {
	o := newOrganization(t)
	body, contentType := apitest.NewDocumentUpload("note", make([]byte, 100_000)).Encode(t)
	request := o.tomas.NewRequest(http.MethodPost, "/attachments", bytes.NewReader(body[:len(body)/2]))
	request.Header.Set("Content-Type", contentType)

	apitest.RequireProblem(t, o.tomas.Do(request), http.StatusBadRequest, "malformed_request")

	assert.Zero(t, o.countStoredFiles())
}

func TestDownloadServesAnUncompressedRange(t *testing.T) {
	o := newOrganization(t)
	o.uploadText(o.tomas, "note", strings.Repeat("0123456789", 1000))
	request := o.tomas.NewRequest(http.MethodGet, "/attachments/note", nil)
	request.Header.Set("Range", "bytes=2000-4999")
	request.Header.Set("Accept-Encoding", "gzip")

	response := o.tomas.Do(request)

	apitest.RequireStatus(t, response, http.StatusPartialContent)
	assert.Equal(t, "bytes 2000-4999/10000", response.Header.Get("Content-Range"))
	assert.Equal(t, strings.Repeat("0123456789", 300), string(response.Body))
}

func TestMarkupIsNeverServedAsAPage(t *testing.T) {
	o := newOrganization(t)

	for id, content := range map[string]string{
		"html":          "<!doctype html><p>text</p>",
		"svg":           `<svg xmlns="http://www.w3.org/2000/svg"></svg>`,
		"commented-svg": `<?xml version="1.0"?><!--` + strings.Repeat(" ", 5000) + `--><svg xmlns="http://www.w3.org/2000/svg"></svg>`,
	} {
		o.uploadText(o.tomas, id, content)

		header := o.downloadFile(o.tomas, id).Header
		assert.Equal(t, "application/octet-stream", header.Get("Content-Type"), id)
		assert.Equal(t, "attachment; filename=note.txt", header.Get("Content-Disposition"), id)
		assert.Equal(t, "nosniff", header.Get("X-Content-Type-Options"), id)
	}
}

func TestUploadIsPrivateUntilSubmitted(t *testing.T) {
	o := newOrganization(t)
	o.uploadText(o.tomas, "note", "text")

	response := o.mira.Get("/attachments/note")

	o.requireNotFound(response)
	assert.Equal(t, o.mira.Get("/attachments/missing").Body, response.Body)
}

func TestOutsiderCannotDownloadASubmittedFile(t *testing.T) {
	o := newOrganization(t)
	o.uploadText(o.tomas, "note", "text")
	o.startPurchase(object{"quote": []string{"note"}})

	o.requireNotFound(o.otto.Get("/attachments/note"))
}

func TestFileOfARestrictedFieldReachesOnlyItsGroups(t *testing.T) {
	o := newOrganization(t)
	o.uploadText(o.tomas, "statement", "text")
	o.startBoardApproval(object{"bankFiles": []string{"statement"}})

	o.downloadFile(o.zoe, "statement")
	o.requireNotFound(o.ben.Get("/attachments/statement"))
}

func TestOnlyUnreferencedUploadsExpireAfter30Days(t *testing.T) {
	o := newOrganization(t)
	o.uploadText(o.tomas, "expired", "text")
	o.uploadText(o.tomas, "submitted", "text")
	o.startPurchase(object{"quote": []string{"submitted"}})
	o.advanceTime(2 * 24 * time.Hour)
	o.uploadText(o.tomas, "recent", "text")
	o.advanceTime(29 * 24 * time.Hour)

	require.NoError(t, o.Attachments.DeleteExpired(t.Context()))

	o.requireNotFound(o.tomas.Get("/attachments/expired"))
	o.downloadFile(o.tomas, "submitted")
	o.downloadFile(o.tomas, "recent")
	assert.Equal(t, 2, o.countStoredFiles())
}

func TestExpiredUploadCanBeUploadedAgain(t *testing.T) {
	o := newOrganization(t)
	o.uploadText(o.tomas, "note", "text")
	o.advanceTime(31 * 24 * time.Hour)
	require.NoError(t, o.Attachments.DeleteExpired(t.Context()))

	o.uploadText(o.tomas, "note", "text")

	assert.Equal(t, "text", string(o.downloadFile(o.tomas, "note").Body))
}
