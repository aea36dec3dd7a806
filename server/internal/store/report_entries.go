package store

import "gorm.io/gorm/clause"

// ReportEntry is a row of report_entries.
type ReportEntry struct {
	IndexID    int64
	SortKey    string
	InstanceID string
	// IsChart says that SortKey is the group of a chart.
	IsChart bool
	Status  string
	// StartTime is in microseconds since the Unix epoch.
	StartTime int64
	SplitAmount
}

// SplitAmount is a decimal number as three base 10^10 digits, or the sums of such digits.
type SplitAmount struct {
	AmountHigh   int64
	AmountMiddle int64
	AmountLow    int64
}

// ReportLayout is a row of report_layouts.
type ReportLayout struct {
	DefinitionID string `gorm:"primaryKey"`
	IndexIDs     string `gorm:"column:index_ids"`
}

// LockReportEntries makes concurrent updates of report_entries run one at a time.
func (q *Queries) LockReportEntries() error {
	return q.execOnPostgres("SELECT pg_advisory_xact_lock(?)", reportLockKey)
}

// GetLastReportChangeID returns the highest id in report_changes, or 0 when no change is queued.
func (q *Queries) GetLastReportChangeID() (int64, error) {
	var id int64
	err := q.db.Raw("SELECT COALESCE(MAX(id), 0) FROM report_changes").Scan(&id).Error
	return id, err
}

// DequeueReportChanges deletes the oldest limit changes and returns their instance ids, which may repeat.
func (q *Queries) DequeueReportChanges(limit int) ([]string, error) {
	var instanceIDs []string
	err := q.db.Raw(`DELETE FROM report_changes WHERE id IN (SELECT id FROM report_changes ORDER BY id LIMIT ?)
		RETURNING instance_id`, limit).Scan(&instanceIDs).Error
	return instanceIDs, err
}

// ListReportLayouts returns all rows of report_layouts.
func (q *Queries) ListReportLayouts() ([]ReportLayout, error) {
	var layouts []ReportLayout
	err := q.db.Find(&layouts).Error
	return layouts, err
}

// ReplaceReportLayout stores layout and queues the instances of its definition that are not yet queued.
func (q *Queries) ReplaceReportLayout(layout ReportLayout) error {
	if err := q.db.Clauses(clause.OnConflict{UpdateAll: true}).Create(&layout).Error; err != nil {
		return err
	}
	return q.db.Exec(`INSERT INTO report_changes (instance_id)
		SELECT id FROM instances WHERE definition_id = ? EXCEPT SELECT instance_id FROM report_changes`,
		layout.DefinitionID).Error
}

// ListReportEntries returns the entries of the given instances, in no order.
func (q *Queries) ListReportEntries(instanceIDs []string) ([]ReportEntry, error) {
	var entries []ReportEntry
	err := q.db.Where("instance_id IN ?", instanceIDs).Find(&entries).Error
	return entries, err
}

// ReplaceReportEntries deletes staleEntries, inserts newEntries, and updates report_totals.
func (q *Queries) ReplaceReportEntries(staleEntries, newEntries []ReportEntry) error {
	changes := reportTotalChanges{}
	for _, entry := range staleEntries {
		err := q.db.Exec("DELETE FROM report_entries WHERE index_id = ? AND sort_key = ? AND instance_id = ?",
			entry.IndexID, entry.SortKey, entry.InstanceID).Error
		if err != nil {
			return err
		}
		changes.addEntry(entry, -1)
	}
	for _, entry := range newEntries {
		changes.addEntry(entry, 1)
	}
	if err := createRows(q, newEntries); err != nil {
		return err
	}
	return q.applyReportTotalChanges(changes)
}
