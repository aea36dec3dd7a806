package store

import (
	"crypto/sha256"
	"encoding/hex"
	"time"
)

// Instance is a row of instances.
type Instance struct {
	ID           string
	DefinitionID string
	VersionID    string
	OwnerGroup   string
	Signature    string
	Title        string
	Status       string
	// StepID and StepName name the current step, or the last one after the end.
	StepID      string
	StepName    string
	InitiatorID string
	// EntryCount is the number of the newest history entry.
	EntryCount int
	StartedAt  time.Time
	EndedAt    *time.Time
	SearchText string
	// FieldValues is a JSON object of values by field key, viewGroups values included.
	FieldValues string
}

// InstanceCode is a row of instance_codes.
type InstanceCode struct {
	InstanceID string
	CodeHash   string
}

// CreateInstance inserts instance.
func (q *Queries) CreateInstance(instance *Instance) error {
	return q.db.Create(instance).Error
}

// UpdateInstance stores the columns of instance that change after its start.
func (q *Queries) UpdateInstance(instance *Instance) error {
	return q.db.Exec(`UPDATE instances SET title = ?, status = ?, step_id = ?, step_name = ?, entry_count = ?,
		ended_at = ?, search_text = ?, field_values = ? WHERE id = ?`,
		instance.Title, instance.Status, instance.StepID, instance.StepName, instance.EntryCount,
		instance.EndedAt, instance.SearchText, instance.FieldValues, instance.ID).Error
}

// GetInstance returns an instance, or ErrNotFound.
func (q *Queries) GetInstance(id string) (Instance, error) {
	var instance Instance
	err := q.db.Take(&instance, "id = ?", id).Error
	return instance, err
}

// LockInstance returns an instance, or ErrNotFound, and locks its row. Every
// write to an instance or its tasks holds this lock.
func (q *Queries) LockInstance(id string) (Instance, error) {
	var instance Instance
	err := q.db.Clauses(forUpdate).Take(&instance, "id = ?", id).Error
	return instance, err
}

// LockTaskInstance is LockInstance for the instance of a task.
func (q *Queries) LockTaskInstance(taskID string) (Instance, error) {
	var instance Instance
	err := q.db.Clauses(forUpdate).Take(&instance, "id = (SELECT instance_id FROM tasks WHERE id = ?)", taskID).Error
	return instance, err
}

// ListInstancesByID returns the existing instances among ids, in no order.
func (q *Queries) ListInstancesByID(ids []string) ([]Instance, error) {
	var instances []Instance
	err := q.db.Where("id IN ?", ids).Find(&instances).Error
	return instances, err
}

// IncrementSignatureCounter returns the next number for prefix and year, from 1.
func (q *Queries) IncrementSignatureCounter(prefix string, year int) (int, error) {
	var number int
	err := q.db.Raw(`INSERT INTO signature_counters (prefix, year, last_number) VALUES (?, ?, 1)
		ON CONFLICT (prefix, year) DO UPDATE SET last_number = signature_counters.last_number + 1
		RETURNING last_number`, prefix, year).Row().Scan(&number)
	return number, err
}

// SetInstanceCodes replaces the scanned values under which an instance is
// found. codes has no duplicates.
func (q *Queries) SetInstanceCodes(instanceID string, codes []string) error {
	if err := q.db.Exec("DELETE FROM instance_codes WHERE instance_id = ?", instanceID).Error; err != nil {
		return err
	}
	rows := make([]InstanceCode, len(codes))
	for index, code := range codes {
		rows[index] = InstanceCode{InstanceID: instanceID, CodeHash: hashCode(code)}
	}
	return createRows(q, rows)
}

// AddParticipant records that a user has acted on instance.
func (q *Queries) AddParticipant(instance *Instance, userID string) error {
	return q.db.Exec("INSERT INTO participants (instance_id, user_id, started_at) VALUES (?, ?, ?) ON CONFLICT DO NOTHING",
		instance.ID, userID, instance.StartedAt).Error
}

func hashCode(code string) string {
	hash := sha256.Sum256([]byte(code))
	return hex.EncodeToString(hash[:])
}
