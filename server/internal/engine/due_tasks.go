package engine

import (
	"context"
	"errors"
	"fmt"

	"countersign/internal/store"
)

const dueTaskBatchSize = 200

// ProcessDueTasks sends one reminder for each task that is due, and
// passes it to its step's escalationAssignee. Replicas may call it at the same time.
func (e *Engine) ProcessDueTasks(ctx context.Context) error {
	for {
		taskIDs, err := e.options.Store.Read(ctx).ListDueTaskIDs(e.getNow(), dueTaskBatchSize)
		if err != nil {
			return err
		}
		var errs []error
		for _, taskID := range taskIDs {
			if err := e.write(ctx, systemActor, func(tx *transaction) error { return tx.processDueTask(taskID) }); err != nil {
				errs = append(errs, fmt.Errorf("process due task %s: %w", taskID, err))
			}
		}
		if len(errs) > 0 || len(taskIDs) < dueTaskBatchSize {
			return errors.Join(errs...)
		}
	}
}

func (tx *transaction) processDueTask(taskID string) error {
	viewedTask, err := tx.lockTask(taskID)
	if err != nil || viewedTask == nil || viewedTask.RemindAt == nil {
		return err
	}
	task := &viewedTask.Task
	task.RemindAt = nil
	holderIDs, err := tx.listHolderIDs(task)
	if err != nil {
		return err
	}
	target, err := tx.findEscalationTarget(task)
	if err != nil {
		return err
	}

	body := fmt.Sprintf("%s · %s is overdue", tx.instance.StepName, tx.instance.Signature)
	if target.isEmpty() || target.assignee == task.Assignee {
		err = tx.q.UpdateTask(task)
	} else {
		body += " and was passed to " + target.getName()
		err = tx.transferTask(task, target, store.EntryEscalated, "")
	}
	if err != nil {
		return err
	}
	return tx.notify(tx.newNotifications(holderIDs, store.NotificationTaskDue, &taskID, body))
}

// findEscalationTarget returns an empty assignment if the task stays with its assignee.
func (tx *transaction) findEscalationTarget(task *store.Task) (assignment, error) {
	rule := tx.version.FindStep(task.StepID).EscalationAssignee
	if rule == nil {
		return assignment{}, nil
	}
	initiator, err := tx.q.GetUser(tx.instance.InitiatorID)
	if err != nil {
		return assignment{}, err
	}
	target, err := tx.resolveAssignment(task, rule, initiator)
	return target.narrowForTask(task), err
}
