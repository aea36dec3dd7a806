package store

import (
	"time"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

// ReportSelection selects entries of one index. Zero members other than IndexID do not filter.
type ReportSelection struct {
	IndexID       int64
	Status        string
	StartedFrom   time.Time
	StartedBefore time.Time
}

// ReportGroup aggregates the entries that have one sort key.
type ReportGroup struct {
	SortKey  string
	RowCount int
	SplitAmount
}

func (q *Queries) selectReportEntries(selection ReportSelection) *gorm.DB {
	query := q.db.Table("report_entries").Where("index_id = ?", selection.IndexID)
	if selection.Status != "" {
		query = query.Where("report_entries.status = ?", selection.Status)
	}
	if !selection.StartedFrom.IsZero() {
		query = query.Where("start_time >= ?", selection.StartedFrom.UnixMicro())
	}
	if !selection.StartedBefore.IsZero() {
		query = query.Where("start_time < ?", selection.StartedBefore.UnixMicro())
	}
	return query
}

// selectReportAggregates returns the rows to aggregate for selection, and the SQL expression that
// counts the entries in them. Only a selection by date needs the entries themselves.
func (q *Queries) selectReportAggregates(selection ReportSelection) (query *gorm.DB, rowCount string) {
	if !selection.StartedFrom.IsZero() || !selection.StartedBefore.IsZero() {
		return q.selectReportEntries(selection), "COUNT(*)"
	}
	query = q.db.Table("report_totals").Where("index_id = ? AND row_count > 0", selection.IndexID)
	if selection.Status != "" {
		query = query.Where("status = ?", selection.Status)
	}
	return query, "CAST(COALESCE(SUM(row_count), 0) AS BIGINT)"
}

func orderReportEntries(isDescending bool) clause.OrderBy {
	return clause.OrderBy{Columns: []clause.OrderByColumn{
		{Column: clause.Column{Name: "sort_key"}, Desc: isDescending},
		{Column: clause.Column{Name: "instance_id"}, Desc: isDescending},
	}}
}

// CountReportRows returns the number of selected entries.
func (q *Queries) CountReportRows(selection ReportSelection) (int, error) {
	query, countExpression := q.selectReportAggregates(selection)
	var rowCount int
	err := query.Select(countExpression).Scan(&rowCount).Error
	return rowCount, err
}

// ListReportRows returns the instances of a range of the selected entries, in index order.
func (q *Queries) ListReportRows(selection ReportSelection, isDescending bool, offset, limit int) ([]Instance, error) {
	order := orderReportEntries(isDescending)
	// The subquery skips offset entries without reading their instances.
	page := q.selectReportEntries(selection).Select("sort_key, instance_id").Order(order).Offset(offset).Limit(limit)
	var instances []Instance
	err := q.db.Table("(?) AS page", page).Select("instances.*").
		Joins("JOIN instances ON instances.id = instance_id").Order(order).Find(&instances).Error
	return instances, err
}

// StreamReportRows passes the instances of all selected entries to consumeBatch, in index order and
// from one snapshot. It holds a connection until it returns, and reuses the batch's memory.
func (q *Queries) StreamReportRows(selection ReportSelection, isDescending bool, consumeBatch func([]Instance) error) error {
	const batchSize = 500
	rows, err := q.selectReportEntries(selection).
		Select("id, version_id, signature, instances.status, step_name, initiator_id, started_at, field_values").
		Joins("JOIN instances ON instances.id = instance_id").Order(orderReportEntries(isDescending)).Rows()
	if err != nil {
		return err
	}
	defer rows.Close()
	batch := make([]Instance, 0, batchSize)
	for rows.Next() {
		var row Instance
		err := rows.Scan(&row.ID, &row.VersionID, &row.Signature, &row.Status, &row.StepName, &row.InitiatorID,
			&row.StartedAt, &row.FieldValues)
		if err != nil {
			return err
		}
		if batch = append(batch, row); len(batch) == batchSize {
			if err := consumeBatch(batch); err != nil {
				return err
			}
			batch = batch[:0]
		}
	}
	if err := rows.Err(); err != nil {
		return err
	}
	return consumeBatch(batch)
}

// ListReportGroups aggregates the selected entries by sort key, in ascending order.
func (q *Queries) ListReportGroups(selection ReportSelection) ([]ReportGroup, error) {
	var groups []ReportGroup
	query, countExpression := q.selectReportAggregates(selection)
	err := query.Select(`sort_key, ` + countExpression + ` AS row_count,
		CAST(SUM(amount_high) AS BIGINT) AS amount_high,
		CAST(SUM(amount_middle) AS BIGINT) AS amount_middle,
		CAST(SUM(amount_low) AS BIGINT) AS amount_low`).Group("sort_key").Order("sort_key").Find(&groups).Error
	return groups, err
}
