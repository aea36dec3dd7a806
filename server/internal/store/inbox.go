package store

import (
	"errors"
	"strconv"
	"time"
)

// Position is the sort key of the last row of a page. Its zero value is the start of a list.
type Position struct {
	Time time.Time
	ID   string
}

// InboxFilter selects a page of a Viewer's open tasks.
type InboxFilter struct {
	// DueFrom and DueBefore bound the due time. A zero time is no bound.
	DueFrom   time.Time
	DueBefore time.Time
	Query     string
	After     Position
	Limit     int
}

// InboxCounts summarizes all of a Viewer's open tasks.
type InboxCounts struct {
	TotalCount    int
	OverdueCount  int
	DueTodayCount int
}

var fromInbox = " FROM tasks WHERE closed_at IS NULL AND " + taskIsAccessible

// ListInboxTasks returns open tasks, earliest due first. It fills only the
// columns that an inbox row shows, and scans them by hand, because this is the
// most frequent query.
func (q *Queries) ListInboxTasks(viewer Viewer, filter InboxFilter) (tasks []Task, err error) {
	statement := `SELECT id, instance_id, version_id, step_id, assignee, claimed_by_id, received_at, due_at,
		signature, title, initiator_name, amount, currency` + fromInbox
	arguments := viewer.bind()
	if !filter.DueFrom.IsZero() {
		statement += " AND due_at >= @dueFrom"
		arguments["dueFrom"] = filter.DueFrom
	}
	if !filter.DueBefore.IsZero() {
		statement += " AND due_at < @dueBefore"
		arguments["dueBefore"] = filter.DueBefore
	}
	if filter.Query != "" {
		statement += ` AND search_text LIKE @pattern ESCAPE '\'`
		arguments["pattern"] = BuildContainsPattern(filter.Query)
	}
	if filter.After.ID != "" {
		statement += " AND (due_at, id) > (@afterTime, @afterID)"
		arguments["afterTime"], arguments["afterID"] = filter.After.Time, filter.After.ID
	}
	// SQLite compiles a statement again each time its LIMIT is bound.
	statement += " ORDER BY due_at, id LIMIT " + strconv.Itoa(filter.Limit)

	rows, err := q.db.Raw(statement, arguments).Rows()
	if err != nil {
		return nil, err
	}
	defer func() { err = errors.Join(err, rows.Close()) }()
	tasks = make([]Task, 0, filter.Limit)
	var task Task
	for rows.Next() {
		if err := rows.Scan(&task.ID, &task.InstanceID, &task.VersionID, &task.StepID, &task.Assignee, &task.ClaimedByID,
			&task.ReceivedAt, &task.DueAt, &task.Signature, &task.Title, &task.InitiatorName, &task.Amount, &task.Currency); err != nil {
			return nil, err
		}
		tasks = append(tasks, task)
	}
	return tasks, rows.Err()
}

// CountInboxTasks counts a Viewer's open tasks. dayEnd is the end of their current day.
func (q *Queries) CountInboxTasks(viewer Viewer, dayEnd time.Time) (InboxCounts, error) {
	arguments := viewer.bind()
	arguments["dayEnd"] = dayEnd
	var counts InboxCounts
	err := q.db.Raw(`SELECT COUNT(*), COUNT(*) FILTER (WHERE due_at < @now),
		COUNT(*) FILTER (WHERE due_at >= @now AND due_at < @dayEnd)`+fromInbox, arguments).
		Row().Scan(&counts.TotalCount, &counts.OverdueCount, &counts.DueTodayCount)
	return counts, err
}
