package store

import (
	"testing"
	"time"

	"github.com/mattn/go-sqlite3"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

// countCompiledSelects counts the SELECTs that SQLite compiles on the read pool, which it limits to one connection.
func countCompiledSelects(t *testing.T, database *Store) *int {
	t.Helper()
	pool, err := database.readDB.DB()
	require.NoError(t, err)
	pool.SetMaxOpenConns(1)
	conn, err := pool.Conn(t.Context())
	require.NoError(t, err)
	defer func() { require.NoError(t, conn.Close()) }()
	selectCount := new(0)
	require.NoError(t, conn.Raw(func(driverConn any) error {
		driverConn.(utcConn).RegisterAuthorizer(func(action int, _, _, _ string) int {
			if action == sqlite3.SQLITE_SELECT {
				*selectCount++
			}
			return sqlite3.SQLITE_OK
		})
		return nil
	}))
	return selectCount
}

// Compiling one of these statements takes longer than running it.
func TestFrequentQueriesAreCompiledOnce(t *testing.T) {
	database := openTestSQLite(t, t.TempDir())
	selectCount := countCompiledSelects(t, database)
	q, viewer := database.Read(t.Context()), Viewer{UserID: "ada", Now: time.Now()}
	assignees := []Assignee{NewUserAssignee("ada"), NewGroupAssignee("staff")}

	for name, runQuery := range map[string]func(){
		"session":      func() { _, _ = q.GetSessionUser("a", viewer.Now) },
		"inbox counts": func() { _, _, _ = q.CountInboxTasks(viewer, viewer.Now) },
		"inbox page": func() {
			_, _ = q.ListInboxTasks(viewer, InboxFilter{Assignees: InboxAssignees{Names: assignees}, Limit: 50})
		},
		"step tasks":       func() { _, _ = q.ListCurrentStepTasks(viewer, "a") },
		"user candidate":   func() { _, _ = q.ListCandidates(assignees[0], viewer.Now) },
		"group candidates": func() { _, _ = q.ListCandidates(assignees[1], viewer.Now) },
		"audience":         func() { _, _ = q.ListAudienceIDs(&Instance{ID: "a"}, assignees, viewer.Now) },
	} {
		*selectCount = 0
		runQuery()
		require.Positive(t, *selectCount, name)

		*selectCount = 0
		runQuery()
		assert.Zero(t, *selectCount, name)
	}
}
