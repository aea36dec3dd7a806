package engine

import (
	"context"
	"strings"

	"countersign/internal/auth"
	"countersign/internal/problem"
	"countersign/internal/store"
)

var errHeldAsSubstitute = problem.New(problem.CodeForbidden, "You hold this task as a substitute, so you can only answer it.")

// Transfer gives a task to another user.
type Transfer struct {
	// ID is the idempotency key.
	ID     string
	TaskID string
	UserID string
	// Comment is the note of a delegation, or the reason for a reassignment.
	Comment string
}

// ClaimTask reserves a group task for caller. The other members still see it.
func (e *Engine) ClaimTask(ctx context.Context, caller auth.Caller, taskID string) error {
	return e.setClaimant(ctx, caller, taskID, caller.UserID)
}

// ReleaseTask returns a task that caller has claimed to its group.
func (e *Engine) ReleaseTask(ctx context.Context, caller auth.Caller, taskID string) error {
	return e.setClaimant(ctx, caller, taskID, "")
}

func (e *Engine) setClaimant(ctx context.Context, caller auth.Caller, taskID, claimantID string) error {
	return e.write(ctx, caller, func(tx *transaction) error {
		task, err := tx.lockOwnTask(taskID)
		if err != nil {
			return err
		}
		if task.Assignee.GetGroupName() == "" {
			return problem.New(problem.CodeValidationFailed, "Only a group task can be claimed or released.")
		}
		if task.AbsentUserID != "" {
			return errHeldAsSubstitute
		}
		task.ClaimedByID = claimantID
		return tx.q.UpdateTask(&task.Task)
	})
}

// DelegateTask hands one of caller's tasks to a colleague.
func (e *Engine) DelegateTask(ctx context.Context, caller auth.Caller, transfer Transfer) error {
	content := []any{"delegate", transfer.TaskID, transfer.UserID, transfer.Comment}
	_, err := e.runCommand(ctx, caller, transfer.ID, content, func(tx *transaction) error {
		task, err := tx.lockOwnTask(transfer.TaskID)
		if err != nil {
			return err
		}
		if task.AbsentUserID != "" {
			return errHeldAsSubstitute
		}
		if transfer.UserID == caller.UserID {
			return newFieldError("userId", "Choose someone other than yourself")
		}
		if err := checkComment("note", transfer.Comment, false); err != nil {
			return err
		}
		return tx.transferToUser(&task.Task, transfer, store.EntryDelegated)
	})
	return err
}

// ReassignTask moves an open task of an instance that caller owns to another user.
func (e *Engine) ReassignTask(ctx context.Context, caller auth.Caller, instanceID string, transfer Transfer) error {
	content := []any{"reassign", instanceID, transfer.TaskID, transfer.UserID, transfer.Comment}
	_, err := e.runCommand(ctx, caller, transfer.ID, content, func(tx *transaction) error {
		if err := tx.lockActiveInstance(instanceID, isOwner, "Only the owners of this workflow can reassign a task."); err != nil {
			return err
		}
		task := tx.findOpenTask(transfer.TaskID)
		if task == nil {
			return tx.getMissingTaskError(transfer.TaskID)
		}
		if err := checkComment("reason", transfer.Comment, true); err != nil {
			return err
		}
		return tx.transferToUser(&task.Task, transfer, store.EntryReassigned)
	})
	return err
}

func (tx *transaction) transferToUser(task *store.Task, transfer Transfer, kind store.EntryKind) error {
	assignee := store.NewUserAssignee(transfer.UserID)
	target, err := tx.findAssignment(task, assignee)
	switch {
	case err != nil:
		return err
	case assignee == task.Assignee:
		return newFieldError("userId", "This person already has the task")
	case !target.isEmpty():
		if err := tx.checkRequiredFieldAccess(task, transfer.UserID); err != nil {
			return err
		}
		return tx.transferTask(task, target, kind, strings.TrimSpace(transfer.Comment))
	case transfer.UserID == "" || !tx.listIneligibleUsers(task)[transfer.UserID]:
		return newFieldError("userId", messageUnknownPerson)
	case transfer.UserID == task.ExcludedUserID:
		return newFieldError("userId", "This person started the request, so they cannot take this step")
	default:
		return newFieldError("userId", "This person already takes part in this step")
	}
}

// checkRequiredFieldAccess refuses a user whose form would lack a required
// viewGroups field, because they could not finish the step.
func (tx *transaction) checkRequiredFieldAccess(task *store.Task, userID string) error {
	groups, err := tx.q.ListUserGroups(userID)
	if err != nil {
		return err
	}
	if field := tx.version.FindBlockingField(tx.version.FindStep(task.StepID), groups, tx.values); field != nil {
		return newFieldError("userId", "This person is not allowed to fill in “"+field.Label+"”")
	}
	return nil
}
