package main

import (
	"io"
	"os"
	"slices"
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
			Args:  cobra.MinimumNArgs(1),
			RunE:  validateWorkflows,
		},
		&cobra.Command{
			Use:   "apply FILE...",
			Short: "Store a new version of each definition that changed, all or none",
			Long: `Store a new version of each definition that changed, all or none. A running server uses it at
once; active instances finish on the version they started with. Applying a retired workflow restores it.`,
			Example: "  countersign workflow apply workflows/*.yaml",
			Args:    cobra.MinimumNArgs(1),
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
			Args:  cobra.ExactArgs(1),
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
	}
	return warnOfEmptyGroups(command, application, results)
}

// warnOfEmptyGroups catches a misspelled group name, which validation cannot tell from a new group.
func warnOfEmptyGroups(command *cobra.Command, application *app.App, results []engine.ApplyResult) error {
	populatedGroups, err := application.Users.ListPopulatedGroups(command.Context())
	if err != nil {
		return err
	}
	for _, result := range results {
		groups := append([]string{result.OwnerGroup}, result.StartGroups...)
		for _, step := range result.Steps {
			if step.Assignee != nil && step.Assignee.Group != "" {
				groups = append(groups, step.Assignee.Group)
			}
		}
		slices.Sort(groups)
		for _, group := range slices.Compact(groups) {
			if !slices.Contains(populatedGroups, group) {
				command.PrintErrf("Warning: %s uses the group %q, which has no enabled member.\n", result.ID, group)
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
