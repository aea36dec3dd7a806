package httpapi_test

import (
	"cmp"
	"net/http"
	"net/url"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"countersign/internal/httpapi/api"
	"countersign/internal/httpapi/apitest"
	"countersign/internal/store"
)

// accessRule is a valid request for one operation, and the status that each kind of caller gets.
type accessRule struct {
	// id fills the path parameter.
	id    string
	query string
	// body is a value for Client.NewRequest, or a func(*apitest.Client) any that builds one for
	// each caller, or an empty apitest.Upload, which stands for a new document.
	body any
	// participant defaults to zoe.
	participant *apitest.Client
	expected    accessStatuses
}

type accessStatuses struct{ noToken, outsider, participant int }

var publicAccess = accessStatuses{http.StatusOK, http.StatusOK, http.StatusOK}

// allowSignedIn describes an operation on the caller's own data.
func allowSignedIn(status int) accessStatuses {
	return accessStatuses{http.StatusUnauthorized, status, status}
}

// hideFromOutsider describes an operation on something whose existence an outsider must not learn.
func hideFromOutsider(status int) accessStatuses {
	return accessStatuses{http.StatusUnauthorized, http.StatusNotFound, status}
}

// buildAccessRules sets up a purchase request with an attachment, whose finance check zoe has
// claimed, and returns the rules by operation id.
func buildAccessRules(o *organization) map[string]accessRule {
	o.uploadText(o.tomas, "quote", "Pallet truck quote")
	task := o.findTask(o.zoe, o.answerTask(o.mira, o.startPurchase(object{"total": 6000, "quote": []string{"quote"}}), "approve").InstanceID)
	apitest.RequireStatus(o.t, o.zoe.Post("/tasks/"+task.ID+"/claim", nil), http.StatusOK)
	const reportID = "purchases-by-cost-centre"
	reason := object{"id": store.NewID(), "reason": "No longer needed"}
	device := api.PushDevice{DeviceID: "phone"}
	absence := object{"substituteId": o.priya.UserID, "startsOn": "2027-03-02", "endsOn": "2027-03-05", "timeZone": "UTC"}
	newCodeGrant := func(*apitest.Client) any { return apitest.NewCodeGrant(o.GetAuthorizationCode(o.zoe.Email)) }
	newReauth := func(caller *apitest.Client) any { return newKeyReauth(caller.BiometricKey) }

	return map[string]accessRule{
		"getVersion":    {expected: publicAccess},
		"getHealth":     {expected: publicAccess},
		"getReadiness":  {expected: publicAccess},
		"authorize":     {query: apitest.NewAuthorizationParameters().Encode(), expected: publicAccess},
		"exchangeCode":  {body: newCodeGrant, expected: publicAccess},
		"refreshTokens": {body: url.Values{"grant_type": {"refresh_token"}, "refresh_token": {o.zoe.RefreshToken}}, expected: publicAccess},
		"revokeSessionByToken": {
			body:     object{"revocationToken": "unknown"},
			expected: accessStatuses{http.StatusNoContent, http.StatusNoContent, http.StatusNoContent},
		},

		"reauthenticate":        {body: newReauth, expected: allowSignedIn(http.StatusOK)},
		"revokeSession":         {expected: allowSignedIn(http.StatusNoContent)},
		"getProfile":            {expected: allowSignedIn(http.StatusOK)},
		"changePassword":        {body: object{"currentPassword": apitest.Password, "newPassword": newPassword}, expected: allowSignedIn(http.StatusNoContent)},
		"listSessions":          {expected: allowSignedIn(http.StatusOK)},
		"getAbsence":            {expected: allowSignedIn(http.StatusOK)},
		"setAbsence":            {body: absence, expected: allowSignedIn(http.StatusOK)},
		"deleteAbsence":         {expected: allowSignedIn(http.StatusNoContent)},
		"listPeople":            {expected: allowSignedIn(http.StatusOK)},
		"listTasks":             {query: "include=form", expected: allowSignedIn(http.StatusOK)},
		"listDefinitions":       {query: "include=form", expected: allowSignedIn(http.StatusOK)},
		"listInstances":         {query: "scope=owned", expected: allowSignedIn(http.StatusOK)},
		"listReports":           {expected: allowSignedIn(http.StatusOK)},
		"uploadAttachment":      {body: apitest.Upload{}, expected: allowSignedIn(http.StatusCreated)},
		"registerDevice":        {body: device, expected: allowSignedIn(http.StatusNoContent)},
		"unregisterDevice":      {body: device, expected: allowSignedIn(http.StatusNoContent)},
		"listNotifications":     {expected: allowSignedIn(http.StatusOK)},
		"markNotificationsRead": {body: object{}, expected: allowSignedIn(http.StatusNoContent)},
		// Authentication precedes the check for a WebSocket handshake, which this request lacks.
		"streamEvents": {expected: allowSignedIn(http.StatusBadRequest)},

		"getStartForm": {id: "purchase-request", expected: accessStatuses{http.StatusUnauthorized, http.StatusForbidden, http.StatusOK}},

		"deleteSession":      {id: getSessionID(o.t, o.Server, o.zoe), expected: hideFromOutsider(http.StatusNoContent)},
		"getTask":            {id: task.ID, expected: hideFromOutsider(http.StatusOK)},
		"claimTask":          {id: task.ID, expected: hideFromOutsider(http.StatusOK)},
		"releaseTask":        {id: task.ID, expected: hideFromOutsider(http.StatusOK)},
		"delegateTask":       {id: task.ID, body: object{"id": store.NewID(), "userId": o.priya.UserID}, expected: hideFromOutsider(http.StatusNoContent)},
		"createSubmission":   {body: newAnswer(o.zoe, task, "approve"), expected: hideFromOutsider(http.StatusCreated)},
		"downloadAttachment": {id: "quote", expected: hideFromOutsider(http.StatusOK)},
		"getInstance":        {id: task.InstanceID, expected: hideFromOutsider(http.StatusOK)},
		"createComment":      {id: task.InstanceID, body: object{"id": store.NewID(), "text": "Noted"}, expected: hideFromOutsider(http.StatusCreated)},
		"withdrawInstance":   {id: task.InstanceID, body: reason, participant: o.tomas, expected: hideFromOutsider(http.StatusNoContent)},
		"cancelInstance":     {id: task.InstanceID, body: reason, participant: o.ben, expected: hideFromOutsider(http.StatusNoContent)},
		"reassignTask": {
			id: task.InstanceID, body: mergeObjects(reason, object{"taskId": task.ID, "userId": o.priya.UserID}),
			participant: o.ben, expected: hideFromOutsider(http.StatusNoContent),
		},
		"getReport":      {id: reportID, expected: hideFromOutsider(http.StatusOK)},
		"getReportChart": {id: reportID, expected: hideFromOutsider(http.StatusOK)},
		"exportReport":   {id: reportID, query: "format=csv", expected: hideFromOutsider(http.StatusOK)},
	}
}

func (r accessRule) send(caller *apitest.Client, method, pathTemplate string) apitest.Response {
	path := strings.NewReplacer("{id}", r.id, "{definitionId}", r.id).Replace(pathTemplate) + "?" + r.query
	switch body := r.body.(type) {
	case apitest.Upload:
		return caller.Upload(apitest.NewDocumentUpload(store.NewID(), []byte("text")))
	case func(*apitest.Client) any:
		return caller.Send(method, path, body(caller))
	default:
		return caller.Send(method, path, body)
	}
}

func TestEveryOperationEnforcesItsAccessRule(t *testing.T) {
	specification, err := apitest.LoadSpecification()
	require.NoError(t, err)

	for pathTemplate, item := range specification.Paths.Map() {
		for method, operation := range item.Operations() {
			t.Run(operation.OperationID, func(t *testing.T) {
				o := newOrganization(t)
				rule, hasRule := buildAccessRules(o)[operation.OperationID]
				require.True(t, hasRule, "add a rule for %s to buildAccessRules", operation.OperationID)

				noToken := rule.send(o.Anonymous, method, pathTemplate)
				outsider := rule.send(o.otto, method, pathTemplate)
				participant := rule.send(cmp.Or(rule.participant, o.zoe), method, pathTemplate)

				assert.Equal(t, rule.expected, accessStatuses{noToken.Status, outsider.Status, participant.Status})
				assert.NotContains(t, string(noToken.Body)+string(outsider.Body), "Pallet truck")
			})
		}
	}
}
