package billing

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"trocarta/server/internal/account"
	"trocarta/server/internal/apperror"
)

// resolveOwner returns the account that the store binds the purchase to, else the one that claimed it
// first, else the submitter. The binding comes first because the App Store keeps a purchase's id when
// its buyer subscribes again from another account. A deleted account releases its purchases.
func resolveOwner(db *gorm.DB, report storeReport, previous *Purchase) (uuid.UUID, error) {
	var boundUserIDs []uuid.UUID
	err := db.Model(&account.User{}).Where("billing_account_id = ? AND deleted_at IS NULL", report.BillingAccountID).Pluck("id", &boundUserIDs).Error
	if err != nil {
		return uuid.Nil, err
	}
	if len(boundUserIDs) > 0 {
		return boundUserIDs[0], nil
	}
	if previous == nil {
		return report.submitterID, nil
	}
	previousOwner, err := account.GetUser(db, previous.UserID)
	if err != nil {
		return uuid.Nil, err
	}
	if previousOwner.DeletedAt != nil && report.submitterID != uuid.Nil {
		return report.submitterID, nil
	}
	return previousOwner.ID, nil
}

func (r storeReport) requireOwner(ownerID uuid.UUID) error {
	if r.submitterID != uuid.Nil && r.submitterID != ownerID {
		return apperror.Conflict("purchase_already_claimed", "the purchase belongs to another account")
	}
	return nil
}
