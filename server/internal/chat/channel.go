// Package chat holds the conversation of a trade's two parties.
package chat

import (
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"trocarta/server/internal/database"
)

type Channel struct {
	ID             uuid.UUID
	FirstMemberID  uuid.UUID
	SecondMemberID uuid.UUID
	// LastSequence is the sequence number of the newest message, or 0.
	LastSequence int
	CreatedAt    time.Time
}

func (Channel) TableName() string { return "chat_channels" }

func (c *Channel) GetOtherMemberID(memberID uuid.UUID) uuid.UUID {
	if memberID == c.FirstMemberID {
		return c.SecondMemberID
	}
	return c.FirstMemberID
}

// CreateChannel returns the id of a new, empty channel.
func CreateChannel(tx *database.Tx, firstMemberID, secondMemberID uuid.UUID) (uuid.UUID, error) {
	channel := Channel{ID: uuid.New(), FirstMemberID: firstMemberID, SecondMemberID: secondMemberID}
	return channel.ID, tx.Create(&channel).Error
}

// getMemberChannel answers not found unless userID is a member.
func getMemberChannel(db *gorm.DB, userID, channelID uuid.UUID) (*Channel, error) {
	query := db.Where("id = ? AND ? IN (first_member_id, second_member_id)", channelID, userID)
	return database.TakeRow[Channel](query, "chat channel")
}

// getTradeID returns the trade that the channel belongs to.
func getTradeID(db *gorm.DB, channelID uuid.UUID) (uuid.UUID, error) {
	var trade struct{ ID uuid.UUID }
	err := db.Table("trades").Select("id").Where("chat_channel_id = ?", channelID).Take(&trade).Error
	return trade.ID, err
}

// lockChannelRows makes a query for a channel serialize its writers, which keeps the sequence gapless.
// A transaction that also locks users locks them first.
func lockChannelRows(tx *database.Tx) *gorm.DB {
	return tx.Clauses(clause.Locking{Strength: "NO KEY UPDATE"})
}
