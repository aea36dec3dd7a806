package report

import (
	"context"
	"slices"

	"countersign/internal/store"
)

// PageQuery selects one page of rows. Number starts at 1.
type PageQuery struct {
	Filter Filter
	Order  Order
	Number int
	Size   int
}

// Row is one instance. Cells follow View.Columns; each is nil or a value that encodes as JSON.
type Row struct {
	InstanceID string
	Cells      []any
}

// Page holds the rows of one page, and the number of rows on all pages.
type Page struct {
	Rows          []Row
	TotalRowCount int
}

// GetPage returns one page of a report. A page past the last one has no rows.
func (s *Service) GetPage(ctx context.Context, view View, query PageQuery) (Page, error) {
	index, err := view.findSortIndex(query.Order.ColumnKey)
	if err != nil {
		return Page{}, err
	}
	if err := s.UpdateEntries(ctx); err != nil {
		return Page{}, err
	}
	queries := s.store.Read(ctx)
	selection := query.Filter.selectEntries(index)
	totalRowCount, err := queries.CountReportRows(selection)
	if err != nil {
		return Page{}, err
	}
	instances, err := listPageInstances(queries, selection, query, totalRowCount)
	if err != nil {
		return Page{}, err
	}
	rows, err := s.buildRows(ctx, view, instances)
	return Page{Rows: rows, TotalRowCount: totalRowCount}, err
}

// listPageInstances reads the index from the end that is nearer to the page.
func listPageInstances(queries *store.Queries, selection store.ReportSelection, query PageQuery, totalRowCount int) ([]store.Instance, error) {
	if pageCount := (totalRowCount + query.Size - 1) / query.Size; query.Number > pageCount {
		return nil, nil
	}
	offset := (query.Number - 1) * query.Size
	limit := min(query.Size, totalRowCount-offset)
	if offset <= totalRowCount/2 {
		return queries.ListReportRows(selection, query.Order.IsDescending, offset, limit)
	}
	instances, err := queries.ListReportRows(selection, !query.Order.IsDescending, totalRowCount-offset-limit, limit)
	slices.Reverse(instances)
	return instances, err
}

func (s *Service) buildRows(ctx context.Context, view View, instances []store.Instance) ([]Row, error) {
	records, err := s.loadRecords(ctx, s.store.Read(ctx), instances, view.Columns)
	if err != nil {
		return nil, err
	}
	rows := make([]Row, len(records))
	for rowIndex, row := range records {
		cells := make([]any, len(view.Columns))
		for columnIndex, column := range view.Columns {
			cells[columnIndex] = row.readCell(column)
		}
		rows[rowIndex] = Row{InstanceID: row.ID, Cells: cells}
	}
	return rows, nil
}
