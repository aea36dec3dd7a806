package httpapi_test

import (
	"encoding/json"
	"maps"
	"net/http"
	"os"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"countersign/internal/app"
	"countersign/internal/engine"
	"countersign/internal/httpapi/api"
	"countersign/internal/httpapi/apitest"
	"countersign/internal/store"
)

type object = map[string]any

// organization is a server with the workflows in testdata and a user for each role in them.
type organization struct {
	*apitest.Server
	t *testing.T
	// tomas reports to mira. zoe and priya are in finance, ben is in the owner
	// group purchasing, ada is an auditor, and otto has no group.
	tomas, mira, zoe, priya, ben, ada, otto *apitest.Client
}

func newOrganization(t *testing.T, configure ...func(*app.Options)) *organization {
	t.Helper()
	t.Parallel()
	o := &organization{Server: apitest.NewServer(t, configure...), t: t}
	o.mira = o.AddUser(apitest.User{Name: "Mira Okafor", Groups: []string{"staff"}})
	o.tomas = o.AddUser(apitest.User{Name: "Tomas Lind", Groups: []string{"staff"}, Manager: o.mira})
	o.zoe = o.AddUser(apitest.User{Name: "Zoe Park", Groups: []string{"staff", "finance"}, Manager: o.mira})
	o.priya = o.AddUser(apitest.User{Name: "Priya Nair", Groups: []string{"finance"}})
	o.ben = o.AddUser(apitest.User{Name: "Ben Adler", Groups: []string{"staff", "purchasing"}})
	o.ada = o.AddUser(apitest.User{Name: "Ada Novak", Groups: []string{"auditors"}})
	o.otto = o.AddUser(apitest.User{Name: "Otto Berg"})
	o.applyWorkflow("purchase-request")
	o.applyWorkflow("contract")
	return o
}

// applyWorkflow applies a file in testdata, with pairs of old and new text replaced.
func (o *organization) applyWorkflow(name string, replacements ...string) engine.ApplyResult {
	o.t.Helper()
	results, err := o.Engine.ApplyDefinitions(o.t.Context(), []engine.DefinitionFile{o.readWorkflow(name, replacements...)})
	require.NoError(o.t, err)
	return results[0]
}

func (o *organization) readWorkflow(name string, replacements ...string) engine.DefinitionFile {
	o.t.Helper()
	source, err := os.ReadFile("testdata/" + name + ".yaml")
	require.NoError(o.t, err)
	return engine.DefinitionFile{Name: name + ".yaml", Source: []byte(strings.NewReplacer(replacements...).Replace(string(source)))}
}

// advanceTime moves the clock and gives every user a token that is valid at the new time.
func (o *organization) advanceTime(duration time.Duration) {
	o.AdvanceClock(duration)
	for _, client := range []*apitest.Client{o.tomas, o.mira, o.zoe, o.priya, o.ben, o.ada, o.otto} {
		*client = *client.NewSession()
	}
}

func mergeObjects(base object, overrides ...object) object {
	merged := maps.Clone(base)
	for _, override := range overrides {
		maps.Copy(merged, override)
	}
	return merged
}

func newPurchaseSubmission(values ...object) object {
	return object{
		"id": store.NewID(), "definitionId": "purchase-request", "pathId": "submit",
		"values": mergeObjects(object{"subject": "Pallet truck", "costCentre": "Warehouse", "total": 900}, values...),
	}
}

func newContractSubmission(pathID string, values ...object) object {
	return object{
		"id": store.NewID(), "definitionId": "contract", "pathId": pathID,
		"values": mergeObjects(object{"subject": "Cleaning contract"}, values...),
	}
}

func (o *organization) submit(user *apitest.Client, submission object) api.SubmissionResult {
	o.t.Helper()
	return apitest.Decode[api.SubmissionResult](o.t, user.Post("/submissions", submission), http.StatusCreated)
}

// startPurchase starts a purchase request as tomas and returns mira's task.
func (o *organization) startPurchase(values ...object) api.Task {
	o.t.Helper()
	return o.findTask(o.mira, o.submit(o.tomas, newPurchaseSubmission(values...)).InstanceID)
}

// startFinanceCheck returns the task that is open to the group finance.
func (o *organization) startFinanceCheck() api.Task {
	o.t.Helper()
	return o.findTask(o.zoe, o.answerTask(o.mira, o.startPurchase(object{"total": 6000}), "approve").InstanceID)
}

// startBoardApproval returns the parallel tasks of zoe and priya.
func (o *organization) startBoardApproval(values ...object) (zoeTask, priyaTask api.Task) {
	o.t.Helper()
	instanceID := o.submit(o.tomas, newContractSubmission("board", values...)).InstanceID
	return o.findTask(o.zoe, instanceID), o.findTask(o.priya, instanceID)
}

// startReview returns the task of mira as the contract's reviewer.
func (o *organization) startReview(values ...object) api.Task {
	o.t.Helper()
	submission := newContractSubmission("review", append(values, object{"reviewer": o.mira.UserID})...)
	return o.findTask(o.mira, o.submit(o.tomas, submission).InstanceID)
}

// newAnswer returns a confirmed submission for task.
func newAnswer(user *apitest.Client, task api.Task, pathID string, overrides ...object) object {
	id := store.NewID()
	return mergeObjects(object{
		"id": id, "definitionId": task.DefinitionID, "taskId": task.ID, "pathId": pathID,
		"values": object{}, "reauthToken": user.GetReauthToken(id),
	}, overrides...)
}

func (o *organization) answerTask(user *apitest.Client, task api.Task, pathID string, overrides ...object) api.SubmissionResult {
	o.t.Helper()
	return o.submit(user, newAnswer(user, task, pathID, overrides...))
}

func (o *organization) getInbox(user *apitest.Client, query string) api.TaskPage {
	o.t.Helper()
	return apitest.Decode[api.TaskPage](o.t, user.Get("/tasks?"+query), http.StatusOK)
}

func (o *organization) findTask(user *apitest.Client, instanceID string) api.Task {
	o.t.Helper()
	for _, task := range o.getInbox(user, "limit=200").Items {
		if task.InstanceID == instanceID {
			return task
		}
	}
	require.FailNow(o.t, "no task", "%s has no task of instance %s", user.Email, instanceID)
	return api.Task{}
}

func (o *organization) getTask(user *apitest.Client, taskID string) api.Task {
	o.t.Helper()
	return apitest.Decode[api.Task](o.t, user.Get("/tasks/"+taskID), http.StatusOK)
}

func (o *organization) getInstance(user *apitest.Client, instanceID string) api.InstanceDetail {
	o.t.Helper()
	return apitest.Decode[api.InstanceDetail](o.t, user.Get("/instances/"+instanceID), http.StatusOK)
}

func (o *organization) getLastEntry(instanceID string) api.StepEntry {
	o.t.Helper()
	history := o.getInstance(o.ben, instanceID).History
	return history[len(history)-1]
}

func (o *organization) listInstanceTitles(user *apitest.Client, query string) []string {
	o.t.Helper()
	var titles []string
	for _, instance := range apitest.Decode[api.InstancePage](o.t, user.Get("/instances?"+query), http.StatusOK).Items {
		titles = append(titles, instance.Title)
	}
	return titles
}

func (o *organization) listNotificationKinds(user *apitest.Client) []string {
	o.t.Helper()
	var kinds []string
	for _, item := range apitest.Decode[api.NotificationPage](o.t, user.Get("/notifications"), http.StatusOK).Items {
		kinds = append(kinds, string(item.Kind))
	}
	return kinds
}

// requireFieldError requires a 422 response with an error under key, and returns its message.
func (o *organization) requireFieldError(response apitest.Response, key string) string {
	o.t.Helper()
	document := apitest.RequireProblem(o.t, response, http.StatusUnprocessableEntity, "validation_failed")
	require.NotNil(o.t, document.FieldErrors)
	require.Contains(o.t, *document.FieldErrors, key)
	return (*document.FieldErrors)[key]
}

func (o *organization) requireNotFound(response apitest.Response) {
	o.t.Helper()
	apitest.RequireProblem(o.t, response, http.StatusNotFound, "not_found")
}

// changeUsers applies change as an administrative command does.
func (o *organization) changeUsers(change func(*store.Queries) error) (result engine.Reconciliation) {
	o.t.Helper()
	require.NoError(o.t, o.Store.Write(o.t.Context(), func(q *store.Queries) (err error) {
		if err = change(q); err == nil {
			result, err = o.Engine.ReconcileTasks(q)
		}
		return err
	}))
	return result
}

func (o *organization) disableUser(user *apitest.Client) engine.Reconciliation {
	return o.changeUsers(func(q *store.Queries) error { return q.SetUserDisabled(user.UserID, true) })
}

func (o *organization) setGroups(user *apitest.Client, groups ...string) engine.Reconciliation {
	return o.changeUsers(func(q *store.Queries) error { return q.SetUserGroups(user.UserID, groups) })
}

func formatJSON(t *testing.T, value any) string {
	t.Helper()
	encoded, err := json.Marshal(value)
	require.NoError(t, err)
	return string(encoded)
}
