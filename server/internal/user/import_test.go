package user_test

import (
	"context"
	"fmt"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"countersign/internal/user"
)

func importText(t *testing.T, users *user.Service, text string) (user.ImportResult, error) {
	t.Helper()
	return users.Import(t.Context(), parseList(t, text), func(int) {})
}

func TestImportAddsAUserListedBeforeTheirManager(t *testing.T) {
	users := newService(t)

	result, err := importText(t, users, cleanList)

	require.NoError(t, err)
	assert.Equal(t, user.ImportResult{AddedCount: 2}, result)
	assert.Equal(t, []string{
		"mira@example.com|Mira Okafor|||pending",
		"zoe@example.com|Łukasik, Zoë|finance,staff|mira@example.com|pending",
	}, describeUsers(t, users))
}

func TestImportUpdatesListedUsersAndKeepsOthers(t *testing.T) {
	users := newServiceWithUsers(t)

	result, err := importText(t, users, "email,name,groups,manager\nzoe@example.com,Zoe Adams,purchasing,\n")

	require.NoError(t, err)
	assert.Equal(t, user.ImportResult{UpdatedCount: 1}, result)
	assert.Equal(t, []string{"mira@example.com|Mira Okafor|||pending", "zoe@example.com|Zoe Adams|purchasing||pending"}, describeUsers(t, users))
}

func TestImportKeepsValuesOfAbsentColumns(t *testing.T) {
	users := newServiceWithUsers(t)

	_, err := importText(t, users, "email,name\nzoe@example.com,Zoe Adams\n")

	require.NoError(t, err)
	assert.Contains(t, describeUsers(t, users), "zoe@example.com|Zoe Adams|finance,staff|mira@example.com|pending")
}

func TestImportKeepsPasswordAndDisabledState(t *testing.T) {
	users := newService(t)
	_, err := users.Add(t.Context(), user.Profile{Email: "mira@example.com", DisplayName: "Mira"}, "a long password")
	require.NoError(t, err)
	_, err = users.Disable(t.Context(), "mira@example.com")
	require.NoError(t, err)

	_, err = importText(t, users, cleanList)

	require.NoError(t, err)
	accounts, err := users.List(t.Context())
	require.NoError(t, err)
	assert.True(t, accounts[0].Disabled)
	assert.NotEmpty(t, accounts[0].PasswordHash)
}

func TestInvalidManagerImportsNothing(t *testing.T) {
	for rows, expectedError := range map[string]string{
		"a@example.com,A,nobody@example.com\n":                           "row 3: manager nobody@example.com is neither in the file nor an existing user",
		"a@example.com,A,a@example.com\n":                                "row 3: manager cycle: a@example.com -> a@example.com",
		"a@example.com,A,b@example.com\nb@example.com,B,b@example.com\n": "row 4: manager cycle: b@example.com -> b@example.com",
		"mira@example.com,Mira,zoe@example.com\n":                        "row 3: manager cycle: mira@example.com -> zoe@example.com -> mira@example.com",
	} {
		users := newServiceWithUsers(t)
		before := describeUsers(t, users)

		_, err := importText(t, users, "email,name,manager\nvalid@example.com,Valid,\n"+rows)

		assert.EqualError(t, err, expectedError)
		assert.Equal(t, before, describeUsers(t, users))
	}
}

func TestPreviewChangesNothing(t *testing.T) {
	users := newService(t)

	result, err := users.PreviewImport(t.Context(), parseList(t, cleanList))

	require.NoError(t, err)
	assert.Equal(t, 2, result.AddedCount)
	assert.Empty(t, describeUsers(t, users))
}

func TestInterruptedImportChangesNothing(t *testing.T) {
	users := newService(t)
	ctx, interrupt := context.WithCancel(t.Context())

	_, err := users.Import(ctx, parseList(t, cleanList), func(int) { interrupt() })

	require.ErrorIs(t, err, context.Canceled)
	assert.Empty(t, describeUsers(t, users))
}

func TestLargeImportUsesBatchedStatements(t *testing.T) {
	const userCount = 5000
	users := newService(t)
	var text strings.Builder
	text.WriteString("email,name,groups,manager\n")
	for index := range userCount {
		fmt.Fprintf(&text, "user%d@example.com,User %d,staff,user%d@example.com\n", index, index, index+1)
	}
	fmt.Fprintf(&text, "user%d@example.com,Director,,\n", userCount)
	reportedCount := 0

	result, err := users.Import(t.Context(), parseList(t, text.String()), func(rowCount int) { reportedCount += rowCount })

	require.NoError(t, err)
	assert.Equal(t, userCount+1, result.AddedCount)
	assert.Equal(t, userCount+1, reportedCount)
	assert.Less(t, users.Store.GetQueryCount(), int64(100))
}
