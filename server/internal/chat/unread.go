package chat

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"trocarta/server/internal/database"
	"trocarta/server/internal/notification"
)

// unreadCountSQL counts the messages of the row `channel` that @userID has neither read nor caused.
const unreadCountSQL = `
	SELECT count(*) FROM chat_messages unread
	WHERE unread.channel_id = channel.id AND unread.sender_id IS DISTINCT FROM @userID
		AND unread.sequence > CASE WHEN channel.first_member_id = @userID
			THEN channel.first_read_sequence ELSE channel.second_read_sequence END`

// MarkRead moves the user's read marker up to sequence. It never moves back or past the newest message.
// Reaching the newest message also marks the trade's notifications read.
func (s *Service) MarkRead(ctx context.Context, userID, channelID uuid.UUID, sequence int) error {
	return database.Transact(ctx, s.db, func(tx *database.Tx) error {
		channel, err := getMemberChannel(lockChannelRows(tx), userID, channelID)
		if err != nil {
			return err
		}
		column := "second_read_sequence"
		if userID == channel.FirstMemberID {
			column = "first_read_sequence"
		}
		err = tx.Model(channel).Update(column, gorm.Expr("GREATEST("+column+", ?)", min(sequence, channel.LastSequence))).Error
		if err != nil || sequence < channel.LastSequence {
			return err
		}
		tradeID, err := getTradeID(tx.DB, channelID)
		if err != nil {
			return err
		}
		return notification.MarkTradeRead(tx, userID, tradeID)
	})
}

// Summary is what a list of conversations shows of one channel.
type Summary struct {
	LastMessage *Message
	// UnreadCount counts the messages after the user's read marker that the user did not cause.
	UnreadCount int
}

// GetSummaries returns the summaries of userID's channels by channel id. An empty channel has none.
func (s *Service) GetSummaries(db *gorm.DB, userID uuid.UUID, channelIDs []uuid.UUID) (map[uuid.UUID]Summary, error) {
	var rows []struct {
		StoredMessage
		UnreadCount int
	}
	err := db.Raw(`
		SELECT newest.*, (`+unreadCountSQL+`) AS unread_count
		FROM chat_channels channel
		JOIN chat_messages newest ON newest.channel_id = channel.id AND newest.sequence = channel.last_sequence
		WHERE channel.id IN @channelIDs`,
		map[string]any{"userID": userID, "channelIDs": channelIDs}).Scan(&rows).Error
	if err != nil {
		return nil, err
	}
	summaries := make(map[uuid.UUID]Summary, len(rows))
	for _, row := range rows {
		message, err := s.decryptMessage(row.StoredMessage)
		if err != nil {
			return nil, err
		}
		summaries[row.ChannelID] = Summary{LastMessage: message, UnreadCount: row.UnreadCount}
	}
	return summaries, nil
}

// CountUnread sums Summary.UnreadCount over userID's channels whose ids the subquery channelIDs selects.
func (s *Service) CountUnread(db *gorm.DB, userID uuid.UUID, channelIDs *gorm.DB) (int, error) {
	var unreadCount int
	err := db.Raw(`SELECT coalesce(sum((`+unreadCountSQL+`)), 0)::bigint FROM chat_channels channel WHERE channel.id IN (@channelIDs)`,
		map[string]any{"userID": userID, "channelIDs": channelIDs}).Scan(&unreadCount).Error
	return unreadCount, err
}
