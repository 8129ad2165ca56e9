package match

import (
	"cmp"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"trocarta/server/internal/database"
	"trocarta/server/internal/listing"
	"trocarta/server/internal/watchlist"
)

// These limits bound the work, whatever the number of listings.
const (
	// maxNearbyListingCount is divided equally among the viewer's watch items.
	maxNearbyListingCount = 10_000
	// maxOwnListingCount is how many of the viewer's newest listings are compared.
	maxOwnListingCount = 2000
	// maxSideListingCount lets both sides fit in one offer.
	maxSideListingCount = 50
)

const (
	selectTheirListingsSQL = `
SELECT DISTINCT ON (nearby.user_id, watch_items.catalog_card_id)
	nearby.user_id AS collector_id, nearby.id AS listing_id, nearby.position_id
FROM watch_items CROSS JOIN LATERAL (?) AS nearby
WHERE watch_items.user_id = ?
ORDER BY nearby.user_id, watch_items.catalog_card_id, nearby.created_at DESC, nearby.id`

	// selectMyListingsSQL is the only read of other users' watchlists. It skips a hidden one, which
	// therefore cannot affect the ranking, and one whose owner cannot open it without Pro.
	// OFFSET 0 makes each card probe the index of its watchers, where a join would read every watchlist.
	selectMyListingsSQL = `
SELECT DISTINCT ON (watcher.user_id, watcher.catalog_card_id) watcher.user_id AS collector_id, listings.id AS listing_id, listings.position_id
FROM (
	SELECT DISTINCT ON (catalog_card_id) * FROM (
		SELECT id, game_id, name_key, catalog_card_id, position_id, created_at FROM listings
		WHERE user_id = ? AND state = 'active' ORDER BY created_at DESC, id DESC LIMIT ?
	) AS newest ORDER BY catalog_card_id, created_at DESC, id
) AS listings
CROSS JOIN LATERAL (
	SELECT user_id, catalog_card_id FROM watch_items WHERE ` + watchlist.MatchesListingSQL + `
		AND CASE WHEN user_id IN (SELECT unnest(?::uuid[])) THEN true END OFFSET 0
) AS watcher
JOIN users ON users.id = watcher.user_id AND users.shares_watchlist_overlap AND users.pro_expires_at > ?
ORDER BY watcher.user_id, watcher.catalog_card_id, listings.created_at DESC, listings.id`
)

// candidate is a collector who lists at least one card that the viewer watches.
type candidate struct {
	userID          uuid.UUID
	distanceMeters  float64
	theirListingIDs []uuid.UUID
	myListingIDs    []uuid.UUID
}

type listingRow struct {
	CollectorID uuid.UUID
	ListingID   uuid.UUID
	PositionID  listing.PositionID
}

// listCandidates returns them in no order, without myListingIDs.
func listCandidates(db *gorm.DB, search *listing.Search) ([]*candidate, error) {
	viewerID := search.GetViewer().ID
	itemCount, err := watchlist.CountItems(db, viewerID)
	if err != nil || itemCount == 0 {
		return nil, err
	}
	nearbyListings, err := search.SelectListings(gorm.Expr(watchlist.MatchesListingSQL), maxNearbyListingCount/itemCount)
	if err != nil {
		return nil, err
	}
	rowsByCollector, err := fetchRowsByCollector(db.Raw(selectTheirListingsSQL, nearbyListings, viewerID))
	return lo.MapToSlice(rowsByCollector, func(userID uuid.UUID, rows []listingRow) *candidate {
		return &candidate{userID: userID, distanceMeters: search.GetDistanceMeters(rows[0].PositionID.GetPoint()), theirListingIDs: getListingIDs(rows)}
	}), err
}

// addOverlaps sets myListingIDs on each candidate.
func addOverlaps(db *gorm.DB, viewerID uuid.UUID, candidates []*candidate, now time.Time) error {
	collectorIDs := lo.Map(candidates, func(collector *candidate, _ int) uuid.UUID { return collector.userID })
	rowsByCollector, err := fetchRowsByCollector(db.Raw(selectMyListingsSQL, viewerID, maxOwnListingCount, database.NewUUIDArray(collectorIDs), now))
	for _, collector := range candidates {
		collector.myListingIDs = getListingIDs(rowsByCollector[collector.userID])
	}
	return err
}

// fetchRowsByCollector scans the rows itself, because GORM takes longer than the query for thousands of them.
func fetchRowsByCollector(query *gorm.DB) (map[uuid.UUID][]listingRow, error) {
	rows, err := query.Rows()
	if err != nil {
		return nil, err
	}
	defer func() { _ = rows.Close() }()
	rowsByCollector := map[uuid.UUID][]listingRow{}
	var row listingRow
	for rows.Next() {
		if err := rows.Scan(&row.CollectorID, &row.ListingID, &row.PositionID); err != nil {
			return nil, err
		}
		rowsByCollector[row.CollectorID] = append(rowsByCollector[row.CollectorID], row)
	}
	return rowsByCollector, rows.Err()
}

// getListingIDs deduplicates, because a pinned and an unpinned item can match the same listing.
func getListingIDs(rows []listingRow) []uuid.UUID {
	return lo.Slice(lo.UniqMap(rows, func(row listingRow, _ int) uuid.UUID { return row.ListingID }), 0, maxSideListingCount)
}

func takeBestCandidates(candidates []*candidate) []*candidate {
	return lo.Slice(slices.SortedFunc(slices.Values(candidates), compareCandidates), 0, maxMatchCount)
}

// compareCandidates puts two-way matches first, then those with more cards, then the nearest.
func compareCandidates(left, right *candidate) int {
	return cmp.Or(
		cmp.Compare(right.countDirections(), left.countDirections()),
		cmp.Compare(right.countCards(), left.countCards()),
		cmp.Compare(left.distanceMeters, right.distanceMeters),
		slices.Compare(left.userID[:], right.userID[:]),
	)
}

func (c *candidate) countDirections() int { return lo.Ternary(len(c.myListingIDs) > 0, 2, 1) }

func (c *candidate) countCards() int { return len(c.theirListingIDs) + len(c.myListingIDs) }
