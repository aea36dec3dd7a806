package engine

import "countersign/internal/store"

const orphanedTaskComment = "The previous assignee is no longer available."

// WaitingTask is an open task that nobody can answer until GroupName has another member.
type WaitingTask struct {
	Signature string
	Title     string
	StepName  string
	GroupName string
}

// Reconciliation is the outcome of ReconcileTasks.
type Reconciliation struct {
	// MovedCount is the number of tasks that went to an owner group.
	MovedCount int
	Waiting    []WaitingTask
}

// ReconcileTasks updates open tasks after a change to users or groups: a task
// without an eligible user moves to its owner group. Call it last in the write
// that makes the change.
func (e *Engine) ReconcileTasks(q *store.Queries) (Reconciliation, error) {
	var result Reconciliation
	if err := q.LockAssignments(); err != nil {
		return result, err
	}
	if err := q.ReleaseInvalidClaims(); err != nil {
		return result, err
	}
	if err := e.updateTasks(q, q.ListTaskIDsWithStaleInitiatorName, (*transaction).refreshInitiatorName); err != nil {
		return result, err
	}
	err := e.updateTasks(q, q.ListOrphanedTaskIDs, func(tx *transaction, task *store.Task) error {
		return tx.moveToOwnerGroup(task, &result)
	})
	return result, err
}

func (e *Engine) updateTasks(
	q *store.Queries, listOpenTaskIDs func() ([]string, error), update func(*transaction, *store.Task) error,
) error {
	taskIDs, err := listOpenTaskIDs()
	if err != nil {
		return err
	}
	for _, taskID := range taskIDs {
		tx := e.newTransaction(q, systemActor)
		task, err := tx.lockTask(taskID)
		if err != nil {
			return err
		}
		if err := update(tx, &task.Task); err != nil {
			return err
		}
	}
	return nil
}

func (tx *transaction) refreshInitiatorName(task *store.Task) error {
	initiator, err := tx.q.GetUser(tx.instance.InitiatorID)
	if err != nil {
		return err
	}
	return tx.refreshDisplayColumns(task, initiator.DisplayName)
}

func (tx *transaction) moveToOwnerGroup(task *store.Task, result *Reconciliation) error {
	owners, err := tx.findAssignment(task, store.NewGroupAssignee(tx.instance.OwnerGroup))
	if err != nil {
		return err
	}
	if owners.isEmpty() {
		result.Waiting = append(result.Waiting, WaitingTask{
			Signature: tx.instance.Signature, Title: tx.instance.Title, StepName: tx.instance.StepName, GroupName: tx.instance.OwnerGroup,
		})
	}
	if task.Assignee == owners.assignee {
		return nil
	}
	result.MovedCount++
	return tx.transferTask(task, owners.narrowForTask(task), store.EntryReassigned, orphanedTaskComment)
}
