package engine

import (
	"fmt"
	"strings"

	"countersign/internal/store"
)

const maxExcerptLength = 140

// newNotifications returns one notification about the instance for each of userIDs.
func (tx *transaction) newNotifications(userIDs []string, kind store.NotificationKind, taskID *string, body string) []store.Notification {
	notifications := make([]store.Notification, len(userIDs))
	for index, userID := range userIDs {
		notifications[index] = store.Notification{
			ID: store.NewID(), UserID: userID, Kind: kind, Title: tx.instance.Title, Body: body,
			InstanceID: tx.instance.ID, TaskID: taskID, CreatedAt: tx.now,
			MailPending: kind != store.NotificationCommentAdded,
		}
	}
	return notifications
}

func (tx *transaction) notify(notifications []store.Notification) error {
	tx.notifications = append(tx.notifications, notifications...)
	return tx.q.CreateNotifications(notifications)
}

func (tx *transaction) newAssignmentNotifications(task *store.Task, target assignment) []store.Notification {
	body := fmt.Sprintf("%s · %s from %s", tx.instance.StepName, tx.instance.Signature, task.InitiatorName)
	return tx.newNotifications(target.listRecipientIDs(), store.NotificationTaskAssigned, new(task.ID), body)
}

func (tx *transaction) notifyInitiatorOfEnd() error {
	if tx.actor.UserID == tx.instance.InitiatorID {
		return nil
	}
	body := fmt.Sprintf("%s was %s by %s", tx.instance.Signature, strings.ToLower(tx.instance.Status), tx.actor.DisplayName)
	return tx.notify(tx.newNotifications([]string{tx.instance.InitiatorID}, store.NotificationInstanceEnded, nil, body))
}

// formatExcerpt returns text on one line of at most maxExcerptLength characters.
func formatExcerpt(text string) string {
	characters := []rune(strings.Join(strings.Fields(text), " "))
	if len(characters) > maxExcerptLength {
		return string(characters[:maxExcerptLength-1]) + "…"
	}
	return string(characters)
}
