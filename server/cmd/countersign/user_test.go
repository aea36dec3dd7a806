package main

import (
	"encoding/json"
	"strings"
	"testing"

	"github.com/spf13/cobra"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"countersign/internal/app"
	"countersign/internal/auth"
	"countersign/internal/engine"
)

func TestUserAddWithoutAPasswordPrintsAnInvitation(t *testing.T) {
	useEmptyDatabase(t)
	t.Setenv("COUNTERSIGN_PUBLIC_URL", "https://portal.example/flow")

	output := requireCommand(t, "user", "add", "--email", "mira@example.com", "--name", "Mira Okafor")

	assert.Contains(t, output, "https://portal.example/flow/auth/set-password?token=")
}

func TestUserAddWithAPasswordMakesAnActiveUser(t *testing.T) {
	useEmptyDatabase(t)

	output, err := executeCommand(t, "a long password\n",
		"user", "add", "--email", "mira@example.com", "--name", "Mira Okafor", "--groups", "staff,finance", "--password-stdin")

	require.NoError(t, err)
	assert.Equal(t, "Added mira@example.com.\n", output)
	assert.Regexp(t, `mira@example.com +Mira Okafor +finance,staff +- +active`, requireCommand(t, "user", "list"))
}

func TestReadPasswordRemovesOnlyTheLineBreak(t *testing.T) {
	password, err := readPassword(strings.NewReader(" two words \r\n"))

	require.NoError(t, err)
	assert.Equal(t, " two words ", password)
}

func TestUserImportCountsItsChanges(t *testing.T) {
	useEmptyDatabase(t)

	assert.Contains(t, requireCommand(t, "user", "import", userListPath, "--dry-run"), "6 to add")
	assert.Contains(t, requireCommand(t, "user", "import", userListPath), "6 added")
	assert.Contains(t, requireCommand(t, "user", "import", userListPath), "0 added, 0 updated, 6 unchanged")
}

func TestUserImportNamesFileAndRow(t *testing.T) {
	useEmptyDatabase(t)
	path := writeTemporaryFile(t, "staff.csv", "email,name\nmira@example.com,Mira\ntomas,Tomas\n")

	_, err := executeCommand(t, "", "user", "import", path)

	assert.ErrorContains(t, err, "staff.csv:\nrow 3: email \"tomas\" is not an email address")
}

func TestUserUpdateChangesOnlyTheGivenFlags(t *testing.T) {
	useEmptyDatabase(t)
	requireCommand(t, "user", "import", userListPath)

	requireCommand(t, "user", "update", "buyer@harbor.example", "--groups", "")

	assert.Regexp(t, `buyer@harbor.example +Sample, Buyer +- +manager@harbor.example`, requireCommand(t, "user", "list"))
}

func TestUserIsNamedByArgumentOrFlag(t *testing.T) {
	useEmptyDatabase(t)
	requireCommand(t, "user", "import", userListPath)

	requireCommand(t, "user", "disable", "buyer@harbor.example")
	assert.Regexp(t, `buyer@.*disabled`, requireCommand(t, "user", "list"))

	requireCommand(t, "user", "enable", "--email", "buyer@harbor.example")
	assert.Regexp(t, `buyer@.*pending`, requireCommand(t, "user", "list"))
}

func TestInvitePendingLeavesOutDisabledUsers(t *testing.T) {
	useEmptyDatabase(t)
	requireCommand(t, "user", "import", userListPath)
	requireCommand(t, "user", "disable", "buyer@harbor.example")

	output := requireCommand(t, "user", "invite", "--pending")

	assert.Equal(t, 5, strings.Count(output, "?token="))
	assert.NotContains(t, output, "buyer@")
}

// startManagerApproval imports the sample users and leaves a task with manager@harbor.example.
func startManagerApproval(t *testing.T) {
	t.Helper()
	useEmptyDatabase(t)
	requireCommand(t, "user", "import", userListPath)
	requireCommand(t, "workflow", "apply", purchaseRequestPath)
	submit := &cobra.Command{RunE: withApp(func(_ *cobra.Command, application *app.App, _ []string) error {
		requester, err := application.Store.Read(t.Context()).GetUserByEmail("requester@harbor.example")
		require.NoError(t, err)
		_, err = application.Engine.Submit(t.Context(), auth.Caller{UserID: requester.ID, Groups: []string{"staff"}}, engine.Submission{
			ID: "first", DefinitionID: "purchase-request", PathID: "submit",
			Values: map[string]json.RawMessage{"subject": []byte(`"Pallet truck"`), "costCentre": []byte(`"IT"`), "total": []byte(`900`)},
		})
		return err
	})}
	submit.SetArgs([]string{})
	require.NoError(t, submit.ExecuteContext(t.Context()))
}

func TestUserDisableMovesOpenTasksToTheOwnerGroup(t *testing.T) {
	startManagerApproval(t)

	output := requireCommand(t, "user", "disable", "manager@harbor.example")

	assert.Equal(t, "Disabled manager@harbor.example.\nOpen tasks moved to an owner group: 1\n", output)
}

func TestEmptyingTheOwnerGroupListsTheWaitingTasks(t *testing.T) {
	startManagerApproval(t)
	requireCommand(t, "user", "disable", "manager@harbor.example")
	path := writeTemporaryFile(t, "staff.csv", "email,name,groups\nbuyer@harbor.example,Buyer,staff\nplanner@harbor.example,Planner,staff\n")

	output := requireCommand(t, "user", "import", path)

	assert.Regexp(t, `PR/\d{4}/0001 +Manager approval +purchasing +"Pallet truck"`, output)
}
