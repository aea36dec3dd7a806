package attachment_test

import (
	"io/fs"
	"path/filepath"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"countersign/internal/attachment"
	"countersign/internal/store"
	"countersign/internal/store/storetest"
)

// storage holds one file, which has no row and no pending marker yet.
type storage struct {
	t             *testing.T
	dataDirectory string
	directory     *attachment.Directory
	database      *store.Store
	storageName   string
}

func newStorage(t *testing.T) storage {
	t.Helper()
	s := storage{t: t, dataDirectory: t.TempDir(), database: storetest.Open(t), storageName: store.NewID()}
	var err error
	s.directory, err = attachment.OpenDirectory(s.dataDirectory)
	require.NoError(t, err)
	staged, err := s.directory.Stage(strings.NewReader("text"))
	require.NoError(t, err)
	require.NoError(t, s.directory.Commit(staged, s.storageName))
	return s
}

func (s storage) insertRow() {
	s.t.Helper()
	user := store.User{ID: store.NewID(), Email: "mira@example.com", DisplayName: "Mira"}
	require.NoError(s.t, s.database.Write(s.t.Context(), func(q *store.Queries) error {
		if err := q.CreateUser(&user, nil); err != nil {
			return err
		}
		return q.CreateAttachment(&store.Attachment{ID: "note", UploaderID: user.ID, StorageName: s.storageName, CreatedAt: time.Now()})
	}))
}

// deleteExpiredAfter returns the names of the files that remain.
func (s storage) deleteExpiredAfter(delay time.Duration) (fileNames []string) {
	s.t.Helper()
	service := attachment.NewService(s.database, s.directory, nil, func() time.Time { return time.Now().Add(delay) })
	require.NoError(s.t, service.DeleteExpired(s.t.Context()))
	require.NoError(s.t, filepath.WalkDir(s.dataDirectory, func(_ string, entry fs.DirEntry, err error) error {
		if err == nil && !entry.IsDir() {
			fileNames = append(fileNames, entry.Name())
		}
		return err
	}))
	return fileNames
}

func TestFileIsDeletedAfterACrashBeforeItsCommit(t *testing.T) {
	s := newStorage(t)
	require.NoError(t, s.directory.MarkPending(s.storageName))

	assert.Empty(t, s.deleteExpiredAfter(25*time.Hour))
}

func TestFileIsKeptAfterACrashFollowingItsCommit(t *testing.T) {
	s := newStorage(t)
	require.NoError(t, s.directory.MarkPending(s.storageName))
	s.insertRow()

	assert.Equal(t, []string{s.storageName}, s.deleteExpiredAfter(25*time.Hour))
}

func TestFileOfARunningUploadIsKept(t *testing.T) {
	s := newStorage(t)
	require.NoError(t, s.directory.MarkPending(s.storageName))

	assert.Contains(t, s.deleteExpiredAfter(time.Minute), s.storageName)
}

func TestFileOfAnotherDatabaseIsKept(t *testing.T) {
	s := newStorage(t)

	assert.Equal(t, []string{s.storageName}, s.deleteExpiredAfter(365*24*time.Hour))
}

func TestAbandonedTemporaryFileIsDeleted(t *testing.T) {
	s := newStorage(t)
	_, err := s.directory.Stage(strings.NewReader("interrupted"))
	require.NoError(t, err)

	assert.Equal(t, []string{s.storageName}, s.deleteExpiredAfter(25*time.Hour))
}
