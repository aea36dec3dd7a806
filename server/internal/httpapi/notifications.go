package httpapi

import (
	"context"

	"countersign/internal/httpapi/api"
	"countersign/internal/store"
)

func (h *handlers) ListNotifications(ctx context.Context, request api.ListNotificationsRequestObject) (api.ListNotificationsResponseObject, error) {
	ctx, caller := unwrapContext(ctx)
	beforeID, err := parseIDCursor(request.Params.Cursor)
	if err != nil {
		return nil, err
	}
	pageSize := getPageSize(request.Params.Limit)
	rows, err := h.Feed.ListNotifications(ctx, caller, beforeID, pageSize+1)
	if err != nil {
		return nil, err
	}
	unreadCount, err := h.Feed.CountUnread(ctx, caller)
	if err != nil {
		return nil, err
	}
	rows, nextCursor := splitPage(rows, pageSize, func(row store.Notification) string { return row.ID })
	items := mapItems(rows, renderNotification)
	return api.ListNotifications200JSONResponse{Items: items, NextCursor: nextCursor, UnreadCount: unreadCount}, nil
}

func (h *handlers) MarkNotificationsRead(ctx context.Context, request api.MarkNotificationsReadRequestObject) (api.MarkNotificationsReadResponseObject, error) {
	ctx, caller := unwrapContext(ctx)
	if request.Body.Ids == nil {
		return api.MarkNotificationsRead204Response{}, h.Feed.MarkAllRead(ctx, caller)
	}
	return api.MarkNotificationsRead204Response{}, h.Feed.MarkRead(ctx, caller, *request.Body.Ids)
}

func (h *handlers) RegisterDevice(ctx context.Context, request api.RegisterDeviceRequestObject) (api.RegisterDeviceResponseObject, error) {
	ctx, caller := unwrapContext(ctx)
	return api.RegisterDevice204Response{}, h.Feed.RegisterDevice(ctx, caller, request.Body.DeviceID)
}

func (h *handlers) UnregisterDevice(ctx context.Context, request api.UnregisterDeviceRequestObject) (api.UnregisterDeviceResponseObject, error) {
	ctx, caller := unwrapContext(ctx)
	return api.UnregisterDevice204Response{}, h.Feed.UnregisterDevice(ctx, caller, request.Body.DeviceID)
}

func renderNotification(row store.Notification) api.NotificationItem {
	return api.NotificationItem{
		ID:         row.ID,
		Kind:       api.NotificationItemKind(row.Kind),
		Title:      row.Title,
		Body:       row.Body,
		InstanceID: row.InstanceID,
		TaskID:     row.TaskID,
		CreatedAt:  row.CreatedAt.UTC(),
		IsRead:     row.IsRead,
	}
}
