package engine

import (
	"context"
	"slices"
	"time"

	"countersign/internal/auth"
	"countersign/internal/store"
	"countersign/internal/workflow"
)

// InstanceDetail is an instance with everything in it that one viewer may see.
type InstanceDetail struct {
	Instance
	Fields        []*workflow.Field
	Values        workflow.Values
	People        []Person
	Attachments   []store.Attachment
	OpenTasks     []OpenTask
	Approvals     []Approval
	Comments      []Comment
	UpcomingSteps []*workflow.Step
	Diagram       Diagram
	CanComment    bool
	CanWithdraw   bool
	// CanManage covers cancelling and reassigning.
	CanManage     bool
	CanStartAgain bool
}

// OpenTask says who holds a task of the current step.
type OpenTask struct {
	ID           string
	IsGroupTask  bool
	AssigneeName string
	ClaimedBy    *Person
	ReceivedAt   time.Time
	DueAt        time.Time
}

// instanceSource holds the unfiltered data behind an InstanceDetail.
type instanceSource struct {
	row     *store.Instance
	version *Version
	current CurrentDefinition
	values  workflow.Values
	entries []store.HistoryEntry
}

// GetInstance returns an instance in full, or as far as caller's reports show it.
func (e *Engine) GetInstance(ctx context.Context, caller auth.Caller, instanceID string) (InstanceDetail, error) {
	q, viewer := e.options.Store.Read(ctx), e.newViewer(caller)
	source, err := e.loadInstanceSource(q, instanceID)
	if err != nil {
		return InstanceDetail{}, err
	}
	canView, err := q.CanViewInstance(viewer, instanceID)
	if err != nil {
		return InstanceDetail{}, err
	}
	var detail InstanceDetail
	if canView {
		detail, err = buildFullDetail(q, caller, viewer, source)
	} else {
		detail, err = buildReportDetail(q, caller, source)
	}
	if err != nil {
		return InstanceDetail{}, err
	}
	detail.Diagram = buildDiagram(source.version, source.row, source.entries)
	if source.row.Status == StatusActive {
		detail.UpcomingSteps = source.version.ListUpcomingSteps(source.row.StepID, detail.Values)
	}
	return detail, nil
}

func (e *Engine) loadInstanceSource(q *store.Queries, instanceID string) (source instanceSource, err error) {
	row, err := q.GetInstance(instanceID)
	if err != nil {
		return source, store.ReplaceNotFound(err, errInstanceNotFound)
	}
	source.row = &row
	if source.version, source.values, err = e.decodeInstance(q, &row); err != nil {
		return source, err
	}
	if source.current, err = e.getCurrentDefinition(q, row.DefinitionID); err != nil {
		return source, err
	}
	entries, err := q.ListHistory(instanceID)
	// An entry that was committed after the row was read does not match the row.
	source.entries = slices.DeleteFunc(entries, func(entry store.HistoryEntry) bool { return entry.Number > row.EntryCount })
	return source, err
}

func buildFullDetail(q *store.Queries, caller auth.Caller, viewer store.Viewer, source instanceSource) (InstanceDetail, error) {
	row, version := source.row, source.version
	stepTasks, err := q.ListCurrentStepTasks(viewer, row.ID)
	if err != nil {
		return InstanceDetail{}, err
	}
	attachments, err := q.ListInstanceAttachments([]string{row.ID})
	if err != nil {
		return InstanceDetail{}, err
	}
	comments, err := q.ListComments(row.ID)
	if err != nil {
		return InstanceDetail{}, err
	}
	history := make([]Entry, len(source.entries))
	for index, entry := range source.entries {
		if history[index], err = describeEntry(version, entry, caller.Groups); err != nil {
			return InstanceDetail{}, err
		}
	}
	values := version.FilterValues(caller.Groups, source.values)
	personIDs := listPersonIDs(version, values, history...)
	userIDs := slices.Concat([]string{row.InitiatorID}, personIDs, listTaskUserIDs(stepTasks))
	for _, comment := range comments {
		userIDs = append(userIDs, comment.AuthorID)
	}
	users, err := q.GetUserSummaries(userIDs)

	isActive := row.Status == StatusActive
	detail := InstanceDetail{
		Instance:      describeInstance(version, row, values, stepTasks, users),
		Fields:        filterFields(version, func(field *workflow.Field) bool { return field.CanView(caller.Groups) }),
		Values:        values,
		People:        userIndex(users).listPeople(personIDs),
		Attachments:   filterAttachments(version, values, attachments),
		OpenTasks:     describeOpenTasks(stepTasks, users),
		Approvals:     listApprovals(version, stepTasks, users),
		Comments:      describeComments(comments, users),
		CanComment:    true,
		CanWithdraw:   isActive && isInitiator(caller, row),
		CanManage:     isActive && isOwner(caller, row),
		CanStartAgain: !source.current.IsRetired && source.current.CanStart(caller.Groups),
	}
	detail.History = history
	return detail, err
}

// buildReportDetail returns the columns of caller's reports and the steps taken.
func buildReportDetail(q *store.Queries, caller auth.Caller, source instanceSource) (InstanceDetail, error) {
	var columns []string
	for _, report := range source.current.Reports {
		if report.CanView(caller.Groups) {
			columns = append(columns, report.Columns...)
		}
	}
	if len(columns) == 0 {
		return InstanceDetail{}, errInstanceNotFound
	}
	version := source.version
	fields := filterFields(version, func(field *workflow.Field) bool {
		// A report shows only the size of an attachment or table field.
		hasCell := slices.Contains(columns, field.Key) && field.Type != workflow.FieldAttachment && field.Type != workflow.FieldTable
		currentField := source.current.FindField(field.Key)
		return hasCell && field.CanView(caller.Groups) && currentField != nil && currentField.CanView(caller.Groups)
	})
	values := make(workflow.Values, len(fields))
	for _, field := range fields {
		if value, hasValue := source.values[field.Key]; hasValue {
			values[field.Key] = value
		}
	}
	personIDs := listPersonIDs(version, values)
	users, err := q.GetUserSummaries(append([]string{source.row.InitiatorID}, personIDs...))

	instance := describeInstance(version, source.row, values, nil, users)
	instance.Title = version.FormatTitle(values)
	instance.History = summarizeHistory(version, source.entries)
	return InstanceDetail{Instance: instance, Fields: fields, Values: values, People: userIndex(users).listPeople(personIDs)}, err
}

func filterFields(version *Version, isIncluded func(*workflow.Field) bool) []*workflow.Field {
	return slices.DeleteFunc(slices.Clone(version.Fields), func(field *workflow.Field) bool { return !isIncluded(field) })
}

func describeOpenTasks(stepTasks []*store.ViewedTask, users userIndex) []OpenTask {
	var openTasks []OpenTask
	for _, task := range stepTasks {
		if task.IsOpen() {
			openTasks = append(openTasks, OpenTask{
				ID: task.ID, IsGroupTask: task.Assignee.GetGroupName() != "", AssigneeName: users.getAssigneeName(task.Assignee),
				ClaimedBy: users.findPerson(task.ClaimedByID), ReceivedAt: task.ReceivedAt, DueAt: task.DueAt,
			})
		}
	}
	return openTasks
}

func describeComments(rows []store.Comment, users userIndex) []Comment {
	comments := make([]Comment, len(rows))
	for index, row := range rows {
		comments[index] = Comment{ID: row.ClientID, Author: users.getPerson(row.AuthorID), Text: row.Text, CreatedAt: row.CreatedAt}
	}
	return comments
}
