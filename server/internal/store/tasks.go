package store

import (
	"strings"
	"time"
)

// NoDueDate is the DueAt of a task without a due date. A real value, unlike
// NULL, sorts last on both databases and works in a cursor.
var NoDueDate = time.Date(9999, time.January, 1, 0, 0, 0, 0, time.UTC)

// Assignee is "user:<id>" or "group:<name>". One column lets one index serve a
// user's own tasks and those of their groups.
type Assignee string

// NewUserAssignee returns the Assignee that names a user.
func NewUserAssignee(userID string) Assignee {
	return Assignee("user:" + userID)
}

// NewGroupAssignee returns the Assignee that names a group.
func NewGroupAssignee(groupName string) Assignee {
	return Assignee("group:" + groupName)
}

// GetUserID returns the user's id, or "" for a group.
func (a Assignee) GetUserID() string {
	return a.cutPrefix("user:")
}

// GetGroupName returns the group's name, or "" for a user.
func (a Assignee) GetGroupName() string {
	return a.cutPrefix("group:")
}

// maxAbbreviationLength is the longest group name that is displayed in capitals, such as "HR".
const maxAbbreviationLength = 2

// GetGroupDisplayName returns the group's name for display, or "" for a user. A lower-case name is capitalized.
func (a Assignee) GetGroupDisplayName() string {
	name := a.GetGroupName()
	if name != strings.ToLower(name) {
		return name
	}
	letters := []rune(name)
	if len(letters) <= maxAbbreviationLength {
		return strings.ToUpper(name)
	}
	return strings.ToUpper(string(letters[0])) + string(letters[1:])
}

func (a Assignee) cutPrefix(prefix string) string {
	if rest, hasPrefix := strings.CutPrefix(string(a), prefix); hasPrefix {
		return rest
	}
	return ""
}

// Task is a row of tasks. An id or name that does not apply is "".
type Task struct {
	ID         string
	InstanceID string
	VersionID  string
	StepID     string
	// VisitNumber is the history entry that opened the step. The tasks of one parallel step share it.
	VisitNumber int
	// EntryNumber is the history entry that gave the task to Assignee.
	EntryNumber int
	Assignee    Assignee
	// ExcludedUserID is the initiator, unless the step allows them.
	ExcludedUserID string
	// RequiredGroup is the group through which Assignee holds a parallel task.
	RequiredGroup string
	IsParallel    bool
	ClaimedByID   string
	ReceivedAt    time.Time
	DueAt         time.Time
	// RemindAt is nil once the reminder is sent or no longer needed.
	RemindAt   *time.Time
	ClosedAt   *time.Time
	ClosedByID string
	// PathID is the chosen path. It is "" if the task closed without an answer.
	PathID string

	// The columns below are copied from the instance, so that an inbox needs no join.
	Signature     string
	Title         string
	InitiatorName string
	Amount        float64
	// Currency is "" if the task has no amount.
	Currency   string
	SearchText string
}

// IsOpen reports whether the task still waits for an answer.
func (t *Task) IsOpen() bool {
	return t.ClosedAt == nil
}

// CreateTasks inserts tasks.
func (q *Queries) CreateTasks(tasks []Task) error {
	return createRows(q, tasks)
}

// UpdateTask stores every column of task.
func (q *Queries) UpdateTask(task *Task) error {
	return q.db.Save(task).Error
}

// CloseTask stores the ClosedAt, ClosedByID and PathID of task.
func (q *Queries) CloseTask(task *Task) error {
	return q.db.Exec("UPDATE tasks SET closed_at = ?, closed_by_id = ?, path_id = ?, remind_at = NULL WHERE id = ?",
		task.ClosedAt, task.ClosedByID, task.PathID, task.ID).Error
}

// ListDueTaskIDs returns up to limit open tasks whose reminder is due at now.
func (q *Queries) ListDueTaskIDs(now time.Time, limit int) ([]string, error) {
	var ids []string
	err := q.db.Model(&Task{}).Where("remind_at <= ?", now).Order("remind_at").Limit(limit).Pluck("id", &ids).Error
	return ids, err
}

// ListTaskIDsWithStaleInitiatorName returns the open tasks whose initiator was renamed.
func (q *Queries) ListTaskIDsWithStaleInitiatorName() ([]string, error) {
	var ids []string
	err := q.db.Raw(`SELECT id FROM tasks WHERE closed_at IS NULL AND initiator_name <> (
		SELECT display_name FROM instances JOIN users ON users.id = initiator_id WHERE instances.id = tasks.instance_id)`).
		Scan(&ids).Error
	return ids, err
}
