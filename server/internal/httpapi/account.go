package httpapi

import (
	"context"

	"countersign/internal/httpapi/api"
	"countersign/internal/store"
)

func (h *handlers) GetProfile(ctx context.Context, _ api.GetProfileRequestObject) (api.GetProfileResponseObject, error) {
	ctx, caller := unwrapContext(ctx)
	hasPassword, err := h.Auth.HasPassword(ctx, caller)
	if err != nil {
		return nil, err
	}
	isWorkflowOwner, err := h.Engine.OwnsWorkflow(ctx, caller)
	if err != nil {
		return nil, err
	}
	return api.GetProfile200JSONResponse{
		ID:              caller.UserID,
		Email:           caller.Email,
		DisplayName:     caller.DisplayName,
		HasPassword:     hasPassword,
		IsWorkflowOwner: isWorkflowOwner,
	}, nil
}

func (h *handlers) ChangePassword(ctx context.Context, request api.ChangePasswordRequestObject) (api.ChangePasswordResponseObject, error) {
	clientAddress := getGinContext(ctx).ClientIP()
	ctx, caller := unwrapContext(ctx)
	err := h.Auth.ChangePassword(ctx, caller, request.Body.CurrentPassword, request.Body.NewPassword, clientAddress)
	return api.ChangePassword204Response{}, err
}

func (h *handlers) ListSessions(ctx context.Context, request api.ListSessionsRequestObject) (api.ListSessionsResponseObject, error) {
	ctx, caller := unwrapContext(ctx)
	beforeID, err := parseIDCursor(request.Params.Cursor)
	if err != nil {
		return nil, err
	}
	pageSize := getPageSize(request.Params.Limit)
	sessions, err := h.Auth.ListSessions(ctx, caller, beforeID, pageSize+1)
	if err != nil {
		return nil, err
	}
	sessions, nextCursor := splitPage(sessions, pageSize, func(session store.Session) string { return session.ID })
	items := mapItems(sessions, func(session store.Session) api.DeviceSession {
		return api.DeviceSession{
			ID:         session.ID,
			DeviceName: session.DeviceName,
			CreatedAt:  session.CreatedAt,
			LastUsedAt: session.LastUsedAt,
			IsCurrent:  session.ID == caller.SessionID,
		}
	})
	return api.ListSessions200JSONResponse{Items: items, NextCursor: nextCursor}, nil
}

func (h *handlers) DeleteSession(ctx context.Context, request api.DeleteSessionRequestObject) (api.DeleteSessionResponseObject, error) {
	ctx, caller := unwrapContext(ctx)
	return api.DeleteSession204Response{}, h.Auth.EndSession(ctx, caller, request.ID)
}

func (h *handlers) ListPeople(ctx context.Context, request api.ListPeopleRequestObject) (api.ListPeopleResponseObject, error) {
	ctx, _ = unwrapContext(ctx)
	afterID, err := parseIDCursor(request.Params.Cursor)
	if err != nil {
		return nil, err
	}
	pageSize := getPageSize(request.Params.Limit)
	people, err := h.Users.Search(ctx, getValue(request.Params.Query), afterID, pageSize+1)
	if err != nil {
		return nil, err
	}
	people, nextCursor := splitPage(people, pageSize, func(person store.User) string { return person.ID })
	items := mapItems(people, func(person store.User) api.Person {
		return api.Person{ID: person.ID, DisplayName: person.DisplayName, Email: &person.Email}
	})
	return api.ListPeople200JSONResponse{Items: items, NextCursor: nextCursor}, nil
}
