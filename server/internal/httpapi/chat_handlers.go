package httpapi

import (
	"context"

	"trocarta/server/internal/api"
	"trocarta/server/internal/chat"
)

type ChatHandlers struct {
	Chats *chat.Service
}

func (h ChatHandlers) ListMessages(ctx context.Context, request api.ListMessagesRequestObject) (api.ListMessagesResponseObject, error) {
	page, err := h.Chats.ListMessages(ctx, getUserID(ctx), request.ID, request.Params.After, request.Params.Before)
	return api.ListMessages200JSONResponse{Items: encodeList(page.Items, EncodeMessage), NextCursor: page.NextCursor}, err
}

func (h ChatHandlers) MarkChatRead(ctx context.Context, request api.MarkChatReadRequestObject) (api.MarkChatReadResponseObject, error) {
	return api.MarkChatRead204Response{}, h.Chats.MarkRead(ctx, getUserID(ctx), request.ID, request.Body.Sequence)
}

// EncodeMessage is exported for the socket, which sends the same representation.
func EncodeMessage(message *chat.Message) api.Message {
	return api.Message{
		ID:        message.ID,
		ChannelID: message.ChannelID,
		Sequence:  message.Sequence,
		SenderID:  message.SenderID,
		Kind:      api.MessageKind(message.Kind),
		Text:      message.Text,
		IsFlagged: message.IsFlagged,
		CreatedAt: message.CreatedAt,
	}
}
