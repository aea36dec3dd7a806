package store

import (
	"database/sql"
	"errors"

	"gorm.io/gorm"
)

// textParameter replaces "?" in an equality of a frequent join. SQLite's planner inspects the value
// of a bare parameter there, and then compiles the statement again on every call.
const textParameter = "CAST(? AS TEXT)"

// scanRows appends the rows of query to results. listTargets returns the address of each selected
// column. The most frequent queries use it, because GORM's Scan takes longer than their SQL.
func scanRows[Row any](query *gorm.DB, results []Row, listTargets func(*Row) []any) (_ []Row, err error) {
	var rows *sql.Rows
	if rows, err = query.Rows(); err != nil {
		return nil, err
	}
	defer func() { err = errors.Join(err, rows.Close()) }()
	var row Row
	targets := listTargets(&row)
	for rows.Next() {
		if err := rows.Scan(targets...); err != nil {
			return nil, err
		}
		results = append(results, row)
	}
	return results, rows.Err()
}

// createRows inserts rows in batches. GORM refuses an empty slice.
func createRows[Row any](q *Queries, rows []Row) error {
	if len(rows) == 0 {
		return nil
	}
	return q.db.Create(&rows).Error
}

// requireAffectedRow returns ErrNotFound if the statement of result matched no row.
func requireAffectedRow(result *gorm.DB) error {
	if result.Error == nil && result.RowsAffected == 0 {
		return ErrNotFound
	}
	return result.Error
}
