package store

import "time"

// NotificationKind says why a user is notified.
type NotificationKind string

// The kinds of notification, as the HTTP API names them.
const (
	NotificationTaskAssigned  NotificationKind = "taskAssigned"
	NotificationTaskDue       NotificationKind = "taskDue"
	NotificationInstanceEnded NotificationKind = "instanceEnded"
	NotificationCommentAdded  NotificationKind = "commentAdded"
)

// Notification is a row of notifications. It never holds a viewGroups value.
type Notification struct {
	ID          string
	UserID      string
	Kind        NotificationKind
	Title       string
	Body        string
	InstanceID  string
	TaskID      *string
	CreatedAt   time.Time
	IsRead      bool
	MailPending bool
}

// InstanceEventType is the type of a webhook message.
type InstanceEventType string

// The events in the life of an instance.
const (
	EventInstanceStarted   InstanceEventType = "instance.started"
	EventInstanceAdvanced  InstanceEventType = "instance.advanced"
	EventInstanceCompleted InstanceEventType = "instance.completed"
	EventInstanceRejected  InstanceEventType = "instance.rejected"
	EventInstanceCancelled InstanceEventType = "instance.cancelled"
)

// InstanceEvent is a row of instance_events.
type InstanceEvent struct {
	ID         string
	InstanceID string
	Type       InstanceEventType
	CreatedAt  time.Time

	// These are the instance's columns at the time of the event.
	Title       string
	Status      string
	StepID      string
	EndedAt     *time.Time
	FieldValues string
}

// CreateNotifications inserts notifications.
func (q *Queries) CreateNotifications(notifications []Notification) error {
	return createRows(q, notifications)
}

// CreateInstanceEvent inserts event.
func (q *Queries) CreateInstanceEvent(event *InstanceEvent) error {
	return q.db.Create(event).Error
}
