package systemtest_test

import (
	"net/http"
	"os"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sys/unix"

	"countersign/internal/httpapi/apitest"
	"countersign/internal/store"
)

// limitFileSize makes every write past sizeBytes fail part-way, as on a full disk. Unlike a small
// file system, it needs no privileges.
func (p *process) limitFileSize(t *testing.T, sizeBytes uint64) {
	t.Helper()
	limit := unix.Rlimit{Cur: sizeBytes, Max: unix.RLIM_INFINITY}
	require.NoError(t, unix.Prlimit(p.command.Process.Pid, unix.RLIMIT_FSIZE, &limit, nil))
}

func TestFullDiskRefusesAnUploadAndKeepsNoPartOfIt(t *testing.T) {
	i := newInstallation(t)
	i.startServer().limitFileSize(t, attachmentSizeBytes/2)
	r := newReport()

	response := i.tomas.Upload(apitest.NewDocumentUpload(r.id, r.content))

	assert.Contains(t, apitest.RequireProblem(t, response, http.StatusServiceUnavailable, "unavailable").Detail, "no space left")
	paths, err := filepath.Glob(filepath.Join(i.Config.DataDirectory, "attachments", "*", "*"))
	require.NoError(t, err)
	assert.Empty(t, paths)
}

func TestFullDiskLeavesNoPartialSubmission(t *testing.T) {
	i := newInstallation(t, useSQLite)
	server := i.startServer()
	reports := make([]report, 10)
	for index := range reports {
		reports[index] = newReport()
		apitest.RequireStatus(t, i.tomas.Upload(apitest.NewDocumentUpload(reports[index].id, reports[index].content)), http.StatusCreated)
	}
	writeAheadLog, err := os.Stat(filepath.Join(i.Config.DataDirectory, store.SQLiteFileName+"-wal"))
	require.NoError(t, err)
	server.limitFileSize(t, uint64(writeAheadLog.Size())+300<<10)

	var acknowledged []report
	for _, r := range reports {
		if response := i.tomas.Post("/submissions", r.buildSubmission()); response.Status == http.StatusCreated {
			acknowledged = append(acknowledged, r)
		} else {
			apitest.RequireProblem(t, response, http.StatusInternalServerError, "internal_error")
		}
	}

	require.Less(t, len(acknowledged), len(reports), "the limit was not reached")
	require.ElementsMatch(t, listReportIDs(acknowledged), i.requireWholeInstances(reports))

	server.limitFileSize(t, unix.RLIM_INFINITY)
	for _, r := range reports {
		require.NoError(t, i.sendReport(r))
	}
	assert.Len(t, i.requireWholeInstances(reports), len(reports))
}
