package store

import (
	"time"

	"gorm.io/gorm/clause"
)

// PushRegistration is a row of push_registrations. It is deleted with its session.
type PushRegistration struct {
	SessionID    string `gorm:"primaryKey"`
	UserID       string
	DeviceID     string
	RegisteredAt time.Time
}

// isReadCondition also counts the notification of a closed task as read, since it calls for no action.
const isReadCondition = `(is_read OR EXISTS (
	SELECT 1 FROM tasks WHERE tasks.id = notifications.task_id AND tasks.closed_at IS NOT NULL))`

// GetNotification returns a notification, or ErrNotFound.
func (q *Queries) GetNotification(id string) (Notification, error) {
	var notification Notification
	err := q.db.Take(&notification, "id = ?", id).Error
	return notification, err
}

// ListNotifications returns at most limit notifications of a user, newest first. If beforeID is not
// empty, the list starts after that notification.
func (q *Queries) ListNotifications(userID, beforeID string, limit int) ([]Notification, error) {
	query := q.db.
		Select("id, user_id, kind, title, body, instance_id, task_id, created_at, "+isReadCondition+" AS is_read").
		Where("user_id = ?", userID)
	if beforeID != "" {
		query = query.Where("id < ?", beforeID)
	}
	var notifications []Notification
	err := query.Order("id DESC").Limit(limit).Find(&notifications).Error
	return notifications, err
}

// CountUnreadNotifications returns the number of notifications that a user has not read.
func (q *Queries) CountUnreadNotifications(userID string) (int, error) {
	var unreadCount int64
	err := q.db.Model(&Notification{}).Where("user_id = ? AND NOT "+isReadCondition, userID).Count(&unreadCount).Error
	return int(unreadCount), err
}

// MarkNotificationsRead marks the notifications among ids that belong to a user.
func (q *Queries) MarkNotificationsRead(userID string, ids []string) error {
	return q.db.Exec("UPDATE notifications SET is_read = TRUE WHERE user_id = ? AND id IN ?", userID, ids).Error
}

// MarkAllNotificationsRead marks every notification of a user.
func (q *Queries) MarkAllNotificationsRead(userID string) error {
	return q.db.Exec("UPDATE notifications SET is_read = TRUE WHERE user_id = ? AND NOT is_read", userID).Error
}

// ListNotificationIDsBefore returns the ids of at most limit notifications created before cutoff.
func (q *Queries) ListNotificationIDsBefore(cutoff time.Time, limit int) ([]string, error) {
	var ids []string
	err := q.db.Model(&Notification{}).Where("created_at < ?", cutoff).Limit(limit).Pluck("id", &ids).Error
	return ids, err
}

// DeleteNotifications deletes notifications by id.
func (q *Queries) DeleteNotifications(ids []string) error {
	return q.db.Exec("DELETE FROM notifications WHERE id IN ?", ids).Error
}

// SavePushRegistration inserts or replaces the registration of a session.
func (q *Queries) SavePushRegistration(registration *PushRegistration) error {
	return q.db.Clauses(clause.OnConflict{UpdateAll: true}).Create(registration).Error
}

// DeletePushRegistrations deletes a user's registrations of one device.
func (q *Queries) DeletePushRegistrations(userID, deviceID string) error {
	return q.db.Exec("DELETE FROM push_registrations WHERE user_id = ? AND device_id = ?", userID, deviceID).Error
}

// ListPushDeviceIDs returns the devices that a user has registered.
func (q *Queries) ListPushDeviceIDs(userID string) ([]string, error) {
	var deviceIDs []string
	err := q.db.Model(&PushRegistration{}).Where("user_id = ?", userID).Order("device_id").Pluck("device_id", &deviceIDs).Error
	return deviceIDs, err
}
