package listing

import (
	"context"
	"encoding/json"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"trocarta/server/internal/account"
	"trocarta/server/internal/apperror"
	"trocarta/server/internal/database"
	"trocarta/server/internal/geo"
)

const (
	exploreOrder = "boosted DESC, created_at DESC, id DESC"

	// matchesSQL takes the first candidates of each search area, then the first of them all.
	// DISTINCT removes the listings that overlapping regions find twice.
	matchesSQL = `
SELECT DISTINCT candidate.*
FROM jsonb_to_recordset(?) AS area(cell integer, south float8, north float8, west float8, east float8,
	center_lat float8, center_lng float8, radius_meters float8)
CROSS JOIN LATERAL (?) AS candidate
ORDER BY ` + exploreOrder + ` LIMIT ?`

	explorePageSQL = `SELECT listings.* FROM (?) AS page JOIN listings USING (id)
ORDER BY page.boosted DESC, page.created_at DESC, id DESC`
)

// isInAreaSQL tests the bounding box before the haversine distance, which costs more. CASE also hides
// the ranges from the planner, which would expect almost no match and sort the whole cell.
var isInAreaSQL = `cell = area.cell AND CASE WHEN lat BETWEEN south AND north AND lng BETWEEN west AND east THEN ` +
	geo.BuildDistanceSQL("center_lat", "center_lng", "lat", "lng") + ` <= radius_meters END`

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
func (s *Service) selectMatches(viewer *viewer, query ExploreQuery, maxCount int) (*gorm.DB, error) {
	if query.Condition != "" || query.Finish != "" || query.SetCode != "" {
		if err := viewer.RequirePro(s.clock(), "filtering by condition, finish or set"); err != nil {
			return nil, err
		}
	}
	regions := viewer.regions
	if query.RegionID != nil {
		regions = lo.Filter(regions, func(region account.Region, _ int) bool { return region.ID == *query.RegionID })
	}
	if len(regions) == 0 {
		return nil, apperror.NotFound("region")
	}
	encodedAreas, err := json.Marshal(listSearchAreas(regions, lo.FromPtrOr(query.Viewport, worldViewport)))
	if err != nil {
		return nil, err
	}
	lastKey, err := database.DecodeCursor[sortKey](query.Cursor)
	if err != nil {
		return nil, err
	}
	candidates := s.selectCandidates(viewer, query, lastKey).Order(exploreOrder).Limit(maxCount)
	return s.db.Raw(matchesSQL, string(encodedAreas), candidates, maxCount), nil
}

// selectCandidates builds the subquery that matchesSQL runs for each area.
func (s *Service) selectCandidates(viewer *viewer, query ExploreQuery, lastKey *sortKey) *gorm.DB {
	candidates := s.db.Model(&Listing{}).Select("boosted, created_at, id, lat, lng, user_id").
		Where("state = 'active'").
		Where(isInAreaSQL).
		Where("user_id NOT IN ?", append([]uuid.UUID{viewer.ID}, viewer.separatedUserIDs...)).
		Where("user_id NOT IN (SELECT id FROM users WHERE suspended_at IS NOT NULL OR deleted_at IS NOT NULL)")
	filters := map[string]any{"game_id": query.GameID, "condition": query.Condition, "finish": query.Finish, "set_code": query.SetCode}
	candidates = candidates.Where(lo.OmitByValues(filters, []any{""}))
	if query.predicate != nil {
		candidates = candidates.Where(query.predicate)
	}
	if lastKey != nil {
		candidates = candidates.Where("(boosted, created_at, id) < (?, ?, ?)", lastKey.Boosted, lastKey.CreatedAt, lastKey.ID)
	}
	return s.filterByName(candidates, query.GameID, query.NameQuery)
}
