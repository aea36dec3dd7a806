package store

import (
	"strconv"
	"time"
)

// Position is the sort key of the last row of a page. Its zero value is the start of a list.
type Position struct {
	Time time.Time
	ID   string
}

// InboxAssignees are the assignees of a Viewer's open tasks.
type InboxAssignees struct {
	Names []Assignee
	// HasCoveredGroup is true if one is a group of which the Viewer, as a substitute, holds only some tasks.
	HasCoveredGroup bool
}

// InboxFilter selects a page of a Viewer's open tasks.
type InboxFilter struct {
	// Assignees are those that CountInboxTasks returned for the Viewer.
	Assignees InboxAssignees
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

// ListInboxTasks returns open tasks, earliest due first. It fills only the
// columns that an inbox row shows. The tasks of a single assignee are read in
// index order, without sorting.
func (q *Queries) ListInboxTasks(viewer Viewer, filter InboxFilter) ([]ViewedTask, error) {
	if len(filter.Assignees.Names) == 0 {
		return nil, nil
	}
	accessCondition := viewerIsEligible
	if filter.Assignees.HasCoveredGroup {
		accessCondition = taskIsAccessible
	}
	statement := `SELECT id, instance_id, version_id, step_id, assignee, claimed_by_id, received_at, due_at,
		signature, title, initiator_name, amount, currency, ` + absentUserID + `
		FROM tasks WHERE closed_at IS NULL AND assignee IN @assignees AND ` + accessCondition
	arguments := viewer.bind()
	arguments["assignees"] = filter.Assignees.Names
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

	return scanRows(q.rawNamed(statement, arguments), make([]ViewedTask, 0, filter.Limit), func(task *ViewedTask) []any {
		task.IsAccessible = true
		return []any{
			&task.ID, &task.InstanceID, &task.VersionID, &task.StepID, &task.Assignee, &task.ClaimedByID,
			&task.ReceivedAt, &task.DueAt, &task.Signature, &task.Title, &task.InitiatorName, &task.Amount, &task.Currency,
			&task.AbsentUserID,
		}
	})
}

var countHeldTasks = "SELECT COUNT(*) FROM tasks WHERE closed_at IS NULL AND " + taskIsHeld + " AND " + viewerIsEligible

// Each count scans a range of the index, which is cheaper than comparing the due time of every row.
var selectInboxCounts = "SELECT name, is_covered_group, (" + countHeldTasks + "), (" + countHeldTasks + " AND due_at < @now), (" +
	countHeldTasks + " AND due_at >= @now AND due_at < @dayEnd) FROM " + heldAssignees

// CountInboxTasks counts a Viewer's open tasks, and returns the assignees that
// have any. dayEnd is the end of the Viewer's current day.
func (q *Queries) CountInboxTasks(viewer Viewer, dayEnd time.Time) (counts InboxCounts, assignees InboxAssignees, err error) {
	type assigneeCounts struct {
		assignee       Assignee
		isCoveredGroup bool
		InboxCounts
	}
	arguments := viewer.bind()
	arguments["dayEnd"] = dayEnd
	rows, err := scanRows(q.rawNamed(selectInboxCounts, arguments), nil, func(row *assigneeCounts) []any {
		return []any{&row.assignee, &row.isCoveredGroup, &row.TotalCount, &row.OverdueCount, &row.DueTodayCount}
	})
	for _, row := range rows {
		if row.TotalCount > 0 {
			assignees.Names = append(assignees.Names, row.assignee)
			assignees.HasCoveredGroup = assignees.HasCoveredGroup || row.isCoveredGroup
		}
		counts.TotalCount += row.TotalCount
		counts.OverdueCount += row.OverdueCount
		counts.DueTodayCount += row.DueTodayCount
	}
	return counts, assignees, err
}
