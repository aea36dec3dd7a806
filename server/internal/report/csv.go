package report

import (
	"encoding/csv"
	"fmt"
	"io"
	"strings"
	"time"
	"unicode"
)

// byteOrderMark makes Excel read the file as UTF-8.
const byteOrderMark = "\uFEFF"

func writeCSV(output io.Writer, columns []Column, streamRows rowSource) error {
	if _, err := io.WriteString(output, byteOrderMark); err != nil {
		return err
	}
	writer := csv.NewWriter(output)
	writer.UseCRLF = true
	texts := make([]string, len(columns))
	for index, column := range columns {
		texts[index] = escapeFormula(column.Label)
	}
	if err := writer.Write(texts); err != nil {
		return err
	}
	err := streamRows(func(cells []any) error {
		for index, cell := range cells {
			texts[index] = formatCSVCell(cell)
		}
		return writer.Write(texts)
	})
	if err != nil {
		return err
	}
	writer.Flush()
	return writer.Error()
}

func formatCSVCell(cell any) string {
	switch value := cell.(type) {
	case nil:
		return ""
	case string:
		return escapeFormula(value)
	case time.Time:
		return value.Format(time.DateTime)
	default:
		return fmt.Sprint(value)
	}
}

// escapeFormula prefixes an apostrophe to text that a spreadsheet would evaluate.
func escapeFormula(text string) string {
	if strings.IndexAny(strings.TrimLeftFunc(text, unicode.IsSpace), "=+-@") == 0 {
		return "'" + text
	}
	return text
}
