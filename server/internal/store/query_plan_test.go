package store

import (
	"context"
	"database/sql"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"
)

// statementRecorder is a connection pool that keeps its last query.
type statementRecorder struct {
	gorm.ConnPool
	statement string
	arguments []any
}

func (r *statementRecorder) QueryContext(ctx context.Context, statement string, arguments ...any) (*sql.Rows, error) {
	r.statement, r.arguments = statement, arguments
	return r.ConnPool.QueryContext(ctx, statement, arguments...)
}

func (r *statementRecorder) QueryRowContext(ctx context.Context, statement string, arguments ...any) *sql.Row {
	r.statement, r.arguments = statement, arguments
	return r.ConnPool.QueryRowContext(ctx, statement, arguments...)
}

// explainQuery returns SQLite's plan for the last statement of runQuery.
func explainQuery(t *testing.T, database *Store, runQuery func(*Queries) (any, error)) string {
	t.Helper()
	recorder := &statementRecorder{ConnPool: database.readDB.ConnPool}
	q := database.Read(t.Context())
	q.db.Statement.ConnPool = recorder
	if _, err := runQuery(q); err != nil {
		require.ErrorIs(t, err, ErrNotFound)
	}
	rows, err := recorder.ConnPool.QueryContext(t.Context(), "EXPLAIN QUERY PLAN "+recorder.statement, recorder.arguments...)
	require.NoError(t, err)
	defer rows.Close()
	var plan strings.Builder
	for rows.Next() {
		var step struct{ Detail string }
		require.NoError(t, database.readDB.ScanRows(rows, &step))
		plan.WriteString(step.Detail + "\n")
	}
	require.NoError(t, rows.Err())
	return plan.String()
}

// A query that reaches its rows through an index costs about the same however many instances exist.
func TestRequestQueriesUseTheirIndex(t *testing.T) {
	database := openTestSQLite(t, t.TempDir())
	viewer := Viewer{UserID: "ada", Now: time.Now()}
	after, ids := Position{Time: time.Now(), ID: "a"}, []string{"a", "b"}
	listInstances := func(filter InstanceFilter) func(*Queries) (any, error) {
		filter.Limit, filter.After = 50, after
		return func(q *Queries) (any, error) { return q.ListInstances(viewer, filter) }
	}

	for _, query := range []struct {
		expectedIndex string
		run           func(*Queries) (any, error)
	}{
		{"INDEX tasks_open_by_assignee", func(q *Queries) (any, error) {
			return q.ListInboxTasks(viewer, InboxFilter{Assignees: InboxAssignees{Names: []Assignee{"user:a", "group:b"}}, After: after, Limit: 50})
		}},
		{"INDEX tasks_open_by_assignee", func(q *Queries) (any, error) {
			counts, _, err := q.CountInboxTasks(viewer, viewer.Now)
			return counts, err
		}},
		{"INDEX tasks_by_instance", func(q *Queries) (any, error) { return q.ListCurrentStepTasks(viewer, ids...) }},
		{"INDEX tasks_by_instance", func(q *Queries) (any, error) { return q.CanViewInstance(viewer, "a") }},
		{"INDEX tasks_by_reminder", func(q *Queries) (any, error) { return q.ListDueTaskIDs(viewer.Now, 50) }},
		{"INDEX participants_by_user", listInstances(InstanceFilter{Scope: ScopeStarted, Status: "Active", Query: "a"})},
		{"INDEX instances_by_owner_group", listInstances(InstanceFilter{Scope: ScopeOwned})},
		{"INDEX instance_codes_by_hash", listInstances(InstanceFilter{Code: "a"})},
		{"(instance_id=? AND number=?)", func(q *Queries) (any, error) { return q.ListAssigningEntries(ids) }},
		{"INDEX attachments_by_instance", func(q *Queries) (any, error) { return q.ListInstanceAttachments(ids) }},
		{"INDEX user_groups_by_group", func(q *Queries) (any, error) { return q.ListCandidates(NewGroupAssignee("a"), viewer.Now) }},
		{"INDEX user_groups_by_group", func(q *Queries) (any, error) {
			return q.ListAudienceIDs(&Instance{ID: "a", OwnerGroup: "a"}, []Assignee{NewGroupAssignee("a"), NewUserAssignee("b")}, viewer.Now)
		}},
	} {
		plan := explainQuery(t, database, query.run)
		assert.Contains(t, plan, query.expectedIndex)
		// held is not a table, but the viewer's own list of assignees.
		assert.NotRegexp(t, `SCAN [a-z]`, strings.ReplaceAll(plan, "SCAN held", ""))
	}
}
