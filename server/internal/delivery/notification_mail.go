package delivery

import (
	"context"
	"errors"
	"time"

	"countersign/internal/engine"
	"countersign/internal/mail"
	"countersign/internal/store"
)

// NotificationMail is the channel of mail about new tasks, due tasks and outcomes.
type NotificationMail struct {
	Store    *store.Store
	Engine   *engine.Engine
	Composer mail.Composer
	// Sender is nil if mail is not configured.
	Sender mail.Sender
}

// GetKind implements Channel.
func (NotificationMail) GetKind() store.DeliveryKind { return store.DeliveryNotificationMail }

// CollectDeliveries implements Channel. It claims notifications without a Sender too, so that
// configuring mail later does not send old ones.
func (c NotificationMail) CollectDeliveries(ctx context.Context, now time.Time) (bool, error) {
	ids, err := c.Store.Read(ctx).ListPendingMailNotificationIDs(batchSize)
	if err != nil || len(ids) == 0 {
		return false, err
	}
	return len(ids) == batchSize, c.Store.Write(ctx, func(q *store.Queries) error {
		claimedIDs, err := q.ClaimNotificationMail(ids)
		if err != nil || c.Sender == nil {
			return err
		}
		return q.CreateDeliveries(buildDeliveries(c.GetKind(), claimedIDs, now))
	})
}

// Send implements Channel. It sends nothing to a disabled user, or about a task that has closed
// or been reassigned since.
func (c NotificationMail) Send(ctx context.Context, delivery store.Delivery, now time.Time) error {
	q := c.Store.Read(ctx)
	notification, err := q.GetNotification(delivery.SourceID)
	if c.Sender == nil || errors.Is(err, store.ErrNotFound) {
		return nil
	}
	if err != nil {
		return err
	}
	user, err := q.GetUser(notification.UserID)
	if err != nil || user.Disabled {
		return err
	}
	var task store.ViewedTask
	if notification.TaskID != nil {
		task, err = q.GetTask(store.Viewer{UserID: user.ID, Now: now}, *notification.TaskID)
		// A reminder also goes to the user from whom the task was escalated.
		isRelevant := task.IsOpen() && (task.IsAccessible || notification.Kind == store.NotificationTaskDue)
		if err != nil || !isRelevant {
			return err
		}
	}
	message, err := c.composeMessage(ctx, mail.Recipient{Email: user.Email, DisplayName: user.DisplayName}, notification, task.Task)
	if err != nil {
		return err
	}
	return sendMessage(ctx, c.Sender, message)
}

// composeMessage reads no field value, so no viewGroups value can reach a mailbox.
func (c NotificationMail) composeMessage(
	ctx context.Context, recipient mail.Recipient, notification store.Notification, task store.Task,
) (mail.Message, error) {
	row, err := c.Store.Read(ctx).GetInstance(notification.InstanceID)
	if err != nil {
		return mail.Message{}, err
	}
	version, err := c.Engine.GetVersion(ctx, row.VersionID)
	if err != nil {
		return mail.Message{}, err
	}
	instance := mail.Instance{
		ID: row.ID, Title: notification.Title, Signature: row.Signature, WorkflowName: version.Name, Status: row.Status,
	}
	if notification.TaskID == nil {
		return c.Composer.ComposeOutcome(recipient, instance, notification.Body)
	}

	mailTask := mail.Task{ID: task.ID, StepName: version.FindStep(task.StepID).Name, InitiatorName: task.InitiatorName}
	if !task.DueAt.Equal(store.NoDueDate) {
		mailTask.DueAt = &task.DueAt
	}
	if notification.Kind == store.NotificationTaskDue {
		return c.Composer.ComposeTaskDue(recipient, instance, mailTask, notification.Body)
	}
	return c.Composer.ComposeTaskAssigned(recipient, instance, mailTask)
}
