package realtime

import (
	"context"
	"slices"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/zishang520/socket.io/servers/socket/v3"

	"trocarta/server/internal/api"
	"trocarta/server/internal/events"
	"trocarta/server/internal/httpapi"
)

// maxQueuedNotificationCount is in events. It is reached only when the database stalls.
const maxQueuedNotificationCount = 5000

// IsListening reports whether events arrive, without which the server accepts no socket.
func (s *Server) IsListening() bool { return s.isListening.Load() }

// SetListening drops every socket when events stop arriving. Clients refetch once they reconnect.
func (s *Server) SetListening(isListening bool) {
	s.isListening.Store(isListening)
	if !isListening {
		for _, client := range s.io.Sockets().Sockets().Values() {
			dropConnection(client.Conn())
		}
	}
}

// HandleEvent reads the database only when a recipient has a socket on this replica. Notifications have a
// queue of their own, so that their queries do not delay chat messages.
func (s *Server) HandleEvent(ctx context.Context, event events.Event) {
	if !slices.ContainsFunc(event.RecipientIDs, s.hasSocket) {
		return
	}
	switch {
	case event.Kind != events.KindNotificationsCreated:
		s.deliverOrDrop(ctx, event)
	case s.notificationQueue.Size() < maxQueuedNotificationCount:
		s.notificationQueue.Enqueue(func() { s.deliverOrDrop(ctx, event) })
	default:
		s.dropUserSockets(event.RecipientIDs)
	}
}

func (s *Server) deliverOrDrop(ctx context.Context, event events.Event) {
	operationCtx, cancel := context.WithTimeout(ctx, operationTimeout)
	defer cancel()
	if err := s.deliverEvent(operationCtx, event, s.io.To(getUserRooms(event.RecipientIDs)...)); err != nil && ctx.Err() == nil {
		s.config.Logger.ErrorContext(ctx, "deliver event", "kind", event.Kind, "error", err)
		s.dropUserSockets(event.RecipientIDs)
	}
}

// dropUserSockets makes the users' clients reconnect and refetch what they missed.
func (s *Server) dropUserSockets(userIDs []uuid.UUID) {
	userRooms := getUserRooms(userIDs)
	for _, client := range s.io.Sockets().Sockets().Values() {
		if slices.ContainsFunc(userRooms, client.Rooms().Has) {
			dropConnection(client.Conn())
		}
	}
}

func (s *Server) deliverEvent(ctx context.Context, event events.Event, recipients *socket.BroadcastOperator) error {
	switch event.Kind {
	case events.KindMessageCreated:
		message, err := s.config.Chats.DecodeMessageEvent(event)
		if err != nil {
			return err
		}
		return recipients.Emit(eventMessageNew, httpapi.EncodeMessage(message))
	case events.KindTradeChanged:
		trade, err := s.config.Trades.GetStoredTrade(ctx, event.SubjectID)
		if err != nil {
			return err
		}
		return recipients.Emit(eventTradeState, api.TradeStateEvent{TradeID: trade.ID, State: api.TradeState(trade.State), Revision: trade.Revision})
	case events.KindNotificationsCreated:
		return s.deliverNotifications(ctx, event)
	case events.KindTyping:
		memberRooms := lo.Map(event.RecipientIDs, func(userID uuid.UUID, _ int) socket.Room { return getMemberRoom(event.SubjectID, userID) })
		return s.io.To(memberRooms...).Emit(eventTyping, api.ChannelReference{ChannelID: event.SubjectID})
	case events.KindCollectionChanged:
		return recipients.Emit(eventCollectionChanged)
	case events.KindSessionRevoked:
		// With true, the library closes the transport and most clients reconnect.
		s.io.To(getSessionRoom(event.SubjectID)).DisconnectSockets(false)
	case events.KindUserDisabled:
		recipients.DisconnectSockets(false)
	}
	return nil
}

// deliverNotifications emits to each recipient separately, since each has a row of their own.
func (s *Server) deliverNotifications(ctx context.Context, event events.Event) error {
	connectedIDs := lo.Filter(event.RecipientIDs, func(userID uuid.UUID, _ int) bool { return s.hasSocket(userID) })
	notifications, err := s.config.Notifications.ListBatch(ctx, event.SubjectID, connectedIDs)
	if err != nil {
		return err
	}
	for _, item := range notifications {
		if err := s.io.To(getUserRoom(item.UserID)).Emit(eventNotificationNew, httpapi.EncodeNotification(item, s.config.Clock())); err != nil {
			return err
		}
	}
	return nil
}

func (s *Server) hasSocket(userID uuid.UUID) bool { return s.countUserSockets(userID) > 0 }
