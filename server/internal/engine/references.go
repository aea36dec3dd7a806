package engine

import (
	"maps"
	"slices"

	"countersign/internal/problem"
	"countersign/internal/store"
	"countersign/internal/workflow"
)

const (
	messageUnknownPerson      = "Choose a person from the directory"
	messageMissingAttachment  = "A file is missing. Attach it again"
	messageRepeatedAttachment = "A file is already attached elsewhere. Attach it again"
)

// listNewReferences returns the ids that values holds and the stored values do not.
func (tx *transaction) listNewReferences(fieldType workflow.FieldType, values workflow.Values) []workflow.Reference {
	isStored := make(map[workflow.Reference]bool)
	for _, reference := range tx.version.ListReferences(fieldType, tx.values) {
		isStored[reference] = true
	}
	return slices.DeleteFunc(tx.version.ListReferences(fieldType, values), func(reference workflow.Reference) bool {
		return isStored[reference]
	})
}

func listReferenceIDs(references []workflow.Reference) []string {
	ids := make([]string, len(references))
	for index, reference := range references {
		ids[index] = reference.ID
	}
	return ids
}

// checkPeople refuses a newly chosen person who is unknown or disabled.
func (tx *transaction) checkPeople(values workflow.Values) error {
	references := tx.listNewReferences(workflow.FieldPerson, values)
	users, err := tx.q.GetUserSummaries(listReferenceIDs(references))
	if err != nil {
		return err
	}
	fieldErrors := make(map[string]string)
	for _, reference := range references {
		if user, exists := users[reference.ID]; !exists || user.Disabled {
			fieldErrors[reference.FieldKey] = messageUnknownPerson
		}
	}
	if len(fieldErrors) > 0 {
		return tx.newValidationError(fieldErrors)
	}
	return nil
}

// checkAttachments returns, by field key, the uploads that a submission adds to
// the instance. The key of a file attached to the step is "".
func (tx *transaction) checkAttachments(values workflow.Values, submission Submission) (map[string][]string, error) {
	fieldKeysByID, err := tx.collectAttachments(values, submission)
	if err != nil || len(fieldKeysByID) == 0 {
		return nil, err
	}
	ids := slices.Sorted(maps.Keys(fieldKeysByID))
	attachments, err := tx.q.LockAttachments(ids)
	if err != nil {
		return nil, err
	}

	links := make(map[string][]string)
	fieldErrors := make(map[string]string)
	var missingIDs []string
	for _, id := range ids {
		fieldKey := fieldKeysByID[id]
		index := slices.IndexFunc(attachments, func(attachment store.Attachment) bool { return attachment.ID == id })
		switch {
		case index >= 0 && tx.isLinked(attachments[index], fieldKey):
		case index < 0 || attachments[index].UploaderID != tx.actor.UserID:
			fieldErrors[fieldKey] = messageMissingAttachment
			missingIDs = append(missingIDs, id)
		case attachments[index].InstanceID != nil:
			fieldErrors[fieldKey] = messageRepeatedAttachment
		default:
			links[fieldKey] = append(links[fieldKey], id)
		}
	}
	if len(fieldErrors) == 0 {
		return links, nil
	}
	refusal := tx.newValidationError(fieldErrors)
	refusal.MissingAttachmentIDs = missingIDs
	if message, hasStepError := fieldErrors[""]; hasStepError {
		refusal.Detail = message + "."
		delete(refusal.FieldErrors, "")
	}
	return nil, refusal
}

// collectAttachments maps each attachment that is new to its field, or attached
// to the step, to its field key. A file belongs to one field, whose viewGroups protect it.
func (tx *transaction) collectAttachments(values workflow.Values, submission Submission) (map[string]string, error) {
	fieldKeysByID := make(map[string]string, len(submission.AttachmentIDs))
	for _, id := range submission.AttachmentIDs {
		fieldKeysByID[id] = ""
	}
	// The submitted values count too: the file of a hidden field must not become a file of the step.
	for _, fieldValues := range []workflow.Values{values, submission.Values} {
		for _, reference := range tx.version.ListReferences(workflow.FieldAttachment, fieldValues) {
			delete(fieldKeysByID, reference.ID)
		}
	}
	for _, reference := range tx.listNewReferences(workflow.FieldAttachment, values) {
		if fieldKey, isRepeated := fieldKeysByID[reference.ID]; isRepeated && fieldKey != reference.FieldKey {
			return nil, tx.newValidationError(map[string]string{reference.FieldKey: messageRepeatedAttachment})
		}
		fieldKeysByID[reference.ID] = reference.FieldKey
	}
	if len(fieldKeysByID) > workflow.MaxAttachments {
		return nil, problem.Newf(problem.CodeValidationFailed, "Attach at most %d files at once.", workflow.MaxAttachments)
	}
	return fieldKeysByID, nil
}

// isLinked reports whether attachment is already part of the instance under fieldKey.
func (tx *transaction) isLinked(attachment store.Attachment, fieldKey string) bool {
	return attachment.InstanceID != nil && *attachment.InstanceID == tx.instance.ID && attachment.FieldKey == fieldKey
}
