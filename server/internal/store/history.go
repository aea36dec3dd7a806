package store

import "time"

// EntryKind says what a history entry records.
type EntryKind string

// The kinds of history entry, as the HTTP API names them.
const (
	EntryStarted    EntryKind = "started"
	EntryCompleted  EntryKind = "completed"
	EntryDelegated  EntryKind = "delegated"
	EntryReassigned EntryKind = "reassigned"
	EntryEscalated  EntryKind = "escalated"
	EntryWithdrawn  EntryKind = "withdrawn"
	EntryCancelled  EntryKind = "cancelled"
)

// HistoryEntry is a row of history_entries. A member that does not apply is "".
type HistoryEntry struct {
	InstanceID string
	// Number counts the entries of an instance from 1.
	Number int
	Kind   EntryKind
	StepID string
	PathID string
	// NextStepID is the step that this entry opened.
	NextStepID string
	// ActorID is "" for an action of the server.
	ActorID        string
	ActorName      string
	OnBehalfOfName string
	// TargetName is the user or group that received a transferred task.
	TargetName string
	// ConfirmedBy is the method of re-authentication.
	ConfirmedBy string
	CreatedAt   time.Time
	Comment     string
	// Changes is a JSON array of changed values, viewGroups values included.
	Changes string
}

// Comment is a row of comments.
type Comment struct {
	ID         string
	InstanceID string
	ClientID   string
	AuthorID   string
	Text       string
	CreatedAt  time.Time
}

// CreateHistoryEntry inserts entry.
func (q *Queries) CreateHistoryEntry(entry *HistoryEntry) error {
	return q.db.Create(entry).Error
}

// ListHistory returns the entries of an instance, oldest first.
func (q *Queries) ListHistory(instanceID string) ([]HistoryEntry, error) {
	var entries []HistoryEntry
	err := q.db.Where("instance_id = ?", instanceID).Order("number").Find(&entries).Error
	return entries, err
}

// ListHistorySummaries returns the entries of instances, oldest first, without Comment and Changes.
func (q *Queries) ListHistorySummaries(instanceIDs []string) ([]HistoryEntry, error) {
	var entries []HistoryEntry
	err := q.db.Omit("comment", "changes").Where("instance_id IN ?", instanceIDs).Order("instance_id, number").Find(&entries).Error
	return entries, err
}

// ListAssigningEntries returns the entries that gave tasks to their assignees.
func (q *Queries) ListAssigningEntries(taskIDs []string) ([]HistoryEntry, error) {
	var entries []HistoryEntry
	err := q.db.Where("(instance_id, number) IN (SELECT instance_id, entry_number FROM tasks WHERE id IN ?)", taskIDs).
		Find(&entries).Error
	return entries, err
}

// CreateComment inserts comment.
func (q *Queries) CreateComment(comment *Comment) error {
	return q.db.Create(comment).Error
}

// ListComments returns the comments of an instance, oldest first.
func (q *Queries) ListComments(instanceID string) ([]Comment, error) {
	var comments []Comment
	err := q.db.Where("instance_id = ?", instanceID).Order("created_at, id").Find(&comments).Error
	return comments, err
}
