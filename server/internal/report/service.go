// Package report serves the tables, charts and exports that workflow definitions declare.
//
// Sorting, counting and summing read report_entries and report_totals, which are derived from
// instances. A database trigger queues each changed instance, and UpdateEntries applies the queue in
// the background and before every read. Results are therefore current, and a submission appends only
// one row.
package report

import (
	"cmp"
	"context"
	"slices"
	"strings"
	"sync"
	"time"

	"countersign/internal/engine"
	"countersign/internal/problem"
	"countersign/internal/store"
	"countersign/internal/workflow"
)

var errReportNotFound = problem.New(problem.CodeNotFound, "This report does not exist, or you do not have access to it.")

// Service reads reports. It is safe for concurrent use.
type Service struct {
	store  *store.Store
	engine *engine.Engine

	updateMutex     sync.Mutex
	exportSemaphore chan struct{}
}

// NewService returns a Service that reads the definitions of workflowEngine.
func NewService(database *store.Store, workflowEngine *engine.Engine) *Service {
	return &Service{store: database, engine: workflowEngine, exportSemaphore: make(chan struct{}, maxConcurrentExports)}
}

// View is a report as one user may see it.
type View struct {
	Report     *workflow.Report
	Definition *workflow.Definition
	// Columns omits the fields whose viewGroups exclude the user.
	Columns []Column

	groups []string
}

// Filter selects rows. Zero members do not filter.
type Filter struct {
	Status        string
	StartedFrom   time.Time
	StartedBefore time.Time
}

// Order sorts rows by a column. An empty ColumnKey sorts by start time.
type Order struct {
	ColumnKey    string
	IsDescending bool
}

// ListViews returns the reports open to a member of groups, by application and name. Reports of
// retired workflows are included, because their instances remain.
func (s *Service) ListViews(ctx context.Context, groups []string) ([]View, error) {
	definitions, err := s.engine.ListDefinitions(ctx)
	if err != nil {
		return nil, err
	}
	var views []View
	for _, current := range definitions {
		for _, report := range current.Reports {
			if report.CanView(groups) {
				views = append(views, newView(current.Definition, report, groups))
			}
		}
	}
	slices.SortStableFunc(views, func(a, b View) int {
		return cmp.Or(
			strings.Compare(a.Definition.Application, b.Definition.Application),
			strings.Compare(a.Report.Name, b.Report.Name),
		)
	})
	return views, nil
}

// GetView returns one report, or a not_found problem when it is not open to a member of groups.
func (s *Service) GetView(ctx context.Context, groups []string, reportID string) (View, error) {
	views, err := s.ListViews(ctx, groups)
	if err != nil {
		return View{}, err
	}
	index := slices.IndexFunc(views, func(view View) bool { return view.Report.ID == reportID })
	if index < 0 {
		return View{}, errReportNotFound
	}
	return views[index], nil
}

func newView(definition *workflow.Definition, report *workflow.Report, groups []string) View {
	view := View{Report: report, Definition: definition, groups: groups}
	for _, key := range report.Columns {
		if column := newColumn(definition, key); column.canView(groups) {
			view.Columns = append(view.Columns, column)
		}
	}
	return view
}

// findSortIndex returns the index that holds the rows in the order of a visible column.
func (v View) findSortIndex(columnKey string) (entryIndex, error) {
	if columnKey == "" || columnKey == workflow.ColumnStartedAt {
		return newSortIndex(v.Definition, workflow.ColumnStartedAt), nil
	}
	if !slices.ContainsFunc(v.Columns, func(column Column) bool { return column.Key == columnKey && column.IsSortable() }) {
		return entryIndex{}, problem.New(problem.CodeMalformedRequest, "This report cannot be sorted by that column.")
	}
	return newSortIndex(v.Definition, columnKey), nil
}

func (f Filter) selectEntries(index entryIndex) store.ReportSelection {
	return store.ReportSelection{IndexID: index.id, Status: f.Status, StartedFrom: f.StartedFrom, StartedBefore: f.StartedBefore}
}
