// Package backup writes and restores archives of a SQLite data directory.
//
// An archive is a gzip-compressed tar file with the entries attachments/STORAGE_NAME, signing.key
// and countersign.db.
package backup

import (
	"archive/tar"
	"compress/gzip"
	"context"
	"crypto/sha256"
	"encoding/hex"
	"errors"
	"fmt"
	"io"
	"io/fs"
	"os"
	"path/filepath"

	"countersign/internal/attachment"
	"countersign/internal/auth"
	"countersign/internal/store"
)

const (
	attachmentPrefix   = attachment.DirectoryName + "/"
	attachmentPageSize = 1000
)

// Summary describes the attachments of an archive.
type Summary struct {
	AttachmentCount int
	// DamagedAttachmentIDs lists the attachments whose file is missing or does not match its hash.
	DamagedAttachmentIDs []string
}

func (s *Summary) addAttachment(row store.Attachment, actualSHA256 string) {
	s.AttachmentCount++
	if actualSHA256 != row.SHA256 {
		s.DamagedAttachmentIDs = append(s.DamagedAttachmentIDs, row.ID)
	}
}

// Create writes an archive of dataDirectory to archivePath, which must not exist, while a server
// may be running. The archive appears only once it is complete. Its bytes are also written to progress.
func Create(ctx context.Context, dataDirectory, archivePath string, progress io.Writer) (Summary, error) {
	if _, err := os.Lstat(archivePath); err == nil {
		return Summary{}, fmt.Errorf("%s already exists; choose another file name", archivePath)
	}
	workDirectory, err := os.MkdirTemp(filepath.Dir(archivePath), ".countersign-backup-*")
	if err != nil {
		return Summary{}, fmt.Errorf("create temporary directory: %w", err)
	}
	defer func() { _ = os.RemoveAll(workDirectory) }()

	// A file is durable before its row commits, so every row in the snapshot has a complete file.
	if err := store.SnapshotSQLite(ctx, dataDirectory, workDirectory); err != nil {
		return Summary{}, fmt.Errorf("snapshot database: %w", err)
	}
	file, err := os.CreateTemp(workDirectory, "archive-*")
	if err != nil {
		return Summary{}, fmt.Errorf("create archive: %w", err)
	}
	summary, err := writeArchive(ctx, io.MultiWriter(file, progress), dataDirectory, workDirectory)
	if err := errors.Join(err, file.Sync(), file.Close()); err != nil {
		return Summary{}, fmt.Errorf("write archive: %w", err)
	}
	if err := os.Rename(file.Name(), archivePath); err != nil {
		return Summary{}, fmt.Errorf("rename archive: %w", err)
	}
	return summary, attachment.SyncDirectory(filepath.Dir(archivePath))
}

func writeArchive(ctx context.Context, output io.Writer, dataDirectory, snapshotDirectory string) (Summary, error) {
	compressor, err := gzip.NewWriterLevel(output, gzip.BestSpeed)
	if err != nil {
		return Summary{}, err
	}
	archive := tar.NewWriter(compressor)
	summary, err := writeAttachments(ctx, archive, dataDirectory, snapshotDirectory)
	if err != nil {
		return Summary{}, err
	}
	// The key does not exist before the first start of the server.
	if err := writeNamedFile(archive, dataDirectory, auth.SigningKeyFileName); err != nil && !errors.Is(err, fs.ErrNotExist) {
		return Summary{}, err
	}
	if err := writeNamedFile(archive, snapshotDirectory, store.SQLiteFileName); err != nil {
		return Summary{}, err
	}
	return summary, errors.Join(archive.Close(), compressor.Close())
}

func writeAttachments(ctx context.Context, archive *tar.Writer, dataDirectory, snapshotDirectory string) (Summary, error) {
	directory, err := attachment.OpenDirectory(dataDirectory)
	if err != nil {
		return Summary{}, err
	}
	var summary Summary
	err = visitAttachments(ctx, snapshotDirectory, func(snapshot *store.Store, row store.Attachment) error {
		file, err := directory.Open(row.StorageName)
		switch {
		case errors.Is(err, fs.ErrNotExist) && row.InstanceID == nil:
			// The unreferenced upload expired after the snapshot.
			return snapshot.Write(ctx, func(q *store.Queries) error { return q.DeleteAttachment(row.ID) })
		case errors.Is(err, fs.ErrNotExist):
			summary.addAttachment(row, "")
			return nil
		case err != nil:
			return err
		}
		actualSHA256, err := writeEntry(archive, attachmentPrefix+row.StorageName, file)
		summary.addAttachment(row, actualSHA256)
		return errors.Join(err, file.Close())
	})
	return summary, err
}

// visitAttachments opens the database in dataDirectory, calls visit for each attachment, and closes
// the database, which moves all changes into its main file.
func visitAttachments(ctx context.Context, dataDirectory string, visit func(*store.Store, store.Attachment) error) (err error) {
	database, err := store.Open(ctx, store.Options{DataDir: dataDirectory})
	if err != nil {
		return err
	}
	defer func() { err = errors.Join(err, database.Close()) }()
	for afterID := ""; ; {
		rows, err := database.Read(ctx).ListAttachments(afterID, attachmentPageSize)
		if err != nil || len(rows) == 0 {
			return err
		}
		for _, row := range rows {
			if err := errors.Join(ctx.Err(), visit(database, row)); err != nil {
				return err
			}
			afterID = row.ID
		}
	}
}

func writeNamedFile(archive *tar.Writer, directory, name string) error {
	file, err := os.OpenInRoot(directory, name)
	if err != nil {
		return err
	}
	_, err = writeEntry(archive, name, file)
	return errors.Join(err, file.Close())
}

// writeEntry returns the SHA-256 hash of file in hexadecimal.
func writeEntry(archive *tar.Writer, name string, file *os.File) (string, error) {
	info, err := file.Stat()
	if err != nil {
		return "", err
	}
	if err := archive.WriteHeader(&tar.Header{Name: name, Size: info.Size(), Mode: 0o600, ModTime: info.ModTime()}); err != nil {
		return "", err
	}
	hash := sha256.New()
	_, err = io.Copy(io.MultiWriter(archive, hash), file)
	return hex.EncodeToString(hash.Sum(nil)), err
}
