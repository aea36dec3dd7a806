package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"countersign/internal/engine"
	"countersign/internal/httpapi/api"
	"countersign/internal/httpapi/apitest"
)

func (o *organization) listDefinitions(user *apitest.Client, query string) api.WorkflowDefinitionPage {
	o.t.Helper()
	return apitest.Decode[api.WorkflowDefinitionPage](o.t, user.Get("/definitions?"+query), http.StatusOK)
}

func TestDefinitionsIncludeOnlyTheFormsThatTheUserMayStart(t *testing.T) {
	o := newOrganization(t)

	permitted, refused := o.listDefinitions(o.tomas, "include=form").Items[0], o.listDefinitions(o.otto, "include=form").Items[0]

	assert.True(t, permitted.CanStart)
	assert.Equal(t, new(apitest.Decode[api.Form](t, o.tomas.Get("/forms/contract"), http.StatusOK)), permitted.Form)
	assert.False(t, refused.CanStart)
	assert.Nil(t, refused.Form)
}

func TestDefinitionsArePaged(t *testing.T) {
	o := newOrganization(t)

	first := o.listDefinitions(o.tomas, "limit=1")
	second := o.listDefinitions(o.tomas, "limit=1&cursor="+*first.NextCursor)

	assert.Equal(t, []string{"contract", "purchase-request"}, []string{first.Items[0].ID, second.Items[0].ID})
	assert.Nil(t, second.NextCursor)
}

func TestStartFormDescribesItsFields(t *testing.T) {
	o := newOrganization(t)

	form := apitest.Decode[api.Form](t, o.tomas.Get("/forms/purchase-request"), http.StatusOK)

	assert.JSONEq(t, `{"key": "total", "label": "Total", "type": "number", "required": true, "readOnly": false,
		"min": 0, "decimalPlaces": 2, "currency": "EUR"}`, formatJSON(t, form.Fields[3]))
}

func TestStartFormIsForbiddenOutsideTheStartGroups(t *testing.T) {
	o := newOrganization(t)

	apitest.RequireProblem(t, o.otto.Get("/forms/contract"), http.StatusForbidden, "forbidden")
}

func TestApplyAddsNoVersionForAChangedComment(t *testing.T) {
	o := newOrganization(t)

	result := o.applyWorkflow("purchase-request", "# holds the step", "# keeps the step")

	assert.False(t, result.IsChanged)
	assert.Equal(t, 1, result.Number)
}

func TestServerSeesAVersionThatAnotherProcessApplied(t *testing.T) {
	o := newOrganization(t)
	o.listDefinitions(o.tomas, "")
	otherProcess := engine.New(engine.Options{Store: o.Store, Now: o.Now})

	_, err := otherProcess.ApplyDefinitions(t.Context(), []engine.DefinitionFile{o.readWorkflow("contract", "Legal", "Sales")})

	require.NoError(t, err)
	definition := o.listDefinitions(o.tomas, "").Items[0]
	assert.Equal(t, 2, definition.Version)
	assert.Equal(t, "Sales", definition.ApplicationName)
}

func TestInstanceFinishesOnTheVersionItStartedWith(t *testing.T) {
	o := newOrganization(t)
	task := o.startPurchase(object{"total": 900})
	o.applyWorkflow("purchase-request", "value: 5000", "value: 100")

	o.answerTask(o.mira, task, "approve")

	assert.Equal(t, "Place order", o.getInstance(o.tomas, task.InstanceID).CurrentStep)
}

func TestStartIsCheckedAgainstTheCurrentVersion(t *testing.T) {
	o := newOrganization(t)
	o.applyWorkflow("purchase-request", "neededBy: editable", "neededBy: required")

	o.requireFieldError(o.tomas.Post("/submissions", newPurchaseSubmission()), "neededBy")
}

func TestApplyChangesNothingIfOneFileIsRefused(t *testing.T) {
	o := newOrganization(t)
	changedFile := o.readWorkflow("contract", "Legal", "Sales")

	for expectedError, refusedFile := range map[string]engine.DefinitionFile{
		"purchase-request.yaml:7": o.readWorkflow("purchase-request", "titleField: subject", "titleField: missing"),
		"duplicate workflow id":   changedFile,
		"duplicate report id":     o.readWorkflow("purchase-request", "purchases-by-cost-centre", "contract-totals"),
	} {
		_, err := o.Engine.ApplyDefinitions(t.Context(), []engine.DefinitionFile{changedFile, refusedFile})
		require.ErrorContains(t, err, expectedError)
	}

	assert.Equal(t, 1, o.listDefinitions(o.tomas, "").Items[0].Version)
}

func TestRetiredWorkflowCannotBeStarted(t *testing.T) {
	o := newOrganization(t)

	require.NoError(t, o.Engine.RetireDefinition(t.Context(), "purchase-request"))

	assert.Len(t, o.listDefinitions(o.tomas, "").Items, 1)
	o.requireNotFound(o.tomas.Post("/submissions", newPurchaseSubmission()))
}

func TestRetiredWorkflowFinishesItsInstances(t *testing.T) {
	o := newOrganization(t)
	task := o.startPurchase()

	require.NoError(t, o.Engine.RetireDefinition(t.Context(), "purchase-request"))

	assert.Equal(t, api.InstanceStatusActive, o.answerTask(o.mira, task, "approve").Status)
}

func TestApplyRestoresARetiredWorkflow(t *testing.T) {
	o := newOrganization(t)

	for _, replacement := range []string{"Legal", "Sales"} {
		require.NoError(t, o.Engine.RetireDefinition(t.Context(), "contract"))
		o.applyWorkflow("contract", "Legal", replacement)
		assert.Len(t, o.listDefinitions(o.tomas, "").Items, 2)
	}
}

func TestProfileSaysWhetherTheUserOwnsAWorkflow(t *testing.T) {
	o := newOrganization(t)

	assert.True(t, apitest.Decode[api.UserProfile](t, o.ben.Get("/me"), http.StatusOK).IsWorkflowOwner)
	assert.False(t, apitest.Decode[api.UserProfile](t, o.mira.Get("/me"), http.StatusOK).IsWorkflowOwner)
}
