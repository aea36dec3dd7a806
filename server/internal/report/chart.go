package report

import (
	"context"
	"slices"
	"time"

	"github.com/shopspring/decimal"

	"countersign/internal/problem"
	"countersign/internal/store"
)

// maxGroupCount includes the group that combines the remaining ones.
const maxGroupCount = 12

var (
	errChartNotFound = problem.New(problem.CodeNotFound, "This report has no chart.")
	countColumn      = Column{Label: "Count", Type: TypeCount, DecimalPlaces: new(0)}
)

// Chart aggregates all rows that match a filter.
type Chart struct {
	GroupColumn Column
	// ValueColumn describes the summed field, or the row count.
	ValueColumn Column
	Total       decimal.Decimal
	Groups      []Group
}

// Group is one bar of a chart.
type Group struct {
	Label    string
	Value    decimal.Decimal
	RowCount int
}

// HasChart reports whether the report has a chart whose grouping column the user may view.
func (v View) HasChart() bool {
	return v.Report.Chart != nil && newColumn(v.Definition, v.Report.Chart.GroupBy).canView(v.groups)
}

// GetChart returns a report's chart. It counts rows for a user who may not view the summed field.
// Months are in calendar order, and other groups in descending order of value.
func (s *Service) GetChart(ctx context.Context, view View, filter Filter) (Chart, error) {
	if !view.HasChart() {
		return Chart{}, errChartNotFound
	}
	if err := s.UpdateEntries(ctx); err != nil {
		return Chart{}, err
	}
	index := newChartIndex(view.Definition, view.Report.Chart)
	queries := s.store.Read(ctx)
	storedGroups, err := queries.ListReportGroups(filter.selectEntries(index))
	if err != nil {
		return Chart{}, err
	}
	chart := Chart{GroupColumn: index.column, ValueColumn: countColumn}
	isSum := index.amountColumn != nil && index.amountColumn.canView(view.groups)
	if isSum {
		chart.ValueColumn = *index.amountColumn
	}
	groups := make([]Group, len(storedGroups))
	for groupIndex, stored := range storedGroups {
		value := decimal.NewFromInt(int64(stored.RowCount))
		if isSum {
			value = joinAmount(stored.SplitAmount)
		}
		groups[groupIndex] = Group{Label: stored.SortKey, Value: value, RowCount: stored.RowCount}
		chart.Total = chart.Total.Add(value)
	}
	chart.Groups, err = arrangeGroups(queries, index.column, groups)
	return chart, err
}

// arrangeGroups orders groups, limits their number and replaces the group keys in Label with text.
func arrangeGroups(queries *store.Queries, column Column, groups []Group) ([]Group, error) {
	isByMonth := column.Type == TypeDate || column.Type == TypeDateTime
	remainderLabel := "Other"
	if isByMonth {
		remainderLabel = "Earlier"
		slices.Reverse(groups)
	} else {
		slices.SortStableFunc(groups, func(a, b Group) int { return b.Value.Cmp(a.Value) })
	}
	var remainder []Group
	if len(groups) > maxGroupCount {
		groups, remainder = groups[:maxGroupCount-1], []Group{mergeGroups(remainderLabel, groups[maxGroupCount-1:])}
	}
	if err := labelGroups(queries, column, groups); err != nil {
		return nil, err
	}
	groups = append(groups, remainder...)
	if isByMonth {
		slices.Reverse(groups)
	}
	return groups, nil
}

func mergeGroups(label string, groups []Group) Group {
	merged := Group{Label: label}
	for _, group := range groups {
		merged.Value = merged.Value.Add(group.Value)
		merged.RowCount += group.RowCount
	}
	return merged
}

func labelGroups(queries *store.Queries, column Column, groups []Group) error {
	var userIDs []string
	if column.holdsUserID() {
		for _, group := range groups {
			userIDs = append(userIDs, group.Label)
		}
	}
	users, err := queries.GetUserSummaries(userIDs)
	for index := range groups {
		groups[index].Label = formatGroupKey(column, groups[index].Label, users)
	}
	return err
}

func formatGroupKey(column Column, key string, users map[string]store.UserSummary) string {
	switch {
	case key == "":
		return "Not set"
	case column.holdsUserID():
		return users[key].DisplayName
	case column.Type == TypeBoolean:
		return formatBoolean(key == "true")
	case column.Type == TypeDate || column.Type == TypeDateTime:
		if month, err := time.Parse(monthLayout, key); err == nil {
			return month.Format("Jan 2006")
		}
	}
	return key
}

func formatBoolean(isTrue bool) string {
	if isTrue {
		return "Yes"
	}
	return "No"
}
