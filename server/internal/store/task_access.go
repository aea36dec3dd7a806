package store

import (
	"fmt"
	"slices"
	"strings"
	"time"
)

// Viewer is the user whose access a query checks. Now decides which absences apply.
type Viewer struct {
	UserID string
	Now    time.Time
}

// bind returns the named arguments of taskIsAccessible.
func (v Viewer) bind() map[string]any {
	return map[string]any{"user": v.UserID, "now": v.Now}
}

// buildEligibilityCondition returns the SQL condition that the user in the
// expression userID may answer the row of tasks: they are not its excluded
// initiator, and have no part in another task of the same parallel step.
func buildEligibilityCondition(userID string) string {
	return fmt.Sprintf(`excluded_user_id <> %[1]s AND (NOT is_parallel OR NOT EXISTS (
		SELECT 1 FROM tasks AS sibling
		WHERE sibling.instance_id = tasks.instance_id AND sibling.visit_number = tasks.visit_number AND sibling.id <> tasks.id
			AND (sibling.assignee = 'user:' || %[1]s OR sibling.claimed_by_id = %[1]s OR sibling.closed_by_id = %[1]s)))`, userID)
}

// absenceIsCovered is the SQL condition that a Viewer is now the substitute in the row of absences.
const absenceIsCovered = "substitute_id = @user AND starts_at <= @now AND ends_at > @now"

// coveredGroups is the SQL source of the groups that a Viewer reaches only as the substitute of a member.
const coveredGroups = `absences JOIN user_groups AS covered ON covered.user_id = absences.user_id AND ` + absenceIsCovered + `
	AND NOT EXISTS (SELECT 1 FROM user_groups WHERE user_id = @user AND group_name = covered.group_name)`

// heldAssignees is the SQL table of the assignees whose tasks a Viewer holds:
// the user and the users for whom they substitute, and the groups of both.
const heldAssignees = `(SELECT 'user:' || @user AS name, FALSE AS is_covered_group
	UNION ALL SELECT 'group:' || group_name, FALSE FROM user_groups WHERE user_id = @user
	UNION ALL SELECT 'user:' || user_id, FALSE FROM absences WHERE ` + absenceIsCovered + `
	UNION ALL SELECT DISTINCT 'group:' || group_name, TRUE FROM ` + coveredGroups + `) AS held`

// absentUserID is the SQL expression for the user on whose behalf a Viewer
// holds the row of tasks, or an empty string: its assignee, its claimant, or,
// while it is unclaimed, a member of a covered group. The CASE runs once for
// all rows, and skips the subquery for a Viewer who is not a substitute.
const absentUserID = `CASE WHEN NOT EXISTS (SELECT 1 FROM absences WHERE ` + absenceIsCovered + `) THEN ''
	ELSE COALESCE((SELECT MIN(users.id) FROM absences JOIN users ON users.id = absences.user_id
	WHERE ` + absenceIsCovered + ` AND NOT disabled AND users.id <> excluded_user_id AND (
		assignee = 'user:' || users.id OR claimed_by_id = users.id OR (claimed_by_id = '' AND NOT is_parallel AND EXISTS (
			SELECT 1 FROM ` + coveredGroups + ` WHERE covered.user_id = users.id AND assignee = 'group:' || covered.group_name)))), '') END`

// taskIsHeld is the SQL condition that the row of heldAssignees gives a Viewer the row of tasks.
const taskIsHeld = "tasks.assignee = held.name AND (NOT held.is_covered_group OR " + absentUserID + " <> '')"

var viewerIsEligible = buildEligibilityCondition("@user")

// taskIsAccessible is the SQL condition that a Viewer may answer the row of
// tasks. It uses EXISTS, because SQLite builds a temporary table for IN.
var taskIsAccessible = "EXISTS (SELECT 1 FROM " + heldAssignees + " WHERE " + taskIsHeld + ") AND " + viewerIsEligible

// ViewedTask is a task with a Viewer's access to it.
type ViewedTask struct {
	Task
	IsAccessible bool
	// AbsentUserID is the user for whom the Viewer holds the task as a substitute, or "".
	AbsentUserID string
}

var selectViewedTasks = "SELECT tasks.*, (" + taskIsAccessible + ") AS is_accessible, " + absentUserID + " AS absent_user_id FROM tasks "

// GetTask returns a task, open or closed, or ErrNotFound.
func (q *Queries) GetTask(viewer Viewer, id string) (ViewedTask, error) {
	arguments := viewer.bind()
	arguments["id"] = id
	var task ViewedTask
	err := requireAffectedRow(q.rawNamed(selectViewedTasks+"WHERE id = @id", arguments).Find(&task))
	return task, err
}

// ListCurrentStepTasks returns, for each of instanceIDs, the tasks of the step
// that it is at: the open ones, and the answered ones of a parallel step.
func (q *Queries) ListCurrentStepTasks(viewer Viewer, instanceIDs ...string) ([]*ViewedTask, error) {
	arguments := viewer.bind()
	arguments["instances"] = instanceIDs
	var tasks []*ViewedTask
	err := q.rawNamed(selectViewedTasks+`WHERE instance_id IN @instances AND (closed_at IS NULL OR (is_parallel AND EXISTS (
			SELECT 1 FROM tasks AS sibling
			WHERE sibling.instance_id = tasks.instance_id AND sibling.visit_number = tasks.visit_number AND sibling.closed_at IS NULL)))`,
		arguments).Find(&tasks).Error
	slices.SortFunc(tasks, func(a, b *ViewedTask) int { return strings.Compare(a.ID, b.ID) })
	return tasks, err
}
