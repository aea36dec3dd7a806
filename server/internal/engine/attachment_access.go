package engine

import (
	"cmp"
	"context"

	"countersign/internal/auth"
	"countersign/internal/store"
)

// CheckAttachmentAccess returns a not_found problem unless caller may download
// attachment: as its uploader before it is submitted, and afterwards as someone
// who sees its instance in full and may view its field.
func (e *Engine) CheckAttachmentAccess(ctx context.Context, caller auth.Caller, attachment store.Attachment) error {
	if attachment.InstanceID == nil {
		if attachment.UploaderID != caller.UserID {
			return errAttachmentNotFound
		}
		return nil
	}
	q := e.options.Store.Read(ctx)
	canView, err := q.CanViewInstance(e.newViewer(caller), *attachment.InstanceID)
	if err != nil || !canView {
		return cmp.Or[error](err, errAttachmentNotFound)
	}
	if attachment.FieldKey == "" {
		return nil
	}
	instance, err := q.GetInstance(*attachment.InstanceID)
	if err != nil {
		return err
	}
	version, err := e.getVersion(q, instance.VersionID)
	if err != nil || !version.FindField(attachment.FieldKey).CanView(caller.Groups) {
		return cmp.Or[error](err, errAttachmentNotFound)
	}
	return nil
}
