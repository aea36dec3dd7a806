package report

import (
	"encoding/json"
	"errors"
	"io"
	"strconv"
	"strings"
	"time"

	"github.com/xuri/excelize/v2"

	"countersign/internal/problem"
)

const (
	sheetName   = "Sheet1"
	columnWidth = 22
)

var errTooManyRows = problem.Newf(problem.CodeTooLarge,
	"An Excel sheet holds at most %d rows. Narrow the dates, or export as CSV.", excelize.TotalRows)

// writeXLSX writes text as string cells, which a spreadsheet never evaluates.
func writeXLSX(output io.Writer, columns []Column, streamRows rowSource) (err error) {
	workbook := excelize.NewFile()
	defer func() { err = errors.Join(err, workbook.Close()) }()
	styleIDs, err := createColumnStyles(workbook, columns)
	if err != nil {
		return err
	}
	sheet, err := startSheet(workbook, columns)
	if err != nil {
		return err
	}
	rowNumber := 1
	err = streamRows(func(cells []any) error {
		if rowNumber++; rowNumber > excelize.TotalRows {
			return errTooManyRows
		}
		for index, cell := range cells {
			if cell != nil {
				cells[index] = excelize.Cell{StyleID: styleIDs[index], Value: convertXLSXCell(columns[index], cell)}
			}
		}
		return sheet.SetRow("A"+strconv.Itoa(rowNumber), cells)
	})
	if err != nil {
		return err
	}
	if err := sheet.Flush(); err != nil {
		return err
	}
	return workbook.Write(output)
}

// startSheet writes the bold header row, which stays in view while the sheet scrolls.
func startSheet(workbook *excelize.File, columns []Column) (*excelize.StreamWriter, error) {
	headerStyleID, err := workbook.NewStyle(&excelize.Style{Font: &excelize.Font{Bold: true}})
	if err != nil {
		return nil, err
	}
	sheet, err := workbook.NewStreamWriter(sheetName)
	if err != nil {
		return nil, err
	}
	labels := make([]any, len(columns))
	for index, column := range columns {
		labels[index] = excelize.Cell{StyleID: headerStyleID, Value: column.Label}
	}
	return sheet, errors.Join(
		sheet.SetColWidth(1, max(len(columns), 1), columnWidth),
		sheet.SetPanes(&excelize.Panes{Freeze: true, YSplit: 1, TopLeftCell: "A2", ActivePane: "bottomLeft"}),
		sheet.SetRow("A1", labels),
	)
}

func createColumnStyles(workbook *excelize.File, columns []Column) ([]int, error) {
	styleIDs := make([]int, len(columns))
	for index, column := range columns {
		numberFormat := getNumberFormat(column)
		if numberFormat == "" {
			continue
		}
		styleID, err := workbook.NewStyle(&excelize.Style{CustomNumFmt: &numberFormat})
		if err != nil {
			return nil, err
		}
		styleIDs[index] = styleID
	}
	return styleIDs, nil
}

// getNumberFormat returns a column's Excel format code, or "" for the default.
func getNumberFormat(column Column) string {
	switch {
	case column.Type == TypeDate:
		return "yyyy-mm-dd"
	case column.Type == TypeDateTime:
		return "yyyy-mm-dd hh:mm"
	case column.DecimalPlaces == nil:
		return ""
	}
	format := strings.TrimSuffix("#,##0."+strings.Repeat("0", *column.DecimalPlaces), ".")
	if column.Currency != "" {
		format += ` "` + column.Currency + `"`
	}
	return format
}

func convertXLSXCell(column Column, cell any) any {
	if number, ok := cell.(json.Number); ok {
		return parseStoredNumber(number).InexactFloat64()
	}
	if text, ok := cell.(string); ok && column.Type == TypeDate {
		if date, err := time.Parse(time.DateOnly, text); err == nil {
			return date
		}
	}
	return cell
}
