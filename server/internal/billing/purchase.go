package billing

import (
	"encoding/binary"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"trocarta/server/internal/database"
	"trocarta/server/internal/encryption"
)

// Purchase is the last known state of a Subscription, and the account that owns it.
type Purchase struct {
	Store           Store  `gorm:"primaryKey"`
	PurchaseHash    []byte `gorm:"primaryKey"`
	UserID          uuid.UUID
	TokenCiphertext encryption.Ciphertext
	ProductID       string
	Status          Status
	IsTrial         bool
	WillRenew       bool
	// ExpiresAt is in the past unless Status is StatusActive.
	ExpiresAt time.Time
	// CheckedAt is the start of the store request that this state came from.
	CheckedAt time.Time
	// NextCheckAt is nil once the purchase is no longer rechecked.
	NextCheckAt *time.Time
}

// FindLatestPurchase returns the user's paid or trial purchase that expires last, or nil.
func FindLatestPurchase(db *gorm.DB, userID uuid.UUID) (*Purchase, error) {
	return findPurchase(db.Where("user_id = ? AND status <> ?", userID, StatusPending).Order("expires_at DESC"))
}

// lockPurchase serializes writes to a purchase, and returns nil when it has no row yet. It comes before
// account.LockUsers, because the row determines which users to lock.
func lockPurchase(tx *database.Tx, store Store, purchaseHash []byte) (*Purchase, error) {
	lockKey := int64(binary.BigEndian.Uint64(purchaseHash))
	if err := tx.Exec("SELECT pg_advisory_xact_lock(?)", lockKey).Error; err != nil {
		return nil, err
	}
	return findPurchase(tx.Where("store = ? AND purchase_hash = ?", store, purchaseHash))
}

func findPurchase(query *gorm.DB) (*Purchase, error) {
	var purchases []Purchase
	if err := query.Limit(1).Find(&purchases).Error; err != nil || len(purchases) == 0 {
		return nil, err
	}
	return &purchases[0], nil
}
