package listing

import (
	"context"

	"github.com/google/uuid"
)

const (
	// maxMapListingCount bounds the work and the response in a dense city.
	maxMapListingCount = 5000

	mapPinsSQL = "SELECT position_id, count(*) AS listing_count FROM (?) AS matches GROUP BY position_id ORDER BY position_id"
)

// MapPin is the listings at one rounded position.
type MapPin struct {
	PositionID   PositionID
	ListingCount int
}

// ListMapPins groups by position the first maxMapListingCount listings that ExploreListings returns for query.
func (s *Service) ListMapPins(ctx context.Context, viewerID uuid.UUID, query ExploreQuery) ([]MapPin, error) {
	viewer, err := s.getViewer(ctx, viewerID)
	if err != nil {
		return nil, err
	}
	matches, err := s.selectMatches(viewer, query, maxMapListingCount)
	if err != nil {
		return nil, err
	}
	var pins []MapPin
	err = s.db.WithContext(ctx).Raw(mapPinsSQL, matches).Scan(&pins).Error
	return pins, err
}
