package store

import (
	"time"

	"gorm.io/gorm/clause"
)

// DeliveryKind says what a delivery sends, and so what its SourceID names.
type DeliveryKind string

// The kinds of delivery. SourceID is a notification, a password link or an instance event.
const (
	DeliveryNotificationMail  DeliveryKind = "notification_mail"
	DeliveryInvitationMail    DeliveryKind = "invitation_mail"
	DeliveryPasswordResetMail DeliveryKind = "password_reset_mail"
	DeliveryWebhook           DeliveryKind = "webhook"
)

// Delivery is a row of deliveries: a mail or webhook that has not been sent yet.
type Delivery struct {
	ID       string
	Kind     DeliveryKind
	SourceID string
	// EndpointID and Payload are set for a webhook only.
	EndpointID    string
	Payload       string
	AttemptCount  int
	NextAttemptAt time.Time
}

// CreateDeliveries inserts those of deliveries that do not exist yet.
func (q *Queries) CreateDeliveries(deliveries []Delivery) error {
	if len(deliveries) == 0 {
		return nil
	}
	return q.db.Clauses(clause.OnConflict{DoNothing: true}).Create(&deliveries).Error
}

// ListDueDeliveryIDs returns at most limit deliveries of kind that are due at now, longest due first.
func (q *Queries) ListDueDeliveryIDs(kind DeliveryKind, now time.Time, limit int) ([]string, error) {
	var ids []string
	err := q.db.Model(&Delivery{}).Where("kind = ? AND next_attempt_at <= ?", kind, now).
		Order("next_attempt_at, id").Limit(limit).Pluck("id", &ids).Error
	return ids, err
}

// ClaimDelivery counts an attempt and reserves the delivery until leaseEnd. It returns ErrNotFound
// if the delivery is gone or not due at now, so only one of several workers succeeds.
func (q *Queries) ClaimDelivery(id string, now, leaseEnd time.Time) (Delivery, error) {
	var delivery Delivery
	err := requireAffectedRow(q.db.Raw(`UPDATE deliveries SET attempt_count = attempt_count + 1, next_attempt_at = ?
		WHERE id = ? AND next_attempt_at <= ?
		RETURNING id, kind, source_id, endpoint_id, payload, attempt_count`, leaseEnd, id, now).Scan(&delivery))
	delivery.NextAttemptAt = leaseEnd
	return delivery, err
}

// PostponeDelivery sets the time of the next attempt.
func (q *Queries) PostponeDelivery(id string, nextAttemptAt time.Time) error {
	return q.db.Exec("UPDATE deliveries SET next_attempt_at = ? WHERE id = ?", nextAttemptAt, id).Error
}

// DeleteDelivery deletes a delivery.
func (q *Queries) DeleteDelivery(id string) error {
	return q.db.Exec("DELETE FROM deliveries WHERE id = ?", id).Error
}

// CountDeliveries returns the number of deliveries of kind.
func (q *Queries) CountDeliveries(kind DeliveryKind) (int64, error) {
	var deliveryCount int64
	err := q.db.Model(&Delivery{}).Where("kind = ?", kind).Count(&deliveryCount).Error
	return deliveryCount, err
}

// ListPendingMailNotificationIDs returns at most limit notifications with MailPending, oldest first.
func (q *Queries) ListPendingMailNotificationIDs(limit int) ([]string, error) {
	var ids []string
	err := q.db.Model(&Notification{}).Where("mail_pending").Order("id").Limit(limit).Pluck("id", &ids).Error
	return ids, err
}

// ClaimNotificationMail clears MailPending and returns those of ids that still had it.
func (q *Queries) ClaimNotificationMail(ids []string) ([]string, error) {
	var claimedIDs []string
	err := q.db.Raw("UPDATE notifications SET mail_pending = FALSE WHERE mail_pending AND id IN ? RETURNING id", ids).
		Scan(&claimedIDs).Error
	return claimedIDs, err
}

// ListInstanceEvents returns at most limit events, oldest first.
func (q *Queries) ListInstanceEvents(limit int) ([]InstanceEvent, error) {
	var events []InstanceEvent
	err := q.db.Order("id").Limit(limit).Find(&events).Error
	return events, err
}

// ClaimInstanceEvents deletes events and returns those of ids that still existed.
func (q *Queries) ClaimInstanceEvents(ids []string) ([]string, error) {
	var claimedIDs []string
	err := q.db.Raw("DELETE FROM instance_events WHERE id IN ? RETURNING id", ids).Scan(&claimedIDs).Error
	return claimedIDs, err
}
