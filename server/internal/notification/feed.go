// Package notification serves the stored notification feed and distributes live changes.
package notification

import (
	"context"
	"time"

	"countersign/internal/auth"
	"countersign/internal/store"
)

const (
	retentionPeriod = 90 * 24 * time.Hour
	expiryBatchSize = 500
)

// Feed reads and marks the notifications of a user, and records their devices.
type Feed struct {
	store *store.Store
	now   func() time.Time
}

// NewFeed returns the feed in database.
func NewFeed(database *store.Store, now func() time.Time) *Feed {
	return &Feed{store: database, now: now}
}

// ListNotifications returns at most limit notifications, newest first. If beforeID is not empty,
// the list starts after that notification.
func (f *Feed) ListNotifications(ctx context.Context, caller auth.Caller, beforeID string, limit int) ([]store.Notification, error) {
	return f.store.Read(ctx).ListNotifications(caller.UserID, beforeID, limit)
}

// CountUnread returns the number of unread notifications in the caller's whole feed.
func (f *Feed) CountUnread(ctx context.Context, caller auth.Caller) (int, error) {
	return f.store.Read(ctx).CountUnreadNotifications(caller.UserID)
}

// MarkRead marks notifications as read. It ignores an id that is not in the caller's feed.
func (f *Feed) MarkRead(ctx context.Context, caller auth.Caller, ids []string) error {
	return f.store.Write(ctx, func(q *store.Queries) error { return q.MarkNotificationsRead(caller.UserID, ids) })
}

// MarkAllRead marks the caller's whole feed as read.
func (f *Feed) MarkAllRead(ctx context.Context, caller auth.Caller) error {
	return f.store.Write(ctx, func(q *store.Queries) error { return q.MarkAllNotificationsRead(caller.UserID) })
}

// RegisterDevice records the device of the caller's session.
func (f *Feed) RegisterDevice(ctx context.Context, caller auth.Caller, deviceID string) error {
	registration := store.PushRegistration{
		SessionID: caller.SessionID, UserID: caller.UserID, DeviceID: deviceID, RegisteredAt: f.now(),
	}
	return f.store.Write(ctx, func(q *store.Queries) error { return q.SavePushRegistration(&registration) })
}

// UnregisterDevice removes the caller's registrations of a device, if there are any.
func (f *Feed) UnregisterDevice(ctx context.Context, caller auth.Caller, deviceID string) error {
	return f.store.Write(ctx, func(q *store.Queries) error { return q.DeletePushRegistrations(caller.UserID, deviceID) })
}

// DeleteExpired deletes notifications older than 90 days.
func (f *Feed) DeleteExpired(ctx context.Context) error {
	for {
		// The scan runs outside the write transaction, where it would delay submissions.
		ids, err := f.store.ReadCancelable(ctx).ListNotificationIDsBefore(f.now().Add(-retentionPeriod), expiryBatchSize)
		if err != nil || len(ids) == 0 {
			return err
		}
		if err := f.store.Write(ctx, func(q *store.Queries) error { return q.DeleteNotifications(ids) }); err != nil {
			return err
		}
	}
}
