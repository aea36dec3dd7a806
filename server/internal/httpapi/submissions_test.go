package httpapi_test

import (
	"fmt"
	"maps"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"countersign/internal/httpapi/api"
	"countersign/internal/httpapi/apitest"
)

func TestPurchaseOverTheThresholdTakesAllFourSteps(t *testing.T) {
	o := newOrganization(t)

	result := o.answerTask(o.zoe, o.startFinanceCheck(), "approve")
	result = o.answerTask(o.ben, o.findTask(o.ben, result.InstanceID), "ordered", object{"values": object{"orderNumber": "PO-12345"}})

	assert.Equal(t, api.InstanceStatusCompleted, result.Status)
	var steps []string
	for _, entry := range o.getInstance(o.tomas, result.InstanceID).History {
		steps = append(steps, entry.StepName+": "+entry.PathName+" by "+entry.ActorName)
	}
	assert.Equal(t, []string{
		"Request: Submit by Tomas Lind",
		"Manager approval: Approve by Mira Okafor",
		"Finance check: Approve by Zoe Park",
		"Place order: Mark as ordered by Ben Adler",
	}, steps)
}

func TestNullForAnOptionalPropertyCountsAsAbsent(t *testing.T) {
	o := newOrganization(t)
	submission := object{
		"id": "first", "definitionId": "purchase-request", "pathId": "submit",
		"values": object{"subject": "Gloves", "costCentre": "IT", "total": 20},
	}
	expected := o.submit(o.tomas, submission)
	maps.Copy(submission, object{"taskId": nil, "attachmentIds": nil, "comment": nil, "reauthToken": nil})

	assert.Equal(t, expected, o.submit(o.tomas, submission))
}

func TestValidationDetailNamesTheFirstInvalidField(t *testing.T) {
	o := newOrganization(t)

	response := o.tomas.Post("/submissions", object{"id": "first", "definitionId": "purchase-request", "pathId": "submit", "values": object{}})

	document := apitest.RequireProblem(t, response, http.StatusUnprocessableEntity, "validation_failed")
	assert.Equal(t, "Check “What do you need?”. This field is required.", document.Detail)
}

func TestPurchaseUnderTheThresholdSkipsFinance(t *testing.T) {
	o := newOrganization(t)

	result := o.answerTask(o.mira, o.startPurchase(), "approve")

	assert.Equal(t, "Place order", o.getInstance(o.tomas, result.InstanceID).CurrentStep)
}

func TestSendBackGivesTheInitiatorATaskWithTheComment(t *testing.T) {
	o := newOrganization(t)

	result := o.answerTask(o.mira, o.startPurchase(), "send-back", object{"comment": "Which model?"})

	task := o.getTask(o.tomas, o.findTask(o.tomas, result.InstanceID).ID)
	assert.Equal(t, new("Which model?"), task.LastEntry.Comment)
}

func TestSignaturesCountPerPrefixAndYear(t *testing.T) {
	o := newOrganization(t)

	signatures := []string{
		o.submit(o.tomas, newPurchaseSubmission()).Signature,
		o.submit(o.tomas, newContractSubmission("board")).Signature,
		o.submit(o.tomas, newPurchaseSubmission()).Signature,
	}
	o.advanceTime(365 * 24 * time.Hour)
	signatures = append(signatures, o.submit(o.tomas, newPurchaseSubmission()).Signature)

	assert.Equal(t, []string{"PR/2027/0001", "CT/2027/0001", "PR/2027/0002", "PR/2028/0001"}, signatures)
}

func TestRepeatedSubmissionGetsItsFirstAnswerAfterTheInstanceEnded(t *testing.T) {
	o := newOrganization(t)
	submission := newPurchaseSubmission()
	first := o.submit(o.tomas, submission)
	o.answerTask(o.mira, o.findTask(o.mira, first.InstanceID), "reject", object{"comment": "No budget"})

	assert.Equal(t, first, o.submit(o.tomas, submission))
	assert.Len(t, o.listInstanceTitles(o.tomas, ""), 1)
}

func TestRepeatedAnswerNeedsNoReauthToken(t *testing.T) {
	o := newOrganization(t)
	answer := newAnswer(o.mira, o.startPurchase(), "approve")
	first := o.submit(o.mira, answer)

	delete(answer, "reauthToken")

	assert.Equal(t, first, o.submit(o.mira, answer))
}

func TestRepeatedSubmissionMayFormatItsValuesDifferently(t *testing.T) {
	o := newOrganization(t)
	const format = `{"id": "s1", "definitionId": "contract", "pathId": "board", "values": {"subject": "A", "items": [%s]}}`
	first := o.tomas.Post("/submissions", fmt.Sprintf(format, `{"quantity": 5, "unitPrice": 2}`))

	repeat := o.tomas.Post("/submissions", fmt.Sprintf(format, `{"unitPrice":2.0,"quantity":5}`))

	apitest.RequireStatus(t, repeat, http.StatusCreated)
	assert.Equal(t, first.Body, repeat.Body)
}

func TestRepeatedIDWithOtherContentIsAConflict(t *testing.T) {
	o := newOrganization(t)
	submission := newPurchaseSubmission(object{"total": 5})
	result := o.submit(o.tomas, submission)

	response := o.tomas.Post("/submissions", mergeObjects(newPurchaseSubmission(object{"total": 6}), object{"id": submission["id"]}))

	apitest.RequireProblem(t, response, http.StatusConflict, "idempotency_conflict")
	assert.JSONEq(t, "5", string(o.getInstance(o.tomas, result.InstanceID).Values["total"]))
}

func TestSubmissionIDsAreScopedToTheUser(t *testing.T) {
	o := newOrganization(t)
	submission := newPurchaseSubmission()

	assert.NotEqual(t, o.submit(o.tomas, submission).InstanceID, o.submit(o.zoe, submission).InstanceID)
}

func TestSecondAnswerToAGroupTaskNamesTheFirst(t *testing.T) {
	o := newOrganization(t)
	task := o.startFinanceCheck()
	o.answerTask(o.zoe, task, "approve")

	response := o.priya.Post("/submissions", newAnswer(o.priya, task, "reject", object{"comment": "Too much"}))

	document := apitest.RequireProblem(t, response, http.StatusConflict, "task_closed")
	assert.Equal(t, "Zoe Park already completed this task on 1 Mar 2027 at 09:00 UTC.", document.Detail)
}

func TestReauthPathRefusesAnUnconfirmedSubmission(t *testing.T) {
	o := newOrganization(t)
	task := o.startPurchase()

	for name, token := range map[string]string{
		"no token":           "",
		"another submission": o.mira.GetReauthToken("other"),
		"another session":    o.mira.NewSession().GetReauthToken("s1"),
	} {
		response := o.mira.Post("/submissions", newAnswer(o.mira, task, "approve", object{"id": "s1", "reauthToken": token}))
		assert.Contains(t, string(response.Body), `"reauth_required"`, name)
	}
	assert.Equal(t, 1, o.getInbox(o.mira, "").TotalCount)
}

func TestHistoryRecordsTheConfirmationMethod(t *testing.T) {
	o := newOrganization(t)

	result := o.answerTask(o.mira, o.startPurchase(), "approve")

	assert.Equal(t, new(api.StepEntryConfirmedByBiometric), o.getLastEntry(result.InstanceID).ConfirmedBy)
}

func TestHistoryRecordsOnlyChangedValues(t *testing.T) {
	o := newOrganization(t)

	result := o.answerTask(o.zoe, o.startFinanceCheck(), "approve", object{"values": object{"costCentre": "Fleet", "total": 6000}})

	assert.JSONEq(t, `[{"key": "costCentre", "from": "Warehouse", "to": "Fleet"}]`, formatJSON(t, o.getLastEntry(result.InstanceID).Changes))
}

func TestInvalidSubmissionHasAnErrorPerFieldAndChangesNothing(t *testing.T) {
	o := newOrganization(t)

	response := o.tomas.Post("/submissions", newPurchaseSubmission(object{"subject": "", "total": "many", "costCentre": "Moon"}))

	document := apitest.RequireProblem(t, response, http.StatusUnprocessableEntity, "validation_failed")
	assert.Len(t, *document.FieldErrors, 3)
	assert.Equal(t, "PR/2027/0001", o.submit(o.tomas, newPurchaseSubmission()).Signature)
}

func TestReadOnlyFieldCannotBeChanged(t *testing.T) {
	o := newOrganization(t)

	response := o.mira.Post("/submissions", newAnswer(o.mira, o.startPurchase(), "approve", object{"values": object{"total": 1}}))

	o.requireFieldError(response, "total")
}

func TestUnchangedReadOnlyTextWithMarkupIsAccepted(t *testing.T) {
	o := newOrganization(t)
	values := object{"subject": "<b>R&D</b> \u2028 100%_"}
	task := o.startPurchase(values)

	o.answerTask(o.mira, task, "approve", object{"values": values})

	assert.Nil(t, o.getLastEntry(task.InstanceID).Changes)
}

func TestPathThatRequiresACommentRefusesABlankOne(t *testing.T) {
	o := newOrganization(t)

	response := o.mira.Post("/submissions", newAnswer(o.mira, o.startPurchase(), "reject", object{"comment": " \n"}))

	o.requireFieldError(response, "$comment")
}

func TestOverlongCommentNamesTheLimit(t *testing.T) {
	o := newOrganization(t)

	response := o.tomas.Post("/submissions", mergeObjects(newPurchaseSubmission(), object{"comment": strings.Repeat("é", 4001)}))

	assert.Contains(t, o.requireFieldError(response, "$comment"), "4000")
}

func TestUnknownPathIsRefused(t *testing.T) {
	o := newOrganization(t)

	response := o.mira.Post("/submissions", newAnswer(o.mira, o.startPurchase(), "ordered"))

	apitest.RequireProblem(t, response, http.StatusUnprocessableEntity, "validation_failed")
}

func TestAnswerUnderAnotherWorkflowIsRefused(t *testing.T) {
	o := newOrganization(t)

	response := o.mira.Post("/submissions", newAnswer(o.mira, o.startPurchase(), "approve", object{"definitionId": "contract"}))

	apitest.RequireProblem(t, response, http.StatusUnprocessableEntity, "validation_failed")
}

func TestOnlyTheAssigneeReadsOrAnswersATask(t *testing.T) {
	o := newOrganization(t)
	task := o.startPurchase()

	for _, user := range []*apitest.Client{o.tomas, o.ben, o.otto} {
		o.requireNotFound(user.Get("/tasks/" + task.ID))
		o.requireNotFound(user.Post("/submissions", newAnswer(user, task, "approve")))
	}
}

func TestClosedTaskStaysHiddenFromAnOutsider(t *testing.T) {
	o := newOrganization(t)
	task := o.startPurchase()
	o.answerTask(o.mira, task, "approve")

	o.requireNotFound(o.otto.Get("/tasks/" + task.ID))
}

func TestStartOutsideTheStartGroupsIsForbidden(t *testing.T) {
	o := newOrganization(t)

	apitest.RequireProblem(t, o.otto.Post("/submissions", newPurchaseSubmission()), http.StatusForbidden, "forbidden")
}

func TestClientTotalIsNeverStored(t *testing.T) {
	o := newOrganization(t)

	task, _ := o.startBoardApproval(object{"items": []object{{"quantity": 3, "unitPrice": 0.1, "amount": 99}}, "total": 99})

	assert.Equal(t, "0.3", string(o.getInstance(o.tomas, task.InstanceID).Values["total"]))
}

func TestPersonFieldRefusesUnknownAndDisabledUsers(t *testing.T) {
	o := newOrganization(t)
	o.disableUser(o.otto)

	for _, userID := range []string{"0198c0de-0000-7000-8000-000000000000", o.otto.UserID} {
		o.requireFieldError(o.tomas.Post("/submissions", newContractSubmission("review", object{"reviewer": userID})), "reviewer")
	}
}

func TestSubmissionNotifiesTheAssigneeAndLaterTheInitiator(t *testing.T) {
	o := newOrganization(t)

	o.answerTask(o.mira, o.startPurchase(), "reject", object{"comment": "No budget"})

	require.Equal(t, []string{"taskAssigned"}, o.listNotificationKinds(o.mira))
	assert.Equal(t, []string{"instanceEnded"}, o.listNotificationKinds(o.tomas))
}
