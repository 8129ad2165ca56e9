package collection

import (
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"trocarta/server/internal/database"
)

// MaxFolderNameLength counts code points.
const MaxFolderNameLength = 40

// Folder groups a user's cards. A deleted folder keeps its row, so that other devices learn of it.
type Folder struct {
	ID                uuid.UUID
	UserID            uuid.UUID
	Name              string
	SortOrder         int
	IsDeleted         bool
	Version           int64
	NameEditedAt      time.Time
	SortOrderEditedAt time.Time
}

// GetFolders returns the folders of any user by id, deleted ones included. An unknown id is absent.
func GetFolders(db *gorm.DB, folderIDs []uuid.UUID) (map[uuid.UUID]*Folder, error) {
	var folders []*Folder
	err := db.Where("id IN ?", folderIDs).Find(&folders).Error
	return lo.KeyBy(folders, func(folder *Folder) uuid.UUID { return folder.ID }), err
}

// ListFolders returns the user's folders without the deleted ones, in display order.
func ListFolders(db *gorm.DB, userID uuid.UUID) ([]*Folder, error) {
	var folders []*Folder
	err := db.Where("user_id = ? AND NOT is_deleted", userID).Order("sort_order, id").Find(&folders).Error
	return folders, err
}

// CountFolders returns the number of folders that count toward the free limit.
func CountFolders(db *gorm.DB, userID uuid.UUID) (int, error) {
	return database.CountRows(db.Model(&Folder{}).Where("user_id = ? AND NOT is_deleted", userID))
}
