package httpapi_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"countersign/internal/engine"
	"countersign/internal/httpapi/api"
	"countersign/internal/httpapi/apitest"
	"countersign/internal/store"
)

func (o *organization) getHolderName(instanceID string) string {
	o.t.Helper()
	return *o.getInstance(o.ben, instanceID).HolderName
}

func (o *organization) processDueTasksAfter(duration time.Duration) {
	o.t.Helper()
	o.advanceTime(duration)
	require.NoError(o.t, o.Engine.ProcessDueTasks(o.t.Context()))
}

func TestStepGoesToTheUserThatTheDefinitionNames(t *testing.T) {
	o := newOrganization(t)
	o.applyWorkflow("purchase-request", "{ role: manager }", "{ user: Otto@Example.com }")

	assert.Equal(t, "Otto Berg", o.getHolderName(o.submit(o.tomas, newPurchaseSubmission()).InstanceID))
}

func TestStepWithoutAnEligibleAssigneeGoesToTheOwnerGroup(t *testing.T) {
	o := newOrganization(t)

	for name, result := range map[string]api.SubmissionResult{
		"no manager":         o.submit(o.mira, newPurchaseSubmission()),
		"empty person field": o.submit(o.tomas, newContractSubmission("review")),
		"initiator in field": o.submit(o.tomas, newContractSubmission("review", object{"reviewer": o.tomas.UserID})),
	} {
		assert.Equal(t, "Purchasing", o.getHolderName(result.InstanceID), name)
	}
}

func TestSubmissionIsRefusedWhenOnlyTheInitiatorCouldTakeTheStep(t *testing.T) {
	o := newOrganization(t)

	response := o.ben.Post("/submissions", newPurchaseSubmission())

	apitest.RequireProblem(t, response, http.StatusUnprocessableEntity, "no_eligible_assignee")
	assert.Empty(t, o.listInstanceTitles(o.ben, ""))
}

func TestInitiatorIsLeftOutOfTheirOwnGroupTask(t *testing.T) {
	o := newOrganization(t)
	instanceID := o.submit(o.zoe, newPurchaseSubmission(object{"total": 6000})).InstanceID
	o.answerTask(o.mira, o.findTask(o.mira, instanceID), "approve")

	task := o.findTask(o.priya, instanceID)

	assert.Zero(t, o.getInbox(o.zoe, "").TotalCount)
	o.requireNotFound(o.zoe.Post("/submissions", newAnswer(o.zoe, task, "approve")))
}

func TestInitiatorIsLeftOutOfAParallelStep(t *testing.T) {
	o := newOrganization(t)

	assert.Equal(t, "Priya Nair", o.getHolderName(o.submit(o.zoe, newContractSubmission("board")).InstanceID))
}

func TestAllowInitiatorAdmitsTheInitiator(t *testing.T) {
	o := newOrganization(t)
	o.applyWorkflow("contract", "assignee: { field: reviewer }", "assignee: { field: reviewer }\n    allowInitiator: true")

	result := o.submit(o.tomas, newContractSubmission("review", object{"reviewer": o.tomas.UserID}))

	o.answerTask(o.tomas, o.findTask(o.tomas, result.InstanceID), "approve")
}

func TestGroupMembershipAppliesAtOnceToOpenTasks(t *testing.T) {
	o := newOrganization(t)
	task := o.startFinanceCheck()

	o.setGroups(o.otto, "finance")
	o.setGroups(o.priya)

	o.getTask(o.otto, task.ID)
	o.requireNotFound(o.priya.Get("/tasks/" + task.ID))
}

func TestDisablingAUserMovesTheirTaskToTheOwnerGroup(t *testing.T) {
	o := newOrganization(t)
	task := o.startPurchase()

	assert.Equal(t, engine.Reconciliation{MovedCount: 1}, o.disableUser(o.mira))

	assert.Equal(t, api.StepEntryKindReassigned, o.getTask(o.ben, task.ID).LastEntry.Kind)
	assert.Equal(t, []string{"taskAssigned"}, o.listNotificationKinds(o.ben))
}

func TestGroupTaskMovesOnlyWhenItsGroupIsEmpty(t *testing.T) {
	o := newOrganization(t)
	task := o.startFinanceCheck()

	o.setGroups(o.zoe)
	require.Equal(t, "Finance", o.getHolderName(task.InstanceID))
	o.setGroups(o.priya)

	assert.Equal(t, "Purchasing", o.getHolderName(task.InstanceID))
}

func TestLeavingAGroupMovesOnlyThatMembersParallelTask(t *testing.T) {
	o := newOrganization(t)
	task, _ := o.startBoardApproval()

	o.setGroups(o.zoe)

	assert.Equal(t, "Priya Nair and Ben Adler", o.getHolderName(task.InstanceID))
}

func TestOneOwnerTakesOverOneParallelTaskAndTheOtherWaits(t *testing.T) {
	o := newOrganization(t)
	o.startBoardApproval()
	o.disableUser(o.zoe)

	result := o.disableUser(o.priya)

	assert.Len(t, result.Waiting, 1)
	assert.Equal(t, 1, o.getInbox(o.ben, "").TotalCount)
}

func TestDisablingAClaimantReleasesTheTask(t *testing.T) {
	o := newOrganization(t)
	task := o.claimFinanceCheck()

	o.disableUser(o.zoe)

	o.answerTask(o.priya, task, "approve")
}

func TestTaskWaitsForANewMemberOfAnEmptyOwnerGroup(t *testing.T) {
	o := newOrganization(t)
	task := o.startPurchase()
	o.disableUser(o.ben)

	result := o.disableUser(o.mira)

	assert.Equal(t, []engine.WaitingTask{
		{Signature: "PR/2027/0001", Title: "Pallet truck", StepName: "Manager approval", GroupName: "purchasing"},
	}, result.Waiting)
	assert.Empty(t, o.setGroups(o.otto, "purchasing").Waiting)
	o.answerTask(o.otto, task, "approve")
}

func TestRenamingTheInitiatorUpdatesTheirOpenTasks(t *testing.T) {
	o := newOrganization(t)
	task := o.startPurchase()

	o.changeUsers(func(q *store.Queries) error {
		user, err := q.GetUser(o.tomas.UserID)
		require.NoError(t, err)
		user.DisplayName = "Tomas Holm"
		return q.UpdateUserProfile(user)
	})

	assert.Equal(t, "Tomas Holm", o.getTask(o.mira, task.ID).InitiatorName)
}

func TestDueTaskIsRemindedOnce(t *testing.T) {
	o := newOrganization(t)
	o.startPurchase()

	o.processDueTasksAfter(48*time.Hour - time.Second)
	require.Equal(t, []string{"taskAssigned"}, o.listNotificationKinds(o.mira))
	o.processDueTasksAfter(time.Second)
	o.processDueTasksAfter(time.Hour)

	assert.Equal(t, []string{"taskDue", "taskAssigned"}, o.listNotificationKinds(o.mira))
}

func TestCompletedTaskGetsNoReminder(t *testing.T) {
	o := newOrganization(t)
	o.answerTask(o.mira, o.startPurchase(), "approve")

	o.processDueTasksAfter(49 * time.Hour)

	assert.NotContains(t, o.listNotificationKinds(o.mira), "taskDue")
}

func TestDueTaskGoesToItsEscalationAssignee(t *testing.T) {
	o := newOrganization(t)
	task := o.startReview()

	o.processDueTasksAfter(25 * time.Hour)

	escalated := o.getTask(o.priya, task.ID)
	assert.True(t, escalated.IsOverdue)
	assert.Equal(t, api.StepEntryKindEscalated, escalated.LastEntry.Kind)
}

func TestTaskIsNotEscalatedToItsInitiator(t *testing.T) {
	o := newOrganization(t)
	o.applyWorkflow("contract", "escalationAssignee: { group: finance }", "escalationAssignee: { user: tomas@example.com }")
	task := o.startReview()

	o.processDueTasksAfter(25 * time.Hour)

	assert.Equal(t, "Mira Okafor", o.getHolderName(task.InstanceID))
}

func TestEscalationGivesOnePersonAtMostOneParallelTask(t *testing.T) {
	o := newOrganization(t)
	o.startBoardApproval()

	o.processDueTasksAfter(25 * time.Hour)

	assert.Equal(t, 1, o.getInbox(o.ben, "").TotalCount)
	assert.Equal(t, 1, o.getInbox(o.zoe, "").TotalCount+o.getInbox(o.priya, "").TotalCount)
}
