package safezone

import (
	"cmp"
	"context"
	"slices"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"trocarta/server/internal/account"
	"trocarta/server/internal/database"
	"trocarta/server/internal/geo"
)

const (
	searchRadiusMeters = 100_000
	maxResultCount     = 50
	insertBatchSize    = 1000
)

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

type NearbyZone struct {
	Zone
	DistanceMeters float64
	// CounterpartyDistanceMeters is measured from the center of the counterparty's home region.
	CounterpartyDistanceMeters *float64
}

func (z NearbyZone) getLongerDistance() float64 {
	return max(z.DistanceMeters, lo.FromPtr(z.CounterpartyDistanceMeters))
}

// ListNearbyZones returns the approved zones around the rounded position, nearest first. With counterpartyID it
// ranks by the longer of the two parties' distances, so the first zone is the fairest.
func (s *Service) ListNearbyZones(ctx context.Context, userID uuid.UUID, position geo.Point, counterpartyID *uuid.UUID) ([]NearbyZone, error) {
	db := s.db.WithContext(ctx)
	zones, err := findZonesInRadius(db, position.Round())
	if err != nil {
		return nil, err
	}
	if counterpartyID != nil {
		region, err := getCounterpartyRegion(db, userID, *counterpartyID)
		if err != nil {
			return nil, err
		}
		for index, zone := range zones {
			zones[index].CounterpartyDistanceMeters = new(geo.GetDistanceMeters(region.Center, zone.Position))
		}
	}
	slices.SortFunc(zones, func(a, b NearbyZone) int {
		return cmp.Or(cmp.Compare(a.getLongerDistance(), b.getLongerDistance()), cmp.Compare(a.PlaceRef, b.PlaceRef))
	})
	return zones[:min(len(zones), maxResultCount)], nil
}

// getCounterpartyRegion answers not found unless the counterparty has published a listing or has a trade
// with userID, because the distances to three zones reveal the region's center.
func getCounterpartyRegion(db *gorm.DB, userID, counterpartyID uuid.UUID) (*account.Region, error) {
	if err := account.RequireNotBlocked(db, userID, counterpartyID); err != nil {
		return nil, err
	}
	visibleRegions := db.Where(`(EXISTS (SELECT FROM listings WHERE listings.user_id = regions.user_id)
		OR EXISTS (SELECT FROM trades WHERE proposer_id = regions.user_id AND owner_id = ?))`, userID)
	return account.GetHomeRegion(visibleRegions, counterpartyID)
}

func findZonesInRadius(db *gorm.DB, center geo.Point) ([]NearbyZone, error) {
	var nearbyZones []NearbyZone
	for _, box := range geo.GetBoundingBox(center, searchRadiusMeters).SplitAtAntimeridian() {
		var zones []Zone
		// The state is a literal so that the planner can match the partial index.
		err := db.Where("approval_state = 'approved' AND lat BETWEEN ? AND ? AND lng BETWEEN ? AND ?",
			box.South, box.North, box.West, box.East).Find(&zones).Error
		if err != nil {
			return nil, err
		}
		for _, zone := range zones {
			if distance := geo.GetDistanceMeters(center, zone.Position); distance <= searchRadiusMeters {
				nearbyZones = append(nearbyZones, NearbyZone{Zone: zone, DistanceMeters: distance})
			}
		}
	}
	return nearbyZones, nil
}
