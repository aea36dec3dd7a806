package httpapi_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"countersign/internal/httpapi/api"
	"countersign/internal/httpapi/apitest"
)

func getReportChart(t *testing.T, client *apitest.Client, path string) api.ReportChart {
	t.Helper()
	return apitest.Decode[api.ReportChart](t, client.Get(path), http.StatusOK)
}

func TestChartSumsExactlyWithTheLargestGroupFirst(t *testing.T) {
	f := newReportFixture(t)
	f.startInstances(`{"centre":"Fleet","total":0.1}`, `{"centre":"Fleet","total":0.2}`, `{"centre":"IT","total":1234567.89}`, `{}`)

	chart := getReportChart(t, f.manager, "/reports/costs/chart")

	assert.Equal(t, api.ReportChart{
		GroupLabel: "Centre", ValueLabel: "Total", Currency: new("EUR"), Total: 1234568.19,
		Groups: []api.ChartGroup{
			{Label: "IT", Value: 1234567.89, RowCount: 1}, {Label: "Fleet", Value: 0.3, RowCount: 2}, {Label: "Not set", RowCount: 1},
		},
	}, chart)
}

func TestChartAppliesTheFilter(t *testing.T) {
	f := newReportFixture(t)
	f.startInstances(`{"total":1}`, `{"total":2}`)
	f.approveOldestInstance(`{}`)

	assert.Equal(t, 2.0, getReportChart(t, f.manager, "/reports/costs/chart?status=Active").Total)
}

func TestChartMovesAChangedInstanceToItsNewTotal(t *testing.T) {
	f := newReportFixture(t)
	f.startInstances(`{"centre":"Fleet","total":1.5}`, `{"centre":"IT","total":2}`)
	require.Equal(t, 3.5, getReportChart(t, f.manager, "/reports/costs/chart?status=Active").Total)

	f.approveOldestInstance(`{"total":7.25}`)

	assert.Equal(t, []api.ChartGroup{{Label: "IT", Value: 2, RowCount: 1}},
		getReportChart(t, f.manager, "/reports/costs/chart?status=Active").Groups)
	assert.Equal(t, []api.ChartGroup{{Label: "Fleet", Value: 7.25, RowCount: 1}},
		getReportChart(t, f.manager, "/reports/costs/chart?status=Completed").Groups)
}

func TestChartFromTotalsEqualsTheChartFromEntries(t *testing.T) {
	f := newReportFixture(t)
	f.startInstances(`{"centre":"Fleet","total":0.1}`, `{"centre":"Fleet","total":0.2}`, `{"centre":"IT","total":5}`, `{}`)
	getReportChart(t, f.manager, "/reports/costs/chart")
	f.approveOldestInstance(`{"total":9.99}`)

	chartFromTotals := getReportChart(t, f.manager, "/reports/costs/chart")

	assert.Equal(t, getReportChart(t, f.manager, "/reports/costs/chart?startedFrom=2000-01-01"), chartFromTotals)
}

func TestChartCombinesTheSmallestGroups(t *testing.T) {
	f := newReportFixture(t)
	for total := 1; total <= 14; total++ {
		f.startInstances(fmt.Sprintf(`{"centre":"C%d","total":%[1]d}`, total))
	}

	groups := getReportChart(t, f.manager, "/reports/costs/chart").Groups

	require.Len(t, groups, 12)
	assert.Equal(t, api.ChartGroup{Label: "Other", Value: 6, RowCount: 3}, groups[11])
}

func TestChartGroupsDatesByMonthInCalendarOrder(t *testing.T) {
	f := newReportFixture(t)
	f.startInstances(`{"dueOn":"2027-04-01"}`, `{"dueOn":"2027-04-30"}`, `{"dueOn":"2026-12-31"}`)

	assert.Equal(t, []api.ChartGroup{{Label: "Dec 2026", Value: 1, RowCount: 1}, {Label: "Apr 2027", Value: 2, RowCount: 2}},
		getReportChart(t, f.manager, "/reports/details/chart").Groups)
}

func TestChartCountsRowsInPlaceOfARestrictedSum(t *testing.T) {
	f := newReportFixture(t)
	f.startInstances(`{"margin":4711}`)

	assert.Equal(t, []api.ChartGroup{{Label: "Tomas Lind", Value: 1, RowCount: 1}}, getReportChart(t, f.manager, "/reports/margins/chart").Groups)
	assert.Equal(t, 4711.0, getReportChart(t, f.financier, "/reports/margins/chart").Total)
}

func TestChartGroupedByARestrictedFieldIsNotFound(t *testing.T) {
	f := newReportFixture(t)
	f.applyVersion("groupBy: centre", "groupBy: margin")

	apitest.RequireProblem(t, f.manager.Get("/reports/costs/chart"), http.StatusNotFound, "not_found")
}
