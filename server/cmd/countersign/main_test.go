package main

import (
	"bytes"
	"os"
	"path/filepath"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"countersign/internal/store/storetest"
)

const (
	purchaseRequestPath = "../../internal/workflow/testdata/purchase-request.yaml"
	userListPath        = "../../internal/user/testdata/users.csv"
)

// useEmptyDatabase points the commands of this test at a new database.
func useEmptyDatabase(t *testing.T) {
	t.Helper()
	options := storetest.NewOptions(t)
	t.Setenv("COUNTERSIGN_DATA_DIR", options.DataDir)
	t.Setenv("COUNTERSIGN_DATABASE_URL", options.DatabaseURL)
}

// executeCommand returns standard output and standard error together.
func executeCommand(t *testing.T, input string, arguments ...string) (string, error) {
	t.Helper()
	var output bytes.Buffer
	root := newRootCommand()
	root.SetArgs(arguments)
	root.SetIn(strings.NewReader(input))
	root.SetOut(&output)
	root.SetErr(&output)
	err := root.ExecuteContext(t.Context())
	return output.String(), err
}

func requireCommand(t *testing.T, arguments ...string) string {
	t.Helper()
	output, err := executeCommand(t, "", arguments...)
	require.NoError(t, err)
	return output
}

func writeTemporaryFile(t *testing.T, name, content string) string {
	t.Helper()
	path := filepath.Join(t.TempDir(), name)
	require.NoError(t, os.WriteFile(path, []byte(content), 0o600))
	return path
}

func TestNewServerHasNoUserAndNoWorkflow(t *testing.T) {
	useEmptyDatabase(t)

	assert.Equal(t, 1, strings.Count(requireCommand(t, "user", "list"), "\n"))
	assert.Equal(t, 1, strings.Count(requireCommand(t, "workflow", "list"), "\n"))
}

func TestInvalidCommandLineFailsWithItsCause(t *testing.T) {
	useEmptyDatabase(t)

	for commandLine, expectedError := range map[string]string{
		"user remove":                "unknown command",
		"user add --name Mira":       `required flag(s) "email" not set`,
		"user disable":               "exactly one user",
		"user disable a@example.com": `no user has the email "a@example.com"`,
		"user update a@example.com":  "at least one of the flags",
		"user invite":                "either emails or --pending",
		"user import":                "Usage: countersign user import FILE.csv",
		"user import absent.csv":     "no such file",
		"workflow apply absent.yaml": "no such file",
		"workflow retire absent":     `no workflow has the id "absent"`,

		"user add --email a@example.com --name A --password-stdin": "expected a password",
	} {
		_, err := executeCommand(t, "", strings.Fields(commandLine)...)

		assert.ErrorContains(t, err, expectedError, commandLine)
	}
}
