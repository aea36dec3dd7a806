package httpapi_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"countersign/internal/httpapi/api"
	"countersign/internal/httpapi/apitest"
)

// putAbsence covers the day of apitest.StartTime and the next, unless overrides say otherwise.
func putAbsence(user, substitute *apitest.Client, overrides ...object) apitest.Response {
	body := object{"substituteId": substitute.UserID, "startsOn": "2027-03-01", "endsOn": "2027-03-02", "timeZone": "UTC"}
	return user.Send(http.MethodPut, "/me/absence", mergeObjects(body, overrides...))
}

func (o *organization) setAbsence(user, substitute *apitest.Client, overrides ...object) {
	o.t.Helper()
	apitest.RequireStatus(o.t, putAbsence(user, substitute, overrides...), http.StatusOK)
}

func TestAbsenceKeepsItsDatesInEveryTimeZone(t *testing.T) {
	o := newOrganization(t)

	// In Santiago, daylight saving time skips midnight on 5 September 2027.
	for _, timeZone := range []string{"America/Los_Angeles", "Pacific/Auckland", "America/Santiago"} {
		o.setAbsence(o.mira, o.otto, object{"startsOn": "2027-09-05", "endsOn": "2027-09-06", "timeZone": timeZone})
		absence := apitest.Decode[api.AbsenceSetting](t, o.mira.Get("/me/absence"), http.StatusOK).Absence
		assert.Equal(t, []string{"2027-09-05", "2027-09-06"}, []string{absence.StartsOn.String(), absence.EndsOn.String()}, timeZone)
	}
}

func TestInvalidAbsenceNamesItsField(t *testing.T) {
	o := newOrganization(t)

	o.requireFieldError(putAbsence(o.mira, o.mira), "substituteId")
	o.requireFieldError(putAbsence(o.mira, o.otto, object{"substituteId": "nobody"}), "substituteId")
	o.requireFieldError(putAbsence(o.mira, o.otto, object{"startsOn": "2027-03-03"}), "endsOn")
	o.requireFieldError(putAbsence(o.mira, o.otto, object{"startsOn": "2027-02-01", "endsOn": "2027-02-28"}), "endsOn")
	o.requireFieldError(putAbsence(o.mira, o.otto, object{"endsOn": "9999-12-31"}), "endsOn")
}

func TestHistorySaysForWhomASubstituteActed(t *testing.T) {
	o := newOrganization(t)
	task := o.startPurchase()
	o.setAbsence(o.mira, o.otto)
	assert.Equal(t, "Mira Okafor", o.findTask(o.otto, task.InstanceID).OnBehalfOf.DisplayName)

	o.answerTask(o.otto, task, "approve")

	entry := o.getLastEntry(task.InstanceID)
	assert.Equal(t, "Otto Berg for Mira Okafor", entry.ActorName+" for "+*entry.OnBehalfOfName)
}

func TestSubstituteIsNotifiedOfANewTask(t *testing.T) {
	o := newOrganization(t)
	o.setAbsence(o.mira, o.otto)

	o.startPurchase()

	assert.Equal(t, []string{"taskAssigned"}, o.listNotificationKinds(o.otto))
}

func TestSubstituteHasAccessOnlyDuringTheRange(t *testing.T) {
	o := newOrganization(t)
	task := o.startPurchase()
	o.setAbsence(o.mira, o.otto, object{"startsOn": "2027-03-02"})
	o.requireNotFound(o.otto.Get("/tasks/" + task.ID))

	o.advanceTime(39*time.Hour - time.Second)
	apitest.RequireStatus(t, postComment(o.otto, task.InstanceID, "c1", "Looking at it"), http.StatusCreated)

	o.advanceTime(time.Second)
	o.requireNotFound(o.otto.Get("/tasks/" + task.ID))
	o.requireNotFound(o.otto.Get("/instances/" + task.InstanceID))
}

func TestDeletingAnAbsenceEndsTheSubstitutesAccess(t *testing.T) {
	o := newOrganization(t)
	o.startPurchase()
	o.setAbsence(o.mira, o.otto)

	apitest.RequireStatus(t, o.mira.Send(http.MethodDelete, "/me/absence", nil), http.StatusNoContent)

	assert.Empty(t, o.getInbox(o.otto, "").Items)
}

func TestInitiatorCannotApproveAsASubstitute(t *testing.T) {
	o := newOrganization(t)
	o.setAbsence(o.mira, o.tomas)

	task := o.startPurchase()

	assert.Empty(t, o.listNotificationKinds(o.tomas))
	o.requireNotFound(o.tomas.Post("/submissions", newAnswer(o.tomas, task, "approve")))
}

func TestSubstitutionDoesNotChain(t *testing.T) {
	o := newOrganization(t)
	o.startPurchase()
	o.setAbsence(o.mira, o.otto)

	o.setAbsence(o.otto, o.ada)

	assert.Empty(t, o.getInbox(o.ada, "").Items)
}

func TestSubstitutionDoesNotLoop(t *testing.T) {
	o := newOrganization(t)
	o.setAbsence(o.mira, o.otto)

	assert.Contains(t, o.requireFieldError(putAbsence(o.otto, o.mira), "substituteId"), "out of office")
}

func TestSubstituteCannotDelegate(t *testing.T) {
	o := newOrganization(t)
	o.setAbsence(o.mira, o.otto)

	apitest.RequireProblem(t, delegateTask(o.otto, o.startPurchase(), o.ada), http.StatusForbidden, "forbidden")
}

func TestMemberCannotSubstituteInTheirOwnParallelStep(t *testing.T) {
	o := newOrganization(t)
	o.setAbsence(o.priya, o.zoe)

	_, priyaTask := o.startBoardApproval()

	o.requireNotFound(o.zoe.Post("/submissions", newAnswer(o.zoe, priyaTask, "approve")))
}

func TestSubstituteForTwoMembersGivesOneParallelApproval(t *testing.T) {
	o := newOrganization(t)
	o.setAbsence(o.zoe, o.otto)
	o.setAbsence(o.priya, o.otto)
	zoeTask, priyaTask := o.startBoardApproval()

	o.answerTask(o.otto, zoeTask, "approve")

	o.requireNotFound(o.otto.Post("/submissions", newAnswer(o.otto, priyaTask, "approve")))
}

func TestSubstituteAnswersAGroupTaskForAnAbsentMember(t *testing.T) {
	o := newOrganization(t)
	task := o.startFinanceCheck()
	o.setAbsence(o.priya, o.otto)

	o.answerTask(o.otto, o.findTask(o.otto, task.InstanceID), "approve")

	assert.Equal(t, new("Priya Nair"), o.getLastEntry(task.InstanceID).OnBehalfOfName)
}

func TestSubstituteAnswersATaskThatTheAbsentUserClaimed(t *testing.T) {
	o := newOrganization(t)
	task := o.claimFinanceCheck()
	o.setAbsence(o.zoe, o.priya)

	o.answerTask(o.priya, task, "approve")

	assert.Equal(t, new("Zoe Park"), o.getLastEntry(task.InstanceID).OnBehalfOfName)
}

func TestSubstituteInTheSameGroupAnswersAsAMember(t *testing.T) {
	o := newOrganization(t)
	o.setAbsence(o.priya, o.zoe)
	task := o.startFinanceCheck()

	o.answerTask(o.zoe, task, "approve")

	assert.Nil(t, o.getLastEntry(task.InstanceID).OnBehalfOfName)
}

func TestSubstituteInTheSameGroupIsNotifiedOnce(t *testing.T) {
	o := newOrganization(t)
	o.setAbsence(o.priya, o.zoe)

	o.startFinanceCheck()

	assert.Equal(t, []string{"taskAssigned"}, o.listNotificationKinds(o.zoe))
}

func TestSubstituteDoesNotGetATaskThatAnotherMemberClaimed(t *testing.T) {
	o := newOrganization(t)
	o.setAbsence(o.priya, o.otto)

	task := o.claimFinanceCheck()

	o.requireNotFound(o.otto.Get("/tasks/" + task.ID))
}

func TestSubstituteForTwoMembersCountsTheirGroupTaskOnce(t *testing.T) {
	o := newOrganization(t)
	o.setAbsence(o.zoe, o.otto)
	o.setAbsence(o.priya, o.otto)

	o.startFinanceCheck()

	assert.Equal(t, 1, o.getInbox(o.otto, "").TotalCount)
}

func TestSubstitutesInboxOmitsATaskThatAnotherMemberClaimed(t *testing.T) {
	o := newOrganization(t)
	o.setAbsence(o.priya, o.otto)
	o.startFinanceCheck()

	o.claimFinanceCheck()

	assert.Len(t, o.getInbox(o.otto, "").Items, 1)
}

func TestSubstituteCannotClaim(t *testing.T) {
	o := newOrganization(t)
	task := o.startFinanceCheck()
	o.setAbsence(o.priya, o.otto)

	apitest.RequireProblem(t, o.otto.Post("/tasks/"+task.ID+"/claim", nil), http.StatusForbidden, "forbidden")
}

func TestSubstituteOfTheInitiatorDoesNotGetTheirGroupTask(t *testing.T) {
	o := newOrganization(t)
	o.setAbsence(o.zoe, o.otto)
	instanceID := o.submit(o.zoe, newPurchaseSubmission(object{"total": 6000})).InstanceID

	o.answerTask(o.mira, o.findTask(o.mira, instanceID), "approve")

	assert.Empty(t, o.getInbox(o.otto, "").Items)
}

func TestSubstituteOfADisabledMemberLosesTheGroupsTasks(t *testing.T) {
	o := newOrganization(t)
	o.startFinanceCheck()
	o.setAbsence(o.priya, o.otto)

	o.disableUser(o.priya)

	assert.Empty(t, o.getInbox(o.otto, "").Items)
}

func TestSubstituteCannotSkipARequiredRestrictedField(t *testing.T) {
	o := newOrganization(t)
	o.applyWorkflow("contract", "subject: editable, margin: readOnly", "subject: editable, margin: required")
	o.setAbsence(o.zoe, o.otto)
	task, _ := o.startBoardApproval()

	response := o.otto.Post("/submissions", newAnswer(o.otto, task, "approve"))

	assert.Contains(t, apitest.RequireProblem(t, response, http.StatusUnprocessableEntity, "validation_failed").Detail, "Margin")
}
