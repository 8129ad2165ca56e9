package moderation

import (
	"context"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm/clause"

	"trocarta/server/internal/account"
	"trocarta/server/internal/apperror"
	"trocarta/server/internal/database"
)

// BlockUser is idempotent. Its lock orders it against a concurrent proposal, which either sees the block
// or has committed before onBlock looks for trades to cancel.
func (s *Service) BlockUser(ctx context.Context, userID, blockedID uuid.UUID) error {
	if blockedID == userID {
		return apperror.Invalid("id", "id is the caller's own user id")
	}
	return database.Transact(ctx, s.db, func(tx *database.Tx) error {
		users, err := account.LockUsers(tx, userID, blockedID)
		if err != nil {
			return err
		}
		if !users[userID].IsActive() {
			return apperror.Unauthorized("the account is suspended or deleted")
		}
		tx.AfterCommit(func(ctx context.Context) { s.onBlock(ctx, userID) })
		return tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&account.Block{BlockerID: userID, BlockedID: blockedID}).Error
	})
}

// UnblockUser is idempotent. It leaves a block in the opposite direction in place.
func (s *Service) UnblockUser(ctx context.Context, userID, blockedID uuid.UUID) error {
	return s.db.WithContext(ctx).Exec("DELETE FROM blocks WHERE blocker_id = ? AND blocked_id = ?", userID, blockedID).Error
}

// ListBlockedUsers returns the users whom userID blocked, latest first, and never those who blocked userID.
func (s *Service) ListBlockedUsers(ctx context.Context, userID uuid.UUID, cursor *string) (database.Page[*account.User], error) {
	db := s.db.WithContext(ctx)
	blocks, err := findNewestRows(db.Where("blocker_id = ?", userID), "blocked_id", cursor, func(block account.Block) sortKey {
		return sortKey{block.CreatedAt, block.BlockedID}
	})
	if err != nil {
		return database.Page[*account.User]{}, err
	}
	blockedIDs := lo.Map(blocks.Items, func(block account.Block, _ int) uuid.UUID { return block.BlockedID })
	usersByID, err := account.GetUsers(db, blockedIDs...)
	if err != nil {
		return database.Page[*account.User]{}, err
	}
	users := lo.Map(blockedIDs, func(blockedID uuid.UUID, _ int) *account.User { return usersByID[blockedID] })
	return database.Page[*account.User]{Items: users, NextCursor: blocks.NextCursor}, nil
}
