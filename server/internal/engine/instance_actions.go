package engine

import (
	"context"
	"slices"
	"strings"

	"countersign/internal/auth"
	"countersign/internal/problem"
	"countersign/internal/store"
	"countersign/internal/workflow"
)

// Remark is a comment on an instance, or the reason for ending it.
type Remark struct {
	// ID is the idempotency key.
	ID         string
	InstanceID string
	Text       string
}

// AddComment comments on an instance that caller may see in full, and notifies
// its participants, current assignees and earlier commenters.
func (e *Engine) AddComment(ctx context.Context, caller auth.Caller, remark Remark) (Comment, error) {
	text := strings.TrimSpace(remark.Text)
	record, err := e.runCommand(ctx, caller, remark.ID, []any{"comment", remark.InstanceID, text}, func(tx *transaction) error {
		if err := tx.lockVisibleInstance(remark.InstanceID); err != nil {
			return err
		}
		if err := checkComment("text", text, true); err != nil {
			return err
		}
		if err := tx.q.CreateComment(&store.Comment{
			ID: store.NewID(), InstanceID: remark.InstanceID, ClientID: remark.ID, AuthorID: caller.UserID, Text: text, CreatedAt: tx.now,
		}); err != nil {
			return err
		}
		return tx.notifyOfComment(text)
	})
	author := Person{ID: caller.UserID, DisplayName: caller.DisplayName}
	return Comment{ID: remark.ID, Author: author, Text: text, CreatedAt: record.CreatedAt}, err
}

func (tx *transaction) notifyOfComment(text string) error {
	userIDs, err := tx.q.ListParticipantIDs(tx.instance.ID)
	if err != nil {
		return err
	}
	for _, task := range tx.listOpenTasks() {
		holderIDs, err := tx.listHolderIDs(task)
		if err != nil {
			return err
		}
		userIDs = append(userIDs, holderIDs...)
	}
	commenterIDs, err := tx.listCommenterIDs()
	if err != nil {
		return err
	}
	userIDs = slices.DeleteFunc(append(userIDs, commenterIDs...), func(userID string) bool { return userID == tx.actor.UserID })
	slices.Sort(userIDs)
	body := tx.actor.DisplayName + ": " + formatExcerpt(text)
	return tx.notify(tx.newNotifications(slices.Compact(userIDs), store.NotificationCommentAdded, nil, body))
}

// listCommenterIDs returns the authors of the instance's comments who may still see it.
func (tx *transaction) listCommenterIDs() ([]string, error) {
	authorIDs, err := tx.q.ListCommentAuthorIDs(tx.instance.ID)
	if err != nil {
		return nil, err
	}
	var ids []string
	for _, authorID := range authorIDs {
		canView, err := tx.q.CanViewInstance(store.Viewer{UserID: authorID, Now: tx.now}, tx.instance.ID)
		if err != nil {
			return nil, err
		}
		if canView {
			ids = append(ids, authorID)
		}
	}
	return ids, nil
}

// WithdrawInstance ends an active instance that caller started.
func (e *Engine) WithdrawInstance(ctx context.Context, caller auth.Caller, remark Remark) error {
	return e.terminateInstance(ctx, caller, remark, store.EntryWithdrawn, isInitiator,
		"Only the person who started this request can withdraw it.")
}

// CancelInstance ends an active instance that caller owns.
func (e *Engine) CancelInstance(ctx context.Context, caller auth.Caller, remark Remark) error {
	return e.terminateInstance(ctx, caller, remark, store.EntryCancelled, isOwner,
		"Only the owners of this workflow can cancel a request.")
}

// permission reports whether caller has a role in instance.
type permission func(caller auth.Caller, instance *store.Instance) bool

func isInitiator(caller auth.Caller, instance *store.Instance) bool {
	return caller.UserID == instance.InitiatorID
}

func isOwner(caller auth.Caller, instance *store.Instance) bool {
	return slices.Contains(caller.Groups, instance.OwnerGroup)
}

func (e *Engine) terminateInstance(
	ctx context.Context, caller auth.Caller, remark Remark, kind store.EntryKind, isAllowed permission, forbiddenDetail string,
) error {
	_, err := e.runCommand(ctx, caller, remark.ID, []any{kind, remark.InstanceID, remark.Text}, func(tx *transaction) error {
		if err := tx.lockActiveInstance(remark.InstanceID, isAllowed, forbiddenDetail); err != nil {
			return err
		}
		if err := checkComment("reason", remark.Text, true); err != nil {
			return err
		}
		if err := tx.closeOpenTasks(); err != nil {
			return err
		}
		tx.setEndStatus(workflow.EndCancelled)
		entry := store.HistoryEntry{Kind: kind, StepID: tx.instance.StepID, Comment: strings.TrimSpace(remark.Text)}
		if err := tx.recordEntry(entry); err != nil {
			return err
		}
		return tx.announceEnd()
	})
	return err
}

// lockActiveInstance loads an active instance for an action that needs isAllowed.
func (tx *transaction) lockActiveInstance(instanceID string, isAllowed permission, forbiddenDetail string) error {
	if err := tx.lockVisibleInstance(instanceID); err != nil {
		return err
	}
	if !isAllowed(tx.actor, tx.instance) {
		return problem.New(problem.CodeForbidden, forbiddenDetail)
	}
	if tx.instance.Status != StatusActive {
		return problem.Newf(problem.CodeInstanceClosed, "%s was already %s.", tx.instance.Signature, strings.ToLower(tx.instance.Status))
	}
	return nil
}
