package httpapi

import (
	"context"

	"countersign/internal/auth"
	"countersign/internal/engine"
	"countersign/internal/httpapi/api"
)

func (h *handlers) ListTasks(ctx context.Context, request api.ListTasksRequestObject) (api.ListTasksResponseObject, error) {
	ctx, caller := unwrapContext(ctx)
	parameters := request.Params
	location, err := parseTimeZone(getValue(parameters.TimeZone))
	if err != nil {
		return nil, err
	}
	inbox, err := h.Engine.ListTasks(ctx, caller, engine.InboxRequest{
		PageRequest:   newPageRequest(parameters.Cursor, parameters.Limit),
		Filter:        engine.DueFilter(getValue(parameters.Filter)),
		Query:         getValue(parameters.Query),
		Location:      location,
		IncludeDetail: parameters.Include != nil,
	})
	if err != nil {
		return nil, err
	}
	return newConditionalResponse(parameters.IfNoneMatch, api.TaskPage{
		Items:         mapItems(inbox.Items, renderTask),
		NextCursor:    omitZero(inbox.NextCursor),
		TotalCount:    inbox.TotalCount,
		OverdueCount:  inbox.OverdueCount,
		DueTodayCount: inbox.DueTodayCount,
	})
}

func (h *handlers) GetTask(ctx context.Context, request api.GetTaskRequestObject) (api.GetTaskResponseObject, error) {
	ctx, caller := unwrapContext(ctx)
	task, err := h.loadTask(ctx, caller, request.ID)
	return api.GetTask200JSONResponse(task), err
}

func (h *handlers) ClaimTask(ctx context.Context, request api.ClaimTaskRequestObject) (api.ClaimTaskResponseObject, error) {
	ctx, caller := unwrapContext(ctx)
	if err := h.Engine.ClaimTask(ctx, caller, request.ID); err != nil {
		return nil, err
	}
	task, err := h.loadTask(ctx, caller, request.ID)
	return api.ClaimTask200JSONResponse(task), err
}

func (h *handlers) ReleaseTask(ctx context.Context, request api.ReleaseTaskRequestObject) (api.ReleaseTaskResponseObject, error) {
	ctx, caller := unwrapContext(ctx)
	if err := h.Engine.ReleaseTask(ctx, caller, request.ID); err != nil {
		return nil, err
	}
	task, err := h.loadTask(ctx, caller, request.ID)
	return api.ReleaseTask200JSONResponse(task), err
}

func (h *handlers) loadTask(ctx context.Context, caller auth.Caller, taskID string) (api.Task, error) {
	task, err := h.Engine.GetTask(ctx, caller, taskID)
	if err != nil {
		return api.Task{}, err
	}
	return renderTask(task), nil
}

func (h *handlers) DelegateTask(ctx context.Context, request api.DelegateTaskRequestObject) (api.DelegateTaskResponseObject, error) {
	ctx, caller := unwrapContext(ctx)
	body := request.Body
	transfer := engine.Transfer{ID: body.ID, TaskID: request.ID, UserID: body.UserID, Comment: getValue(body.Note)}
	return api.DelegateTask204Response{}, h.Engine.DelegateTask(ctx, caller, transfer)
}

func (h *handlers) CreateSubmission(ctx context.Context, request api.CreateSubmissionRequestObject) (api.CreateSubmissionResponseObject, error) {
	ctx, caller := unwrapContext(ctx)
	body := request.Body
	result, err := h.Engine.Submit(ctx, caller, engine.Submission{
		ID:            body.ID,
		DefinitionID:  body.DefinitionID,
		TaskID:        getValue(body.TaskID),
		PathID:        body.PathID,
		Values:        body.Values,
		AttachmentIDs: getValue(body.AttachmentIds),
		Comment:       getValue(body.Comment),
		ReauthToken:   getValue(body.ReauthToken),
	})
	return api.CreateSubmission201JSONResponse{
		InstanceID: result.InstanceID,
		Signature:  result.Signature,
		Status:     api.InstanceStatus(result.Status),
	}, err
}

func renderTask(task engine.Task) api.Task {
	step := task.Version.FindStep(task.StepID)
	rendered := api.Task{
		ID:            task.ID,
		InstanceID:    task.InstanceID,
		DefinitionID:  task.Version.ID,
		Signature:     task.Signature,
		Title:         task.Title,
		WorkflowName:  task.Version.Name,
		StepID:        step.ID,
		StepName:      step.Name,
		Icon:          omitZero(task.Version.Icon),
		DueAt:         renderDueAt(task.DueAt),
		IsOverdue:     task.IsOverdue,
		ReceivedAt:    task.ReceivedAt,
		InitiatorName: task.InitiatorName,
		GroupName:     omitZero(task.Assignee.GetGroupDisplayName()),
		ClaimedBy:     renderOptionalPerson(task.ClaimedBy),
		OnBehalfOf:    renderOptionalPerson(task.OnBehalfOf),
	}
	if task.Currency != "" {
		rendered.Amount = &api.MoneyAmount{Value: task.Amount, Currency: task.Currency}
	}
	if detail := task.Detail; detail != nil {
		rendered.Form = new(renderForm(task.Version, step, detail.Fields))
		rendered.Values = &detail.Values
		rendered.Attachments = new(mapItems(detail.Attachments, renderAttachment))
		rendered.People = new(mapItems(detail.People, renderPerson))
		rendered.StartedAt = &detail.StartedAt
		rendered.Progress = new(renderProgress(detail.Progress))
		rendered.Actions = &api.TaskActions{CanClaim: detail.CanClaim, CanRelease: detail.CanRelease, CanDelegate: detail.CanDelegate}
		rendered.Approvals = omitEmpty(mapItems(detail.Approvals, renderApproval))
		rendered.LastEntry = new(renderEntry(detail.LastEntry))
	}
	return rendered
}
