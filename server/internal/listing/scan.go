package listing

import (
	"encoding/json"
	"fmt"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"trocarta/server/internal/database"
)

// The statements read parameters through subqueries, as in (SELECT ?::text), which hides their values from the
// planner. PostgreSQL then reuses one plan, instead of planning each execution for longer than it runs.
const (
	exploreOrder = "boosted DESC, created_at DESC, id DESC"

	// areasSQL is the table of searchArea values, whose current row the other fragments name.
	areasSQL = "jsonb_to_recordset(?) AS area(cell integer, position_ids int4multirange)"

	// isInAreaSQL hides the range test from the planner, which would expect almost no match and sort the whole cell.
	isInAreaSQL = "cell = area.cell AND CASE WHEN position_id <@ area.position_ids THEN true END"

	// isInRangeSQL compares bounds, because a B-tree does not support <@.
	isInRangeSQL = "position_id >= lower(position_range) AND position_id < upper(position_range)"

	// isSparseSQL is true when the area holds under 2% of the first 300 listings of its cell, so that an ordered
	// scan would skip most rows. The second test bounds the scan by position when that sample is biased.
	isSparseSQL = `
(SELECT count(*) = 300 AND count(*) FILTER (WHERE position_id <@ area.position_ids) < 6 FROM (
	SELECT position_id FROM listings WHERE state = 'active' AND cell = area.cell ORDER BY ` + exploreOrder + ` LIMIT 300
) AS sample)
AND NOT EXISTS (SELECT FROM unnest(area.position_ids) AS position_range CROSS JOIN LATERAL (
	SELECT FROM listings WHERE state = 'active' AND ` + isInRangeSQL + ` OFFSET 0
) AS listing OFFSET 5000)`

	cellScanSQL = "SELECT candidate.* FROM " + areasSQL + " CROSS JOIN LATERAL (?) AS candidate"

	nameScanSQL = "SELECT candidate.* FROM " + areasSQL + " CROSS JOIN unnest((SELECT ?::text[])) AS searched(name_key) CROSS JOIN LATERAL (?) AS candidate"

	// adaptiveScanSQL runs one of its two branches for each area. OFFSET 0 keeps the planner from
	// flattening a subquery, which would repeat isSparseSQL or read the ranges without their index.
	adaptiveScanSQL = `
SELECT candidate.* FROM (SELECT area.*, ` + isSparseSQL + ` AS is_sparse FROM ` + areasSQL + ` OFFSET 0) AS area
CROSS JOIN LATERAL (
	SELECT * FROM (?) AS listing WHERE NOT area.is_sparse
	UNION ALL
	SELECT listing.* FROM unnest(area.position_ids) AS position_range CROSS JOIN LATERAL (? OFFSET 0) AS listing WHERE area.is_sparse
) AS candidate`

	// maxProbedNameCount is the most names that get an index probe each. More are frequent enough to filter a scan by.
	maxProbedNameCount = 500
)

// selectCandidates builds a subquery that holds, in no order, at least the first maxCount listings that viewer
// finds. Its columns are boosted, created_at, id, position_id and user_id.
func (s *Service) selectCandidates(viewer *viewer, query ExploreQuery, maxCount int) (*gorm.DB, error) {
	regions, err := viewer.listSearchRegions(query, s.clock())
	if err != nil {
		return nil, err
	}
	encodedAreas, err := json.Marshal(listSearchAreas(regions, lo.FromPtrOr(query.Viewport, worldViewport)))
	if err != nil {
		return nil, err
	}
	areas := string(encodedAreas)
	listings, err := s.selectFilteredListings(viewer, query)
	if err != nil {
		return nil, err
	}
	if hasNameQuery(query.NameQuery) {
		nameKeys := s.catalog.FindNameKeys(query.GameID, query.NameQuery)
		if len(nameKeys) <= maxProbedNameCount {
			listings = listings.Where("listings.name_key = searched.name_key")
			return s.db.Raw(nameScanSQL, areas, database.NewArray(nameKeys), scanCell(listings, maxCount)), nil
		}
		listings = filterByNameKeys(listings, nameKeys)
	}
	// The listings of one set or one card are few enough for an ordered scan in any area.
	if query.SetCode != "" || query.predicate != nil {
		return s.db.Raw(cellScanSQL, areas, scanCell(listings, maxCount)), nil
	}
	listings = listings.Session(&gorm.Session{})
	return s.db.Raw(adaptiveScanSQL, areas, scanCell(listings, maxCount), listings.Where(isInRangeSQL)), nil
}

// selectFilteredListings applies every condition except the position and the name.
func (s *Service) selectFilteredListings(viewer *viewer, query ExploreQuery) (*gorm.DB, error) {
	lastKey, err := database.DecodeCursor[sortKey](query.Cursor)
	if err != nil {
		return nil, err
	}
	hiddenUserIDs := database.NewUUIDArray(append([]uuid.UUID{viewer.ID}, viewer.separatedUserIDs...))
	listings := s.db.Table("listings").Select("boosted, created_at, id, position_id, user_id").
		Where("state = 'active'").
		Where("user_id NOT IN (SELECT unnest((SELECT ?::uuid[])) UNION ALL SELECT id FROM users WHERE suspended_at IS NOT NULL)", hiddenUserIDs)
	for _, filter := range []struct{ column, value string }{
		{"game_id", query.GameID}, {"condition", query.Condition}, {"finish", query.Finish}, {"set_code", query.SetCode},
	} {
		if filter.value != "" {
			listings = listings.Where(filter.column+" = (SELECT ?::text)", filter.value)
		}
	}
	if query.predicate != nil {
		listings = listings.Where(query.predicate)
	}
	if lastKey != nil {
		listings = listings.Where("(boosted, created_at, id) < ((SELECT ?::boolean), (SELECT ?::timestamptz), (SELECT ?::uuid))",
			lastKey.Boosted, lastKey.CreatedAt, lastKey.ID)
	}
	return listings, nil
}

// scanCell reads the cell of the current area in Explore's order, and stops at maxCount listings.
func scanCell(listings *gorm.DB, maxCount int) clause.Expr {
	return takeFirst(listings.Where(isInAreaSQL), maxCount)
}

// takeFirst spells maxCount as a literal. With a parameter, PostgreSQL would plan the statement on every execution.
func takeFirst(listings *gorm.DB, maxCount int) clause.Expr {
	return gorm.Expr(fmt.Sprintf("? ORDER BY %s LIMIT %d", exploreOrder, maxCount), listings)
}
