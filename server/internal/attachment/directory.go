package attachment

import (
	"crypto/sha256"
	"encoding/hex"
	"errors"
	"fmt"
	"io"
	"io/fs"
	"os"
	"path/filepath"
	"strings"
	"time"

	"github.com/google/uuid"
)

// DirectoryName is the subdirectory of the data directory that holds the files.
const DirectoryName = "attachments"

const (
	// stagingDirectoryName holds files that are still being received, and the markers of MarkPending.
	stagingDirectoryName = "staging"
	pendingMarkerPrefix  = "pending-"
)

// Directory stores files under generated names. A file is complete and durable once it has its name.
type Directory struct {
	root string
}

// StagedFile is received content that has no storage name yet.
type StagedFile struct {
	Path      string
	SizeBytes int64
	// SHA256 is the hash of the content in hexadecimal.
	SHA256 string
}

// OpenDirectory creates the attachment directory in dataDirectory if it does not exist.
func OpenDirectory(dataDirectory string) (*Directory, error) {
	root := filepath.Join(dataDirectory, DirectoryName)
	if err := os.MkdirAll(filepath.Join(root, stagingDirectoryName), 0o700); err != nil {
		return nil, fmt.Errorf("create attachment directory: %w", err)
	}
	return &Directory{root: root}, SyncDirectory(dataDirectory)
}

// Stage streams content to a temporary file and syncs it. The caller must Discard the result.
func (d *Directory) Stage(content io.Reader) (*StagedFile, error) {
	file, err := os.CreateTemp(filepath.Join(d.root, stagingDirectoryName), "upload-*")
	if err != nil {
		return nil, err
	}
	staged := &StagedFile{Path: file.Name()}
	hash := sha256.New()
	if staged.SizeBytes, err = io.Copy(io.MultiWriter(file, hash), content); err == nil {
		err = file.Sync()
	}
	if err := errors.Join(err, file.Close()); err != nil {
		staged.Discard()
		return nil, err
	}
	staged.SHA256 = hex.EncodeToString(hash.Sum(nil))
	return staged, nil
}

// Discard removes the temporary file. It has no effect after Directory.Commit.
func (f *StagedFile) Discard() {
	_ = os.Remove(f.Path) // DeleteAbandonedFiles removes what is left.
}

// Commit renames staged to storageName and makes the new name durable.
func (d *Directory) Commit(staged *StagedFile, storageName string) error {
	path, err := d.resolvePath(storageName)
	if err != nil {
		return err
	}
	shard := filepath.Dir(path)
	if err := os.MkdirAll(shard, 0o700); err != nil {
		return err
	}
	if err := os.Rename(staged.Path, path); err != nil {
		return err
	}
	return errors.Join(SyncDirectory(shard), SyncDirectory(d.root))
}

// Open opens a stored file for reading.
func (d *Directory) Open(storageName string) (*os.File, error) {
	path, err := d.resolvePath(storageName)
	if err != nil {
		return nil, err
	}
	return os.Open(path) //nolint:gosec // resolvePath accepts only a UUID.
}

// Delete removes a stored file and its pending marker. A missing file is not an error.
func (d *Directory) Delete(storageName string) error {
	path, err := d.resolvePath(storageName)
	if err != nil {
		return err
	}
	if err := ignoreNotExist(os.Remove(path)); err != nil {
		return err
	}
	return d.ClearPending(storageName)
}

// MarkPending records that the row of storageName is about to be inserted or deleted, so a crash
// could leave the file without one. Only a marked file can be deleted for lacking a row; a server
// that is started on the wrong database therefore deletes no submitted file.
func (d *Directory) MarkPending(storageName string) error {
	return os.WriteFile(d.getMarkerPath(storageName), nil, 0o600)
}

// ClearPending reverses MarkPending.
func (d *Directory) ClearPending(storageName string) error {
	return ignoreNotExist(os.Remove(d.getMarkerPath(storageName)))
}

// DeleteAbandonedFiles removes what a crash before cutoff has left: temporary files, and pending
// files for which hasRow is false.
func (d *Directory) DeleteAbandonedFiles(cutoff time.Time, hasRow func(storageName string) (bool, error)) error {
	entries, err := os.ReadDir(filepath.Join(d.root, stagingDirectoryName))
	if err != nil {
		return err
	}
	for _, entry := range entries {
		info, err := entry.Info()
		if err == nil && info.ModTime().Before(cutoff) {
			err = d.deleteStagingEntry(entry.Name(), hasRow)
		}
		if err := ignoreNotExist(err); err != nil {
			return err
		}
	}
	return nil
}

func (d *Directory) deleteStagingEntry(name string, hasRow func(storageName string) (bool, error)) error {
	storageName, isMarker := strings.CutPrefix(name, pendingMarkerPrefix)
	if !isMarker {
		return os.Remove(filepath.Join(d.root, stagingDirectoryName, name))
	}
	isInUse, err := hasRow(storageName)
	if err != nil {
		return err
	}
	if isInUse {
		return d.ClearPending(storageName)
	}
	return d.Delete(storageName)
}

func (d *Directory) getMarkerPath(storageName string) string {
	return filepath.Join(d.root, stagingDirectoryName, pendingMarkerPrefix+storageName)
}

// resolvePath spreads files over 256 subdirectories by the random last byte of the UUID storageName.
func (d *Directory) resolvePath(storageName string) (string, error) {
	id, err := uuid.Parse(storageName)
	if err != nil {
		return "", fmt.Errorf("storage name %q is not a UUID: %w", storageName, err)
	}
	return filepath.Join(d.root, hex.EncodeToString(id[len(id)-1:]), id.String()), nil
}

// SyncDirectory makes the entries of the directory at path durable.
func SyncDirectory(path string) error {
	directory, err := os.Open(path) //nolint:gosec // The administrator configures the directory.
	if err != nil {
		return err
	}
	return errors.Join(directory.Sync(), directory.Close())
}

func ignoreNotExist(err error) error {
	if errors.Is(err, fs.ErrNotExist) {
		return nil
	}
	return err
}
