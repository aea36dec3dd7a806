package httpapi

import (
	"context"

	"countersign/internal/engine"
	"countersign/internal/httpapi/api"
	"countersign/internal/store"
	"countersign/internal/workflow"
)

func (h *handlers) ListInstances(ctx context.Context, request api.ListInstancesRequestObject) (api.ListInstancesResponseObject, error) {
	ctx, caller := unwrapContext(ctx)
	parameters := request.Params
	page, err := h.Engine.ListInstances(ctx, caller, engine.InstancesRequest{
		PageRequest: newPageRequest(parameters.Cursor, parameters.Limit),
		Scope:       store.InstanceScope(getValue(parameters.Scope)),
		Code:        getValue(parameters.Code),
		Status:      string(getValue(parameters.Status)),
		Query:       getValue(parameters.Query),
	})
	return api.ListInstances200JSONResponse{Items: mapItems(page.Items, renderInstance), NextCursor: omitZero(page.NextCursor)}, err
}

func (h *handlers) GetInstance(ctx context.Context, request api.GetInstanceRequestObject) (api.GetInstanceResponseObject, error) {
	ctx, caller := unwrapContext(ctx)
	detail, err := h.Engine.GetInstance(ctx, caller, request.ID)
	if err != nil {
		return nil, err
	}
	return api.GetInstance200JSONResponse(renderInstanceDetail(detail)), nil
}

func (h *handlers) CreateComment(ctx context.Context, request api.CreateCommentRequestObject) (api.CreateCommentResponseObject, error) {
	ctx, caller := unwrapContext(ctx)
	comment, err := h.Engine.AddComment(ctx, caller, engine.Remark{ID: request.Body.ID, InstanceID: request.ID, Text: request.Body.Text})
	return api.CreateComment201JSONResponse(renderComment(comment)), err
}

func (h *handlers) WithdrawInstance(ctx context.Context, request api.WithdrawInstanceRequestObject) (api.WithdrawInstanceResponseObject, error) {
	ctx, caller := unwrapContext(ctx)
	remark := engine.Remark{ID: request.Body.ID, InstanceID: request.ID, Text: request.Body.Reason}
	return api.WithdrawInstance204Response{}, h.Engine.WithdrawInstance(ctx, caller, remark)
}

func (h *handlers) CancelInstance(ctx context.Context, request api.CancelInstanceRequestObject) (api.CancelInstanceResponseObject, error) {
	ctx, caller := unwrapContext(ctx)
	remark := engine.Remark{ID: request.Body.ID, InstanceID: request.ID, Text: request.Body.Reason}
	return api.CancelInstance204Response{}, h.Engine.CancelInstance(ctx, caller, remark)
}

func (h *handlers) ReassignTask(ctx context.Context, request api.ReassignTaskRequestObject) (api.ReassignTaskResponseObject, error) {
	ctx, caller := unwrapContext(ctx)
	body := request.Body
	transfer := engine.Transfer{ID: body.ID, TaskID: body.TaskID, UserID: body.UserID, Comment: body.Reason}
	return api.ReassignTask204Response{}, h.Engine.ReassignTask(ctx, caller, request.ID, transfer)
}

func renderInstance(instance engine.Instance) api.WorkflowInstance {
	return api.WorkflowInstance{
		ID:           instance.ID,
		DefinitionID: instance.Version.ID,
		Signature:    instance.Signature,
		Title:        instance.Title,
		WorkflowName: instance.Version.Name,
		Icon:         omitZero(instance.Version.Icon),
		CurrentStep:  instance.StepName,
		Status:       api.InstanceStatus(instance.Status),
		StartedAt:    instance.StartedAt,
		EndedAt:      instance.EndedAt,
		Initiator:    renderPerson(instance.Initiator),
		Progress:     renderProgress(instance.Progress),
		HolderName:   omitZero(instance.HolderName),
		TaskID:       omitZero(instance.TaskID),
		History:      mapItems(instance.History, renderEntry),
	}
}

func renderInstanceDetail(detail engine.InstanceDetail) api.InstanceDetail {
	summary := renderInstance(detail.Instance)
	return api.InstanceDetail{
		ID: summary.ID, DefinitionID: summary.DefinitionID, Signature: summary.Signature, Title: summary.Title,
		WorkflowName: summary.WorkflowName, Icon: summary.Icon, CurrentStep: summary.CurrentStep, Status: summary.Status,
		StartedAt: summary.StartedAt, EndedAt: summary.EndedAt, Initiator: summary.Initiator, Progress: summary.Progress,
		HolderName: summary.HolderName, TaskID: summary.TaskID, History: summary.History,

		Fields: mapItems(detail.Fields, func(field *workflow.Field) api.FormField {
			return renderField(workflow.FormField{Field: field, ReadOnly: true})
		}),
		Values:        detail.Values,
		People:        mapItems(detail.People, renderPerson),
		Attachments:   mapItems(detail.Attachments, renderAttachment),
		Assignees:     mapItems(detail.OpenTasks, renderAssignee),
		Approvals:     mapItems(detail.Approvals, renderApproval),
		Comments:      mapItems(detail.Comments, renderComment),
		UpcomingSteps: mapItems(detail.UpcomingSteps, func(step *workflow.Step) string { return step.Name }),
		Diagram: api.WorkflowDiagram{
			Nodes: mapItems(detail.Diagram.Nodes, renderDiagramNode),
			Edges: mapItems(detail.Diagram.Edges, renderDiagramEdge),
		},
		Actions: api.InstanceActions{
			CanComment:    detail.CanComment,
			CanWithdraw:   detail.CanWithdraw,
			CanCancel:     detail.CanManage,
			CanReassign:   detail.CanManage,
			CanStartAgain: detail.CanStartAgain,
		},
	}
}

func renderAssignee(task engine.OpenTask) api.InstanceAssignee {
	kind := api.InstanceAssigneeKindUser
	if task.IsGroupTask {
		kind = api.InstanceAssigneeKindGroup
	}
	return api.InstanceAssignee{
		TaskID:    task.ID,
		Kind:      kind,
		Name:      task.AssigneeName,
		Since:     task.ReceivedAt,
		DueAt:     renderDueAt(task.DueAt),
		ClaimedBy: renderOptionalPerson(task.ClaimedBy),
	}
}

func renderComment(comment engine.Comment) api.InstanceComment {
	return api.InstanceComment{ID: comment.ID, Author: renderPerson(comment.Author), Text: comment.Text, At: comment.CreatedAt}
}

func renderDiagramNode(node engine.DiagramNode) api.DiagramNode {
	return api.DiagramNode{
		ID:        node.ID,
		Name:      node.Name,
		EndStatus: omitZero(api.InstanceStatus(node.EndStatus)),
		State:     api.DiagramNodeState(node.State),
	}
}

func renderDiagramEdge(edge engine.DiagramEdge) api.DiagramEdge {
	return api.DiagramEdge{From: edge.From, To: edge.To, Name: edge.Name, IsTaken: edge.IsTaken}
}
