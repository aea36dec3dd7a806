package httpapi_test

import (
	"fmt"
	"net/http"
	"net/url"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"countersign/internal/httpapi/api"
	"countersign/internal/httpapi/apitest"
)

func listTaskTitles(page api.TaskPage) []string {
	var titles []string
	for _, task := range page.Items {
		titles = append(titles, task.Title)
	}
	return titles
}

// addTasksOfEveryUrgency leaves the clock at 10:00 UTC.
func (o *organization) addTasksOfEveryUrgency() {
	o.applyWorkflow("contract", "dueIn: 24h\n    escalationAssignee: { group: finance }", "")
	o.startReview(object{"subject": "No due date"})
	o.startPurchase(object{"subject": "Overdue"})
	o.advanceTime(10 * time.Hour)
	o.startPurchase(object{"subject": "Due at 19:00 UTC"})
	o.advanceTime(39 * time.Hour)
	o.startPurchase(object{"subject": "Due in two days"})
}

func TestInboxListsTheMostUrgentTaskFirst(t *testing.T) {
	o := newOrganization(t)
	o.addTasksOfEveryUrgency()

	assert.Equal(t, []string{"Overdue", "Due at 19:00 UTC", "Due in two days", "No due date"}, listTaskTitles(o.getInbox(o.mira, "")))
}

func TestInboxFiltersByDueDate(t *testing.T) {
	o := newOrganization(t)
	o.addTasksOfEveryUrgency()

	assert.Equal(t, []string{"Overdue"}, listTaskTitles(o.getInbox(o.mira, "filter=overdue")))
	assert.Equal(t, []string{"Due at 19:00 UTC"}, listTaskTitles(o.getInbox(o.mira, "filter=dueToday")))
}

func TestInboxCountsIgnoreTheFilterAndPage(t *testing.T) {
	o := newOrganization(t)
	o.addTasksOfEveryUrgency()

	page := o.getInbox(o.mira, "filter=overdue&query=nothing&limit=1")

	assert.Equal(t, []int{4, 1, 1}, []int{page.TotalCount, page.OverdueCount, page.DueTodayCount})
}

func TestTodayEndsInTheGivenTimeZone(t *testing.T) {
	o := newOrganization(t)
	o.addTasksOfEveryUrgency()

	assert.Zero(t, o.getInbox(o.mira, "timeZone=Asia/Tokyo").DueTodayCount)
}

func TestInboxCursorVisitsEveryTaskOnce(t *testing.T) {
	o := newOrganization(t)
	o.addTasksOfEveryUrgency()
	o.startReview(object{"subject": "No due date either"})
	o.startPurchase(object{"subject": "Due in two days too"})

	page := o.getInbox(o.mira, "limit=1")
	titles := listTaskTitles(page)
	for page.NextCursor != nil {
		page = o.getInbox(o.mira, "limit=1&cursor="+*page.NextCursor)
		titles = append(titles, listTaskTitles(page)...)
	}

	require.Len(t, titles, 6)
	assert.Equal(t, listTaskTitles(o.getInbox(o.mira, "")), titles)
}

func TestInboxRefusesInvalidParameters(t *testing.T) {
	o := newOrganization(t)

	for _, query := range []string{"cursor=abc", "cursor=OTIyMzM3MjAzNjg1NDc3NTgwNyB4", "timeZone=Mars/Base", "timeZone=Local"} {
		apitest.RequireProblem(t, o.mira.Get("/tasks?"+query), http.StatusBadRequest, "malformed_request")
	}
}

func TestInboxSearchIgnoresCaseAndAccentsAndTakesWildcardsLiterally(t *testing.T) {
	o := newOrganization(t)
	o.startPurchase(object{"subject": "Café chairs"})
	o.startPurchase(object{"subject": "100%_ cotton"})
	o.startPurchase(object{"subject": "1000 pens"})

	for query, expectedTitle := range map[string]string{"CAFE": "Café chairs", "100%_": "100%_ cotton", "pr/2027/0003": "1000 pens"} {
		assert.Equal(t, []string{expectedTitle}, listTaskTitles(o.getInbox(o.mira, "query="+url.QueryEscape(query))))
	}
}

func TestInboxRowShowsTheRequest(t *testing.T) {
	o := newOrganization(t)

	task := o.startPurchase(object{"total": 1234567.89})

	assert.JSONEq(t, fmt.Sprintf(`{
		"id": %q, "instanceId": %q, "definitionId": "purchase-request", "signature": "PR/2027/0001",
		"title": "Pallet truck", "workflowName": "Purchase request", "icon": "cart-outline",
		"stepId": "manager-approval", "stepName": "Manager approval", "initiatorName": "Tomas Lind",
		"receivedAt": "2027-03-01T09:00:00Z", "dueAt": "2027-03-03T09:00:00Z", "isOverdue": false,
		"amount": {"value": 1234567.89, "currency": "EUR"}
	}`, task.ID, task.InstanceID), formatJSON(t, task))
}

func TestInboxWithFormsEqualsTheTaskDetails(t *testing.T) {
	o := newOrganization(t)
	o.startFinanceCheck()
	o.startBoardApproval(object{"margin": 12})

	page := o.getInbox(o.zoe, "include=form")

	require.Len(t, page.Items, 2)
	for _, task := range page.Items {
		assert.Equal(t, o.getTask(o.zoe, task.ID), task)
	}
}

func TestTaskDetailHasOnlyTheValuesOfItsForm(t *testing.T) {
	o := newOrganization(t)
	result := o.answerTask(o.mira, o.startPurchase(), "approve")

	task := o.getTask(o.ben, o.findTask(o.ben, result.InstanceID).ID)

	assert.JSONEq(t, `{"subject": "Pallet truck", "total": 900}`, formatJSON(t, task.Values))
}

func TestTaskDetailNamesThePeopleInItsValues(t *testing.T) {
	o := newOrganization(t)

	task := o.getTask(o.mira, o.startReview().ID)

	assert.Equal(t, &[]api.Person{{ID: o.mira.UserID, DisplayName: "Mira Okafor"}}, task.People)
}

func TestCompletedTaskDetailIsAConflict(t *testing.T) {
	o := newOrganization(t)
	task := o.startPurchase()
	o.answerTask(o.mira, task, "approve")

	apitest.RequireProblem(t, o.mira.Get("/tasks/"+task.ID), http.StatusConflict, "task_closed")
}

func TestInboxIsNotModifiedUntilATaskChanges(t *testing.T) {
	o := newOrganization(t)
	o.startPurchase()
	request := o.mira.NewRequest(http.MethodGet, "/tasks?include=form", nil)
	request.Header.Set("If-None-Match", o.mira.Do(request).Header.Get("ETag"))

	apitest.RequireStatus(t, o.mira.Do(request), http.StatusNotModified)
	o.startPurchase()
	apitest.RequireStatus(t, o.mira.Do(request), http.StatusOK)
}

func TestListsMakeNoQueryPerRow(t *testing.T) {
	o := newOrganization(t)
	addRows := func() {
		o.startBoardApproval(object{"reviewer": o.mira.UserID})
		apitest.RequireStatus(t, o.zoe.Post("/tasks/"+o.startFinanceCheck().ID+"/claim", nil), http.StatusOK)
	}
	countQueries := func() map[string]int64 {
		counts := make(map[string]int64)
		for path, user := range map[string]*apitest.Client{
			"/tasks": o.zoe, "/tasks?include=form": o.zoe, "/instances": o.tomas, "/instances?scope=owned": o.ben,
		} {
			countBefore := o.Store.GetQueryCount()
			apitest.RequireStatus(t, user.Get(path), http.StatusOK)
			counts[path] = o.Store.GetQueryCount() - countBefore
		}
		return counts
	}
	addRows()
	countsForTwoRows := countQueries()

	for range 5 {
		addRows()
	}

	assert.Equal(t, countsForTwoRows, countQueries())
}

func TestFrequentRequestsStayWithinTheirQueryBudget(t *testing.T) {
	o := newOrganization(t)
	task := o.startPurchase()
	answer := newAnswer(o.mira, task, "approve")

	for _, request := range []struct {
		name          string
		send          func()
		maxQueryCount int64
	}{
		{"inbox", func() { o.getInbox(o.mira, "") }, 3},
		{"task", func() { o.getTask(o.mira, task.ID) }, 7},
		{"instance", func() { o.getInstance(o.mira, task.InstanceID) }, 9},
		{"start", func() { o.submit(o.tomas, newPurchaseSubmission()) }, 16},
		{"completion", func() { o.submit(o.mira, answer) }, 17},
	} {
		countBefore := o.Store.GetQueryCount()
		request.send()
		assert.LessOrEqual(t, o.Store.GetQueryCount()-countBefore, request.maxQueryCount, request.name)
	}
}
