package engine

import (
	"cmp"
	"context"
	"fmt"
	"strings"
	"time"

	"countersign/internal/auth"
	"countersign/internal/store"
	"countersign/internal/workflow"
)

// InstancesRequest selects a page of instances. An empty member is no filter.
type InstancesRequest struct {
	PageRequest
	Scope store.InstanceScope
	// Code replaces Scope with every visible instance that holds this scanned value.
	Code   string
	Status string
	Query  string
}

// Instance is an instance as one viewer sees it in a list.
type Instance struct {
	ID        string
	Version   *Version
	Signature string
	Title     string
	Status    string
	StepName  string
	Initiator Person
	StartedAt time.Time
	EndedAt   *time.Time
	Progress  workflow.Progress
	// HolderName says who holds the current step, or is "".
	HolderName string
	// TaskID is the viewer's open task, or "".
	TaskID  string
	History []Entry
}

// ListInstances returns instances that caller may see in full, newest first.
func (e *Engine) ListInstances(ctx context.Context, caller auth.Caller, request InstancesRequest) (Page[Instance], error) {
	after, err := decodeCursor(request.Cursor)
	if err != nil {
		return Page[Instance]{}, err
	}
	q, viewer := e.options.Store.Read(ctx), e.newViewer(caller)
	rows, err := q.ListInstances(viewer, store.InstanceFilter{
		Scope: request.Scope, Code: request.Code, Status: request.Status, Query: request.Query,
		After: after, Limit: request.getLimit() + 1,
	})
	if err != nil || len(rows) == 0 {
		return Page[Instance]{}, err
	}
	page := cutPage(rows, request.PageRequest, func(row store.Instance) store.Position {
		return store.Position{Time: row.StartedAt, ID: row.ID}
	})
	instances, err := e.describeInstances(q, caller, viewer, page.Items)
	return Page[Instance]{Items: instances, NextCursor: page.NextCursor}, err
}

// describeInstances makes the same number of queries for any number of rows.
func (e *Engine) describeInstances(q *store.Queries, caller auth.Caller, viewer store.Viewer, rows []store.Instance) ([]Instance, error) {
	instanceIDs, initiatorIDs := make([]string, len(rows)), make([]string, len(rows))
	for index, row := range rows {
		instanceIDs[index], initiatorIDs[index] = row.ID, row.InitiatorID
	}
	entries, err := q.ListHistorySummaries(instanceIDs)
	if err != nil {
		return nil, err
	}
	stepTasks, err := q.ListCurrentStepTasks(viewer, instanceIDs...)
	if err != nil {
		return nil, err
	}
	users, err := q.GetUserSummaries(append(initiatorIDs, listTaskUserIDs(stepTasks)...))
	if err != nil {
		return nil, err
	}
	entriesByInstance := groupBy(entries, func(entry store.HistoryEntry) string { return entry.InstanceID })
	tasksByInstance := groupBy(stepTasks, func(task *store.ViewedTask) string { return task.InstanceID })

	instances := make([]Instance, len(rows))
	for index, row := range rows {
		version, values, err := e.decodeInstance(q, &row)
		if err != nil {
			return nil, err
		}
		instances[index] = describeInstance(version, &row, version.FilterValues(caller.Groups, values), tasksByInstance[row.ID], users)
		instances[index].History = summarizeHistory(version, entriesByInstance[row.ID])
	}
	return instances, nil
}

// describeInstance fills everything but History.
func describeInstance(
	version *Version, row *store.Instance, visibleValues workflow.Values, stepTasks []*store.ViewedTask, users userIndex,
) Instance {
	instance := Instance{
		ID: row.ID, Version: version, Signature: row.Signature, Title: row.Title, Status: row.Status, StepName: row.StepName,
		Initiator: users.getPerson(row.InitiatorID), StartedAt: row.StartedAt, EndedAt: row.EndedAt,
		Progress: calculateProgress(version, row, visibleValues),
	}
	var holderNames []string
	for _, task := range stepTasks {
		if !task.IsOpen() {
			continue
		}
		holderNames = append(holderNames, cmp.Or(users[task.ClaimedByID].DisplayName, users.getAssigneeName(task.Assignee)))
		if task.IsAccessible {
			instance.TaskID = task.ID
		}
	}
	instance.HolderName = formatHolderNames(holderNames)
	return instance
}

func formatHolderNames(names []string) string {
	if len(names) > 2 {
		return fmt.Sprintf("%s and %d others", names[0], len(names)-1)
	}
	return strings.Join(names, " and ")
}

func summarizeHistory(version *Version, rows []store.HistoryEntry) []Entry {
	history := make([]Entry, len(rows))
	for index, row := range rows {
		history[index] = summarizeEntry(version, row)
	}
	return history
}
