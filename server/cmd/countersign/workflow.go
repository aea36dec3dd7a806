package main

import (
	"io"
	"os"
	"strconv"

	"github.com/spf13/cobra"

	"countersign/internal/app"
	"countersign/internal/engine"
	"countersign/internal/workflow"
)

func newWorkflowCommand() *cobra.Command {
	return newGroupCommand("workflow", "Validate, apply, list and retire workflow definitions",
		&cobra.Command{
			Use:   "validate FILE...",
			Short: "Check definitions without opening the database",
			Args:  addUsageToError(cobra.MinimumNArgs(1)),
			RunE:  validateWorkflows,
		},
		&cobra.Command{
			Use:   "apply FILE...",
			Short: "Store a new version of each definition that changed, all or none",
			Long: `Store a new version of each definition that changed, all or none. A running server uses it at
once; active instances finish on the version they started with. Applying a retired workflow restores it.`,
			Example: "  countersign workflow apply workflows/*.yaml",
			Args:    addUsageToError(cobra.MinimumNArgs(1)),
			RunE:    withApp(applyWorkflows),
		},
		&cobra.Command{
			Use:   "list",
			Short: "List all workflows with their current version",
			Args:  cobra.NoArgs,
			RunE:  withApp(listWorkflows),
		},
		&cobra.Command{
			Use:   "retire ID",
			Short: "Stop new instances of a workflow; active ones continue",
			Args:  addUsageToError(cobra.ExactArgs(1)),
			RunE:  withApp(retireWorkflow),
		},
	)
}

func validateWorkflows(command *cobra.Command, paths []string) error {
	files, err := readDefinitionFiles(paths)
	if err != nil {
		return err
	}
	definitions, err := engine.ParseDefinitions(files)
	if err != nil {
		return err
	}
	for index, definition := range definitions {
		printLine(command, "%s: %s is valid.", paths[index], definition.ID)
	}
	return nil
}

func applyWorkflows(command *cobra.Command, application *app.App, paths []string) error {
	files, err := readDefinitionFiles(paths)
	if err != nil {
		return err
	}
	results, err := application.Engine.ApplyDefinitions(command.Context(), files)
	if err != nil {
		return err
	}
	for _, result := range results {
		outcome := "is unchanged"
		if result.IsChanged {
			outcome = "applied"
		}
		printLine(command, "%s: version %d %s.", result.ID, result.Number, outcome)
		if result.WasRetired {
			printLine(command, "%s: was retired and is active again.", result.ID)
		}
	}
	return warnOfUnknownNames(command, application, results)
}

// warnOfUnknownNames catches a misspelled group or email, which validation cannot tell from one
// that is added later.
func warnOfUnknownNames(command *cobra.Command, application *app.App, results []engine.ApplyResult) error {
	accounts, err := application.Users.List(command.Context())
	if err != nil {
		return err
	}
	isEnabledEmail, isPopulatedGroup := map[string]bool{}, map[string]bool{}
	for _, account := range accounts {
		if account.Disabled {
			continue
		}
		isEnabledEmail[account.Email] = true
		for _, group := range account.Groups {
			isPopulatedGroup[group] = true
		}
	}
	for _, result := range results {
		for _, group := range result.ListGroupNames() {
			if !isPopulatedGroup[group] {
				command.PrintErrf("Warning: %s uses the group %q, which has no enabled member.\n", result.ID, group)
			}
		}
		for _, email := range result.ListAssigneeEmails() {
			if !isEnabledEmail[email] {
				command.PrintErrf("Warning: %s assigns tasks to %q, who is not an enabled user.\n", result.ID, email)
			}
		}
	}
	return nil
}

func listWorkflows(command *cobra.Command, application *app.App, _ []string) error {
	definitions, err := application.Engine.ListDefinitions(command.Context())
	if err != nil {
		return err
	}
	rows := make([][]string, len(definitions))
	for index, definition := range definitions {
		status := "active"
		if definition.IsRetired {
			status = "retired"
		}
		rows[index] = []string{definition.ID, definition.Name, strconv.Itoa(definition.Number), status}
	}
	return printTable(command, []string{"ID", "NAME", "VERSION", "STATUS"}, rows)
}

func retireWorkflow(command *cobra.Command, application *app.App, arguments []string) error {
	if err := application.Engine.RetireDefinition(command.Context(), arguments[0]); err != nil {
		return err
	}
	printLine(command, "Retired %s.", arguments[0])
	return nil
}

func readDefinitionFiles(paths []string) ([]engine.DefinitionFile, error) {
	files := make([]engine.DefinitionFile, len(paths))
	for index, path := range paths {
		source, err := readDefinitionSource(path)
		if err != nil {
			return nil, err
		}
		files[index] = engine.DefinitionFile{Name: path, Source: source}
	}
	return files, nil
}

// readDefinitionSource stops one byte past the size limit, which the parser then reports.
func readDefinitionSource(path string) ([]byte, error) {
	file, err := os.Open(path)
	if err != nil {
		return nil, err
	}
	defer func() { _ = file.Close() }()
	return io.ReadAll(io.LimitReader(file, workflow.MaxDefinitionBytes+1))
}
