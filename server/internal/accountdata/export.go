package accountdata

import (
	"context"
	"database/sql"
	"encoding/json"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"trocarta/server/internal/account"
	"trocarta/server/internal/database"
	"trocarta/server/internal/encryption"
)

// exportFormatVersion increases when a key of the document is removed or changes its meaning.
const exportFormatVersion = 1

type Exporter struct {
	db     *gorm.DB
	cipher *encryption.Cipher
	clock  database.Clock
}

func NewExporter(db *gorm.DB, cipher *encryption.Cipher, clock database.Clock) *Exporter {
	return &Exporter{db: db, cipher: cipher, clock: clock}
}

// ExportAccountData returns the document that docs/export.md describes, read from one database snapshot.
func (e *Exporter) ExportAccountData(ctx context.Context, userID uuid.UUID) (map[string]any, error) {
	document := map[string]any{"format_version": exportFormatVersion, "exported_at": e.clock().UTC()}
	readDocument := func(tx *gorm.DB) (err error) {
		if document["email"], err = e.readEmail(tx, userID); err != nil {
			return err
		}
		if document["messages"], err = e.readMessages(tx, userID); err != nil {
			return err
		}
		if document["profile"], err = readJSON(tx, "to_json(result)", profileQuery, userID); err != nil {
			return err
		}
		for key, query := range listQueries {
			if document[key], err = readJSON(tx, "coalesce(json_agg(result), '[]')", query, userID); err != nil {
				return fmt.Errorf("export %s: %w", key, err)
			}
		}
		return nil
	}
	options := &sql.TxOptions{Isolation: sql.LevelRepeatableRead, ReadOnly: true}
	if err := e.db.WithContext(ctx).Transaction(readDocument, options); err != nil {
		return nil, err
	}
	return document, nil
}

// readJSON evaluates expression over the rows of query, which it names "result".
func readJSON(tx *gorm.DB, expression, query string, userID uuid.UUID) (json.RawMessage, error) {
	var value []byte
	err := tx.Raw("SELECT "+expression+" FROM ("+query+") AS result", sql.Named("user", userID)).Row().Scan(&value)
	return value, err
}

func (e *Exporter) readEmail(tx *gorm.DB, userID uuid.UUID) (string, error) {
	user, err := account.GetUser(tx, userID)
	if err != nil {
		return "", err
	}
	return e.cipher.DecryptText(user.EmailCiphertext)
}

type exportedMessage struct {
	ID             uuid.UUID             `json:"id"`
	TradeID        uuid.UUID             `json:"trade_id"`
	SenderID       *uuid.UUID            `json:"sender_id"`
	Kind           string                `json:"kind"`
	TextCiphertext encryption.Ciphertext `json:"-"`
	Text           string                `json:"text"`
	IsFlagged      bool                  `json:"is_flagged"`
	CreatedAt      time.Time             `json:"created_at"`
}

func (e *Exporter) readMessages(tx *gorm.DB, userID uuid.UUID) ([]exportedMessage, error) {
	messages := []exportedMessage{}
	if err := tx.Raw(messagesQuery, sql.Named("user", userID)).Scan(&messages).Error; err != nil {
		return nil, err
	}
	for index, message := range messages {
		if len(message.TextCiphertext) == 0 {
			continue
		}
		text, err := e.cipher.DecryptText(message.TextCiphertext)
		if err != nil {
			return nil, err
		}
		messages[index].Text = text
	}
	return messages, nil
}
