package chat

import (
	"context"
	"slices"
	"strconv"

	"github.com/google/uuid"

	"trocarta/server/internal/apperror"
	"trocarta/server/internal/database"
)

const pageSize = 50

// ListMessages returns one page in ascending order: the messages that follow the sequence number after,
// those that precede before, or the newest when both are nil. NextCursor continues in that direction.
func (s *Service) ListMessages(ctx context.Context, userID, channelID uuid.UUID, after, before *int) (database.Page[*Message], error) {
	var page database.Page[*Message]
	if after != nil && before != nil {
		return page, apperror.Invalid("before", "after and before are mutually exclusive")
	}
	db := s.db.WithContext(ctx)
	channel, err := getMemberChannel(db, userID, channelID)
	if err != nil {
		return page, err
	}
	query := db.Where("channel_id = ?", channelID).Limit(pageSize + 1)
	switch {
	case after != nil:
		query = query.Where("sequence > ?", min(*after, channel.LastSequence)).Order("sequence")
	case before != nil:
		query = query.Where("sequence < ?", min(*before, channel.LastSequence+1)).Order("sequence DESC")
	default:
		query = query.Order("sequence DESC")
	}
	var rows []StoredMessage
	if err := query.Find(&rows).Error; err != nil {
		return page, err
	}
	if len(rows) > pageSize {
		rows = rows[:pageSize]
		page.NextCursor = new(strconv.Itoa(rows[pageSize-1].Sequence))
	}
	if after == nil {
		slices.Reverse(rows)
	}
	for _, row := range rows {
		message, err := s.decryptMessage(row)
		if err != nil {
			return page, err
		}
		page.Items = append(page.Items, message)
	}
	return page, nil
}
