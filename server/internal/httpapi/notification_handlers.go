package httpapi

import (
	"context"
	"time"

	"github.com/samber/lo"

	"trocarta/server/internal/api"
	"trocarta/server/internal/database"
	"trocarta/server/internal/notification"
)

type NotificationHandlers struct {
	Notifications *notification.Service
	Pushes        *notification.PushService
	Clock         database.Clock
}

func (h NotificationHandlers) ListNotifications(ctx context.Context, request api.ListNotificationsRequestObject) (api.ListNotificationsResponseObject, error) {
	page, err := h.Notifications.ListNotifications(ctx, getUserID(ctx), request.Params.Cursor)
	items := encodeList(page.Items, func(item *notification.Notification) api.Notification { return EncodeNotification(item, h.Clock()) })
	return api.ListNotifications200JSONResponse{Items: items, NextCursor: page.NextCursor}, err
}

func (h NotificationHandlers) GetUnreadNotificationCount(ctx context.Context, _ api.GetUnreadNotificationCountRequestObject) (api.GetUnreadNotificationCountResponseObject, error) {
	unreadCount, err := h.Notifications.CountUnread(ctx, getUserID(ctx))
	return api.GetUnreadNotificationCount200JSONResponse{UnreadCount: unreadCount}, err
}

func (h NotificationHandlers) MarkNotificationsRead(ctx context.Context, request api.MarkNotificationsReadRequestObject) (api.MarkNotificationsReadResponseObject, error) {
	return api.MarkNotificationsRead204Response{}, h.Notifications.MarkRead(ctx, getUserID(ctx), lo.FromPtr(request.Body.Ids), request.Body.CreatedUntil)
}

func (h NotificationHandlers) SavePushToken(ctx context.Context, request api.SavePushTokenRequestObject) (api.SavePushTokenResponseObject, error) {
	return api.SavePushToken204Response{}, h.Pushes.SaveToken(ctx, getSession(ctx).ID, request.Body.Token, string(request.Body.Language))
}

// EncodeNotification is exported for the socket, which sends the same representation.
func EncodeNotification(item *notification.Notification, now time.Time) api.Notification {
	encoded := api.Notification{
		ID:        item.ID,
		Kind:      api.NotificationKind(item.Kind),
		TradeID:   item.TradeID,
		ListingID: item.ListingID,
		IsRead:    item.IsRead,
		CreatedAt: item.CreatedAt,
	}
	if item.Actor != nil {
		encoded.Actor = new(encodePublicUser(item.Actor, now))
	}
	if item.Card != nil {
		encoded.Card = new(encodeCatalogCard(item.Card))
	}
	return encoded
}
