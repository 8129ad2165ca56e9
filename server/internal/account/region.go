package account

import (
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"trocarta/server/internal/apperror"
	"trocarta/server/internal/database"
	"trocarta/server/internal/geo"
)

// Region is a circle in which a user browses. Their listings appear at the home region's center.
type Region struct {
	ID        uuid.UUID
	UserID    uuid.UUID
	Name      string
	Center    geo.Point `gorm:"embedded"`
	RadiusKm  int
	IsHome    bool
	CreatedAt time.Time
}

type RegionInput struct {
	Name     string
	Center   geo.Point
	RadiusKm int
}

// ListRegions returns the user's regions, the home region first. There is none before onboarding.
func ListRegions(db *gorm.DB, userID uuid.UUID) ([]Region, error) {
	var regions []Region
	err := db.Where("user_id = ?", userID).Order("is_home DESC, created_at, id").Find(&regions).Error
	return regions, err
}

func GetHomeRegion(db *gorm.DB, userID uuid.UUID) (*Region, error) {
	return database.TakeRow[Region](db.Where("user_id = ? AND is_home", userID), "home region")
}

// SaveRegion creates or replaces a region of the locked user. The first region is the home region.
func SaveRegion(tx *database.Tx, user *User, regionID uuid.UUID, input RegionInput, now time.Time) (*Region, error) {
	name := strings.TrimSpace(input.Name)
	if name == "" {
		return nil, apperror.Invalid("name", "the region's name is blank")
	}
	region, err := getOrBuildRegion(tx, user, regionID, now)
	if err != nil {
		return nil, err
	}
	region.Name, region.Center, region.RadiusKm = name, input.Center.Round(), input.RadiusKm
	return region, tx.Save(region).Error
}

func getOrBuildRegion(tx *database.Tx, user *User, regionID uuid.UUID, now time.Time) (*Region, error) {
	var regions []Region
	if err := tx.Where("user_id = ? OR id = ?", user.ID, regionID).Find(&regions).Error; err != nil {
		return nil, err
	}
	for _, region := range regions {
		if region.UserID != user.ID {
			return nil, apperror.NotFound("region")
		}
		if region.ID == regionID {
			return &region, nil
		}
	}
	if err := user.CheckLimit(RegionLimit, len(regions), now); err != nil {
		return nil, err
	}
	return &Region{ID: regionID, UserID: user.ID, IsHome: len(regions) == 0, CreatedAt: now}, nil
}

// SetHomeRegion makes regionID the home region of the locked user, and returns it.
func SetHomeRegion(tx *database.Tx, userID, regionID uuid.UUID) (*Region, error) {
	// regions_one_home is checked for each row, so a single statement could fail halfway.
	if err := tx.Exec("UPDATE regions SET is_home = false WHERE user_id = ? AND is_home", userID).Error; err != nil {
		return nil, err
	}
	if err := tx.Exec("UPDATE regions SET is_home = true WHERE user_id = ? AND id = ?", userID, regionID).Error; err != nil {
		return nil, err
	}
	return GetHomeRegion(tx.DB, userID)
}

// DeleteRegion deletes a region of the locked user, other than the home region.
func DeleteRegion(tx *database.Tx, userID, regionID uuid.UUID) error {
	region, err := database.TakeRow[Region](tx.Where("user_id = ? AND id = ?", userID, regionID), "region")
	if err != nil {
		return err
	}
	if region.IsHome {
		return apperror.Invalid("id", "region %s is the home region; set another homeRegionId first", regionID)
	}
	return tx.Delete(region).Error
}
