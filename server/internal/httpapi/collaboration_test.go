package httpapi_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"countersign/internal/httpapi/api"
	"countersign/internal/httpapi/apitest"
	"countersign/internal/store"
)

func delegateTask(user *apitest.Client, task api.Task, target *apitest.Client) apitest.Response {
	return user.Post("/tasks/"+task.ID+"/delegate", object{"id": store.NewID(), "userId": target.UserID, "note": "Please take this"})
}

func reassignTask(user *apitest.Client, task api.Task, target *apitest.Client) apitest.Response {
	return user.Post("/instances/"+task.InstanceID+"/reassign",
		object{"id": store.NewID(), "taskId": task.ID, "userId": target.UserID, "reason": "On leave"})
}

// endInstance sends the action "withdraw" or "cancel".
func endInstance(user *apitest.Client, instanceID, action string) apitest.Response {
	return user.Post("/instances/"+instanceID+"/"+action, object{"id": store.NewID(), "reason": "No longer needed"})
}

func postComment(user *apitest.Client, instanceID, id, text string) apitest.Response {
	return user.Post("/instances/"+instanceID+"/comments", object{"id": id, "text": text})
}

// claimFinanceCheck returns a group task that zoe has claimed.
func (o *organization) claimFinanceCheck() api.Task {
	o.t.Helper()
	return apitest.Decode[api.Task](o.t, o.zoe.Post("/tasks/"+o.startFinanceCheck().ID+"/claim", nil), http.StatusOK)
}

func TestOtherMembersSeeWhoClaimedATask(t *testing.T) {
	o := newOrganization(t)

	task := o.getTask(o.priya, o.claimFinanceCheck().ID)

	assert.Equal(t, "Zoe Park", task.ClaimedBy.DisplayName)
	assert.Equal(t, &api.TaskActions{}, task.Actions)
}

func TestClaimedTaskRefusesOtherMembers(t *testing.T) {
	o := newOrganization(t)
	task := o.claimFinanceCheck()

	for _, response := range []apitest.Response{
		o.priya.Post("/submissions", newAnswer(o.priya, task, "approve")),
		o.priya.Post("/tasks/"+task.ID+"/claim", nil),
		o.priya.Post("/tasks/"+task.ID+"/release", nil),
		delegateTask(o.priya, task, o.otto),
	} {
		assert.Contains(t, apitest.RequireProblem(t, response, http.StatusConflict, "task_claimed").Detail, "Zoe Park")
	}
}

func TestReleasedTaskIsOpenToTheGroupAgain(t *testing.T) {
	o := newOrganization(t)
	task := o.claimFinanceCheck()

	apitest.RequireStatus(t, o.zoe.Post("/tasks/"+task.ID+"/release", nil), http.StatusOK)

	o.answerTask(o.priya, task, "approve")
}

func TestPersonalTaskCannotBeClaimed(t *testing.T) {
	o := newOrganization(t)

	apitest.RequireProblem(t, o.mira.Post("/tasks/"+o.startPurchase().ID+"/claim", nil), http.StatusUnprocessableEntity, "validation_failed")
}

func TestParallelStepWaitsForEveryMemberAndShowsWhoAnswered(t *testing.T) {
	o := newOrganization(t)
	zoeTask, priyaTask := o.startBoardApproval()

	o.answerTask(o.zoe, zoeTask, "approve")

	assert.Equal(t, &[]api.Approval{
		{Person: api.Person{ID: o.priya.UserID, DisplayName: "Priya Nair"}},
		{Person: api.Person{ID: o.zoe.UserID, DisplayName: "Zoe Park"}, PathName: new("Approve"), At: &apitest.StartTime},
	}, o.getTask(o.priya, priyaTask.ID).Approvals)
}

func TestParallelStepAdvancesWithTheLastApproval(t *testing.T) {
	o := newOrganization(t)
	zoeTask, priyaTask := o.startBoardApproval()
	o.answerTask(o.zoe, zoeTask, "approve")

	o.answerTask(o.priya, priyaTask, "approve")

	assert.Equal(t, "Filing", o.getInstance(o.tomas, zoeTask.InstanceID).CurrentStep)
}

func TestAnotherPathDecidesAParallelStepAtOnce(t *testing.T) {
	o := newOrganization(t)
	zoeTask, priyaTask := o.startBoardApproval()

	result := o.answerTask(o.zoe, zoeTask, "reject")

	assert.Equal(t, api.InstanceStatusRejected, result.Status)
	response := o.priya.Post("/submissions", newAnswer(o.priya, priyaTask, "approve"))
	assert.Contains(t, apitest.RequireProblem(t, response, http.StatusConflict, "task_closed").Detail, "Zoe Park")
}

func TestTitleEditInAParallelStepReachesTheOtherTasks(t *testing.T) {
	o := newOrganization(t)
	zoeTask, _ := o.startBoardApproval()

	o.answerTask(o.zoe, zoeTask, "approve", object{"values": object{"subject": "Window cleaning"}})

	assert.Equal(t, []string{"Window cleaning"}, listTaskTitles(o.getInbox(o.priya, "query=window")))
}

func TestDelegationMovesTheTaskWithItsNote(t *testing.T) {
	o := newOrganization(t)
	task := o.startPurchase()

	apitest.RequireStatus(t, delegateTask(o.mira, task, o.otto), http.StatusNoContent)

	assert.Empty(t, o.getInbox(o.mira, "").Items)
	assert.Equal(t, []string{"taskAssigned"}, o.listNotificationKinds(o.otto))
	assert.JSONEq(t, `{"kind": "delegated", "stepId": "manager-approval", "stepName": "Manager approval", "pathName": "Delegated",
		"actorName": "Mira Okafor", "targetName": "Otto Berg", "comment": "Please take this", "at": "2027-03-01T09:00:00Z"}`,
		formatJSON(t, o.getTask(o.otto, task.ID).LastEntry))
}

func TestRepeatedDelegationChangesNothing(t *testing.T) {
	o := newOrganization(t)
	task := o.startPurchase()

	for range 2 {
		apitest.RequireStatus(t, o.mira.Post("/tasks/"+task.ID+"/delegate", object{"id": "d1", "userId": o.otto.UserID}), http.StatusNoContent)
	}

	assert.Len(t, o.getInstance(o.tomas, task.InstanceID).History, 2)
}

func TestTaskCannotBeTransferredToItsInitiator(t *testing.T) {
	o := newOrganization(t)
	task := o.startPurchase()

	assert.Contains(t, o.requireFieldError(delegateTask(o.mira, task, o.tomas), "userId"), "started the request")
	assert.Contains(t, o.requireFieldError(reassignTask(o.ben, task, o.tomas), "userId"), "started the request")
}

func TestTaskCannotBeDelegatedToADisabledUser(t *testing.T) {
	o := newOrganization(t)
	o.disableUser(o.otto)

	o.requireFieldError(delegateTask(o.mira, o.startPurchase(), o.otto), "userId")
}

func TestTaskCannotBeDelegatedPastARequiredRestrictedField(t *testing.T) {
	o := newOrganization(t)
	o.applyWorkflow("contract", "subject: editable, margin: readOnly", "subject: editable, margin: required")
	task, _ := o.startBoardApproval()

	assert.Contains(t, o.requireFieldError(delegateTask(o.zoe, task, o.otto), "userId"), "Margin")
}

func TestTransferCannotGiveOnePersonTwoParallelApprovals(t *testing.T) {
	o := newOrganization(t)
	zoeTask, priyaTask := o.startBoardApproval()

	o.requireFieldError(delegateTask(o.priya, priyaTask, o.zoe), "userId")
	o.answerTask(o.zoe, zoeTask, "approve")
	o.requireFieldError(reassignTask(o.ben, priyaTask, o.zoe), "userId")
}

func TestOwnerReassignsAClaimedTask(t *testing.T) {
	o := newOrganization(t)
	task := o.claimFinanceCheck()

	apitest.RequireStatus(t, reassignTask(o.ben, task, o.otto), http.StatusNoContent)

	assert.Equal(t, new("On leave"), o.getLastEntry(task.InstanceID).Comment)
	o.answerTask(o.otto, task, "approve")
}

func TestReassigningACompletedTaskIsAConflict(t *testing.T) {
	o := newOrganization(t)
	task := o.startPurchase()
	o.answerTask(o.mira, task, "approve")

	apitest.RequireProblem(t, reassignTask(o.ben, task, o.otto), http.StatusConflict, "task_closed")
}

func TestReassignmentRefusesATaskOfAnotherInstance(t *testing.T) {
	o := newOrganization(t)
	task := o.startPurchase()
	task.InstanceID = o.startPurchase().InstanceID

	o.requireNotFound(reassignTask(o.ben, task, o.otto))
}

func TestWithdrawalEndsTheInstanceAndClosesItsTasks(t *testing.T) {
	o := newOrganization(t)
	task, _ := o.startBoardApproval()

	apitest.RequireStatus(t, endInstance(o.tomas, task.InstanceID, "withdraw"), http.StatusNoContent)

	assert.Equal(t, api.InstanceStatusCancelled, o.getInstance(o.tomas, task.InstanceID).Status)
	assert.Zero(t, o.getInbox(o.zoe, "").TotalCount+o.getInbox(o.priya, "").TotalCount)
}

func TestCancellationNotifiesTheInitiatorAndKeepsItsReason(t *testing.T) {
	o := newOrganization(t)
	instanceID := o.startPurchase().InstanceID

	apitest.RequireStatus(t, endInstance(o.ben, instanceID, "cancel"), http.StatusNoContent)

	assert.Equal(t, []string{"instanceEnded"}, o.listNotificationKinds(o.tomas))
	assert.Equal(t, new("No longer needed"), o.getLastEntry(instanceID).Comment)
}

func TestInstanceActionsNeedTheirRole(t *testing.T) {
	o := newOrganization(t)
	task := o.startPurchase()

	for _, response := range []apitest.Response{
		endInstance(o.ben, task.InstanceID, "withdraw"), endInstance(o.tomas, task.InstanceID, "cancel"), reassignTask(o.mira, task, o.otto),
	} {
		apitest.RequireProblem(t, response, http.StatusForbidden, "forbidden")
	}
}

func TestEndedInstanceCannotBeWithdrawn(t *testing.T) {
	o := newOrganization(t)
	result := o.answerTask(o.mira, o.startPurchase(), "reject", object{"comment": "No"})

	apitest.RequireProblem(t, endInstance(o.tomas, result.InstanceID, "withdraw"), http.StatusConflict, "instance_closed")
}

func TestCancellationNeedsAReason(t *testing.T) {
	o := newOrganization(t)

	o.requireFieldError(o.ben.Post("/instances/"+o.startPurchase().InstanceID+"/cancel", object{"id": "c1", "reason": "  "}), "reason")
}

func TestCommentNotifiesParticipantsAndAssigneesButNotItsAuthor(t *testing.T) {
	o := newOrganization(t)
	task := o.startFinanceCheck()

	apitest.RequireStatus(t, postComment(o.mira, task.InstanceID, "c1", "Urgent, please"), http.StatusCreated)

	assert.Contains(t, o.listNotificationKinds(o.tomas), "commentAdded")
	assert.Contains(t, o.listNotificationKinds(o.priya), "commentAdded")
	assert.NotContains(t, o.listNotificationKinds(o.mira), "commentAdded")
}

func TestRepeatedCommentIsStoredOnce(t *testing.T) {
	o := newOrganization(t)
	instanceID := o.startPurchase().InstanceID
	first := apitest.Decode[api.InstanceComment](t, postComment(o.tomas, instanceID, "c1", "Any news?"), http.StatusCreated)
	o.advanceTime(time.Hour)

	repeat := apitest.Decode[api.InstanceComment](t, postComment(o.tomas, instanceID, "c1", "Any news?"), http.StatusCreated)

	require.Equal(t, first, repeat)
	assert.Equal(t, []api.InstanceComment{first}, o.getInstance(o.mira, instanceID).Comments)
}

func TestReportViewerCannotComment(t *testing.T) {
	o := newOrganization(t)

	o.requireNotFound(postComment(o.ada, o.startReview().InstanceID, "c1", "Hello"))
}

func TestReplyNotifiesAnOwnerWhoCommented(t *testing.T) {
	o := newOrganization(t)
	task := o.startPurchase()
	apitest.RequireStatus(t, postComment(o.ben, task.InstanceID, "c1", "Which model?"), http.StatusCreated)

	apitest.RequireStatus(t, postComment(o.tomas, task.InstanceID, "c2", "The short one"), http.StatusCreated)

	assert.Equal(t, []string{"commentAdded"}, o.listNotificationKinds(o.ben))
}

func TestReplyDoesNotReachACommenterWhoLostAccess(t *testing.T) {
	o := newOrganization(t)
	task := o.startPurchase()
	apitest.RequireStatus(t, postComment(o.ben, task.InstanceID, "c1", "Which model?"), http.StatusCreated)
	o.setGroups(o.ben, "staff")

	apitest.RequireStatus(t, postComment(o.tomas, task.InstanceID, "c2", "The short one"), http.StatusCreated)

	assert.Empty(t, o.listNotificationKinds(o.ben))
}

func TestAssigneeOutsideViewGroupsCannotSkipARequiredField(t *testing.T) {
	o := newOrganization(t)
	o.applyWorkflow("contract", "files: editable, margin: readOnly", "files: editable, margin: required")

	response := o.mira.Post("/submissions", newAnswer(o.mira, o.startReview(), "approve"))

	assert.Contains(t, apitest.RequireProblem(t, response, http.StatusUnprocessableEntity, "validation_failed").Detail, "Margin")
}

func TestAssigneeOutsideViewGroupsAnswersOnceTheRequiredFieldHasAValue(t *testing.T) {
	o := newOrganization(t)
	o.applyWorkflow("contract", "files: editable, margin: readOnly", "files: editable, margin: required")

	result := o.answerTask(o.mira, o.startReview(object{"margin": 12}), "approve")

	assert.Equal(t, "Board approval", o.getInstance(o.ben, result.InstanceID).CurrentStep)
}
