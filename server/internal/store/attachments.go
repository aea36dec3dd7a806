package store

import "time"

// Attachment is a row of attachments.
type Attachment struct {
	ID          string
	UploaderID  string
	Kind        string
	FileName    string
	MimeType    string
	SizeBytes   int64
	DurationSec *int
	SHA256      string `gorm:"column:sha256"`
	StorageName string
	CreatedAt   time.Time
	// InstanceID is nil until a submission names the attachment.
	InstanceID *string
	// FieldKey is empty for a file that is attached to a step, not to a field.
	FieldKey string
}

// LockAttachments returns the existing attachments among ids and locks their rows.
func (q *Queries) LockAttachments(ids []string) ([]Attachment, error) {
	var attachments []Attachment
	err := q.db.Clauses(forUpdate).Where("id IN ?", ids).Order("id").Find(&attachments).Error
	return attachments, err
}

// LinkAttachments makes attachments part of an instance.
func (q *Queries) LinkAttachments(ids []string, instanceID, fieldKey string) error {
	return q.db.Exec("UPDATE attachments SET instance_id = ?, field_key = ? WHERE id IN ?", instanceID, fieldKey, ids).Error
}

// ListInstanceAttachments returns the attachments of instances, oldest first.
func (q *Queries) ListInstanceAttachments(instanceIDs []string) ([]Attachment, error) {
	var attachments []Attachment
	err := q.db.Where("instance_id IN ?", instanceIDs).Order("created_at, id").Find(&attachments).Error
	return attachments, err
}
