package store

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestRawNamedBindsARepeatedArgumentOnce(t *testing.T) {
	q := openTestSQLite(t, t.TempDir()).Read(t.Context())

	query := q.rawNamed("SELECT @first || (@second IN @list) || @last || @first || @last",
		map[string]any{"first": "a", "second": "b", "list": []string{"b", "c"}, "last": "@first?"})

	assert.Len(t, query.Statement.Vars, 5)
	var result string
	require.NoError(t, query.Row().Scan(&result))
	assert.Equal(t, "a1@first?a@first?", result)
}
