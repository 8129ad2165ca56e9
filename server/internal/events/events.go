// Package events tells every replica about a committed change, through PostgreSQL's NOTIFY.
// An event is only a hint: the database is the truth.
package events

import (
	"context"
	"encoding/json"
	"log/slog"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"trocarta/server/internal/database"
)

const (
	channelName = "trocarta_events"
	// MaxRecipientCount keeps an event within NOTIFY's payload limit of 8,000 bytes.
	MaxRecipientCount = 190
)

type Kind string

// The comment on each kind names its SubjectID.
const (
	KindMessageCreated       Kind = "messageCreated"       // the message
	KindTyping               Kind = "typing"               // the chat channel
	KindTradeChanged         Kind = "tradeChanged"         // the trade
	KindCollectionChanged    Kind = "collectionChanged"    // none
	KindNotificationsCreated Kind = "notificationsCreated" // the batch
	KindSessionRevoked       Kind = "sessionRevoked"       // the session
	KindUserDisabled         Kind = "userDisabled"         // none
)

type Event struct {
	Kind         Kind        `json:"kind"`
	RecipientIDs []uuid.UUID `json:"recipientIds"`
	SubjectID    uuid.UUID   `json:"subjectId"`
	// Row is a copy of a subject that does not change, which saves each replica a query. It holds no plaintext.
	Row json.RawMessage `json:"row,omitempty"`
}

type Publisher struct {
	db     *gorm.DB
	logger *slog.Logger
}

func NewPublisher(db *gorm.DB, logger *slog.Logger) *Publisher {
	return &Publisher{db: db, logger: logger}
}

// Publish logs a failure instead of returning it, because the change has already committed.
func (p *Publisher) Publish(ctx context.Context, event Event) {
	if err := sendNotification(p.db.WithContext(ctx), event); err != nil {
		p.logger.ErrorContext(ctx, "publish event", "kind", event.Kind, "error", err)
	}
}

// PublishAfterCommit defers Publish, since NOTIFY inside a transaction serializes commits.
func (p *Publisher) PublishAfterCommit(tx *database.Tx, event Event) {
	tx.AfterCommit(func(ctx context.Context) { p.Publish(ctx, event) })
}

// PublishWithCommit makes the event part of the commit, so that a crash cannot lose it. It is for the
// rare events that end a socket's access, which no refetch makes up for.
func (p *Publisher) PublishWithCommit(tx *database.Tx, event Event) error {
	return sendNotification(tx.DB, event)
}

func sendNotification(db *gorm.DB, event Event) error {
	payload, err := json.Marshal(event)
	if err != nil {
		return err
	}
	return db.Exec("SELECT pg_notify(?, ?)", channelName, string(payload)).Error
}
