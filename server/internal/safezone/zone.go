// Package safezone holds the public places where two parties can meet.
package safezone

import (
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"trocarta/server/internal/database"
	"trocarta/server/internal/geo"
)

type Category string

const (
	CategoryStore   Category = "store"
	CategoryMall    Category = "mall"
	CategoryPolice  Category = "police"
	CategoryLibrary Category = "library"
)

// ApprovalState is the moderator's decision. Only an approved zone is listed or can enter an offer.
type ApprovalState string

const (
	ApprovalStatePending  ApprovalState = "pending"
	ApprovalStateApproved ApprovalState = "approved"
	ApprovalStateRejected ApprovalState = "rejected"
)

type Zone struct {
	ID   uuid.UUID
	Name string
	// PlaceRef identifies the place in its source, such as "osm:node/123".
	PlaceRef      string
	Position      geo.Point `gorm:"embedded"`
	Category      Category
	ApprovalState ApprovalState
	// SuggestedBy is nil for an imported zone.
	SuggestedBy *uuid.UUID
	CreatedAt   time.Time
}

func (Zone) TableName() string { return "safe_zones" }

func GetApprovedZone(db *gorm.DB, zoneID uuid.UUID) (*Zone, error) {
	return database.TakeRow[Zone](db.Where("id = ? AND approval_state = ?", zoneID, ApprovalStateApproved), "safe zone")
}
