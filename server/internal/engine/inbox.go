package engine

import (
	"cmp"
	"context"
	"time"

	"countersign/internal/auth"
	"countersign/internal/store"
)

// DueFilter narrows an inbox by due date.
type DueFilter string

// The filters, as the HTTP API names them. Any other value selects all tasks.
const (
	FilterOverdue  DueFilter = "overdue"
	FilterDueToday DueFilter = "dueToday"
)

// InboxRequest selects a page of the caller's open tasks.
type InboxRequest struct {
	PageRequest
	Filter DueFilter
	Query  string
	// Location decides when today ends. Nil is UTC.
	Location      *time.Location
	IncludeDetail bool
}

// Inbox is a page of tasks with the counts of the whole inbox.
type Inbox struct {
	Page[Task]
	store.InboxCounts
}

// Task is an open task as one of its holders sees it.
type Task struct {
	*store.Task
	Version    *Version
	IsOverdue  bool
	ClaimedBy  *Person
	OnBehalfOf *Person
	// Detail is nil unless it was requested.
	Detail *TaskDetail
}

// ListTasks returns caller's open tasks, earliest due first.
func (e *Engine) ListTasks(ctx context.Context, caller auth.Caller, request InboxRequest) (Inbox, error) {
	after, err := decodeCursor(request.Cursor)
	if err != nil {
		return Inbox{}, err
	}
	viewer := e.newViewer(caller)
	location := cmp.Or(request.Location, time.UTC)
	dayEnd := GetDayStart(viewer.Now.In(location), 1, location)
	filter := store.InboxFilter{Query: request.Query, After: after, Limit: request.getLimit() + 1}
	switch request.Filter {
	case FilterOverdue:
		filter.DueBefore = viewer.Now
	case FilterDueToday:
		filter.DueFrom, filter.DueBefore = viewer.Now, dayEnd
	}

	q := e.options.Store.Read(ctx)
	counts, assignees, err := q.CountInboxTasks(viewer, dayEnd)
	if err != nil {
		return Inbox{}, err
	}
	filter.Assignees = assignees
	rows, err := q.ListInboxTasks(viewer, filter)
	if err != nil {
		return Inbox{}, err
	}
	page := cutPage(rows, request.PageRequest, func(row store.ViewedTask) store.Position {
		return store.Position{Time: row.DueAt, ID: row.ID}
	})
	tasks, err := e.describeTasks(q, viewer, page.Items)
	if err == nil && request.IncludeDetail {
		tasks, err = e.addTaskDetails(q, caller, viewer, tasks)
	}
	return Inbox{Page: Page[Task]{Items: tasks, NextCursor: page.NextCursor}, InboxCounts: counts}, err
}

// GetTask returns one of caller's open tasks with its detail.
func (e *Engine) GetTask(ctx context.Context, caller auth.Caller, taskID string) (Task, error) {
	q, viewer := e.options.Store.Read(ctx), e.newViewer(caller)
	row, err := getOpenTask(q, viewer, taskID)
	if err != nil {
		return Task{}, err
	}
	tasks, err := e.describeTasks(q, viewer, []store.ViewedTask{row})
	if err != nil {
		return Task{}, err
	}
	if tasks, err = e.addTaskDetails(q, caller, viewer, tasks); err != nil {
		return Task{}, err
	}
	if len(tasks) == 0 {
		_, err := getOpenTask(q, viewer, taskID)
		return Task{}, cmp.Or[error](err, errTaskNotFound)
	}
	return tasks[0], nil
}

func (e *Engine) describeTasks(q *store.Queries, viewer store.Viewer, rows []store.ViewedTask) ([]Task, error) {
	userIDs := make([]string, 0, 2*len(rows))
	for index := range rows {
		userIDs = append(userIDs, rows[index].ClaimedByID, rows[index].AbsentUserID)
	}
	users, err := q.GetUserSummaries(userIDs)
	if err != nil {
		return nil, err
	}
	tasks := make([]Task, len(rows))
	for index := range rows {
		row := &rows[index]
		version, err := e.getVersion(q, row.VersionID)
		if err != nil {
			return nil, err
		}
		tasks[index] = Task{
			Task:       &row.Task,
			Version:    version,
			IsOverdue:  row.DueAt.Before(viewer.Now),
			ClaimedBy:  userIndex(users).findPerson(row.ClaimedByID),
			OnBehalfOf: userIndex(users).findPerson(row.AbsentUserID),
		}
	}
	return tasks, nil
}
