package workflow

import (
	"encoding/json"
	"fmt"
	"maps"
	"slices"
)

// normalizeTable checks a submitted table and computes its computed cells. It returns the canonical
// JSON and, for an invalid table, an error under the table's key and one under "key.index.column"
// for each invalid cell.
func (f *Field) normalizeTable(value json.RawMessage) (json.RawMessage, FieldErrors) {
	if isEmptyJSON(value) {
		return nil, nil
	}
	var rows []Values
	if json.Unmarshal(value, &rows) != nil || slices.ContainsFunc(rows, func(row Values) bool { return row == nil }) {
		return nil, FieldErrors{f.Key: messageInvalidTable}
	}
	if len(rows) > MaxTableRows {
		return nil, FieldErrors{f.Key: fmt.Sprintf("Use at most %d rows", MaxTableRows)}
	}
	fieldErrors := FieldErrors{}
	for rowIndex, row := range rows {
		for _, key := range slices.Sorted(maps.Keys(row)) {
			if f.FindColumn(key) == nil {
				return nil, FieldErrors{f.Key: fmt.Sprintf("Row %d, %s: %s", rowIndex+1, key, messageUnknownField)}
			}
		}
		for _, column := range f.evaluationOrder {
			cell, message := column.normalizeCell(row)
			setValue(row, column.Key, cell)
			if message != "" {
				fieldErrors.addCellError(f, rowIndex, column, message)
			}
		}
	}
	return EncodeJSON(rows), fieldErrors
}

func (f *Field) normalizeCell(row Values) (json.RawMessage, string) {
	if f.IsComputed() {
		return f.computeValue(row)
	}
	return f.normalizeValue(row[f.Key])
}

// checkRequiredCells adds an error for each empty cell of a required column.
func (f *Field) checkRequiredCells(value json.RawMessage, fieldErrors FieldErrors) {
	for rowIndex, row := range DecodeValue[[]Values](value) {
		for _, column := range f.Columns {
			if column.Required && row[column.Key] == nil {
				fieldErrors.addCellError(f, rowIndex, column, messageRequired)
			}
		}
	}
}

func (e FieldErrors) addCellError(table *Field, rowIndex int, column *Field, message string) {
	e.addError(fmt.Sprintf("%s.%d.%s", table.Key, rowIndex, column.Key), message)
	e.addError(table.Key, fmt.Sprintf("Row %d, %s: %s", rowIndex+1, column.Label, message))
}
