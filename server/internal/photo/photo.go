// Package photo stores the images of listings and avatars, re-encoded and encrypted.
package photo

import (
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"trocarta/server/internal/apperror"
	"trocarta/server/internal/database"
)

type Purpose string

const (
	PurposeListing Purpose = "listing"
	PurposeAvatar  Purpose = "avatar"
)

// Photo is attached while an open listing or an avatar names it. Its ID is the API's photo key.
type Photo struct {
	ID      uuid.UUID
	UserID  uuid.UUID
	Purpose Purpose
	// TouchedAt is when the photo was last uploaded or attached.
	TouchedAt time.Time
}

// TouchPhotos prepares the locked user's photos for attachment: a concurrent DeleteOrphans then keeps them.
// It blames field unless photoIDs are distinct photos that the user uploaded for purpose.
func TouchPhotos(tx *database.Tx, userID uuid.UUID, purpose Purpose, photoIDs []uuid.UUID, field string) error {
	result := tx.Model(&Photo{}).Where("id IN ? AND user_id = ? AND purpose = ?", photoIDs, userID, purpose).Update("touched_at", tx.NowFunc())
	if result.Error != nil {
		return result.Error
	}
	if int(result.RowsAffected) != len(photoIDs) {
		return apperror.Invalid(field, "%s: a key is repeated, expired or not one of the user's %s photos", field, purpose)
	}
	return nil
}

const attachedCondition = "EXISTS (SELECT FROM attached_photos WHERE photo_id = photos.id)"

func selectUnattachedIDs(db *gorm.DB) *gorm.DB {
	return db.Model(&Photo{}).Select("id").Where("NOT " + attachedCondition)
}
