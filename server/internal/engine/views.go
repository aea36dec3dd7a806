package engine

import (
	"cmp"
	"encoding/json"
	"fmt"
	"slices"
	"time"

	"countersign/internal/store"
	"countersign/internal/workflow"
)

// Person is a user as other users see them.
type Person struct {
	ID          string
	DisplayName string
}

// Comment is a comment on an instance. ID is the id that its client chose.
type Comment struct {
	ID        string
	Author    Person
	Text      string
	CreatedAt time.Time
}

// Approval is one assignee's part in a parallel step. AnsweredAt is nil until they answer.
type Approval struct {
	Person     Person
	PathName   string
	AnsweredAt *time.Time
}

// Entry is a history entry as one viewer sees it. A member that does not apply is "".
type Entry struct {
	Kind     store.EntryKind
	StepID   string
	StepName string
	// PathName is the chosen path, or the name of the action.
	PathName       string
	ActorName      string
	OnBehalfOfName string
	TargetName     string
	ConfirmedBy    string
	Comment        string
	Changes        []workflow.Change
	CreatedAt      time.Time
}

var actionNames = map[store.EntryKind]string{
	store.EntryDelegated:  "Delegated",
	store.EntryReassigned: "Reassigned",
	store.EntryEscalated:  "Escalated",
	store.EntryWithdrawn:  "Withdrawn",
	store.EntryCancelled:  "Cancelled",
}

// summarizeEntry returns an entry without its comment and changes.
func summarizeEntry(version *Version, row store.HistoryEntry) Entry {
	step := version.FindStep(row.StepID)
	entry := Entry{
		Kind: row.Kind, StepID: step.ID, StepName: step.Name, PathName: actionNames[row.Kind],
		ActorName: row.ActorName, OnBehalfOfName: row.OnBehalfOfName, TargetName: row.TargetName,
		ConfirmedBy: row.ConfirmedBy, CreatedAt: row.CreatedAt,
	}
	if path := step.FindPath(row.PathID); path != nil {
		entry.PathName = path.Name
	}
	return entry
}

// describeEntry returns an entry with its comment and the changes that a member of groups may see.
func describeEntry(version *Version, row store.HistoryEntry, groups []string) (Entry, error) {
	entry := summarizeEntry(version, row)
	entry.Comment = row.Comment
	if row.Changes == "" {
		return entry, nil
	}
	if err := json.Unmarshal([]byte(row.Changes), &entry.Changes); err != nil {
		return Entry{}, fmt.Errorf("decode changes of entry %d of instance %s: %w", row.Number, row.InstanceID, err)
	}
	entry.Changes = slices.DeleteFunc(entry.Changes, func(change workflow.Change) bool {
		return !version.FindField(change.Key).CanView(groups)
	})
	return entry, nil
}

// userIndex holds the users that a response names, by id. One query fills it.
type userIndex map[string]store.UserSummary

func (u userIndex) getPerson(userID string) Person {
	return Person{ID: userID, DisplayName: u[userID].DisplayName}
}

// findPerson returns nil for the id "".
func (u userIndex) findPerson(userID string) *Person {
	if userID == "" {
		return nil
	}
	return new(u.getPerson(userID))
}

func (u userIndex) listPeople(userIDs []string) []Person {
	var people []Person
	for _, userID := range slices.Compact(slices.Sorted(slices.Values(userIDs))) {
		people = append(people, u.getPerson(userID))
	}
	return people
}

// getAssigneeName returns the name of a user or group.
func (u userIndex) getAssigneeName(assignee store.Assignee) string {
	if groupName := assignee.GetGroupDisplayName(); groupName != "" {
		return groupName
	}
	return u[assignee.GetUserID()].DisplayName
}

// listTaskUserIDs returns the users that tasks name.
func listTaskUserIDs(tasks []*store.ViewedTask) []string {
	var userIDs []string
	for _, task := range tasks {
		userIDs = append(userIDs, task.Assignee.GetUserID(), task.ClaimedByID, task.ClosedByID)
	}
	return userIDs
}

// listPersonIDs returns the users that the person fields of values and of the changes in entries name.
func listPersonIDs(version *Version, values workflow.Values, entries ...Entry) []string {
	references := version.ListReferences(workflow.FieldPerson, values)
	for _, entry := range entries {
		for _, change := range entry.Changes {
			for _, value := range []json.RawMessage{change.Previous, change.Current} {
				if value != nil {
					references = append(references, version.ListReferences(workflow.FieldPerson, workflow.Values{change.Key: value})...)
				}
			}
		}
	}
	return listReferenceIDs(references)
}

// listApprovals returns who has answered the current step, if it is parallel.
func listApprovals(version *Version, stepTasks []*store.ViewedTask, users userIndex) []Approval {
	var approvals []Approval
	for _, task := range stepTasks {
		if !task.IsParallel {
			continue
		}
		approval := Approval{Person: Person{ID: string(task.Assignee), DisplayName: task.Assignee.GetGroupDisplayName()}}
		if userID := cmp.Or(task.Assignee.GetUserID(), task.ClosedByID); userID != "" {
			approval.Person = users.getPerson(userID)
		}
		if path := version.FindStep(task.StepID).FindPath(task.PathID); path != nil {
			approval.PathName, approval.AnsweredAt = path.Name, task.ClosedAt
		}
		approvals = append(approvals, approval)
	}
	return approvals
}

// filterAttachments keeps the files attached to a step and those that values holds.
func filterAttachments(version *Version, values workflow.Values, attachments []store.Attachment) []store.Attachment {
	heldIDs := listReferenceIDs(version.ListReferences(workflow.FieldAttachment, values))
	return slices.DeleteFunc(slices.Clone(attachments), func(attachment store.Attachment) bool {
		return attachment.FieldKey != "" && !slices.Contains(heldIDs, attachment.ID)
	})
}

// calculateProgress takes the values that the viewer may see, because a
// predicted route would reveal a condition on any other value.
func calculateProgress(version *Version, instance *store.Instance, visibleValues workflow.Values) workflow.Progress {
	progress := version.CalculateProgress(instance.StepID, visibleValues)
	if instance.Status == string(workflow.EndCompleted) {
		progress.StepCount = progress.StepNumber
	}
	return progress
}
