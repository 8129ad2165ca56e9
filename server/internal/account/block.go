package account

import (
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"trocarta/server/internal/apperror"
)

// Block separates two users in both directions, whoever created it.
type Block struct {
	BlockerID uuid.UUID `gorm:"primaryKey"`
	BlockedID uuid.UUID `gorm:"primaryKey"`
	CreatedAt time.Time
}

// ListSeparatedUserIDs returns the users whom userID blocked or who blocked userID.
func ListSeparatedUserIDs(db *gorm.DB, userID uuid.UUID) ([]uuid.UUID, error) {
	var userIDs []uuid.UUID
	err := db.Raw(`SELECT blocked_id FROM blocks WHERE blocker_id = ?
		UNION SELECT blocker_id FROM blocks WHERE blocked_id = ?`, userID, userID).Scan(&userIDs).Error
	return userIDs, err
}

// RequireNotBlocked fails when either user has blocked the other.
func RequireNotBlocked(db *gorm.DB, userID, otherUserID uuid.UUID) error {
	separatedIDs, err := ListSeparatedUserIDs(db, userID)
	if err != nil {
		return err
	}
	if slices.Contains(separatedIDs, otherUserID) {
		return apperror.Conflict("user_blocked", "one of the two users has blocked the other")
	}
	return nil
}
