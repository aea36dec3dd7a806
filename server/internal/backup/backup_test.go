package backup_test

import (
	"archive/tar"
	"bytes"
	"compress/gzip"
	"io"
	"os"
	"path/filepath"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"countersign/internal/attachment"
	"countersign/internal/auth"
	"countersign/internal/backup"
	"countersign/internal/store"
	"countersign/internal/store/storetest"
)

// source is an open SQLite data directory with one upload.
type source struct {
	dataDirectory string
	directory     *attachment.Directory
	upload        store.Attachment
}

func newSource(t *testing.T) source {
	t.Helper()
	dataDirectory := t.TempDir()
	database := storetest.OpenWithOptions(t, store.Options{DataDir: dataDirectory})
	directory, err := attachment.OpenDirectory(dataDirectory)
	require.NoError(t, err)
	user := store.User{ID: store.NewID(), Email: "mira@harbor.example"}
	upload := store.Attachment{ID: "photo-1", UploaderID: user.ID, StorageName: store.NewID(), CreatedAt: time.Now()}
	upload.SHA256 = writeContent(t, directory, upload.StorageName, "delivery note")
	require.NoError(t, database.Write(t.Context(), func(q *store.Queries) error {
		if err := q.CreateUser(&user, nil); err != nil {
			return err
		}
		return q.CreateAttachment(&upload)
	}))
	return source{dataDirectory: dataDirectory, directory: directory, upload: upload}
}

func writeContent(t *testing.T, directory *attachment.Directory, storageName, content string) string {
	t.Helper()
	staged, err := directory.Stage(strings.NewReader(content))
	require.NoError(t, err)
	require.NoError(t, directory.Commit(staged, storageName))
	return staged.SHA256
}

func (s source) createArchive(t *testing.T) ([]byte, backup.Summary) {
	t.Helper()
	path := filepath.Join(t.TempDir(), "backup.tar.gz")
	summary, err := backup.Create(t.Context(), s.dataDirectory, path, io.Discard)
	require.NoError(t, err)
	archive, err := os.ReadFile(path)
	require.NoError(t, err)
	return archive, summary
}

func restoreArchive(t *testing.T, archive []byte) (string, backup.Summary) {
	t.Helper()
	dataDirectory := filepath.Join(t.TempDir(), "data")
	summary, err := backup.Restore(t.Context(), bytes.NewReader(archive), dataDirectory)
	require.NoError(t, err)
	return dataDirectory, summary
}

func buildArchive(t *testing.T, entryName string) []byte {
	t.Helper()
	var output bytes.Buffer
	compressor := gzip.NewWriter(&output)
	archive := tar.NewWriter(compressor)
	require.NoError(t, archive.WriteHeader(&tar.Header{Name: entryName}))
	require.NoError(t, archive.Close())
	require.NoError(t, compressor.Close())
	return output.Bytes()
}

func TestRestoreReturnsRowsAndFiles(t *testing.T) {
	archive, _ := newSource(t).createArchive(t)

	dataDirectory, summary := restoreArchive(t, archive)

	assert.Equal(t, backup.Summary{AttachmentCount: 1}, summary)
	row, err := storetest.OpenWithOptions(t, store.Options{DataDir: dataDirectory}).Read(t.Context()).GetAttachment("photo-1")
	require.NoError(t, err)
	directory, err := attachment.OpenDirectory(dataDirectory)
	require.NoError(t, err)
	file, err := directory.Open(row.StorageName)
	require.NoError(t, err)
	defer func() { _ = file.Close() }()
	content, err := io.ReadAll(file)
	require.NoError(t, err)
	assert.Equal(t, "delivery note", string(content))
}

func TestRestoreKeepsTheSigningKey(t *testing.T) {
	source := newSource(t)
	expectedKey, err := auth.LoadSigningKey(source.dataDirectory)
	require.NoError(t, err)
	archive, _ := source.createArchive(t)

	dataDirectory, _ := restoreArchive(t, archive)

	actualKey, err := auth.LoadSigningKey(dataDirectory)
	require.NoError(t, err)
	assert.Equal(t, expectedKey, actualKey)
}

func TestDamagedAttachmentIsReportedWithoutStoppingTheBackup(t *testing.T) {
	source := newSource(t)
	writeContent(t, source.directory, source.upload.StorageName, "other content")

	archive, created := source.createArchive(t)
	_, restored := restoreArchive(t, archive)

	assert.Equal(t, []string{"photo-1"}, created.DamagedAttachmentIDs)
	assert.Equal(t, created, restored)
}

func TestUploadThatExpiresDuringTheBackupIsLeftOut(t *testing.T) {
	source := newSource(t)
	require.NoError(t, source.directory.Delete(source.upload.StorageName))
	archive, _ := source.createArchive(t)

	_, summary := restoreArchive(t, archive)

	assert.Zero(t, summary)
}

func TestCreateKeepsAnExistingFile(t *testing.T) {
	source := newSource(t)

	_, err := backup.Create(t.Context(), source.dataDirectory, filepath.Join(source.dataDirectory, store.SQLiteFileName), io.Discard)

	assert.ErrorContains(t, err, "already exists")
}

func TestCreateRefusesADirectoryWithoutADatabase(t *testing.T) {
	outputDirectory := t.TempDir()

	_, err := backup.Create(t.Context(), t.TempDir(), filepath.Join(outputDirectory, "backup.tar.gz"), io.Discard)

	require.ErrorContains(t, err, "find database")
	assertEmptyDirectory(t, outputDirectory)
}

func TestRestoreRefusesANonEmptyDirectory(t *testing.T) {
	source := newSource(t)
	archive, _ := source.createArchive(t)

	_, err := backup.Restore(t.Context(), bytes.NewReader(archive), source.dataDirectory)

	assert.ErrorContains(t, err, "is not empty")
}

func TestInvalidArchiveLeavesTheDirectoryEmpty(t *testing.T) {
	archive, _ := newSource(t).createArchive(t)
	wrongChecksum := bytes.Clone(archive)
	wrongChecksum[len(wrongChecksum)-8] ^= 1

	for name, input := range map[string][]byte{
		"empty":                nil,
		"not an archive":       []byte("email,name\n"),
		"truncated":            archive[:len(archive)/2],
		"wrong checksum":       wrongChecksum,
		"no database":          buildArchive(t, auth.SigningKeyFileName),
		"parent path":          buildArchive(t, "../outside"),
		"parent path in files": buildArchive(t, "attachments/../../outside"),
	} {
		t.Run(name, func(t *testing.T) {
			dataDirectory := t.TempDir()

			_, err := backup.Restore(t.Context(), bytes.NewReader(input), dataDirectory)

			require.Error(t, err)
			assertEmptyDirectory(t, dataDirectory)
		})
	}
}

func assertEmptyDirectory(t *testing.T, path string) {
	t.Helper()
	entries, err := os.ReadDir(path)
	require.NoError(t, err)
	assert.Empty(t, entries)
}
