package httpapi

import (
	"context"

	"github.com/shopspring/decimal"

	"countersign/internal/engine"
	"countersign/internal/httpapi/api"
	"countersign/internal/workflow"
)

func (h *handlers) ListDefinitions(ctx context.Context, request api.ListDefinitionsRequestObject) (api.ListDefinitionsResponseObject, error) {
	ctx, caller := unwrapContext(ctx)
	parameters := request.Params
	page, err := h.Engine.ListAvailableDefinitions(ctx, newPageRequest(parameters.Cursor, parameters.Limit))
	if err != nil {
		return nil, err
	}
	items := mapItems(page.Items, func(definition engine.CurrentDefinition) api.WorkflowDefinition {
		return renderDefinition(definition.Version, caller.Groups, parameters.Include != nil)
	})
	return newConditionalResponse(parameters.IfNoneMatch, api.WorkflowDefinitionPage{Items: items, NextCursor: omitZero(page.NextCursor)})
}

func (h *handlers) GetStartForm(ctx context.Context, request api.GetStartFormRequestObject) (api.GetStartFormResponseObject, error) {
	ctx, caller := unwrapContext(ctx)
	version, err := h.Engine.GetStartableVersion(ctx, caller, request.DefinitionID)
	if err != nil {
		return nil, err
	}
	return api.GetStartForm200JSONResponse(renderStartForm(version, caller.Groups)), nil
}

func renderDefinition(version *engine.Version, groups []string, includeForm bool) api.WorkflowDefinition {
	rendered := api.WorkflowDefinition{
		ID:              version.ID,
		Version:         version.Number,
		Name:            version.Name,
		ApplicationName: version.Application,
		Description:     omitZero(version.Description),
		Icon:            omitZero(version.Icon),
		CanStart:        version.CanStart(groups),
	}
	if version.Scan != nil {
		rendered.ScanPattern, rendered.ScanFieldKey = &version.Scan.Pattern, &version.Scan.Field
	}
	if includeForm && rendered.CanStart {
		rendered.Form = new(renderStartForm(version, groups))
	}
	return rendered
}

func renderStartForm(version *engine.Version, groups []string) api.Form {
	step := version.GetStartStep()
	return renderForm(version, step, version.BuildForm(step, groups, nil))
}

func renderForm(version *engine.Version, step *workflow.Step, fields []workflow.FormField) api.Form {
	return api.Form{
		Fields:        mapItems(fields, renderField),
		Paths:         mapItems(step.Paths, renderPath),
		TitleFieldKey: omitZero(version.TitleField),
	}
}

func renderPath(path *workflow.Path) api.Path {
	return api.Path{
		ID:                 path.ID,
		Name:               path.Name,
		RequiresReauth:     path.RequiresReauth,
		RequiresValidation: path.RequiresValidation,
		RequiresComment:    path.RequiresComment,
		Style:              api.PathStyle(path.Style),
	}
}

func renderField(field workflow.FormField) api.FormField {
	rendered := api.FormField{
		Key:           field.Key,
		Label:         field.Label,
		Type:          api.FieldType(field.Type),
		Required:      field.Required,
		ReadOnly:      field.ReadOnly,
		Options:       omitEmpty(field.Options),
		MaxLength:     field.MaxLength,
		Multiline:     omitZero(field.Multiline),
		Pattern:       omitZero(field.Pattern),
		Min:           renderBound(field.Min),
		Max:           renderBound(field.Max),
		DecimalPlaces: field.DecimalPlaces,
		Currency:      omitZero(field.Currency),
		HelpText:      omitZero(field.HelpText),
		Product:       omitEmpty(field.Product),
		Sum:           omitZero(field.Sum),
		Columns: omitEmpty(mapItems(field.Columns, func(column *workflow.Field) api.FormField {
			isReadOnly := field.ReadOnly || column.IsComputed()
			return renderField(workflow.FormField{Field: column, Required: column.Required && !isReadOnly, ReadOnly: isReadOnly})
		})),
	}
	if field.VisibleWhen != nil {
		rendered.VisibleWhen = new(renderCondition(field.VisibleWhen))
	}
	return rendered
}

func renderBound(bound *decimal.Decimal) *float64 {
	if bound == nil {
		return nil
	}
	return new(bound.InexactFloat64())
}

func renderCondition(condition *workflow.Condition) api.Condition {
	return api.Condition{
		Field:    omitZero(condition.Field),
		Operator: omitZero(api.ConditionOperator(condition.Operator)),
		Value:    omitEmpty(condition.Value),
		All:      omitEmpty(mapItems(condition.All, renderCondition)),
		Any:      omitEmpty(mapItems(condition.Any, renderCondition)),
	}
}
