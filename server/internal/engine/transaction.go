package engine

import (
	"cmp"
	"context"
	"encoding/json"
	"fmt"
	"log/slog"
	"time"

	"countersign/internal/auth"
	"countersign/internal/store"
	"countersign/internal/workflow"
)

// systemActor appears in history for an action that no user took.
var systemActor = auth.Caller{DisplayName: "Countersign"}

// transaction is one atomic change to one instance.
type transaction struct {
	engine *Engine
	q      *store.Queries
	actor  auth.Caller
	now    time.Time

	instance *store.Instance
	version  *Version
	values   workflow.Values
	// tasks are the tasks of the current step when the instance was locked.
	tasks []*store.ViewedTask

	// affectedAssignees and notifications are published after the commit.
	affectedAssignees []store.Assignee
	notifications     []store.Notification
}

// write runs operation in a transaction, and publishes the change once it is committed.
func (e *Engine) write(ctx context.Context, actor auth.Caller, operation func(*transaction) error) error {
	var tx *transaction
	err := e.options.Store.Write(ctx, func(q *store.Queries) error {
		if err := q.ShareAssignments(); err != nil {
			return err
		}
		tx = e.newTransaction(q, actor)
		return operation(tx)
	})
	if err == nil && tx.instance != nil && e.options.Listener != nil {
		e.publishChange(ctx, tx)
	}
	return err
}

func (e *Engine) newTransaction(q *store.Queries, actor auth.Caller) *transaction {
	return &transaction{engine: e, q: q, actor: actor, now: e.getNow()}
}

// publishChange only logs a failure: the write is committed, and clients read it at their next sync.
func (e *Engine) publishChange(ctx context.Context, tx *transaction) {
	userIDs, err := e.options.Store.Read(ctx).ListAudienceIDs(tx.instance, tx.affectedAssignees, tx.now)
	if err != nil {
		slog.ErrorContext(ctx, "list the audience of a change", "instanceId", tx.instance.ID, "error", err)
	}
	e.options.Listener(Change{InstanceID: tx.instance.ID, UserIDs: userIDs, Notifications: tx.notifications})
}

func (tx *transaction) getViewer() store.Viewer {
	return store.Viewer{UserID: tx.actor.UserID, Now: tx.now}
}

// lockVisibleInstance loads an instance that the actor may see in full.
func (tx *transaction) lockVisibleInstance(instanceID string) error {
	instance, err := tx.q.LockInstance(instanceID)
	if err != nil {
		return store.ReplaceNotFound(err, errInstanceNotFound)
	}
	if canView, err := tx.q.CanViewInstance(tx.getViewer(), instanceID); err != nil || !canView {
		return cmp.Or[error](err, errInstanceNotFound)
	}
	return tx.loadInstance(&instance)
}

// lockTask loads the instance of a task. It returns the task, or nil if it is closed.
func (tx *transaction) lockTask(taskID string) (*store.ViewedTask, error) {
	instance, err := tx.q.LockTaskInstance(taskID)
	if err != nil {
		return nil, store.ReplaceNotFound(err, errTaskNotFound)
	}
	if err := tx.loadInstance(&instance); err != nil {
		return nil, err
	}
	return tx.findOpenTask(taskID), nil
}

// lockOwnTask is lockTask for an open task that the actor may answer now.
func (tx *transaction) lockOwnTask(taskID string) (*store.ViewedTask, error) {
	task, err := tx.lockTask(taskID)
	if err != nil {
		return nil, err
	}
	if task == nil || !task.IsAccessible {
		_, err := getOpenTask(tx.q, tx.getViewer(), taskID)
		return nil, cmp.Or[error](err, errTaskNotFound)
	}
	if task.ClaimedByID != "" && task.ClaimedByID != tx.actor.UserID && task.ClaimedByID != task.AbsentUserID {
		return nil, newTaskClaimedError(tx.q, &task.Task)
	}
	return task, nil
}

func (tx *transaction) loadInstance(instance *store.Instance) (err error) {
	tx.instance = instance
	if tx.version, tx.values, err = tx.engine.decodeInstance(tx.q, instance); err != nil {
		return err
	}
	tx.tasks, err = tx.q.ListCurrentStepTasks(tx.getViewer(), instance.ID)
	for _, task := range tx.tasks {
		tx.affectedAssignees = append(tx.affectedAssignees, task.Assignee)
	}
	return err
}

// decodeInstance returns the version and the unfiltered values of instance.
func (e *Engine) decodeInstance(q *store.Queries, instance *store.Instance) (*Version, workflow.Values, error) {
	var values workflow.Values
	if err := json.Unmarshal([]byte(instance.FieldValues), &values); err != nil {
		return nil, nil, fmt.Errorf("decode field_values of instance %s: %w", instance.ID, err)
	}
	version, err := e.getVersion(q, instance.VersionID)
	return version, values, err
}

func (tx *transaction) findOpenTask(taskID string) *store.ViewedTask {
	for _, task := range tx.tasks {
		if task.ID == taskID && task.IsOpen() {
			return task
		}
	}
	return nil
}

func (tx *transaction) listOpenTasks() []*store.Task {
	var tasks []*store.Task
	for _, task := range tx.tasks {
		if task.IsOpen() {
			tasks = append(tasks, &task.Task)
		}
	}
	return tasks
}

// closeTask records the actor's answer. pathID is "" for a task that closes without one.
func (tx *transaction) closeTask(task *store.Task, pathID string) error {
	task.ClosedAt, task.ClosedByID, task.PathID = &tx.now, tx.actor.UserID, pathID
	return tx.q.CloseTask(task)
}

func (tx *transaction) closeOpenTasks() error {
	for _, task := range tx.listOpenTasks() {
		if err := tx.closeTask(task, ""); err != nil {
			return err
		}
	}
	return nil
}

// recordEntry stores the instance, appends entry to its history, and makes the actor a participant.
func (tx *transaction) recordEntry(entry store.HistoryEntry) error {
	tx.instance.EntryCount++
	saveInstance := tx.q.UpdateInstance
	if entry.Kind == store.EntryStarted {
		saveInstance = tx.q.CreateInstance
	}
	if err := saveInstance(tx.instance); err != nil {
		return err
	}
	entry.InstanceID, entry.Number, entry.CreatedAt = tx.instance.ID, tx.instance.EntryCount, tx.now
	entry.ActorID, entry.ActorName = tx.actor.UserID, tx.actor.DisplayName
	if err := tx.q.CreateHistoryEntry(&entry); err != nil || entry.ActorID == "" {
		return err
	}
	return tx.q.AddParticipant(tx.instance, entry.ActorID)
}

func (tx *transaction) emitEvent(eventType store.InstanceEventType) error {
	if !tx.engine.options.EmitsEvents {
		return nil
	}
	return tx.q.CreateInstanceEvent(&store.InstanceEvent{
		ID: store.NewID(), InstanceID: tx.instance.ID, Type: eventType, CreatedAt: tx.now,
		Title: tx.instance.Title, Status: tx.instance.Status, StepID: tx.instance.StepID,
		EndedAt: tx.instance.EndedAt, FieldValues: tx.instance.FieldValues,
	})
}
