package engine

import (
	"context"
	"errors"
	"fmt"
	"slices"

	"countersign/internal/auth"
	"countersign/internal/problem"
	"countersign/internal/store"
	"countersign/internal/workflow"
)

// Version is one stored version of a workflow.
type Version struct {
	*workflow.Definition
	VersionID string
	Number    int
}

// CurrentDefinition is the newest version of a workflow.
type CurrentDefinition struct {
	*Version
	IsRetired bool
}

// DefinitionFile is a YAML definition. Name appears in errors.
type DefinitionFile struct {
	Name   string
	Source []byte
}

// ApplyResult is the outcome of applying one DefinitionFile.
type ApplyResult struct {
	*Version
	// IsChanged is false if the current version already had this content.
	IsChanged bool
	// WasRetired is true if applying the file restored a retired workflow.
	WasRetired bool
}

// ParseDefinitions parses and validates files, and reports the errors of all of them.
func ParseDefinitions(files []DefinitionFile) ([]*workflow.Definition, error) {
	definitions := make([]*workflow.Definition, len(files))
	fileNamesByID := make(map[string]string)
	var errs []error
	for index, file := range files {
		definition, err := workflow.Parse(file.Name, file.Source)
		if err != nil {
			errs = append(errs, err)
			continue
		}
		if firstFileName, isDuplicate := fileNamesByID[definition.ID]; isDuplicate {
			errs = append(errs, fmt.Errorf("%s: duplicate workflow id %q, also in %s", file.Name, definition.ID, firstFileName))
		}
		definitions[index], fileNamesByID[definition.ID] = definition, file.Name
	}
	return definitions, errors.Join(errs...)
}

// ApplyDefinitions stores a new version of each workflow whose content changed,
// and restores a retired one. It applies all files or none.
func (e *Engine) ApplyDefinitions(ctx context.Context, files []DefinitionFile) ([]ApplyResult, error) {
	definitions, err := ParseDefinitions(files)
	if err != nil {
		return nil, err
	}
	results := make([]ApplyResult, len(files))
	err = e.options.Store.Write(ctx, func(q *store.Queries) error {
		if err := q.LockAssignments(); err != nil {
			return err
		}
		for index, definition := range definitions {
			if results[index], err = e.applyDefinition(q, definition, files[index].Source); err != nil {
				return fmt.Errorf("%s: %w", files[index].Name, err)
			}
		}
		return e.checkReportIDs(q)
	})
	if err != nil {
		return nil, err
	}
	return results, nil
}

func (e *Engine) applyDefinition(q *store.Queries, definition *workflow.Definition, source []byte) (ApplyResult, error) {
	version := &Version{Definition: definition, VersionID: store.NewID(), Number: 1}
	current, err := e.getCurrentDefinition(q, definition.ID)
	switch {
	case errors.Is(err, store.ErrNotFound):
	case err != nil:
		return ApplyResult{}, err
	case current.Fingerprint() == definition.Fingerprint():
		return ApplyResult{Version: current.Version, WasRetired: current.IsRetired}, q.SetDefinitionRetired(definition.ID, false)
	default:
		version.Number = current.Number + 1
	}
	return ApplyResult{Version: version, IsChanged: true, WasRetired: current.IsRetired}, q.CreateDefinitionVersion(&store.DefinitionVersion{
		ID:           version.VersionID,
		DefinitionID: definition.ID,
		Number:       version.Number,
		Source:       source,
		CreatedAt:    e.getNow(),
	})
}

// checkReportIDs refuses a report id that two workflows use, because the API finds a report by id alone.
func (e *Engine) checkReportIDs(q *store.Queries) error {
	definitions, err := e.listDefinitions(q)
	if err != nil {
		return err
	}
	workflowIDsByReportID := make(map[string]string)
	for _, definition := range definitions {
		for _, report := range definition.Reports {
			if workflowID, isDuplicate := workflowIDsByReportID[report.ID]; isDuplicate {
				return fmt.Errorf("duplicate report id %q in the workflows %q and %q", report.ID, workflowID, definition.ID)
			}
			workflowIDsByReportID[report.ID] = definition.ID
		}
	}
	return nil
}

// RetireDefinition stops new instances of a workflow. Active ones continue.
func (e *Engine) RetireDefinition(ctx context.Context, id string) error {
	err := e.options.Store.Write(ctx, func(q *store.Queries) error { return q.SetDefinitionRetired(id, true) })
	return store.ReplaceNotFound(err, problem.Newf(problem.CodeNotFound, "no workflow has the id %q", id))
}

// ListDefinitions returns all workflows, retired ones too, by id.
func (e *Engine) ListDefinitions(ctx context.Context) ([]CurrentDefinition, error) {
	return e.listDefinitions(e.options.Store.Read(ctx))
}

func (e *Engine) listDefinitions(q *store.Queries) ([]CurrentDefinition, error) {
	rows, err := q.ListDefinitions()
	if err != nil {
		return nil, err
	}
	definitions := make([]CurrentDefinition, len(rows))
	for index, row := range rows {
		version, err := e.getVersion(q, row.VersionID)
		if err != nil {
			return nil, err
		}
		definitions[index] = CurrentDefinition{Version: version, IsRetired: row.IsRetired}
	}
	return definitions, nil
}

// ListAvailableDefinitions returns a page of the workflows that are not retired, by id.
func (e *Engine) ListAvailableDefinitions(ctx context.Context, request PageRequest) (Page[CurrentDefinition], error) {
	after, err := decodeCursor(request.Cursor)
	if err != nil {
		return Page[CurrentDefinition]{}, err
	}
	definitions, err := e.ListDefinitions(ctx)
	definitions = slices.DeleteFunc(definitions, func(definition CurrentDefinition) bool {
		return definition.IsRetired || definition.ID <= after.ID
	})
	return cutPage(definitions, request, func(definition CurrentDefinition) store.Position {
		return store.Position{ID: definition.ID}
	}), err
}

// OwnsWorkflow reports whether caller is in the owner group of any workflow.
func (e *Engine) OwnsWorkflow(ctx context.Context, caller auth.Caller) (bool, error) {
	definitions, err := e.ListDefinitions(ctx)
	return slices.ContainsFunc(definitions, func(definition CurrentDefinition) bool {
		return slices.Contains(caller.Groups, definition.OwnerGroup)
	}), err
}

// GetStartableVersion returns the current version of a workflow that caller may start.
func (e *Engine) GetStartableVersion(ctx context.Context, caller auth.Caller, definitionID string) (*Version, error) {
	return e.getStartableVersion(e.options.Store.Read(ctx), caller, definitionID)
}

func (e *Engine) getStartableVersion(q *store.Queries, caller auth.Caller, definitionID string) (*Version, error) {
	current, err := e.getCurrentDefinition(q, definitionID)
	switch {
	case err != nil:
		return nil, store.ReplaceNotFound(err, errWorkflowNotFound)
	case current.IsRetired:
		return nil, errWorkflowNotFound
	case !current.CanStart(caller.Groups):
		return nil, problem.Newf(problem.CodeForbidden, "You are not allowed to start %s. Ask your administrator for access.", current.Name)
	}
	return current.Version, nil
}

// getCurrentDefinition reads the database on every call, so a running server
// sees a version that another process has applied.
func (e *Engine) getCurrentDefinition(q *store.Queries, id string) (CurrentDefinition, error) {
	row, err := q.GetDefinition(id)
	if err != nil {
		return CurrentDefinition{}, err
	}
	version, err := e.getVersion(q, row.VersionID)
	return CurrentDefinition{Version: version, IsRetired: row.IsRetired}, err
}

// GetVersion returns the version that an instance's VersionID names.
func (e *Engine) GetVersion(ctx context.Context, versionID string) (*Version, error) {
	return e.getVersion(e.options.Store.Read(ctx), versionID)
}

func (e *Engine) getVersion(q *store.Queries, versionID string) (*Version, error) {
	if cached, isCached := e.versions.Load(versionID); isCached {
		return cached.(*Version), nil
	}
	row, err := q.GetDefinitionVersion(versionID)
	if err != nil {
		return nil, fmt.Errorf("read definition version %s: %w", versionID, err)
	}
	definition, err := workflow.Parse(fmt.Sprintf("%s version %d", row.DefinitionID, row.Number), row.Source)
	if err != nil {
		return nil, fmt.Errorf("parse stored definition: %w", err)
	}
	version := &Version{Definition: definition, VersionID: row.ID, Number: row.Number}
	e.versions.Store(versionID, version)
	return version, nil
}
