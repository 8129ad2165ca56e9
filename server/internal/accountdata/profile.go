package accountdata

import (
	"context"

	"github.com/google/uuid"

	"trocarta/server/internal/account"
	"trocarta/server/internal/database"
	"trocarta/server/internal/listing"
)

// UpdateProfile applies changes. With homeRegionID, it also moves the user's listings to that region.
func (s *Service) UpdateProfile(ctx context.Context, userID uuid.UUID, changes account.ProfileChanges, homeRegionID *uuid.UUID) error {
	return database.Transact(ctx, s.db, func(tx *database.Tx) error {
		user, err := account.LockUser(tx, userID)
		if err != nil {
			return err
		}
		if err := account.SaveProfile(tx, user, changes); err != nil || homeRegionID == nil {
			return err
		}
		region, err := account.SetHomeRegion(tx, userID, *homeRegionID)
		if err != nil {
			return err
		}
		return listing.MoveListings(tx, userID, region.Center)
	})
}
