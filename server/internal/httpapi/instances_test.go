package httpapi_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"countersign/internal/httpapi/api"
	"countersign/internal/httpapi/apitest"
)

func TestInstanceScopesFollowTheUsersRole(t *testing.T) {
	o := newOrganization(t)
	o.answerTask(o.mira, o.startPurchase(object{"subject": "Approved"}), "approve")
	o.startPurchase(object{"subject": "Waiting"})

	assert.Equal(t, []string{"Waiting", "Approved"}, o.listInstanceTitles(o.tomas, "scope=started"))
	assert.Equal(t, []string{"Approved"}, o.listInstanceTitles(o.mira, ""))
	assert.Empty(t, o.listInstanceTitles(o.mira, "scope=started"))
	assert.Equal(t, []string{"Waiting", "Approved"}, o.listInstanceTitles(o.ben, "scope=owned"))
	assert.Empty(t, o.listInstanceTitles(o.mira, "scope=owned"))
}

func TestInstancesFilterByStatus(t *testing.T) {
	o := newOrganization(t)
	o.answerTask(o.mira, o.startPurchase(object{"subject": "Refused"}), "reject", object{"comment": "No"})
	o.startPurchase()

	assert.Equal(t, []string{"Refused"}, o.listInstanceTitles(o.tomas, "status=Rejected"))
}

func TestInstancesAreFoundByTitleSignatureOrScannedValue(t *testing.T) {
	o := newOrganization(t)
	o.startBoardApproval(object{"subject": "Łódź dépôt", "code": "CT-0042"})
	o.startPurchase()

	for _, query := range []string{"LODZ+depot", "ct/2027", "ct-004"} {
		assert.Equal(t, []string{"Łódź dépôt"}, o.listInstanceTitles(o.tomas, "query="+query), query)
	}
}

func TestInstanceCursorContinuesWithinOneStartTime(t *testing.T) {
	o := newOrganization(t)
	o.startPurchase(object{"subject": "First"})
	o.advanceTime(1500 * time.Millisecond)
	o.startPurchase(object{"subject": "Second"})
	o.startPurchase(object{"subject": "Third"})

	for scope, user := range map[string]*apitest.Client{"participated": o.tomas, "owned": o.ben} {
		page := apitest.Decode[api.InstancePage](t, user.Get("/instances?limit=1&scope="+scope), http.StatusOK)
		assert.Equal(t, []string{"Second", "First"}, o.listInstanceTitles(user, "scope="+scope+"&cursor="+*page.NextCursor))
	}
}

func TestCodeLookupOffersTheUsersOpenTask(t *testing.T) {
	o := newOrganization(t)
	task := o.startReview(object{"code": "CT-0042"})
	o.startReview(object{"code": "CT-00421"})

	page := apitest.Decode[api.InstancePage](t, o.mira.Get("/instances?code=CT-0042"), http.StatusOK)

	require.Len(t, page.Items, 1)
	assert.Equal(t, &task.ID, page.Items[0].TaskID)
}

func TestCodeLookupHidesInstancesFromOutsiders(t *testing.T) {
	o := newOrganization(t)
	o.startReview(object{"code": "CT-0042"})

	assert.Empty(t, o.listInstanceTitles(o.otto, "code=CT-0042"))
}

func TestInstanceIsVisibleToItsInitiatorAssigneeAndOwnerOnly(t *testing.T) {
	o := newOrganization(t)
	task := o.startReview()

	for _, user := range []*apitest.Client{o.tomas, o.mira, o.ben} {
		assert.True(t, o.getInstance(user, task.InstanceID).Actions.CanComment)
	}
	for _, user := range []*apitest.Client{o.zoe, o.otto} {
		o.requireNotFound(user.Get("/instances/" + task.InstanceID))
	}
}

func TestGroupMemberWhoDidNotActLosesAccessWithTheTask(t *testing.T) {
	o := newOrganization(t)
	zoeTask, _ := o.startBoardApproval()

	o.answerTask(o.zoe, zoeTask, "reject")

	o.getInstance(o.zoe, zoeTask.InstanceID)
	o.requireNotFound(o.priya.Get("/instances/" + zoeTask.InstanceID))
}

func TestInstanceSaysWhoHoldsItAndWhatFollows(t *testing.T) {
	o := newOrganization(t)

	instance := o.getInstance(o.tomas, o.startPurchase(object{"total": 6000}).InstanceID)

	assert.Equal(t, new("Mira Okafor"), instance.HolderName)
	assert.Equal(t, apitest.StartTime, instance.Assignees[0].Since)
	assert.Equal(t, api.StepProgress{StepNumber: 2, StepCount: 4}, instance.Progress)
	assert.Equal(t, []string{"Finance check", "Place order"}, instance.UpcomingSteps)
}

func TestInstanceActionsFollowTheViewersRole(t *testing.T) {
	o := newOrganization(t)
	instanceID := o.startPurchase().InstanceID

	assert.Equal(t, api.InstanceActions{CanComment: true, CanWithdraw: true, CanStartAgain: true}, o.getInstance(o.tomas, instanceID).Actions)
	assert.Equal(t, api.InstanceActions{CanComment: true, CanCancel: true, CanReassign: true, CanStartAgain: true},
		o.getInstance(o.ben, instanceID).Actions)
}

func listTakenEdges(diagram api.WorkflowDiagram) []string {
	var edges []string
	for _, edge := range diagram.Edges {
		if edge.IsTaken {
			edges = append(edges, edge.From+" > "+edge.To)
		}
	}
	return edges
}

func TestDiagramMarksTheRouteTaken(t *testing.T) {
	o := newOrganization(t)
	result := o.answerTask(o.mira, o.startPurchase(), "approve")

	diagram := o.getInstance(o.tomas, result.InstanceID).Diagram

	assert.Equal(t, []string{"request > manager-approval", "manager-approval > place-order"}, listTakenEdges(diagram))
	states := make(map[string]api.DiagramNodeState)
	for _, node := range diagram.Nodes {
		states[node.ID] = node.State
	}
	assert.Equal(t, map[string]api.DiagramNodeState{
		"request": "visited", "manager-approval": "visited", "finance-check": "unvisited", "place-order": "current",
		"end:Completed": "unvisited", "end:Rejected": "unvisited",
	}, states)
}

func TestDiagramOfAWithdrawnInstanceEndsAtCancelled(t *testing.T) {
	o := newOrganization(t)
	instanceID := o.startPurchase().InstanceID
	apitest.RequireStatus(t, endInstance(o.tomas, instanceID, "withdraw"), http.StatusNoContent)

	diagram := o.getInstance(o.tomas, instanceID).Diagram

	assert.Equal(t, []string{"request > manager-approval", "manager-approval > end:Cancelled"}, listTakenEdges(diagram))
}

func TestReportViewerSeesOnlyTheReportsColumnsAndTheSteps(t *testing.T) {
	o := newOrganization(t)
	submission := newContractSubmission("board", object{
		"subject": "Secret subject", "margin": 12, "items": []object{{"quantity": 2, "unitPrice": 5}},
		"files": []string{o.addUpload(o.tomas)},
	})
	instanceID := o.submit(o.tomas, mergeObjects(submission, object{"comment": "Secret remark"})).InstanceID
	apitest.RequireStatus(t, postComment(o.tomas, instanceID, "c1", "Secret comment"), http.StatusCreated)

	instance := o.getInstance(o.ada, instanceID)

	assert.JSONEq(t, `{"total": 10}`, formatJSON(t, instance.Values))
	assert.Len(t, instance.History, 1)
	assert.Empty(t, instance.Attachments)
	assert.Equal(t, api.InstanceActions{}, instance.Actions)
	assert.NotContains(t, formatJSON(t, instance), "Secret")
}

func TestRestrictedValuesReachNoResponseOutsideTheirGroups(t *testing.T) {
	o := newOrganization(t)
	fileID := o.addUpload(o.tomas)
	task := o.startReview(object{"margin": 777.125, "bankCode": "IBAN-SECRET", "bankFiles": []string{fileID}})

	for _, user := range []*apitest.Client{o.tomas, o.mira, o.ben, o.ada} {
		for _, path := range []string{
			"/tasks?include=form", "/tasks/" + task.ID, "/instances", "/instances?scope=owned", "/instances/" + task.InstanceID, "/notifications",
		} {
			assert.NotRegexp(t, `777\.125|IBAN|`+fileID, string(user.Get(path).Body), "%s as %s", path, user.Email)
		}
	}
}

func TestRestrictedValuesAreNotSearchable(t *testing.T) {
	o := newOrganization(t)
	o.startReview(object{"bankCode": "IBAN-SECRET"})

	assert.Empty(t, o.listInstanceTitles(o.tomas, "query=IBAN"))
	assert.Empty(t, o.listInstanceTitles(o.tomas, "code=IBAN-SECRET"))
	assert.Empty(t, o.getInbox(o.mira, "query=IBAN").Items)
}

func TestRestrictedValuesReachTheirGroups(t *testing.T) {
	o := newOrganization(t)

	task, _ := o.startBoardApproval(object{"margin": 777.125})

	assert.Equal(t, "777.125", string((*o.getTask(o.zoe, task.ID).Values)["margin"]))
	assert.Contains(t, formatJSON(t, o.getInstance(o.zoe, task.InstanceID).History), "777.125")
}
