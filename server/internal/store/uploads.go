package store

import (
	"time"

	"gorm.io/gorm/clause"
)

// CreateAttachment inserts attachment, unless a row with its id exists.
func (q *Queries) CreateAttachment(attachment *Attachment) error {
	return q.db.Clauses(clause.OnConflict{DoNothing: true}).Create(attachment).Error
}

// GetAttachment returns an attachment, or ErrNotFound.
func (q *Queries) GetAttachment(id string) (Attachment, error) {
	var attachment Attachment
	err := q.db.Take(&attachment, "id = ?", id).Error
	return attachment, err
}

// HasAttachmentWithStorageName scans the table; only the cleanup after a crash calls it.
func (q *Queries) HasAttachmentWithStorageName(storageName string) (bool, error) {
	var rowCount int64
	err := q.db.Model(&Attachment{}).Where("storage_name = ?", storageName).Count(&rowCount).Error
	return rowCount > 0, err
}

// ListAttachments returns at most limit attachments whose id follows afterID, by id.
func (q *Queries) ListAttachments(afterID string, limit int) ([]Attachment, error) {
	var attachments []Attachment
	err := q.db.Where("id > ?", afterID).Order("id").Limit(limit).Find(&attachments).Error
	return attachments, err
}

// DeleteUnreferencedAttachments deletes at most limit attachments that were uploaded before cutoff
// and belong to no instance. It returns their storage names.
func (q *Queries) DeleteUnreferencedAttachments(cutoff time.Time, limit int) ([]string, error) {
	var storageNames []string
	// PostgreSQL evaluates the outer condition again after it has waited for a submission's row lock.
	err := q.db.Raw(`DELETE FROM attachments WHERE instance_id IS NULL AND id IN (
		SELECT id FROM attachments WHERE instance_id IS NULL AND created_at < ? LIMIT ?
	) RETURNING storage_name`, cutoff, limit).Scan(&storageNames).Error
	return storageNames, err
}

// DeleteAttachment deletes the row of an attachment.
func (q *Queries) DeleteAttachment(id string) error {
	return q.db.Exec("DELETE FROM attachments WHERE id = ?", id).Error
}
