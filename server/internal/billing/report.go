package billing

import (
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm/clause"

	"trocarta/server/internal/account"
	"trocarta/server/internal/database"
)

// storeReport is one answer of a store.
type storeReport struct {
	Subscription
	store     Store
	checkedAt time.Time
	// submitterID is uuid.Nil for a recheck.
	submitterID uuid.UUID
}

// saveReport stores the report and updates Pro for each account that gains or loses by it.
func (s *Service) saveReport(tx *database.Tx, report storeReport) (Status, error) {
	previous, err := lockPurchase(tx, report.store, s.cipher.HashText(report.PurchaseID))
	if err != nil {
		return "", err
	}
	isOutdated := previous != nil && (previous.Status == StatusReplaced || previous.CheckedAt.After(report.checkedAt))
	if isOutdated {
		return previous.Status, report.requireOwner(previous.UserID)
	}
	ownerID, err := resolveOwner(tx.DB, report, previous)
	if err != nil {
		return "", err
	}
	if err := report.requireOwner(ownerID); err != nil {
		return "", err
	}
	purchase := s.buildPurchase(report, ownerID, previous)
	if previous == nil && purchase.Status == StatusEnded {
		return StatusEnded, nil
	}
	var replaced *Purchase
	if purchase.Status == StatusActive && report.ReplacedPurchaseID != "" {
		if replaced, err = lockPurchase(tx, report.store, s.cipher.HashText(report.ReplacedPurchaseID)); err != nil {
			return "", err
		}
	}
	userIDs := lo.UniqMap(lo.Compact([]*Purchase{purchase, previous, replaced}), func(affected *Purchase, _ int) uuid.UUID { return affected.UserID })
	users, err := account.LockUsers(tx, userIDs...)
	if err != nil {
		return "", err
	}
	// The account can be deleted while the store is answering.
	if users[ownerID].DeletedAt != nil {
		return StatusEnded, nil
	}
	if err := s.writePurchase(tx, purchase, replaced); err != nil {
		return "", err
	}
	return purchase.Status, s.refreshProExpiries(tx, userIDs)
}

func (s *Service) buildPurchase(report storeReport, ownerID uuid.UUID, previous *Purchase) *Purchase {
	now := s.clock()
	purchase := &Purchase{
		Store: report.store, PurchaseHash: s.cipher.HashText(report.PurchaseID), UserID: ownerID,
		TokenCiphertext: s.cipher.EncryptText(report.Token), ProductID: report.ProductID, Status: report.Status,
		IsTrial: report.IsTrial, WillRenew: report.WillRenew, ExpiresAt: report.ExpiresAt, CheckedAt: report.checkedAt,
	}
	if purchase.Status == StatusActive && !purchase.ExpiresAt.After(now) {
		purchase.Status = StatusEnded
	}
	if purchase.Status != StatusActive {
		purchase.ExpiresAt = now
		if previous != nil {
			purchase.ExpiresAt = lo.Earliest(previous.ExpiresAt, now)
		}
	}
	purchase.NextCheckAt = getNextCheckTime(purchase.ExpiresAt, now)
	if purchase.Status == StatusActive && report.NeedsAcknowledgement {
		purchase.NextCheckAt = new(now.Add(retryDelay))
	}
	return purchase
}

// writePurchase also retires replaced, unless that is nil.
func (s *Service) writePurchase(tx *database.Tx, purchase, replaced *Purchase) error {
	if replaced != nil {
		err := tx.Exec(`UPDATE purchases SET status = ?, will_renew = false, expires_at = least(expires_at, ?), next_check_at = NULL
			WHERE store = ? AND purchase_hash = ?`, StatusReplaced, s.clock(), replaced.Store, replaced.PurchaseHash).Error
		if err != nil {
			return err
		}
	}
	if err := tx.Clauses(clause.OnConflict{UpdateAll: true}).Create(purchase).Error; err != nil || purchase.Status != StatusActive {
		return err
	}
	// A trial is for new subscribers, so a paid period also uses it up.
	return tx.Exec("UPDATE users SET has_used_trial = true WHERE id = ?", purchase.UserID).Error
}

// refreshProExpiries derives the locked users' ProExpiresAt from their purchases.
func (s *Service) refreshProExpiries(tx *database.Tx, userIDs []uuid.UUID) error {
	for _, userID := range userIDs {
		latest, err := FindLatestPurchase(tx.DB, userID)
		if err != nil {
			return err
		}
		var expiresAt *time.Time
		if latest != nil {
			expiresAt = &latest.ExpiresAt
		}
		if err := s.SetProExpiry(tx, userID, expiresAt); err != nil {
			return err
		}
	}
	return nil
}
