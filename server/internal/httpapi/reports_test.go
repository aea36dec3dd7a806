package httpapi_test

import (
	"context"
	"encoding/json"
	"fmt"
	"net/http"
	"os"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"countersign/internal/engine"
	"countersign/internal/httpapi/api"
	"countersign/internal/httpapi/apitest"
	"countersign/internal/store"
	"countersign/internal/workflow"
)

// reportFixture is a server with the workflow testdata/cost-report.yaml.
type reportFixture struct {
	*apitest.Server
	t                             *testing.T
	initiator, manager, financier *apitest.Client
}

func newReportFixture(t *testing.T) *reportFixture {
	server := apitest.NewServer(t)
	fixture := &reportFixture{
		Server:    server,
		t:         t,
		initiator: server.AddUser(apitest.User{Name: "Tomas Lind", Groups: []string{"staff"}}),
		manager:   server.AddUser(apitest.User{Name: "Mira Okafor", Groups: []string{"managers"}}),
		financier: server.AddUser(apitest.User{Name: "Priya Raman", Groups: []string{"finance"}}),
	}
	fixture.applyVersion()
	return fixture
}

// applyVersion applies the workflow with pairs of original and replacement text.
func (f *reportFixture) applyVersion(replacements ...string) {
	source, err := os.ReadFile("testdata/cost-report.yaml")
	require.NoError(f.t, err)
	source = []byte(strings.NewReplacer(replacements...).Replace(string(source)))
	_, err = f.Engine.ApplyDefinitions(context.Background(), []engine.DefinitionFile{{Name: "cost-report.yaml", Source: source}})
	require.NoError(f.t, err)
}

// startInstances starts one instance for each JSON object, a second apart.
func (f *reportFixture) startInstances(valueObjects ...string) {
	for _, values := range valueObjects {
		body := fmt.Sprintf(`{"id":%q,"definitionId":"cost","pathId":"submit","values":%s}`, store.NewID(), values)
		apitest.RequireStatus(f.t, f.initiator.Post("/submissions", body), http.StatusCreated)
		f.AdvanceClock(time.Second)
	}
}

func (f *reportFixture) approveOldestInstance(values string) {
	task := apitest.Decode[api.TaskPage](f.t, f.financier.Get("/tasks"), http.StatusOK).Items[0]
	body := fmt.Sprintf(`{"id":%q,"definitionId":"cost","taskId":%q,"pathId":"approve","values":%s}`, store.NewID(), task.ID, values)
	apitest.RequireStatus(f.t, f.financier.Post("/submissions", body), http.StatusCreated)
}

func (f *reportFixture) getReport(path string) api.Report {
	return apitest.Decode[api.Report](f.t, f.manager.Get(path), http.StatusOK)
}

func (f *reportFixture) listSubjects(query string) []string {
	subjects := []string{}
	for _, row := range f.getReport("/reports/costs?" + query).Rows {
		subjects = append(subjects, workflow.DecodeValue[string](row["subject"]))
	}
	return subjects
}

func TestReportListPagesThroughTheCallersReports(t *testing.T) {
	f := newReportFixture(t)

	first := apitest.Decode[api.ReportSummaryPage](t, f.financier.Get("/reports?limit=1"), http.StatusOK)
	second := apitest.Decode[api.ReportSummaryPage](t, f.financier.Get("/reports?limit=1&cursor="+*first.NextCursor), http.StatusOK)

	assert.Equal(t, []string{"costs", "margins"}, []string{first.Items[0].ID, second.Items[0].ID})
	assert.Nil(t, second.NextCursor)
}

func TestReportIsNotFoundForAnOutsider(t *testing.T) {
	f := newReportFixture(t)

	for _, path := range []string{"/reports/costs", "/reports/costs/chart", "/reports/costs/export?format=csv"} {
		apitest.RequireProblem(t, f.initiator.Get(path), http.StatusNotFound, "not_found")
	}
}

func TestReportEncodesEachColumnType(t *testing.T) {
	f := newReportFixture(t)
	const place = `{"lat":1.5,"lon":2,"accuracyM":3,"capturedAt":"2027-03-01T08:00:00Z"}`
	f.startInstances(fmt.Sprintf(`{"dueOn":"2027-03-01","isUrgent":false,"contact":%q,"place":%s,"lines":[{},{}]}`, f.manager.UserID, place))

	row := f.getReport("/reports/details").Rows[0]

	encoded, err := json.Marshal(row)
	require.NoError(t, err)
	assert.JSONEq(t, fmt.Sprintf(`{"instanceId":%s,"signature":"CO/2027/0001","initiator":"Tomas Lind","currentStep":"Check",
		"startedAt":"2027-03-01T09:00:00Z","dueOn":"2027-03-01","isUrgent":false,"contact":"Mira Okafor","place":%s,"lines":2}`,
		row["instanceId"], place), string(encoded))
}

func TestReportPagesNewestFirst(t *testing.T) {
	f := newReportFixture(t)
	f.startInstances(`{"subject":"a"}`, `{"subject":"b"}`, `{"subject":"c"}`, `{"subject":"d"}`, `{"subject":"e"}`,
		`{"subject":"f"}`, `{"subject":"g"}`)

	for index, expected := range [][]string{{"g", "f"}, {"e", "d"}, {"c", "b"}, {"a"}, {}} {
		assert.Equal(t, expected, f.listSubjects(fmt.Sprintf("pageSize=2&page=%d", index+1)))
	}
	assert.Equal(t, 7, f.getReport("/reports/costs?pageSize=2&page=9").TotalRows)
}

func TestReportSortsNumbersNumerically(t *testing.T) {
	f := newReportFixture(t)
	f.startInstances(`{"subject":"10","total":10}`, `{"subject":"-2","total":-2}`, `{"subject":"empty"}`,
		`{"subject":"9.5","total":9.5}`, `{"subject":"-2.5","total":-2.5}`, `{"subject":"9","total":9}`)

	assert.Equal(t, []string{"empty", "-2.5", "-2", "9", "9.5", "10"}, f.listSubjects("sort=total&direction=asc"))
}

func TestReportSortsTextWithoutCaseOrAccents(t *testing.T) {
	f := newReportFixture(t)
	f.startInstances(`{"subject":"Zinc"}`, `{"subject":"Étau"}`, `{"subject":"apron"}`)

	assert.Equal(t, []string{"Zinc", "Étau", "apron"}, f.listSubjects("sort=subject&direction=desc"))
}

func TestReportRefusesToSortByAColumnItDoesNotShow(t *testing.T) {
	f := newReportFixture(t)

	for _, path := range []string{"/reports/costs?sort=margin", "/reports/costs?sort=centre", "/reports/details?sort=place"} {
		apitest.RequireProblem(t, f.manager.Get(path), http.StatusBadRequest, "malformed_request")
	}
}

func TestReportReflectsASubmissionAtOnce(t *testing.T) {
	f := newReportFixture(t)
	f.startInstances(`{"subject":"a","total":1}`, `{"subject":"b","total":2}`)
	require.Equal(t, []string{"b", "a"}, f.listSubjects("sort=total"))

	f.approveOldestInstance(`{"total":3}`)

	assert.Equal(t, []string{"a", "b"}, f.listSubjects("sort=total"))
}

func TestReportFiltersByStatus(t *testing.T) {
	f := newReportFixture(t)
	f.startInstances(`{"subject":"a"}`, `{"subject":"b"}`)
	f.approveOldestInstance(`{}`)

	assert.Equal(t, []string{"a"}, f.listSubjects("status=Completed"))
}

func TestReportFiltersByDayInTheGivenTimeZone(t *testing.T) {
	f := newReportFixture(t)
	f.startInstances(`{"subject":"a"}`) // 09:00 UTC on 1 March is 23:00 on 28 February in Honolulu.

	assert.Len(t, f.listSubjects("startedFrom=2027-03-01&startedTo=2027-03-01"), 1)
	assert.Len(t, f.listSubjects("startedTo=2027-02-28&timeZone=Pacific/Honolulu"), 1)
	assert.Empty(t, f.listSubjects("startedFrom=2027-03-01&timeZone=Pacific/Honolulu"))
	assert.Empty(t, f.listSubjects("startedTo=2027-02-28"))
}

func TestReportFiltersByADayThatStartsAfterMidnight(t *testing.T) {
	f := newReportFixture(t)
	// On 14 March daylight saving time in Havana skips from 00:00 to 01:00. This is 23:30 on 13 March there.
	f.AdvanceClock(time.Date(2027, time.March, 14, 4, 30, 0, 0, time.UTC).Sub(apitest.StartTime))
	f.initiator, f.manager = f.initiator.NewSession(), f.manager.NewSession()
	f.startInstances(`{"subject":"a"}`)

	assert.Len(t, f.listSubjects("startedTo=2027-03-13&timeZone=America/Havana"), 1)
	assert.Empty(t, f.listSubjects("startedFrom=2027-03-14&timeZone=America/Havana"))
}

func TestReportOmitsARestrictedColumn(t *testing.T) {
	f := newReportFixture(t)
	f.startInstances(`{"margin":4711.5}`)

	assert.NotContains(t, string(f.manager.Get("/reports/costs").Body), "margin")
	assert.Contains(t, string(f.financier.Get("/reports/costs").Body), `"margin":4711.5`)
}

func TestReportKeepsTheViewGroupsOfAnInstancesOwnVersion(t *testing.T) {
	f := newReportFixture(t)
	f.startInstances(`{"margin":1}`)
	f.applyVersion(", viewGroups: [finance]", "")
	f.startInstances(`{"margin":2}`)

	rows := f.getReport("/reports/costs").Rows

	assert.Equal(t, []string{"2", "null"}, []string{string(rows[0]["margin"]), string(rows[1]["margin"])})
}

func TestReportSortsEarlierInstancesByAColumnThatANewVersionAdds(t *testing.T) {
	f := newReportFixture(t)
	f.startInstances(`{"subject":"a","centre":"IT"}`, `{"subject":"b","centre":"Fleet"}`)
	require.Len(t, f.listSubjects(""), 2)

	f.applyVersion("[subject, total,", "[subject, centre, total,")

	assert.Equal(t, []string{"a", "b"}, f.listSubjects("sort=centre"))
}

func TestReportQueryCountDoesNotGrowWithRows(t *testing.T) {
	f := newReportFixture(t)
	countQueries := func() int64 {
		f.getReport("/reports/details")
		initialCount := f.Store.GetQueryCount()
		f.getReport("/reports/details")
		return f.Store.GetQueryCount() - initialCount
	}
	f.startInstances(`{}`)
	expectedCount := countQueries()

	f.startInstances(`{}`, `{}`, `{}`, `{}`)

	assert.Equal(t, expectedCount, countQueries())
}
