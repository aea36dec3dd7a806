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
// column. The most frequent queries use it, because GORM's Scan costs more than they do.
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
