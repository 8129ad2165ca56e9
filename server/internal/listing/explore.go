package listing

import (
	"context"
	"encoding/json"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"trocarta/server/internal/account"
	"trocarta/server/internal/apperror"
	"trocarta/server/internal/database"
	"trocarta/server/internal/geo"
)

const (
	exploreOrder = "boosted DESC, created_at DESC, id DESC"

	// exploreSQL takes a page of candidates from each search area, then the best of them all.
	// DISTINCT removes the listings that overlapping regions find twice.
	exploreSQL = `
SELECT listings.* FROM (
	SELECT DISTINCT candidate.*
	FROM jsonb_to_recordset(?) AS area(cell integer, south float8, north float8, west float8, east float8,
		center_lat float8, center_lng float8, radius_meters float8)
	CROSS JOIN LATERAL (?) AS candidate
	ORDER BY ` + exploreOrder + ` LIMIT ?
) AS page JOIN listings USING (id)
ORDER BY page.boosted DESC, page.created_at DESC, id DESC`

	// isInAreaSQL tests the bounding box before the haversine distance, which costs more. CASE also hides
	// the ranges from the planner, which would expect almost no match and sort the whole cell.
	isInAreaSQL = `cell = area.cell AND CASE WHEN lat BETWEEN south AND north AND lng BETWEEN west AND east THEN
	2 * asin(sqrt(sind((lat - center_lat) / 2) ^ 2 + cosd(lat) * cosd(center_lat) * sind((lng - center_lng) / 2) ^ 2))
		<= radius_meters / ? END`
)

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
	Cursor   *string
}

// searchArea is the part of one region that lies in one grid cell.
type searchArea struct {
	Cell         int     `json:"cell"`
	South        float64 `json:"south"`
	North        float64 `json:"north"`
	West         float64 `json:"west"`
	East         float64 `json:"east"`
	CenterLat    float64 `json:"center_lat"`
	CenterLng    float64 `json:"center_lng"`
	RadiusMeters float64 `json:"radius_meters"`
}

// ExploreListings returns other users' active listings in the viewer's regions: boosted first, then newest.
func (s *Service) ExploreListings(ctx context.Context, viewerID uuid.UUID, query ExploreQuery) (database.Page[Detail], error) {
	viewer, err := s.getViewer(ctx, viewerID)
	if err != nil {
		return database.Page[Detail]{}, err
	}
	if query.Condition != "" || query.Finish != "" || query.SetCode != "" {
		if err := viewer.RequirePro(s.clock(), "filtering by condition, finish or set"); err != nil {
			return database.Page[Detail]{}, err
		}
	}
	statement, err := s.buildExploreStatement(ctx, viewer, query)
	if err != nil {
		return database.Page[Detail]{}, err
	}
	return s.fetchPage(ctx, viewer, statement)
}

func (s *Service) buildExploreStatement(ctx context.Context, viewer *viewer, query ExploreQuery) (*gorm.DB, error) {
	regions := viewer.regions
	if query.RegionID != nil {
		regions = lo.Filter(regions, func(region account.Region, _ int) bool { return region.ID == *query.RegionID })
	}
	if len(regions) == 0 {
		return nil, apperror.NotFound("region")
	}
	encodedAreas, err := json.Marshal(listSearchAreas(regions))
	if err != nil {
		return nil, err
	}
	lastKey, err := database.DecodeCursor[sortKey](query.Cursor)
	if err != nil {
		return nil, err
	}
	candidates := s.selectCandidates(viewer, query, lastKey)
	return s.db.WithContext(ctx).Raw(exploreSQL, string(encodedAreas), candidates, PageSize+1), nil
}

// selectCandidates builds the subquery that exploreSQL runs for each area.
func (s *Service) selectCandidates(viewer *viewer, query ExploreQuery, lastKey *sortKey) *gorm.DB {
	candidates := s.db.Model(&Listing{}).Select("boosted, created_at, id").
		Where("state = 'active'").
		Where(isInAreaSQL, geo.EarthRadiusMeters).
		Where("user_id NOT IN ?", append([]uuid.UUID{viewer.ID}, viewer.separatedUserIDs...))
	filters := map[string]any{"game_id": query.GameID, "condition": query.Condition, "finish": query.Finish, "set_code": query.SetCode}
	candidates = candidates.Where(lo.OmitByValues(filters, []any{""}))
	if lastKey != nil {
		candidates = candidates.Where("(boosted, created_at, id) < (?, ?, ?)", lastKey.Boosted, lastKey.CreatedAt, lastKey.ID)
	}
	return s.filterByName(candidates, query.GameID, query.NameQuery).Order(exploreOrder).Limit(PageSize + 1)
}

func listSearchAreas(regions []account.Region) []searchArea {
	var areas []searchArea
	for _, region := range regions {
		radiusMeters := float64(region.RadiusKm) * 1000
		for _, box := range geo.GetBoundingBox(region.Center, radiusMeters).SplitAtAntimeridian() {
			for _, cell := range listCells(box) {
				areas = append(areas, searchArea{
					Cell: cell, South: box.South, North: box.North, West: box.West, East: box.East,
					CenterLat: region.Center.Lat, CenterLng: region.Center.Lng, RadiusMeters: radiusMeters,
				})
			}
		}
	}
	return areas
}
