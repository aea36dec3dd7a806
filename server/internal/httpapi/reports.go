package httpapi

import (
	"cmp"
	"context"
	"encoding/json"
	"fmt"
	"mime"
	"slices"
	"strconv"
	"time"

	"countersign/internal/engine"
	"countersign/internal/httpapi/api"
	"countersign/internal/report"
)

const defaultReportPageSize = 25

func (h *handlers) ListReports(ctx context.Context, request api.ListReportsRequestObject) (api.ListReportsResponseObject, error) {
	ctx, caller := unwrapContext(ctx)
	views, err := h.Reports.ListViews(ctx, caller.Groups)
	if err != nil {
		return nil, err
	}
	if cursor := request.Params.Cursor; cursor != nil {
		index := slices.IndexFunc(views, func(view report.View) bool { return view.Report.ID == *cursor })
		if index < 0 {
			return nil, errInvalidCursor
		}
		views = views[index+1:]
	}
	views, nextCursor := splitPage(views, getPageSize(request.Params.Limit), func(view report.View) string { return view.Report.ID })
	items := mapItems(views, func(view report.View) api.ReportSummary {
		return api.ReportSummary{
			ID:              view.Report.ID,
			Name:            view.Report.Name,
			WorkflowName:    view.Definition.Name,
			ApplicationName: view.Definition.Application,
			Icon:            omitZero(view.Definition.Icon),
			HasChart:        view.HasChart(),
		}
	})
	return api.ListReports200JSONResponse{Items: items, NextCursor: nextCursor}, nil
}

func (h *handlers) GetReport(ctx context.Context, request api.GetReportRequestObject) (api.GetReportResponseObject, error) {
	ctx, caller := unwrapContext(ctx)
	view, err := h.Reports.GetView(ctx, caller.Groups, request.ID)
	if err != nil {
		return nil, err
	}
	parameters := request.Params
	filter, _, err := parseReportFilter(parameters.Status, parameters.StartedFrom, parameters.StartedTo, parameters.TimeZone)
	if err != nil {
		return nil, err
	}
	query := report.PageQuery{
		Filter: filter,
		Order:  parseReportOrder(parameters.Sort, parameters.Direction),
		Number: max(getValue(parameters.Page), 1),
		Size:   cmp.Or(getValue(parameters.PageSize), defaultReportPageSize),
	}
	page, err := h.Reports.GetPage(ctx, view, query)
	if err != nil {
		return nil, err
	}
	rows, err := renderReportRows(view.Columns, page.Rows)
	if err != nil {
		return nil, err
	}
	keys, details := renderReportColumns(view.Columns)
	return api.GetReport200JSONResponse{
		ID: view.Report.ID, Name: view.Report.Name, Columns: keys, ColumnDetails: details,
		Rows: rows, Page: query.Number, PageSize: query.Size, TotalRows: page.TotalRowCount,
	}, nil
}

func (h *handlers) GetReportChart(ctx context.Context, request api.GetReportChartRequestObject) (api.GetReportChartResponseObject, error) {
	ctx, caller := unwrapContext(ctx)
	view, err := h.Reports.GetView(ctx, caller.Groups, request.ID)
	if err != nil {
		return nil, err
	}
	parameters := request.Params
	filter, _, err := parseReportFilter(parameters.Status, parameters.StartedFrom, parameters.StartedTo, parameters.TimeZone)
	if err != nil {
		return nil, err
	}
	chart, err := h.Reports.GetChart(ctx, view, filter)
	if err != nil {
		return nil, err
	}
	groups := mapItems(chart.Groups, func(group report.Group) api.ChartGroup {
		return api.ChartGroup{Label: group.Label, Value: group.Value.InexactFloat64(), RowCount: group.RowCount}
	})
	return api.GetReportChart200JSONResponse{
		GroupLabel:    chart.GroupColumn.Label,
		ValueLabel:    chart.ValueColumn.Label,
		Currency:      omitZero(chart.ValueColumn.Currency),
		DecimalPlaces: chart.ValueColumn.DecimalPlaces,
		Total:         chart.Total.InexactFloat64(),
		Groups:        groups,
	}, nil
}

func (h *handlers) ExportReport(ctx context.Context, request api.ExportReportRequestObject) (api.ExportReportResponseObject, error) {
	ginContext := getGinContext(ctx)
	ctx, caller := unwrapContext(ctx)
	view, err := h.Reports.GetView(ctx, caller.Groups, request.ID)
	if err != nil {
		return nil, err
	}
	parameters := request.Params
	filter, timeZone, err := parseReportFilter(parameters.Status, parameters.StartedFrom, parameters.StartedTo, parameters.TimeZone)
	if err != nil {
		return nil, err
	}
	file, err := h.Reports.Export(ctx, view, report.ExportQuery{
		Filter:   filter,
		Order:    parseReportOrder(parameters.Sort, parameters.Direction),
		Format:   report.Format(parameters.Format),
		TimeZone: timeZone,
	})
	if err != nil {
		return nil, err
	}
	fileName := view.Report.ID + "." + string(parameters.Format)
	ginContext.Header("Content-Disposition", mime.FormatMediaType("attachment", map[string]string{"filename": fileName}))
	// The generated response closes Body.
	return api.ExportReport200AsteriskResponse{Body: file, ContentType: file.ContentType, ContentLength: file.SizeBytes}, nil
}

func parseReportFilter(status *api.InstanceStatus, firstDay, lastDay *api.StartedFrom, timeZoneName *string) (report.Filter, *time.Location, error) {
	timeZone, err := parseTimeZone(getValue(timeZoneName))
	if err != nil {
		return report.Filter{}, nil, err
	}
	filter := report.Filter{Status: string(getValue(status))}
	if firstDay != nil {
		filter.StartedFrom = engine.GetDayStart(firstDay.Time, 0, timeZone)
	}
	if lastDay != nil {
		filter.StartedBefore = engine.GetDayStart(lastDay.Time, 1, timeZone)
	}
	return filter, timeZone, nil
}

func parseReportOrder[Direction ~string](columnKey *string, direction *Direction) report.Order {
	return report.Order{ColumnKey: getValue(columnKey), IsDescending: getValue(direction) != "asc"}
}

func renderReportColumns(columns []report.Column) (keys []string, details []api.ReportColumn) {
	keys, details = make([]string, len(columns)), make([]api.ReportColumn, len(columns))
	for index, column := range columns {
		keys[index] = column.Key
		details[index] = api.ReportColumn{
			Key:           column.Key,
			Label:         column.Label,
			Type:          api.ReportColumnType(column.Type),
			Currency:      omitZero(column.Currency),
			DecimalPlaces: column.DecimalPlaces,
			IsSortable:    column.IsSortable(),
		}
	}
	return keys, details
}

func renderReportRows(columns []report.Column, rows []report.Row) ([]api.FieldValues, error) {
	converted := make([]api.FieldValues, len(rows))
	for rowIndex, row := range rows {
		values := api.FieldValues{"instanceId": json.RawMessage(strconv.Quote(row.InstanceID))}
		for columnIndex, column := range columns {
			cell, err := json.Marshal(row.Cells[columnIndex])
			if err != nil {
				return nil, fmt.Errorf("encode column %s of instance %s: %w", column.Key, row.InstanceID, err)
			}
			values[column.Key] = cell
		}
		converted[rowIndex] = values
	}
	return converted, nil
}
