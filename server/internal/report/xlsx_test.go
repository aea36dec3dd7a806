package report

import (
	"bytes"
	"encoding/json"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"github.com/xuri/excelize/v2"
)

// exportAndReadCell writes a sheet with one cell below the header, and returns the cell as excelize shows it.
func exportAndReadCell(t *testing.T, column Column, cell any) string {
	t.Helper()
	var file bytes.Buffer
	require.NoError(t, writeXLSX(&file, []Column{column}, func(writeRow func([]any) error) error { return writeRow([]any{cell}) }))
	workbook, err := excelize.OpenReader(&file)
	require.NoError(t, err)
	defer func() { require.NoError(t, workbook.Close()) }()
	text, err := workbook.GetCellValue(sheetName, "A2")
	require.NoError(t, err)
	return text
}

func TestXLSXKeepsTextUnchanged(t *testing.T) {
	for _, text := range []string{" padded ", "a & b", "</t></is></c>", "_x0041_", "_x0041_x0042_", "a\tb\r\nc", "Zoë 😀", "007"} {
		assert.Equal(t, text, exportAndReadCell(t, Column{Type: TypeText}, text))
	}
}

func TestXLSXReplacesACharacterThatXMLForbids(t *testing.T) {
	assert.Equal(t, "a\uFFFDb", exportAndReadCell(t, Column{Type: TypeText}, "a\x01b"))
}

func TestXLSXTruncatesTextToExcelsCellLimit(t *testing.T) {
	text := exportAndReadCell(t, Column{Type: TypeText}, strings.Repeat("😀", excelize.TotalCellChars))

	assert.Equal(t, strings.Repeat("😀", excelize.TotalCellChars/2), text)
}

func TestXLSXWritesADateOfAnyYear(t *testing.T) {
	for _, date := range []string{"1850-06-15", "1900-02-28", "1900-03-01", "1969-12-31", "2028-02-29"} {
		assert.Equal(t, date, exportAndReadCell(t, Column{Type: TypeDate}, date))
	}
}

func TestXLSXFormatsAnAmount(t *testing.T) {
	column := Column{Type: TypeNumber, DecimalPlaces: new(2), Currency: "EUR"}

	assert.Equal(t, "1,234,567.80 EUR", exportAndReadCell(t, column, json.Number("1234567.8")))
}

func TestXLSXWritesACount(t *testing.T) {
	assert.Equal(t, "3", exportAndReadCell(t, Column{Type: TypeCount}, 3))
}
