package systemtest_test

import (
	"net/http"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"countersign/internal/auth"
	"countersign/internal/engine"
	"countersign/internal/httpapi/api"
	"countersign/internal/httpapi/apitest"
	"countersign/internal/mail/mailtest"
	"countersign/internal/store"
	"countersign/internal/store/storetest"
	"countersign/internal/workflow"
)

// Without PostgreSQL these tests run two processes on one SQLite file.

// buildSubmissionRequest addresses a submission to replica.
func buildSubmissionRequest(user *apitest.Client, replica *process, submission map[string]any) *http.Request {
	request := user.NewRequest(http.MethodPost, "/submissions", submission)
	request.URL.Host = strings.TrimPrefix(replica.url, "http://")
	return request
}

// sendConcurrently returns the response statuses in the order of requests.
func sendConcurrently(user *apitest.Client, requests ...*http.Request) []int {
	statuses := make([]int, len(requests))
	var group sync.WaitGroup
	for index, request := range requests {
		group.Go(func() { statuses[index] = user.Do(request).Status })
	}
	group.Wait()
	return statuses
}

func TestReplicasApplyARepeatedSubmissionOnce(t *testing.T) {
	i := newInstallation(t)
	first, second := i.startServer(), i.startServer()
	reports := make([]report, 10)
	var requests []*http.Request
	for index := range reports {
		r := newReport()
		reports[index] = r
		apitest.RequireStatus(t, i.tomas.Upload(apitest.NewDocumentUpload(r.id, r.content)), http.StatusCreated)
		requests = append(requests,
			buildSubmissionRequest(i.tomas, first, r.buildSubmission()), buildSubmissionRequest(i.tomas, second, r.buildSubmission()))
	}

	for _, status := range sendConcurrently(i.tomas, requests...) {
		assert.Equal(t, http.StatusCreated, status)
	}

	assert.Len(t, i.requireWholeInstances(reports), len(reports))
}

func TestReplicasMakeOneTransitionForConflictingAnswers(t *testing.T) {
	i := newInstallation(t)
	first, second := i.startServer(), i.startServer()
	for range 10 {
		require.NoError(t, i.sendReport(newReport()))
		task := i.getInbox().Items[0]
		buildAnswer := func(pathID string) map[string]any {
			return map[string]any{"id": store.NewID(), "definitionId": task.DefinitionID, "taskId": task.ID, "pathId": pathID, "values": map[string]any{}}
		}

		statuses := sendConcurrently(i.mira,
			buildSubmissionRequest(i.mira, first, buildAnswer("accept")), buildSubmissionRequest(i.mira, second, buildAnswer("reject")))

		assert.ElementsMatch(t, []int{http.StatusCreated, http.StatusConflict}, statuses)
		assert.Len(t, apitest.Decode[api.InstanceDetail](t, i.tomas.Get("/instances/"+task.InstanceID), http.StatusOK).History, 2)
	}
}

func TestReplicasSendEachMailAndReminderOnce(t *testing.T) {
	const taskCount = 10
	i := newInstallation(t)
	smtp := mailtest.StartServer(t)
	i.configureMail(smtp.URL)
	database := storetest.OpenWithOptions(t, store.Options{DataDir: i.Config.DataDirectory, DatabaseURL: i.Config.DatabaseURL})
	pastEngine := engine.New(engine.Options{Store: database, Now: func() time.Time { return time.Now().Add(-48 * time.Hour) }})
	for range taskCount {
		_, err := pastEngine.Submit(t.Context(), auth.Caller{UserID: i.tomas.UserID, Groups: []string{"staff"}}, engine.Submission{
			ID: store.NewID(), DefinitionID: "damage-report", PathID: "submit", Values: workflow.Values{"subject": []byte(`"Dent"`)},
		})
		require.NoError(t, err)
	}

	i.startServer()
	i.startServer()

	waitUntil(t, "every mail is sent", func() bool {
		pendingCount, err := database.Read(t.Context()).CountDeliveries(store.DeliveryNotificationMail)
		return len(smtp.ListEnvelopes()) >= 2*taskCount && err == nil && pendingCount == 0
	})
	assert.Len(t, smtp.ListEnvelopes(), 2*taskCount)
	assert.Equal(t, 2*taskCount, apitest.Decode[api.NotificationPage](t, i.mira.Get("/notifications"), http.StatusOK).UnreadCount)
}

func TestLiveUpdateCrossesReplicas(t *testing.T) {
	i := newInstallation(t)
	if i.Config.DatabaseURL == "" {
		t.Skip("only replicas on PostgreSQL relay changes; set " + storetest.DatabaseURLVariable)
	}
	i.startServer()
	socket := i.mira.OpenSocket()
	i.startServer()
	r := newReport()

	require.NoError(t, i.sendReport(r))

	assert.Equal(t, r.id, socket.ReadEvent(api.LiveEventTypeNotification).Notification.Title)
}
