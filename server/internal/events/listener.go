package events

import (
	"context"
	"encoding/json"
	"log/slog"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/jackc/pgxlisten"
)

const reconnectDelay = time.Second

// Subscriber receives the events of all replicas, one at a time.
type Subscriber interface {
	HandleEvent(ctx context.Context, event Event)
	// SetListening reports whether events can arrive. Those published while it is false are lost.
	SetListening(isListening bool)
}

// Listen delivers events to subscriber until ctx ends, reconnecting when the connection drops.
func Listen(ctx context.Context, databaseURL string, subscriber Subscriber, logger *slog.Logger) {
	listener := &pgxlisten.Listener{
		Connect:        func(ctx context.Context) (*pgx.Conn, error) { return pgx.Connect(ctx, databaseURL) },
		ReconnectDelay: reconnectDelay,
		LogError: func(ctx context.Context, err error) {
			if ctx.Err() == nil {
				logger.ErrorContext(ctx, "event listener disconnected", "error", err)
				subscriber.SetListening(false)
			}
		},
	}
	listener.Handle(channelName, notificationHandler{subscriber: subscriber, logger: logger})
	// With Connect and a handler set, Listen returns only ctx's error.
	_ = listener.Listen(ctx)
}

// notificationHandler never returns an error, which pgxlisten would report like a lost connection.
type notificationHandler struct {
	subscriber Subscriber
	logger     *slog.Logger
}

func (h notificationHandler) HandleNotification(ctx context.Context, notification *pgconn.Notification, _ *pgx.Conn) error {
	var event Event
	if err := json.Unmarshal([]byte(notification.Payload), &event); err != nil {
		h.logger.ErrorContext(ctx, "decode event", "error", err)
		return nil
	}
	h.subscriber.HandleEvent(ctx, event)
	return nil
}

func (h notificationHandler) HandleBacklog(context.Context, string, *pgx.Conn) error {
	h.subscriber.SetListening(true)
	return nil
}
