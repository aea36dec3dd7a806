package httpapi

import (
	"context"

	openapitypes "github.com/oapi-codegen/runtime/types"

	"countersign/internal/auth"
	"countersign/internal/engine"
	"countersign/internal/httpapi/api"
)

func (h *handlers) GetAbsence(ctx context.Context, _ api.GetAbsenceRequestObject) (api.GetAbsenceResponseObject, error) {
	ctx, caller := unwrapContext(ctx)
	setting, err := h.loadAbsenceSetting(ctx, caller)
	return api.GetAbsence200JSONResponse(setting), err
}

func (h *handlers) SetAbsence(ctx context.Context, request api.SetAbsenceRequestObject) (api.SetAbsenceResponseObject, error) {
	ctx, caller := unwrapContext(ctx)
	body := request.Body
	location, err := parseTimeZone(body.TimeZone)
	if err != nil {
		return nil, err
	}
	if err := h.Engine.SetAbsence(ctx, caller, engine.Absence{
		Substitute: engine.Person{ID: body.SubstituteID},
		StartsOn:   body.StartsOn.Time,
		EndsOn:     body.EndsOn.Time,
		Location:   location,
	}); err != nil {
		return nil, err
	}
	setting, err := h.loadAbsenceSetting(ctx, caller)
	return api.SetAbsence200JSONResponse(setting), err
}

func (h *handlers) DeleteAbsence(ctx context.Context, _ api.DeleteAbsenceRequestObject) (api.DeleteAbsenceResponseObject, error) {
	ctx, caller := unwrapContext(ctx)
	return api.DeleteAbsence204Response{}, h.Engine.DeleteAbsence(ctx, caller)
}

func (h *handlers) loadAbsenceSetting(ctx context.Context, caller auth.Caller) (api.AbsenceSetting, error) {
	absence, err := h.Engine.GetAbsence(ctx, caller)
	if err != nil || absence == nil {
		return api.AbsenceSetting{}, err
	}
	return api.AbsenceSetting{Absence: &api.Absence{
		Substitute: renderPerson(absence.Substitute),
		StartsOn:   openapitypes.Date{Time: absence.StartsOn},
		EndsOn:     openapitypes.Date{Time: absence.EndsOn},
		TimeZone:   absence.Location.String(),
	}}, nil
}
