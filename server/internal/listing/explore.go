package listing

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm/clause"

	"trocarta/server/internal/account"
	"trocarta/server/internal/apperror"
	"trocarta/server/internal/database"
	"trocarta/server/internal/geo"
)

const explorePageSQL = `SELECT listings.* FROM (?) AS page JOIN listings USING (id)
ORDER BY page.boosted DESC, page.created_at DESC, id DESC`

// ExploreQuery selects listings. An empty field does not filter.
type ExploreQuery struct {
	GameID    string
	NameQuery string
	// Condition, Finish and SetCode require Pro.
	Condition string
	Finish    string
	SetCode   string
	// RegionID is nil for all of the viewer's regions.
	RegionID *uuid.UUID
	// Viewport is nil for the whole of those regions.
	Viewport *geo.Box
	Cursor   *string
	// predicate is a further SQL condition on listings, which Search sets.
	predicate clause.Expression
}

// ExploreListings returns other users' active listings in the viewer's regions: boosted first, then newest.
func (s *Service) ExploreListings(ctx context.Context, viewerID uuid.UUID, query ExploreQuery) (database.Page[Detail], error) {
	viewer, err := s.getViewer(ctx, viewerID)
	if err != nil {
		return database.Page[Detail]{}, err
	}
	return s.fetchExplorePage(ctx, viewer, query)
}

func (s *Service) fetchExplorePage(ctx context.Context, viewer *viewer, query ExploreQuery) (database.Page[Detail], error) {
	matches, err := s.selectMatches(viewer, query, PageSize+1)
	if err != nil {
		return database.Page[Detail]{}, err
	}
	return s.fetchPage(ctx, viewer, s.db.WithContext(ctx).Raw(explorePageSQL, matches))
}

// selectMatches builds the subquery of the list and the map: the first maxCount listings that viewer finds.
func (s *Service) selectMatches(viewer *viewer, query ExploreQuery, maxCount int) (clause.Expr, error) {
	candidates, err := s.selectCandidates(viewer, query, maxCount)
	return takeFirst(candidates, maxCount), err
}

// listSearchRegions returns the regions that query covers. It fails when query has a filter that the viewer cannot use.
func (v *viewer) listSearchRegions(query ExploreQuery, now time.Time) ([]account.Region, error) {
	if query.Condition != "" || query.Finish != "" || query.SetCode != "" {
		if err := v.RequirePro(now, "filtering by condition, finish or set"); err != nil {
			return nil, err
		}
	}
	regions := v.regions
	if query.RegionID != nil {
		regions = lo.Filter(regions, func(region account.Region, _ int) bool { return region.ID == *query.RegionID })
	}
	if len(regions) == 0 {
		return nil, apperror.NotFound("region")
	}
	return regions, nil
}
