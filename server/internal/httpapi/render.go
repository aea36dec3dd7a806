package httpapi

import (
	"time"

	"countersign/internal/engine"
	"countersign/internal/httpapi/api"
	"countersign/internal/store"
	"countersign/internal/workflow"
)

// mapItems converts each item. The result is never nil, which JSON would encode as null.
func mapItems[Item, Result any](items []Item, convert func(Item) Result) []Result {
	results := make([]Result, len(items))
	for index, item := range items {
		results[index] = convert(item)
	}
	return results
}

// omitEmpty returns a pointer to items for an optional property, or nil if items is empty.
func omitEmpty[Items ~[]Item, Item any](items Items) *Items {
	if len(items) == 0 {
		return nil
	}
	return &items
}

func newPageRequest(cursor *string, limit *int) engine.PageRequest {
	return engine.PageRequest{Cursor: getValue(cursor), Limit: getPageSize(limit)}
}

func renderPerson(person engine.Person) api.Person {
	return api.Person{ID: person.ID, DisplayName: person.DisplayName}
}

func renderOptionalPerson(person *engine.Person) *api.Person {
	if person == nil {
		return nil
	}
	return new(renderPerson(*person))
}

func renderDueAt(dueAt time.Time) *time.Time {
	if dueAt.Equal(store.NoDueDate) {
		return nil
	}
	return &dueAt
}

func renderProgress(progress workflow.Progress) api.StepProgress {
	return api.StepProgress{StepNumber: progress.StepNumber, StepCount: progress.StepCount}
}

func renderApproval(approval engine.Approval) api.Approval {
	return api.Approval{Person: renderPerson(approval.Person), PathName: omitZero(approval.PathName), At: approval.AnsweredAt}
}

func renderAttachment(attachment store.Attachment) api.Attachment {
	return api.Attachment{
		ID:          attachment.ID,
		FileName:    attachment.FileName,
		Kind:        api.AttachmentKind(attachment.Kind),
		MimeType:    attachment.MimeType,
		SizeBytes:   attachment.SizeBytes,
		DurationSec: attachment.DurationSec,
		FieldKey:    omitZero(attachment.FieldKey),
	}
}

func renderEntry(entry engine.Entry) api.StepEntry {
	return api.StepEntry{
		Kind:           api.StepEntryKind(entry.Kind),
		StepID:         entry.StepID,
		StepName:       entry.StepName,
		ActorName:      entry.ActorName,
		PathName:       entry.PathName,
		At:             entry.CreatedAt,
		OnBehalfOfName: omitZero(entry.OnBehalfOfName),
		TargetName:     omitZero(entry.TargetName),
		Comment:        omitZero(entry.Comment),
		ConfirmedBy:    omitZero(api.StepEntryConfirmedBy(entry.ConfirmedBy)),
		Changes: omitEmpty(mapItems(entry.Changes, func(change workflow.Change) api.ValueChange {
			return api.ValueChange{Key: change.Key, From: omitEmpty(change.Previous), To: omitEmpty(change.Current)}
		})),
	}
}
