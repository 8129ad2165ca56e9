package chat

import (
	"encoding/json"

	"github.com/google/uuid"

	"trocarta/server/internal/apperror"
	"trocarta/server/internal/database"
	"trocarta/server/internal/events"
)

// NewMessageEvent carries the stored row. With the longest text it takes under 6,000 of NOTIFY's 8,000 bytes.
func NewMessageEvent(message StoredMessage, recipientIDs ...uuid.UUID) (events.Event, error) {
	row, err := json.Marshal(message)
	return events.Event{Kind: events.KindMessageCreated, RecipientIDs: recipientIDs, SubjectID: message.ID, Row: row}, err
}

// DecodeMessageEvent returns the message of an event from NewMessageEvent.
func (s *Service) DecodeMessageEvent(event events.Event) (*Message, error) {
	var stored StoredMessage
	if err := json.Unmarshal(event.Row, &stored); err != nil {
		return nil, err
	}
	return s.decryptMessage(stored)
}

func (s *Service) publishMessage(tx *database.Tx, channel *Channel, message StoredMessage) error {
	event, err := NewMessageEvent(message, channel.FirstMemberID, channel.SecondMemberID)
	if err != nil {
		return err
	}
	s.publisher.PublishAfterCommit(tx, event)
	return nil
}

// republishMessage serves a resent message, whose first attempt can have failed between its commit and
// its event. It publishes nothing when contact has since been refused.
func (s *Service) republishMessage(tx *database.Tx, channel *Channel, message StoredMessage) error {
	err := requireContactAllowed(tx.DB, channel, *message.SenderID)
	if apperror.GetCode(err) != "" {
		return nil
	}
	if err != nil {
		return err
	}
	return s.publishMessage(tx, channel, message)
}
