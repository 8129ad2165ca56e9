package chat

import (
	"context"
	"strings"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"trocarta/server/internal/account"
	"trocarta/server/internal/apperror"
	"trocarta/server/internal/database"
	"trocarta/server/internal/encryption"
	"trocarta/server/internal/events"
	"trocarta/server/internal/notification"
)

type Service struct {
	db            *gorm.DB
	cipher        *encryption.Cipher
	notifications *notification.Service
	publisher     *events.Publisher
}

func NewService(db *gorm.DB, cipher *encryption.Cipher, notifications *notification.Service, publisher *events.Publisher) *Service {
	return &Service{db: db, cipher: cipher, notifications: notifications, publisher: publisher}
}

// GetChannel answers not found unless userID is a member.
func (s *Service) GetChannel(ctx context.Context, userID, channelID uuid.UUID) (*Channel, error) {
	return getMemberChannel(s.db.WithContext(ctx), userID, channelID)
}

type NewMessage struct {
	// ID comes from the client. Repeating it returns the first message.
	ID        uuid.UUID
	ChannelID uuid.UUID
	Text      string
}

func (s *Service) SendMessage(ctx context.Context, senderID uuid.UUID, input NewMessage) (*Message, error) {
	text := strings.TrimSpace(input.Text)
	if text == "" || strings.ContainsRune(text, 0) {
		return nil, apperror.Invalid("text", "text is blank or contains a NUL character")
	}
	message := StoredMessage{
		ID:             input.ID,
		SenderID:       &senderID,
		Kind:           KindText,
		TextCiphertext: s.cipher.EncryptText(text),
		IsFlagged:      hasContactDetails(text),
	}
	err := database.Transact(ctx, s.db, func(tx *database.Tx) error {
		channel, err := getMemberChannel(lockChannelRows(tx), senderID, input.ChannelID)
		if err != nil {
			return err
		}
		var duplicates []StoredMessage
		if err := tx.Where("id = ?", input.ID).Find(&duplicates).Error; err != nil {
			return err
		}
		if len(duplicates) > 0 {
			message = duplicates[0]
			if message.ChannelID != channel.ID || lo.FromPtr(message.SenderID) != senderID {
				return apperror.NotFound("message")
			}
			return s.republishMessage(tx, channel, message)
		}
		if err := requireContactAllowed(tx.DB, channel, senderID); err != nil {
			return err
		}
		if err := s.appendMessage(tx, channel, &message); err != nil {
			return err
		}
		return s.notifyRecipient(tx, channel, senderID)
	})
	if err != nil {
		return nil, err
	}
	return s.decryptMessage(message)
}

// AddTradeEvent records a trade event in the thread. actorID is nil when the server acted.
func (s *Service) AddTradeEvent(tx *database.Tx, channelID uuid.UUID, kind Kind, actorID *uuid.UUID) error {
	channel, err := database.TakeRow[Channel](lockChannelRows(tx).Where("id = ?", channelID), "chat channel")
	if err != nil {
		return err
	}
	return s.appendMessage(tx, channel, &StoredMessage{ID: uuid.New(), SenderID: actorID, Kind: kind})
}

// PublishTyping tells the other member that userID is writing. Nothing is stored.
func (s *Service) PublishTyping(ctx context.Context, userID, channelID uuid.UUID) error {
	db := s.db.WithContext(ctx)
	channel, err := getMemberChannel(db, userID, channelID)
	if err != nil {
		return err
	}
	recipientID := channel.GetOtherMemberID(userID)
	if err := account.RequireNotBlocked(db, userID, recipientID); err != nil {
		return err
	}
	s.publisher.Publish(ctx, events.Event{Kind: events.KindTyping, RecipientIDs: []uuid.UUID{recipientID}, SubjectID: channelID})
	return nil
}

// appendMessage gives message the next sequence number of the locked channel and stores it.
func (s *Service) appendMessage(tx *database.Tx, channel *Channel, message *StoredMessage) error {
	message.ChannelID, message.Sequence = channel.ID, channel.LastSequence+1
	if err := tx.Model(channel).Update("last_sequence", message.Sequence).Error; err != nil {
		return err
	}
	if err := tx.Create(message).Error; err != nil {
		return err
	}
	return s.publishMessage(tx, channel, *message)
}

func (s *Service) notifyRecipient(tx *database.Tx, channel *Channel, senderID uuid.UUID) error {
	tradeID, err := getTradeID(tx.DB, channel.ID)
	if err != nil {
		return err
	}
	content := notification.Content{Kind: notification.KindMessage, ActorID: &senderID, TradeID: &tradeID}
	return s.notifications.NotifyUsers(tx, content, channel.GetOtherMemberID(senderID))
}

func requireContactAllowed(db *gorm.DB, channel *Channel, senderID uuid.UUID) error {
	recipientID := channel.GetOtherMemberID(senderID)
	users, err := account.GetUsers(db, senderID, recipientID)
	if err != nil {
		return err
	}
	if !users[senderID].IsActive() {
		return apperror.Unauthorized("the account is suspended or deleted")
	}
	if !users[recipientID].IsActive() {
		return apperror.NotFound("recipient")
	}
	return account.RequireNotBlocked(db, senderID, recipientID)
}
