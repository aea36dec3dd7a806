package report

import (
	"archive/zip"
	"bytes"
	"errors"
	"fmt"
	"io"
	"io/fs"
	"strings"

	"github.com/xuri/excelize/v2"
)

const (
	sheetName     = "Sheet1"
	sheetPartName = "xl/worksheets/sheet1.xml"
	columnWidth   = 22
)

// writeXLSX lets excelize build a workbook with the styles and the header, and streams the rows into
// a copy of it. excelize's own stream writer buffers 16 MB of rows and then the whole compressed file.
func writeXLSX(output io.Writer, columns []Column, streamRows rowSource) error {
	template, styleIDs, err := buildTemplate(columns)
	if err != nil {
		return err
	}
	archive := zip.NewWriter(output)
	for _, part := range template.File {
		if part.Name == sheetPartName {
			err = copySheet(archive, template, func(sheet io.Writer) error { return writeSheetRows(sheet, columns, styleIDs, streamRows) })
		} else {
			err = archive.Copy(part)
		}
		if err != nil {
			return err
		}
	}
	return archive.Close()
}

// copySheet copies the sheet of template to archive, and calls writeRows after its header row.
func copySheet(archive *zip.Writer, template *zip.Reader, writeRows func(io.Writer) error) error {
	content, err := fs.ReadFile(template, sheetPartName)
	if err != nil {
		return err
	}
	rowsEnd := bytes.Index(content, []byte("</sheetData>"))
	if rowsEnd < 0 {
		return fmt.Errorf("%s has no sheetData end tag", sheetPartName)
	}
	sheet, err := archive.Create(sheetPartName)
	if err != nil {
		return err
	}
	if _, err := sheet.Write(content[:rowsEnd]); err != nil {
		return err
	}
	if err := writeRows(sheet); err != nil {
		return err
	}
	_, err = sheet.Write(content[rowsEnd:])
	return err
}

// buildTemplate returns a workbook without data rows, and the id of each column's style in it.
func buildTemplate(columns []Column) (template *zip.Reader, styleIDs []int, err error) {
	workbook := excelize.NewFile()
	defer func() { err = errors.Join(err, workbook.Close()) }()
	if styleIDs, err = createColumnStyles(workbook, columns); err != nil {
		return nil, nil, err
	}
	if err := writeHeader(workbook, columns); err != nil {
		return nil, nil, err
	}
	file, err := workbook.WriteToBuffer()
	if err != nil {
		return nil, nil, err
	}
	template, err = zip.NewReader(bytes.NewReader(file.Bytes()), int64(file.Len()))
	return template, styleIDs, err
}

// writeHeader writes the bold header row, which stays in view while the sheet scrolls.
func writeHeader(workbook *excelize.File, columns []Column) error {
	headerStyleID, err := workbook.NewStyle(&excelize.Style{Font: &excelize.Font{Bold: true}})
	if err != nil {
		return err
	}
	sheet, err := workbook.NewStreamWriter(sheetName)
	if err != nil {
		return err
	}
	labels := make([]any, len(columns))
	for index, column := range columns {
		labels[index] = excelize.Cell{StyleID: headerStyleID, Value: column.Label}
	}
	return errors.Join(
		sheet.SetColWidth(1, max(len(columns), 1), columnWidth),
		sheet.SetPanes(&excelize.Panes{Freeze: true, YSplit: 1, TopLeftCell: "A2", ActivePane: "bottomLeft"}),
		sheet.SetRow("A1", labels),
		sheet.Flush(),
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
