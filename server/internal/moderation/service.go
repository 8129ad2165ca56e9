// Package moderation holds blocks and reports. The moderator acts through the SQL of docs/moderation.md.
package moderation

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"trocarta/server/internal/database"
)

const pageSize = 20

// BlockHook runs after a block by userID has committed, and cancels the trades that it forbids.
type BlockHook func(ctx context.Context, userID uuid.UUID)

type Service struct {
	db      *gorm.DB
	clock   database.Clock
	onBlock BlockHook
}

func NewService(db *gorm.DB, clock database.Clock, onBlock BlockHook) *Service {
	return &Service{db: db, clock: clock, onBlock: onBlock}
}

type sortKey struct {
	CreatedAt time.Time
	ID        uuid.UUID
}

// findNewestRows returns a page of query in descending order of created_at and idColumn.
func findNewestRows[Row any](query *gorm.DB, idColumn string, cursor *string, getKey func(Row) sortKey) (database.Page[Row], error) {
	lastKey, err := database.DecodeCursor[sortKey](cursor)
	if err != nil {
		return database.Page[Row]{}, err
	}
	if lastKey != nil {
		query = query.Where("(created_at, "+idColumn+") < (?, ?)", lastKey.CreatedAt, lastKey.ID)
	}
	var rows []Row
	if err := query.Order("created_at DESC, " + idColumn + " DESC").Limit(pageSize + 1).Find(&rows).Error; err != nil {
		return database.Page[Row]{}, err
	}
	return database.NewPage(rows, pageSize, getKey)
}
