package app_test

import (
	"crypto/sha256"
	"encoding/json"
	"fmt"
	"net/http"
	"net/url"
	"os"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"countersign/internal/app"
	"countersign/internal/httpapi/api"
	"countersign/internal/httpapi/apitest"
	"countersign/internal/store"
)

const releaseDirectory = "testdata/release-1.0.0"

// recording is what the released server answered. Users are named by the local part of their email.
type recording struct {
	RecordedAt       time.Time
	RefreshTokens    map[string]string
	AttachmentHashes map[string]string
	Submission       map[string]any
	SubmissionResult api.SubmissionResult
	Responses        []struct {
		User string
		Path string
		Body any
	}
}

// release is today's server on a copy of the released data directory, at the time of the recording.
type release struct {
	*apitest.Server
	recording
	t *testing.T
}

func openRelease(t *testing.T) *release {
	t.Helper()
	r := &release{t: t}
	content, err := os.ReadFile(releaseDirectory + "/recording.json")
	require.NoError(t, err)
	require.NoError(t, json.Unmarshal(content, &r.recording))
	r.Server = apitest.NewServer(t, func(options *app.Options) {
		require.NoError(t, os.CopyFS(options.Config.DataDirectory, os.DirFS(releaseDirectory+"/data")))
		options.Config.DatabaseURL = ""
		options.Now = func() time.Time { return r.RecordedAt }
	})
	return r
}

// resumeSession uses the refresh token that the user's phone held before the upgrade.
func (r *release) resumeSession(user string) *apitest.Client {
	r.t.Helper()
	response := r.Anonymous.Post("/auth/refresh", url.Values{"grant_type": {"refresh_token"}, "refresh_token": {r.RefreshTokens[user]}})
	return r.Anonymous.WithAccessToken(apitest.Decode[api.TokenGrant](r.t, response, http.StatusOK).AccessToken)
}

// removeAddedProperties deletes from the JSON value actual every property that recorded lacks.
func removeAddedProperties(actual, recorded any) {
	switch actual := actual.(type) {
	case map[string]any:
		recordedObject, _ := recorded.(map[string]any)
		for key, value := range actual {
			if recordedValue, isRecorded := recordedObject[key]; isRecorded {
				removeAddedProperties(value, recordedValue)
			} else {
				delete(actual, key)
			}
		}
	case []any:
		recordedArray, _ := recorded.([]any)
		for index := range min(len(actual), len(recordedArray)) {
			removeAddedProperties(actual[index], recordedArray[index])
		}
	}
}

func TestReleasedDatabaseGivesTheRecordedResponses(t *testing.T) {
	r := openRelease(t)
	require.NotEmpty(t, r.Responses)

	for _, recorded := range r.Responses {
		actual := apitest.Decode[any](t, r.resumeSession(recorded.User).Get(recorded.Path), http.StatusOK)

		removeAddedProperties(actual, recorded.Body)
		assert.Equal(t, recorded.Body, actual, "GET %s as %s", recorded.Path, recorded.User)
	}
}

func TestReleasedAttachmentsMatchTheirHashes(t *testing.T) {
	r := openRelease(t)
	uploader := r.resumeSession("tomas")
	require.NotEmpty(t, r.AttachmentHashes)

	for id, expectedHash := range r.AttachmentHashes {
		assert.Equal(t, expectedHash, fmt.Sprintf("%x", sha256.Sum256(uploader.Get("/attachments/"+id).Body)), id)
	}
}

func TestReleasedPasswordSignsIn(t *testing.T) {
	assert.NotEmpty(t, openRelease(t).GetAuthorizationCode("mira@example.com"))
}

func TestReleasedSubmissionIsRecognizedWhenRepeated(t *testing.T) {
	r := openRelease(t)

	response := r.resumeSession("tomas").Post("/submissions", r.Submission)

	assert.Equal(t, r.SubmissionResult, apitest.Decode[api.SubmissionResult](t, response, http.StatusCreated))
}

func TestReleasedParallelStepCompletesWithItsLastAnswer(t *testing.T) {
	priya := openRelease(t).resumeSession("priya")
	task := apitest.Decode[api.TaskPage](t, priya.Get("/tasks"), http.StatusOK).Items[0]

	response := priya.Post("/submissions", map[string]any{
		"id": store.NewID(), "definitionId": task.DefinitionID, "taskId": task.ID, "pathId": "sign", "values": map[string]any{},
	})

	assert.EqualValues(t, "Completed", apitest.Decode[api.SubmissionResult](t, response, http.StatusCreated).Status)
}

func TestReleasedSignatureCounterContinues(t *testing.T) {
	r := openRelease(t)

	response := r.resumeSession("tomas").Post("/submissions", map[string]any{
		"id": store.NewID(), "definitionId": "repair-order", "pathId": "submit", "values": map[string]any{"subject": "Pallet jack"},
	})

	expectedSignature := fmt.Sprintf("RO/%d/0006", r.RecordedAt.Year())
	assert.Equal(t, expectedSignature, apitest.Decode[api.SubmissionResult](t, response, http.StatusCreated).Signature)
}

func TestReleasedDeliveriesAreStillDue(t *testing.T) {
	r := openRelease(t)

	for _, kind := range []store.DeliveryKind{store.DeliveryNotificationMail, store.DeliveryInvitationMail, store.DeliveryWebhook} {
		ids, err := r.Outbox.ListDueIDs(t.Context(), kind)

		require.NoError(t, err)
		assert.NotEmpty(t, ids, kind)
	}
}
