package systemtest_test

import (
	"bytes"
	"crypto/rand"
	"fmt"
	"io"
	"net/http"
	"net/url"
	"os"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"countersign/internal/app"
	"countersign/internal/engine"
	"countersign/internal/httpapi/api"
	"countersign/internal/httpapi/apitest"
	"countersign/internal/jobs/redistest"
	"countersign/internal/store"
)

const attachmentSizeBytes = 32 << 10

// installation is a prepared database and data directory. Its clients send their requests to the
// process that was started last.
type installation struct {
	*apitest.Server
	t           *testing.T
	environment []string
	// tomas reports to mira.
	tomas, mira *apitest.Client
}

func useSQLite(options *app.Options) { options.Config.DatabaseURL = "" }

func newInstallation(t *testing.T, configure ...func(*app.Options)) *installation {
	t.Helper()
	useRealClock := func(options *app.Options) { options.Now = time.Now }
	i := &installation{Server: apitest.NewServer(t, append(configure, useRealClock)...), t: t}
	i.mira = i.AddUser(apitest.User{Name: "Mira Okafor"})
	i.tomas = i.AddUser(apitest.User{Name: "Tomas Lind", Groups: []string{"staff"}, Manager: i.mira})
	source, err := os.ReadFile("testdata/damage-report.yaml")
	require.NoError(t, err)
	_, err = i.Engine.ApplyDefinitions(t.Context(), []engine.DefinitionFile{{Name: "damage-report.yaml", Source: source}})
	require.NoError(t, err)
	// An open connection would spare SQLite its crash recovery.
	require.NoError(t, i.Store.Close())

	i.environment = []string{
		"COUNTERSIGN_DATA_DIR=" + i.Config.DataDirectory,
		"COUNTERSIGN_DATABASE_URL=" + i.Config.DatabaseURL,
		"COUNTERSIGN_PUBLIC_URL=" + i.Config.PublicURL,
		"COUNTERSIGN_LISTEN_ADDR=127.0.0.1:0",
		"COUNTERSIGN_REDIS_URL=" + redistest.StartServer(t).URL,
	}
	return i
}

func (i *installation) configureMail(smtpURL string) {
	i.environment = append(i.environment, "COUNTERSIGN_SMTP_URL="+smtpURL, "COUNTERSIGN_MAIL_FROM=countersign@example.com")
}

func (i *installation) startServer() *process {
	i.t.Helper()
	server := startProcess(i.t, i.environment)
	i.URL = server.url
	return server
}

// report is a submission with one attachment. id is also its title and the id of the attachment.
type report struct {
	id      string
	content []byte
}

func newReport() report {
	content := make([]byte, attachmentSizeBytes)
	_, _ = rand.Read(content)
	return report{id: store.NewID(), content: content}
}

func (r report) buildSubmission() map[string]any {
	return map[string]any{
		"id": r.id, "definitionId": "damage-report", "pathId": "submit",
		"values": map[string]any{"subject": r.id, "photos": []string{r.id}},
	}
}

// sendReport returns nil only if the server acknowledged the upload and the submission.
func (i *installation) sendReport(r report) error {
	body, contentType := apitest.NewDocumentUpload(r.id, r.content).Encode(i.t)
	upload := i.tomas.NewRequest(http.MethodPost, "/attachments", bytes.NewReader(body))
	upload.Header.Set("Content-Type", contentType)
	if err := i.sendRequest(upload); err != nil {
		return err
	}
	return i.sendRequest(i.tomas.NewRequest(http.MethodPost, "/submissions", r.buildSubmission()))
}

// sendRequest returns a transport error, and fails the test on any response but 201.
func (i *installation) sendRequest(request *http.Request) error {
	response, err := http.DefaultClient.Do(request)
	if err != nil {
		return err
	}
	defer func() { _ = response.Body.Close() }()
	body, err := io.ReadAll(response.Body)
	if !assert.Equal(i.t, http.StatusCreated, response.StatusCode, "body: %s", body) {
		return fmt.Errorf("response status %d", response.StatusCode)
	}
	return err
}

func (i *installation) listInstances() []api.WorkflowInstance {
	i.t.Helper()
	var instances []api.WorkflowInstance
	for cursor := new(""); cursor != nil; {
		page := apitest.Decode[api.InstancePage](i.t, i.tomas.Get("/instances?limit=200&cursor="+url.QueryEscape(*cursor)), http.StatusOK)
		instances, cursor = append(instances, page.Items...), page.NextCursor
	}
	return instances
}

// requireWholeInstances checks that every instance stems from a different one of sent and has its
// history, attachment, task and a signature without a gap. It returns the report ids.
func (i *installation) requireWholeInstances(sent []report) []string {
	i.t.Helper()
	contentByID := map[string][]byte{}
	for _, r := range sent {
		contentByID[r.id] = r.content
	}
	var reportIDs, signatures, expectedSignatures []string
	for index, instance := range i.listInstances() {
		expectedContent, isExpected := contentByID[instance.Title]
		require.True(i.t, isExpected, "report %s is unknown or present twice", instance.Title)
		delete(contentByID, instance.Title)

		detail := apitest.Decode[api.InstanceDetail](i.t, i.tomas.Get("/instances/"+instance.ID), http.StatusOK)
		require.Len(i.t, detail.History, 1)
		require.Len(i.t, detail.Attachments, 1)
		require.True(i.t, bytes.Equal(expectedContent, i.mira.Get("/attachments/"+detail.Attachments[0].ID).Body), "attachment %s", instance.Title)

		reportIDs = append(reportIDs, instance.Title)
		signatures = append(signatures, instance.Signature)
		expectedSignatures = append(expectedSignatures, fmt.Sprintf("DR/%d/%04d", instance.StartedAt.Year(), index+1))
	}
	require.ElementsMatch(i.t, expectedSignatures, signatures)
	require.Equal(i.t, len(reportIDs), i.getInbox().TotalCount)
	return reportIDs
}

func (i *installation) getInbox() api.TaskPage {
	i.t.Helper()
	return apitest.Decode[api.TaskPage](i.t, i.mira.Get("/tasks"), http.StatusOK)
}

func listReportIDs(reports []report) []string {
	var ids []string
	for _, r := range reports {
		ids = append(ids, r.id)
	}
	return ids
}
