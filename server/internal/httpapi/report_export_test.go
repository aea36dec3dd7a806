package httpapi_test

import (
	"bytes"
	"fmt"
	"net/http"
	"os"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"github.com/xuri/excelize/v2"

	"countersign/internal/httpapi/apitest"
)

func (f *reportFixture) exportReport(path string) []byte {
	response := f.manager.Get(path)
	apitest.RequireStatus(f.t, response, http.StatusOK)
	return response.Body
}

func (f *reportFixture) exportSheetRows(path string) [][]string {
	workbook, err := excelize.OpenReader(bytes.NewReader(f.exportReport(path)))
	require.NoError(f.t, err)
	defer func() { require.NoError(f.t, workbook.Close()) }()
	rows, err := workbook.GetRows(workbook.GetSheetName(0))
	require.NoError(f.t, err)
	return rows
}

func (f *reportFixture) startTextInstances() {
	f.startInstances(`{"subject":"=1+1","total":-2.5,"margin":4711}`, `{"subject":"<b>x</b>"}`, `{"subject":"100%_"}`, `{"subject":"a\nb"}`)
}

func TestCSVExportKeepsTextAsText(t *testing.T) {
	f := newReportFixture(t)
	f.startTextInstances()

	assert.Equal(t, "\uFEFFSubject,Total,Status\r\n'=1+1,-2.5,Active\r\n<b>x</b>,,Active\r\n100%_,,Active\r\n\"a\r\nb\",,Active\r\n",
		string(f.exportReport("/reports/costs/export?format=csv&direction=asc")))
}

func TestXLSXExportKeepsTextAsText(t *testing.T) {
	f := newReportFixture(t)
	f.startTextInstances()

	assert.Equal(t, [][]string{
		{"Subject", "Total", "Status"}, {"=1+1", "-2.5", "Active"}, {"<b>x</b>", "", "Active"}, {"100%_", "", "Active"}, {"a\nb", "", "Active"},
	}, f.exportSheetRows("/reports/costs/export?format=xlsx&direction=asc"))
}

func TestXLSXExportWritesTimesInTheGivenTimeZone(t *testing.T) {
	f := newReportFixture(t)
	f.startInstances(`{"dueOn":"2027-03-01","isUrgent":true}`)

	rows := f.exportSheetRows("/reports/details/export?format=xlsx&timeZone=Pacific/Honolulu")

	assert.Equal(t, []string{"CO/2027/0001", "Tomas Lind", "Check", "2027-02-28 23:00", "2027-03-01", "Yes"}, rows[1])
}

func TestExportHoldsEveryRowOfSeveralBatches(t *testing.T) {
	f := newReportFixture(t)
	expected := "\uFEFFSubject\r\n"
	for index := range 510 {
		f.startInstances(fmt.Sprintf(`{"subject":"row %d"}`, index))
		expected += fmt.Sprintf("row %d\r\n", index)
	}

	assert.Equal(t, expected, string(f.exportReport("/reports/margins/export?format=csv&direction=asc")))
}

func TestExportAppliesTheFilter(t *testing.T) {
	f := newReportFixture(t)
	f.startInstances(`{"subject":"a"}`, `{"subject":"b"}`)
	f.approveOldestInstance(`{}`)

	assert.Equal(t, [][]string{{"Subject"}, {"b"}}, f.exportSheetRows("/reports/margins/export?format=xlsx&status=Active"))
}

func TestExportDeletesItsTemporaryFile(t *testing.T) {
	f := newReportFixture(t)
	temporaryDirectory := t.TempDir()
	t.Setenv("TMPDIR", temporaryDirectory)

	f.exportReport("/reports/costs/export?format=xlsx")

	assert.Eventually(t, func() bool {
		entries, err := os.ReadDir(temporaryDirectory)
		return err == nil && len(entries) == 0
	}, apitest.EventTimeout, time.Millisecond)
}
