package listing

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"trocarta/server/internal/account"
	"trocarta/server/internal/database"
	"trocarta/server/internal/geo"
)

// Search gives other packages the listings that one user can find in Explore.
type Search struct {
	service *Service
	viewer  *viewer
}

// NewSearch fails unless the viewer has completed onboarding.
func (s *Service) NewSearch(ctx context.Context, viewerID uuid.UUID) (*Search, error) {
	viewer, err := s.getViewer(ctx, viewerID)
	return &Search{service: s, viewer: viewer}, err
}

func (s *Search) GetViewer() *account.User { return s.viewer.User }

// GetDistanceMeters measures from the center of the viewer's nearest region.
func (s *Search) GetDistanceMeters(position geo.Point) float64 {
	return s.viewer.getDistanceMeters(position)
}

// SelectListings builds a subquery of the first maxCount listings, in Explore's order, that satisfy predicate, which
// must fix name_key. Its columns are boosted, created_at, id, position_id and user_id. In a lateral subquery,
// predicate can name outer tables.
func (s *Search) SelectListings(predicate clause.Expression, maxCount int) (clause.Expr, error) {
	return s.service.selectMatches(s.viewer, ExploreQuery{predicate: predicate}, maxCount)
}

// SelectListingCount builds a subquery of the number of rows that SelectListings would return.
func (s *Search) SelectListingCount(predicate clause.Expression, maxCount int) (clause.Expr, error) {
	candidates, err := s.service.selectCandidates(s.viewer, ExploreQuery{predicate: predicate}, maxCount)
	return gorm.Expr(fmt.Sprintf("SELECT count(*) FROM (? LIMIT %d) AS counted", maxCount), candidates), err
}

// ListListings returns a page of the listings that satisfy predicate, in Explore's order.
func (s *Search) ListListings(ctx context.Context, predicate clause.Expression, cursor *string) (database.Page[Detail], error) {
	return s.service.fetchExplorePage(ctx, s.viewer, ExploreQuery{predicate: predicate, Cursor: cursor})
}

// GetDetails returns listings by id. One that is not active, or whose owner the viewer cannot see, is absent.
func (s *Search) GetDetails(ctx context.Context, listingIDs []uuid.UUID) (map[uuid.UUID]Detail, error) {
	listings, err := GetListings(s.service.db.WithContext(ctx).Where("state = 'active'"), listingIDs)
	if err != nil {
		return nil, err
	}
	details, err := s.service.buildDetails(ctx, s.viewer, lo.Values(listings))
	return lo.KeyBy(details, func(detail Detail) uuid.UUID { return detail.ID }), err
}
