package store

import (
	"os"
	"path/filepath"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func openTestSQLite(t *testing.T, dataDir string) *Store {
	t.Helper()
	database, err := Open(t.Context(), Options{DataDir: dataDir})
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, database.Close()) })
	return database
}

func TestSQLiteCommitsAreDurable(t *testing.T) {
	database := openTestSQLite(t, t.TempDir())

	var settings string
	require.NoError(t, database.Write(t.Context(), func(q *Queries) error {
		return q.db.Raw("SELECT journal_mode || ' ' || synchronous FROM pragma_journal_mode, pragma_synchronous").
			Row().Scan(&settings)
	}))

	assert.Equal(t, "wal 2", settings, "2 is synchronous=FULL")
}

func TestSQLiteReadHandleRefusesWrites(t *testing.T) {
	database := openTestSQLite(t, t.TempDir())

	assert.ErrorContains(t, database.Read(t.Context()).SetUserDisabled("ada", true), "readonly")
}

func TestSQLiteOpensADataDirWithURLCharacters(t *testing.T) {
	dataDir := filepath.Join(t.TempDir(), "100% data?#")

	openTestSQLite(t, dataDir)

	assert.FileExists(t, filepath.Join(dataDir, SQLiteFileName))
}

func TestSQLiteFilesAreReadableByTheOwnerOnly(t *testing.T) {
	dataDir := t.TempDir()

	openTestSQLite(t, dataDir)

	for _, fileName := range []string{SQLiteFileName, SQLiteFileName + "-wal"} {
		info, err := os.Stat(filepath.Join(dataDir, fileName))
		require.NoError(t, err)
		assert.Equal(t, os.FileMode(0o600), info.Mode().Perm(), fileName)
	}
}

func TestOpenRefusesANewerSchema(t *testing.T) {
	dataDir := t.TempDir()
	require.NoError(t, openTestSQLite(t, dataDir).Write(t.Context(), func(q *Queries) error {
		return q.db.Exec("INSERT INTO goose_db_version (version_id, is_applied) VALUES (9999, TRUE)").Error
	}))

	_, err := Open(t.Context(), Options{DataDir: dataDir})

	assert.ErrorIs(t, err, ErrSchemaTooNew)
}

func TestWriteWaitsForALongTransactionOfAnotherProcess(t *testing.T) {
	t.Parallel()
	const importDuration = 6 * time.Second
	dataDirectory := t.TempDir()
	server, importer := openTestSQLite(t, dataDirectory), openTestSQLite(t, dataDirectory)
	writeErrors := make(chan error, 1)

	require.NoError(t, importer.Write(t.Context(), func(*Queries) error {
		go func() { writeErrors <- server.Write(t.Context(), func(*Queries) error { return nil }) }()
		time.Sleep(importDuration)
		return nil
	}))

	assert.NoError(t, <-writeErrors)
}
