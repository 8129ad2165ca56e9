package safezone

import (
	"context"
	"slices"

	"github.com/samber/lo"

	"trocarta/server/internal/geo"
)

// samePlaceRadiusMeters recognizes a rejected place that its source has renamed, redrawn or given a new id.
const samePlaceRadiusMeters = 25

type ImportSummary struct {
	// SavedCount is the distinct places that were created or updated.
	SavedCount int
	// RejectedCount is the places that were left out because the moderator rejected them.
	RejectedCount int
}

// ImportZones saves inputs, except those that match an imported zone that the moderator rejected.
func (s *Service) ImportZones(ctx context.Context, inputs []ZoneInput) (ImportSummary, error) {
	var rejectedZones []Zone
	err := s.db.WithContext(ctx).Where("approval_state = 'rejected' AND place_ref NOT LIKE ?", suggestionRefPrefix+"%").Find(&rejectedZones).Error
	if err != nil {
		return ImportSummary{}, err
	}
	acceptedInputs := lo.Reject(inputs, func(input ZoneInput, _ int) bool { return slices.ContainsFunc(rejectedZones, input.isSamePlace) })
	zones, err := s.SaveZones(ctx, acceptedInputs)
	return ImportSummary{SavedCount: len(zones), RejectedCount: len(inputs) - len(acceptedInputs)}, err
}

func (i ZoneInput) isSamePlace(zone Zone) bool {
	return i.PlaceRef == zone.PlaceRef || i.Category == zone.Category && geo.GetDistanceMeters(i.Position, zone.Position) <= samePlaceRadiusMeters
}
