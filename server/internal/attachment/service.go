// Package attachment receives, stores and serves the files of workflow instances.
package attachment

import (
	"context"
	"errors"
	"fmt"
	"mime/multipart"
	"os"
	"syscall"
	"time"

	"github.com/gabriel-vasile/mimetype"

	"countersign/internal/auth"
	"countersign/internal/problem"
	"countersign/internal/store"
)

const (
	unreferencedLifetime = 30 * 24 * time.Hour
	stagedFileLifetime   = 24 * time.Hour
	expiryBatchSize      = 500
)

// AccessChecker decides who may read an attachment.
type AccessChecker interface {
	// CheckAttachmentAccess returns a not_found problem if caller may not read attachment.
	CheckAttachmentAccess(ctx context.Context, caller auth.Caller, attachment store.Attachment) error
}

// Service keeps attachment rows and their files consistent: a row never exists without its file.
type Service struct {
	store     *store.Store
	directory *Directory
	access    AccessChecker
	now       func() time.Time
}

// NewService returns a service that stores files in directory.
func NewService(database *store.Store, directory *Directory, access AccessChecker, now func() time.Time) *Service {
	return &Service{store: database, directory: directory, access: access, now: now}
}

var (
	errNotFound = problem.New(problem.CodeNotFound, "This file is not available.")
	errConflict = problem.New(problem.CodeIdempotencyConflict,
		"A different file was already uploaded with this id. Remove the file and attach it again.")
	errDiskFull = problem.New(problem.CodeUnavailable,
		"The server has no space left for files. Tell your administrator, then try again.")
)

// Upload stores the file in form and returns once it is durable. A repeat by the same user with the
// same id and content returns the first result.
func (s *Service) Upload(ctx context.Context, caller auth.Caller, form *multipart.Reader) (store.Attachment, error) {
	var request upload
	defer request.discard()
	if err := request.read(form, s.directory); err != nil {
		return store.Attachment{}, classifyWriteError(err)
	}
	attachment, err := s.saveUpload(ctx, caller, &request)
	return attachment, classifyWriteError(err)
}

func (s *Service) saveUpload(ctx context.Context, caller auth.Caller, request *upload) (store.Attachment, error) {
	detected, err := mimetype.DetectFile(request.file.Path)
	if err != nil {
		return store.Attachment{}, fmt.Errorf("detect media type: %w", err)
	}
	candidate := store.Attachment{
		ID:          request.id,
		UploaderID:  caller.UserID,
		Kind:        request.kind,
		FileName:    sanitizeFileName(request.fileName, request.kind+detected.Extension()),
		MimeType:    normalizeType(detected, request.kind),
		SizeBytes:   request.file.SizeBytes,
		DurationSec: request.durationSec,
		SHA256:      request.file.SHA256,
		StorageName: store.NewID(),
		CreatedAt:   s.now(),
	}
	if err := s.directory.MarkPending(candidate.StorageName); err != nil {
		return store.Attachment{}, fmt.Errorf("mark file as pending: %w", err)
	}
	if err := s.directory.Commit(request.file, candidate.StorageName); err != nil {
		return store.Attachment{}, fmt.Errorf("commit file: %w", err)
	}

	var stored store.Attachment
	// The write ignores a disconnect, which would otherwise leave the file without a row.
	err = s.store.Write(context.WithoutCancel(ctx), func(q *store.Queries) (err error) {
		if err := q.CreateAttachment(&candidate); err != nil {
			return err
		}
		stored, err = q.GetAttachment(candidate.ID)
		return err
	})
	if err != nil {
		// The file stays pending, because a failed commit may still have been applied.
		return store.Attachment{}, fmt.Errorf("insert attachment: %w", err)
	}
	if stored.StorageName == candidate.StorageName {
		err = s.directory.ClearPending(candidate.StorageName)
	} else {
		err = s.directory.Delete(candidate.StorageName)
	}
	if err != nil {
		return store.Attachment{}, fmt.Errorf("resolve pending file: %w", err)
	}
	if stored.UploaderID != caller.UserID || stored.SHA256 != candidate.SHA256 || stored.Kind != candidate.Kind {
		return store.Attachment{}, errConflict
	}
	return stored, nil
}

// Open returns an attachment and its content, which the caller must close.
func (s *Service) Open(ctx context.Context, caller auth.Caller, id string) (store.Attachment, *os.File, error) {
	attachment, err := s.store.Read(ctx).GetAttachment(id)
	if err == nil {
		err = s.access.CheckAttachmentAccess(ctx, caller, attachment)
	}
	// One response for both cases hides whether the id exists.
	if errors.Is(err, store.ErrNotFound) || problem.GetCode(err) == problem.CodeNotFound {
		return store.Attachment{}, nil, errNotFound
	}
	if err != nil {
		return store.Attachment{}, nil, err
	}
	file, err := s.directory.Open(attachment.StorageName)
	return attachment, file, err
}

// DeleteExpired deletes uploads that no submission has named within 30 days, and the files
// that a crash has left without a row.
func (s *Service) DeleteExpired(ctx context.Context) error {
	for {
		var storageNames []string
		err := s.store.Write(ctx, func(q *store.Queries) (err error) {
			storageNames, err = q.DeleteUnreferencedAttachments(s.now().Add(-unreferencedLifetime), expiryBatchSize)
			for _, storageName := range storageNames {
				// An error is ignored, so that expiry can free a full disk.
				_ = s.directory.MarkPending(storageName)
			}
			return err
		})
		if err != nil {
			return fmt.Errorf("delete unreferenced attachments: %w", err)
		}
		for _, storageName := range storageNames {
			err = errors.Join(err, s.directory.Delete(storageName))
		}
		if err != nil || len(storageNames) < expiryBatchSize {
			hasRow := s.store.Read(ctx).HasAttachmentWithStorageName
			return errors.Join(err, s.directory.DeleteAbandonedFiles(s.now().Add(-stagedFileLifetime), hasRow))
		}
	}
}

// classifyWriteError adds errDiskFull to an error that means that the disk or a quota is exhausted.
func classifyWriteError(err error) error {
	if errors.Is(err, syscall.ENOSPC) || errors.Is(err, syscall.EDQUOT) || errors.Is(err, syscall.EFBIG) {
		return fmt.Errorf("%w: %w", errDiskFull, err)
	}
	return err
}
