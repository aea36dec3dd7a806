package engine

import (
	"countersign/internal/problem"
	"countersign/internal/store"
)

// getMissingTaskError returns the refusal for a task that is not among the instance's open tasks.
func (tx *transaction) getMissingTaskError(taskID string) error {
	task, err := tx.q.GetTask(tx.getViewer(), taskID)
	if err != nil {
		return store.ReplaceNotFound(err, errTaskNotFound)
	}
	if task.InstanceID != tx.instance.ID {
		return errTaskNotFound
	}
	return newTaskClosedError(tx.q, &task.Task)
}

// getOpenTask returns an open task that viewer may answer, or the reason why there is none.
func getOpenTask(q *store.Queries, viewer store.Viewer, taskID string) (store.ViewedTask, error) {
	task, err := q.GetTask(viewer, taskID)
	switch {
	case err != nil:
		return store.ViewedTask{}, store.ReplaceNotFound(err, errTaskNotFound)
	case !task.IsAccessible && task.ClosedByID != viewer.UserID && task.Assignee.GetUserID() != viewer.UserID:
		return store.ViewedTask{}, errTaskNotFound
	case !task.IsOpen():
		return store.ViewedTask{}, newTaskClosedError(q, &task.Task)
	}
	return task, nil
}

func newTaskClosedError(q *store.Queries, task *store.Task) error {
	closer, err := q.GetUser(task.ClosedByID)
	if err != nil {
		return err
	}
	verb := "completed"
	if task.PathID == "" {
		verb = "closed"
	}
	return problem.Newf(problem.CodeTaskClosed, "%s already %s this task on %s.",
		closer.DisplayName, verb, task.ClosedAt.Format("2 Jan 2006 at 15:04 MST"))
}

func newTaskClaimedError(q *store.Queries, task *store.Task) error {
	claimant, err := q.GetUser(task.ClaimedByID)
	if err != nil {
		return err
	}
	return problem.Newf(problem.CodeTaskClaimed, "%s has claimed this task. Ask them to release it.", claimant.DisplayName)
}
