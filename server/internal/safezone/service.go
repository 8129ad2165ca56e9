package safezone

import (
	"context"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"trocarta/server/internal/database"
	"trocarta/server/internal/geo"
)

const insertBatchSize = 1000

type Service struct {
	db *gorm.DB
}

func NewService(db *gorm.DB) *Service { return &Service{db: db} }

type ZoneInput struct {
	Name     string
	PlaceRef string
	Position geo.Point
	Category Category
}

// SaveZones creates an approved zone for each new PlaceRef and updates the others, which keep their id
// and approval state. When inputs repeats a PlaceRef, the first one counts.
func (s *Service) SaveZones(ctx context.Context, inputs []ZoneInput) ([]Zone, error) {
	distinctInputs := lo.UniqBy(inputs, func(input ZoneInput) string { return input.PlaceRef })
	zones := lo.Map(distinctInputs, func(input ZoneInput, _ int) Zone {
		return Zone{
			ID:            uuid.New(),
			Name:          input.Name,
			PlaceRef:      input.PlaceRef,
			Position:      input.Position,
			Category:      input.Category,
			ApprovalState: ApprovalStateApproved,
		}
	})
	upsert := clause.OnConflict{
		Columns:   []clause.Column{{Name: "place_ref"}},
		DoUpdates: clause.AssignmentColumns([]string{"name", "lat", "lng", "category"}),
	}
	storedColumns := clause.Returning{Columns: []clause.Column{{Name: "id"}, {Name: "approval_state"}, {Name: "created_at"}}}
	err := database.Transact(ctx, s.db, func(tx *database.Tx) error {
		return tx.Clauses(upsert, storedColumns).CreateInBatches(zones, insertBatchSize).Error
	})
	return zones, err
}
