package report

import (
	"bytes"
	"encoding/json"
	"encoding/xml"
	"fmt"
	"io"
	"regexp"
	"strconv"
	"time"
	"unicode/utf16"

	"github.com/xuri/excelize/v2"

	"countersign/internal/problem"
)

const (
	secondsPerDay = 24 * 60 * 60
	// unixEpochSerial is 1970-01-01 as an Excel date, which counts days.
	unixEpochSerial = 25569
	// firstDateSerial is 1900-03-01. Excel has no dates before 1900, and counts a 29 February in it.
	firstDateSerial = 61
)

var errTooManyRows = problem.Newf(problem.CodeTooLarge,
	"An Excel sheet holds at most %d rows. Narrow the dates, or export as CSV.", excelize.TotalRows)

// escapeSequencePattern matches the start of text that Excel would decode as one character, such as _x0041_.
var escapeSequencePattern = regexp.MustCompile(`_(x[0-9A-Fa-f]{4})`)

// writeSheetRows writes the row elements of a sheet, starting below its header.
func writeSheetRows(sheet io.Writer, columns []Column, styleIDs []int, streamRows rowSource) error {
	var row bytes.Buffer
	rowNumber := 1
	return streamRows(func(cells []any) error {
		if rowNumber++; rowNumber > excelize.TotalRows {
			return errTooManyRows
		}
		fmt.Fprintf(&row, `<row r="%d">`, rowNumber)
		for index, cell := range cells {
			if cell == nil {
				continue
			}
			reference, err := excelize.CoordinatesToCellName(index+1, rowNumber)
			if err != nil {
				return err
			}
			if err := writeCell(&row, reference, styleIDs[index], convertXLSXCell(columns[index], cell)); err != nil {
				return err
			}
		}
		row.WriteString("</row>")
		_, err := row.WriteTo(sheet)
		return err
	})
}

// writeCell writes text as an inline string, which a spreadsheet never evaluates.
func writeCell(row *bytes.Buffer, reference string, styleID int, value any) error {
	fmt.Fprintf(row, `<c r="%s" s="%d"`, reference, styleID)
	switch value := value.(type) {
	case float64:
		fmt.Fprintf(row, "><v>%s</v></c>", strconv.FormatFloat(value, 'f', -1, 64))
	case int:
		fmt.Fprintf(row, "><v>%d</v></c>", value)
	case string:
		row.WriteString(` t="inlineStr"><is><t xml:space="preserve">`)
		if err := xml.EscapeText(row, []byte(escapeSequencePattern.ReplaceAllString(value, "_x005F_$1"))); err != nil {
			return err
		}
		row.WriteString("</t></is></c>")
	default:
		return fmt.Errorf("cell %s has the unsupported type %T", reference, value)
	}
	return nil
}

func convertXLSXCell(column Column, cell any) any {
	switch value := cell.(type) {
	case json.Number:
		return parseStoredNumber(value).InexactFloat64()
	case time.Time:
		return convertXLSXTime(value, time.DateTime)
	case string:
		if column.Type != TypeDate {
			return truncateCellText(value)
		}
		if date, err := time.Parse(time.DateOnly, value); err == nil {
			return convertXLSXTime(date, time.DateOnly)
		}
	}
	return cell
}

// truncateCellText applies Excel's limit for a cell, which counts UTF-16 code units.
func truncateCellText(text string) string {
	unitCount := 0
	for byteIndex, character := range text {
		if unitCount += utf16.RuneLen(character); unitCount > excelize.TotalCellChars {
			return text[:byteIndex]
		}
	}
	return text
}

// convertXLSXTime returns the local time of value as an Excel date, or as text in layout if it is too early.
func convertXLSXTime(value time.Time, layout string) any {
	_, offsetSeconds := value.Zone()
	serial := unixEpochSerial + float64(value.Unix()+int64(offsetSeconds))/secondsPerDay
	if serial < firstDateSerial {
		return value.Format(layout)
	}
	return serial
}
