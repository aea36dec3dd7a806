package engine

import (
	"slices"
	"time"

	"countersign/internal/auth"
	"countersign/internal/store"
	"countersign/internal/workflow"
)

// TaskDetail is what a client needs to show and answer a task offline.
type TaskDetail struct {
	Fields      []workflow.FormField
	Values      workflow.Values
	Attachments []store.Attachment
	People      []Person
	StartedAt   time.Time
	Progress    workflow.Progress
	Approvals   []Approval
	// LastEntry gave the task to its assignee.
	LastEntry   Entry
	CanClaim    bool
	CanRelease  bool
	CanDelegate bool

	personIDs []string
}

// taskSources holds the rows behind the details of a page of tasks, by instance id.
type taskSources struct {
	instances   map[string][]store.Instance
	entries     map[string][]store.HistoryEntry
	attachments map[string][]store.Attachment
	stepTasks   map[string][]*store.ViewedTask
}

// addTaskDetails makes the same number of queries for any number of tasks. It
// drops a task that left the inbox after the caller read it.
func (e *Engine) addTaskDetails(q *store.Queries, caller auth.Caller, viewer store.Viewer, tasks []Task) ([]Task, error) {
	if len(tasks) == 0 {
		return tasks, nil
	}
	sources, err := loadTaskSources(q, viewer, tasks)
	if err != nil {
		return nil, err
	}
	var userIDs []string
	for index, task := range tasks {
		if tasks[index].Detail, err = e.buildTaskDetail(q, caller, task, sources); err != nil {
			return nil, err
		}
		if detail := tasks[index].Detail; detail != nil {
			userIDs = append(append(userIDs, detail.personIDs...), listTaskUserIDs(sources.stepTasks[task.InstanceID])...)
		}
	}
	tasks = slices.DeleteFunc(tasks, func(task Task) bool { return task.Detail == nil })

	users, err := q.GetUserSummaries(userIDs)
	for _, task := range tasks {
		task.Detail.People = userIndex(users).listPeople(task.Detail.personIDs)
		task.Detail.Approvals = listApprovals(task.Version, sources.stepTasks[task.InstanceID], users)
	}
	return tasks, err
}

// loadTaskSources reads the tasks last: a task that is still open then shows
// that the rows before it belong to its step.
func loadTaskSources(q *store.Queries, viewer store.Viewer, tasks []Task) (taskSources, error) {
	taskIDs, instanceIDs := make([]string, len(tasks)), make([]string, len(tasks))
	for index, task := range tasks {
		taskIDs[index], instanceIDs[index] = task.ID, task.InstanceID
	}
	instances, err := q.ListInstancesByID(instanceIDs)
	if err != nil {
		return taskSources{}, err
	}
	entries, err := q.ListAssigningEntries(taskIDs)
	if err != nil {
		return taskSources{}, err
	}
	attachments, err := q.ListInstanceAttachments(instanceIDs)
	if err != nil {
		return taskSources{}, err
	}
	stepTasks, err := q.ListCurrentStepTasks(viewer, instanceIDs...)
	return taskSources{
		instances:   groupBy(instances, func(instance store.Instance) string { return instance.ID }),
		entries:     groupBy(entries, func(entry store.HistoryEntry) string { return entry.InstanceID }),
		attachments: groupBy(attachments, func(attachment store.Attachment) string { return *attachment.InstanceID }),
		stepTasks:   groupBy(stepTasks, func(task *store.ViewedTask) string { return task.InstanceID }),
	}, err
}

// buildTaskDetail returns nil if the caller no longer holds task.
func (e *Engine) buildTaskDetail(q *store.Queries, caller auth.Caller, task Task, sources taskSources) (*TaskDetail, error) {
	entryRow := sources.findAssigningEntry(task)
	if entryRow == nil {
		return nil, nil
	}
	instance := &sources.instances[task.InstanceID][0]
	version, storedValues, err := e.decodeInstance(q, instance)
	if err != nil {
		return nil, err
	}
	lastEntry, err := describeEntry(version, *entryRow, caller.Groups)
	if err != nil {
		return nil, err
	}
	step := version.FindStep(task.StepID)
	lastEntry.Changes = slices.DeleteFunc(lastEntry.Changes, func(change workflow.Change) bool {
		_, isOnForm := step.Fields[change.Key]
		return !isOnForm
	})
	values := version.FilterFormValues(step, caller.Groups, storedValues)
	isClaimedByCaller := task.ClaimedByID == caller.UserID
	return &TaskDetail{
		Fields:      version.BuildForm(step, caller.Groups, storedValues),
		Values:      values,
		Attachments: filterAttachments(version, values, sources.attachments[task.InstanceID]),
		StartedAt:   instance.StartedAt,
		Progress:    calculateProgress(version, instance, version.FilterValues(caller.Groups, storedValues)),
		LastEntry:   lastEntry,
		CanClaim:    task.Assignee.GetGroupName() != "" && task.ClaimedBy == nil && task.OnBehalfOf == nil,
		CanRelease:  isClaimedByCaller,
		CanDelegate: task.OnBehalfOf == nil && (task.ClaimedBy == nil || isClaimedByCaller),
		personIDs:   listPersonIDs(version, values, lastEntry),
	}, nil
}

// findAssigningEntry returns nil if task was closed or transferred while the sources were read.
func (s taskSources) findAssigningEntry(task Task) *store.HistoryEntry {
	for _, current := range s.stepTasks[task.InstanceID] {
		if current.ID != task.ID || !current.IsOpen() || !current.IsAccessible {
			continue
		}
		for _, entry := range s.entries[task.InstanceID] {
			if entry.Number == current.EntryNumber {
				return &entry
			}
		}
	}
	return nil
}
