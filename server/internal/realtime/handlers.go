package realtime

import (
	"context"

	"github.com/google/uuid"
	"github.com/oapi-codegen/runtime"
	"github.com/samber/lo"
	"github.com/zishang520/socket.io/servers/socket/v3"

	"trocarta/server/internal/api"
	"trocarta/server/internal/apperror"
	"trocarta/server/internal/chat"
	"trocarta/server/internal/httpapi"
)

// registerHandlers adds the events that a client emits. The library runs one socket's events in order.
func (s *Server) registerHandlers(client *socket.Socket, userID uuid.UUID) {
	addHandler(s, client, eventJoin, func(ctx context.Context, payload api.ChannelReference) (*api.Message, error) {
		channel, err := s.config.Chats.GetChannel(ctx, userID, payload.ChannelID)
		if err == nil {
			client.Join(getMemberRoom(channel.ID, userID))
		}
		return nil, err
	})
	addHandler(s, client, eventTyping, func(ctx context.Context, payload api.ChannelReference) (*api.Message, error) {
		return nil, s.config.Chats.PublishTyping(ctx, userID, payload.ChannelID)
	})
	addHandler(s, client, eventMessageSend, func(ctx context.Context, payload api.NewMessage) (*api.Message, error) {
		message, err := s.config.Chats.SendMessage(ctx, userID, chat.NewMessage{ID: payload.ID, ChannelID: payload.ChannelID, Text: payload.Text})
		if err != nil {
			return nil, err
		}
		return new(httpapi.EncodeMessage(message)), nil
	})
}

// addHandler validates the event's payload, calls handle, and answers when the client asked for an ack.
func addHandler[Payload any](s *Server, client *socket.Socket, eventName string, handle func(context.Context, Payload) (*api.Message, error)) {
	_ = client.On(eventName, func(args ...any) {
		ctx, cancel := context.WithTimeout(context.Background(), operationTimeout)
		defer cancel()

		var result api.SocketAck
		var payload Payload
		err := s.decodePayload(eventName, lo.FirstOrEmpty(args), &payload)
		if err == nil {
			result.Message, err = handle(ctx, payload)
		}
		// The library discards an ack's error argument, so the error goes in the payload.
		if err != nil {
			result.Error = new(httpapi.EncodeError(err))
			if isUnexpected := apperror.GetCode(err) == ""; isUnexpected {
				s.config.Logger.ErrorContext(ctx, "handle socket event", "event", eventName, "error", err)
			}
		}
		if sendAck, hasAck := lo.LastOrEmpty(args).(socket.Ack); hasAck {
			sendAck([]any{result}, nil)
		}
	})
}

func (s *Server) decodePayload(eventName string, value, payload any) error {
	if err := httpapi.ValidateValue(s.payloadSchemas[eventName].Value, value); err != nil {
		return err
	}
	// Unlike encoding/json, it matches property names exactly, as the validation did.
	return runtime.BindJSONValue(value, payload)
}
