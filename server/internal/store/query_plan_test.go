package store

import (
	"context"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"
	"gorm.io/gorm/logger"
)

// statementRecorder keeps the last statement with its arguments inlined.
type statementRecorder struct {
	logger.Interface
	statement string
}

func (r *statementRecorder) Trace(_ context.Context, _ time.Time, getStatement func() (string, int64), _ error) {
	r.statement, _ = getStatement()
}

// explainQuery returns SQLite's plan for the last statement of runQuery.
func explainQuery(t *testing.T, database *Store, runQuery func(*Queries) (any, error)) string {
	t.Helper()
	recorder := &statementRecorder{Interface: logger.Discard}
	if _, err := runQuery(&Queries{db: database.readDB.Session(&gorm.Session{Logger: recorder})}); err != nil {
		require.ErrorIs(t, err, ErrNotFound)
	}
	var steps []struct{ Detail string }
	require.NoError(t, database.readDB.Raw("EXPLAIN QUERY PLAN "+recorder.statement).Scan(&steps).Error)
	var plan strings.Builder
	for _, step := range steps {
		plan.WriteString(step.Detail + "\n")
	}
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
