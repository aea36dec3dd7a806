package systemtest_test

import (
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestBackupUnderLoadRestoresWhole(t *testing.T) {
	i := newInstallation(t, useSQLite)
	server := i.startServer()
	load := i.startLoad()
	load.waitForAcknowledgements(30)
	acknowledgedBeforeBackup := load.listAcknowledged()
	archivePath := filepath.Join(t.TempDir(), "backup.tar.gz")

	output, err := runCommand(t, i.environment, "backup", archivePath)
	server.kill()
	sent := load.waitForClients()
	require.NoError(t, err, output)

	i.environment = append(i.environment, "COUNTERSIGN_DATA_DIR="+t.TempDir())
	output, err = runCommand(t, i.environment, "restore", archivePath)
	require.NoError(t, err, output)

	i.startServer()
	assert.Subset(t, i.requireWholeInstances(sent), listReportIDs(acknowledgedBeforeBackup))
}

func TestBackupRefusesPostgreSQL(t *testing.T) {
	environment := []string{"COUNTERSIGN_DATABASE_URL=postgres:///countersign", "COUNTERSIGN_DATA_DIR=" + t.TempDir()}

	output, err := runCommand(t, environment, "backup", filepath.Join(t.TempDir(), "backup.tar.gz"))

	require.Error(t, err)
	assert.Contains(t, output, "pg_dump")
}
