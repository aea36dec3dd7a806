package store

import "gorm.io/gorm/clause"

// SQLite has one writer, so the locks in this file act on PostgreSQL only. A
// write takes them in this order: assignments, submission, instance, attachments.

// forUpdate locks the selected rows. GORM's SQLite driver leaves the clause out.
var forUpdate = clause.Locking{Strength: clause.LockingStrengthUpdate}

// LockAssignments waits for all writes that hold ShareAssignments and blocks
// new ones until the transaction ends. A change to users, groups or
// definitions takes it, so no concurrent write assigns a task on stale data.
func (q *Queries) LockAssignments() error {
	return q.execOnPostgres("SELECT pg_advisory_xact_lock(?)", assignmentLockKey)
}

// ShareAssignments blocks LockAssignments until the transaction ends.
func (q *Queries) ShareAssignments() error {
	return q.execOnPostgres("SELECT pg_advisory_xact_lock_shared(?)", assignmentLockKey)
}

// LockSubmission makes a concurrent repeat of a submission wait for the first.
func (q *Queries) LockSubmission(userID, id string) error {
	return q.execOnPostgres("SELECT pg_advisory_xact_lock(hashtextextended(?, 0))", userID+"/"+id)
}

func (q *Queries) execOnPostgres(statement string, arguments ...any) error {
	if !q.isPostgres() {
		return nil
	}
	return q.db.Exec(statement, arguments...).Error
}
