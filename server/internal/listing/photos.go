package listing

import (
	"slices"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"trocarta/server/internal/account"
	"trocarta/server/internal/database"
	"trocarta/server/internal/photo"
)

type listingPhoto struct {
	ListingID uuid.UUID
	PhotoID   uuid.UUID
	SortIndex int
}

// getPhotoKeys returns each listing's photos in display order. A closed or removed listing has none.
func getPhotoKeys(db *gorm.DB, listingIDs ...uuid.UUID) (map[uuid.UUID][]uuid.UUID, error) {
	var rows []listingPhoto
	err := db.Table("open_listing_photos").Where("listing_id = ANY(?)", database.NewUUIDArray(listingIDs)).Order("sort_index").Find(&rows).Error
	return lo.GroupByMap(rows, func(row listingPhoto) (uuid.UUID, uuid.UUID) { return row.ListingID, row.PhotoID }), err
}

// savePhotos replaces a listing's photos. Keeping, reordering and removing them need no Pro.
func (s *Service) savePhotos(tx *database.Tx, user *account.User, listingID uuid.UUID, photoKeys []uuid.UUID) error {
	currentKeys, err := getPhotoKeys(tx.DB, listingID)
	if err != nil || slices.Equal(currentKeys[listingID], photoKeys) {
		return err
	}
	if !lo.Every(currentKeys[listingID], photoKeys) {
		if err := user.RequirePro(s.clock(), "a listing photo"); err != nil {
			return err
		}
	}
	if err := photo.TouchPhotos(tx, user.ID, photo.PurposeListing, photoKeys, "photoKeys"); err != nil {
		return err
	}
	if err := tx.Where("listing_id = ?", listingID).Delete(&listingPhoto{}).Error; err != nil || len(photoKeys) == 0 {
		return err
	}
	return tx.Create(lo.Map(photoKeys, func(photoKey uuid.UUID, index int) listingPhoto {
		return listingPhoto{ListingID: listingID, PhotoID: photoKey, SortIndex: index}
	})).Error
}
