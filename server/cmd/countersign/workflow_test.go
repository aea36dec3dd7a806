package main

import (
	"os"
	"path/filepath"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestWorkflowValidateOpensNoDatabase(t *testing.T) {
	dataDirectory := filepath.Join(t.TempDir(), "data")
	t.Setenv("COUNTERSIGN_DATA_DIR", dataDirectory)

	assert.Contains(t, requireCommand(t, "workflow", "validate", purchaseRequestPath), "purchase-request is valid")
	assert.NoDirExists(t, dataDirectory)
}

func TestWorkflowApplyAddsAVersionOnlyForChangedContent(t *testing.T) {
	useEmptyDatabase(t)
	source, err := os.ReadFile(purchaseRequestPath)
	require.NoError(t, err)
	changedPath := writeTemporaryFile(t, "changed.yaml", strings.Replace(string(source), "name: ", "name: New ", 1))

	assert.Contains(t, requireCommand(t, "workflow", "apply", purchaseRequestPath), "version 1 applied")
	assert.Contains(t, requireCommand(t, "workflow", "apply", purchaseRequestPath), "version 1 is unchanged")
	assert.Contains(t, requireCommand(t, "workflow", "apply", changedPath), "version 2 applied")
}

func TestWorkflowApplyStoresNothingIfOneFileIsInvalid(t *testing.T) {
	useEmptyDatabase(t)

	_, err := executeCommand(t, "", "workflow", "apply", purchaseRequestPath, writeTemporaryFile(t, "bad.yaml", "id: bad\ncolour: red\n"))

	assert.ErrorContains(t, err, "bad.yaml:2")
	assert.NotContains(t, requireCommand(t, "workflow", "list"), "purchase-request")
}

func TestWorkflowApplyWarnsOfAGroupWithoutMembers(t *testing.T) {
	useEmptyDatabase(t)
	requireCommand(t, "user", "add", "--email", "mira@example.com", "--name", "Mira", "--groups", "staff,purchasing")

	output := requireCommand(t, "workflow", "apply", purchaseRequestPath)

	assert.Contains(t, output, `group "finance", which has no enabled member`)
	assert.Equal(t, 1, strings.Count(output, "Warning"))
}

func TestWorkflowApplyWarnsOfAMisspelledName(t *testing.T) {
	source, err := os.ReadFile(purchaseRequestPath)
	require.NoError(t, err)

	for name, testCase := range map[string]struct{ original, replacement string }{
		"nobody@example.com": {"{ role: manager }", "{ user: nobody@example.com }"},
		"directors":          {"dueIn: 48h", "dueIn: 48h\n    escalationAssignee: { group: directors }"},
		"auditors":           {"type: date", "type: date, viewGroups: [auditors]"},
		"controllers":        {"groups: [finance, purchasing]", "groups: [controllers]"},
	} {
		t.Run(name, func(t *testing.T) {
			useEmptyDatabase(t)
			path := writeTemporaryFile(t, "changed.yaml", strings.Replace(string(source), testCase.original, testCase.replacement, 1))

			assert.Regexp(t, `Warning: .*"`+name+`"`, requireCommand(t, "workflow", "apply", path))
		})
	}
}

func TestWorkflowRetireShowsInTheList(t *testing.T) {
	useEmptyDatabase(t)
	requireCommand(t, "workflow", "apply", purchaseRequestPath)

	requireCommand(t, "workflow", "retire", "purchase-request")

	assert.Regexp(t, `purchase-request .* 1 +retired`, requireCommand(t, "workflow", "list"))
}

func TestWorkflowApplyReportsThatItRestoresARetiredWorkflow(t *testing.T) {
	useEmptyDatabase(t)
	requireCommand(t, "workflow", "apply", purchaseRequestPath)
	requireCommand(t, "workflow", "retire", "purchase-request")

	output := requireCommand(t, "workflow", "apply", purchaseRequestPath)

	assert.Contains(t, output, "purchase-request: was retired and is active again.")
}
