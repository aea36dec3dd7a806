package backup

import (
	"archive/tar"
	"compress/gzip"
	"context"
	"errors"
	"fmt"
	"io"
	"io/fs"
	"os"
	"path/filepath"
	"slices"
	"strings"

	"countersign/internal/attachment"
	"countersign/internal/auth"
	"countersign/internal/store"
)

// Restore extracts archive into dataDirectory, which must be empty or absent. If the archive is
// invalid, dataDirectory stays empty.
func Restore(ctx context.Context, archive io.Reader, dataDirectory string) (Summary, error) {
	if err := prepareEmptyDirectory(dataDirectory); err != nil {
		return Summary{}, err
	}
	workDirectory, err := os.MkdirTemp(dataDirectory, ".countersign-restore-*")
	if err != nil {
		return Summary{}, fmt.Errorf("create temporary directory: %w", err)
	}
	defer func() { _ = os.RemoveAll(workDirectory) }()

	hashes, err := extractArchive(ctx, archive, workDirectory)
	if err != nil {
		return Summary{}, fmt.Errorf("extract archive: %w", err)
	}
	if _, hasDatabase := hashes[store.SQLiteFileName]; !hasDatabase {
		return Summary{}, fmt.Errorf("the archive has no %s", store.SQLiteFileName)
	}
	var summary Summary
	err = visitAttachments(ctx, workDirectory, func(_ *store.Store, row store.Attachment) error {
		summary.addAttachment(row, hashes[attachmentPrefix+row.StorageName])
		return nil
	})
	if err != nil {
		return Summary{}, fmt.Errorf("verify archive: %w", err)
	}

	// The database moves last, so it never appears without its files.
	for _, name := range []string{attachment.DirectoryName, auth.SigningKeyFileName, store.SQLiteFileName} {
		err := os.Rename(filepath.Join(workDirectory, name), filepath.Join(dataDirectory, name))
		if err != nil && !errors.Is(err, fs.ErrNotExist) {
			return Summary{}, fmt.Errorf("move %s: %w", name, err)
		}
	}
	return summary, attachment.SyncDirectory(dataDirectory)
}

func prepareEmptyDirectory(path string) error {
	if err := os.MkdirAll(path, 0o700); err != nil {
		return fmt.Errorf("create data directory: %w", err)
	}
	entries, err := os.ReadDir(path)
	if err != nil {
		return fmt.Errorf("read data directory: %w", err)
	}
	// The root of a new ext4 volume holds lost+found.
	entries = slices.DeleteFunc(entries, func(entry fs.DirEntry) bool { return entry.Name() == "lost+found" })
	if len(entries) > 0 {
		return fmt.Errorf("data directory %s is not empty (it holds %s); restore into an empty directory", path, entries[0].Name())
	}
	return nil
}

// extractArchive returns the SHA-256 hash of each entry by name.
func extractArchive(ctx context.Context, input io.Reader, outputDirectory string) (map[string]string, error) {
	decompressor, err := gzip.NewReader(input)
	if err != nil {
		return nil, fmt.Errorf("the file is not a Countersign backup: %w", err)
	}
	directory, err := attachment.OpenDirectory(outputDirectory)
	if err != nil {
		return nil, err
	}
	archive := tar.NewReader(decompressor)
	hashes := map[string]string{}
	for {
		header, err := archive.Next()
		if errors.Is(err, io.EOF) {
			// gzip verifies its checksum only at the end of the stream.
			_, err := io.Copy(io.Discard, decompressor) //nolint:gosec // The administrator supplies the archive.
			return hashes, err
		}
		if err := errors.Join(err, ctx.Err()); err != nil {
			return nil, err
		}
		staged, err := directory.Stage(archive)
		if err != nil {
			return nil, fmt.Errorf("entry %q: %w", header.Name, err)
		}
		hashes[header.Name] = staged.SHA256
		if err := commitEntry(directory, staged, header.Name, outputDirectory); err != nil {
			return nil, fmt.Errorf("entry %q: %w", header.Name, err)
		}
	}
}

// commitEntry accepts only the names that Create writes, so no entry can leave outputDirectory.
func commitEntry(directory *attachment.Directory, staged *attachment.StagedFile, name, outputDirectory string) error {
	if storageName, isAttachment := strings.CutPrefix(name, attachmentPrefix); isAttachment {
		return directory.Commit(staged, storageName)
	}
	if name != store.SQLiteFileName && name != auth.SigningKeyFileName {
		return errors.New("a Countersign backup has no such entry")
	}
	return os.Rename(staged.Path, filepath.Join(outputDirectory, name))
}
