package notification

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"trocarta/server/internal/apperror"
	"trocarta/server/internal/database"
)

const pageSize = 30

// isHiddenSQL is true while a block separates a notification's recipient from its actor. A cancellation
// stays visible, since its recipient would otherwise attend the meeting.
const isHiddenSQL = `(kind <> '` + string(KindTradeCancelled) + `' AND EXISTS (
	SELECT FROM blocks WHERE (blocker_id, blocked_id) IN ((user_id, actor_id), (actor_id, user_id))))`

type sortKey struct {
	CreatedAt time.Time
	ID        uuid.UUID
}

// ListNotifications returns userID's inbox, newest first.
func (s *Service) ListNotifications(ctx context.Context, userID uuid.UUID, cursor *string) (database.Page[*Notification], error) {
	lastKey, err := database.DecodeCursor[sortKey](cursor)
	if err != nil {
		return database.Page[*Notification]{}, err
	}
	query := queryInboxes(s.db.WithContext(ctx), userID).Order("created_at DESC, id DESC").Limit(pageSize + 1)
	if lastKey != nil {
		query = query.Where("(created_at, id) < (?, ?)", lastKey.CreatedAt, lastKey.ID)
	}
	notifications, err := s.loadNotifications(ctx, query)
	if err != nil {
		return database.Page[*Notification]{}, err
	}
	return database.NewPage(notifications, pageSize, func(item *Notification) sortKey { return sortKey{item.CreatedAt, item.ID} })
}

// ListBatch returns what one call of NotifyUsers stored for those users.
func (s *Service) ListBatch(ctx context.Context, batchID uuid.UUID, userIDs []uuid.UUID) ([]*Notification, error) {
	return s.loadNotifications(ctx, queryInboxes(s.db.WithContext(ctx), userIDs...).Where("batch_id = ?", batchID))
}

func (s *Service) CountUnread(ctx context.Context, userID uuid.UUID) (int, error) {
	return database.CountRows(queryInboxes(s.db.WithContext(ctx), userID).Where("NOT is_read"))
}

// MarkRead marks userID's notifications that are in ids or were created up to createdUntil.
func (s *Service) MarkRead(ctx context.Context, userID uuid.UUID, ids []uuid.UUID, createdUntil *time.Time) error {
	if ids == nil && createdUntil == nil {
		return apperror.Invalid("ids", "ids or createdUntil is required")
	}
	return markMatchesRead(s.db.WithContext(ctx), userID, gorm.Expr("(id IN ? OR created_at <= ?)", ids, createdUntil))
}

// MarkTradeRead marks all of userID's notifications about the trade.
func MarkTradeRead(tx *database.Tx, userID, tradeID uuid.UUID) error {
	return markMatchesRead(tx.DB, userID, gorm.Expr("trade_id = ?", tradeID))
}

// markMatchesRead locks in id order, so that overlapping calls cannot deadlock.
func markMatchesRead(db *gorm.DB, userID uuid.UUID, condition clause.Expr) error {
	return db.Exec(`UPDATE notifications SET is_read = true WHERE id IN (
		SELECT id FROM notifications WHERE user_id = ? AND NOT is_read AND ? ORDER BY id FOR NO KEY UPDATE)`, userID, condition).Error
}

func queryInboxes(db *gorm.DB, userIDs ...uuid.UUID) *gorm.DB {
	return db.Model(&Notification{}).Where("user_id IN ?", userIDs).Where("NOT " + isHiddenSQL)
}

// loadNotifications runs query and adds the actors and the cards.
func (s *Service) loadNotifications(ctx context.Context, query *gorm.DB) ([]*Notification, error) {
	var notifications []*Notification
	if err := query.Preload("Actor").Find(&notifications).Error; err != nil {
		return nil, err
	}
	cardIDs := lo.Compact(lo.Map(notifications, func(item *Notification, _ int) string { return lo.FromPtr(item.CatalogCardID) }))
	cards, err := s.catalog.GetCards(ctx, cardIDs)
	if err != nil {
		return nil, err
	}
	for _, item := range notifications {
		item.Card = cards[lo.FromPtr(item.CatalogCardID)]
	}
	return notifications, nil
}
