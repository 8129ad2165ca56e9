package accountdata

import (
	"context"

	"github.com/google/uuid"

	"trocarta/server/internal/account"
	"trocarta/server/internal/database"
	"trocarta/server/internal/listing"
)

// SaveRegion creates or replaces a region. The user's listings follow the home region.
func (s *Service) SaveRegion(ctx context.Context, userID, regionID uuid.UUID, input account.RegionInput) error {
	return database.Transact(ctx, s.db, func(tx *database.Tx) error {
		user, err := account.LockOnboardedUser(tx, userID)
		if err != nil {
			return err
		}
		region, err := account.SaveRegion(tx, user, regionID, input, s.clock())
		if err != nil || !region.IsHome {
			return err
		}
		return listing.MoveListings(tx, userID, region.Center)
	})
}

func (s *Service) DeleteRegion(ctx context.Context, userID, regionID uuid.UUID) error {
	return database.Transact(ctx, s.db, func(tx *database.Tx) error {
		if _, err := account.LockUser(tx, userID); err != nil {
			return err
		}
		return account.DeleteRegion(tx, userID, regionID)
	})
}
