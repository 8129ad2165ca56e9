package chat

import (
	"time"

	"github.com/google/uuid"

	"trocarta/server/internal/encryption"
)

// Kind is KindText for what a user wrote. The other kinds record trade events and have no text.
type Kind string

const (
	KindText          Kind = "text"
	KindProposed      Kind = "proposed"
	KindCountered     Kind = "countered"
	KindAccepted      Kind = "accepted"
	KindDeclined      Kind = "declined"
	KindCancelled     Kind = "cancelled"
	KindUnfulfillable Kind = "unfulfillable"
	KindExpired       Kind = "expired"
	KindCheckedIn     Kind = "checked_in"
	KindCompleted     Kind = "completed"
)

// StoredMessage is a row of chat_messages.
type StoredMessage struct {
	ID        uuid.UUID
	ChannelID uuid.UUID
	Sequence  int
	// SenderID is nil when the server acted.
	SenderID       *uuid.UUID
	Kind           Kind
	TextCiphertext encryption.Ciphertext
	IsFlagged      bool
	CreatedAt      time.Time
}

func (StoredMessage) TableName() string { return "chat_messages" }

// Message is a stored message with its decrypted text.
type Message struct {
	StoredMessage
	Text string
}

func (s *Service) decryptMessage(stored StoredMessage) (*Message, error) {
	if len(stored.TextCiphertext) == 0 {
		return &Message{StoredMessage: stored}, nil
	}
	text, err := s.cipher.DecryptText(stored.TextCiphertext)
	if err != nil {
		return nil, err
	}
	return &Message{StoredMessage: stored, Text: text}, nil
}
