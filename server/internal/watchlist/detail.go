package watchlist

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"trocarta/server/internal/apperror"
	"trocarta/server/internal/catalog"
	"trocarta/server/internal/database"
	"trocarta/server/internal/listing"
)

const (
	pageSize              = 30
	maxNearbyListingCount = 100
)

// Detail is an item with its card and the number of its listings that Explore would show.
type Detail struct {
	*Item
	Card               *catalog.Card
	NearbyListingCount int
}

type sortKey struct {
	CreatedAt     time.Time
	CatalogCardID string
}

// ListItems returns the user's items, newest first.
func (s *Service) ListItems(ctx context.Context, userID uuid.UUID, cursor *string) (database.Page[Detail], error) {
	search, err := s.newProSearch(ctx, userID)
	if err != nil {
		return database.Page[Detail]{}, err
	}
	page, err := fetchItemPage(s.db.WithContext(ctx), userID, cursor)
	if err != nil {
		return database.Page[Detail]{}, err
	}
	details, err := s.buildDetails(ctx, search, page.Items)
	return database.Page[Detail]{Items: details, NextCursor: page.NextCursor}, err
}

// FindItem returns the item that matches a printing, or nil. It can be the item of another printing.
func (s *Service) FindItem(ctx context.Context, userID uuid.UUID, catalogCardID string) (*Detail, error) {
	search, err := s.newProSearch(ctx, userID)
	if err != nil {
		return nil, err
	}
	item, err := findMatchingItem(s.db.WithContext(ctx), userID, catalogCardID)
	if err != nil || item == nil {
		return nil, err
	}
	return s.buildDetail(ctx, search, item)
}

// ListNearbyListings returns the listings that the item of FindItem counts, in Explore's order.
func (s *Service) ListNearbyListings(ctx context.Context, userID uuid.UUID, catalogCardID string, cursor *string) (database.Page[listing.Detail], error) {
	search, err := s.newProSearch(ctx, userID)
	if err != nil {
		return database.Page[listing.Detail]{}, err
	}
	item, err := findMatchingItem(s.db.WithContext(ctx), userID, catalogCardID)
	if err != nil {
		return database.Page[listing.Detail]{}, err
	}
	if item == nil {
		return database.Page[listing.Detail]{}, apperror.NotFound("watch item")
	}
	// PostgreSQL folds the single row into constants, which the index on listings can use.
	predicate := gorm.Expr(`EXISTS (SELECT FROM (VALUES (?::text, ?::text, ?::boolean, ?::text))
		AS watch_items (name_key, game_id, is_printing_pinned, catalog_card_id) WHERE `+MatchesListingSQL+`)`,
		item.NameKey, item.GameID, item.IsPrintingPinned, item.CatalogCardID)
	return search.ListListings(ctx, predicate, cursor)
}

func fetchItemPage(db *gorm.DB, userID uuid.UUID, cursor *string) (database.Page[*Item], error) {
	lastKey, err := database.DecodeCursor[sortKey](cursor)
	if err != nil {
		return database.Page[*Item]{}, err
	}
	query := selectItems(db, userID).Order("created_at DESC, catalog_card_id DESC").Limit(pageSize + 1)
	if lastKey != nil {
		query = query.Where("(created_at, catalog_card_id) < (?, ?)", lastKey.CreatedAt, lastKey.CatalogCardID)
	}
	var items []*Item
	if err := query.Find(&items).Error; err != nil {
		return database.Page[*Item]{}, err
	}
	return database.NewPage(items, pageSize, func(item *Item) sortKey { return sortKey{item.CreatedAt, item.CatalogCardID} })
}

func (s *Service) buildDetail(ctx context.Context, search *listing.Search, item *Item) (*Detail, error) {
	details, err := s.buildDetails(ctx, search, []*Item{item})
	if err != nil {
		return nil, err
	}
	return &details[0], nil
}

func (s *Service) buildDetails(ctx context.Context, search *listing.Search, items []*Item) ([]Detail, error) {
	cardIDs := lo.Map(items, func(item *Item, _ int) string { return item.CatalogCardID })
	cards, err := s.catalog.GetCards(ctx, cardIDs)
	if err != nil {
		return nil, err
	}
	listingCounts, err := countNearbyListings(s.db.WithContext(ctx), search, cardIDs)
	return lo.Map(items, func(item *Item, _ int) Detail {
		return Detail{Item: item, Card: cards[item.CatalogCardID], NearbyListingCount: listingCounts[item.CatalogCardID]}
	}), err
}

// countNearbyListings returns a count for each of the viewer's items in cardIDs, in one query.
func countNearbyListings(db *gorm.DB, search *listing.Search, cardIDs []string) (map[string]int, error) {
	listingCount, err := search.SelectListingCount(gorm.Expr(MatchesListingSQL), maxNearbyListingCount)
	if err != nil {
		return nil, err
	}
	type countRow struct {
		CatalogCardID string
		ListingCount  int
	}
	var rows []countRow
	err = db.Raw(`SELECT catalog_card_id, (?) AS listing_count
		FROM watch_items WHERE user_id = ? AND catalog_card_id = ANY(?)`, listingCount, search.GetViewer().ID, database.NewArray(cardIDs)).Scan(&rows).Error
	return lo.SliceToMap(rows, func(row countRow) (string, int) { return row.CatalogCardID, row.ListingCount }), err
}
