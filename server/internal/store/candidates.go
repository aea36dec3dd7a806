package store

import "time"

// Candidate is an enabled user whom an Assignee names.
type Candidate struct {
	UserID      string
	DisplayName string
	// SubstituteID is the enabled user who substitutes for them, or "".
	SubstituteID string
}

// ListCandidates returns the enabled users whom assignee names, by name.
func (q *Queries) ListCandidates(assignee Assignee, now time.Time) ([]Candidate, error) {
	condition, name := "users.id = "+textParameter, assignee.GetUserID()
	if name == "" {
		condition = "users.id IN (SELECT user_id FROM user_groups WHERE group_name = ?) ORDER BY users.display_name, users.id"
		name = assignee.GetGroupName()
	}
	query := q.db.Raw(`SELECT users.id, users.display_name, COALESCE(substitute.id, '') FROM users
		LEFT JOIN absences ON absences.user_id = users.id AND starts_at <= ? AND ends_at > ?
		LEFT JOIN users AS substitute ON substitute.id = absences.substitute_id AND NOT substitute.disabled
		WHERE NOT users.disabled AND `+condition, now, now, name)
	return scanRows(query, nil, func(row *Candidate) []any { return []any{&row.UserID, &row.DisplayName, &row.SubstituteID} })
}

// selectEligibleMembers selects the enabled members who may answer the row of tasks, if it is a group task.
var selectEligibleMembers = `SELECT 1 FROM user_groups JOIN users ON users.id = user_groups.user_id
	WHERE assignee LIKE 'group:%' AND group_name = substr(assignee, length('group:') + 1) AND NOT disabled AND ` +
	buildEligibilityCondition("users.id")

// ListOrphanedTaskIDs returns the open tasks that no enabled user holds.
func (q *Queries) ListOrphanedTaskIDs() ([]string, error) {
	var ids []string
	err := q.db.Raw(`SELECT id FROM tasks WHERE closed_at IS NULL AND NOT EXISTS (` + selectEligibleMembers + `) AND NOT EXISTS (
		SELECT 1 FROM users
		WHERE assignee LIKE 'user:%' AND users.id = substr(assignee, length('user:') + 1) AND NOT disabled
			AND (required_group = '' OR required_group IN (SELECT group_name FROM user_groups WHERE user_id = users.id)))`).
		Scan(&ids).Error
	return ids, err
}

// ReleaseInvalidClaims returns to its group each open task whose claimant may no longer answer it.
func (q *Queries) ReleaseInvalidClaims() error {
	return q.db.Exec(`UPDATE tasks SET claimed_by_id = '' WHERE closed_at IS NULL AND claimed_by_id <> ''
		AND NOT EXISTS (` + selectEligibleMembers + ` AND users.id = claimed_by_id)`).Error
}
