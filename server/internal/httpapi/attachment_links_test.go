package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"countersign/internal/httpapi/apitest"
	"countersign/internal/store"
)

// addUpload uploads a text file as user and returns its id.
func (o *organization) addUpload(user *apitest.Client) string {
	o.t.Helper()
	id := store.NewID()
	apitest.RequireStatus(o.t, user.Upload(apitest.NewDocumentUpload(id, []byte("A note"))), http.StatusCreated)
	return id
}

func TestSubmissionLinksFieldAndStepAttachments(t *testing.T) {
	o := newOrganization(t)
	quoteID, noteID := o.addUpload(o.tomas), o.addUpload(o.tomas)
	submission := mergeObjects(newPurchaseSubmission(object{"quote": []string{quoteID}}), object{"attachmentIds": []string{quoteID, noteID}})

	attachments := o.getInstance(o.mira, o.submit(o.tomas, submission).InstanceID).Attachments

	require.Len(t, attachments, 2)
	assert.Equal(t, []*string{new("quote"), nil}, []*string{attachments[0].FieldKey, attachments[1].FieldKey})
}

func TestMissingOrForeignAttachmentIsRefusedAndChangesNothing(t *testing.T) {
	o := newOrganization(t)
	ownID := o.addUpload(o.tomas)

	for _, id := range []string{"missing", o.addUpload(o.mira)} {
		response := o.tomas.Post("/submissions", mergeObjects(newPurchaseSubmission(), object{"attachmentIds": []string{ownID, id}}))
		document := apitest.RequireProblem(t, response, http.StatusUnprocessableEntity, "validation_failed")
		assert.Equal(t, &[]string{id}, document.MissingAttachmentIds)
	}

	assert.Empty(t, o.listInstanceTitles(o.tomas, ""))
	o.startPurchase(object{"quote": []string{ownID}})
}

func TestAttachmentOfAnotherInstanceIsRefused(t *testing.T) {
	o := newOrganization(t)
	values := object{"quote": []string{o.addUpload(o.tomas)}}
	o.startPurchase(values)

	o.requireFieldError(o.tomas.Post("/submissions", newPurchaseSubmission(values)), "quote")
}

func TestAttachmentCannotBeInTwoFields(t *testing.T) {
	o := newOrganization(t)
	ids := []string{o.addUpload(o.tomas)}

	o.requireFieldError(o.tomas.Post("/submissions", newContractSubmission("board", object{"files": ids, "bankFiles": ids})), "bankFiles")
}

func TestRestrictedAttachmentCannotMoveToAnOpenField(t *testing.T) {
	o := newOrganization(t)
	ids := []string{o.addUpload(o.tomas)}
	task := o.startReview(object{"bankFiles": ids})

	o.requireFieldError(o.mira.Post("/submissions", newAnswer(o.mira, task, "approve", object{"values": object{"files": ids}})), "files")
}

func TestAttachmentOfAHiddenFieldIsNotSubmitted(t *testing.T) {
	o := newOrganization(t)
	o.applyWorkflow("contract", "label: Bank files,", "label: Bank files, visibleWhen: { field: subject, operator: isEmpty },")
	ids := []string{o.addUpload(o.tomas)}

	result := o.submit(o.tomas, mergeObjects(newContractSubmission("board", object{"bankFiles": ids}), object{"attachmentIds": ids}))

	assert.Empty(t, o.getInstance(o.zoe, result.InstanceID).Attachments)
}

func TestLaterStepKeepsAnotherUsersAttachmentAndAddsItsOwn(t *testing.T) {
	o := newOrganization(t)
	firstID := o.addUpload(o.tomas)
	task := o.startReview(object{"files": []string{firstID}})
	ids := []string{firstID, o.addUpload(o.mira)}

	o.answerTask(o.mira, task, "approve", object{"values": object{"files": ids}, "attachmentIds": ids})

	assert.Len(t, o.getInstance(o.tomas, task.InstanceID).Attachments, 2)
}

func TestTooManyAttachmentsNameTheLimit(t *testing.T) {
	o := newOrganization(t)
	ids := make([]string, 51)
	for index := range ids {
		ids[index] = store.NewID()
	}

	response := o.tomas.Post("/submissions", mergeObjects(newPurchaseSubmission(), object{"attachmentIds": ids}))

	assert.Contains(t, apitest.RequireProblem(t, response, http.StatusUnprocessableEntity, "validation_failed").Detail, "50")
}

func TestRestrictedAttachmentDownloadsOnlyWithinItsGroups(t *testing.T) {
	o := newOrganization(t)
	id := o.addUpload(o.tomas)
	o.startBoardApproval(object{"bankFiles": []string{id}})

	apitest.RequireStatus(t, o.zoe.Get("/attachments/"+id), http.StatusOK)
	for _, user := range []*apitest.Client{o.tomas, o.ben, o.ada, o.otto} {
		o.requireNotFound(user.Get("/attachments/" + id))
	}
}
