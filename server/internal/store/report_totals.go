package store

// reportTotalKey is the primary key of report_totals.
type reportTotalKey struct {
	indexID int64
	sortKey string
	status  string
}

type reportTotal struct {
	rowCount int64
	SplitAmount
}

// reportTotalChanges holds what to add to the rows of report_totals.
type reportTotalChanges map[reportTotalKey]reportTotal

// addEntry takes the sign 1 for an inserted entry, and -1 for a deleted one.
func (c reportTotalChanges) addEntry(entry ReportEntry, sign int64) {
	key := reportTotalKey{indexID: entry.IndexID, status: entry.Status}
	if entry.IsChart {
		key.sortKey = entry.SortKey
	}
	total := c[key]
	total.rowCount += sign
	total.AmountHigh += sign * entry.AmountHigh
	total.AmountMiddle += sign * entry.AmountMiddle
	total.AmountLow += sign * entry.AmountLow
	c[key] = total
}

func (q *Queries) applyReportTotalChanges(changes reportTotalChanges) error {
	for key, change := range changes {
		err := q.db.Exec(`INSERT INTO report_totals (index_id, sort_key, status, row_count, amount_high, amount_middle, amount_low)
			VALUES (?, ?, ?, ?, ?, ?, ?) ON CONFLICT (index_id, sort_key, status) DO UPDATE SET
				row_count = report_totals.row_count + excluded.row_count,
				amount_high = report_totals.amount_high + excluded.amount_high,
				amount_middle = report_totals.amount_middle + excluded.amount_middle,
				amount_low = report_totals.amount_low + excluded.amount_low`,
			key.indexID, key.sortKey, key.status, change.rowCount, change.AmountHigh, change.AmountMiddle, change.AmountLow).Error
		if err != nil {
			return err
		}
	}
	return nil
}
