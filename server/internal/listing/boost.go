package listing

import (
	"context"

	"github.com/google/uuid"

	"trocarta/server/internal/account"
	"trocarta/server/internal/database"
)

// SetBoost turns the boost of an open listing on, which requires Pro, or off.
func (s *Service) SetBoost(ctx context.Context, userID, listingID uuid.UUID, isRequested bool) error {
	return database.Transact(ctx, s.db, func(tx *database.Tx) error {
		user, err := account.LockUser(tx, userID)
		if err != nil {
			return err
		}
		listing, err := getOwnListing(tx.DB, userID, listingID)
		if err != nil {
			return err
		}
		if err := listing.RequireOpen(); err != nil {
			return err
		}
		return s.saveBoost(tx, user, listingID, isRequested)
	})
}

func (s *Service) saveBoost(tx *database.Tx, user *account.User, listingID uuid.UUID, isRequested bool) error {
	if isRequested {
		if err := user.RequirePro(s.clock(), "boost"); err != nil {
			return err
		}
	}
	return tx.Exec("UPDATE listings SET boost_requested = ?, boosted = ? WHERE id = ?", isRequested, isRequested, listingID).Error
}

// RefreshBoosts makes Boosted match each owner's Pro status. It takes no user lock, so it skips the
// rows that another transaction holds, and the next run corrects them.
func (s *Service) RefreshBoosts(ctx context.Context) error {
	return s.db.WithContext(ctx).Exec(`UPDATE listings SET boosted = NOT boosted WHERE id IN (
		SELECT listings.id FROM listings JOIN users ON users.id = listings.user_id
		WHERE boost_requested AND state <> 'closed' AND boosted <> coalesce(users.pro_expires_at > ?, false)
		FOR NO KEY UPDATE OF listings SKIP LOCKED)`, s.clock()).Error
}
