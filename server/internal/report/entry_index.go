package report

import (
	"encoding/json"
	"fmt"
	"hash/fnv"
	"slices"
	"strconv"
	"time"

	"github.com/shopspring/decimal"

	"countersign/internal/store"
	"countersign/internal/workflow"
)

const (
	maxSortKeyLength  = 64
	maxGroupKeyLength = 200
	monthLayout       = "2006-01"
)

// numberKeyOffset gives every valid number a positive sum with 16 integer digits, so that the sums'
// decimal strings sort like the numbers.
var numberKeyOffset = decimal.New(2, workflow.MaxSignificantDigits)

// entryIndex is one ordering of a definition's instances in report_entries: by a column's values
// for a sort order, or by its groups for a chart.
type entryIndex struct {
	// id is a hash of everything that the entries depend on, so a changed index gets new entries.
	id      int64
	column  Column
	isChart bool
	// amountColumn is the column that a chart sums, or nil.
	amountColumn *Column
}

func newSortIndex(definition *workflow.Definition, columnKey string) entryIndex {
	if columnKey == workflow.ColumnSignature {
		// Signatures are issued in start order, and do not sort as text past number 9999.
		columnKey = workflow.ColumnStartedAt
	}
	column := newColumn(definition, columnKey)
	return entryIndex{id: hashIndex(definition.ID, "sort", column), column: column}
}

func newChartIndex(definition *workflow.Definition, chart *workflow.Chart) entryIndex {
	index := entryIndex{column: newColumn(definition, chart.GroupBy), isChart: true}
	columns := []Column{index.column}
	if chart.Sum != "" {
		index.amountColumn = new(newFieldColumn(definition.FindField(chart.Sum)))
		columns = append(columns, *index.amountColumn)
	}
	index.id = hashIndex(definition.ID, "chart", columns...)
	return index
}

func hashIndex(definitionID, kind string, columns ...Column) int64 {
	description := fmt.Appendf(nil, "%s %s", definitionID, kind)
	for _, column := range columns {
		description = fmt.Appendf(description, " %s", column.Key)
		if column.field != nil {
			description = fmt.Appendf(description, " %s %q", column.field.Type, column.field.ViewGroups)
		}
	}
	hash := fnv.New64a()
	hash.Write(description)
	return int64(hash.Sum64())
}

// listIndexes returns the distinct indexes that a definition's reports need.
func listIndexes(definition *workflow.Definition) []entryIndex {
	var indexes []entryIndex
	addIndex := func(index entryIndex) {
		if !slices.ContainsFunc(indexes, func(other entryIndex) bool { return other.id == index.id }) {
			indexes = append(indexes, index)
		}
	}
	for _, report := range definition.Reports {
		addIndex(newSortIndex(definition, workflow.ColumnStartedAt))
		for _, key := range report.Columns {
			if newColumn(definition, key).IsSortable() {
				addIndex(newSortIndex(definition, key))
			}
		}
		if report.Chart != nil {
			addIndex(newChartIndex(definition, report.Chart))
		}
	}
	return indexes
}

func (i entryIndex) buildEntry(row record) store.ReportEntry {
	entry := store.ReportEntry{IndexID: i.id, InstanceID: row.ID, IsChart: i.isChart, Status: row.Status, StartTime: row.StartedAt.UnixMicro()}
	if !i.isChart {
		entry.SortKey = encodeSortKey(row.readCell(i.column))
		return entry
	}
	entry.SortKey = encodeGroupKey(i.column, row.readValue(i.column))
	if i.amountColumn != nil {
		if amount, ok := row.readValue(*i.amountColumn).(json.Number); ok {
			entry.SplitAmount = splitAmount(parseStoredNumber(amount))
		}
	}
	return entry
}

// encodeSortKey returns a string whose byte order is the order of the cells. Empty cells come first.
func encodeSortKey(cell any) string {
	switch value := cell.(type) {
	case string:
		return truncateText(store.FoldSearchText(value), maxSortKeyLength)
	case json.Number:
		return parseStoredNumber(value).Add(numberKeyOffset).String()
	case bool:
		return strconv.FormatBool(value)
	case time.Time:
		return fmt.Sprintf("%016x", value.UnixMicro())
	default:
		return ""
	}
}

// encodeGroupKey returns the chart group of a value. Dates are grouped by month.
func encodeGroupKey(column Column, value any) string {
	switch value := value.(type) {
	case nil:
		return ""
	case time.Time:
		return value.Format(monthLayout)
	case string:
		if column.Type == TypeDate {
			return truncateText(value, len(monthLayout))
		}
		return truncateText(value, maxGroupKeyLength)
	default:
		return fmt.Sprint(value)
	}
}

func truncateText(text string, maxLength int) string {
	if characters := []rune(text); len(characters) > maxLength {
		return string(characters[:maxLength])
	}
	return text
}

func parseStoredNumber(number json.Number) decimal.Decimal {
	value, _ := workflow.DecodeNumber(json.RawMessage(number))
	return value
}
