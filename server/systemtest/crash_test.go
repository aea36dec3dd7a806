package systemtest_test

import (
	"syscall"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestSubmissionsSurviveSIGKILLOnceAndWhole(t *testing.T) {
	const killCount = 20
	i := newInstallation(t)
	var sent, acknowledged, unacknowledged []report

	for round := range killCount {
		server := i.startServer()
		load := i.startLoad()
		load.waitForAcknowledgements(1 + round)
		server.kill()
		sent = append(sent, load.waitForClients()...)
		acknowledged = append(acknowledged, load.acknowledged...)
		unacknowledged = append(unacknowledged, load.unacknowledged...)
	}

	i.startServer()
	require.Subset(t, i.requireWholeInstances(sent), listReportIDs(acknowledged))

	// The app sends again whatever had no response, committed or not.
	for _, r := range unacknowledged {
		require.NoError(t, i.sendReport(r))
	}
	assert.Len(t, i.requireWholeInstances(sent), len(sent))
}

func TestSIGTERMAnswersEveryCommittedSubmission(t *testing.T) {
	i := newInstallation(t)
	server := i.startServer()
	load := i.startLoad()
	load.waitForAcknowledgements(10)

	require.NoError(t, server.command.Process.Signal(syscall.SIGTERM))
	require.NoError(t, server.command.Wait())

	sent := load.waitForClients()
	i.startServer()
	assert.ElementsMatch(t, listReportIDs(load.acknowledged), i.requireWholeInstances(sent))
}
